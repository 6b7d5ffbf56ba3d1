package app_test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"larum.app/server/api"
	"larum.app/server/internal/app"
	"larum.app/server/internal/apptest"
	"larum.app/server/internal/config"
	"larum.app/server/internal/subscription"
)

// blockingVerifier keeps a request in progress until released is closed.
type blockingVerifier struct {
	started, released chan struct{}
}

func (v blockingVerifier) VerifyReceipt(context.Context, uuid.UUID, string) (subscription.ReceiptStatus, error) {
	close(v.started)
	<-v.released
	return subscription.ReceiptStatus{Active: true, ExpiresAt: apptest.StartTime.Add(apptest.SubscriptionPeriod)}, nil
}

func TestShutdownAnswersRequestInProgress(t *testing.T) {
	verifier := blockingVerifier{started: make(chan struct{}), released: make(chan struct{})}
	server := apptest.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Receipts = verifier })
	user := server.SignUp(t)
	responses := apptest.StartRequest(func() apptest.Response {
		return user.Put(t, "/v1/me/subscription", api.ReceiptRequest{Receipt: "receipt"})
	})
	<-verifier.started

	go server.Stop()
	apptest.WaitUntil(t, "the listener is closed", func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
		return err != nil || connection.Close() != nil
	})
	close(verifier.released)

	assert.True(t, apptest.Decode[api.Subscription](t, <-responses).Active)
}

func TestStoppedServerLeavesNoGoroutine(t *testing.T) {
	defer goleak.VerifyNone(t, goleak.IgnoreCurrent())

	t.Run("serve an alarm", func(t *testing.T) {
		home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
		home.JoinHome(t, home.Owner, home.HomeID)
		home.RaiseAlarm(t, api.HazardSmoke)
		home.RunJob(t, "deadlines")
	})
}

func TestDebugLogHoldsNoSecretOrPersonalData(t *testing.T) {
	var logOutput bytes.Buffer
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&logOutput, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	receipt := home.Subscribe(t, home.Owner)
	home.AddContact(t, api.HazardSmoke)
	home.RaiseAlarm(t, api.HazardSmoke)
	home.WaitForDeliveries(t)

	home.Stop()

	require.Contains(t, logOutput.String(), `"route":"/v1/homes/{homeId}/contacts"`)
	for _, sensitiveValue := range []string{
		apptest.Password, home.Owner.Token, home.Device.Token, home.Device.PairingToken, receipt,
		home.Owner.Email, apptest.ContactPhone, *apptest.NewHomeRequest().Address,
	} {
		assert.NotContains(t, logOutput.String(), sensitiveValue)
	}
}
