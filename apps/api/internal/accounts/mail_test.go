package accounts_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/server"
	"loggia/api/internal/testutil"
)

var linkPattern = regexp.MustCompile(`https://loggia\.test/account-link\?code=[A-Z2-7-]+`)

func TestResetMail_ArrivesWithWorkingLinkAfterLongSMTPOutage(t *testing.T) {
	t.Parallel()
	smtpServer := testutil.StartSMTPServer(t)
	f := newFixture(t, smtpServer.SetMailSender)
	smtpServer.IsDown.Store(true)
	f.requestReset(f.admin.User.Email).RequireStatus(http.StatusNoContent)
	f.server.DeliverMail()

	smtpServer.IsDown.Store(false)
	f.server.Clock.Advance(3 * time.Hour)
	f.server.DeliverMail()

	f.redeemCode(linkPattern.FindString(smtpServer.WaitForMail().Text)).RequireStatus(http.StatusOK)
}

func TestInviteMail_IsDiscardedWhenRevokedDuringSMTPOutage(t *testing.T) {
	t.Parallel()
	smtpServer := testutil.StartSMTPServer(t)
	f := newFixture(t, smtpServer.SetMailSender)
	smtpServer.IsDown.Store(true)
	employee := f.inviteStaffMember("employee")
	f.server.DeliverMail()
	require.Equal(t, 1, f.server.CountRows("mail_outbox", "kind = 'password_request'"))

	f.admin.Delete(f.center.BuildPath("/users/%s/invite", employee.UserID)).RequireStatus(http.StatusNoContent)
	f.server.Clock.Advance(time.Hour)
	f.server.DeliverMail()

	assert.Zero(t, f.server.CountRows("mail_outbox", "kind = 'password_request'"))
}

func TestInviteMail_ArrivesWithWorkingLinkAfterRedisOutage(t *testing.T) {
	t.Parallel()
	smtpServer, redisServer := testutil.StartSMTPServer(t), miniredis.RunT(t)
	redisClient := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	t.Cleanup(func() { _ = redisClient.Close() })
	f := newFixture(t, smtpServer.SetMailSender, func(deps *server.Dependencies) { deps.Redis = redisClient })
	redisServer.Close()
	f.inviteStaffMember("employee")
	f.server.WaitUntil("the outage is logged", func() bool { return strings.Contains(f.server.Logs.String(), "connection refused") })

	require.NoError(t, redisServer.Restart())

	f.redeemCode(linkPattern.FindString(smtpServer.WaitForMail().HTML)).RequireStatus(http.StatusOK)
}
