package playstore_test

import (
	"errors"
	"net/http"
	"slices"
	"strings"
	"testing"

	"dozen/server/internal/playstore"
	"dozen/server/internal/playstore/playstoretest"
)

const purchaseToken = "opaque.AO-J1Oz_token"

func getPurchase(t *testing.T, response playstoretest.Response) (playstore.Purchase, error) {
	t.Helper()
	server := playstoretest.NewPublisherServer(t)
	server.SetPurchaseResponse(purchaseToken, response)
	return server.Client.GetPurchase(t.Context(), purchaseToken)
}

func TestGetPurchaseReturnsEachState(t *testing.T) {
	t.Parallel()
	for _, state := range []playstore.State{playstore.StatePurchased, playstore.StatePending, playstore.StateCancelled} {
		expected := playstore.Purchase{State: state, ProductID: "credits_30", Quantity: 1, AccountID: "account"}

		actual, err := getPurchase(t, playstoretest.NewPurchaseResponse(expected))

		if err != nil || actual != expected {
			t.Errorf("expected %+v, actual %+v with error %v", expected, actual, err)
		}
	}
}

func TestGetPurchaseClassifiesStatusCodes(t *testing.T) {
	t.Parallel()
	testCases := map[int]error{
		http.StatusBadRequest:   playstore.ErrInvalidToken,
		http.StatusNotFound:     playstore.ErrInvalidToken,
		http.StatusGone:         playstore.ErrInvalidToken,
		http.StatusUnauthorized: playstore.ErrAccessDenied,
		http.StatusForbidden:    playstore.ErrAccessDenied,
	}
	for status, expected := range testCases {
		if _, err := getPurchase(t, playstoretest.NewErrorResponse(status)); !errors.Is(err, expected) {
			t.Errorf("status %d: expected %v, actual %v", status, expected, err)
		}
	}
}

func TestGetPurchaseLeavesThePurchaseUndecided(t *testing.T) {
	t.Parallel()
	testCases := map[string]playstoretest.Response{
		"status 409":        playstoretest.NewErrorResponse(http.StatusConflict),
		"status 429":        playstoretest.NewErrorResponse(http.StatusTooManyRequests),
		"status 503":        playstoretest.NewErrorResponse(http.StatusServiceUnavailable),
		"status 204":        {Status: http.StatusNoContent},
		"an empty body":     {Status: http.StatusOK},
		"an empty object":   {Status: http.StatusOK, Body: `{}`},
		"a null body":       {Status: http.StatusOK, Body: `null`},
		"no line item":      {Status: http.StatusOK, Body: `{"purchaseStateContext": {"purchaseState": "PURCHASED"}}`},
		"unspecified state": playstoretest.NewPurchaseResponse(playstore.Purchase{State: "PURCHASE_STATE_UNSPECIFIED"}),
	}
	for name, response := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			if _, err := getPurchase(t, response); err == nil || errors.Is(err, playstore.ErrInvalidToken) {
				t.Errorf("expected a retryable error, actual %v", err)
			}
		})
	}
}

func TestGetPurchaseOmitsTheTokenFromAConnectionError(t *testing.T) {
	t.Parallel()
	server := playstoretest.NewPublisherServer(t)
	server.Close()

	_, err := server.Client.GetPurchase(t.Context(), purchaseToken)

	if err == nil || strings.Contains(err.Error(), purchaseToken) {
		t.Errorf("expected an error without the token, actual %v", err)
	}
}

func TestListVoidedTokensReadsEveryPage(t *testing.T) {
	t.Parallel()
	server := playstoretest.NewPublisherServer(t)
	server.SetVoidedPage("", `{
		"tokenPagination": {"nextPageToken": "page-2"},
		"voidedPurchases": [{"purchaseToken": "first", "voidedTimeMillis": "1800000000000"}, {"purchaseToken": "second"}]
	}`)
	server.SetVoidedPage("page-2", `{"voidedPurchases": [{"purchaseToken": "third"}]}`)

	actual, err := server.Client.ListVoidedTokens(t.Context())

	if expected := []string{"first", "second", "third"}; err != nil || !slices.Equal(expected, actual) {
		t.Errorf("expected %v, actual %v with error %v", expected, actual, err)
	}
}

func TestListVoidedTokensFailsWhenALaterPageFails(t *testing.T) {
	t.Parallel()
	server := playstoretest.NewPublisherServer(t)
	server.SetVoidedPage("", `{"tokenPagination": {"nextPageToken": "missing"}, "voidedPurchases": [{"purchaseToken": "first"}]}`)

	if _, err := server.Client.ListVoidedTokens(t.Context()); err == nil {
		t.Error("expected an error")
	}
}
