package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strconv"
	"strings"

	gomail "github.com/wneessen/go-mail"

	"loggia/api/internal/platform/convert"
)

// ErrRecipientRejected marks a delivery failure that no retry can fix.
var ErrRecipientRejected = errors.New("recipient address rejected")

// rejectedMailboxCodes are the SMTP replies to RCPT that mean the mailbox is malformed or unknown.
var rejectedMailboxCodes = []int{501, 550, 551, 553}

var optionsByScheme = map[string][]gomail.Option{
	"smtp":          {gomail.WithPort(587), gomail.WithTLSPolicy(gomail.TLSMandatory)},
	"smtps":         {gomail.WithPort(465), gomail.WithSSL()},
	"smtp+insecure": {gomail.WithPort(25), gomail.WithTLSPolicy(gomail.NoTLS)},
}

var loopbackHosts = []string{"localhost", "127.0.0.1", "::1"}

// Sender delivers messages and returns the result of each, at its index. Calls can be concurrent.
type Sender interface {
	Send(ctx context.Context, messages ...Message) []error
}

// SMTPSender is the Sender for an SMTP server.
type SMTPSender struct {
	host    string
	options []gomail.Option
	from    string
}

// NewSMTPSender parses smtpURL, scheme://[user:password@]host[:port], without connecting.
// The scheme smtp requires STARTTLS except on loopback, smtps uses implicit TLS, and smtp+insecure uses none.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || optionsByScheme[parsed.Scheme] == nil {
		// The cause is omitted because it can quote the password.
		return nil, errors.New("SMTP_URL is not a valid smtp://, smtps:// or smtp+insecure:// URL")
	}
	options := slices.Clone(optionsByScheme[parsed.Scheme])
	if port, err := strconv.Atoi(parsed.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	authType := gomail.SMTPAuthAutoDiscover
	if slices.Contains(loopbackHosts, parsed.Hostname()) {
		options, authType = append(options, gomail.WithTLSPolicy(gomail.NoTLS)), gomail.SMTPAuthPlain
	}
	if password, found := parsed.User.Password(); found {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	if _, err := gomail.NewClient(parsed.Hostname(), options...); err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	return &SMTPSender{host: parsed.Hostname(), options: options, from: from}, nil
}

// Send implements Sender with one connection per call.
func (s *SMTPSender) Send(ctx context.Context, messages ...Message) []error {
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return slices.Repeat([]error{err}, len(messages))
	}
	if err := client.DialWithContext(ctx); err != nil {
		return slices.Repeat([]error{err}, len(messages))
	}
	defer client.Close()
	return convert.MapSlice(messages, func(message Message) error { return s.sendMessage(ctx, client, message) })
}

func (s *SMTPSender) sendMessage(ctx context.Context, client *gomail.Client, message Message) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	mimeMessage, err := s.buildMIMEMessage(message)
	if err != nil {
		return err
	}
	err = client.Send(mimeMessage)
	if mimeMessage.IsDelivered() {
		return nil
	}
	sendError, found := errors.AsType[*gomail.SendError](err)
	if found && sendError.Reason == gomail.ErrSMTPRcptTo && slices.Contains(rejectedMailboxCodes, sendError.ErrorCode()) {
		return fmt.Errorf("%w with SMTP status %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return err
}

func (s *SMTPSender) buildMIMEMessage(message Message) (*gomail.Msg, error) {
	html, err := message.RenderHTML()
	if err != nil {
		return nil, err
	}
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := mimeMessage.From(s.from); err != nil {
		return nil, err
	}
	if err := mimeMessage.To(message.To); err != nil {
		return nil, ErrRecipientRejected
	}
	mimeMessage.Subject(strings.Join(strings.Fields(message.Subject), " "))
	mimeMessage.SetGenHeader("Auto-Submitted", "auto-generated")
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.RenderText())
	mimeMessage.AddAlternativeString(gomail.TypeTextHTML, html)
	return mimeMessage, nil
}
