package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"dozen/server/internal/account"
	"dozen/server/internal/apperror"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

// livePath serves the WebSocket that docs/notifications.md describes.
const livePath = "/live"

// The close codes of the WebSocket: 4000 plus the equivalent HTTP status.
const (
	CloseCodeUnauthenticated websocket.StatusCode = 4401
	CloseCodeSuspended       websocket.StatusCode = 4403
)

const (
	// liveOperationTimeout bounds the wait for the token, and each write, ping and authentication.
	liveOperationTimeout = 10 * time.Second
	// livePingInterval is below the 60 s idle timeout of common proxies.
	livePingInterval    = 45 * time.Second
	maxLiveMessageBytes = 2048
)

var (
	errLiveSuspended   = errors.New("member is suspended")
	errLiveHubStopped  = errors.New("live event hub stopped")
	errLiveClientEnded = errors.New("client disconnected or timed out")
)

// liveConnection is one WebSocket, served by the goroutine of its request.
type liveConnection struct {
	socket   *websocket.Conn
	accounts *account.Service
	hub      *notification.Hub
	token    string
}

func (h *handler) serveLive(originPatterns []string) http.HandlerFunc {
	// React Native sends the server's public URL as Origin, and a proxy may replace the Host header.
	originPatterns = append([]string{h.settings.PublicURL}, originPatterns...)
	return func(w http.ResponseWriter, r *http.Request) {
		socket, err := websocket.Accept(w, r, &websocket.AcceptOptions{OriginPatterns: originPatterns})
		if err != nil {
			// Accept has written the response.
			recordRequestError(r.Context(), err)
			return
		}
		socket.SetReadLimit(maxLiveMessageBytes)
		connection := &liveConnection{socket: socket, accounts: h.Account, hub: h.Hub}
		err = connection.streamEvents(r.Context())
		recordRequestError(r.Context(), err)
		// A failure means that the client has disconnected.
		_ = socket.Close(getCloseCode(err), "")
	}
}

func getCloseCode(err error) websocket.StatusCode {
	switch {
	case apperror.HasCode(err, apperror.CodeUnauthenticated):
		return CloseCodeUnauthenticated
	case errors.Is(err, errLiveSuspended):
		return CloseCodeSuspended
	case errors.Is(err, errLiveHubStopped), errors.Is(err, errLiveClientEnded):
		return websocket.StatusGoingAway
	default:
		return websocket.StatusInternalError
	}
}

// streamEvents returns the reason that the connection ends.
func (c *liveConnection) streamEvents(ctx context.Context) error {
	if err := c.readToken(ctx); err != nil {
		return err
	}
	caller, err := c.authenticateToken(ctx)
	if err != nil {
		return err
	}
	subscription := c.hub.Subscribe(caller.MemberID)
	defer c.hub.Unsubscribe(subscription)

	// CloseRead answers control frames, and cancels its context when the client disconnects.
	disconnected := c.socket.CloseRead(ctx).Done()
	pingTicker := time.NewTicker(livePingInterval)
	defer pingTicker.Stop()
	for err == nil {
		select {
		case <-subscription.Ready():
			err = c.sendTopics(ctx, subscription.TakeTopics())
		case <-pingTicker.C:
			err = runSocketOperation(ctx, c.socket.Ping)
		case <-disconnected:
			err = errLiveClientEnded
		case <-c.hub.Stopped():
			err = errLiveHubStopped
		}
	}
	return err
}

func (c *liveConnection) readToken(ctx context.Context) error {
	var payload []byte
	err := runSocketOperation(ctx, func(ctx context.Context) (err error) {
		_, payload, err = c.socket.Read(ctx)
		return err
	})
	if err != nil {
		return err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := json.Unmarshal(payload, &message); err != nil {
		return apperror.Unauthenticated()
	}
	c.token = message.Token
	return nil
}

// authenticateToken does not count as the member being seen.
func (c *liveConnection) authenticateToken(ctx context.Context) (account.Caller, error) {
	ctx, cancel := context.WithTimeout(ctx, liveOperationTimeout)
	defer cancel()
	caller, err := c.accounts.Authenticate(ctx, c.token, false)
	if err == nil && caller.IsSuspended {
		err = errLiveSuspended
	}
	return caller, err
}

func (c *liveConnection) sendTopics(ctx context.Context, topics []notification.Topic) error {
	// A resync follows a period without events, which may have included the deletion of this auth session.
	if slices.Contains(topics, notification.TopicAuthSessionDeleted) || slices.Contains(topics, notification.TopicResync) {
		if _, err := c.authenticateToken(ctx); err != nil {
			return err
		}
	}
	for _, topic := range topics {
		if topic == notification.TopicAuthSessionDeleted {
			continue
		}
		err := runSocketOperation(ctx, func(ctx context.Context) error {
			return wsjson.Write(ctx, c.socket, contract.LiveEvent{Topic: contract.LiveTopic(topic)})
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// runSocketOperation runs one socket operation within liveOperationTimeout. Any failure is errLiveClientEnded.
func runSocketOperation(ctx context.Context, operation func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, liveOperationTimeout)
	defer cancel()
	if err := operation(ctx); err != nil {
		return errors.Join(errLiveClientEnded, err)
	}
	return nil
}
