//go:build faults

package faults

import (
	"net/http"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/databasetest"
	"dozen/server/internal/notification"
)

func TestEventOfOneInstanceReachesAWebSocketOfAnother(t *testing.T) {
	t.Parallel()
	fixtures := newFixtures(t)
	developers := fixtures.SignUpDevelopers(t, 2)
	proposer, recipient := developers[0], developers[1]
	live := startInstance(t, fixtures).connectLive(t, recipient.Member)
	startInstance(t, fixtures)

	proposer.ProposeHandshake(t, proposer.App.ID, recipient.App.ID)

	live.WaitForTopic(t, notification.TopicHandshakes)
}

func TestTwoInstancesApplyEachDeadlineOnce(t *testing.T) {
	t.Parallel()
	const testerCount, inactiveDuration = 10, 4 * apitest.Day
	fixtures := newFixtures(t)
	fixtures.JumpClock(-inactiveDuration)
	fixtures.CreateAppWithActiveTesters(t, testerCount)
	releaseLock := holdLock(t, fixtures, "SELECT pg_advisory_xact_lock(hashtext('dozen.process_deadlines'))")
	firstJobID, secondJobID := enqueueDeadlineJob(t, fixtures), enqueueDeadlineJob(t, fixtures)
	startInstance(t, fixtures)
	startInstance(t, fixtures)
	// An instance runs one such job at a time, so both instances are now in ProcessDeadlines.
	waitForBlockedStatements(t, fixtures, 2)

	releaseLock()

	waitForJob(t, fixtures, firstJobID)
	waitForJob(t, fixtures, secondJobID)
	apitest.ExpectEqual(t, "flag count", testerCount, apitest.QueryValue[int](t, fixtures, "SELECT count(*) FROM flags"))
	apitest.ExpectEqual(t, "notification count", testerCount, apitest.QueryValue[int](t, fixtures,
		"SELECT count(*) FROM notifications WHERE type = $1", notification.TypeTesterFlagged))
}

func TestInstancesThatMigrateConcurrentlyAllServe(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.NewUnmigratedURL(t)

	instances := []*instance{launchInstance(t, databaseURL), launchInstance(t, databaseURL), launchInstance(t, databaseURL)}

	for _, instance := range instances {
		// Refusing the code reads and writes the migrated tables.
		const body = `{"email":"mara@example.com","code":"000000"}`
		response := apitest.SendOverTCP(t, http.MethodPost, instance.getURL(t)+"/auth/email/verify", body, nil)
		apitest.ExpectEqual(t, "status", http.StatusBadRequest, response.Status)
	}
}
