package apitest_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func sendAppUpdate(t *testing.T, owner *apitest.Developer, update contract.AppUpdate) *apitest.Response {
	t.Helper()
	return owner.Patch(t, apitest.GetAppPath(owner.App.ID), update)
}

func TestAppUpdateChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")
	steps := []contract.SetupStep{contract.SetupStepReleasePublished}
	expected := mara.GetApp(t, mara.App.ID)
	expected.Name, expected.Description, expected.Settings.CompletedSetupSteps = "Tides", new("Tide tables"), steps

	sendAppUpdate(t, mara, contract.AppUpdate{Description: new("Tide tables"), CompletedSetupSteps: &steps}).ExpectSuccess(t)
	sendAppUpdate(t, mara, contract.AppUpdate{Name: new(" Tides ")}).ExpectSuccess(t)

	apitest.ExpectEqual(t, "app", expected, mara.GetApp(t, mara.App.ID))
}

func TestEmptyValuesClearDescriptionAndSetupSteps(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")
	steps := []contract.SetupStep{contract.SetupStepCountriesSet}
	sendAppUpdate(t, mara, contract.AppUpdate{Description: new("Tide tables"), CompletedSetupSteps: &steps}).ExpectSuccess(t)

	response := sendAppUpdate(t, mara, contract.AppUpdate{Description: new(""), CompletedSetupSteps: &[]contract.SetupStep{}})

	apitest.ExpectEqual(t, "app", mara.App, apitest.Decode[contract.App](t, response))
}

func TestAppUpdateRefusesBlankName(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")

	sendAppUpdate(t, mara, contract.AppUpdate{Name: new("  ")}).ExpectFieldError(t, "name", "required")
}

func TestPackageIDCanChangeBeforeAnyAssignment(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")

	app := apitest.Decode[contract.App](t, sendAppUpdate(t, mara, contract.AppUpdate{PackageID: new("com.example.fixed")}))

	apitest.ExpectEqual(t, "optInUrl", "https://play.google.com/apps/testing/com.example.fixed", app.Settings.OptInURL)
}

func TestPackageIDCannotChangeToATakenOne(t *testing.T) {
	t.Parallel()
	developers := apitest.NewServer(t).SignUpDevelopers(t, 2)

	response := sendAppUpdate(t, developers[0], contract.AppUpdate{PackageID: &developers[1].App.PackageID})

	response.ExpectProblem(t, http.StatusConflict, "package_id_taken")
}

func TestPackageIDIsFixedOnceTheAppHasAnAssignment(t *testing.T) {
	t.Parallel()
	mara, _ := apitest.NewServer(t).CreatePartners(t)

	changed := sendAppUpdate(t, mara.Developer, contract.AppUpdate{PackageID: new("com.example.other")})
	unchanged := sendAppUpdate(t, mara.Developer, contract.AppUpdate{PackageID: &mara.App.PackageID})

	changed.ExpectProblem(t, http.StatusConflict, "package_id_locked")
	apitest.ExpectEqual(t, "isPackageIdLocked", true, apitest.Decode[contract.App](t, unchanged).Settings.IsPackageIDLocked)
}

func TestRequirementsAreStoredWithSortedUniqueCountries(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")
	requirements := contract.AppRequirements{
		Countries: []string{"US", "FR", "US"}, MinAPILevel: new(29), Price: new("2.99 USD"), AccessNotes: new("Use demo/demo"),
	}

	app := mara.SetRequirements(t, requirements)

	requirements.Countries = []string{"FR", "US"}
	apitest.ExpectEqual(t, "requirements", requirements, app.Settings.Requirements)
}

func TestRequirementsRefuseLongPrice(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")
	requirements := contract.AppRequirements{Countries: []string{}, Price: new(strings.Repeat("9", 21))}

	mara.Put(t, apitest.GetAppPath(mara.App.ID)+"/requirements", requirements).ExpectFieldError(t, "price", "too_long")
}

func TestOwnerRoutesAreNotFoundForAnotherMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	app, other := server.SignUpDeveloper(t, "Mara", "Tide").App, server.SignUp(t, "Jonas")
	path := apitest.GetAppPath(app.ID)

	for _, response := range []*apitest.Response{
		other.Patch(t, path, contract.AppUpdate{Name: new("Mine")}),
		other.Put(t, path+"/requirements", contract.AppRequirements{Countries: []string{}}),
		other.Delete(t, path+"/icon"),
		sendIcon(t, other, app.ID, newIconFile(t)),
		other.Post(t, path+"/archive", nil),
		other.Post(t, path+"/boosts", contract.BoostRequest{ID: uuid.New()}),
		other.Get(t, path+"/suggested-partners"),
		other.Post(t, "/handshakes/batch", contract.HandshakeBatch{FromAppID: app.ID, ToAppIds: []uuid.UUID{app.ID}}),
		other.SendProposal(t, app.ID, app.ID),
	} {
		response.ExpectProblem(t, http.StatusNotFound, "not_found")
	}
}

func TestArchivedAppCannotBeEdited(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")
	mara.ArchiveApp(t, mara.App.ID)

	sendAppUpdate(t, mara, contract.AppUpdate{Name: new("Tides")}).ExpectProblem(t, http.StatusConflict, "app_archived")
}

func TestRepeatedArchiveReturnsTheArchivedApp(t *testing.T) {
	t.Parallel()
	mara := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Tide")
	mara.ArchiveApp(t, mara.App.ID)

	apitest.ExpectEqual(t, "status", contract.AppStatusArchived, mara.ArchiveApp(t, mara.App.ID).Status)
}

func TestArchiveFreesThePackageID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Tide")

	mara.ArchiveApp(t, mara.App.ID)

	sendRegistration(t, server.SignUp(t, "Jonas"), map[string]string{"packageId": mara.App.PackageID}).ExpectSuccess(t)
}

func TestArchiveEndsAssignmentsWithoutPenalty(t *testing.T) {
	t.Parallel()
	mara, jonas := apitest.NewServer(t).CreatePartners(t)
	jonas.OptIn(t, jonas.AssignmentID)
	jonas.OpenApp(t, jonas.AssignmentID)

	mara.ArchiveApp(t, mara.App.ID)

	apitest.ExpectEqual(t, "state", contract.AssignmentStateDropped, jonas.GetAssignment(t, jonas.AssignmentID).State)
	apitest.ExpectEqual(t, "credits", 1, jonas.GetProfile(t).Credits)
}

func TestArchiveKeepsTheOwnersOwnAssignments(t *testing.T) {
	t.Parallel()
	mara, _ := apitest.NewServer(t).CreatePartners(t)

	mara.ArchiveApp(t, mara.App.ID)

	apitest.ExpectEqual(t, "state", contract.AssignmentStatePendingOptin, mara.GetAssignment(t, mara.AssignmentID).State)
}

func TestArchiveCancelsProposalsInBothDirections(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)
	mara, ines := scenario.proposer, scenario.server.SignUpDeveloper(t, "Ines", "Fern")
	incoming := ines.ProposeHandshake(t, ines.App.ID, mara.App.ID)

	mara.ArchiveApp(t, mara.App.ID)

	scenario.expectState(t, contract.HandshakeStateCancelled)
	apitest.ExpectEqual(t, "incoming state", contract.HandshakeStateCancelled, ines.GetHandshake(t, incoming.ID).State)
}
