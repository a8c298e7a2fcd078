package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"loggia/api/internal/auth"
)

//go:embed accounts.json
var accountsJSON []byte

type testLogin struct {
	Email    string `json:"email"`
	Password string `json:"password"`
	Role     string `json:"role"`
}

func parseTestLogins() ([]testLogin, error) {
	var logins []testLogin
	if err := json.Unmarshal(accountsJSON, &logins); err != nil {
		return nil, fmt.Errorf("parse accounts.json: %w", err)
	}
	return logins, nil
}

// seedPasswords sets the passwords of accounts.json, hashing each distinct password once.
func seedPasswords(_ context.Context, tx *gorm.DB, _ *sampleData) error {
	logins, err := parseTestLogins()
	if err != nil {
		return err
	}
	emailsByPassword := map[string][]string{}
	for _, login := range logins {
		emailsByPassword[login.Password] = append(emailsByPassword[login.Password], login.Email)
	}
	for password, emails := range emailsByPassword {
		passwordHash, err := auth.HashPassword(password)
		if err != nil {
			return err
		}
		if err := tx.Model(&auth.User{}).Where("email IN ?", emails).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
	}
	return nil
}

// printTestLogins prints the first login of each role.
func printTestLogins() error {
	logins, err := parseTestLogins()
	if err != nil {
		return err
	}
	fmt.Printf("Test logins (all %d are in apps/api/dev/accounts.json):\n", len(logins))
	isRolePrinted := map[string]bool{}
	for _, login := range logins {
		if !isRolePrinted[login.Role] {
			fmt.Printf("  %-9s %-22s %s\n", login.Role, login.Email, login.Password)
			isRolePrinted[login.Role] = true
		}
	}
	return nil
}
