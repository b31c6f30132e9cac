package main

import (
	"context"
	"fmt"
	"io"
	"strings"

	"dozen/server/internal/email"
	"dozen/server/internal/email/emailtest"
)

// printingSender prints each email on one line and keeps it for GET /dev/emails.
type printingSender struct {
	outbox *emailtest.Outbox
	output io.Writer
}

func (s printingSender) Send(ctx context.Context, message email.Message) error {
	fmt.Fprintf(s.output, "Email to %s: %s\n", message.To, strings.Join(strings.Fields(message.Text), " "))
	return s.outbox.Send(ctx, message)
}
