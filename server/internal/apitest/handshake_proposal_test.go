package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestRecipientSeesProposalFromTheirSide(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	mara, jonas := scenario.proposer, scenario.recipient

	apitest.ExpectEqual(t, "handshake", contract.Handshake{
		ID:           scenario.id,
		FromMemberID: mara.ID,
		ToMemberID:   jonas.ID,
		FromAppID:    mara.App.ID,
		ToAppID:      jonas.App.ID,
		State:        contract.HandshakeStateProposed,
		IsIncoming:   true,
		Partner:      mara.App.Owner,
		OwnApp:       contract.AppSummary{ID: jonas.App.ID, Name: "Ledger", PackageID: jonas.App.PackageID, Status: "recruiting"},
		PartnerApp:   contract.AppSummary{ID: mara.App.ID, Name: "Tide", PackageID: mara.App.PackageID, Status: "recruiting"},
		ExpiresAt:    apitest.StartTime.Add(72 * time.Hour),
		CreatedAt:    apitest.StartTime,
	}, jonas.GetHandshake(t, scenario.id))
}

func TestProposalNotifiesTheRecipient(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	scenario.expectHandshakeNotification(t, scenario.recipient, notification.TypeHandshakeReceived, scenario.proposer)
}

func TestProposalBetweenOwnAppsIsRefused(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")

	mara.SendProposal(t, mara.App.ID, mara.RegisterApp(t, "Second").ID).ExpectProblem(t, http.StatusConflict, "own_app")
}

func TestProposalToUnknownAppIsNotFound(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")

	mara.SendProposal(t, mara.App.ID, uuid.New()).ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestProposalNeedsBothAppsLive(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	scenario.recipient.ArchiveApp(t, scenario.recipient.App.ID)

	scenario.expectRefusalsInBothDirections(t, "app_not_live", "own_app_not_live")
}

func TestProposalNeedsOnlyTheProposersConsent(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	scenario.proposer.UpdateProfile(t, contract.MemberUpdate{InstallCheckConsent: new(false)})

	scenario.sendProposal(t).ExpectProblem(t, http.StatusConflict, "consent_required")
	scenario.sendReverseProposal(t).ExpectSuccess(t)
}

func TestSecondProposalInEitherDirectionNamesTheFirst(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	for _, response := range []*apitest.Response{scenario.sendProposal(t), scenario.sendReverseProposal(t)} {
		problem := response.ExpectProblem(t, http.StatusConflict, "handshake_exists")
		apitest.ExpectEqual(t, "handshakeId", &scenario.id, problem.HandshakeID)
	}
}

func TestConcurrentProposalsInBothDirectionsCreateOneHandshake(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return scenario.sendProposal(t) },
		func() *apitest.Response { return scenario.sendReverseProposal(t) },
	)

	expectOneConflict(t, responses, "handshake_exists")
}

func TestProposerWaits72HoursAfterADecline(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	scenario.server.JumpClock(time.Hour)
	scenario.recipient.AnswerHandshake(t, scenario.id, "decline").ExpectSuccess(t)

	scenario.server.JumpClock(72*time.Hour - time.Second)
	scenario.sendProposal(t).ExpectProblem(t, http.StatusConflict, "recently_declined")
	scenario.server.JumpClock(time.Second)
	scenario.sendProposal(t).ExpectSuccess(t)
}

func TestMemberWhoDeclinedCanProposeAtOnce(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	scenario.recipient.AnswerHandshake(t, scenario.id, "decline").ExpectSuccess(t)

	scenario.sendReverseProposal(t).ExpectSuccess(t)
}

func TestProposerMustNotAlreadyTestTheOtherApp(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	scenario.server.CreateAssignment(t, scenario.proposer.Member, scenario.recipient.App.ID, db.AssignmentOriginInvite)

	scenario.sendProposal(t).ExpectProblem(t, http.StatusConflict, "already_testing")
}

func TestRecipientMustNotAlreadyTestThroughAHandshake(t *testing.T) {
	t.Parallel()
	mara, jonas := apitest.NewServer(t).CreatePartners(t)

	response := mara.SendProposal(t, mara.App.ID, jonas.RegisterApp(t, "Second").ID)

	response.ExpectProblem(t, http.StatusConflict, "partner_already_testing")
}

func TestPenalizedDropRefusesAnotherHandshake(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	assignmentID := startTesting(t, scenario.server, scenario.proposer.Member, scenario.recipient.App.ID)
	scenario.proposer.LeaveAssignment(t, assignmentID)

	scenario.expectRefusalsInBothDirections(t, "previously_dropped", "partner_previously_dropped")
}

func TestCountryMismatchTellsBothWhy(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	scenario.recipient.SetRequirements(t, contract.AppRequirements{Countries: []string{"US"}})
	scenario.proposer.UpdateProfile(t, contract.MemberUpdate{Country: new("FR")})

	scenario.expectRefusalsInBothDirections(t, "country_mismatch", "partner_country_mismatch")
}

func TestAndroidVersionMismatchTellsBothWhy(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	scenario.recipient.SetRequirements(t, contract.AppRequirements{MinAPILevel: new(29)})
	scenario.proposer.UpdateProfile(t, contract.MemberUpdate{AndroidAPILevel: new(28)})

	scenario.expectRefusalsInBothDirections(t, "android_version_mismatch", "partner_android_version_mismatch")
}

func TestMetOrUnknownRequirementsDoNotBlock(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)
	requirements := contract.AppRequirements{Countries: []string{"US"}, MinAPILevel: new(29)}
	scenario.proposer.SetRequirements(t, requirements)
	scenario.recipient.SetRequirements(t, requirements)

	scenario.proposer.UpdateProfile(t, contract.MemberUpdate{Country: new("US"), AndroidAPILevel: new(29)})

	expectSuggestedApps(t, scenario.proposer, "Ledger")
	scenario.sendProposal(t).ExpectSuccess(t)
}

func TestBatchRefusesEachProposalByItself(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	mara, unknownAppID := scenario.proposer, uuid.New()
	ines := scenario.server.SignUpDeveloper(t, "Ines", "Fern")
	batch := contract.HandshakeBatch{FromAppID: mara.App.ID, ToAppIds: []uuid.UUID{scenario.recipient.App.ID, unknownAppID, ines.App.ID}}

	result := apitest.Decode[contract.HandshakeBatchResult](t, mara.Post(t, "/handshakes/batch", batch))

	apitest.ExpectEqual(t, "items", []contract.HandshakeBatchItem{
		{ToAppID: scenario.recipient.App.ID, RefusalCode: new("handshake_exists")},
		{ToAppID: unknownAppID, RefusalCode: new("not_found")},
		{ToAppID: ines.App.ID, HandshakeID: ines.GetApp(t, mara.App.ID).Detail.HandshakeID},
	}, result.Items)
}
