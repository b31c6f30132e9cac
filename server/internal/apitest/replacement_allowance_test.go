package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
)

// dropFourTesters leaves an owner who tests nothing with four open requests and enough candidates.
func dropFourTesters(t *testing.T, server *apitest.Server) (apitest.AppTest, []*apitest.Member) {
	t.Helper()
	tests := server.CreateAppWithActiveTesters(t, 4)
	candidates := server.SignUpMembers(t, 12)
	for _, test := range tests {
		test.Leave(t)
	}
	return tests[0], candidates
}

func TestFourthRequestWaitsWithoutOffers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	test, _ := dropFourTesters(t, server)

	request := test.ListRequests(t)[0]
	apitest.ExpectEqual(t, "progress", new(contract.ReplacementProgressAllowanceReached), request.Progress)
	apitest.ExpectEqual(t, "askedCount", 0, request.AskedCount)
}

func TestFourthRequestKeepsWaitingWhileThreeReplacementsTest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, candidates := dropFourTesters(t, server)
	for _, candidate := range candidates {
		if len(candidate.ListOffers(t)) > 0 {
			candidate.AcceptOnlyOffer(t)
		}
	}

	server.AdvanceClock(t, 7*time.Hour)

	apitest.ExpectEqual(t, "progress", new(contract.ReplacementProgressAllowanceReached), test.ListRequests(t)[0].Progress)
}

func TestTestingAnotherAppReleasesOneRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, _ := dropFourTesters(t, server)
	otherApp := server.SignUpDeveloper(t, "Mara", "Compass").App
	ownTest := apitest.AppTest{ID: server.CreateAssignment(t, test.Owner, otherApp.ID, db.AssignmentOriginHandshake), Tester: test.Owner}

	ownTest.Activate(t)
	server.AdvanceClock(t, 0)

	apitest.ExpectEqual(t, "progress", new(contract.ReplacementProgressAsking), test.ListRequests(t)[0].Progress)
}

func TestTestingByInviteReleasesNoRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, _ := dropFourTesters(t, server)
	otherApp := server.SignUpDeveloper(t, "Mara", "Compass").App
	ownTest := apitest.AppTest{ID: server.CreateAssignment(t, test.Owner, otherApp.ID, db.AssignmentOriginInvite), Tester: test.Owner}

	ownTest.Activate(t)
	server.AdvanceClock(t, 0)

	apitest.ExpectEqual(t, "progress", new(contract.ReplacementProgressAllowanceReached), test.ListRequests(t)[0].Progress)
}
