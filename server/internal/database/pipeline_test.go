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
