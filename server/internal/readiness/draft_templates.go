package readiness

import (
	"fmt"
	"slices"
	"strings"

	"dozen/server/internal/exchange"
)

// The templates are English in every locale, because Google's reviewers read them.
// Each describe method returns "" if its fact is not recorded.

const exchangeSentence = "I ran the test on Dozen, a peer exchange where Android developers test each other's apps."

// BuildDrafts returns a draft for each question that Google asks this app.
func (f *Facts) BuildDrafts() []Draft {
	drafts := []Draft{
		f.buildRecruitmentDraft(),
		f.buildRecruitmentEaseDraft(),
		f.buildEngagementDraft(),
		f.buildFeedbackDraft(),
		{Question: QuestionAudience, Gaps: []MissingFact{MissingOwnerKnowledge}},
		f.buildValueDraft(),
		{Question: QuestionExpectedInstalls, Gaps: []MissingFact{MissingOwnerKnowledge}},
		f.buildChangesDraft(),
		f.buildReadinessDraft(),
	}
	if f.App.RejectedAt != nil {
		drafts = append(drafts, f.buildDifferencesDraft())
	}
	return drafts
}

// BuildSummary returns the facts as plain text to share. It names no tester and quotes no report.
func (f *Facts) BuildSummary() string {
	lines := []string{
		fmt.Sprintf("Closed test of %s (%s)", f.App.Name, f.App.PackageID),
		exchangeSentence,
		f.describeTesterSources(),
		f.describeFullTermTesters(),
		f.describeEngagement(),
		f.describeTriedFeatures(),
		f.describeFeedback(),
		f.describeUpdates(),
		f.describeFixes(),
	}
	return strings.Join(slices.DeleteFunc(lines, func(line string) bool { return line == "" }), "\n")
}

func (f *Facts) buildRecruitmentDraft() Draft {
	draft := Draft{Question: QuestionRecruitment}
	if len(f.Testers) > 0 {
		draft.addSentence(exchangeSentence)
	}
	draft.addFact(f.describeTesterSources(), MissingTesters)
	return draft
}

func (f *Facts) buildRecruitmentEaseDraft() Draft {
	draft := Draft{Question: QuestionRecruitmentEase}
	draft.addFact(f.describeRecruitingTime(), MissingTestStart)
	return draft
}

func (f *Facts) buildEngagementDraft() Draft {
	draft := Draft{Question: QuestionEngagement}
	draft.addFact(f.describeEngagement(), MissingTesters)
	draft.addFact(f.describeTriedFeatures(), MissingTriedFeatures)
	return draft
}

func (f *Facts) buildFeedbackDraft() Draft {
	draft := Draft{Question: QuestionFeedback}
	draft.addFact(f.describeFeedback(), MissingFeedback)
	draft.addQuotes("Topics included", f.ReportTitles)
	return draft
}

func (f *Facts) buildValueDraft() Draft {
	draft := Draft{Question: QuestionValue}
	if description := joinLines(f.App.Description); description == "" || !draft.addSentence(description) {
		draft.Gaps = []MissingFact{MissingOwnerKnowledge}
	}
	return draft
}

func (f *Facts) buildChangesDraft() Draft {
	draft := Draft{Question: QuestionChanges}
	draft.addFact(f.describeUpdates(), MissingUpdates)
	draft.addFact(f.describeFixes(), MissingFixes)
	draft.addQuotes("Fixed:", f.FixTitles)
	draft.addQuotes("Release notes:", f.UpdateNotes)
	return draft
}

func (f *Facts) buildReadinessDraft() Draft {
	draft := Draft{Question: QuestionReadiness}
	draft.addSentence(f.describeFullTermTesters())
	if f.FullTermTesterCount < exchange.RequiredTesterCount {
		draft.Gaps = []MissingFact{MissingFullTermTesters}
	}
	draft.addSentence(f.describeTriedFeatures())
	draft.addSentence(f.describeFixes())
	draft.addSentence(f.describeOpenReports())
	return draft
}

