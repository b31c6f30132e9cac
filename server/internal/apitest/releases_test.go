package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func listReleases(t *testing.T, test apitest.AppTest, query string) contract.ReleasePage {
	t.Helper()
	return apitest.Decode[contract.ReleasePage](t, test.Owner.Get(t, test.GetAppPath("/releases"+query)))
}

func TestReleasesAreSeenFromSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 3)
	for _, test := range tests {
		test.OpenVersion(t, 9)
	}
	tests[0].Owner.MarkReportFixed(t, tests[0].FileReport(t, nil).ID, 12, "")
	server.SkipTime(t, time.Hour)

	tests[0].OpenVersion(t, 12)

	apitest.ExpectEqual(t, "releases", []contract.Release{
		{VersionCode: 12, IsUpdate: true, TesterCount: 1, FixCount: 1, FirstSeenAt: server.Now()},
		{VersionCode: 9, TesterCount: 2, FirstSeenAt: apitest.StartTime},
	}, listReleases(t, tests[0], "").Items)
}

func TestOlderVersionSeenLaterIsNoUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	tests[0].OpenVersion(t, 12)
	server.SkipTime(t, time.Hour)

	tests[1].OpenVersion(t, 9)

	apitest.ExpectEqual(t, "updateCount", 0, tests[0].GetReadiness(t).Facts.UpdateCount)
}

func TestVersionFromAnotherStoreIsAReleaseOnlyOnceItComesFromPlay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	openAppFromInstaller(t, server, test, "org.fdroid.fdroid")
	test.OpenVersion(t, 12)
	apitest.ExpectEqual(t, "release count before", 0, len(listReleases(t, test, "").Items))
	report := apitest.NewSessionReport(test.ID, server.Now())
	report.InstallerPackageName, report.VersionCode = new("com.android.vending"), new(int64(12))

	test.Tester.RecordSession(t, report)

	apitest.ExpectEqual(t, "release count", 1, len(listReleases(t, test, "").Items))
}

func TestOnlyATesterOnAnOldVersionIsPromptedWithTheNotes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	tests[0].OpenVersion(t, 9)
	tests[1].OpenVersion(t, 12)

	tests[0].Owner.Put(t, tests[0].GetAppPath("/releases/12"), contract.ReleaseUpdate{Notes: " Faster search "}).ExpectSuccess(t)

	expected := &contract.NewerRelease{VersionCode: 12, Notes: new("Faster search")}
	apitest.ExpectEqual(t, "newerRelease on version 9", expected, tests[0].GetGuidance(t).NewerRelease)
	apitest.ExpectEqual(t, "newerRelease on version 12", nil, tests[1].GetGuidance(t).NewerRelease)
}

func TestNotesOfAnUnseenVersionAreNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	response := test.Owner.Put(t, test.GetAppPath("/releases/12"), contract.ReleaseUpdate{Notes: "Faster search"})

	response.ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestReleasePagesContinueBelowTheCursor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.OpenVersion(t, 1)
	test.OpenVersion(t, 2)

	page := listReleases(t, test, "?limit=1&cursor="+*listReleases(t, test, "?limit=1").NextCursor)

	apitest.ExpectEqual(t, "versionCode", 1, page.Items[0].VersionCode)
	apitest.ExpectEqual(t, "nextCursor", nil, page.NextCursor)
}
