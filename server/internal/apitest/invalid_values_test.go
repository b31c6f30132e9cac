package apitest_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"slices"
	"strings"
)

// invalidTexts replace a path parameter, a query parameter, a form field or a JSON string.
var invalidTexts = []string{
	"", " ", "x", "null", "%", `\`, "../..", "'; --", "\x00", "a\x00b", "\r\n", "\u202e",
	"\xff", "\xed\xa0\x80", // Not UTF-8; the second encodes a lone surrogate.
	strings.Repeat("😀", 3000),
	"-1", "0", "1.5", "2147483647", "2147483648", "9223372036854775807", "9223372036854775808", "1e999",
	"00000000-0000-0000-0000-000000000000", "{ffffffff-ffff-ffff-ffff-ffffffffffff}",
	"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999-23:59", "2027-02-30T25:00:00Z",
	"0000-01-01", "9999-12-31", "Local",
}

// invalidJSONValues replace a value of a JSON body, in addition to invalidTexts.
var invalidJSONValues = []string{
	`null`, `true`, `false`, `[]`, `[null]`, `[[]]`, `{}`, `{"\u0000":1}`, `"\ud800"`, "\"\xff\"",
	`-1`, `0`, `1.0`, `1.5`, `1e3`, `2147483647`, `2147483648`, `-2147483649`, `9223372036854775807`, `9223372036854775808`, `1e999`,
	strings.Repeat("[", 20_000) + strings.Repeat("]", 20_000),
}

// invalidCursorKeys are well-formed sort keys with extreme values.
var invalidCursorKeys = []string{
	`{}`, `[]`, `{"id":null}`,
	`{"time":"0000-01-01T00:00:00+23:59"}`, `{"time":"9999-12-31T23:59:59.999999999-23:59"}`,
	`{"createdAt":"0000-01-01T00:00:00+23:59","negatedScore":-2147483648,"testerCount":2147483647}`,
	`{"negatedScore":2147483648}`,
}

func listInvalidCursors() []string {
	var cursors []string
	for _, key := range invalidCursorKeys {
		cursors = append(cursors, base64.RawURLEncoding.EncodeToString([]byte(key)))
	}
	return cursors
}

// verbatimJSON is JSON text that encodeJSON neither checks nor changes.
type verbatimJSON string

// listInvalidDocuments returns copies of document in which one value, at any depth, is invalid or missing.
func listInvalidDocuments(document any) []any {
	var documents []any
	for _, text := range invalidTexts {
		documents = append(documents, text)
	}
	for _, value := range invalidJSONValues {
		documents = append(documents, verbatimJSON(value))
	}
	switch typed := document.(type) {
	case map[string]any:
		for _, name := range slices.Sorted(maps.Keys(typed)) {
			incomplete := maps.Clone(typed)
			delete(incomplete, name)
			documents = append(documents, incomplete)
			for _, invalid := range listInvalidDocuments(typed[name]) {
				changed := maps.Clone(typed)
				changed[name] = invalid
				documents = append(documents, changed)
			}
		}
	case []any:
		const excessiveItemCount = 500
		documents = append(documents, slices.Repeat(typed, 2), slices.Repeat(typed, excessiveItemCount))
		for _, invalid := range listInvalidDocuments(typed[0]) {
			documents = append(documents, []any{invalid})
		}
	}
	return documents
}

// encodeJSON differs from json.Marshal, which refuses some of invalidJSONValues. It omits nil properties.
func encodeJSON(value any) string {
	var parts []string
	switch typed := value.(type) {
	case verbatimJSON:
		return string(typed)
	case generatedText:
		return encodeJSON(typed())
	case map[string]any:
		for name, member := range typed {
			if member != nil {
				parts = append(parts, encodeJSON(name)+":"+encodeJSON(member))
			}
		}
		return "{" + strings.Join(parts, ",") + "}"
	case []any:
		for _, item := range typed {
			parts = append(parts, encodeJSON(item))
		}
		return "[" + strings.Join(parts, ",") + "]"
	}
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}
