package httpapi

import (
	"dozen/server/internal/account"
	"dozen/server/internal/bugreport"
	"dozen/server/internal/credit"
	"dozen/server/internal/exchange"
	"dozen/server/internal/imagestore"
	"dozen/server/internal/message"
	"dozen/server/internal/moderation"
	"dozen/server/internal/notification"
	"dozen/server/internal/readiness"
)

// Services are the application services that the handlers call.
type Services struct {
	Account      *account.Service
	Exchange     *exchange.Service
	Images       *imagestore.Uploader
	Credit       *credit.Service
	Notification *notification.Service
	Reports      *bugreport.Service
	Messages     *message.Service
	Readiness    *readiness.Service
	Moderation   *moderation.Service
	Hub          *notification.Hub
}
