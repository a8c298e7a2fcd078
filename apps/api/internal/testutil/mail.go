package testutil

import (
	"context"
	"slices"
	"strings"
	"sync"

	"loggia/api/internal/platform/mail"
)

// MailRecorder is the default mail.Sender of a test server.
type MailRecorder struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (r *MailRecorder) Send(_ context.Context, messages ...mail.Message) []error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, messages...)
	return make([]error, len(messages))
}

// DeliverMail attempts every outbox entry that is due and returns once no attempt is in progress.
func (s *Server) DeliverMail() {
	s.t.Helper()
	s.WaitUntil("no outbox entry is due", func() bool {
		for _, name := range s.Jobs.ListJobNames() {
			if strings.HasPrefix(name, mail.JobPrefix) {
				s.RunJob(name)
			}
		}
		return s.CountRows("mail_outbox", "next_attempt_at <= ?", s.Clock.Now()) == 0
	})
}

// ListMail delivers the mail that is due and returns all that the MailRecorder has for address, oldest first.
func (s *Server) ListMail(address string) []mail.Message {
	s.t.Helper()
	s.DeliverMail()
	recorder := s.MailSender.(*MailRecorder)
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(recorder.messages), func(message mail.Message) bool {
		return !strings.EqualFold(message.To, address)
	})
}
