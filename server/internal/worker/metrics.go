package worker

import (
	"context"
	"log/slog"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
)

// observeJobs records the duration and the outcome of every job run.
func observeJobs(logger *slog.Logger, metrics prometheus.Registerer) river.WorkerMiddlewareFunc {
	durations := promauto.With(metrics).NewSummaryVec(prometheus.SummaryOpts{
		Name: "dozen_job_duration_seconds",
		Help: "Duration of background jobs by kind and outcome.",
	}, []string{"kind", "outcome"})

	return func(ctx context.Context, job *rivertype.JobRow, work func(context.Context) error) error {
		startTime := time.Now()
		err := work(ctx)
		outcome := "completed"
		if err != nil {
			outcome = "not_completed"
		}
		durations.WithLabelValues(job.Kind, outcome).Observe(time.Since(startTime).Seconds())
		logger.DebugContext(ctx, "job ended", "kind", job.Kind, "outcome", outcome)
		return err
	}
}
