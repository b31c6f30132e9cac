// Package email sends plain-text email.
package email

import "context"

// Message is a plain-text email to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers email. Send returns nil once the mail server has accepted the message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
