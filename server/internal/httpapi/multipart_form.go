package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/textinput"
)

const (
	maxFormPartCount = 64
	maxFormTextBytes = 32 << 10
)

// filePart declares a file field of a multipart form.
type filePart struct {
	field    string
	maxCount int
	maxBytes int64
	// consume is called with each file as it arrives.
	consume func(file io.Reader) error
}

// multipartForm holds the normalized text fields of a form. A getter that
// refuses a field returns the zero value, and getError then names the field.
type multipartForm struct {
	values      map[string]string
	fieldErrors []apperror.FieldError
}

// readMultipartForm streams the files of a form to their consumers and keeps
// its text fields. A file over maxBytes is a 413; one file too many or a refused
// image is a field error. Each names a file of a list by index, as "images[0]".
// Any other error of a consumer is returned unchanged.
func readMultipartForm(reader *multipart.Reader, fileParts ...filePart) (*multipartForm, error) {
	form := &multipartForm{values: map[string]string{}}
	fileCounts := map[string]int{}
	for range maxFormPartCount {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means that the form is truncated.
			return form, nil
		}
		if err != nil {
			return nil, classifyReadError(err)
		}
		field := part.FormName()
		if index := slices.IndexFunc(fileParts, func(file filePart) bool { return file.field == field }); index >= 0 {
			fileCounts[field]++
			err = readFilePart(part, fileParts[index], fileCounts[field])
		} else {
			form.values[field], err = readTextPart(part)
		}
		if err != nil {
			return nil, err
		}
	}
	return nil, apperror.Invalid()
}

func readFilePart(part *multipart.Part, file filePart, fileCount int) error {
	field := file.field
	if file.maxCount > 1 {
		field = fmt.Sprintf("%s[%d]", file.field, fileCount-1)
	}
	if fileCount > file.maxCount {
		return apperror.InvalidField(field, apperror.FieldTooMany)
	}
	source := &partReader{part: part, field: field, remainingBytes: file.maxBytes}
	err := file.consume(source)
	if source.err != nil {
		return source.err
	}
	if imageErr, ok := errors.AsType[*imagestore.InvalidImageError](err); ok {
		return apperror.InvalidField(field, imageErr.Code)
	}
	return err
}

func readTextPart(part *multipart.Part) (string, error) {
	content, err := io.ReadAll(io.LimitReader(part, maxFormTextBytes+1))
	if err != nil {
		return "", classifyReadError(err)
	}
	if len(content) > maxFormTextBytes {
		return "", apperror.InvalidField(part.FormName(), apperror.FieldTooLong)
	}
	text := string(content)
	return textinput.Normalize(text), textinput.CheckCharacters(part.FormName(), text)
}

// partReader limits the size of a file, and keeps the client's error so that it
// is reported however the consumer wraps it.
type partReader struct {
	part           *multipart.Part
	field          string
	remainingBytes int64
	err            error
}

func (r *partReader) Read(buffer []byte) (int, error) {
	count, err := r.part.Read(buffer)
	r.remainingBytes -= int64(count)
	switch {
	case r.remainingBytes < 0:
		r.err = apperror.TooLarge(apperror.FieldError{Field: r.field, Code: imagestore.ErrFileTooLarge.Code})
	case err != nil && !errors.Is(err, io.EOF):
		r.err = classifyReadError(err)
	default:
		return count, err
	}
	return 0, r.err
}

// getError returns an error that names every field refused so far, or nil.
func (f *multipartForm) getError() error {
	if len(f.fieldErrors) == 0 {
		return nil
	}
	return apperror.Invalid(f.fieldErrors...)
}

// getText returns an empty string for an absent field.
func (f *multipartForm) getText(field string) string { return f.values[field] }

func (f *multipartForm) getUUID(field string) uuid.UUID {
	return parseRequiredField(f, field, uuid.Parse)
}

func (f *multipartForm) getOptionalUUID(field string) *uuid.UUID {
	return parseOptionalField(f, field, uuid.Parse)
}

// getBool returns false for an absent field.
func (f *multipartForm) getBool(field string) bool {
	return getValueOrZero(parseOptionalField(f, field, strconv.ParseBool))
}

func (f *multipartForm) getTime(field string) time.Time {
	return parseRequiredField(f, field, func(text string) (time.Time, error) {
		parsed, err := time.Parse(time.RFC3339, text)
		return parsed.UTC(), err
	})
}

func (f *multipartForm) getOptionalInt64(field string) *int64 {
	return parseOptionalField(f, field, func(text string) (int64, error) { return strconv.ParseInt(text, 10, 64) })
}

func parseRequiredField[Value any](form *multipartForm, field string, parse func(string) (Value, error)) Value {
	if form.values[field] == "" {
		form.fieldErrors = append(form.fieldErrors, apperror.FieldError{Field: field, Code: apperror.FieldRequired})
	}
	return getValueOrZero(parseOptionalField(form, field, parse))
}

func parseOptionalField[Value any](form *multipartForm, field string, parse func(string) (Value, error)) *Value {
	text := form.values[field]
	if text == "" {
		return nil
	}
	value, err := parse(text)
	if err != nil {
		form.fieldErrors = append(form.fieldErrors, apperror.FieldError{Field: field, Code: apperror.FieldInvalid})
		return nil
	}
	return &value
}
