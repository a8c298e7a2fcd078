package main

import (
	"io"
	"log"
	"net"
	"regexp"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

var (
	codePattern       = regexp.MustCompile(`[A-Z2-7]{5}(-[A-Z2-7]{5}){3}`)
	ticketLinkPattern = regexp.MustCompile(`/ticket/([0-9a-f-]{36})`)
)

// mailbox is an SMTP server that records the invite codes and ticket links that it receives.
type mailbox struct {
	server           *smtp.Server
	codesByRecipient sync.Map
	ticketIDs        sync.Map
}

func newMailbox(address string) *mailbox {
	inbox := &mailbox{}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{mailbox: inbox}, nil }))
	inbox.server.Addr = address
	// A killed server resets its connections, which is expected here.
	inbox.server.ErrorLog = log.New(io.Discard, "", 0)
	return inbox
}

func (m *mailbox) start() error {
	listener, err := net.Listen("tcp", m.server.Addr)
	if err != nil {
		return err
	}
	go func() { _ = m.server.Serve(listener) }()
	return nil
}

func (m *mailbox) stop() {
	_ = m.server.Close()
}

type smtpSession struct {
	mailbox   *mailbox
	recipient string
}

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipient = address
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	// Quoted-printable encoding breaks long lines.
	text := strings.ReplaceAll(string(data), "=\r\n", "")
	if match := ticketLinkPattern.FindStringSubmatch(text); match != nil {
		s.mailbox.ticketIDs.Store(match[1], true)
	}
	if code := codePattern.FindString(text); code != "" {
		s.mailbox.codesByRecipient.Store(s.recipient, code)
	}
	return nil
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
