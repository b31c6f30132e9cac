package readiness

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/textinput"
)

// appQuestions are about the app and not about one test, so their answers carry over to a new round.
var appQuestions = []Question{QuestionAudience, QuestionValue, QuestionExpectedInstalls}

// Documents are the texts that are built from the facts of one round.
type Documents struct {
	Drafts  []Draft `json:"drafts"`
	Summary string  `json:"summary"`
}

// Application is one round's answers to Google's form.
type Application struct {
	Documents

	Round        int32
	CurrentRound int32
	IsSnapshot   bool
	// Answers are the owner's own texts.
	Answers map[Question]string
}

// storedApplication is a decoded row of the table applications.
type storedApplication struct {
	answers  map[Question]string
	snapshot *Documents
}

// GetApplication returns the application of round, or of the current round if
// round is nil. A round that has not started is NotFound.
func (s *Service) GetApplication(ctx context.Context, ownerID, appID uuid.UUID, round *int32) (Application, error) {
	evidence, err := loadEvidence(ctx, s.queries, ownerID, &appID, round)
	if err != nil {
		return Application{}, err
	}
	stored, err := decodeApplication(evidence.Answers, evidence.Snapshot)
	if err != nil {
		return Application{}, err
	}
	application := Application{Round: evidence.App.Round, CurrentRound: evidence.App.Round, Answers: stored.answers}
	if round != nil {
		application.Round = *round
	}
	switch {
	case stored.snapshot != nil:
		application.Documents, application.IsSnapshot = *stored.snapshot, true
	case application.Round != application.CurrentRound:
		err = apperror.NotFound()
	default:
		application.Documents, err = buildDocuments(ctx, s.queries, s.clock.Now(), &evidence)
	}
	return application, err
}

// SaveAnswer replaces the owner's own answer in the current round. A blank answer removes it.
func (s *Service) SaveAnswer(ctx context.Context, ownerID, appID uuid.UUID, question Question, answer string) error {
	answer, err := textinput.ParseOptional("answer", answer, MaxAnswerLength)
	if err != nil {
		return err
	}
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, _ time.Time, app db.App) error {
		stored, err := loadApplication(ctx, tx, app.ID, app.Round)
		if err != nil {
			return err
		}
		if answer == "" {
			delete(stored.answers, question)
		} else {
			stored.answers[question] = answer
		}
		return saveApplication(ctx, tx, app.ID, app.Round, stored)
	})
}

// storeSnapshot fixes the documents of the app's current round, unless it already has a snapshot.
func storeSnapshot(ctx context.Context, tx *database.Tx, now time.Time, app db.App) error {
	evidence, err := loadEvidence(ctx, tx.Queries, app.OwnerID, &app.ID, nil)
	if err != nil {
		return err
	}
	stored, err := decodeApplication(evidence.Answers, evidence.Snapshot)
	if err != nil || stored.snapshot != nil {
		return err
	}
	documents, err := buildDocuments(ctx, tx.Queries, now, &evidence)
	if err != nil {
		return err
	}
	stored.snapshot = &documents
	return saveApplication(ctx, tx, app.ID, app.Round, stored)
}

// carryOverAnswers copies the answers to appQuestions into the round after app.Round.
func carryOverAnswers(ctx context.Context, tx *database.Tx, app db.App) error {
	stored, err := loadApplication(ctx, tx, app.ID, app.Round)
	if err != nil {
		return err
	}
	maps.DeleteFunc(stored.answers, func(question Question, _ string) bool { return !slices.Contains(appQuestions, question) })
	return saveApplication(ctx, tx, app.ID, app.Round+1, storedApplication{answers: stored.answers})
}

func buildDocuments(ctx context.Context, queries *db.Queries, now time.Time, evidence *db.GetRoundEvidenceRow) (Documents, error) {
	facts, err := loadFacts(ctx, queries, now, evidence)
	if err != nil {
		return Documents{}, err
	}
	return Documents{Drafts: facts.BuildDrafts(), Summary: facts.BuildSummary()}, nil
}

func loadApplication(ctx context.Context, tx *database.Tx, appID uuid.UUID, round int32) (storedApplication, error) {
	row, err := tx.GetApplication(ctx, db.GetApplicationParams{AppID: appID, Round: round})
	if err != nil && !database.IsNoRows(err) {
		return storedApplication{}, err
	}
	return decodeApplication(row.Answers, row.Snapshot)
}

// decodeApplication takes nil for a column that is NULL or whose row is missing.
func decodeApplication(answers, snapshot []byte) (storedApplication, error) {
	stored := storedApplication{answers: map[Question]string{}}
	if answers != nil {
		if err := json.Unmarshal(answers, &stored.answers); err != nil {
			return stored, fmt.Errorf("decode applications.answers: %w", err)
		}
	}
	if snapshot != nil {
		if err := json.Unmarshal(snapshot, &stored.snapshot); err != nil {
			return stored, fmt.Errorf("decode applications.snapshot: %w", err)
		}
	}
	return stored, nil
}

func saveApplication(ctx context.Context, tx *database.Tx, appID uuid.UUID, round int32, stored storedApplication) error {
	params := db.UpsertApplicationParams{AppID: appID, Round: round}
	var err error
	if params.Answers, err = json.Marshal(stored.answers); err != nil {
		return fmt.Errorf("encode applications.answers: %w", err)
	}
	if stored.snapshot != nil {
		if params.Snapshot, err = json.Marshal(stored.snapshot); err != nil {
			return fmt.Errorf("encode applications.snapshot: %w", err)
		}
	}
	return tx.Deferred.UpsertApplication(ctx, params)
}
