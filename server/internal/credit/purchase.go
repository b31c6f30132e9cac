package credit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/jobargs"
	"dozen/server/internal/notification"
	"dozen/server/internal/playstore"
)

// The 409 codes of VerifyPurchase.
const (
	CodeInvalidReceipt    = "invalid_receipt"
	CodePurchasesDisabled = "purchases_disabled"
)

// MaxUnsettledAge is how long a job retries a receipt. The app can still send it again afterwards.
const MaxUnsettledAge = 14 * 24 * time.Hour

// PurchaseState is the result of verifying a receipt.
type PurchaseState string

// The values of PurchaseState.
const (
	// PurchaseCredited means that the credits were granted, by this call or an earlier one.
	PurchaseCredited PurchaseState = "credited"
	// PurchasePending means that the store waits for the payment.
	PurchasePending PurchaseState = "pending"
	// PurchaseConfirming means that the store did not answer.
	PurchaseConfirming PurchaseState = "confirming"
	// PurchaseInvalid means that the receipt will never be credited to this member.
	PurchaseInvalid PurchaseState = "invalid"
)

// PurchaseResult describes a verified receipt. Credits is 0 unless State is PurchaseCredited.
type PurchaseResult struct {
	State   PurchaseState
	Credits int32
	Balance int32
}

// receipt is a purchase token as submitted by one member.
type receipt struct {
	memberID uuid.UUID
	token    string
}

// verification is the store's result for a receipt, before it is recorded.
type verification struct {
	state   PurchaseState
	credits int32
}

// VerifyPurchase credits a purchase token once ever, to the member who bought it. A replay returns the same result.
// A pending or confirming receipt is stored, and a job retries it.
// It returns a conflict with CodeInvalidReceipt or CodePurchasesDisabled.
func (s *Service) VerifyPurchase(ctx context.Context, memberID uuid.UUID, token string) (PurchaseResult, error) {
	if s.store == nil {
		return PurchaseResult{}, apperror.Conflict(CodePurchasesDisabled)
	}
	submitted := receipt{memberID: memberID, token: token}
	verified := s.queryStore(ctx, submitted)
	now := s.clock.Now()
	result, err := database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (PurchaseResult, error) {
		result, _, err := recordVerification(ctx, tx, now, submitted, verified)
		return result, err
	})
	if err != nil {
		return PurchaseResult{}, err
	}
	if result.State == PurchaseInvalid {
		return PurchaseResult{}, apperror.Conflict(CodeInvalidReceipt)
	}
	return result, nil
}

// RetryPurchase verifies a stored receipt again, and notifies the member if that credits it.
// It returns PurchaseInvalid if there is nothing left to retry.
func (s *Service) RetryPurchase(ctx context.Context, unsettledPurchaseID uuid.UUID) (PurchaseState, error) {
	unsettled, err := s.queries.GetUnsettledPurchase(ctx, unsettledPurchaseID)
	if database.IsNoRows(err) {
		return PurchaseInvalid, nil
	}
	if err != nil {
		return "", fmt.Errorf("load unsettled purchase: %w", err)
	}
	now := s.clock.Now()
	stored := receipt{memberID: unsettled.MemberID, token: unsettled.Token}
	verified := verification{state: PurchaseInvalid}
	if s.store != nil && now.Sub(unsettled.CreatedAt) < MaxUnsettledAge {
		verified = s.queryStore(ctx, stored)
	}
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (PurchaseState, error) {
		result, isGranted, err := recordVerification(ctx, tx, now, stored, verified)
		if err != nil || !isGranted {
			return result.State, err
		}
		return result.State, notification.Send(tx, now, notification.Message{
			MemberID: stored.memberID, Type: notification.TypePurchaseCredited, Amount: result.Credits,
		})
	})
}

// queryStore runs outside a transaction, so that a slow store holds no connection or lock.
func (s *Service) queryStore(ctx context.Context, submitted receipt) verification {
	purchase, err := s.store.GetPurchase(ctx, submitted.token)
	if errors.Is(err, playstore.ErrInvalidToken) {
		return verification{state: PurchaseInvalid}
	}
	if err != nil {
		slog.ErrorContext(ctx, "verify purchase with the store", "member_id", submitted.memberID, "error", err)
		return verification{state: PurchaseConfirming}
	}
	pack, isKnownPack := findPack(purchase.ProductID)
	switch {
	case !isKnownPack, purchase.AccountID != s.deriveAccountID(submitted.memberID):
		return verification{state: PurchaseInvalid}
	case purchase.State == playstore.StatePending:
		return verification{state: PurchasePending}
	case purchase.State == playstore.StatePurchased && purchase.Quantity == 1:
		return verification{state: PurchaseCredited, credits: pack.Credits}
	default:
		return verification{state: PurchaseInvalid}
	}
}

