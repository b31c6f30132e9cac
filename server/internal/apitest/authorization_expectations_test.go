package apitest_test

import (
	"path"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/googleid/googleidtest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/playstore/playstoretest"
)

// protectedResources belong to test.Owner, test.Tester and candidate.
type protectedResources struct {
	test apitest.AppTest
	// candidate has proposed a handshake to the owner, and is offered to replace a dropped tester.
	candidate   *apitest.Developer
	moderator   apitest.Moderator
	inviteToken string

	reportID, messageID, featureID, handshakeID, droppedID, offerID, requestID, caseID uuid.UUID
}

func createProtectedResources(t *testing.T, server *apitest.Server) protectedResources {
	t.Helper()
	tests := server.CreateAppWithActiveTesters(t, 2)
	test, candidate := tests[0], server.SignUpDeveloper(t, "Mara", "Ledger")
	tests[1].Leave(t)
	test.App = apitest.Decode[contract.App](t, sendIcon(t, test.Owner, test.App.ID, newIconFile(t)))
	test.OpenVersion(t, 1)
	featureID := uuid.New()
	test.Owner.Put(t, apitest.GetAppPath(test.App.ID)+"/test-plan/features/"+featureID.String(), contract.FeatureUpdate{Title: "Export"}).ExpectSuccess(t)
	test.Tester.ReportAbuse(t, contract.CaseSubjectTypeMember, test.Owner.ID)
	moderator := server.CreateModerator(t)
	return protectedResources{
		test:        test,
		candidate:   candidate,
		moderator:   moderator,
		inviteToken: test.Owner.CreateInvite(t, test.App.ID).Token,
		reportID:    test.FileReport(t, startFailureFields, encodeScreenshot(t, 40, 80)).ID,
		messageID:   test.Tester.SendMessage(t, test.ID, "Hello", nil).ID,
		featureID:   featureID,
		droppedID:   tests[1].ID,
		offerID:     candidate.GetOnlyOffer(t).ID,
		requestID:   test.GetOnlyRequest(t).ID,
		handshakeID: candidate.ProposeHandshake(t, candidate.App.ID, test.App.ID).ID,
		caseID:      moderator.GetOnlyCase(t).ID,
	}
}

