package bugreport

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/notification"
)

// notifyReporterOfFix asks for a retest if the reporter has the fixed version, and otherwise announces the fix.
// It does neither across a block.
func notifyReporterOfFix(ctx context.Context, tx *database.Tx, now time.Time, ownerID uuid.UUID, report db.BugReport) error {
	retestReportIDs, err := exchange.RequestRetests(ctx, tx, now, report.ReporterID, report.AppID)
	if err != nil || slices.Contains(retestReportIDs, report.ID) {
		return err
	}
	isBlocked, err := tx.HasBlockBetween(ctx, db.HasBlockBetweenParams{MemberID: ownerID, OtherMemberID: report.ReporterID})
	if err != nil || isBlocked {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		MemberID: report.ReporterID, Type: notification.TypeReportFixed, ActorID: ownerID, AppID: report.AppID, TargetID: report.ID,
	})
}

// notifyOwner does nothing if the owner blocked the reporter.
func notifyOwner(
	ctx context.Context, tx *database.Tx, now time.Time, ownerID uuid.UUID, report db.BugReport, notificationType notification.Type,
) error {
	hasBlocked, err := tx.HasBlocked(ctx, db.HasBlockedParams{BlockerID: ownerID, BlockedID: report.ReporterID})
	if err != nil || hasBlocked {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		MemberID: ownerID, Type: notificationType, ActorID: report.ReporterID, AppID: report.AppID, TargetID: report.ID,
	})
}

// publishChange refreshes both members' reports, and the counts on the owner's My App.
func publishChange(tx *database.Tx, reporterID, ownerID uuid.UUID) {
	notification.Publish(tx, notification.TopicReports, reporterID, ownerID)
	notification.Publish(tx, notification.TopicApps, ownerID)
}
