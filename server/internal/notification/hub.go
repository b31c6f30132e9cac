package notification

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgxlisten"
)

const (
	// liveEventChannel is the channel of the SQL function publish_live_event.
	liveEventChannel     = "live_events"
	listenReconnectDelay = time.Second
)

// TopicAuthSessionDeleted is published by a trigger when one of a member's auth sessions is deleted.
// It is for the server, and is never sent to a client.
const TopicAuthSessionDeleted Topic = "auth_session_deleted"

// Hub receives the live events of all instances on one LISTEN connection, and passes each to
// the subscriptions of its member on this instance.
type Hub struct {
	pool    *pgxpool.Pool
	stopped chan struct{}

	mutex         sync.Mutex
	subscriptions map[uuid.UUID][]*Subscription
	// hasListened is true once the first LISTEN succeeded.
	hasListened bool
}

// NewHub returns a Hub that delivers nothing until Run is called.
func NewHub(pool *pgxpool.Pool) *Hub {
	return &Hub{pool: pool, stopped: make(chan struct{}), subscriptions: map[uuid.UUID][]*Subscription{}}
}

// Run listens until ctx is cancelled, on a connection outside the pool, and reconnects after a failure.
// It is called once.
func (h *Hub) Run(ctx context.Context) error {
	defer close(h.stopped)
	listener := &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				slog.ErrorContext(ctx, "listen for live events", "error", err)
			}
		},
		ReconnectDelay: listenReconnectDelay,
	}
	listener.Handle(liveEventChannel, h)
	if err := listener.Listen(ctx); ctx.Err() == nil {
		return fmt.Errorf("listen for live events: %w", err)
	}
	return nil
}

// Stopped is closed when Run has returned.
func (h *Hub) Stopped() <-chan struct{} {
	return h.stopped
}

// Subscribe starts collecting the topics of memberID. The first one is TopicResync, as soon as the
// hub is listening: whatever commits after it is delivered. The caller must call Unsubscribe.
func (h *Hub) Subscribe(memberID uuid.UUID) *Subscription {
	subscription := &Subscription{memberID: memberID, ready: make(chan struct{}, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[memberID] = append(h.subscriptions[memberID], subscription)
	if h.hasListened {
		subscription.addTopic(TopicResync)
	}
	return subscription
}

// Unsubscribe ends a subscription.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.subscriptions[subscription.memberID], func(other *Subscription) bool {
		return other == subscription
	})
	if len(remaining) == 0 {
		delete(h.subscriptions, subscription.memberID)
		return
	}
	h.subscriptions[subscription.memberID] = remaining
}

// HandleNotification implements pgxlisten.Handler. The payload is "<topic>:<member id>".
func (h *Hub) HandleNotification(_ context.Context, event *pgconn.Notification, _ *pgx.Conn) error {
	topic, memberText, _ := strings.Cut(event.Payload, ":")
	memberID, err := uuid.Parse(memberText)
	if err != nil {
		return fmt.Errorf("parse live event %q: %w", event.Payload, err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range h.subscriptions[memberID] {
		subscription.addTopic(Topic(topic))
	}
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler, and runs after each successful LISTEN.
// Events published while disconnected are lost, so every subscription gets TopicResync.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.hasListened = true
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range subscriptions {
			subscription.addTopic(TopicResync)
		}
	}
	return nil
}
