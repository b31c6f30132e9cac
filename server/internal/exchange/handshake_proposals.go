package exchange

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// ProposalResult is the outcome of one proposal of a batch. Exactly one of
// HandshakeID and RefusalCode is set.
type ProposalResult struct {
	ToAppID     uuid.UUID
	HandshakeID *uuid.UUID
	RefusalCode *string
}

// ProposeHandshake offers to test toAppID in return for a test of the
// proposer's fromAppID. The contract lists its conflict codes. The app of a
// blocked or suspended member is NotFound.
func (s *Service) ProposeHandshake(ctx context.Context, proposerID, fromAppID, toAppID uuid.UUID) (HandshakeView, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (HandshakeView, error) {
		locked, err := lockProposalApps(ctx, tx, proposerID, fromAppID, []uuid.UUID{toAppID})
		if err != nil {
			return HandshakeView{}, err
		}
		handshakeID, err := createProposal(ctx, tx, now, locked, fromAppID, toAppID)
		if err != nil {
			return HandshakeView{}, err
		}
		return loadHandshakeView(ctx, tx.Queries, now, proposerID, handshakeID)
	})
}

// ProposeHandshakes makes one proposal per app, in order. A refusal does not affect the others.
func (s *Service) ProposeHandshakes(
	ctx context.Context, proposerID, fromAppID uuid.UUID, toAppIDs []uuid.UUID,
) ([]ProposalResult, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) ([]ProposalResult, error) {
		locked, err := lockProposalApps(ctx, tx, proposerID, fromAppID, toAppIDs)
		if err != nil {
			return nil, err
		}
		results := make([]ProposalResult, len(toAppIDs))
		for index, toAppID := range toAppIDs {
			handshakeID, err := createProposal(ctx, tx, now, locked, fromAppID, toAppID)
			if refusal, ok := errors.AsType[*apperror.Error](err); ok {
				results[index] = ProposalResult{ToAppID: toAppID, RefusalCode: &refusal.Code}
				continue
			}
			if err != nil {
				return nil, err
			}
			results[index] = ProposalResult{ToAppID: toAppID, HandshakeID: &handshakeID}
		}
		return results, nil
	})
}

// lockProposalApps locks the apps and their owners. It returns NotFound unless proposerID owns fromAppID.
func lockProposalApps(ctx context.Context, tx *database.Tx, proposerID, fromAppID uuid.UUID, toAppIDs []uuid.UUID) (Locked, error) {
	ownerIDs, err := tx.ListAppOwnerIDs(ctx, toAppIDs)
	if err != nil {
		return Locked{}, err
	}
	locked, err := Lock(ctx, tx, LockSet{MemberIDs: append(ownerIDs, proposerID), AppIDs: append([]uuid.UUID{fromAppID}, toAppIDs...)})
	if err == nil && locked.Apps[fromAppID].OwnerID != proposerID {
		return Locked{}, apperror.NotFound()
	}
	return locked, err
}

// createProposal refuses before it inserts anything, so tx stays usable. It
// updates both apps in locked, whose capacity the next proposal checks.
func createProposal(
	ctx context.Context, tx *database.Tx, now time.Time, locked Locked, fromAppID, toAppID uuid.UUID,
) (uuid.UUID, error) {
	toApp, isFound := locked.Apps[toAppID]
	if !isFound {
		return uuid.Nil, apperror.NotFound()
	}
	proposerID := locked.Apps[fromAppID].OwnerID
	proposal := db.Handshake{
		ID:           uuid.Must(uuid.NewV7()),
		FromMemberID: proposerID,
		ToMemberID:   toApp.OwnerID,
		FromAppID:    fromAppID,
		ToAppID:      toAppID,
		ExpiresAt:    now.Add(proposalLifetime),
	}
	if err := checkProposal(ctx, tx, now, locked, proposal); err != nil {
		return uuid.Nil, err
	}
	err := tx.Deferred.InsertHandshake(ctx, db.InsertHandshakeParams{
		ID:           proposal.ID,
		FromMemberID: proposal.FromMemberID,
		ToMemberID:   proposal.ToMemberID,
		FromAppID:    proposal.FromAppID,
		ToAppID:      proposal.ToAppID,
		ExpiresAt:    proposal.ExpiresAt,
		CreatedAt:    now,
	})
	if err != nil {
		return uuid.Nil, err
	}
	err = notification.Send(tx, now, notification.Message{
		MemberID:   proposal.ToMemberID,
		Type:       notification.TypeHandshakeReceived,
		ActorID:    proposerID,
		AppID:      fromAppID,
		TargetID:   proposal.ID,
		DeadlineAt: proposal.ExpiresAt,
	})
	if err != nil {
		return uuid.Nil, err
	}
	locked.Apps[fromAppID], locked.Apps[toAppID], err = refreshHandshakeSides(ctx, tx, now, proposal)
	return proposal.ID, err
}

func checkProposal(ctx context.Context, tx *database.Tx, now time.Time, locked Locked, proposal db.Handshake) error {
	proposer, recipient := getHandshakeSides(locked, proposal)
	if err := claimAppPair(ctx, tx, now, proposal); err != nil {
		return err
	}
	if err := checkHandshakeConditions(ctx, tx, now, proposer, recipient, proposal.ID); err != nil {
		return err
	}
	return checkProposerLimits(ctx, tx, now, proposal)
}

// claimAppPair conflicts with handshake_exists if the two apps have an
// unanswered proposal, and closes one whose expiry was not processed yet.
func claimAppPair(ctx context.Context, tx *database.Tx, now time.Time, proposal db.Handshake) error {
	existing, err := tx.GetProposalBetweenApps(ctx, db.GetProposalBetweenAppsParams{
		AppID: proposal.FromAppID, OtherAppID: proposal.ToAppID,
	})
	switch {
	case database.IsNoRows(err):
		return nil
	case err != nil:
		return err
	case getHandshakeState(existing, now) == db.HandshakeStateExpired:
		return closeProposal(ctx, tx, now, existing, db.HandshakeStateExpired)
	}
	return apperror.Conflict(codeHandshakeExists).WithExtension("handshakeId", existing.ID.String())
}

// refreshHandshakeSides updates the capacity of both apps and tells both members.
func refreshHandshakeSides(ctx context.Context, tx *database.Tx, now time.Time, handshake db.Handshake) (fromApp, toApp db.App, err error) {
	memberIDs := []uuid.UUID{handshake.FromMemberID, handshake.ToMemberID}
	publishTopics(tx, memberIDs, notification.TopicHandshakes, notification.TopicApps, notification.TopicMe)
	if fromApp, err = refreshApp(ctx, tx, now, handshake.FromAppID); err != nil {
		return fromApp, toApp, err
	}
	toApp, err = refreshApp(ctx, tx, now, handshake.ToAppID)
	return fromApp, toApp, err
}
