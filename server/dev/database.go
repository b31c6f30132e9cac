package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"strconv"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/database"
)

const (
	sqlStateUnknownDatabase = "3D000"
	// maintenanceDatabase exists in every PostgreSQL installation.
	maintenanceDatabase = "postgres"
)

// openDatabase creates the database of databaseURL if it is missing, and migrates it.
func openDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := database.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, databaseURL)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == sqlStateUnknownDatabase {
		if err = createDatabase(ctx, config.ConnConfig); err == nil {
			pool, err = database.Open(ctx, databaseURL)
		}
	}
	if err != nil {
		return nil, describeConnectError(config.ConnConfig, err)
	}
	if err := database.Migrate(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func createDatabase(ctx context.Context, target *pgx.ConnConfig) error {
	maintenance := target.Copy()
	maintenance.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, maintenance)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{target.Database}.Sanitize())
	return err
}

// describeConnectError replaces pgx's report of every attempt with one line that says what to do.
func describeConnectError(config *pgx.ConnConfig, err error) error {
	address := net.JoinHostPort(config.Host, strconv.Itoa(int(config.Port)))
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s refused (%s): set DATABASE_URL to a role that can create databases", address, pgErr.Message)
	}
	return fmt.Errorf("PostgreSQL is not reachable at %s: start it, or set DATABASE_URL", address)
}
