package worker

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"dozen/server/internal/credit"
	"dozen/server/internal/jobargs"
)

const (
	refundInterval = 24 * time.Hour
	// refundTimeout replaces River's default of one minute, because the refund list is paged.
	refundTimeout               = 10 * time.Minute
	pendingPurchasePollInterval = 15 * time.Minute
)

var errStoreUnavailable = errors.New("the store did not answer for the purchase")

// retryPurchaseWorker polls a pending payment at a fixed interval, and an unavailable store with River's backoff.
type retryPurchaseWorker struct {
	river.WorkerDefaults[jobargs.RetryPurchase]

	credits *credit.Service
}

func (w *retryPurchaseWorker) Work(ctx context.Context, job *river.Job[jobargs.RetryPurchase]) error {
	state, err := w.credits.RetryPurchase(ctx, job.Args.UnsettledPurchaseID)
	switch {
	case err != nil:
		return err
	case state == credit.PurchasePending:
		return river.JobSnooze(pendingPurchasePollInterval)
	case state == credit.PurchaseConfirming:
		return errStoreUnavailable
	default:
		return nil
	}
}

type refundArgs struct{}

func (refundArgs) Kind() string { return "process_refunds" }

type refundWorker struct {
	river.WorkerDefaults[refundArgs]

	credits *credit.Service
}

func (w *refundWorker) Timeout(*river.Job[refundArgs]) time.Duration { return refundTimeout }

func (w *refundWorker) Work(ctx context.Context, _ *river.Job[refundArgs]) error {
	return w.credits.ProcessRefunds(ctx)
}
