package main

import (
	"context"
	"crypto/rand"
	"io"
	"net"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/databasetest"
	"dozen/server/internal/httpapi/contract"
)

// devServer is the dev entry on a free loopback port.
type devServer struct {
	*apitest.Entry

	url string
}

func startDevServer(t *testing.T, databaseURL string) devServer {
	t.Helper()
	environment := []string{
		"DATABASE_URL=" + databaseURL, "HTTP_ADDRESS=127.0.0.1:0", "IMAGE_DIRECTORY=" + t.TempDir(), "SEED_DATABASE=false",
	}
	entry := apitest.StartEntry(t, func(ctx context.Context, output io.Writer) error {
		return runServer(ctx, environment, output)
	})
	return devServer{Entry: entry, url: entry.WaitForOutput(t, `Dozen dev server: (\S+)\n`)}
}

func (s devServer) get(t *testing.T, path string) *apitest.Response {
	t.Helper()
	return apitest.SendOverTCP(t, http.MethodGet, s.url+path, "", nil)
}

func (s devServer) post(t *testing.T, path string, body apitest.RawJSON) *apitest.Response {
	t.Helper()
	return apitest.SendOverTCP(t, http.MethodPost, s.url+path, body, nil)
}

// getMissingDatabaseURL names a database that does not exist, and drops it when the test ends.
func getMissingDatabaseURL(t *testing.T) string {
	t.Helper()
	databaseURL, err := url.Parse(databasetest.GetServerURL())
	if err != nil {
		t.Fatal(err)
	}
	name := "dozen_dev_test_" + strings.ToLower(rand.Text())
	t.Cleanup(func() {
		ctx := context.WithoutCancel(t.Context())
		connection, err := pgx.Connect(ctx, databasetest.GetServerURL())
		if err != nil {
			t.Fatal(err)
		}
		defer connection.Close(ctx)
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)"); err != nil {
			t.Error(err)
		}
	})
	databaseURL.Path = name
	return databaseURL.String()
}

func TestMissingDatabaseIsCreatedAndMigrated(t *testing.T) {
	server := startDevServer(t, getMissingDatabaseURL(t))

	server.post(t, "/dev/sign-in", `{"email":"sam@example.com"}`).ExpectSuccess(t)
}

func TestMissingPostgreSQLIsReportedInOneLine(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	defer listener.Close()
	// The listener never answers, so the connection attempt times out.
	address := listener.Addr().String()

	err = runServer(t.Context(), []string{"DATABASE_URL=postgres://" + address + "/dozen?sslmode=disable&connect_timeout=1"}, io.Discard)

	expected := "PostgreSQL is not reachable at " + address + ": start it, or set DATABASE_URL"
	if err == nil || err.Error() != expected {
		t.Errorf("error: expected %q, actual %v", expected, err)
	}
}

func TestEmailedCodeIsPrintedAndListed(t *testing.T) {
	server := startDevServer(t, databasetest.NewURL(t))
	server.post(t, "/auth/email/request", `{"email":"other@example.com"}`).ExpectSuccess(t)
	server.post(t, "/auth/email/request", `{"email":"sam@example.com"}`).ExpectSuccess(t)

	printedCode := server.WaitForOutput(t, `Email to sam@example.com: .*?(\d{6})`)
	emails := apitest.Decode[itemList[emailItem]](t, server.get(t, "/dev/emails?to=SAM@example.com")).Items

	if len(emails) != 1 || !strings.Contains(emails[0].Text, printedCode) {
		t.Errorf("expected one email with the code %s, actual %v", printedCode, emails)
	}
}

func TestTestLoginIsExemptFromSignInLimits(t *testing.T) {
	server := startDevServer(t, databasetest.NewURL(t))

	for range 10 {
		result := apitest.Decode[contract.SignInResult](t, server.post(t, "/dev/sign-in", `{"email":"sam@example.com"}`))
		header := http.Header{"Authorization": {"Bearer " + result.Token}}
		apitest.SendOverTCP(t, http.MethodGet, server.url+"/me", "", header).ExpectSuccess(t)
	}
}

func TestMembersAreListedAsTestLogins(t *testing.T) {
	server := startDevServer(t, databasetest.NewURL(t))
	server.post(t, "/dev/sign-in", `{"email":"sam@example.com"}`).ExpectSuccess(t)

	members := apitest.Decode[itemList[memberItem]](t, server.get(t, "/dev/members"))

	apitest.ExpectEqual(t, "members", []memberItem{{Email: "sam@example.com"}}, members.Items)
}

func TestClockAdvanceSurvivesRestart(t *testing.T) {
	databaseURL := databasetest.NewURL(t)
	server := startDevServer(t, databaseURL)
	timeBefore := apitest.Decode[clockReading](t, server.get(t, "/dev/clock")).Now
	server.post(t, "/dev/clock/advance", `{"seconds":9000}`).ExpectSuccess(t)
	if err := server.Stop(); err != nil {
		t.Fatal(err)
	}

	timeAfter := apitest.Decode[clockReading](t, startDevServer(t, databaseURL).get(t, "/dev/clock")).Now

	if advance := timeAfter.Sub(timeBefore); advance < 9000*time.Second {
		t.Errorf("advance: expected at least 9000s, actual %v", advance)
	}
}

func TestClockDoesNotMoveBackward(t *testing.T) {
	server := startDevServer(t, databasetest.NewURL(t))

	server.post(t, "/dev/clock/advance", `{"seconds":-1}`).ExpectFieldError(t, "seconds", "out_of_range")
}

func TestOnlyLoopbackOriginsAreAllowed(t *testing.T) {
	server := startDevServer(t, databasetest.NewURL(t))

	for origin, expected := range map[string]string{
		"http://localhost:8081":         "http://localhost:8081",
		"http://127.0.0.1:19006":        "http://127.0.0.1:19006",
		"https://localhost.example.com": "",
	} {
		header := http.Header{"Origin": {origin}, "Access-Control-Request-Method": {http.MethodPatch}}
		response := apitest.SendOverTCP(t, http.MethodOptions, server.url+"/me", "", header)
		apitest.ExpectEqual(t, "allowed origin", expected, response.Header.Get("Access-Control-Allow-Origin"))
	}
}
