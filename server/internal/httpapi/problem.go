package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/httpapi/contract"
)

const (
	codeInternalError    = "internal_error"
	codeMethodNotAllowed = "method_not_allowed"
	codeRequestCancelled = "request_cancelled"

	// statusClientClosedRequest keeps abandoned requests out of the 5xx logs and metrics.
	statusClientClosedRequest = 499
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// WriteError answers with the RFC 9457 problem for err. The text of err goes to
// the request log only.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	recordRequestError(r.Context(), err)
	status, problem := classifyError(r.Context(), err)
	writeProblem(w, status, problem)
}

// classifyError returns the status of err and the part of it that a client may see.
func classifyError(ctx context.Context, err error) (int, *apperror.Error) {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = apperror.TooLarge()
	}
	appErr, isAppError := errors.AsType[*apperror.Error](err)
	switch {
	case isAppError:
		return statusByKind[appErr.Kind], appErr
	case errors.Is(ctx.Err(), context.Canceled):
		return statusClientClosedRequest, &apperror.Error{Code: codeRequestCancelled}
	case database.IsUnavailable(err), errors.Is(err, context.DeadlineExceeded):
		return http.StatusServiceUnavailable, apperror.Unavailable(err)
	default:
		return http.StatusInternalServerError, &apperror.Error{Code: codeInternalError}
	}
}

func writeProblem(w http.ResponseWriter, status int, problem *apperror.Error) {
	document := map[string]any{"status": status, "title": http.StatusText(status), "code": problem.Code}
	for name, value := range problem.Extensions {
		document[name] = value
	}
	if len(problem.Fields) > 0 {
		document["errors"] = problem.Fields
	}

	header := w.Header()
	header.Set("Content-Type", "application/problem+json")
	switch status {
	case http.StatusUnauthorized:
		header.Set("WWW-Authenticate", "Bearer")
	case http.StatusTooManyRequests:
		header.Set("Retry-After", strconv.Itoa(int(math.Ceil(problem.RetryAfter.Seconds()))))
	}
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(document) //nolint:errchkjson // A failure means that the client has disconnected.
}

// writeBindingError answers a request that the generated code could not decode.
func writeBindingError(w http.ResponseWriter, r *http.Request, err error) {
	problem := apperror.Invalid()
	if parameterErr, ok := errors.AsType[*contract.InvalidParamFormatError](err); ok {
		problem = apperror.InvalidField(parameterErr.ParamName, apperror.FieldInvalid)
	}
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		problem = apperror.InvalidField(typeErr.Field, apperror.FieldInvalid)
	}
	WriteError(w, r, problem)
}
