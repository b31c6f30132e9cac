package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
)

// newLastSlotScenario is newProposalScenario where the proposal takes the 20th slot of the recipient's app.
func newLastSlotScenario(t *testing.T) handshakeScenario {
	t.Helper()
	scenario := newProposalScenario(t)
	addPendingTesters(t, scenario.server, scenario.recipient.App.ID, db.AssignmentOriginReplacement, 19)
	return scenario
}

// addOpenAssignments gives tester assignments on appCount new apps.
func addOpenAssignments(t *testing.T, server *apitest.Server, tester *apitest.Member, appCount int) {
	t.Helper()
	for _, owner := range server.SignUpDevelopers(t, appCount) {
		server.CreateAssignment(t, tester, owner.App.ID, db.AssignmentOriginInvite)
	}
}

func TestFullAppTakesNoProposalInEitherDirection(t *testing.T) {
	t.Parallel()
	scenario := newLastSlotScenario(t)

	scenario.proposer = scenario.server.SignUpDeveloper(t, "Ines", "Fern")

	scenario.expectRefusalsInBothDirections(t, "app_at_capacity", "own_app_at_capacity")
	apitest.ExpectEqual(t, "offerRefusalCode", new("app_at_capacity"),
		scenario.proposer.GetApp(t, scenario.recipient.App.ID).Detail.OfferRefusalCode)
}

func TestProposalThatFilledAnAppCanBeAccepted(t *testing.T) {
	t.Parallel()

	newLastSlotScenario(t).sendAcceptance(t).ExpectSuccess(t)
}

func TestDeclineFreesTheSlot(t *testing.T) {
	t.Parallel()
	scenario := newLastSlotScenario(t)

	scenario.recipient.AnswerHandshake(t, scenario.id, "decline").ExpectSuccess(t)

	apitest.ExpectEqual(t, "isAtCapacity", false, scenario.recipient.GetApp(t, scenario.recipient.App.ID).IsAtCapacity)
}

func TestExpiryFreesTheSlotWithoutAJob(t *testing.T) {
	t.Parallel()
	scenario := newLastSlotScenario(t)
	scenario.proposer = scenario.server.SignUpDeveloper(t, "Ines", "Fern")

	scenario.server.JumpClock(72 * time.Hour)

	scenario.sendProposal(t).ExpectSuccess(t)
}

func TestExternalTestersTakeNoSlot(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	addPendingTesters(t, scenario.server, scenario.recipient.App.ID, db.AssignmentOriginInvite, 20)

	scenario.sendProposal(t).ExpectSuccess(t)
}

func TestOnlyOneOfTwoConcurrentProposalsTakesTheLastSlot(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)
	addPendingTesters(t, scenario.server, scenario.recipient.App.ID, db.AssignmentOriginReplacement, 19)
	ines := scenario.server.SignUpDeveloper(t, "Ines", "Fern")

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return scenario.sendProposal(t) },
		func() *apitest.Response { return ines.SendProposal(t, ines.App.ID, scenario.recipient.App.ID) },
	)

	expectOneConflict(t, responses, "app_at_capacity")
}

func TestMemberHasAtMost20OutgoingProposalsAcrossApps(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)
	secondApp := scenario.proposer.RegisterApp(t, "Second")

	for _, other := range scenario.server.SignUpDevelopers(t, 20) {
		scenario.proposer.ProposeHandshake(t, secondApp.ID, other.App.ID)
	}

	scenario.sendProposal(t).ExpectProblem(t, http.StatusConflict, "proposal_limit_reached")
}

func TestMemberHasAtMost30OpenAssignments(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)
	addOpenAssignments(t, scenario.server, scenario.proposer.Member, 29)

	apitest.CompleteHandshake(t, scenario.proposer, scenario.server.SignUpDeveloper(t, "Ines", "Fern"))

	scenario.expectRefusalsInBothDirections(t, "assignment_limit_reached", "partner_assignment_limit_reached")
}
