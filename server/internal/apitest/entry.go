package apitest

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"
)

const outputTimeout = time.Minute

// BuildEnvironment returns a complete configuration of the production entry, whose SMTP server does not exist.
func BuildEnvironment(t testing.TB, databaseURL string) []string {
	t.Helper()
	return []string{
		"DATABASE_URL=" + databaseURL,
		"HTTP_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"LOG_LEVEL=debug",
		"IMAGE_DIRECTORY=" + t.TempDir(),
		"PUBLIC_URL=" + Settings.PublicURL,
		"TOKEN_SECRET=" + Settings.TokenSecret,
		"HASH_SECRET=" + Settings.HashSecret,
		"TESTER_GROUP_ADDRESS=" + Settings.GroupAddress,
		"SUPPORT_EMAIL=" + Settings.SupportEmail,
		"SMTP_HOST=mail.invalid",
		"SMTP_FROM=codes@dozen.example",
	}
}

// EntryFunc runs a server entry, which writes to output, until ctx is cancelled.
type EntryFunc func(ctx context.Context, output io.Writer) error

// Entry is the production or the dev entry, running in the test's process.
type Entry struct {
	// Stop shuts the entry down and returns its error. It may be called again.
	Stop func() error

	mutex   sync.Mutex
	output  bytes.Buffer
	written chan struct{}
	exited  chan struct{}
}

// StartEntry calls run in a goroutine, and stops it when the test ends.
func StartEntry(t testing.TB, run EntryFunc) *Entry {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	entry := &Entry{written: make(chan struct{}, 1), exited: make(chan struct{})}
	var runErr error
	go func() {
		defer close(entry.exited)
		runErr = run(ctx, entry)
	}()
	entry.Stop = func() error {
		cancel()
		<-entry.exited
		return runErr
	}
	t.Cleanup(func() {
		if err := entry.Stop(); err != nil {
			t.Errorf("entry failed: %v", err)
		}
	})
	return entry
}

// Write implements io.Writer for the entry's output.
func (e *Entry) Write(data []byte) (int, error) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	select {
	case e.written <- struct{}{}:
	default:
	}
	return e.output.Write(data)
}

// WaitForOutput blocks until the output matches pattern, and returns the first capture group.
func (e *Entry) WaitForOutput(t testing.TB, pattern string) string {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	timeout := time.After(outputTimeout)
	for {
		e.mutex.Lock()
		output := e.output.String()
		e.mutex.Unlock()
		if match := expression.FindStringSubmatch(output); match != nil {
			return match[1]
		}
		select {
		case <-e.written:
		case <-timeout:
			t.Fatalf("the entry did not write %q within %v; output:\n%s", pattern, outputTimeout, output)
		case <-e.exited:
			t.Fatalf("the entry exited before it wrote %q; output:\n%s", pattern, output)
		}
	}
}

// SendOverTCP sends a request to a running Entry. An empty body sends none.
func SendOverTCP(t testing.TB, method, url string, body RawJSON, header http.Header) *Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, strings.NewReader(string(body)))
	if err != nil {
		t.Fatal(err)
	}
	if header != nil {
		request.Header = header.Clone()
	}
	request.Header.Set("Content-Type", "application/json")
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		t.Fatal(err)
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		t.Fatal(err)
	}
	return &Response{Status: response.StatusCode, Header: response.Header, Body: content, requestLine: method + " " + url}
}
