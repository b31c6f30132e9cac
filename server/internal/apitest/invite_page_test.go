package apitest_test

import (
	"net/http"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func TestInvitePageCarriesTheTokenToPlayAndToTheApp(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)

	response := scenario.getPage(t)

	expectPageText(t, response, http.StatusOK,
		`href="https://play.google.com/store/apps/details?id=app.dozen.android&amp;referrer=`+scenario.invite.Token+`"`,
		`href="dozen://invite/`+scenario.invite.Token+`"`)
}

func TestInvitePageShowsNameIconAndPrice(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	sendIcon(t, scenario.owner.Member, scenario.owner.App.ID, newIconFile(t)).ExpectSuccess(t)
	app := scenario.owner.SetRequirements(t, contract.AppRequirements{Price: new("2.99 USD")})

	response := scenario.getPage(t)

	expectPageText(t, response, http.StatusOK, "<h1>Tide</h1>", `src="`+*app.IconURL+`"`, "2.99 USD")
}

func TestInvitePageShowsMarkupInANameAsText(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	sendAppUpdate(t, scenario.owner, contract.AppUpdate{Name: new("<b>hi</b> {{count}}")}).ExpectSuccess(t)

	response := scenario.getPage(t)

	expectPageText(t, response, http.StatusOK, "<h1>&lt;b&gt;hi&lt;/b&gt; {{count}}</h1>")
}

func TestInvitePageIgnoresAQueryThatAChatAppAdded(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)

	response := scenario.server.Anonymous().Get(t, "/invite/"+scenario.invite.Token+"?utm_source=chat")

	expectPageText(t, response, http.StatusOK, "<h1>Tide</h1>")
}

func TestInvitePageTreatsAMalformedTokenAsInvalid(t *testing.T) {
	t.Parallel()
	visitor := apitest.NewServer(t).Anonymous()

	for _, token := range []string{"%00", "%FF", "%E2%80%A6"} {
		expectPageText(t, visitor.Get(t, "/invite/"+token), http.StatusNotFound, "Invite no longer valid")
	}
}
