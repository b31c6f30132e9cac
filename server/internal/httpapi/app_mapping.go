package httpapi

import (
	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

// newListedApp returns an app without its detail and settings.
func newListedApp(listing exchange.AppListing) contract.App {
	app := listing.App
	return contract.App{
		ID:             app.ID,
		OwnerID:        app.OwnerID,
		Owner:          newMemberSummary(listing.Owner),
		Name:           app.Name,
		PackageID:      app.PackageID,
		IconURL:        getIconURL(app.IconKey),
		Description:    database.NullIfZero(app.Description),
		GroupConfirmed: app.GroupConfirmed,
		Status:         contract.AppStatus(app.Status),
		TesterCount:    int(app.TesterCount),
		DayNumber:      listing.DayNumber,
		TestStartAt:    app.TestStartAt,
		IsOwn:          listing.IsOwn,
		IsBoosted:      listing.IsBoosted,
		IsAtCapacity:   app.IsAtCapacity,
		Price:          app.Price,
		CreatedAt:      app.CreatedAt,
	}
}

// newDetailedApp returns an app with its detail and, for the owner, its settings.
func newDetailedApp(view exchange.AppView) contract.App {
	app := newListedApp(view.Listing)
	app.Detail = &contract.AppDetail{
		Testers:          pagination.MapItems(view.Testers, newMemberSummary),
		Countries:        view.App.Countries,
		MinAPILevel:      convertOptionalInteger[int](view.App.MinApiLevel),
		AssignmentID:     view.AssignmentID,
		HandshakeID:      view.HandshakeID,
		OfferRefusalCode: database.NullIfZero(view.OfferRefusalCode),
	}
	if view.Listing.IsOwn {
		app.Settings = newAppSettings(view.App, view.Listing.IsBoosted, view.IsPackageIDLocked)
		app.EligibleAt, app.Estimate = view.Estimate.EligibleAt, new(newEstimate(*view.Estimate))
	}
	return app
}

func newAppSettings(app db.App, isBoosted, isPackageIDLocked bool) *contract.AppSettings {
	settings := &contract.AppSettings{
		Round:               int(app.Round),
		OptInURL:            exchange.GetOptInURL(app.PackageID),
		BoostCost:           credit.BoostCost,
		IsPackageIDLocked:   isPackageIDLocked,
		CompletedSetupSteps: convertEnums[contract.SetupStep](app.CompletedSetupSteps),
		Requirements: contract.AppRequirements{
			Countries:   app.Countries,
			MinAPILevel: convertOptionalInteger[int](app.MinApiLevel),
			Price:       app.Price,
			AccessNotes: database.NullIfZero(app.AccessNotes),
		},
	}
	if isBoosted {
		settings.BoostedUntil = app.BoostedUntil
	}
	return settings
}
