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

func TestAbuseCaseNamesTheAuthorAndCopiesTheTextOfEachSubject(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)
	report := test.FileReport(t, nil)
	message := test.Owner.SendMessage(t, test.ID, "<b>Rate me</b> {{count}}", nil)

	test.Tester.ReportAbuse(t, contract.CaseSubjectTypeMember, test.Owner.ID)
	test.Tester.ReportAbuse(t, contract.CaseSubjectTypeApp, test.App.ID)
	test.Tester.ReportAbuse(t, contract.CaseSubjectTypeMessage, message.ID)
	test.Owner.ReportAbuse(t, contract.CaseSubjectTypeReport, report.ID)

	expected := [][2]string{
		{"Olivia", "Olivia"},
		{"Olivia", "Tide"},
		{"Olivia", "<b>Rate me</b> {{count}}"},
		{test.Tester.DisplayName, "Crash when saving\n\nTap Save."},
	}
	actual := pagination.MapItems(moderator.ListCases(t, ""), func(item contract.ModerationCase) [2]string {
		return [2]string{item.Accused.DisplayName, item.Excerpt}
	})
	apitest.ExpectEqual(t, "accused and excerpt", expected, actual)
}

func TestCaseKeepsItsEvidenceAfterAnEdit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	spammer := server.SignUp(t, "Buy reviews")
	server.SignUp(t, "Mara").ReportAbuse(t, contract.CaseSubjectTypeMember, spammer.ID)

	spammer.UpdateProfile(t, contract.MemberUpdate{DisplayName: new("Sam")})

	apitest.ExpectEqual(t, "excerpt", "Buy reviews", moderator.GetOnlyCase(t).Excerpt)
}

func TestTakenPackageIDCanBeReportedWithTheRefusalsAppID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	squatter, owner := server.SignUpDeveloper(t, "Kenji", "Tide"), server.SignUp(t, "Mara")
	fields := map[string]string{"name": "Tide", "packageId": squatter.App.PackageID, "groupConfirmed": "true"}
	problem := owner.PostMultipart(t, "/apps", fields).ExpectProblem(t, http.StatusConflict, "package_id_taken")

	owner.Post(t, "/abuse-reports", contract.AbuseReport{
		SubjectType: contract.CaseSubjectTypeApp, SubjectID: *problem.AppID, Category: contract.AbuseCategoryPackageIDClaim,
	}).ExpectSuccess(t)
	moderator.DecideOldestCase(t, contract.ModerationActionTypeArchiveApp)

	owner.PostMultipart(t, "/apps", fields).ExpectSuccess(t)
}

func TestOwnerIsToldWhichAppAModeratorArchived(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator, owner := server.CreateModerator(t), server.SignUpDeveloper(t, "Kenji", "Tide")

	moderator.SendAction(t, "apps", owner.App.ID, "archive").ExpectSuccess(t)

	notifications := owner.FindNotifications(t, notification.TypeAppArchivedByModerator)
	apitest.ExpectEqual(t, "notification count", 1, len(notifications))
	apitest.ExpectEqual(t, "appId", &owner.App.ID, notifications[0].AppID)
}

func TestRepeatedAbuseReportIsOneCaseAndOneNotification(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	mara, jonas := server.SignUp(t, "Mara"), server.SignUp(t, "Jonas")

	mara.ReportAbuse(t, contract.CaseSubjectTypeMember, jonas.ID)
	mara.ReportAbuse(t, contract.CaseSubjectTypeMember, jonas.ID)

	notifications := moderator.FindNotifications(t, notification.TypeModerationCaseOpened)
	targetIDs := pagination.MapItems(notifications, func(item contract.Notification) uuid.UUID { return *item.TargetID })
	apitest.ExpectEqual(t, "notified cases", []uuid.UUID{moderator.GetOnlyCase(t).ID}, targetIDs)
}

func TestOutsiderCannotReportAPrivateReportOrMessage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, outsider := server.CreateActiveTest(t), server.SignUp(t, "Mara")
	report, message := test.FileReport(t, nil), test.Owner.SendMessage(t, test.ID, "Hello", nil)

	outsider.SendAbuseReport(t, contract.CaseSubjectTypeReport, report.ID).ExpectProblem(t, http.StatusNotFound, "not_found")
	outsider.SendAbuseReport(t, contract.CaseSubjectTypeMessage, message.ID).ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestOwnContentCannotBeReported(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Tide")

	mara.SendAbuseReport(t, contract.CaseSubjectTypeApp, mara.App.ID).ExpectProblem(t, http.StatusConflict, "cannot_report_self")
}

func TestMemberHasAtMost20OpenAbuseCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	for range 20 {
		test.Tester.ReportAbuse(t, contract.CaseSubjectTypeMessage, test.Owner.SendMessage(t, test.ID, "Spam", nil).ID)
	}

	test.Tester.SendAbuseReport(t, contract.CaseSubjectTypeMember, test.Owner.ID).ExpectProblem(t, http.StatusConflict, "too_many_open_cases")
}

