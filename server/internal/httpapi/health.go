package httpapi

import (
	"context"
	"net/http"
	"time"

	"dozen/server/internal/apperror"
)

const (
	livenessPath     = "/healthz"
	readinessPath    = "/readyz"
	readinessTimeout = 2 * time.Second
)

// serveLiveness checks no dependency, because a restart would not repair one.
func serveLiveness(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusOK) }

func serveReadiness(checkReadiness func(ctx context.Context) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
		defer cancel()
		if err := checkReadiness(ctx); err != nil {
			WriteError(w, r, apperror.Unavailable(err))
			return
		}
		w.WriteHeader(http.StatusOK)
	}
}
