// Package emailtest provides a fake email.Sender for tests and the dev entry.
package emailtest

import (
	"context"
	"slices"
	"strings"
	"sync"

	"dozen/server/internal/email"
)

// Outbox keeps the messages sent to it. Its zero value is ready for concurrent use.
type Outbox struct {
	mutex    sync.Mutex
	messages []email.Message
	failure  error
}

// Send implements email.Sender.
func (o *Outbox) Send(_ context.Context, message email.Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.failure == nil {
		o.messages = append(o.messages, message)
	}
	return o.failure
}

// SetFailure makes Send return err. With nil, Send succeeds again.
func (o *Outbox) SetFailure(err error) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.failure = err
}

// ListMessages returns the messages to recipient, compared case-insensitively,
// newest first. An empty recipient selects every message.
func (o *Outbox) ListMessages(recipient string) []email.Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	var selected []email.Message
	for _, message := range slices.Backward(o.messages) {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			selected = append(selected, message)
		}
	}
	return selected
}
