package email_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/go-cmp/cmp"

	"dozen/server/internal/email"
)

const (
	senderAddress  = "Dozen <dozen@example.com>"
	unknownMailbox = "unknown@example.com"
)

type delivery struct {
	recipient string
	data      []byte
}

// smtpSession accepts mail for every mailbox but unknownMailbox.
type smtpSession struct {
	recipient  string
	deliveries chan<- delivery
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == unknownMailbox {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(body io.Reader) error {
	data, err := io.ReadAll(body)
	s.deliveries <- delivery{recipient: s.recipient, data: data}
	return err
}

// startSMTPServer starts a server that offers neither STARTTLS nor AUTH.
func startSMTPServer(t *testing.T) (email.SMTPConfig, <-chan delivery) {
	t.Helper()
	deliveries := make(chan delivery, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{deliveries: deliveries}, nil
	}))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	return email.SMTPConfig{Host: "127.0.0.1", Port: port, From: senderAddress, Encryption: email.EncryptionNone}, deliveries
}

func sendMessage(t *testing.T, config email.SMTPConfig, message email.Message) error {
	t.Helper()
	sender, err := email.NewSMTPSender(config)
	if err != nil {
		t.Fatal(err)
	}
	return sender.Send(t.Context(), message)
}

func parseDelivery(t *testing.T, received delivery) email.Message {
	t.Helper()
	parsed, err := mail.ReadMessage(bytes.NewReader(received.data))
	if err != nil {
		t.Fatal(err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		t.Fatal(err)
	}
	text, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		t.Fatal(err)
	}
	return email.Message{To: received.recipient, Subject: subject, Text: strings.TrimSpace(string(text))}
}

func TestSendDeliversTheMessageUnchanged(t *testing.T) {
	t.Parallel()
	config, deliveries := startSMTPServer(t)
	expected := email.Message{To: "sam+dozen@example.com", Subject: "Marée 🌊 メモ", Text: "<b>hi</b> {{count}} 100%_done O'Brien"}

	if err := sendMessage(t, config, expected); err != nil {
		t.Fatal(err)
	}

	if diff := cmp.Diff(expected, parseDelivery(t, <-deliveries)); diff != "" {
		t.Errorf("message mismatch (-expected +actual):\n%s", diff)
	}
}

func TestSendFailsWithoutDelivering(t *testing.T) {
	t.Parallel()
	testCases := map[string]func(*email.SMTPConfig, *email.Message){
		"the server refuses the recipient": func(_ *email.SMTPConfig, message *email.Message) {
			message.To = unknownMailbox
		},
		"the recipient contains a header": func(_ *email.SMTPConfig, message *email.Message) {
			message.To += "\r\nBcc: other@example.com"
		},
		"the server lacks the required STARTTLS": func(config *email.SMTPConfig, _ *email.Message) {
			config.Encryption = email.EncryptionSTARTTLS
		},
		"the server lacks the required implicit TLS": func(config *email.SMTPConfig, _ *email.Message) {
			config.Encryption = email.EncryptionTLS
		},
		"the server lacks the configured authentication": func(config *email.SMTPConfig, _ *email.Message) {
			config.Username, config.Password = "dozen", "secret"
		},
	}
	for name, modify := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			config, deliveries := startSMTPServer(t)
			message := email.Message{To: "sam@example.com", Subject: "Code", Text: "012345"}
			modify(&config, &message)

			err := sendMessage(t, config, message)

			if err == nil || len(deliveries) != 0 {
				t.Errorf("expected an error and no delivery, actual error %v and %d deliveries", err, len(deliveries))
			}
		})
	}
}

func TestNewSMTPSenderRefusesInvalidSettings(t *testing.T) {
	t.Parallel()
	testCases := map[string]email.SMTPConfig{
		"sender address": {Host: "localhost", Port: 587, From: "Dozen", Encryption: email.EncryptionTLS},
		"encryption":     {Host: "localhost", Port: 587, From: senderAddress, Encryption: "ssl"},
		"host":           {Port: 587, From: senderAddress, Encryption: email.EncryptionTLS},
	}
	for name, config := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			if _, err := email.NewSMTPSender(config); err == nil {
				t.Error("expected an error")
			}
		})
	}
}
