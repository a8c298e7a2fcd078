package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// ConnectToServer connects to the maintenance database of the server that databaseURL names.
func ConnectToServer(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.Database = "postgres"
	return pgx.ConnectConfig(ctx, connectionConfig)
}

// ExecuteOnServer executes statement in the maintenance database of the server that databaseURL names.
func ExecuteOnServer(ctx context.Context, databaseURL, statement string) error {
	connection, err := ConnectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

// CreateIfMissing creates the database that databaseURL names unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := ConnectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	name := connectionConfig.Database
	if exists, err := HasDatabase(ctx, connection, name); err != nil || exists {
		return err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return fmt.Errorf("create database %q: %w", name, err)
	}
	return nil
}

// DropIfExists drops the database that databaseURL names, whose connections must be closed.
// It omits WITH (FORCE), which only a superuser may use while an autovacuum worker is attached.
func DropIfExists(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return ExecuteOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS "+pgx.Identifier{connectionConfig.Database}.Sanitize())
}

// HasDatabase reports whether the server of connection has a database called name.
func HasDatabase(ctx context.Context, connection *pgx.Conn, name string) (bool, error) {
	var exists bool
	err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}
