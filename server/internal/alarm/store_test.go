package alarm_test

import (
	"fmt"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/alarm"
	"larum.app/server/internal/alarm/rules"
	"larum.app/server/internal/apptest"
)

func TestConcurrentAlarmsOpenOneEventAndNotifyOnce(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.AddContact(t, api.HazardSmoke)

	var senders sync.WaitGroup
	for range 6 {
		senders.Go(func() { home.Device.SendAlarm(t, api.HazardSmoke) })
	}
	senders.Wait()

	assert.Len(t, home.ListEvents(t), 1)
	assert.Len(t, home.WaitForPushes(t), 1)
	assert.Len(t, home.Sms.ListMessages(), 1)
}

func TestAlarmClearedAfterOneSecondIsLoggedAndPushed(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)

	home.Device.SendAlarm(t, api.HazardSmoke)
	home.Clock.Advance(time.Second)
	home.Device.SendClear(t, api.HazardSmoke)

	assert.Equal(t, new(api.AlarmPhaseCleared), home.ListEvents(t)[0].Phase)
	assert.ElementsMatch(t, []string{"Smoke alarm: Kitchen", "Smoke alarm stopped: Kitchen"}, home.WaitForPushTitles(t))
}

func TestLateDuplicateOfStoredEventIsIgnored(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.Device.SendAlarm(t, api.HazardSmoke)
	home.Clock.Advance(time.Second)
	home.Device.SendClear(t, api.HazardSmoke)
	home.Clock.Advance(30 * time.Second)

	home.Device.Clock = clockwork.NewFakeClockAt(apptest.StartTime)
	home.Device.SendAlarm(t, api.HazardSmoke)

	assert.Len(t, home.ListEvents(t), 1)
}

func TestRefusedMessageDoesNotFailOthersInItsBatch(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	pairing := home.RegisterDevice(t, home.Owner, home.HomeID, apptest.NewDeviceRequest(api.DeviceModelCoIaq))
	serials := []string{"UNKNOWN00000", home.Device.Serial, pairing.Serial, home.Device.Serial}
	var areAccepted []bool

	err := alarm.NewStore(home.Pool, home.Clock).UpdateDevices(t.Context(), serials, func(transitions alarm.Transitions) {
		for _, serial := range serials {
			refusal := transitions.ApplyMessage(&rules.Message{
				Serial: serial, Type: api.DeviceMessageTypeReading, TS: apptest.StartTime,
				Measurements: airquality.Measurements{TempC: new(5e-324)},
			})
			areAccepted = append(areAccepted, refusal == nil)
		}
	})

	require.NoError(t, err)
	assert.Equal(t, []bool{false, true, false, true}, areAccepted)
	assert.Equal(t, 1, home.CountRows(t, "readings"))
}

func TestNoPayloadValueFailsTransaction(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	longText := fmt.Sprintf("%q", strings.Repeat("é", 1500))

	for _, value := range []string{`1e999`, `-1e999`, `1e-320`, `4294967296`, `"\u0000"`, `"\ud800"`, `{"a":null}`, longText} {
		payload := strings.ReplaceAll(
			`{"tempC":@,"humidityPct":50,"tvocPpb":@,"co2eqPpm":@,"coPpm":@,"firmware":@,"rssi":@,"batteryPct":@,"faults":[@]}`, "@", value)
		home.Clock.Advance(time.Second)

		home.Device.PostMessage(t, api.DeviceMessageTypeReading, payload).RequireSuccess(t)
		home.Device.PostMessage(t, api.DeviceMessageTypeHeartbeat, payload).RequireSuccess(t)
	}
	assert.Equal(t, 8, home.CountRows(t, "readings"))
}
