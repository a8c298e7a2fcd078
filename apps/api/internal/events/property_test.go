package events_test

import (
	"errors"
	"flag"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

// TestMain makes the property test repeatable; -rapid.seed and -rapid.checks override these defaults.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "20270301"), flag.Set("rapid.checks", "20")); err != nil {
		panic(err)
	}
	m.Run()
}

// registrationModel predicts the responses of one event from a set of partner indexes.
type registrationModel struct {
	fixture
	partners   []testutil.Actor
	event      openapi.Event
	registered map[int]bool
}

func (m *registrationModel) registerPartner(t *rapid.T) {
	index := rapid.IntRange(0, len(m.partners)-1).Draw(t, "partnerIndex")
	expectedStatus := http.StatusCreated
	switch {
	case m.registered[index]:
		expectedStatus = http.StatusOK
	case m.event.Capacity != nil && len(m.registered) == *m.event.Capacity:
		expectedStatus = http.StatusConflict
	default:
		m.registered[index] = true
	}
	require.Equal(t, expectedStatus, postRegistration(m.partners[index], m.event).Status)
}

func (m *registrationModel) cancelRegistration(t *rapid.T) {
	index := rapid.IntRange(0, len(m.partners)-1).Draw(t, "partnerIndex")
	delete(m.registered, index)
	require.Equal(t, http.StatusNoContent, deleteRegistration(m.partners[index], m.event).Status)
}

func (m *registrationModel) editCapacity(t *rapid.T) {
	capacity := rapid.Ptr(rapid.IntRange(1, len(m.partners)), true).Draw(t, "capacity")
	actualStatus := m.patchEvent(m.event, testutil.JSON{"capacity": capacity}).Status
	if capacity != nil && *capacity < len(m.registered) {
		require.Equal(t, http.StatusConflict, actualStatus)
		return
	}
	require.Equal(t, http.StatusOK, actualStatus)
	m.event.Capacity = capacity
	m.event.Version++
}

func (m *registrationModel) checkInvariants(t *rapid.T) {
	actual := m.getEvent(m.admin, m.event)
	require.Equal(t, len(m.registered), actual.RegisteredCount)
	require.Equal(t, len(m.registered), m.countActiveRegistrations(m.event))
	require.Equal(t, m.event.Capacity, actual.Capacity)
	if actual.Capacity != nil {
		require.LessOrEqual(t, actual.RegisteredCount, *actual.Capacity)
	}
}

func TestRegisteredCount_MatchesActiveRowsAfterRandomOperations(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partners := f.createPartners(5)

	rapid.Check(t, func(t *rapid.T) {
		event := f.createEvent(testutil.JSON{"capacity": rapid.IntRange(1, 3).Draw(t, "initialCapacity")})
		model := &registrationModel{fixture: f, partners: partners, event: event, registered: map[int]bool{}}
		t.Repeat(map[string]func(*rapid.T){
			"register": model.registerPartner,
			"cancel":   model.cancelRegistration,
			"edit":     model.editCapacity,
			"":         model.checkInvariants,
		})
	})
}