// recordVerification applies verified, unless the token is already settled. isGranted reports that this call granted credits.
func recordVerification(
	ctx context.Context, tx *database.Tx, now time.Time, submitted receipt, verified verification,
) (result PurchaseResult, isGranted bool, err error) {
	members, err := tx.LockMembers(ctx, []uuid.UUID{submitted.memberID})
	if err != nil {
		return PurchaseResult{}, false, fmt.Errorf("lock buyer: %w", err)
	}
	if len(members) == 0 || members[0].Status == db.MemberStatusDeleted {
		return PurchaseResult{State: PurchaseInvalid}, false, nil
	}
	balance := members[0].Credits

	if verified.state == PurchaseCredited {
		if isGranted, err = grantOnce(ctx, tx, now, submitted, verified.credits); err != nil {
			return PurchaseResult{}, false, err
		}
	}
	if isGranted {
		balance += verified.credits
	} else if verified, err = preferSettledVerification(ctx, tx, submitted, verified); err != nil {
		return PurchaseResult{}, false, err
	}

	if verified.state == PurchasePending || verified.state == PurchaseConfirming {
		err = storeUnsettled(ctx, tx, now, submitted, verified.state)
	} else {
		err = deleteUnsettled(ctx, tx, submitted)
	}
	return PurchaseResult{State: verified.state, Credits: verified.credits, Balance: balance}, isGranted, err
}

// grantOnce grants credits and returns true, unless the token was credited or refunded before.
func grantOnce(ctx context.Context, tx *database.Tx, now time.Time, submitted receipt, credits int32) (bool, error) {
	rowCount, err := tx.InsertPurchase(ctx, db.InsertPurchaseParams{
		TokenHash: hashToken(submitted.token), MemberID: &submitted.memberID, Credits: credits,
	})
	if err != nil {
		return false, fmt.Errorf("insert purchase: %w", err)
	}
	if rowCount == 0 {
		return false, nil
	}
	return true, Grant(ctx, tx, now, Entry{MemberID: submitted.memberID, Amount: credits, Reason: db.CreditReasonPurchase})
}

// preferSettledVerification returns the recorded verification of a credited or refunded token, and verified for any other.
func preferSettledVerification(ctx context.Context, tx *database.Tx, submitted receipt, verified verification) (verification, error) {
	purchase, err := tx.GetPurchase(ctx, hashToken(submitted.token))
	if database.IsNoRows(err) {
		return verified, nil
	}
	if err != nil {
		return verification{}, fmt.Errorf("load purchase: %w", err)
	}
	if purchase.IsRefunded || purchase.MemberID == nil || *purchase.MemberID != submitted.memberID {
		return verification{state: PurchaseInvalid}, nil
	}
	return verification{state: PurchaseCredited, credits: purchase.Credits}, nil
}

// storeUnsettled enqueues one job per stored receipt, however often the receipt is submitted.
func storeUnsettled(ctx context.Context, tx *database.Tx, now time.Time, submitted receipt, state PurchaseState) error {
	newID := uuid.New()
	storedID, err := tx.UpsertUnsettledPurchase(ctx, db.UpsertUnsettledPurchaseParams{
		ID:        newID,
		MemberID:  submitted.memberID,
		TokenHash: hashToken(submitted.token),
		Token:     submitted.token,
		IsPending: state == PurchasePending,
		CreatedAt: now,
	})
	if err != nil {
		return fmt.Errorf("store unsettled purchase: %w", err)
	}
	if storedID == newID {
		if err := jobargs.Enqueue(ctx, tx.Pgx, jobargs.RetryPurchase{UnsettledPurchaseID: newID}); err != nil {
			return err
		}
	}
	notification.Publish(tx, notification.TopicCredits, submitted.memberID)
	return nil
}

func deleteUnsettled(ctx context.Context, tx *database.Tx, submitted receipt) error {
	rowCount, err := tx.DeleteUnsettledPurchase(ctx, db.DeleteUnsettledPurchaseParams{
		MemberID: submitted.memberID, TokenHash: hashToken(submitted.token),
	})
	if err != nil {
		return fmt.Errorf("delete unsettled purchase: %w", err)
	}
	if rowCount == 0 {
		return nil
	}
	notification.Publish(tx, notification.TopicCredits, submitted.memberID)
	return nil
}

func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
