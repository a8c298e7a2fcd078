package testutil

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"log/slog"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"loggia/api/dev/devenv"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/database"
	"loggia/api/migrations"
)

const (
	// poolSize keeps 4 packages with 4 parallel tests each below PostgreSQL's default of 100 connections.
	poolSize       = 4
	templateLockID = 7_310_001
)

var loadEnvironment = sync.OnceValues(devenv.LoadEnvironment)

// CreateDatabase clones the migrated template into a database that lasts for the test, and returns its URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := ensureTemplate()
	require.NoError(t, err, devenv.DatabaseHint)

	name := "loggia_test_" + strings.ToLower(rand.Text())
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	require.NoError(t, database.ExecuteOnServer(t.Context(), databaseURL, "CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { assert.NoError(t, database.DropIfExists(context.Background(), databaseURL)) })
	return databaseURL
}

func openDatabase(t testing.TB, options database.Options) *gorm.DB {
	t.Helper()
	options.PoolSize = poolSize
	db, err := database.Open(options)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db
}

// ensureTemplate returns the name of a database with the current migrations, shared by concurrent test processes.
var ensureTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	name, err := buildTemplateName()
	if err != nil {
		return "", err
	}
	// The template gets its final name only once it is complete.
	partialName := name + "_partial"
	partialURL, err := buildDatabaseURL(partialName)
	if err != nil {
		return "", err
	}
	connection, err := database.ConnectToServer(ctx, partialURL)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)

	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock($1, hashtext($2))", templateLockID, name); err != nil {
		return "", err
	}
	if exists, err := database.HasDatabase(ctx, connection, name); err != nil || exists {
		return name, err
	}
	if err := createMigratedDatabase(ctx, partialURL); err != nil {
		return "", err
	}
	_, err = connection.Exec(ctx, "ALTER DATABASE "+partialName+" RENAME TO "+name)
	return name, err
})

func createMigratedDatabase(ctx context.Context, databaseURL string) error {
	if err := database.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	db, err := database.Open(database.Options{URL: databaseURL, Clock: clock.System{}, Logger: slog.Default()})
	if err != nil {
		return err
	}
	defer database.Close(db)
	return database.Migrate(ctx, db)
}

func buildTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(append([]byte(fileName), content...))
	}
	return fmt.Sprintf("loggia_template_%x", hash.Sum(nil)[:8]), nil
}

// buildDatabaseURL returns DATABASE_URL with its database replaced by name.
func buildDatabaseURL(name string) (string, error) {
	environment, err := loadEnvironment()
	if err != nil {
		return "", err
	}
	databaseURL, err := url.Parse(environment["DATABASE_URL"])
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	query := databaseURL.Query()
	query.Set("synchronous_commit", "off")
	databaseURL.Path, databaseURL.RawQuery = "/"+name, query.Encode()
	return databaseURL.String(), nil
}
