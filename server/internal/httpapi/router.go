// Package httpapi serves the HTTP API of openapi.yaml. Its handlers convert
// between the contract and the services, and hold no rules.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/prometheus/client_golang/prometheus"

	"dozen/server/internal/apperror"
	"dozen/server/internal/clock"
	"dozen/server/internal/config"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

// Headers that apply to every operation.
const (
	HeaderServerTime = "X-Server-Time"
	HeaderBackground = "X-Background"
	HeaderRequestID  = "X-Request-Id"
)

// serverTimeLayout is RFC 3339 with milliseconds, the precision of JavaScript's Date.
const serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"

// Options configure the router.
type Options struct {
	Services Services
	Settings config.Settings
	Clock    clock.Clock
	Logger   *slog.Logger
	Metrics  prometheus.Registerer
	// CheckReadiness returns an error while the instance cannot serve requests.
	CheckReadiness func(ctx context.Context) error
	// WebSocketOriginPatterns are the hosts of other origins that may open the WebSocket.
	WebSocketOriginPatterns []string
}

// handler implements the operations of the contract.
type handler struct {
	Services

	settings config.Settings
}

// NewRouter returns the handler of every production route.
func NewRouter(options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	h := &handler{Services: options.Services, settings: options.Settings}
	enforcer := contractEnforcer{
		operations:   operations,
		authenticate: h.authenticate,
		writeLimiter: newWriteLimiter(options.Clock),
	}

	router := chi.NewRouter()
	router.Use(
		observeRequests(options.Logger, options.Metrics),
		resolveClientIP(options.Settings.TrustedProxies),
		setCommonHeaders(options.Clock),
		recoverPanic,
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { WriteError(w, r, apperror.NotFound()) })
	router.MethodNotAllowed(func(w http.ResponseWriter, _ *http.Request) {
		writeProblem(w, http.StatusMethodNotAllowed, &apperror.Error{Code: codeMethodNotAllowed})
	})
	router.Get(livenessPath, serveLiveness)
	router.Get(readinessPath, serveReadiness(options.CheckReadiness))
	router.Get(livePath, h.serveLive(options.WebSocketOriginPatterns))
	h.registerPages(router)

	strictHandler := contract.NewStrictHandlerWithOptions(h, nil, contract.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		ResponseErrorHandlerFunc: WriteError,
	})
	// Inline middleware runs after routing, so the enforcer knows the route pattern.
	contract.HandlerWithOptions(strictHandler, contract.ChiServerOptions{
		BaseRouter:       router.With(enforcer.wrapHandler, setContentLength),
		ErrorHandlerFunc: writeBindingError,
	})
	return router, nil
}

// resolveClientIP reads X-Forwarded-For only on connections from a trusted proxy.
func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(pagination.MapItems(trustedProxies, netip.Prefix.String)...)
}

// getClientIP returns the key of per-IP limits: the IPv4 address or the IPv6 /64 prefix.
func getClientIP(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

// FormatServerTime returns the value of the X-Server-Time header.
func FormatServerTime(now time.Time) string { return now.Format(serverTimeLayout) }

// setCommonHeaders sets defaults that a handler may replace.
func setCommonHeaders(serverClock clock.Clock) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			w.Header().Set(HeaderServerTime, FormatServerTime(serverClock.Now()))
			w.Header().Set("Cache-Control", "no-store")
			w.Header().Set("X-Content-Type-Options", "nosniff")
			next.ServeHTTP(w, r)
		})
	}
}
