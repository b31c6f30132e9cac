package readiness

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/database"
)

// DeleteMemberData deletes the test plans, releases, console counts and
// applications of a member's apps, and the notes that the member wrote as a
// tester. The member's ticks stay, because they are other owners' history.
func DeleteMemberData(ctx context.Context, tx *database.Tx, memberID uuid.UUID) error {
	if err := tx.DeleteMemberReadinessData(ctx, memberID); err != nil {
		return fmt.Errorf("delete readiness data: %w", err)
	}
	return nil
}
