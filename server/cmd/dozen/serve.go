package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"runtime"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"dozen/server/internal/clock"
	"dozen/server/internal/config"
	"dozen/server/internal/database"
	"dozen/server/internal/email"
	"dozen/server/internal/googleid"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/logging"
	"dozen/server/internal/playstore"
	"dozen/server/internal/wiring"
)

// heapBallastBytes is allocated and never touched, so it counts as live heap without using
// memory. The real live heap is about 10 MB, and would be collected many times a second under
// load. A higher GOGC would also multiply the memory of open WebSockets.
const heapBallastBytes = 16 << 20

func runServer(ctx context.Context, environment []string, logOutput io.Writer) error {
	configuration, err := config.Load(environment)
	if err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))
	logger := logging.NewLogger(logOutput, configuration.LogLevel)
	slog.SetDefault(logger)

	dependencies, err := buildExternalDependencies(ctx, configuration)
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, configuration.Database.URL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	dependencies.Pool, dependencies.Logger = pool, logger
	application, err := wiring.New(dependencies)
	if err != nil {
		return err
	}

	api, err := openEndpoint(ctx, "api", configuration.HTTPAddress, application.Handler)
	if err != nil {
		return err
	}
	endpoints := []wiring.Endpoint{api}
	if configuration.MetricsAddress != "" {
		metrics, err := openEndpoint(ctx, "metrics", configuration.MetricsAddress, newMetricsHandler(application.Metrics, pool))
		if err != nil {
			return err
		}
		endpoints = append(endpoints, metrics)
	}
	return application.Serve(ctx, endpoints...)
}

// buildExternalDependencies validates the adapters' settings. It opens no connection.
func buildExternalDependencies(ctx context.Context, configuration config.Config) (wiring.Dependencies, error) {
	dependencies := wiring.Dependencies{Settings: configuration.Settings, Clock: clock.System{}}
	var err error

	smtp := configuration.SMTP
	dependencies.EmailSender, err = email.NewSMTPSender(email.SMTPConfig{
		Host:       smtp.Host,
		Port:       smtp.Port,
		Username:   smtp.Username,
		Password:   smtp.Password,
		From:       smtp.From,
		Encryption: email.Encryption(smtp.Encryption),
	})
	if err != nil {
		return wiring.Dependencies{}, err
	}
	if dependencies.ImageStore, err = newImageStore(configuration); err != nil {
		return wiring.Dependencies{}, err
	}
	if len(configuration.GoogleClientIDs) > 0 {
		dependencies.GoogleVerifier, err = googleid.NewKeyVerifier(ctx, configuration.GoogleClientIDs, http.DefaultTransport)
		if err != nil {
			return wiring.Dependencies{}, fmt.Errorf("GOOGLE_CLIENT_IDS: %w", err)
		}
	}
	if configuration.PlayCredentialsFile != "" {
		dependencies.PlayStore, err = playstore.NewPublisherClient(
			ctx, configuration.Settings.AndroidPackageName, playstore.WithCredentialsFile(configuration.PlayCredentialsFile))
		if err != nil {
			return wiring.Dependencies{}, fmt.Errorf("PLAY_CREDENTIALS_FILE: %w", err)
		}
	}
	return dependencies, nil
}

func newImageStore(configuration config.Config) (imagestore.Store, error) {
	if configuration.S3.Bucket != "" {
		return imagestore.NewS3Store(imagestore.S3Config(configuration.S3)), nil
	}
	return imagestore.NewFilesystemStore(configuration.ImageDirectory)
}

func openEndpoint(ctx context.Context, name, address string, handler http.Handler) (wiring.Endpoint, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return wiring.Endpoint{}, fmt.Errorf("open the %s listener: %w", name, err)
	}
	slog.InfoContext(ctx, "listening", "endpoint", name, "address", listener.Addr().String())
	return wiring.Endpoint{Listener: listener, Handler: handler}, nil
}

func newMetricsHandler(registry *prometheus.Registry, pool *pgxpool.Pool) http.Handler {
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "dozen_database_acquired_connections", Help: "Pooled connections in use."},
			func() float64 { return float64(pool.Stat().AcquiredConns()) },
		),
		prometheus.NewCounterFunc(
			prometheus.CounterOpts{Name: "dozen_database_wait_seconds_total", Help: "Time spent waiting for a pooled connection."},
			func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() },
		),
	)
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return mux
}
