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
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

func listFlagGroups(t *testing.T, moderator apitest.Moderator, query string) contract.FlagGroupPage {
	t.Helper()
	return apitest.Decode[contract.FlagGroupPage](t, moderator.Get(t, "/admin/flags"+query))
}

func getGroupedAssignmentIDs(page contract.FlagGroupPage) [][]uuid.UUID {
	return pagination.MapItems(page.Items, func(group contract.FlagGroup) []uuid.UUID {
		return pagination.MapItems(group.Assignments, func(assignment contract.Assignment) uuid.UUID { return assignment.ID })
	})
}

// addActiveTest makes tester an active tester of a new app of owner.
func addActiveTest(t *testing.T, server *apitest.Server, tester, owner *apitest.Member) apitest.AppTest {
	t.Helper()
	app := owner.RegisterApp(t, "Ledger")
	test := apitest.AppTest{ID: server.CreateAssignment(t, tester, app.ID, db.AssignmentOriginHandshake), Tester: tester, Owner: owner, App: app}
	test.Activate(t)
	return test
}

func TestFlagsAreGroupedByTesterAndPagedByTheirOldestFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	laterTest := addActiveTest(t, server, tests[0].Tester, tests[0].Owner)
	for _, test := range append(tests, laterTest) {
		test.RaiseFlag(t)
	}

	firstPage := listFlagGroups(t, moderator, "?limit=1")
	secondPage := listFlagGroups(t, moderator, "?cursor="+*firstPage.NextCursor)

	apitest.ExpectEqual(t, "first page", [][]uuid.UUID{{tests[0].ID, laterTest.ID}}, getGroupedAssignmentIDs(firstPage))
	apitest.ExpectEqual(t, "second page", [][]uuid.UUID{{tests[1].ID}}, getGroupedAssignmentIDs(secondPage))
}

func TestFlagsAreFilteredByReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	server.SkipTime(t, untilInactiveFlag)
	tests[0].OpenApp(t)
	tests[0].RaiseFlag(t)

	actual := getGroupedAssignmentIDs(listFlagGroups(t, moderator, "?reason=inactive"))

	apitest.ExpectEqual(t, "inactive flags", [][]uuid.UUID{{tests[1].ID}}, actual)
}

func TestCasesAreFilteredByKind(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportAbuse(t, contract.CaseSubjectTypeApp, test.App.ID)
	report := fileDisputedReport(t, test, nil)

	subjectIDs := pagination.MapItems(moderator.ListCases(t, "?kind=dispute"), func(item contract.ModerationCase) uuid.UUID { return item.SubjectID })

	apitest.ExpectEqual(t, "subjects", []uuid.UUID{report.ID}, subjectIDs)
}

func TestQueueCountsOpenCasesAndUnresolvedFlags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	tests[0].Tester.ReportAbuse(t, contract.CaseSubjectTypeApp, tests[0].App.ID)
	tests[0].RaiseFlag(t)
	tests[1].RaiseFlag(t)

	actual := apitest.Decode[contract.ModerationQueue](t, moderator.Get(t, "/admin/queue"))

	apitest.ExpectEqual(t, "queue", contract.ModerationQueue{CaseCount: 1, FlagCount: 2}, actual)
}

func TestDismissalResolvesCasesAndFlagsAndSkipsTheRest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportAbuse(t, contract.CaseSubjectTypeApp, test.App.ID)
	fileDisputedReport(t, test, nil)
	cases, flagID := moderator.ListCases(t, ""), test.RaiseFlag(t)

	response := moderator.SendDismissal(t, []uuid.UUID{cases[0].ID, cases[1].ID, uuid.New()}, []uuid.UUID{flagID, flagID})

	apitest.ExpectEqual(t, "dismissedCount", 2, apitest.Decode[contract.DismissalResult](t, response).DismissedCount)
	apitest.ExpectEqual(t, "remaining kind", contract.CaseKindDispute, moderator.GetOnlyCase(t).Kind)
	expectAssignmentState(t, test, stateActive)
}

func TestDecidedCaseShowsItsDecisionAndAllowsNoAction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	server.SignUp(t, "Mara").ReportAbuse(t, contract.CaseSubjectTypeMember, server.SignUp(t, "Jonas").ID)
	caseID := moderator.GetOnlyCase(t).ID

	moderator.DecideOldestCase(t, contract.ModerationActionTypeDismissCase)

	decided := apitest.Decode[contract.ModerationCase](t, moderator.Get(t, "/admin/cases/"+caseID.String()))
	apitest.ExpectEqual(t, "decision", &moderator.ListActions(t)[0], decided.Decision)
	apitest.ExpectEqual(t, "allowedActions", []contract.ModerationActionType{}, decided.AllowedActions)
}

func TestModeratorReinstatesAListedDropWithItsCredits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)
	test.RaiseFlag(t)
	server.SkipTime(t, apitest.Day)
	drops := apitest.Decode[contract.AssignmentPage](t, moderator.Get(t, "/admin/drops")).Items

	moderator.SendAction(t, "assignments", drops[0].ID, "reinstate").ExpectSuccess(t)

	expectAssignmentState(t, test, stateActive)
	expectTesterCredits(t, test, 1)
}

