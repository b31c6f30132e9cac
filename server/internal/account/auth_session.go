package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
)

const (
	authSessionLifetime          = 90 * 24 * time.Hour
	authSessionExtensionInterval = 24 * time.Hour

	// lastActiveInterval keeps most requests free of writes. The rules compare
	// lastActiveAt with periods of days, so its lag does not affect them.
	lastActiveInterval = 5 * time.Minute
)

// Caller is the member and the auth session behind a request.
type Caller struct {
	MemberID      uuid.UUID
	AuthSessionID uuid.UUID
	IsModerator   bool
	IsSuspended   bool
}

// Authenticate resolves a token, or returns an unauthenticated error if it is
// forged, expired or revoked. Any use extends the auth session, and a use from
// the foreground records that the member was seen.
func (s *Service) Authenticate(ctx context.Context, token string, isForeground bool) (Caller, error) {
	authSessionID, err := s.parseToken(token)
	if err != nil {
		return Caller{}, apperror.Unauthenticated()
	}
	now := s.clock.Now()
	row, err := s.queries.GetAuthSessionMember(ctx, db.GetAuthSessionMemberParams{ID: authSessionID, Now: now})
	if database.IsNoRows(err) {
		return Caller{}, apperror.Unauthenticated()
	}
	if err != nil {
		return Caller{}, fmt.Errorf("get auth session: %w", err)
	}

	if expiresAt := now.Add(authSessionLifetime); expiresAt.Sub(row.ExpiresAt) >= authSessionExtensionInterval {
		if err := s.queries.ExtendAuthSession(ctx, db.ExtendAuthSessionParams{ID: authSessionID, ExpiresAt: expiresAt}); err != nil {
			return Caller{}, fmt.Errorf("extend auth session: %w", err)
		}
	}
	if isForeground && now.Sub(row.LastActiveAt) >= lastActiveInterval {
		if err := exchange.RecordMemberSeen(ctx, s.queries, now, row.MemberID); err != nil {
			return Caller{}, fmt.Errorf("record member seen: %w", err)
		}
	}
	return Caller{
		MemberID:      row.MemberID,
		AuthSessionID: authSessionID,
		IsModerator:   row.IsModerator,
		IsSuspended:   row.Status == db.MemberStatusSuspended,
	}, nil
}

// SignOut revokes one auth session. The member's other phones stay signed in.
func (s *Service) SignOut(ctx context.Context, authSessionID uuid.UUID) error {
	return s.queries.DeleteAuthSession(ctx, authSessionID)
}

func (s *Service) startAuthSession(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) (SignInResult, error) {
	authSessionID := uuid.New()
	err := tx.CreateAuthSession(ctx, db.CreateAuthSessionParams{
		ID: authSessionID, MemberID: memberID, ExpiresAt: now.Add(authSessionLifetime), CreatedAt: now,
	})
	if err != nil {
		return SignInResult{}, fmt.Errorf("create auth session: %w", err)
	}
	if err := exchange.RecordMemberSeen(ctx, tx.Queries, now, memberID); err != nil {
		return SignInResult{}, err
	}
	token, err := SignToken(s.tokenSecret, authSessionID)
	if err != nil {
		return SignInResult{}, fmt.Errorf("sign token: %w", err)
	}
	profile, err := tx.GetProfile(ctx, memberID)
	return SignInResult{Token: token, Profile: profile}, err
}

// SignToken returns the token of an auth session. It has no expiry claim,
// because the auth session's row decides how long it is valid.
func SignToken(tokenSecret []byte, authSessionID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{ID: authSessionID.String()}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(tokenSecret)
}

// parseToken returns the id of the auth session that a correctly signed token names.
func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.tokenSecret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
