package account

import (
	"net/mail"
	"strings"

	"dozen/server/internal/apperror"
	"dozen/server/internal/textinput"
)

// maxAddressLength is the longest address that SMTP can carry.
const maxAddressLength = 254

// FieldInvalidEmail is the code of a field that holds no email address.
const FieldInvalidEmail = "invalid_email"

// parseAddress returns input trimmed and otherwise as typed, or a field error
// if it is not one bare address with a dotted domain.
func parseAddress(field, input string) (string, error) {
	address, err := textinput.ParseRequired(field, input, maxAddressLength)
	if err != nil {
		return "", err
	}
	parsed, err := mail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	if err != nil || parsed.Address != address || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", apperror.InvalidField(field, FieldInvalidEmail)
	}
	return address, nil
}

// parseSignInAddress returns the lowercase address that identifies a member.
// Dots, +tags and the domain are never rewritten.
func parseSignInAddress(input string) (string, error) {
	address, err := parseAddress("email", input)
	return strings.ToLower(address), err
}
