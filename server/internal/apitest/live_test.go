package apitest_test

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coder/websocket"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database"
	"dozen/server/internal/httpapi"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
	"dozen/server/internal/wiring"
)

func connectLiveMember(t *testing.T) (*apitest.Server, *apitest.Member, *apitest.LiveClient) {
	t.Helper()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	return server, member, server.StartLive(t).Connect(t, member)
}

func publishTopic(t *testing.T, server *apitest.Server, topic notification.Topic, member *apitest.Member) {
	t.Helper()
	server.RunTransaction(t, func(tx *database.Tx) error {
		notification.Publish(tx, topic, member.ID)
		return nil
	})
}

// expectNoEarlierEvent relies on events arriving in commit order: a marker must be the next message.
func expectNoEarlierEvent(t *testing.T, server *apitest.Server, member *apitest.Member, client *apitest.LiveClient) {
	t.Helper()
	publishTopic(t, server, notification.TopicMessages, member)
	client.ExpectNextTopic(t, notification.TopicMessages)
}

func terminateListenConnection(t *testing.T, server *apitest.Server) {
	t.Helper()
	terminatedCount := apitest.QueryValue[int](t, server, `
		SELECT count(pg_terminate_backend(pid, 10000)) FROM pg_stat_activity
		WHERE datname = current_database() AND query = 'listen "live_events"'`)
	apitest.ExpectEqual(t, "terminated connections", 1, terminatedCount)
}

func TestLiveEventReachesEveryPhoneOfEveryRecipient(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, sam := server.SignUp(t, "Mara"), server.SignUp(t, "Sam")
	live := server.StartLive(t)
	clients := []*apitest.LiveClient{live.Connect(t, mara), live.Connect(t, server.SignIn(t, mara.Email)), live.Connect(t, sam)}

	server.RunTransaction(t, func(tx *database.Tx) error {
		notification.Publish(tx, notification.TopicHandshakes, mara.ID, sam.ID)
		return nil
	})

	for _, client := range clients {
		client.ExpectNextTopic(t, notification.TopicHandshakes)
	}
}

func TestLiveEventDoesNotReachAnotherMember(t *testing.T) {
	t.Parallel()
	server, member, client := connectLiveMember(t)

	publishTopic(t, server, notification.TopicHandshakes, server.SignUp(t, "Sam"))

	expectNoEarlierEvent(t, server, member, client)
}

func TestLiveEventOfARolledBackTransactionIsNotSent(t *testing.T) {
	t.Parallel()
	server, member, client := connectLiveMember(t)
	errRollback := errors.New("roll back")

	err := database.InTransaction(t.Context(), server.Pool, func(tx *database.Tx) error {
		notification.Publish(tx, notification.TopicHandshakes, member.ID)
		return errRollback
	})

	apitest.ExpectEqual(t, "error", errRollback.Error(), err.Error())
	expectNoEarlierEvent(t, server, member, client)
}

func TestLiveEventCrossesInstances(t *testing.T) {
	t.Parallel()
	first := apitest.NewServer(t)
	second := apitest.NewServer(t, func(dependencies *wiring.Dependencies) { dependencies.Pool = first.Pool })
	member := first.SignUp(t, "Mara")
	sendNumberedNotifications(t, first, member, 1)
	client := second.StartLive(t).Connect(t, member)

	member.Post(t, "/notifications/read", contract.NotificationSelection{}).ExpectSuccess(t)

	client.ExpectNextTopic(t, notification.TopicNotifications)
}

func TestSendingANotificationPublishesItsTopic(t *testing.T) {
	t.Parallel()
	server, member, client := connectLiveMember(t)

	sendNumberedNotifications(t, server, member, 1)

	client.ExpectNextTopic(t, notification.TopicNotifications)
}

func TestChangingTheBalancePublishesCreditsAndMe(t *testing.T) {
	t.Parallel()
	for _, topic := range []notification.Topic{notification.TopicCredits, notification.TopicMe} {
		server, member, client := connectLiveMember(t)

		server.GrantCredits(t, member, 1)

		client.WaitForTopic(t, topic)
	}
}

func TestLiveSocketRefusesAnInvalidFirstMessage(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).StartLive(t)
	for _, message := range []any{map[string]string{"token": "invalid"}, map[string]string{}, "not an object"} {
		live.Dial(t, message).ExpectClose(t, httpapi.CloseCodeUnauthenticated)
	}
}

func TestLiveSocketRefusesASuspendedMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	server.ExecuteSQL(t, "UPDATE members SET status = 'suspended'")

	client := server.StartLive(t).Dial(t, map[string]string{"token": member.Token})

	client.ExpectClose(t, httpapi.CloseCodeSuspended)
}

func TestLiveRouteRefusesAPlainRequest(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).Anonymous().Get(t, "/live")

	apitest.ExpectEqual(t, "status", http.StatusUpgradeRequired, response.Status)
}

func TestSignOutClosesOnlyThatPhonesLiveSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstPhone := server.SignUp(t, "Mara")
	secondPhone := server.SignIn(t, firstPhone.Email)
	live := server.StartLive(t)
	firstClient, secondClient := live.Connect(t, firstPhone), live.Connect(t, secondPhone)

	firstPhone.Post(t, "/auth/sign-out", nil).ExpectSuccess(t)

	firstClient.ExpectClose(t, httpapi.CloseCodeUnauthenticated)
	expectNoEarlierEvent(t, server, secondPhone, secondClient)
}

func TestLiveSocketResumesWithResyncAfterALostListenConnection(t *testing.T) {
	t.Parallel()
	server, member, client := connectLiveMember(t)

	terminateListenConnection(t, server)

	client.ExpectNextTopic(t, notification.TopicResync)
	expectNoEarlierEvent(t, server, member, client)
}

func TestResyncClosesASocketWhoseAuthSessionEndedWithoutAnEvent(t *testing.T) {
	t.Parallel()
	server, _, client := connectLiveMember(t)
	server.ExecuteSQL(t, "UPDATE auth_sessions SET expires_at = created_at - interval '1 second'")

	terminateListenConnection(t, server)

	client.ExpectClose(t, httpapi.CloseCodeUnauthenticated)
}

func TestPhoneOpensTheSocketThroughAProxyThatReplacesTheHost(t *testing.T) {
	t.Parallel()
	listener := httptest.NewServer(apitest.NewServer(t).Handler)
	t.Cleanup(listener.Close)
	options := &websocket.DialOptions{HTTPHeader: http.Header{"Origin": {apitest.Settings.PublicURL}}}

	socket, _, err := websocket.Dial(t.Context(), listener.URL+"/live", options) //nolint:bodyclose // Dial closes the body.
	if err != nil {
		t.Fatalf("open WebSocket: %v", err)
	}

	_ = socket.CloseNow()
}

func TestShutdownClosesLiveSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.StartLive(t)
	client := live.Connect(t, server.SignUp(t, "Mara"))

	live.StopHub()

	client.ExpectClose(t, websocket.StatusGoingAway)
}

func TestLiveSocketDoesNotCountAsBeingSeen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	server.JumpClock(apitest.Day)

	server.StartLive(t).Connect(t, member)

	apitest.ExpectEqual(t, "lastActiveAt", apitest.StartTime, apitest.QueryValue[time.Time](t, server, "SELECT last_active_at FROM members"))
}
