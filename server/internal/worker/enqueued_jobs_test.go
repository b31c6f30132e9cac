package worker_test

import (
	"errors"
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/riverqueue/river"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/jobargs"
	"dozen/server/internal/playstore/playstoretest"
	"dozen/server/internal/worker"
)

// enqueuedJobTimeout only ends a failing test.
const enqueuedJobTimeout = time.Minute

// workEnqueuedJob starts the workers without the periodic jobs, and returns the outcome of the first attempt.
func workEnqueuedJob(t *testing.T, server *apitest.Server) river.EventKind {
	t.Helper()
	client, err := worker.NewClient(server.Pool,
		worker.Services{Credit: server.Services.Credit, Images: server.Services.Images.Store()},
		worker.Options{Logger: slog.New(slog.DiscardHandler), Metrics: prometheus.NewRegistry(), ShutdownTimeout: enqueuedJobTimeout})
	if err != nil {
		t.Fatal(err)
	}
	client.PeriodicJobs().Clear()
	events, unsubscribe := client.Subscribe(river.EventKindJobCompleted, river.EventKindJobFailed, river.EventKindJobSnoozed)
	defer unsubscribe()
	if err := client.Start(t.Context()); err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { <-client.Stopped() })

	select {
	case event := <-events:
		return event.Kind
	case <-time.After(enqueuedJobTimeout):
		t.Fatal("no job was worked")
		return ""
	}
}

func submitFakeReceipt(t *testing.T, member *apitest.Member, outcome playstoretest.Outcome) {
	t.Helper()
	receipt := playstoretest.FormatReceipt(outcome, "credits_10", member.GetCreditCatalog(t).AccountID, "1")
	member.VerifyPurchase(t, receipt).ExpectSuccess(t)
}

func TestDeleteImagesJobDeletesStoredKeysAndIgnoresMissingOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	store := server.Services.Images.Store()
	storedKey, missingKey := "icon-"+strings.Repeat("a", 26)+".png", "icon-"+strings.Repeat("b", 26)+".png"
	if err := store.Put(t.Context(), storedKey, []byte("image bytes")); err != nil {
		t.Fatal(err)
	}
	server.RunTransaction(t, func(tx *database.Tx) error {
		return jobargs.EnqueueDeleteImages(t.Context(), tx.Pgx, missingKey, storedKey)
	})

	apitest.ExpectEqual(t, "outcome", river.EventKindJobCompleted, workEnqueuedJob(t, server))

	if _, err := store.Get(t.Context(), storedKey); !errors.Is(err, imagestore.ErrNotFound) {
		t.Errorf("expected ErrNotFound, actual %v", err)
	}
}

func TestRetryPurchaseJobCreditsACompletedPurchase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	submitFakeReceipt(t, member, playstoretest.OutcomeUnreachable)
	server.PlayStore.CompletePurchases()

	apitest.ExpectEqual(t, "outcome", river.EventKindJobCompleted, workEnqueuedJob(t, server))

	apitest.ExpectEqual(t, "balance", 10, member.GetProfile(t).Credits)
}

func TestRetryPurchaseJobIsRescheduledWhileThePurchaseIsUnsettled(t *testing.T) {
	t.Parallel()
	testCases := map[playstoretest.Outcome]river.EventKind{
		playstoretest.OutcomePending:     river.EventKindJobSnoozed,
		playstoretest.OutcomeUnreachable: river.EventKindJobFailed,
	}
	for outcome, expected := range testCases {
		t.Run(string(outcome), func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			submitFakeReceipt(t, server.SignUp(t, "Mara"), outcome)

			apitest.ExpectEqual(t, "outcome", expected, workEnqueuedJob(t, server))
		})
	}
}
