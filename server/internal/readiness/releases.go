package readiness

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/pagination"
	"dozen/server/internal/textinput"
)

const maxReleaseNotesLength = 500

// ListReleases returns the versions that testers' Sessions reported, highest first.
func (s *Service) ListReleases(
	ctx context.Context, ownerID, appID uuid.UUID, request pagination.Request,
) (pagination.Page[db.ListReleasePageRow], error) {
	return pagination.LoadPage(request, int64(math.MaxInt64),
		func(maxVersionCode int64) ([]db.ListReleasePageRow, error) {
			app, err := exchange.GetOwnApp(ctx, s.queries, ownerID, appID)
			if err != nil {
				return nil, err
			}
			return s.queries.ListReleasePage(ctx, db.ListReleasePageParams{
				AppID: appID, Round: app.Round, MaxVersionCode: maxVersionCode, RowLimit: request.FetchLimit(),
			})
		},
		func(row db.ListReleasePageRow) int64 {
			return row.VersionCode - 1
		})
}

// SaveReleaseNotes replaces the notes of a release. A version that no Session reported is NotFound.
func (s *Service) SaveReleaseNotes(ctx context.Context, ownerID, appID uuid.UUID, versionCode int64, notes string) error {
	notes, err := textinput.ParseOptional("notes", notes, maxReleaseNotesLength)
	if err != nil {
		return err
	}
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, _ time.Time, _ db.App) error {
		rowCount, err := tx.UpdateReleaseNotes(ctx, db.UpdateReleaseNotesParams{AppID: appID, VersionCode: versionCode, Notes: notes})
		if err == nil && rowCount == 0 {
			return apperror.NotFound()
		}
		return err
	})
}
