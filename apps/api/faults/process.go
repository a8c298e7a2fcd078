package main

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/exec"
	"time"
)

const (
	pollInterval    = 50 * time.Millisecond
	recoveryTimeout = time.Minute
)

// process is a restartable child process that listens on a loopback address.
type process struct {
	arguments   []string
	environment []string
	address     string
	logPath     string
	command     *exec.Cmd
}

func (p *process) start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()
	command := exec.Command(p.arguments[0], p.arguments[1:]...)
	command.Env, command.Stdout, command.Stderr = p.environment, logFile, logFile
	if err := command.Start(); err != nil {
		return err
	}
	p.command = command
	return retryUntilSuccess(ctx, recoveryTimeout, func() error {
		connection, err := net.Dial("tcp", p.address)
		if err != nil {
			return err
		}
		return connection.Close()
	})
}

func (p *process) kill() {
	if p.command != nil {
		_ = p.command.Process.Kill()
		_ = p.command.Wait()
	}
}

// killAndRestart acts as a crash followed by a service manager's restart.
func (p *process) killAndRestart(ctx context.Context) error {
	p.kill()
	time.Sleep(outageDuration)
	return p.start(ctx)
}

// runCommand returns the output of command, which is also part of any error.
func runCommand(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("run %s: %w\n%s", command, err, output)
	}
	return string(output), nil
}

// findFreePorts returns distinct loopback ports.
func findFreePorts(portCount int) ([]string, error) {
	var ports []string
	for range portCount {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		if err != nil {
			return nil, err
		}
		defer listener.Close()
		ports = append(ports, fmt.Sprint(listener.Addr().(*net.TCPAddr).Port))
	}
	return ports, nil
}

// retryUntilSuccess returns the last error of attempt when timeout passes first.
func retryUntilSuccess(ctx context.Context, timeout time.Duration, attempt func() error) error {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for {
		err := attempt()
		if err == nil {
			return nil
		}
		select {
		case <-ctx.Done():
			return fmt.Errorf("%w: %w", ctx.Err(), err)
		case <-time.After(pollInterval):
		}
	}
}
