package database_test

import (
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"dozen/server/internal/database"
	"dozen/server/internal/database/databasetest"
)

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.NewUnmigratedURL(t)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error {
			pool, err := database.Open(t.Context(), databaseURL)
			if err != nil {
				return err
			}
			defer pool.Close()
			return database.Migrate(t.Context(), pool)
		})
	}

	if err := instances.Wait(); err != nil {
		t.Fatal(err)
	}
}

func TestTransactionRollsBackOnError(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	operationErr := errors.New("operation failed")

	err := database.InTransaction(t.Context(), pool, func(tx *database.Tx) error {
		return errors.Join(tx.CreateSuspendedAddress(t.Context(), []byte("hash")), operationErr)
	})

	var rowCount int
	if err := pool.QueryRow(t.Context(), "SELECT count(*) FROM suspended_addresses").Scan(&rowCount); err != nil {
		t.Fatal(err)
	}
	if !errors.Is(err, operationErr) || rowCount != 0 {
		t.Errorf("expected the operation's error and 0 rows, actual %v and %d rows", err, rowCount)
	}
}

func TestTransactionIsRetriedAfterDeadlock(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	var attemptCount atomic.Int32
	var firstLocksHeld sync.WaitGroup
	firstLocksHeld.Add(2)

	var transactions errgroup.Group
	for _, lockKeys := range [][2]int{{1, 2}, {2, 1}} {
		signalFirstLockHeld := sync.OnceFunc(firstLocksHeld.Done)
		transactions.Go(func() error {
			return database.InTransaction(t.Context(), pool, func(tx *database.Tx) error {
				attemptCount.Add(1)
				_, firstErr := tx.Pgx.Exec(t.Context(), "SELECT pg_advisory_xact_lock($1)", lockKeys[0])
				signalFirstLockHeld()
				firstLocksHeld.Wait()
				_, secondErr := tx.Pgx.Exec(t.Context(), "SELECT pg_advisory_xact_lock($1)", lockKeys[1])
				return errors.Join(firstErr, secondErr)
			})
		})
	}

	if err := transactions.Wait(); err != nil || attemptCount.Load() != 3 {
		t.Errorf("expected success after 3 attempts, actual %v after %d", err, attemptCount.Load())
	}
}

func TestUUIDValuesRoundTrip(t *testing.T) {
	t.Parallel()
	type values struct {
		Plain         uuid.UUID
		Present, Null *uuid.UUID
		List          []uuid.UUID
	}
	expected := values{Plain: uuid.New(), Present: new(uuid.New()), List: []uuid.UUID{uuid.New(), uuid.Nil}}

	var actual values
	err := databasetest.NewPool(t).
		QueryRow(t.Context(), "SELECT $1::uuid, $2::uuid, $3::uuid, $4::uuid[]", expected.Plain, expected.Present, expected.Null, expected.List).
		Scan(&actual.Plain, &actual.Present, &actual.Null, &actual.List)

	if difference := cmp.Diff(expected, actual); err != nil || difference != "" {
		t.Errorf("error %v; values differ (-expected +actual):\n%s", err, difference)
	}
}

func TestTimestampsAreScannedInUTC(t *testing.T) {
	t.Parallel()
	var scanned time.Time

	err := databasetest.NewPool(t).QueryRow(t.Context(), "SELECT '2027-03-01 12:00+02'::timestamptz").Scan(&scanned)

	if err != nil || scanned.Location() != time.UTC {
		t.Errorf("expected UTC, actual %v, error %v", scanned.Location(), err)
	}
}
