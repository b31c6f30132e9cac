//go:build faults

package faults

import (
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi"
)

const (
	writerCount = 6
	// maxWriteCount lets a writer send every write twice within the write limit.
	maxWriteCount = httpapi.WriteBurst / 2
	// writeCountBeforeFault is the number of writes, of all writers, that are acknowledged before the fault.
	writeCountBeforeFault = 60
	boostCost             = 10
	initialBalance        = maxWriteCount * boostCost
)

// write is a request with a client-generated id, which the app resends until it is acknowledged.
type write struct {
	path           string
	body           any
	isAcknowledged bool
}

// writer is a member who alternates between Sessions and boosts. Both change the ledger and other tables.
type writer struct {
	*apitest.Developer

	assignmentID uuid.UUID
	writes       map[uuid.UUID]*write
	boostCount   int
	// failure is the first response that was not a success.
	failure *apitest.Response
}

func createWriters(t *testing.T, fixtures *apitest.Server) []*writer {
	t.Helper()
	testedApp := fixtures.SignUpDeveloper(t, "Olivia", "Tide").App
	var writers []*writer
	for _, developer := range fixtures.SignUpDevelopers(t, writerCount) {
		fixtures.GrantCredits(t, developer.Member, initialBalance)
		assignmentID := fixtures.CreateAssignment(t, developer.Member, testedApp.ID, db.AssignmentOriginHandshake)
		developer.OptIn(t, assignmentID)
		writers = append(writers, &writer{Developer: developer, assignmentID: assignmentID, writes: map[uuid.UUID]*write{}})
	}
	return writers
}

// interruptWrites calls injectFault while all writers send, and returns when each has stopped.
func interruptWrites(t *testing.T, fixtures *apitest.Server, writers []*writer, injectFault func()) {
	t.Helper()
	var acknowledgedCount atomic.Int64
	var group sync.WaitGroup
	defer group.Wait()
	for _, writer := range writers {
		group.Go(func() {
			for len(writer.writes) < maxWriteCount && writer.sendNextWrite(t, fixtures) {
				acknowledgedCount.Add(1)
			}
		})
	}
	waitUntil(t, "writes are acknowledged", func() bool { return acknowledgedCount.Load() >= writeCountBeforeFault })
	injectFault()
}

// sendNextWrite reports whether the write was acknowledged.
func (w *writer) sendNextWrite(t *testing.T, fixtures *apitest.Server) bool {
	t.Helper()
	session := apitest.NewSessionReport(w.assignmentID, fixtures.Now())
	next := &write{path: "/sessions", body: session}
	if len(w.writes)%2 == 1 {
		next = &write{path: apitest.GetAppPath(w.App.ID) + "/boosts", body: map[string]uuid.UUID{"id": session.ID}}
		w.boostCount++
	}
	w.writes[session.ID] = next
	response := w.Post(t, next.path, next.body)
	if next.isAcknowledged = response.IsSuccess(); !next.isAcknowledged {
		w.failure = response
	}
	return next.isAcknowledged
}

func (w *writer) listStoredIDs(t *testing.T, fixtures *apitest.Server) []uuid.UUID {
	t.Helper()
	return apitest.QueryValue[[]uuid.UUID](t, fixtures,
		"SELECT array(SELECT id FROM sessions WHERE tester_id = $1 UNION ALL SELECT id FROM boosts WHERE member_id = $1)", w.ID)
}

// expectFailureStatus checks how the writer's first failed write was answered.
func (w *writer) expectFailureStatus(t *testing.T, expected int) {
	t.Helper()
	if w.failure != nil && w.failure.Status != expected {
		t.Errorf("expected status %d, but %v", expected, w.failure)
	}
}

func (w *writer) expectNoWriteLost(t *testing.T, fixtures *apitest.Server) {
	t.Helper()
	storedIDs := w.listStoredIDs(t, fixtures)
	for id, write := range w.writes {
		if write.isAcknowledged && !slices.Contains(storedIDs, id) {
			t.Errorf("acknowledged write %s to %s is lost", id, write.path)
		}
	}
}

// expectNoWriteDoubled resends every write, acknowledged or not, and checks that each has applied once.
func (w *writer) expectNoWriteDoubled(t *testing.T, fixtures *apitest.Server) {
	t.Helper()
	for _, write := range w.writes {
		retryWhileUnavailable(t, func() *apitest.Response { return w.Post(t, write.path, write.body) })
	}
	apitest.ExpectEqual(t, "stored write count", len(w.writes), len(w.listStoredIDs(t, fixtures)))

	// All Sessions have the same day, so one of them earns a credit.
	expectedBalance := initialBalance + 1 - w.boostCount*boostCost
	apitest.ExpectEqual(t, "balance", expectedBalance,
		apitest.QueryValue[int](t, fixtures, "SELECT credits FROM members WHERE id = $1", w.ID))
	apitest.ExpectEqual(t, "sum of the ledger", expectedBalance,
		apitest.QueryValue[int](t, fixtures, "SELECT sum(delta) FROM credit_transactions WHERE member_id = $1", w.ID))
}

// retryWhileUnavailable resends a request after a 503, as the app's queue does, and expects success.
// After a restart of PostgreSQL, each broken connection in the pool can cause one 503.
func retryWhileUnavailable(t *testing.T, send func() *apitest.Response) {
	t.Helper()
	var response *apitest.Response
	waitUntil(t, "the response is not 503", func() bool {
		response = send()
		return response.Status != http.StatusServiceUnavailable
	})
	response.ExpectSuccess(t)
}
