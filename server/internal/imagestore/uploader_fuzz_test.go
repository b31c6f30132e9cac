package imagestore

import (
	"bytes"
	"errors"
	"image"
	"image/color"
	"testing"

	"github.com/kovidgoyal/imaging"
)

// FuzzSaveScreenshot checks that any input is either refused as invalid or stored as a decodable image.
func FuzzSaveScreenshot(f *testing.F) {
	f.Add(readTestFile(f, rotatedJPEGName))
	f.Add(readTestFile(f, webpName))
	f.Add(encodeSolidImage(f, 4, 4, color.Transparent, imaging.PNG))
	f.Add(encodePNGHeader(f, 100, 100))
	uploader, _ := newTestUploader(f)

	f.Fuzz(func(t *testing.T, upload []byte) {
		batch := uploader.NewBatch()
		defer batch.Discard(t.Context())

		screenshot, err := batch.SaveScreenshot(t.Context(), bytes.NewReader(upload))

		if _, ok := errors.AsType[*InvalidImageError](err); ok {
			return
		}
		if err != nil {
			t.Fatalf("expected success or an InvalidImageError, actual %v", err)
		}
		expectImageSize(t, uploader, screenshot.Key, image.Pt(screenshot.Width, screenshot.Height))
	})
}
