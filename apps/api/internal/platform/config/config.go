// Package config parses the server's environment variables.
package config

import (
	"fmt"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds the settings of one server instance.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	SMTPURL        string   `env:"SMTP_URL,notEmpty"`
	MailFrom       string   `env:"MAIL_FROM,notEmpty"`
	MediaURL       string   `env:"MEDIA_URL,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	HTTPAddr       string   `env:"HTTP_ADDR" envDefault:":8080"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// Parse reads a Config from environment and reports every missing variable in one error.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	if config.PublicURL, err = NormalizePublicURL(config.PublicURL); err != nil {
		return Config{}, err
	}
	// The file driver ignores the host, so file://var/media would store files in /media.
	if mediaURL, err := url.Parse(config.MediaURL); err == nil && mediaURL.Scheme == "file" && (mediaURL.Host != "" || mediaURL.Path == "") {
		return Config{}, fmt.Errorf("MEDIA_URL %q is not an absolute path such as file:///var/lib/loggia/media", config.MediaURL)
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, nil
}

// NormalizePublicURL returns publicURL without trailing slashes, or an error when it is not absolute.
func NormalizePublicURL(publicURL string) (string, error) {
	if parsed, err := url.Parse(publicURL); err != nil || parsed.Host == "" {
		return "", fmt.Errorf("PUBLIC_URL %q is not an absolute URL", publicURL)
	}
	return strings.TrimRight(publicURL, "/"), nil
}
