package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func expectSignedOut(t *testing.T, client *apitest.Client) {
	t.Helper()
	client.Get(t, "/me").ExpectProblem(t, http.StatusUnauthorized, "unauthenticated")
}

func getLastActiveAt(t *testing.T, server *apitest.Server, member *apitest.Member) time.Time {
	t.Helper()
	return apitest.QueryValue[time.Time](t, server, "SELECT last_active_at FROM members WHERE id = $1", member.ID)
}

func signUpSuspendedMember(t *testing.T, server *apitest.Server) *apitest.Member {
	t.Helper()
	member := server.SignUp(t, "Mara")
	server.ExecuteSQL(t, "UPDATE members SET status = 'suspended', suspension_reason = 'Spam' WHERE id = $1", member.ID)
	return member
}

func TestRequestWithoutBearerTokenIsUnauthenticated(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	for _, authorization := range []string{"", "Bearer", "Bearer malformed", "Basic c2FtOnNhbQ=="} {
		expectSignedOut(t, client.WithHeader("Authorization", authorization))
	}
}

func TestTokenWithoutServerSignatureIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	claims := jwt.MapClaims{}
	if _, _, err := jwt.NewParser().ParseUnverified(server.SignUp(t, "Mara").Token, claims); err != nil {
		t.Fatal(err)
	}

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("the secret of some other deployment"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		if err != nil {
			t.Fatal(err)
		}
		expectSignedOut(t, server.Anonymous().WithToken(token))
	}
}

func TestSignOutRevokesOnlyThatAuthSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstPhone := server.SignUp(t, "Mara")
	secondPhone := server.SignIn(t, firstPhone.Email)

	firstPhone.Post(t, "/auth/sign-out", nil).ExpectSuccess(t)

	expectSignedOut(t, firstPhone.Client)
	secondPhone.Get(t, "/me").ExpectSuccess(t)
}

func TestAuthSessionExpiresAfterNinetyUnusedDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	server.JumpClock(90 * apitest.Day)

	expectSignedOut(t, member.Client)
}

func TestUseExtendsAuthSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	for range 2 {
		server.JumpClock(90*apitest.Day - time.Second)
		member.InBackground().Get(t, "/me").ExpectSuccess(t)
	}
}

func TestAuthSessionIsExtendedAtMostDaily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	server.JumpClock(apitest.Day - time.Second)
	member.GetProfile(t)

	expiresAt := apitest.QueryValue[time.Time](t, server, "SELECT expires_at FROM auth_sessions")
	apitest.ExpectEqual(t, "expires_at", apitest.StartTime.Add(90*apitest.Day), expiresAt)
}

func TestForegroundRequestUpdatesLastActiveAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	server.JumpClock(time.Hour)
	member.GetProfile(t)

	apitest.ExpectEqual(t, "last_active_at", server.Now(), getLastActiveAt(t, server, member))
}

func TestBackgroundRequestKeepsLastActiveAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	server.JumpClock(time.Hour)
	member.InBackground().Get(t, "/me").ExpectSuccess(t)

	apitest.ExpectEqual(t, "last_active_at", apitest.StartTime, getLastActiveAt(t, server, member))
}

func TestRecentlySeenMemberIsAuthenticatedWithOneStatement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	server.JumpClock(time.Minute)
	statementCount := server.CountStatements(func() { member.GetProfile(t) })

	apitest.ExpectEqual(t, "statements for authentication and the profile", 2, statementCount)
}

func TestSuspendedMemberIsForbidden(t *testing.T) {
	t.Parallel()
	member := signUpSuspendedMember(t, apitest.NewServer(t))

	response := member.Patch(t, "/me", contract.MemberUpdate{DisplayName: new("Other")})

	response.ExpectProblem(t, http.StatusForbidden, "member_suspended")
}

func TestSuspendedMemberCanSignInAndReadReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := signUpSuspendedMember(t, server)

	profile := server.SignIn(t, member.Email).GetProfile(t)

	apitest.ExpectEqual(t, "status", contract.MemberStatusSuspended, profile.Status)
	apitest.ExpectEqual(t, "suspensionReason", new("Spam"), profile.SuspensionReason)
}

func TestSuspendedMemberCanSignOut(t *testing.T) {
	t.Parallel()
	member := signUpSuspendedMember(t, apitest.NewServer(t))

	member.Post(t, "/auth/sign-out", nil).ExpectSuccess(t)

	expectSignedOut(t, member.Client)
}

func TestNewMemberWithSuspendedAddressStartsSuspended(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(t, "sam@example.com")
	server.ExecuteSQL(t, "INSERT INTO suspended_addresses SELECT address_hash FROM email_codes")

	profile := server.SignIn(t, "sam@example.com").GetProfile(t)

	apitest.ExpectEqual(t, "status", contract.MemberStatusSuspended, profile.Status)
}

func TestCleanupDeletesOnlyExpiredSignInRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignUp(t, "Expired")
	server.RequestCode(t, "expired@example.com")
	server.JumpClock(90 * apitest.Day)
	current := server.SignUp(t, "Current")
	currentCode := server.RequestCode(t, "current@example.com")

	if err := server.Services.Account.DeleteExpiredRows(t.Context()); err != nil {
		t.Fatal(err)
	}

	for _, table := range []string{"auth_sessions", "email_codes", "sign_in_counters"} {
		expiredCount := apitest.QueryValue[int](t, server, "SELECT count(*) FROM "+table+" WHERE expires_at <= $1", server.Now())
		apitest.ExpectEqual(t, "expired rows in "+table, 0, expiredCount)
	}
	current.Get(t, "/me").ExpectSuccess(t)
	server.VerifyCode(t, "current@example.com", currentCode).ExpectSuccess(t)
}
