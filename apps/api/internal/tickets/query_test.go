package tickets_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestListTickets_FiltersByStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, status := range allStatuses {
		f.createTicketInStatus(status)
	}

	assert.Equal(t, []int{3, 2, 1}, f.listNumbers(f.employee, "status=open"))
	for index, status := range allStatuses {
		assert.Equal(t, []int{index + 1}, f.listNumbers(f.employee, "status="+status), status)
	}
}

func TestTicketFilters_ApplyToListAndCounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createTicket(f.partner, nil)
	f.createTicket(f.partner, testutil.JSON{"category": "cleaning"})
	f.createTicket(f.employee, testutil.JSON{"category": "cleaning", "title": "Spill"})
	premisesQuery := "premisesId=" + f.partner.Premises.ID.String()

	for query, expectedNumbers := range map[string][]int{
		"category=cleaning":                  {3, 2},
		premisesQuery:                        {2, 1},
		"category=cleaning&" + premisesQuery: {2},
		"category=cleaning&q=leak":           {2},
		"category=security":                  {},
	} {
		assert.Equal(t, expectedNumbers, f.listNumbers(f.admin, query), query)
		assert.Equal(t, len(expectedNumbers), f.countTickets(f.admin, query).New, query)
	}
}

func TestListTickets_SearchesNumberTitleAndUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.UpdateColumn(&f.partner.Premises, "unit_code", "B-78")
	f.createTicket(f.employee, testutil.JSON{"title": "Fuga en el BAÑO"})
	f.createTicket(f.employee, testutil.JSON{"title": "Cafe drain 90% blocked"})
	f.createTicket(f.partner, nil)

	for term, expectedNumbers := range map[string][]int{
		"2": {2}, "#2": {2}, " # 2 ": {2}, "#": {}, "99999999999999999999": {},
		"bano": {1}, "baño": {1}, "CAFÉ": {2}, "ÑO": {1},
		"b-78": {3}, "B78": {3}, "b 78": {3},
		"%": {2}, "_": {}, `\`: {}, "it's": {},
	} {
		assert.Equal(t, expectedNumbers, f.listNumbers(f.admin, "q="+url.QueryEscape(term)), term)
	}
}

func TestListTickets_KeepsPagesStableWhenTicketIsAdded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 4 {
		f.createTicket(f.partner, nil)
	}
	firstPage := f.listTickets(f.admin, "limit=2")

	f.createTicket(f.partner, nil)

	assert.Equal(t, []int{2, 1}, f.listNumbers(f.admin, "limit=2&cursor="+*firstPage.NextCursor))
}

func TestCountTickets_CountsEachStatusWithAndWithoutSearch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index, status := range allStatuses {
		for range len(allStatuses) - index {
			f.createTicketInStatus(status)
		}
	}

	expected := openapi.TicketCounts{Open: 15, New: 6, Assigned: 5, InProgress: 4, Resolved: 3, Closed: 2, Rejected: 1}
	assert.Equal(t, expected, f.countTickets(f.admin, ""))
	assert.Equal(t, expected, f.countTickets(f.admin, "q=leak"))
}

func TestCountTickets_FollowsCategoryChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.patchTicket(f.createTicket(f.partner, nil).ID, testutil.JSON{"category": "security"}).RequireStatus(http.StatusOK)

	assert.Zero(t, f.countTickets(f.admin, "category=maintenance"))
	assert.Equal(t, openapi.TicketCounts{Open: 1, New: 1}, f.countTickets(f.admin, "category=security"))
}
