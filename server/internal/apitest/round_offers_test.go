package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

// listRoundOfferIDs requests a page of one ended assignment.
func listRoundOfferIDs(t *testing.T, tester *apitest.Member) []uuid.UUID {
	t.Helper()
	page := apitest.Decode[contract.AssignmentPage](t, tester.Get(t, "/assignments?scope=ended&limit=1"))
	if page.RoundOffers == nil {
		return nil
	}
	return pagination.MapItems(*page.RoundOffers, func(offer contract.Assignment) uuid.UUID { return offer.ID })
}

func declineRound(t *testing.T, test apitest.AppTest) {
	t.Helper()
	test.Tester.Delete(t, "/assignments/"+test.ID.String()+"/next-round").ExpectSuccess(t)
}

func TestRoundOfferBeyondTheFirstPageIsListedWithIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.StartRound(t)
	server.JumpClock(time.Minute)
	other := server.SignUpDeveloper(t, "Mara", "Ledger")
	test.Tester.LeaveAssignment(t, test.Tester.AcceptInvite(t, other.CreateInvite(t, other.App.ID).Token).ID)

	apitest.ExpectEqual(t, "roundOffers", []uuid.UUID{test.ID}, listRoundOfferIDs(t, test.Tester))
}

func TestDeclinedRoundIsNoLongerOffered(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.StartRound(t)

	declineRound(t, test)
	declineRound(t, test)

	apitest.ExpectEqual(t, "roundOffers", nil, listRoundOfferIDs(t, test.Tester))
	test.SendRoundAcceptance(t).ExpectProblem(t, http.StatusConflict, "round_not_offered")
}

func TestDecliningBeforeTheOfferChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	declineRound(t, test)

	test.StartRound(t)

	expectFollowUp(t, test, contract.FollowUpNewRoundOffered)
}

func TestRoundIsNotOfferedAcrossABlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.Tester.Block(t, test.Owner)

	test.StartRound(t)

	apitest.ExpectEqual(t, "roundOffers", nil, listRoundOfferIDs(t, test.Tester))
}

func TestTesterWhoDeclinedIsAskedToStayOptedInUntilGoogleAnswers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.StartRound(t)

	declineRound(t, test)
	expectFollowUp(t, test, contract.FollowUpStayOptedIn)

	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)
	expectFollowUp(t, test, contract.FollowUpReleased)
}
