// Package apperror defines the errors that the API reports to clients. Any
// other error is internal, and its text never reaches a client.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"strings"
	"time"
)

// Kind classifies an Error. The HTTP layer maps each Kind to one status code.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota + 1
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Codes of errors that need no more specific cause.
const (
	CodeInvalidRequest  = "invalid_request"
	CodeUnauthenticated = "unauthenticated"
	CodeMemberSuspended = "member_suspended"
	CodeNotFound        = "not_found"
	CodeTooLarge        = "too_large"
	CodeRateLimited     = "rate_limited"
	CodeUnavailable     = "service_unavailable"
)

// Codes of field errors that any field can have.
const (
	FieldRequired         = "required"
	FieldInvalid          = "invalid"
	FieldInvalidCharacter = "invalid_character"
	FieldTooShort         = "too_short"
	FieldTooLong          = "too_long"
	FieldTooMany          = "too_many"
	FieldTooLarge         = "too_large"
	FieldOutOfRange       = "out_of_range"
)

// FieldError names a request field and the reason that it was refused.
type FieldError struct {
	Field string `json:"field"`
	Code  string `json:"code"`
}

// Error is a refusal with a stable code that clients translate.
type Error struct {
	Kind   Kind
	Code   string
	Fields []FieldError
	// Extensions are added to the problem document, such as "handshakeId".
	Extensions map[string]string
	// RetryAfter is set for KindRateLimited.
	RetryAfter time.Duration

	cause error
}

func (e *Error) Error() string {
	var text strings.Builder
	text.WriteString(e.Code)
	for _, field := range e.Fields {
		fmt.Fprintf(&text, " %s=%s", field.Field, field.Code)
	}
	if e.cause != nil {
		fmt.Fprintf(&text, ": %v", e.cause)
	}
	return text.String()
}

// Unwrap returns the internal cause, if any.
func (e *Error) Unwrap() error { return e.cause }

// WithExtension returns a copy of e that has the extension name set to value.
func (e *Error) WithExtension(name, value string) *Error {
	extended := *e
	extended.Extensions = map[string]string{}
	maps.Copy(extended.Extensions, e.Extensions)
	extended.Extensions[name] = value
	return &extended
}

// Invalid reports a malformed request, with the fields at fault if known.
func Invalid(fields ...FieldError) *Error {
	return &Error{Kind: KindInvalid, Code: CodeInvalidRequest, Fields: fields}
}

// InvalidField reports one refused field.
func InvalidField(field, code string) *Error {
	return Invalid(FieldError{Field: field, Code: code})
}

// Unauthenticated reports a missing, invalid, expired or revoked token.
func Unauthenticated() *Error {
	return &Error{Kind: KindUnauthenticated, Code: CodeUnauthenticated}
}

// MemberSuspended reports that the caller is suspended.
func MemberSuspended() *Error { return Forbidden(CodeMemberSuspended) }

// Forbidden reports that the member is suspended or lacks a role.
func Forbidden(code string) *Error { return &Error{Kind: KindForbidden, Code: code} }

// NotFound reports a resource that is missing or belongs to another member.
func NotFound() *Error { return &Error{Kind: KindNotFound, Code: CodeNotFound} }

// Conflict reports that the product rule named by code refuses the request.
func Conflict(code string) *Error { return &Error{Kind: KindConflict, Code: code} }

// TooLarge reports a body over its size limit, with the parts at fault if known.
func TooLarge(fields ...FieldError) *Error {
	return &Error{Kind: KindTooLarge, Code: CodeTooLarge, Fields: fields}
}

// RateLimited reports that the client may repeat the request after retryAfter.
func RateLimited(retryAfter time.Duration) *Error {
	return &Error{Kind: KindRateLimited, Code: CodeRateLimited, RetryAfter: retryAfter}
}

// Unavailable reports that an external system failed. The cause is logged and
// is not sent to the client.
func Unavailable(cause error) *Error {
	return &Error{Kind: KindUnavailable, Code: CodeUnavailable, cause: cause}
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code string) bool {
	appErr, ok := errors.AsType[*Error](err)
	return ok && appErr.Code == code
}

// FindConflictCode returns the code of the KindConflict Error that err wraps, and false if there is none.
func FindConflictCode(err error) (string, bool) {
	if appErr, ok := errors.AsType[*Error](err); ok && appErr.Kind == KindConflict {
		return appErr.Code, true
	}
	return "", false
}

// JoinFields merges the field errors of several validation results into one
// Error, so that a form can mark every refused field at once. It skips nil
// results, and returns any error that is not KindInvalid unchanged.
func JoinFields(results ...error) error {
	var joined *Error
	for _, err := range results {
		if err == nil {
			continue
		}
		appErr, ok := errors.AsType[*Error](err)
		if !ok || appErr.Kind != KindInvalid {
			return err
		}
		if joined == nil {
			joined = Invalid()
		}
		joined.Fields = append(joined.Fields, appErr.Fields...)
	}
	if joined == nil {
		return nil
	}
	return joined
}
