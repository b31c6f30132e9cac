package imagestore

import (
	"bytes"
	"fmt"
	"image"
	"image/color"

	"github.com/kovidgoyal/imaging"
)

const (
	iconSideLength = 256
	// screenshotShortSideLength bounds only the shorter side, so a scrolling capture keeps its width.
	screenshotShortSideLength = 1440
	thumbnailShortSideLength  = 320
	// thumbnailMaxAspectRatio crops a longer image to its beginning.
	thumbnailMaxAspectRatio = 3
	jpegQuality             = 85
)

// The render functions encode pixels only, which drops all metadata of the upload.

// renderIcon returns the central square as a PNG, keeping transparency.
func renderIcon(source image.Image) ([]byte, error) {
	sideLength := getShortSideLength(source)
	square := imaging.CropCenter(source, sideLength, sideLength)
	return encodeImage(limitShortSide(square, iconSideLength), imaging.PNG)
}

// renderedScreenshot holds two JPEG files and the dimensions of the full one.
type renderedScreenshot struct {
	full      []byte
	thumbnail []byte
	size      image.Point
}

func renderScreenshot(source image.Image) (renderedScreenshot, error) {
	full := imaging.PasteOntoBackground(limitShortSide(source, screenshotShortSideLength), color.White)
	encodedFull, err := encodeImage(full, imaging.JPEG)
	if err != nil {
		return renderedScreenshot{}, err
	}
	maxSideLength := getShortSideLength(full) * thumbnailMaxAspectRatio
	beginning := imaging.CropAnchor(full, maxSideLength, maxSideLength, imaging.TopLeft)
	encodedThumbnail, err := encodeImage(limitShortSide(beginning, thumbnailShortSideLength), imaging.JPEG)
	if err != nil {
		return renderedScreenshot{}, err
	}
	return renderedScreenshot{full: encodedFull, thumbnail: encodedThumbnail, size: full.Bounds().Size()}, nil
}

func getShortSideLength(source image.Image) int {
	return min(source.Bounds().Dx(), source.Bounds().Dy())
}

// limitShortSide scales source down until its shorter side is at most maxLength. It never scales up.
func limitShortSide(source image.Image, maxLength int) image.Image {
	shortSideLength := getShortSideLength(source)
	if shortSideLength <= maxLength {
		return source
	}
	size := source.Bounds().Size().Mul(maxLength).Div(shortSideLength)
	return imaging.Resize(source, size.X, size.Y, imaging.CatmullRom)
}

func encodeImage(source image.Image, format imaging.Format) ([]byte, error) {
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, source, format, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode image as %s: %w", format, err)
	}
	return encoded.Bytes(), nil
}
