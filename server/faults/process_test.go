//go:build faults

package faults

import (
	"net/http"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func TestKillingTheServerLosesAndDoublesNoWrite(t *testing.T) {
	t.Parallel()
	fixtures := newFixtures(t)
	writers := createWriters(t, fixtures)

	interruptWrites(t, fixtures, writers, startInstance(t, fixtures).kill)

	startInstance(t, fixtures)
	for _, writer := range writers {
		writer.expectFailureStatus(t, http.StatusBadGateway)
		writer.expectNoWriteLost(t, fixtures)
		writer.expectNoWriteDoubled(t, fixtures)
	}
}

func TestSIGTERMCompletesARunningWriteAndExitsWithSuccess(t *testing.T) {
	t.Parallel()
	fixtures := newFixtures(t)
	member := fixtures.SignUp(t, "Mara")
	server := startInstance(t, fixtures)
	releaseLock := holdLock(t, fixtures, "SELECT FROM members WHERE id = $1 FOR UPDATE", member.ID)
	response, exitErr := make(chan *apitest.Response, 1), make(chan error, 1)
	go func() { response <- member.Patch(t, "/me", contract.MemberUpdate{DisplayName: new("Mara K")}) }()
	waitForBlockedStatements(t, fixtures, 1)

	go func() { exitErr <- server.Stop() }()
	server.WaitForOutput(t, `"msg":"(shutting down)"`)
	releaseLock()

	apitest.ExpectEqual(t, "displayName", "Mara K", apitest.Decode[contract.Member](t, <-response).DisplayName)
	if err := <-exitErr; err != nil {
		t.Errorf("expected exit status 0, actual %v", err)
	}
}

func TestSIGTERMExitsWithSuccessWhileAWebSocketIsOpen(t *testing.T) {
	t.Parallel()
	fixtures := newFixtures(t)
	member := fixtures.SignUp(t, "Mara")
	server := startInstance(t, fixtures)
	server.connectLive(t, member)

	if err := server.Stop(); err != nil {
		t.Errorf("expected exit status 0, actual %v", err)
	}
}