func TestMemberReviewListsAppsAndAssignmentsWithoutAnAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	mara, _ := server.CreatePartners(t)

	response := moderator.Get(t, "/admin/members/"+mara.ID.String())

	review := apitest.Decode[contract.MemberReview](t, response)
	apitest.ExpectEqual(t, "app", mara.App.ID, review.Apps[0].ID)
	apitest.ExpectEqual(t, "assignment", mara.AssignmentID, review.Assignments[0].ID)
	apitest.ExpectEqual(t, "shows the address", false, strings.Contains(string(response.Body), mara.Email))
}

func TestAuditLogNamesEveryActionWithItsModeratorMemberAndReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)

	moderator.SendDismissal(t, nil, []uuid.UUID{test.RaiseFlag(t)}).ExpectSuccess(t)
	moderator.Suspend(t, test.Tester)
	moderator.Unsuspend(t, test.Tester)
	moderator.SendAction(t, "assignments", test.ID, "reinstate").ExpectSuccess(t)
	moderator.SendAction(t, "apps", test.App.ID, "archive").ExpectSuccess(t)

	var expected []string
	for _, entry := range []string{"archive_app Olivia", "reinstate Tester", "unsuspend Tester", "suspend Tester", "dismiss_flag Tester"} {
		expected = append(expected, "Morgan "+strings.Replace(entry, "Tester", test.Tester.DisplayName, 1)+": "+apitest.ActionReason)
	}
	actual := pagination.MapItems(moderator.ListActions(t), func(action contract.ModerationAction) string {
		return fmt.Sprintf("%s %s %s: %s", action.Moderator.DisplayName, action.Type, action.Member.DisplayName, *action.Reason)
	})
	apitest.ExpectEqual(t, "audit log", expected, actual)
}

func TestActionNeedsAReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	path := "/admin/members/" + server.SignUp(t, "Mara").ID.String() + "/suspend"

	moderator.Post(t, path, contract.ModerationReason{Reason: " \n"}).ExpectFieldError(t, "reason", "required")
}

func TestModeratorNeitherSeesNorDecidesACaseAboutTheirApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	colleague := server.CreateModerator(t)
	server.SignUp(t, "Mara").ReportAbuse(t, contract.CaseSubjectTypeApp, moderator.RegisterApp(t, "Tide").ID)
	caseID := colleague.GetOnlyCase(t).ID

	apitest.ExpectEqual(t, "listed case count", 0, len(moderator.ListCases(t, "")))
	expectNotified(t, moderator.Member, notification.TypeModerationCaseOpened, 0)
	moderator.Get(t, "/admin/cases/"+caseID.String()).ExpectProblem(t, http.StatusConflict, "own_case")
	moderator.SendDecision(t, caseID, contract.ModerationActionTypeDismissCase).ExpectProblem(t, http.StatusConflict, "own_case")
	moderator.SendDismissal(t, []uuid.UUID{caseID}, nil).ExpectProblem(t, http.StatusConflict, "own_case")
}

func TestModeratorCannotActOnAnAssignmentOfTheirOwnOrOfTheirApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	mara := server.SignUp(t, "Mara")

	for _, test := range []apitest.AppTest{addActiveTest(t, server, moderator.Member, mara), addActiveTest(t, server, mara, moderator.Member)} {
		moderator.SendDismissal(t, nil, []uuid.UUID{test.RaiseFlag(t)}).ExpectProblem(t, http.StatusConflict, "own_case")
		moderator.SendAction(t, "assignments", test.ID, "reinstate").ExpectProblem(t, http.StatusConflict, "own_case")
	}
	apitest.ExpectEqual(t, "flag group count", 0, len(listFlagGroups(t, moderator, "").Items))
}

func TestModeratorCannotSuspendThemselves(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)

	moderator.SendAction(t, "members", moderator.ID, "suspend").ExpectProblem(t, http.StatusConflict, "own_case")
}

func TestModeratorCannotArchiveTheirOwnApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)

	moderator.SendAction(t, "apps", moderator.RegisterApp(t, "Tide").ID, "archive").ExpectProblem(t, http.StatusConflict, "own_case")
}

func TestModerationReadsRunAtMost4Statements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	tests := server.CreateAppWithActiveTesters(t, 3)
	for _, test := range tests {
		test.Tester.ReportAbuse(t, contract.CaseSubjectTypeApp, test.App.ID)
		test.RaiseFlag(t)
	}
	moderator.DecideOldestCase(t, contract.ModerationActionTypeDismissCase)

	for _, path := range []string{"queue", "cases", "flags", "drops", "suspensions", "actions", "members/" + tests[0].Tester.ID.String()} {
		if count := server.CountStatements(func() { moderator.Get(t, "/admin/"+path).ExpectSuccess(t) }); count > 4 {
			t.Errorf("GET /admin/%s ran %d statements, expected at most 4", path, count)
		}
	}
}
