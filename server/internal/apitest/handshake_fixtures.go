package apitest

import (
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/httpapi/contract"
)

// Partner is a developer with an accepted handshake.
type Partner struct {
	*Developer

	HandshakeID uuid.UUID
	// AssignmentID is this member's assignment on the other partner's app.
	AssignmentID uuid.UUID
}

// CreatePartners returns Mara, who owns "Tide", and Jonas, who owns "Ledger".
// Each has a pending_optin assignment on the other's app.
func (s *Server) CreatePartners(t testing.TB) (mara, jonas *Partner) {
	t.Helper()
	return CompleteHandshake(t, s.SignUpDeveloper(t, "Mara", "Tide"), s.SignUpDeveloper(t, "Jonas", "Ledger"))
}

// CompleteHandshake lets proposer propose and recipient accept, and returns them in that order.
func CompleteHandshake(t testing.TB, proposer, recipient *Developer) (*Partner, *Partner) {
	t.Helper()
	id := proposer.ProposeHandshake(t, proposer.App.ID, recipient.App.ID).ID
	accepted := recipient.AcceptHandshake(t, id)
	return &Partner{Developer: proposer, HandshakeID: id, AssignmentID: *proposer.GetHandshake(t, id).AssignmentID},
		&Partner{Developer: recipient, HandshakeID: id, AssignmentID: *accepted.AssignmentID}
}

// SendProposal sends POST /handshakes.
func (m *Member) SendProposal(t testing.TB, fromAppID, toAppID uuid.UUID) *Response {
	t.Helper()
	return m.Post(t, "/handshakes", contract.HandshakeProposal{FromAppID: fromAppID, ToAppID: toAppID})
}

// ProposeHandshake is SendProposal for a proposal that must succeed.
func (m *Member) ProposeHandshake(t testing.TB, fromAppID, toAppID uuid.UUID) contract.Handshake {
	t.Helper()
	return Decode[contract.Handshake](t, m.SendProposal(t, fromAppID, toAppID))
}

// AnswerHandshake sends POST /handshakes/{id}/{answer}, where answer is accept, decline or cancel.
func (m *Member) AnswerHandshake(t testing.TB, handshakeID uuid.UUID, answer string) *Response {
	t.Helper()
	return m.Post(t, "/handshakes/"+handshakeID.String()+"/"+answer, nil)
}

// AcceptHandshake is AnswerHandshake for an accept that must succeed.
func (m *Member) AcceptHandshake(t testing.TB, handshakeID uuid.UUID) contract.Handshake {
	t.Helper()
	return Decode[contract.Handshake](t, m.AnswerHandshake(t, handshakeID, "accept"))
}

// GetHandshake returns GET /handshakes/{id}.
func (m *Member) GetHandshake(t testing.TB, handshakeID uuid.UUID) contract.Handshake {
	t.Helper()
	return Decode[contract.Handshake](t, m.Get(t, "/handshakes/"+handshakeID.String()))
}
