package main

import (
	"context"

	"dozen/server/internal/exchange"
)

// partnerSource is the list in which members look for partners.
type partnerSource string

const (
	sourceSuggestions partnerSource = "suggestions"
	sourceDiscovery   partnerSource = "discovery"
)

// proposeHandshakes proposes from the top of the scenario's list while the
// member's app has fewer than exchange.TargetTesterCount open assignments.
func (s *simulator) proposeHandshakes(ctx context.Context, member *member) error {
	memberID := member.phone.MemberID
	suggestions, err := s.exchange.ListSuggestedPartners(ctx, memberID, member.appID)
	if err != nil {
		return err
	}
	// This is the number of partners that the app recommends.
	proposalCount := min(suggestions.MissingTesterCount, suggestions.ProposalAllowance)
	candidates := suggestions.Apps
	if s.scenario.source == sourceDiscovery {
		// Discovery recommends no number, so the member expects every pending proposal to be accepted.
		proposalCount = min(proposalCount, suggestions.MissingTesterCount-suggestions.PendingProposalCount)
		if proposalCount <= 0 {
			return nil
		}
		page, err := s.exchange.ListApps(ctx, memberID, exchange.DiscoveryFilter{}, firstPage)
		if err != nil {
			return err
		}
		candidates = page.Items
	}
	return s.proposeInOrder(ctx, member, candidates, proposalCount)
}

// proposeInOrder sends up to proposalCount proposals, and skips the apps that a rule refuses.
func (s *simulator) proposeInOrder(ctx context.Context, member *member, candidates []exchange.AppListing, proposalCount int) error {
	for index := 0; index < len(candidates) && proposalCount > 0; index++ {
		_, err := s.exchange.ProposeHandshake(ctx, member.phone.MemberID, member.appID, candidates[index].App.ID)
		if err == nil {
			proposalCount--
		} else if !isRefusal(err) {
			return err
		}
	}
	return nil
}
