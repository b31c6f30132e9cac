package apitest_test

import (
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/credit"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

func getAppNames(apps []contract.App) []string {
	return pagination.MapItems(apps, func(app contract.App) string { return app.Name })
}

// listDiscoveredApps follows the cursors of GET /apps with the given query string.
func listDiscoveredApps(t *testing.T, viewer *apitest.Member, parameters string) []contract.App {
	t.Helper()
	page := apitest.Decode[contract.AppPage](t, viewer.Get(t, "/apps?"+parameters))
	apps := page.Items
	for page.NextCursor != nil {
		page = apitest.Decode[contract.AppPage](t, viewer.Get(t, "/apps?"+parameters+"&cursor="+*page.NextCursor))
		apps = append(apps, page.Items...)
	}
	return apps
}

func expectDiscoveredApps(t *testing.T, viewer *apitest.Member, parameters string, expectedNames ...string) {
	t.Helper()
	actualNames := getAppNames(listDiscoveredApps(t, viewer, parameters))
	apitest.ExpectEqual(t, "apps of /apps?"+parameters, append([]string{}, expectedNames...), actualNames)
}

// startTesting activates a new assignment, which earns tester one Session.
func startTesting(t *testing.T, server *apitest.Server, tester *apitest.Member, appID uuid.UUID) uuid.UUID {
	t.Helper()
	id := server.CreateAssignment(t, tester, appID, db.AssignmentOriginReplacement)
	tester.OptIn(t, id)
	tester.OpenApp(t, id)
	return id
}

// addPendingTesters gives an app testerCount more pending_optin assignments.
func addPendingTesters(t *testing.T, server *apitest.Server, appID uuid.UUID, origin db.AssignmentOrigin, testerCount int) {
	t.Helper()
	for range testerCount {
		server.CreateAssignment(t, server.SignUp(t, "Tester"), appID, origin)
	}
}

func TestDiscoveryIsEmptyWithoutApps(t *testing.T) {
	t.Parallel()

	expectDiscoveredApps(t, apitest.NewServer(t).SignUp(t, "Mara"), "")
}

func TestDiscoveryMarksOwnApp(t *testing.T) {
	t.Parallel()
	developers := apitest.NewServer(t).SignUpDevelopers(t, 2)

	apps := listDiscoveredApps(t, developers[0].Member, "")

	apitest.ExpectEqual(t, "isOwn", []bool{true, false}, pagination.MapItems(apps, func(app contract.App) bool { return app.IsOwn }))
}

func TestDiscoveryOrdersByBoostScoreTestersAgeAndIDAcrossPages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tested := server.SignUpDeveloper(t, "Owner", "One tester")
	server.SignUpDeveloper(t, "Owner", "Older")
	server.JumpClock(time.Minute)
	server.SignUpDeveloper(t, "Owner", "Newer, lower id")
	server.SignUpDeveloper(t, "Owner", "Newer, higher id")
	startTesting(t, server, server.SignUpDeveloper(t, "Owner", "Active owner").Member, tested.App.ID)
	boosted := server.SignUpDeveloper(t, "Owner", "Boosted")
	server.GrantCredits(t, boosted.Member, credit.BoostCost)
	sendBoost(t, boosted, uuid.New()).ExpectSuccess(t)

	for _, parameters := range []string{"", "limit=1", "limit=1&query=example", "limit=4&query=example", "query=example"} {
		expectDiscoveredApps(t, tested.Member, parameters,
			"Boosted", "Active owner", "Older", "Newer, lower id", "Newer, higher id", "One tester")
	}
}

func TestNeedsTestersMeansFewerThan12(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Tide")

	server.AddActiveTesters(t, mara.Member, mara.App, 11)
	expectDiscoveredApps(t, mara.Member, "needsTesters=true", "Tide")

	server.AddActiveTesters(t, mara.Member, mara.App, 1)
	expectDiscoveredApps(t, mara.Member, "needsTesters=true")
	expectDiscoveredApps(t, mara.Member, "needsTesters=true&query=tide")
	expectDiscoveredApps(t, mara.Member, "", "Tide")
}

func TestDiscoveryOmitsArchivedApp(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")

	mara.ArchiveApp(t, mara.App.ID)

	expectDiscoveredApps(t, mara.Member, "")
	expectDiscoveredApps(t, mara.Member, "query=tide")
}

func TestFullAppIsFoundOnlyBySearch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, viewer := server.SignUpDeveloper(t, "Mara", "Tide"), server.SignUp(t, "Jonas")

	addPendingTesters(t, server, mara.App.ID, db.AssignmentOriginReplacement, 20)

	expectDiscoveredApps(t, viewer, "")
	expectDiscoveredApps(t, viewer, "query=tide", "Tide")
}

func TestAppOfOwnerNotSeenFor7DaysIsFoundOnlyBySearch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignUpDeveloper(t, "Mara", "Tide")
	viewer := server.SignUp(t, "Jonas")

	server.JumpClock(7*apitest.Day - time.Second)
	expectDiscoveredApps(t, viewer, "", "Tide")

	server.JumpClock(time.Second)
	expectDiscoveredApps(t, viewer, "")
	expectDiscoveredApps(t, viewer, "query=tide", "Tide")
}

func TestOnlyForegroundRequestReturnsAppToDiscovery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, viewer := server.SignUpDeveloper(t, "Mara", "Tide"), server.SignUp(t, "Jonas")
	server.JumpClock(8 * apitest.Day)

	mara.InBackground().Get(t, "/me").ExpectSuccess(t)
	expectDiscoveredApps(t, viewer, "")

	mara.Get(t, "/me").ExpectSuccess(t)
	expectDiscoveredApps(t, viewer, "", "Tide")
}

