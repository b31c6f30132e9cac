package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/bugreport"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// Conflict codes of opening a case.
const (
	CodeCannotReportSelf  = "cannot_report_self"
	CodeTooManyOpenCases  = "too_many_open_cases"
	CodeDisputeDecided    = "dispute_decided"
	CodeReviewUnavailable = "review_unavailable"
)

// maxOpenAbuseCases keeps one member from flooding the queue.
const maxOpenAbuseCases = 20

// AbuseReport is a member's complaint about a member, an app, a bug report or a message.
type AbuseReport struct {
	SubjectType db.CaseSubjectType
	SubjectID   uuid.UUID
	Category    db.AbuseCategory
	Note        string
}

// newCase holds the values of a case to open.
type newCase struct {
	kind       db.CaseKind
	reporterID uuid.UUID
	accusedID  uuid.UUID
	subject    subject
	category   *db.AbuseCategory
	note       string
}

// ReportAbuse opens a case against the subject's author. Errors: NotFound for a
// subject that reporterID cannot read, CodeCannotReportSelf, CodeTooManyOpenCases.
func (s *Service) ReportAbuse(ctx context.Context, reporterID uuid.UUID, report AbuseReport) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		reported, err := loadSubject(ctx, tx, reporterID, report.SubjectType, report.SubjectID)
		if err != nil {
			return err
		}
		if reported.authorID == reporterID {
			return apperror.Conflict(CodeCannotReportSelf)
		}
		if err := lockExistingMembers(ctx, tx, reporterID, reported.authorID); err != nil {
			return err
		}
		openCount, err := tx.CountOtherOpenAbuseCases(ctx, db.CountOtherOpenAbuseCasesParams{ReporterID: reporterID, SubjectID: reported.id})
		if err != nil {
			return fmt.Errorf("count open cases: %w", err)
		}
		if openCount >= maxOpenAbuseCases {
			return apperror.Conflict(CodeTooManyOpenCases)
		}
		return openCase(ctx, tx, now, newCase{
			kind: db.CaseKindAbuse, reporterID: reporterID, accusedID: reported.authorID,
			subject: reported, category: &report.Category, note: report.Note,
		})
	})
}

// DisputeReport asks moderators to find a bug report invalid. Errors: NotFound
// unless ownerID owns the report's app, CodeDisputeDecided.
func (s *Service) DisputeReport(ctx context.Context, ownerID, reportID uuid.UUID, note string) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		locked, err := lockReportWithParties(ctx, tx, reportID)
		if err != nil {
			return err
		}
		report := locked.BugReport
		if locked.OwnerID != ownerID {
			return apperror.NotFound()
		}
		if report.DisputeState != nil && *report.DisputeState != db.DisputeStatePending {
			return apperror.Conflict(CodeDisputeDecided)
		}
		if err := setDisputeState(ctx, tx, locked, db.DisputeStatePending); err != nil {
			return err
		}
		return openCase(ctx, tx, now, newCase{
			kind: db.CaseKindDispute, reporterID: ownerID, accusedID: report.ReporterID, subject: newReportSubject(report), note: note,
		})
	})
}

// RequestStartFailureReview asks moderators to confirm a session_failed report.
// Errors: NotFound unless testerID filed the report, CodeReviewUnavailable, CodeDisputeDecided.
func (s *Service) RequestStartFailureReview(ctx context.Context, testerID, reportID uuid.UUID, note string) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		locked, err := lockReportWithParties(ctx, tx, reportID)
		if err != nil {
			return err
		}
		report := locked.BugReport
		if report.ReporterID != testerID {
			return apperror.NotFound()
		}
		if report.Type != db.BugReportTypeSessionFailed || bugreport.IsInvalid(report) {
			return apperror.Conflict(CodeReviewUnavailable)
		}
		isDecided, err := tx.HasDecidedCase(ctx, db.HasDecidedCaseParams{ReporterID: testerID, SubjectID: reportID, Kind: db.CaseKindStartFailure})
		if err != nil {
			return fmt.Errorf("find a decided review of report %s: %w", reportID, err)
		}
		if isDecided {
			return apperror.Conflict(CodeDisputeDecided)
		}
		return openCase(ctx, tx, now, newCase{
			kind: db.CaseKindStartFailure, reporterID: testerID, accusedID: locked.OwnerID, subject: newReportSubject(report), note: note,
		})
	})
}

// openCase stores a case and notifies the moderators who can decide it. A repeat
// updates the open case and notifies nobody. The caller has locked both parties.
func openCase(ctx context.Context, tx *database.Tx, now time.Time, opened newCase) error {
	id := uuid.Must(uuid.NewV7())
	storedID, err := tx.UpsertCase(ctx, db.UpsertCaseParams{
		ID: id, Kind: opened.kind, ReporterID: opened.reporterID, AccusedID: opened.accusedID,
		SubjectType: opened.subject.subjectType, SubjectID: opened.subject.id, AppID: opened.subject.appID,
		Category: opened.category, Note: opened.note, Excerpt: opened.subject.excerpt, CreatedAt: now,
	})
	if err != nil {
		return fmt.Errorf("store case: %w", err)
	}
	if storedID != id {
		return nil
	}
	moderatorIDs, err := tx.ListModeratorIDs(ctx)
	if err != nil {
		return fmt.Errorf("list moderators: %w", err)
	}
	for _, moderatorID := range moderatorIDs {
		if moderatorID == opened.reporterID || moderatorID == opened.accusedID {
			continue
		}
		message := notification.Message{MemberID: moderatorID, Type: notification.TypeModerationCaseOpened, TargetID: id}
		if err := notification.Send(tx, now, message); err != nil {
			return err
		}
	}
	return PublishQueueChange(ctx, tx)
}
