package main

import (
	"regexp"
	"strings"
	"sync"
)

var (
	codePattern       = regexp.MustCompile(`[A-Z2-7]{5}(-[A-Z2-7]{5}){3}`)
	ticketLinkPattern = regexp.MustCompile(`/ticket/([0-9a-f-]{36})`)
)

// mailbox records the invite codes and ticket links in the mail that the servers send.
type mailbox struct {
	codesByRecipient sync.Map
	ticketIDs        sync.Map
}

func (m *mailbox) recordMessage(recipient string, data []byte) {
	// Quoted-printable encoding breaks long lines.
	text := strings.ReplaceAll(string(data), "=\r\n", "")
	if match := ticketLinkPattern.FindStringSubmatch(text); match != nil {
		m.ticketIDs.Store(match[1], true)
	}
	if code := codePattern.FindString(text); code != "" {
		m.codesByRecipient.Store(recipient, code)
	}
}
