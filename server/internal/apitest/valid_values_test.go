package apitest_test

import (
	"crypto/rand"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"dozen/server/internal/apitest"
)

// generatedText yields a new value for each request, so that none is a replay or a duplicate.
type generatedText func() string

// validValues builds requests that name existing rows, so that one invalid
// value among them gets past the lookups and reaches the rules and the SQL.
type validValues struct {
	caller *apitest.Member
	server *apitest.Server
	// byName holds values by the name of a property or of a query parameter, or
	// by the path segment that precedes a path parameter.
	byName map[string]any
}

// createValidValues signs up a caller who owns an app, tests another and has received a report.
func createValidValues(t *testing.T, server *apitest.Server) validValues {
	t.Helper()
	mara, jonas := server.CreatePartners(t)
	apitest.AppTest{ID: mara.AssignmentID, Tester: mara.Member}.Activate(t)
	report := apitest.AppTest{ID: jonas.AssignmentID, Tester: jonas.Member}.FileReport(t, nil, encodeScreenshot(t, 8, 8))
	stranger := server.SignUpDeveloper(t, "Sam", "Orbit")
	server.GrantCredits(t, mara.Member, 1000)
	return validValues{caller: mara.Member, server: server, byName: map[string]any{
		// The package id of an app without assignments can still change.
		"apps": mara.RegisterApp(t, "Atlas").ID, "appId": mara.App.ID, "fromAppId": mara.App.ID,
		"toAppId": stranger.App.ID, "toAppIds": []any{stranger.App.ID},
		"assignments": mara.AssignmentID, "assignmentId": mara.AssignmentID,
		"members": stranger.ID, "memberId": stranger.ID, "blocks": stranger.ID, "subjectId": stranger.ID,
		"handshakes": mara.HandshakeID, "bugs": report.ID, "invites": stranger.CreateInvite(t, stranger.App.ID).Token,
		"timeZone": "UTC", "country": "DE", "countries": []any{"DE"}, "testerEmail": mara.Email, "code": "123456",
		"email":     generatedText(func() string { return rand.Text() + "@example.com" }),
		"packageId": generatedText(func() string { return "com.example.app" + rand.Text() }),
		// These are valid only in combination with other values.
		"reportId": nil, "googleIdToken": nil, "cursor": nil,
	}}
}

// buildValue returns nil for a value that is best left out.
func (v validValues) buildValue(name string, schema *openapi3.Schema) any {
	if value, isKnown := v.byName[name]; isKnown {
		return value
	}
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for propertyName, property := range schema.Properties {
			object[propertyName] = v.buildValue(propertyName, property.Value)
		}
		return object
	case schema.Type.Is(openapi3.TypeArray):
		return []any{v.buildValue("", schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeInteger) && schema.Min != nil:
		return int(*schema.Min)
	case schema.Type.Is(openapi3.TypeInteger):
		return 1
	case schema.Format == "uuid":
		return generatedText(uuid.NewString)
	case schema.Format == "date-time":
		return generatedText(func() string { return v.server.Now().Format(time.RFC3339Nano) })
	default:
		return strings.Repeat("a", max(int(schema.MinLength), 1))
	}
}

// formatText returns a valid value as a parameter or a form field holds it.
func formatText(value any) string {
	switch typed := value.(type) {
	case nil:
		return ""
	case generatedText:
		return typed()
	default:
		return fmt.Sprint(value)
	}
}
