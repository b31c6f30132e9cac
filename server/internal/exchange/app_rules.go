package exchange

import (
	"time"

	"dozen/server/internal/database/db"
)

// Google's closed-testing rule.
const (
	RequiredTesterCount = 12
	TestDayCount        = 14
	TestDuration        = TestDayCount * dayDuration
)

// Limits of apps and members.
const (
	// TargetTesterCount exceeds RequiredTesterCount so that one dropout does not restart the test.
	TargetTesterCount = 16
	// AppCapacity limits an app's open non-external assignments plus pending proposals.
	AppCapacity        = 20
	MaxLiveApps        = 5
	MaxOpenAssignments = 30
)

const (
	dayDuration = 24 * time.Hour
	// recentlySeenWindow is how long after lastActiveAt a member still counts as present.
	recentlySeenWindow = 7 * dayDuration
)

// Conflict codes of an app's status.
const (
	CodeAppNotLive  = "app_not_live"
	CodeAppArchived = "app_archived"
)

// IsLive reports whether app is recruiting or testing.
func IsLive(app db.App) bool {
	return app.Status == db.AppStatusRecruiting || app.Status == db.AppStatusTesting
}

// GetDayNumber returns the day of a test that began at startAt, from 1 to
// TestDayCount, or 0 if startAt is nil. It applies to apps and to assignments.
func GetDayNumber(startAt *time.Time, now time.Time) int {
	if startAt == nil {
		return 0
	}
	return min(max(int(now.Sub(*startAt)/dayDuration), 0)+1, TestDayCount)
}

// GetOptInURL returns Google's opt-in page for the closed test of packageID.
func GetOptInURL(packageID string) string {
	return "https://play.google.com/apps/testing/" + packageID
}

// GetStoreURL returns the Play listing of packageID.
func GetStoreURL(packageID string) string {
	return "https://play.google.com/store/apps/details?id=" + packageID
}
