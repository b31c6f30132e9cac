package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/jobargs"
	"dozen/server/internal/moderation"
	"dozen/server/internal/notification"
	"dozen/server/internal/readiness"
)

// DeleteAccount deletes a member, also a suspended one, and revokes every auth
// session. The privacy page names what is kept.
func (s *Service) DeleteAccount(ctx context.Context, memberID uuid.UUID) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		return s.deleteMember(ctx, tx, now, memberID)
	})
}

// DeleteAccountWithCode is DeleteAccount for the owner of an address, with the
// errors of ConsumeEmailCode. It reports whether the address had an account.
func (s *Service) DeleteAccountWithCode(ctx context.Context, attempt CodeAttempt) (bool, error) {
	var hadAccount bool
	err := s.ConsumeEmailCode(ctx, PurposeDeletion, attempt, func(tx *database.Tx, now time.Time, address string) error {
		memberID, err := tx.LockMemberIDByEmail(ctx, address)
		hadAccount = err == nil
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("find member by address: %w", err)
		}
		return s.deleteMember(ctx, tx, now, memberID)
	})
	return hadAccount, err
}

// IsMemberDeleted needs no caller, and reports false for an unknown memberID.
func (s *Service) IsMemberDeleted(ctx context.Context, memberID uuid.UUID) (bool, error) {
	return s.queries.IsMemberDeleted(ctx, memberID)
}

func (s *Service) deleteMember(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) error {
	member, err := exchange.LockMemberWithPartners(ctx, tx, memberID)
	if err != nil || member.Status == db.MemberStatusDeleted {
		return err
	}
	if err := s.releaseAddress(ctx, tx, member); err != nil {
		return err
	}
	if err := exchange.RemoveMember(ctx, tx, now, memberID); err != nil {
		return err
	}
	if err := deleteMemberData(ctx, tx, memberID); err != nil {
		return fmt.Errorf("delete the data of member %s: %w", memberID, err)
	}
	partnerIDs, err := tx.ListPartnerIDs(ctx, memberID)
	if err != nil {
		return fmt.Errorf("list the partners of member %s: %w", memberID, err)
	}
	notification.Publish(tx, notification.TopicResync, partnerIDs...)
	return moderation.PublishQueueChange(ctx, tx)
}

// releaseAddress decides whether the next account with the member's address starts suspended.
func (s *Service) releaseAddress(ctx context.Context, tx *database.Tx, member db.Member) error {
	addressHash := s.hashAddress(*member.Email)
	if err := tx.DeleteEmailCode(ctx, addressHash); err != nil {
		return err
	}
	if member.Status == db.MemberStatusSuspended {
		return tx.CreateSuspendedAddress(ctx, addressHash)
	}
	return tx.DeleteSuspendedAddress(ctx, addressHash)
}

// deleteMemberData leaves the member's row and their apps' rows without names or addresses, and deletes the rest.
func deleteMemberData(ctx context.Context, tx *database.Tx, memberID uuid.UUID) error {
	imageKeys, err := tx.ListMemberImageKeys(ctx, memberID)
	if err != nil {
		return err
	}
	if err := jobargs.EnqueueDeleteImages(ctx, tx.Pgx, imageKeys...); err != nil {
		return err
	}
	if err := readiness.DeleteMemberData(ctx, tx, memberID); err != nil {
		return err
	}
	for _, runStatement := range []func(context.Context, uuid.UUID) error{
		tx.DeleteMemberThreads,
		tx.DeleteMemberReports,
		tx.DeleteMemberCases,
		tx.DeleteMemberRows,
		tx.ScrubMemberSessions,
		tx.ScrubMemberApps,
		tx.ScrubMember,
	} {
		if err := runStatement(ctx, memberID); err != nil {
			return err
		}
	}
	if err := credit.DeleteMemberData(ctx, tx, memberID); err != nil {
		return err
	}
	return notification.DeleteMemberData(ctx, tx, memberID)
}
