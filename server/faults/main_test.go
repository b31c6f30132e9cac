//go:build faults

// Package faults tests the production binary while its process, its database and
// its external systems fail. Run it with "npm run test:faults". It needs
// PostgreSQL's server programs, and uses no running PostgreSQL.
package faults

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"
)

const (
	// waitTimeout only ends a failing test.
	waitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
)

var (
	// serverBinary is the path of the production binary.
	serverBinary string
	// cluster holds the database of every test, so a test that stops it must not be parallel.
	cluster *postgresCluster
)

func TestMain(m *testing.M) {
	exitCode, err := runTests(context.Background(), m)
	if err != nil {
		fmt.Fprintln(os.Stderr, "faults:", err)
		exitCode = 1
	}
	os.Exit(exitCode)
}

func runTests(ctx context.Context, m *testing.M) (exitCode int, err error) {
	outputDirectory, err := os.MkdirTemp("", "dozen-binary-")
	if err != nil {
		return 0, err
	}
	defer os.RemoveAll(outputDirectory)
	serverBinary = filepath.Join(outputDirectory, "dozen")
	if err := runCommand(exec.CommandContext(ctx, "go", "build", "-o", serverBinary, "dozen/server/cmd/dozen")); err != nil {
		return 0, err
	}

	if cluster, err = createCluster(ctx); err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, cluster.remove(ctx)) }()
	if err := errors.Join(cluster.start(ctx), os.Setenv("TEST_DATABASE_URL", cluster.getURL())); err != nil {
		return 0, err
	}
	return m.Run(), nil
}

// runCommand returns an error that holds the command's output.
func runCommand(command *exec.Cmd) error {
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("%s: %w\n%s", command, err, output)
	}
	return nil
}

// waitUntil polls isMet, and stops the test after waitTimeout.
func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	timeout := time.After(waitTimeout)
	for !isMet() {
		select {
		case <-timeout:
			t.Fatalf("waited %v until %s", waitTimeout, description)
		case <-time.After(pollInterval):
		}
	}
}
