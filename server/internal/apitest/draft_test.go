package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func sendDraft(t *testing.T, member *apitest.Member, name string, updatedAt time.Time) *apitest.Response {
	t.Helper()
	return member.Put(t, "/draft", contract.DraftUpdate{Fields: contract.DraftFields{Name: &name}, UpdatedAt: updatedAt})
}

// newServerWithDraft returns a member whose draft, named "Tide", was saved at StartTime.
func newServerWithDraft(t *testing.T) (*apitest.Server, *apitest.Member) {
	t.Helper()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	sendDraft(t, member, "Tide", server.Now()).ExpectSuccess(t)
	return server, member
}

func expectDraftName(t *testing.T, member *apitest.Member, expected string) {
	t.Helper()
	apitest.ExpectEqual(t, "draft name", &expected, apitest.Decode[contract.Draft](t, member.Get(t, "/draft")).Fields.Name)
}

func expectNoDraft(t *testing.T, member *apitest.Member) {
	t.Helper()
	member.Get(t, "/draft").ExpectProblem(t, http.StatusNotFound, "not_found")
}

func expectDraftReminderCount(t *testing.T, member *apitest.Member, expected int) {
	t.Helper()
	apitest.ExpectEqual(t, "draft reminders", expected, len(member.FindNotifications(t, notification.TypeDraftReminder)))
}

func TestNewMemberHasNoDraft(t *testing.T) {
	t.Parallel()
	server, _ := newServerWithDraft(t)

	expectNoDraft(t, server.SignUp(t, "Jonas"))
}

func TestDraftKeepsHalfTypedValuesVerbatim(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUp(t, "Mara")
	fields := contract.DraftFields{Name: new("Tide "), PackageID: new("com..ti"), GroupConfirmed: new(false)}

	mara.Put(t, "/draft", contract.DraftUpdate{Fields: fields, LastStep: 1, UpdatedAt: server.Now()}).ExpectSuccess(t)

	expected := contract.Draft{MemberID: mara.ID, Fields: fields, LastStep: 1, UpdatedAt: server.Now()}
	apitest.ExpectEqual(t, "draft", expected, apitest.Decode[contract.Draft](t, mara.Get(t, "/draft")))
}

func TestDraftRefusesNullCharacter(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)

	sendDraft(t, mara, "Ti\x00de", server.Now()).ExpectFieldError(t, "fields.name", "invalid_character")
}

func TestEarlierDraftEditDoesNotReplaceALaterOne(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)
	server.JumpClock(time.Minute)
	sendDraft(t, mara, "Later", server.Now()).ExpectSuccess(t)

	returned := apitest.Decode[contract.Draft](t, sendDraft(t, mara, "Earlier", server.Now().Add(-time.Second)))

	apitest.ExpectEqual(t, "returned name", new("Later"), returned.Fields.Name)
	expectDraftName(t, mara, "Later")
}

func TestDraftWithAFutureUpdatedAtIsReplacedByALaterEdit(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)
	sendDraft(t, mara, "Ahead", server.Now().Add(365*apitest.Day)).ExpectSuccess(t)
	server.JumpClock(time.Minute)

	sendDraft(t, mara, "Later", server.Now()).ExpectSuccess(t)

	expectDraftName(t, mara, "Later")
}

func TestDraftRefusesUpdatedAtBeforeTheUnixEpoch(t *testing.T) {
	t.Parallel()
	_, mara := newServerWithDraft(t)

	sendDraft(t, mara, "Tide", time.Unix(-1, 0)).ExpectFieldError(t, "updatedAt", "out_of_range")
}

func TestBlankFormIsNoDraft(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)

	sendDraft(t, mara, " ", server.Now()).ExpectSuccess(t)

	expectNoDraft(t, mara)
}

func TestLateAutosaveDoesNotRestoreSubmittedDraft(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)
	server.JumpClock(time.Minute)
	mara.RegisterApp(t, "Tide")

	sendDraft(t, mara, "Tide", server.Now().Add(-time.Second)).ExpectProblem(t, http.StatusConflict, "draft_closed")

	expectNoDraft(t, mara)
}

func TestLateAutosaveDoesNotRestoreDiscardedDraft(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)
	mara.Delete(t, "/draft").ExpectSuccess(t)

	sendDraft(t, mara, "Tide", server.Now()).ExpectProblem(t, http.StatusConflict, "draft_closed")

	expectNoDraft(t, mara)
}

func TestRefusedRegistrationKeepsTheDraft(t *testing.T) {
	t.Parallel()
	_, mara := newServerWithDraft(t)

	sendRegistration(t, mara, map[string]string{"packageId": "tide"}).ExpectFieldError(t, "packageId", "too_few_segments")

	expectDraftName(t, mara, "Tide")
}

func TestDraftReminderIsSent24HoursAfterTheLastEdit(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)
	server.AdvanceClock(t, time.Hour)
	sendDraft(t, mara, "Tides", server.Now()).ExpectSuccess(t)

	server.AdvanceClock(t, apitest.Day-time.Second)
	expectDraftReminderCount(t, mara, 0)
	server.AdvanceClock(t, time.Second)
	expectDraftReminderCount(t, mara, 1)
}

func TestDraftReminderIsNotRepeatedAfterAnEdit(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)
	server.AdvanceClock(t, apitest.Day)

	edited := apitest.Decode[contract.Draft](t, sendDraft(t, mara, "Tides", server.Now()))
	server.AdvanceClock(t, 2*apitest.Day)

	apitest.ExpectEqual(t, "reminderSent", true, edited.ReminderSent)
	expectDraftReminderCount(t, mara, 1)
}

func TestSubmittedDraftGetsNoReminder(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)
	mara.RegisterApp(t, "Tide")

	server.AdvanceClock(t, apitest.Day)

	expectDraftReminderCount(t, mara, 0)
}

func TestNextDraftGetsItsOwnReminder(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithDraft(t)
	server.AdvanceClock(t, apitest.Day)
	mara.RegisterApp(t, "Tide")
	server.JumpClock(time.Minute)

	sendDraft(t, mara, "Ledger", server.Now()).ExpectSuccess(t)
	server.AdvanceClock(t, apitest.Day)

	expectDraftReminderCount(t, mara, 2)
}
