package messaging_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/messaging"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/jobs"
	"loggia/api/internal/testutil"
)

func TestListConversations_ShowsStaffThoseWithMessagesLatestFirst(t *testing.T) {
	f := newFixture(t)
	newer := f.withNewPartner()
	f.withNewPartner()
	f.sendTexts(f.partner, "Older")
	f.server.Clock.Advance(time.Minute)
	newer.sendTexts(newer.partner, "First", "Latest")

	page := f.listConversations(f.createPermittedEmployee(), "")

	require.Equal(t, []uuid.UUID{newer.conversationID, f.conversationID}, getIDs(page))
	assert.Equal(t, "Latest", page.Items[0].LastMessage.Text)
	assert.Equal(t, "Older", page.Items[1].LastMessage.Text)
}

func TestListConversations_ShowsPartnerOnlyItsOwn(t *testing.T) {
	f := newFixture(t)
	f.withNewPartner().sendTexts(f.admin, "Private")

	assert.Equal(t, []uuid.UUID{f.conversationID}, getIDs(f.listConversations(f.partner, "q=store")))
}

func TestListConversations_RefusesEmployeeWithoutPermission(t *testing.T) {
	f := newFixture(t)

	f.center.CreateEmployee().Get(f.center.BuildPath("/conversations")).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestListConversations_SearchesNameAndUnitOfEveryPartner(t *testing.T) {
	f := newFixture(t)
	f.withNewPartner()
	f.server.UpdateColumn(&f.partner.Partner, "company_name", "Café Alameda")
	f.server.UpdateColumn(&f.partner.Premises, "unit_code", "A-12")

	for _, query := range []string{"q=CAFE", "q=a-12"} {
		assert.Equal(t, []uuid.UUID{f.conversationID}, getIDs(f.listConversations(f.admin, query)), query)
	}
}

func TestListConversations_PagesFromActiveToEmptyConversations(t *testing.T) {
	f := newFixture(t)
	second, active := f.withNewPartner(), f.withNewPartner()
	active.sendTexts(f.admin, "Hello")

	page := f.listConversations(f.admin, "q=store&limit=1")
	actualIDs := getIDs(page)
	for page.NextCursor != nil {
		page = f.listConversations(f.admin, "q=store&limit=1&cursor="+*page.NextCursor)
		actualIDs = append(actualIDs, getIDs(page)...)
	}

	assert.Equal(t, []uuid.UUID{active.conversationID, f.conversationID, second.conversationID}, actualIDs)
}

func TestOpenConversation_ReturnsConversationOfPartner(t *testing.T) {
	f := newFixture(t)

	response := f.admin.Post(f.center.BuildPath("/conversations"), testutil.JSON{"partnerId": f.partner.Partner.ID})

	assert.Equal(t, f.conversationID, testutil.Decode[openapi.Conversation](response, http.StatusCreated).ID)
}

func TestOpenConversation_RefusesPartnerOfAnotherCenter(t *testing.T) {
	f := newFixture(t)
	otherCenter := f.server.CreateCenter()
	otherCenter.AddStaffMember(f.admin)

	f.admin.Post(otherCenter.BuildPath("/conversations"), testutil.JSON{"partnerId": f.partner.Partner.ID}).RequireStatus(http.StatusNotFound)
}

func TestListMessages_PagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.partner, "1", "2", "3")

	page := f.listMessages("limit=2")

	assert.Equal(t, []string{"3", "2"}, getTexts(page.Items))
	assert.Equal(t, []string{"1"}, getTexts(f.listMessages("cursor="+*page.NextCursor).Items))
}

func TestListMessages_PagesOldestFirstAfterSequence(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.partner, "1", "2", "3", "4")

	page := f.listMessages("after=1&limit=2")

	assert.Equal(t, []string{"2", "3"}, getTexts(page.Items))
	assert.Equal(t, []string{"4"}, getTexts(f.listMessages("after=1&cursor="+*page.NextCursor).Items))
}

func TestAddHomeCounts_SumsUnreadMessagesOfCallersSide(t *testing.T) {
	f := newFixture(t)
	other := f.withNewPartner()
	f.sendTexts(f.partner, "1", "2")
	f.sendTexts(f.admin, "3")
	other.sendTexts(other.partner, "1")
	other.sendTexts(f.admin, "2")
	service := messaging.NewService(f.server.DB, f.server.Clock, nil, jobs.NewRunner(nil, "", nil), nil)

	for expectedCount, actor := range map[int]testutil.Actor{3: f.admin, 1: f.partner, 0: f.center.CreateEmployee()} {
		var counts openapi.HomeCounts
		require.NoError(t, service.AddHomeCounts(t.Context(), actor.LoadPrincipal(), f.center.ID, &counts))
		assert.Equal(t, expectedCount, counts.UnreadMessages, actor.User.Role)
	}
}
