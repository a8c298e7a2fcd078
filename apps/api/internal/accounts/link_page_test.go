package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestLinkPage_OpensAppAndShowsCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.requestResetCode(f.admin.User.Email)

	page := string(f.getLinkPage(code).Body)

	assert.Contains(t, page, `href="loggia://set-password?code=`+code+`"`)
	assert.Contains(t, page, ">"+code+"<")
}

func TestLinkPage_ForbidsCachingAndReferrer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	header := f.getLinkPage(f.requestResetCode(f.admin.User.Email)).Header

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
}

func TestLinkPage_ExplainsUsedCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.requestResetCode(f.admin.User.Email)

	f.redeemCode(code).RequireStatus(http.StatusOK)

	assert.Contains(t, string(f.getLinkPage(code).Body), "This link has already been used")
}

func TestLinkPage_ExplainsExpiredCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.requestResetCode(f.admin.User.Email)

	f.server.Clock.Advance(time.Hour)

	assert.Contains(t, string(f.getLinkPage(code).Body), "This link has expired")
}

func TestLinkPage_ExplainsUnknownCode(t *testing.T) {
	t.Parallel()
	assert.Contains(t, string(newFixture(t).getLinkPage("AAAAA").Body), "Part of it may be missing")
}

func TestLinkPage_EscapesCenterName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.UpdateColumn(&f.center.Center, "name", "<b>Plaza</b>")
	f.inviteStaffMember("employee")

	page := string(f.getLinkPage(f.readLatestCode(inviteeEmail)).Body)

	assert.Contains(t, page, "&lt;b&gt;Plaza")
	assert.NotContains(t, page, "<b>")
}