func TestRemovingAMessageDeletesItAndTellsItsSender(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportAbuse(t, contract.CaseSubjectTypeMessage, test.Owner.SendMessage(t, test.ID, "Spam", nil).ID)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeRemoveContent)

	apitest.ExpectEqual(t, "message count", 0, len(test.Tester.ListMessages(t, test.ID, "").Items))
	apitest.ExpectEqual(t, "targetId", &test.ID, expectNotified(t, test.Owner, notification.TypeMessageRemoved, 1)[0].TargetID)
}

func TestRemovingAReportDeletesItsImagesAndScore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)
	scoreBefore := test.Tester.GetProfile(t).ActivityScore
	report := test.FileReport(t, nil, encodeScreenshot(t, 40, 80))
	test.Owner.ReportAbuse(t, contract.CaseSubjectTypeReport, report.ID)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeRemoveContent)
	runImageDeletionJobs(t, server)

	test.Tester.Get(t, apitest.GetReportPath(report.ID)).ExpectProblem(t, http.StatusNotFound, "not_found")
	apitest.ExpectEqual(t, "stored image count", 0, countStoredImages(t, server))
	apitest.ExpectEqual(t, "activityScore", scoreBefore, test.Tester.GetProfile(t).ActivityScore)
}

func TestAuthorIsToldWhichKindOfContentWasRemoved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreateActiveTest(t)
	test.Owner.ReportAbuse(t, contract.CaseSubjectTypeReport, test.FileReport(t, nil).ID)
	test.Owner.ReportAbuse(t, contract.CaseSubjectTypeMember, test.Tester.ID)
	test.Tester.ReportAbuse(t, contract.CaseSubjectTypeApp, test.App.ID)

	for range 3 {
		moderator.DecideOldestCase(t, contract.ModerationActionTypeRemoveContent)
	}

	expectNotified(t, test.Tester, notification.TypeNameRemoved, 1)
	apitest.ExpectEqual(t, "targetId", &test.ID, expectNotified(t, test.Tester, notification.TypeReportRemoved, 1)[0].TargetID)
	apitest.ExpectEqual(t, "appId", &test.App.ID, expectNotified(t, test.Owner, notification.TypeAppContentRemoved, 1)[0].AppID)
}

func TestRemovingAReportRemovesItsTitleFromKeptDrafts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.Owner.ReportAbuse(t, contract.CaseSubjectTypeReport, test.FileReport(t, nil).ID)
	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)

	server.CreateModerator(t).DecideOldestCase(t, contract.ModerationActionTypeRemoveContent)

	expectDraftText(t, test, contract.ApplicationQuestionFeedback, new(
		"I collected 1 bug report through the forms in the Dozen app. Topics included “…”."))
}

func TestRemovingAnAppsContentClearsItsDescriptionAndIcon(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	owner := server.SignUp(t, "Kenji")
	fields := map[string]string{"name": "Tide", "packageId": "com.example.tide", "description": "Spam", "groupConfirmed": "true"}
	app := apitest.Decode[contract.App](t, owner.PostMultipart(t, "/apps", fields, newIconFile(t)))
	server.SignUp(t, "Mara").ReportAbuse(t, contract.CaseSubjectTypeApp, app.ID)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeRemoveContent)
	runImageDeletionJobs(t, server)

	apitest.ExpectEqual(t, "shows the description", false, strings.Contains(string(owner.Get(t, apitest.GetAppPath(app.ID)).Body), "Spam"))
	apitest.ExpectEqual(t, "stored image count", 0, countStoredImages(t, server))
}

func TestRemovingAMembersContentResetsTheName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	spammer := server.SignUp(t, "Buy reviews")
	server.SignUp(t, "Mara").ReportAbuse(t, contract.CaseSubjectTypeMember, spammer.ID)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeRemoveContent)

	apitest.ExpectEqual(t, "displayName", "Member", spammer.GetProfile(t).DisplayName)
}

func TestDecisionClosesTheSubjectsOtherCasesUnlessItIsADismissal(t *testing.T) {
	t.Parallel()
	for action, expectedOpenCount := range map[contract.ModerationActionType]int{
		contract.ModerationActionTypeDismissCase: 1,
		contract.ModerationActionTypeSuspend:     0,
	} {
		server := apitest.NewServer(t)
		moderator, members := server.CreateModerator(t), server.SignUpMembers(t, 3)
		members[1].ReportAbuse(t, contract.CaseSubjectTypeMember, members[0].ID)
		members[2].ReportAbuse(t, contract.CaseSubjectTypeMember, members[0].ID)

		moderator.DecideOldestCase(t, action)

		apitest.ExpectEqual(t, "open cases after "+string(action), expectedOpenCount, len(moderator.ListCases(t, "")))
	}
}
