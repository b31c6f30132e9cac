package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestAcceptCreatesTwoPendingAssignments(t *testing.T) {
	t.Parallel()
	mara, jonas := apitest.NewServer(t).CreatePartners(t)

	for tester, owner := range map[*apitest.Partner]*apitest.Partner{mara: jonas, jonas: mara} {
		assignment := tester.GetAssignment(t, tester.AssignmentID)
		apitest.ExpectEqual(t, "appId", owner.App.ID, assignment.AppID)
		apitest.ExpectEqual(t, "state", contract.AssignmentStatePendingOptin, assignment.State)
	}
}

func TestAcceptShowsBothOptInLinks(t *testing.T) {
	t.Parallel()
	mara, jonas := apitest.NewServer(t).CreatePartners(t)

	handshake := mara.GetHandshake(t, mara.HandshakeID)

	apitest.ExpectEqual(t, "ownAppOptInUrl", &mara.App.Settings.OptInURL, handshake.OwnAppOptInURL)
	apitest.ExpectEqual(t, "partnerAppOptInUrl", &jonas.App.Settings.OptInURL, handshake.PartnerAppOptInURL)
}

func TestConcurrentAcceptsReturnTheSameResult(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	accept := func() *apitest.Response { return scenario.sendAcceptance(t) }

	responses := apitest.SendConcurrently(accept, accept)

	apitest.ExpectEqual(t, "handshake",
		apitest.Decode[contract.Handshake](t, responses[0]), apitest.Decode[contract.Handshake](t, responses[1]))
	apitest.ExpectEqual(t, "assignments", 2, apitest.QueryValue[int](t, scenario.server, "SELECT count(*) FROM assignments"))
	scenario.expectHandshakeNotification(t, scenario.proposer, notification.TypeHandshakeAccepted, scenario.recipient)
}

func TestOnlyOneOfAConcurrentAcceptAndCancelSucceeds(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return scenario.sendAcceptance(t) },
		func() *apitest.Response { return scenario.proposer.AnswerHandshake(t, scenario.id, "cancel") },
	)

	expectOneConflict(t, responses, "handshake_not_proposed")
}

func TestAcceptIsPublishedToTheProposer(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	client := scenario.server.StartLive(t).Connect(t, scenario.proposer.Member)

	scenario.sendAcceptance(t).ExpectSuccess(t)

	client.WaitForTopic(t, notification.TopicAssignments)
	client.WaitForTopic(t, notification.TopicHandshakes)
}

func TestEachAnswerBelongsToOneMember(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	outsider := scenario.server.SignUp(t, "Ines")

	for _, response := range []*apitest.Response{
		scenario.proposer.AnswerHandshake(t, scenario.id, "accept"),
		scenario.proposer.AnswerHandshake(t, scenario.id, "decline"),
		scenario.recipient.AnswerHandshake(t, scenario.id, "cancel"),
		outsider.AnswerHandshake(t, scenario.id, "accept"),
		outsider.Get(t, "/handshakes/"+scenario.id.String()),
	} {
		response.ExpectProblem(t, http.StatusNotFound, "not_found")
	}
}

func TestAcceptNeedsTheRecipientsConsent(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	scenario.recipient.UpdateProfile(t, contract.MemberUpdate{InstallCheckConsent: new(false)})

	scenario.sendAcceptance(t).ExpectProblem(t, http.StatusConflict, "consent_required")
}

func TestAcceptNeedsTheProposerToStillConsent(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	scenario.proposer.UpdateProfile(t, contract.MemberUpdate{InstallCheckConsent: new(false)})

	scenario.sendAcceptance(t).ExpectProblem(t, http.StatusConflict, "partner_consent_required")
}

func TestAcceptChecksConditionsAgainAndCreatesNothing(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	scenario.recipient.SetRequirements(t, contract.AppRequirements{Countries: []string{"US"}})
	scenario.proposer.UpdateProfile(t, contract.MemberUpdate{Country: new("FR")})

	scenario.sendAcceptance(t).ExpectProblem(t, http.StatusConflict, "partner_country_mismatch")

	scenario.expectState(t, contract.HandshakeStateProposed)
	apitest.ExpectEqual(t, "assignments", 0, apitest.QueryValue[int](t, scenario.server, "SELECT count(*) FROM assignments"))
}

func TestAcceptLinksTheRecipientsInviteAssignment(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)
	invitedID := scenario.server.CreateAssignment(t, scenario.recipient.Member, scenario.proposer.App.ID, db.AssignmentOriginInvite)

	_, jonas := apitest.CompleteHandshake(t, scenario.proposer, scenario.recipient)

	apitest.ExpectEqual(t, "assignmentId", invitedID, jonas.AssignmentID)
	apitest.ExpectEqual(t, "external", false, jonas.GetAssignment(t, invitedID).External)
}

func TestDeclineNotifiesTheProposerOnce(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	for range 2 {
		scenario.recipient.AnswerHandshake(t, scenario.id, "decline").ExpectSuccess(t)
	}

	scenario.expectState(t, contract.HandshakeStateDeclined)
	scenario.expectHandshakeNotification(t, scenario.proposer, notification.TypeHandshakeDeclined, scenario.recipient)
}

func TestCancelledProposalCannotBeAccepted(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	scenario.proposer.AnswerHandshake(t, scenario.id, "cancel").ExpectSuccess(t)

	scenario.expectState(t, contract.HandshakeStateCancelled)
	scenario.sendAcceptance(t).ExpectProblem(t, http.StatusConflict, "handshake_not_proposed")
}

func TestProposalExpiresAt72HoursWithoutAJob(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	scenario.server.JumpClock(72*time.Hour - time.Microsecond)
	scenario.expectState(t, contract.HandshakeStateProposed)

	scenario.server.JumpClock(time.Microsecond)
	scenario.expectState(t, contract.HandshakeStateExpired)
	scenario.sendAcceptance(t).ExpectProblem(t, http.StatusConflict, "handshake_expired")
}

func TestExpiredProposalCanBeMadeAgainWithoutAJob(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	scenario.server.JumpClock(72 * time.Hour)

	scenario.sendProposal(t).ExpectSuccess(t)
}

func TestExpiryNotifiesTheProposerOnce(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	scenario.server.JumpClock(72 * time.Hour)
	scenario.server.AdvanceClock(t, 2*time.Hour)

	scenario.expectHandshakeNotification(t, scenario.proposer, notification.TypeHandshakeExpired, scenario.recipient)
}

func TestSuspensionCancelsProposals(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	suspendInExchange(t, scenario.server, scenario.proposer.ID)

	scenario.expectState(t, contract.HandshakeStateCancelled)
}

func TestBlockedProposalCannotBeAccepted(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	insertBlock(t, scenario.server, scenario.proposer.ID, scenario.recipient.ID)

	scenario.sendAcceptance(t).ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestCancellingProposalsBetweenTwoMembersKeepsTheOthers(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	server, mara := scenario.server, scenario.proposer
	other := mara.ProposeHandshake(t, mara.App.ID, server.SignUpDeveloper(t, "Ines", "Fern").App.ID)

	server.RunTransaction(t, func(tx *database.Tx) error {
		return exchange.CancelProposalsBetween(t.Context(), tx, server.Now(), mara.ID, scenario.recipient.ID)
	})

	scenario.expectState(t, contract.HandshakeStateCancelled)
	apitest.ExpectEqual(t, "other state", contract.HandshakeStateProposed, mara.GetHandshake(t, other.ID).State)
}
