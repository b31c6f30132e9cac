package apitest_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/readiness"
)

func listFeatures(t *testing.T, test apitest.AppTest) []contract.Feature {
	t.Helper()
	return apitest.Decode[contract.TestPlan](t, test.Owner.Get(t, test.GetAppPath("/test-plan"))).Features
}

func listNoteTexts(t *testing.T, test apitest.AppTest) []string {
	t.Helper()
	var texts []string
	for _, note := range apitest.Decode[contract.FeatureNotePage](t, test.Owner.Get(t, test.GetAppPath("/test-plan/notes"))).Items {
		texts = append(texts, note.Text)
	}
	return texts
}

func TestRenamedFeatureKeepsItsPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	firstID, secondID := test.AddFeature(t, "Search"), test.AddFeature(t, "Export")

	test.SendFeature(t, firstID, "  <b>Search</b>\n{{count}} ").ExpectSuccess(t)

	expected := []contract.Feature{{ID: firstID, Title: "<b>Search</b> {{count}}"}, {ID: secondID, Title: "Export"}}
	apitest.ExpectEqual(t, "features", expected, listFeatures(t, test))
}

func TestFullTestPlanRefusesAnotherFeatureButNotARename(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	var lastID uuid.UUID
	for index := range 20 {
		lastID = test.AddFeature(t, fmt.Sprintf("Feature %d", index))
	}

	test.SendFeature(t, uuid.New(), "Search").ExpectProblem(t, http.StatusConflict, "test_plan_full")
	test.SendFeature(t, lastID, "Search").ExpectSuccess(t)
}

func TestFeatureTitleHasOneToEightyCodePoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.SendFeature(t, uuid.New(), "  ").ExpectFieldError(t, "title", "required")
	test.SendFeature(t, uuid.New(), strings.Repeat("🌊", 81)).ExpectFieldError(t, "title", "too_long")
	test.SendFeature(t, uuid.New(), strings.Repeat("🌊", 80)).ExpectSuccess(t)
}

func TestSuggestionsRotateThroughEveryFeature(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	expected := []string{"Export", "Search", "Sync"}
	for _, title := range expected {
		test.AddFeature(t, title)
	}

	var actual []string
	for range expected {
		server.OpenAppsDaily(t, 1, test)
		actual = append(actual, test.Tester.ListAssignments(t)[0].Guidance.Suggestion.Title)
	}

	apitest.ExpectEqual(t, "suggested titles", expected, slices.Sorted(slices.Values(actual)))
}

func TestTickAndNoteShowUntilTheTestersDayEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	featureID := test.AddFeature(t, "Search")

	test.SendTick(t, featureID, "Fast").ExpectSuccess(t)

	expected := &contract.FeatureSuggestion{FeatureID: featureID, Title: "Search", IsTicked: true, Note: new("Fast")}
	apitest.ExpectEqual(t, "today's suggestion", expected, test.GetGuidance(t).Suggestion)
	server.SkipTime(t, 12*time.Hour)
	apitest.ExpectEqual(t, "tomorrow's suggestion", &contract.FeatureSuggestion{FeatureID: featureID, Title: "Search"}, test.GetGuidance(t).Suggestion)
}

func TestOwnerSeesWhichFeaturesNobodyTried(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.AddFeature(t, "Export")

	test.SendTick(t, test.AddFeature(t, "Search"), "").ExpectSuccess(t)

	apitest.ExpectEqual(t, "untriedFeatures", []string{"Export"}, test.GetReadiness(t).Facts.UntriedFeatures)
	expectGap(t, test, contract.ReadinessCheckKindFeatures, contract.ReadinessGapUntriedFeatures)
}

func TestSecondTickOfADayReplacesTheNote(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	featureID := test.AddFeature(t, "Search")
	test.SendTick(t, featureID, "Fast").ExpectSuccess(t)

	test.SendTick(t, featureID, "Slow").ExpectSuccess(t)

	apitest.ExpectEqual(t, "notes", []string{"Slow"}, listNoteTexts(t, test))
}

func TestUntickedFeatureHasNoTester(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	featureID := test.AddFeature(t, "Search")
	test.SendTick(t, featureID, "").ExpectSuccess(t)
	apitest.ExpectEqual(t, "testerCount after the tick", 1, listFeatures(t, test)[0].TesterCount)

	test.Tester.Delete(t, test.GetTickPath(featureID)).ExpectSuccess(t)

	apitest.ExpectEqual(t, "testerCount", 0, listFeatures(t, test)[0].TesterCount)
}

