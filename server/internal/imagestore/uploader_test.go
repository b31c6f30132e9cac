package imagestore

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"hash/crc32"
	"image"
	"image/color"
	"io"
	"os"
	"path/filepath"
	"testing"
	"testing/iotest"
	"testing/synctest"
	"time"

	"github.com/kovidgoyal/imaging"
)

// rotatedJPEGName is 40×20 with a red left half, EXIF orientation 6 (rotate clockwise) and GPS tags.
const rotatedJPEGName = "rotated_with_gps.jpg"

const webpName = "gradient.webp"

func newTestUploader(t testing.TB) (uploader *Uploader, directory string) {
	t.Helper()
	directory = t.TempDir()
	store, err := NewFilesystemStore(directory)
	if err != nil {
		t.Fatal(err)
	}
	return NewUploader(store), directory
}

func readTestFile(t testing.TB, name string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", name))
	if err != nil {
		t.Fatal(err)
	}
	return data
}

func encodeSolidImage(t testing.TB, width, height int, fill color.Color, format imaging.Format) []byte {
	t.Helper()
	encoded, err := encodeImage(imaging.New(width, height, fill), format)
	if err != nil {
		t.Fatal(err)
	}
	return encoded
}

// encodePNGHeader returns a PNG whose header declares width × height, with the pixel data of 1×1.
func encodePNGHeader(t testing.TB, width, height uint32) []byte {
	t.Helper()
	encoded := encodeSolidImage(t, 1, 1, color.White, imaging.PNG)
	binary.BigEndian.PutUint32(encoded[16:], width)
	binary.BigEndian.PutUint32(encoded[20:], height)
	binary.BigEndian.PutUint32(encoded[29:], crc32.ChecksumIEEE(encoded[12:29]))
	return encoded
}

func saveScreenshot(t *testing.T, uploader *Uploader, upload []byte) Screenshot {
	t.Helper()
	screenshot, err := uploader.NewBatch().SaveScreenshot(t.Context(), bytes.NewReader(upload))
	if err != nil {
		t.Fatal(err)
	}
	return screenshot
}

func saveIcon(t *testing.T, batch *Batch, upload []byte) string {
	t.Helper()
	key, err := batch.SaveIcon(t.Context(), bytes.NewReader(upload))
	if err != nil {
		t.Fatal(err)
	}
	return key
}

func loadImage(t *testing.T, uploader *Uploader, key string) image.Image {
	t.Helper()
	_, data := readObject(t, uploader.Store(), key)
	decoded, _, err := image.Decode(bytes.NewReader(data))
	if err != nil {
		t.Fatal(err)
	}
	return decoded
}

func expectImageSize(t *testing.T, uploader *Uploader, key string, expected image.Point) {
	t.Helper()
	if actual := loadImage(t, uploader, key).Bounds().Size(); actual != expected {
		t.Errorf("size of %s: expected %v, actual %v", key, expected, actual)
	}
}

func expectFileCount(t *testing.T, directory string, expected int) {
	t.Helper()
	entries, err := os.ReadDir(directory)
	if err != nil {
		t.Fatal(err)
	}
	if len(entries) != expected {
		t.Errorf("file count: expected %d, actual %d", expected, len(entries))
	}
}

func TestSaveScreenshotResizes(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ upload, full, thumbnail image.Point }{
		"a scrolling capture keeps its width": {image.Pt(1080, 12000), image.Pt(1080, 12000), image.Pt(320, 960)},
		"a photo is scaled down":              {image.Pt(2400, 1800), image.Pt(1920, 1440), image.Pt(426, 320)},
		"a small image is not scaled up":      {image.Pt(100, 200), image.Pt(100, 200), image.Pt(100, 200)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			uploader, _ := newTestUploader(t)

			screenshot := saveScreenshot(t, uploader, encodeSolidImage(t, testCase.upload.X, testCase.upload.Y, color.White, imaging.JPEG))

			expectImageSize(t, uploader, screenshot.Key, testCase.full)
			expectImageSize(t, uploader, screenshot.ThumbnailKey, testCase.thumbnail)
			if actual := image.Pt(screenshot.Width, screenshot.Height); actual != testCase.full {
				t.Errorf("reported size: expected %v, actual %v", testCase.full, actual)
			}
		})
	}
}

