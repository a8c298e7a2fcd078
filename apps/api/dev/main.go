// Command dev runs the API server with stand-ins, sample data and test logins.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/url"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"

	"github.com/alicebob/miniredis/v2"

	"loggia/api/dev/devenv"
	"loggia/api/internal/platform/config"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/server"
)

// terminalSMTPURL is the value of Config.SMTPURL when SMTP_URL is unset.
const terminalSMTPURL = "smtp://terminal.invalid"

var (
	isEphemeral = flag.Bool("ephemeral", false, "use a new database and drop it on exit")
	shouldSeed  = flag.Bool("seed", true, "insert the sample data into an empty database")
)

func main() {
	flag.Parse()
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment, err := devenv.LoadEnvironment()
	if err != nil {
		return err
	}
	if environment["REDIS_URL"] == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redisServer.Close()
		environment["REDIS_URL"] = "redis://" + redisServer.Addr()
	}
	if *isEphemeral {
		dropEphemeralDatabase, err := selectEphemeralDatabase(environment)
		if err != nil {
			return err
		}
		defer dropEphemeralDatabase()
	}
	settings, err := parseConfig(environment)
	if err != nil {
		return err
	}
	deps, err := openDependencies(ctx, settings)
	if err != nil {
		return err
	}
	defer deps.Close()

	if err := database.Migrate(ctx, deps.DB); err != nil {
		return err
	}
	if *shouldSeed {
		if err := seedIfEmpty(ctx, deps); err != nil {
			return fmt.Errorf("seed sample data: %w", err)
		}
	}
	return serveAPI(ctx, deps)
}

// parseConfig fills the variables that environment lacks with development defaults.
func parseConfig(environment map[string]string) (config.Config, error) {
	port := "8080"
	if _, configuredPort, err := net.SplitHostPort(environment["HTTP_ADDR"]); err == nil {
		port = configuredPort
	}
	mediaURL := url.URL{Scheme: "file", Path: filepath.Join(devenv.GetModuleDirectory(), ".dev-media")}
	variables := map[string]string{
		"JWT_SECRET": "loggia-development-secret-not-for-production",
		"MAIL_FROM":  "Loggia <no-reply@loggia.test>",
		"MEDIA_URL":  mediaURL.String(),
		"PUBLIC_URL": "http://localhost:" + port,
		"SMTP_URL":   terminalSMTPURL,
	}
	maps.Copy(variables, environment)
	return config.Parse(variables)
}

func openDependencies(ctx context.Context, settings config.Config) (server.Dependencies, error) {
	if err := database.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return server.Dependencies{}, fmt.Errorf("cannot use PostgreSQL: %s\n%s", cause, devenv.DatabaseHint)
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	deps, err := server.OpenDependencies(ctx, settings, logger)
	if err != nil {
		return server.Dependencies{}, err
	}
	deps.IsOriginAllowed = isLoopbackOrigin
	if settings.SMTPURL == terminalSMTPURL {
		deps.MailSender = terminalSender{}
	}
	return deps, nil
}

func serveAPI(ctx context.Context, deps server.Dependencies) error {
	apiServer, err := server.New(deps)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", deps.Config.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	fmt.Printf("Loggia API: http://localhost:%d\n", listener.Addr().(*net.TCPAddr).Port)
	if err := printTestLogins(); err != nil {
		return err
	}
	return apiServer.Serve(ctx, listener)
}

// isLoopbackOrigin admits the browser preview on any local port.
func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || parsed.Hostname() == "127.0.0.1")
}
