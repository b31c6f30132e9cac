// Package wiring builds the application from its external dependencies. The
// production entry, the dev entry and the test harness differ only in what they
// pass to New.
package wiring

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"dozen/server/internal/account"
	"dozen/server/internal/bugreport"
	"dozen/server/internal/clock"
	"dozen/server/internal/config"
	"dozen/server/internal/credit"
	"dozen/server/internal/email"
	"dozen/server/internal/exchange"
	"dozen/server/internal/googleid"
	"dozen/server/internal/httpapi"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/message"
	"dozen/server/internal/moderation"
	"dozen/server/internal/notification"
	"dozen/server/internal/playstore"
	"dozen/server/internal/readiness"
	"dozen/server/internal/worker"
)

// Dependencies are the settings and the external systems of the application.
type Dependencies struct {
	Settings    config.Settings
	Pool        *pgxpool.Pool
	Clock       clock.Clock
	Logger      *slog.Logger
	EmailSender email.Sender
	ImageStore  imagestore.Store
	// GoogleVerifier is nil when Google sign-in is not configured.
	GoogleVerifier googleid.Verifier
	// PlayStore is nil when purchases are not configured.
	PlayStore playstore.Client
	// WebSocketOriginPatterns is empty in production, where no browser is a client.
	WebSocketOriginPatterns []string
}

// Application holds the services and the router. New starts nothing.
type Application struct {
	Services httpapi.Services
	Handler  http.Handler
	Metrics  *prometheus.Registry

	dependencies   Dependencies
	workerServices worker.Services
}

// New builds the application.
func New(dependencies Dependencies) (*Application, error) {
	pool, serverClock, settings := dependencies.Pool, dependencies.Clock, dependencies.Settings

	services := httpapi.Services{
		Account:      account.NewService(pool, serverClock, settings, dependencies.EmailSender, dependencies.GoogleVerifier),
		Exchange:     exchange.NewService(pool, serverClock),
		Images:       imagestore.NewUploader(dependencies.ImageStore),
		Credit:       credit.NewService(pool, serverClock, dependencies.PlayStore, []byte(settings.HashSecret)),
		Notification: notification.NewService(pool, serverClock),
		Reports:      bugreport.NewService(pool, serverClock, dependencies.ImageStore),
		Messages:     message.NewService(pool, serverClock),
		Readiness:    readiness.NewService(pool, serverClock),
		Moderation:   moderation.NewService(pool, serverClock),
		Hub:          notification.NewHub(pool),
	}
	workerServices := worker.Services{
		Account:      services.Account,
		Exchange:     services.Exchange,
		Credit:       services.Credit,
		Notification: services.Notification,
		Images:       dependencies.ImageStore,
	}

	metrics := prometheus.NewRegistry()
	handler, err := httpapi.NewRouter(httpapi.Options{
		Services:                services,
		Settings:                settings,
		Clock:                   serverClock,
		Logger:                  dependencies.Logger,
		Metrics:                 metrics,
		CheckReadiness:          pool.Ping,
		WebSocketOriginPatterns: dependencies.WebSocketOriginPatterns,
	})
	if err != nil {
		return nil, err
	}
	return &Application{
		Services:       services,
		Handler:        handler,
		Metrics:        metrics,
		dependencies:   dependencies,
		workerServices: workerServices,
	}, nil
}

// ProcessDeadlines does the work of the periodic deadline job once, for callers
// that move the clock.
func (a *Application) ProcessDeadlines(ctx context.Context) error {
	return a.Services.Exchange.ProcessDeadlines(ctx)
}
