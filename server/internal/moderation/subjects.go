package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/jobargs"
	"dozen/server/internal/notification"
)

// neutralDisplayName replaces a removed name. An empty one would read as a deleted member.
const neutralDisplayName = "Member"

// subject is the content that a case is about.
type subject struct {
	subjectType db.CaseSubjectType
	id          uuid.UUID
	authorID    uuid.UUID
	appID       *uuid.UUID
	excerpt     string
}

// loadSubject returns NotFound for a bug report or a message that viewerID is not a party to.
// Members and apps can be reported by anyone, also across a block.
func loadSubject(
	ctx context.Context, tx *database.Tx, viewerID uuid.UUID, subjectType db.CaseSubjectType, id uuid.UUID,
) (subject, error) {
	loaded := subject{subjectType: subjectType, id: id}
	switch subjectType {
	case db.CaseSubjectTypeMember:
		member, err := tx.GetMember(ctx, id)
		loaded.authorID, loaded.excerpt = id, member.DisplayName
		return loaded, database.NotFoundIfNoRows(err)
	case db.CaseSubjectTypeApp:
		app, err := tx.GetApp(ctx, id)
		loaded.authorID, loaded.appID, loaded.excerpt = app.OwnerID, &id, joinParagraphs(app.Name, app.Description)
		return loaded, database.NotFoundIfNoRows(err)
	case db.CaseSubjectTypeReport:
		row, err := tx.GetBugReport(ctx, id)
		if err == nil && viewerID != row.App.OwnerID && viewerID != row.BugReport.ReporterID {
			return loaded, apperror.NotFound()
		}
		return newReportSubject(row.BugReport), database.NotFoundIfNoRows(err)
	case db.CaseSubjectTypeMessage:
		message, err := tx.GetMessageWithParties(ctx, id)
		if err == nil && viewerID != message.OwnerID && viewerID != message.TesterID {
			return loaded, apperror.NotFound()
		}
		loaded.authorID, loaded.appID, loaded.excerpt = message.SenderID, &message.AppID, message.Text
		return loaded, database.NotFoundIfNoRows(err)
	default:
		return loaded, fmt.Errorf("subject type %q is unknown", subjectType)
	}
}

func newReportSubject(report db.BugReport) subject {
	return subject{
		subjectType: db.CaseSubjectTypeReport, id: report.ID, authorID: report.ReporterID,
		appID: &report.AppID, excerpt: joinParagraphs(report.Title, report.Steps),
	}
}

func joinParagraphs(first, second string) string { return strings.TrimSpace(first + "\n\n" + second) }

// removeContent deletes a message or a bug report, clears an app's description
// and icon, or resets a member's name. It tells the author which of those it was.
func removeContent(ctx context.Context, tx *database.Tx, now time.Time, decided Case) error {
	message := notification.Message{MemberID: decided.AccusedID}
	if decided.AppID != nil {
		message.AppID = *decided.AppID
	}
	var err error
	switch decided.SubjectType {
	case db.CaseSubjectTypeMember:
		message.Type = notification.TypeNameRemoved
		err = tx.SetDisplayName(ctx, db.SetDisplayNameParams{ID: decided.SubjectID, DisplayName: neutralDisplayName})
	case db.CaseSubjectTypeApp:
		message.Type = notification.TypeAppContentRemoved
		err = clearAppContent(ctx, tx, decided.SubjectID)
	case db.CaseSubjectTypeReport:
		message.Type = notification.TypeReportRemoved
		message.TargetID, err = deleteReport(ctx, tx, now, decided.SubjectID)
	case db.CaseSubjectTypeMessage:
		message.Type = notification.TypeMessageRemoved
		message.TargetID, err = tx.DeleteMessage(ctx, decided.SubjectID)
	}
	if err != nil {
		return fmt.Errorf("remove %s %s: %w", decided.SubjectType, decided.SubjectID, err)
	}
	notification.Publish(tx, notification.TopicResync, decided.AccusedID, decided.ReporterID)
	return notification.Send(tx, now, message)
}

func clearAppContent(ctx context.Context, tx *database.Tx, appID uuid.UUID) error {
	locked, err := exchange.Lock(ctx, tx, exchange.LockSet{AppIDs: []uuid.UUID{appID}})
	if err != nil {
		return err
	}
	if iconKey := locked.Apps[appID].IconKey; iconKey != nil {
		if err := jobargs.EnqueueDeleteImages(ctx, tx.Pgx, *iconKey); err != nil {
			return err
		}
	}
	return tx.ClearAppContent(ctx, appID)
}
