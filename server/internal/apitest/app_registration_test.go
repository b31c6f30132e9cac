package apitest_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

// sendRegistration submits a valid form with the given fields replaced.
func sendRegistration(t *testing.T, member *apitest.Member, replaced map[string]string, files ...apitest.File) *apitest.Response {
	t.Helper()
	fields := map[string]string{"name": "Tide", "packageId": "com.example.tide", "groupConfirmed": "true"}
	maps.Copy(fields, replaced)
	return member.PostMultipart(t, "/apps", fields, files...)
}

func TestRegistrationWithoutDescriptionCreatesRecruitingApp(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")

	app := apitest.Decode[contract.App](t, sendRegistration(t, mara, map[string]string{"description": ""}))

	apitest.ExpectEqual(t, "app", contract.App{
		ID:             app.ID,
		OwnerID:        mara.ID,
		Owner:          contract.MemberSummary{ID: mara.ID, DisplayName: "Mara", Rank: 1},
		Name:           "Tide",
		PackageID:      "com.example.tide",
		GroupConfirmed: true,
		Status:         contract.AppStatusRecruiting,
		IsOwn:          true,
		CreatedAt:      apitest.StartTime,
		Estimate:       &contract.EligibilityEstimate{Outlook: "too_few_testers"},
		Detail: &contract.AppDetail{
			Testers: []contract.MemberSummary{}, Countries: []string{}, OfferRefusalCode: new("own_app"),
		},
		Settings: &contract.AppSettings{
			Round:               1,
			BoostCost:           10,
			OptInURL:            "https://play.google.com/apps/testing/com.example.tide",
			CompletedSetupSteps: []contract.SetupStep{},
			Requirements:        contract.AppRequirements{Countries: []string{}},
		},
	}, app)
}

func TestRegistrationCleansPastedPackageID(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")

	for input, expected := range map[string]string{
		" com.example.tide \n": "com.example.tide",
		"com.Example.Tide_2":   "com.Example.Tide_2",
		"https://play.google.com/store/apps/details?id=com.example.listed&hl=de": "com.example.listed",
		"https://play.google.com/apps/testing/com.example.tested":                "com.example.tested",
	} {
		app := apitest.Decode[contract.App](t, sendRegistration(t, mara, map[string]string{"packageId": input}))
		apitest.ExpectEqual(t, "packageId", expected, app.PackageID)
	}
}

func TestRegistrationKeepsNameAsTyped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, name := range []string{"Marée 🌊 メモ", strings.Repeat("🌊", 50), "<b>hi</b> {{count}} $t(x) O'Brien"} {
		apitest.ExpectEqual(t, "name", name, server.SignUpDeveloper(t, "Mara", name).App.Name)
	}
}

func TestRegistrationNamesTheRefusedField(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")

	for _, refusal := range []struct{ field, input, code string }{
		{"name", "   ", "required"},
		{"name", "\u200b \ufeff", "required"},
		{"name", strings.Repeat("a", 51), "too_long"},
		{"name", "Ti\x00de", "invalid_character"},
		{"description", strings.Repeat("a", 1001), "too_long"},
		{"groupConfirmed", "false", "required"},
		{"id", "7", "invalid"},
		{"packageId", "https://play.google.com/apps/internaltest/4701", "internal_test_link"},
		{"packageId", "tide", "too_few_segments"},
		{"packageId", "com.2tide.app", "invalid_segment_start"},
		{"packageId", "com.tide-notes.app", "invalid_character"},
		{"packageId", "com..tide", "empty_segment"},
	} {
		sendRegistration(t, mara, map[string]string{refusal.field: refusal.input}).ExpectFieldError(t, refusal.field, refusal.code)
	}
}

func TestRegistrationReportsEveryRefusedFieldAtOnce(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")

	response := sendRegistration(t, mara, map[string]string{"name": "", "packageId": "tide"})

	response.ExpectFieldError(t, "name", "required")
	response.ExpectFieldError(t, "packageId", "too_few_segments")
}

func TestRegistrationNeedsCompleteProfile(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignIn(t, "sam@example.com")

	sendRegistration(t, member, nil).ExpectProblem(t, http.StatusConflict, "profile_incomplete")
}

func TestTakenPackageIDNamesItsApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Tide")

	response := sendRegistration(t, server.SignUp(t, "Jonas"), map[string]string{"packageId": mara.App.PackageID})

	apitest.ExpectEqual(t, "appId", &mara.App.ID, response.ExpectProblem(t, http.StatusConflict, "package_id_taken").AppID)
}

func TestConcurrentRegistrationsOfOnePackageIDCreateOneApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, jonas := server.SignUp(t, "Mara"), server.SignUp(t, "Jonas")

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return sendRegistration(t, mara, nil) },
		func() *apitest.Response { return sendRegistration(t, jonas, nil) },
	)

	expectOneConflict(t, responses, "package_id_taken")
}

func TestConcurrentReplaysOfRegistrationReturnOneApp(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")
	fields := map[string]string{"id": uuid.NewString()}
	register := func() *apitest.Response { return sendRegistration(t, mara, fields) }

	responses := apitest.SendConcurrently(register, register)

	apitest.ExpectEqual(t, "replayed app",
		apitest.Decode[contract.App](t, responses[0]), apitest.Decode[contract.App](t, responses[1]))
}

func TestRegistrationIDIsScopedToTheMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := uuid.NewString()
	sendRegistration(t, server.SignUp(t, "Mara"), map[string]string{"id": id}).ExpectSuccess(t)

	response := sendRegistration(t, server.SignUp(t, "Jonas"), map[string]string{"id": id, "packageId": "com.example.ledger"})

	apitest.ExpectEqual(t, "packageId", "com.example.ledger", apitest.Decode[contract.App](t, response).PackageID)
}

func TestSixthLiveAppIsRefusedUntilOneIsArchived(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")
	for range 4 {
		mara.RegisterApp(t, "Another")
	}

	sendRegistration(t, mara.Member, nil).ExpectProblem(t, http.StatusConflict, "live_app_limit_reached")
	mara.ArchiveApp(t, mara.App.ID)
	sendRegistration(t, mara.Member, nil).ExpectSuccess(t)
}

// expectOneConflict checks that one of two concurrent requests succeeded and that the other conflicts with expectedCode.
func expectOneConflict(t *testing.T, responses []*apitest.Response, expectedCode string) {
	t.Helper()
	accepted, refused := responses[0], responses[1]
	if refused.IsSuccess() {
		accepted, refused = refused, accepted
	}
	accepted.ExpectSuccess(t)
	refused.ExpectProblem(t, http.StatusConflict, expectedCode)
}
