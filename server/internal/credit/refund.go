package credit

import (
	"context"
	"errors"
	"fmt"
	"time"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// ProcessRefunds takes back the credits of each refunded purchase once, limited to the balance.
// Each refund has its own transaction, so one failure does not stop the others.
func (s *Service) ProcessRefunds(ctx context.Context) error {
	if s.store == nil {
		return nil
	}
	tokens, err := s.store.ListVoidedTokens(ctx)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	var errs []error
	for _, token := range tokens {
		errs = append(errs, database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
			return refundPurchase(ctx, tx, now, token)
		}))
	}
	return errors.Join(errs...)
}

// refundPurchase also records a token that was never credited, so that it cannot be credited later.
func refundPurchase(ctx context.Context, tx *database.Tx, now time.Time, token string) error {
	purchase, err := tx.MarkPurchaseRefunded(ctx, hashToken(token))
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("mark purchase refunded: %w", err)
	}
	if purchase.MemberID == nil {
		return nil
	}
	deducted, err := DeductUpToBalance(ctx, tx, now, Entry{
		MemberID: *purchase.MemberID, Amount: purchase.Credits, Reason: db.CreditReasonPurchaseRefund,
	})
	if err != nil {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		MemberID: *purchase.MemberID, Type: notification.TypePurchaseRefunded, Amount: deducted,
	})
}
