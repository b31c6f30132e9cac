package seed

import "context"

func createInvite(ownerName string) event {
	return func(ctx context.Context, s *Seeder) error {
		owner := s.members[ownerName]
		_, err := s.services.Exchange.CreateInvite(ctx, owner.MemberID, owner.appID)
		return err
	}
}

func joinByInvite(testerName, ownerName string) event {
	return func(ctx context.Context, s *Seeder) error {
		owner := s.members[ownerName]
		invite, err := s.services.Exchange.CreateInvite(ctx, owner.MemberID, owner.appID)
		if err != nil {
			return err
		}
		_, err = s.services.Exchange.AcceptInvite(ctx, s.members[testerName].MemberID, invite.Token)
		return err
	}
}
