package httpapi

import (
	"context"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
	"dozen/server/internal/readiness"
)

func newAssignmentPage(page pagination.Page[exchange.AssignmentView]) contract.AssignmentPage {
	return contract.AssignmentPage{Items: pagination.MapItems(page.Items, newAssignment), NextCursor: page.NextCursor}
}

func newAssignment(view exchange.AssignmentView) contract.Assignment {
	row := &view.Row
	assignment := contract.Assignment{
		ID:    row.ID,
		AppID: row.AppID,
		App: convertAppSummary(db.AppSummary{
			ID: row.AppID, Name: row.AppName, PackageID: row.AppPackageID,
			IconKey: row.AppIconKey, Status: row.AppStatus, Price: row.AppPrice,
		}),
		Owner: newMemberSummary(db.MemberSummary{
			ID: row.OwnerID, DisplayName: row.OwnerDisplayName, Rank: row.OwnerRank,
			CompletedTestCount: row.OwnerCompletedTestCount, EndedTestCount: row.OwnerEndedTestCount,
		}),
		TesterID: row.TesterID,
		Tester: newMemberSummary(db.MemberSummary{
			ID: row.TesterID, DisplayName: row.TesterDisplayName, Rank: row.TesterRank,
			CompletedTestCount: row.TesterCompletedTestCount, EndedTestCount: row.TesterEndedTestCount,
		}),
		HandshakeID:          row.HandshakeID,
		Origin:               contract.AssignmentOrigin(row.Origin),
		External:             row.External,
		State:                contract.AssignmentState(row.State),
		OptedIn:              row.OptedInAt != nil,
		OptInURL:             exchange.GetOptInURL(row.AppPackageID),
		StoreURL:             exchange.GetStoreURL(row.AppPackageID),
		JoinedAt:             row.JoinedAt,
		LastSessionAt:        row.LastSessionAt,
		DayNumber:            view.DayNumber,
		Days:                 newDayStates(view.Days),
		CountedDayCount:      len(row.CountedDays),
		MissedDays:           view.MissedDays,
		IsTodayCounted:       view.IsTodayCounted,
		TodayEndsAt:          view.TodayEndsAt,
		EarnedCredits:        int(row.EarnedCredits),
		Flag:                 newUnresolvedFlag(row),
		OptInDeadlineAt:      view.OptInDeadlineAt,
		InactiveFlagAt:       view.InactiveFlagAt,
		PausedUntil:          view.PausedUntil,
		IsPaused:             view.IsPaused,
		IsInstalledFromPlay:  view.IsInstalledFromPlay,
		VersionCode:          row.VersionCode,
		AccessNotes:          view.AccessNotes,
		LeaveOutcome:         (*contract.LeaveOutcome)(view.LeaveOutcome),
		ExtraDaysEndAt:       view.ExtraDaysEndAt,
		DropReason:           (*contract.DropReason)(row.DropReason),
		IsPenalized:          row.IsPenalized,
		ReinstatementRefusal: (*contract.ReinstatementRefusal)(row.ReinstatementRefusal),
		UnreadMessageCount:   &view.UnreadMessageCount,
		EndedAt:              row.EndedAt,
		CreatedAt:            row.CreatedAt,
	}
	if row.IsPenalized {
		assignment.PenaltyCredits = new(int(row.PenaltyCredits))
	}
	return assignment
}

func newDayStates(days []exchange.DayState) []contract.DayState {
	return convertEnums[contract.DayState](days)
}

// newUnresolvedFlag returns nil unless the assignment is flagged.
func newUnresolvedFlag(row *db.AssignmentDetail) *contract.Flag {
	if row.FlagID == nil {
		return nil
	}
	return &contract.Flag{
		ID:           *row.FlagID,
		AssignmentID: row.ID,
		Reason:       contract.FlagReason(*row.FlagReason),
		DropAt:       *row.FlagDropAt,
		CreatedAt:    *row.FlagCreatedAt,
	}
}

// loadGuidedAssignments is newAssignment plus the guidance of those that the caller tests.
func (h *handler) loadGuidedAssignments(ctx context.Context, views ...exchange.AssignmentView) ([]contract.Assignment, error) {
	guidanceByID, err := h.Readiness.LoadGuidance(ctx, getMemberID(ctx), views...)
	if err != nil {
		return nil, err
	}
	return pagination.MapItems(views, func(view exchange.AssignmentView) contract.Assignment {
		assignment := newAssignment(view)
		if guidance := guidanceByID[assignment.ID]; guidance != (readiness.Guidance{}) {
			assignment.Guidance = newTesterGuidance(guidance)
		}
		return assignment
	}), nil
}

func newTesterGuidance(guidance readiness.Guidance) *contract.TesterGuidance {
	converted := &contract.TesterGuidance{
		IsOptInRecheckRequested: database.NullIfZero(guidance.IsOptInRecheckRequested),
		FollowUp:                database.NullIfZero(contract.FollowUp(guidance.FollowUp)),
		StayOptedInUntil:        guidance.StayOptedInUntil,
	}
	if suggestion := guidance.Suggestion; suggestion != nil {
		converted.Suggestion = &contract.FeatureSuggestion{
			FeatureID: suggestion.FeatureID, Title: suggestion.Title,
			IsTicked: suggestion.IsTicked, Note: database.NullIfZero(suggestion.Note),
		}
	}
	if release := guidance.NewerRelease; release != nil {
		converted.NewerRelease = &contract.NewerRelease{VersionCode: release.VersionCode, Notes: database.NullIfZero(release.Notes)}
	}
	return converted
}
