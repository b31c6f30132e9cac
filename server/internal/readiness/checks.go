package readiness

import "dozen/server/internal/exchange"

// Google publishes no thresholds for these, so they only decide when Dozen advises.
const (
	minFeedbackCount = 3
	feedbackDueDay   = 5
	updateDueDay     = 7
)

// CheckKind is one of the things that Google looks for.
type CheckKind string

// The values of CheckKind.
const (
	CheckTesters    CheckKind = "testers"
	CheckEngagement CheckKind = "engagement"
	CheckFeatures   CheckKind = "features"
	CheckFeedback   CheckKind = "feedback"
	CheckUpdates    CheckKind = "updates"
	CheckFixes      CheckKind = "fixes"
)

// CheckStatus says whether a check needs nothing, time, or the owner.
type CheckStatus string

// The values of CheckStatus.
const (
	StatusMet     CheckStatus = "met"
	StatusPending CheckStatus = "pending"
	StatusGap     CheckStatus = "gap"
)

// Gap is why a check needs the owner. The app has one next action for each.
type Gap string

// The values of Gap.
const (
	GapConsoleCountLow  Gap = "console_count_low"
	GapInstallerNotPlay Gap = "installer_not_play"
	GapTooFewTesters    Gap = "too_few_testers"
	GapNoSpareTesters   Gap = "no_spare_testers"
	GapLowEngagement    Gap = "low_engagement"
	GapNoTestPlan       Gap = "no_test_plan"
	GapUntriedFeatures  Gap = "untried_features"
	GapLittleFeedback   Gap = "little_feedback"
	GapFixNotDelivered  Gap = "fix_not_delivered"
	GapUpdateDue        Gap = "update_due"
	GapOpenReports      Gap = "open_reports"
	GapUnverifiedFixes  Gap = "unverified_fixes"
)

// Check is one row of the readiness screen. Gap is empty unless Status is StatusGap.
type Check struct {
	Kind   CheckKind
	Status CheckStatus
	Gap    Gap
}

// ListChecks returns one check of each kind.
func (f *Facts) ListChecks() []Check {
	return []Check{
		newCheck(CheckTesters, f.findTesterGap(), f.FullTermTesterCount >= exchange.RequiredTesterCount),
		newCheck(CheckEngagement, f.findEngagementGap(), f.EngagedTesterCount >= exchange.RequiredTesterCount),
		newCheck(CheckFeatures, f.findFeatureGap(), len(f.UntriedFeatures) == 0),
		newCheck(CheckFeedback, f.findFeedbackGap(), f.hasEnoughFeedback()),
		newCheck(CheckUpdates, f.findUpdateGap(), len(f.UpdateNotes) > 0),
		newCheck(CheckFixes, f.findFixGap(), f.VerifiedFixCount > 0),
	}
}

func newCheck(kind CheckKind, gap Gap, isMet bool) Check {
	switch {
	case gap != "":
		return Check{Kind: kind, Status: StatusGap, Gap: gap}
	case isMet:
		return Check{Kind: kind, Status: StatusMet}
	default:
		return Check{Kind: kind, Status: StatusPending}
	}
}

func (f *Facts) findTesterGap() Gap {
	switch {
	case f.ConsoleCount != nil && f.ConsoleCount.ConsoleTesterCount < f.ConsoleCount.OwnTesterCount:
		return GapConsoleCountLow
	case f.Estimate.NonPlayTesterCount > 0:
		return GapInstallerNotPlay
	case f.Estimate.Outlook == exchange.OutlookTooFewTesters:
		return GapTooFewTesters
	// A completed app takes spare testers only in a new round, which would delay the application.
	case f.Estimate.Outlook == exchange.OutlookAtRisk && exchange.IsLive(f.App):
		return GapNoSpareTesters
	}
	return ""
}

func (f *Facts) findEngagementGap() Gap {
	if f.EngagedTesterCount+f.UnratedTesterCount < min(len(f.Testers), exchange.RequiredTesterCount) {
		return GapLowEngagement
	}
	return ""
}

func (f *Facts) findFeatureGap() Gap {
	switch {
	case f.FeatureCount == 0:
		return GapNoTestPlan
	case len(f.UntriedFeatures) > 0 && len(f.Testers) > 0:
		return GapUntriedFeatures
	}
	return ""
}

func (f *Facts) hasEnoughFeedback() bool { return f.CountReports()+f.NoteCount >= minFeedbackCount }

func (f *Facts) findFeedbackGap() Gap {
	if f.DayNumber >= feedbackDueDay && !f.hasEnoughFeedback() {
		return GapLittleFeedback
	}
	return ""
}

func (f *Facts) findUpdateGap() Gap {
	switch {
	case f.UndeliveredVersionCode != nil:
		return GapFixNotDelivered
	case f.DayNumber >= updateDueDay && len(f.UpdateNotes) == 0:
		return GapUpdateDue
	}
	return ""
}

func (f *Facts) findFixGap() Gap {
	switch {
	// The advice of GapUpdateDue already covers the open reports.
	case f.OpenReportCount > 0 && f.findUpdateGap() != GapUpdateDue:
		return GapOpenReports
	case f.VerifiedFixCount < len(f.FixTitles):
		return GapUnverifiedFixes
	}
	return ""
}
