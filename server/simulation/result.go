package main

import (
	"fmt"
	"io"
	"math"
	"slices"
	"text/tabwriter"
)

// The targets apply to the members of groupReliable.
const (
	targetShare      = 0.95
	targetDayCount   = 21
	targetMedianDays = 17

	percent = 100
)

type result struct {
	scenario     scenario
	sessionCount int
	ownerCount   int
	// shareOnTime is the share of owners who reached eligibleAt within targetDayCount days.
	shareOnTime float64
	// medianDays counts an owner who never reached eligibleAt as infinitely late.
	medianDays float64
}

// summarizeRun measures the owners whose targetDayCount days have passed after
// elapsedDayCount days. After 60 days, those are the arrivals of the first 39.
func summarizeRun(scenario scenario, members []*member, elapsedDayCount, sessionCount int) result {
	var durationsInDays []float64
	onTimeCount := 0
	for _, member := range members {
		if member.group != groupReliable || member.arrivalDay >= elapsedDayCount-targetDayCount {
			continue
		}
		days := math.Inf(1)
		if member.eligibleAt != nil {
			days = float64(member.eligibleAt.Sub(member.registeredAt)) / float64(dayDuration)
		}
		if days <= targetDayCount {
			onTimeCount++
		}
		durationsInDays = append(durationsInDays, days)
	}
	return result{
		scenario: scenario, sessionCount: sessionCount, ownerCount: len(durationsInDays),
		shareOnTime: float64(onTimeCount) / float64(len(durationsInDays)), medianDays: getMedian(durationsInDays),
	}
}

// getMedian returns NaN for no values.
func getMedian(values []float64) float64 {
	if len(values) == 0 {
		return math.NaN()
	}
	sorted := slices.Sorted(slices.Values(values))
	return (sorted[(len(sorted)-1)/2] + sorted[len(sorted)/2]) / 2
}

func (r result) meetsTargets() bool {
	return r.shareOnTime >= targetShare && r.medianDays <= targetMedianDays
}

// describeProgress returns the figures of an unfinished run.
func (r result) describeProgress() string {
	if r.ownerCount == 0 {
		return fmt.Sprintf("%d Sessions", r.sessionCount)
	}
	return fmt.Sprintf("%d Sessions, %.1f%% of %d owners within %d days, median %.1f",
		r.sessionCount, r.shareOnTime*percent, r.ownerCount, targetDayCount, r.medianDays)
}

func printResults(output io.Writer, results []result) error {
	const columnPadding = 2
	table := tabwriter.NewWriter(output, 0, 0, columnPadding, ' ', 0)
	fmt.Fprintf(table, "Run\tSessions\tOwners\tWithin %d days (target %.0f%%)\tMedian days (target %d)\tResult\n",
		targetDayCount, targetShare*percent, targetMedianDays)
	for _, result := range results {
		verdict := "missed"
		if result.meetsTargets() {
			verdict = "met"
		}
		fmt.Fprintf(table, "%s\t%d\t%d\t%.1f%%\t%.1f\t%s\n",
			result.scenario, result.sessionCount, result.ownerCount, result.shareOnTime*percent, result.medianDays, verdict)
	}
	return table.Flush()
}
