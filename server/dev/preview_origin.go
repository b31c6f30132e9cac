package main

import (
	"net/http"
	"net/url"
	"slices"

	"github.com/go-chi/cors"

	"dozen/server/internal/httpapi"
)

const preflightCacheSeconds = 600

// previewHosts serve the browser preview, on any port.
var previewHosts = []string{"localhost", "127.0.0.1"}

func allowPreviewOrigins() func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowOriginFunc: func(_ *http.Request, origin string) bool {
			parsed, err := url.Parse(origin)
			return err == nil && slices.Contains(previewHosts, parsed.Hostname())
		},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{httpapi.HeaderServerTime, httpapi.HeaderRequestID, "Retry-After"},
		MaxAge:         preflightCacheSeconds,
	})
}

func getPreviewOriginPatterns() []string {
	var patterns []string
	for _, host := range previewHosts {
		patterns = append(patterns, host, host+":*")
	}
	return patterns
}
