package textinput_test

import (
	"testing"

	"dozen/server/internal/apperror"
	"dozen/server/internal/textinput"
)

const maxLength = 3

func TestParseRequiredNormalizesBeforeCountingCodePoints(t *testing.T) {
	for input, expected := range map[string]string{
		" abc\n":        "abc",
		"\u00a0a\u3000": "a",
		"a\r\nb":        "a\nb",
		"a\rb":          "a\nb",
		"🌊🌊🌊":           "🌊🌊🌊",
	} {
		if actual, err := textinput.ParseRequired("name", input, maxLength); err != nil || actual != expected {
			t.Errorf("input %q: expected %q, actual %q, error %v", input, expected, actual, err)
		}
	}
}

func TestParseRequiredNamesCauseOfRefusal(t *testing.T) {
	for input, code := range map[string]string{
		" \n":   apperror.FieldRequired,
		"abcd":  apperror.FieldTooLong,
		"a\x00": apperror.FieldInvalidCharacter,
		"a\xff": apperror.FieldInvalidCharacter,
	} {
		expected := apperror.InvalidField("name", code)
		if _, actual := textinput.ParseRequired("name", input, maxLength); actual == nil || actual.Error() != expected.Error() {
			t.Errorf("input %q: expected %v, actual %v", input, expected, actual)
		}
	}
}

func TestParseOptionalAcceptsBlankText(t *testing.T) {
	if actual, err := textinput.ParseOptional("note", " ", maxLength); err != nil || actual != "" {
		t.Errorf("expected empty text, actual %q, error %v", actual, err)
	}
}

func TestParseTimeZoneRefusesNamesOtherThanIANA(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "posix/UTC", "Europe", "Europe//Paris", "+02:00", "Mars/Olympus"} {
		if location, err := textinput.ParseTimeZone("timeZone", name); err == nil {
			t.Errorf("name %q: expected a field error, actual %v", name, location)
		}
	}
}
