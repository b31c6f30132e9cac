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
)

const (
	// outageThreshold is the longest gap between two runs that is not an outage.
	outageThreshold = 2 * time.Hour
	// outageGracePeriod lets the phones' offline queues arrive before anyone is dropped.
	outageGracePeriod = 12 * time.Hour
	// assignmentBatchSize bounds how long a request waits for the locks of one batch.
	assignmentBatchSize = 20
)

// deadlineKinds lists everything that ProcessDeadlines does. Deadlines that are
// due at the same time apply in this order.
var deadlineKinds = []deadlineKind{
	newDeadlineKind("app completion", listDueAppTests, completeAppTest),
	newBatchedDeadlineKind("assignment", (*db.Queries).ListDueAssignments, assignmentBatchSize, applyAssignmentDeadlines),
	newDeadlineKind("estimate check", (*db.Queries).ListDueEstimateChecks, applyEstimateCheck),
	newDeadlineKind("replacement offer", (*db.Queries).ListDueReplacementRequests, applyOfferDeadline),
	newDeadlineKind("proposal expiry", (*db.Queries).ListDueProposals, expireProposal),
	newDeadlineKind("draft reminder", listDueDraftReminders, sendDraftReminder),
	newDeadlineKind("boost end", (*db.Queries).ListDueBoosts, endBoost),
	newDeadlineKind("score decay", (*db.Queries).ListDueScores, decayActivityScore),
}

// ProcessDeadlines applies every deadline that has passed, in the order that
// they fell due, in one transaction per batch. A deadline that fails stays due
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
		}
		for _, batch := range groupIntoBatches(deadlines) {
			err := s.applyBatch(ctx, now, batch)
			if isRunAborted(ctx, err) {
				return errors.Join(err, ctx.Err())
			}
			if err != nil {
				failures = append(failures, err)
			}
		}
	}
}

// isRunAborted reports whether no later deadline could succeed after err.
func isRunAborted(ctx context.Context, err error) bool {
	return ctx.Err() != nil || database.IsUnavailable(err)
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

// applyBatch applies the deadlines of a failed batch again one by one, so that only the failing one stays due.
func (s *Service) applyBatch(ctx context.Context, now time.Time, batch deadlineBatch) error {
	kind := deadlineKinds[batch.kindIndex]
	err := database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		// The commit does not wait for the disk: if a crash loses it, the deadlines are still due.
		if err := tx.Deferred.DisableSynchronousCommit(ctx); err != nil {
			return err
		}
		return kind.apply(ctx, tx, now, batch.ids)
	})
	if err == nil {
		return nil
	}
	if len(batch.ids) == 1 || isRunAborted(ctx, err) {
		return fmt.Errorf("apply the %s deadlines of %v: %w", kind.name, batch.ids, err)
	}
	var failures []error
	for ids := range slices.Chunk(batch.ids, 1) {
		failures = append(failures, s.applyBatch(ctx, now, deadlineBatch{kindIndex: batch.kindIndex, ids: ids}))
	}
	return errors.Join(failures...)
}

// applyAssignmentDeadlines applies the earliest deadline of each assignment, in the order of ids.
func applyAssignmentDeadlines(ctx context.Context, tx *database.Tx, now time.Time, ids []uuid.UUID) error {
	assignments, err := LockAssignments(ctx, tx, ids)
	if err != nil {
		return err
	}
	slices.SortFunc(assignments, func(first, second *Assignment) int {
		return slices.Index(ids, first.ID) - slices.Index(ids, second.ID)
	})
	return updateEach(assignments, func(assignment *Assignment) error {
		return applyAssignmentDeadline(ctx, tx, now, assignment)
	})
}

func applyAssignmentDeadline(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	if assignment.NextDeadlineAt == nil || assignment.NextDeadlineAt.After(now) {
		return nil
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
