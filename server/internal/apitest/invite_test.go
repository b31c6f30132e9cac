package apitest_test

import (
	"bytes"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

// inviteScenario is Mara's app "Tide" with a valid invite.
type inviteScenario struct {
	server *apitest.Server
	owner  *apitest.Developer
	invite contract.Invite
}

func newInviteScenario(t *testing.T, options ...apitest.Option) inviteScenario {
	t.Helper()
	server := apitest.NewServer(t, options...)
	owner := server.SignUpDeveloper(t, "Mara", "Tide")
	return inviteScenario{server: server, owner: owner, invite: owner.CreateInvite(t, owner.App.ID)}
}

func (s inviteScenario) getPreview(t *testing.T) *apitest.Response {
	t.Helper()
	return s.server.Anonymous().Get(t, "/invites/"+s.invite.Token)
}

func (s inviteScenario) getPage(t *testing.T) *apitest.Response {
	t.Helper()
	return s.server.Anonymous().Get(t, "/invite/"+s.invite.Token)
}

func (s inviteScenario) revokeInvite(t *testing.T) {
	t.Helper()
	s.owner.Delete(t, apitest.GetAppPath(s.owner.App.ID)+"/invites").ExpectSuccess(t)
}

func (s inviteScenario) getOverviewInvite(t *testing.T) *contract.Invite {
	t.Helper()
	return apitest.Decode[contract.AppOverviewPage](t, s.owner.Get(t, "/me/apps")).Items[0].Invite
}

// expectInvalid checks every route that takes the token.
func (s inviteScenario) expectInvalid(t *testing.T) {
	t.Helper()
	visitor := s.server.SignUp(t, "Visitor")
	s.getPreview(t).ExpectProblem(t, http.StatusNotFound, "not_found")
	visitor.Get(t, "/invites/"+s.invite.Token+"/eligibility").ExpectProblem(t, http.StatusNotFound, "not_found")
	visitor.SendInviteAcceptance(t, s.invite.Token).ExpectProblem(t, http.StatusNotFound, "not_found")
	expectPageText(t, s.getPage(t), http.StatusNotFound, "<h1>Invite no longer valid</h1>")
}

func TestInviteIsALinkThatLasts30Days(t *testing.T) {
	t.Parallel()

	scenario := newInviteScenario(t)

	token := scenario.invite.Token
	expected := contract.Invite{
		Token: token, URL: "https://dozen.example/invite/" + token, AppID: scenario.owner.App.ID,
		ExpiresAt: apitest.StartTime.Add(30 * apitest.Day),
	}
	apitest.ExpectEqual(t, "invite", expected, scenario.invite)
}

func TestInviteTokenHasAtLeast128Bits(t *testing.T) {
	t.Parallel()

	token := newInviteScenario(t).invite.Token

	apitest.ExpectEqual(t, "has 26 base32 characters: "+token, true, regexp.MustCompile(`^[A-Z2-7]{26,}$`).MatchString(token))
}

func TestConcurrentRequestsCreateOneInvite(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")
	send := func() *apitest.Response { return owner.Post(t, apitest.GetAppPath(owner.App.ID)+"/invites", nil) }

	responses := apitest.SendConcurrently(send, send)

	apitest.ExpectEqual(t, "second invite",
		apitest.Decode[contract.Invite](t, responses[0]), apitest.Decode[contract.Invite](t, responses[1]))
}

func TestOnlyTheOwnerCreatesOrRevokesAnInvite(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	other := scenario.server.SignUp(t, "Jonas")
	path := apitest.GetAppPath(scenario.owner.App.ID) + "/invites"

	other.Post(t, path, nil).ExpectProblem(t, http.StatusNotFound, "not_found")
	other.Delete(t, path).ExpectProblem(t, http.StatusNotFound, "not_found")

	scenario.getPreview(t).ExpectSuccess(t)
}

func TestInvitePreviewShowsAppAndPriceWithoutSignIn(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	scenario.owner.SetRequirements(t, contract.AppRequirements{Price: new("2.99 USD")})

	response := scenario.getPreview(t)

	preview := apitest.Decode[contract.InvitePreview](t, response)
	apitest.ExpectEqual(t, "app name", "Tide", preview.App.Name)
	apitest.ExpectEqual(t, "owner name", "Mara", preview.OwnerName)
	apitest.ExpectEqual(t, "price", new("2.99 USD"), preview.App.Price)
}

func TestInvitePreviewOmitsTheAccessNotes(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	scenario.owner.SetRequirements(t, contract.AppRequirements{AccessNotes: new("demo password")})

	response := scenario.getPreview(t)

	response.ExpectSuccess(t)
	apitest.ExpectEqual(t, "has access notes", false, bytes.Contains(response.Body, []byte("demo password")))
}

func TestInviteExpiresAfterExactly30Days(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	scenario.server.JumpClock(30*apitest.Day - time.Second)
	scenario.getPreview(t).ExpectSuccess(t)

	scenario.server.JumpClock(time.Second)

	scenario.expectInvalid(t)
	apitest.ExpectEqual(t, "invite on My App", nil, scenario.getOverviewInvite(t))
}

func TestInviteBecomesInvalid(t *testing.T) {
	t.Parallel()
	for name, invalidate := range map[string]func(t *testing.T, scenario *inviteScenario){
		"unknown token": func(_ *testing.T, s *inviteScenario) { s.invite.Token = strings.Repeat("A", 26) },
		"revoked":       func(t *testing.T, s *inviteScenario) { t.Helper(); s.revokeInvite(t) },
		"app archived":  func(t *testing.T, s *inviteScenario) { t.Helper(); s.owner.ArchiveApp(t, s.owner.App.ID) },
		"app completed": func(t *testing.T, s *inviteScenario) {
			t.Helper()
			s.server.ExecuteSQL(t, "UPDATE apps SET status = 'completed'")
		},
		"owner suspended": func(t *testing.T, s *inviteScenario) {
			t.Helper()
			mustApplyToID(t, s.server, exchange.SuspendMember, s.owner.ID)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			scenario := newInviteScenario(t)

			invalidate(t, &scenario)

			scenario.expectInvalid(t)
		})
	}
}

