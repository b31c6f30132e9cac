package wiring

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"dozen/server/internal/worker"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout bounds a slow client's upload or download.
	transferTimeout = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
	maxHeaderBytes  = 32 << 10
	// shutdownTimeout is below the 30 s after which orchestrators usually kill a process.
	shutdownTimeout = 20 * time.Second
)

// Endpoint is a handler and the listener that it serves.
type Endpoint struct {
	Listener net.Listener
	Handler  http.Handler
}

// Serve runs the endpoints, the live event hub and the background jobs until ctx
// is cancelled or one of them fails. It then lets running requests and jobs
// finish, for at most shutdownTimeout.
func (a *Application) Serve(ctx context.Context, endpoints ...Endpoint) error {
	jobClient, err := worker.NewClient(a.dependencies.Pool, a.workerServices, worker.Options{
		Logger:          a.dependencies.Logger,
		Metrics:         a.Metrics,
		ShutdownTimeout: shutdownTimeout,
	})
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	// Start fails without PostgreSQL. It precedes the endpoints, so that an
	// instance that has answered a request never exits because of an outage.
	if err := jobClient.Start(ctx); err != nil && ctx.Err() == nil {
		return fmt.Errorf("start background jobs: %w", err)
	}
	group.Go(func() error {
		<-jobClient.Stopped()
		return nil
	})
	group.Go(func() error { return a.Services.Hub.Run(ctx) })
	for _, endpoint := range endpoints {
		group.Go(func() error { return serveHTTP(ctx, endpoint, a.dependencies.Logger) })
	}
	if err := group.Wait(); !errors.Is(err, context.Canceled) {
		return err
	}
	return nil
}

func serveHTTP(ctx context.Context, endpoint Endpoint, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           endpoint.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(endpoint.Listener) }()

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve %s: %w", endpoint.Listener.Addr(), err)
	case <-ctx.Done():
	}
	logger.InfoContext(ctx, "shutting down", "address", endpoint.Listener.Addr().String())
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", endpoint.Listener.Addr(), err), server.Close())
	}
	return nil
}
