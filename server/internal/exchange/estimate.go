package exchange

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database/db"
)

// Outlook summarizes an Estimate.
type Outlook string

// The values of Outlook. OutlookAtRisk means that no spare tester is left if the flagged ones are dropped.
const (
	OutlookTooFewTesters Outlook = "too_few_testers"
	OutlookAtRisk        Outlook = "at_risk"
	OutlookOnTrack       Outlook = "on_track"
	OutlookReached       Outlook = "reached"
	OutlookApproved      Outlook = "approved"
	OutlookRejected      Outlook = "rejected"
)

// Estimate says when an app is expected to meet Google's rule. Only Play Console knows.
type Estimate struct {
	Outlook Outlook
	// TesterCount is the number of testers that SelectEligibleAssignments returns.
	TesterCount        int
	SpareTesterCount   int
	FlaggedTesterCount int
	// NonPlayTesterCount is the number of current testers who are left out for their installer.
	NonPlayTesterCount int
	// EligibleAt is nil with fewer than RequiredTesterCount testers.
	EligibleAt *time.Time
	// EligibleAfterDropoutAt is the latest EligibleAt after one dropout, or nil without a spare tester.
	EligibleAfterDropoutAt *time.Time
}

// LoadCurrentAssignments returns the open assignments of the given apps and the
// completed ones of their current rounds, as ownerID sees them.
func LoadCurrentAssignments(
	ctx context.Context, queries *db.Queries, now time.Time, ownerID uuid.UUID, appIDs ...uuid.UUID,
) ([]AssignmentView, error) {
	rows, err := queries.ListCurrentAssignmentDetails(ctx, appIDs)
	if err != nil {
		return nil, err
	}
	return NewAssignmentViews(rows, ownerID, now)
}

// SelectEligibleAssignments returns those of one app's current assignments that
// count for Google: activated, and not installed from another store. It keeps
// each tester's earliest, and sorts by joinedAt.
func SelectEligibleAssignments(assignments []AssignmentView) []*AssignmentView {
	var eligible []*AssignmentView
	for index := range assignments {
		if view := &assignments[index]; view.Row.JoinedAt != nil && !view.hasNonPlayInstaller() {
			eligible = append(eligible, view)
		}
	}
	slices.SortStableFunc(eligible, func(first, second *AssignmentView) int {
		return first.Row.JoinedAt.Compare(*second.Row.JoinedAt)
	})
	seenTesterIDs := map[uuid.UUID]bool{}
	return slices.DeleteFunc(eligible, func(view *AssignmentView) bool {
		isRepeat := seenTesterIDs[view.Row.TesterID]
		seenTesterIDs[view.Row.TesterID] = true
		return isRepeat
	})
}

// NewEstimate takes the result of LoadCurrentAssignments for app.
func NewEstimate(app db.App, assignments []AssignmentView, now time.Time) Estimate {
	eligible := SelectEligibleAssignments(assignments)
	estimate := Estimate{
		TesterCount:            len(eligible),
		SpareTesterCount:       max(len(eligible)-RequiredTesterCount, 0),
		EligibleAt:             getEligibleTime(app, eligible, RequiredTesterCount),
		EligibleAfterDropoutAt: getEligibleTime(app, eligible, RequiredTesterCount+1),
	}
	for _, view := range eligible {
		if view.Row.State == db.AssignmentStateFlagged {
			estimate.FlaggedTesterCount++
		}
	}
	for index := range assignments {
		if view := &assignments[index]; view.Row.JoinedAt != nil && view.hasNonPlayInstaller() {
			estimate.NonPlayTesterCount++
		}
	}
	estimate.Outlook = estimate.getOutlook(app.Outcome, now)
	return estimate
}

// getEligibleTime returns when testerCount of the sorted testers have had
// TestDuration each, and TestDuration has passed since the app's last rejection.
func getEligibleTime(app db.App, eligible []*AssignmentView, testerCount int) *time.Time {
	if len(eligible) < testerCount {
		return nil
	}
	startAt := *eligible[testerCount-1].Row.JoinedAt
	if app.RejectedAt != nil {
		startAt = getLaterTime(startAt, *app.RejectedAt)
	}
	return new(startAt.Add(TestDuration))
}

func (e Estimate) getOutlook(outcome *db.RoundOutcome, now time.Time) Outlook {
	switch {
	case outcome != nil && *outcome == db.RoundOutcomeApproved:
		return OutlookApproved
	case outcome != nil:
		return OutlookRejected
	case e.EligibleAt == nil:
		return OutlookTooFewTesters
	case !now.Before(*e.EligibleAt):
		return OutlookReached
	case e.SpareTesterCount <= e.FlaggedTesterCount:
		return OutlookAtRisk
	default:
		return OutlookOnTrack
	}
}

func (v *AssignmentView) hasNonPlayInstaller() bool {
	return v.IsInstalledFromPlay != nil && !*v.IsInstalledFromPlay
}
