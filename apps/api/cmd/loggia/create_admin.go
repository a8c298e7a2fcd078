package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"strings"
	"unicode/utf8"

	"github.com/caarlos0/env/v11"

	"loggia/api/internal/accounts"
	"loggia/api/internal/centers"
	"loggia/api/internal/employees"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/config"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/validation"
)

const maxNameLength = 120

type createAdminConfig struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	PublicURL   string `env:"PUBLIC_URL,notEmpty"`
}

// createAdmin applies pending migrations, creates a center with its administrator and writes the invite link to output.
func createAdmin(ctx context.Context, arguments []string, environment map[string]string, output io.Writer, logger *slog.Logger) error {
	input, err := parseAdminFlags(arguments, output)
	if errors.Is(err, flag.ErrHelp) {
		return nil
	}
	if err != nil {
		return err
	}
	settings, err := env.ParseAsWithOptions[createAdminConfig](env.Options{Environment: environment})
	if err != nil {
		return err
	}
	publicURL, err := config.NormalizePublicURL(settings.PublicURL)
	if err != nil {
		return err
	}

	db, err := database.Open(database.Options{URL: settings.DatabaseURL, Clock: clock.System{}, Logger: logger})
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	code, isCreated, err := employees.InviteFirstAdmin(db.WithContext(ctx), input, clock.System{}.Now())
	if err != nil {
		return err
	}

	summary := fmt.Sprintf("Created %s with administrator %s.", input.CenterName, input.Email)
	if !isCreated {
		summary = fmt.Sprintf("%s was already invited, so no center was created and the earlier link is revoked.", input.Email)
	}
	link := accounts.BuildLink(publicURL, code)
	_, err = fmt.Fprintf(output, "%s\nOpen this link on the phone within 7 days to set the password:\n%s\n", summary, link)
	return err
}

// parseAdminFlags reports every missing or invalid flag in one error.
func parseAdminFlags(arguments []string, output io.Writer) (employees.FirstAdmin, error) {
	flags := flag.NewFlagSet("loggia create-admin", flag.ContinueOnError)
	flags.SetOutput(output)
	email := flags.String("email", "", "e-mail address of the administrator")
	name := flags.String("name", "", "full name of the administrator")
	centerName := flags.String("center", "", "name of the center")
	timezone := flags.String("timezone", "", "IANA timezone of the center, such as America/Mexico_City")
	if err := flags.Parse(arguments); err != nil {
		return employees.FirstAdmin{}, err
	}
	if flags.NArg() > 0 {
		return employees.FirstAdmin{}, fmt.Errorf("unexpected argument %q: quote values that contain spaces", flags.Arg(0))
	}

	input := employees.FirstAdmin{
		Email:      strings.TrimSpace(*email),
		Name:       strings.TrimSpace(*name),
		CenterName: strings.TrimSpace(*centerName),
		Timezone:   strings.TrimSpace(*timezone),
	}
	err := errors.Join(validateName("--name", input.Name), validateName("--center", input.CenterName))
	if validation.ValidateEmail("email", input.Email) != nil {
		err = errors.Join(err, fmt.Errorf("--email %q is not an e-mail address", input.Email))
	}
	if !centers.IsValidTimezone(input.Timezone) {
		err = errors.Join(err, fmt.Errorf("--timezone %q is not an IANA name such as America/Mexico_City", input.Timezone))
	}
	return input, err
}

func validateName(flagName, value string) error {
	if length := utf8.RuneCountInString(value); length == 0 || length > maxNameLength {
		return fmt.Errorf("%s has %d characters, expected 1 to %d", flagName, length, maxNameLength)
	}
	return nil
}
