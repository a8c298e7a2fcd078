package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"

	"loggia/api/internal/platform/database"
)

// selectEphemeralDatabase points DATABASE_URL at a new database name on the same server, prints it
// for the test that started the process, and returns the function that drops that database.
func selectEphemeralDatabase(environment map[string]string) (func(), error) {
	databaseURL, err := url.Parse(environment["DATABASE_URL"])
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := "loggia_ephemeral_" + strings.ToLower(rand.Text())
	databaseURL.Path = "/" + name
	environment["DATABASE_URL"] = databaseURL.String()
	fmt.Println("Ephemeral database:", databaseURL)

	return func() {
		if err := database.DropIfExists(context.Background(), databaseURL.String()); err != nil {
			fmt.Fprintf(os.Stderr, "drop database %s: %v\n", name, err)
		}
	}, nil
}
