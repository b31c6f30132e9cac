// Package moderation implements what members do about abuse (reporting,
// disputing, blocking), and the moderators' queue, decisions and audit log.
//
// The HTTP layer checks the moderator role. A method that takes a moderatorID
// returns CodeOwnCase for anything about that moderator or their apps.
package moderation

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/apperror"
	"dozen/server/internal/clock"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// CodeOwnCase refuses a moderator who is a party to the case, flag or assignment.
const CodeOwnCase = "own_case"

// Service is the entry point for requests. It is safe for concurrent use.
type Service struct {
	pool *pgxpool.Pool
	// queries runs reads that need no transaction.
	queries *db.Queries
	clock   clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock}
}

// ActionRequest names who takes an action and why. The contract has validated Reason.
type ActionRequest struct {
	ModeratorID uuid.UUID
	Reason      string
}

// action is one entry of the audit log. appID is nil if no app is involved.
type action struct {
	actionType db.ModerationActionType
	memberID   uuid.UUID
	appID      *uuid.UUID
}

// recordAction appends to the audit log and returns the entry's id.
func recordAction(ctx context.Context, tx *database.Tx, now time.Time, request ActionRequest, taken action) (uuid.UUID, error) {
	id := uuid.Must(uuid.NewV7())
	err := tx.Deferred.InsertModerationAction(ctx, db.InsertModerationActionParams{
		ID: id, ModeratorID: request.ModeratorID, Reason: request.Reason,
		Type: taken.actionType, MemberID: taken.memberID, AppID: taken.appID, CreatedAt: now,
	})
	if err != nil {
		return id, fmt.Errorf("record action %s: %w", taken.actionType, err)
	}
	return id, PublishQueueChange(ctx, tx)
}

// PublishQueueChange tells the open apps of all moderators to refetch.
func PublishQueueChange(ctx context.Context, tx *database.Tx) error {
	moderatorIDs, err := tx.ListModeratorIDs(ctx)
	if err != nil {
		return fmt.Errorf("list moderators: %w", err)
	}
	notification.Publish(tx, notification.TopicModeration, moderatorIDs...)
	return nil
}

// checkModeratorIsNotParty returns CodeOwnCase if moderatorID is one of partyIDs.
func checkModeratorIsNotParty(moderatorID uuid.UUID, partyIDs ...uuid.UUID) error {
	if slices.Contains(partyIDs, moderatorID) {
		return apperror.Conflict(CodeOwnCase)
	}
	return nil
}
