// Package credit keeps the credit ledger and settles purchases.
package credit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// BoostCost is the price of one boost, in credits.
const BoostCost = 10

// CodeInsufficientCredits is the 409 code of Spend.
const CodeInsufficientCredits = "insufficient_credits"

// Entry is a change to a member's balance. AppID and AssignmentID are optional.
type Entry struct {
	MemberID uuid.UUID
	// Amount is never negative: the function that takes the Entry decides the sign. 0 changes nothing.
	Amount       int32
	Reason       db.CreditReason
	AppID        uuid.UUID
	AssignmentID uuid.UUID
}

type operation int

const (
	operationGrant operation = iota
	operationSpend
	operationDeductUpToBalance
)

// Grant adds entry.Amount to the balance.
// Like Spend and DeductUpToBalance, it locks the member's row and publishes the topics credits and me.
func Grant(ctx context.Context, tx *database.Tx, now time.Time, entry Entry) error {
	_, err := appendEntry(ctx, tx, now, entry, operationGrant)
	return err
}

// Spend subtracts entry.Amount, or changes nothing and returns a conflict with CodeInsufficientCredits.
func Spend(ctx context.Context, tx *database.Tx, now time.Time, entry Entry) error {
	delta, err := appendEntry(ctx, tx, now, entry, operationSpend)
	if err == nil && -delta != entry.Amount {
		return apperror.Conflict(CodeInsufficientCredits)
	}
	return err
}

// DeductUpToBalance subtracts the smaller of entry.Amount and the balance, and returns that amount.
func DeductUpToBalance(ctx context.Context, tx *database.Tx, now time.Time, entry Entry) (int32, error) {
	delta, err := appendEntry(ctx, tx, now, entry, operationDeductUpToBalance)
	return -delta, err
}

// appendEntry returns the change of the balance.
func appendEntry(ctx context.Context, tx *database.Tx, now time.Time, entry Entry, kind operation) (int32, error) {
	if entry.Amount < 0 {
		return 0, fmt.Errorf("credit entry %s has negative amount %d", entry.Reason, entry.Amount)
	}
	requestedDelta := -entry.Amount
	if kind == operationGrant {
		requestedDelta = entry.Amount
	}
	delta, err := tx.AppendCreditTransaction(ctx, db.AppendCreditTransactionParams{
		// A version 7 id keeps the entries of one instant in the order that they were appended.
		ID:                 uuid.Must(uuid.NewV7()),
		MemberID:           entry.MemberID,
		Delta:              requestedDelta,
		IsLimitedToBalance: kind == operationDeductUpToBalance,
		Reason:             entry.Reason,
		AppID:              database.NullIfZero(entry.AppID),
		AssignmentID:       database.NullIfZero(entry.AssignmentID),
		CreatedAt:          now,
	})
	if database.IsNoRows(err) {
		return 0, nil
	}
	if err != nil {
		return 0, fmt.Errorf("append credit entry %s: %w", entry.Reason, err)
	}
	notification.Publish(tx, notification.TopicCredits, entry.MemberID)
	notification.Publish(tx, notification.TopicMe, entry.MemberID)
	return delta, nil
}

// DeleteMemberData unlinks a member from their purchases. The token hashes stay, so that none is credited again.
func DeleteMemberData(ctx context.Context, tx *database.Tx, memberID uuid.UUID) error {
	if err := tx.DetachMemberPurchases(ctx, memberID); err != nil {
		return fmt.Errorf("detach purchases: %w", err)
	}
	return nil
}
