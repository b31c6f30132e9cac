package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

// HandshakeView is a handshake as one of its two members sees it.
type HandshakeView struct {
	// Handshake.State is expired from ExpiresAt on, also before the deadline was processed.
	Handshake  db.Handshake
	IsIncoming bool
	Partner    db.MemberSummary
	OwnApp     db.AppSummary
	PartnerApp db.AppSummary
	// AssignmentID is the viewer's assignment on PartnerApp, once accepted.
	AssignmentID *uuid.UUID
}

// HandshakePage is one page of a member's handshakes.
type HandshakePage struct {
	pagination.Page[HandshakeView]

	// IncomingCount counts the unanswered incoming proposals, whichever box is listed.
	IncomingCount int
}

// GetHandshake returns NotFound unless the viewer is one of its two members and
// neither blocked the other.
func (s *Service) GetHandshake(ctx context.Context, viewerID, handshakeID uuid.UUID) (HandshakeView, error) {
	return loadHandshakeView(ctx, s.queries, s.clock.Now(), viewerID, handshakeID)
}

// ListHandshakes returns the viewer's handshakes, newest first. box is
// "incoming" or "outgoing" for unanswered proposals, "past" for the rest, or
// empty for all.
func (s *Service) ListHandshakes(
	ctx context.Context, viewerID uuid.UUID, box string, request pagination.Request,
) (HandshakePage, error) {
	before, err := pagination.DecodeCursor(request, pagination.NewestFirst())
	if err != nil {
		return HandshakePage{}, err
	}
	now := s.clock.Now()
	rows, err := s.queries.ListMemberHandshakes(ctx, db.ListMemberHandshakesParams{
		MemberID: viewerID, Box: box, Now: now, BeforeCreatedAt: before.Time, BeforeID: before.ID, RowLimit: request.FetchLimit(),
	})
	if err != nil {
		return HandshakePage{}, err
	}
	incomingCount, err := s.queries.CountIncomingProposals(ctx, db.CountIncomingProposalsParams{MemberID: viewerID, Now: now})
	if err != nil {
		return HandshakePage{}, err
	}
	views := pagination.MapItems(rows, func(row db.ListMemberHandshakesRow) HandshakeView {
		return newHandshakeView(db.GetMemberHandshakeRow(row), viewerID, now)
	})
	page, err := pagination.NewPage(request, views, func(view HandshakeView) pagination.TimeKey {
		return pagination.TimeKey{Time: view.Handshake.CreatedAt, ID: view.Handshake.ID}
	})
	return HandshakePage{Page: page, IncomingCount: int(incomingCount)}, err
}

func loadHandshakeView(
	ctx context.Context, queries *db.Queries, now time.Time, viewerID, handshakeID uuid.UUID,
) (HandshakeView, error) {
	row, err := queries.GetMemberHandshake(ctx, db.GetMemberHandshakeParams{ID: handshakeID, MemberID: viewerID})
	if err != nil {
		return HandshakeView{}, database.NotFoundIfNoRows(err)
	}
	return newHandshakeView(row, viewerID, now), nil
}

func newHandshakeView(row db.GetMemberHandshakeRow, viewerID uuid.UUID, now time.Time) HandshakeView {
	row.Handshake.State = getHandshakeState(row.Handshake, now)
	return HandshakeView{
		Handshake:    row.Handshake,
		IsIncoming:   row.Handshake.ToMemberID == viewerID,
		Partner:      row.MemberSummary,
		OwnApp:       row.AppSummary,
		PartnerApp:   row.AppSummary_2,
		AssignmentID: row.AssignmentID,
	}
}

func getHandshakeState(handshake db.Handshake, now time.Time) db.HandshakeState {
	if handshake.State == db.HandshakeStateProposed && !now.Before(handshake.ExpiresAt) {
		return db.HandshakeStateExpired
	}
	return handshake.State
}
