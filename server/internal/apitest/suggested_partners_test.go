package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
)

func getSuggestedPartners(t *testing.T, owner *apitest.Developer) contract.SuggestedPartners {
	t.Helper()
	return apitest.Decode[contract.SuggestedPartners](t, owner.Get(t, apitest.GetAppPath(owner.App.ID)+"/suggested-partners"))
}

func expectSuggestedApps(t *testing.T, owner *apitest.Developer, expectedNames ...string) {
	t.Helper()
	actualNames := getAppNames(getSuggestedPartners(t, owner).Items)
	apitest.ExpectEqual(t, "apps suggested for "+owner.App.Name, append([]string{}, expectedNames...), actualNames)
}

func TestSuggestionsOrderByPresenceCompletionRateAndProposals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signUpWithRate := func(appName string, completedOfTen int) *apitest.Developer {
		developer := server.SignUpDeveloper(t, "Owner", appName)
		server.ExecuteSQL(t, "UPDATE members SET completed_test_count = $2, ended_test_count = 10 WHERE id = $1", developer.ID, completedOfTen)
		return developer
	}
	absent := signUpWithRate("Not seen for 48 hours", 10)
	server.JumpClock(48 * time.Hour)
	signUpWithRate("20%", 2)
	server.SignUpDeveloper(t, "Owner", "New member")
	busy := signUpWithRate("90% with a proposal", 9)
	busy.ProposeHandshake(t, busy.App.ID, absent.App.ID)
	signUpWithRate("90%", 9)

	expectSuggestedApps(t, server.SignUpDeveloper(t, "Mara", "Tide"),
		"90%", "90% with a proposal", "New member", "20%", "Not seen for 48 hours")
}

func TestPairIsNotSuggestedToEitherSide(t *testing.T) {
	t.Parallel()
	for reason, arrange := range map[string]func(t *testing.T, scenario handshakeScenario){
		"country mismatch": func(t *testing.T, scenario handshakeScenario) {
			t.Helper()
			scenario.recipient.SetRequirements(t, contract.AppRequirements{Countries: []string{"US"}})
			scenario.proposer.UpdateProfile(t, contract.MemberUpdate{Country: new("FR")})
		},
		"Android version mismatch": func(t *testing.T, scenario handshakeScenario) {
			t.Helper()
			scenario.recipient.SetRequirements(t, contract.AppRequirements{MinAPILevel: new(29)})
			scenario.proposer.UpdateProfile(t, contract.MemberUpdate{AndroidAPILevel: new(28)})
		},
		"unanswered proposal": func(t *testing.T, scenario handshakeScenario) {
			t.Helper()
			scenario.sendProposal(t).ExpectSuccess(t)
		},
		"accepted handshake": func(t *testing.T, scenario handshakeScenario) {
			t.Helper()
			apitest.CompleteHandshake(t, scenario.proposer, scenario.recipient)
		},
		"penalized drop": func(t *testing.T, scenario handshakeScenario) {
			t.Helper()
			scenario.proposer.LeaveAssignment(t, startTesting(t, scenario.server, scenario.proposer.Member, scenario.recipient.App.ID))
		},
		"16 open assignments": func(t *testing.T, scenario handshakeScenario) {
			t.Helper()
			addPendingTesters(t, scenario.server, scenario.recipient.App.ID, db.AssignmentOriginInvite, 16)
		},
		"archived app": func(t *testing.T, scenario handshakeScenario) {
			t.Helper()
			scenario.recipient.ArchiveApp(t, scenario.recipient.App.ID)
		},
	} {
		t.Run(reason, func(t *testing.T) {
			t.Parallel()
			scenario := newHandshakeScenario(t)

			arrange(t, scenario)

			expectSuggestedApps(t, scenario.proposer)
			expectSuggestedApps(t, scenario.recipient)
		})
	}
}

func TestAppThatRecentlyDeclinedIsNotSuggested(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	scenario.recipient.AnswerHandshake(t, scenario.id, "decline").ExpectSuccess(t)

	expectSuggestedApps(t, scenario.proposer)
	scenario.server.JumpClock(72 * time.Hour)
	expectSuggestedApps(t, scenario.proposer, "Ledger")
}

func TestOwnerNotSeenFor7DaysIsNotSuggested(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	scenario.server.JumpClock(7 * apitest.Day)

	expectSuggestedApps(t, scenario.proposer)
}

func TestOnlyOneAppPerMemberIsSuggested(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)

	scenario.recipient.RegisterApp(t, "Second")

	expectSuggestedApps(t, scenario.proposer, "Ledger")
}

func TestSuggestionsStateTheMembersCommitments(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, _ := server.CreatePartners(t)

	for _, other := range server.SignUpDevelopers(t, 2) {
		mara.ProposeHandshake(t, mara.App.ID, other.App.ID)
	}

	apitest.ExpectEqual(t, "suggestions", contract.SuggestedPartners{
		Items: []contract.App{}, MissingTesterCount: 15, ProposalAllowance: 17, OpenAssignmentCount: 1, PendingProposalCount: 2,
	}, getSuggestedPartners(t, mara.Developer))
}
