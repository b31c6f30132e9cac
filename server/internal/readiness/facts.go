package readiness

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
)

// fixDeliveryPeriod is how long a fix may take to reach a tester before the owner is asked about it.
const fixDeliveryPeriod = 48 * time.Hour

// Facts are what is recorded about an app's current round. The checks and the
// drafts read nothing else.
type Facts struct {
	App       db.App
	DayNumber int
	Estimate  exchange.Estimate
	// RecruitingDayCount is the number of started days until the test began, or 0 before that.
	RecruitingDayCount int

	// Testers are those of Estimate.TesterCount.
	Testers             []Tester
	ExternalTesterCount int
	FullTermTesterCount int
	EngagedTesterCount  int
	// UnratedTesterCount is the number of carried-over testers without a finished or counted day in this round.
	UnratedTesterCount int
	ConsoleCount       *db.ConsoleCount

	FeatureCount    int
	UntriedFeatures []string
	NoteCount       int

	BugCount      int
	FeedbackCount int
	ReportTitles  []string
	// OpenReportCount includes reports of earlier rounds.
	OpenReportCount int

	// UpdateNotes has one element per update, newest first. An element may be empty.
	UpdateNotes       []string
	LatestVersionCode *int64
	// FixTitles has the report's title for each fix that is verified or in a version that a tester has.
	FixTitles        []string
	VerifiedFixCount int
	// UndeliveredVersionCode is the version of a fix that no tester has after fixDeliveryPeriod.
	UndeliveredVersionCode *int64
}

// Tester is one row of the tester-by-day grid.
type Tester struct {
	AssignmentID    uuid.UUID
	DisplayName     string
	Days            []exchange.DayState
	CountedDayCount int
}

// GetFacts returns the facts of the app's current round. A nil appID selects the
// owner's newest app that is not archived.
func (s *Service) GetFacts(ctx context.Context, ownerID uuid.UUID, appID *uuid.UUID) (*Facts, error) {
	evidence, err := loadEvidence(ctx, s.queries, ownerID, appID, nil)
	if err != nil {
		return nil, err
	}
	return loadFacts(ctx, s.queries, s.clock.Now(), &evidence)
}

// CountReports returns the number of bugs and feedback reports received in the round.
func (f *Facts) CountReports() int { return f.BugCount + f.FeedbackCount }

func (f *Facts) countTriedFeatures() int { return f.FeatureCount - len(f.UntriedFeatures) }

func loadEvidence(
	ctx context.Context, queries *db.Queries, ownerID uuid.UUID, appID *uuid.UUID, round *int32,
) (db.GetRoundEvidenceRow, error) {
	evidence, err := queries.GetRoundEvidence(ctx, db.GetRoundEvidenceParams{AppID: appID, OwnerID: ownerID, Round: round})
	return evidence, database.NotFoundIfNoRows(err)
}

func loadFacts(ctx context.Context, queries *db.Queries, now time.Time, evidence *db.GetRoundEvidenceRow) (*Facts, error) {
	app := evidence.App
	assignments, err := exchange.LoadCurrentAssignments(ctx, queries, now, app.OwnerID, app.ID)
	if err != nil {
		return nil, err
	}
	reports, err := queries.ListRoundReports(ctx, db.ListRoundReportsParams{
		AppID: app.ID, OwnerID: app.OwnerID, StartedAt: getRoundStart(app),
	})
	if err != nil {
		return nil, err
	}
	facts := &Facts{
		App:               app,
		DayNumber:         exchange.GetDayNumber(app.TestStartAt, now),
		Estimate:          exchange.NewEstimate(app, assignments, now),
		FeatureCount:      int(evidence.FeatureCount),
		UntriedFeatures:   evidence.UntriedFeatures,
		NoteCount:         int(evidence.NoteCount),
		UpdateNotes:       evidence.UpdateNotes,
		LatestVersionCode: evidence.LatestVersionCode,
	}
	if app.TestStartAt != nil {
		recruitingDays := float64(app.TestStartAt.Sub(getRoundStart(app))) / float64(dayDuration)
		facts.RecruitingDayCount = max(int(math.Ceil(recruitingDays)), 1)
	}
	if evidence.ConsoleRecordedAt != nil {
		facts.ConsoleCount = &db.ConsoleCount{
			ConsoleTesterCount: *evidence.ConsoleTesterCount, OwnTesterCount: *evidence.OwnTesterCount, RecordedAt: *evidence.ConsoleRecordedAt,
		}
	}
	for _, assignment := range exchange.SelectEligibleAssignments(assignments) {
		facts.addTester(assignment, now)
	}
	for _, report := range reports {
		if report.IsBlocked {
			// The report counts, but a draft skips a blank quote.
			report.Title = ""
		}
		facts.addReport(report)
		facts.addFix(report, now)
	}
	return facts, nil
}

// addTester leaves out what a carried-over tester did in an earlier round.
func (f *Facts) addTester(assignment *exchange.AssignmentView, now time.Time) {
	countedSince := slices.MaxFunc([]time.Time{*assignment.Row.JoinedAt, getTesterDaysStart(f.App)}, time.Time.Compare)
	days := assignment.ListDaysSince(countedSince, now)
	dayCounts := map[exchange.DayState]int{}
	for _, day := range days {
		dayCounts[day]++
	}
	f.Testers = append(f.Testers, Tester{
		AssignmentID: assignment.Row.ID, DisplayName: assignment.Row.TesterDisplayName,
		Days: days, CountedDayCount: dayCounts[exchange.DayStateCounted],
	})
	if days[0] == exchange.DayStateToday {
		f.UnratedTesterCount++
	}
	if assignment.Row.External {
		f.ExternalTesterCount++
	}
	if now.Sub(countedSince) >= exchange.TestDuration {
		f.FullTermTesterCount++
	}
	// A pause excuses the tester, but the drafts state on how many days the app was opened.
	if dayCounts[exchange.DayStateCounted] > dayCounts[exchange.DayStateMissed]+dayCounts[exchange.DayStatePaused] {
		f.EngagedTesterCount++
	}
}

// getTesterDaysStart returns the start of the round, or a rejection of the previous one that arrived later.
func getTesterDaysStart(app db.App) time.Time {
	roundStart := getRoundStart(app)
	if app.Outcome == nil && app.RejectedAt != nil && app.RejectedAt.After(roundStart) {
		return *app.RejectedAt
	}
	return roundStart
}

func (f *Facts) addReport(report db.ListRoundReportsRow) {
	if report.Status == db.BugReportStatusOpen {
		f.OpenReportCount++
	}
	if report.ReceivedAt.Before(getRoundStart(f.App)) {
		return
	}
	f.ReportTitles = append(f.ReportTitles, report.Title)
	if report.Type == db.BugReportTypeBug {
		f.BugCount++
	} else {
		f.FeedbackCount++
	}
}

func (f *Facts) addFix(report db.ListRoundReportsRow, now time.Time) {
	switch {
	case report.FixedAt == nil:
		return
	case report.Status == db.BugReportStatusVerified:
		f.VerifiedFixCount++
		f.FixTitles = append(f.FixTitles, report.Title)
	case f.LatestVersionCode == nil:
		return
	case *report.FixedVersionCode <= *f.LatestVersionCode:
		f.FixTitles = append(f.FixTitles, report.Title)
	case now.Sub(*report.FixedAt) >= fixDeliveryPeriod:
		f.UndeliveredVersionCode = report.FixedVersionCode
	}
}
