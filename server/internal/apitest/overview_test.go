package apitest_test

import (
	"testing"

	"dozen/server/internal/apitest"
)

func TestOverviewSeparatesInstalledFromWaitingTesters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	for range 11 {
		waitingTest := server.AddPendingTester(t, test.Owner, test.App)
		waitingTest.Tester.OptIn(t, waitingTest.ID)
	}

	overview := test.Owner.ListOwnApps(t)[0]

	apitest.ExpectEqual(t, "testerCount", 1, overview.App.TesterCount)
	apitest.ExpectEqual(t, "pendingOptInCount", 11, overview.PendingOptInCount)
}

func TestOverviewCountsTestersWhoOpenedToday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 3)

	server.OpenAppsDaily(t, 1, tests[:2]...)

	apitest.ExpectEqual(t, "openedTodayCount", 2, tests[0].Owner.ListOwnApps(t)[0].OpenedTodayCount)
}

func TestOverviewListsFlaggedTesterFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	lastTest := server.CreateAppWithActiveTesters(t, 6)[5]

	lastTest.Tester.ReportMissing(t, lastTest.ID)

	apitest.ExpectEqual(t, "first assignment id", lastTest.ID, lastTest.Owner.ListOwnApps(t)[0].Testers[0].ID)
}

func TestOverviewShowsOpenReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Leave(t)

	apitest.ExpectEqual(t, "replacementRequests", test.ListRequests(t), test.Owner.ListOwnApps(t)[0].ReplacementRequests)
}

func TestOverviewOmitsArchivedApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	developer := server.SignUpDeveloper(t, "Mara", "Tide")

	developer.ArchiveApp(t, developer.App.ID)

	apitest.ExpectEqual(t, "app count", 0, len(developer.ListOwnApps(t)))
}

func TestOverviewOfSeveralAppsRunsFourStatements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp(t, "Mara")
	for _, name := range []string{"Tide", "Compass", "Ledger"} {
		server.AddActiveTesters(t, owner, owner.RegisterApp(t, name), 2)
	}

	statementCount := server.CountStatements(func() { owner.ListOwnApps(t) })

	apitest.ExpectEqual(t, "statement count", 4, statementCount)
}
