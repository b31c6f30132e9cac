package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"strings"
	"time"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/email"
)

const (
	codeValueCount     = 1_000_000
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
)

// CodeInvalidCode refuses an email code that is wrong, used, replaced or expired.
const CodeInvalidCode = "invalid_code"

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

// CodePurpose says what an email code authorizes. A code is refused for any other purpose.
type CodePurpose string

// The purposes of an email code.
const (
	PurposeSignIn   CodePurpose = "sign_in"
	PurposeDeletion CodePurpose = "deletion"
)

// RequestEmailCode emails a new code to addressInput, replacing any earlier one.
// It behaves the same for known and unknown addresses. It returns a field error
// for a malformed address, a rate limit error for too many codes per address or
// per clientIP, and an unavailable error if the mail server fails.
func (s *Service) RequestEmailCode(ctx context.Context, purpose CodePurpose, addressInput, clientIP string) error {
	address, err := parseSignInAddress(addressInput)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	now := s.clock.Now()
	err = database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		if err := s.countEvent(ctx, tx, now, codesPerClientIP, clientIP); err != nil {
			return err
		}
		if err := s.countEvent(ctx, tx, now, codesPerAddress, address); err != nil {
			return err
		}
		return tx.ReplaceEmailCode(ctx, db.ReplaceEmailCodeParams{
			AddressHash: s.hashAddress(address),
			CodeHash:    s.hashCode(purpose, address, code),
			ExpiresAt:   now.Add(codeLifetime),
		})
	})
	if err != nil {
		return err
	}

	// Sent before the response and not by a job, so that no table holds the code.
	if sendErr := s.emailSender.Send(ctx, buildCodeMessage(purpose, address, code)); sendErr != nil {
		// Retries during a mail outage must not use up the address's codes.
		uncountErr := database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
			return s.uncountEvent(ctx, tx, now, codesPerAddress, address)
		})
		return apperror.Unavailable(errors.Join(sendErr, uncountErr))
	}
	return nil
}

// CodeAttempt is an email code and its address, as typed.
type CodeAttempt struct {
	Address  string
	Code     string
	ClientIP string
}

// ConsumeEmailCode checks a code and, if it is right, makes it unusable and
// calls onVerified with the lowercase address in the same transaction. An error
// of onVerified leaves the code usable. A refused code is CodeInvalidCode, and
// too many of those per address or client IP are a rate limit error.
func (s *Service) ConsumeEmailCode(
	ctx context.Context, purpose CodePurpose, attempt CodeAttempt,
	onVerified func(tx *database.Tx, now time.Time, address string) error,
) error {
	address, err := parseSignInAddress(attempt.Address)
	if err != nil {
		return err
	}
	code := strings.Join(strings.Fields(attempt.Code), "")
	if !codePattern.MatchString(code) {
		return newInvalidCodeError()
	}
	now := s.clock.Now()
	// A refusal is returned after the commit, so that the failed attempt stays counted.
	isVerified, err := database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (bool, error) {
		ipFailures, addressFailures, err := s.lockFailureCounters(ctx, tx, now, attempt.ClientIP, address)
		if err != nil {
			return false, err
		}

		stored, err := tx.CountEmailCodeAttempt(ctx, s.hashAddress(address))
		if err != nil && !database.IsNoRows(err) {
			return false, err
		}
		isUsable := err == nil && now.Before(stored.ExpiresAt) && stored.AttemptCount <= maxAttemptsPerCode
		if !isUsable || !hmac.Equal(stored.CodeHash, s.hashCode(purpose, address, code)) {
			return false, errors.Join(ipFailures.addEvent(ctx, tx, now), addressFailures.addEvent(ctx, tx, now))
		}
		if err := tx.DeleteEmailCode(ctx, stored.AddressHash); err != nil {
			return false, err
		}
		return true, onVerified(tx, now, address)
	})
	if err == nil && !isVerified {
		return newInvalidCodeError()
	}
	return err
}

func (s *Service) hashCode(purpose CodePurpose, address, code string) []byte {
	return s.computeHash("code", string(purpose), address, code)
}

func newInvalidCodeError() error {
	return &apperror.Error{
		Kind:   apperror.KindInvalid,
		Code:   CodeInvalidCode,
		Fields: []apperror.FieldError{{Field: "code", Code: CodeInvalidCode}},
	}
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate email code: %w", err)
	}
	return fmt.Sprintf("%06d", value), nil
}

func buildCodeMessage(purpose CodePurpose, address, code string) email.Message {
	subject, action := "Your Dozen sign-in code", "sign in to Dozen"
	if purpose == PurposeDeletion {
		subject, action = "Your code to delete your Dozen account", "permanently delete your Dozen account"
	}
	return email.Message{
		To:      address,
		Subject: subject,
		Text: fmt.Sprintf(
			"Enter this code to %s:\n\n%s\n\nIt works once, for %.0f minutes. "+
				"If you didn't ask for it, you can ignore this email.\n",
			action, code, codeLifetime.Minutes()),
	}
}
