package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/testutil"
)

func parseDate(t *testing.T, text string) database.Date {
	var date database.Date
	require.NoError(t, date.UnmarshalText([]byte(text)))
	return date
}

func loadLocation(t *testing.T, name string) *time.Location {
	location, err := clock.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func TestNewDate_ChangesAtLocalMidnight(t *testing.T) {
	midnight := testutil.ParseTime("2027-03-11T06:00:00Z").In(loadLocation(t, "America/Mexico_City"))

	assert.Equal(t, "2027-03-10", database.NewDate(midnight.Add(-time.Second)).String())
	assert.Equal(t, "2027-03-11", database.NewDate(midnight).String())
}

func TestGetStartTime_UsesTransitionWhenMidnightIsSkipped(t *testing.T) {
	actual := parseDate(t, "2024-09-08").GetStartTime(loadLocation(t, "America/Santiago"))

	assert.Equal(t, "2024-09-08T01:00:00-03:00", actual.Format(time.RFC3339))
}

func TestDate_SurvivesDatabaseRoundTrip(t *testing.T) {
	t.Parallel()
	type period struct {
		StartDate database.Date
		EndDate   *database.Date
	}
	db := testutil.NewServer(t).DB
	require.NoError(t, db.Exec("CREATE TABLE periods (start_date date, end_date date)").Error)
	expected := []period{{StartDate: parseDate(t, "2027-03-10")}, {parseDate(t, "2027-03-11"), new(parseDate(t, "2027-05-31"))}}
	require.NoError(t, db.Create(&expected).Error)

	var actual []period
	require.NoError(t, db.Order("start_date").Find(&actual).Error)

	assert.Equal(t, expected, actual)
}
