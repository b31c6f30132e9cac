package apitest_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

// sendNumberedNotifications sends count notifications at one instant, with the amounts 1 to count.
func sendNumberedNotifications(t *testing.T, server *apitest.Server, member *apitest.Member, count int32) {
	t.Helper()
	for index := range count {
		server.SendNotification(t, notification.Message{MemberID: member.ID, Type: notification.TypeTesterCountLow, Amount: index + 1})
	}
}

func getNotificationAmounts(items []contract.Notification) []int {
	return pagination.MapItems(items, func(item contract.Notification) int { return *item.Amount })
}

func getReadStates(t *testing.T, member *apitest.Member) []bool {
	t.Helper()
	return pagination.MapItems(member.GetInbox(t), func(item contract.Notification) bool { return item.IsRead })
}

func TestInboxShowsEveryFieldOfANotification(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, tester := server.SignUp(t, "Mara"), server.SignUp(t, "<b>O'Brien</b> {{count}}")
	appID := owner.RegisterApp(t, "Marée 🌊").ID
	targetID, deadline := uuid.New(), server.Now().Add(apitest.Day)

	server.SendNotification(t, notification.Message{
		MemberID: owner.ID, Type: notification.TypeTesterFlagged, ActorID: tester.ID, AppID: appID,
		TargetID: targetID, DeadlineAt: deadline, Amount: 3,
	})

	actual := owner.FindNotifications(t, notification.TypeTesterFlagged)[0]
	apitest.ExpectEqual(t, "notification", contract.Notification{
		ID: actual.ID, Type: "tester_flagged", Category: "deadlines", ActorName: &tester.DisplayName,
		AppID: &appID, AppName: new("Marée 🌊"), TargetID: &targetID, DeadlineAt: &deadline, Amount: new(3), CreatedAt: server.Now(),
	}, actual)
}

func TestInboxOmitsFieldsThatWereNotSet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")

	server.SendNotification(t, notification.Message{MemberID: member.ID, Type: notification.TypeDraftReminder})

	actual := member.GetInbox(t)[0]
	expected := contract.Notification{ID: actual.ID, Type: "draft_reminder", Category: "drafts", CreatedAt: server.Now()}
	apitest.ExpectEqual(t, "notification", expected, actual)
}

func TestEveryNotificationTypeOfTheContractHasACategory(t *testing.T) {
	t.Parallel()
	spec, err := contract.GetSpec()
	if err != nil {
		t.Fatal(err)
	}
	for _, value := range spec.Components.Schemas["NotificationType"].Value.Enum {
		if category := notification.Type(value.(string)).Category(); !contract.NotificationCategory(category).Valid() {
			t.Errorf("type %q has category %q, which is not in the contract", value, category)
		}
	}
}

func TestSendRefusesAnUnknownNotificationType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := notification.Message{MemberID: server.SignUp(t, "Mara").ID, Type: "unknown"}

	err := database.InTransaction(t.Context(), server.Pool, func(tx *database.Tx) error {
		return notification.Send(tx, server.Now(), message)
	})

	if err == nil {
		t.Error("expected an error")
	}
}

func TestSendSkipsADeletedRecipient(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	server.ExecuteSQL(t, "UPDATE members SET status = 'deleted', email = NULL")

	sendNumberedNotifications(t, server, member, 1)

	apitest.ExpectEqual(t, "row count", 0, apitest.QueryValue[int](t, server, "SELECT count(*) FROM notifications"))
}

func TestInboxPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	sendNumberedNotifications(t, server, member, 3)

	first := apitest.Decode[contract.NotificationPage](t, member.Get(t, "/notifications?limit=2"))
	server.JumpClock(time.Second)
	sendNumberedNotifications(t, server, member, 1)
	second := apitest.Decode[contract.NotificationPage](t, member.Get(t, "/notifications?limit=2&cursor="+*first.NextCursor))

	apitest.ExpectEqual(t, "first page", []int{3, 2}, getNotificationAmounts(first.Items))
	apitest.ExpectEqual(t, "second page", []int{1}, getNotificationAmounts(second.Items))
	apitest.ExpectEqual(t, "last cursor", nil, second.NextCursor)
}

func TestInboxHoldsOnlyTheMembersOwnNotifications(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	recipient, other := server.SignUp(t, "Mara"), server.SignUp(t, "Sam")

	sendNumberedNotifications(t, server, recipient, 1)

	apitest.ExpectEqual(t, "inbox length", 0, len(other.GetInbox(t)))
}

func TestMarkNotificationsRead(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		selectIDs func(newestID uuid.UUID) *[]uuid.UUID
		expected  []bool
	}{
		"the given ids":           {func(newestID uuid.UUID) *[]uuid.UUID { return &[]uuid.UUID{newestID} }, []bool{true, false}},
		"all without ids":         {func(uuid.UUID) *[]uuid.UUID { return nil }, []bool{true, true}},
		"none with an empty list": {func(uuid.UUID) *[]uuid.UUID { return &[]uuid.UUID{} }, []bool{false, false}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			member := server.SignUp(t, "Mara")
			sendNumberedNotifications(t, server, member, 2)
			selection := contract.NotificationSelection{Ids: testCase.selectIDs(member.GetInbox(t)[0].ID)}

			member.Post(t, "/notifications/read", selection).ExpectSuccess(t)

			apitest.ExpectEqual(t, "read states", testCase.expected, getReadStates(t, member))
		})
	}
}

func TestMarkNotificationsReadIgnoresAnotherMembersIDs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	recipient, other := server.SignUp(t, "Mara"), server.SignUp(t, "Sam")
	sendNumberedNotifications(t, server, recipient, 1)
	selection := contract.NotificationSelection{Ids: &[]uuid.UUID{recipient.GetInbox(t)[0].ID}}

	other.Post(t, "/notifications/read", selection).ExpectSuccess(t)

	apitest.ExpectEqual(t, "read states", []bool{false}, getReadStates(t, recipient))
}

func TestDeleteMemberDataRemovesInboxAndSettings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	sendNumberedNotifications(t, server, member, 1)
	disableCategories(t, member, "drafts")

	server.RunTransaction(t, func(tx *database.Tx) error { return notification.DeleteMemberData(t.Context(), tx, member.ID) })

	apitest.ExpectEqual(t, "row count", 0, apitest.QueryValue[int](t, server,
		"SELECT (SELECT count(*) FROM notifications) + (SELECT count(*) FROM notification_settings)"))
}
