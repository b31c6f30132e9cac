package seed

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/pagination"
)

const firstVersionCode = 1

// KeepTesting logs the Sessions that are due today for every seeded member
// except the main one, whose testing is left to the person trying the app.
func (s *Seeder) KeepTesting(ctx context.Context) error {
	for _, developer := range developers {
		if developer.name == mainMember {
			continue
		}
		var isActive bool
		err := s.pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM members WHERE email = $1 AND status = 'active')",
			getEmail(developer.name)).Scan(&isActive)
		if err != nil {
			return err
		}
		if !isActive {
			continue
		}
		if err := s.openDueApps(ctx, developer.name, func(string) bool { return false }); err != nil {
			return err
		}
	}
	return nil
}

// openDueApps opts in to and opens each of the member's apps under test, except
// flagged ones and those whose owner's name isSkipped selects.
func (s *Seeder) openDueApps(ctx context.Context, name string, isSkipped func(ownerName string) bool) error {
	tester, err := s.resumeMember(ctx, name)
	if err != nil {
		return err
	}
	request := pagination.NewRequest(nil, new(exchange.MaxOpenAssignments))
	page, err := s.services.Exchange.ListAssignments(ctx, tester.MemberID, exchange.AssignmentScopeOpen, request)
	if err != nil {
		return err
	}
	for index := range page.Items {
		view := &page.Items[index]
		if view.IsTodayCounted || view.Row.State == db.AssignmentStateFlagged || isSkipped(view.Row.OwnerDisplayName) {
			continue
		}
		if err := s.openApp(ctx, tester, &view.Row); err != nil {
			return fmt.Errorf("open %s as %s: %w", view.Row.AppName, name, err)
		}
	}
	return nil
}

// resumeMember marks the member as seen, and signs them in if this process has not yet.
func (s *Seeder) resumeMember(ctx context.Context, name string) (*member, error) {
	member, isSignedIn := s.members[name]
	if !isSignedIn {
		return s.signIn(ctx, name)
	}
	_, err := s.services.Account.Authenticate(ctx, member.token, true)
	return member, err
}

func (s *Seeder) openApp(ctx context.Context, tester *member, assignment *db.AssignmentDetail) error {
	if assignment.OptedInAt == nil {
		if _, err := s.services.Exchange.ConfirmOptIn(ctx, tester.MemberID, assignment.ID); err != nil {
			return err
		}
	}
	installedVersionCode := *cmp.Or(assignment.VersionCode, new(int64(firstVersionCode)))
	_, err := s.services.Exchange.RecordSession(ctx, tester.Phone, exchange.SessionReport{
		ID: uuid.New(), AssignmentID: assignment.ID, OpenedAt: s.clock.Now(), TimeZone: assignment.TesterTimeZone,
		IsInstalled: true, InstallerPackageName: new(playInstaller),
		VersionCode: new(max(installedVersionCode, s.versionCodes[assignment.AppID])),
	})
	return err
}
