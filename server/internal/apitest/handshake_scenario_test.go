package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

// handshakeScenario has two developers. Mara, who owns "Tide", proposes to Jonas, who owns "Ledger".
type handshakeScenario struct {
	server    *apitest.Server
	proposer  *apitest.Developer
	recipient *apitest.Developer
	// id is that of the proposal, once it is made.
	id uuid.UUID
}

func newHandshakeScenario(t *testing.T) handshakeScenario {
	t.Helper()
	server := apitest.NewServer(t)
	return handshakeScenario{
		server:    server,
		proposer:  server.SignUpDeveloper(t, "Mara", "Tide"),
		recipient: server.SignUpDeveloper(t, "Jonas", "Ledger"),
	}
}

// newProposalScenario is newHandshakeScenario after the proposal.
func newProposalScenario(t *testing.T) handshakeScenario {
	t.Helper()
	scenario := newHandshakeScenario(t)
	scenario.id = apitest.Decode[contract.Handshake](t, scenario.sendProposal(t)).ID
	return scenario
}

func (s handshakeScenario) sendProposal(t *testing.T) *apitest.Response {
	t.Helper()
	return s.proposer.SendProposal(t, s.proposer.App.ID, s.recipient.App.ID)
}

func (s handshakeScenario) sendReverseProposal(t *testing.T) *apitest.Response {
	t.Helper()
	return s.recipient.SendProposal(t, s.recipient.App.ID, s.proposer.App.ID)
}

func (s handshakeScenario) sendAcceptance(t *testing.T) *apitest.Response {
	t.Helper()
	return s.recipient.AnswerHandshake(t, s.id, "accept")
}

func (s handshakeScenario) expectState(t *testing.T, expected contract.HandshakeState) {
	t.Helper()
	apitest.ExpectEqual(t, "handshake state", expected, s.recipient.GetHandshake(t, s.id).State)
}

// expectRefusalsInBothDirections checks the code that each developer gets for proposing to the other.
func (s handshakeScenario) expectRefusalsInBothDirections(t *testing.T, proposerCode, recipientCode string) {
	t.Helper()
	s.sendProposal(t).ExpectProblem(t, http.StatusConflict, proposerCode)
	s.sendReverseProposal(t).ExpectProblem(t, http.StatusConflict, recipientCode)
}

// expectHandshakeNotification checks that member has exactly one notification
// of the given type, and that it names actor, their app and the handshake.
func (s handshakeScenario) expectHandshakeNotification(
	t *testing.T, member *apitest.Developer, notificationType notification.Type, actor *apitest.Developer,
) {
	t.Helper()
	subjects := pagination.MapItems(member.FindNotifications(t, notificationType), func(item contract.Notification) []string {
		return []string{*item.ActorName, *item.AppName, item.TargetID.String()}
	})
	apitest.ExpectEqual(t, string(notificationType), [][]string{{actor.DisplayName, actor.App.Name, s.id.String()}}, subjects)
}
