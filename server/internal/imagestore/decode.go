package imagestore

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"net/http"
	"os"
	"runtime"
	"slices"

	"github.com/kovidgoyal/imaging"
)

// The limits of an upload.
const (
	// MaxFileBytes is the largest accepted file.
	MaxFileBytes = 5 << 20
	// MaxPixelCount is the largest accepted width × height.
	MaxPixelCount = 16_000_000
	// MaxSideLength bounds width and height, because resampling allocates in proportion to each.
	MaxSideLength = 32_768
)

const (
	// sniffLength is the number of bytes that http.DetectContentType reads.
	sniffLength = 512
	// largeImagePixelCount is the size from which a decode leaves about 50 MB or more of garbage.
	largeImagePixelCount = 4_000_000
)

var acceptedContentTypes = []string{"image/jpeg", "image/png", "image/webp"}

// processUpload validates source and calls render with the decoded, upright image.
// The upload is spooled to a temporary file, so a slow or waiting request holds no image in memory.
func (u *Uploader) processUpload(ctx context.Context, source io.Reader, render func(image.Image) error) (err error) {
	file, err := os.CreateTemp("", "dozen-upload-*")
	if err != nil {
		return fmt.Errorf("create upload file: %w", err)
	}
	defer func() { err = errors.Join(err, file.Close(), os.Remove(file.Name())) }()

	size, err := spoolUpload(file, source)
	if err != nil {
		return err
	}
	pixelCount, err := readPixelCount(io.NewSectionReader(file, 0, size))
	if err != nil {
		return err
	}

	if err := u.pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return fmt.Errorf("wait for a decode slot: %w", err)
	}
	defer u.pixelBudget.Release(pixelCount)
	if pixelCount >= largeImagePixelCount {
		// Without a collection here, the heap grows to GOGC percent above the decode buffers.
		defer runtime.GC()
	}
	decoded, err := decodeImage(io.NewSectionReader(file, 0, size))
	if err != nil {
		return err
	}
	return render(decoded)
}

// spoolUpload copies source to destination, and stops at the first sign of a wrong type or size.
func spoolUpload(destination io.Writer, source io.Reader) (int64, error) {
	buffered := bufio.NewReader(io.LimitReader(source, MaxFileBytes+1))
	header, err := buffered.Peek(sniffLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return 0, fmt.Errorf("read upload: %w", err)
	}
	if !slices.Contains(acceptedContentTypes, http.DetectContentType(header)) {
		return 0, ErrUnsupportedType
	}
	size, err := io.Copy(destination, buffered)
	if err != nil {
		return 0, fmt.Errorf("read upload: %w", err)
	}
	if size > MaxFileBytes {
		return 0, ErrFileTooLarge
	}
	return size, nil
}

// readPixelCount checks the dimensions in the header without decoding pixels.
func readPixelCount(encoded io.Reader) (int64, error) {
	config, _, err := image.DecodeConfig(encoded)
	if err != nil || config.Width <= 0 || config.Height <= 0 {
		return 0, ErrCorrupt
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > MaxPixelCount || max(config.Width, config.Height) > MaxSideLength {
		return 0, ErrTooManyPixels
	}
	return pixelCount, nil
}

// decodeImage applies the EXIF orientation and converts to sRGB. An animation yields its first frame.
func decodeImage(encoded io.Reader) (image.Image, error) {
	// The default backends would pass undecodable input to ImageMagick.
	decoded, err := imaging.Decode(encoded, imaging.Backends(imaging.GO_IMAGE), imaging.MaxPixels(MaxPixelCount))
	if errors.Is(err, imaging.ErrTooManyPixels) {
		return nil, ErrTooManyPixels
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	return decoded, nil
}
