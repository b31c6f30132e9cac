package googleid_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"dozen/server/internal/clock"
	"dozen/server/internal/googleid"
)

const (
	clientID = "dozen.apps.googleusercontent.com"
	keyID    = "key-1"
)

func generateKey() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) }

var getGoogleKey = sync.OnceValues(generateKey)

// redirectingTransport sends every request to a local server, because idtoken has a fixed key URL.
type redirectingTransport struct{ server *httptest.Server }

func (t redirectingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	redirected := request.Clone(request.Context())
	redirected.URL.Scheme, redirected.URL.Host = "http", t.server.Listener.Addr().String()
	return t.server.Client().Transport.RoundTrip(redirected)
}

func newVerifier(t *testing.T, keyHandler http.HandlerFunc) *googleid.KeyVerifier {
	t.Helper()
	server := httptest.NewServer(keyHandler)
	t.Cleanup(server.Close)
	verifier, err := googleid.NewKeyVerifier(t.Context(), []string{"other-client", clientID}, redirectingTransport{server})
	if err != nil {
		t.Fatal(err)
	}
	return verifier
}

// serveGoogleKeys answers like https://www.googleapis.com/oauth2/v3/certs.
func serveGoogleKeys(w http.ResponseWriter, r *http.Request) {
	key, err := getGoogleKey()
	if err != nil || r.URL.Path != "/oauth2/v3/certs" {
		http.NotFound(w, r)
		return
	}
	fmt.Fprintf(w, `{"keys":[{"kty":"RSA","alg":"RS256","use":"sig","kid":%q,"e":"AQAB","n":%q}]}`,
		keyID, base64.RawURLEncoding.EncodeToString(key.N.Bytes()))
}

func signToken(t *testing.T, getKey func() (*rsa.PrivateKey, error), overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": clientID, "exp": clock.System{}.Now().Add(time.Hour).Unix(),
		"sub": "1234", "email": "sam@example.com", "email_verified": true, "hd": "example.com",
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = keyID
	key, err := getKey()
	if err != nil {
		t.Fatal(err)
	}
	signed, err := token.SignedString(key)
	if err != nil {
		t.Fatal(err)
	}
	return signed
}

func TestVerifyReturnsIdentityForEitherIssuerName(t *testing.T) {
	verifier := newVerifier(t, serveGoogleKeys)
	expected := googleid.Identity{Subject: "1234", Email: "sam@example.com", IsEmailVerified: true, HostedDomain: "example.com"}

	for _, issuer := range []string{"https://accounts.google.com", "accounts.google.com"} {
		actual, err := verifier.Verify(t.Context(), signToken(t, getGoogleKey, jwt.MapClaims{"iss": issuer}))
		if err != nil || actual != expected {
			t.Errorf("issuer %s: expected %+v, actual %+v, error %v", issuer, expected, actual, err)
		}
	}
}

func TestVerifyRefusesInvalidToken(t *testing.T) {
	verifier := newVerifier(t, serveGoogleKeys)

	for name, token := range map[string]string{
		"wrong audience": signToken(t, getGoogleKey, jwt.MapClaims{"aud": "another-app"}),
		"empty audience": signToken(t, getGoogleKey, jwt.MapClaims{"aud": ""}),
		"wrong issuer":   signToken(t, getGoogleKey, jwt.MapClaims{"iss": "https://issuer.example"}),
		"expired":        signToken(t, getGoogleKey, jwt.MapClaims{"exp": clock.System{}.Now().Add(-time.Minute).Unix()}),
		"no subject":     signToken(t, getGoogleKey, jwt.MapClaims{"sub": nil}),
		"no email":       signToken(t, getGoogleKey, jwt.MapClaims{"email": nil}),
		"wrong key":      signToken(t, generateKey, nil),
		"malformed":      "not.a.token",
	} {
		if _, err := verifier.Verify(t.Context(), token); !errors.Is(err, googleid.ErrInvalidToken) {
			t.Errorf("%s: expected ErrInvalidToken, actual %v", name, err)
		}
	}
}

func TestUnverifiedEmailIsNotAuthoritative(t *testing.T) {
	token := signToken(t, getGoogleKey, jwt.MapClaims{"email_verified": false})

	identity, err := newVerifier(t, serveGoogleKeys).Verify(t.Context(), token)

	if err != nil || identity.IsAuthoritativeForEmail() {
		t.Errorf("expected an identity that is not authoritative, actual %+v, error %v", identity, err)
	}
}

func TestKeyServerFailureIsNotInvalidToken(t *testing.T) {
	verifier := newVerifier(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusBadGateway) })

	_, err := verifier.Verify(t.Context(), signToken(t, getGoogleKey, nil))

	if err == nil || errors.Is(err, googleid.ErrInvalidToken) {
		t.Errorf("expected an error other than ErrInvalidToken, actual %v", err)
	}
}

func TestNewKeyVerifierRefusesEmptyAudience(t *testing.T) {
	for _, clientIDs := range [][]string{nil, {clientID, ""}} {
		if _, err := googleid.NewKeyVerifier(t.Context(), clientIDs, redirectingTransport{}); err == nil {
			t.Errorf("clientIDs %q: expected an error", clientIDs)
		}
	}
}
