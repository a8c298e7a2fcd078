// Package devenv reads the environment of the dev server, the tests and the benchmarks.
package devenv

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"strings"
)

// defaultDatabaseURL leaves host, user and password to the PG* variables and libpq's defaults.
const defaultDatabaseURL = "postgres:///loggia_dev"

// DatabaseHint tells a developer how to fix a failed connection to PostgreSQL.
const DatabaseHint = "Set DATABASE_URL in .env to a running server and a role that may create databases, " +
	"such as postgres://user:password@localhost:5432/loggia_dev"

// GetModuleDirectory returns the absolute path of apps/api.
func GetModuleDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..")
}

// LoadEnvironment returns the non-empty variables of the root .env file, overridden by the process's own.
func LoadEnvironment() (map[string]string, error) {
	content, err := os.ReadFile(filepath.Join(GetModuleDirectory(), "..", "..", ".env"))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}

	environment := map[string]string{"DATABASE_URL": defaultDatabaseURL}
	for line := range strings.Lines(string(content)) {
		name, value, _ := strings.Cut(strings.TrimPrefix(strings.TrimSpace(line), "export "), "=")
		value, _, _ = strings.Cut(value, " #")
		value = strings.Trim(strings.TrimSpace(value), `"'`)
		if value != "" && !strings.HasPrefix(name, "#") {
			environment[strings.TrimSpace(name)] = value
		}
	}
	for _, variable := range os.Environ() {
		if name, value, _ := strings.Cut(variable, "="); value != "" {
			environment[name] = value
		}
	}
	return environment, nil
}
