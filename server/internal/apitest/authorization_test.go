package apitest_test

import (
	"fmt"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

// access is the expected status of one operation for each kind of caller. The
// callers are strangers to the resources in the request.
type access struct{ anonymous, member, suspended, moderator int }

// statusSuccess stands for any 2xx.
const statusSuccess = http.StatusOK

var (
	accessPublic               = access{statusSuccess, statusSuccess, statusSuccess, statusSuccess}
	accessAccount              = access{http.StatusUnauthorized, statusSuccess, statusSuccess, statusSuccess}
	accessMembers              = access{http.StatusUnauthorized, statusSuccess, http.StatusForbidden, statusSuccess}
	accessParties              = access{http.StatusUnauthorized, http.StatusNotFound, http.StatusForbidden, http.StatusNotFound}
	accessPartiesAndModerators = access{http.StatusUnauthorized, http.StatusNotFound, http.StatusForbidden, statusSuccess}
	accessModerators           = access{http.StatusUnauthorized, http.StatusForbidden, http.StatusForbidden, statusSuccess}
)

// expectedAccess is one operation's request and who may send it.
type expectedAccess struct {
	operationID string
	access      access
	// pathValues replace the parameters of the operation's path, in order.
	pathValues []any
	body       any
}

// multipartBody is sent as a form instead of as JSON.
type multipartBody struct {
	fields map[string]string
	files  []apitest.File
}

type contractRoute struct{ method, path string }

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func loadContractRoutes(t *testing.T) map[string]contractRoute {
	t.Helper()
	spec, err := contract.GetSpec()
	if err != nil {
		t.Fatal(err)
	}
	routes := map[string]contractRoute{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			// The embedded contract has the Go names, such as GetMe for getMe.
			routes[operation.OperationID] = contractRoute{method, path}
		}
	}
	return routes
}

func sendOperation(t *testing.T, client *apitest.Client, route contractRoute, expected expectedAccess) *apitest.Response {
	t.Helper()
	path := fmt.Sprintf(pathParameterPattern.ReplaceAllString(route.path, "%v"), expected.pathValues...)
	if form, ok := expected.body.(multipartBody); ok {
		return client.SendMultipart(t, route.method, path, form.fields, form.files...)
	}
	return client.SendJSON(t, route.method, path, expected.body)
}

func TestEveryOperationHasAnAccessExpectation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	expectations := listAccessExpectations(t, server, createProtectedResources(t, server))

	actual := pagination.MapItems(expectations, func(expected expectedAccess) string { return expected.operationID })
	apitest.ExpectEqual(t, "operations", slices.Sorted(maps.Keys(loadContractRoutes(t))), slices.Sorted(slices.Values(actual)))
}

func TestEveryOperationAnswersStrangersAsExpected(t *testing.T) {
	t.Parallel()
	callers := map[string]struct {
		createClient func(t *testing.T, server *apitest.Server, moderator apitest.Moderator) *apitest.Client
		getStatus    func(access) int
	}{
		"anonymous": {
			func(_ *testing.T, server *apitest.Server, _ apitest.Moderator) *apitest.Client {
				return server.Anonymous()
			},
			func(expected access) int { return expected.anonymous },
		},
		"member": {
			func(t *testing.T, server *apitest.Server, _ apitest.Moderator) *apitest.Client {
				t.Helper()
				return server.SignUp(t, "Stranger").Client
			},
			func(expected access) int { return expected.member },
		},
		// A moderator, so that the role is shown not to outweigh the suspension.
		"suspended": {
			func(t *testing.T, server *apitest.Server, moderator apitest.Moderator) *apitest.Client {
				t.Helper()
				suspended := server.CreateModerator(t)
				moderator.Suspend(t, suspended.Member)
				return suspended.Client
			},
			func(expected access) int { return expected.suspended },
		},
		"moderator": {
			func(t *testing.T, server *apitest.Server, _ apitest.Moderator) *apitest.Client {
				t.Helper()
				return server.CreateModerator(t).Client
			},
			func(expected access) int { return expected.moderator },
		},
	}
	for name, caller := range callers {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			resources, routes := createProtectedResources(t, server), loadContractRoutes(t)
			client := caller.createClient(t, server, resources.moderator)

			for _, expected := range listAccessExpectations(t, server, resources) {
				response := sendOperation(t, client, routes[expected.operationID], expected)

				status := caller.getStatus(expected.access)
				if response.Status != status && (status != statusSuccess || !response.IsSuccess()) {
					t.Errorf("%s: expected %d, but %v", expected.operationID, status, response)
				}
				if expected.access == accessAccount {
					// The operation may have ended the auth session.
					client = caller.createClient(t, server, resources.moderator)
				}
			}
		})
	}
}

// This shows that the 404s of the strangers are refusals, and not mistakes in the requests.
func TestEveryPrivateOperationFindsItsResourceForAParty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resources, routes := createProtectedResources(t, server), loadContractRoutes(t)
	parties := []*apitest.Member{resources.test.Owner, resources.test.Tester, resources.candidate.Member}

	for _, expected := range listAccessExpectations(t, server, resources) {
		if expected.access.member != http.StatusNotFound {
			continue
		}
		isFound := slices.ContainsFunc(parties, func(party *apitest.Member) bool {
			response := sendOperation(t, party.Client, routes[expected.operationID], expected)
			return response.IsSuccess() || response.Status == http.StatusConflict
		})

		apitest.ExpectEqual(t, expected.operationID+" finds its resource", true, isFound)
	}
}
