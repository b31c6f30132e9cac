package apitest_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi"
	"dozen/server/internal/httpapi/contract"
)

func TestEveryResponseCarriesServerTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.JumpClock(1500 * time.Millisecond)

	for _, path := range []string{"/config", "/me", "/unknown"} {
		actual := server.Anonymous().Get(t, path).Header.Get("X-Server-Time")
		apitest.ExpectEqual(t, "X-Server-Time of "+path, "2027-03-01T12:00:01.500Z", actual)
	}
}

func TestUnknownRouteIsProblem(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).Anonymous().Get(t, "/unknown").ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestUnsupportedMethodIsProblem(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Anonymous().Delete(t, "/config")

	response.ExpectProblem(t, http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Anonymous().Patch(t, "/me", apitest.RawJSON("{"))

	response.ExpectProblem(t, http.StatusUnauthorized, "unauthenticated")
}

func TestMalformedJSONIsInvalid(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	for _, body := range []apitest.RawJSON{"", "{", "[]", "null", `"text"`, "{} {}", `{"a\u0000": 1}`} {
		member.Patch(t, "/me", body).ExpectProblem(t, http.StatusBadRequest, "invalid_request")
	}
}

func TestUndeclaredContentTypeIsInvalid(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	response := member.Send(t, http.MethodPatch, "/me", "text/plain", []byte(`{"androidApiLevel": 0}`))

	response.ExpectProblem(t, http.StatusBadRequest, "invalid_request")
}

func TestMissingRequiredFieldIsNamed(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Anonymous().Post(t, "/auth/email/verify", map[string]string{"email": "sam@example.com"})

	response.ExpectFieldError(t, "code", "required")
}

func TestFieldNameInOtherCaseIsNotBound(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	profile := apitest.Decode[contract.Member](t, member.Patch(t, "/me", map[string]string{"cOuntry": "France"}))

	apitest.ExpectEqual(t, "country", nil, profile.Country)
}

func TestJSONBodyOver64KBIsTooLarge(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	response := member.Patch(t, "/me", map[string]string{"displayName": strings.Repeat("a", 64<<10)})

	response.ExpectProblem(t, http.StatusRequestEntityTooLarge, "too_large")
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	for _, testCase := range []struct{ path, expectedField, expectedCode string }{
		{"/notifications?limit=0", "limit", "out_of_range"},
		{"/notifications?limit=101", "limit", "out_of_range"},
		{"/notifications?limit=many", "limit", "invalid"},
		{"/notifications?cursor=malformed", "cursor", "invalid"},
		{"/apps?query=a%00b", "query", "invalid_character"},
		{"/apps?query=%FF", "query", "invalid_character"},
		{"/apps/not-a-uuid", "id", "invalid"},
		{"/apps/%00", "id", "invalid_character"},
		{"/apps/%2500", "id", "invalid_character"},
	} {
		member.Get(t, testCase.path).ExpectFieldError(t, testCase.expectedField, testCase.expectedCode)
	}
}

func TestEmptyQueryParameterIsAbsent(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	member.Get(t, "/notifications?cursor=&limit=").ExpectSuccess(t)
}

// exhaustWriteBurst sends invalid writes, which count like valid ones and need no commit.
func exhaustWriteBurst(t *testing.T, member *apitest.Member) {
	t.Helper()
	for range httpapi.WriteBurst {
		member.Patch(t, "/me", nil).ExpectProblem(t, http.StatusBadRequest, "invalid_request")
	}
}

func TestWriteAfterBurstIsLimitedUntilRetryAfter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignIn(t, "sam@example.com")
	exhaustWriteBurst(t, member)

	response := member.Patch(t, "/me", contract.MemberUpdate{})

	response.ExpectProblem(t, http.StatusTooManyRequests, "rate_limited")
	apitest.ExpectEqual(t, "Retry-After", "1", response.Header.Get("Retry-After"))
	server.JumpClock(time.Second)
	member.Patch(t, "/me", contract.MemberUpdate{}).ExpectSuccess(t)
}

func TestWriteLimitAffectsNeitherReadsNorOtherMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	limited, other := server.SignIn(t, "sam@example.com"), server.SignIn(t, "kim@example.com")

	exhaustWriteBurst(t, limited)

	limited.Get(t, "/me").ExpectSuccess(t)
	other.Patch(t, "/me", contract.MemberUpdate{}).ExpectSuccess(t)
}

func TestLongJSONResponseDeclaresItsLength(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUp(t, "Mara")
	app := owner.RegisterApp(t, "Tide Notes")

	response := owner.Patch(t, "/apps/"+app.ID.String(), contract.AppUpdate{Description: new(strings.Repeat("🌊", 1000))})

	response.ExpectSuccess(t)
	apitest.ExpectEqual(t, "Content-Length", strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}
