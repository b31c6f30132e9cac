package email

import (
	"context"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"
)

// smtpTimeout is below the app's 15 s request timeout, so that the app receives the error response.
const smtpTimeout = 10 * time.Second

// Encryption selects how the SMTP connection is encrypted.
type Encryption string

// The supported values of SMTPConfig.Encryption.
const (
	// EncryptionSTARTTLS requires the STARTTLS upgrade, usually on port 587.
	EncryptionSTARTTLS Encryption = "starttls"
	// EncryptionTLS uses implicit TLS, usually on port 465.
	EncryptionTLS Encryption = "tls"
	// EncryptionNone sends plaintext, for a relay on the same host.
	EncryptionNone Encryption = "none"
)

// SMTPConfig holds the settings of an SMTP server. An empty Username disables authentication.
type SMTPConfig struct {
	Host       string
	Port       int
	Username   string
	Password   string
	From       string
	Encryption Encryption
}

// SMTPSender is a Sender that opens one SMTP connection per message.
type SMTPSender struct {
	client *mail.Client
	from   string
}

// NewSMTPSender validates config. It does not connect to the server.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP sender address %q: %w", config.From, err)
	}
	options := []mail.Option{mail.WithPort(config.Port), mail.WithTimeout(smtpTimeout)}
	switch config.Encryption {
	case EncryptionSTARTTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case EncryptionTLS:
		options = append(options, mail.WithSSL())
	case EncryptionNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP encryption %q is not one of starttls, tls, none", config.Encryption)
	}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(config.Username),
			mail.WithPassword(config.Password),
		)
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := outgoing.From(s.from); err != nil {
		return fmt.Errorf("set sender address: %w", err)
	}
	if err := outgoing.To(message.To); err != nil {
		return fmt.Errorf("set recipient address: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(mail.TypeTextPlain, message.Text)
	if err := s.client.DialAndSendWithContext(ctx, outgoing); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
