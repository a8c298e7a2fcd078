package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/platform/mail"
	"loggia/api/internal/testutil"
)

const fromAddress = "Loggia <no-reply@loggia.test>"

func startSender(t *testing.T) (*mail.SMTPSender, *testutil.SMTPServer) {
	smtpServer := testutil.StartSMTPServer(t)
	sender, err := mail.NewSMTPSender(smtpServer.URL, fromAddress)
	require.NoError(t, err)
	return sender, smtpServer
}

func sendMessage(t *testing.T, message mail.Message) testutil.ReceivedMail {
	sender, smtpServer := startSender(t)
	message.To = "ana@example.test"
	require.NoError(t, sender.Send(t.Context(), message)[0])
	return smtpServer.WaitForMail()
}

func TestSend_WritesEveryPartAsTextAndHTML(t *testing.T) {
	received := sendMessage(t, mail.Message{
		Heading: "Welcome to Óptica", Paragraphs: []string{"Set a password."}, ButtonText: "Accept", ButtonURL: "https://loggia.test/invite",
		CodeLabel: "Or paste this code", Code: "ABC123", Footer: "Valid for 7 days.",
	})

	for _, expected := range []string{"Welcome to Óptica", "Set a password.", "Accept", "https://loggia.test/invite", "Or paste this code", "ABC123", "Valid for 7 days."} {
		assert.Contains(t, received.Text, expected)
		assert.Contains(t, received.HTML, expected)
	}
}

func TestSend_EscapesTextInHTML(t *testing.T) {
	received := sendMessage(t, mail.Message{Heading: "<b>Sale</b>", Paragraphs: []string{"<b>Paper & Pine</b>"}})

	assert.NotContains(t, received.HTML, "<b>")
	assert.Contains(t, received.HTML, "&lt;b&gt;Paper &amp; Pine")
}

func TestSend_KeepsMultilineSubjectInOneHeader(t *testing.T) {
	received := sendMessage(t, mail.Message{Subject: "Café\r\nBcc: other@example.test"})

	assert.Equal(t, "Café Bcc: other@example.test", received.Subject)
	assert.Empty(t, received.Header.Get("Bcc"))
	assert.Equal(t, []string{"ana@example.test"}, received.Recipients)
}

func TestSend_ReportsRejectedRecipient(t *testing.T) {
	sender, _ := startSender(t)

	for _, address := range []string{testutil.UnknownMailbox, "ana@example.test\r\nBcc: other@example.test"} {
		assert.ErrorIs(t, sender.Send(t.Context(), mail.Message{To: address})[0], mail.ErrRecipientRejected)
	}
}

func TestNewSMTPSender_RefusesInvalidURLWithoutQuotingPassword(t *testing.T) {
	for _, smtpURL := range []string{"http://user:secret@mail.test", "smtp://user:secret@", "smtp://user:secret@mail.test:port", "smtp://user:secret@mail.test:99999"} {
		_, err := mail.NewSMTPSender(smtpURL, fromAddress)

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "secret")
	}
}
