package apitest_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

func getMessageTexts(page contract.MessagePage) []string {
	return pagination.MapItems(page.Items, func(message contract.Message) string { return message.Text })
}

func markMessagesRead(t *testing.T, member *apitest.Member, last contract.Message, reportID *uuid.UUID) {
	t.Helper()
	receipt := contract.MessageReadReceipt{LastMessageID: last.ID, ReportID: reportID}
	member.Post(t, apitest.GetThreadPath(last.AssignmentID)+"/read", receipt).ExpectSuccess(t)
}

func TestEachSideOfAThreadSeesTheOther(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreatePendingTest(t)
	test.Tester.SendMessage(t, test.ID, "Hello", nil)

	forTester, forOwner := test.Tester.ListMessages(t, test.ID, ""), test.Owner.ListMessages(t, test.ID, "")

	apitest.ExpectEqual(t, "tester's counterpart", test.Owner.ID, forTester.Thread.Counterpart.ID)
	apitest.ExpectEqual(t, "owner's counterpart", test.Tester.ID, forOwner.Thread.Counterpart.ID)
	apitest.ExpectEqual(t, "isOwn", []bool{true, false}, []bool{forTester.Items[0].IsOwn, forOwner.Items[0].IsOwn})
}

func TestThreadPagesNewestFirst(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	test.Tester.SendMessage(t, test.ID, "first", nil)
	test.Owner.SendMessage(t, test.ID, "second", nil)
	test.Tester.SendMessage(t, test.ID, "third", nil)

	firstPage := test.Owner.ListMessages(t, test.ID, "?limit=2")
	lastPage := test.Owner.ListMessages(t, test.ID, "?limit=2&cursor="+*firstPage.NextCursor)

	apitest.ExpectEqual(t, "first page", []string{"third", "second"}, getMessageTexts(firstPage))
	apitest.ExpectEqual(t, "last page", []string{"first"}, getMessageTexts(lastPage))
}

func TestMessageReachesTheRecipientsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	testerSocket := server.StartLive(t).Connect(t, test.Tester)

	test.Owner.SendMessage(t, test.ID, "Hello", nil)

	testerSocket.WaitForTopic(t, notification.TopicMessages)
}

func TestConcurrentReplaysStoreOneMessage(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	submission := contract.MessageSubmission{ID: uuid.New(), Text: "Hello"}
	send := func() *apitest.Response { return test.Tester.Post(t, apitest.GetThreadPath(test.ID), submission) }

	responses := apitest.SendConcurrently(send, send, send, send)

	stored := test.Tester.ListMessages(t, test.ID, "").Items
	for _, response := range responses {
		apitest.ExpectEqual(t, "thread", []contract.Message{apitest.Decode[contract.Message](t, response)}, stored)
	}
}

func TestMessageLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	send := func(text string) *apitest.Response {
		return test.Tester.Post(t, apitest.GetThreadPath(test.ID), contract.MessageSubmission{ID: uuid.New(), Text: text})
	}

	send(strings.Repeat("🌊\r\n", 999) + "ok").ExpectSuccess(t)
	send(strings.Repeat("a", 2001)).ExpectFieldError(t, "text", "too_long")
}

func TestBlankMessageIsRefused(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	submission := contract.MessageSubmission{ID: uuid.New(), Text: " \n "}

	test.Tester.Post(t, apitest.GetThreadPath(test.ID), submission).ExpectFieldError(t, "text", "required")
}

func TestMessageAboutAReportShowsInTheThreadAndUnderTheReport(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	report := test.FileReport(t, nil)
	test.Owner.SendMessage(t, test.ID, "general", nil)

	sent := test.Owner.SendMessage(t, test.ID, "specific", &report.ID)

	apitest.ExpectEqual(t, "report", &contract.MessageReport{ID: report.ID, Title: report.Title}, sent.Report)
	apitest.ExpectEqual(t, "thread", []string{"specific", "general"}, getMessageTexts(test.Tester.ListMessages(t, test.ID, "")))
	underReport := test.Tester.ListMessages(t, test.ID, "?reportId="+report.ID.String())
	apitest.ExpectEqual(t, "under the report", []string{"specific"}, getMessageTexts(underReport))
	apitest.ExpectEqual(t, "unreadMessageCount", 1, test.Tester.GetReport(t, report.ID).UnreadMessageCount)
}

func TestMessageCannotReferToAnotherAssignmentsReport(t *testing.T) {
	t.Parallel()
	tests := apitest.NewServer(t).CreateAppWithActiveTesters(t, 2)
	submission := contract.MessageSubmission{ID: uuid.New(), Text: "Hello", ReportID: new(tests[1].FileReport(t, nil).ID)}

	tests[0].Owner.Post(t, apitest.GetThreadPath(tests[0].ID), submission).ExpectFieldError(t, "reportId", "invalid")
}

func TestAssignmentCountsTheViewersUnreadMessages(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	test.Tester.SendMessage(t, test.ID, "first", nil)
	test.Tester.SendMessage(t, test.ID, "second", nil)
	test.Owner.SendMessage(t, test.ID, "reply", nil)

	apitest.ExpectEqual(t, "owner's count", new(2), test.Owner.GetAssignment(t, test.ID).UnreadMessageCount)
	apitest.ExpectEqual(t, "tester's count", new(1), test.GetAssignment(t).UnreadMessageCount)
}

func TestMarkingReadLeavesLaterAndOwnMessagesUnread(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	test.Owner.SendMessage(t, test.ID, "own", nil)
	shown := test.Tester.SendMessage(t, test.ID, "shown", nil)
	test.Tester.SendMessage(t, test.ID, "later", nil)

	markMessagesRead(t, test.Owner, shown, nil)

	apitest.ExpectEqual(t, "owner's count", new(1), test.Owner.GetAssignment(t, test.ID).UnreadMessageCount)
	apitest.ExpectEqual(t, "tester's count", new(1), test.GetAssignment(t).UnreadMessageCount)
}

func TestMarkingReadUnderAReportLeavesOtherMessagesUnread(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	report := test.FileReport(t, nil)
	test.Owner.SendMessage(t, test.ID, "general", nil)

	markMessagesRead(t, test.Tester, test.Owner.SendMessage(t, test.ID, "specific", &report.ID), &report.ID)

	messages := test.Tester.ListMessages(t, test.ID, "").Items
	apitest.ExpectEqual(t, "isUnread, newest first", []bool{false, true}, []bool{messages[0].IsUnread, messages[1].IsUnread})
}

func TestRunOfUnreadMessagesSendsOneNotification(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)

	test.Tester.SendMessage(t, test.ID, "first", nil)
	second := test.Tester.SendMessage(t, test.ID, "second", nil)
	expectNotificationTargets(t, test.Owner, notification.TypeMessageReceived, test.ID)

	markMessagesRead(t, test.Owner, second, nil)
	test.Tester.SendMessage(t, test.ID, "third", nil)
	expectNotificationTargets(t, test.Owner, notification.TypeMessageReceived, test.ID, test.ID)
}

func TestBlockClosesTheThreadForBothMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Owner.Block(t, test.Tester)

	for _, member := range []*apitest.Member{test.Owner, test.Tester} {
		submission := contract.MessageSubmission{ID: uuid.New(), Text: "Hello"}
		member.Post(t, apitest.GetThreadPath(test.ID), submission).ExpectProblem(t, http.StatusConflict, "thread_closed")
		apitest.ExpectEqual(t, "isClosed", true, member.ListMessages(t, test.ID, "").Thread.IsClosed)
	}
}
