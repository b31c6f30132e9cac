package apitest_test

import (
	"slices"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func newServerWithDevice(t *testing.T) (*apitest.Server, *apitest.Member) {
	t.Helper()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	member.RegisterDevice(t)
	return server, member
}

func disableCategories(t *testing.T, member *apitest.Member, categories ...contract.NotificationCategory) {
	t.Helper()
	settings := contract.NotificationSettings{DisabledCategories: append([]contract.NotificationCategory{}, categories...)}
	member.Put(t, "/notification-settings", settings).ExpectSuccess(t)
}

func expectClaimedAmounts(t *testing.T, phone *apitest.Member, expected ...int) {
	t.Helper()
	if actual := getNotificationAmounts(phone.ClaimNotifications(t)); !slices.Equal(expected, actual) {
		t.Errorf("claimed amounts: expected %v, actual %v", expected, actual)
	}
}

func TestPhoneClaimsEachNotificationOnceOldestFirst(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	sendNumberedNotifications(t, server, member, 2)

	expectClaimedAmounts(t, member, 1, 2)
	expectClaimedAmounts(t, member)
}

func TestConcurrentClaimsReturnANotificationOnce(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	sendNumberedNotifications(t, server, member, 3)
	claim := func() *apitest.Response { return member.Post(t, "/notifications/deliveries", nil) }

	responses := apitest.SendConcurrently(claim, claim, claim, claim)

	claimedCount := 0
	for _, response := range responses {
		claimedCount += len(apitest.Decode[contract.NotificationDelivery](t, response).Items)
	}
	apitest.ExpectEqual(t, "claimed count", 3, claimedCount)
}

func TestEachPhoneClaimsSeparately(t *testing.T) {
	t.Parallel()
	server, firstPhone := newServerWithDevice(t)
	secondPhone := server.SignIn(t, firstPhone.Email)
	secondPhone.RegisterDevice(t)
	sendNumberedNotifications(t, server, firstPhone, 1)

	expectClaimedAmounts(t, firstPhone, 1)
	expectClaimedAmounts(t, secondPhone, 1)
}

func TestPhoneDoesNotClaimAnotherMembersNotification(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	sendNumberedNotifications(t, server, server.SignUp(t, "Sam"), 1)

	expectClaimedAmounts(t, member)
}

func TestClaimingLeavesANotificationUnread(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	sendNumberedNotifications(t, server, member, 1)

	member.ClaimNotifications(t)

	apitest.ExpectEqual(t, "read states", []bool{false}, getReadStates(t, member))
}

func TestPhoneClaimsNothingUntilItIsRegistered(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	sendNumberedNotifications(t, server, member, 1)

	expectClaimedAmounts(t, member)
	member.RegisterDevice(t)
	expectClaimedAmounts(t, member, 1)
}

func TestRegisteringAgainDoesNotRepeatNotifications(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	sendNumberedNotifications(t, server, member, 1)
	member.ClaimNotifications(t)

	member.RegisterDevice(t)

	expectClaimedAmounts(t, member)
}

func TestPhoneDoesNotClaimNotificationsFromBeforeItsSignIn(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	sendNumberedNotifications(t, server, member, 1)
	server.JumpClock(time.Minute)

	newPhone := server.SignIn(t, member.Email)
	newPhone.RegisterDevice(t)

	expectClaimedAmounts(t, newPhone)
}

func TestPhoneDoesNotClaimAReadNotification(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	sendNumberedNotifications(t, server, member, 1)

	member.Post(t, "/notifications/read", contract.NotificationSelection{}).ExpectSuccess(t)

	expectClaimedAmounts(t, member)
}

func TestPhoneDoesNotClaimANotificationAboveTheMaximumAge(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	sendNumberedNotifications(t, server, member, 1)

	server.JumpClock(notification.MaxClaimAge + time.Second)

	expectClaimedAmounts(t, member)
}

func TestPhoneClaimsOnlyTheNewestOfABacklog(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	sendNumberedNotifications(t, server, member, notification.MaxClaimCount+1)

	amounts := getNotificationAmounts(member.ClaimNotifications(t))

	apitest.ExpectEqual(t, "claimed count", notification.MaxClaimCount, len(amounts))
	apitest.ExpectEqual(t, "oldest claimed amount", 2, amounts[0])
	expectClaimedAmounts(t, member)
}

func TestDisabledCategoryAppearsOnlyInTheInbox(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	disableCategories(t, member, "deadlines")
	sendNumberedNotifications(t, server, member, 1)
	server.SendNotification(t, notification.Message{MemberID: member.ID, Type: notification.TypeDraftReminder, Amount: 2})

	expectClaimedAmounts(t, member, 2)
	apitest.ExpectEqual(t, "inbox", []int{2, 1}, getNotificationAmounts(member.GetInbox(t)))
}

func TestEnablingACategoryShowsNoBacklog(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)
	disableCategories(t, member, "deadlines")
	sendNumberedNotifications(t, server, member, 1)
	member.ClaimNotifications(t)

	disableCategories(t, member)

	expectClaimedAmounts(t, member)
}

func TestSignOutDeletesTheDevice(t *testing.T) {
	t.Parallel()
	server, member := newServerWithDevice(t)

	member.Post(t, "/auth/sign-out", nil).ExpectSuccess(t)

	apitest.ExpectEqual(t, "device count", 0, apitest.QueryValue[int](t, server, "SELECT count(*) FROM devices"))
}
