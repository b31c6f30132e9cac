package account

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/googleid"
)

// Codes of the errors of Google sign-in.
const (
	CodeGoogleSignInDisabled      = "google_sign_in_disabled"
	CodeInvalidGoogleToken        = "invalid_google_token"
	CodeEmailConfirmationRequired = "email_confirmation_required"
	CodeGoogleAccountInUse        = "google_account_in_use"
)

const googleSubjectConstraint = "members_google_subject_key"

// SignInResult is a new auth session's token and its member.
type SignInResult struct {
	Token   string
	Profile Profile
}

// SignInWithEmailCode signs in the owner of an address, creating the member at
// the first sign-in. Its errors are those of ConsumeEmailCode. A googleIDToken
// for the same address links that Google account to the member.
func (s *Service) SignInWithEmailCode(ctx context.Context, attempt CodeAttempt, googleIDToken *string) (SignInResult, error) {
	var identity *googleid.Identity
	if googleIDToken != nil {
		verified, err := s.verifyGoogleToken(ctx, *googleIDToken)
		if err != nil {
			return SignInResult{}, err
		}
		identity = &verified
	}

	var result SignInResult
	err := s.ConsumeEmailCode(ctx, PurposeSignIn, attempt, func(tx *database.Tx, now time.Time, address string) error {
		member, err := s.getOrCreateMember(ctx, tx, now, address)
		if err != nil {
			return err
		}
		if identity != nil {
			if err := linkGoogleAccount(ctx, tx, member, *identity); err != nil {
				return err
			}
		}
		result, err = s.startAuthSession(ctx, tx, now, member.ID)
		return err
	})
	return result, err
}

// SignInVerifiedAddress signs in the owner of an address without any proof. The
// caller is responsible for having established who owns it.
func (s *Service) SignInVerifiedAddress(ctx context.Context, addressInput string) (SignInResult, error) {
	address, err := parseSignInAddress(addressInput)
	if err != nil {
		return SignInResult{}, err
	}
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (SignInResult, error) {
		member, err := s.getOrCreateMember(ctx, tx, now, address)
		if err != nil {
			return SignInResult{}, err
		}
		return s.startAuthSession(ctx, tx, now, member.ID)
	})
}

// IsGoogleSignInEnabled reports whether a Google verifier is configured.
func (s *Service) IsGoogleSignInEnabled() bool { return s.googleVerifier != nil }

// SignInWithGoogle signs in the member linked to the token's Google account, or
// links the account to the member with its address. It returns
// CodeEmailConfirmationRequired if Google is not authoritative for that address
// or the member is linked to another Google account.
func (s *Service) SignInWithGoogle(ctx context.Context, idToken string) (SignInResult, error) {
	identity, err := s.verifyGoogleToken(ctx, idToken)
	if err != nil {
		return SignInResult{}, err
	}
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (SignInResult, error) {
		memberID, err := tx.LockMemberByGoogleSubject(ctx, identity.Subject)
		if database.IsNoRows(err) {
			memberID, err = s.linkByAddress(ctx, tx, now, identity)
		}
		if err != nil {
			return SignInResult{}, err
		}
		return s.startAuthSession(ctx, tx, now, memberID)
	})
}

func (s *Service) linkByAddress(ctx context.Context, tx *database.Tx, now time.Time, identity googleid.Identity) (uuid.UUID, error) {
	address, err := parseSignInAddress(identity.Email)
	if err != nil {
		return uuid.Nil, err
	}
	confirmationRequired := apperror.Conflict(CodeEmailConfirmationRequired).WithExtension("email", address)
	if !identity.IsAuthoritativeForEmail() {
		return uuid.Nil, confirmationRequired
	}
	member, err := s.getOrCreateMember(ctx, tx, now, address)
	if err != nil {
		return uuid.Nil, err
	}
	if member.GoogleSubject != nil && *member.GoogleSubject != identity.Subject {
		return uuid.Nil, confirmationRequired
	}
	return member.ID, linkGoogleAccount(ctx, tx, member, identity)
}

func linkGoogleAccount(ctx context.Context, tx *database.Tx, member db.Member, identity googleid.Identity) error {
	if !strings.EqualFold(identity.Email, *member.Email) {
		return apperror.InvalidField("googleIdToken", apperror.FieldInvalid)
	}
	err := tx.LinkGoogleSubject(ctx, db.LinkGoogleSubjectParams{ID: member.ID, GoogleSubject: identity.Subject})
	if database.IsUniqueViolation(err, googleSubjectConstraint) {
		return apperror.Conflict(CodeGoogleAccountInUse)
	}
	return err
}

func (s *Service) verifyGoogleToken(ctx context.Context, idToken string) (googleid.Identity, error) {
	if !s.IsGoogleSignInEnabled() {
		return googleid.Identity{}, apperror.Conflict(CodeGoogleSignInDisabled)
	}
	identity, err := s.googleVerifier.Verify(ctx, idToken)
	switch {
	case errors.Is(err, googleid.ErrInvalidToken):
		return googleid.Identity{}, &apperror.Error{Kind: apperror.KindUnauthenticated, Code: CodeInvalidGoogleToken}
	case err != nil:
		return googleid.Identity{}, apperror.Unavailable(err)
	}
	return identity, nil
}

func (s *Service) getOrCreateMember(ctx context.Context, tx *database.Tx, now time.Time, address string) (db.Member, error) {
	return tx.GetOrCreateMember(ctx, db.GetOrCreateMemberParams{
		ID: uuid.New(), Email: address, AddressHash: s.hashAddress(address), Now: now,
	})
}
