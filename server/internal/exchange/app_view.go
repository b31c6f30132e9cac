package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
)

const maxListedTesters = 20

// AppListing is an app as one member sees it in a list.
type AppListing struct {
	App       db.ListedApp
	Owner     db.MemberSummary
	DayNumber int
	IsOwn     bool
	IsBoosted bool
}

// newAppListing returns app as viewerID sees it at now.
func newAppListing(app db.ListedApp, owner db.MemberSummary, viewerID uuid.UUID, now time.Time) AppListing {
	return AppListing{
		App:       app,
		Owner:     owner,
		DayNumber: GetDayNumber(app.TestStartAt, now),
		IsOwn:     app.OwnerID == viewerID,
		IsBoosted: isBoosted(app.BoostedUntil, now),
	}
}

func newListedApp(app db.App) db.ListedApp {
	return db.ListedApp{
		ID: app.ID, OwnerID: app.OwnerID, Name: app.Name, PackageID: app.PackageID, IconKey: app.IconKey,
		Description: app.Description, GroupConfirmed: app.GroupConfirmed, Status: app.Status, TestStartAt: app.TestStartAt,
		BoostedUntil: app.BoostedUntil, Price: app.Price, TesterCount: app.TesterCount, IsAtCapacity: app.IsAtCapacity,
		OwnerActivityScore: app.OwnerActivityScore, OwnerLastActiveAt: app.OwnerLastActiveAt,
		IsOwnerSuspended: app.IsOwnerSuspended, CreatedAt: app.CreatedAt,
	}
}

// AppView is one app with its testers and what the viewer can do.
type AppView struct {
	App     db.App
	Listing AppListing
	Testers []db.MemberSummary
	// AssignmentID is the viewer's open assignment on the app.
	AssignmentID *uuid.UUID
	// HandshakeID is the unanswered proposal between the app and one of the viewer's.
	HandshakeID *uuid.UUID
	// OfferRefusalCode refuses a proposal whichever app the viewer offers. It is empty if none does.
	OfferRefusalCode  string
	IsPackageIDLocked bool
	// Estimate is nil unless the viewer owns the app.
	Estimate *Estimate
}

// GetApp returns an app in any status. It returns NotFound if the owner is
// suspended or deleted, or if either member blocked the other.
func (s *Service) GetApp(ctx context.Context, viewerID, appID uuid.UUID) (AppView, error) {
	return LoadAppView(ctx, s.queries, s.clock.Now(), viewerID, appID)
}

// LoadAppView is GetApp for a caller that may be in a transaction.
func LoadAppView(ctx context.Context, queries *db.Queries, now time.Time, viewerID, appID uuid.UUID) (AppView, error) {
	row, err := queries.GetAppForViewer(ctx, db.GetAppForViewerParams{AppID: appID, ViewerID: viewerID, Now: now})
	if err != nil {
		return AppView{}, database.NotFoundIfNoRows(err)
	}
	view := AppView{
		App:               row.App,
		Listing:           newAppListing(newListedApp(row.App), row.MemberSummary, viewerID, now),
		AssignmentID:      row.AssignmentID,
		HandshakeID:       row.HandshakeID,
		IsPackageIDLocked: row.HasAssignment,
	}
	view.Testers, err = queries.ListCountedTesters(ctx, db.ListCountedTestersParams{
		AppID: appID, Round: row.App.Round, ViewerID: viewerID, RowLimit: maxListedTesters,
	})
	if err != nil {
		return AppView{}, err
	}
	if view.Listing.IsOwn {
		assignments, err := LoadCurrentAssignments(ctx, queries, now, viewerID, appID)
		if err != nil {
			return AppView{}, err
		}
		view.Estimate = new(NewEstimate(row.App, assignments, now))
	}
	view.OfferRefusalCode, err = findOfferRefusalCode(ctx, queries, row.Member, row.App)
	return view, err
}

// GetOwnApp returns an app without locking it. Another member's app is NotFound.
func GetOwnApp(ctx context.Context, queries *db.Queries, ownerID, appID uuid.UUID) (db.App, error) {
	app, err := queries.GetApp(ctx, appID)
	if err == nil && app.OwnerID != ownerID {
		return db.App{}, apperror.NotFound()
	}
	return app, database.NotFoundIfNoRows(err)
}

// findOfferRefusalCode ignores missing consent, which the app asks for on the way to an offer.
func findOfferRefusalCode(ctx context.Context, queries *db.Queries, viewer db.Member, app db.App) (string, error) {
	if app.OwnerID == viewer.ID {
		return CodeOwnApp, nil
	}
	err := CheckCanTest(ctx, queries, viewer, app, CodeConsentRequired)
	if code, isConflict := apperror.FindConflictCode(err); isConflict {
		return code, nil
	}
	switch {
	case err != nil:
		return "", err
	case !IsLive(app):
		return CodeAppNotLive, nil
	case app.IsAtCapacity:
		return CodeAppAtCapacity, nil
	}
	return "", nil
}
