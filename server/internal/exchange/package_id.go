package exchange

import (
	"net/url"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"dozen/server/internal/apperror"
	"dozen/server/internal/textinput"
)

const (
	packageIDField           = "packageId"
	maxPackageIDLength       = 150
	minPackageIDSegmentCount = 2
)

// Field codes of a package id, besides those of apperror.
const (
	fieldInternalTestLink    = "internal_test_link"
	fieldTooFewSegments      = "too_few_segments"
	fieldEmptySegment        = "empty_segment"
	fieldInvalidSegmentStart = "invalid_segment_start"
)

var (
	packageIDCharacters = regexp.MustCompile(`^[A-Za-z0-9_.]*$`)
	internalTestLink    = regexp.MustCompile(`(?i)^(?:https?://)?play\.google\.com/apps/internaltest\b`)
	optInLink           = regexp.MustCompile(`(?i)^(?:https?://)?play\.google\.com/apps/testing/([^/?#]+)`)
	listingLink         = regexp.MustCompile(
		`(?i)^(?:(?:https?://)?play\.google\.com/store/apps/details[^?#]*|market://details)\?([^#]*)`)
)

// ParsePackageID returns the Android package id in input, which is the id
// itself, a Play listing link or an opt-in link. Case is preserved. An error
// is a field error on packageId that names the broken rule.
func ParsePackageID(input string) (string, error) {
	packageID := extractPackageID(textinput.Normalize(input))
	if code := findPackageIDFault(packageID); code != "" {
		return "", apperror.InvalidField(packageIDField, code)
	}
	return packageID, nil
}

// extractPackageID returns the id in a Play link, and any other text unchanged.
func extractPackageID(text string) string {
	if match := optInLink.FindStringSubmatch(text); match != nil {
		return match[1]
	}
	if match := listingLink.FindStringSubmatch(text); match != nil {
		// ParseQuery skips a malformed parameter and still returns the others.
		if parameters, _ := url.ParseQuery(match[1]); parameters.Has("id") {
			return parameters.Get("id")
		}
	}
	return text
}

// findPackageIDFault returns the field code of the first broken rule, or "".
func findPackageIDFault(packageID string) string {
	switch {
	case packageID == "":
		return apperror.FieldRequired
	case internalTestLink.MatchString(packageID):
		return fieldInternalTestLink
	case utf8.RuneCountInString(packageID) > maxPackageIDLength:
		return apperror.FieldTooLong
	case !packageIDCharacters.MatchString(packageID):
		return apperror.FieldInvalidCharacter
	}
	segments := strings.Split(packageID, ".")
	if len(segments) < minPackageIDSegmentCount {
		return fieldTooFewSegments
	}
	for _, segment := range segments {
		if segment == "" {
			return fieldEmptySegment
		}
		if !unicode.IsLetter(rune(segment[0])) {
			return fieldInvalidSegmentStart
		}
	}
	return ""
}
