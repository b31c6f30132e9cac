package worker

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"dozen/server/internal/exchange"
)

const (
	deadlineInterval = time.Minute
	// deadlineTimeout allows for the backlog after an outage. A run that times
	// out loses nothing, because each batch of deadlines has its own transaction.
	deadlineTimeout = 10 * time.Minute
	// deadlineQueue has one worker, so that runs waiting for the advisory lock
	// occupy neither the other workers nor more connections.
	deadlineQueue = "deadlines"
)

type deadlineArgs struct{}

func (deadlineArgs) Kind() string { return "process_deadlines" }

func (deadlineArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: deadlineQueue} }

type deadlineWorker struct {
	river.WorkerDefaults[deadlineArgs]

	exchange *exchange.Service
}

func (w *deadlineWorker) Timeout(*river.Job[deadlineArgs]) time.Duration { return deadlineTimeout }

func (w *deadlineWorker) Work(ctx context.Context, _ *river.Job[deadlineArgs]) error {
	return w.exchange.ProcessDeadlines(ctx)
}
