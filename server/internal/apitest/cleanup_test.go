package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/notification"
)

func TestCleanupDeletesOnlyNotificationsOlderThan90Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	server.SendNotification(t, notification.Message{MemberID: member.ID, Type: notification.TypeTestStarted})
	server.JumpClock(time.Hour)
	server.SendNotification(t, notification.Message{MemberID: member.ID, Type: notification.TypeTestCompleted})
	server.JumpClock(90 * apitest.Day)

	if err := server.Services.Notification.DeleteExpiredRows(t.Context()); err != nil {
		t.Fatal(err)
	}

	apitest.ExpectEqual(t, "remaining types", []notification.Type{notification.TypeTestCompleted},
		apitest.QueryValue[[]notification.Type](t, server, "SELECT array(SELECT type FROM notifications)"))
}

func TestCleanupDeletesOnlyExpiredInvites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owners := server.SignUpDevelopers(t, 2)
	server.SignUp(t, "Sam").AcceptInvite(t, owners[0].CreateInvite(t, owners[0].App.ID).Token)
	server.JumpClock(time.Hour)
	validInvite := owners[1].CreateInvite(t, owners[1].App.ID)
	server.JumpClock(30*apitest.Day - time.Hour)

	if err := server.Services.Exchange.DeleteExpiredRows(t.Context()); err != nil {
		t.Fatal(err)
	}

	apitest.ExpectEqual(t, "remaining tokens", []string{validInvite.Token},
		apitest.QueryValue[[]string](t, server, "SELECT array(SELECT token FROM invites)"))
}
