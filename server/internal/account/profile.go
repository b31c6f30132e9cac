package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/textinput"
)

const maxDisplayNameLength = 40

// Profile is a member's own view of their account.
type Profile = db.GetProfileRow

// ProfileUpdate holds the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName              *string
	TesterEmail              *string
	TimeZone                 *string
	Country                  *string
	AndroidAPILevel          *int32
	TermsAccepted            *bool
	InstallCheckConsent      *bool
	GroupJoined              *bool
	ReplacementOffersEnabled *bool
}

// GetProfile returns the member's own profile.
func (s *Service) GetProfile(ctx context.Context, memberID uuid.UUID) (Profile, error) {
	profile, err := s.queries.GetProfile(ctx, memberID)
	return profile, database.NotFoundIfNoRows(err)
}

// UpdateProfile applies update, or changes nothing and returns an error that
// names every refused field.
func (s *Service) UpdateProfile(ctx context.Context, memberID uuid.UUID, input ProfileUpdate) (Profile, error) {
	update, err := parseProfileUpdate(input)
	if err != nil {
		return Profile{}, err
	}
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (Profile, error) {
		member, err := exchange.LockCaller(ctx, tx, memberID)
		if err != nil {
			return Profile{}, err
		}
		err = tx.UpdateProfile(ctx, db.UpdateProfileParams{
			ID:                       memberID,
			Now:                      now,
			DisplayName:              update.DisplayName,
			TesterEmail:              update.TesterEmail,
			TimeZone:                 update.TimeZone,
			Country:                  update.Country,
			AndroidApiLevel:          update.AndroidAPILevel,
			TermsAccepted:            update.TermsAccepted,
			InstallCheckConsent:      update.InstallCheckConsent,
			GroupJoined:              update.GroupJoined,
			ReplacementOffersEnabled: update.ReplacementOffersEnabled,
		})
		if err != nil {
			return Profile{}, fmt.Errorf("update profile: %w", err)
		}
		if update.TimeZone != nil && *update.TimeZone != member.TimeZone {
			member.TimeZone = *update.TimeZone
			if err := applyTimeZone(ctx, tx, now, member); err != nil {
				return Profile{}, err
			}
		}
		return tx.GetProfile(ctx, memberID)
	})
}

// applyTimeZone recomputes what depends on the member's calendar days.
func applyTimeZone(ctx context.Context, tx *database.Tx, now time.Time, member db.Member) error {
	if err := exchange.RefreshActivityScore(ctx, tx, now, member); err != nil {
		return err
	}
	return exchange.ApplyTimeZoneChange(ctx, tx, now, member.ID)
}

func parseProfileUpdate(update ProfileUpdate) (ProfileUpdate, error) {
	var fieldErrors []error
	if update.DisplayName != nil {
		displayName, err := textinput.ParseRequired("displayName", *update.DisplayName, maxDisplayNameLength)
		update.DisplayName, fieldErrors = &displayName, append(fieldErrors, err)
	}
	if update.TesterEmail != nil {
		testerEmail, err := parseAddress("testerEmail", *update.TesterEmail)
		update.TesterEmail, fieldErrors = &testerEmail, append(fieldErrors, err)
	}
	if update.TimeZone != nil {
		_, err := textinput.ParseTimeZone("timeZone", *update.TimeZone)
		fieldErrors = append(fieldErrors, err)
	}
	return update, apperror.JoinFields(fieldErrors...)
}
