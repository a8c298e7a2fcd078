package aftercommit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/platform/database/aftercommit"
	"loggia/api/internal/testutil"
)

func TestRegister_DefersHookUntilCommit(t *testing.T) {
	t.Parallel()
	tx, callCount := testutil.NewServer(t).DB.Begin(), 0
	aftercommit.Register(tx, func() { callCount++ })
	assert.Zero(t, callCount)

	require.NoError(t, tx.Commit().Error)

	assert.Equal(t, 1, callCount)
}

func TestRegister_SkipsHookWhenCommitFails(t *testing.T) {
	t.Parallel()
	tx, callCount := testutil.NewServer(t).DB.Begin(), 0
	aftercommit.Register(tx, func() { callCount++ })
	assert.Error(t, tx.Exec("SELECT 1 / 0").Error)

	require.Error(t, tx.Commit().Error)

	assert.Zero(t, callCount)
}
