package exchange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/textinput"
)

const (
	scoreWindowDayCount    = 14
	pointsPerSession       = 2
	maxScoredReportsPerDay = 5
)

// RecordActivity adds counted Sessions and reports to one calendar day of
// member, and updates the activity score in the same statement. A negative
// delta takes them back. day is the date at midnight UTC. The caller has
// locked member.
func RecordActivity(
	ctx context.Context, tx *database.Tx, now time.Time, member db.Member, day time.Time, sessionDelta, reportDelta int32,
) error {
	window, err := getScoreWindow(member, now)
	if err != nil {
		return err
	}
	return tx.RecordActivity(ctx, db.RecordActivityParams{
		MemberID:         member.ID,
		Day:              day,
		SessionDelta:     sessionDelta,
		ReportDelta:      reportDelta,
		PointsPerSession: pointsPerSession,
		MaxReportsPerDay: maxScoredReportsPerDay,
		FirstDay:         window.firstDay,
		NextDayStart:     window.nextDayStart,
	})
}

// RefreshActivityScore computes the score of member for their current calendar
// day. The caller has locked member.
func RefreshActivityScore(ctx context.Context, tx *database.Tx, now time.Time, member db.Member) error {
	return RecordActivity(ctx, tx, now, member, now, 0, 0)
}

// RecordMemberSeen moves lastActiveAt forward to now, on the member and on
// their apps. It is one statement, so queries need not be in a transaction.
func RecordMemberSeen(ctx context.Context, queries *db.Queries, now time.Time, memberID uuid.UUID) error {
	return queries.RecordMemberSeen(ctx, db.RecordMemberSeenParams{MemberID: memberID, Now: now})
}

// scoreWindow is the range of calendar days that a score covers.
type scoreWindow struct {
	firstDay time.Time
	// nextDayStart is when the window moves on.
	nextDayStart time.Time
}

func getScoreWindow(member db.Member, now time.Time) (scoreWindow, error) {
	location, err := textinput.ParseTimeZone("timeZone", member.TimeZone)
	if err != nil {
		return scoreWindow{}, fmt.Errorf("member %s has the unknown time zone %q", member.ID, member.TimeZone)
	}
	year, month, day := now.In(location).Date()
	return scoreWindow{
		firstDay:     time.Date(year, month, day-scoreWindowDayCount+1, 0, 0, 0, 0, time.UTC),
		nextDayStart: time.Date(year, month, day+1, 0, 0, 0, 0, location),
	}, nil
}
