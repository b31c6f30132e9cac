package imagestore

import (
	"errors"
	"io"
	"os"
	"path/filepath"
	"testing"

	"dozen/server/internal/imagestore/imagestoretest"
)

func TestFilesystemStore(t *testing.T) {
	t.Parallel()
	store, err := NewFilesystemStore(filepath.Join(t.TempDir(), "images"))
	if err != nil {
		t.Fatal(err)
	}
	runStoreSuite(t, store)
}

// TestS3Store uses gofakes3, or the server at TEST_S3_ENDPOINT with the existing bucket TEST_S3_BUCKET
// and the credentials TEST_S3_ACCESS_KEY_ID and TEST_S3_SECRET_ACCESS_KEY.
func TestS3Store(t *testing.T) {
	t.Parallel()
	config := S3Config{
		Endpoint:        os.Getenv("TEST_S3_ENDPOINT"),
		Region:          "us-east-1",
		Bucket:          os.Getenv("TEST_S3_BUCKET"),
		AccessKeyID:     os.Getenv("TEST_S3_ACCESS_KEY_ID"),
		SecretAccessKey: os.Getenv("TEST_S3_SECRET_ACCESS_KEY"),
	}
	if config.Endpoint == "" {
		config = startFakeS3(t)
	}
	runStoreSuite(t, NewS3Store(config))
}

func TestS3StoreDistinguishesAMissingBucketFromAMissingImage(t *testing.T) {
	t.Parallel()
	config := startFakeS3(t)
	config.Bucket = "missing"

	_, err := NewS3Store(config).Get(t.Context(), generateKey(iconKeyFormat))

	if err == nil || errors.Is(err, ErrNotFound) {
		t.Errorf("expected an error other than ErrNotFound, actual %v", err)
	}
}

func TestIsIconKeyAcceptsOnlyIcons(t *testing.T) {
	t.Parallel()
	screenshotKey := generateKey(screenshotKeyFormat)
	testCases := map[string]bool{
		generateKey(iconKeyFormat):      true,
		generateKey(thumbnailKeyFormat): false,
		screenshotKey:                   false,
		"icon-/../" + screenshotKey:     false,
	}
	for key, expected := range testCases {
		if actual := IsIconKey(key); actual != expected {
			t.Errorf("IsIconKey(%q): expected %t, actual %t", key, expected, actual)
		}
	}
}

func startFakeS3(t *testing.T) S3Config {
	t.Helper()
	server := imagestoretest.StartS3Server(t)
	return S3Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: imagestoretest.Bucket, AccessKeyID: "id", SecretAccessKey: "secret",
	}
}

func runStoreSuite(t *testing.T, store Store) {
	t.Helper()
	const content = "image bytes"
	putImage := func(t *testing.T, keyFormat string) string {
		t.Helper()
		key := generateKey(keyFormat)
		if err := store.Put(t.Context(), key, []byte(content)); err != nil {
			t.Fatal(err)
		}
		return key
	}
	expectNotFound := func(t *testing.T, key string) {
		t.Helper()
		if _, err := store.Get(t.Context(), key); !errors.Is(err, ErrNotFound) {
			t.Errorf("Get(%q): expected ErrNotFound, actual %v", key, err)
		}
	}

	t.Run("Get returns the bytes of Put", func(t *testing.T) {
		object, data := readObject(t, store, putImage(t, screenshotKeyFormat))
		if string(data) != content || object.Size != int64(len(content)) {
			t.Errorf("expected %q, actual %q with size %d", content, data, object.Size)
		}
	})
	t.Run("Get returns the content type of the key", func(t *testing.T) {
		for keyFormat, expected := range map[string]string{iconKeyFormat: "image/png", thumbnailKeyFormat: "image/jpeg"} {
			if object, _ := readObject(t, store, putImage(t, keyFormat)); object.ContentType != expected {
				t.Errorf("expected %q, actual %q", expected, object.ContentType)
			}
		}
	})
	t.Run("Get does not find an unknown key", func(t *testing.T) {
		expectNotFound(t, generateKey(iconKeyFormat))
	})
	t.Run("Get does not resolve a path", func(t *testing.T) {
		expectNotFound(t, "../images/"+putImage(t, screenshotKeyFormat))
	})
	t.Run("Put refuses a malformed key", func(t *testing.T) {
		if err := store.Put(t.Context(), "../icon.png", []byte(content)); err == nil {
			t.Error("expected an error")
		}
	})
	t.Run("Delete removes the image", func(t *testing.T) {
		key := putImage(t, iconKeyFormat)
		if err := store.Delete(t.Context(), key); err != nil {
			t.Fatal(err)
		}
		expectNotFound(t, key)
	})
	t.Run("Delete accepts an unknown key", func(t *testing.T) {
		if err := store.Delete(t.Context(), generateKey(iconKeyFormat)); err != nil {
			t.Errorf("expected no error, actual %v", err)
		}
	})
	t.Run("DeleteAll continues after a failure", func(t *testing.T) {
		key := putImage(t, iconKeyFormat)
		if err := DeleteAll(t.Context(), store, []string{"malformed", key}); err == nil {
			t.Error("expected an error for the malformed key")
		}
		expectNotFound(t, key)
	})
}

func readObject(t *testing.T, store Store, key string) (Object, []byte) {
	t.Helper()
	object, err := store.Get(t.Context(), key)
	if err != nil {
		t.Fatal(err)
	}
	data, err := io.ReadAll(object.Body)
	if err = errors.Join(err, object.Body.Close()); err != nil {
		t.Fatal(err)
	}
	return object, data
}
