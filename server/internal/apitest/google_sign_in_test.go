package apitest_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/googleid"
	"dozen/server/internal/googleid/googleidtest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/wiring"
)

// scriptedGoogleVerifier returns its fields for any token.
type scriptedGoogleVerifier struct {
	identity googleid.Identity
	err      error
}

func (v *scriptedGoogleVerifier) Verify(context.Context, string) (googleid.Identity, error) {
	return v.identity, v.err
}

func withGoogleVerifier(verifier googleid.Verifier) apitest.Option {
	return func(dependencies *wiring.Dependencies) { dependencies.GoogleVerifier = verifier }
}

func sendGoogleToken(t *testing.T, server *apitest.Server, idToken string) *apitest.Response {
	t.Helper()
	return server.Anonymous().Post(t, "/auth/google", contract.GoogleSignInRequest{IDToken: idToken})
}

func signInWithGoogle(t *testing.T, server *apitest.Server, idToken string) contract.SignInResult {
	t.Helper()
	return apitest.Decode[contract.SignInResult](t, sendGoogleToken(t, server, idToken))
}

func confirmGoogleAccount(t *testing.T, server *apitest.Server, address, idToken string) *apitest.Response {
	t.Helper()
	return server.Anonymous().Post(t, "/auth/email/verify", contract.EmailCodeVerification{
		Email: address, Code: server.RequestCode(t, address), GoogleIDToken: &idToken,
	})
}

func expectConfirmationRequired(t *testing.T, response *apitest.Response, expectedAddress string) {
	t.Helper()
	problem := response.ExpectProblem(t, http.StatusConflict, "email_confirmation_required")
	apitest.ExpectEqual(t, "email", &expectedAddress, problem.Email)
}

func TestGoogleSignInCreatesMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	result := signInWithGoogle(t, server, googleidtest.TokenPrefix+"Sam@gmail.com")

	profile := apitest.Decode[contract.Member](t, server.Anonymous().WithToken(result.Token).Get(t, "/me"))
	apitest.ExpectEqual(t, "email", "sam@gmail.com", profile.Email)
}

func TestGoogleSignInLinksByAddressWhenGoogleIsAuthoritative(t *testing.T) {
	t.Parallel()
	for name, identity := range map[string]googleid.Identity{
		"Gmail":     {Subject: "1", Email: "sam@gmail.com", IsEmailVerified: true},
		"Workspace": {Subject: "1", Email: "sam@example.com", IsEmailVerified: true, HostedDomain: "example.com"},
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t, withGoogleVerifier(&scriptedGoogleVerifier{identity: identity}))
			member := server.SignIn(t, identity.Email)

			apitest.ExpectEqual(t, "member id", member.ID, signInWithGoogle(t, server, "token").Member.ID)
		})
	}
}

func TestGoogleSignInRequiresConfirmationWhenGoogleIsNotAuthoritative(t *testing.T) {
	t.Parallel()
	for name, identity := range map[string]googleid.Identity{
		"unverified Gmail":     {Subject: "1", Email: "sam@gmail.com"},
		"unverified Workspace": {Subject: "1", Email: "sam@example.com", HostedDomain: "example.com"},
		"other mail provider":  {Subject: "1", Email: "sam@example.com", IsEmailVerified: true},
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t, withGoogleVerifier(&scriptedGoogleVerifier{identity: identity}))
			server.SignIn(t, identity.Email)

			expectConfirmationRequired(t, sendGoogleToken(t, server, "token"), identity.Email)
		})
	}
}

func TestGoogleSignInRequiresConfirmationOfUnknownAddressToo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := sendGoogleToken(t, server, googleidtest.TokenPrefix+"sam@example.com")

	expectConfirmationRequired(t, response, "sam@example.com")
}

func TestEmailCodeLinksGoogleAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	idToken := googleidtest.TokenPrefix + member.Email

	confirmGoogleAccount(t, server, member.Email, idToken).ExpectSuccess(t)

	apitest.ExpectEqual(t, "member id", member.ID, signInWithGoogle(t, server, idToken).Member.ID)
}

func TestEmailCodeDoesNotLinkGoogleAccountOfAnotherAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := confirmGoogleAccount(t, server, "sam@example.com", googleidtest.TokenPrefix+"other@example.com")

	response.ExpectFieldError(t, "googleIdToken", "invalid")
}

func TestEmailCodeDoesNotMoveGoogleAccountBetweenMembers(t *testing.T) {
	t.Parallel()
	verifier := &scriptedGoogleVerifier{identity: googleid.Identity{Subject: "1", Email: "sam@gmail.com", IsEmailVerified: true}}
	server := apitest.NewServer(t, withGoogleVerifier(verifier))
	signInWithGoogle(t, server, "token")

	verifier.identity.Email = "renamed@example.com"
	response := confirmGoogleAccount(t, server, "renamed@example.com", "token")

	response.ExpectProblem(t, http.StatusConflict, "google_account_in_use")
}

func TestGoogleSignInFollowsSubjectAfterAddressChange(t *testing.T) {
	t.Parallel()
	verifier := &scriptedGoogleVerifier{identity: googleid.Identity{Subject: "1", Email: "sam@gmail.com", IsEmailVerified: true}}
	server := apitest.NewServer(t, withGoogleVerifier(verifier))
	first := signInWithGoogle(t, server, "token")

	verifier.identity.Email = "renamed@example.com"

	apitest.ExpectEqual(t, "member id", first.Member.ID, signInWithGoogle(t, server, "token").Member.ID)
}

func TestSecondGoogleAccountWithSameAddressRequiresConfirmation(t *testing.T) {
	t.Parallel()
	verifier := &scriptedGoogleVerifier{identity: googleid.Identity{Subject: "1", Email: "sam@gmail.com", IsEmailVerified: true}}
	server := apitest.NewServer(t, withGoogleVerifier(verifier))
	signInWithGoogle(t, server, "token")

	verifier.identity.Subject = "2"

	expectConfirmationRequired(t, sendGoogleToken(t, server, "token"), "sam@gmail.com")
}

func TestConcurrentFirstGoogleSignInsCreateOneMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	send := func() *apitest.Response { return sendGoogleToken(t, server, googleidtest.TokenPrefix+"sam@gmail.com") }

	responses := apitest.SendConcurrently(send, send)

	first, second := apitest.Decode[contract.SignInResult](t, responses[0]), apitest.Decode[contract.SignInResult](t, responses[1])
	apitest.ExpectEqual(t, "member id", first.Member.ID, second.Member.ID)
}

func TestGoogleSignInRefusesInvalidToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	sendGoogleToken(t, server, "malformed").ExpectProblem(t, http.StatusUnauthorized, "invalid_google_token")
}

func TestGoogleOutageReturns503(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withGoogleVerifier(&scriptedGoogleVerifier{err: errors.New("keys unreachable")}))

	sendGoogleToken(t, server, "token").ExpectProblem(t, http.StatusServiceUnavailable, "service_unavailable")
}

func TestGoogleSignInIsOffWithoutVerifier(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withGoogleVerifier(nil))

	config := apitest.Decode[contract.ServerConfig](t, server.Anonymous().Get(t, "/config"))

	apitest.ExpectEqual(t, "googleSignInEnabled", false, config.GoogleSignInEnabled)
	sendGoogleToken(t, server, "token").ExpectProblem(t, http.StatusConflict, "google_sign_in_disabled")
}
