package readiness

import (
	"fmt"
	"strings"
	"unicode/utf8"
)

// MaxAnswerLength is the number of code points that Google's form accepts in one answer.
const MaxAnswerLength = 300

// Question is one question of Google's production form.
type Question string

// The values of Question, in the order of the form. QuestionDifferences is asked after a rejection.
const (
	QuestionRecruitment      Question = "recruitment"
	QuestionRecruitmentEase  Question = "recruitment_ease"
	QuestionEngagement       Question = "engagement"
	QuestionFeedback         Question = "feedback"
	QuestionAudience         Question = "audience"
	QuestionValue            Question = "value"
	QuestionExpectedInstalls Question = "expected_installs"
	QuestionChanges          Question = "changes"
	QuestionReadiness        Question = "readiness"
	QuestionDifferences      Question = "differences"
)

// MissingFact is a fact that an answer needs and that is not recorded.
type MissingFact string

// The values of MissingFact.
const (
	MissingTesters         MissingFact = "no_testers"
	MissingTestStart       MissingFact = "test_not_started"
	MissingFullTermTesters MissingFact = "too_few_full_term_testers"
	MissingTriedFeatures   MissingFact = "no_features_tried"
	MissingFeedback        MissingFact = "no_feedback"
	MissingUpdates         MissingFact = "no_updates"
	MissingFixes           MissingFact = "no_fixes"
	MissingOwnerKnowledge  MissingFact = "owner_knowledge"
)

// Draft is the answer to one question. Its JSON form is stored in applications.snapshot.
type Draft struct {
	Question Question `json:"question"`
	// Text is empty if no fact is recorded, and never exceeds MaxAnswerLength.
	Text string        `json:"text"`
	Gaps []MissingFact `json:"gaps"`
}

// addSentence appends sentence and reports whether it fits. Text is never cut,
// because half a sentence can state something else than the whole.
func (d *Draft) addSentence(sentence string) bool {
	text := strings.TrimSpace(d.Text + " " + sentence)
	if utf8.RuneCountInString(text) > MaxAnswerLength {
		return false
	}
	d.Text = text
	return true
}

// addFact appends sentence, or records the gap if sentence is empty.
func (d *Draft) addFact(sentence string, gap MissingFact) {
	if sentence == "" {
		d.Gaps = append(d.Gaps, gap)
		return
	}
	d.addSentence(sentence)
}

// addQuotes appends label and as many of the non-blank quotes as fit, or nothing if none fits.
func (d *Draft) addQuotes(label string, quotes []string) {
	textBefore := d.Text
	var included []string
	for _, quote := range quotes {
		if strings.TrimSpace(quote) == "" {
			continue
		}
		quoted := formatQuote(quote)
		candidate := Draft{Text: textBefore}
		if candidate.addSentence(label + " " + strings.Join(append(included, quoted), ", ") + ".") {
			d.Text, included = candidate.Text, append(included, quoted)
		}
	}
}

func formatQuote(text string) string { return "“" + joinLines(text) + "”" }

// joinLines replaces each run of white space with one space.
func joinLines(text string) string { return strings.Join(strings.Fields(text), " ") }

// formatCount returns "1 tester" or "2 testers", for a noun with a regular plural.
func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
