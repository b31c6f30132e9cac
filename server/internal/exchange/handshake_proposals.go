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
	if _, err := GetOwnApp(ctx, s.queries, proposerID, fromAppID); err != nil {
		return HandshakeView{}, err
	}
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (HandshakeView, error) {
		handshakeID, err := createProposal(ctx, tx, now, proposerID, fromAppID, toAppID)
		if err != nil {
			return HandshakeView{}, err
		}
		return loadHandshakeView(ctx, tx.Queries, now, proposerID, handshakeID)
	})
}

// ProposeHandshakes makes one proposal per app, in order and each in its own
// transaction, so that a refusal does not affect the others.
func (s *Service) ProposeHandshakes(
	ctx context.Context, proposerID, fromAppID uuid.UUID, toAppIDs []uuid.UUID,
) ([]ProposalResult, error) {
	if _, err := GetOwnApp(ctx, s.queries, proposerID, fromAppID); err != nil {
		return nil, err
	}
	now := s.clock.Now()
	results := make([]ProposalResult, len(toAppIDs))
	for index, toAppID := range toAppIDs {
		handshakeID, err := database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (uuid.UUID, error) {
			return createProposal(ctx, tx, now, proposerID, fromAppID, toAppID)
		})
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
}

func createProposal(
	ctx context.Context, tx *database.Tx, now time.Time, proposerID, fromAppID, toAppID uuid.UUID,
) (uuid.UUID, error) {
	toApp, err := tx.GetApp(ctx, toAppID)
	if err != nil {
		return uuid.Nil, database.NotFoundIfNoRows(err)
	}
	proposal := db.Handshake{
		ID:           uuid.Must(uuid.NewV7()),
		FromMemberID: proposerID,
		ToMemberID:   toApp.OwnerID,
		FromAppID:    fromAppID,
		ToAppID:      toAppID,
		ExpiresAt:    now.Add(proposalLifetime),
	}
	if err := lockAndCheckProposal(ctx, tx, now, proposal); err != nil {
		return uuid.Nil, err
	}
	err = tx.InsertHandshake(ctx, db.InsertHandshakeParams{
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
	return proposal.ID, refreshHandshakeSides(ctx, tx, now, proposal)
}

func lockAndCheckProposal(ctx context.Context, tx *database.Tx, now time.Time, proposal db.Handshake) error {
	proposer, recipient, err := lockHandshakeSides(ctx, tx, proposal)
	if err != nil {
		return err
	}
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
func refreshHandshakeSides(ctx context.Context, tx *database.Tx, now time.Time, handshake db.Handshake) error {
	for _, appID := range []uuid.UUID{handshake.FromAppID, handshake.ToAppID} {
		if err := RefreshApp(ctx, tx, now, appID); err != nil {
			return err
		}
	}
	memberIDs := []uuid.UUID{handshake.FromMemberID, handshake.ToMemberID}
	publishTopics(tx, memberIDs, notification.TopicHandshakes, notification.TopicApps, notification.TopicMe)
	return nil
}
