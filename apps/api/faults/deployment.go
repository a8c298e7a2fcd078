package main

import (
	"context"
	"crypto/rand"
	"os/exec"
	"path/filepath"
	"sync/atomic"

	"golang.org/x/sync/errgroup"

	"loggia/api/internal/testutil/mailsink"
)

// deployment is two instances of the production binary with their own PostgreSQL, Redis and SMTP server.
type deployment struct {
	binaryPath string
	postgres   *postgresCluster
	redis      *process
	mailSink   *mailsink.Server
	mailbox    mailbox
	servers    []*process
	// retryCount counts the requests that failed and were sent again.
	retryCount atomic.Int64
}

func newDeployment(ctx context.Context, directory string) (*deployment, error) {
	system := &deployment{binaryPath: filepath.Join(directory, "loggia")}
	if _, err := runCommand(exec.CommandContext(ctx, "go", "build", "-o", system.binaryPath, "loggia/api/cmd/loggia")); err != nil {
		return nil, err
	}
	ports, err := findFreePorts(4)
	if err != nil {
		return nil, err
	}
	postgresPort, redisPort, serverPorts := ports[0], ports[1], ports[2:]
	if system.postgres, err = createPostgresCluster(directory, postgresPort); err != nil {
		return nil, err
	}
	if system.mailSink, err = mailsink.Start(system.mailbox.recordMessage); err != nil {
		return nil, err
	}
	system.redis = &process{
		arguments: []string{"redis-server", "--bind", "127.0.0.1", "--port", redisPort, "--dir", directory, "--save", ""},
		address:   "127.0.0.1:" + redisPort,
		logPath:   filepath.Join(directory, "redis.log"),
	}
	jwtSecret := rand.Text() + rand.Text()
	for _, port := range serverPorts {
		system.servers = append(system.servers, &process{
			arguments: []string{system.binaryPath, "serve"},
			address:   "127.0.0.1:" + port,
			logPath:   filepath.Join(directory, "server-"+port+".log"),
			environment: []string{
				"DATABASE_URL=" + system.postgres.getURL(),
				"REDIS_URL=redis://" + system.redis.address,
				"SMTP_URL=" + system.mailSink.URL,
				"MAIL_FROM=no-reply@loggia.test",
				"MEDIA_URL=file://" + filepath.Join(directory, "media"),
				"JWT_SECRET=" + jwtSecret,
				"PUBLIC_URL=https://loggia.test",
				"HTTP_ADDR=127.0.0.1:" + port,
			},
		})
	}
	return system, nil
}

// start starts both servers together, so that they migrate the empty database concurrently.
func (d *deployment) start(ctx context.Context) error {
	if err := d.postgres.start(); err != nil {
		return err
	}
	if err := d.redis.start(ctx); err != nil {
		return err
	}
	var group errgroup.Group
	for _, server := range d.servers {
		group.Go(func() error { return server.start(ctx) })
	}
	return group.Wait()
}

func (d *deployment) stop() {
	for _, server := range d.servers {
		server.kill()
	}
	d.redis.kill()
	_ = d.mailSink.Close()
	_ = d.postgres.stop("immediate")
}

// createAdmin returns the invite code of the first administrator.
func (d *deployment) createAdmin(ctx context.Context) (string, error) {
	command := exec.CommandContext(ctx, d.binaryPath, "create-admin",
		"--email", "admin@loggia.test", "--name", "Admin", "--center", "Plaza", "--timezone", "UTC")
	command.Env = d.servers[0].environment
	output, err := runCommand(command)
	return codePattern.FindString(output), err
}
