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

// RequestRetests asks a tester to retest each of their reports on an app that
// is fixed in a version they have. It asks once per fix and never across a
// block, and returns the ids of those reports.
func RequestRetests(ctx context.Context, tx *database.Tx, now time.Time, testerID, appID uuid.UUID) ([]uuid.UUID, error) {
	reportIDs, err := tx.ClaimDueRetests(ctx, db.ClaimDueRetestsParams{Now: now, TesterID: testerID, AppID: appID})
	if err != nil {
		return nil, fmt.Errorf("claim due retests: %w", err)
	}
	if len(reportIDs) == 0 {
		return nil, nil
	}
	for _, reportID := range reportIDs {
		err := notification.Send(tx, now, notification.Message{
			MemberID: testerID, Type: notification.TypeRetestRequested, AppID: appID, TargetID: reportID,
		})
		if err != nil {
			return nil, err
		}
	}
	notification.Publish(tx, notification.TopicReports, testerID)
	return reportIDs, nil
}
