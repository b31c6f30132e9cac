package apitest

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"dozen/server/internal/httpapi"
)

// Client sends requests from one IP address. It is safe for concurrent use.
type Client struct {
	server        *Server
	header        http.Header
	remoteAddress string
}

// File is a file part of a multipart form.
type File struct {
	Field   string
	Name    string
	Content []byte
}

// RawJSON is a request body that is sent without encoding, so it can be malformed.
type RawJSON string

// Anonymous returns a client without a token. Each has its own IPv6 /64 prefix,
// so that limits per IP address apply to it alone.
func (s *Server) Anonymous() *Client {
	return &Client{
		server:        s,
		header:        http.Header{},
		remoteAddress: fmt.Sprintf("[2001:db8:0:%x::1]:50000", s.clientCount.Add(1)),
	}
}

// WithHeader returns a copy of the client that sends the given header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.header = c.header.Clone()
	copied.header.Set(name, value)
	return &copied
}

// WithToken returns a copy of the client that sends the given Bearer token.
func (c *Client) WithToken(token string) *Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// InBackground returns a copy of the client whose requests do not count as the member being seen.
func (c *Client) InBackground() *Client { return c.WithHeader(httpapi.HeaderBackground, "true") }

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodGet, path, nil)
}

// Post sends a POST request. A nil body sends none.
func (c *Client) Post(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(t testing.TB, path string, body any) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) *Response {
	t.Helper()
	return c.SendJSON(t, http.MethodDelete, path, nil)
}

// SendJSON sends body encoded as JSON. A nil body sends none.
func (c *Client) SendJSON(t testing.TB, method, path string, body any) *Response {
	t.Helper()
	switch typed := body.(type) {
	case nil:
		return c.Send(t, method, path, "", nil)
	case RawJSON:
		return c.Send(t, method, path, "application/json", []byte(typed))
	}
	encoded, err := json.Marshal(body)
	if err != nil {
		t.Fatalf("encode request body: %v", err)
	}
	return c.Send(t, method, path, "application/json", encoded)
}

// PostMultipart sends a multipart form with POST.
func (c *Client) PostMultipart(t testing.TB, path string, fields map[string]string, files ...File) *Response {
	t.Helper()
	return c.SendMultipart(t, http.MethodPost, path, fields, files...)
}

// SendMultipart sends a multipart form.
func (c *Client) SendMultipart(t testing.TB, method, path string, fields map[string]string, files ...File) *Response {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	var writeErr error
	for name, value := range fields {
		writeErr = errors.Join(writeErr, writer.WriteField(name, value))
	}
	for _, file := range files {
		part, err := writer.CreateFormFile(file.Field, file.Name)
		if err == nil {
			_, err = part.Write(file.Content)
		}
		writeErr = errors.Join(writeErr, err)
	}
	if err := errors.Join(writeErr, writer.Close()); err != nil {
		t.Fatalf("encode multipart form: %v", err)
	}
	return c.Send(t, method, path, writer.FormDataContentType(), body.Bytes())
}

// Send sends a request. A 500 or a response that violates the contract fails the test.
func (c *Client) Send(t testing.TB, method, path, contentType string, body []byte) *Response {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(body))
	request.RemoteAddr = c.remoteAddress
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	recorder := httptest.NewRecorder()
	c.server.Handler.ServeHTTP(recorder, request)

	response := &Response{
		Status:      recorder.Code,
		Header:      recorder.Header(),
		Body:        recorder.Body.Bytes(),
		requestLine: method + " " + path,
	}
	if response.Status == http.StatusInternalServerError {
		t.Errorf("internal error: %v", response)
	}
	if err := validateResponse(request, response); err != nil {
		t.Errorf("response violates the contract: %v\n%v", response, err)
	}
	return response
}

// SendConcurrently starts the requests together and returns their responses in the same order.
func SendConcurrently(requests ...func() *Response) []*Response {
	responses := make([]*Response, len(requests))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() {
			<-start
			responses[index] = send()
		})
	}
	close(start)
	group.Wait()
	return responses
}
