package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

// dueRow is a row with a deadline that has passed. It has the fields of a query
// that selects id and due_at.
type dueRow struct {
	ID    uuid.UUID
	DueAt time.Time
}

// generatedDueRow is the row type of such a query.
type generatedDueRow interface {
	~struct {
		ID    uuid.UUID
		DueAt time.Time
	}
}

// listDueFunc has the form of a generated query's method expression.
type listDueFunc[Row generatedDueRow] = func(queries *db.Queries, ctx context.Context, now time.Time) ([]Row, error)

// applyDeadlineFunc locks the row with the given id, checks again that it is
// due, and leaves it with a later deadline or none.
type applyDeadlineFunc func(ctx context.Context, tx *database.Tx, now time.Time, id uuid.UUID) error

// applyBatchFunc is an applyDeadlineFunc for several ids, in their order. It
// takes all locks first, because taking them id by id breaks the lock order.
type applyBatchFunc func(ctx context.Context, tx *database.Tx, now time.Time, ids []uuid.UUID) error

type deadlineKind struct {
	name    string
	listDue func(ctx context.Context, queries *db.Queries, now time.Time) ([]dueRow, error)
	// batchSize is the most ids that apply takes.
	batchSize int
	apply     applyBatchFunc
}

// newDeadlineKind returns a kind whose deadlines each have their own transaction.
func newDeadlineKind[Row generatedDueRow](name string, listDue listDueFunc[Row], apply applyDeadlineFunc) deadlineKind {
	return newBatchedDeadlineKind(name, listDue, 1, func(ctx context.Context, tx *database.Tx, now time.Time, ids []uuid.UUID) error {
		return apply(ctx, tx, now, ids[0])
	})
}

func newBatchedDeadlineKind[Row generatedDueRow](name string, listDue listDueFunc[Row], batchSize int, apply applyBatchFunc) deadlineKind {
	return deadlineKind{
		name:      name,
		batchSize: batchSize,
		apply:     apply,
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

// deadlineBatch is the consecutive deadlines of one kind that share a transaction.
type deadlineBatch struct {
	kindIndex int
	ids       []uuid.UUID
}

// groupIntoBatches keeps the order of deadlines, so a deadline of another kind ends a batch.
func groupIntoBatches(deadlines []dueDeadline) []deadlineBatch {
	var batches []deadlineBatch
	for _, deadline := range deadlines {
		last := len(batches) - 1
		if last >= 0 && batches[last].kindIndex == deadline.kindIndex && len(batches[last].ids) < deadlineKinds[deadline.kindIndex].batchSize {
			batches[last].ids = append(batches[last].ids, deadline.ID)
		} else {
			batches = append(batches, deadlineBatch{kindIndex: deadline.kindIndex, ids: []uuid.UUID{deadline.ID}})
		}
	}
	return batches
}
