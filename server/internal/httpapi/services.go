package httpapi

import (
	"dozen/server/internal/account"
	"dozen/server/internal/exchange"
	"dozen/server/internal/imagestore"
)

// Services are the application services that the handlers call.
type Services struct {
	Account  *account.Service
	Exchange *exchange.Service
	Images   *imagestore.Uploader
}
