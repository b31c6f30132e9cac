package httpapi

import (
	"testing"

	"dozen/server/internal/apperror"
)

func TestNormalizeJSON(t *testing.T) {
	const body = `{"count":9007199254740993,"items":[{"note":" a\r\nb "}]}`
	for keepsTextVerbatim, expected := range map[bool]string{
		false: `{"count":9007199254740993,"items":[{"note":"a\nb"}]}`,
		true:  body,
	} {
		actual, err := normalizeJSON([]byte(body), keepsTextVerbatim)
		if err != nil || string(actual) != expected {
			t.Errorf("keepsTextVerbatim=%t: expected %s, actual %s, error %v", keepsTextVerbatim, expected, actual, err)
		}
	}
}

func TestNormalizeJSONNamesNestedFieldWithNullCharacter(t *testing.T) {
	for _, keepsTextVerbatim := range []bool{false, true} {
		_, err := normalizeJSON([]byte(`{"items":[{"note":"a\u0000"}]}`), keepsTextVerbatim)

		expectError(t, apperror.InvalidField("items.0.note", apperror.FieldInvalidCharacter), err)
	}
}
