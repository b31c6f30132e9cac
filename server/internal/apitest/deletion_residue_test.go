package apitest_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/playstore/playstoretest"
)

// residueMarker is part of everything that the member of createMarkedMember types.
const residueMarker = "zebrafish"

// runImageDeletionJobs does the work of the enqueued delete_images jobs.
func runImageDeletionJobs(t *testing.T, server *apitest.Server) {
	t.Helper()
	keys := apitest.QueryValue[[]string](t, server,
		"SELECT array(SELECT jsonb_array_elements_text(args->'keys') FROM river_job WHERE kind = 'delete_images')")
	if err := imagestore.DeleteAll(t.Context(), server.Services.Images.Store(), keys); err != nil {
		t.Fatal(err)
	}
}

// findColumns returns each "table.column" that has a value whose text contains text.
func findColumns(t *testing.T, server *apitest.Server, text string) []string {
	t.Helper()
	matches := []string{}
	for _, name := range apitest.QueryValue[[]string](t, server, "SELECT array("+allColumnsQuery+" ORDER BY 1)") {
		table, column, _ := strings.Cut(name, ".")
		query := fmt.Sprintf("SELECT EXISTS (SELECT FROM %s WHERE %s::text ILIKE '%%' || $1 || '%%')",
			pgx.Identifier{table}.Sanitize(), pgx.Identifier{column}.Sanitize())
		if apitest.QueryValue[bool](t, server, query, text) {
			matches = append(matches, name)
		}
	}
	return matches
}

// allColumnsQuery selects every column of every table, River's included.
const allColumnsQuery = `
	SELECT table_name || '.' || column_name
	FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
	WHERE table_schema = current_schema() AND table_type = 'BASE TABLE'`

// createMarkedMember returns a suspended member who has used every feature that stores something.
func createMarkedMember(t *testing.T, server *apitest.Server) *apitest.Member {
	t.Helper()
	moderator, partner := server.CreateModerator(t), server.SignUpDeveloper(t, "Jonas", "Ledger")
	member := server.SignIn(t, residueMarker+"@example.com")
	member.UpdateProfile(t, contract.MemberUpdate{
		DisplayName: new(residueMarker), TesterEmail: new(residueMarker + "@gmail.com"),
		TermsAccepted: new(true), InstallCheckConsent: new(true),
	})
	server.ExecuteSQL(t, "UPDATE members SET google_subject = $2 WHERE id = $1", member.ID, residueMarker)
	app := apitest.Decode[contract.App](t, member.PostMultipart(t, "/apps", map[string]string{
		"name": residueMarker, "packageId": "com.example." + residueMarker, "description": residueMarker, "groupConfirmed": "true",
	}, newIconFile(t)))
	owner := &apitest.Developer{Member: member, App: app}
	owner.SetRequirements(t, contract.AppRequirements{Price: new(residueMarker), AccessNotes: new(residueMarker)})
	ownSide, partnerSide := apitest.CompleteHandshake(t, owner, partner)
	asTester := apitest.AppTest{ID: ownSide.AssignmentID, Tester: member, Owner: partner.Member, App: partner.App}
	asOwner := apitest.AppTest{ID: partnerSide.AssignmentID, Tester: partner.Member, Owner: member, App: app}

	for _, test := range []apitest.AppTest{asTester, asOwner} {
		addMarkedTestContent(t, test)
	}
	addMarkedReadinessContent(t, asTester, asOwner)
	addMarkedAccountContent(t, server, owner)
	decision := contract.CaseDecision{Action: contract.ModerationActionTypeRejectDispute, Reason: "About " + residueMarker}
	for _, dispute := range moderator.ListCases(t, "?kind=dispute") {
		moderator.Post(t, "/admin/cases/"+dispute.ID.String()+"/decision", decision).ExpectSuccess(t)
	}
	moderator.Post(t, "/admin/members/"+member.ID.String()+"/suspend", contract.ModerationReason{Reason: decision.Reason}).ExpectSuccess(t)
	return member
}

// addMarkedTestContent lets both sides write, because the other side names and quotes the member.
func addMarkedTestContent(t *testing.T, test apitest.AppTest) {
	t.Helper()
	test.Activate(t)
	test.OpenVersion(t, 1)
	fields := apitest.ReportFields{"title": residueMarker, "steps": residueMarker, "deviceModel": residueMarker}
	report := test.FileReport(t, fields, encodeScreenshot(t, 40, 80))
	test.Owner.MarkReportFixed(t, report.ID, 2, residueMarker)
	test.Owner.SendDispute(t, report.ID).ExpectSuccess(t)
	test.Owner.ReportAbuse(t, contract.CaseSubjectTypeMessage, test.Tester.SendMessage(t, test.ID, residueMarker, &report.ID).ID)
	test.Tester.ReportAbuse(t, contract.CaseSubjectTypeMessage, test.Owner.SendMessage(t, test.ID, residueMarker, nil).ID)
}

