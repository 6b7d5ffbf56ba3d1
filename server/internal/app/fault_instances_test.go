package app_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
	"larum.app/server/internal/change"
)

func TestDeviceAndPhoneOnDifferentInstances(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	socket := home.StartInstance(t).JoinHome(t, home.Owner, home.HomeID)

	home.Device.SendAlarm(t, api.HazardSmoke)
	socket.EmitRequest(t, "silence", "eventId", apptest.ReadEvent[api.Event](t, socket, "event:new").ID)
	home.Device.AnswerCommand(t, true)

	assert.True(t, socket.ReadAcknowledgement(t).Ok)
	assert.Equal(t, 1, home.CountRows(t, "commands"))
}

func TestTwoInstancesSendEachDeliveryOnce(t *testing.T) {
	const alarmCount = 20
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.StartInstance(t)

	for range alarmCount {
		home.Device.SendAlarm(t, api.HazardSmoke)
		home.Device.SendClear(t, api.HazardSmoke)
	}

	assert.Len(t, home.WaitForPushes(t), 2*alarmCount)
}

func TestJobsOnTwoInstancesTakeEffectOnce(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	instances := []*apptest.Server{home.Server, home.StartInstance(t)}
	home.Device.SendAlarm(t, api.HazardSmoke)
	home.WaitForDeliveries(t)
	home.Clock.Advance(time.Hour)

	var runs sync.WaitGroup
	for _, instance := range instances {
		runs.Go(func() { instance.RunJob(t, "deadlines") })
		runs.Go(func() { instance.RunJob(t, "offline") })
	}
	runs.Wait()

	assert.ElementsMatch(t,
		[]string{"Smoke alarm: Kitchen", "Smoke alarm still sounding: Kitchen", "Device offline: Kitchen"}, home.WaitForPushTitles(t))
}

func TestServerRecoversWhenEveryDatabaseConnectionIsCut(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	socket := home.JoinHome(t, home.Owner, home.HomeID)

	_, err := home.Pool.Exec(t.Context(), `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`)
	require.NoError(t, err)
	home.Pool.Reset()

	socket.WaitForClose(t)
	for _, messageType := range []api.DeviceMessageType{api.DeviceMessageTypeAlarm, api.DeviceMessageTypeReading} {
		apptest.WaitUntil(t, "the retry of the device is acknowledged", func() bool {
			return home.Device.PostMessage(t, messageType, `{"hazard":"smoke","coPpm":0}`).StatusCode == http.StatusNoContent
		})
	}
	apptest.WaitUntil(t, "the push is sent", func() bool {
		home.Clock.Advance(100 * time.Millisecond)
		return len(home.Push.ListMessages()) > 0
	})
	assert.Equal(t, 1, home.CountRows(t, "events"))
	assert.Equal(t, 1, home.CountRows(t, "deliveries WHERE channel = 'push'"))
}

func TestSocketsCloseAndEventsResumeWhenListenerIsCut(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	socket := home.JoinHome(t, home.Owner, home.HomeID)

	_, err := home.Pool.Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1",
		change.ListenerApplicationName)
	require.NoError(t, err)

	socket.WaitForClose(t)
	apptest.WaitUntil(t, "the server is ready", func() bool { return home.Get(t, "/readyz").StatusCode == http.StatusOK })
	socket = home.JoinHome(t, home.Owner, home.HomeID)
	expected := home.RaiseAlarm(t, api.HazardSmoke)
	assert.Equal(t, expected.ID, apptest.ReadEvent[api.Event](t, socket, "event:new").ID)
}
