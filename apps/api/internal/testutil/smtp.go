package testutil

import (
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/platform/mail"
	"loggia/api/internal/server"
)

// UnknownMailbox is the address that an SMTPServer rejects permanently.
const UnknownMailbox = "unknown@example.test"

const smtpCredentials = "mailer:fixture-password"

// ReceivedMail is a message as an SMTPServer received and decoded it.
type ReceivedMail struct {
	Recipients []string
	Header     netmail.Header
	Subject    string
	Text       string
	HTML       string
}

// SMTPServer is a real SMTP listener on loopback that requires authentication.
type SMTPServer struct {
	// URL is a value for SMTP_URL.
	URL string
	// IsDown makes the server refuse every session while it is set.
	IsDown atomic.Bool

	t        testing.TB
	received chan ReceivedMail
}

// StartSMTPServer starts a listener that stops after the test.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	instance := &SMTPServer{URL: "smtp://" + smtpCredentials + "@" + listener.Addr().String(), t: t, received: make(chan ReceivedMail, 100)}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if instance.IsDown.Load() {
			return nil, &smtp.SMTPError{Code: 421, Message: "service not available"}
		}
		return &smtpSession{received: instance.received}, nil
	}))
	smtpServer.AllowInsecureAuth = true
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return instance
}

// SetMailSender is an Option that makes an instance send its mail to s.
func (s *SMTPServer) SetMailSender(deps *server.Dependencies) {
	sender, err := mail.NewSMTPSender(s.URL, deps.Config.MailFrom)
	require.NoError(s.t, err)
	deps.MailSender = sender
}

// WaitForMail returns the next message that s receives.
func (s *SMTPServer) WaitForMail() ReceivedMail {
	s.t.Helper()
	select {
	case message := <-s.received:
		return message
	case <-time.After(waitTimeout):
		s.t.Fatal("timeout while waiting for mail")
		return ReceivedMail{}
	}
}

type smtpSession struct {
	received        chan<- ReceivedMail
	isAuthenticated bool
	recipients      []string
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username+":"+password == smtpCredentials; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address == UnknownMailbox {
		return &smtp.SMTPError{Code: 550, Message: "unknown mailbox"}
	}
	s.recipients = append(s.recipients, address)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := parseMail(reader)
	if err != nil {
		return err
	}
	message.Recipients = s.recipients
	s.received <- message
	return nil
}

func (s *smtpSession) Reset() { s.recipients = nil }

func (s *smtpSession) Logout() error { return nil }

func parseMail(reader io.Reader) (ReceivedMail, error) {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return ReceivedMail{}, err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	_, parameters, typeErr := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	if err := errors.Join(subjectErr, typeErr); err != nil {
		return ReceivedMail{}, err
	}
	message := ReceivedMail{Header: parsed.Header, Subject: subject}
	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return ReceivedMail{}, err
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return ReceivedMail{}, err
		}
		if strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			message.HTML = string(content)
		} else {
			message.Text = string(content)
		}
	}
}