func getQueuedTickPath(test apitest.AppTest, featureID uuid.UUID, changedAt time.Time) string {
	return test.GetTickPath(featureID) + "?changedAt=" + changedAt.Format(time.RFC3339)
}

func sendQueuedTick(t *testing.T, test apitest.AppTest, featureID uuid.UUID, changedAt time.Time) *apitest.Response {
	t.Helper()
	return test.Tester.Put(t, getQueuedTickPath(test, featureID, changedAt), contract.FeatureTickUpdate{Note: new("Queued")})
}

func TestQueuedTickKeepsItsDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	featureID, changedAt := test.AddFeature(t, "Search"), server.Now()
	server.SkipTime(t, apitest.Day)
	test.SendTick(t, featureID, "Today").ExpectSuccess(t)

	sendQueuedTick(t, test, featureID, changedAt).ExpectSuccess(t)

	apitest.ExpectEqual(t, "notes", []string{"Today", "Queued"}, listNoteTexts(t, test))
}

func TestQueuedUntickRemovesTheTickOfItsDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	featureID, changedAt := test.AddFeature(t, "Search"), server.Now()
	test.SendTick(t, featureID, "Yesterday").ExpectSuccess(t)
	server.SkipTime(t, apitest.Day)
	test.SendTick(t, featureID, "Today").ExpectSuccess(t)

	test.Tester.Delete(t, getQueuedTickPath(test, featureID, changedAt)).ExpectSuccess(t)

	apitest.ExpectEqual(t, "notes", []string{"Today"}, listNoteTexts(t, test))
}

func TestTickFromTheFutureCountsForToday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	sendQueuedTick(t, test, test.AddFeature(t, "Search"), server.Now().Add(apitest.Day)).ExpectSuccess(t)

	apitest.ExpectEqual(t, "isTicked", true, test.GetGuidance(t).Suggestion.IsTicked)
}

func TestEndedAssignmentAcceptsOnlyATickFromBeforeItsEnd(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	featureID, changedAt := test.AddFeature(t, "Search"), server.Now()
	server.SkipTime(t, time.Hour)
	test.Tester.LeaveAssignment(t, test.ID)

	sendQueuedTick(t, test, featureID, changedAt).ExpectSuccess(t)
	sendQueuedTick(t, test, featureID, server.Now()).ExpectProblem(t, http.StatusConflict, "assignment_not_active")
}

func TestTickEarnsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	expected := test.Tester.GetProfile(t)

	test.SendTick(t, test.AddFeature(t, "Search"), "Fast").ExpectSuccess(t)

	apitest.ExpectEqual(t, "profile", expected, test.Tester.GetProfile(t))
}

func TestPendingTesterCannotTick(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)

	test.SendTick(t, test.AddFeature(t, "Search"), "").ExpectProblem(t, http.StatusConflict, "assignment_not_active")
}

func TestOwnerCannotTickForATester(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	response := test.Owner.Put(t, test.GetTickPath(test.AddFeature(t, "Search")), contract.FeatureTickUpdate{})

	response.ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestDeletedFeatureCannotBeTicked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	featureID := test.AddFeature(t, "Search")

	test.Owner.Delete(t, test.GetAppPath("/test-plan/features/"+featureID.String())).ExpectSuccess(t)

	test.SendTick(t, featureID, "").ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestDeletingATestersDataRemovesTheNoteAndKeepsTheTick(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.SendTick(t, test.AddFeature(t, "Search"), "Fast").ExpectSuccess(t)

	server.RunTransaction(t, func(tx *database.Tx) error { return readiness.DeleteMemberData(t.Context(), tx, test.Tester.ID) })

	apitest.ExpectEqual(t, "notes", nil, listNoteTexts(t, test))
	apitest.ExpectEqual(t, "testerCount", 1, listFeatures(t, test)[0].TesterCount)
}

func TestDeletingAnOwnersDataLeavesNoReadinessRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.SendTick(t, test.AddFeature(t, "Search"), "Fast").ExpectSuccess(t)
	test.OpenVersion(t, 9)
	test.RecordConsoleCount(t, 1)
	test.SendAnswer(t, contract.ApplicationQuestionAudience, "Sailors").ExpectSuccess(t)

	server.RunTransaction(t, func(tx *database.Tx) error { return readiness.DeleteMemberData(t.Context(), tx, test.Owner.ID) })

	for _, table := range []string{"features", "feature_ticks", "releases", "console_counts", "applications"} {
		apitest.ExpectEqual(t, "rows of "+table, 0, apitest.QueryValue[int](t, server, "SELECT count(*) FROM "+table))
	}
}
