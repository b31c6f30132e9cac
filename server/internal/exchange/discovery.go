package exchange

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
	"dozen/server/internal/textinput"
)

const maxSearchTermLength = 200

// DiscoveryFilter narrows Discovery. Its zero value lists every discoverable app.
type DiscoveryFilter struct {
	NeedsTesters bool
	// Query is a literal part of a name or package id, in any case, or a Play link.
	Query string
}

// discoveryKey holds the columns of apps_discovery_idx. They all ascend, so
// that one row comparison continues the index scan.
type discoveryKey struct {
	IsUnboosted  bool      `json:"isUnboosted"`
	NegatedScore int32     `json:"negatedScore"`
	TesterCount  int32     `json:"testerCount"`
	CreatedAt    time.Time `json:"createdAt"`
	ID           uuid.UUID `json:"id"`
}

// ListApps returns live apps: boosted first, then by the owner's score, fewest
// testers, age and id. Apps of suspended and blocked members are left out, and
// so are, except in a search, full apps and those of owners not recently seen.
func (s *Service) ListApps(
	ctx context.Context, viewerID uuid.UUID, filter DiscoveryFilter, request pagination.Request,
) (pagination.Page[AppListing], error) {
	// The id in a link is percent-decoded, so it is validated after the extraction.
	term, err := textinput.ParseOptional("query", extractPackageID(filter.Query), maxSearchTermLength)
	if err != nil {
		return pagination.Page[AppListing]{}, err
	}
	after, err := pagination.DecodeCursor(request, discoveryKey{NegatedScore: math.MinInt32})
	if err != nil {
		return pagination.Page[AppListing]{}, err
	}
	now := s.clock.Now()
	rows, err := s.queryDiscovery(ctx, term, db.ListDiscoveryAppsParams{
		AfterIsUnboosted:    after.IsUnboosted,
		AfterNegatedScore:   after.NegatedScore,
		AfterTesterCount:    after.TesterCount,
		AfterCreatedAt:      after.CreatedAt,
		AfterID:             after.ID,
		NeedsTesters:        filter.NeedsTesters,
		RequiredTesterCount: RequiredTesterCount,
		SeenAfter:           now.Add(-recentlySeenWindow),
		ViewerID:            viewerID,
		RowLimit:            request.FetchLimit(),
	})
	if err != nil {
		return pagination.Page[AppListing]{}, err
	}
	listings := pagination.MapItems(rows, func(row db.ListDiscoveryAppsRow) AppListing {
		return newAppListing(row.ListedApp, row.MemberSummary, viewerID, now)
	})
	if term == "" && hasOnlyOwnApps(listings) {
		if err := subscribeToNextApp(ctx, s.queries, now, viewerID); err != nil {
			return pagination.Page[AppListing]{}, err
		}
	}
	return pagination.NewPage(request, listings, getDiscoveryKey)
}

// queryDiscovery searches in two steps, because neither suits both kinds of
// term: the leading apps fill a page for a common one, and the trigram index
// finds the few matches of a rare one.
func (s *Service) queryDiscovery(
	ctx context.Context, term string, params db.ListDiscoveryAppsParams,
) ([]db.ListDiscoveryAppsRow, error) {
	if term == "" {
		return s.queries.ListDiscoveryApps(ctx, params)
	}
	search := db.SearchLeadingAppsParams{
		AfterIsUnboosted:    params.AfterIsUnboosted,
		AfterNegatedScore:   params.AfterNegatedScore,
		AfterTesterCount:    params.AfterTesterCount,
		AfterCreatedAt:      params.AfterCreatedAt,
		AfterID:             params.AfterID,
		Term:                term,
		NeedsTesters:        params.NeedsTesters,
		RequiredTesterCount: params.RequiredTesterCount,
		ViewerID:            params.ViewerID,
		RowLimit:            params.RowLimit,
	}
	leadingRows, err := s.queries.SearchLeadingApps(ctx, search)
	if err != nil || len(leadingRows) == int(search.RowLimit) {
		return convertSearchRows(leadingRows), err
	}
	allRows, err := s.queries.SearchAllApps(ctx, db.SearchAllAppsParams(search))
	return convertSearchRows(allRows), err
}

func convertSearchRows[Row db.SearchLeadingAppsRow | db.SearchAllAppsRow](rows []Row) []db.ListDiscoveryAppsRow {
	return pagination.MapItems(rows, func(row Row) db.ListDiscoveryAppsRow { return db.ListDiscoveryAppsRow(row) })
}

func getDiscoveryKey(listing AppListing) discoveryKey {
	app := listing.App
	return discoveryKey{
		IsUnboosted:  app.BoostedUntil == nil,
		NegatedScore: -app.OwnerActivityScore,
		TesterCount:  app.TesterCount,
		CreatedAt:    app.CreatedAt,
		ID:           app.ID,
	}
}

func hasOnlyOwnApps(listings []AppListing) bool {
	return len(listings) > 0 && !slices.ContainsFunc(listings, func(listing AppListing) bool { return !listing.IsOwn })
}
