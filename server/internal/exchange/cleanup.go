package exchange

import "context"

// DeleteExpiredRows deletes expired invites and their uses. The assignments that they created stay.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	return s.queries.DeleteExpiredInvites(ctx, s.clock.Now())
}
