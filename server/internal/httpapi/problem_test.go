package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"

	"dozen/server/internal/apperror"
)

const internalErrorDocument = `{"code":"internal_error","status":500,"title":"Internal Server Error"}` + "\n"

func recordError(ctx context.Context, err error) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	WriteError(recorder, httptest.NewRequestWithContext(ctx, http.MethodGet, "/", nil), err)
	return recorder
}

func TestWriteErrorSelectsStatus(t *testing.T) {
	for _, testCase := range []struct {
		err            error
		expectedStatus int
	}{
		{fmt.Errorf("wrapped: %w", apperror.Conflict("rule")), http.StatusConflict},
		{fmt.Errorf("wrapped: %w", &http.MaxBytesError{}), http.StatusRequestEntityTooLarge},
		{&pgconn.PgError{Code: "57P01", Message: "administrator shutdown"}, http.StatusServiceUnavailable},
		{&pgconn.PgError{Code: "53300", Message: "too many connections"}, http.StatusServiceUnavailable},
		{io.ErrUnexpectedEOF, http.StatusServiceUnavailable},
		{context.DeadlineExceeded, http.StatusServiceUnavailable},
		{&pgconn.PgError{Code: "23505", Message: "unique violation"}, http.StatusInternalServerError},
	} {
		if actual := recordError(t.Context(), testCase.err).Code; actual != testCase.expectedStatus {
			t.Errorf("status of %v: expected %d, actual %d", testCase.err, testCase.expectedStatus, actual)
		}
	}
}

func TestAbandonedRequestIsNotServerError(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	if actual := recordError(ctx, ctx.Err()).Code; actual != statusClientClosedRequest {
		t.Errorf("status: expected %d, actual %d", statusClientClosedRequest, actual)
	}
}

func TestInternalErrorRevealsNoDetail(t *testing.T) {
	actual := recordError(t.Context(), errors.New("relation members does not exist")).Body.String()

	if actual != internalErrorDocument {
		t.Errorf("body: expected %s, actual %s", internalErrorDocument, actual)
	}
}

func TestPanicBecomesInternalError(t *testing.T) {
	recorder := httptest.NewRecorder()
	panicking := http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic("internal detail") })

	recoverPanic(panicking).ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil))

	if actual := recorder.Body.String(); actual != internalErrorDocument {
		t.Errorf("body: expected %s, actual %s", internalErrorDocument, actual)
	}
}
