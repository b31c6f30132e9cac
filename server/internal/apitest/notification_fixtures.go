package apitest

import (
	"testing"

	"dozen/server/internal/database"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

// SendNotification adds message to its recipient's inbox.
func (s *Server) SendNotification(t testing.TB, message notification.Message) {
	t.Helper()
	s.RunTransaction(t, func(tx *database.Tx) error { return notification.Send(tx, s.Now(), message) })
}

// GetInbox returns the member's latest 100 notifications, newest first.
func (m *Member) GetInbox(t testing.TB) []contract.Notification {
	t.Helper()
	return Decode[contract.NotificationPage](t, m.InBackground().Get(t, "/notifications?limit=100")).Items
}

// FindNotifications returns the notifications of GetInbox that have the given type.
func (m *Member) FindNotifications(t testing.TB, notificationType notification.Type) []contract.Notification {
	t.Helper()
	var matches []contract.Notification
	for _, item := range m.GetInbox(t) {
		if string(item.Type) == string(notificationType) {
			matches = append(matches, item)
		}
	}
	return matches
}

// RegisterDevice lets the member's phone claim notifications.
func (m *Member) RegisterDevice(t testing.TB) {
	t.Helper()
	m.Post(t, "/devices", contract.DeviceRegistration{Token: "installation token"}).ExpectSuccess(t)
}

// ClaimNotifications polls as the background task does.
func (m *Member) ClaimNotifications(t testing.TB) []contract.Notification {
	t.Helper()
	return Decode[contract.NotificationDelivery](t, m.InBackground().Post(t, "/notifications/deliveries", nil)).Items
}
