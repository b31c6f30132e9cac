package apitest_test

import (
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/account"
	"dozen/server/internal/apitest"
	"dozen/server/internal/apperror"
	"dozen/server/internal/bugreport"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/message"
	"dozen/server/internal/readiness"
)

// These tests call the services directly, as a request does that was
// authenticated before the member's deletion or suspension committed.

func TestMemberDeletedAfterAuthenticationCannotStoreText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	ctx, services, memberID := t.Context(), server.Services, test.Tester.ID
	tick := readiness.TickChange{TesterID: memberID, AssignmentID: test.ID, FeatureID: test.AddFeature(t, "Search")}
	server.ExecuteSQL(t, "UPDATE members SET status = 'deleted', email = NULL WHERE id = $1", memberID)

	_, profileErr := services.Account.UpdateProfile(ctx, memberID, account.ProfileUpdate{DisplayName: new("Mara")})
	_, draftErr := services.Exchange.SaveDraft(ctx, exchange.Draft{
		MemberID: memberID, Fields: exchange.DraftFields{Name: new("Moss")}, UpdatedAt: server.Now(),
	})
	_, reportErr := services.Reports.CreateReport(ctx, memberID, bugreport.Submission{
		ClientID: uuid.New(), AssignmentID: test.ID, Type: db.BugReportTypeBug, Title: "Crash", CreatedAt: server.Now(),
	}, services.Images.NewBatch())
	_, messageErr := services.Messages.SendMessage(ctx, memberID, message.Submission{
		ClientID: uuid.New(), AssignmentID: test.ID, Text: "Hello",
	})
	noteErr := services.Readiness.TickFeature(ctx, tick, "Fast")

	errorsByName := map[string]error{"profile": profileErr, "draft": draftErr, "report": reportErr, "message": messageErr, "note": noteErr}
	for name, err := range errorsByName {
		apitest.ExpectEqual(t, name+" is unauthenticated", true, apperror.HasCode(err, apperror.CodeUnauthenticated))
	}
}

func TestMemberSuspendedAfterAuthenticationCannotAcceptAnOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	candidate := server.SignUp(t, "Cleo")
	test.Leave(t)
	offer := candidate.GetOnlyOffer(t)
	server.ExecuteSQL(t, "UPDATE members SET status = 'suspended' WHERE id = $1", candidate.ID)

	_, err := server.Services.Exchange.AcceptReplacementOffer(t.Context(), candidate.ID, offer.ID)

	apitest.ExpectEqual(t, "is not_found", true, apperror.HasCode(err, apperror.CodeNotFound))
}

func TestMemberSuspendedAfterAuthenticationCannotRegisterAnApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := signUpSuspendedMember(t, server)

	_, err := server.Services.Exchange.RegisterApp(t.Context(), mara.ID, exchange.Registration{
		Name: "Tide", PackageID: "com.example.tide", GroupConfirmed: true,
	})

	apitest.ExpectEqual(t, "is member_suspended", true, apperror.HasCode(err, apperror.CodeMemberSuspended))
}
