package main

import (
	"context"
	"fmt"

	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/mail"
)

// terminalSender prints mail instead of sending it, for a server without SMTP_URL.
type terminalSender struct{}

// Send implements mail.Sender.
func (terminalSender) Send(_ context.Context, messages ...mail.Message) []error {
	return convert.MapSlice(messages, func(message mail.Message) error {
		_, err := fmt.Printf("\n--- Mail to %s: %s ---\n%s---\n", message.To, message.Subject, message.RenderText())
		return err
	})
}
