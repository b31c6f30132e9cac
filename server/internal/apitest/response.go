package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/go-cmp/cmp"

	"dozen/server/internal/httpapi/contract"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	requestLine string
}

func (r *Response) String() string {
	return fmt.Sprintf("%s returned %d %.2000s", r.requestLine, r.Status, bytes.TrimSpace(r.Body))
}

// IsSuccess reports whether the status is 2xx.
func (r *Response) IsSuccess() bool {
	return r.Status >= http.StatusOK && r.Status < http.StatusMultipleChoices
}

// ExpectSuccess stops the test unless the status is 2xx.
func (r *Response) ExpectSuccess(t testing.TB) {
	t.Helper()
	if !r.IsSuccess() {
		t.Fatalf("expected success, but %v", r)
	}
}

// ExpectProblem stops the test unless the response is a problem with the given status and code.
func (r *Response) ExpectProblem(t testing.TB, status int, code string) contract.Problem {
	t.Helper()
	var problem contract.Problem
	if err := json.Unmarshal(r.Body, &problem); err != nil || r.Status != status || problem.Code != code {
		t.Fatalf("expected %d %s, but %v", status, code, r)
	}
	return problem
}

// ExpectFieldError stops the test unless the response is a 400 that refuses field with code.
func (r *Response) ExpectFieldError(t testing.TB, field, code string) {
	t.Helper()
	var problem contract.Problem
	err := json.Unmarshal(r.Body, &problem)
	if err != nil || r.Status != http.StatusBadRequest || problem.Errors == nil ||
		!slices.Contains(*problem.Errors, contract.FieldError{Field: field, Code: code}) {
		t.Fatalf("expected 400 with field %s: %s, but %v", field, code, r)
	}
}

// Decode returns the body of a 2xx response, and stops the test for any other.
func Decode[Body any](t testing.TB, response *Response) Body {
	t.Helper()
	response.ExpectSuccess(t)
	var body Body
	if err := json.Unmarshal(response.Body, &body); err != nil {
		t.Fatalf("decode %T: %v: %v", body, err, response)
	}
	return body
}

// ExpectEqual fails the test, and lets it continue, if actual differs from expected.
func ExpectEqual[Value any](t testing.TB, name string, expected, actual Value, options ...cmp.Option) {
	t.Helper()
	if difference := cmp.Diff(expected, actual, options...); difference != "" {
		t.Errorf("%s differs (-expected +actual):\n%s", name, difference)
	}
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := contract.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return nil //nolint:nilerr // Web pages, health checks and unknown routes have no contract.
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request, PathParams: pathParameters, Route: route,
		},
		Status: response.Status,
		Header: response.Header,
		Body:   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   strings.HasPrefix(response.Header.Get("Content-Type"), "image/"),
		},
	})
}
