package apitest_test

import (
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

func getReportTitles(page contract.BugReportPage) []string {
	return pagination.MapItems(page.Items, func(report contract.BugReport) string { return report.Title })
}

func TestOwnerPagesThroughReportsNewestFirst(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	for _, title := range []string{"first", "second", "third"} {
		test.FileReport(t, apitest.ReportFields{"title": title})
	}

	firstPage := test.ListAppReports(t, "?limit=2")
	lastPage := test.ListAppReports(t, "?limit=2&cursor="+*firstPage.NextCursor)

	apitest.ExpectEqual(t, "first page", []string{"third", "second"}, getReportTitles(firstPage))
	apitest.ExpectEqual(t, "last page", []string{"first"}, getReportTitles(lastPage))
	apitest.ExpectEqual(t, "last cursor", nil, lastPage.NextCursor)
}

func TestOwnerFiltersReports(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	test.FileReport(t, apitest.ReportFields{"title": "unread feedback", "type": "feedback"})
	test.Owner.MarkReportFixed(t, test.FileReport(t, apitest.ReportFields{"title": "fixed bug"}).ID, 2, "")

	for query, expected := range map[string][]string{
		"?type=feedback":            {"unread feedback"},
		"?status=fixed":             {"fixed bug"},
		"?unreadOnly=true":          {"unread feedback"},
		"?type=bug&status=open":     {},
		"?unreadOnly=false&limit=9": {"fixed bug", "unread feedback"},
	} {
		apitest.ExpectEqual(t, query, expected, getReportTitles(test.ListAppReports(t, query)))
	}
}

func TestMemberListsOnlyOwnReports(t *testing.T) {
	t.Parallel()
	tests := apitest.NewServer(t).CreateAppWithActiveTesters(t, 2)
	tests[0].FileReport(t, apitest.ReportFields{"title": "own"})
	tests[1].FileReport(t, apitest.ReportFields{"title": "other"})

	for query, expected := range map[string][]string{
		"":                                      {"own"},
		"?status=fixed":                         {},
		"?assignmentId=" + tests[0].ID.String(): {"own"},
		"?assignmentId=" + tests[1].ID.String(): {},
	} {
		page := apitest.Decode[contract.BugReportPage](t, tests[0].Tester.Get(t, "/bugs"+query))
		apitest.ExpectEqual(t, "/bugs"+query, expected, getReportTitles(page))
	}
}

func TestReportIsUnreadForTheOwnerUntilMarked(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	report := test.FileReport(t, nil)
	apitest.ExpectEqual(t, "isUnread for the reporter", false, report.IsUnread)
	apitest.ExpectEqual(t, "isUnread for the owner", true, test.Owner.GetReport(t, report.ID).IsUnread)

	test.Owner.Post(t, apitest.GetReportPath(report.ID)+"/read", nil).ExpectSuccess(t)

	apitest.ExpectEqual(t, "isUnread after marking", false, test.Owner.GetReport(t, report.ID).IsUnread)
}

func TestOverviewCountsReports(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	test.FileReport(t, nil)
	test.Owner.Post(t, apitest.GetReportPath(test.FileReport(t, nil).ID)+"/read", nil).ExpectSuccess(t)

	overview := test.Owner.ListOwnApps(t)[0]

	apitest.ExpectEqual(t, "reportCount", new(2), overview.ReportCount)
	apitest.ExpectEqual(t, "unreadReportCount", new(1), overview.UnreadReportCount)
}

func TestReportAndThreadReadsRunAtMostFourStatements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	var report contract.BugReport
	for range 3 {
		report = test.FileReport(t, nil, encodeScreenshot(t, 40, 80))
		test.Tester.SendMessage(t, test.ID, "Hello", &report.ID)
	}

	for _, path := range []string{
		apitest.GetAppPath(test.App.ID) + "/bugs", apitest.GetReportPath(report.ID), report.ImageUrls[0], apitest.GetThreadPath(test.ID),
	} {
		if count := server.CountStatements(func() { test.Owner.Get(t, path).ExpectSuccess(t) }); count > 4 {
			t.Errorf("GET %s ran %d statements, expected at most 4", path, count)
		}
	}
}
