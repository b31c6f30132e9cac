package exchange

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/jobargs"
	"dozen/server/internal/notification"
	"dozen/server/internal/textinput"
)

const (
	maxPriceLength       = 20
	maxAccessNotesLength = 1000

	codePackageIDLocked = "package_id_locked"
)

// AppUpdate holds the fields to change, as typed. A nil field keeps its value.
type AppUpdate struct {
	Name                *string
	PackageID           *string
	Description         *string
	CompletedSetupSteps []string
}

// AppRequirements says who can test an app. Its zero value admits everyone.
type AppRequirements struct {
	Countries   []string
	MinAPILevel *int32
	// Price is empty for a free app.
	Price       string
	AccessNotes string
}

// UpdateApp changes the owner's app. A new package id conflicts with
// package_id_locked once the app has an assignment, or with package_id_taken.
func (s *Service) UpdateApp(ctx context.Context, ownerID, appID uuid.UUID, update AppUpdate) (AppView, error) {
	name, nameErr := parseIfPresent(update.Name, parseAppName)
	packageID, packageIDErr := parseIfPresent(update.PackageID, ParsePackageID)
	description, descriptionErr := parseIfPresent(update.Description, parseAppDescription)
	if err := apperror.JoinFields(nameErr, packageIDErr, descriptionErr); err != nil {
		return AppView{}, err
	}
	return s.editApp(ctx, ownerID, appID, func(tx *database.Tx, app db.App) error {
		if packageID != nil && *packageID != app.PackageID {
			if err := checkPackageIDChange(ctx, tx, appID, *packageID); err != nil {
				return err
			}
		}
		return tx.UpdateAppFields(ctx, db.UpdateAppFieldsParams{
			ID:                  appID,
			Name:                name,
			PackageID:           packageID,
			Description:         description,
			CompletedSetupSteps: sortUnique(update.CompletedSetupSteps),
		})
	})
}

// ReplaceAppIcon sets the icon of the owner's app, or removes it if iconKey is
// nil. A job deletes the previous image.
func (s *Service) ReplaceAppIcon(ctx context.Context, ownerID, appID uuid.UUID, iconKey *string) (AppView, error) {
	return s.editApp(ctx, ownerID, appID, func(tx *database.Tx, app db.App) error {
		if app.IconKey != nil {
			if err := jobargs.EnqueueDeleteImages(ctx, tx.Pgx, *app.IconKey); err != nil {
				return err
			}
		}
		return tx.UpdateAppIcon(ctx, db.UpdateAppIconParams{ID: appID, IconKey: iconKey})
	})
}

// ReplaceAppRequirements sets who can start testing the owner's app. Open
// assignments are not affected.
func (s *Service) ReplaceAppRequirements(
	ctx context.Context, ownerID, appID uuid.UUID, requirements AppRequirements,
) (AppView, error) {
	price, priceErr := textinput.ParseOptional("price", requirements.Price, maxPriceLength)
	accessNotes, accessNotesErr := textinput.ParseOptional("accessNotes", requirements.AccessNotes, maxAccessNotesLength)
	if err := apperror.JoinFields(priceErr, accessNotesErr); err != nil {
		return AppView{}, err
	}
	return s.editApp(ctx, ownerID, appID, func(tx *database.Tx, _ db.App) error {
		return tx.UpdateAppRequirements(ctx, db.UpdateAppRequirementsParams{
			ID: appID,
			// Appending to an empty slice avoids nil, which would be stored as NULL.
			Countries:   append([]string{}, sortUnique(requirements.Countries)...),
			MinApiLevel: requirements.MinAPILevel,
			Price:       database.NullIfZero(price),
			AccessNotes: accessNotes,
		})
	})
}

// editApp is changeOwnApp for the fields that testers see. It conflicts with CodeAppArchived.
func (s *Service) editApp(
	ctx context.Context, ownerID, appID uuid.UUID, edit func(tx *database.Tx, app db.App) error,
) (AppView, error) {
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, _ time.Time, app db.App) error {
		return ApplyAppEdit(ctx, tx, app, func() error { return edit(tx, app) })
	})
}

// ApplyAppEdit calls edit for a locked app, and publishes TopicAssignments to the app's
// testers. It conflicts with CodeAppArchived.
func ApplyAppEdit(ctx context.Context, tx *database.Tx, app db.App, edit func() error) error {
	if app.Status == db.AppStatusArchived {
		return apperror.Conflict(CodeAppArchived)
	}
	if err := edit(); err != nil {
		return err
	}
	testerIDs, err := tx.ListOpenTesterIDs(ctx, app.ID)
	if err != nil {
		return err
	}
	notification.Publish(tx, notification.TopicAssignments, testerIDs...)
	return nil
}

// changeOwnApp locks the owner and the app, calls change, and returns the
// changed app. Another member's app is NotFound.
func (s *Service) changeOwnApp(
	ctx context.Context, ownerID, appID uuid.UUID, change func(tx *database.Tx, now time.Time, app db.App) error,
) (AppView, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (AppView, error) {
		app, err := LockOwnApp(ctx, tx, ownerID, appID)
		if err != nil {
			return AppView{}, err
		}
		if err := change(tx, now, app); err != nil {
			return AppView{}, err
		}
		notification.Publish(tx, notification.TopicApps, ownerID)
		return LoadAppView(ctx, tx.Queries, now, ownerID, appID)
	})
}

func checkPackageIDChange(ctx context.Context, tx *database.Tx, appID uuid.UUID, packageID string) error {
	hasAssignment, err := tx.AppHasAssignment(ctx, appID)
	if err != nil {
		return err
	}
	if hasAssignment {
		return apperror.Conflict(codePackageIDLocked)
	}
	return claimPackageID(ctx, tx, packageID)
}

func parseIfPresent(input *string, parse func(string) (string, error)) (*string, error) {
	if input == nil {
		return nil, nil
	}
	value, err := parse(*input)
	return &value, err
}

// sortUnique returns a sorted copy of values without repeats. It is nil only if values is nil.
func sortUnique(values []string) []string {
	sorted := slices.Clone(values)
	slices.Sort(sorted)
	return slices.Compact(sorted)
}
