// Package databasetest gives each test its own migrated PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"

	"dozen/server/internal/database"
)

const (
	defaultServerURL = "postgres://postgres:postgres@localhost:5432/postgres?sslmode=disable" //nolint:gosec // The usual password of a local installation.
	defaultPort      = "5432"

	// maxConnections keeps parallel tests within PostgreSQL's default limit of
	// 100, and still lets the requests of one test run concurrently.
	maxConnections = 4
)

// NewPool returns a pool on a new, migrated database that is dropped when the
// test passes. The test fails if PostgreSQL is unreachable.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return NewTracedPool(t, nil)
}

// NewTracedPool is NewPool with a tracer that observes every statement.
func NewTracedPool(t testing.TB, tracer pgx.QueryTracer) *pgxpool.Pool {
	t.Helper()
	config, err := database.ParseConfig(NewURL(t))
	if err != nil {
		t.Fatal(err)
	}
	config.MaxConns = maxConnections
	config.ConnConfig.Tracer = tracer
	pool, err := pgxpool.NewWithConfig(context.Background(), config)
	if err != nil {
		t.Fatalf("create connection pool: %v", err)
	}
	t.Cleanup(pool.Close)
	return pool
}

// NewURL returns the URL of a new, migrated database.
func NewURL(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getServerConfig(t), migrator{}).URL()
}

// NewUnmigratedURL returns the URL of a new database without tables.
func NewUnmigratedURL(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getServerConfig(t), pgtestdb.NoopMigrator{}).URL()
}

// GetServerURL returns TEST_DATABASE_URL or its default. Its role must be a
// superuser, because pgtestdb creates roles and template databases.
func GetServerURL() string { return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL) }

func getServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	serverURL, err := url.Parse(GetServerURL())
	if err != nil {
		t.Fatalf("parse TEST_DATABASE_URL: %v", err)
	}
	// pgtestdb inserts the credentials into a URL without escaping them.
	escapedUser, escapedPassword, _ := strings.Cut(serverURL.User.String(), ":")
	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), defaultPort),
		User:                      escapedUser,
		Password:                  escapedPassword,
		Database:                  strings.TrimPrefix(serverURL.Path, "/"),
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}
}

// migrator builds pgtestdb's template database with the production migrations.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(database.MigrationFiles, "*.sql", database.MigrationDirectory)
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	pool, err := database.Open(ctx, template.URL())
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
}
