package database

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/database/db"
)

const maxTransactionAttempts = 5

// Tx runs the generated queries in one transaction.
type Tx struct {
	*db.Queries

	// Pgx is the same transaction, for libraries such as River's InsertTx.
	Pgx pgx.Tx

	queuedNotifications []QueuedNotification
	queuedLiveEvents    db.PublishLiveEventsParams
}

// InTransaction commits if operation returns nil and rolls back otherwise.
// After a deadlock it calls operation again, so operation must have no effect
// outside tx other than assigning its results.
func InTransaction(ctx context.Context, pool *pgxpool.Pool, operation func(tx *Tx) error) error {
	for attempt := 1; ; attempt++ {
		err := pgx.BeginFunc(ctx, pool, func(transaction pgx.Tx) error {
			tx := &Tx{Queries: db.New(transaction), Pgx: transaction}
			if err := operation(tx); err != nil {
				return err
			}
			return tx.writeQueues(ctx)
		})
		if !hasSQLState(err, sqlStateDeadlockDetected) || attempt == maxTransactionAttempts {
			return err
		}
	}
}

// InTransactionWithResult is InTransaction for an operation that returns a value.
func InTransactionWithResult[Result any](
	ctx context.Context, pool *pgxpool.Pool, operation func(tx *Tx) (Result, error),
) (Result, error) {
	var result Result
	err := InTransaction(ctx, pool, func(tx *Tx) error {
		var err error
		result, err = operation(tx)
		return err
	})
	return result, err
}
