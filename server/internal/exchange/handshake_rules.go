package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
)

const (
	proposalLifetime     = 72 * time.Hour
	declineCooldown      = 72 * time.Hour
	maxOutgoingProposals = 20
)

// Conflict codes of handshakes, besides those of CheckCanTest.
const (
	CodeAppAtCapacity        = "app_at_capacity"
	codeHandshakeExists      = "handshake_exists"
	codeHandshakeExpired     = "handshake_expired"
	codeHandshakeNotProposed = "handshake_not_proposed"
	codeProposalLimitReached = "proposal_limit_reached"
	codeRecentlyDeclined     = "recently_declined"
)

// A code describes the caller as the tester of the partner's app. With a prefix
// it describes the other direction, as in own_app_not_live and partner_already_testing.
const (
	ownAppCodePrefix  = "own_"
	partnerCodePrefix = "partner_"
)

// handshakeSide is one member of a handshake and the app that they bring, both locked.
type handshakeSide struct {
	member     db.Member
	app        db.App
	isProposer bool
}

// lockHandshakeSides locks the two members and apps that handshake names.
func lockHandshakeSides(
	ctx context.Context, tx *database.Tx, handshake db.Handshake,
) (proposer, recipient handshakeSide, err error) {
	locked, err := Lock(ctx, tx, LockSet{
		MemberIDs: []uuid.UUID{handshake.FromMemberID, handshake.ToMemberID},
		AppIDs:    []uuid.UUID{handshake.FromAppID, handshake.ToAppID},
	})
	proposer, recipient = getHandshakeSides(locked, handshake)
	return proposer, recipient, err
}

func getHandshakeSides(locked Locked, handshake db.Handshake) (proposer, recipient handshakeSide) {
	proposer = handshakeSide{
		member: locked.Members[handshake.FromMemberID], app: locked.Apps[handshake.FromAppID], isProposer: true,
	}
	recipient = handshakeSide{member: locked.Members[handshake.ToMemberID], app: locked.Apps[handshake.ToAppID]}
	return proposer, recipient
}

// checkHandshakeConditions checks what both proposing and accepting require.
// The proposal handshakeID does not count toward an app's capacity.
func checkHandshakeConditions(
	ctx context.Context, tx *database.Tx, now time.Time, caller, partner handshakeSide, handshakeID uuid.UUID,
) error {
	if err := checkCanTestInReturn(ctx, tx, caller, partner.app, CodeConsentRequired); err != nil {
		return err
	}
	if err := checkAppTakesTester(ctx, tx, now, partner.app, handshakeID); err != nil {
		return err
	}
	if err := checkAppTakesTester(ctx, tx, now, caller.app, handshakeID); err != nil {
		return prefixConflictCode(ownAppCodePrefix, err)
	}
	// A recipient is asked for consent when they accept.
	var partnerWaivedCodes []string
	if !partner.isProposer {
		partnerWaivedCodes = []string{CodeConsentRequired}
	}
	if err := checkCanTestInReturn(ctx, tx, partner, caller.app, partnerWaivedCodes...); err != nil {
		return prefixConflictCode(partnerCodePrefix, err)
	}
	if !caller.member.InstallCheckConsent {
		return apperror.Conflict(CodeConsentRequired)
	}
	return nil
}

// checkCanTestInReturn is CheckCanTest, except that a recipient may already
// test the app by invite or offer. Accepting links that assignment.
func checkCanTestInReturn(
	ctx context.Context, tx *database.Tx, side handshakeSide, app db.App, waivedCodes ...string,
) error {
	refusal := CheckCanTest(ctx, tx.Queries, side.member, app, waivedCodes...)
	if side.isProposer || !apperror.HasCode(refusal, CodeAlreadyTesting) {
		return refusal
	}
	isLinkable, err := tx.HasLinkableAssignment(ctx, db.HasLinkableAssignmentParams{AppID: app.ID, TesterID: side.member.ID})
	if err != nil {
		return err
	}
	if !isLinkable {
		return refusal
	}
	return CheckCanTest(ctx, tx.Queries, side.member, app, append(waivedCodes, CodeAlreadyTesting)...)
}

// checkAppTakesTester counts the slots of a full app again, because IsAtCapacity
// includes handshakeID and the proposals whose expiry was not processed yet.
func checkAppTakesTester(ctx context.Context, tx *database.Tx, now time.Time, app db.App, handshakeID uuid.UUID) error {
	if !IsLive(app) {
		return apperror.Conflict(CodeAppNotLive)
	}
	if !app.IsAtCapacity {
		return nil
	}
	usedSlotCount, err := tx.CountUsedSlots(ctx, db.CountUsedSlotsParams{
		AppID: app.ID, Now: now, ExcludedHandshakeID: handshakeID,
	})
	if err == nil && usedSlotCount >= AppCapacity {
		return apperror.Conflict(CodeAppAtCapacity)
	}
	return err
}

// checkProposerLimits applies the cooldown after a decline and the limit of outgoing proposals.
func checkProposerLimits(ctx context.Context, tx *database.Tx, now time.Time, proposal db.Handshake) error {
	history, err := tx.GetProposerHistory(ctx, db.GetProposerHistoryParams{
		FromMemberID: proposal.FromMemberID, ToAppID: proposal.ToAppID, Now: now, DeclinedAfter: now.Add(-declineCooldown),
	})
	switch {
	case err != nil:
		return err
	case history.IsRecentlyDeclined:
		return apperror.Conflict(codeRecentlyDeclined)
	case history.PendingProposalCount >= maxOutgoingProposals:
		return apperror.Conflict(codeProposalLimitReached)
	}
	return nil
}

// prefixConflictCode returns any err that is not a conflict unchanged.
func prefixConflictCode(prefix string, err error) error {
	if code, ok := apperror.FindConflictCode(err); ok {
		return apperror.Conflict(prefix + code)
	}
	return err
}
