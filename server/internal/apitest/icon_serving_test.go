package apitest_test

import (
	"bytes"
	"image/png"
	"net/http"
	"strings"
	"testing"

	"dozen/server/internal/apitest"
)

func TestIconIsPublicAndImmutable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	key, err := server.Services.Images.NewBatch().SaveIcon(t.Context(), bytes.NewReader(encodeScreenshot(t, 8, 8)))
	if err != nil {
		t.Fatal(err)
	}

	response := server.Anonymous().Get(t, "/icons/"+key)

	response.ExpectSuccess(t)
	apitest.ExpectEqual(t, "Cache-Control", "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
	if _, err := png.Decode(bytes.NewReader(response.Body)); err != nil {
		t.Errorf("decode icon: %v", err)
	}
}

func TestIconRouteServesNoScreenshot(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	screenshot, err := server.Services.Images.NewBatch().SaveScreenshot(t.Context(), bytes.NewReader(encodeScreenshot(t, 8, 8)))
	if err != nil {
		t.Fatal(err)
	}

	for _, key := range []string{screenshot.Key, screenshot.ThumbnailKey, "icon-%2F..%2F" + screenshot.Key} {
		server.Anonymous().Get(t, "/icons/"+key).ExpectProblem(t, http.StatusNotFound, "not_found")
	}
}

func TestUnknownIconIsNotFoundAndNotCached(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Anonymous().Get(t, "/icons/icon-"+strings.Repeat("a", 26)+".png")

	response.ExpectProblem(t, http.StatusNotFound, "not_found")
	apitest.ExpectEqual(t, "Cache-Control", "no-store", response.Header.Get("Cache-Control"))
}
