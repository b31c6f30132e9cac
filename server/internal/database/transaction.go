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

	// Deferred runs :exec queries without waiting for them. Each is sent in order,
	// with the next other query or before the commit, and that call returns its
	// error. Its arguments must not change until then.
	Deferred *db.Queries
	// Pgx is the same transaction, for libraries such as River's InsertTx. It does not send deferred queries.
	Pgx pgx.Tx

	pipeline            *pipeline
	queuedNotifications []QueuedNotification
	queuedLiveEvents    db.PublishLiveEventsParams
}

func newTx(transaction pgx.Tx) *Tx {
	statements := &pipeline{transaction: transaction, deferred: &pgx.Batch{}}
	return &Tx{Queries: db.New(statements), Deferred: db.New(deferringPipeline{statements}), Pgx: transaction, pipeline: statements}
}

// InTransaction commits if operation returns nil and rolls back otherwise.
// After a deadlock it calls operation again, so operation must have no effect
// outside tx other than assigning its results.
func InTransaction(ctx context.Context, pool *pgxpool.Pool, operation func(tx *Tx) error) error {
	for attempt := 1; ; attempt++ {
		err := pool.AcquireFunc(ctx, func(connection *pgxpool.Conn) error { return runTransaction(ctx, connection, operation) })
		if !hasSQLState(err, sqlStateDeadlockDetected) || attempt == maxTransactionAttempts {
			return err
		}
	}
}

func runTransaction(ctx context.Context, connection *pgxpool.Conn, operation func(tx *Tx) error) error {
	var tx *Tx
	err := pgx.BeginFunc(ctx, connection, func(transaction pgx.Tx) error {
		tx = newTx(transaction)
		if err := operation(tx); err != nil {
			return err
		}
		if err := tx.insertQueuedNotifications(ctx); err != nil {
			return err
		}
		return tx.pipeline.flushDeferred(ctx)
	})
	if err == nil {
		publishLiveEvents(ctx, db.New(connection), tx.queuedLiveEvents)
	}
	return err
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
