package apitest

import (
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/httpapi/contract"
)

// CreateInvite returns POST /apps/{id}/invites.
func (m *Member) CreateInvite(t testing.TB, appID uuid.UUID) contract.Invite {
	t.Helper()
	return Decode[contract.Invite](t, m.Post(t, GetAppPath(appID)+"/invites", nil))
}

// SendInviteAcceptance sends POST /invites/{token}/accept.
func (m *Member) SendInviteAcceptance(t testing.TB, token string) *Response {
	t.Helper()
	return m.Post(t, "/invites/"+token+"/accept", nil)
}

// AcceptInvite is SendInviteAcceptance for a request that must succeed.
func (m *Member) AcceptInvite(t testing.TB, token string) contract.Assignment {
	t.Helper()
	return Decode[contract.Assignment](t, m.SendInviteAcceptance(t, token))
}
