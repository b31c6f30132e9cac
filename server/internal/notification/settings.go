package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

// DefaultDailyReminderHour applies until the member picks an hour.
const DefaultDailyReminderHour = 19

// Settings decide what a member's phones show. They never affect the inbox.
type Settings struct {
	DisabledCategories []Category
	// DailyReminderHour is in the phone's local time, from 0 to 23.
	DailyReminderHour int32
}

// GetSettings returns the member's settings, by default with every category enabled.
func (s *Service) GetSettings(ctx context.Context, memberID uuid.UUID) (Settings, error) {
	return loadSettings(ctx, s.queries, memberID)
}

// ReplaceSettings stores settings and returns them with the categories sorted and deduplicated.
func (s *Service) ReplaceSettings(ctx context.Context, memberID uuid.UUID, settings Settings) (Settings, error) {
	settings.DisabledCategories = slices.Compact(slices.Sorted(slices.Values(settings.DisabledCategories)))
	err := s.queries.UpsertNotificationSettings(ctx, db.UpsertNotificationSettingsParams{
		MemberID:           memberID,
		DisabledCategories: pagination.MapItems(settings.DisabledCategories, func(category Category) string { return string(category) }),
		DailyReminderHour:  settings.DailyReminderHour,
	})
	if err != nil {
		return Settings{}, fmt.Errorf("store notification settings: %w", err)
	}
	return settings, nil
}

func loadSettings(ctx context.Context, queries *db.Queries, memberID uuid.UUID) (Settings, error) {
	row, err := queries.GetNotificationSettings(ctx, memberID)
	if database.IsNoRows(err) {
		return Settings{DailyReminderHour: DefaultDailyReminderHour}, nil
	}
	if err != nil {
		return Settings{}, fmt.Errorf("load notification settings: %w", err)
	}
	return Settings{
		DisabledCategories: pagination.MapItems(row.DisabledCategories, func(name string) Category { return Category(name) }),
		DailyReminderHour:  row.DailyReminderHour,
	}, nil
}
