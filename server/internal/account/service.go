// Package account signs members in and manages their profiles.
package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock"
	"dozen/server/internal/config"
	"dozen/server/internal/database/db"
	"dozen/server/internal/email"
	"dozen/server/internal/googleid"
)

// Service implements sign-in, auth sessions and profiles.
type Service struct {
	pool           *pgxpool.Pool
	queries        *db.Queries
	clock          clock.Clock
	emailSender    email.Sender
	googleVerifier googleid.Verifier
	tokenSecret    []byte
	hashSecret     []byte
}

// NewService returns a Service. A nil googleVerifier disables Google sign-in.
func NewService(
	pool *pgxpool.Pool, clock clock.Clock, settings config.Settings,
	emailSender email.Sender, googleVerifier googleid.Verifier,
) *Service {
	return &Service{
		pool:           pool,
		queries:        db.New(pool),
		clock:          clock,
		emailSender:    emailSender,
		googleVerifier: googleVerifier,
		tokenSecret:    []byte(settings.TokenSecret),
		hashSecret:     []byte(settings.HashSecret),
	}
}

// DeleteExpiredRows deletes expired auth sessions, email codes and sign-in counters.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.clock.Now()
	return errors.Join(
		s.queries.DeleteExpiredAuthSessions(ctx, now),
		s.queries.DeleteExpiredEmailCodes(ctx, now),
		s.queries.DeleteExpiredSignInCounters(ctx, now),
	)
}

// computeHash returns the keyed hash of parts, none of which holds U+0000. The
// first part names the use, so that the hashes of different uses never collide.
func (s *Service) computeHash(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.hashSecret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}

// hashAddress returns the key of a lowercase address in email_codes and suspended_addresses.
func (s *Service) hashAddress(address string) []byte { return s.computeHash("address", address) }
