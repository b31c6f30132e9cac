package apitest_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/databasetest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/logging"
	"dozen/server/internal/wiring"
)

func withLogOutput(output *bytes.Buffer) apitest.Option {
	return func(dependencies *wiring.Dependencies) {
		dependencies.Logger = logging.NewLogger(output, slog.LevelInfo)
	}
}

// setDatabaseReachable makes the test's own database accept or refuse connections.
func setDatabaseReachable(t *testing.T, server *apitest.Server, isReachable bool) {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databasetest.GetServerURL())
	if err != nil {
		t.Fatal(err)
	}
	defer connection.Close(context.WithoutCancel(t.Context()))
	name := pgx.Identifier{server.Pool.Config().ConnConfig.Database}.Sanitize()
	if _, err := connection.Exec(t.Context(), fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", name, isReachable)); err != nil {
		t.Fatal(err)
	}
	server.Pool.Reset()
}

func TestDatabaseOutageReturns503UntilRecovery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	setDatabaseReachable(t, server, false)
	member.Get(t, "/me").ExpectProblem(t, http.StatusServiceUnavailable, "service_unavailable")

	setDatabaseReachable(t, server, true)
	member.Get(t, "/me").ExpectSuccess(t)
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.Anonymous()
	client.Get(t, "/readyz").ExpectSuccess(t)

	setDatabaseReachable(t, server, false)

	client.Get(t, "/readyz").ExpectProblem(t, http.StatusServiceUnavailable, "service_unavailable")
	client.Get(t, "/healthz").ExpectSuccess(t)
}

func TestRequestLogNamesRouteStatusAndRequestID(t *testing.T) {
	t.Parallel()
	type logRecord struct {
		RequestID string `json:"request_id"`
		Route     string `json:"route"`
		Status    int    `json:"status"`
	}
	var output bytes.Buffer
	server := apitest.NewServer(t, withLogOutput(&output))

	response := server.Anonymous().Get(t, "/apps/42")

	var actual logRecord
	if err := json.Unmarshal(output.Bytes(), &actual); err != nil {
		t.Fatal(err)
	}
	expected := logRecord{RequestID: response.Header.Get("X-Request-Id"), Route: "GET /apps/{id}", Status: http.StatusUnauthorized}
	apitest.ExpectEqual(t, "log record", expected, actual)
}

func TestRequestLogHoldsNoTokenAddressOrQuery(t *testing.T) {
	t.Parallel()
	var output bytes.Buffer
	server := apitest.NewServer(t, withLogOutput(&output))
	member := server.SignUp(t, "Mara")

	member.Get(t, "/me?query=private-term").ExpectSuccess(t)
	server.Outbox.SetFailure(errors.New("550 <" + member.Email + ">: mailbox is full"))
	member.Post(t, "/auth/email/request", contract.EmailCodeRequest{Email: member.Email})

	apitest.ExpectEqual(t, "logs the cause", true, strings.Contains(output.String(), "mailbox is full"))
	for _, secret := range []string{member.Token, member.Email, "private-term", "2001:db8"} {
		apitest.ExpectEqual(t, "logs "+secret, false, strings.Contains(output.String(), secret))
	}
}
