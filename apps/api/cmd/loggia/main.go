// Command loggia is the production entry point of the API server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	_ "gocloud.dev/blob/s3blob" // Registers the s3:// scheme of MEDIA_URL.

	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/config"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/server"
)

const usage = `Usage: loggia <command>

Commands:
  serve          apply pending migrations and serve the API
  migrate        apply pending migrations and exit
  create-admin   create a center and its administrator, and print the invite link
                 --email <address> --name <name> --center <name> --timezone <IANA name>`

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "loggia:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	if len(arguments) == 0 {
		return fmt.Errorf("missing command\n\n%s", usage)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))

	switch arguments[0] {
	case "serve":
		return serveAPI(ctx, logger)
	case "migrate":
		return migrateDatabase(ctx, logger)
	case "create-admin":
		return createAdmin(ctx, arguments[1:], env.ToMap(os.Environ()), os.Stdout, logger)
	case "help", "-h", "--help":
		fmt.Println(usage)
		return nil
	default:
		return fmt.Errorf("unknown command %q\n\n%s", arguments[0], usage)
	}
}

func serveAPI(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	deps, err := server.OpenDependencies(ctx, settings, logger)
	if err != nil {
		return err
	}
	defer deps.Close()
	if err := database.Migrate(ctx, deps.DB); err != nil {
		return err
	}

	apiServer, err := server.New(deps)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return apiServer.Serve(ctx, listener)
}

func migrateDatabase(ctx context.Context, logger *slog.Logger) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("environment variable DATABASE_URL is not set")
	}
	db, err := database.Open(database.Options{URL: databaseURL, Clock: clock.System{}, Logger: logger})
	if err != nil {
		return err
	}
	defer database.Close(db)
	return database.Migrate(ctx, db)
}
