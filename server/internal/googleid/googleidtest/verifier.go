// Package googleidtest provides a fake googleid.Verifier for tests and the dev entry.
package googleidtest

import (
	"context"
	"strings"

	"dozen/server/internal/googleid"
)

// TokenPrefix followed by an email address is a token that Verifier accepts.
const TokenPrefix = "fake-google:"

// Verifier treats the address in a token as verified and as the subject. Like
// Google, it is authoritative for Gmail addresses only.
type Verifier struct{}

// Verify implements googleid.Verifier.
func (Verifier) Verify(_ context.Context, idToken string) (googleid.Identity, error) {
	address, ok := strings.CutPrefix(idToken, TokenPrefix)
	if !ok {
		return googleid.Identity{}, googleid.ErrInvalidToken
	}
	return googleid.Identity{Subject: strings.ToLower(address), Email: address, IsEmailVerified: true}, nil
}
