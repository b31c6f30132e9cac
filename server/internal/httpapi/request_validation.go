package httpapi

import (
	"errors"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/textinput"
)

var fieldCodeBySchemaKeyword = map[string]string{
	"required":  apperror.FieldRequired,
	"minLength": apperror.FieldTooShort,
	"maxLength": apperror.FieldTooLong,
	"minItems":  apperror.FieldRequired,
	"maxItems":  apperror.FieldTooMany,
	"minimum":   apperror.FieldOutOfRange,
	"maximum":   apperror.FieldOutOfRange,
}

// Without this option kin-openapi skips the format, and the later decoding error names no field.
var schemaValidationOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
}

// validateRequest normalizes the text in r and then checks r against the
// contract. An upload's body is left to readMultipartForm.
func validateRequest(r *http.Request, declared operation) error {
	pathParameters, err := getPathParameters(r)
	if err != nil {
		return err
	}
	if err := normalizeQuery(r); err != nil {
		return err
	}
	if declared.route.Operation.RequestBody != nil && !declared.isUpload {
		if err := normalizeJSONBody(r, declared.keepsTextVerbatim); err != nil {
			return err
		}
	}
	err = openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParameters,
		Route:      declared.route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody: declared.isUpload,
			MultiError:         true,
			// Otherwise encoding/json would bind "nAme" to name, which was never validated.
			KeepValidatedValue:      true,
			SchemaValidationOptions: schemaValidationOptions,
		},
	})
	if err != nil {
		return apperror.Invalid(collectFieldErrors("", err)...)
	}
	return nil
}

func getPathParameters(r *http.Request) (map[string]string, error) {
	routeParameters := chi.RouteContext(r.Context()).URLParams
	parameters := make(map[string]string, len(routeParameters.Keys))
	for index, name := range routeParameters.Keys {
		// The generated code unescapes the value too, so this is what a handler receives.
		value, err := url.PathUnescape(routeParameters.Values[index])
		if err != nil {
			return nil, apperror.InvalidField(name, apperror.FieldInvalid)
		}
		if err := textinput.CheckCharacters(name, value); err != nil {
			return nil, err
		}
		parameters[name] = value
	}
	return parameters, nil
}

// collectFieldErrors flattens kin-openapi's tree of errors. parameterName is the
// parameter that err belongs to, or empty within the body.
func collectFieldErrors(parameterName string, err error) []apperror.FieldError {
	switch typed := err.(type) { //nolint:errorlint // errors.As would skip levels of the tree.
	case openapi3.MultiError:
		var fields []apperror.FieldError
		for _, child := range typed {
			fields = append(fields, collectFieldErrors(parameterName, child)...)
		}
		return fields
	case *openapi3filter.RequestError:
		if typed.Parameter != nil {
			parameterName = typed.Parameter.Name
		}
		return collectFieldErrors(parameterName, typed.Err)
	case *openapi3.SchemaError:
		field := parameterName
		if field == "" {
			field = strings.Join(typed.JSONPointer(), ".")
		}
		return buildFieldErrors(field, getFieldCode(typed))
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return buildFieldErrors(parameterName, apperror.FieldRequired)
	}
	return buildFieldErrors(parameterName, apperror.FieldInvalid)
}

func getFieldCode(schemaErr *openapi3.SchemaError) string {
	if schemaErr.SchemaField == "minLength" && schemaErr.Value == "" {
		return apperror.FieldRequired
	}
	if code, ok := fieldCodeBySchemaKeyword[schemaErr.SchemaField]; ok {
		return code
	}
	return apperror.FieldInvalid
}

// buildFieldErrors returns no error for an empty field, which means the request as a whole.
func buildFieldErrors(field, code string) []apperror.FieldError {
	if field == "" {
		return nil
	}
	return []apperror.FieldError{{Field: field, Code: code}}
}
