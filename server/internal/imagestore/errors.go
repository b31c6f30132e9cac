package imagestore

// InvalidImageError means that the uploaded bytes were refused. Code is the stable code of the field error.
type InvalidImageError struct {
	Code string
}

func (e *InvalidImageError) Error() string {
	return "invalid image: " + e.Code
}

// The reasons for refusing an upload. Match them all with errors.As and *InvalidImageError.
var (
	// ErrFileTooLarge means that the upload exceeds MaxFileBytes.
	ErrFileTooLarge = &InvalidImageError{Code: "image_too_large"}
	// ErrTooManyPixels means that the image exceeds MaxPixelCount or MaxSideLength.
	ErrTooManyPixels = &InvalidImageError{Code: "image_too_many_pixels"}
	// ErrUnsupportedType means that the content is not JPEG, PNG or WebP.
	ErrUnsupportedType = &InvalidImageError{Code: "image_unsupported_type"}
	// ErrCorrupt means that the content is truncated or cannot be decoded.
	ErrCorrupt = &InvalidImageError{Code: "image_corrupt"}
)
