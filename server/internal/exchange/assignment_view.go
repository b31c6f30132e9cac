package exchange

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

// DayState is one segment of an assignment's progress bar.
type DayState string

// The values of DayState.
const (
	DayStateCounted DayState = "counted"
	DayStateMissed  DayState = "missed"
	DayStatePaused  DayState = "paused"
	DayStateToday   DayState = "today"
	DayStateFuture  DayState = "future"
)

// AssignmentScope limits a list of assignments. Its zero value selects all.
type AssignmentScope string

// The values of AssignmentScope.
const (
	AssignmentScopeOpen  AssignmentScope = "open"
	AssignmentScopeEnded AssignmentScope = "ended"
)

// AssignmentView is an assignment as one member sees it at one time. A nil
// field does not apply to the state or is not for that member.
type AssignmentView struct {
	Row                 db.AssignmentDetail
	DayNumber           int
	Days                []DayState
	MissedDays          int
	Today               time.Time
	IsTodayCounted      bool
	TodayEndsAt         time.Time
	OptInDeadlineAt     *time.Time
	InactiveFlagAt      *time.Time
	IsPaused            bool
	PausedUntil         *time.Time
	IsInstalledFromPlay *bool
	AccessNotes         *string
	LeaveOutcome        *LeaveOutcome
	ExtraDaysEndAt      *time.Time
	UnreadMessageCount  int

	// location is the tester's time zone.
	location *time.Location
}

// ListDaysSince returns Days as if the tester had joined at startAt.
func (v *AssignmentView) ListDaysSince(startAt, now time.Time) []DayState {
	assignment := Assignment{AssignmentDetail: v.Row, location: v.location}
	assignment.JoinedAt = &startAt
	return assignment.listDayStates(now)
}

// NewAssignmentViews converts rows of the SQL view assignment_details. The
// caller has checked that viewerID may see them.
func NewAssignmentViews(rows []db.AssignmentDetail, viewerID uuid.UUID, now time.Time) ([]AssignmentView, error) {
	views := make([]AssignmentView, len(rows))
	for index, row := range rows {
		assignment, err := parseAssignment(row)
		if err != nil {
			return nil, err
		}
		views[index] = assignment.getView(viewerID, now)
	}
	return views, nil
}

// LoadAssignmentView returns NotFound unless viewerID is the tester or the app's owner.
func LoadAssignmentView(
	ctx context.Context, queries *db.Queries, now time.Time, viewerID, id uuid.UUID,
) (AssignmentView, error) {
	assignment, err := loadAssignment(ctx, queries, id)
	if err != nil {
		return AssignmentView{}, err
	}
	if assignment.TesterID != viewerID && assignment.OwnerID != viewerID {
		return AssignmentView{}, apperror.NotFound()
	}
	return assignment.getView(viewerID, now), nil
}

// GetAssignment returns NotFound unless viewerID is the tester or the app's owner.
func (s *Service) GetAssignment(ctx context.Context, viewerID, id uuid.UUID) (AssignmentView, error) {
	return LoadAssignmentView(ctx, s.queries, s.clock.Now(), viewerID, id)
}

// ListAssignments returns a tester's assignments: open ones first, then newest first.
func (s *Service) ListAssignments(
	ctx context.Context, testerID uuid.UUID, scope AssignmentScope, request pagination.Request,
) (pagination.Page[AssignmentView], error) {
	return s.listAssignmentPage(testerID, scope, request, func(after assignmentKey) ([]db.AssignmentDetail, error) {
		return s.queries.ListTesterAssignmentPage(ctx, db.ListTesterAssignmentPageParams{
			TesterID: testerID, IsOpen: after.IsOpen, CreatedAt: after.Time, ID: after.ID,
			IsOpenOnly: scope == AssignmentScopeOpen, RowLimit: request.FetchLimit(),
		})
	})
}

// ListAppAssignments returns an app's assignments in the order of
// ListAssignments, or NotFound unless ownerID owns the app.
func (s *Service) ListAppAssignments(
	ctx context.Context, ownerID, appID uuid.UUID, scope AssignmentScope, request pagination.Request,
) (pagination.Page[AssignmentView], error) {
	return s.listAssignmentPage(ownerID, scope, request, func(after assignmentKey) ([]db.AssignmentDetail, error) {
		if _, err := GetOwnApp(ctx, s.queries, ownerID, appID); err != nil {
			return nil, err
		}
		return s.queries.ListAppAssignmentPage(ctx, db.ListAppAssignmentPageParams{
			AppID: appID, IsOpen: after.IsOpen, CreatedAt: after.Time, ID: after.ID,
			IsOpenOnly: scope == AssignmentScopeOpen, RowLimit: request.FetchLimit(),
		})
	})
}

