package exchange

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// proposerNotificationTypes omits cancelled, of which nobody is notified.
var proposerNotificationTypes = map[db.HandshakeState]notification.Type{
	db.HandshakeStateAccepted: notification.TypeHandshakeAccepted,
	db.HandshakeStateDeclined: notification.TypeHandshakeDeclined,
	db.HandshakeStateExpired:  notification.TypeHandshakeExpired,
}

// CancelAppProposals cancels the unanswered proposals from and to an app.
func CancelAppProposals(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID) error {
	proposals, err := tx.ListAppProposals(ctx, appID)
	if err != nil {
		return err
	}
	return cancelProposals(ctx, tx, now, proposals)
}

// CancelMemberProposals cancels the unanswered proposals from and to a member,
// for a suspension or a deletion.
func CancelMemberProposals(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) error {
	proposals, err := tx.ListMemberProposals(ctx, memberID)
	if err != nil {
		return err
	}
	return cancelProposals(ctx, tx, now, proposals)
}

// CancelProposalsBetween cancels the unanswered proposals between two members, for a block.
func CancelProposalsBetween(ctx context.Context, tx *database.Tx, now time.Time, memberID, otherMemberID uuid.UUID) error {
	proposals, err := tx.ListMemberProposals(ctx, memberID)
	if err != nil {
		return err
	}
	return cancelProposals(ctx, tx, now, slices.DeleteFunc(proposals, func(proposal db.Handshake) bool {
		return proposal.FromMemberID != otherMemberID && proposal.ToMemberID != otherMemberID
	}))
}

func cancelProposals(ctx context.Context, tx *database.Tx, now time.Time, proposals []db.Handshake) error {
	if len(proposals) == 0 {
		return nil
	}
	var appIDs []uuid.UUID
	for _, proposal := range proposals {
		appIDs = append(appIDs, proposal.FromAppID, proposal.ToAppID)
	}
	if _, err := tx.LockApps(ctx, appIDs); err != nil {
		return err
	}
	for _, proposal := range proposals {
		state := db.HandshakeStateCancelled
		if getHandshakeState(proposal, now) == db.HandshakeStateExpired {
			state = db.HandshakeStateExpired
		}
		if err := closeProposal(ctx, tx, now, proposal, state); err != nil {
			return err
		}
	}
	return nil
}

// expireProposal applies the deadline of a proposal, whose ExpiresAt never changes.
func expireProposal(ctx context.Context, tx *database.Tx, now time.Time, handshakeID uuid.UUID) error {
	proposal, err := tx.GetHandshake(ctx, handshakeID)
	if err != nil {
		return err
	}
	if _, _, err := lockHandshakeSides(ctx, tx, proposal); err != nil {
		return err
	}
	return closeProposal(ctx, tx, now, proposal, db.HandshakeStateExpired)
}

// closeProposal is the only way out of the state proposed. It does nothing if
// the proposal is closed already. The caller has locked both apps.
func closeProposal(ctx context.Context, tx *database.Tx, now time.Time, proposal db.Handshake, state db.HandshakeState) error {
	closedCount, err := tx.CloseProposal(ctx, db.CloseProposalParams{ID: proposal.ID, State: state, Now: now})
	if err != nil || closedCount == 0 {
		return err
	}
	if notificationType, ok := proposerNotificationTypes[state]; ok {
		err := notification.Send(tx, now, notification.Message{
			MemberID: proposal.FromMemberID,
			Type:     notificationType,
			ActorID:  proposal.ToMemberID,
			AppID:    proposal.ToAppID,
			TargetID: proposal.ID,
		})
		if err != nil {
			return err
		}
	}
	_, _, err = refreshHandshakeSides(ctx, tx, now, proposal)
	return err
}
