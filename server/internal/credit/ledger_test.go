package credit_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/apperror"
	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/database/databasetest"
	"dozen/server/internal/database/db"
)

var now = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

type testLedger struct {
	pool     *pgxpool.Pool
	memberID uuid.UUID
}

func newTestLedger(t *testing.T, balance int32) testLedger {
	t.Helper()
	ledger := testLedger{pool: databasetest.NewPool(t), memberID: uuid.New()}
	_, err := ledger.pool.Exec(t.Context(),
		`INSERT INTO members (id, email, last_active_at, created_at) VALUES ($1, 'mara@example.com', $2, $2)`, ledger.memberID, now)
	if err != nil {
		t.Fatal(err)
	}
	if err := ledger.grantCredits(t, balance); err != nil {
		t.Fatal(err)
	}
	return ledger
}

func (l testLedger) grantCredits(t *testing.T, amount int32) error {
	t.Helper()
	return database.InTransaction(t.Context(), l.pool, func(tx *database.Tx) error {
		return credit.Grant(t.Context(), tx, now, credit.Entry{MemberID: l.memberID, Amount: amount, Reason: db.CreditReasonTestDay})
	})
}

func (l testLedger) spendCredits(t *testing.T, amount int32) error {
	t.Helper()
	return database.InTransaction(t.Context(), l.pool, func(tx *database.Tx) error {
		return credit.Spend(t.Context(), tx, now, credit.Entry{MemberID: l.memberID, Amount: amount, Reason: db.CreditReasonSpend})
	})
}

func (l testLedger) deductCredits(t *testing.T, amount int32) (int32, error) {
	t.Helper()
	return database.InTransactionWithResult(t.Context(), l.pool, func(tx *database.Tx) (int32, error) {
		entry := credit.Entry{MemberID: l.memberID, Amount: amount, Reason: db.CreditReasonDropPenalty}
		return credit.DeductUpToBalance(t.Context(), tx, now, entry)
	})
}

// readDeltas returns the ledger in order, and fails the test if its sum differs from the balance.
func (l testLedger) readDeltas(t *testing.T) []int32 {
	t.Helper()
	var deltas []int32
	var balance, sum int32
	err := l.pool.QueryRow(t.Context(), `
		SELECT (SELECT credits FROM members), coalesce(sum(delta), 0), array_agg(delta ORDER BY id)
		FROM credit_transactions`).Scan(&balance, &sum, &deltas)
	if err != nil {
		t.Fatal(err)
	}
	if balance != sum {
		t.Errorf("balance %d differs from ledger sum %d", balance, sum)
	}
	return deltas
}

func (l testLedger) expectDeltas(t *testing.T, expected ...int32) {
	t.Helper()
	if actual := l.readDeltas(t); !slices.Equal(expected, actual) {
		t.Errorf("ledger: expected %v, actual %v", expected, actual)
	}
}

func TestGrantRefusesANegativeAmount(t *testing.T) {
	t.Parallel()
	ledger := newTestLedger(t, 5)

	if err := ledger.grantCredits(t, -1); err == nil {
		t.Error("expected an error")
	}
	ledger.expectDeltas(t, 5)
}

func TestSpendCanUseTheWholeBalance(t *testing.T) {
	t.Parallel()
	ledger := newTestLedger(t, 10)

	if err := ledger.spendCredits(t, 10); err != nil {
		t.Fatal(err)
	}

	ledger.expectDeltas(t, 10, -10)
}

func TestSpendRefusesMoreThanTheBalance(t *testing.T) {
	t.Parallel()
	ledger := newTestLedger(t, 9)

	err := ledger.spendCredits(t, 10)

	if !apperror.HasCode(err, credit.CodeInsufficientCredits) {
		t.Errorf("expected %s, actual %v", credit.CodeInsufficientCredits, err)
	}
	ledger.expectDeltas(t, 9)
}

func TestDeductUpToBalance(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		balance, amount, expectedTaken int32
		expectedDeltas                 []int32
	}{
		"takes an amount within the balance": {7, 3, 3, []int32{7, -3}},
		"stops at the balance":               {2, 3, 2, []int32{2, -2}},
		"adds no entry at a balance of 0":    {0, 3, 0, nil},
		"adds no entry for an amount of 0":   {7, 0, 0, []int32{7}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			ledger := newTestLedger(t, testCase.balance)

			taken, err := ledger.deductCredits(t, testCase.amount)

			if err != nil || taken != testCase.expectedTaken {
				t.Errorf("expected %d taken, actual %d with error %v", testCase.expectedTaken, taken, err)
			}
			ledger.expectDeltas(t, testCase.expectedDeltas...)
		})
	}
}

func TestConcurrentChangesKeepTheBalanceEqualToTheLedger(t *testing.T) {
	t.Parallel()
	const roundCount = 30
	ledger := newTestLedger(t, 10)
	operations := []func() error{
		func() error { return ledger.grantCredits(t, 7) },
		func() error { return ledger.spendCredits(t, 5) },
		func() error { _, err := ledger.deductCredits(t, 9); return err },
	}

	var group sync.WaitGroup
	for _, operation := range slices.Repeat(operations, roundCount) {
		group.Go(func() {
			if err := operation(); err != nil && !apperror.HasCode(err, credit.CodeInsufficientCredits) {
				t.Error(err)
			}
		})
	}
	group.Wait()

	if entryCount := len(ledger.readDeltas(t)); entryCount <= roundCount {
		t.Errorf("expected more than %d entries, actual %d", roundCount, entryCount)
	}
}
