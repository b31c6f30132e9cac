package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
)

// expectOfferCountAfterDrop lets a new tester leave a new app, and counts the offers for it that candidate has.
func expectOfferCountAfterDrop(t *testing.T, server *apitest.Server, candidate *apitest.Member, expectedCount int) {
	t.Helper()
	test := server.CreateActiveTest(t)
	// Raises the candidate above every other member, so that only eligibility decides.
	server.ExecuteSQL(t, "UPDATE members SET activity_score = 100 WHERE id = $1", candidate.ID)
	test.Leave(t)
	offerCount := apitest.QueryValue[int](t, server,
		"SELECT count(*) FROM replacement_offers WHERE app_id = $1 AND member_id = $2", test.App.ID, candidate.ID)
	apitest.ExpectEqual(t, "offer count", expectedCount, offerCount)
}

func TestMemberSeenSixDaysAgoGetsOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	candidate := server.SignUp(t, "Cleo")
	server.JumpClock(6 * apitest.Day)

	expectOfferCountAfterDrop(t, server, candidate, 1)
}

func TestMemberNotSeenForSevenDaysGetsNoOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	candidate := server.SignUp(t, "Cleo")
	server.JumpClock(7 * apitest.Day)

	expectOfferCountAfterDrop(t, server, candidate, 0)
}

func TestSuspendedMemberGetsNoOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	candidate := server.SignUp(t, "Cleo")
	server.ExecuteSQL(t, "UPDATE members SET status = 'suspended' WHERE id = $1", candidate.ID)

	expectOfferCountAfterDrop(t, server, candidate, 0)
}

func TestFlaggedMemberGetsNoOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherTest := server.CreateActiveTest(t)
	otherTest.Tester.ReportMissing(t, otherTest.ID)

	expectOfferCountAfterDrop(t, server, otherTest.Tester, 0)
}

func TestExternalOnlyMemberGetsNoOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	candidate := server.SignUp(t, "Cleo")
	server.CreateAssignment(t, candidate, server.SignUpDeveloper(t, "Mara", "Compass").App.ID, db.AssignmentOriginInvite)

	expectOfferCountAfterDrop(t, server, candidate, 0)
}

func TestMemberWithRecentPenaltyGetsNoOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherTest := server.CreateActiveTest(t)
	otherTest.Leave(t)

	expectOfferCountAfterDrop(t, server, otherTest.Tester, 0)
}

func TestMemberGetsOffersFourteenDaysAfterPenalty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherTest := server.CreateActiveTest(t)
	otherTest.Leave(t)
	server.JumpClock(14 * apitest.Day)
	otherTest.Tester.GetProfile(t)

	expectOfferCountAfterDrop(t, server, otherTest.Tester, 1)
}

func TestMemberWithOffersSwitchedOffGetsNoOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	candidate := server.SignUp(t, "Cleo")
	candidate.UpdateProfile(t, contract.MemberUpdate{ReplacementOffersEnabled: new(false)})

	expectOfferCountAfterDrop(t, server, candidate, 0)
}

func TestMemberWithThreePendingOffersGetsNoFourth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	candidate := server.SignUp(t, "Cleo")
	for range 3 {
		expectOfferCountAfterDrop(t, server, candidate, 1)
	}

	expectOfferCountAfterDrop(t, server, candidate, 0)
}

func TestIncompatibleMemberGetsNoOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUpDeveloper(t, "Mara", "Compass")
	test := server.AddPendingTester(t, owner.Member, owner.App)
	owner.SetRequirements(t, contract.AppRequirements{Countries: []string{"US"}})
	candidate := server.SignUp(t, "Cleo")
	candidate.UpdateProfile(t, contract.MemberUpdate{Country: new("FR")})

	test.Leave(t)

	apitest.ExpectEqual(t, "offer count", 0, len(candidate.ListOffers(t)))
}

func TestMemberWhoBlockedOwnerGetsNoOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	candidate := server.SignUp(t, "Cleo")
	candidate.Block(t, test.Owner)

	test.Leave(t)

	apitest.ExpectEqual(t, "askedCount", 0, test.GetOnlyRequest(t).AskedCount)
}

func TestCurrentTesterGetsNoOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)

	tests[0].Leave(t)

	apitest.ExpectEqual(t, "offer count", 0, len(tests[1].Tester.ListOffers(t)))
}

// createSkippedMembers lets a search for candidates pass the given member and ten others, all with offers switched off.
func createSkippedMembers(t *testing.T, server *apitest.Server, member *apitest.Member) {
	t.Helper()
	server.ExecuteSQL(t, "UPDATE members SET replacement_offers_enabled = false WHERE id = $1", member.ID)
	server.ExecuteSQL(t, `
		INSERT INTO members (id, email, replacement_offers_enabled, last_active_at, created_at)
		SELECT gen_random_uuid(), number || '@example.com', false, $1, $1 FROM generate_series(1, 10) AS number`,
		server.Now())
	server.CreateActiveTest(t).Leave(t)
}

func TestSearchForCandidatesMarksTheMembersThatItPassed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Cleo")

	createSkippedMembers(t, server, member)

	isSkipped := apitest.QueryValue[bool](t, server, "SELECT is_skipped_for_offers FROM members WHERE id = $1", member.ID)
	apitest.ExpectEqual(t, "is_skipped_for_offers", true, isSkipped)
}

func TestSkippedMemberGetsOffersAfterTheNextDeadlineRun(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Cleo")
	createSkippedMembers(t, server, member)
	server.ExecuteSQL(t, "UPDATE members SET replacement_offers_enabled = true WHERE id = $1", member.ID)

	server.AdvanceClock(t, time.Minute)

	expectOfferCountAfterDrop(t, server, member, 1)
}
