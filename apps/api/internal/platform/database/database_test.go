package database_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/platform/database"
	"loggia/api/internal/testutil"
)

func TestFilterBySearch_MatchesSubstringLiterallyIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	db := testutil.NewServer(t).DB
	require.NoError(t, db.Exec(`CREATE TABLE stores (name, unit, visible) AS VALUES
		('Café Ñandú', 'A-1', true), ('100% Wool', 'B_2', true), ('Back\slash', 'B-2', true), ('Cafe Hidden', 'A-1', false)`).Error)
	expectedNamesByTerm := map[string][]string{
		" CAFE nan ": {"Café Ñandú"},
		"wóól":       {"100% Wool"},
		"a-1":        {"Café Ñandú"},
		"%":          {"100% Wool"},
		"b_2":        {"100% Wool"},
		`\`:          {`Back\slash`},
		"' OR ?":     {},
		" ":          {"Café Ñandú", "100% Wool", `Back\slash`},
	}

	for term, expectedNames := range expectedNamesByTerm {
		var actualNames []string
		query := database.FilterBySearch(db.Table("stores").Where("visible = true"), &term, "name", "unit")
		require.NoError(t, query.Pluck("name", &actualNames).Error)
		assert.ElementsMatch(t, expectedNames, actualNames, "term %q", term)
	}
}

func TestIsConstraintViolation_MatchesOnlyViolatedConstraint(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	server.UpdateColumn(new(center.CreatePremises(nil)), "unit_code", "Ñ-1")

	err := server.DB.Model(new(center.CreatePremises(nil))).Update("unit_code", "ñ-1").Error

	assert.True(t, database.IsConstraintViolation(err, "premises_unit_code_key"))
	assert.False(t, database.IsConstraintViolation(err, "partners_tax_id_key"))
}

func TestOpen_LogsFailedQueryWithoutParameterValues(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.DB.Exec("DELETE FROM first_missing_table WHERE secret = ?", "parameter-value")
	server.DB.Raw("SELECT 1 FROM second_missing_table WHERE secret = ?", "parameter-value").Scan(new(int))

	assert.Contains(t, server.Logs.String(), "DELETE FROM first_missing_table")
	assert.Contains(t, server.Logs.String(), "SELECT 1 FROM second_missing_table")
	assert.NotContains(t, server.Logs.String(), "parameter-value")
}

func TestOpen_LogsNoErrorForUniqueViolation(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	center := server.CreateCenter()

	err := server.DB.Create(&center.Center).Error

	require.True(t, database.IsConstraintViolation(err, "centers_pkey"))
	assert.NotContains(t, server.Logs.String(), `"level":"ERROR"`)
}

func TestOpen_LogsNoErrorForCancelledQuery(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := server.DB.WithContext(ctx).Exec("SELECT 1").Error

	require.ErrorIs(t, err, context.Canceled)
	assert.NotContains(t, server.Logs.String(), `"level":"ERROR"`)
}
