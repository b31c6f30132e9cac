// Package logging builds the server's structured logger.
package logging

import (
	"io"
	"log/slog"
	"regexp"
)

var emailAddressPattern = regexp.MustCompile(`[^\s<>"',;:()]+@[^\s<>"',;:()]+`)

// NewLogger returns a logger that writes JSON lines. It redacts email addresses
// in errors, because mail servers quote the recipient in theirs.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactError}))
}

func redactError(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Key != "error" {
		return attribute
	}
	return slog.String(attribute.Key, emailAddressPattern.ReplaceAllString(attribute.Value.String(), "[address]"))
}
