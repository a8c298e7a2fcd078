package main

import (
	"context"
	"fmt"

	"loggia/api/internal/platform/mail"
)

// terminalSender prints mail instead of sending it, for a server without SMTP_URL.
type terminalSender struct{}

// Send implements mail.Sender.
func (terminalSender) Send(_ context.Context, message mail.Message) error {
	_, err := fmt.Printf("\n--- Mail to %s: %s ---\n%s---\n", message.To, message.Subject, message.RenderText())
	return err
}
