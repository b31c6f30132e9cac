package apitest

import (
	"context"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

// liveReadTimeout only ends a failing test.
const liveReadTimeout = 30 * time.Second

// LiveServer is a Server that listens on loopback and delivers live events.
type LiveServer struct {
	// StopHub stops the delivery, as at shutdown.
	StopHub func()

	url string
}

// LiveClient is a WebSocket client of /live.
type LiveClient struct {
	Socket *websocket.Conn
}

// StartLive starts the hub and a listener until the test ends. It can be called once per Server.
func (s *Server) StartLive(t testing.TB) *LiveServer {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- s.Services.Hub.Run(ctx) }()
	listener := httptest.NewServer(s.Handler)
	t.Cleanup(func() {
		cancel()
		listener.Close()
		if err := <-result; err != nil {
			t.Errorf("run hub: %v", err)
		}
	})
	live := NewLiveServer(listener.URL)
	live.StopHub = cancel
	return live
}

// NewLiveServer refers to a server that already listens at baseURL. Its StopHub is nil.
func NewLiveServer(baseURL string) *LiveServer { return &LiveServer{url: baseURL + "/live"} }

// Dial opens a WebSocket and sends firstMessage as JSON.
func (s *LiveServer) Dial(t testing.TB, firstMessage any) *LiveClient {
	t.Helper()
	socket, _, err := websocket.Dial(t.Context(), s.url, nil) //nolint:bodyclose // Dial closes the body.
	if err != nil {
		t.Fatalf("open WebSocket: %v", err)
	}
	t.Cleanup(func() { _ = socket.CloseNow() })
	if err := wsjson.Write(t.Context(), socket, firstMessage); err != nil {
		t.Fatalf("write first message: %v", err)
	}
	return &LiveClient{Socket: socket}
}

// Connect returns an authenticated client that has received the initial resync.
func (s *LiveServer) Connect(t testing.TB, member *Member) *LiveClient {
	t.Helper()
	client := s.Dial(t, map[string]string{"token": member.Token})
	client.ExpectNextTopic(t, notification.TopicResync)
	return client
}

// ExpectNextTopic stops the test unless the next message has the expected topic.
func (c *LiveClient) ExpectNextTopic(t testing.TB, expected notification.Topic) {
	t.Helper()
	if actual, err := c.readTopic(t); actual != expected {
		t.Fatalf("expected topic %q, actual %q with error %v", expected, actual, err)
	}
}

// WaitForTopic skips messages until one has the expected topic.
func (c *LiveClient) WaitForTopic(t testing.TB, expected notification.Topic) {
	t.Helper()
	for {
		actual, err := c.readTopic(t)
		if err != nil {
			t.Fatalf("wait for topic %q: %v", expected, err)
		}
		if actual == expected {
			return
		}
	}
}

// ExpectClose stops the test unless the server's next frame closes the socket with the expected code.
func (c *LiveClient) ExpectClose(t testing.TB, expected websocket.StatusCode) {
	t.Helper()
	if topic, err := c.readTopic(t); websocket.CloseStatus(err) != expected {
		t.Fatalf("expected close code %d, actual topic %q with error %v", expected, topic, err)
	}
}

func (c *LiveClient) readTopic(t testing.TB) (notification.Topic, error) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), liveReadTimeout)
	defer cancel()
	var event contract.LiveEvent
	err := wsjson.Read(ctx, c.Socket, &event)
	return notification.Topic(event.Topic), err
}
