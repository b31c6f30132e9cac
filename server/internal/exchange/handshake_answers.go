package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// AcceptHandshake checks the conditions of the proposal again and creates both
// assignments, or neither. Only the recipient can accept.
func (s *Service) AcceptHandshake(ctx context.Context, recipientID, handshakeID uuid.UUID) (HandshakeView, error) {
	return s.answerProposal(ctx, recipientID, handshakeID, db.HandshakeStateAccepted)
}

// DeclineHandshake refuses a proposal. Only the recipient can decline.
func (s *Service) DeclineHandshake(ctx context.Context, recipientID, handshakeID uuid.UUID) (HandshakeView, error) {
	return s.answerProposal(ctx, recipientID, handshakeID, db.HandshakeStateDeclined)
}

// CancelHandshake withdraws a proposal. Only the proposer can cancel.
func (s *Service) CancelHandshake(ctx context.Context, proposerID, handshakeID uuid.UUID) (HandshakeView, error) {
	return s.answerProposal(ctx, proposerID, handshakeID, db.HandshakeStateCancelled)
}

// answerProposal returns NotFound if memberID may not give that answer. A
// repeated answer returns the same result, and any other answer to a closed
// proposal conflicts with handshake_expired or handshake_not_proposed.
func (s *Service) answerProposal(
	ctx context.Context, memberID, handshakeID uuid.UUID, answer db.HandshakeState,
) (HandshakeView, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (HandshakeView, error) {
		handshake, err := tx.GetHandshake(ctx, handshakeID)
		if err != nil {
			return HandshakeView{}, database.NotFoundIfNoRows(err)
		}
		if memberID != getAnsweringMemberID(handshake, answer) {
			return HandshakeView{}, apperror.NotFound()
		}
		if err := applyAnswer(ctx, tx, now, handshake, answer); err != nil {
			return HandshakeView{}, err
		}
		return loadHandshakeView(ctx, tx.Queries, now, memberID, handshakeID)
	})
}

func getAnsweringMemberID(handshake db.Handshake, answer db.HandshakeState) uuid.UUID {
	if answer == db.HandshakeStateCancelled {
		return handshake.FromMemberID
	}
	return handshake.ToMemberID
}

func applyAnswer(ctx context.Context, tx *database.Tx, now time.Time, handshake db.Handshake, answer db.HandshakeState) error {
	proposer, recipient, err := lockHandshakeSides(ctx, tx, handshake)
	if err != nil {
		return err
	}
	// The locks of the two apps guard the state, so it is current only from here on.
	if handshake, err = tx.GetHandshake(ctx, handshake.ID); err != nil {
		return err
	}
	switch state := getHandshakeState(handshake, now); {
	case state == answer:
		return nil
	case state == db.HandshakeStateExpired:
		return apperror.Conflict(codeHandshakeExpired)
	case state != db.HandshakeStateProposed:
		return apperror.Conflict(codeHandshakeNotProposed)
	}
	if answer == db.HandshakeStateAccepted {
		if err := checkHandshakeConditions(ctx, tx, now, recipient, proposer, handshake.ID); err != nil {
			return err
		}
		if err := assignHandshakeTester(ctx, tx, now, handshake.ID, handshake.FromMemberID, handshake.ToAppID); err != nil {
			return err
		}
		if err := assignHandshakeTester(ctx, tx, now, handshake.ID, handshake.ToMemberID, handshake.FromAppID); err != nil {
			return err
		}
	}
	return closeProposal(ctx, tx, now, handshake, answer)
}

// assignHandshakeTester links the tester's assignment from an invite or an offer, or else creates one.
// The caller refreshes the app by closing the proposal.
func assignHandshakeTester(ctx context.Context, tx *database.Tx, now time.Time, handshakeID, testerID, appID uuid.UUID) error {
	linkedCount, err := tx.LinkAssignmentToHandshake(ctx, db.LinkAssignmentToHandshakeParams{
		HandshakeID: &handshakeID, AppID: appID, TesterID: testerID,
	})
	if err != nil {
		return err
	}
	if linkedCount > 0 {
		notification.Publish(tx, notification.TopicAssignments, testerID)
		return nil
	}
	_, err = insertAssignment(ctx, tx, now, NewAssignment{
		AppID: appID, TesterID: testerID, Origin: db.AssignmentOriginHandshake, HandshakeID: &handshakeID,
	})
	return err
}
