package auth

import (
	"fmt"

	"golang.org/x/crypto/bcrypt"
)

const (
	// MaxPasswordBytes is the longest input of bcrypt.
	MaxPasswordBytes = 72

	// dummyPasswordHash has the cost of a real hash, so that an unknown account takes as long to refuse.
	dummyPasswordHash = "$2a$10$0000000000000000000000000000000000000000000000000000u"
)

// HashPassword returns the bcrypt hash of a password of at most MaxPasswordBytes bytes.
func HashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// VerifyPassword reports whether password matches passwordHash, which is nil for no account.
func VerifyPassword(passwordHash *string, password string) bool {
	hash := dummyPasswordHash
	if passwordHash != nil {
		hash = *passwordHash
	}
	isMatch := bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
	// The comparison ignores the bytes after MaxPasswordBytes.
	return isMatch && passwordHash != nil && len(password) <= MaxPasswordBytes
}
