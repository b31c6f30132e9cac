package apitest_test

import (
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestNotificationSettingsEnableEveryCategoryByDefault(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	actual := apitest.Decode[contract.NotificationSettings](t, member.Get(t, "/notification-settings"))

	apitest.ExpectEqual(t, "settings", contract.NotificationSettings{
		DisabledCategories: []contract.NotificationCategory{}, DailyReminderHour: notification.DefaultDailyReminderHour,
	}, actual)
}

func TestNotificationSettingsAreReplacedWithoutDuplicates(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")
	disableCategories(t, member, "handshakes")

	member.Put(t, "/notification-settings", contract.NotificationSettings{
		DisabledCategories: []contract.NotificationCategory{"offers", "drafts", "offers"}, DailyReminderHour: 7,
	}).ExpectSuccess(t)

	apitest.ExpectEqual(t, "settings", contract.NotificationSettings{
		DisabledCategories: []contract.NotificationCategory{"drafts", "offers"}, DailyReminderHour: 7,
	}, apitest.Decode[contract.NotificationSettings](t, member.Get(t, "/notification-settings")))
}

func TestNotificationSettingsRefuseHour24(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")

	response := member.Put(t, "/notification-settings", apitest.RawJSON(`{"disabledCategories": [], "dailyReminderHour": 24}`))

	response.ExpectFieldError(t, "dailyReminderHour", "out_of_range")
}
