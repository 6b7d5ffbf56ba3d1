package httpapi_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func TestDeviceMessageNeedsSerialAndKnownType(t *testing.T) {
	device := apptest.StartHousehold(t, api.DeviceModelSmokeCo).Device

	device.Post(t, apptest.MessagesPath, []byte(`{"type":"heartbeat"}`)).RequireFieldRefusal(t, api.ErrorCodeRequired, "serial")
	device.Post(t, apptest.MessagesPath, []byte(`{"serial":7}`)).RequireFieldRefusal(t, api.ErrorCodeInvalidRequest, "serial")
	device.PostMessage(t, "reboot", `{}`).RequireFieldRefusal(t, api.ErrorCodeInvalidRequest, "type")
}

func TestOversizedDeviceMessageIsRefused(t *testing.T) {
	device := apptest.StartHousehold(t, api.DeviceModelSmokeCo).Device

	response := device.PostMessage(t, api.DeviceMessageTypeHeartbeat, `{"firmware":"`+strings.Repeat("1", 32<<10)+`"}`)

	response.RequireRefusal(t, api.ErrorCodeRequestTooLarge)
}

func TestOverflowingTimestampDoesNotDropAlarm(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)

	home.Device.Post(t, apptest.MessagesPath, api.DeviceMessage{
		Serial: home.Device.Serial, Type: api.DeviceMessageTypeAlarm,
		TS: json.RawMessage("1e999"), Payload: json.RawMessage(`{"hazard":"smoke"}`),
	}).RequireSuccess(t)

	assert.Equal(t, api.DeviceStateAlarming, home.GetDevice(t).State)
}

func TestStringTerminatorAfterBodyDoesNotDropAlarm(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	body := `{"serial":"` + home.Device.Serial + `","type":"alarm","payload":{"hazard":"smoke"}}`

	home.Device.Post(t, apptest.MessagesPath, []byte(body+"\x00")).RequireSuccess(t)

	assert.Equal(t, api.DeviceStateAlarming, home.GetDevice(t).State)
}