func TestSaveScreenshotAcceptsWebP(t *testing.T) {
	t.Parallel()
	uploader, _ := newTestUploader(t)

	screenshot := saveScreenshot(t, uploader, readTestFile(t, webpName))

	expectImageSize(t, uploader, screenshot.Key, image.Pt(40, 20))
}

func TestSaveScreenshotAppliesTheOrientation(t *testing.T) {
	t.Parallel()
	uploader, _ := newTestUploader(t)

	screenshot := saveScreenshot(t, uploader, readTestFile(t, rotatedJPEGName))

	expectImageSize(t, uploader, screenshot.Key, image.Pt(20, 40))
	if red, _, blue, _ := loadImage(t, uploader, screenshot.Key).At(10, 5).RGBA(); red < blue {
		t.Errorf("expected a red top half, actual red %d and blue %d", red, blue)
	}
}

func TestSaveScreenshotStripsMetadata(t *testing.T) {
	t.Parallel()
	uploader, _ := newTestUploader(t)

	screenshot := saveScreenshot(t, uploader, readTestFile(t, rotatedJPEGName))

	for _, key := range []string{screenshot.Key, screenshot.ThumbnailKey} {
		if _, data := readObject(t, uploader.Store(), key); bytes.Contains(data, []byte("Exif")) {
			t.Errorf("%s contains an EXIF segment", key)
		}
	}
}

func TestSaveScreenshotFlattensTransparencyOntoWhite(t *testing.T) {
	t.Parallel()
	uploader, _ := newTestUploader(t)

	screenshot := saveScreenshot(t, uploader, encodeSolidImage(t, 8, 8, color.Transparent, imaging.PNG))

	if actual := color.GrayModel.Convert(loadImage(t, uploader, screenshot.Key).At(4, 4)); actual != (color.Gray{Y: 255}) {
		t.Errorf("expected white, actual %v", actual)
	}
}

func TestSaveIconCropsToASquare(t *testing.T) {
	t.Parallel()
	uploader, _ := newTestUploader(t)

	key := saveIcon(t, uploader.NewBatch(), encodeSolidImage(t, 900, 600, color.White, imaging.JPEG))

	expectImageSize(t, uploader, key, image.Pt(iconSideLength, iconSideLength))
}

func TestSaveIconKeepsTransparency(t *testing.T) {
	t.Parallel()
	uploader, _ := newTestUploader(t)

	key := saveIcon(t, uploader.NewBatch(), encodeSolidImage(t, 512, 512, color.Transparent, imaging.PNG))

	if _, _, _, alpha := loadImage(t, uploader, key).At(0, 0).RGBA(); alpha != 0 {
		t.Errorf("alpha: expected 0, actual %d", alpha)
	}
}

func TestSaveScreenshotRefusesInvalidContent(t *testing.T) {
	t.Parallel()
	validJPEG := readTestFile(t, rotatedJPEGName)
	validPNG := encodeSolidImage(t, 200, 200, color.White, imaging.PNG)
	validWebP := readTestFile(t, webpName)
	const truncatedByteCount = 20
	testCases := map[string]struct {
		upload   []byte
		expected error
	}{
		"an empty file":             {nil, ErrUnsupportedType},
		"an SVG document":           {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), ErrUnsupportedType},
		"a GIF":                     {encodeSolidImage(t, 8, 8, color.White, imaging.GIF), ErrUnsupportedType},
		"an unconverted HEIC":       {[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), ErrUnsupportedType},
		"a truncated JPEG":          {validJPEG[:len(validJPEG)-truncatedByteCount], ErrCorrupt},
		"a truncated PNG":           {validPNG[:len(validPNG)-truncatedByteCount], ErrCorrupt},
		"a truncated WebP":          {validWebP[:len(validWebP)-truncatedByteCount], ErrCorrupt},
		"a truncated header":        {validPNG[:truncatedByteCount], ErrCorrupt},
		"one byte above the limit":  {padToLength(validJPEG, MaxFileBytes+1), ErrFileTooLarge},
		"a header above 16 MP":      {encodePNGHeader(t, 4000, 4001), ErrTooManyPixels},
		"a header with a long side": {encodePNGHeader(t, 1, MaxSideLength+1), ErrTooManyPixels},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			uploader, directory := newTestUploader(t)

			_, err := uploader.NewBatch().SaveScreenshot(t.Context(), bytes.NewReader(testCase.upload))

			if !errors.Is(err, testCase.expected) {
				t.Errorf("expected %v, actual %v", testCase.expected, err)
			}
			expectFileCount(t, directory, 0)
		})
	}
}

