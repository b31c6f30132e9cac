package account

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database/db"
)

// SetModeratorRole grants or revokes the role of the member who signs in with
// addressInput, or returns NotFound. No production route calls it.
func SetModeratorRole(ctx context.Context, pool *pgxpool.Pool, addressInput string, isModerator bool) error {
	address, err := parseSignInAddress(addressInput)
	if err != nil {
		return err
	}
	updatedCount, err := db.New(pool).SetModeratorRole(ctx, db.SetModeratorRoleParams{Email: address, IsModerator: isModerator})
	if err != nil {
		return fmt.Errorf("set moderator role: %w", err)
	}
	if updatedCount == 0 {
		return fmt.Errorf("no member signs in with that address: %w", apperror.NotFound())
	}
	return nil
}
