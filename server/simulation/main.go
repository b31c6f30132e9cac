// Command simulation measures how long owners need to reach eligibleAt. It
// drives the real services with a fake clock and seeded members, and exits with
// status 1 if a run misses a target. docs/performance.md states the assumptions.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"golang.org/x/sync/errgroup"

	"dozen/server/internal/database/databasetest"
)

const defaultSeed = 1

var (
	allArrivalRates = []int{5, 50}
	allSources      = []partnerSource{sourceSuggestions, sourceDiscovery}
)

// scenario holds the inputs of one run.
type scenario struct {
	arrivalsPerDay int
	source         partnerSource
	seed           uint64
}

func (s scenario) String() string { return fmt.Sprintf("%d a day, %s", s.arrivalsPerDay, s.source) }

func main() {
	if err := runSimulations(); err != nil {
		fmt.Fprintln(os.Stderr, "simulation:", err)
		os.Exit(1)
	}
}

func runSimulations() error {
	scenarios, err := parseScenarios()
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	results := make([]result, len(scenarios))
	group, ctx := errgroup.WithContext(ctx)
	for index, scenario := range scenarios {
		group.Go(func() (err error) {
			results[index], err = runScenario(ctx, databasetest.GetServerURL(), scenario)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	if err := printResults(os.Stdout, results); err != nil {
		return err
	}
	if slices.ContainsFunc(results, func(result result) bool { return !result.meetsTargets() }) {
		return errors.New("a run missed a target")
	}
	return nil
}

// parseScenarios returns every combination of the values that the flags leave open.
func parseScenarios() ([]scenario, error) {
	arrivals := flag.Int("arrivals", 0, fmt.Sprintf("new members a day (default each of %v)", allArrivalRates))
	partners := flag.String("partners", "", fmt.Sprintf("where members find partners (default each of %v)", allSources))
	seed := flag.Uint64("seed", defaultSeed, "seed of the members' random choices")
	flag.Parse()

	arrivalRates, sources := allArrivalRates, allSources
	if *arrivals < 0 {
		return nil, fmt.Errorf("-arrivals is %d, expected a positive number", *arrivals)
	}
	if *arrivals > 0 {
		arrivalRates = []int{*arrivals}
	}
	if *partners != "" {
		sources = []partnerSource{partnerSource(*partners)}
		if !slices.Contains(allSources, sources[0]) {
			return nil, fmt.Errorf("-partners is %q, expected one of %v", *partners, allSources)
		}
	}
	var scenarios []scenario
	for _, arrivalsPerDay := range arrivalRates {
		for _, source := range sources {
			scenarios = append(scenarios, scenario{arrivalsPerDay: arrivalsPerDay, source: source, seed: *seed})
		}
	}
	return scenarios, nil
}
