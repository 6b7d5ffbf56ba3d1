package ingest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/alarm/rules"
)

var receivedAt = time.Date(2026, time.January, 14, 12, 0, 0, 0, time.UTC)

func parsePayload(t *testing.T, messageType api.DeviceMessageType, payload string) *rules.Message {
	t.Helper()
	message, err := parseMessage(&api.DeviceMessage{Type: messageType, Payload: []byte(payload)}, receivedAt)
	require.NoError(t, err)
	return message
}

func TestImplausibleAlarmTimeBecomesReceiptTime(t *testing.T) {
	for ts, expectedOffset := range map[string]time.Duration{
		``: 0, `null`: 0, `1768392000`: 0, `"yesterday"`: 0, `{}`: 0,
		`"2026-01-14T12:05:01Z"`:      0,
		`"2026-01-07T11:59:59Z"`:      0,
		`"2026-01-14T13:05:00+01:00"`: 5 * time.Minute,
		`"2026-01-14T12:59:00+0100"`:  -time.Minute,
		`"2026-01-14 11:59:00Z"`:      -time.Minute,
		`"2026-01-07T12:00:00Z"`:      -7 * 24 * time.Hour,
	} {
		actual := parseTimestamp(&api.DeviceMessage{Type: api.DeviceMessageTypeAlarm, TS: []byte(ts)}, receivedAt)

		assert.Equal(t, receivedAt.Add(expectedOffset), actual, ts)
	}
}

func TestReadingKeepsValuesBesideBadOnes(t *testing.T) {
	message := parsePayload(t, api.DeviceMessageTypeReading,
		`{"tempC":0,"humidityPct":127.5,"tvocPpb":120.6,"co2eqPpm":"high","coPpm":null,"extra":[]}`)

	assert.Equal(t, airquality.Measurements{TempC: new(0.0), TvocPpb: new(121)}, message.Measurements)
}

func TestQuotedNumberIsRead(t *testing.T) {
	assert.Equal(t, new(450), parsePayload(t, api.DeviceMessageTypeAlarm, `{"hazard":"co","coPpm":"450"}`).Measurements.CoPpm)
}

func TestOnlyCoAboveItsRangeIsOverRange(t *testing.T) {
	for value, expected := range map[string]bool{`65535`: true, `1e999`: true, `10000`: false, `-1`: false, `"high"`: false} {
		assert.Equal(t, expected, parsePayload(t, api.DeviceMessageTypeAlarm, `{"hazard":"co","coPpm":`+value+`}`).IsCoOverRange, value)
	}
}

func TestClearWithUnreadableHazardIsRefused(t *testing.T) {
	for _, payload := range []string{`{"hazard":"radon"}`, `{"hazard":7}`, `"smoke"`} {
		_, err := parseMessage(&api.DeviceMessage{Type: api.DeviceMessageTypeClear, Payload: []byte(payload)}, receivedAt)

		assert.ErrorIs(t, err, errUnknownHazard, payload)
	}
}

func TestClearMayNameNoHazard(t *testing.T) {
	for _, payload := range []string{``, `null`, `{}`, `{"hazard":null}`} {
		assert.Empty(t, parsePayload(t, api.DeviceMessageTypeClear, payload).Hazard, payload)
	}
}

func TestOnlyReadableActiveHazardsAreFullList(t *testing.T) {
	for list, expected := range map[string]bool{`[]`: true, `[" Smoke"]`: true, `["smoke",7]`: false, `null`: false, `"none"`: false} {
		heartbeat := parsePayload(t, api.DeviceMessageTypeHeartbeat, `{"activeHazards":`+list+`}`).Heartbeat

		assert.Equal(t, expected, heartbeat.ListsAllHazards, list)
	}
}

func TestImplausibleBatteryLevelIsMissing(t *testing.T) {
	for _, value := range []string{`255`, `-1`, `null`, `"full"`, `"NaN"`} {
		assert.Nil(t, parsePayload(t, api.DeviceMessageTypeHeartbeat, `{"batteryPct":`+value+`}`).Heartbeat.BatteryPct, value)
	}
}