// listAccessExpectations has one row per operation of the contract. The requests are sent in this order.
func listAccessExpectations(t *testing.T, server *apitest.Server, r protectedResources) []expectedAccess {
	t.Helper()
	type object = map[string]any
	const signInAddress = "newcomer@example.com"
	now := server.Now()
	app, owner, invite := []any{r.test.App.ID}, []any{r.test.Owner.ID}, []any{r.inviteToken}
	assignment, report := []any{r.test.ID}, []any{r.reportID}
	reason := object{"reason": "Reason"}
	draft := object{"fields": object{"name": "Name"}, "lastStep": 1, "updatedAt": now}
	googleToken := googleidtest.TokenPrefix + "visitor@gmail.com"
	registration := multipartBody{fields: map[string]string{"name": "Name", "packageId": "com.example.stranger", "groupConfirmed": "true"}}
	submission := multipartBody{fields: map[string]string{
		"id": uuid.NewString(), "assignmentId": r.test.ID.String(), "type": "bug", "title": "Title", "steps": "", "createdAt": now.Format(time.RFC3339),
	}}

	return []expectedAccess{
		{"GetConfig", accessPublic, nil, nil},
		{"RequestEmailCode", accessPublic, nil, object{"email": "visitor@example.com"}},
		{"VerifyEmailCode", accessPublic, nil, object{"email": signInAddress, "code": server.RequestCode(t, signInAddress)}},
		{"SignInWithGoogle", accessPublic, nil, object{"idToken": googleToken}},
		{"GetIcon", accessPublic, []any{path.Base(*r.test.App.IconURL)}, nil},
		{"GetInvite", accessPublic, invite, nil},
		{"GetMemberDeletion", accessPublic, owner, nil},
		{"GetMe", accessAccount, nil, nil},
		{"SignOut", accessAccount, nil, nil},
		{"DeleteMe", accessAccount, nil, nil},

		// The caller's own data, and what every member can see or do.
		{"UpdateMe", accessMembers, nil, object{"displayName": "Sam"}},
		{"ListApps", accessMembers, nil, nil},
		{"ListOwnApps", accessMembers, nil, nil},
		{"ListAssignments", accessMembers, nil, nil},
		{"ListHandshakes", accessMembers, nil, nil},
		{"ListReplacementOffers", accessMembers, nil, nil},
		{"ListOwnBugReports", accessMembers, nil, nil},
		{"ListCreditTransactions", accessMembers, nil, nil},
		{"GetCreditCatalog", accessMembers, nil, nil},
		{"ListNotifications", accessMembers, nil, nil},
		{"ClaimNotifications", accessMembers, nil, nil},
		{"GetNotificationSettings", accessMembers, nil, nil},
		{"ListBlockedMembers", accessMembers, nil, nil},
		{"SaveDraft", accessMembers, nil, draft},
		{"GetDraft", accessMembers, nil, nil},
		{"DiscardDraft", accessMembers, nil, nil},
		// Not found until the caller has an app, which the next row creates.
		{"GetNewestAppReadiness", accessParties, nil, nil},
		{"CreateApp", accessMembers, nil, registration},
		{"VerifyPurchase", accessMembers, nil, object{"receipt": playstoretest.FormatReceipt(playstoretest.OutcomeUnreachable, "credits_10", "", "1")}},
		{"MarkNotificationsRead", accessMembers, nil, object{}},
		{"ReplaceNotificationSettings", accessMembers, nil, object{"disabledCategories": []string{}, "dailyReminderHour": 9}},
		{"RegisterDevice", accessMembers, nil, object{"token": "token"}},
		{"RecordInstallChecks", accessMembers, nil, object{"checkedAt": now, "results": []object{{"assignmentId": r.test.ID, "installed": false}}}},
		{"GetApp", accessMembers, app, nil},
		{"GetMemberProfile", accessMembers, owner, nil},
		{"BlockMember", accessMembers, owner, nil},
		{"UnblockMember", accessMembers, owner, nil},
		{"GetInviteEligibility", accessMembers, invite, nil},
		{"AcceptInvite", accessMembers, invite, nil},
		{"ReportAbuse", accessMembers, nil, object{"subjectType": "app", "subjectId": r.test.App.ID, "category": "spam"}},

		// Other members' reports, threads, tests, handshakes and offers.
		{"GetBugReport", accessPartiesAndModerators, report, nil},
		{"GetBugReportImage", accessPartiesAndModerators, []any{r.reportID, 0}, nil},
		{"MarkBugReportRead", accessParties, report, nil},
		{"ChangeBugReportStatus", accessParties, report, object{"status": "closed"}},
		{"DisputeBugReport", accessParties, report, object{"note": "Note"}},
		{"RequestStartFailureReview", accessParties, report, object{"note": "Note"}},
		{"CreateBugReport", accessParties, nil, submission},
		{"RecordSession", accessParties, nil, apitest.NewSessionReport(r.test.ID, now)},
		{"GetAssignment", accessParties, assignment, nil},
		{"ConfirmOptIn", accessParties, assignment, nil},
		{"ListMessages", accessParties, assignment, nil},
		{"AcceptNewRound", accessParties, assignment, nil},
		{"DeclineNewRound", accessParties, assignment, nil},
		{"SendMessage", accessParties, assignment, object{"id": uuid.New(), "text": "Hello"}},
		{"MarkMessagesRead", accessParties, assignment, object{"lastMessageId": r.messageID}},
		{"TickFeature", accessParties, []any{r.test.ID, r.featureID}, object{}},
		{"UntickFeature", accessParties, []any{r.test.ID, r.featureID}, nil},
		{"ProposeHandshake", accessParties, nil, object{"fromAppId": r.test.App.ID, "toAppId": r.candidate.App.ID}},
		{"ProposeHandshakes", accessParties, nil, object{"fromAppId": r.test.App.ID, "toAppIds": []uuid.UUID{r.candidate.App.ID}}},
		{"GetHandshake", accessParties, []any{r.handshakeID}, nil},
		{"CancelHandshake", accessParties, []any{r.handshakeID}, nil},
		{"DeclineHandshake", accessParties, []any{r.handshakeID}, nil},
		{"AcceptHandshake", accessParties, []any{r.handshakeID}, nil},
		{"DeclineReplacementOffer", accessParties, []any{r.offerID}, nil},
		{"AcceptReplacementOffer", accessParties, []any{r.offerID}, nil},
		{"CancelReplacementRequest", accessParties, []any{r.requestID}, nil},
		{"LeaveAssignment", accessParties, assignment, nil},

		// Another member's app. Archiving is last, because it ends the others' resources.
		{"ListAppAssignments", accessParties, app, nil},
		{"ListAppBugReports", accessParties, app, nil},
		{"ListReplacementRequests", accessParties, app, nil},
		{"ListSuggestedPartners", accessParties, app, nil},
		{"GetReadiness", accessParties, app, nil},
		{"GetTestPlan", accessParties, app, nil},
		{"ListFeatureNotes", accessParties, app, nil},
		{"ListReleases", accessParties, app, nil},
		{"GetApplication", accessParties, app, nil},
		{"StartRound", accessParties, app, nil},
		{"CreateInvite", accessParties, app, nil},
		{"RevokeInvite", accessParties, app, nil},
		{"DeleteAppIcon", accessParties, app, nil},
		{"ReplaceAppIcon", accessParties, app, multipartBody{files: []apitest.File{newIconFile(t)}}},
		{"UpdateApp", accessParties, app, object{"name": "Name"}},
		{"ReplaceAppRequirements", accessParties, app, object{"countries": []string{}}},
		{"BoostApp", accessParties, app, object{"id": uuid.New()}},
		{"RecordConsoleCount", accessParties, app, object{"testerCount": 1}},
		{"RecordOutcome", accessParties, app, object{"outcome": "approved"}},
		{"SaveReleaseNotes", accessParties, []any{r.test.App.ID, 1}, object{"notes": "Notes"}},
		{"SaveApplicationAnswer", accessParties, []any{r.test.App.ID, "audience"}, object{"answer": "Answer"}},
		{"SaveFeature", accessParties, []any{r.test.App.ID, r.featureID}, object{"title": "Title"}},
		{"DeleteFeature", accessParties, []any{r.test.App.ID, r.featureID}, nil},
		{"ArchiveApp", accessParties, app, nil},

		// Moderation.
		{"GetModerationQueue", accessModerators, nil, nil},
		{"ListModerationCases", accessModerators, nil, nil},
		{"ListFlagGroups", accessModerators, nil, nil},
		{"ListAutomaticDrops", accessModerators, nil, nil},
		{"ListSuspendedMembers", accessModerators, nil, nil},
		{"ListModerationActions", accessModerators, nil, nil},
		{"GetModerationCase", accessModerators, []any{r.caseID}, nil},
		{"DecideModerationCase", accessModerators, []any{r.caseID}, object{"action": "dismiss_case", "reason": "Reason"}},
		{"DismissQueueItems", accessModerators, nil, reason},
		{"GetMemberReview", accessModerators, owner, nil},
		{"ReinstateAssignment", accessModerators, []any{r.droppedID}, reason},
		{"SuspendMember", accessModerators, owner, reason},
		{"UnsuspendMember", accessModerators, owner, reason},
		{"ArchiveAppAsModerator", accessModerators, app, reason},
	}
}