func TestNewInviteDoesNotRestoreARevokedOne(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	scenario.revokeInvite(t)

	invite := scenario.owner.CreateInvite(t, scenario.owner.App.ID)

	scenario.server.Anonymous().Get(t, "/invites/"+invite.Token).ExpectSuccess(t)
	scenario.expectInvalid(t)
}

func TestExpiredInviteIsReplacedByAnUnusedOne(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	scenario.joinAsNewMember(t)
	scenario.server.JumpClock(30 * apitest.Day)

	invite := scenario.owner.CreateInvite(t, scenario.owner.App.ID)

	apitest.ExpectEqual(t, "expiresAt", scenario.server.Now().Add(30*apitest.Day), invite.ExpiresAt)
	apitest.ExpectEqual(t, "uses", 0, invite.Uses)
}

func TestRevokingKeepsTheTestersWhoJoined(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	test := scenario.joinAsNewMember(t)

	scenario.revokeInvite(t)

	expectAssignmentState(t, test, contract.AssignmentStatePendingOptin)
}

func TestArchivedAppGetsNoInvite(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")
	owner.ArchiveApp(t, owner.App.ID)

	response := owner.Post(t, apitest.GetAppPath(owner.App.ID)+"/invites", nil)

	response.ExpectProblem(t, http.StatusConflict, "app_not_live")
}

func TestOverviewIncludesTheInvite(t *testing.T) {
	t.Parallel()

	scenario := newInviteScenario(t)

	apitest.ExpectEqual(t, "invite", &scenario.invite, scenario.getOverviewInvite(t))
}

func TestRequestLogHoldsNoInviteToken(t *testing.T) {
	t.Parallel()
	var output bytes.Buffer
	scenario := newInviteScenario(t, withLogOutput(&output))

	scenario.getPage(t).ExpectSuccess(t)
	scenario.joinAsNewMember(t)
	scenario.revokeInvite(t)
	scenario.expectInvalid(t)

	apitest.ExpectEqual(t, "logs the route", true, strings.Contains(output.String(), "GET /invite/{token}"))
	apitest.ExpectEqual(t, "logs the token", false, strings.Contains(output.String(), scenario.invite.Token))
}
