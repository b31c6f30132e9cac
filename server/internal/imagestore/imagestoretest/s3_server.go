// Package imagestoretest provides an S3 server for tests.
package imagestoretest

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
)

// Bucket is the only bucket of the server of StartS3Server.
const Bucket = "images"

// StartS3Server starts an in-memory S3 server that accepts any credentials, and stops it after the test.
func StartS3Server(t testing.TB) *httptest.Server {
	t.Helper()
	backend := s3mem.New()
	if err := backend.CreateBucket(Bucket); err != nil {
		t.Fatal(err)
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return server
}