func (f *Facts) buildDifferencesDraft() Draft {
	draft := Draft{Question: QuestionDifferences}
	if len(f.Testers) == 0 {
		draft.Gaps = []MissingFact{MissingTesters}
		return draft
	}
	// Before the round's test starts, its testers may all be carried over, with the days of the rejected round.
	if f.RecruitingDayCount == 0 {
		draft.Gaps = []MissingFact{MissingTestStart}
		return draft
	}
	draft.addSentence("After the last decision I ran a new round of testing.")
	draft.addSentence(f.describeEngagement())
	draft.addFact(f.describeUpdates(), MissingUpdates)
	draft.addFact(f.describeFixes(), MissingFixes)
	draft.addSentence(f.describeTriedFeatures())
	return draft
}

func (f *Facts) describeTesterSources() string {
	var sentences []string
	if peerCount := len(f.Testers) - f.ExternalTesterCount; peerCount > 0 {
		sentences = append(sentences, formatCount(peerCount, "tester")+" came from that exchange.")
	}
	if f.ExternalTesterCount > 0 {
		sentences = append(sentences, formatCount(f.ExternalTesterCount, "tester")+" joined through my invite link.")
	}
	return strings.Join(sentences, " ")
}

func (f *Facts) describeRecruitingTime() string {
	if f.RecruitingDayCount == 0 {
		return ""
	}
	return fmt.Sprintf("I reached %d testers within %s.", exchange.RequiredTesterCount, formatCount(f.RecruitingDayCount, "day"))
}

func (f *Facts) describeFullTermTesters() string {
	if f.FullTermTesterCount == 0 {
		return ""
	}
	return fmt.Sprintf("%s took part for at least %d days.", formatCount(f.FullTermTesterCount, "tester"), exchange.TestDayCount)
}

func (f *Facts) describeEngagement() string {
	if len(f.Testers) == 0 {
		return ""
	}
	return fmt.Sprintf("%d of %s opened the app on most days.", f.EngagedTesterCount, formatCount(len(f.Testers), "tester"))
}

func (f *Facts) describeTriedFeatures() string {
	if f.countTriedFeatures() == 0 {
		return ""
	}
	return fmt.Sprintf("Testers tried %d of the %s in my test plan.", f.countTriedFeatures(), formatCount(f.FeatureCount, "feature"))
}

func (f *Facts) describeFeedback() string {
	var parts []string
	if f.BugCount > 0 {
		parts = append(parts, formatCount(f.BugCount, "bug report"))
	}
	if f.FeedbackCount > 0 {
		parts = append(parts, formatCount(f.FeedbackCount, "feedback report"))
	}
	if f.NoteCount > 0 {
		parts = append(parts, formatCount(f.NoteCount, "feature note"))
	}
	if len(parts) == 0 {
		return ""
	}
	list := parts[len(parts)-1]
	if len(parts) > 1 {
		list = strings.Join(parts[:len(parts)-1], ", ") + " and " + list
	}
	return "I collected " + list + " through the forms in the Dozen app."
}

func (f *Facts) describeUpdates() string {
	if len(f.UpdateNotes) == 0 {
		return ""
	}
	return "I shipped " + formatCount(len(f.UpdateNotes), "update") + " to testers."
}

func (f *Facts) describeFixes() string {
	if len(f.FixTitles) == 0 {
		return ""
	}
	sentence := "I fixed " + formatCount(len(f.FixTitles), "reported issue")
	if f.VerifiedFixCount > 0 {
		sentence += fmt.Sprintf(", and testers verified %d in a retest", f.VerifiedFixCount)
	}
	return sentence + "."
}

func (f *Facts) describeOpenReports() string {
	switch {
	case f.OpenReportCount > 0:
		return "I still have " + formatCount(f.OpenReportCount, "open report") + "."
	case f.CountReports() > 0:
		return "No report is open."
	}
	return ""
}
