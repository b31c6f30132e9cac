package readiness

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
)

// redactedTitle is one character, so that a draft never grows past MaxAnswerLength.
const redactedTitle = "…"

// DeleteMemberData deletes the test plans, releases, console counts and
// applications of a member's apps, the notes that the member wrote as a tester,
// and their report titles in other owners' snapshots. The member's ticks stay,
// because they are other owners' history. Call it before deleting their reports.
func DeleteMemberData(ctx context.Context, tx *database.Tx, memberID uuid.UUID) error {
	snapshots, err := tx.ListSnapshotsOfReportedApps(ctx, memberID)
	if err != nil {
		return fmt.Errorf("list snapshots: %w", err)
	}
	for _, snapshot := range snapshots {
		if err := redactSnapshot(ctx, tx, snapshot.AppID, snapshot.Round, snapshot.ReportTitles); err != nil {
			return fmt.Errorf("redact round %d of app %s: %w", snapshot.Round, snapshot.AppID, err)
		}
	}
	if err := tx.DeleteMemberReadinessData(ctx, memberID); err != nil {
		return fmt.Errorf("delete readiness data: %w", err)
	}
	return nil
}

// RedactReportTitle removes the quotes of a report's title from the snapshots of its app.
func RedactReportTitle(ctx context.Context, tx *database.Tx, report db.BugReport) error {
	app, err := tx.GetApp(ctx, report.AppID)
	if err != nil {
		return fmt.Errorf("get app %s: %w", report.AppID, err)
	}
	for round := report.Round; round <= app.Round; round++ {
		if err := redactSnapshot(ctx, tx, app.ID, round, []string{report.Title}); err != nil {
			return fmt.Errorf("redact round %d of app %s: %w", round, app.ID, err)
		}
	}
	return nil
}

// redactSnapshot replaces each quote of reportTitles in the snapshot of one round.
func redactSnapshot(ctx context.Context, tx *database.Tx, appID uuid.UUID, round int32, reportTitles []string) error {
	// SaveAnswer rewrites the whole row under this lock.
	if _, err := exchange.Lock(ctx, tx, exchange.LockSet{AppIDs: []uuid.UUID{appID}}); err != nil {
		return err
	}
	stored, err := loadApplication(ctx, tx, appID, round)
	if err != nil || stored.snapshot == nil {
		return err
	}
	for index := range stored.snapshot.Drafts {
		draft := &stored.snapshot.Drafts[index]
		for _, title := range reportTitles {
			draft.Text = strings.ReplaceAll(draft.Text, formatQuote(title), formatQuote(redactedTitle))
		}
	}
	return saveApplication(ctx, tx, appID, round, stored)
}
