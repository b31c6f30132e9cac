// Package seed fills an empty development database with a fictional exchange.
// It replays 16 days through the real services, so the data obeys every rule.
package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock/clocktest"
	"dozen/server/internal/httpapi"
)

const (
	dayDuration = 24 * time.Hour
	// lastDay is the index of today. The history starts at day 0.
	lastDay = 16
)

// Seeder acts as the seeded members. It is not safe for concurrent use.
type Seeder struct {
	services httpapi.Services
	pool     *pgxpool.Pool
	clock    *clocktest.Clock
	members  map[string]*member
	// versionCodes holds the latest release of each app that has published an update.
	versionCodes map[uuid.UUID]int64
}

// NewSeeder takes the clock that services read.
func NewSeeder(services httpapi.Services, pool *pgxpool.Pool, clock *clocktest.Clock) *Seeder {
	return &Seeder{
		services: services, pool: pool, clock: clock,
		members: map[string]*member{}, versionCodes: map[uuid.UUID]int64{},
	}
}

// IsDatabaseEmpty reports whether no member exists.
func (s *Seeder) IsDatabaseEmpty(ctx context.Context) (bool, error) {
	var isEmpty bool
	err := s.pool.QueryRow(ctx, "SELECT NOT EXISTS (SELECT FROM members)").Scan(&isEmpty)
	return isEmpty, err
}

// SeedDatabase moves the clock back to day 0 and replays the history, which returns the clock to the present.
func (s *Seeder) SeedDatabase(ctx context.Context) error {
	s.clock.Advance(-lastDay * dayDuration)
	for _, developer := range developers {
		if err := s.signUp(ctx, developer); err != nil {
			return err
		}
	}
	for day := range lastDay + 1 {
		if err := s.replayDay(ctx, day); err != nil {
			return fmt.Errorf("seed day %d: %w", day, err)
		}
	}
	return s.services.Exchange.ProcessDeadlines(ctx)
}

func (s *Seeder) replayDay(ctx context.Context, day int) error {
	if day > 0 {
		err := s.clock.AdvanceInSteps(dayDuration, func() error { return s.services.Exchange.ProcessDeadlines(ctx) })
		if err != nil {
			return err
		}
	}
	if err := s.formPartnerships(ctx, day); err != nil {
		return err
	}
	for _, developer := range developers {
		err := s.openDueApps(ctx, developer.name, func(ownerName string) bool { return isAbsent(developer.name, ownerName, day) })
		if err != nil {
			return err
		}
	}
	for _, apply := range slices.Concat(eventsByDay[day], readinessEventsByDay[day]) {
		if err := apply(ctx, s); err != nil {
			return err
		}
	}
	return nil
}

func (s *Seeder) formPartnerships(ctx context.Context, day int) error {
	for _, partnership := range partnerships {
		if partnership.day != day {
			continue
		}
		for _, partner := range partnership.partners {
			if err := s.completeHandshake(ctx, partnership.member, partner); err != nil {
				return err
			}
		}
	}
	return nil
}

func isAbsent(testerName, ownerName string, day int) bool {
	return slices.ContainsFunc(absences, func(absence absence) bool {
		return absence.tester == testerName && absence.owner == ownerName && slices.Contains(absence.days, day)
	})
}
