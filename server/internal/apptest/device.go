package apptest

import (
	"encoding/json"
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/devicekey"
)

// MessagesPath is the route to which devices post.
const MessagesPath = "/v1/device-cloud/messages"

var deviceCount atomic.Int64

// Device speaks the device protocol. Its Client sends the device key.
type Device struct {
	*Client

	ID           uuid.UUID
	Serial       string
	PairingToken string
	// Clock provides the ts of its messages.
	Clock clockwork.Clock
}

type devicePayload interface {
	api.HeartbeatPayload | api.ReadingPayload | api.AlarmPayload | api.ClearPayload
}

// NewDeviceRequest returns a valid request for a device in the kitchen, with a unique serial.
func NewDeviceRequest(model api.DeviceModel) api.DeviceRequest {
	return api.DeviceRequest{Serial: fmt.Sprintf("TEST%08d", deviceCount.Add(1)), Model: model, Name: "Kitchen alarm", Room: "Kitchen"}
}

// RegisterDevice starts a pairing and leaves it unfinished.
func (s *Server) RegisterDevice(tb testing.TB, owner *User, homeID uuid.UUID, request api.DeviceRequest) *Device {
	tb.Helper()
	registration := Decode[api.DeviceRegistration](tb, owner.Post(tb, BuildHomePath(homeID, "/devices"), request))
	serial := registration.Device.Serial
	return &Device{
		Client: s.WithToken(devicekey.Derive(s.Config.DeviceMasterKey, serial)),
		ID:     registration.Device.ID, Serial: serial, PairingToken: registration.PairingToken, Clock: s.Clock,
	}
}

// PairDevice registers a device from NewDeviceRequest and completes its pairing.
func (s *Server) PairDevice(tb testing.TB, owner *User, homeID uuid.UUID, model api.DeviceModel) *Device {
	tb.Helper()
	device := s.RegisterDevice(tb, owner, homeID, NewDeviceRequest(model))
	device.SendHeartbeat(tb, api.HeartbeatPayload{PairingToken: &device.PairingToken})
	return device
}

// BuildPath returns the path of the device in the API of the app, followed by suffix.
func (d *Device) BuildPath(suffix string) string {
	return "/v1/devices/" + d.ID.String() + suffix
}

// PostMessage sends the JSON text payload with the current time, and does not check the status.
func (d *Device) PostMessage(tb testing.TB, messageType api.DeviceMessageType, payload string) Response {
	tb.Helper()
	return d.postMessageAt(tb, messageType, d.Clock.Now(), json.RawMessage(payload))
}

// SendHeartbeat sends a heartbeat.
func (d *Device) SendHeartbeat(tb testing.TB, payload api.HeartbeatPayload) {
	tb.Helper()
	sendPayload(tb, d, api.DeviceMessageTypeHeartbeat, d.Clock.Now(), payload)
}

// SendReading sends a reading that was taken at ts.
func (d *Device) SendReading(tb testing.TB, ts time.Time, payload api.ReadingPayload) {
	tb.Helper()
	sendPayload(tb, d, api.DeviceMessageTypeReading, ts, payload)
}

// SendAlarm sends an alarm without a CO level.
func (d *Device) SendAlarm(tb testing.TB, hazard api.Hazard) {
	tb.Helper()
	sendPayload(tb, d, api.DeviceMessageTypeAlarm, d.Clock.Now(), api.AlarmPayload{Hazard: hazard})
}

// SendClear clears one hazard.
func (d *Device) SendClear(tb testing.TB, hazard api.Hazard) {
	tb.Helper()
	sendPayload(tb, d, api.DeviceMessageTypeClear, d.Clock.Now(), api.ClearPayload{Hazard: new(string(hazard))})
}

// PollCommands waits up to timeoutSeconds for commands.
func (d *Device) PollCommands(tb testing.TB, timeoutSeconds int) []api.DeviceCommand {
	tb.Helper()
	path := fmt.Sprintf("/v1/device-cloud/commands?serial=%s&timeoutSeconds=%d", d.Serial, timeoutSeconds)
	return Decode[api.DeviceCommandList](tb, d.Get(tb, path)).Items
}

// AnswerCommand waits for exactly one command and reports its result.
func (d *Device) AnswerCommand(tb testing.TB, ok bool) {
	tb.Helper()
	commands := d.PollCommands(tb, int(waitTimeout.Seconds()))
	require.Len(tb, commands, 1)
	d.SendHeartbeat(tb, api.HeartbeatPayload{CommandResult: &api.CommandResult{CommandID: commands[0].ID.String(), Ok: ok}})
}

func (d *Device) postMessageAt(tb testing.TB, messageType api.DeviceMessageType, ts time.Time, payload json.RawMessage) Response {
	tb.Helper()
	encodedTS, err := json.Marshal(ts)
	require.NoError(tb, err)
	return d.Post(tb, MessagesPath, api.DeviceMessage{Serial: d.Serial, TS: encodedTS, Type: messageType, Payload: payload})
}

func sendPayload[T devicePayload](tb testing.TB, device *Device, messageType api.DeviceMessageType, ts time.Time, payload T) {
	tb.Helper()
	encodedPayload, err := json.Marshal(payload)
	require.NoError(tb, err)
	device.postMessageAt(tb, messageType, ts, encodedPayload).RequireSuccess(tb)
}
