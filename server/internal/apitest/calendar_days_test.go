package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func TestDaysFollowTheTestersTimeZone(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name, timeZone string
		// The first Session is opened at openedAt. nextDayAt and flagAt are local midnights.
		openedAt, day, nextDayAt, flagAt string
	}{
		{"UTC-11", "Pacific/Pago_Pago", "2027-03-02T10:00:00Z", "2027-03-01", "2027-03-02T11:00:00Z", "2027-03-04T11:00:00Z"},
		{"UTC+5:45", "Asia/Kathmandu", "2027-03-01T12:00:00Z", "2027-03-01", "2027-03-01T18:15:00Z", "2027-03-03T18:15:00Z"},
		{"UTC+14", "Pacific/Kiritimati", "2027-03-01T12:00:00Z", "2027-03-02", "2027-03-02T10:00:00Z", "2027-03-04T10:00:00Z"},
		{"legacy name", "Asia/Calcutta", "2027-03-01T12:00:00Z", "2027-03-01", "2027-03-01T18:30:00Z", "2027-03-03T18:30:00Z"},
		{"23-hour day", "America/New_York", "2027-03-14T05:00:00Z", "2027-03-14", "2027-03-15T04:00:00Z", "2027-03-17T04:00:00Z"},
		{"25-hour day", "Australia/Sydney", "2027-04-03T13:00:00Z", "2027-04-04", "2027-04-04T14:00:00Z", "2027-04-06T14:00:00Z"},
		{"skipped midnight", "America/Havana", "2027-03-13T17:00:00Z", "2027-03-13", "2027-03-14T05:00:00Z", "2027-03-16T04:00:00Z"},
	} {
		createTest := func(t *testing.T) (*apitest.Server, apitest.AppTest, contract.Session) {
			t.Helper()
			server := apitest.NewServer(t)
			skipUntil(t, server, testCase.openedAt, 0)
			test := server.CreatePendingTest(t)
			test.Tester.UpdateProfile(t, contract.MemberUpdate{TimeZone: &testCase.timeZone})
			test.Tester.OptIn(t, test.ID)
			return server, test, openAppInZone(t, server, test, testCase.timeZone)
		}

		t.Run(testCase.name+"/the next day counts from midnight", func(t *testing.T) {
			t.Parallel()
			server, test, session := createTest(t)
			apitest.ExpectEqual(t, "day", testCase.day, session.Day.String())
			apitest.ExpectEqual(t, "todayEndsAt", testCase.nextDayAt, test.GetAssignment(t).TodayEndsAt.Format(time.RFC3339))

			skipUntil(t, server, testCase.nextDayAt, -time.Second)
			apitest.ExpectEqual(t, "counted before midnight", false, openAppInZone(t, server, test, testCase.timeZone).Counted)
			server.JumpClock(time.Second)
			apitest.ExpectEqual(t, "counted at midnight", true, openAppInZone(t, server, test, testCase.timeZone).Counted)
		})

		t.Run(testCase.name+"/the flag is raised at midnight", func(t *testing.T) {
			t.Parallel()
			server, test, _ := createTest(t)

			skipUntil(t, server, testCase.flagAt, -time.Second)
			expectAssignmentState(t, test, stateActive)
			server.SkipTime(t, time.Second)
			expectAssignmentState(t, test, stateFlagged)
		})
	}
}

func TestChangeToAnEasternTimeZoneRaisesTheFlagEarlier(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Tester.UpdateProfile(t, contract.MemberUpdate{TimeZone: new("Asia/Tokyo")})
	server.SkipTime(t, untilInactiveFlag-9*time.Hour)

	expectAssignmentState(t, test, stateFlagged)
}

func TestChangeToAWesternTimeZonePostponesTheFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Tester.UpdateProfile(t, contract.MemberUpdate{TimeZone: new("America/Los_Angeles")})
	server.SkipTime(t, untilInactiveFlag)

	apitest.ExpectEqual(t, "inactiveFlagAt", new(server.Now().Add(8*time.Hour)), expectAssignmentState(t, test, stateActive).InactiveFlagAt)
}

func TestTimeZoneChangeAcrossTheDateLineMissesNoDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	test.Tester.UpdateProfile(t, contract.MemberUpdate{TimeZone: new("Pacific/Pago_Pago")})
	test.Tester.OptIn(t, test.ID)
	openAppInZone(t, server, test, "Pacific/Pago_Pago")
	// Tuesday 23:30 at UTC-11 is Thursday 00:30 at UTC+14.
	skipUntil(t, server, "2027-03-03T10:30:00Z", 0)
	openAppInZone(t, server, test, "Pacific/Pago_Pago")

	test.Tester.UpdateProfile(t, contract.MemberUpdate{TimeZone: new("Pacific/Kiritimati")})
	server.SkipTime(t, apitest.Day)

	apitest.ExpectEqual(t, "missedDays", 0, expectAssignmentState(t, test, stateActive).MissedDays)
}

func skipUntil(t testing.TB, server *apitest.Server, timestamp string, offset time.Duration) {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, timestamp)
	if err != nil {
		t.Fatal(err)
	}
	server.SkipTime(t, instant.Add(offset).Sub(server.Now()))
}
