package readiness

import (
	"context"
	"encoding/binary"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
)

// recheckDisplayPeriod is how long an assignment shows the request to recheck the opt-in.
const recheckDisplayPeriod = 3 * dayDuration

// FollowUp is what a completed assignment asks of its tester, or why it asks nothing more.
type FollowUp string

// The values of FollowUp.
const (
	FollowUpStayOptedIn     FollowUp = "stay_opted_in"
	FollowUpApproved        FollowUp = "approved"
	FollowUpRejected        FollowUp = "rejected"
	FollowUpNewRoundOffered FollowUp = "new_round_offered"
	FollowUpReleased        FollowUp = "released"
)

// Guidance is what the app's owner asks of one tester. A zero field does not apply.
type Guidance struct {
	Suggestion              *Suggestion
	NewerRelease            *db.Release
	IsOptInRecheckRequested bool
	FollowUp                FollowUp
	StayOptedInUntil        *time.Time
}

// Suggestion is the feature for a tester's current day.
type Suggestion struct {
	FeatureID uuid.UUID
	Title     string
	IsTicked  bool
	Note      string
}

// LoadGuidance returns the guidance for those of assignments that viewerID
// tests, by assignment id. It runs at most one statement.
func (s *Service) LoadGuidance(
	ctx context.Context, viewerID uuid.UUID, assignments ...exchange.AssignmentView,
) (map[uuid.UUID]Guidance, error) {
	now := s.clock.Now()
	var params db.ListTesterGuidanceParams
	rowsByID := map[uuid.UUID]*db.AssignmentDetail{}
	for index := range assignments {
		if view := &assignments[index]; view.Row.TesterID == viewerID {
			rowsByID[view.Row.ID] = &view.Row
			params.AssignmentIds, params.Day = append(params.AssignmentIds, view.Row.ID), view.Today
		}
	}
	guidanceByID := map[uuid.UUID]Guidance{}
	if len(rowsByID) == 0 {
		return guidanceByID, nil
	}
	sources, err := s.queries.ListTesterGuidance(ctx, params)
	for _, source := range sources {
		guidanceByID[source.ID] = newGuidance(rowsByID[source.ID], source, params.Day, now)
	}
	return guidanceByID, err
}

func newGuidance(assignment *db.AssignmentDetail, source db.ListTesterGuidanceRow, today, now time.Time) Guidance {
	var guidance Guidance
	switch {
	case isActiveOrFlagged(assignment):
		guidance.Suggestion = selectSuggestion(source, assignment.TesterID, today)
		guidance.NewerRelease = findNewerRelease(assignment, source)
	case assignment.State == db.AssignmentStateCompleted && !source.HasLaterAssignment:
		guidance.FollowUp = getFollowUp(assignment, source, now)
	}
	if guidance.FollowUp == FollowUpStayOptedIn {
		guidance.StayOptedInUntil = new(assignment.EndedAt.Add(exchange.StayOptedInDuration))
	}
	isRecheckRecent := source.RecheckRequestedAt != nil && now.Sub(*source.RecheckRequestedAt) < recheckDisplayPeriod
	guidance.IsOptInRecheckRequested = isRecheckRecent && (isActiveOrFlagged(assignment) || guidance.FollowUp == FollowUpStayOptedIn)
	return guidance
}

// selectSuggestion advances one feature a day, from a start that differs between
// testers. A feature that is ticked today stays, also if the plan changed since.
func selectSuggestion(source db.ListTesterGuidanceRow, testerID uuid.UUID, today time.Time) *Suggestion {
	if len(source.FeatureIds) == 0 {
		return nil
	}
	if source.TickedFeatureID != nil {
		index := slices.Index(source.FeatureIds, *source.TickedFeatureID)
		return &Suggestion{FeatureID: source.FeatureIds[index], Title: source.FeatureTitles[index], IsTicked: true, Note: *source.TickNote}
	}
	// The last bytes of a UUID are random in every version.
	startIndex := int(binary.BigEndian.Uint16(testerID[len(testerID)-2:]))
	dayIndex := int(today.Sub(time.Unix(0, 0)) / dayDuration)
	index := (startIndex + dayIndex) % len(source.FeatureIds)
	return &Suggestion{FeatureID: source.FeatureIds[index], Title: source.FeatureTitles[index]}
}

func findNewerRelease(assignment *db.AssignmentDetail, source db.ListTesterGuidanceRow) *db.Release {
	if assignment.VersionCode == nil || source.LatestVersionCode == nil || *assignment.VersionCode >= *source.LatestVersionCode {
		return nil
	}
	return &db.Release{VersionCode: *source.LatestVersionCode, Notes: *source.LatestReleaseNotes}
}

// getFollowUp expects a completed assignment.
func getFollowUp(assignment *db.AssignmentDetail, source db.ListTesterGuidanceRow, now time.Time) FollowUp {
	switch {
	case source.IsRoundOffered:
		return FollowUpNewRoundOffered
	case assignment.AppOutcome != nil && *assignment.AppOutcome == db.RoundOutcomeApproved:
		return FollowUpApproved
	case assignment.Round != assignment.AppRound && !source.IsOutcomePending:
		return FollowUpReleased
	case assignment.AppStatus == db.AppStatusArchived:
		return FollowUpReleased
	case assignment.AppOutcome != nil:
		return FollowUpRejected
	case now.Sub(*assignment.EndedAt) >= exchange.StayOptedInDuration:
		return FollowUpReleased
	default:
		return FollowUpStayOptedIn
	}
}
