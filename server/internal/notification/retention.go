package notification

import (
	"context"
	"time"
)

// retentionPeriod is how long a notification stays in the inbox, read or not.
const retentionPeriod = 90 * 24 * time.Hour

// DeleteExpiredRows deletes the notifications that are older than retentionPeriod.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	return s.queries.DeleteNotificationsCreatedBefore(ctx, s.clock.Now().Add(-retentionPeriod))
}
