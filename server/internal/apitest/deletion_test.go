package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi"
	"dozen/server/internal/httpapi/contract"
)

func deleteAccount(t *testing.T, member *apitest.Member) {
	t.Helper()
	member.Delete(t, "/me").ExpectSuccess(t)
}

func TestDeletionRevokesEveryTokenAndClosesTheLiveSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstPhone := server.SignUp(t, "Mara")
	secondPhone := server.SignIn(t, firstPhone.Email)
	client := server.StartLive(t).Connect(t, secondPhone)

	deleteAccount(t, firstPhone)

	for _, phone := range []*apitest.Member{firstPhone, secondPhone} {
		phone.Get(t, "/me").ExpectProblem(t, http.StatusUnauthorized, "unauthenticated")
	}
	client.ExpectClose(t, httpapi.CloseCodeUnauthenticated)
}

func isMemberDeleted(t *testing.T, server *apitest.Server, memberID uuid.UUID) bool {
	t.Helper()
	response := server.Anonymous().Get(t, "/members/"+memberID.String()+"/deletion")
	return apitest.Decode[contract.MemberDeletion](t, response).IsDeleted
}

func TestPhoneWithoutATokenLearnsOfTheDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	deleteAccount(t, member)

	apitest.ExpectEqual(t, "isDeleted", true, isMemberDeleted(t, server, member.ID))
}

func TestExistingAndUnknownMembersAreNotDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	apitest.ExpectEqual(t, "isDeleted of an existing member", false, isMemberDeleted(t, server, server.SignUp(t, "Mara").ID))
	apitest.ExpectEqual(t, "isDeleted of an unknown id", false, isMemberDeleted(t, server, uuid.New()))
}

func TestOwnersDeletionEndsTestsAndLeavesTestersCreditsScoreAndRate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.FileReport(t, nil)
	profileBefore, ledgerSizeBefore := test.Tester.GetProfile(t), len(test.Tester.GetLedger(t))

	deleteAccount(t, test.Owner)
	server.SkipTime(t, apitest.Day)

	expectDropped(t, test, contract.DropReasonMemberDeleted, false)
	expectTesterCredits(t, test, profileBefore.Credits)
	expectCompletionRate(t, test, 0, 0)
	apitest.ExpectEqual(t, "activityScore", profileBefore.ActivityScore, test.Tester.GetProfile(t).ActivityScore)
	apitest.ExpectEqual(t, "ledger size", ledgerSizeBefore, len(test.Tester.GetLedger(t)))
}

func TestTestersDeletionGivesTheOwnerAReplacementRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, candidate := server.CreateActiveTest(t), server.SignUp(t, "Mara")

	deleteAccount(t, test.Tester)

	apitest.ExpectEqual(t, "state", contract.ReplacementRequestStateOpen, test.GetOnlyRequest(t).State)
	apitest.ExpectEqual(t, "offered app", test.App.ID, candidate.GetOnlyOffer(t).App.ID)
}

func TestDeletionWithdrawsTheMembersReplacementOffers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, candidate := server.CreateActiveTest(t), server.SignUp(t, "Mara")
	test.Leave(t)
	offer := candidate.GetOnlyOffer(t)

	deleteAccount(t, candidate)

	apitest.ExpectEqual(t, "state", "withdrawn", apitest.QueryValue[string](t, server, "SELECT state::text FROM replacement_offers WHERE id = $1", offer.ID))
}

func TestDeletionCancelsTheMembersProposals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	developers := server.SignUpDevelopers(t, 2)
	proposal := developers[0].ProposeHandshake(t, developers[0].App.ID, developers[1].App.ID)

	deleteAccount(t, developers[1].Member)

	apitest.ExpectEqual(t, "state", contract.HandshakeStateCancelled, developers[0].GetHandshake(t, proposal.ID).State)
}

func TestAddressOfADeletedMemberStartsANewAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")

	deleteAccount(t, mara)

	profile := server.SignIn(t, mara.Email).GetProfile(t)
	apitest.ExpectEqual(t, "has the old id", false, profile.ID == mara.ID)
	apitest.ExpectEqual(t, "status", contract.MemberStatusActive, profile.Status)
}

func TestDeletionDoesNotEndASuspension(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	mara := server.SignUp(t, "Mara")
	moderator.Suspend(t, mara)

	deleteAccount(t, mara)

	apitest.ExpectEqual(t, "status", contract.MemberStatusSuspended, server.SignIn(t, mara.Email).GetProfile(t).Status)
}

func TestLiftedSuspensionDoesNotReturnAfterASecondDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	mara := server.SignUp(t, "Mara")
	moderator.Suspend(t, mara)
	deleteAccount(t, mara)
	secondAccount := server.SignIn(t, mara.Email)
	moderator.Unsuspend(t, secondAccount)

	deleteAccount(t, secondAccount)

	apitest.ExpectEqual(t, "status", contract.MemberStatusActive, server.SignIn(t, mara.Email).GetProfile(t).Status)
}
