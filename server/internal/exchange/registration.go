package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
	"dozen/server/internal/textinput"
)

const (
	maxAppNameLength        = 50
	maxAppDescriptionLength = 1000
)

// Conflict codes of a registration.
const (
	CodeLiveAppLimitReached = "live_app_limit_reached"
	codePackageIDTaken      = "package_id_taken"
	codeProfileIncomplete   = "profile_incomplete"
)

// Registration is the submitted form, as the member typed it.
type Registration struct {
	// ClientID, if set, makes a repeated request return the app of the first.
	ClientID       *uuid.UUID
	Name           string
	PackageID      string
	Description    string
	GroupConfirmed bool
	// IconKey names an icon that is already in the image store.
	IconKey *string
}

// RegisterApp creates a recruiting app and closes the owner's draft. It reports
// every invalid field at once, and conflicts with profile_incomplete,
// live_app_limit_reached or package_id_taken.
func (s *Service) RegisterApp(ctx context.Context, ownerID uuid.UUID, form Registration) (AppView, error) {
	form, err := parseRegistration(form)
	if err != nil {
		return AppView{}, err
	}
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (AppView, error) {
		owner, err := LockCaller(ctx, tx, ownerID)
		if err != nil {
			return AppView{}, err
		}
		app, err := tx.GetAppByClientID(ctx, db.GetAppByClientIDParams{OwnerID: ownerID, ClientID: form.ClientID})
		if database.IsNoRows(err) {
			app, err = createApp(ctx, tx, now, owner, form)
		}
		if err != nil {
			return AppView{}, err
		}
		return LoadAppView(ctx, tx.Queries, now, ownerID, app.ID)
	})
}

// CheckLiveAppLimit returns a conflict if ownerID cannot have one more live
// app. The caller has locked the member.
func CheckLiveAppLimit(ctx context.Context, tx *database.Tx, ownerID uuid.UUID) error {
	liveAppCount, err := tx.CountLiveApps(ctx, ownerID)
	if err == nil && liveAppCount >= MaxLiveApps {
		return apperror.Conflict(CodeLiveAppLimitReached)
	}
	return err
}

func parseRegistration(form Registration) (Registration, error) {
	var nameErr, packageIDErr, descriptionErr, groupErr error
	form.Name, nameErr = parseAppName(form.Name)
	form.PackageID, packageIDErr = ParsePackageID(form.PackageID)
	form.Description, descriptionErr = parseAppDescription(form.Description)
	if !form.GroupConfirmed {
		groupErr = apperror.InvalidField("groupConfirmed", apperror.FieldRequired)
	}
	return form, apperror.JoinFields(nameErr, packageIDErr, descriptionErr, groupErr)
}

func parseAppName(input string) (string, error) {
	return textinput.ParseRequired("name", input, maxAppNameLength)
}

func parseAppDescription(input string) (string, error) {
	return textinput.ParseOptional("description", input, maxAppDescriptionLength)
}

func createApp(ctx context.Context, tx *database.Tx, now time.Time, owner db.Member, form Registration) (db.App, error) {
	// A suspension can commit after authentication, while the icon uploads. It would miss the new app.
	if owner.Status == db.MemberStatusSuspended {
		return db.App{}, apperror.MemberSuspended()
	}
	if !IsProfileComplete(owner) {
		return db.App{}, apperror.Conflict(codeProfileIncomplete)
	}
	if err := CheckLiveAppLimit(ctx, tx, owner.ID); err != nil {
		return db.App{}, err
	}
	if err := claimPackageID(ctx, tx, form.PackageID); err != nil {
		return db.App{}, err
	}
	app, err := tx.InsertApp(ctx, db.InsertAppParams{
		ID:                 uuid.Must(uuid.NewV7()),
		OwnerID:            owner.ID,
		ClientID:           form.ClientID,
		Name:               form.Name,
		PackageID:          form.PackageID,
		IconKey:            form.IconKey,
		Description:        form.Description,
		OwnerActivityScore: owner.ActivityScore,
		Now:                now,
	})
	if err != nil {
		return db.App{}, err
	}
	if err := closeDraft(ctx, tx, now, owner.ID); err != nil {
		return db.App{}, err
	}
	if err := announceApp(ctx, tx, now, app); err != nil {
		return db.App{}, err
	}
	publishTopics(tx, []uuid.UUID{owner.ID}, notification.TopicApps, notification.TopicMe)
	return app, nil
}

// IsProfileComplete reports whether member has finished the first sign-in.
func IsProfileComplete(member db.Member) bool {
	return member.DisplayName != "" && member.TermsAcceptedAt != nil
}

// claimPackageID reserves packageID until tx ends. If an app that is not
// archived has it, the conflict names that app, so that it can be reported.
func claimPackageID(ctx context.Context, tx *database.Tx, packageID string) error {
	if err := tx.LockPackageID(ctx, packageID); err != nil {
		return err
	}
	holderID, err := tx.GetAppIDByPackageID(ctx, packageID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return apperror.Conflict(codePackageIDTaken).WithExtension("appId", holderID.String())
}
