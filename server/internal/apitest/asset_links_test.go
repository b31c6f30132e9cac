package apitest_test

import (
	"net/http"
	"strings"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/wiring"
)

func TestAssetLinksListTheConfiguredFingerprints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *wiring.Dependencies) {
		dependencies.Settings.AndroidCertificateFingerprints = []string{"14:6D", "E9:83"}
	})

	response := server.Anonymous().Get(t, "/.well-known/assetlinks.json")

	expected := `[{"relation":["delegate_permission/common.handle_all_urls"],"target":{"namespace":"android_app",` +
		`"package_name":"app.dozen.android","sha256_cert_fingerprints":["14:6D","E9:83"]}}]`
	apitest.ExpectEqual(t, "body", expected, strings.TrimSpace(string(response.Body)))
	apitest.ExpectEqual(t, "Content-Type", "application/json", response.Header.Get("Content-Type"))
}

func TestAssetLinksAreMissingWithoutAFingerprint(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Anonymous().Get(t, "/.well-known/assetlinks.json")

	response.ExpectProblem(t, http.StatusNotFound, "not_found")
}
