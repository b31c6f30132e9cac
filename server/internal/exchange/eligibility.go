package exchange

import (
	"context"
	"slices"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database/db"
)

// Conflict codes of CheckCanTest.
const (
	CodeOwnApp                 = "own_app"
	CodeAlreadyTesting         = "already_testing"
	CodePreviouslyDropped      = "previously_dropped"
	CodeCountryMismatch        = "country_mismatch"
	CodeAndroidVersionMismatch = "android_version_mismatch"
	CodeAssignmentLimitReached = "assignment_limit_reached"
	CodeConsentRequired        = "consent_required"
)

// CheckCanTest returns nil if tester may start a test of app. It returns
// NotFound if either member is suspended or blocked the other, or the tester is deleted,
// and otherwise a Conflict for the first broken rule that is not in waivedCodes.
// The app's status and capacity are the caller's to check.
func CheckCanTest(ctx context.Context, queries *db.Queries, tester db.Member, app db.App, waivedCodes ...string) error {
	history, err := queries.GetTesterHistory(ctx, db.GetTesterHistoryParams{
		TesterID: tester.ID, OwnerID: app.OwnerID, AppID: app.ID,
	})
	if err != nil {
		return err
	}
	if history.IsBlocked || app.IsOwnerSuspended || tester.Status != db.MemberStatusActive {
		return apperror.NotFound()
	}
	for _, code := range listRefusalCodes(tester, app, history) {
		if !slices.Contains(waivedCodes, code) {
			return apperror.Conflict(code)
		}
	}
	return nil
}

// ListMismatchCodes returns the requirements of app that tester does not meet.
// An unknown country or API level is no mismatch. The SQL function
// is_compatible applies the same rule to many rows.
func ListMismatchCodes(tester db.Member, app db.App) []string {
	var codes []string
	if tester.Country != nil && len(app.Countries) > 0 && !slices.Contains(app.Countries, *tester.Country) {
		codes = append(codes, CodeCountryMismatch)
	}
	if tester.AndroidApiLevel != nil && app.MinApiLevel != nil && *tester.AndroidApiLevel < *app.MinApiLevel {
		codes = append(codes, CodeAndroidVersionMismatch)
	}
	return codes
}

// listRefusalCodes puts consent last, so that nobody is asked for it only to be refused afterwards.
func listRefusalCodes(tester db.Member, app db.App, history db.GetTesterHistoryRow) []string {
	var codes []string
	if tester.ID == app.OwnerID {
		codes = append(codes, CodeOwnApp)
	}
	if history.IsTesting {
		codes = append(codes, CodeAlreadyTesting)
	}
	if history.HasPenalizedDrop {
		codes = append(codes, CodePreviouslyDropped)
	}
	codes = append(codes, ListMismatchCodes(tester, app)...)
	if !history.IsTesting && history.OpenAssignmentCount >= MaxOpenAssignments {
		codes = append(codes, CodeAssignmentLimitReached)
	}
	if !tester.InstallCheckConsent {
		codes = append(codes, CodeConsentRequired)
	}
	return codes
}
