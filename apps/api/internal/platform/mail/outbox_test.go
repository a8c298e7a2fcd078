package mail_test

import (
	"context"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"loggia/api/internal/platform/jobs"
	"loggia/api/internal/platform/mail"
	"loggia/api/internal/testutil"
)

const (
	testKind  = "test"
	recipient = "ana@example.test"
)

type fixture struct {
	t      *testing.T
	server *testutil.Server
	runner *jobs.Runner
	outbox *mail.Outbox
}

// newFixture returns an outbox whose mail has its reference id as the subject.
func newFixture(t *testing.T, options ...testutil.Option) fixture {
	t.Parallel()
	server := testutil.NewServer(t, options...)
	runner := jobs.NewRunner(server.Redis, server.RedisNamespace+"_test", server.Logger)
	outbox := mail.NewOutbox(server.DB, server.Clock, runner, server.MailSender, server.Logger)
	outbox.RegisterComposer(testKind, func(_ context.Context, _ *gorm.DB, referenceID uuid.UUID) (mail.Message, error) {
		return mail.Message{To: recipient, Subject: referenceID.String()}, nil
	})
	return fixture{t: t, server: server, runner: runner, outbox: outbox}
}

func (f fixture) setComposerResult(message mail.Message, err error) {
	f.outbox.RegisterComposer(testKind, func(context.Context, *gorm.DB, uuid.UUID) (mail.Message, error) { return message, err })
}

// enqueueMail returns the subject of the new mail.
func (f fixture) enqueueMail() string {
	referenceID := uuid.New()
	require.NoError(f.t, f.outbox.Enqueue(f.t.Context(), f.server.DB, testKind, referenceID))
	return referenceID.String()
}

func (f fixture) runSweep() {
	assert.NoError(f.t, f.runner.RunJob(f.t.Context(), mail.JobPrefix+testKind))
}

func TestOutbox_DeliversOnceSMTPIsBack(t *testing.T) {
	smtpServer := testutil.StartSMTPServer(t)
	f := newFixture(t, smtpServer.SetMailSender)
	smtpServer.IsDown.Store(true)
	expectedSubject := f.enqueueMail()
	f.runSweep()
	require.Equal(t, 1, f.server.CountRows("mail_outbox", "attempt_count = 1"))

	smtpServer.IsDown.Store(false)
	f.server.Clock.Advance(time.Minute)
	f.runSweep()

	assert.Equal(t, expectedSubject, smtpServer.WaitForMail().Subject)
}

func TestOutbox_DeliversOnceRedisIsBack(t *testing.T) {
	smtpServer, redisServer := testutil.StartSMTPServer(t), testutil.NewRedisServer(t)
	f := newFixture(t, smtpServer.SetMailSender, redisServer.SetRedis)
	expectedSubject := f.enqueueMail()
	testutil.StartWorker(t, f.runner.Run)
	f.server.WaitUntil("a Redis command has failed", func() bool { return strings.Contains(f.server.Logs.String(), "Redis server is stopped") })

	redisServer.Start()

	assert.Equal(t, expectedSubject, smtpServer.WaitForMail().Subject)
}

func TestOutbox_WaitsBeforeRetrying(t *testing.T) {
	f := newFixture(t)
	f.setComposerResult(mail.Message{}, assert.AnError)
	f.enqueueMail()

	f.runSweep()
	f.runSweep()

	assert.Equal(t, 1, f.server.CountRows("mail_outbox", "attempt_count = 1"))
}

func TestOutbox_SendsEachMailOnceUnderConcurrentSweeps(t *testing.T) {
	f := newFixture(t)
	for range 200 {
		f.enqueueMail()
	}

	var group sync.WaitGroup
	for range 4 {
		group.Go(f.runSweep)
	}
	group.Wait()

	assert.Len(t, f.server.ListMail(recipient), 200)
}

func TestOutbox_RetriesEntryWithExpiredLease(t *testing.T) {
	f := newFixture(t)
	f.enqueueMail()
	require.NoError(t, f.server.DB.Exec("UPDATE mail_outbox SET leased_until = now() - interval '1 second'").Error)

	f.runSweep()

	assert.Len(t, f.server.ListMail(recipient), 1)
}

func TestOutbox_DiscardsMailWhoseRecordIsMissing(t *testing.T) {
	f := newFixture(t)
	f.setComposerResult(mail.Message{To: recipient}, gorm.ErrRecordNotFound)
	f.enqueueMail()

	f.runSweep()

	assert.Empty(t, f.server.ListMail(recipient))
	assert.Zero(t, f.server.CountRows("mail_outbox", "true"))
}

func TestOutbox_DiscardsMailToUnknownMailbox(t *testing.T) {
	f := newFixture(t, testutil.StartSMTPServer(t).SetMailSender)
	f.setComposerResult(mail.Message{To: testutil.UnknownMailbox}, nil)
	f.enqueueMail()

	f.runSweep()

	assert.Zero(t, f.server.CountRows("mail_outbox", "true"))
	assert.Contains(t, f.server.Logs.String(), "mail is undeliverable")
}

func TestOutbox_RecordsResultOfEachMailInBatch(t *testing.T) {
	smtpServer := testutil.StartSMTPServer(t)
	f := newFixture(t, smtpServer.SetMailSender)
	uncomposedID, rejectedID, deliveredID := f.enqueueMail(), f.enqueueMail(), f.enqueueMail()
	f.outbox.RegisterComposer(testKind, func(_ context.Context, _ *gorm.DB, referenceID uuid.UUID) (mail.Message, error) {
		switch referenceID.String() {
		case uncomposedID:
			return mail.Message{}, assert.AnError
		case rejectedID:
			return mail.Message{To: testutil.UnknownMailbox}, nil
		default:
			return mail.Message{To: recipient, Subject: referenceID.String()}, nil
		}
	})

	f.runSweep()

	assert.Equal(t, deliveredID, smtpServer.WaitForMail().Subject)
	assert.Equal(t, 1, f.server.CountRows("mail_outbox", "reference_id = ?", uncomposedID))
	assert.Equal(t, 1, f.server.CountRows("mail_outbox", "true"))
}