// assignmentKey is the descending sort key of a list of assignments.
type assignmentKey struct {
	pagination.TimeKey

	IsOpen bool `json:"isOpen"`
}

func (s *Service) listAssignmentPage(
	viewerID uuid.UUID, scope AssignmentScope, request pagination.Request,
	listRows func(after assignmentKey) ([]db.AssignmentDetail, error),
) (pagination.Page[AssignmentView], error) {
	firstKey := assignmentKey{TimeKey: pagination.NewestFirst(), IsOpen: scope != AssignmentScopeEnded}
	return pagination.LoadPage(request, firstKey,
		func(after assignmentKey) ([]AssignmentView, error) {
			rows, err := listRows(after)
			if err != nil {
				return nil, err
			}
			return NewAssignmentViews(rows, viewerID, s.clock.Now())
		},
		func(view AssignmentView) assignmentKey {
			return assignmentKey{
				TimeKey: pagination.TimeKey{Time: view.Row.CreatedAt, ID: view.Row.ID},
				IsOpen:  view.Row.EndedAt == nil,
			}
		})
}

func (a *Assignment) getView(viewerID uuid.UUID, now time.Time) AssignmentView {
	today := a.GetTesterDay(now)
	view := AssignmentView{
		Row:             a.AssignmentDetail,
		location:        a.location,
		DayNumber:       GetDayNumber(a.JoinedAt, *cmp.Or(a.EndedAt, &now)),
		Days:            a.listDayStates(now),
		MissedDays:      a.countMissedDays(now),
		Today:           today,
		IsTodayCounted:  a.isDayCounted(today),
		TodayEndsAt:     getDayStart(addDays(today, 1), a.location),
		OptInDeadlineAt: a.getOptInExpiryTime(),
		InactiveFlagAt:  a.getInactiveFlagTime(),
		IsPaused:        a.IsOpen() && (a.IsOwnerSuspended || a.isPausedByReport(now)),
	}
	if view.IsPaused && !a.IsOwnerSuspended {
		view.PausedUntil = a.PausedUntil
	}
	if a.InstallerPackageName != nil {
		view.IsInstalledFromPlay = new(!a.hasNonPlayInstaller())
	}
	switch viewerID {
	case a.TesterID:
		view.UnreadMessageCount = int(a.TesterUnreadMessageCount)
	case a.OwnerID:
		view.UnreadMessageCount = int(a.OwnerUnreadMessageCount)
	}
	if a.IsOpen() && viewerID == a.TesterID {
		view.LeaveOutcome = new(a.getLeaveOutcome(now))
		view.AccessNotes = database.NullIfZero(a.AppAccessNotes)
		if a.hasTestedFor(TestDuration, now) && !a.hasTestedFor(commitmentDuration, now) {
			view.ExtraDaysEndAt = new(a.JoinedAt.Add(commitmentDuration))
		}
	}
	return view
}

// listDayStates covers the tester's first TestDayCount calendar days, and after those the last.
func (a *Assignment) listDayStates(now time.Time) []DayState {
	states := slices.Repeat([]DayState{DayStateFuture}, TestDayCount)
	if a.JoinedAt == nil {
		return states
	}
	lastDay := a.getLastDay(now)
	if !a.IsOpen() && !a.isDayCounted(lastDay) {
		// The day on which it ended was cut short, so it is neither missed nor due.
		lastDay = addDays(lastDay, -1)
	}
	firstDay := getLaterTime(getCalendarDay(*a.JoinedAt, a.location), addDays(lastDay, 1-TestDayCount))
	for index := range states {
		switch day := addDays(firstDay, index); {
		case a.isDayCounted(day):
			states[index] = DayStateCounted
		case day.Equal(lastDay) && a.IsOpen():
			states[index] = DayStateToday
		case day.After(lastDay):
			states[index] = DayStateFuture
		case a.isDayPaused(day):
			states[index] = DayStatePaused
		default:
			states[index] = DayStateMissed
		}
	}
	return states
}
