// Package pagination implements keyset pagination with opaque cursors.
//
// A list decodes the request's cursor into a struct of its sort key, queries
// FetchLimit rows after that key, and passes them to NewPage. LoadPage does all three.
package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
)

// Page sizes.
const (
	DefaultLimit = 20
	MaxLimit     = 100
)

// Request selects a page. Its zero value is the first page of DefaultLimit items.
type Request struct {
	cursor string
	limit  int32
}

// NewRequest builds a Request from the optional cursor and limit parameters.
func NewRequest[Integer int | int32](cursor *string, limit *Integer) Request {
	var request Request
	if cursor != nil {
		request.cursor = *cursor
	}
	if limit != nil {
		request.limit = int32(min(max(*limit, 1), MaxLimit))
	}
	return request
}

// IsFirstPage reports whether the request has no cursor.
func (r Request) IsFirstPage() bool { return r.cursor == "" }

// Limit returns the page size.
func (r Request) Limit() int32 {
	if r.limit == 0 {
		return DefaultLimit
	}
	return r.limit
}

// FetchLimit returns the number of rows to query. The row beyond Limit shows
// whether a next page exists.
func (r Request) FetchLimit() int32 { return r.Limit() + 1 }

// DecodeCursor returns the sort key in the request's cursor, or firstPageKey if
// it has none. A malformed cursor is a field error.
func DecodeCursor[Key any](request Request, firstPageKey Key) (Key, error) {
	if request.IsFirstPage() {
		return firstPageKey, nil
	}
	invalidCursor := apperror.InvalidField("cursor", apperror.FieldInvalid)
	document, err := base64.RawURLEncoding.DecodeString(request.cursor)
	if err != nil || bytes.Contains(document, []byte(`\u0000`)) {
		return firstPageKey, invalidCursor
	}
	decoder := json.NewDecoder(bytes.NewReader(document))
	decoder.DisallowUnknownFields()
	var key *Key
	if err := decoder.Decode(&key); err != nil || key == nil {
		return firstPageKey, invalidCursor
	}
	return *key, nil
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// NewPage trims rows, queried with FetchLimit, to the page size. If a row was
// trimmed, NextCursor holds the sort key of the last row kept.
func NewPage[Item, Key any](request Request, rows []Item, getKey func(Item) Key) (Page[Item], error) {
	limit := int(request.Limit())
	if len(rows) <= limit {
		return Page[Item]{Items: rows}, nil
	}
	document, err := json.Marshal(getKey(rows[limit-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: rows[:limit], NextCursor: new(base64.RawURLEncoding.EncodeToString(document))}, nil
}

// LoadPage calls listRows with the key in the request's cursor, or with firstPageKey,
// and builds the page from its rows. listRows queries FetchLimit rows.
func LoadPage[Item, Key any](
	request Request, firstPageKey Key, listRows func(Key) ([]Item, error), getKey func(Item) Key,
) (Page[Item], error) {
	key, err := DecodeCursor(request, firstPageKey)
	if err != nil {
		return Page[Item]{}, err
	}
	rows, err := listRows(key)
	if err != nil {
		return Page[Item]{}, err
	}
	return NewPage(request, rows, getKey)
}

// MapItems converts each item. The result is never nil, so it encodes as a
// JSON array.
func MapItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// TimeKey is the sort key of a list ordered by a timestamp and then by id.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// NewestFirst returns the first-page key of a list in descending TimeKey order.
func NewestFirst() TimeKey {
	const lastYear = 9999
	return TimeKey{Time: time.Date(lastYear, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}
}

// OldestFirst returns the first-page key of a list in ascending TimeKey order.
func OldestFirst() TimeKey { return TimeKey{} }
