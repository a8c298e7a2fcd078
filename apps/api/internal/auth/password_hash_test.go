package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestVerifyPassword_RefusesSuffixAfterMaximumLength(t *testing.T) {
	t.Parallel()
	password := strings.Repeat("a", MaxPasswordBytes)
	passwordHash, err := HashPassword(password)
	require.NoError(t, err)

	assert.True(t, VerifyPassword(&passwordHash, password))
	assert.False(t, VerifyPassword(&passwordHash, password+"b"))
}

func TestDummyPasswordHash_CostsAsMuchAsRealHash(t *testing.T) {
	t.Parallel()
	actualCost, err := bcrypt.Cost([]byte(dummyPasswordHash))

	require.NoError(t, err)
	assert.Equal(t, bcrypt.DefaultCost, actualCost)
	assert.ErrorIs(t, bcrypt.CompareHashAndPassword([]byte(dummyPasswordHash), []byte("password")), bcrypt.ErrMismatchedHashAndPassword)
}
