package readiness

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/clock"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
	"dozen/server/internal/textinput"
)

const (
	maxFeatureCount       = 20
	maxFeatureTitleLength = 80
	maxTickNoteLength     = 500

	codeTestPlanFull        = "test_plan_full"
	codeAssignmentNotActive = "assignment_not_active"
)

// ListFeatures returns the app's test plan, in the order that the features were added.
func (s *Service) ListFeatures(ctx context.Context, ownerID, appID uuid.UUID) ([]db.ListFeaturesRow, error) {
	app, err := exchange.GetOwnApp(ctx, s.queries, ownerID, appID)
	if err != nil {
		return nil, err
	}
	return s.queries.ListFeatures(ctx, db.ListFeaturesParams{AppID: appID, StartedAt: getRoundStart(app)})
}

// SaveFeature adds the feature, or renames it if featureID exists. It conflicts with codeTestPlanFull.
func (s *Service) SaveFeature(ctx context.Context, ownerID, appID, featureID uuid.UUID, title string) error {
	title, err := textinput.ParseRequired("title", joinLines(title), maxFeatureTitleLength)
	if err != nil {
		return err
	}
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, _ time.Time, _ db.App) error {
		otherCount, err := tx.CountOtherFeatures(ctx, db.CountOtherFeaturesParams{AppID: appID, ID: featureID})
		if err != nil {
			return err
		}
		if otherCount >= maxFeatureCount {
			return apperror.Conflict(codeTestPlanFull)
		}
		return tx.UpsertFeature(ctx, db.UpsertFeatureParams{AppID: appID, ID: featureID, Title: title})
	})
}

// DeleteFeature removes a feature with its ticks and notes. An unknown featureID changes nothing.
func (s *Service) DeleteFeature(ctx context.Context, ownerID, appID, featureID uuid.UUID) error {
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, _ time.Time, _ db.App) error {
		return tx.DeleteFeature(ctx, db.DeleteFeatureParams{AppID: appID, ID: featureID})
	})
}

// ListFeatureNotes returns the notes of all rounds, newest first, except those of blocked members.
func (s *Service) ListFeatureNotes(
	ctx context.Context, ownerID, appID uuid.UUID, request pagination.Request,
) (pagination.Page[db.ListFeatureNotePageRow], error) {
	if _, err := exchange.GetOwnApp(ctx, s.queries, ownerID, appID); err != nil {
		return pagination.Page[db.ListFeatureNotePageRow]{}, err
	}
	return pagination.LoadPage(request, pagination.NewestFirst(),
		func(before pagination.TimeKey) ([]db.ListFeatureNotePageRow, error) {
			return s.queries.ListFeatureNotePage(ctx, db.ListFeatureNotePageParams{
				AppID: appID, OwnerID: ownerID, CreatedAt: before.Time, ID: before.ID, RowLimit: request.FetchLimit(),
			})
		},
		func(row db.ListFeatureNotePageRow) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
}

// TickChange identifies the tick that a tester sets or removes.
type TickChange struct {
	TesterID     uuid.UUID
	AssignmentID uuid.UUID
	FeatureID    uuid.UUID
	// ChangedAt decides the day of a change that waited in the phone's offline queue. Nil means now.
	ChangedAt *time.Time
}

// TickFeature records that the tester tried a feature on the day of the change,
// and replaces that day's note. It earns nothing. It returns NotFound for an
// unknown feature, and the errors of changeTick.
func (s *Service) TickFeature(ctx context.Context, change TickChange, note string) error {
	note, err := textinput.ParseOptional("note", note, maxTickNoteLength)
	if err != nil {
		return err
	}
	return s.changeTick(ctx, change, func(tx *database.Tx, assignment *exchange.Assignment, changedAt time.Time) error {
		rowCount, err := tx.UpsertFeatureTick(ctx, db.UpsertFeatureTickParams{
			ID: uuid.Must(uuid.NewV7()), AppID: assignment.AppID, FeatureID: change.FeatureID, TesterID: change.TesterID,
			Day: assignment.GetTesterDay(changedAt), Note: note, CreatedAt: changedAt,
		})
		if err == nil && rowCount == 0 {
			return apperror.NotFound()
		}
		return err
	})
}

// UntickFeature removes the tick on the day of the change, if any. It returns the errors of changeTick.
func (s *Service) UntickFeature(ctx context.Context, change TickChange) error {
	return s.changeTick(ctx, change, func(tx *database.Tx, assignment *exchange.Assignment, changedAt time.Time) error {
		return tx.DeleteFeatureTick(ctx, db.DeleteFeatureTickParams{
			AppID: assignment.AppID, FeatureID: change.FeatureID, TesterID: change.TesterID, Day: assignment.GetTesterDay(changedAt),
		})
	})
}

// changeTick returns NotFound for another tester's assignment, and
// codeAssignmentNotActive unless it was active or flagged at the time of the change.
func (s *Service) changeTick(
	ctx context.Context, change TickChange, apply func(*database.Tx, *exchange.Assignment, time.Time) error,
) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		if _, err := exchange.LockCaller(ctx, tx, change.TesterID); err != nil {
			return err
		}
		assignment, err := exchange.LockOwnAssignment(ctx, tx, change.TesterID, change.AssignmentID)
		if err != nil {
			return err
		}
		if assignment.JoinedAt == nil {
			return apperror.Conflict(codeAssignmentNotActive)
		}
		changedAt := now
		if change.ChangedAt != nil {
			changedAt = clock.Clamp(*change.ChangedAt, *assignment.JoinedAt, now)
		}
		isBeforeEnd := assignment.EndedAt != nil && changedAt.Before(*assignment.EndedAt)
		if !isActiveOrFlagged(&assignment.AssignmentDetail) && !isBeforeEnd {
			return apperror.Conflict(codeAssignmentNotActive)
		}
		if err := apply(tx, assignment, changedAt); err != nil {
			return err
		}
		notification.Publish(tx, notification.TopicAssignments, change.TesterID)
		notification.Publish(tx, notification.TopicApps, assignment.OwnerID)
		return nil
	})
}

func isActiveOrFlagged(assignment *db.AssignmentDetail) bool {
	return assignment.State == db.AssignmentStateActive || assignment.State == db.AssignmentStateFlagged
}
