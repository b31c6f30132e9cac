package playstoretest

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"google.golang.org/api/option"

	"dozen/server/internal/playstore"
)

const (
	packageName   = "com.example.dozen"
	purchasesPath = "/androidpublisher/v3/applications/" + packageName + "/purchases"
)

// Response is an HTTP response of a PublisherServer.
type Response struct {
	Status int
	Body   string
}

// NewPurchaseResponse returns purchase in the JSON format of ProductPurchaseV2.
func NewPurchaseResponse(purchase playstore.Purchase) Response {
	return Response{Status: http.StatusOK, Body: fmt.Sprintf(`{
		"kind": "androidpublisher#productPurchaseV2",
		"productLineItem": [{
			"productId": %q,
			"productOfferDetails": {"quantity": %d, "consumptionState": "CONSUMPTION_STATE_YET_TO_BE_CONSUMED"}
		}],
		"purchaseStateContext": {"purchaseState": %q},
		"obfuscatedExternalAccountId": %q,
		"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"
	}`, purchase.ProductID, purchase.Quantity, purchase.State, purchase.AccountID)}
}

// NewErrorResponse returns status in the JSON format of Google API errors.
func NewErrorResponse(status int) Response {
	return Response{Status: status, Body: fmt.Sprintf(`{"error": {"code": %d, "message": %q}}`, status, http.StatusText(status))}
}

// PublisherServer is a loopback server that speaks the formats of the Android Publisher API.
type PublisherServer struct {
	// Client is the production client, connected to this server.
	Client *playstore.PublisherClient

	server      *httptest.Server
	mutex       sync.Mutex
	purchases   map[string]Response
	voidedPages map[string]Response
}

// NewPublisherServer starts a server that answers 404 until a response is set, and stops it after the test.
func NewPublisherServer(t testing.TB) *PublisherServer {
	t.Helper()
	publisher := &PublisherServer{purchases: map[string]Response{}, voidedPages: map[string]Response{}}
	routes := http.NewServeMux()
	routes.HandleFunc("GET "+purchasesPath+"/productsv2/tokens/{token}", func(w http.ResponseWriter, r *http.Request) {
		publisher.writeResponse(w, publisher.purchases, r.PathValue("token"))
	})
	routes.HandleFunc("GET "+purchasesPath+"/voidedpurchases", func(w http.ResponseWriter, r *http.Request) {
		publisher.writeResponse(w, publisher.voidedPages, r.URL.Query().Get("token"))
	})
	publisher.server = httptest.NewServer(routes)
	t.Cleanup(publisher.Close)

	client, err := playstore.NewPublisherClient(t.Context(), packageName,
		option.WithEndpoint(publisher.server.URL), option.WithHTTPClient(publisher.server.Client()))
	if err != nil {
		t.Fatal(err)
	}
	publisher.Client = client
	return publisher
}

// SetPurchaseResponse sets the response for a purchase token.
func (s *PublisherServer) SetPurchaseResponse(token string, response Response) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.purchases[token] = response
}

// SetVoidedPage sets the body of one page of voided purchases. The first page has an empty pageToken.
func (s *PublisherServer) SetVoidedPage(pageToken, body string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.voidedPages[pageToken] = Response{Status: http.StatusOK, Body: body}
}

// Close makes the server refuse connections.
func (s *PublisherServer) Close() {
	s.server.Close()
}

func (s *PublisherServer) writeResponse(w http.ResponseWriter, responses map[string]Response, key string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	response, isSet := responses[key]
	if !isSet {
		response = NewErrorResponse(http.StatusNotFound)
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(response.Status)
	// A failed write shows as an error of the client under test.
	_, _ = w.Write([]byte(response.Body))
}
