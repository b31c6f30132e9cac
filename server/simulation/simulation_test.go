package main

import (
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/databasetest"
)

// newEligibleOwner returns a reliable member of day 0 who reached eligibleAt after the given number of days.
func newEligibleOwner(days int) *member {
	return &member{registeredAt: startTime, eligibleAt: new(startTime.AddDate(0, 0, days))}
}

func TestLateAndIneligibleOwnersCountAgainstBothTargets(t *testing.T) {
	members := []*member{newEligibleOwner(15), newEligibleOwner(21), newEligibleOwner(22), {registeredAt: startTime}}

	actual := summarizeRun(scenario{}, members, dayCount, 0)

	apitest.ExpectEqual(t, "shareOnTime", 0.5, actual.shareOnTime)
	apitest.ExpectEqual(t, "medianDays", 21.5, actual.medianDays)
	apitest.ExpectEqual(t, "meetsTargets", false, actual.meetsTargets())
}

func TestOnlyReliableArrivalsOfTheFirst39DaysAreMeasured(t *testing.T) {
	members := []*member{{arrivalDay: 38}, {arrivalDay: 39}, {group: groupUnreliable}, {group: groupQuitting}}

	apitest.ExpectEqual(t, "ownerCount", 1, summarizeRun(scenario{}, members, dayCount, 0).ownerCount)
}

func TestMembersFindPartnersAndTestInEachSource(t *testing.T) {
	for _, source := range allSources {
		t.Run(string(source), func(t *testing.T) {
			simulator := newSimulator(databasetest.NewPool(t), scenario{arrivalsPerDay: 3, source: source, seed: defaultSeed})

			if _, err := simulator.simulateDays(t.Context(), 3); err != nil {
				t.Fatal(err)
			}

			first := simulator.members[0]
			view, err := simulator.exchange.GetApp(t.Context(), first.phone.MemberID, first.appID)
			if err != nil || view.App.TesterCount == 0 {
				t.Errorf("expected testers on the first app, actual %d with error %v", view.App.TesterCount, err)
			}
		})
	}
}
