package imagestore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

const directoryPermissions = 0o750

// FilesystemStore is a Store that keeps one file per image in a directory.
type FilesystemStore struct {
	directory string
}

// NewFilesystemStore creates directory if it is missing.
func NewFilesystemStore(directory string) (*FilesystemStore, error) {
	if err := os.MkdirAll(directory, directoryPermissions); err != nil {
		return nil, fmt.Errorf("create image directory: %w", err)
	}
	return &FilesystemStore{directory: directory}, nil
}

// Put implements Store. It writes a temporary file and renames it, which is atomic.
func (s *FilesystemStore) Put(_ context.Context, key string, data []byte) error {
	if err := validateKey(key); err != nil {
		return err
	}
	file, err := os.CreateTemp(s.directory, ".partial-*")
	if err != nil {
		return fmt.Errorf("create file for image %s: %w", key, err)
	}
	_, writeErr := file.Write(data)
	err = errors.Join(writeErr, file.Sync(), file.Close())
	if err == nil {
		err = os.Rename(file.Name(), filepath.Join(s.directory, key))
	}
	if err != nil {
		return fmt.Errorf("write image %s: %w", key, errors.Join(err, os.Remove(file.Name())))
	}
	return nil
}

// Get implements Store.
func (s *FilesystemStore) Get(_ context.Context, key string) (Object, error) {
	if !isValidKey(key) {
		return Object{}, ErrNotFound
	}
	file, err := os.OpenInRoot(s.directory, key)
	if errors.Is(err, fs.ErrNotExist) {
		return Object{}, ErrNotFound
	}
	if err != nil {
		return Object{}, fmt.Errorf("open image %s: %w", key, err)
	}
	info, err := file.Stat()
	if err != nil {
		return Object{}, fmt.Errorf("stat image %s: %w", key, errors.Join(err, file.Close()))
	}
	return Object{Body: file, ContentType: getContentType(key), Size: info.Size()}, nil
}

// Delete implements Store.
func (s *FilesystemStore) Delete(_ context.Context, key string) error {
	if err := validateKey(key); err != nil {
		return err
	}
	if err := os.Remove(filepath.Join(s.directory, key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete image %s: %w", key, err)
	}
	return nil
}
