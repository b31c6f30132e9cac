package exchange

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
)

// Every transaction locks members, then apps, then assignments, each in id
// order, so that transactions wait for each other instead of deadlocking.

// LockSet names the rows to lock.
type LockSet struct {
	MemberIDs []uuid.UUID
	AppIDs    []uuid.UUID
}

// Locked holds the current values of locked rows, by id. An unknown id has no entry.
type Locked struct {
	Members map[uuid.UUID]db.Member
	Apps    map[uuid.UUID]db.App
}

// Lock locks members and then apps until tx ends. Assignments are locked with
// LockAssignment or LockAssignments.
func Lock(ctx context.Context, tx *database.Tx, set LockSet) (Locked, error) {
	locked := Locked{Members: map[uuid.UUID]db.Member{}, Apps: map[uuid.UUID]db.App{}}
	members, err := tx.LockMembers(ctx, set.MemberIDs)
	if err != nil {
		return locked, fmt.Errorf("lock members: %w", err)
	}
	for _, member := range members {
		locked.Members[member.ID] = member
	}
	apps, err := tx.LockApps(ctx, set.AppIDs)
	if err != nil {
		return locked, fmt.Errorf("lock apps: %w", err)
	}
	for _, app := range apps {
		locked.Apps[app.ID] = app
	}
	return locked, nil
}

// LockMember locks one member. It returns NotFound if id is unknown.
func LockMember(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.Member, error) {
	members, err := tx.LockMembers(ctx, []uuid.UUID{id})
	if err != nil {
		return db.Member{}, fmt.Errorf("lock member: %w", err)
	}
	if len(members) == 0 {
		return db.Member{}, apperror.NotFound()
	}
	return members[0], nil
}

// LockCaller is LockMember for the member behind a request. It returns an
// unauthenticated error if their deletion committed after authentication.
func LockCaller(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.Member, error) {
	member, err := LockMember(ctx, tx, id)
	if err == nil && member.Status == db.MemberStatusDeleted {
		return db.Member{}, apperror.Unauthenticated()
	}
	return member, err
}

// LockMemberWithPartners is LockMember for a change that affects both the
// member's tests and the testers of their apps. It takes all those locks at
// once, because taking them step by step breaks the order.
func LockMemberWithPartners(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.Member, error) {
	set, err := tx.GetPartnerLockSet(ctx, id)
	if err != nil {
		return db.Member{}, fmt.Errorf("list the partners of member %s: %w", id, err)
	}
	locked, err := Lock(ctx, tx, LockSet{MemberIDs: set.MemberIds, AppIDs: set.AppIds})
	if err != nil {
		return db.Member{}, err
	}
	member, isFound := locked.Members[id]
	if !isFound {
		return db.Member{}, apperror.NotFound()
	}
	return member, nil
}

// LockAssignments locks the testers, the apps and then the assignments with the
// given ids, and loads the assignments. Unknown ids are skipped.
func LockAssignments(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]*Assignment, error) {
	if err := tx.Deferred.LockAssignments(ctx, ids); err != nil {
		return nil, fmt.Errorf("lock assignments: %w", err)
	}
	return loadAssignments(ctx, tx.Queries, ids)
}

// LockAssignment is LockAssignments for one id. It returns NotFound if id is unknown.
func LockAssignment(ctx context.Context, tx *database.Tx, id uuid.UUID) (*Assignment, error) {
	if err := tx.Deferred.LockAssignments(ctx, []uuid.UUID{id}); err != nil {
		return nil, fmt.Errorf("lock assignment %s: %w", id, err)
	}
	return loadAssignment(ctx, tx.Queries, id)
}

// LockAppWithTesters locks an app for a change that ends its assignments and
// proposals. Like LockMemberWithPartners, it takes all member and app locks of
// that change at once. It returns NotFound if appID is unknown.
func LockAppWithTesters(ctx context.Context, tx *database.Tx, appID uuid.UUID) (db.App, error) {
	set, err := tx.GetAppLockSet(ctx, appID)
	if err != nil {
		return db.App{}, fmt.Errorf("list the testers and partners of app %s: %w", appID, err)
	}
	locked, err := Lock(ctx, tx, LockSet{MemberIDs: set.MemberIds, AppIDs: set.AppIds})
	if err != nil {
		return db.App{}, err
	}
	app, isFound := locked.Apps[appID]
	if !isFound {
		return db.App{}, apperror.NotFound()
	}
	return app, nil
}

// LockOwnAssignment is LockAssignment that also returns NotFound for another tester's assignment.
func LockOwnAssignment(ctx context.Context, tx *database.Tx, testerID, id uuid.UUID) (*Assignment, error) {
	assignment, err := LockAssignment(ctx, tx, id)
	if err == nil && assignment.TesterID != testerID {
		return nil, apperror.NotFound()
	}
	return assignment, err
}

// updateAssignments locks the assignments with the given ids and calls update
// for each. It stops at the first error.
func updateAssignments(ctx context.Context, tx *database.Tx, ids []uuid.UUID, update func(*Assignment) error) error {
	assignments, err := LockAssignments(ctx, tx, ids)
	if err != nil {
		return err
	}
	return updateEach(assignments, update)
}

// updateOpenAppAssignments calls update for each open assignment of an app that
// the caller has locked. It locks no testers, so update must not change them.
func updateOpenAppAssignments(ctx context.Context, tx *database.Tx, appID uuid.UUID, update func(*Assignment) error) error {
	ids, err := tx.LockOpenAppAssignments(ctx, appID)
	if err != nil {
		return fmt.Errorf("lock the assignments of app %s: %w", appID, err)
	}
	assignments, err := loadAssignments(ctx, tx.Queries, ids)
	if err != nil {
		return err
	}
	return updateEach(assignments, update)
}

func updateEach(assignments []*Assignment, update func(*Assignment) error) error {
	for _, assignment := range assignments {
		if err := update(assignment); err != nil {
			return err
		}
	}
	return nil
}

// LockOwnApp locks the owner and the app. Another member's app is NotFound.
func LockOwnApp(ctx context.Context, tx *database.Tx, ownerID, appID uuid.UUID) (db.App, error) {
	locked, err := Lock(ctx, tx, LockSet{MemberIDs: []uuid.UUID{ownerID}, AppIDs: []uuid.UUID{appID}})
	if err == nil && locked.Apps[appID].OwnerID != ownerID {
		return db.App{}, apperror.NotFound()
	}
	return locked.Apps[appID], err
}
