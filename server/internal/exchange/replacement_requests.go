package exchange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

// An app's lock guards its replacement requests and their offers.

// ListReplacementRequests returns an app's requests, newest first, or NotFound unless ownerID owns the app.
func (s *Service) ListReplacementRequests(
	ctx context.Context, ownerID, appID uuid.UUID, request pagination.Request,
) (pagination.Page[db.ReplacementRequestDetail], error) {
	if _, err := GetOwnApp(ctx, s.queries, ownerID, appID); err != nil {
		return pagination.Page[db.ReplacementRequestDetail]{}, err
	}
	return pagination.LoadPage(request, pagination.NewestFirst(),
		func(before pagination.TimeKey) ([]db.ReplacementRequestDetail, error) {
			return s.queries.ListReplacementRequestPage(ctx, db.ListReplacementRequestPageParams{
				AppID: appID, CreatedAt: before.Time, ID: before.ID, RowLimit: request.FetchLimit(),
			})
		},
		func(row db.ReplacementRequestDetail) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
}

// CancelReplacementRequest closes an open request and leaves any other
// unchanged. It returns NotFound unless ownerID owns the request's app.
func (s *Service) CancelReplacementRequest(ctx context.Context, ownerID, requestID uuid.UUID) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		_, app, err := lockReplacementRequest(ctx, tx, requestID)
		if err != nil {
			return err
		}
		if app.OwnerID != ownerID {
			return apperror.NotFound()
		}
		if err := closeReplacementRequests(ctx, tx, now, []uuid.UUID{requestID}); err != nil {
			return err
		}
		if err := expediteRequestsAtAllowance(ctx, tx, now, ownerID); err != nil {
			return err
		}
		notification.Publish(tx, notification.TopicApps, ownerID)
		return nil
	})
}

// lockReplacementRequest locks the request's app and returns both, or NotFound.
func lockReplacementRequest(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.ReplacementRequest, db.App, error) {
	request, err := tx.GetReplacementRequest(ctx, id)
	if err != nil {
		return request, db.App{}, database.NotFoundIfNoRows(err)
	}
	apps, err := tx.LockApps(ctx, []uuid.UUID{request.AppID})
	if err != nil {
		return request, db.App{}, fmt.Errorf("lock app %s: %w", request.AppID, err)
	}
	request, err = tx.GetReplacementRequest(ctx, id)
	return request, apps[0], err
}

// updateReplacements follows a change of the assignment's state, after its app was refreshed.
func updateReplacements(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, app db.App) error {
	if assignment.State == db.AssignmentStateDropped || assignment.State == db.AssignmentStateFlagged {
		return requestReplacement(ctx, tx, now, assignment, app)
	}
	requestIDs, err := tx.MarkTesterReturned(ctx, assignment.ID)
	if err != nil {
		return fmt.Errorf("mark the tester of assignment %s as returned: %w", assignment.ID, err)
	}
	if err := closeReplacementRequests(ctx, tx, now, requestIDs); err != nil {
		return err
	}
	// Testing raises the tester's own allowance.
	return expediteRequestsAtAllowance(ctx, tx, now, assignment.TesterID)
}

// requestReplacement opens a request for a flagged or dropped assignment if its app needs one.
func requestReplacement(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, app db.App) error {
	if !needsTesters(app.Status, app.TesterCount) {
		return nil
	}
	isTestInterrupted := app.Status == db.AppStatusTesting && app.TesterCount < RequiredTesterCount
	if assignment.State == db.AssignmentStateFlagged && !isTestInterrupted {
		return nil
	}
	request, err := tx.InsertReplacementRequest(ctx, db.InsertReplacementRequestParams{
		ID: uuid.Must(uuid.NewV7()), AppID: app.ID, AssignmentID: assignment.ID, Now: now,
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("request a replacement for assignment %s: %w", assignment.ID, err)
	}
	err = notification.Send(tx, now, notification.Message{
		MemberID: app.OwnerID, Type: notification.TypeReplacementRequested,
		ActorID: assignment.TesterID, AppID: app.ID, TargetID: request.ID,
	})
	if err != nil {
		return err
	}
	return sendOffers(ctx, tx, now, request, app, firstOfferCount)
}

// needsTesters reports whether a replacement is of use to an app.
func needsTesters(status db.AppStatus, testerCount int32) bool {
	switch status {
	case db.AppStatusRecruiting, db.AppStatusTesting:
		return testerCount < TargetTesterCount
	case db.AppStatusCompleted:
		return testerCount < RequiredTesterCount
	default:
		return false
	}
}

// closeAppRequests closes every open request of a locked app.
func closeAppRequests(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID) error {
	requestIDs, err := tx.ListOpenReplacementRequestIDs(ctx, appID)
	if err != nil {
		return err
	}
	return closeReplacementRequests(ctx, tx, now, requestIDs)
}

func closeReplacementRequests(ctx context.Context, tx *database.Tx, now time.Time, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	if err := tx.Deferred.CloseReplacementRequests(ctx, db.CloseReplacementRequestsParams{Ids: ids, Now: now}); err != nil {
		return fmt.Errorf("close replacement requests %v: %w", ids, err)
	}
	return withdrawRequestOffers(ctx, tx, ids...)
}

// expediteRequestsAtAllowance makes the next deadline run retry the requests that wait for ownerID's allowance.
func expediteRequestsAtAllowance(ctx context.Context, tx *database.Tx, now time.Time, ownerID uuid.UUID) error {
	return tx.Deferred.ExpediteRequestsAtAllowance(ctx, db.ExpediteRequestsAtAllowanceParams{OwnerID: ownerID, Now: now})
}
