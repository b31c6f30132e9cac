package imagestore

import (
	"context"
	"errors"
	"image"
	"io"
	"log/slog"
	"time"

	"golang.org/x/sync/semaphore"

	"dozen/server/internal/apperror"
)

// discardTimeout is short, because the response waits for Discard.
const discardTimeout = 5 * time.Second

// Uploader is the pipeline from uploaded bytes to stored images. A process has one,
// because it bounds the memory of concurrent decodes.
type Uploader struct {
	store Store
	// pixelBudget admits one image at the size limit, or several smaller ones.
	pixelBudget *semaphore.Weighted
}

// NewUploader returns an Uploader that writes to store.
func NewUploader(store Store) *Uploader {
	return &Uploader{store: store, pixelBudget: semaphore.NewWeighted(MaxPixelCount)}
}

// Store returns the store that holds the uploaded images.
func (u *Uploader) Store() Store {
	return u.store
}

// NewBatch starts the uploads of one request. Like a transaction, a batch is discarded unless it is kept:
//
//	batch := uploader.NewBatch()
//	defer batch.Discard(ctx)
//	key, err := batch.SaveIcon(ctx, part)
//	// Commit the row that references key, then:
//	batch.Keep()
func (u *Uploader) NewBatch() *Batch {
	return &Batch{uploader: u}
}

// Batch tracks the images that one request has stored. It is not safe for concurrent use.
type Batch struct {
	uploader *Uploader
	keys     []string
}

// Screenshot identifies a stored screenshot and its thumbnail. Width and Height describe the former.
type Screenshot struct {
	Key          string
	ThumbnailKey string
	Width        int
	Height       int
}

// SaveIcon stores source as a square PNG and returns its key.
// It returns an *InvalidImageError for refused content and apperror.Unavailable for a
// failure of the store, and wraps any read error of source.
func (b *Batch) SaveIcon(ctx context.Context, source io.Reader) (string, error) {
	var encoded []byte
	err := b.uploader.processUpload(ctx, source, func(decoded image.Image) (err error) {
		encoded, err = renderIcon(decoded)
		return err
	})
	if err != nil {
		return "", err
	}
	return b.putImage(ctx, iconKeyFormat, encoded)
}

// SaveScreenshot stores source and its thumbnail as JPEG. Its errors are those of SaveIcon.
func (b *Batch) SaveScreenshot(ctx context.Context, source io.Reader) (Screenshot, error) {
	var rendered renderedScreenshot
	err := b.uploader.processUpload(ctx, source, func(decoded image.Image) (err error) {
		rendered, err = renderScreenshot(decoded)
		return err
	})
	if err != nil {
		return Screenshot{}, err
	}
	key, err := b.putImage(ctx, screenshotKeyFormat, rendered.full)
	if err != nil {
		return Screenshot{}, err
	}
	thumbnailKey, err := b.putImage(ctx, thumbnailKeyFormat, rendered.thumbnail)
	if err != nil {
		return Screenshot{}, err
	}
	return Screenshot{Key: key, ThumbnailKey: thumbnailKey, Width: rendered.size.X, Height: rendered.size.Y}, nil
}

// Keep exempts the images saved so far from Discard.
func (b *Batch) Keep() {
	b.keys = nil
}

// KeepIfCommitIsPossible calls Keep unless transactionErr is an *apperror.Error. After any other
// error, such as a cancelled request, the row that references the images may have been committed.
func (b *Batch) KeepIfCommitIsPossible(transactionErr error) {
	if _, isRefusal := errors.AsType[*apperror.Error](transactionErr); !isRefusal {
		b.Keep()
	}
}

// Discard deletes the images that were not kept, also when ctx is cancelled. It logs a failure.
func (b *Batch) Discard(ctx context.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), discardTimeout)
	defer cancel()
	if err := DeleteAll(ctx, b.uploader.store, b.keys); err != nil {
		slog.ErrorContext(ctx, "discard uploaded images", "keys", b.keys, "error", err)
	}
	b.keys = nil
}

func (b *Batch) putImage(ctx context.Context, keyFormat string, encoded []byte) (string, error) {
	key := generateKey(keyFormat)
	// Recorded first, because a Put that reports a timeout may still have stored the image.
	b.keys = append(b.keys, key)
	if err := b.uploader.store.Put(ctx, key, encoded); err != nil {
		return "", apperror.Unavailable(err)
	}
	return key, nil
}
