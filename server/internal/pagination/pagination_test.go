package pagination_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"dozen/server/internal/apperror"
	"dozen/server/internal/pagination"
)

type nameKey struct {
	Name string `json:"name"`
}

func getNameKey(name string) nameKey { return nameKey{Name: name} }

func encodeCursor(document string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(document))
}

func buildPage(t *testing.T, limit int, rows ...string) pagination.Page[string] {
	t.Helper()
	page, err := pagination.NewPage(pagination.NewRequest(nil, &limit), rows, getNameKey)
	if err != nil {
		t.Fatal(err)
	}
	return page
}

func decodeCursor(cursor *string) (nameKey, error) {
	return pagination.DecodeCursor(pagination.NewRequest[int](cursor, nil), nameKey{Name: "first page"})
}

func TestRequestWithoutLimitUsesDefault(t *testing.T) {
	if expected, actual := int32(21), pagination.NewRequest[int](nil, nil).FetchLimit(); actual != expected {
		t.Errorf("FetchLimit: expected %d, actual %d", expected, actual)
	}
}

func TestRequestWithoutCursorStartsAtFirstPageKey(t *testing.T) {
	if actual, err := decodeCursor(nil); err != nil || actual.Name != "first page" {
		t.Errorf("expected the first page key, actual %v, error %v", actual, err)
	}
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	expected := pagination.Page[string]{Items: []string{"a", "b"}}

	if difference := cmp.Diff(expected, buildPage(t, 2, "a", "b")); difference != "" {
		t.Errorf("page differs (-expected +actual):\n%s", difference)
	}
}

func TestCursorHoldsKeyOfLastItem(t *testing.T) {
	page := buildPage(t, 2, "a", "b", "c")

	key, err := decodeCursor(page.NextCursor)

	if err != nil || key.Name != "b" || len(page.Items) != 2 {
		t.Errorf("expected 2 items and the key b, actual items %v, key %v, error %v", page.Items, key, err)
	}
}

func TestMalformedCursorIsInvalid(t *testing.T) {
	for _, cursor := range []string{
		"not base64!", encodeCursor("{"), encodeCursor("null"), encodeCursor(`{"name":1}`),
		encodeCursor(`{"keyOfOtherList":1}`), encodeCursor(`{"name":"\u0000"}`),
	} {
		if _, err := decodeCursor(&cursor); !apperror.HasCode(err, apperror.CodeInvalidRequest) {
			t.Errorf("cursor %q: expected invalid_request, actual %v", cursor, err)
		}
	}
}

func FuzzDecodeCursorReturnsStorableKeyOrFieldError(f *testing.F) {
	f.Add(`{"name":"a"}`)
	f.Add(`{"name":"\u0000"}`)
	f.Fuzz(func(t *testing.T, document string) {
		key, err := decodeCursor(new(encodeCursor(document)))
		if err != nil && !apperror.HasCode(err, apperror.CodeInvalidRequest) {
			t.Errorf("expected invalid_request, actual %v", err)
		}
		if strings.ContainsRune(key.Name, 0) {
			t.Errorf("key %q holds U+0000", key.Name)
		}
	})
}
