package database

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/database/db"
)

const (
	maxTransactionAttempts = 5
	commitTimeout          = 10 * time.Second
)

// Tx runs the generated queries in one transaction.
type Tx struct {
	*db.Queries

	// Deferred runs :exec queries without waiting for them. Each is sent in order,
	// with the next other query or before the commit, and that call returns its
	// error. Its arguments must not change until then. Any other kind of query runs at once.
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
	transaction, err := connection.Begin(ctx)
	if err != nil {
		return err
	}
	// A failed rollback closes the connection, which also ends the transaction.
	defer func() { _ = transaction.Rollback(ctx) }()

	tx := newTx(transaction)
	if err := operation(tx); err != nil {
		return err
	}
	if err := tx.commit(ctx); err != nil {
		return err
	}
	publishLiveEvents(ctx, db.New(connection), tx.queuedLiveEvents)
	return nil
}

// commit sends the queued writes and then COMMIT. COMMIT ignores the cancellation
// of ctx, which would report an error for a stored write and skip its live events.
func (tx *Tx) commit(ctx context.Context) error {
	if err := tx.insertQueuedNotifications(ctx); err != nil {
		return err
	}
	if err := tx.pipeline.flushDeferred(ctx); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), commitTimeout)
	defer cancel()
	return tx.Pgx.Commit(ctx)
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
