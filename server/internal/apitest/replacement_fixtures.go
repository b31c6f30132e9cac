package apitest

import (
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/httpapi/contract"
)

// ListOffers returns GET /replacement-offers.
func (m *Member) ListOffers(t testing.TB) []contract.ReplacementOffer {
	t.Helper()
	return Decode[contract.ReplacementOfferPage](t, m.Get(t, "/replacement-offers")).Items
}

// GetOnlyOffer stops the test unless the member has exactly one offer.
func (m *Member) GetOnlyOffer(t testing.TB) contract.ReplacementOffer {
	t.Helper()
	offers := m.ListOffers(t)
	if len(offers) != 1 {
		t.Fatalf("offer count is %d, expected 1", len(offers))
	}
	return offers[0]
}

// AnswerOffer sends POST /replacement-offers/{id}/{answer}, where answer is accept or decline.
func (m *Member) AnswerOffer(t testing.TB, offerID uuid.UUID, answer string) *Response {
	t.Helper()
	return m.Post(t, "/replacement-offers/"+offerID.String()+"/"+answer, nil)
}

// AcceptOnlyOffer accepts the offer that GetOnlyOffer returns.
func (m *Member) AcceptOnlyOffer(t testing.TB) contract.Assignment {
	t.Helper()
	return Decode[contract.Assignment](t, m.AnswerOffer(t, m.GetOnlyOffer(t).ID, "accept"))
}

// ListRequests returns the replacement requests of the test's app, newest first.
func (test AppTest) ListRequests(t testing.TB) []contract.ReplacementRequest {
	t.Helper()
	response := test.Owner.Get(t, GetAppPath(test.App.ID)+"/replacement-requests")
	return Decode[contract.ReplacementRequestPage](t, response).Items
}

// GetOnlyRequest stops the test unless the app has exactly one replacement request.
func (test AppTest) GetOnlyRequest(t testing.TB) contract.ReplacementRequest {
	t.Helper()
	requests := test.ListRequests(t)
	if len(requests) != 1 {
		t.Fatalf("replacement request count is %d, expected 1", len(requests))
	}
	return requests[0]
}
