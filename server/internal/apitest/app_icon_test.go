package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func newIconFile(t *testing.T) apitest.File {
	t.Helper()
	return apitest.File{Field: "icon", Name: "icon.png", Content: encodeScreenshot(t, 64, 64)}
}

func sendIcon(t *testing.T, member *apitest.Member, appID uuid.UUID, files ...apitest.File) *apitest.Response {
	t.Helper()
	return member.SendMultipart(t, http.MethodPut, apitest.GetAppPath(appID)+"/icon", nil, files...)
}

func TestRegisteredIconIsPublic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	app := apitest.Decode[contract.App](t, sendRegistration(t, server.SignUp(t, "Mara"), nil, newIconFile(t)))

	apitest.ExpectEqual(t, "content type", "image/png", server.Anonymous().Get(t, *app.IconURL).Header.Get("Content-Type"))
}

func TestIconThatIsNoImageIsRefused(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")

	response := sendRegistration(t, mara, nil, apitest.File{Field: "icon", Name: "icon.png", Content: []byte("plain text")})

	response.ExpectFieldError(t, "icon", "image_unsupported_type")
}

func TestRefusedRegistrationStoresNoIcon(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	sendRegistration(t, server.SignUp(t, "Mara"), map[string]string{"name": ""}, newIconFile(t)).ExpectFieldError(t, "name", "required")

	apitest.ExpectEqual(t, "stored icons", 0, countStoredImages(t, server))
}

// failAppCommits makes the COMMIT of every write to apps report a connection failure,
// after which the server cannot know whether it was applied.
func failAppCommits(t *testing.T, server *apitest.Server) {
	t.Helper()
	server.ExecuteSQL(t, `
		CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE connection_failure; END $$;
		CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT OR UPDATE ON apps
		INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()`)
}

func TestRegistrationKeepsTheIconIfItsCommitReportsAnError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")
	failAppCommits(t, server)

	sendRegistration(t, mara, nil, newIconFile(t)).ExpectProblem(t, http.StatusServiceUnavailable, "service_unavailable")

	apitest.ExpectEqual(t, "stored icons", 1, countStoredImages(t, server))
}

func TestIconReplacementKeepsTheIconIfItsCommitReportsAnError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Tide")
	failAppCommits(t, server)

	sendIcon(t, mara.Member, mara.App.ID, newIconFile(t)).ExpectProblem(t, http.StatusServiceUnavailable, "service_unavailable")

	apitest.ExpectEqual(t, "stored icons", 1, countStoredImages(t, server))
}

func TestReplayedRegistrationKeepsOnlyTheFirstIcon(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, fields := server.SignUp(t, "Mara"), map[string]string{"id": uuid.NewString()}
	sendRegistration(t, mara, fields, newIconFile(t)).ExpectSuccess(t)

	replayed := apitest.Decode[contract.App](t, sendRegistration(t, mara, fields, newIconFile(t)))

	server.Anonymous().Get(t, *replayed.IconURL).ExpectSuccess(t)
	apitest.ExpectEqual(t, "stored icons", 1, countStoredImages(t, server))
}

func TestReplacingIconEnqueuesDeletionOfThePreviousOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")
	registered := apitest.Decode[contract.App](t, sendRegistration(t, mara, nil, newIconFile(t)))

	replaced := apitest.Decode[contract.App](t, sendIcon(t, mara, registered.ID, newIconFile(t)))

	server.Anonymous().Get(t, *replaced.IconURL).ExpectSuccess(t)
	deletedKey := apitest.QueryValue[string](t, server, "SELECT args->'keys'->>0 FROM river_job WHERE kind = 'delete_images'")
	apitest.ExpectEqual(t, "deleted icon", *registered.IconURL, "/icons/"+deletedKey)
}

func TestIconCanBeRemoved(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUp(t, "Mara")
	app := apitest.Decode[contract.App](t, sendRegistration(t, mara, nil, newIconFile(t)))

	app = apitest.Decode[contract.App](t, mara.Delete(t, apitest.GetAppPath(app.ID)+"/icon"))

	apitest.ExpectEqual(t, "iconUrl", nil, app.IconURL)
}

func TestReplacingIconNeedsAFile(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")

	sendIcon(t, mara.Member, mara.App.ID).ExpectFieldError(t, "icon", "required")
}
