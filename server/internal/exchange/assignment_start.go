package exchange

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// CodeAssignmentEnded is the conflict code for an action on a dropped or completed assignment.
const CodeAssignmentEnded = "assignment_ended"

// NewAssignment describes an assignment to create. The origin invite makes it external.
type NewAssignment struct {
	AppID       uuid.UUID
	TesterID    uuid.UUID
	Origin      db.AssignmentOrigin
	HandshakeID *uuid.UUID
}

// CreateAssignment creates a pending_optin assignment and refreshes the app. A
// dropped external tester who rejoins by invite keeps joinedAt, unless the app
// was found missing. The caller has locked the tester and the app, and has
// checked that the tester may test it.
func CreateAssignment(ctx context.Context, tx *database.Tx, now time.Time, request NewAssignment) (uuid.UUID, error) {
	id, err := insertAssignment(ctx, tx, now, request)
	if err != nil {
		return uuid.Nil, err
	}
	_, err = refreshApp(ctx, tx, now, request.AppID)
	return id, err
}

// insertAssignment is CreateAssignment for a caller that refreshes the app itself.
func insertAssignment(ctx context.Context, tx *database.Tx, now time.Time, request NewAssignment) (uuid.UUID, error) {
	id := uuid.Must(uuid.NewV7())
	err := tx.Deferred.InsertAssignment(ctx, db.InsertAssignmentParams{
		ID:              id,
		AppID:           request.AppID,
		TesterID:        request.TesterID,
		HandshakeID:     request.HandshakeID,
		Origin:          request.Origin,
		External:        request.Origin == db.AssignmentOriginInvite,
		OptInDeadlineAt: now.Add(optInPeriod),
		CreatedAt:       now,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert assignment: %w", err)
	}
	assignment, err := loadAssignment(ctx, tx.Queries, id)
	if err != nil {
		return uuid.Nil, err
	}
	if err := inheritFromDroppedAssignment(ctx, tx, assignment); err != nil {
		return uuid.Nil, err
	}
	if err := saveAssignment(ctx, tx, now, assignment); err != nil {
		return uuid.Nil, err
	}
	return id, withdrawStaleOffers(ctx, tx, request.AppID)
}

// inheritFromDroppedAssignment continues the tester's earlier attempt in the same round, if any.
func inheritFromDroppedAssignment(ctx context.Context, tx *database.Tx, assignment *Assignment) error {
	previous, err := tx.GetLastEndedAssignment(ctx, db.GetLastEndedAssignmentParams{
		AppID: assignment.AppID, TesterID: assignment.TesterID,
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil || previous.State != db.AssignmentStateDropped || previous.Round != assignment.Round {
		return err
	}
	if !previous.IsPenalized {
		assignment.EarnedCredits = previous.EarnedCredits
	}
	if assignment.External && previous.External && !previous.WasFoundMissing {
		assignment.PreviousJoinedAt = cmp.Or(previous.JoinedAt, previous.PreviousJoinedAt)
		assignment.CountedDays = previous.CountedDays
	}
	return nil
}

// ConfirmOptIn records "I opted in", and activates the assignment if a Session
// already found the app installed. A repeat changes nothing. It returns
// NotFound for another tester's assignment, and CodeAssignmentEnded.
func (s *Service) ConfirmOptIn(ctx context.Context, testerID, id uuid.UUID) (AssignmentView, error) {
	now := s.clock.Now()
	return s.changeOpenAssignment(ctx, now, testerID, id, func(tx *database.Tx, assignment *Assignment) error {
		if assignment.OptedInAt != nil {
			return nil
		}
		assignment.OptedInAt = &now
		if assignment.LastSessionAt != nil {
			if err := activateAssignment(tx, now, assignment, now); err != nil {
				return err
			}
			if err := countStoredSessions(ctx, tx, now, assignment); err != nil {
				return err
			}
		}
		return saveAssignment(ctx, tx, now, assignment)
	})
}

// activateAssignment makes a pending assignment active as of activatedAt. The caller saves it.
func activateAssignment(tx *database.Tx, now time.Time, assignment *Assignment, activatedAt time.Time) error {
	assignment.State = db.AssignmentStateActive
	assignment.JoinedAt = cmp.Or(assignment.PreviousJoinedAt, &activatedAt)
	assignment.MissedDaysResetAt = &activatedAt
	return notifyOwner(tx, now, assignment, notification.Message{Type: notification.TypeTesterJoined})
}

func sendOptInReminder(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	assignment.IsOptInReminderSent = true
	if err := saveAssignment(ctx, tx, now, assignment); err != nil {
		return err
	}
	return notifyTester(tx, now, assignment, notification.Message{
		Type: notification.TypeOptInReminder, DeadlineAt: assignment.OptInDeadlineAt,
	})
}

// changeOpenAssignment runs change in a transaction on the tester's own open
// assignment, and returns the result.
func (s *Service) changeOpenAssignment(
	ctx context.Context, now time.Time, testerID, id uuid.UUID, change func(*database.Tx, *Assignment) error,
) (AssignmentView, error) {
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (AssignmentView, error) {
		assignment, err := LockOwnAssignment(ctx, tx, testerID, id)
		if err != nil {
			return AssignmentView{}, err
		}
		if !assignment.IsOpen() {
			return AssignmentView{}, apperror.Conflict(CodeAssignmentEnded)
		}
		if err := change(tx, assignment); err != nil {
			return AssignmentView{}, err
		}
		return LoadAssignmentView(ctx, tx.Queries, now, testerID, id)
	})
}
