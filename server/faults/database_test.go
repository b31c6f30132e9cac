//go:build faults

package faults

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/apperror"
	"dozen/server/internal/notification"
)

// The tests of this file stop the shared cluster, so none is parallel.

// stopCluster returns a function that starts the cluster again. The test's cleanup also calls it.
func stopCluster(t *testing.T, fixtures *apitest.Server, mode string) (restart func()) {
	t.Helper()
	if err := cluster.stop(t.Context(), mode); err != nil {
		t.Fatal(err)
	}
	restart = sync.OnceFunc(func() {
		if err := cluster.start(context.WithoutCancel(t.Context())); err != nil {
			t.Fatal(err)
		}
		fixtures.Pool.Reset()
	})
	t.Cleanup(restart)
	return restart
}

func TestRestartingPostgreSQLLosesAndDoublesNoWrite(t *testing.T) {
	for _, mode := range []string{"fast", "immediate"} {
		t.Run(mode+" shutdown", func(t *testing.T) {
			fixtures := newFixtures(t)
			writers := createWriters(t, fixtures)
			startInstance(t, fixtures)

			var restart func()
			interruptWrites(t, fixtures, writers, func() { restart = stopCluster(t, fixtures, mode) })
			restart()

			for _, writer := range writers {
				writer.expectFailureStatus(t, http.StatusServiceUnavailable)
				writer.expectNoWriteLost(t, fixtures)
				writer.expectNoWriteDoubled(t, fixtures)
			}
		})
	}
}

func TestInstanceIsAliveButNotReadyUntilPostgreSQLReturns(t *testing.T) {
	fixtures := newFixtures(t)
	member := fixtures.SignUp(t, "Mara")
	startInstance(t, fixtures)
	member.GetProfile(t)

	restart := stopCluster(t, fixtures, "immediate")

	member.Get(t, "/me").ExpectProblem(t, http.StatusServiceUnavailable, apperror.CodeUnavailable)
	member.Get(t, "/readyz").ExpectProblem(t, http.StatusServiceUnavailable, apperror.CodeUnavailable)
	member.Get(t, "/healthz").ExpectSuccess(t)
	restart()
	retryWhileUnavailable(t, func() *apitest.Response { return member.Get(t, "/readyz") })
}

func TestLiveEventsResumeAfterPostgreSQLRestarts(t *testing.T) {
	fixtures := newFixtures(t)
	developers := fixtures.SignUpDevelopers(t, 2)
	proposer, recipient := developers[0], developers[1]
	live := startInstance(t, fixtures).connectLive(t, recipient.Member)

	restart := stopCluster(t, fixtures, "immediate")
	restart()

	live.WaitForTopic(t, notification.TopicResync)
	retryWhileUnavailable(t, func() *apitest.Response { return proposer.SendProposal(t, proposer.App.ID, recipient.App.ID) })
	live.WaitForTopic(t, notification.TopicHandshakes)
}

func TestJobsResumeAfterPostgreSQLRestarts(t *testing.T) {
	fixtures := newFixtures(t)
	startInstance(t, fixtures)
	waitForJob(t, fixtures, enqueueDeadlineJob(t, fixtures))

	restart := stopCluster(t, fixtures, "immediate")
	restart()

	waitForJob(t, fixtures, enqueueDeadlineJob(t, fixtures))
}
