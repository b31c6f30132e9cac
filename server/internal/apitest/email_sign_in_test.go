package apitest_test

import (
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"testing"
	"time"

	"dozen/server/internal/account"
	"dozen/server/internal/apitest"
	"dozen/server/internal/database"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/wiring"
)

const signInAddress = "sam@example.com"

func sendCodeRequest(t *testing.T, client *apitest.Client, address string) *apitest.Response {
	t.Helper()
	return client.Post(t, "/auth/email/request", contract.EmailCodeRequest{Email: address})
}

// sendWrongCodes sends attemptCount codes that differ from rightCode.
func sendWrongCodes(t *testing.T, server *apitest.Server, rightCode string, attemptCount int) {
	t.Helper()
	wrongCode := "000000"
	if rightCode == wrongCode {
		wrongCode = "000001"
	}
	for range attemptCount {
		expectInvalidCode(t, server.VerifyCode(t, signInAddress, wrongCode))
	}
}

func expectInvalidCode(t *testing.T, response *apitest.Response) {
	t.Helper()
	response.ExpectProblem(t, http.StatusBadRequest, "invalid_code")
}

func TestSignInAddressIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignIn(t, signInAddress)

	sendCodeRequest(t, server.Anonymous(), " Sam@Example.COM ").ExpectSuccess(t)
	response := server.VerifyCode(t, "SAM@example.com\n", server.GetLatestCode(t, signInAddress))

	apitest.ExpectEqual(t, "member id", member.ID, apitest.Decode[contract.SignInResult](t, response).Member.ID)
}

func TestSignInAddressKeepsDotsTagsAndDomain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, address := range []string{"samlee@gmail.com", "sam.lee@gmail.com", "samlee+a@gmail.com", "samlee@googlemail.com"} {
		apitest.ExpectEqual(t, "email", address, server.SignIn(t, address).Email)
	}
}

func TestCodeRequestRefusesMalformedAddress(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	for _, address := range []string{
		"sam", "sam@", "@example.com", "sam@example", "sam@[127.0.0.1]", "sam lee@example.com",
		"Sam <sam@example.com>", "a@example.com,b@example.com", "sam@example.com\nBcc: b@example.com",
	} {
		sendCodeRequest(t, client, address).ExpectFieldError(t, "email", "invalid_email")
	}
}

func TestCodeRequestIsIdenticalForKnownAndUnknownAddresses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	for _, address := range []string{member.Email, "unknown@example.com"} {
		response := sendCodeRequest(t, server.Anonymous(), address)
		apitest.ExpectEqual(t, "status", http.StatusNoContent, response.Status)
	}
}

func TestPastedCodeMayContainSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, signInAddress)

	server.VerifyCode(t, signInAddress, " "+code[:3]+" "+code[3:]).ExpectSuccess(t)
}

func TestCodeWorksOnceAmongConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, signInAddress)
	verify := func() *apitest.Response { return server.VerifyCode(t, signInAddress, code) }

	responses := apitest.SendConcurrently(verify, verify, verify)

	refused := slices.DeleteFunc(responses, (*apitest.Response).IsSuccess)
	apitest.ExpectEqual(t, "refused count", 2, len(refused))
}

func TestCodeIsValidUntilTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, signInAddress)

	server.JumpClock(10*time.Minute - time.Second)

	server.VerifyCode(t, signInAddress, code).ExpectSuccess(t)
}

func TestCodeExpiresAtTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, signInAddress)

	server.JumpClock(10 * time.Minute)

	expectInvalidCode(t, server.VerifyCode(t, signInAddress, code))
}

func TestNewCodeReplacesOldCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	oldCode := server.RequestCode(t, signInAddress)
	newCode := oldCode
	for newCode == oldCode {
		newCode = server.RequestCode(t, signInAddress)
	}

	expectInvalidCode(t, server.VerifyCode(t, signInAddress, oldCode))
	server.VerifyCode(t, signInAddress, newCode).ExpectSuccess(t)
}

func TestCodeIsRefusedForAnotherAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, signInAddress)

	expectInvalidCode(t, server.VerifyCode(t, "other@example.com", code))
}

func TestCodeIsRefusedForAnotherPurpose(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	if err := server.Services.Account.RequestEmailCode(t.Context(), account.PurposeDeletion, signInAddress, "192.0.2.1"); err != nil {
		t.Fatal(err)
	}

	expectInvalidCode(t, server.VerifyCode(t, signInAddress, server.GetLatestCode(t, signInAddress)))
}

func TestCodeStaysUsableWhenVerifiedActionFails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, signInAddress)
	actionErr := errors.New("action failed")

	attempt := account.CodeAttempt{Address: signInAddress, Code: code, ClientIP: "192.0.2.1"}
	err := server.Services.Account.ConsumeEmailCode(t.Context(), account.PurposeSignIn, attempt,
		func(*database.Tx, time.Time, string) error { return actionErr })

	apitest.ExpectEqual(t, "returns the action's error", true, errors.Is(err, actionErr))
	server.VerifyCode(t, signInAddress, code).ExpectSuccess(t)
}

func TestCodeAllowsFifthAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, signInAddress)

	sendWrongCodes(t, server, code, 4)

	server.VerifyCode(t, signInAddress, code).ExpectSuccess(t)
}

func TestCodeRefusesSixthAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, signInAddress)

	sendWrongCodes(t, server, code, 5)

	expectInvalidCode(t, server.VerifyCode(t, signInAddress, code))
}

func TestAddressGetsFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		server.RequestCode(t, signInAddress)
		server.JumpClock(10 * time.Minute)
	}

	response := sendCodeRequest(t, server.Anonymous(), signInAddress)

	response.ExpectProblem(t, http.StatusTooManyRequests, "rate_limited")
	apitest.ExpectEqual(t, "Retry-After", "600", response.Header.Get("Retry-After"))
	server.JumpClock(10 * time.Minute)
	sendCodeRequest(t, server.Anonymous(), signInAddress).ExpectSuccess(t)
}

func TestConcurrentCodeRequestsStayWithinAddressLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := func() *apitest.Response { return sendCodeRequest(t, server.Anonymous(), signInAddress) }

	apitest.SendConcurrently(slices.Repeat([]func() *apitest.Response{request}, 10)...)

	apitest.ExpectEqual(t, "email count", 5, len(server.Outbox.ListMessages(signInAddress)))
}

func TestAddressGetsTwentyFailedAttemptsADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 4 {
		sendWrongCodes(t, server, server.RequestCode(t, signInAddress), 5)
	}

	server.JumpClock(apitest.Day - time.Second)
	code := server.RequestCode(t, signInAddress)

	server.VerifyCode(t, signInAddress, code).ExpectProblem(t, http.StatusTooManyRequests, "rate_limited")
	server.JumpClock(time.Second)
	server.VerifyCode(t, signInAddress, code).ExpectSuccess(t)
}

func exhaustClientIPLimit(t *testing.T, client *apitest.Client) {
	t.Helper()
	for index := range 100 {
		sendCodeRequest(t, client, fmt.Sprintf("address%d@example.com", index)).ExpectSuccess(t)
	}
}

func TestClientIPGetsHundredCodesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.Anonymous()

	exhaustClientIPLimit(t, client)

	sendCodeRequest(t, client, signInAddress).ExpectProblem(t, http.StatusTooManyRequests, "rate_limited")
	sendCodeRequest(t, server.Anonymous(), signInAddress).ExpectSuccess(t)
}

func TestClientIPGetsHundredFailedAttemptsAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.Anonymous()
	verification := contract.EmailCodeVerification{Email: signInAddress, Code: server.RequestCode(t, signInAddress)}

	for index := range 100 {
		wrongVerification := contract.EmailCodeVerification{Email: fmt.Sprintf("address%d@example.com", index), Code: "000000"}
		expectInvalidCode(t, client.Post(t, "/auth/email/verify", wrongVerification))
	}

	client.Post(t, "/auth/email/verify", verification).ExpectProblem(t, http.StatusTooManyRequests, "rate_limited")
	server.Anonymous().Post(t, "/auth/email/verify", verification).ExpectSuccess(t)
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()
	exhaustClientIPLimit(t, client)

	response := sendCodeRequest(t, client.WithHeader("X-Forwarded-For", "192.0.2.7"), signInAddress)

	response.ExpectProblem(t, http.StatusTooManyRequests, "rate_limited")
}

func TestForwardedAddressIdentifiesClientBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewServer(t, func(dependencies *wiring.Dependencies) {
		dependencies.Settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("2001:db8::/32")}
	}).Anonymous()
	limitedClient := proxy.WithHeader("X-Forwarded-For", "192.0.2.1")

	exhaustClientIPLimit(t, limitedClient)

	sendCodeRequest(t, limitedClient, signInAddress).ExpectProblem(t, http.StatusTooManyRequests, "rate_limited")
	sendCodeRequest(t, proxy.WithHeader("X-Forwarded-For", "192.0.2.2"), signInAddress).ExpectSuccess(t)
}

func TestMailOutageReturns503WithoutUsingUpCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Outbox.SetFailure(errors.New("connection refused"))

	for range 6 {
		sendCodeRequest(t, server.Anonymous(), signInAddress).ExpectProblem(t, http.StatusServiceUnavailable, "service_unavailable")
	}

	server.Outbox.SetFailure(nil)
	sendCodeRequest(t, server.Anonymous(), signInAddress).ExpectSuccess(t)
}

func TestCodeRequestStoresNeitherCodeNorAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, signInAddress)

	stored := apitest.QueryValue[[]byte](t, server, `
		SELECT address_hash || code_hash || (SELECT string_agg(key_hash, '') FROM sign_in_counters) FROM email_codes`)

	for _, secret := range []string{code, signInAddress} {
		apitest.ExpectEqual(t, "stores "+secret, false, strings.Contains(string(stored), secret))
	}
}
