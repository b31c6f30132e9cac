package exchange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

const (
	// offerInterval is the time that members have to answer before more are asked.
	offerInterval = 6 * time.Hour
	// offerRetryInterval applies when nobody could be asked.
	offerRetryInterval = time.Hour
	// baseReplacementAllowance is how many replacements a member's apps may hold beyond the tests that the member contributes.
	baseReplacementAllowance = 3
)

// applyOfferDeadline asks the next members for a request that is still open.
func applyOfferDeadline(ctx context.Context, tx *database.Tx, now time.Time, requestID uuid.UUID) error {
	request, app, err := lockReplacementRequest(ctx, tx, requestID)
	if err != nil || request.NextOfferAt == nil || request.NextOfferAt.After(now) {
		return err
	}
	if err := withdrawStaleOffers(ctx, tx, app.ID); err != nil {
		return err
	}
	earlierOfferCount, err := tx.CountRequestOffers(ctx, request.ID)
	if err != nil {
		return err
	}
	if earlierOfferCount == 0 {
		return sendOffers(ctx, tx, now, request, app, firstOfferCount)
	}
	return sendOffers(ctx, tx, now, request, app, laterOfferCount)
}

// sendOffers asks the offerCount highest-ranked eligible members and schedules
// the next attempt. A request beyond the owner's allowance waits without offers.
func sendOffers(ctx context.Context, tx *database.Tx, now time.Time, request db.ReplacementRequest, app db.App, offerCount int) error {
	usage, err := tx.GetReplacementUsage(ctx, db.GetReplacementUsageParams{OwnerID: app.OwnerID, RequestID: request.ID})
	if err != nil {
		return fmt.Errorf("count the replacements of member %s: %w", app.OwnerID, err)
	}
	schedule := db.ScheduleReplacementRequestParams{
		ID:                 request.ID,
		NextOfferAt:        now.Add(offerRetryInterval),
		IsAllowanceReached: usage.HeldCount+usage.ReservedCount >= getAllowance(usage),
	}
	var memberIDs []uuid.UUID
	if schedule.IsAllowanceReached {
		err = withdrawRequestOffers(ctx, tx, request.ID)
	} else if !app.IsOwnerSuspended {
		memberIDs, err = listCandidates(ctx, tx, now, app, offerCount)
	}
	if err != nil {
		return err
	}
	for _, memberID := range memberIDs {
		if err := createOffer(ctx, tx, now, request, app, memberID); err != nil {
			return err
		}
		schedule.NextOfferAt = now.Add(offerInterval)
	}
	if err := tx.Deferred.ScheduleReplacementRequest(ctx, schedule); err != nil {
		return fmt.Errorf("schedule replacement request %s: %w", request.ID, err)
	}
	notification.Publish(tx, notification.TopicApps, app.OwnerID)
	return nil
}

// getAllowance returns how many open replacement assignments the owner's apps may hold together.
func getAllowance(usage db.GetReplacementUsageRow) int64 {
	return usage.ContributedCount + baseReplacementAllowance
}

func createOffer(
	ctx context.Context, tx *database.Tx, now time.Time, request db.ReplacementRequest, app db.App, memberID uuid.UUID,
) error {
	offer := db.InsertReplacementOfferParams{
		ID: uuid.Must(uuid.NewV7()), RequestID: request.ID, AppID: app.ID, MemberID: memberID, CreatedAt: now,
	}
	if err := tx.Deferred.InsertReplacementOffer(ctx, offer); err != nil {
		return fmt.Errorf("offer request %s to member %s: %w", request.ID, memberID, err)
	}
	notification.Publish(tx, notification.TopicOffers, memberID)
	return notification.Send(tx, now, notification.Message{
		MemberID: memberID, Type: notification.TypeReplacementOffered,
		ActorID: app.OwnerID, AppID: app.ID, TargetID: offer.ID,
	})
}

func withdrawRequestOffers(ctx context.Context, tx *database.Tx, requestIDs ...uuid.UUID) error {
	memberIDs, err := tx.WithdrawRequestOffers(ctx, requestIDs)
	if err != nil {
		return fmt.Errorf("withdraw the offers of requests %v: %w", requestIDs, err)
	}
	notification.Publish(tx, notification.TopicOffers, memberIDs...)
	return nil
}

// withdrawStaleOffers withdraws a locked app's offers to members who can no longer accept them.
func withdrawStaleOffers(ctx context.Context, tx *database.Tx, appID uuid.UUID) error {
	memberIDs, err := tx.WithdrawStaleOffers(ctx, appID)
	if err != nil {
		return fmt.Errorf("withdraw the stale offers of app %s: %w", appID, err)
	}
	notification.Publish(tx, notification.TopicOffers, memberIDs...)
	return nil
}
