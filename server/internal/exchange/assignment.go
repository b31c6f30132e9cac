package exchange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
	"dozen/server/internal/textinput"
)

// Assignment is one tester's test of one app, with the values of the app, the
// members and the unresolved flag that its rules read. A state change modifies
// the fields of a locked Assignment and then calls saveAssignment.
type Assignment struct {
	db.AssignmentDetail

	// location is the tester's time zone.
	location *time.Location
	// storedState and storedCounts are those of the last load or save.
	storedState  db.AssignmentState
	storedCounts testCounts
}

func parseAssignment(row db.AssignmentDetail) (*Assignment, error) {
	location, err := loadStoredTimeZone(row.TesterTimeZone)
	if err != nil {
		return nil, err
	}
	assignment := &Assignment{AssignmentDetail: row, location: location, storedState: row.State}
	assignment.storedCounts = assignment.getTestCounts()
	return assignment, nil
}

// loadStoredTimeZone returns an internal error, not a field error, for an unknown name.
func loadStoredTimeZone(name string) (*time.Location, error) {
	location, err := textinput.ParseTimeZone("timeZone", name)
	if err != nil {
		return nil, fmt.Errorf("stored time zone %q is unknown", name)
	}
	return location, nil
}

// loadAssignment returns NotFound if id is unknown.
func loadAssignment(ctx context.Context, queries *db.Queries, id uuid.UUID) (*Assignment, error) {
	row, err := queries.GetAssignmentDetail(ctx, id)
	if err != nil {
		return nil, database.NotFoundIfNoRows(err)
	}
	return parseAssignment(row)
}

func loadAssignments(ctx context.Context, queries *db.Queries, ids []uuid.UUID) ([]*Assignment, error) {
	rows, err := queries.ListAssignmentDetails(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("load assignments: %w", err)
	}
	assignments := make([]*Assignment, len(rows))
	for index, row := range rows {
		if assignments[index], err = parseAssignment(row); err != nil {
			return nil, err
		}
	}
	return assignments, nil
}

// saveAssignment writes a locked assignment and everything derived from it: its
// next deadline, the tester's completion rate, the app's counts and its
// replacement request. It tells the tester's and the owner's open apps to refetch.
func saveAssignment(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	assignment.NextDeadlineAt = nil
	if deadline, ok := assignment.getNextDeadline(); ok {
		assignment.NextDeadlineAt = &deadline.dueAt
	}
	if err := tx.Deferred.UpdateAssignment(ctx, newAssignmentUpdate(assignment)); err != nil {
		return fmt.Errorf("update assignment %s: %w", assignment.ID, err)
	}
	if err := saveTestCounts(ctx, tx, assignment); err != nil {
		return err
	}
	notification.Publish(tx, notification.TopicAssignments, assignment.TesterID, assignment.OwnerID)
	if assignment.State == assignment.storedState {
		notification.Publish(tx, notification.TopicApps, assignment.OwnerID)
		return nil
	}
	assignment.storedState = assignment.State
	if assignment.State == db.AssignmentStateDropped && assignment.AppStatus == db.AppStatusArchived {
		// Nobody is replaced, and ArchiveLockedApp refreshes the app once after all its drops.
		return nil
	}
	app, err := refreshApp(ctx, tx, now, assignment.AppID)
	if err != nil {
		return err
	}
	return updateReplacements(ctx, tx, now, assignment, app)
}

func saveTestCounts(ctx context.Context, tx *database.Tx, assignment *Assignment) error {
	previous, current := assignment.storedCounts, assignment.getTestCounts()
	if current == previous {
		return nil
	}
	assignment.storedCounts = current
	err := tx.Deferred.AddMemberTestCounts(ctx, db.AddMemberTestCountsParams{
		ID:             assignment.TesterID,
		CompletedDelta: current.completed - previous.completed,
		EndedDelta:     current.ended - previous.ended,
	})
	if err != nil {
		return fmt.Errorf("update the completion rate of member %s: %w", assignment.TesterID, err)
	}
	notification.Publish(tx, notification.TopicMe, assignment.TesterID)
	return nil
}

func newAssignmentUpdate(a *Assignment) db.UpdateAssignmentParams {
	return db.UpdateAssignmentParams{
		ID:                      a.ID,
		Round:                   a.Round,
		State:                   a.State,
		OptedInAt:               a.OptedInAt,
		OptInDeadlineAt:         a.OptInDeadlineAt,
		IsOptInReminderSent:     a.IsOptInReminderSent,
		JoinedAt:                a.JoinedAt,
		PreviousJoinedAt:        a.PreviousJoinedAt,
		LastSessionAt:           a.LastSessionAt,
		CountedDays:             a.CountedDays,
		LastAuthSessionID:       a.LastAuthSessionID,
		MissedDaysResetAt:       a.MissedDaysResetAt,
		WasFoundMissing:         a.WasFoundMissing,
		InstallerPackageName:    a.InstallerPackageName,
		VersionCode:             a.VersionCode,
		PausedAt:                a.PausedAt,
		PausedUntil:             a.PausedUntil,
		StartFailureCount:       a.StartFailureCount,
		StartFailureReportedAt:  a.StartFailureReportedAt,
		IsStartFailureConfirmed: a.IsStartFailureConfirmed,
		EarnedCredits:           a.EarnedCredits,
		NextDeadlineAt:          a.NextDeadlineAt,
		DropReason:              a.DropReason,
		IsPenalized:             a.IsPenalized,
		PenaltyCredits:          a.PenaltyCredits,
		WasReinstatedBySession:  a.WasReinstatedBySession,
		ReinstatementRefusal:    a.ReinstatementRefusal,
		EndedAt:                 a.EndedAt,
	}
}

// notifyTester sends message to the tester, about the assignment.
func notifyTester(tx *database.Tx, now time.Time, assignment *Assignment, message notification.Message) error {
	message.MemberID, message.ActorID = assignment.TesterID, assignment.OwnerID
	message.AppID, message.TargetID = assignment.AppID, assignment.ID
	return notification.Send(tx, now, message)
}

// notifyOwner sends message to the app's owner, about the assignment.
func notifyOwner(tx *database.Tx, now time.Time, assignment *Assignment, message notification.Message) error {
	message.MemberID, message.ActorID = assignment.OwnerID, assignment.TesterID
	message.AppID, message.TargetID = assignment.AppID, assignment.ID
	return notification.Send(tx, now, message)
}
