package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://localhost/loggia",
		"REDIS_URL":    "redis://localhost",
		"SMTP_URL":     "smtp://localhost",
		"MAIL_FROM":    "no-reply@loggia.test",
		"MEDIA_URL":    "file:///var/lib/loggia",
		"JWT_SECRET":   "0123456789abcdef0123456789abcdef",
		"PUBLIC_URL":   "https://loggia.test",
	}
}

func parseWithVariable(name, value string) (Config, error) {
	environment := buildEnvironment()
	environment[name] = value
	return Parse(environment)
}

func TestParse_NamesEveryMissingVariable(t *testing.T) {
	_, err := Parse(map[string]string{"JWT_SECRET": ""})

	for name := range buildEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestParse_DefaultsOptionalVariables(t *testing.T) {
	actual, err := Parse(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, ":8080", actual.HTTPAddr)
	assert.Empty(t, actual.TrustedProxies)
}

func TestParse_RefusesShortSecretWithoutQuotingIt(t *testing.T) {
	_, err := parseWithVariable("JWT_SECRET", "short")

	assert.EqualError(t, err, "JWT_SECRET has 5 bytes, expected at least 32")
}

func TestParse_RefusesPublicURLWithoutScheme(t *testing.T) {
	_, err := parseWithVariable("PUBLIC_URL", "loggia.test")

	assert.ErrorContains(t, err, "PUBLIC_URL")
}

func TestParse_RemovesTrailingSlashOfPublicURL(t *testing.T) {
	actual, err := parseWithVariable("PUBLIC_URL", "https://loggia.test/")

	require.NoError(t, err)
	assert.Equal(t, "https://loggia.test", actual.PublicURL)
}

func TestParse_SplitsTrustedProxies(t *testing.T) {
	actual, err := parseWithVariable("TRUSTED_PROXIES", "192.0.2.0/24, 198.51.100.7")

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.0/24", "198.51.100.7"}, actual.TrustedProxies)
}

func TestParse_RefusesMediaDirectoryThatIsNotAbsolute(t *testing.T) {
	for _, mediaURL := range []string{"file://var/lib/loggia", "file://media", "file:media"} {
		_, err := parseWithVariable("MEDIA_URL", mediaURL)

		assert.ErrorContains(t, err, "MEDIA_URL", mediaURL)
	}
}
