package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/redis/go-redis/v9"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gorm.io/gorm"

	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/config"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/jobs"
	"loggia/api/internal/platform/mail"
)

// Dependencies holds everything that an entry point hands to the server.
type Dependencies struct {
	Config config.Config
	DB     *gorm.DB
	Clock  clock.Clock
	Logger *slog.Logger
	Redis  *redis.Client
	// RedisNamespace prefixes channel and queue names; the instances of one deployment share it.
	RedisNamespace string
	Bucket         *blob.Bucket
	Jobs           *jobs.Runner
	MailSender     mail.Sender
	// IsOriginAllowed admits cross-origin browser requests; nil admits none.
	IsOriginAllowed func(origin string) bool
}

// OpenDependencies connects to the services that settings names.
func OpenDependencies(ctx context.Context, settings config.Config, logger *slog.Logger) (Dependencies, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The cause is omitted because it can quote the password.
		return Dependencies{}, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return Dependencies{}, err
	}
	bucket, err := openBucket(ctx, settings.MediaURL)
	if err != nil {
		return Dependencies{}, fmt.Errorf("open MEDIA_URL: %w", err)
	}
	db, err := database.Open(database.Options{URL: settings.DatabaseURL, Clock: clock.System{}, Logger: logger})
	if err != nil {
		return Dependencies{}, errors.Join(err, bucket.Close())
	}
	redisClient := redis.NewClient(redisOptions)
	// Servers on different databases can share one Redis without taking each other's jobs.
	redisNamespace := db.Migrator().CurrentDatabase()
	return Dependencies{
		Config:         settings,
		DB:             db,
		Clock:          clock.System{},
		Logger:         logger,
		Redis:          redisClient,
		RedisNamespace: redisNamespace,
		Bucket:         bucket,
		Jobs:           jobs.NewRunner(redisClient, redisNamespace, logger),
		MailSender:     mailSender,
	}, nil
}

// Close releases the connections that OpenDependencies opened.
func (d Dependencies) Close() {
	database.Close(d.DB)
	_ = d.Redis.Close()
	_ = d.Bucket.Close()
}

func openBucket(ctx context.Context, mediaURL string) (*blob.Bucket, error) {
	parsed, err := url.Parse(mediaURL)
	if err != nil {
		return nil, err
	}
	if parsed.Scheme == fileblob.Scheme {
		// A rename from the system's temporary directory fails across file systems.
		parsed.RawQuery = "create_dir=true&no_tmp_dir=true"
	}
	return blob.OpenBucket(ctx, parsed.String())
}
