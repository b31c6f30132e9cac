package apitest

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5"

	"dozen/server/internal/database"
)

// statementCounter is a pgx.QueryTracer that counts statements.
type statementCounter struct{ count atomic.Int64 }

func (c *statementCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.count.Add(1)
	return ctx
}

func (c *statementCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

// CountStatements returns the number of SQL statements, BEGIN and COMMIT
// included, that ran during action. A member's first foreground request after
// the clock has moved also updates lastActiveAt, so send one before counting.
func (s *Server) CountStatements(action func()) int {
	countBefore := s.statements.count.Load()
	action()
	return int(s.statements.count.Load() - countBefore)
}

// ExecuteSQL runs a statement, for state that no route can create.
func (s *Server) ExecuteSQL(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	if _, err := s.Pool.Exec(t.Context(), statement, arguments...); err != nil {
		t.Fatalf("execute %q: %v", statement, err)
	}
}

// QueryValue returns the only column of a query's first row, for state that no route shows.
func QueryValue[Value any](t testing.TB, server *Server, query string, arguments ...any) Value {
	t.Helper()
	var value Value
	if err := server.Pool.QueryRow(t.Context(), query, arguments...).Scan(&value); err != nil {
		t.Fatalf("query %q: %v", query, err)
	}
	return value
}

// RunTransaction commits operation, for the functions that services call inside their transactions.
func (s *Server) RunTransaction(t testing.TB, operation func(tx *database.Tx) error) {
	t.Helper()
	if err := database.InTransaction(t.Context(), s.Pool, operation); err != nil {
		t.Fatalf("run transaction: %v", err)
	}
}
