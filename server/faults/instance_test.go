//go:build faults

package faults

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httputil"
	"net/url"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/clock"
)

// responseTimeout is twice the app's request timeout, which allows for a busy machine.
const responseTimeout = 30 * time.Second

// newFixtures returns an in-process server, with its clock at the current time,
// that prepares a database. After routeRequests its clients talk to an instance.
func newFixtures(t *testing.T, options ...apitest.Option) *apitest.Server {
	t.Helper()
	fixtures := apitest.NewServer(t, options...)
	fixtures.JumpClock(clock.System{}.Now().Sub(fixtures.Now()))
	return fixtures
}

// instance is a process of the production binary.
type instance struct {
	*apitest.Entry

	// kill sends SIGKILL. Entry.Stop sends SIGTERM.
	kill context.CancelFunc
}

// startInstance starts "dozen serve" on the database of fixtures, and routes their clients to it.
// settings are "NAME=value" strings that replace the defaults.
func startInstance(t *testing.T, fixtures *apitest.Server, settings ...string) *instance {
	t.Helper()
	started := launchInstance(t, fixtures.Pool.Config().ConnString(), settings...)
	routeRequests(t, fixtures, started)
	return started
}

// launchInstance does not wait for the process to listen.
func launchInstance(t *testing.T, databaseURL string, settings ...string) *instance {
	t.Helper()
	killCtx, kill := context.WithCancel(context.WithoutCancel(t.Context()))
	t.Cleanup(kill)
	command := exec.CommandContext(killCtx, serverBinary, "serve")
	command.Env = append(apitest.BuildEnvironment(t, databaseURL), settings...)
	entry := apitest.StartEntry(t, func(stopCtx context.Context, output io.Writer) error {
		command.Stdout, command.Stderr = output, output
		if err := command.Start(); err != nil {
			return err
		}
		context.AfterFunc(stopCtx, func() { _ = command.Process.Signal(syscall.SIGTERM) })
		if err := command.Wait(); killCtx.Err() == nil {
			return err
		}
		return nil
	})
	return &instance{Entry: entry, kill: kill}
}

// getURL waits until the instance listens.
func (i *instance) getURL(t *testing.T) string {
	t.Helper()
	return "http://" + i.WaitForOutput(t, `"endpoint":"api","address":"([^"]+)"`)
}

func (i *instance) connectLive(t *testing.T, member *apitest.Member) *apitest.LiveClient {
	t.Helper()
	return apitest.NewLiveServer(i.getURL(t)).Connect(t, member)
}

// routeRequests puts a reverse proxy between the clients of fixtures and target.
// Like a load balancer, it answers 502 when the connection fails or responseTimeout passes.
func routeRequests(t *testing.T, fixtures *apitest.Server, target *instance) {
	t.Helper()
	targetURL, err := url.Parse(target.getURL(t))
	if err != nil {
		t.Fatal(err)
	}
	proxy := httputil.NewSingleHostReverseProxy(targetURL)
	proxy.Transport = &http.Transport{DisableKeepAlives: true, ResponseHeaderTimeout: responseTimeout}
	proxy.ErrorHandler = func(w http.ResponseWriter, _ *http.Request, _ error) {
		w.Header().Set("Content-Type", "application/problem+json")
		w.WriteHeader(http.StatusBadGateway)
		fmt.Fprint(w, `{"status":502,"title":"Bad Gateway","code":"bad_gateway"}`)
	}
	fixtures.Handler = proxy
}

// enqueueDeadlineJob adds the job that instances otherwise schedule once a minute, and returns
// its id. Its retries take the place of the following minutes' jobs.
func enqueueDeadlineJob(t *testing.T, fixtures *apitest.Server) int64 {
	t.Helper()
	return apitest.QueryValue[int64](t, fixtures, `INSERT INTO river_job (kind, queue, args, max_attempts)
		VALUES ('process_deadlines', 'deadlines', '{}', 10) RETURNING id`)
}

func waitForJob(t *testing.T, fixtures *apitest.Server, jobID int64) {
	t.Helper()
	waitUntil(t, fmt.Sprintf("job %d is completed", jobID), func() bool {
		return apitest.QueryValue[bool](t, fixtures, "SELECT state = 'completed' FROM river_job WHERE id = $1", jobID)
	})
}

// holdLock runs statement in a transaction that stays open until release is called.
func holdLock(t *testing.T, fixtures *apitest.Server, statement string, arguments ...any) (release func()) {
	t.Helper()
	transaction, err := fixtures.Pool.Begin(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	release = func() { _ = transaction.Rollback(context.WithoutCancel(t.Context())) }
	t.Cleanup(release)
	if _, err := transaction.Exec(t.Context(), statement, arguments...); err != nil {
		t.Fatal(err)
	}
	return release
}

func waitForBlockedStatements(t *testing.T, fixtures *apitest.Server, expectedCount int) {
	t.Helper()
	waitUntil(t, fmt.Sprintf("%d statements wait for a lock", expectedCount), func() bool {
		return expectedCount <= apitest.QueryValue[int](t, fixtures,
			"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
	})
}
