package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"larum.app/server/internal/app"
	"larum.app/server/internal/config"
	"larum.app/server/internal/notification"
	"larum.app/server/internal/postgres"
	"larum.app/server/internal/subscription"
	"larum.app/server/internal/webhook"
)

func serveAPI(ctx context.Context, environment map[string]string, logOutput io.Writer) error {
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	if err := postgres.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	dependencies := newDependencies(settings, logOutput)
	server, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer server.Close()

	group, ctx := errgroup.WithContext(ctx)
	startListener := func(name, address string, serve func(context.Context, net.Listener) error) {
		group.Go(func() error {
			listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
			if err != nil {
				return fmt.Errorf("open %s listener: %w", name, err)
			}
			dependencies.Logger.InfoContext(ctx, "listening", "listener", name, "address", listener.Addr().String())
			return serve(ctx, listener)
		})
	}
	startListener("api", settings.ListenAddress, server.Serve)
	if settings.MetricsListenAddress != "" {
		startListener("metrics", settings.MetricsListenAddress, server.ServeMetrics)
	}
	group.Go(func() error { return server.Jobs.RunScheduler(ctx) })
	return group.Wait()
}

func newDependencies(settings config.Config, logOutput io.Writer) app.Dependencies {
	dependencies := app.Dependencies{
		Clock:  clockwork.NewRealClock(),
		Logger: slog.New(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: settings.LogLevel})),
	}
	if settings.PushWebhookURL != "" {
		dependencies.Push = notification.NewPushWebhook(webhook.NewClient(settings.PushWebhookURL, settings.WebhookSecret))
	}
	if settings.SMSWebhookURL != "" {
		dependencies.Sms = notification.NewSmsWebhook(webhook.NewClient(settings.SMSWebhookURL, settings.WebhookSecret))
	}
	if settings.ReceiptWebhookURL != "" {
		dependencies.Receipts = subscription.NewWebhookVerifier(webhook.NewClient(settings.ReceiptWebhookURL, settings.WebhookSecret))
	}
	return dependencies
}
