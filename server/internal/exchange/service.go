// Package exchange implements the rules by which members register apps and test
// each other's: Discovery, handshakes, assignments, Sessions and their deadlines.
//
// A Service method runs one transaction. A package-level function that takes a
// *database.Tx runs in its caller's transaction.
package exchange

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock"
	"dozen/server/internal/database/db"
)

// Service is the entry point for requests and jobs. It is safe for concurrent use.
type Service struct {
	pool *pgxpool.Pool
	// queries runs reads that need no transaction.
	queries *db.Queries
	clock   clock.Clock
}

// NewService returns a Service that stores its data in pool and takes business time from clock.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock}
}
