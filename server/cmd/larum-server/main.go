// Command larum-server is the production entry point.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/caarlos0/env/v11"

	"larum.app/server/internal/app"
	"larum.app/server/internal/config"
	"larum.app/server/internal/devicekey"
	"larum.app/server/internal/input"
	"larum.app/server/internal/postgres"
)

// defaultGCPercent trades memory for CPU. The live heap is small, and every collection scans the
// stack of every open connection.
const defaultGCPercent = 600

var errUsage = errors.New("usage: larum-server serve | migrate | run-job <name> | derive-device-key <serial>")

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	ctx, stopNotifying := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one terminates the process without draining.
	context.AfterFunc(ctx, stopNotifying)
	if err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serveAPI(ctx, environment, output)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrateDatabase(ctx, environment)
	case len(arguments) == 2 && arguments[0] == "run-job":
		return runJob(ctx, arguments[1], environment, output)
	case len(arguments) == 2 && arguments[0] == "derive-device-key":
		return printDeviceKey(arguments[1], environment, output)
	default:
		return errUsage
	}
}

func migrateDatabase(ctx context.Context, environment map[string]string) error {
	settings, err := config.ParseDatabase(environment)
	if err != nil {
		return err
	}
	return postgres.Migrate(ctx, settings.DatabaseURL)
}

func runJob(ctx context.Context, name string, environment map[string]string, logOutput io.Writer) error {
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, newDependencies(settings, logOutput))
	if err != nil {
		return err
	}
	defer server.Close()
	return server.Jobs.RunByName(ctx, name)
}

func printDeviceKey(typedSerial string, environment map[string]string, output io.Writer) error {
	settings, err := config.ParseFactory(environment)
	if err != nil {
		return err
	}
	serial, err := input.NormalizeSerial("serial", typedSerial)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintln(output, devicekey.Derive(settings.DeviceMasterKey, serial))
	return err
}
