package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
)

// MaxExternalTesters limits an app's open external assignments.
const MaxExternalTesters = 100

const codeExternalTesterLimitReached = "external_tester_limit_reached"

// InviteEligibility is what accepting an invite would mean for one member.
type InviteEligibility struct {
	// AssignmentID is the member's open assignment on the app.
	AssignmentID *uuid.UUID
	// RefusalCode is empty if the member can join, given a complete profile and consent.
	RefusalCode string
	// MismatchCodes are warnings, because the owner may know better than the recorded requirements.
	MismatchCodes []string
}

// GetInviteEligibility returns NotFound as GetInvitePreview does, and if the
// member or the owner blocked the other.
func (s *Service) GetInviteEligibility(ctx context.Context, memberID uuid.UUID, token string) (InviteEligibility, error) {
	preview, err := loadInvitePreview(ctx, s.queries, s.clock.Now(), token)
	if err != nil {
		return InviteEligibility{}, err
	}
	invitee, err := s.queries.GetInvitee(ctx, db.GetInviteeParams{MemberID: memberID, AppID: preview.App.ID})
	if err != nil {
		return InviteEligibility{}, err
	}
	eligibility := InviteEligibility{
		AssignmentID: invitee.AssignmentID, MismatchCodes: ListMismatchCodes(invitee.Member, preview.App),
	}
	if invitee.AssignmentID != nil {
		return eligibility, nil
	}
	err = checkCanJoin(ctx, s.queries, invitee, preview.App)
	if code, isConflict := apperror.FindConflictCode(err); isConflict {
		eligibility.RefusalCode = code
		return eligibility, nil
	}
	return eligibility, err
}

// AcceptInvite gives the member an external pending_optin assignment, or returns
// the open one that they have on the app. It returns NotFound as
// GetInviteEligibility does, and conflicts with its RefusalCode,
// profile_incomplete or CodeConsentRequired.
func (s *Service) AcceptInvite(ctx context.Context, memberID uuid.UUID, token string) (AssignmentView, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (AssignmentView, error) {
		app, err := lockInvitedApp(ctx, tx, now, memberID, token)
		if err != nil {
			return AssignmentView{}, err
		}
		invitee, err := tx.GetInvitee(ctx, db.GetInviteeParams{MemberID: memberID, AppID: app.ID})
		if err != nil {
			return AssignmentView{}, err
		}
		if invitee.AssignmentID != nil {
			return LoadAssignmentView(ctx, tx.Queries, now, memberID, *invitee.AssignmentID)
		}
		assignmentID, err := joinByInvite(ctx, tx, now, invitee, app, token)
		if err != nil {
			return AssignmentView{}, err
		}
		return LoadAssignmentView(ctx, tx.Queries, now, memberID, assignmentID)
	})
}

// lockInvitedApp locks the member and the app, and then checks the token again,
// because a revocation may have committed in between.
func lockInvitedApp(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID, token string) (db.App, error) {
	preview, err := loadInvitePreview(ctx, tx.Queries, now, token)
	if err != nil {
		return db.App{}, err
	}
	if _, err := Lock(ctx, tx, LockSet{MemberIDs: []uuid.UUID{memberID}, AppIDs: []uuid.UUID{preview.App.ID}}); err != nil {
		return db.App{}, err
	}
	preview, err = loadInvitePreview(ctx, tx.Queries, now, token)
	return preview.App, err
}

func joinByInvite(
	ctx context.Context, tx *database.Tx, now time.Time, invitee db.GetInviteeRow, app db.App, token string,
) (uuid.UUID, error) {
	member := invitee.Member
	if err := checkCanJoin(ctx, tx.Queries, invitee, app); err != nil {
		return uuid.Nil, err
	}
	if !IsProfileComplete(member) {
		return uuid.Nil, apperror.Conflict(codeProfileIncomplete)
	}
	if !member.InstallCheckConsent {
		return uuid.Nil, apperror.Conflict(CodeConsentRequired)
	}
	if err := tx.InsertInviteUse(ctx, db.InsertInviteUseParams{Token: token, MemberID: member.ID}); err != nil {
		return uuid.Nil, err
	}
	return CreateAssignment(ctx, tx, now, NewAssignment{
		AppID: app.ID, TesterID: member.ID, Origin: db.AssignmentOriginInvite,
	})
}

// checkCanJoin returns the refusals that the invitee cannot remedy on the way.
// Unlike in CheckCanTest, a drop as an external tester never bars rejoining, and
// a drop as a handshake partner always does.
func checkCanJoin(ctx context.Context, queries *db.Queries, invitee db.GetInviteeRow, app db.App) error {
	err := CheckCanTest(ctx, queries, invitee.Member, app,
		CodePreviouslyDropped, CodeCountryMismatch, CodeAndroidVersionMismatch, CodeConsentRequired)
	switch {
	case err != nil:
		return err
	case invitee.IsBarredFromRejoining:
		return apperror.Conflict(CodePreviouslyDropped)
	case invitee.ExternalTesterCount >= MaxExternalTesters:
		return apperror.Conflict(codeExternalTesterLimitReached)
	}
	return nil
}
