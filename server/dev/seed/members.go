package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/account"
	"dozen/server/internal/exchange"
)

const (
	androidAPILevel = 35
	playInstaller   = "com.android.vending"
)

// member is a seeded member who is signed in on one phone.
type member struct {
	exchange.Phone

	token string
	appID uuid.UUID
}

// signIn starts an auth session, and creates the member if name is new.
func (s *Seeder) signIn(ctx context.Context, name string) (*member, error) {
	result, err := s.services.Account.SignInVerifiedAddress(ctx, getEmail(name))
	if err != nil {
		return nil, fmt.Errorf("sign in %s: %w", name, err)
	}
	caller, err := s.services.Account.Authenticate(ctx, result.Token, true)
	if err != nil {
		return nil, fmt.Errorf("authenticate %s: %w", name, err)
	}
	s.members[name] = &member{
		Phone: exchange.Phone{MemberID: caller.MemberID, AuthSessionID: caller.AuthSessionID}, token: result.Token,
	}
	return s.members[name], nil
}

func (s *Seeder) signUp(ctx context.Context, developer developer) error {
	member, err := s.signIn(ctx, developer.name)
	if err != nil {
		return err
	}
	_, err = s.services.Account.UpdateProfile(ctx, member.MemberID, account.ProfileUpdate{
		DisplayName: &developer.name, Country: new("US"), AndroidAPILevel: new(int32(androidAPILevel)),
		TermsAccepted: new(true), InstallCheckConsent: new(true), GroupJoined: new(true),
	})
	if err != nil || developer.appName == "" {
		return err
	}
	view, err := s.services.Exchange.RegisterApp(ctx, member.MemberID, exchange.Registration{
		Name: developer.appName, PackageID: developer.packageID, Description: developer.description, GroupConfirmed: true,
	})
	member.appID = view.App.ID
	return err
}

func (s *Seeder) proposeHandshake(ctx context.Context, proposerName, recipientName string) (uuid.UUID, error) {
	proposer, recipient := s.members[proposerName], s.members[recipientName]
	view, err := s.services.Exchange.ProposeHandshake(ctx, proposer.MemberID, proposer.appID, recipient.appID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("propose from %s to %s: %w", proposerName, recipientName, err)
	}
	return view.Handshake.ID, nil
}

func (s *Seeder) completeHandshake(ctx context.Context, proposerName, recipientName string) error {
	id, err := s.proposeHandshake(ctx, proposerName, recipientName)
	if err != nil {
		return err
	}
	_, err = s.services.Exchange.AcceptHandshake(ctx, s.members[recipientName].MemberID, id)
	return err
}

// findAssignmentID returns the tester's latest assignment on the owner's app.
func (s *Seeder) findAssignmentID(ctx context.Context, testerName, ownerName string) (uuid.UUID, error) {
	var id uuid.UUID
	err := s.pool.QueryRow(ctx, "SELECT id FROM assignments WHERE tester_id = $1 AND app_id = $2 ORDER BY created_at DESC",
		s.members[testerName].MemberID, s.members[ownerName].appID).Scan(&id)
	if err != nil {
		return id, fmt.Errorf("find the assignment of %s on the app of %s: %w", testerName, ownerName, err)
	}
	return id, nil
}
