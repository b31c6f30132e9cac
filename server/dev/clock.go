package main

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock/clocktest"
)

// storedClock is real time plus an offset. The offset is kept in the database,
// so that a restart does not move the clock behind the stored data.
type storedClock struct {
	*clocktest.Clock

	pool         *pgxpool.Pool
	advanceMutex sync.Mutex
}

// loadClock creates the clock's table itself, because no production migration may hold it.
func loadClock(ctx context.Context, pool *pgxpool.Pool) (*storedClock, error) {
	_, err := pool.Exec(ctx, `
		CREATE TABLE IF NOT EXISTS dev_clock (offset_nanoseconds bigint NOT NULL);
		INSERT INTO dev_clock SELECT 0 WHERE NOT EXISTS (SELECT FROM dev_clock)`)
	if err != nil {
		return nil, fmt.Errorf("create dev_clock: %w", err)
	}
	var offsetNanoseconds int64
	if err := pool.QueryRow(ctx, "SELECT offset_nanoseconds FROM dev_clock").Scan(&offsetNanoseconds); err != nil {
		return nil, fmt.Errorf("read the clock offset: %w", err)
	}
	return &storedClock{Clock: clocktest.NewRunning(time.Duration(offsetNanoseconds)), pool: pool}, nil
}

// advanceAndStore advances in steps of at most an hour. After each it stores the
// offset and calls afterStep. Concurrent calls run one after another.
func (c *storedClock) advanceAndStore(ctx context.Context, duration time.Duration, afterStep func(context.Context) error) error {
	c.advanceMutex.Lock()
	defer c.advanceMutex.Unlock()
	return c.AdvanceInSteps(duration, func() error {
		if _, err := c.pool.Exec(ctx, "UPDATE dev_clock SET offset_nanoseconds = $1", c.Offset().Nanoseconds()); err != nil {
			return fmt.Errorf("store the clock offset: %w", err)
		}
		return afterStep(ctx)
	})
}
