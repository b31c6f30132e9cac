package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/bugreport"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/jobargs"
	"dozen/server/internal/notification"
	"dozen/server/internal/readiness"
)

// lockedReport is a locked bug report and the id of its app's owner.
type lockedReport = db.LockBugReportRow

// lockReportWithParties locks the reporter, the owner and then the report, or returns NotFound.
func lockReportWithParties(ctx context.Context, tx *database.Tx, reportID uuid.UUID) (lockedReport, error) {
	row, err := tx.GetBugReport(ctx, reportID)
	if err != nil {
		return lockedReport{}, database.NotFoundIfNoRows(err)
	}
	if err := lockExistingMembers(ctx, tx, row.BugReport.ReporterID, row.App.OwnerID); err != nil {
		return lockedReport{}, err
	}
	locked, err := tx.LockBugReport(ctx, reportID)
	return locked, database.NotFoundIfNoRows(err)
}

func setDisputeState(ctx context.Context, tx *database.Tx, locked lockedReport, state db.DisputeState) error {
	if err := tx.SetDisputeState(ctx, db.SetDisputeStateParams{ID: locked.BugReport.ID, DisputeState: state}); err != nil {
		return fmt.Errorf("set the dispute state of report %s: %w", locked.BugReport.ID, err)
	}
	notification.Publish(tx, notification.TopicReports, locked.BugReport.ReporterID, locked.OwnerID)
	return nil
}

// upholdDispute closes the report as invalid and withdraws its effects.
func upholdDispute(ctx context.Context, tx *database.Tx, now time.Time, reportID uuid.UUID) error {
	locked, err := lockReportWithParties(ctx, tx, reportID)
	if err != nil {
		return err
	}
	closing := db.UpdateBugReportStatusParams{ID: reportID, Status: db.BugReportStatusClosed, IsReadByOwner: true}
	if err := tx.UpdateBugReportStatus(ctx, closing); err != nil {
		return fmt.Errorf("close report %s: %w", reportID, err)
	}
	if err := withdrawReportEffects(ctx, tx, now, locked.BugReport); err != nil {
		return err
	}
	return closeDispute(ctx, tx, now, locked, db.DisputeStateUpheld)
}

// confirmReport finds the report valid. That rejects a pending dispute, and
// for a session_failed report it lets the tester leave without a penalty.
func confirmReport(ctx context.Context, tx *database.Tx, now time.Time, reportID uuid.UUID) error {
	locked, err := lockReportWithParties(ctx, tx, reportID)
	if err != nil {
		return err
	}
	if locked.BugReport.Type == db.BugReportTypeSessionFailed {
		if err := confirmStartFailure(ctx, tx, now, locked.BugReport); err != nil {
			return err
		}
	}
	if state := locked.BugReport.DisputeState; state == nil || *state != db.DisputeStatePending {
		return nil
	}
	return closeDispute(ctx, tx, now, locked, db.DisputeStateRejected)
}

func confirmStartFailure(ctx context.Context, tx *database.Tx, now time.Time, report db.BugReport) error {
	if err := exchange.ConfirmStartFailure(ctx, tx, now, report.AssignmentID); err != nil {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		MemberID: report.ReporterID, Type: notification.TypeStartFailureConfirmed, AppID: report.AppID, TargetID: report.AssignmentID,
	})
}

// deleteReport removes a report with its effects, images and quotes, and returns the id of its assignment.
func deleteReport(ctx context.Context, tx *database.Tx, now time.Time, reportID uuid.UUID) (uuid.UUID, error) {
	locked, err := lockReportWithParties(ctx, tx, reportID)
	if err != nil {
		return uuid.Nil, err
	}
	report := locked.BugReport
	if err := withdrawReportEffects(ctx, tx, now, report); err != nil {
		return uuid.Nil, err
	}
	if err := readiness.RedactReportTitle(ctx, tx, report); err != nil {
		return uuid.Nil, err
	}
	if err := enqueueImageDeletion(ctx, tx, reportID); err != nil {
		return uuid.Nil, err
	}
	return report.AssignmentID, tx.DeleteBugReport(ctx, reportID)
}

func enqueueImageDeletion(ctx context.Context, tx *database.Tx, reportID uuid.UUID) error {
	images, err := tx.ListBugReportImages(ctx, []uuid.UUID{reportID})
	if err != nil {
		return err
	}
	var imageKeys []string
	for _, image := range images {
		imageKeys = append(imageKeys, image.ImageKey, image.ThumbnailKey)
	}
	return jobargs.EnqueueDeleteImages(ctx, tx.Pgx, imageKeys...)
}

// withdrawReportEffects takes back the report's score and its session_failed
// effects. Those of a report that is already invalid were taken back before.
func withdrawReportEffects(ctx context.Context, tx *database.Tx, now time.Time, report db.BugReport) error {
	if bugreport.IsInvalid(report) {
		return nil
	}
	reporter, err := exchange.LockMember(ctx, tx, report.ReporterID)
	if err != nil {
		return err
	}
	if err := exchange.RecordActivity(ctx, tx, now, reporter, report.Day, 0, -1); err != nil {
		return fmt.Errorf("take back the score of report %s: %w", report.ID, err)
	}
	if report.Type == db.BugReportTypeSessionFailed {
		if err := exchange.InvalidateStartFailure(ctx, tx, now, report.AssignmentID); err != nil {
			return err
		}
	}
	notification.Publish(tx, notification.TopicMe, reporter.ID)
	return nil
}

// closeDispute stores the decided state and notifies both parties.
func closeDispute(ctx context.Context, tx *database.Tx, now time.Time, locked lockedReport, state db.DisputeState) error {
	if err := setDisputeState(ctx, tx, locked, state); err != nil {
		return err
	}
	for _, memberID := range []uuid.UUID{locked.BugReport.ReporterID, locked.OwnerID} {
		err := notification.Send(tx, now, notification.Message{
			MemberID: memberID, Type: notification.TypeDisputeDecided, AppID: locked.BugReport.AppID, TargetID: locked.BugReport.ID,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
