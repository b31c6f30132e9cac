package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

// countMembersWithOffer returns how many of members have a pending offer.
func countMembersWithOffer(t *testing.T, members []*apitest.Member) int {
	t.Helper()
	memberCount := 0
	for _, member := range members {
		if len(member.ListOffers(t)) > 0 {
			memberCount++
		}
	}
	return memberCount
}

// createPendingOffer lets the test's tester leave, which sends an offer to the candidate, Cleo.
func createPendingOffer(t *testing.T) (server *apitest.Server, test apitest.AppTest, candidate *apitest.Member) {
	t.Helper()
	server = apitest.NewServer(t)
	test, candidate = server.CreateActiveTest(t), server.SignUp(t, "Cleo")
	test.Leave(t)
	return server, test, candidate
}

func TestRequestFirstGoesToThreeMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	members := server.SignUpMembers(t, 5)

	test.Leave(t)

	apitest.ExpectEqual(t, "asked member count", 3, countMembersWithOffer(t, members))
}

func TestRequestGoesToHighestRankedMemberFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SignUpMembers(t, 5)
	memberWithScore := server.CreateActiveTest(t).Tester

	test.Leave(t)

	apitest.ExpectEqual(t, "appId", test.App.ID, memberWithScore.GetOnlyOffer(t).AppID)
}

func TestRequestGoesToTenMoreMembersAfterSixHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	members := server.SignUpMembers(t, 15)
	test.Leave(t)

	server.AdvanceClock(t, 6*time.Hour-time.Second)
	countBefore := countMembersWithOffer(t, members)
	server.AdvanceClock(t, time.Second)

	apitest.ExpectEqual(t, "asked member counts", []int{3, 13}, []int{countBefore, countMembersWithOffer(t, members)})
}

func TestAskedMemberIsNotified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	candidate := server.SignUp(t, "Cleo")

	test.Leave(t)

	expectNotified(t, candidate, notification.TypeReplacementOffered, 1)
}

func TestOwnerSeesWhoIsAsked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SignUp(t, "Cleo")

	test.Leave(t)

	request := test.GetOnlyRequest(t)
	apitest.ExpectEqual(t, "progress", new(contract.ReplacementProgressAsking), request.Progress)
	apitest.ExpectEqual(t, "askedNames", []string{"Cleo"}, request.AskedNames)
}

func TestOwnerSeesThatNobodyIsAvailable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Leave(t)

	apitest.ExpectEqual(t, "progress", new(contract.ReplacementProgressNobodyAvailable), test.GetOnlyRequest(t).Progress)
}

func TestRequestWithoutCandidatesIsRetried(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Leave(t)
	newMember := server.SignUp(t, "Cleo")

	server.AdvanceClock(t, time.Hour)

	apitest.ExpectEqual(t, "offer count", 1, len(newMember.ListOffers(t)))
}

func TestAcceptedOfferCreatesPendingAssignmentForTesterOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	candidate := server.SignUpDeveloper(t, "Cleo", "Compass")
	test.Leave(t)

	assignment := candidate.AcceptOnlyOffer(t)

	apitest.ExpectEqual(t, "state", contract.AssignmentStatePendingOptin, assignment.State)
	apitest.ExpectEqual(t, "origin", contract.AssignmentOriginReplacement, assignment.Origin)
	apitest.ExpectEqual(t, "owner's assignment count", 0, len(test.Owner.ListAssignments(t)))
}

func TestOwnerSeesWhoAccepted(t *testing.T) {
	t.Parallel()
	_, test, candidate := createPendingOffer(t)

	candidate.AcceptOnlyOffer(t)

	apitest.ExpectEqual(t, "acceptedByName", new("Cleo"), test.GetOnlyRequest(t).AcceptedByName)
	expectNotified(t, test.Owner, notification.TypeReplacementFilled, 1)
}

func TestRepeatedOfferAcceptReturnsSameAssignment(t *testing.T) {
	t.Parallel()
	_, _, candidate := createPendingOffer(t)
	offerID := candidate.GetOnlyOffer(t).ID
	first := candidate.AcceptOnlyOffer(t)

	second := apitest.Decode[contract.Assignment](t, candidate.AnswerOffer(t, offerID, "accept"))

	apitest.ExpectEqual(t, "id", first.ID, second.ID)
}

func TestOnlyOneOfTwoConcurrentOfferAcceptsSucceeds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	members := server.SignUpMembers(t, 2)
	test.Leave(t)
	firstID, secondID := members[0].GetOnlyOffer(t).ID, members[1].GetOnlyOffer(t).ID

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return members[0].AnswerOffer(t, firstID, "accept") },
		func() *apitest.Response { return members[1].AnswerOffer(t, secondID, "accept") },
	)

	expectOneConflict(t, responses, "offer_closed")
	apitest.ExpectEqual(t, "assignment count", 1, len(members[0].ListAssignments(t))+len(members[1].ListAssignments(t)))
}

func TestAnotherMembersOfferIsNotFound(t *testing.T) {
	t.Parallel()
	_, test, candidate := createPendingOffer(t)

	response := test.Tester.AnswerOffer(t, candidate.GetOnlyOffer(t).ID, "accept")

	response.ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestAcceptingOfferNeedsConsent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	candidate := server.SignUp(t, "Cleo")
	candidate.UpdateProfile(t, contract.MemberUpdate{InstallCheckConsent: new(false)})
	test.Leave(t)

	response := candidate.AnswerOffer(t, candidate.GetOnlyOffer(t).ID, "accept")

	response.ExpectProblem(t, http.StatusConflict, "consent_required")
}

func TestMemberWhoDeclinedIsNotAskedAgain(t *testing.T) {
	t.Parallel()
	server, _, candidate := createPendingOffer(t)

	candidate.AnswerOffer(t, candidate.GetOnlyOffer(t).ID, "decline").ExpectSuccess(t)
	server.AdvanceClock(t, 7*time.Hour)

	apitest.ExpectEqual(t, "offer count", 0, len(candidate.ListOffers(t)))
}

func TestOfferIsWithdrawnWhenMemberJoinsAnotherWay(t *testing.T) {
	t.Parallel()
	server, test, candidate := createPendingOffer(t)

	server.CreateAssignment(t, candidate, test.App.ID, db.AssignmentOriginInvite)

	apitest.ExpectEqual(t, "offer count", 0, len(candidate.ListOffers(t)))
}
