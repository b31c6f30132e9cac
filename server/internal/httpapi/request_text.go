package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"

	"dozen/server/internal/apperror"
	"dozen/server/internal/textinput"
)

// normalizeQuery normalizes each query value, and removes those that are then empty.
func normalizeQuery(r *http.Request) error {
	normalized := url.Values{}
	for name, values := range r.URL.Query() {
		for _, value := range values {
			if err := textinput.CheckCharacters(name, value); err != nil {
				return err
			}
			if text := textinput.Normalize(value); text != "" {
				normalized.Add(name, text)
			}
		}
	}
	r.URL.RawQuery = normalized.Encode()
	return nil
}

// normalizeJSONBody replaces the body with one whose strings are normalized, so
// that the contract's lengths apply to the text that is stored.
func normalizeJSONBody(r *http.Request, keepsTextVerbatim bool) error {
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return classifyReadError(err)
	}
	if len(body) > 0 {
		if body, err = normalizeJSON(body, keepsTextVerbatim); err != nil {
			return err
		}
	}
	r.Body, r.GetBody = io.NopCloser(bytes.NewReader(body)), nil
	return nil
}

func normalizeJSON(body []byte, keepsTextVerbatim bool) ([]byte, error) {
	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.UseNumber()
	var document any
	if err := decoder.Decode(&document); err != nil || decoder.More() {
		return nil, apperror.Invalid()
	}
	document, err := normalizeJSONValue("", document, keepsTextVerbatim)
	if err != nil {
		return nil, err
	}
	normalized, err := json.Marshal(document)
	if err != nil {
		return nil, fmt.Errorf("encode normalized body: %w", err)
	}
	return normalized, nil
}

// normalizeJSONValue walks a decoded value. field is its path, such as "results.0.note".
func normalizeJSONValue(field string, value any, keepsTextVerbatim bool) (any, error) {
	var err error
	switch typed := value.(type) {
	case string:
		if err := textinput.CheckCharacters(field, typed); err != nil || keepsTextVerbatim {
			return typed, err
		}
		return textinput.Normalize(typed), nil
	case []any:
		for index, element := range typed {
			typed[index], err = normalizeJSONValue(joinFieldPath(field, strconv.Itoa(index)), element, keepsTextVerbatim)
			if err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for name, property := range typed {
			if err := textinput.CheckCharacters(field, name); err != nil {
				return nil, err
			}
			typed[name], err = normalizeJSONValue(joinFieldPath(field, name), property, keepsTextVerbatim)
			if err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

func joinFieldPath(parent, name string) string {
	if parent == "" {
		return name
	}
	return parent + "." + name
}

// classifyReadError attributes a failed read of the request body to the client.
func classifyReadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.TooLarge()
	}
	return apperror.Invalid()
}
