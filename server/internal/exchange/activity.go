package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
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
	location, err := loadStoredTimeZone(member.TimeZone)
	if err != nil {
		return err
	}
	today := getCalendarDay(now, location)
	return tx.Deferred.RecordActivity(ctx, db.RecordActivityParams{
		MemberID:         member.ID,
		Day:              day,
		SessionDelta:     sessionDelta,
		ReportDelta:      reportDelta,
		PointsPerSession: pointsPerSession,
		MaxReportsPerDay: maxScoredReportsPerDay,
		FirstDay:         addDays(today, 1-scoreWindowDayCount),
		NextDayStart:     getDayStart(addDays(today, 1), location),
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

// decayActivityScore runs when a calendar day begins for a member who has a score.
func decayActivityScore(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) error {
	member, err := LockMember(ctx, tx, memberID)
	if err != nil {
		return err
	}
	// This keeps every day that is inside the window in some time zone, because the member can move.
	firstKeptDay := addDays(getCalendarDay(now, time.UTC), -scoreWindowDayCount-1)
	if err := tx.Deferred.DeleteActivityDaysBefore(ctx, db.DeleteActivityDaysBeforeParams{MemberID: memberID, Day: firstKeptDay}); err != nil {
		return err
	}
	return RefreshActivityScore(ctx, tx, now, member)
}