func TestDiscoveryRefusesMalformedCursor(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).SignUp(t, "Mara").Get(t, "/apps?cursor=nonsense").ExpectFieldError(t, "cursor", "invalid")
}

func TestSearchMatchesTextLiterallyInAnyCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	names := []string{"100%_done", "1000 done", `back\slash`, "O'Brien", "<b>hi</b>", "{{count}} $t(x)", "Marée 🌊 メモ"}
	for _, name := range names {
		server.SignUpDeveloper(t, "Owner", name)
	}
	viewer := server.SignUp(t, "Mara")

	for term, expectedName := range map[string]string{
		"100%_done": "100%_done", "%": "100%_done", "_": "100%_done", "100%": "100%_done", "_done": "100%_done",
		`\`: `back\slash`, `back\s`: `back\slash`, " o'BRIEN ": "O'Brien", "<b>": "<b>hi</b>",
		"$t(x)": "{{count}} $t(x)", "MARÉE": "Marée 🌊 メモ", "🌊": "Marée 🌊 メモ", "メモ": "Marée 🌊 メモ",
	} {
		expectDiscoveredApps(t, viewer, "query="+url.QueryEscape(term), expectedName)
	}
}

func TestSearchMatchesPackageIDAndPlayLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Ledger")
	sendRegistration(t, mara.Member, map[string]string{"packageId": "org.harbour.tables"}).ExpectSuccess(t)

	for _, term := range []string{"harbour.tab", "https://play.google.com/apps/testing/org.harbour.tables"} {
		expectDiscoveredApps(t, mara.Member, "query="+url.QueryEscape(term), "Tide")
	}
}

func TestSearchFollowsARename(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")

	sendAppUpdate(t, mara, contract.AppUpdate{Name: new("Harbour")}).ExpectSuccess(t)

	expectDiscoveredApps(t, mara.Member, "query=harbour", "Harbour")
	expectDiscoveredApps(t, mara.Member, "query=tide")
}

func TestSearchRefusesNullCharacter(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).SignUp(t, "Mara").Get(t, "/apps?query=a%00").ExpectFieldError(t, "query", "invalid_character")
}

func TestSearchRefusesPlayLinkWhosePackageIDDecodesToAnInvalidCharacter(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")

	for _, escapedID := range []string{"%00", "%ff"} {
		query := url.QueryEscape("https://play.google.com/store/apps/details?id=" + escapedID)
		mara.Get(t, "/apps?query="+query).ExpectFieldError(t, "query", "invalid_character")
	}
}

func expectAnnouncedApps(t *testing.T, member *apitest.Member, expectedNames ...string) {
	t.Helper()
	actualNames := pagination.MapItems(member.FindNotifications(t, notification.TypeAppRegistered),
		func(item contract.Notification) string { return *item.AppName })
	apitest.ExpectEqual(t, "announced apps", append([]string{}, expectedNames...), actualNames)
}

func TestOnlyTheFirstMemberIsToldOfOnlyTheNextApp(t *testing.T) {
	t.Parallel()

	developers := apitest.NewServer(t).SignUpDevelopers(t, 3)

	expectAnnouncedApps(t, developers[0].Member, "App 2")
	expectAnnouncedApps(t, developers[1].Member)
}

func TestFirstMemberIsNotToldOfOwnOrBlockedApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, blocked := server.SignUpDeveloper(t, "Mara", "Tide"), server.SignUp(t, "Jonas")
	insertBlock(t, server, mara.ID, blocked.ID)

	mara.RegisterApp(t, "Own")
	blocked.RegisterApp(t, "Blocked")
	server.SignUpDeveloper(t, "Ines", "Fern")

	expectAnnouncedApps(t, mara.Member, "Fern")
}

func TestMemberLeftAloneInDiscoveryIsToldOfTheNextApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, jonas := server.SignUpDeveloper(t, "Mara", "Tide"), server.SignUpDeveloper(t, "Jonas", "Ledger")
	mara.ArchiveApp(t, mara.App.ID)
	expectDiscoveredApps(t, jonas.Member, "", "Ledger")

	server.SignUpDeveloper(t, "Ines", "Fern")

	expectAnnouncedApps(t, jonas.Member, "Fern")
}

func TestExchangeReadsRunAConstantNumberOfStatements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, jonas := server.CreatePartners(t)
	countStatements := func(path string) int {
		return server.CountStatements(func() { mara.Get(t, path).ExpectSuccess(t) })
	}
	paths := []string{
		"/apps", "/apps?query=example", "/handshakes", "/members/" + jonas.ID.String(),
		apitest.GetAppPath(jonas.App.ID), apitest.GetAppPath(mara.App.ID) + "/suggested-partners",
	}
	countsWithFewRows := pagination.MapItems(paths, countStatements)

	for _, developer := range server.SignUpDevelopers(t, 3) {
		apitest.CompleteHandshake(t, mara.Developer, developer)
		startTesting(t, server, developer.Member, jonas.App.ID)
		jonas.RegisterApp(t, "Another")
	}
	server.SignUpDevelopers(t, 3)

	apitest.ExpectEqual(t, "statement counts", countsWithFewRows, pagination.MapItems(paths, countStatements))
	if highest := slices.Max(countsWithFewRows); highest > 4 {
		t.Errorf("statement counts of %v are %v; expected at most 4 each", paths, countsWithFewRows)
	}
}
