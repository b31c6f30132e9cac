package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

// codeOfferClosed means that the request was filled or closed, or that the offer was declined or withdrawn.
const codeOfferClosed = "offer_closed"

// ReplacementOffer is a pending offer with its app and the app's owner.
type ReplacementOffer = db.ListReplacementOfferPageRow

// ListReplacementOffers returns a member's pending offers, newest first.
func (s *Service) ListReplacementOffers(
	ctx context.Context, memberID uuid.UUID, request pagination.Request,
) (pagination.Page[ReplacementOffer], error) {
	return pagination.LoadPage(request, pagination.NewestFirst(),
		func(before pagination.TimeKey) ([]ReplacementOffer, error) {
			return s.queries.ListReplacementOfferPage(ctx, db.ListReplacementOfferPageParams{
				MemberID: memberID, CreatedAt: before.Time, ID: before.ID, RowLimit: request.FetchLimit(),
			})
		},
		func(offer ReplacementOffer) pagination.TimeKey {
			return pagination.TimeKey{Time: offer.CreatedAt, ID: offer.ID}
		})
}

// AcceptReplacementOffer gives the first member who accepts a pending_optin
// assignment. A repeat returns the same assignment. It returns NotFound for
// another member's offer, codeOfferClosed, and the errors of CheckCanTest.
func (s *Service) AcceptReplacementOffer(ctx context.Context, memberID, offerID uuid.UUID) (AssignmentView, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (AssignmentView, error) {
		offer, err := lockOffer(ctx, tx, memberID, offerID)
		if err != nil {
			return AssignmentView{}, err
		}
		if offer.State != db.ReplacementOfferStateAccepted {
			if err := fillRequest(ctx, tx, now, offer); err != nil {
				return AssignmentView{}, err
			}
		}
		request, err := tx.GetReplacementRequest(ctx, offer.RequestID)
		if err != nil {
			return AssignmentView{}, err
		}
		return LoadAssignmentView(ctx, tx.Queries, now, memberID, *request.ReplacementAssignmentID)
	})
}

// DeclineReplacementOffer declines a pending offer and leaves any other
// unchanged. The member is not asked about that app again. It returns NotFound
// for another member's offer.
func (s *Service) DeclineReplacementOffer(ctx context.Context, memberID, offerID uuid.UUID) error {
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		offer, err := lockOffer(ctx, tx, memberID, offerID)
		if err != nil {
			return err
		}
		return answerOffer(ctx, tx, offer, db.ReplacementOfferStateDeclined)
	})
}

type lockedOffer struct {
	db.ReplacementOffer

	member db.Member
	app    db.App
}

// lockOffer also locks the app's owner, whose allowance spans all their apps.
func lockOffer(ctx context.Context, tx *database.Tx, memberID, offerID uuid.UUID) (lockedOffer, error) {
	key := db.GetReplacementOfferParams{ID: offerID, MemberID: memberID}
	row, err := tx.GetReplacementOffer(ctx, key)
	if err != nil {
		return lockedOffer{}, database.NotFoundIfNoRows(err)
	}
	appID := row.ReplacementOffer.AppID
	locked, err := Lock(ctx, tx, LockSet{MemberIDs: []uuid.UUID{memberID, row.OwnerID}, AppIDs: []uuid.UUID{appID}})
	if err != nil {
		return lockedOffer{}, err
	}
	row, err = tx.GetReplacementOffer(ctx, key)
	return lockedOffer{ReplacementOffer: row.ReplacementOffer, member: locked.Members[memberID], app: locked.Apps[appID]}, err
}

func fillRequest(ctx context.Context, tx *database.Tx, now time.Time, offer lockedOffer) error {
	if err := checkCanAccept(ctx, tx, offer); err != nil {
		return err
	}
	if err := answerOffer(ctx, tx, offer, db.ReplacementOfferStateAccepted); err != nil {
		return err
	}
	if err := withdrawRequestOffers(ctx, tx, offer.RequestID); err != nil {
		return err
	}
	assignmentID, err := CreateAssignment(ctx, tx, now, NewAssignment{
		AppID: offer.AppID, TesterID: offer.MemberID, Origin: db.AssignmentOriginReplacement,
	})
	if err != nil {
		return err
	}
	err = tx.Deferred.FillReplacementRequest(ctx, db.FillReplacementRequestParams{
		ID: offer.RequestID, ReplacementAssignmentID: assignmentID, Now: now,
	})
	if err != nil {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		MemberID: offer.app.OwnerID, Type: notification.TypeReplacementFilled,
		ActorID: offer.MemberID, AppID: offer.AppID, TargetID: offer.RequestID,
	})
}

func checkCanAccept(ctx context.Context, tx *database.Tx, offer lockedOffer) error {
	usage, err := tx.GetReplacementUsage(ctx, db.GetReplacementUsageParams{OwnerID: offer.app.OwnerID, RequestID: offer.RequestID})
	if err != nil {
		return err
	}
	if offer.State != db.ReplacementOfferStatePending || usage.HeldCount >= getAllowance(usage) {
		return apperror.Conflict(codeOfferClosed)
	}
	return CheckCanTest(ctx, tx.Queries, offer.member, offer.app)
}

func answerOffer(ctx context.Context, tx *database.Tx, offer lockedOffer, state db.ReplacementOfferState) error {
	if err := tx.Deferred.AnswerReplacementOffer(ctx, db.AnswerReplacementOfferParams{ID: offer.ID, State: state}); err != nil {
		return err
	}
	notification.Publish(tx, notification.TopicOffers, offer.MemberID)
	notification.Publish(tx, notification.TopicApps, offer.app.OwnerID)
	return nil
}
