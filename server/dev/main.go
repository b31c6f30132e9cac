// Command dev is the development server: the production application with fake
// external systems, an adjustable clock and the /dev routes.
package main

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"dozen/server/dev/seed"
	"dozen/server/internal/config"
	"dozen/server/internal/email/emailtest"
	"dozen/server/internal/googleid/googleidtest"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/playstore/playstoretest"
	"dozen/server/internal/wiring"
)

// devConfig holds the environment variables of the dev entry. All are optional.
type devConfig struct {
	DatabaseURL    string     `env:"DATABASE_URL"    envDefault:"postgres://postgres:postgres@localhost:5432/dozen_dev?sslmode=disable"`
	HTTPAddress    string     `env:"HTTP_ADDRESS"    envDefault:"127.0.0.1:8080"`
	PublicURL      string     `env:"PUBLIC_URL"`
	ImageDirectory string     `env:"IMAGE_DIRECTORY" envDefault:"data/images"`
	SeedDatabase   bool       `env:"SEED_DATABASE"   envDefault:"true"`
	LogLevel       slog.Level `env:"LOG_LEVEL"       envDefault:"warn"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := runServer(ctx, os.Environ(), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, environment []string, output io.Writer) error {
	configuration, err := env.ParseAsWithOptions[devConfig](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: configuration.LogLevel}))
	slog.SetDefault(logger)

	pool, err := openDatabase(ctx, configuration.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	serverClock, err := loadClock(ctx, pool)
	if err != nil {
		return err
	}
	imageStore, err := imagestore.NewFilesystemStore(configuration.ImageDirectory)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", configuration.HTTPAddress)
	if err != nil {
		return fmt.Errorf("cannot listen on HTTP_ADDRESS: %w", err)
	}
	defer listener.Close()
	address, _ := listener.Addr().(*net.TCPAddr)

	outbox, playStore := &emailtest.Outbox{}, &playstoretest.Fake{}
	application, err := wiring.New(wiring.Dependencies{
		Settings:                buildSettings(cmp.Or(configuration.PublicURL, getServerURL(address))),
		Pool:                    pool,
		Clock:                   serverClock,
		Logger:                  logger,
		EmailSender:             printingSender{outbox: outbox, output: output},
		ImageStore:              imageStore,
		GoogleVerifier:          googleidtest.Verifier{},
		PlayStore:               playStore,
		WebSocketOriginPatterns: getPreviewOriginPatterns(),
	})
	if err != nil {
		return err
	}
	seeder := seed.NewSeeder(application.Services, pool, serverClock.Clock)
	if configuration.SeedDatabase {
		if err := seedEmptyDatabase(ctx, seeder, output); err != nil {
			return err
		}
	}
	routes := &devRoutes{
		application: application, pool: pool, clock: serverClock, outbox: outbox, playStore: playStore, seeder: seeder,
	}

	if !address.IP.IsLoopback() {
		fmt.Fprintln(output, "Warning: anyone who can reach this address can sign in as any member.")
	}
	fmt.Fprintln(output, "Dozen dev server:", getServerURL(address))
	return application.Serve(ctx, wiring.Endpoint{Listener: listener, Handler: routes.newRouter()})
}

func seedEmptyDatabase(ctx context.Context, seeder *seed.Seeder, output io.Writer) error {
	isEmpty, err := seeder.IsDatabaseEmpty(ctx)
	if err != nil || !isEmpty {
		return err
	}
	fmt.Fprintln(output, "Seeding the empty database…")
	// The first Ctrl-C waits for the seed, because a partly seeded database would not be seeded again.
	return seeder.SeedDatabase(context.WithoutCancel(ctx))
}

func buildSettings(publicURL string) config.Settings {
	return config.Settings{
		PublicURL:          strings.TrimRight(publicURL, "/"),
		TokenSecret:        "token secret of the development server",
		HashSecret:         "hash secret of the development server",
		GroupAddress:       "dozen-testers@googlegroups.com",
		GroupURL:           "https://groups.google.com/g/dozen-testers",
		SupportEmail:       "support@dozen.example",
		AndroidPackageName: "app.dozen.android",
	}
}

func getServerURL(address *net.TCPAddr) string {
	if address.IP.IsUnspecified() {
		return "http://localhost:" + strconv.Itoa(address.Port)
	}
	return "http://" + address.String()
}