func padToLength(data []byte, length int) []byte {
	padded := make([]byte, length)
	copy(padded, data)
	return padded
}

func TestSaveScreenshotAcceptsAFileAtTheSizeLimit(t *testing.T) {
	t.Parallel()
	uploader, directory := newTestUploader(t)

	saveScreenshot(t, uploader, padToLength(readTestFile(t, rotatedJPEGName), MaxFileBytes))

	expectFileCount(t, directory, 2)
}

func TestSaveScreenshotStopsReadingAtTheSizeLimit(t *testing.T) {
	t.Parallel()
	uploader, _ := newTestUploader(t)
	source := bytes.NewReader(padToLength(readTestFile(t, rotatedJPEGName), 2*MaxFileBytes))

	_, err := uploader.NewBatch().SaveScreenshot(t.Context(), source)

	if !errors.Is(err, ErrFileTooLarge) || source.Len() != MaxFileBytes-1 {
		t.Errorf("expected ErrFileTooLarge with %d unread bytes, actual %v with %d", MaxFileBytes-1, err, source.Len())
	}
}

func TestSaveScreenshotReturnsTheReadErrorOfTheSource(t *testing.T) {
	t.Parallel()
	uploader, _ := newTestUploader(t)
	source := io.MultiReader(bytes.NewReader(readTestFile(t, rotatedJPEGName)), iotest.ErrReader(io.ErrClosedPipe))

	_, err := uploader.NewBatch().SaveScreenshot(t.Context(), source)

	if !errors.Is(err, io.ErrClosedPipe) {
		t.Errorf("expected %v, actual %v", io.ErrClosedPipe, err)
	}
}

func TestSaveScreenshotWaitsWhileThePixelBudgetIsExhausted(t *testing.T) {
	t.Parallel()
	uploader, _ := newTestUploader(t)
	upload := readTestFile(t, rotatedJPEGName)
	synctest.Test(t, func(t *testing.T) {
		if err := uploader.pixelBudget.Acquire(t.Context(), MaxPixelCount); err != nil {
			t.Fatal(err)
		}
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		defer cancel()

		_, err := uploader.NewBatch().SaveScreenshot(ctx, bytes.NewReader(upload))

		if !errors.Is(err, context.DeadlineExceeded) {
			t.Errorf("expected %v, actual %v", context.DeadlineExceeded, err)
		}
	})
}

func TestDiscardDeletesTheImagesOfACancelledRequest(t *testing.T) {
	t.Parallel()
	uploader := NewUploader(NewS3Store(startFakeS3(t)))
	batch := uploader.NewBatch()
	key := saveIcon(t, batch, readTestFile(t, webpName))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	batch.Discard(ctx)

	if _, err := uploader.Store().Get(t.Context(), key); !errors.Is(err, ErrNotFound) {
		t.Errorf("expected ErrNotFound, actual %v", err)
	}
}

func TestDiscardLeavesKeptImages(t *testing.T) {
	t.Parallel()
	uploader, directory := newTestUploader(t)
	batch := uploader.NewBatch()
	saveIcon(t, batch, readTestFile(t, webpName))
	batch.Keep()

	batch.Discard(t.Context())

	expectFileCount(t, directory, 1)
}
