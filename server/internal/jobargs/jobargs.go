// Package jobargs defines the arguments of the background jobs that services enqueue.
// A job can run more than once, so each one is idempotent.
package jobargs

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

// getInsertClient returns a client without a pool or workers, which can only insert in a given transaction.
var getInsertClient = sync.OnceValues(func() (*river.Client[pgx.Tx], error) {
	return river.NewClient(riverpgxv5.New(nil), &river.Config{})
})

// Enqueue adds a job that runs if and when tx commits.
func Enqueue(ctx context.Context, tx pgx.Tx, args river.JobArgs) error {
	client, err := getInsertClient()
	if err != nil {
		return fmt.Errorf("create job client: %w", err)
	}
	if _, err := client.InsertTx(ctx, tx, args, nil); err != nil {
		return fmt.Errorf("enqueue job %s: %w", args.Kind(), err)
	}
	return nil
}

// DeleteImages deletes stored images whose rows are gone.
type DeleteImages struct {
	Keys []string `json:"keys"`
}

// Kind implements river.JobArgs.
func (DeleteImages) Kind() string { return "delete_images" }

// EnqueueDeleteImages enqueues DeleteImages, unless keys is empty.
func EnqueueDeleteImages(ctx context.Context, tx pgx.Tx, keys ...string) error {
	if len(keys) == 0 {
		return nil
	}
	return Enqueue(ctx, tx, DeleteImages{Keys: keys})
}

// RetryPurchase asks the store again about an unsettled purchase. It holds no purchase token.
type RetryPurchase struct {
	UnsettledPurchaseID uuid.UUID `json:"unsettledPurchaseId"`
}

// Kind implements river.JobArgs.
func (RetryPurchase) Kind() string { return "retry_purchase" }
