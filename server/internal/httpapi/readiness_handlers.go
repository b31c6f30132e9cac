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

func (h *handler) GetReadiness(
	ctx context.Context, request contract.GetReadinessRequestObject,
) (contract.GetReadinessResponseObject, error) {
	facts, err := h.Readiness.GetFacts(ctx, getMemberID(ctx), &request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetReadiness200JSONResponse(newReadiness(facts)), nil
}

func (h *handler) GetNewestAppReadiness(
	ctx context.Context, _ contract.GetNewestAppReadinessRequestObject,
) (contract.GetNewestAppReadinessResponseObject, error) {
	facts, err := h.Readiness.GetFacts(ctx, getMemberID(ctx), nil)
	if err != nil {
		return nil, err
	}
	return contract.GetNewestAppReadiness200JSONResponse(newReadiness(facts)), nil
}

func newReadiness(facts *readiness.Facts) contract.Readiness {
	return contract.Readiness{
		App:          newAppSummary(facts.App),
		Round:        int(facts.App.Round),
		DayNumber:    facts.DayNumber,
		Estimate:     newEstimate(facts.Estimate),
		Checks:       pagination.MapItems(facts.ListChecks(), newReadinessCheck),
		Facts:        newReadinessFacts(facts),
		Testers:      pagination.MapItems(facts.Testers, newTesterEngagement),
		ConsoleCount: newConsoleCount(facts.ConsoleCount),
		Outcome:      (*contract.Outcome)(facts.App.Outcome),
		OutcomeAt:    facts.App.OutcomeAt,

		IsPreviousOutcomePending: database.NullIfZero(facts.App.IsPreviousOutcomePending),
	}
}

func (h *handler) RecordConsoleCount(
	ctx context.Context, request contract.RecordConsoleCountRequestObject,
) (contract.RecordConsoleCountResponseObject, error) {
	if err := h.Readiness.RecordConsoleCount(ctx, getMemberID(ctx), request.ID, int32(request.Body.TesterCount)); err != nil {
		return nil, err
	}
	return contract.RecordConsoleCount204Response{}, nil
}

func (h *handler) RecordOutcome(
	ctx context.Context, request contract.RecordOutcomeRequestObject,
) (contract.RecordOutcomeResponseObject, error) {
	if err := h.Readiness.RecordOutcome(ctx, getMemberID(ctx), request.ID, db.RoundOutcome(request.Body.Outcome)); err != nil {
		return nil, err
	}
	return contract.RecordOutcome204Response{}, nil
}

func (h *handler) StartRound(
	ctx context.Context, request contract.StartRoundRequestObject,
) (contract.StartRoundResponseObject, error) {
	if err := h.Readiness.StartRound(ctx, getMemberID(ctx), request.ID); err != nil {
		return nil, err
	}
	view, err := h.Exchange.GetApp(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.StartRound200JSONResponse(newDetailedApp(view)), nil
}

func (h *handler) AcceptNewRound(
	ctx context.Context, request contract.AcceptNewRoundRequestObject,
) (contract.AcceptNewRoundResponseObject, error) {
	view, err := h.Readiness.AcceptNewRound(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.AcceptNewRound200JSONResponse(newAssignment(view)), nil
}

func (h *handler) DeclineNewRound(
	ctx context.Context, request contract.DeclineNewRoundRequestObject,
) (contract.DeclineNewRoundResponseObject, error) {
	if err := h.Readiness.DeclineNewRound(ctx, getMemberID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.DeclineNewRound204Response{}, nil
}

func (h *handler) GetApplication(
	ctx context.Context, request contract.GetApplicationRequestObject,
) (contract.GetApplicationResponseObject, error) {
	round := convertOptionalInteger[int32](request.Params.Round)
	application, err := h.Readiness.GetApplication(ctx, getMemberID(ctx), request.ID, round)
	if err != nil {
		return nil, err
	}
	return contract.GetApplication200JSONResponse{
		Round:        int(application.Round),
		CurrentRound: int(application.CurrentRound),
		IsSnapshot:   application.IsSnapshot,
		Summary:      application.Summary,
		Drafts: pagination.MapItems(application.Drafts, func(draft readiness.Draft) contract.ApplicationDraft {
			return newApplicationDraft(draft, application.Answers[draft.Question])
		}),
	}, nil
}

func (h *handler) SaveApplicationAnswer(
	ctx context.Context, request contract.SaveApplicationAnswerRequestObject,
) (contract.SaveApplicationAnswerResponseObject, error) {
	question := readiness.Question(request.Question)
	if err := h.Readiness.SaveAnswer(ctx, getMemberID(ctx), request.ID, question, request.Body.Answer); err != nil {
		return nil, err
	}
	return contract.SaveApplicationAnswer204Response{}, nil
}

func newEstimate(estimate exchange.Estimate) contract.EligibilityEstimate {
	return contract.EligibilityEstimate{
		Outlook:                contract.Outlook(estimate.Outlook),
		TesterCount:            estimate.TesterCount,
		SpareTesterCount:       estimate.SpareTesterCount,
		FlaggedTesterCount:     estimate.FlaggedTesterCount,
		EligibleAt:             estimate.EligibleAt,
		EligibleAfterDropoutAt: estimate.EligibleAfterDropoutAt,
	}
}

func newReadinessCheck(check readiness.Check) contract.ReadinessCheck {
	return contract.ReadinessCheck{
		Kind:   contract.ReadinessCheckKind(check.Kind),
		Status: contract.ReadinessCheckStatus(check.Status),
		Gap:    database.NullIfZero(contract.ReadinessGap(check.Gap)),
	}
}

func newReadinessFacts(facts *readiness.Facts) contract.ReadinessFacts {
	return contract.ReadinessFacts{
		FullTermTesterCount:    facts.FullTermTesterCount,
		EngagedTesterCount:     facts.EngagedTesterCount,
		NonPlayTesterCount:     facts.Estimate.NonPlayTesterCount,
		FeatureCount:           facts.FeatureCount,
		UntriedFeatures:        facts.UntriedFeatures,
		ReportCount:            facts.CountReports(),
		OpenReportCount:        facts.OpenReportCount,
		NoteCount:              facts.NoteCount,
		UpdateCount:            len(facts.UpdateNotes),
		FixCount:               len(facts.FixTitles),
		VerifiedFixCount:       facts.VerifiedFixCount,
		LatestVersionCode:      facts.LatestVersionCode,
		UndeliveredVersionCode: facts.UndeliveredVersionCode,
	}
}

func newTesterEngagement(tester readiness.Tester) contract.TesterEngagement {
	return contract.TesterEngagement{
		AssignmentID:    tester.AssignmentID,
		DisplayName:     tester.DisplayName,
		Days:            newDayStates(tester.Days),
		CountedDayCount: tester.CountedDayCount,
	}
}

func newConsoleCount(count *db.ConsoleCount) *contract.ConsoleCount {
	if count == nil {
		return nil
	}
	return &contract.ConsoleCount{
		TesterCount: int(count.ConsoleTesterCount), OwnTesterCount: int(count.OwnTesterCount), RecordedAt: count.RecordedAt,
	}
}

func newApplicationDraft(draft readiness.Draft, answer string) contract.ApplicationDraft {
	return contract.ApplicationDraft{
		Question: contract.ApplicationQuestion(draft.Question),
		Text:     database.NullIfZero(draft.Text),
		Answer:   database.NullIfZero(answer),
		Gaps:     convertEnums[contract.ApplicationGap](draft.Gaps),
	}
}
