package apitest_test

import (
	"net/http"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

func TestSuspendedMemberIsRefusedAndShownTheReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	mara := server.SignUp(t, "Mara")

	moderator.Suspend(t, mara)

	mara.Get(t, "/apps").ExpectProblem(t, http.StatusForbidden, "member_suspended")
	apitest.ExpectEqual(t, "suspensionReason", new(apitest.ActionReason), mara.GetProfile(t).SuspensionReason)
}

func TestSuspensionDropsTheMembersAssignmentsWithThePenalty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)

	moderator.Suspend(t, test.Tester)

	apitest.ExpectEqual(t, "dropReason", new(contract.DropReasonTesterSuspended), test.Owner.GetAssignment(t, test.ID).DropReason)
	expectTesterCredits(t, test, 0)
}

func TestSuspensionCancelsTheMembersProposals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	developers := server.SignUpDevelopers(t, 2)
	proposal := developers[0].ProposeHandshake(t, developers[0].App.ID, developers[1].App.ID)

	moderator.Suspend(t, developers[0].Member)

	apitest.ExpectEqual(t, "state", contract.HandshakeStateCancelled, developers[1].GetHandshake(t, proposal.ID).State)
}

func TestSuspensionHidesTheMembersAppAndPausesItsTesters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)

	moderator.Suspend(t, test.Owner)

	apitest.ExpectEqual(t, "Discovery size", 0, len(apitest.Decode[contract.AppPage](t, test.Tester.Get(t, "/apps")).Items))
	apitest.ExpectEqual(t, "isPaused", true, test.GetAssignment(t).IsPaused)
	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomeFree), test.GetAssignment(t).LeaveOutcome)
}

func TestDaysOfAnOwnersRunningSuspensionArePaused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, 2*apitest.Day)

	server.CreateModerator(t).Suspend(t, test.Owner)
	server.SkipTime(t, 2*apitest.Day)

	expected := []contract.DayState{
		contract.DayStateCounted, contract.DayStateMissed, contract.DayStatePaused, contract.DayStatePaused, contract.DayStateToday,
	}
	apitest.ExpectEqual(t, "days", expected, test.GetAssignment(t).Days[:len(expected)])
}

func TestDaysOfAnOwnersLiftedSuspensionStayPaused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, test := server.CreateModerator(t), server.CreateActiveTest(t)
	moderator.Suspend(t, test.Owner)
	server.SkipTime(t, 2*apitest.Day)

	moderator.Unsuspend(t, test.Owner)
	server.SkipTime(t, 2*apitest.Day)

	expected := []contract.DayState{
		contract.DayStateCounted, contract.DayStatePaused, contract.DayStatePaused, contract.DayStateMissed, contract.DayStateToday,
	}
	apitest.ExpectEqual(t, "days", expected, test.GetAssignment(t).Days[:len(expected)])
}

func TestUnsuspendingRestoresAccessAndRefundsThePenalty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)
	moderator.Suspend(t, test.Tester)

	moderator.Unsuspend(t, test.Tester)

	test.Tester.Get(t, "/apps").ExpectSuccess(t)
	expectTesterCredits(t, test, 1)
}

func TestSuspensionListHoldsOnlySuspendedMembersByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	members := server.SignUpMembers(t, 3)

	moderator.Suspend(t, members[2])
	moderator.Suspend(t, members[0])

	page := apitest.Decode[contract.SuspendedMemberPage](t, moderator.Get(t, "/admin/suspensions"))
	names := pagination.MapItems(page.Items, func(member contract.SuspendedMember) string { return member.DisplayName })
	apitest.ExpectEqual(t, "names", []string{"Member 1", "Member 3"}, names)
}

func TestSuspendingASuspendedMemberIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	mara := server.SignUp(t, "Mara")
	moderator.Suspend(t, mara)

	moderator.SendAction(t, "members", mara.ID, "suspend").ExpectProblem(t, http.StatusConflict, "already_suspended")
}

func TestUnsuspendingAnActiveMemberIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	mara := server.SignUp(t, "Mara")

	moderator.SendAction(t, "members", mara.ID, "unsuspend").ExpectProblem(t, http.StatusConflict, "not_suspended")
}

func TestSuspensionClosesTheMembersLiveSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	mara := server.SignUp(t, "Mara")
	client := server.StartLive(t).Connect(t, mara)

	moderator.Suspend(t, mara)

	client.ExpectClose(t, httpapi.CloseCodeSuspended)
}
