package exchange

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

const (
	draftReminderDelay = 24 * time.Hour

	codeDraftClosed = "draft_closed"
)

// DraftFields holds the registration form exactly as typed, valid or not.
type DraftFields struct {
	Description    *string `json:"description,omitempty"`
	GroupConfirmed *bool   `json:"groupConfirmed,omitempty"`
	Name           *string `json:"name,omitempty"`
	PackageID      *string `json:"packageId,omitempty"`
}

// Draft is a member's unfinished registration.
type Draft struct {
	MemberID     uuid.UUID
	Fields       DraftFields
	LastStep     int32
	UpdatedAt    time.Time
	ReminderSent bool
}

// GetDraft returns NotFound if the member has no draft.
func (s *Service) GetDraft(ctx context.Context, memberID uuid.UUID) (Draft, error) {
	row, err := s.queries.GetDraft(ctx, memberID)
	if err != nil {
		return Draft{}, database.NotFoundIfNoRows(err)
	}
	if isDraftClosed(row) {
		return Draft{}, apperror.NotFound()
	}
	return decodeDraft(row)
}

// SaveDraft stores edit unless the stored draft is later, and returns the later
// one. An edit with blank fields leaves no draft. An edit that is not after the
// last submit or discard conflicts with draft_closed. An UpdatedAt before the
// Unix epoch is a field error.
func (s *Service) SaveDraft(ctx context.Context, edit Draft) (Draft, error) {
	if edit.UpdatedAt.Unix() < 0 {
		return Draft{}, apperror.InvalidField("updatedAt", apperror.FieldOutOfRange)
	}
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (Draft, error) {
		if _, err := LockCaller(ctx, tx, edit.MemberID); err != nil {
			return Draft{}, err
		}
		stored, err := tx.GetDraft(ctx, edit.MemberID)
		switch {
		case database.IsNoRows(err):
			return storeDraft(ctx, tx, now, edit)
		case err != nil:
			return Draft{}, err
		case isDraftClosed(stored) && !edit.UpdatedAt.After(stored.UpdatedAt):
			return Draft{}, apperror.Conflict(codeDraftClosed)
		case edit.UpdatedAt.Before(stored.UpdatedAt):
			return decodeDraft(stored)
		}
		return storeDraft(ctx, tx, now, edit)
	})
}

// DiscardDraft closes the member's draft, whether or not one exists.
func (s *Service) DiscardDraft(ctx context.Context, memberID uuid.UUID) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		if _, err := LockCaller(ctx, tx, memberID); err != nil {
			return err
		}
		return closeDraft(ctx, tx, now, memberID)
	})
}

func storeDraft(ctx context.Context, tx *database.Tx, now time.Time, edit Draft) (Draft, error) {
	params := db.UpsertDraftParams{MemberID: edit.MemberID, LastStep: edit.LastStep, UpdatedAt: edit.UpdatedAt}
	// A time from a phone whose clock is ahead would otherwise win against every later edit.
	if params.UpdatedAt.After(now) {
		params.UpdatedAt = now
	}
	if !edit.Fields.isBlank() {
		var err error
		if params.Fields, err = json.Marshal(edit.Fields); err != nil {
			return Draft{}, fmt.Errorf("encode draft fields: %w", err)
		}
	}
	row, err := tx.UpsertDraft(ctx, params)
	if err != nil {
		return Draft{}, err
	}
	return decodeDraft(row)
}

// closeDraft keeps a row without fields, whose time refuses autosaves that are still in flight.
func closeDraft(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) error {
	_, err := tx.UpsertDraft(ctx, db.UpsertDraftParams{MemberID: memberID, UpdatedAt: now})
	return err
}

//nolint:revive // The parameters are in the order of a generated query's method expression.
func listDueDraftReminders(queries *db.Queries, ctx context.Context, now time.Time) ([]dueRow, error) {
	drafts, err := queries.ListUnremindedDrafts(ctx, now.Add(-draftReminderDelay))
	return pagination.MapItems(drafts, func(draft db.ListUnremindedDraftsRow) dueRow {
		return dueRow{ID: draft.MemberID, DueAt: draft.UpdatedAt.Add(draftReminderDelay)}
	}), err
}

// sendDraftReminder does nothing if the draft was edited, closed or reminded of since it was listed as due.
func sendDraftReminder(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) error {
	markedCount, err := tx.MarkDraftReminderSent(ctx, db.MarkDraftReminderSentParams{
		MemberID: memberID, UpdatedUntil: now.Add(-draftReminderDelay),
	})
	if err != nil || markedCount == 0 {
		return err
	}
	return notification.Send(tx, now, notification.Message{MemberID: memberID, Type: notification.TypeDraftReminder})
}

func isDraftClosed(row db.Draft) bool { return row.Fields == nil }

func decodeDraft(row db.Draft) (Draft, error) {
	draft := Draft{MemberID: row.MemberID, LastStep: row.LastStep, UpdatedAt: row.UpdatedAt, ReminderSent: row.ReminderSent}
	if isDraftClosed(row) {
		return draft, nil
	}
	if err := json.Unmarshal(row.Fields, &draft.Fields); err != nil {
		return Draft{}, fmt.Errorf("decode draft fields of member %s: %w", row.MemberID, err)
	}
	return draft, nil
}

func (fields DraftFields) isBlank() bool {
	for _, text := range []*string{fields.Name, fields.PackageID, fields.Description} {
		if text != nil && strings.TrimSpace(*text) != "" {
			return false
		}
	}
	return fields.GroupConfirmed == nil || !*fields.GroupConfirmed
}
