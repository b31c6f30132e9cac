package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"os"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/account"
	"dozen/server/internal/clock/clocktest"
	"dozen/server/internal/config"
	"dozen/server/internal/exchange"
)

const (
	dayCount    = 60
	hoursPerDay = 24
	dayDuration = hoursPerDay * time.Hour
)

var startTime = time.Date(2030, time.January, 1, 0, 0, 0, 0, time.UTC)

// simulator runs one scenario. It acts for one member at a time, so two runs
// with one seed differ only where a list breaks a tie by a random id.
type simulator struct {
	scenario     scenario
	pool         *pgxpool.Pool
	clock        *clocktest.Clock
	account      *account.Service
	exchange     *exchange.Service
	members      []*member
	sessionCount int
}

func runScenario(ctx context.Context, serverURL string, scenario scenario) (result, error) {
	var outcome result
	err := withTemporaryDatabase(ctx, serverURL, func(pool *pgxpool.Pool) (err error) {
		outcome, err = newSimulator(pool, scenario).simulateDays(ctx, dayCount)
		return err
	})
	if err != nil {
		return result{}, fmt.Errorf("%s: %w", scenario, err)
	}
	return outcome, nil
}

func newSimulator(pool *pgxpool.Pool, scenario scenario) *simulator {
	fakeClock := clocktest.NewFrozen(startTime)
	settings := config.Settings{TokenSecret: rand.Text(), HashSecret: rand.Text()}
	return &simulator{
		scenario: scenario, pool: pool, clock: fakeClock,
		// SignInVerifiedAddress needs no email sender and no Google verifier.
		account:  account.NewService(pool, fakeClock, settings, nil, nil),
		exchange: exchange.NewService(pool, fakeClock),
	}
}

func (s *simulator) simulateDays(ctx context.Context, count int) (result, error) {
	var outcome result
	random := newRandom(s.scenario.seed)
	for day := range count {
		for range s.scenario.arrivalsPerDay {
			s.members = append(s.members, newMember(random, len(s.members), day))
		}
		if err := s.simulateDay(ctx, day); err != nil {
			return result{}, fmt.Errorf("day %d: %w", day, err)
		}
		// Autovacuum runs in real time, and cannot keep up with the fake clock.
		if _, err := s.pool.Exec(ctx, "VACUUM (ANALYZE)"); err != nil {
			return result{}, err
		}
		outcome = summarizeRun(s.scenario, s.members, day+1, s.sessionCount)
		fmt.Fprintf(os.Stderr, "%s: day %d of %d, %s\n", s.scenario, day+1, count, outcome.describeProgress())
	}
	return outcome, nil
}

func (s *simulator) simulateDay(ctx context.Context, day int) error {
	var visitorsByHour [hoursPerDay][]*member
	for _, member := range s.members {
		if hour, isVisiting := member.drawVisitHour(day); isVisiting {
			visitorsByHour[hour] = append(visitorsByHour[hour], member)
		}
	}
	for _, visitors := range visitorsByHour {
		for _, member := range visitors {
			if err := s.simulateVisit(ctx, member); err != nil {
				return fmt.Errorf("member %d: %w", member.index, err)
			}
		}
		s.clock.Advance(time.Hour)
		if err := s.exchange.ProcessDeadlines(ctx); err != nil {
			return err
		}
	}
	return s.recordEligibility(ctx)
}

// recordEligibility notes each eligibleAt that has passed. It runs once a day,
// so a tester who is dropped later on that day still counts against the app.
func (s *simulator) recordEligibility(ctx context.Context) error {
	now := s.clock.Now()
	for _, member := range s.members {
		if member.eligibleAt != nil || now.Sub(member.registeredAt) < exchange.TestDuration {
			continue
		}
		view, err := s.exchange.GetApp(ctx, member.phone.MemberID, member.appID)
		if err != nil {
			return fmt.Errorf("get the app of member %d: %w", member.index, err)
		}
		if eligibleAt := view.Estimate.EligibleAt; eligibleAt != nil && !eligibleAt.After(now) {
			member.eligibleAt = eligibleAt
		}
	}
	return nil
}
