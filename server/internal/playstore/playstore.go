// Package playstore reads purchases from Google Play.
package playstore

import (
	"context"
	"errors"
)

// ErrInvalidToken means that Play knows no purchase of this app with the token. A retry cannot succeed.
var ErrInvalidToken = errors.New("purchase token is invalid")

// State is the payment state of a purchase, named as in the Android Publisher API.
type State string

// The values of State.
const (
	StatePurchased State = "PURCHASED"
	StatePending   State = "PENDING"
	StateCancelled State = "CANCELLED"
)

// Purchase is Play's record of a one-time purchase.
type Purchase struct {
	State     State
	ProductID string
	Quantity  int
	// AccountID is the obfuscated account id that the app passed to the billing flow.
	AccountID string
}

// Client is the part of Google Play that the server uses.
type Client interface {
	// GetPurchase returns ErrInvalidToken for a bad token. After any other error the purchase
	// is undecided, and the caller retries. No error contains the token.
	GetPurchase(ctx context.Context, token string) (Purchase, error)
	// ListVoidedTokens returns the tokens of the purchases refunded or charged back in the last 30 days.
	ListVoidedTokens(ctx context.Context) ([]string, error)
}
