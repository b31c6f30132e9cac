// Package googleid verifies the ID tokens that Google issues at sign-in.
package googleid

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"
)

const keyFetchTimeout = 5 * time.Second

// ErrInvalidToken means that the token was refused. Any other error of a
// Verifier means that the token could not be checked.
var ErrInvalidToken = errors.New("invalid Google ID token")

var (
	errKeyFetch = errors.New("fetch Google's signing keys")

	issuers      = []string{"accounts.google.com", "https://accounts.google.com"}
	gmailDomains = []string{"gmail.com", "googlemail.com"}
)

// Identity holds the claims of a verified token.
type Identity struct {
	Subject         string
	Email           string
	IsEmailVerified bool
	// HostedDomain is set for a Google Workspace account.
	HostedDomain string
}

// IsAuthoritativeForEmail reports whether the account currently owns Email. For
// a mailbox that Google does not host, the address may have changed owners
// since Google verified it.
func (i Identity) IsAuthoritativeForEmail() bool {
	_, domain, _ := strings.Cut(strings.ToLower(i.Email), "@")
	return i.IsEmailVerified && (i.HostedDomain != "" || slices.Contains(gmailDomains, domain))
}

// Verifier checks an ID token.
type Verifier interface {
	Verify(ctx context.Context, idToken string) (Identity, error)
}

// KeyVerifier is the Verifier that checks signatures with Google's public keys.
type KeyVerifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewKeyVerifier accepts tokens issued to one of clientIDs, and fetches the
// keys through transport.
func NewKeyVerifier(ctx context.Context, clientIDs []string, transport http.RoundTripper) (*KeyVerifier, error) {
	if len(clientIDs) == 0 || slices.Contains(clientIDs, "") {
		return nil, errors.New("clientIDs must hold at least one ID and no empty one")
	}
	client := &http.Client{Transport: keyTransport{next: transport}}
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(client))
	if err != nil {
		return nil, fmt.Errorf("create ID token validator: %w", err)
	}
	return &KeyVerifier{validator: validator, clientIDs: clientIDs}, nil
}

// Verify implements Verifier.
func (v *KeyVerifier) Verify(ctx context.Context, idToken string) (Identity, error) {
	ctx, cancel := context.WithTimeout(ctx, keyFetchTimeout)
	defer cancel()

	// idtoken checks the signature and the expiry. It supports one audience only
	// and never checks the issuer, so both are checked below.
	payload, err := v.validator.Validate(ctx, idToken, "")
	switch {
	case errors.Is(err, errKeyFetch):
		return Identity{}, err
	case err != nil:
		return Identity{}, fmt.Errorf("%w: %w", ErrInvalidToken, err)
	case !slices.Contains(v.clientIDs, payload.Audience):
		return Identity{}, fmt.Errorf("%w: audience is %q", ErrInvalidToken, payload.Audience)
	case !slices.Contains(issuers, payload.Issuer):
		return Identity{}, fmt.Errorf("%w: issuer is %q", ErrInvalidToken, payload.Issuer)
	}

	identity := Identity{Subject: payload.Subject}
	identity.Email, _ = payload.Claims["email"].(string)
	identity.IsEmailVerified, _ = payload.Claims["email_verified"].(bool)
	identity.HostedDomain, _ = payload.Claims["hd"].(string)
	if identity.Subject == "" || identity.Email == "" {
		return Identity{}, fmt.Errorf("%w: sub or email is missing", ErrInvalidToken)
	}
	return identity, nil
}

// keyTransport marks a failed key request with errKeyFetch, because idtoken's
// errors do not distinguish an outage from a refused token.
type keyTransport struct{ next http.RoundTripper }

func (t keyTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.next.RoundTrip(request)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errKeyFetch, err)
	}
	if response.StatusCode != http.StatusOK {
		defer response.Body.Close()
		return nil, fmt.Errorf("%w: status %d", errKeyFetch, response.StatusCode)
	}
	return response, nil
}
