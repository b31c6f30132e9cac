package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

// CodeCannotBlockSelf is the conflict code of BlockMember.
const CodeCannotBlockSelf = "cannot_block_self"

// BlockMember hides two members from each other and cancels their proposals.
// Their open assignments continue. It returns NotFound for an unknown or deleted member.
func (s *Service) BlockMember(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return apperror.Conflict(CodeCannotBlockSelf)
	}
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		if err := lockExistingMembers(ctx, tx, blockerID, blockedID); err != nil {
			return err
		}
		if err := tx.InsertBlock(ctx, db.InsertBlockParams{BlockerID: blockerID, BlockedID: blockedID, CreatedAt: now}); err != nil {
			return fmt.Errorf("insert block: %w", err)
		}
		if err := exchange.CancelProposalsBetween(ctx, tx, now, blockerID, blockedID); err != nil {
			return err
		}
		notification.Publish(tx, notification.TopicResync, blockerID, blockedID)
		return nil
	})
}

// UnblockMember removes blockerID's block, if any. A block in the other direction stays.
func (s *Service) UnblockMember(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		deletedCount, err := tx.DeleteBlock(ctx, db.DeleteBlockParams{BlockerID: blockerID, BlockedID: blockedID})
		if err != nil || deletedCount == 0 {
			return err
		}
		notification.Publish(tx, notification.TopicResync, blockerID, blockedID)
		return nil
	})
}

// ListBlockedMembers returns the members whom blockerID blocked, latest first.
func (s *Service) ListBlockedMembers(
	ctx context.Context, blockerID uuid.UUID, request pagination.Request,
) (pagination.Page[db.ListBlocksRow], error) {
	return pagination.LoadPage(request, pagination.NewestFirst(),
		func(before pagination.TimeKey) ([]db.ListBlocksRow, error) {
			return s.queries.ListBlocks(ctx, db.ListBlocksParams{
				BlockerID: blockerID, BeforeTime: before.Time, BeforeID: before.ID, FetchLimit: request.FetchLimit(),
			})
		},
		func(row db.ListBlocksRow) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
}

// lockExistingMembers returns NotFound if any of memberIDs is unknown or deleted.
func lockExistingMembers(ctx context.Context, tx *database.Tx, memberIDs ...uuid.UUID) error {
	locked, err := exchange.Lock(ctx, tx, exchange.LockSet{MemberIDs: memberIDs})
	if err != nil {
		return err
	}
	for _, id := range memberIDs {
		if member, ok := locked.Members[id]; !ok || member.Status == db.MemberStatusDeleted {
			return apperror.NotFound()
		}
	}
	return nil
}
