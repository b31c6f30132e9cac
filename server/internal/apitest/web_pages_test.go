package apitest_test

import (
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"dozen/server/internal/apitest"
)

func postForm(t *testing.T, server *apitest.Server, path string, values url.Values) *apitest.Response {
	t.Helper()
	return server.Anonymous().Send(t, http.MethodPost, path, "application/x-www-form-urlencoded", []byte(values.Encode()))
}

func requestDeletionCode(t *testing.T, server *apitest.Server, address string) string {
	t.Helper()
	postForm(t, server, "/delete-account", url.Values{"email": {address}}).ExpectSuccess(t)
	return server.GetLatestCode(t, address)
}

func confirmDeletion(t *testing.T, server *apitest.Server, address, code string) *apitest.Response {
	t.Helper()
	return postForm(t, server, "/delete-account/confirm", url.Values{"email": {address}, "code": {code}})
}

func expectPageText(t *testing.T, response *apitest.Response, expectedStatus int, expectedTexts ...string) {
	t.Helper()
	for _, text := range expectedTexts {
		if response.Status != expectedStatus || !strings.Contains(string(response.Body), text) {
			t.Errorf("expected status %d and the text %q, but %v", expectedStatus, text, response)
		}
	}
}

func TestLegalPagesArePublicAndNameTheSupportAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/terms", "/privacy"} {
		expectPageText(t, server.Anonymous().Get(t, path), http.StatusOK, apitest.Settings.SupportEmail)
	}
}

func TestPagesAllowNoScriptOrFraming(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	policy := server.Anonymous().Get(t, "/delete-account").Header.Get("Content-Security-Policy")

	for directive, isExpected := range map[string]bool{"default-src 'none'": true, "frame-ancestors 'none'": true, "script-src": false} {
		apitest.ExpectEqual(t, "has "+directive, isExpected, strings.Contains(policy, directive))
	}
}

func TestEveryAssetThatAPageLinksIsServed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.Anonymous()
	document := string(client.Get(t, "/terms").Body) + string(client.Get(t, "/assets/site.css").Body)

	references := regexp.MustCompile(`(?:"/assets/|url\(')([\w.-]+)`).FindAllStringSubmatch(document, -1)

	apitest.ExpectEqual(t, "links assets", true, len(references) > 0)
	for _, reference := range references {
		client.Get(t, "/assets/"+reference[1]).ExpectSuccess(t)
	}
}

func TestDeletionPageDeletesTheAccountWithTheEmailedCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")
	code := requestDeletionCode(t, server, mara.Email)

	response := confirmDeletion(t, server, " "+strings.ToUpper(mara.Email), code[:3]+" "+code[3:])

	expectPageText(t, response, http.StatusOK, "Your account is deleted")
	mara.Get(t, "/me").ExpectProblem(t, http.StatusUnauthorized, "unauthenticated")
}

func TestDeletionPageRefusesASignInCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")

	response := confirmDeletion(t, server, mara.Email, server.RequestCode(t, mara.Email))

	expectPageText(t, response, http.StatusBadRequest, "That code is wrong or has expired")
	mara.Get(t, "/me").ExpectSuccess(t)
}

func TestDeletionPageTellsOnlyTheOwnerOfAnAddressThatItHasNoAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestDeletionCode(t, server, "nobody@example.com")

	response := confirmDeletion(t, server, "nobody@example.com", code)

	expectPageText(t, response, http.StatusNotFound, "No Dozen account uses this address")
}

func TestDeletionPageKeepsARefusedAddressAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := postForm(t, server, "/delete-account", url.Values{"email": {`"><b>hi</b>`}})

	expectPageText(t, response, http.StatusBadRequest, `value="&#34;&gt;&lt;b&gt;hi&lt;/b&gt;"`)
}
