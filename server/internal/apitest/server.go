// Package apitest tests the server over HTTP: the production router and services
// on a real PostgreSQL database, with a frozen clock and fake external systems.
// Every response is validated against the contract.
package apitest

import (
	"log/slog"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock/clocktest"
	"dozen/server/internal/config"
	"dozen/server/internal/database/databasetest"
	"dozen/server/internal/email/emailtest"
	"dozen/server/internal/googleid/googleidtest"
	"dozen/server/internal/httpapi"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/playstore/playstoretest"
	"dozen/server/internal/wiring"
)

// Day is 24 hours.
const Day = 24 * time.Hour

// StartTime is the time of a new Server: noon UTC on a Monday.
var StartTime = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

// Settings are those of a Server without options.
var Settings = config.Settings{
	PublicURL:          "https://dozen.example",
	TokenSecret:        "token secret of the test harness",
	HashSecret:         "hash secret of the test harness.",
	GroupAddress:       "dozen-testers@googlegroups.com",
	GroupURL:           "https://groups.google.com/g/dozen-testers",
	SupportEmail:       "support@dozen.example",
	AndroidPackageName: "app.dozen.android",
}

// Server is one application with its own database and clock.
type Server struct {
	Application *wiring.Application
	Handler     http.Handler
	Services    httpapi.Services
	Pool        *pgxpool.Pool
	Outbox      *emailtest.Outbox
	PlayStore   *playstoretest.Fake
	// ImageDirectory holds the files of the image store.
	ImageDirectory string

	clock       *clocktest.Clock
	statements  *statementCounter
	clientCount atomic.Uint32
}

// Option replaces a dependency of a Server.
type Option func(dependencies *wiring.Dependencies)

// NewServer returns a Server on a new database. It runs no background job.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{
		Outbox:         &emailtest.Outbox{},
		PlayStore:      &playstoretest.Fake{},
		ImageDirectory: t.TempDir(),
		clock:          clocktest.NewFrozen(StartTime),
		statements:     &statementCounter{},
	}
	server.Pool = databasetest.NewTracedPool(t, server.statements)
	imageStore, err := imagestore.NewFilesystemStore(server.ImageDirectory)
	if err != nil {
		t.Fatal(err)
	}
	dependencies := wiring.Dependencies{
		Settings:       Settings,
		Pool:           server.Pool,
		Clock:          server.clock,
		Logger:         slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		EmailSender:    server.Outbox,
		ImageStore:     imageStore,
		GoogleVerifier: googleidtest.Verifier{},
		PlayStore:      server.PlayStore,
	}
	for _, applyOption := range options {
		applyOption(&dependencies)
	}
	if server.Application, err = wiring.New(dependencies); err != nil {
		t.Fatal(err)
	}
	server.Handler, server.Services = server.Application.Handler, server.Application.Services
	return server
}

// Now returns the server's time.
func (s *Server) Now() time.Time { return s.clock.Now() }

// AdvanceClock moves the clock in steps of at most an hour, and processes
// deadlines after each. With a duration of 0 it processes them once.
func (s *Server) AdvanceClock(t testing.TB, duration time.Duration) {
	t.Helper()
	err := s.clock.AdvanceInSteps(duration, func() error { return s.Application.ProcessDeadlines(t.Context()) })
	if err != nil {
		t.Fatalf("process deadlines at %v: %v", s.Now(), err)
	}
}

// JumpClock moves the clock without processing deadlines, as in a worker outage.
func (s *Server) JumpClock(duration time.Duration) { s.clock.Advance(duration) }
