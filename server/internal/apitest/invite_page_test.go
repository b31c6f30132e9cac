package apitest_test

import (
	"net/http"
	"strings"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/wiring"
)

func expectInvitePage(t *testing.T, response *apitest.Response, expectedStatus int, expectedTexts ...string) {
	t.Helper()
	apitest.ExpectEqual(t, "status", expectedStatus, response.Status)
	for _, text := range expectedTexts {
		if !strings.Contains(string(response.Body), text) {
			t.Errorf("expected the page to contain %q, actual %s", text, response.Body)
		}
	}
}

func TestInvitePageCarriesTheTokenToPlayAndToTheApp(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)

	response := scenario.getPage(t)

	expectInvitePage(t, response, http.StatusOK,
		`href="https://play.google.com/store/apps/details?id=app.dozen.android&amp;referrer=`+scenario.invite.Token+`"`,
		`href="dozen://invite/`+scenario.invite.Token+`"`)
}

func TestInvitePageShowsNameIconAndPrice(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	sendIcon(t, scenario.owner.Member, scenario.owner.App.ID, newIconFile(t)).ExpectSuccess(t)
	app := scenario.owner.SetRequirements(t, contract.AppRequirements{Price: new("2.99 USD")})

	response := scenario.getPage(t)

	expectInvitePage(t, response, http.StatusOK, "<h1>Tide</h1>", `src="`+*app.IconURL+`"`, "2.99 USD")
}

func TestInvitePageShowsMarkupInANameAsText(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	sendAppUpdate(t, scenario.owner, contract.AppUpdate{Name: new("<b>hi</b> {{count}}")}).ExpectSuccess(t)

	response := scenario.getPage(t)

	expectInvitePage(t, response, http.StatusOK, "<h1>&lt;b&gt;hi&lt;/b&gt; {{count}}</h1>")
}

func TestInvitePageIgnoresAQueryThatAChatAppAdded(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)

	response := scenario.server.Anonymous().Get(t, "/invite/"+scenario.invite.Token+"?utm_source=chat")

	expectInvitePage(t, response, http.StatusOK, "<h1>Tide</h1>")
}

func TestInvitePageTreatsAMalformedTokenAsInvalid(t *testing.T) {
	t.Parallel()
	visitor := apitest.NewServer(t).Anonymous()

	for _, token := range []string{"%00", "%FF", "%E2%80%A6"} {
		expectInvitePage(t, visitor.Get(t, "/invite/"+token), http.StatusNotFound, "Invite no longer valid")
	}
}

func TestAssetLinksListTheConfiguredFingerprints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *wiring.Dependencies) {
		dependencies.Settings.AndroidCertificateFingerprints = []string{"14:6D", "E9:83"}
	})

	response := server.Anonymous().Get(t, "/.well-known/assetlinks.json")

	expected := `[{"relation":["delegate_permission/common.handle_all_urls"],"target":{"namespace":"android_app",` +
		`"package_name":"app.dozen.android","sha256_cert_fingerprints":["14:6D","E9:83"]}}]`
	apitest.ExpectEqual(t, "body", expected, strings.TrimSpace(string(response.Body)))
	apitest.ExpectEqual(t, "Content-Type", "application/json", response.Header.Get("Content-Type"))
}

func TestAssetLinksAreMissingWithoutAFingerprint(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Anonymous().Get(t, "/.well-known/assetlinks.json")

	response.ExpectProblem(t, http.StatusNotFound, "not_found")
}
