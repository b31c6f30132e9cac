// Package imagestore validates, re-encodes and stores uploaded images.
package imagestore

import (
	"context"
	"errors"
	"io"

	"dozen/server/internal/apperror"
)

// ErrNotFound means that no image is stored under a key.
var ErrNotFound = errors.New("image not found")

// Object is a stored image. The caller closes Body.
type Object struct {
	Body        io.ReadCloser
	ContentType string
	Size        int64
}

// Store holds encoded images under the keys that a Batch generates.
type Store interface {
	// Put stores data under key. A reader never observes a partial image.
	Put(ctx context.Context, key string, data []byte) error
	// Get returns ErrNotFound for an unknown or malformed key.
	Get(ctx context.Context, key string) (Object, error)
	// Delete is idempotent: an unknown key is not an error.
	Delete(ctx context.Context, key string) error
}

// OpenImage is store.Get with the errors of the API: NotFound, or Unavailable for a failure of the store.
func OpenImage(ctx context.Context, store Store, key string) (Object, error) {
	object, err := store.Get(ctx, key)
	switch {
	case errors.Is(err, ErrNotFound):
		return Object{}, apperror.NotFound()
	case err != nil:
		return Object{}, apperror.Unavailable(err)
	}
	return object, nil
}

// DeleteAll deletes every key, continuing after a failure, and returns the joined errors.
func DeleteAll(ctx context.Context, store Store, keys []string) error {
	var errs []error
	for _, key := range keys {
		errs = append(errs, store.Delete(ctx, key))
	}
	return errors.Join(errs...)
}
