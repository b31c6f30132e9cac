package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

const (
	maxSuggestedPartners = 20
	// responsiveOwnerWindow puts the owners first who are likely to answer before a proposal expires.
	responsiveOwnerWindow = 48 * time.Hour
	// newMemberCompletionRate orders a member without a completion rate among those who have one.
	newMemberCompletionRate = 0.5
)

// SuggestedPartners lists apps to propose to, with what proposing would commit the member to.
type SuggestedPartners struct {
	Apps               []AppListing
	MissingTesterCount int
	// ProposalAllowance is how many more proposals the member can send for the app.
	ProposalAllowance    int
	OpenAssignmentCount  int
	PendingProposalCount int
}

// ListSuggestedPartners returns apps that lack testers and to which the owner
// of appID can propose, one per member. It returns none if the app is not live
// or has TargetTesterCount open assignments. Another member's app is NotFound.
func (s *Service) ListSuggestedPartners(ctx context.Context, ownerID, appID uuid.UUID) (SuggestedPartners, error) {
	now := s.clock.Now()
	own, err := s.queries.GetOwnAppCommitments(ctx, db.GetOwnAppCommitmentsParams{AppID: appID, OwnerID: ownerID, Now: now})
	if err != nil {
		return SuggestedPartners{}, database.NotFoundIfNoRows(err)
	}
	suggestions := SuggestedPartners{
		MissingTesterCount:   max(TargetTesterCount-int(own.App.OpenAssignmentCount), 0),
		OpenAssignmentCount:  int(own.OpenAssignmentCount),
		PendingProposalCount: int(own.PendingProposalCount),
	}
	if !IsLive(own.App) {
		return suggestions, nil
	}
	usedSlotCount, err := s.queries.CountUsedSlots(ctx, db.CountUsedSlotsParams{AppID: appID, Now: now})
	if err != nil {
		return SuggestedPartners{}, err
	}
	suggestions.ProposalAllowance = max(0, min(
		AppCapacity-int(usedSlotCount),
		maxOutgoingProposals-suggestions.PendingProposalCount,
		MaxOpenAssignments-suggestions.OpenAssignmentCount,
	))
	if suggestions.MissingTesterCount > 0 {
		suggestions.Apps, err = s.findPartnerApps(ctx, now, own.Member, own.App)
	}
	return suggestions, err
}

func (s *Service) findPartnerApps(ctx context.Context, now time.Time, owner db.Member, app db.App) ([]AppListing, error) {
	rows, err := s.queries.ListPartnerApps(ctx, db.ListPartnerAppsParams{
		OwnerID:                 owner.ID,
		OwnerCountry:            owner.Country,
		OwnerApiLevel:           owner.AndroidApiLevel,
		AppID:                   app.ID,
		AppCountries:            app.Countries,
		AppMinApiLevel:          app.MinApiLevel,
		Now:                     now,
		SeenAfter:               now.Add(-recentlySeenWindow),
		ResponsiveAfter:         now.Add(-responsiveOwnerWindow),
		DeclinedAfter:           now.Add(-declineCooldown),
		TargetTesterCount:       TargetTesterCount,
		MaxOpenAssignments:      MaxOpenAssignments,
		NewMemberCompletionRate: newMemberCompletionRate,
		RowLimit:                maxSuggestedPartners,
	})
	if err != nil {
		return nil, err
	}
	return pagination.MapItems(rows, func(row db.ListPartnerAppsRow) AppListing {
		return newAppListing(newListedApp(row.App), row.MemberSummary, owner.ID, now)
	}), nil
}
