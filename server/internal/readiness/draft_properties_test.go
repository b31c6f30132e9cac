package readiness_test

import (
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"pgregory.net/rapid"

	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/readiness"
)

var (
	quotePattern = regexp.MustCompile(`“([^“”]*)”`)
	// placeholderPattern matches template syntax, fmt's error markers, and text that was left unfinished.
	placeholderPattern = regexp.MustCompile(`[\[\]{}<>%_…]|\b(TODO|TBD|XXX|nil)\b|\.\.|  | \.|^\s|\s$`)
)

// drawMemberText returns text that members type, including digits and template syntax.
func drawMemberText(maxLength int) *rapid.Generator[string] {
	return rapid.StringOfN(rapid.RuneFrom([]rune("ab 7\n{}%メ🌊")), 0, maxLength, -1)
}

func drawFacts(t *rapid.T) *readiness.Facts {
	drawCount := func(name string, maxCount int) int { return rapid.IntRange(0, maxCount).Draw(t, name) }
	drawTexts := func(name string, maxLength, maxCount int) []string {
		return rapid.SliceOfN(drawMemberText(maxLength), 0, maxCount).Draw(t, name)
	}
	facts := &readiness.Facts{
		App: db.App{
			Description: drawMemberText(1000).Draw(t, "description"),
			RejectedAt:  rapid.Ptr(rapid.Just(time.Unix(0, 0)), true).Draw(t, "rejectedAt"),
		},
		RecruitingDayCount: drawCount("recruitingDayCount", 1000),
		Testers:            make([]readiness.Tester, drawCount("testerCount", 200)),
		FeatureCount:       drawCount("featureCount", 20),
		NoteCount:          drawCount("noteCount", 100_000),
		OpenReportCount:    drawCount("openReportCount", 100_000),
		ReportTitles:       drawTexts("reportTitles", 80, 150),
		FixTitles:          drawTexts("fixTitles", 80, 150),
		UpdateNotes:        drawTexts("updateNotes", 500, 30),
	}
	facts.ExternalTesterCount = drawCount("externalTesterCount", len(facts.Testers))
	facts.FullTermTesterCount = drawCount("fullTermTesterCount", len(facts.Testers))
	facts.EngagedTesterCount = drawCount("engagedTesterCount", len(facts.Testers))
	facts.UntriedFeatures = make([]string, drawCount("untriedFeatureCount", facts.FeatureCount))
	facts.BugCount = drawCount("bugCount", len(facts.ReportTitles))
	facts.FeedbackCount = len(facts.ReportTitles) - facts.BugCount
	facts.VerifiedFixCount = drawCount("verifiedFixCount", len(facts.FixTitles))
	return facts
}

// getExpectedNumbers maps each phrase that may hold numbers to the values that it must state.
func getExpectedNumbers(facts *readiness.Facts) map[string][]int {
	return map[string][]int{
		`(\d+) testers? came from`:                    {len(facts.Testers) - facts.ExternalTesterCount},
		`(\d+) testers? joined through`:               {facts.ExternalTesterCount},
		`reached (\d+) testers within (\d+) day`:      {exchange.RequiredTesterCount, facts.RecruitingDayCount},
		`(\d+) testers? took part for at least (\d+)`: {facts.FullTermTesterCount, exchange.TestDayCount},
		`(\d+) of (\d+) testers? opened`:              {facts.EngagedTesterCount, len(facts.Testers)},
		`tried (\d+) of the (\d+) feature`:            {facts.FeatureCount - len(facts.UntriedFeatures), facts.FeatureCount},
		`(\d+) bug report`:                            {facts.BugCount},
		`(\d+) feedback report`:                       {facts.FeedbackCount},
		`(\d+) feature note`:                          {facts.NoteCount},
		`shipped (\d+) update`:                        {len(facts.UpdateNotes)},
		`fixed (\d+) reported issue`:                  {len(facts.FixTitles)},
		`verified (\d+)`:                              {facts.VerifiedFixCount},
		`(\d+) open report`:                           {facts.OpenReportCount},
	}
}

// listTemplateTexts returns each draft without the text that members typed.
func listTemplateTexts(facts *readiness.Facts) []string {
	var texts []string
	for _, draft := range facts.BuildDrafts() {
		// This draft is the owner's description.
		if draft.Question != readiness.QuestionValue {
			texts = append(texts, quotePattern.ReplaceAllString(draft.Text, "quote"))
		}
	}
	return texts
}

func TestNoDraftExceeds300CodePoints(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		for _, draft := range drawFacts(t).BuildDrafts() {
			if length := utf8.RuneCountInString(draft.Text); length > 300 {
				t.Fatalf("length of %s: expected at most 300, actual %d", draft.Question, length)
			}
		}
	})
}

func TestNoDraftHoldsAPlaceholder(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		for _, text := range listTemplateTexts(drawFacts(t)) {
			if placeholder := placeholderPattern.FindString(text); placeholder != "" {
				t.Fatalf("expected no placeholder, actual %q in %q", placeholder, text)
			}
		}
	})
}

func TestEveryNumberInADraftEqualsItsFact(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		facts := drawFacts(t)
		text := strings.Join(append(listTemplateTexts(facts), facts.BuildSummary()), "\n")

		for phrase, expectedNumbers := range getExpectedNumbers(facts) {
			pattern := regexp.MustCompile(phrase)
			for _, match := range pattern.FindAllStringSubmatch(text, -1) {
				for index, expected := range expectedNumbers {
					if match[index+1] != strconv.Itoa(expected) {
						t.Fatalf("number %d of %q: expected %d", index+1, match[0], expected)
					}
				}
			}
			text = pattern.ReplaceAllString(text, "")
		}

		if strings.ContainsAny(text, "0123456789") {
			t.Fatalf("expected no number without a fact, actual %q", text)
		}
	})
}

func TestEveryQuoteIsAWholeRecordedText(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		facts := drawFacts(t)
		isRecorded := map[string]bool{}
		for _, texts := range [][]string{facts.ReportTitles, facts.FixTitles, facts.UpdateNotes} {
			for _, text := range texts {
				isRecorded[strings.Join(strings.Fields(text), " ")] = true
			}
		}

		for _, draft := range facts.BuildDrafts() {
			for _, match := range quotePattern.FindAllStringSubmatch(draft.Text, -1) {
				if match[1] == "" || !isRecorded[match[1]] {
					t.Fatalf("quote in %s: expected a recorded text, actual %q", draft.Question, match[1])
				}
			}
		}
	})
}

func TestDraftWithoutTextNamesAGap(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		for _, draft := range drawFacts(t).BuildDrafts() {
			if draft.Text == "" && len(draft.Gaps) == 0 {
				t.Fatalf("draft of %s: expected text or a gap, actual neither", draft.Question)
			}
		}
	})
}
