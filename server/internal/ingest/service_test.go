package ingest_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func TestBadValueBesideHazardNeverDropsAlarm(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)

	for _, fields := range []string{
		`"payload":{"hazard":"co"}`,
		`"ts":"1970-01-01T00:00:00Z","payload":{"hazard":"co","coPpm":65535}`,
		`"ts":"9999-12-31T23:59:59Z","payload":{"hazard":"co","coPpm":1e999}`,
		`"ts":12,"payload":{"hazard":"co","coPpm":"high","silencedLocally":"yes"}`,
		`"ts":null,"extra":[null],"payload":{"hazard":"CO","coPpm":null,"faults":7,"commandResult":{"commandId":1}}`,
	} {
		home.Device = home.PairDevice(t, home.Owner, home.HomeID, api.DeviceModelSmokeCo)

		home.Device.Post(t, apptest.MessagesPath,
			fmt.Appendf(nil, `{"serial":%q,"type":"alarm",%s}`, home.Device.Serial, fields)).RequireSuccess(t)

		assert.Equal(t, api.DeviceStateAlarming, home.GetDevice(t).State, fields)
	}
}

func TestKeyOfAnotherDeviceIsRefused(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.Device.Client = home.PairDevice(t, home.Owner, home.HomeID, api.DeviceModelSmokeCo).Client

	home.Device.PostMessage(t, api.DeviceMessageTypeClear, `{}`).RequireRefusal(t, api.ErrorCodeUnauthenticated)
	home.Device.Get(t, "/v1/device-cloud/commands?serial="+home.Device.Serial).RequireRefusal(t, api.ErrorCodeUnauthenticated)
}

func TestRepeatedReadingIsStoredAndRolledUpOnce(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)

	for range 2 {
		home.Device.SendReading(t, apptest.StartTime, api.ReadingPayload{TempC: new(float32(0)), CoPpm: new(float32(4))})
		home.Device.SendReading(t, apptest.StartTime.Add(time.Minute), api.ReadingPayload{TempC: new(float32(21))})
	}

	assert.Equal(t, 2, home.CountRows(t, "readings"))
	assert.Equal(t, 1, home.CountRows(t, `hourly_rollups WHERE hour = $1
		AND (temp_min, temp_max, temp_sum, temp_count) = (0, 21, 21, 2)
		AND (co_min, co_max, co_sum, co_count) = (4, 4, 4, 1)
		AND tvoc_min IS NULL AND tvoc_count = 0`, apptest.StartTime))
}

func TestAlarmIsStoredWhileReadingWritersAreBlocked(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	monitor := home.PairDevice(t, home.Owner, home.HomeID, api.DeviceModelCoIaq)
	unlock := home.LockTable(t, "readings")
	var senders sync.WaitGroup
	for range 50 {
		senders.Go(func() { monitor.SendReading(t, apptest.StartTime, api.ReadingPayload{TempC: new(float32(21))}) })
	}
	home.WaitForBlockedStatement(t)

	event := home.RaiseAlarm(t, api.HazardSmoke)

	assert.Equal(t, &event.ID, home.WaitForPushes(t)[0].EventID)
	unlock()
	senders.Wait()
}
