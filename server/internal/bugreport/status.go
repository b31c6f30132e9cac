package bugreport

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
	"dozen/server/internal/textinput"
)

// CodeStatusNotAllowed refuses a status that the member cannot set from the current one.
const CodeStatusNotAllowed = "report_status_not_allowed"

const maxFixNoteLength = 200

// The statuses that each role can set, by current status. From fixed to fixed
// corrects the version code or the note.
var (
	ownerTransitions = map[db.BugReportStatus][]db.BugReportStatus{
		db.BugReportStatusOpen:   {db.BugReportStatusFixed, db.BugReportStatusClosed},
		db.BugReportStatusFixed:  {db.BugReportStatusFixed, db.BugReportStatusOpen, db.BugReportStatusClosed},
		db.BugReportStatusClosed: {db.BugReportStatusOpen},
	}
	reporterTransitions = map[db.BugReportStatus][]db.BugReportStatus{
		db.BugReportStatusFixed:    {db.BugReportStatusVerified, db.BugReportStatusOpen},
		db.BugReportStatusVerified: {db.BugReportStatusOpen},
	}
)

// IsInvalid reports whether a moderator upheld the owner's dispute of report.
func IsInvalid(report db.BugReport) bool {
	return report.DisputeState != nil && *report.DisputeState == db.DisputeStateUpheld
}

func getAllowedStatuses(report db.BugReport, ownerID, viewerID uuid.UUID) []db.BugReportStatus {
	switch {
	case IsInvalid(report):
		return nil
	case viewerID == ownerID:
		return ownerTransitions[report.Status]
	case viewerID == report.ReporterID:
		return reporterTransitions[report.Status]
	default:
		return nil
	}
}

// StatusChange is a requested status. The other fields apply to the status fixed only.
type StatusChange struct {
	Status           db.BugReportStatus
	FixedVersionCode *int64
	FixNote          string
}

// ChangeStatus applies change for the reporter or the app's owner, and notifies
// the other one. A report that already has the status is returned unchanged.
// Errors: NotFound for any other member, CodeStatusNotAllowed.
func (s *Service) ChangeStatus(ctx context.Context, memberID, reportID uuid.UUID, change StatusChange) (Report, error) {
	change, err := parseStatusChange(change)
	if err != nil {
		return Report{}, err
	}
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (Report, error) {
		locked, err := tx.LockBugReport(ctx, reportID)
		if err != nil {
			return Report{}, database.NotFoundIfNoRows(err)
		}
		report, ownerID := locked.BugReport, locked.OwnerID
		switch {
		case memberID != ownerID && memberID != report.ReporterID:
			return Report{}, apperror.NotFound()
		case slices.Contains(getAllowedStatuses(report, ownerID, memberID), change.Status):
			if err := applyStatusChange(ctx, tx, now, memberID, ownerID, report, change); err != nil {
				return Report{}, err
			}
		case change.Status != report.Status:
			return Report{}, apperror.Conflict(CodeStatusNotAllowed)
		}
		return loadReport(ctx, tx.Queries, memberID, reportID)
	})
}

// MarkRead records that the app's owner has read a report. Anyone else gets NotFound.
func (s *Service) MarkRead(ctx context.Context, ownerID, reportID uuid.UUID) error {
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		locked, err := tx.LockBugReport(ctx, reportID)
		if err != nil {
			return database.NotFoundIfNoRows(err)
		}
		if locked.OwnerID != ownerID {
			return apperror.NotFound()
		}
		return tx.MarkBugReportRead(ctx, reportID)
	})
}

func parseStatusChange(change StatusChange) (StatusChange, error) {
	if change.Status != db.BugReportStatusFixed {
		return StatusChange{Status: change.Status}, nil
	}
	var versionErr, noteErr error
	if change.FixedVersionCode == nil {
		versionErr = apperror.InvalidField("fixedVersionCode", apperror.FieldRequired)
	}
	change.FixNote, noteErr = textinput.ParseOptional("fixNote", change.FixNote, maxFixNoteLength)
	return change, apperror.JoinFields(versionErr, noteErr)
}

func applyStatusChange(
	ctx context.Context, tx *database.Tx, now time.Time, actorID, ownerID uuid.UUID, report db.BugReport, change StatusChange,
) error {
	isByOwner := actorID == ownerID
	isNewFix := change.Status == db.BugReportStatusFixed &&
		(report.FixedVersionCode == nil || *report.FixedVersionCode != *change.FixedVersionCode)

	update := db.UpdateBugReportStatusParams{
		ID: report.ID, Status: change.Status, ReopenedAt: report.ReopenedAt, IsReadByOwner: report.IsReadByOwner || isByOwner,
	}
	switch {
	case isNewFix:
		update.FixedVersionCode, update.FixNote, update.FixedAt = change.FixedVersionCode, change.FixNote, &now
	case change.Status == db.BugReportStatusFixed:
		update.FixedVersionCode, update.FixNote, update.FixedAt = report.FixedVersionCode, change.FixNote, report.FixedAt
		update.RetestRequestedAt = report.RetestRequestedAt
	case change.Status == db.BugReportStatusVerified:
		update.FixedVersionCode, update.FixNote, update.FixedAt = report.FixedVersionCode, report.FixNote, report.FixedAt
	case !isByOwner:
		update.ReopenedAt, update.IsReadByOwner = &now, false
	}
	if err := tx.UpdateBugReportStatus(ctx, update); err != nil {
		return fmt.Errorf("update status of report %s: %w", report.ID, err)
	}
	publishChange(tx, report.ReporterID, ownerID)

	switch {
	case isNewFix:
		return notifyReporterOfFix(ctx, tx, now, ownerID, report)
	case change.Status == db.BugReportStatusVerified:
		return notifyOwner(ctx, tx, now, ownerID, report, notification.TypeReportVerified)
	case !isByOwner:
		return notifyOwner(ctx, tx, now, ownerID, report, notification.TypeReportReopened)
	default:
		return nil
	}
}
