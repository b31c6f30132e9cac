package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
)

func TestBatchRefusesTheProposalAfterTheOneThatFillsTheOwnApp(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)
	mara, ines := scenario.proposer, scenario.server.SignUpDeveloper(t, "Ines", "Fern")
	addPendingTesters(t, scenario.server, mara.App.ID, db.AssignmentOriginReplacement, 19)
	batch := contract.HandshakeBatch{FromAppID: mara.App.ID, ToAppIds: []uuid.UUID{scenario.recipient.App.ID, ines.App.ID}}

	items := apitest.Decode[contract.HandshakeBatchResult](t, mara.Post(t, "/handshakes/batch", batch)).Items

	apitest.ExpectEqual(t, "refusalCodes", []*string{nil, new("own_app_at_capacity")}, []*string{items[0].RefusalCode, items[1].RefusalCode})
}

func TestBatchFromAnotherMembersAppIsNotFound(t *testing.T) {
	t.Parallel()
	scenario := newHandshakeScenario(t)
	ines := scenario.server.SignUpDeveloper(t, "Ines", "Fern")
	batch := contract.HandshakeBatch{FromAppID: ines.App.ID, ToAppIds: []uuid.UUID{scenario.recipient.App.ID}}

	scenario.proposer.Post(t, "/handshakes/batch", batch).ExpectProblem(t, http.StatusNotFound, "not_found")
}
