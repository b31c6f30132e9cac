package httpapi

import (
	"net/http"
	"strconv"
)

// setContentLength declares the length of JSON responses. net/http would send
// one above 2 KB in chunks, which costs another system call and packet.
func setContentLength(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		next.ServeHTTP(&contentLengthWriter{ResponseWriter: w}, r)
	})
}

// contentLengthWriter defers the header of a JSON response until its body is
// written. The generated handlers write that body in one call.
type contentLengthWriter struct {
	http.ResponseWriter

	deferredStatus int
}

func (w *contentLengthWriter) WriteHeader(status int) {
	if w.Header().Get("Content-Type") == "application/json" {
		w.deferredStatus = status
		return
	}
	w.ResponseWriter.WriteHeader(status)
}

func (w *contentLengthWriter) Write(body []byte) (int, error) {
	if w.deferredStatus != 0 {
		w.Header().Set("Content-Length", strconv.Itoa(len(body)))
		w.ResponseWriter.WriteHeader(w.deferredStatus)
		w.deferredStatus = 0
	}
	return w.ResponseWriter.Write(body)
}
