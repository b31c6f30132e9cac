// Package worker runs the background jobs on River. Each worker calls a service
// and holds no rules.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"

	"dozen/server/internal/account"
	"dozen/server/internal/credit"
	"dozen/server/internal/exchange"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/jobargs"
	"dozen/server/internal/notification"
)

const (
	maxConcurrentJobs = 4
	cleanupInterval   = time.Hour
)

// Services are the application services that the workers call.
type Services struct {
	Account      *account.Service
	Exchange     *exchange.Service
	Credit       *credit.Service
	Notification *notification.Service
	Images       imagestore.Store
}

// Options configure the client.
type Options struct {
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// ShutdownTimeout is how long running jobs get to finish after the client's context is cancelled.
	ShutdownTimeout time.Duration
}

// NewClient returns a River client that works and schedules every job.
func NewClient(pool *pgxpool.Pool, services Services, options Options) (*river.Client[pgx.Tx], error) {
	workers := river.NewWorkers()
	river.AddWorker(workers, &deadlineWorker{exchange: services.Exchange})
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[cleanupArgs]) error {
		return errors.Join(
			services.Account.DeleteExpiredRows(ctx),
			services.Exchange.DeleteExpiredRows(ctx),
			services.Notification.DeleteExpiredRows(ctx),
		)
	}))
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, job *river.Job[jobargs.DeleteImages]) error {
		return imagestore.DeleteAll(ctx, services.Images, job.Args.Keys)
	}))
	river.AddWorker(workers, &retryPurchaseWorker{credits: services.Credit})
	river.AddWorker(workers, &refundWorker{credits: services.Credit})

	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Logger:          options.Logger,
		Middleware:      []rivertype.Middleware{observeJobs(options.Logger, options.Metrics)},
		SoftStopTimeout: options.ShutdownTimeout,
		Workers:         workers,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: maxConcurrentJobs},
			deadlineQueue:      {MaxWorkers: 1},
		},
		PeriodicJobs: []*river.PeriodicJob{
			newPeriodicJob(deadlineInterval, deadlineArgs{}),
			newPeriodicJob(cleanupInterval, cleanupArgs{}),
			newPeriodicJob(refundInterval, refundArgs{}),
		},
	})
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	return client, nil
}

// newPeriodicJob also runs at start, because River skips runs that were missed.
// A failed run is not retried: the next run does its work.
func newPeriodicJob(interval time.Duration, args river.JobArgs) *river.PeriodicJob {
	return river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, &river.InsertOpts{MaxAttempts: 1} },
		&river.PeriodicJobOpts{RunOnStart: true},
	)
}

type cleanupArgs struct{}

func (cleanupArgs) Kind() string { return "delete_expired_rows" }
