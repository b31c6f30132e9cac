package apitest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/httpapi/contract"
)

// Developer is a member with one registered app.
type Developer struct {
	*Member

	// App is the response to the registration. GetApp returns the current state.
	App contract.App
}

// SignUpDeveloper is SignUp followed by RegisterApp.
func (s *Server) SignUpDeveloper(t testing.TB, displayName, appName string) *Developer {
	t.Helper()
	member := s.SignUp(t, displayName)
	return &Developer{Member: member, App: member.RegisterApp(t, appName)}
}

// SignUpDevelopers returns count developers named "Developer 1" and so on, with the apps "App 1" and so on.
func (s *Server) SignUpDevelopers(t testing.TB, count int) []*Developer {
	t.Helper()
	developers := make([]*Developer, count)
	for index := range developers {
		developers[index] = s.SignUpDeveloper(t, fmt.Sprintf("Developer %d", index+1), fmt.Sprintf("App %d", index+1))
	}
	return developers
}

// RegisterApp registers a recruiting app with a generated package id.
func (m *Member) RegisterApp(t testing.TB, name string) contract.App {
	t.Helper()
	return Decode[contract.App](t, m.PostMultipart(t, "/apps", map[string]string{
		"name":           name,
		"packageId":      fmt.Sprintf("com.example.app%d", m.server.clientCount.Add(1)),
		"groupConfirmed": "true",
	}))
}

// GetApp returns GET /apps/{id}.
func (m *Member) GetApp(t testing.TB, appID uuid.UUID) contract.App {
	t.Helper()
	return Decode[contract.App](t, m.Get(t, GetAppPath(appID)))
}

// ArchiveApp returns POST /apps/{id}/archive.
func (m *Member) ArchiveApp(t testing.TB, appID uuid.UUID) contract.App {
	t.Helper()
	return Decode[contract.App](t, m.Post(t, GetAppPath(appID)+"/archive", nil))
}

// SetRequirements replaces the requirements of the developer's app. Nil Countries means every country.
func (d *Developer) SetRequirements(t testing.TB, requirements contract.AppRequirements) contract.App {
	t.Helper()
	requirements.Countries = append([]string{}, requirements.Countries...)
	return Decode[contract.App](t, d.Put(t, GetAppPath(d.App.ID)+"/requirements", requirements))
}

// GetAppPath returns /apps/{id}.
func GetAppPath(appID uuid.UUID) string { return "/apps/" + appID.String() }

// ListOwnApps returns GET /me/apps.
func (m *Member) ListOwnApps(t testing.TB) []contract.AppOverview {
	t.Helper()
	return Decode[contract.AppOverviewPage](t, m.Get(t, "/me/apps")).Items
}
