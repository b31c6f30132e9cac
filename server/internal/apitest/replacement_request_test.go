package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestDropOpensReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportMissing(t, test.ID)

	server.AdvanceClock(t, apitest.Day)

	request := test.GetOnlyRequest(t)
	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateOpen, request.State)
	apitest.ExpectEqual(t, "assignmentId", test.ID, request.AssignmentID)
}

func TestOwnerIsNotifiedOfReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Leave(t)

	expectNotified(t, test.Owner, notification.TypeReplacementRequested, 1)
}

func TestFlagWhileRecruitingOpensNoRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Tester.ReportMissing(t, test.ID)

	apitest.ExpectEqual(t, "request count", 0, len(test.ListRequests(t)))
}

func TestFlagThatLeavesElevenTestersOpensRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]

	test.Tester.ReportMissing(t, test.ID)

	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateOpen, test.GetOnlyRequest(t).State)
}

func TestFlagThatLeavesTwelveTestersOpensNoRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 13)[0]

	test.Tester.ReportMissing(t, test.ID)

	apitest.ExpectEqual(t, "request count", 0, len(test.ListRequests(t)))
}

func TestDropAfterFlagKeepsOneRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]
	test.Tester.ReportMissing(t, test.ID)

	test.Leave(t)

	apitest.ExpectEqual(t, "request count", 1, len(test.ListRequests(t)))
}

func TestDropOfAlreadyReplacedTesterOpensNoSecondRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]
	candidate := server.SignUp(t, "Cleo")
	test.Tester.ReportMissing(t, test.ID)
	candidate.AcceptOnlyOffer(t)

	test.Leave(t)

	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateFilled, test.GetOnlyRequest(t).State)
}

func TestResolvedFlagClosesRequestAndItsOffers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]
	candidate := server.SignUp(t, "Cleo")
	test.Tester.ReportMissing(t, test.ID)
	server.AdvanceClock(t, time.Minute)

	test.OpenApp(t)

	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateClosed, test.GetOnlyRequest(t).State)
	apitest.ExpectEqual(t, "offer count", 0, len(candidate.ListOffers(t)))
}

func TestOwnerCancelsReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Leave(t)

	test.Owner.Post(t, "/replacement-requests/"+test.GetOnlyRequest(t).ID.String()+"/cancel", nil).ExpectSuccess(t)

	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateClosed, test.GetOnlyRequest(t).State)
}

func TestOnlyOwnerCancelsReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Leave(t)

	response := test.Tester.Post(t, "/replacement-requests/"+test.GetOnlyRequest(t).ID.String()+"/cancel", nil)

	response.ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestOnlyOwnerListsReplacementRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	response := test.Tester.Get(t, apitest.GetAppPath(test.App.ID)+"/replacement-requests")

	response.ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestArchiveClosesReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Leave(t)

	test.Owner.ArchiveApp(t, test.App.ID)

	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateClosed, test.GetOnlyRequest(t).State)
}

func TestArchiveOpensNoReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Owner.ArchiveApp(t, test.App.ID)

	apitest.ExpectEqual(t, "request count", 0, len(test.ListRequests(t)))
}

func TestSixteenthTesterClosesReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 16)[0]
	test.Leave(t)

	server.AddActiveTesters(t, test.Owner, test.App, 1)

	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateClosed, test.GetOnlyRequest(t).State)
}

func TestDropThatLeavesSixteenTestersOpensNoRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 17)[0]

	test.Leave(t)

	apitest.ExpectEqual(t, "request count", 0, len(test.ListRequests(t)))
}

func TestCompletionWithTwelveTestersClosesReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 13)
	tests[0].Leave(t)

	server.OpenAppsDaily(t, 14, tests[1:]...)

	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateClosed, tests[0].GetOnlyRequest(t).State)
}

func TestDropFromCompletedAppBelowTwelveOpensRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 12)
	server.OpenAppsDaily(t, 13, tests...)
	lateTest := server.AddActiveTesters(t, tests[0].Owner, tests[0].App, 1)[0]
	tests[0].Leave(t)
	server.OpenAppsDaily(t, 1, append(tests[1:], lateTest)...)

	lateTest.Leave(t)

	request := lateTest.ListRequests(t)[0]
	apitest.ExpectEqual(t, "assignmentId", lateTest.ID, request.AssignmentID)
	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateOpen, request.State)
}
