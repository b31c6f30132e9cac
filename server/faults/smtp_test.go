//go:build faults

package faults

import (
	"context"
	"io"
	"net"
	"net/http"
	"net/mail"
	"testing"

	"github.com/emersion/go-smtp"

	"dozen/server/internal/apitest"
	"dozen/server/internal/apperror"
	"dozen/server/internal/email"
	"dozen/server/internal/httpapi/contract"
)

// outboxSession is an SMTP session that delivers to the outbox of the fixtures.
type outboxSession struct {
	outbox    email.Sender
	recipient string
}

func (s *outboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *outboxSession) Reset()                               {}
func (s *outboxSession) Logout() error                        { return nil }

func (s *outboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *outboxSession) Data(data io.Reader) error {
	message, err := mail.ReadMessage(data)
	if err != nil {
		return err
	}
	text, err := io.ReadAll(message.Body)
	if err != nil {
		return err
	}
	return s.outbox.Send(context.Background(), email.Message{To: s.recipient, Text: string(text)})
}

// startInstanceWithSMTP returns the proxy between the instance and its SMTP server.
func startInstanceWithSMTP(t *testing.T, fixtures *apitest.Server) *outageProxy {
	t.Helper()
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &outboxSession{outbox: fixtures.Outbox}, nil
	}))
	listener := listenOnLoopback(t)
	go func() { _ = server.Serve(listener) }()
	proxy := startOutageProxy(t, listener.Addr().String())
	host, port, err := net.SplitHostPort(proxy.address)
	if err != nil {
		t.Fatal(err)
	}
	startInstance(t, fixtures, "SMTP_HOST="+host, "SMTP_PORT="+port, "SMTP_ENCRYPTION=none")
	return proxy
}

func TestSignInAnswers503UntilSMTPRecovers(t *testing.T) {
	t.Parallel()
	const address = "mara@example.com"
	for _, state := range outageStates {
		t.Run(string(state), func(t *testing.T) {
			t.Parallel()
			fixtures := newFixtures(t)
			proxy := startInstanceWithSMTP(t, fixtures)

			proxy.setState(t, state)
			fixtures.Anonymous().Post(t, "/auth/email/request", contract.EmailCodeRequest{Email: address}).
				ExpectProblem(t, http.StatusServiceUnavailable, apperror.CodeUnavailable)

			proxy.setState(t, linkUp)
			apitest.ExpectEqual(t, "email", address, fixtures.SignIn(t, address).Email)
		})
	}
}
