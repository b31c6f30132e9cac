package httpapi

import (
	"encoding/json"
	"net/http"

	"dozen/server/internal/apperror"
)

const assetLinksPath = "/.well-known/assetlinks.json"

// serveAssetLinks lets Android verify that Dozen may open this host's invite
// links. Without a configured fingerprint it answers 404.
func (h *handler) serveAssetLinks(w http.ResponseWriter, r *http.Request) {
	if len(h.settings.AndroidCertificateFingerprints) == 0 {
		WriteError(w, r, apperror.NotFound())
		return
	}
	statement := map[string]any{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             h.settings.AndroidPackageName,
			"sha256_cert_fingerprints": h.settings.AndroidCertificateFingerprints,
		},
	}
	w.Header().Set("Content-Type", "application/json")
	if err := json.NewEncoder(w).Encode([]any{statement}); err != nil {
		recordRequestError(r.Context(), err)
	}
}
