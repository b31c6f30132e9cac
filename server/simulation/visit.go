package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/account"
	"dozen/server/internal/apperror"
	"dozen/server/internal/exchange"
	"dozen/server/internal/pagination"
)

// firstPage holds all of a member's proposals, offers or open assignments.
var firstPage = pagination.NewRequest(nil, new(pagination.MaxLimit))

// simulateVisit does what a member does in Dozen on one day.
func (s *simulator) simulateVisit(ctx context.Context, visitor *member) error {
	steps := []func(context.Context, *member) error{
		s.authenticateMember, s.answerProposals, s.answerOffers, s.proposeHandshakes, s.testApps,
	}
	for _, step := range steps {
		if err := step(ctx, visitor); err != nil {
			return err
		}
	}
	return nil
}

// authenticateMember marks the member as seen. A new member also signs up and registers their app.
func (s *simulator) authenticateMember(ctx context.Context, member *member) error {
	if member.token == "" {
		return s.signUp(ctx, member)
	}
	_, err := s.account.Authenticate(ctx, member.token, true)
	return err
}

func (s *simulator) signUp(ctx context.Context, member *member) error {
	name := fmt.Sprintf("member%d", member.index)
	signIn, err := s.account.SignInVerifiedAddress(ctx, name+"@example.com")
	if err != nil {
		return err
	}
	caller, err := s.account.Authenticate(ctx, signIn.Token, true)
	if err != nil {
		return err
	}
	member.token, member.phone = signIn.Token, exchange.Phone{MemberID: caller.MemberID, AuthSessionID: caller.AuthSessionID}
	_, err = s.account.UpdateProfile(ctx, caller.MemberID, account.ProfileUpdate{
		DisplayName: &name, TermsAccepted: new(true), InstallCheckConsent: new(true), GroupJoined: new(true),
	})
	if err != nil {
		return err
	}
	view, err := s.exchange.RegisterApp(ctx, caller.MemberID, exchange.Registration{
		Name: name, PackageID: "com.example." + name, GroupConfirmed: true,
	})
	member.appID, member.registeredAt = view.App.ID, view.App.CreatedAt
	return err
}

// answerProposals declines a proposal that the member does not accept, or may not.
func (s *simulator) answerProposals(ctx context.Context, member *member) error {
	memberID := member.phone.MemberID
	page, err := s.exchange.ListHandshakes(ctx, memberID, "incoming", firstPage)
	if err != nil {
		return err
	}
	for index := range page.Items {
		id := page.Items[index].Handshake.ID
		isAccepted := member.drawAnswer(handshakeAcceptProbability)
		if isAccepted {
			_, err = s.exchange.AcceptHandshake(ctx, memberID, id)
		}
		if !isAccepted || isRefusal(err) {
			_, err = s.exchange.DeclineHandshake(ctx, memberID, id)
		}
		if err != nil {
			return fmt.Errorf("answer handshake %s: %w", id, err)
		}
	}
	return nil
}

// answerOffers declines an offer that the member does not accept, or may not.
func (s *simulator) answerOffers(ctx context.Context, member *member) error {
	memberID := member.phone.MemberID
	page, err := s.exchange.ListReplacementOffers(ctx, memberID, firstPage)
	if err != nil {
		return err
	}
	for index := range page.Items {
		id := page.Items[index].ID
		isAccepted := member.drawAnswer(offerAcceptProbability)
		if isAccepted {
			_, err = s.exchange.AcceptReplacementOffer(ctx, memberID, id)
		}
		if !isAccepted || isRefusal(err) {
			err = s.exchange.DeclineReplacementOffer(ctx, memberID, id)
		}
		if err != nil {
			return fmt.Errorf("answer offer %s: %w", id, err)
		}
	}
	return nil
}

func (s *simulator) testApps(ctx context.Context, member *member) error {
	page, err := s.exchange.ListAssignments(ctx, member.phone.MemberID, exchange.AssignmentScopeOpen, firstPage)
	if err != nil {
		return err
	}
	member.isFinished = member.eligibleAt != nil && len(page.Items) == 0
	for index := range page.Items {
		assignment := &page.Items[index]
		if err := s.testApp(ctx, member, assignment); err != nil {
			return fmt.Errorf("test assignment %s: %w", assignment.Row.ID, err)
		}
	}
	return nil
}

// testApp opts in if necessary and opens the app, or leaves if the commitment is met.
func (s *simulator) testApp(ctx context.Context, member *member, assignment *exchange.AssignmentView) error {
	memberID, id := member.phone.MemberID, assignment.Row.ID
	if *assignment.LeaveOutcome == exchange.LeaveOutcomeCompletion {
		_, err := s.exchange.LeaveAssignment(ctx, memberID, id)
		return err
	}
	if assignment.Row.OptedInAt == nil {
		if _, err := s.exchange.ConfirmOptIn(ctx, memberID, id); err != nil {
			return err
		}
	}
	s.sessionCount++
	_, err := s.exchange.RecordSession(ctx, member.phone, exchange.SessionReport{
		ID: uuid.New(), AssignmentID: id, OpenedAt: s.clock.Now(), TimeZone: assignment.Row.TesterTimeZone, IsInstalled: true,
	})
	return err
}

// isRefusal reports whether err is the conflict with which a rule refuses a request.
func isRefusal(err error) bool {
	_, isConflict := apperror.FindConflictCode(err)
	return isConflict
}
