package httpapi

import (
	"encoding/json"
	"io"

	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// The codec is process-wide and its setter is not synchronized, so it is set before any request.
func init() { runtime.SetJSONCodec(jsonCodec{}) }

// jsonCodec encodes responses with go-json, which writes the same bytes as
// encoding/json in half the time. Requests are decoded by encoding/json.
type jsonCodec struct{ runtime.StdJSONCodec }

func (jsonCodec) MarshalWrite(w io.Writer, value any) error {
	return gojson.NewEncoder(w).Encode(value)
}

func (jsonCodec) UnmarshalRead(r io.Reader, target any) error {
	return json.NewDecoder(r).Decode(target)
}
