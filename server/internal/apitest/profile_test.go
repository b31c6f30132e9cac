package apitest_test

import (
	"net/http"
	"strings"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
)

func TestFirstSignInCreatesIncompleteProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	member := server.SignIn(t, "sam@example.com")

	apitest.ExpectEqual(t, "profile", contract.Member{
		ID:                       member.ID,
		Email:                    "sam@example.com",
		TesterEmail:              "sam@example.com",
		Status:                   contract.MemberStatusActive,
		Rank:                     1,
		TimeZone:                 "UTC",
		ReplacementOffersEnabled: true,
		CreatedAt:                apitest.StartTime,
	}, member.GetProfile(t))
}

func TestProfileIsCompleteWithNameAndTerms(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignIn(t, "sam@example.com")

	withName := member.UpdateProfile(t, contract.MemberUpdate{DisplayName: new("Sam")})
	withTerms := member.UpdateProfile(t, contract.MemberUpdate{TermsAccepted: new(true)})

	apitest.ExpectEqual(t, "isProfileComplete without terms", false, withName.IsProfileComplete)
	apitest.ExpectEqual(t, "isProfileComplete with terms", true, withTerms.IsProfileComplete)
}

func TestProfileUpdateChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")
	expected := member.GetProfile(t)
	expected.Country, expected.AndroidAPILevel, expected.GroupJoined = new("FR"), new(34), true

	member.UpdateProfile(t, contract.MemberUpdate{Country: new("FR"), AndroidAPILevel: new(34), GroupJoined: new(true)})

	apitest.ExpectEqual(t, "profile", expected, member.GetProfile(t))
}

func TestDisplayNameIsStoredAsTyped(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	for _, name := range []string{"Marée 🌊 メモ", strings.Repeat("🌊", 40), "<b>hi</b> {{count}} $t(x) O'Brien"} {
		profile := member.UpdateProfile(t, contract.MemberUpdate{DisplayName: new(" " + name + "\n")})
		apitest.ExpectEqual(t, "displayName", name, profile.DisplayName)
	}
}

func TestTesterEmailIsKeptAsTyped(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	profile := member.UpdateProfile(t, contract.MemberUpdate{TesterEmail: new(" Sam.Lee+play@googlemail.com ")})

	apitest.ExpectEqual(t, "testerEmail", "Sam.Lee+play@googlemail.com", profile.TesterEmail)
}

func TestProfileAcceptsIANATimeZones(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	for _, timeZone := range []string{
		"Asia/Calcutta", "Asia/Kathmandu", "Pacific/Kiritimati", "America/Port-au-Prince", "Etc/GMT+12", "UTC",
	} {
		profile := member.UpdateProfile(t, contract.MemberUpdate{TimeZone: &timeZone})
		apitest.ExpectEqual(t, "timeZone", timeZone, profile.TimeZone)
	}
}

func TestTimeZoneChangeMovesScoreWindow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tester := server.CreateActiveTest(t).Tester
	server.JumpClock(13 * apitest.Day)
	apitest.ExpectEqual(t, "score on day 14", 2, tester.GetProfile(t).ActivityScore)

	profile := tester.UpdateProfile(t, contract.MemberUpdate{TimeZone: new("Pacific/Kiritimati")})

	apitest.ExpectEqual(t, "score where it is day 15", 0, profile.ActivityScore)
}

func TestMemberIsExternalOnlyWithoutAppOrOtherAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owners := server.SignUpDevelopers(t, 2)
	invited, replacement, developer := server.SignUp(t, "Invited"), server.SignUp(t, "Replacement"), owners[1].Member
	for _, tester := range []*apitest.Member{invited, replacement, developer} {
		server.CreateAssignment(t, tester, owners[0].App.ID, db.AssignmentOriginInvite)
	}
	server.CreateAssignment(t, replacement, owners[1].App.ID, db.AssignmentOriginReplacement)

	apitest.ExpectEqual(t, "with only an invite", true, invited.GetProfile(t).IsExternalOnly)
	apitest.ExpectEqual(t, "with a replacement assignment", false, replacement.GetProfile(t).IsExternalOnly)
	apitest.ExpectEqual(t, "with an app", false, developer.GetProfile(t).IsExternalOnly)
}

func TestProfileUpdateNamesRefusedField(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"displayName", "   ", "required"},
		{"displayName", strings.Repeat("a", 41), "too_long"},
		{"displayName", "Ma\x00ra", "invalid_character"},
		{"displayName", 7, "invalid"},
		{"displayName", nil, "invalid"},
		{"testerEmail", "sam at example.com", "invalid_email"},
		{"timeZone", "Mars/Olympus", "invalid"},
		{"timeZone", "Local", "invalid"},
		{"timeZone", "", "invalid"},
		{"country", "France", "invalid"},
		{"androidApiLevel", 0, "out_of_range"},
	} {
		member.Patch(t, "/me", map[string]any{testCase.field: testCase.value}).
			ExpectFieldError(t, testCase.field, testCase.expectedCode)
	}
}

func TestProfileUpdateNamesEveryRefusedField(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	response := member.Patch(t, "/me", contract.MemberUpdate{DisplayName: new(""), TesterEmail: new("sam")})

	problem := response.ExpectProblem(t, http.StatusBadRequest, "invalid_request")
	apitest.ExpectEqual(t, "errors", &[]contract.FieldError{
		{Field: "displayName", Code: "required"},
		{Field: "testerEmail", Code: "invalid_email"},
	}, problem.Errors)
}

func TestProfileUpdateIgnoresFieldsThatMembersCannotSet(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")
	expected := member.GetProfile(t)

	member.Patch(t, "/me", map[string]any{"isModerator": true, "credits": 99, "email": "other@example.com"}).ExpectSuccess(t)

	apitest.ExpectEqual(t, "profile", expected, member.GetProfile(t))
}

func TestConfigIsPublic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	config := apitest.Decode[contract.ServerConfig](t, server.Anonymous().Get(t, "/config"))

	apitest.ExpectEqual(t, "groupAddress", apitest.Settings.GroupAddress, config.GroupAddress)
	apitest.ExpectEqual(t, "groupUrl", apitest.Settings.GroupURL, config.GroupURL)
	apitest.ExpectEqual(t, "supportEmail", apitest.Settings.SupportEmail, config.SupportEmail)
}
