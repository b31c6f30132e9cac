package apitest_test

import (
	"bytes"
	"net/http"
	"testing"

	"dozen/server/internal/apitest"
)

func TestNoResponseHoldsAnotherMembersAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resources, routes := createProtectedResources(t, server), loadContractRoutes(t)
	viewers := []*apitest.Member{resources.test.Owner, resources.test.Tester, resources.candidate.Member, resources.moderator.Member}

	for _, expected := range listAccessExpectations(t, server, resources) {
		route := routes[expected.operationID]
		if route.method != http.MethodGet {
			continue
		}
		for _, viewer := range viewers {
			response := sendOperation(t, viewer.Client, route, expected)

			// Every sign-in and tester email of the fixtures has this domain.
			if bytes.Contains(bytes.ReplaceAll(response.Body, []byte(viewer.Email), nil), []byte("@example.com")) {
				t.Errorf("expected no address but %s, but %v", viewer.Email, response)
			}
		}
	}
}
