package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"

	"dozen/server/internal/database"
	"dozen/server/internal/database/databasetest"
	"dozen/server/internal/database/db"
)

// followingStatements run one statement of each kind after a deferred query.
var followingStatements = map[string]func(ctx context.Context, tx *database.Tx) error{
	"commit": func(context.Context, *database.Tx) error { return nil },
	"exec":   func(ctx context.Context, tx *database.Tx) error { return tx.DisableSynchronousCommit(ctx) },
	"query": func(ctx context.Context, tx *database.Tx) error {
		_, err := tx.ListModeratorIDs(ctx)
		return err
	},
	"query row": func(ctx context.Context, tx *database.Tx) error {
		if _, err := tx.GetApp(ctx, uuid.New()); !database.IsNoRows(err) {
			return err
		}
		return nil
	},
}

func TestDeferredQueryIsCommitted(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	for name, runStatement := range followingStatements {
		err := database.InTransaction(t.Context(), pool, func(tx *database.Tx) error {
			return errors.Join(tx.Deferred.CreateSuspendedAddress(t.Context(), []byte(name)), runStatement(t.Context(), tx))
		})

		var isStored bool
		readErr := pool.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM suspended_addresses WHERE address_hash = $1)", []byte(name)).Scan(&isStored)
		if err := errors.Join(err, readErr); err != nil || !isStored {
			t.Errorf("followed by %s: expected a stored row, actual isStored %t, error %v", name, isStored, err)
		}
	}
}

func TestErrorOfDeferredQueryIsReturnedByTheFollowingStatement(t *testing.T) {
	t.Parallel()
	const sqlStateNotNullViolation = "23502"
	pool := databasetest.NewPool(t)
	for name, runStatement := range followingStatements {
		err := database.InTransaction(t.Context(), pool, func(tx *database.Tx) error {
			return errors.Join(tx.Deferred.CreateSuspendedAddress(t.Context(), nil), runStatement(t.Context(), tx))
		})

		if pgErr, ok := errors.AsType[*pgconn.PgError](err); !ok || pgErr.Code != sqlStateNotNullViolation {
			t.Errorf("followed by %s: expected SQLSTATE %s, actual %v", name, sqlStateNotNullViolation, err)
		}
	}
}

func TestQueryReadsTheRowOfAnEarlierDeferredQuery(t *testing.T) {
	t.Parallel()
	addressHash := []byte("hash")
	signUp := db.GetOrCreateMemberParams{ID: uuid.New(), Email: "mara@example.com", AddressHash: addressHash}

	member, err := database.InTransactionWithResult(t.Context(), databasetest.NewPool(t), func(tx *database.Tx) (db.Member, error) {
		if err := tx.Deferred.CreateSuspendedAddress(t.Context(), addressHash); err != nil {
			return db.Member{}, err
		}
		return tx.GetOrCreateMember(t.Context(), signUp)
	})

	if err != nil || member.Status != db.MemberStatusSuspended {
		t.Errorf("expected status suspended, actual %q, error %v", member.Status, err)
	}
}

func TestQueryWithARowCountIsNotDeferred(t *testing.T) {
	t.Parallel()
	pool := databasetest.NewPool(t)
	var block db.DeleteBlockParams
	err := pool.QueryRow(t.Context(), `
		WITH created AS (
			INSERT INTO members (id, email, last_active_at, created_at)
			SELECT gen_random_uuid(), email, now(), now() FROM unnest(ARRAY['mara@example.com', 'theo@example.com']) AS email
			RETURNING id
		)
		INSERT INTO blocks (blocker_id, blocked_id, created_at)
		SELECT blocker.id, blocked.id, now() FROM created AS blocker JOIN created AS blocked ON blocker.id < blocked.id
		RETURNING blocker_id, blocked_id`).Scan(&block.BlockerID, &block.BlockedID)
	if err != nil {
		t.Fatal(err)
	}

	rowCount, err := database.InTransactionWithResult(t.Context(), pool, func(tx *database.Tx) (int64, error) {
		return tx.Deferred.DeleteBlock(t.Context(), block)
	})

	if err != nil || rowCount != 1 {
		t.Errorf("expected row count 1, actual %d, error %v", rowCount, err)
	}
}

func TestExecQueryIsNotSentBeforeTheFollowingStatement(t *testing.T) {
	t.Parallel()
	var rowCount int

	err := database.InTransaction(t.Context(), databasetest.NewPool(t), func(tx *database.Tx) error {
		return errors.Join(
			tx.Deferred.CreateSuspendedAddress(t.Context(), []byte("hash")),
			tx.Pgx.QueryRow(t.Context(), "SELECT count(*) FROM suspended_addresses").Scan(&rowCount),
		)
	})

	if err != nil || rowCount != 0 {
		t.Errorf("expected row count 0, actual %d, error %v", rowCount, err)
	}
}
