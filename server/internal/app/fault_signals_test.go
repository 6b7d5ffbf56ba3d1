package app_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
	"larum.app/server/internal/apptest/process"
)

// deployment is the production binary on the database of a household, with a push webhook.
type deployment struct {
	*apptest.Household

	binaryPath  string
	environment map[string]string
	// pushKeys receives the Idempotency-Key of each push attempt.
	pushKeys         chan string
	isGatewayHanging atomic.Bool
}

func newDeployment(t *testing.T, binaryPath string) *deployment {
	t.Helper()
	d := &deployment{Household: apptest.StartHousehold(t, api.DeviceModelSmokeCo), binaryPath: binaryPath, pushKeys: make(chan string, 10)}
	d.Stop()
	gateway := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		isHanging := d.isGatewayHanging.Load()
		d.pushKeys <- request.Header.Get("Idempotency-Key")
		if isHanging {
			<-t.Context().Done()
		}
	}))
	t.Cleanup(gateway.Close)
	d.environment = apptest.BuildEnvironment(d.Config.DatabaseURL, d.Mail.URL)
	d.environment["PUSH_WEBHOOK_URL"], d.environment["WEBHOOK_SECRET"] = gateway.URL, d.Config.JWTSecret
	d.Device.Clock = clockwork.NewRealClock()
	return d
}

// startProcess also points the device and the owner at the new process.
func (d *deployment) startProcess(t *testing.T) *process.Server {
	t.Helper()
	server, err := process.StartServer(t.Context(), d.binaryPath, d.environment, t.Output())
	require.NoError(t, err)
	t.Cleanup(server.Kill)
	d.Device.URL, d.Owner.URL = server.URL, server.URL
	return server
}

func TestSignals(t *testing.T) {
	binaryPath, err := process.BuildServer(t.Context(), t.TempDir())
	require.NoError(t, err)

	t.Run("SIGKILL in mid-delivery loses no acknowledged alarm", func(t *testing.T) {
		d := newDeployment(t, binaryPath)
		d.isGatewayHanging.Store(true)
		server := d.startProcess(t)
		d.Device.SendAlarm(t, api.HazardSmoke)
		apptest.WaitUntil(t, "the push is in flight", func() bool { return len(d.pushKeys) > 0 })

		server.Kill()
		d.isGatewayHanging.Store(false)
		interruptedKey := <-d.pushKeys
		// Stands for 20 s of waiting, so the test fails if a lease lasts longer than that.
		_, err := d.Pool.Exec(t.Context(), "UPDATE deliveries SET due_at = due_at - interval '20 s'")
		require.NoError(t, err)
		require.Equal(t, 1, d.CountRows(t, "deliveries WHERE due_at <= $1", time.Now()))
		d.startProcess(t)
		d.Device.SendAlarm(t, api.HazardSmoke)
		d.WaitForDeliveries(t)

		require.NotEmpty(t, d.pushKeys)
		assert.Equal(t, interruptedKey, <-d.pushKeys)
		assert.Equal(t, 1, d.CountRows(t, "events"))
		assert.Equal(t, 1, d.CountRows(t, "deliveries"))
	})

	t.Run("SIGKILL in mid-transaction lets the device retry", func(t *testing.T) {
		d := newDeployment(t, binaryPath)
		server := d.startProcess(t)
		unlock := d.LockTable(t, "events")
		result := d.postAlarmInBackground(t)
		d.WaitForBlockedStatement(t)

		server.Kill()
		unlock()
		require.Error(t, <-result)
		d.startProcess(t)
		d.Device.SendAlarm(t, api.HazardSmoke)
		d.WaitForDeliveries(t)

		assert.Len(t, d.pushKeys, 1)
		assert.Equal(t, 1, d.CountRows(t, "events"))
	})

	t.Run("SIGTERM closes sockets and finishes the alarm in progress", func(t *testing.T) {
		d := newDeployment(t, binaryPath)
		server := d.startProcess(t)
		d.URL = server.URL
		socket := d.JoinHome(t, d.Owner.SignIn(t), d.HomeID)
		unlock := d.LockTable(t, "events")
		result := d.postAlarmInBackground(t)
		d.WaitForBlockedStatement(t)

		exitResult := make(chan error, 1)
		go func() { exitResult <- server.Terminate() }()
		socket.WaitForClose(t)
		unlock()

		require.NoError(t, <-result)
		require.NoError(t, <-exitResult)
		assert.Equal(t, 1, d.CountRows(t, "events"))
	})
}

// postAlarmInBackground returns a channel that receives nil once the alarm is acknowledged.
func (d *deployment) postAlarmInBackground(t *testing.T) <-chan error {
	t.Helper()
	body := fmt.Sprintf(`{"serial":%q,"type":"alarm","payload":{"hazard":"smoke"}}`, d.Device.Serial)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, d.Device.URL+apptest.MessagesPath, strings.NewReader(body))
	require.NoError(t, err)
	request.Header = http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + d.Device.Token}}
	result := make(chan error, 1)
	go func() {
		response, err := http.DefaultClient.Do(request)
		if err == nil && (response.Body.Close() != nil || response.StatusCode != http.StatusNoContent) {
			err = fmt.Errorf("alarm answered %d", response.StatusCode)
		}
		result <- err
	}()
	return result
}
