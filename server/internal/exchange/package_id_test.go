package exchange_test

import (
	"errors"
	"regexp"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"dozen/server/internal/apperror"
	"dozen/server/internal/exchange"
)

var longestPackageID = "a." + strings.Repeat("b", 148)

var packageIDsByInput = map[string]string{
	" com.example.tide \n": "com.example.tide",
	"com.Example.Tide_2":   "com.Example.Tide_2",
	longestPackageID:       longestPackageID,
	"https://play.google.com/store/apps/details?id=com.example.tide&hl=de":      "com.example.tide",
	"https://play.google.com/store/apps/details?hl=de&id=com.example.tide#info": "com.example.tide",
	"https://play.google.com/store/apps/details/Tide?id=com.example.tide&x=%zz": "com.example.tide",
	"https://play.google.com/apps/testing/com.example.tide":                     "com.example.tide",
	"play.google.com/apps/testing/com.example.tide/join?authuser=1":             "com.example.tide",
	"market://details?id=com.example.tide":                                      "com.example.tide",
}

var fieldCodesByInput = map[string]string{
	"  ":                   "required",
	longestPackageID + "b": "too_long",
	"tide":                 "too_few_segments",
	"com.2tide.app":        "invalid_segment_start",
	"com._tide":            "invalid_segment_start",
	"com.tide-notes.app":   "invalid_character",
	"com.marée":            "invalid_character",
	"com.tide\x00":         "invalid_character",
	"com..tide":            "empty_segment",
	"com.tide.":            "empty_segment",
	"https://play.google.com/apps/internaltest/4701":    "internal_test_link",
	"https://example.com/apps/testing/com.example.tide": "invalid_character",
}

func TestParsePackageIDReturnsTheID(t *testing.T) {
	t.Parallel()
	for input, expected := range packageIDsByInput {
		if actual, err := exchange.ParsePackageID(input); err != nil || actual != expected {
			t.Errorf("ParsePackageID(%q) = %q, %v; expected %q", input, actual, err, expected)
		}
	}
}

func TestParsePackageIDNamesTheBrokenRule(t *testing.T) {
	t.Parallel()
	for input, code := range fieldCodesByInput {
		_, err := exchange.ParsePackageID(input)
		actual, ok := errors.AsType[*apperror.Error](err)
		if !ok || !cmp.Equal(actual.Fields, []apperror.FieldError{{Field: "packageId", Code: code}}) {
			t.Errorf("ParsePackageID(%q) returned the error %v; expected packageId=%s", input, err, code)
		}
	}
}

func FuzzParsePackageID(f *testing.F) {
	for input := range packageIDsByInput {
		f.Add(input)
	}
	for input := range fieldCodesByInput {
		f.Add(input)
	}
	grammar := regexp.MustCompile(`^[A-Za-z]\w*(\.[A-Za-z]\w*)+$`)
	isValid := func(text string) bool { return grammar.MatchString(text) && len(text) <= len(longestPackageID) }

	f.Fuzz(func(t *testing.T, input string) {
		actual, err := exchange.ParsePackageID(input)
		switch {
		case isValid(input) && actual != input:
			t.Errorf("ParsePackageID(%q) = %q, %v; expected the valid input unchanged", input, actual, err)
		case err == nil && !isValid(actual):
			t.Errorf("ParsePackageID(%q) accepted the invalid id %q", input, actual)
		case err != nil && !apperror.HasCode(err, apperror.CodeInvalidRequest):
			t.Errorf("ParsePackageID(%q) returned %v; expected a field error", input, err)
		}
	})
}
