package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

func listBlockedNames(t *testing.T, member *apitest.Member) []string {
	t.Helper()
	page := apitest.Decode[contract.BlockedMemberPage](t, member.Get(t, "/blocks"))
	return pagination.MapItems(page.Items, func(blocked contract.BlockedMember) string { return blocked.DisplayName })
}

func TestBlockingHidesBothMembersAndTheirAppsFromEachOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, jonas := server.SignUpDeveloper(t, "Mara", "Tide"), server.SignUpDeveloper(t, "Jonas", "Ledger")

	mara.Block(t, jonas.Member)

	for viewer, other := range map[*apitest.Developer]*apitest.Developer{mara: jonas, jonas: mara} {
		viewer.Get(t, "/members/"+other.ID.String()).ExpectProblem(t, http.StatusNotFound, "not_found")
		viewer.Get(t, apitest.GetAppPath(other.App.ID)).ExpectProblem(t, http.StatusNotFound, "not_found")
	}
}

func TestBlockingCancelsProposalsBetweenTheTwoOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	developers := server.SignUpDevelopers(t, 3)
	blocker, blocked, other := developers[0], developers[1], developers[2]
	blockedProposal := blocked.ProposeHandshake(t, blocked.App.ID, blocker.App.ID)
	otherProposal := other.ProposeHandshake(t, other.App.ID, blocker.App.ID)

	blocker.Block(t, blocked.Member)
	blocker.Delete(t, "/blocks/"+blocked.ID.String()).ExpectSuccess(t)

	apitest.ExpectEqual(t, "blocked member's proposal", contract.HandshakeStateCancelled, blocker.GetHandshake(t, blockedProposal.ID).State)
	apitest.ExpectEqual(t, "other proposal", contract.HandshakeStateProposed, blocker.GetHandshake(t, otherProposal.ID).State)
}

func TestBlockingStopsMessagesInBothDirections(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Tester.Block(t, test.Owner)

	for _, sender := range []*apitest.Member{test.Tester, test.Owner} {
		submission := contract.MessageSubmission{ID: uuid.New(), Text: "Hello"}
		sender.Post(t, apitest.GetThreadPath(test.ID), submission).ExpectProblem(t, http.StatusConflict, "thread_closed")
	}
}

func TestOwnerSeesOnlyTheReportsThatATesterFiledBeforeTheBlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.FileReport(t, apitest.ReportFields{"title": "Before"})
	server.JumpClock(time.Minute)
	test.Owner.Block(t, test.Tester)

	test.FileReport(t, apitest.ReportFields{"title": "After"})

	titles := pagination.MapItems(test.ListAppReports(t, "").Items, func(report contract.BugReport) string { return report.Title })
	apitest.ExpectEqual(t, "titles", []string{"Before"}, titles)
}

func TestOverviewCountsOnlyTheReportsThatATesterFiledBeforeTheBlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.FileReport(t, nil)
	server.JumpClock(time.Minute)
	test.Owner.Block(t, test.Tester)

	test.FileReport(t, nil)

	overview := test.Owner.ListOwnApps(t)[0]
	apitest.ExpectEqual(t, "reportCount", new(1), overview.ReportCount)
	apitest.ExpectEqual(t, "unreadReportCount", new(1), overview.UnreadReportCount)
}

func TestReportOfABlockedTesterDoesNotNotifyTheOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Owner.Block(t, test.Tester)

	test.FileReport(t, nil)

	apitest.ExpectEqual(t, "notification count", 0, len(test.Owner.FindNotifications(t, notification.TypeReportReceived)))
}

func TestFixIsHiddenFromAReporterWhoBlockedTheOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	report := test.FileReport(t, nil)
	test.Tester.Block(t, test.Owner)

	test.Owner.MarkReportFixed(t, report.ID, 12, "Unblock me")

	apitest.ExpectEqual(t, "reporter's fix", nil, test.Tester.GetReport(t, report.ID).Fix)
	apitest.ExpectEqual(t, "owner's note", new("Unblock me"), test.Owner.GetReport(t, report.ID).Fix.Note)
}

func TestRetestIsNotRequestedAcrossABlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Owner.MarkReportFixed(t, test.FileReport(t, nil).ID, 12, "")
	test.Tester.Block(t, test.Owner)

	test.OpenVersion(t, 12)

	expectNotified(t, test.Tester, notification.TypeRetestRequested, 0)
}

func TestFixIsNotAnnouncedToABlockedReporter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	report := test.FileReport(t, nil)
	test.Owner.Block(t, test.Tester)

	test.Owner.MarkReportFixed(t, report.ID, 12, "")

	expectNotified(t, test.Tester, notification.TypeReportFixed, 0)
}

func TestBlockListHoldsOwnBlocksOnceEachLatestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	members := server.SignUpMembers(t, 3)

	members[0].Block(t, members[1])
	server.JumpClock(time.Minute)
	members[0].Block(t, members[2])
	members[0].Block(t, members[2])

	apitest.ExpectEqual(t, "blocker's list", []string{"Member 3", "Member 2"}, listBlockedNames(t, members[0]))
	apitest.ExpectEqual(t, "blocked member's list", []string{}, listBlockedNames(t, members[1]))
}

func TestUnblockingShowsTheMemberAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, jonas := server.SignUp(t, "Mara"), server.SignUp(t, "Jonas")
	mara.Block(t, jonas)

	mara.Delete(t, "/blocks/"+jonas.ID.String()).ExpectSuccess(t)

	mara.Get(t, "/members/"+jonas.ID.String()).ExpectSuccess(t)
}

func TestBlockedMemberCannotRemoveTheBlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, jonas := server.SignUp(t, "Mara"), server.SignUp(t, "Jonas")
	mara.Block(t, jonas)

	jonas.Delete(t, "/blocks/"+mara.ID.String()).ExpectSuccess(t)

	apitest.ExpectEqual(t, "blocked names", []string{"Jonas"}, listBlockedNames(t, mara))
}

func TestBlockingOneselfIsRefused(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")

	mara.Put(t, "/blocks/"+mara.ID.String(), nil).ExpectProblem(t, http.StatusConflict, "cannot_block_self")
}

func TestBlockingAnUnknownMemberIsNotFound(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")

	mara.Put(t, "/blocks/"+uuid.NewString(), nil).ExpectProblem(t, http.StatusNotFound, "not_found")
}
