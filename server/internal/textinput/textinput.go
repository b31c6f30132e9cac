// Package textinput normalizes and validates text that members type or paste.
package textinput

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"dozen/server/internal/apperror"
)

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// Normalize converts line ends to LF and trims surrounding white space.
func Normalize(value string) string {
	return lineEndReplacer.Replace(strings.TrimSpace(value))
}

// CheckCharacters returns a field error if value holds U+0000 or invalid
// UTF-8, neither of which PostgreSQL can store.
func CheckCharacters(field, value string) error {
	if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
		return apperror.InvalidField(field, apperror.FieldInvalidCharacter)
	}
	return nil
}

// ParseOptional returns value normalized, or a field error if it has invalid
// characters or more than maxLength code points.
func ParseOptional(field, value string, maxLength int) (string, error) {
	if err := CheckCharacters(field, value); err != nil {
		return "", err
	}
	normalized := Normalize(value)
	if utf8.RuneCountInString(normalized) > maxLength {
		return "", apperror.InvalidField(field, apperror.FieldTooLong)
	}
	return normalized, nil
}

// ParseRequired is ParseOptional that also refuses a value without a visible character.
func ParseRequired(field, value string, maxLength int) (string, error) {
	normalized, err := ParseOptional(field, value, maxLength)
	if err == nil && !strings.ContainsFunc(normalized, isVisible) {
		return "", apperror.InvalidField(field, apperror.FieldRequired)
	}
	return normalized, err
}

// isVisible is false for white space and for control and format characters, such as U+200B.
func isVisible(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf)
}
