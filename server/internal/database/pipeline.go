package database

import (
	"context"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// pipeline is the db.DBTX of a transaction. It sends the deferred statements in
// one pgx.Batch with the next statement, which saves a round trip for each.
type pipeline struct {
	transaction pgx.Tx
	deferred    *pgx.Batch
}

func (p *pipeline) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	if p.deferred.Len() == 0 {
		return p.transaction.Exec(ctx, sql, arguments...)
	}
	results := p.sendAfterDeferred(ctx, sql, arguments)
	defer results.Close()
	return results.Exec()
}

func (p *pipeline) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	if p.deferred.Len() == 0 {
		return p.transaction.Query(ctx, sql, arguments...)
	}
	results := p.sendAfterDeferred(ctx, sql, arguments)
	rows, err := results.Query()
	if err != nil {
		_ = results.Close() // It returns err again.
	}
	return batchRows{Rows: rows, results: results}, err
}

func (p *pipeline) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	if p.deferred.Len() == 0 {
		return p.transaction.QueryRow(ctx, sql, arguments...)
	}
	return batchRow{results: p.sendAfterDeferred(ctx, sql, arguments)}
}

// sendAfterDeferred returns results whose next one is that of sql. pgx reports
// the error of a deferred statement again for every later result.
func (p *pipeline) sendAfterDeferred(ctx context.Context, sql string, arguments []any) pgx.BatchResults {
	deferredCount := p.deferred.Len()
	p.deferred.Queue(sql, arguments...)
	results := p.sendDeferred(ctx)
	for range deferredCount {
		_, _ = results.Exec()
	}
	return results
}

// flushDeferred runs the deferred statements that no other statement followed.
func (p *pipeline) flushDeferred(ctx context.Context) error {
	if p.deferred.Len() == 0 {
		return nil
	}
	return p.sendDeferred(ctx).Close()
}

func (p *pipeline) sendDeferred(ctx context.Context) pgx.BatchResults {
	batch := p.deferred
	p.deferred = &pgx.Batch{}
	return p.transaction.SendBatch(ctx, batch)
}

// deferringPipeline is the db.DBTX of Tx.Deferred.
type deferringPipeline struct{ *pipeline }

// Exec defers only a query that sqlc's header marks as :exec. The caller of any other reads the command tag.
func (p deferringPipeline) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	if header, _, _ := strings.Cut(sql, "\n"); !strings.HasSuffix(header, " :exec") {
		return p.pipeline.Exec(ctx, sql, arguments...)
	}
	p.deferred.Queue(sql, arguments...)
	return pgconn.CommandTag{}, nil
}

// batchRows is the last result of a batch. Close also closes the batch.
type batchRows struct {
	pgx.Rows

	results pgx.BatchResults
}

func (r batchRows) Close() {
	r.Rows.Close()
	_ = r.results.Close() // Rows.Err reports the error of a statement, and COMMIT that of the connection.
}

// batchRow is the last result of a batch. Scan also closes the batch.
type batchRow struct{ results pgx.BatchResults }

func (r batchRow) Scan(destinations ...any) error {
	defer r.results.Close()
	return r.results.QueryRow().Scan(destinations...)
}
