package apitest_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
)

func TestAssignmentsAreListedOpenFirstThenNewestAcrossPages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tester := server.SignUp(t, "Tess")
	ids := assignToNewApps(t, server, tester, 4)
	tester.LeaveAssignment(t, ids[1])
	tester.LeaveAssignment(t, ids[3])

	for query, expected := range map[string][]uuid.UUID{
		"":             {ids[2], ids[0], ids[3], ids[1]},
		"&scope=open":  {ids[2], ids[0]},
		"&scope=ended": {ids[3], ids[1]},
	} {
		apitest.ExpectEqual(t, "ids of "+query, expected, listAllAssignmentIDs(t, tester, "/assignments?limit=1"+query))
	}
}

func TestOwnerListsTheTestersOfTheirApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 3)
	server.CreatePendingTest(t)
	tests[2].Tester.LeaveAssignment(t, tests[2].ID)

	actual := listAllAssignmentIDs(t, tests[0].Owner, apitest.GetAppPath(tests[0].App.ID)+"/assignments?limit=2")

	apitest.ExpectEqual(t, "ids", []uuid.UUID{tests[1].ID, tests[0].ID, tests[2].ID}, actual)
}

func TestAssignmentIsHiddenFromOtherMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	stranger := server.SignUp(t, "Sam")
	path := "/assignments/" + test.ID.String()

	for _, response := range []*apitest.Response{
		stranger.Get(t, path),
		test.Tester.Get(t, apitest.GetAppPath(test.App.ID)+"/assignments"),
		test.Owner.Post(t, path+"/opt-in", nil),
		test.Owner.Post(t, path+"/leave", nil),
		test.Owner.Post(t, "/sessions", apitest.NewSessionReport(test.ID, server.Now())),
		test.Tester.Post(t, "/sessions", apitest.NewSessionReport(uuid.New(), server.Now())),
	} {
		response.ExpectProblem(t, http.StatusNotFound, "not_found")
	}
}

func TestAccessNotesAreShownOnlyWhileTheAssignmentIsOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	server.ExecuteSQL(t, "UPDATE apps SET access_notes = 'Demo login: guest' WHERE id = $1", test.App.ID)

	apitest.ExpectEqual(t, "accessNotes while open", new("Demo login: guest"), test.GetAssignment(t).AccessNotes)
	apitest.ExpectEqual(t, "accessNotes after leaving", nil, test.Tester.LeaveAssignment(t, test.ID).AccessNotes)
}

func TestDaysShowCountedMissedTodayAndFuture(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, apitest.Day)
	server.OpenAppsDaily(t, 1, test)
	server.SkipTime(t, apitest.Day)

	assignment := test.GetAssignment(t)

	apitest.ExpectEqual(t, "days", "cmctffffffffff", formatDayStates(assignment))
	apitest.ExpectEqual(t, "dayNumber", 4, assignment.DayNumber)
}

func TestDaysShowTheLast14AfterDay14(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.OpenAppsDaily(t, 14, test)
	server.SkipTime(t, 2*apitest.Day)

	assignment := test.GetAssignment(t)

	apitest.ExpectEqual(t, "days", "ccccccccccccmt", formatDayStates(assignment))
	apitest.ExpectEqual(t, "dayNumber", 14, assignment.DayNumber)
}

func TestProgressStopsWhenTheAssignmentEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, 2*apitest.Day)
	test.Tester.LeaveAssignment(t, test.ID)
	server.SkipTime(t, 20*apitest.Day)

	assignment := test.GetAssignment(t)

	apitest.ExpectEqual(t, "days", "cmffffffffffff", formatDayStates(assignment))
	apitest.ExpectEqual(t, "dayNumber", 3, assignment.DayNumber)
	apitest.ExpectEqual(t, "missedDays", 1, assignment.MissedDays)
}

func TestAssignmentListsRunAConstantNumberOfStatements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 5)
	tester, owner := tests[0].Tester, tests[0].Owner
	assignToNewApps(t, server, tester, 4)

	apitest.ExpectEqual(t, "statements of the tester's list", 3, server.CountStatements(func() { tester.ListAssignments(t) }))
	apitest.ExpectEqual(t, "statements of the owner's list", 3, server.CountStatements(func() {
		owner.Get(t, apitest.GetAppPath(tests[0].App.ID)+"/assignments").ExpectSuccess(t)
	}))
}

func assignToNewApps(t testing.TB, server *apitest.Server, tester *apitest.Member, appCount int) []uuid.UUID {
	t.Helper()
	owner := server.SignUp(t, "Omar")
	ids := make([]uuid.UUID, appCount)
	for index := range ids {
		app := owner.RegisterApp(t, fmt.Sprintf("App %d", index))
		ids[index] = server.CreateAssignment(t, tester, app.ID, db.AssignmentOriginHandshake)
	}
	return ids
}

func listAllAssignmentIDs(t testing.TB, member *apitest.Member, path string) []uuid.UUID {
	t.Helper()
	var ids []uuid.UUID
	for pagePath := path; ; {
		page := apitest.Decode[contract.AssignmentPage](t, member.Get(t, pagePath))
		for _, assignment := range page.Items {
			ids = append(ids, assignment.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		pagePath = path + "&cursor=" + *page.NextCursor
	}
}

// formatDayStates returns the first letter of each day's state.
func formatDayStates(assignment contract.Assignment) string {
	var letters strings.Builder
	for _, state := range assignment.Days {
		letters.WriteByte(state[0])
	}
	return letters.String()
}
