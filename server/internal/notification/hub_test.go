package notification_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"

	"dozen/server/internal/notification"
)

func dispatchEvent(t *testing.T, hub *notification.Hub, topic notification.Topic, memberID uuid.UUID) {
	t.Helper()
	event := &pgconn.Notification{Payload: string(topic) + ":" + memberID.String()}
	if err := hub.HandleNotification(t.Context(), event, nil); err != nil {
		t.Fatal(err)
	}
}

func expectTopics(t *testing.T, subscription *notification.Subscription, expected ...notification.Topic) {
	t.Helper()
	if actual := subscription.TakeTopics(); !slices.Equal(expected, actual) {
		t.Fatalf("expected topics %v, actual %v", expected, actual)
	}
}

func TestSlowSubscriberReceivesMergedTopicsWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	const eventCount = 10_000
	hub, memberID := notification.NewHub(nil), uuid.New()
	slow, fast := hub.Subscribe(memberID), hub.Subscribe(memberID)

	for range eventCount {
		dispatchEvent(t, hub, notification.TopicApps, memberID)
		expectTopics(t, fast, notification.TopicApps)
	}
	dispatchEvent(t, hub, notification.TopicOffers, memberID)

	expectTopics(t, slow, notification.TopicApps, notification.TopicOffers)
}

func TestFirstResyncWaitsUntilTheHubListens(t *testing.T) {
	t.Parallel()
	hub := notification.NewHub(nil)
	subscription := hub.Subscribe(uuid.New())
	expectTopics(t, subscription)

	if err := hub.HandleBacklog(t.Context(), "", nil); err != nil {
		t.Fatal(err)
	}

	expectTopics(t, subscription, notification.TopicResync)
}

func TestUnsubscribeEndsOnlyThatSubscription(t *testing.T) {
	t.Parallel()
	hub, memberID := notification.NewHub(nil), uuid.New()
	ended, remaining := hub.Subscribe(memberID), hub.Subscribe(memberID)

	hub.Unsubscribe(ended)
	dispatchEvent(t, hub, notification.TopicApps, memberID)

	expectTopics(t, ended)
	expectTopics(t, remaining, notification.TopicApps)
}