func addMarkedReadinessContent(t *testing.T, asTester, asOwner apitest.AppTest) {
	t.Helper()
	member, appPath, featureID := asOwner.Owner, apitest.GetAppPath(asOwner.App.ID), uuid.NewString()
	featurePath := "/test-plan/features/" + featureID
	member.Put(t, appPath+featurePath, map[string]string{"title": residueMarker}).ExpectSuccess(t)
	member.Put(t, appPath+"/releases/1", map[string]string{"notes": residueMarker}).ExpectSuccess(t)
	member.Put(t, appPath+"/application/answers/audience", map[string]string{"answer": residueMarker}).ExpectSuccess(t)
	asTester.Owner.Put(t, apitest.GetAppPath(asTester.App.ID)+featurePath, map[string]string{"title": "Export"}).ExpectSuccess(t)
	for _, test := range []apitest.AppTest{asTester, asOwner} {
		test.Tester.Put(t, "/assignments/"+test.ID.String()+"/feature-ticks/"+featureID, map[string]string{"note": residueMarker}).ExpectSuccess(t)
	}
}

func addMarkedAccountContent(t *testing.T, server *apitest.Server, member *apitest.Developer) {
	t.Helper()
	draft := map[string]any{"fields": map[string]string{"name": residueMarker}, "lastStep": 1, "updatedAt": server.Now().Add(time.Second)}
	member.Put(t, "/draft", draft).ExpectSuccess(t)
	member.Post(t, "/devices", contract.DeviceRegistration{Token: residueMarker}).ExpectSuccess(t)
	member.Put(t, "/notification-settings", map[string]any{"disabledCategories": []string{}, "dailyReminderHour": 9}).ExpectSuccess(t)
	accountID := member.GetCreditCatalog(t).AccountID
	for _, outcome := range []playstoretest.Outcome{playstoretest.OutcomePurchased, playstoretest.OutcomePending} {
		member.VerifyPurchase(t, playstoretest.FormatReceipt(outcome, "credits_10", accountID, residueMarker)).ExpectSuccess(t)
	}
	member.Post(t, apitest.GetAppPath(member.App.ID)+"/boosts", map[string]any{"id": uuid.New()}).ExpectSuccess(t)

	inviter := server.SignUpDeveloper(t, "Priya", "Kana")
	member.AcceptInvite(t, inviter.CreateInvite(t, inviter.App.ID).Token)
	inviter.AcceptInvite(t, member.CreateInvite(t, member.App.ID).Token)
	member.Block(t, inviter.Member)
	inviter.Block(t, member.Member)
}

func TestDeletionLeavesNoNameAddressOrContentInAnyColumn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createMarkedMember(t, server)
	if columns := findColumns(t, server, residueMarker); !slices.Contains(columns, "drafts.fields") {
		t.Fatalf("expected the search to find the marker before the deletion, actual columns %v", columns)
	}

	deleteAccount(t, member)

	apitest.ExpectEqual(t, "columns with the marker", []string{}, findColumns(t, server, residueMarker))
}

func TestDeletionLeavesTheMembersIDOnlyInOtherMembersHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createMarkedMember(t, server)

	deleteAccount(t, member)

	expected := []string{
		"apps.owner_id", "assignments.tester_id", "feature_ticks.tester_id", "handshakes.from_member_id", "members.id",
		"moderation_actions.member_id", "notifications.actor_id", "sessions.tester_id",
	}
	apitest.ExpectEqual(t, "columns with the id", expected, findColumns(t, server, member.ID.String()))
}

func TestDeletionLeavesNoStoredImage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createMarkedMember(t, server)
	apitest.ExpectEqual(t, "count of the icon, screenshots and thumbnails", 5, countStoredImages(t, server))

	deleteAccount(t, member)
	runImageDeletionJobs(t, server)

	apitest.ExpectEqual(t, "stored image count", 0, countStoredImages(t, server))
}

func TestDeletionRemovesTheMembersReportTitlesFromAnotherOwnersKeptDrafts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.FileReport(t, apitest.ReportFields{"title": residueMarker + "  <crash>"})
	test.StartRound(t)
	if columns := findColumns(t, server, residueMarker); !slices.Contains(columns, "applications.snapshot") {
		t.Fatalf("expected the snapshot to quote the title before the deletion, actual columns %v", columns)
	}

	deleteAccount(t, test.Tester)

	apitest.ExpectEqual(t, "columns with the marker", []string{}, findColumns(t, server, residueMarker))
}
