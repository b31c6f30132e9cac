// Command dozen is the production server. docs/deployment.md describes its
// commands and settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/account"
	"dozen/server/internal/config"
	"dozen/server/internal/database"
)

var errUsage = errors.New(`usage:
  dozen serve                     apply pending migrations, then serve the API and run the jobs
  dozen migrate                   apply pending migrations
  dozen grant-moderator EMAIL     make the member who signs in with EMAIL a moderator
  dozen revoke-moderator EMAIL    take that role away`)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:], os.Environ(), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "dozen:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments, environment []string, output io.Writer) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runServer(ctx, environment, output)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return runWithDatabase(ctx, environment, database.Migrate)
	case len(arguments) == 2 && (arguments[0] == "grant-moderator" || arguments[0] == "revoke-moderator"):
		return runWithDatabase(ctx, environment, func(ctx context.Context, pool *pgxpool.Pool) error {
			return account.SetModeratorRole(ctx, pool, arguments[1], arguments[0] == "grant-moderator")
		})
	default:
		return errUsage
	}
}

// runWithDatabase runs a command that needs no setting other than DATABASE_URL.
func runWithDatabase(ctx context.Context, environment []string, command func(context.Context, *pgxpool.Pool) error) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.URL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return command(ctx, pool)
}
