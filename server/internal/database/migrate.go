package database

import (
	"context"
	"embed"
	"fmt"
	"io/fs"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
)

// MigrationFiles holds the goose migrations, under MigrationDirectory.
//
//go:embed migrations/*.sql
var MigrationFiles embed.FS

// MigrationDirectory is the directory of MigrationFiles that holds the SQL files.
const MigrationDirectory = "migrations"

const (
	migrationLockName          = "dozen.migrate"
	migrationLockRetryInterval = 200 * time.Millisecond
)

// Migrate applies the pending migrations of the application and of River. An
// advisory lock makes it safe to call from several instances at once.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	// The lock has its own connection, so that closing it releases the lock and
	// the migrations can use the whole pool.
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the migration lock: %w", err)
	}
	defer lockConnection.Close(context.WithoutCancel(ctx))

	if err := acquireMigrationLock(ctx, lockConnection); err != nil {
		return fmt.Errorf("acquire the migration lock: %w", err)
	}
	if err := migrateRiver(ctx, pool); err != nil {
		return fmt.Errorf("migrate River: %w", err)
	}
	if err := migrateApplication(ctx, pool); err != nil {
		return fmt.Errorf("migrate the application schema: %w", err)
	}
	return nil
}

// acquireMigrationLock polls, because a statement that blocks on the lock holds
// a snapshot, and CREATE INDEX CONCURRENTLY in the lock holder would wait for it.
func acquireMigrationLock(ctx context.Context, connection *pgx.Conn) error {
	for {
		var isAcquired bool
		err := connection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext($1))", migrationLockName).Scan(&isAcquired)
		if err != nil || isAcquired {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(migrationLockRetryInterval):
		}
	}
}

func migrateRiver(ctx context.Context, pool *pgxpool.Pool) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), nil)
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}

func migrateApplication(ctx context.Context, pool *pgxpool.Pool) error {
	files, err := fs.Sub(MigrationFiles, MigrationDirectory)
	if err != nil {
		return err
	}
	sqlDatabase := stdlib.OpenDBFromPool(pool)
	defer sqlDatabase.Close()

	provider, err := goose.NewProvider(goose.DialectPostgres, sqlDatabase, files)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
