package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"strings"
	"testing"

	"dozen/server/internal/apperror"
	"dozen/server/internal/imagestore"
)

const (
	testBoundary        = "boundary"
	testFormEnd         = "--" + testBoundary + "--\r\n"
	testMaxFileBytes    = 4
	testMaxFilesPerForm = 2
)

func formatPart(field, content string) string {
	return fmt.Sprintf("--%s\r\nContent-Disposition: form-data; name=%q\r\n\r\n%s\r\n", testBoundary, field, content)
}

func discardFile(file io.Reader) error {
	_, err := io.Copy(io.Discard, file)
	return err
}

func readTestForm(body string, consume func(io.Reader) error) (*multipartForm, error) {
	return readMultipartForm(
		multipart.NewReader(strings.NewReader(body), testBoundary),
		filePart{field: "images", maxCount: testMaxFilesPerForm, maxBytes: testMaxFileBytes, consume: consume},
	)
}

func expectError(t *testing.T, expected, actual error) {
	t.Helper()
	if actual == nil || actual.Error() != expected.Error() {
		t.Errorf("error: expected %q, actual %q", expected, actual)
	}
}

func TestMultipartFormNormalizesText(t *testing.T) {
	form, err := readTestForm(formatPart("steps", " one\r\ntwo ")+testFormEnd, discardFile)
	if err != nil {
		t.Fatal(err)
	}

	if expected, actual := "one\ntwo", form.getText("steps"); actual != expected {
		t.Errorf("steps: expected %q, actual %q", expected, actual)
	}
}

func TestMultipartFormStreamsFilesUpToLimits(t *testing.T) {
	var received strings.Builder

	_, err := readTestForm(formatPart("images", "1234")+formatPart("images", "5678")+testFormEnd, func(file io.Reader) error {
		_, err := io.Copy(&received, file)
		return err
	})

	if expected, actual := "12345678", received.String(); err != nil || actual != expected {
		t.Errorf("received: expected %q, actual %q, error %v", expected, actual, err)
	}
}

func TestMultipartFormRefusals(t *testing.T) {
	for name, testCase := range map[string]struct {
		body     string
		expected error
	}{
		"file over the limit": {
			formatPart("images", "12345") + testFormEnd,
			apperror.TooLarge(apperror.FieldError{Field: "images[0]", Code: "image_too_large"}),
		},
		"too many files": {
			strings.Repeat(formatPart("images", "1"), testMaxFilesPerForm+1) + testFormEnd,
			apperror.InvalidField("images[2]", "too_many"),
		},
		"text over the limit": {
			formatPart("title", strings.Repeat("a", maxFormTextBytes+1)) + testFormEnd,
			apperror.InvalidField("title", "too_long"),
		},
		"U+0000":         {formatPart("title", "a\x00") + testFormEnd, apperror.InvalidField("title", "invalid_character")},
		"too many parts": {strings.Repeat(formatPart("title", "a"), maxFormPartCount) + testFormEnd, apperror.Invalid()},
		"truncated text": {formatPart("title", "a"), apperror.Invalid()},
		"truncated file": {formatPart("images", "1"), apperror.Invalid()},
		"empty body":     {"", apperror.Invalid()},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := readTestForm(testCase.body, discardFile)
			expectError(t, testCase.expected, err)
		})
	}
}

func TestMultipartFormNamesFieldOfRefusedImage(t *testing.T) {
	_, err := readTestForm(formatPart("images", "1")+testFormEnd, func(io.Reader) error { return imagestore.ErrCorrupt })

	expectError(t, apperror.InvalidField("images[0]", "image_corrupt"), err)
}

func TestMultipartFormReturnsOtherConsumerErrorsUnchanged(t *testing.T) {
	storeErr := errors.New("store failed")

	_, err := readTestForm(formatPart("images", "1")+testFormEnd, func(io.Reader) error { return storeErr })

	expectError(t, storeErr, err)
}

func TestMultipartFormNamesEveryUnparsableField(t *testing.T) {
	form := &multipartForm{values: map[string]string{"createdAt": "yesterday", "confirmed": "yes", "level": "9223372036854775808"}}

	form.getUUID("id")
	form.getTime("createdAt")
	form.getBool("confirmed")
	form.getOptionalInt64("level")
	form.getOptionalUUID("absent")

	expectError(t, apperror.Invalid(
		apperror.FieldError{Field: "id", Code: "required"},
		apperror.FieldError{Field: "createdAt", Code: "invalid"},
		apperror.FieldError{Field: "confirmed", Code: "invalid"},
		apperror.FieldError{Field: "level", Code: "invalid"},
	), form.getError())
}
