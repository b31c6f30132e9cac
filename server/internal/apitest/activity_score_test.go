package apitest_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

var startDay = apitest.StartTime.Truncate(apitest.Day)

func recordActivity(t *testing.T, server *apitest.Server, memberID uuid.UUID, day time.Time, sessionDelta, reportDelta int32) {
	t.Helper()
	server.RunTransaction(t, func(tx *database.Tx) error {
		member, err := exchange.LockMember(t.Context(), tx, memberID)
		if err != nil {
			return err
		}
		return exchange.RecordActivity(t.Context(), tx, server.Now(), member, day, sessionDelta, reportDelta)
	})
}

func expectActivityScore(t *testing.T, member *apitest.Member, expected int) {
	t.Helper()
	apitest.ExpectEqual(t, "activityScore", expected, member.GetProfile(t).ActivityScore)
}

func TestEachAssignmentsSessionScores2AtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")

	for _, owner := range server.SignUpDevelopers(t, 2) {
		startTesting(t, server, mara, owner.App.ID)
	}

	expectActivityScore(t, mara, 4)
}

func TestAtMost5ReportsADayScore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")

	recordActivity(t, server, mara.ID, startDay, 0, 7)
	recordActivity(t, server, mara.ID, startDay.Add(-apitest.Day), 0, 2)

	expectActivityScore(t, mara, 5+2)
}

func TestWithdrawnReportStopsScoring(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")
	recordActivity(t, server, mara.ID, startDay, 1, 2)

	recordActivity(t, server, mara.ID, startDay, 0, -1)

	expectActivityScore(t, mara, 2+1)
}

func TestScoreCovers14CalendarDaysIncludingToday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")

	recordActivity(t, server, mara.ID, startDay.Add(-13*apitest.Day), 1, 0)
	recordActivity(t, server, mara.ID, startDay.Add(-14*apitest.Day), 10, 0)

	expectActivityScore(t, mara, 2)
}

func TestScoreDecaysAtTheMembersOwnMidnight(t *testing.T) {
	t.Parallel()
	for _, zone := range []struct {
		name          string
		today         time.Time
		untilMidnight time.Duration
	}{
		{"Pacific/Pago_Pago", startDay, 23 * time.Hour},
		{"Asia/Kathmandu", startDay, 6*time.Hour + 15*time.Minute},
		{"Pacific/Kiritimati", startDay.Add(apitest.Day), 22 * time.Hour},
	} {
		t.Run(zone.name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			mara := server.SignUp(t, "Mara")
			mara.UpdateProfile(t, contract.MemberUpdate{TimeZone: &zone.name})
			recordActivity(t, server, mara.ID, zone.today.Add(-13*apitest.Day), 1, 0)
			recordActivity(t, server, mara.ID, zone.today, 0, 1)

			server.AdvanceClock(t, zone.untilMidnight-time.Second)
			expectActivityScore(t, mara, 3)
			server.AdvanceClock(t, time.Second)
			expectActivityScore(t, mara, 1)
		})
	}
}

func TestScoreDecaysAfterAWorkerOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")
	recordActivity(t, server, mara.ID, startDay, 1, 0)

	server.JumpClock(20 * apitest.Day)
	server.AdvanceClock(t, 0)

	expectActivityScore(t, mara, 0)
}

func TestDiscoveryFollowsTheOwnersScore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignUpDeveloper(t, "Jonas", "Ledger")
	mara := server.SignUp(t, "Mara")
	recordActivity(t, server, mara.ID, startDay.Add(-13*apitest.Day), 1, 0)

	mara.RegisterApp(t, "Tide")
	expectDiscoveredApps(t, mara, "", "Tide", "Ledger")

	server.AdvanceClock(t, 12*time.Hour)
	expectDiscoveredApps(t, mara, "", "Ledger", "Tide")
}

func TestRankIsOnePlusActiveMembersWithHigherScore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	members := pagination.MapItems([]int32{9, 3, 3, 1, 0}, func(sessionCount int32) *apitest.Member {
		member := server.SignUp(t, "Member")
		recordActivity(t, server, member.ID, startDay, sessionCount, 0)
		return member
	})
	getRank := func(member *apitest.Member) int { return member.GetProfile(t).Rank }

	server.AdvanceClock(t, 0)
	apitest.ExpectEqual(t, "ranks", []int{1, 2, 2, 4, 5}, pagination.MapItems(members, getRank))

	suspendInExchange(t, server, members[0].ID)
	server.AdvanceClock(t, 0)
	apitest.ExpectEqual(t, "ranks after a suspension", []int{1, 1, 3, 4}, pagination.MapItems(members[1:], getRank))
}
