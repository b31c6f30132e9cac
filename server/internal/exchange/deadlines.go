package exchange

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

const (
	// outageThreshold is the longest gap between two runs that is not an outage.
	outageThreshold = 2 * time.Hour
	// outageGracePeriod lets the phones' offline queues arrive before anyone is dropped.
	outageGracePeriod = 12 * time.Hour
)

// deadlineKinds lists everything that ProcessDeadlines does. Deadlines that are
// due at the same time apply in this order.
var deadlineKinds = []deadlineKind{
	newDeadlineKind("app completion", listDueAppTests, completeAppTest),
	newDeadlineKind("assignment", (*db.Queries).ListDueAssignments, applyAssignmentDeadline),
	newDeadlineKind("replacement offer", (*db.Queries).ListDueReplacementRequests, applyOfferDeadline),
	newDeadlineKind("proposal expiry", (*db.Queries).ListDueProposals, expireProposal),
	newDeadlineKind("draft reminder", listDueDraftReminders, sendDraftReminder),
	newDeadlineKind("boost end", (*db.Queries).ListDueBoosts, endBoost),
	newDeadlineKind("score decay", (*db.Queries).ListDueScores, decayActivityScore),
}

// dueRow is a row with a deadline that has passed. It has the fields of a query
// that selects id and due_at.
type dueRow struct {
	ID    uuid.UUID
	DueAt time.Time
}

// applyDeadlineFunc locks the row with the given id, checks again that it is
// due, and leaves it with a later deadline or none.
type applyDeadlineFunc func(ctx context.Context, tx *database.Tx, now time.Time, id uuid.UUID) error

type deadlineKind struct {
	name    string
	listDue func(ctx context.Context, queries *db.Queries, now time.Time) ([]dueRow, error)
	apply   applyDeadlineFunc
}

// newDeadlineKind takes listDue in the form of a generated query's method expression.
func newDeadlineKind[Row ~struct {
	ID    uuid.UUID
	DueAt time.Time
}](name string, listDue func(*db.Queries, context.Context, time.Time) ([]Row, error), apply applyDeadlineFunc) deadlineKind {
	return deadlineKind{
		name:  name,
		apply: apply,
		listDue: func(ctx context.Context, queries *db.Queries, now time.Time) ([]dueRow, error) {
			rows, err := listDue(queries, ctx, now)
			return pagination.MapItems(rows, func(row Row) dueRow { return dueRow(row) }), err
		},
	}
}

type dueDeadline struct {
	dueRow

	kindIndex int
}

// ProcessDeadlines applies every deadline that has passed, in the order that
// they fell due, each in its own transaction. A deadline that fails stays due
// and does not stop the others; the result joins all such errors. Ranks are
// refreshed last. A concurrent call, also from another instance, waits for this one.
func (s *Service) ProcessDeadlines(ctx context.Context) error {
	// This transaction only holds the advisory lock, and writes nothing.
	return database.InTransaction(ctx, s.pool, func(lockTx *database.Tx) error {
		if err := lockTx.LockDeadlineProcessing(ctx); err != nil {
			return fmt.Errorf("lock deadline processing: %w", err)
		}
		now := s.clock.Now()
		err := database.InTransaction(ctx, s.pool, func(tx *database.Tx) error { return recordDeadlineRun(ctx, tx, now) })
		if err != nil {
			return fmt.Errorf("record the deadline run: %w", err)
		}
		return errors.Join(restoreCandidates(ctx, s.queries, now), s.applyDueDeadlines(ctx, now), s.queries.RefreshScoreRanks(ctx))
	})
}

// recordDeadlineRun postpones all drops if the previous run was an outage ago.
func recordDeadlineRun(ctx context.Context, tx *database.Tx, now time.Time) error {
	previousRunAt, err := tx.RecordDeadlineRun(ctx, now)
	if err != nil || now.Sub(previousRunAt) <= outageThreshold {
		return err
	}
	return tx.PostponeDrops(ctx, now.Add(outageGracePeriod))
}

// applyDueDeadlines repeats until it finds no new deadline, because applying one can make another due.
func (s *Service) applyDueDeadlines(ctx context.Context, now time.Time) error {
	var failures []error
	attempted := map[dueDeadline]bool{}
	for {
		deadlines, err := s.listDueDeadlines(ctx, now)
		deadlines = slices.DeleteFunc(deadlines, func(deadline dueDeadline) bool { return attempted[deadline] })
		if err != nil || len(deadlines) == 0 {
			return errors.Join(append(failures, err)...)
		}
		for _, deadline := range deadlines {
			attempted[deadline] = true
			err := s.applyDeadline(ctx, now, deadline)
			if ctx.Err() != nil || database.IsUnavailable(err) {
				return errors.Join(err, ctx.Err())
			}
			if err != nil {
				failures = append(failures, err)
			}
		}
	}
}

func (s *Service) listDueDeadlines(ctx context.Context, now time.Time) ([]dueDeadline, error) {
	var deadlines []dueDeadline
	for kindIndex, kind := range deadlineKinds {
		rows, err := kind.listDue(ctx, s.queries, now)
		if err != nil {
			return nil, fmt.Errorf("list due %s deadlines: %w", kind.name, err)
		}
		for _, row := range rows {
			deadlines = append(deadlines, dueDeadline{dueRow: row, kindIndex: kindIndex})
		}
	}
	slices.SortStableFunc(deadlines, func(first, second dueDeadline) int { return first.DueAt.Compare(second.DueAt) })
	return deadlines, nil
}

func (s *Service) applyDeadline(ctx context.Context, now time.Time, deadline dueDeadline) error {
	kind := deadlineKinds[deadline.kindIndex]
	err := database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		// The commit does not wait for the disk: if a crash loses it, the deadline is still due.
		if err := tx.DisableSynchronousCommit(ctx); err != nil {
			return err
		}
		return kind.apply(ctx, tx, now, deadline.ID)
	})
	if err != nil {
		return fmt.Errorf("apply the %s deadline of %s: %w", kind.name, deadline.ID, err)
	}
	return nil
}

// applyAssignmentDeadline applies the earliest deadline of an assignment.
func applyAssignmentDeadline(ctx context.Context, tx *database.Tx, now time.Time, id uuid.UUID) error {
	assignment, err := LockAssignment(ctx, tx, id)
	if err != nil || assignment.NextDeadlineAt == nil || assignment.NextDeadlineAt.After(now) {
		return err
	}
	deadline, ok := assignment.getNextDeadline()
	if !ok || deadline.dueAt.After(*assignment.NextDeadlineAt) {
		// An outage postponed the deadline. Saving schedules it again.
		return saveAssignment(ctx, tx, now, assignment)
	}
	switch deadline.event {
	case eventCompletion:
		return completeAssignment(ctx, tx, now, assignment)
	case eventOptInReminder:
		return sendOptInReminder(ctx, tx, now, assignment)
	case eventOptInExpiry:
		return dropAssignment(ctx, tx, now, assignment, Drop{Reason: db.DropReasonOptInDeadline})
	case eventInactiveFlag:
		return raiseFlag(ctx, tx, now, assignment, db.FlagReasonInactive, now)
	case eventFlagExpiry:
		return expireFlag(ctx, tx, now, assignment)
	}
	return fmt.Errorf("unknown assignment event %d", deadline.event)
}
