package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/database"
)

// withTemporaryDatabase calls operation with a new, migrated database on the
// server of serverURL, and drops it afterwards, also when ctx is cancelled.
func withTemporaryDatabase(ctx context.Context, serverURL string, operation func(*pgxpool.Pool) error) (err error) {
	config, err := database.ParseConfig(serverURL)
	if err != nil {
		return err
	}
	maintenance, err := pgx.ConnectConfig(ctx, config.ConnConfig.Copy())
	if err != nil {
		return fmt.Errorf("connect to TEST_DATABASE_URL: %w", err)
	}
	cleanupCtx := context.WithoutCancel(ctx)
	defer maintenance.Close(cleanupCtx)

	name := "dozen_simulation_" + strings.ToLower(rand.Text())
	if _, err := maintenance.Exec(cleanupCtx, "CREATE DATABASE "+name); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	defer func() {
		_, dropErr := maintenance.Exec(cleanupCtx, "DROP DATABASE "+name+" WITH (FORCE)")
		err = errors.Join(err, dropErr)
	}()

	config.ConnConfig.Database = name
	config.ConnConfig.RuntimeParams["synchronous_commit"] = "off"
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	return operation(pool)
}
