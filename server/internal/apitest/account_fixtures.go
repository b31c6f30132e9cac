package apitest

import (
	"fmt"
	"regexp"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/httpapi/contract"
)

var emailCodePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Member is a client with one auth session, and so one phone, of a member.
type Member struct {
	*Client

	ID          uuid.UUID
	Email       string
	DisplayName string
	Token       string
}

// SignUp creates a member who has set up a profile, accepted the terms and
// consented to installed checks. The member's time zone is UTC.
func (s *Server) SignUp(t testing.TB, displayName string) *Member {
	t.Helper()
	member := s.SignIn(t, fmt.Sprintf("member%d@example.com", s.clientCount.Add(1)))
	member.DisplayName = member.UpdateProfile(t, contract.MemberUpdate{
		DisplayName:         &displayName,
		TermsAccepted:       new(true),
		InstallCheckConsent: new(true),
	}).DisplayName
	return member
}

// SignUpModerator is SignUp for a member with the moderator role.
func (s *Server) SignUpModerator(t testing.TB, displayName string) *Member {
	t.Helper()
	member := s.SignUp(t, displayName)
	s.ExecuteSQL(t, "UPDATE members SET is_moderator = true WHERE id = $1", member.ID)
	return member
}

// SignIn signs in with an email code. For a known address it simulates another phone.
func (s *Server) SignIn(t testing.TB, address string) *Member {
	t.Helper()
	code := s.RequestCode(t, address)
	result := Decode[contract.SignInResult](t, s.VerifyCode(t, address, code))
	return &Member{
		Client:      s.Anonymous().WithToken(result.Token),
		ID:          result.Member.ID,
		Email:       result.Member.Email,
		DisplayName: result.Member.DisplayName,
		Token:       result.Token,
	}
}

// RequestCode requests a sign-in code and returns it.
func (s *Server) RequestCode(t testing.TB, address string) string {
	t.Helper()
	s.Anonymous().Post(t, "/auth/email/request", contract.EmailCodeRequest{Email: address}).ExpectSuccess(t)
	return s.GetLatestCode(t, address)
}

// VerifyCode sends a sign-in code.
func (s *Server) VerifyCode(t testing.TB, address, code string) *Response {
	t.Helper()
	return s.Anonymous().Post(t, "/auth/email/verify", contract.EmailCodeVerification{Email: address, Code: code})
}

// GetLatestCode returns the code in the latest email to address.
func (s *Server) GetLatestCode(t testing.TB, address string) string {
	t.Helper()
	messages := s.Outbox.ListMessages(address)
	if len(messages) == 0 {
		t.Fatalf("no email was sent to %q", address)
	}
	return emailCodePattern.FindString(messages[0].Text)
}

// GetProfile returns GET /me.
func (m *Member) GetProfile(t testing.TB) contract.Member {
	t.Helper()
	return Decode[contract.Member](t, m.Get(t, "/me"))
}

// UpdateProfile returns PATCH /me.
func (m *Member) UpdateProfile(t testing.TB, update contract.MemberUpdate) contract.Member {
	t.Helper()
	return Decode[contract.Member](t, m.Patch(t, "/me", update))
}

// SignUpMembers returns count members without an app, named "Member 1" and so on.
func (s *Server) SignUpMembers(t testing.TB, count int) []*Member {
	t.Helper()
	members := make([]*Member, count)
	for index := range members {
		members[index] = s.SignUp(t, fmt.Sprintf("Member %d", index+1))
	}
	return members
}
