package httpapi

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const unmatchedRoute = "unmatched"

var durationBucketSeconds = []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10}

type requestOutcomeKey struct{}

// requestOutcome carries the error of a request from its handler to its log record.
type requestOutcome struct{ err error }

func recordRequestError(ctx context.Context, err error) {
	if outcome, ok := ctx.Value(requestOutcomeKey{}).(*requestOutcome); ok {
		outcome.err = err
	}
}

// observeRequests writes one log record and one duration sample per request.
// Both name the route pattern and not the URL, which can hold an invite token
// or a search term.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "dozen_http_request_duration_seconds",
		Help:    "Duration of HTTP requests by route and status.",
		Buckets: durationBucketSeconds,
	}, []string{"route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			requestID := rand.Text()
			w.Header().Set(HeaderRequestID, requestID)
			outcome := &requestOutcome{}
			response := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

			next.ServeHTTP(response, r.WithContext(context.WithValue(r.Context(), requestOutcomeKey{}, outcome)))

			duration := time.Since(startTime)
			status := cmp.Or(response.Status(), http.StatusOK)
			route := getRouteName(r)
			durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())

			attributes := []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("route", route),
				slog.Int("status", status),
				slog.Int64("duration_us", duration.Microseconds()),
			}
			if outcome.err != nil {
				attributes = append(attributes, slog.Any("error", outcome.err))
			}
			logger.LogAttrs(r.Context(), getLogLevel(r, status), "request", attributes...)
		})
	}
}

// getRouteName returns a name such as "GET /apps/{id}".
func getRouteName(r *http.Request) string {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	if pattern == "" {
		return unmatchedRoute
	}
	return r.Method + " " + pattern
}

func getLogLevel(r *http.Request, status int) slog.Level {
	switch {
	case status >= http.StatusInternalServerError:
		return slog.LevelError
	case r.URL.Path == livenessPath || r.URL.Path == readinessPath:
		return slog.LevelDebug
	default:
		return slog.LevelInfo
	}
}

// recoverPanic answers a panic with a 500 problem and logs its stack.
func recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			recovered := recover()
			if err, ok := recovered.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(recovered)
			}
			if recovered != nil {
				WriteError(w, r, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
