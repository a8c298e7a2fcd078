// Package mailsink runs an SMTP server on loopback for the commands that start the production binary.
package mailsink

import (
	"fmt"
	"io"
	"log"
	"net"

	"github.com/emersion/go-smtp"
)

// Handler receives the undecoded data of one message. Calls can be concurrent.
type Handler func(recipient string, data []byte)

// Server accepts every message without authentication.
type Server struct {
	// URL is a value for SMTP_URL.
	URL        string
	smtpServer *smtp.Server
}

// Start listens on a free port and passes each message to handleMessage.
func Start(handleMessage Handler) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("start mail sink: %w", err)
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{handleMessage: handleMessage}, nil
	}))
	// A killed instance resets its connections, which is expected.
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = smtpServer.Serve(listener) }()
	return &Server{URL: "smtp://" + listener.Addr().String(), smtpServer: smtpServer}, nil
}

// Close stops the listener and drops its connections.
func (s *Server) Close() error {
	return s.smtpServer.Close()
}

type session struct {
	handleMessage Handler
	recipient     string
}

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipient = address
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.handleMessage(s.recipient, data)
	return nil
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
