package exchange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

const (
	firstOfferCount  = 3
	laterOfferCount  = 10
	maxPendingOffers = 3
	// penaltyExclusionPeriod is how long after a penalised drop a member gets no offers.
	penaltyExclusionPeriod = 14 * dayDuration
	// minSkippedMemberCount keeps a small exchange exact, because a skipped member
	// who becomes eligible is found only after the next deadline run.
	minSkippedMemberCount = 10
)

// listCandidates returns the offerCount highest-ranked eligible members for app. The
// top of the ranking fills with members who hold maxPendingOffers, so it marks
// the members that it passed, and later searches skip them until restoreCandidates.
func listCandidates(ctx context.Context, tx *database.Tx, now time.Time, app db.App, offerCount int) ([]uuid.UUID, error) {
	limits := getOfferLimits(now)
	candidates, err := tx.ListReplacementCandidates(ctx, db.ListReplacementCandidatesParams{
		AppID:              app.ID,
		OwnerID:            app.OwnerID,
		Round:              app.Round,
		Countries:          app.Countries,
		MinApiLevel:        app.MinApiLevel,
		SeenAfter:          limits.SeenAfter,
		PenalizedAfter:     limits.PenalizedAfter,
		MaxPendingOffers:   limits.MaxPendingOffers,
		MaxOpenAssignments: limits.MaxOpenAssignments,
		RowLimit:           int32(offerCount),
	})
	if err != nil {
		return nil, fmt.Errorf("list the candidates of app %s: %w", app.ID, err)
	}
	// A search that found too few has read the whole ranking.
	lastRead := db.ListReplacementCandidatesRow{ActivityScore: 0, ID: uuid.Max}
	if len(candidates) == offerCount {
		lastRead = candidates[offerCount-1]
	}
	candidateIDs := pagination.MapItems(candidates, func(row db.ListReplacementCandidatesRow) uuid.UUID { return row.ID })
	err = tx.Deferred.SkipMembersForOffers(ctx, db.SkipMembersForOffersParams{
		LastScore:          lastRead.ActivityScore,
		LastID:             lastRead.ID,
		CandidateIds:       candidateIDs,
		MinMemberCount:     minSkippedMemberCount,
		SeenAfter:          limits.SeenAfter,
		PenalizedAfter:     limits.PenalizedAfter,
		MaxPendingOffers:   limits.MaxPendingOffers,
		MaxOpenAssignments: limits.MaxOpenAssignments,
	})
	return candidateIDs, err
}

// restoreCandidates unmarks the skipped members who can receive offers again.
func restoreCandidates(ctx context.Context, queries *db.Queries, now time.Time) error {
	if err := queries.RestoreMembersForOffers(ctx, getOfferLimits(now)); err != nil {
		return fmt.Errorf("restore replacement candidates: %w", err)
	}
	return nil
}

// getOfferLimits returns the arguments of the SQL function can_receive_offers.
func getOfferLimits(now time.Time) db.RestoreMembersForOffersParams {
	return db.RestoreMembersForOffersParams{
		SeenAfter:          now.Add(-recentlySeenWindow),
		PenalizedAfter:     now.Add(-penaltyExclusionPeriod),
		MaxPendingOffers:   maxPendingOffers,
		MaxOpenAssignments: MaxOpenAssignments,
	}
}
