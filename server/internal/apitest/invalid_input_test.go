package apitest_test

import (
	"bytes"
	"maps"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

const (
	jsonType      = "application/json"
	multipartType = "multipart/form-data"
)

func TestInvalidInputCausesNo5xxInAnyOperation(t *testing.T) {
	t.Parallel()
	spec, err := contract.GetSpec()
	if err != nil {
		t.Fatal(err)
	}
	server := apitest.NewServer(t)

	for _, pathTemplate := range slices.Sorted(maps.Keys(spec.Paths.Map())) {
		pathItem := spec.Paths.Value(pathTemplate)
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				probe := operationProbe{
					valid: createValidValues(t, server), method: method, pathTemplate: pathTemplate,
					parameters: slices.Concat(pathItem.Parameters, operation.Parameters),
				}
				if operation.Extensions["x-moderator-only"] == true {
					probe.valid.caller = server.SignUpModerator(t, "Mo")
				}
				if operation.RequestBody != nil {
					probe.content = operation.RequestBody.Value.Content
				}
				probe.sendInvalidParameters(t)
				probe.sendInvalidJSON(t)
				probe.sendInvalidForms(t)
				probe.sendUnreadableBodies(t)
			})
		}
	}

	// This fails if an accepted value breaks a deadline.
	server.SkipTime(t, 2*apitest.Day)
}

// operationProbe sends requests to one operation, each with one invalid value among valid ones.
type operationProbe struct {
	valid        validValues
	method       string
	pathTemplate string
	parameters   openapi3.Parameters
	content      openapi3.Content
}

func (p operationProbe) sendInvalidParameters(t *testing.T) {
	t.Helper()
	for _, parameter := range p.parameters {
		name, texts := parameter.Value.Name, invalidTexts
		if name == "cursor" {
			texts = slices.Concat(texts, listInvalidCursors())
		}
		for _, text := range texts {
			target := p.buildTarget(map[string]string{name: text})
			switch {
			case p.content[jsonType] != nil:
				p.sendBody(t, target, jsonType, encodeJSON(p.buildValidBody(jsonType)))
			case p.content[multipartType] != nil:
				p.sendForm(t, target, nil, encodeScreenshot(t, 8, 8))
			default:
				p.sendBody(t, target, "", "")
			}
		}
	}
}

func (p operationProbe) sendInvalidJSON(t *testing.T) {
	t.Helper()
	if p.content[jsonType] == nil {
		return
	}
	for _, document := range listInvalidDocuments(p.buildValidBody(jsonType)) {
		p.sendBody(t, p.buildTarget(nil), jsonType, encodeJSON(document))
	}
}

func (p operationProbe) sendInvalidForms(t *testing.T) {
	t.Helper()
	if p.content[multipartType] == nil {
		return
	}
	image := encodeScreenshot(t, 8, 8)
	for name := range p.content[multipartType].Schema.Value.Properties {
		for _, text := range invalidTexts {
			p.sendForm(t, p.buildTarget(nil), map[string]string{name: text}, image)
		}
		truncatedPart := "--b\r\nContent-Disposition: form-data; name=" + name + "; filename=a\r\n\r\n" + string(image)
		p.sendBody(t, p.buildTarget(nil), multipartType+"; boundary=b", truncatedPart)
	}
	const oversizedFileBytes = 17 << 20
	oversizedImage := slices.Concat(image, bytes.Repeat([]byte{0}, oversizedFileBytes))
	for _, file := range [][]byte{nil, []byte("<svg/>"), image[:len(image)/2], oversizedImage} {
		p.sendForm(t, p.buildTarget(nil), nil, file)
	}
}

// sendUnreadableBodies also applies to an operation that declares no body.
func (p operationProbe) sendUnreadableBodies(t *testing.T) {
	t.Helper()
	if p.content == nil {
		// The request is valid and may end the auth session, so it is sent once.
		p.sendBody(t, p.buildTarget(nil), jsonType, "{")
		return
	}
	const oversizedTextBytes = 100 << 10
	bodies := []string{"", "{", "\x00", "--b\r\nContent-Disposition: form-data", encodeJSON(strings.Repeat("a", oversizedTextBytes))}
	for _, contentType := range []string{"", "text/plain", jsonType, multipartType, multipartType + "; boundary=b"} {
		for _, body := range bodies {
			p.sendBody(t, p.buildTarget(nil), contentType, body)
		}
	}
}

// buildTarget returns the path and the query, with overrides by parameter name.
func (p operationProbe) buildTarget(overrides map[string]string) string {
	target, query := p.pathTemplate, url.Values{}
	for _, reference := range p.parameters {
		parameter := reference.Value
		text, isOverridden := overrides[parameter.Name]
		switch {
		case parameter.In == openapi3.ParameterInPath:
			placeholder := "{" + parameter.Name + "}"
			if prefix, _, _ := strings.Cut(p.pathTemplate, placeholder); !isOverridden {
				text = formatText(p.valid.buildValue(path.Base(prefix), parameter.Schema.Value))
			}
			target = strings.Replace(target, placeholder, url.PathEscape(text), 1)
		case isOverridden:
			query.Set(parameter.Name, text)
		case parameter.Required:
			query.Set(parameter.Name, formatText(p.valid.buildValue(parameter.Name, parameter.Schema.Value)))
		}
	}
	return target + "?" + query.Encode()
}

func (p operationProbe) buildValidBody(contentType string) any {
	return p.valid.buildValue("", p.content[contentType].Schema.Value)
}

// sendForm puts file into each binary field that overrides does not replace with text.
func (p operationProbe) sendForm(t *testing.T, target string, overrides map[string]string, file []byte) {
	t.Helper()
	fields := map[string]string{}
	var files []apitest.File
	for name, property := range p.content[multipartType].Schema.Value.Properties {
		schema := property.Value
		if schema.Items != nil {
			schema = schema.Items.Value
		}
		if text, isOverridden := overrides[name]; isOverridden {
			fields[name] = text
		} else if schema.Format == "binary" {
			files = append(files, apitest.File{Field: name, Name: "image.png", Content: file})
		} else {
			fields[name] = formatText(p.valid.buildValue(name, schema))
		}
	}
	checkProbeResponse(t, p.newClient().SendMultipart(t, p.method, target, fields, files...), encodeJSON(overrides))
}

func (p operationProbe) sendBody(t *testing.T, target, contentType, body string) {
	t.Helper()
	checkProbeResponse(t, p.newClient().Send(t, p.method, target, contentType, []byte(body)), body)
}

// newClient keeps the limits per IP address and per member from answering in place of the operation.
func (p operationProbe) newClient() *apitest.Client {
	p.valid.server.JumpClock(time.Second / 2)
	return p.valid.server.Anonymous().WithToken(p.valid.caller.Token)
}

func checkProbeResponse(t *testing.T, response *apitest.Response, input string) {
	t.Helper()
	if response.Status >= http.StatusInternalServerError || response.Status == http.StatusTooManyRequests {
		t.Errorf("%v\ninput: %.500s", response, input)
	}
}
