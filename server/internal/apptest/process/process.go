// Package process runs the production binary as a child process, for fault tests and the benchmark.
package process

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"
)

const (
	startTimeout = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// Server is a running `larum-server serve`.
type Server struct {
	URL     string
	command *exec.Cmd
}

// BuildServer compiles the production binary into outputDirectory and returns its path.
func BuildServer(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "larum-server")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "larum.app/server/cmd/larum-server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build larum-server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// NewCommand returns a command that runs the binary with environment added to that of this process.
func NewCommand(ctx context.Context, binaryPath string, environment map[string]string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, binaryPath, arguments...)
	command.Env = os.Environ()
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// StartServer starts the binary on a free loopback port and waits until it is ready. The process is
// killed when ctx ends.
func StartServer(ctx context.Context, binaryPath string, environment map[string]string, logOutput io.Writer) (*Server, error) {
	address, err := findFreeAddress(ctx)
	if err != nil {
		return nil, err
	}
	command := NewCommand(ctx, binaryPath, environment, "serve")
	command.Env = append(command.Env, "LISTEN_ADDRESS="+address, "LOG_LEVEL=warn")
	command.Stdout, command.Stderr = logOutput, logOutput
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start larum-server: %w", err)
	}
	server := &Server{URL: "http://" + address, command: command}
	if err := server.waitUntilReady(ctx); err != nil {
		server.Kill()
		return nil, err
	}
	return server, nil
}

// GetPID returns the process id.
func (s *Server) GetPID() int {
	return s.command.Process.Pid
}

// Terminate sends SIGTERM, waits for the exit and returns an error unless its status is 0.
func (s *Server) Terminate() error {
	return errors.Join(s.command.Process.Signal(syscall.SIGTERM), s.command.Wait())
}

// Kill sends SIGKILL and waits for the exit. It does nothing if the process has exited.
func (s *Server) Kill() {
	_ = s.command.Process.Kill()
	_ = s.command.Wait()
}

func (s *Server) waitUntilReady(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.URL+"/readyz", http.NoBody)
	if err != nil {
		return fmt.Errorf("create readiness request: %w", err)
	}
	request.Close = true
	for {
		response, err := http.DefaultClient.Do(request)
		if err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK {
			return nil
		}
		select {
		case <-ctx.Done():
			return fmt.Errorf("wait until larum-server is ready: %w", ctx.Err())
		case <-time.After(pollInterval):
		}
	}
}

func findFreeAddress(ctx context.Context) (string, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return "", fmt.Errorf("find a free port: %w", err)
	}
	return listener.Addr().String(), listener.Close()
}
