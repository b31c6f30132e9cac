package database_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dozen/server/internal/database"
	"dozen/server/internal/database/databasetest"
)

// commitTracer is a pgx.QueryTracer that calls onCommit when a COMMIT starts.
type commitTracer struct{ onCommit func() }

func (c commitTracer) TraceQueryStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceQueryStartData) context.Context {
	if data.SQL == "commit" {
		c.onCommit()
	}
	return ctx
}

func (commitTracer) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func TestLiveEventIsPublishedIfTheRequestIsCancelledDuringTheCommit(t *testing.T) {
	t.Parallel()
	requestCtx, cancelRequest := context.WithCancel(t.Context())
	defer cancelRequest()
	pool := databasetest.NewTracedPool(t, commitTracer{onCommit: cancelRequest})
	listener, err := pool.Acquire(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	defer listener.Release()
	if _, err := listener.Exec(t.Context(), "LISTEN live_events"); err != nil {
		t.Fatal(err)
	}
	memberID := uuid.New()

	err = database.InTransaction(requestCtx, pool, func(tx *database.Tx) error {
		tx.QueueLiveEvent("me", memberID)
		return nil
	})
	if err != nil {
		t.Fatal(err)
	}

	waitCtx, cancelWait := context.WithTimeout(t.Context(), 10*time.Second)
	defer cancelWait()
	event, err := listener.Conn().WaitForNotification(waitCtx)
	if expected := "me:" + memberID.String(); err != nil || event.Payload != expected {
		t.Errorf("expected payload %q, actual event %v, error %v", expected, event, err)
	}
}
