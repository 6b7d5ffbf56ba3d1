package rules

import (
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/device"
)

var errDeviceRetired = apperror.New(api.ErrorCodeDeviceRetired, "the device model is retired")

// Message is a device message without its unusable values. Fields of other types are zero.
type Message struct {
	Serial string
	Type   api.DeviceMessageType
	// TS is the time of the device, or the receipt time if that is implausible.
	TS time.Time

	// Hazard is empty for a clear of all hazards.
	Hazard          api.Hazard
	SilencedLocally *bool
	// Measurements holds a reading, or the CO level of an alarm.
	Measurements  airquality.Measurements
	IsCoOverRange bool
	Heartbeat     *Heartbeat
}

// Heartbeat is the payload of a heartbeat. A nil field was not reported.
type Heartbeat struct {
	Firmware      *string
	Rssi          *int
	BatteryPct    *int
	OnMainsPower  *bool
	Faults        []string
	ActiveHazards []api.Hazard
	// ListsAllHazards is true if activeHazards was present and every element of it was readable.
	ListsAllHazards bool
	PairingToken    string
	CommandResult   *CommandResult
}

// CommandResult is the answer of a device to a command.
type CommandResult struct {
	CommandID uuid.UUID
	IsOK      bool
}

// ApplyMessage applies a device message. If it returns a refusal, nothing has changed.
func (t *Transition) ApplyMessage(message *Message) error {
	if device.IsRetired(t.Facts.Model, t.Now) {
		return errDeviceRetired
	}
	if t.Facts.IsPairing() {
		if message.Heartbeat == nil || !t.Facts.IsPairingTokenValid(message.Heartbeat.PairingToken, t.Now) {
			return apperror.New(api.ErrorCodePairingIncomplete, "expected a heartbeat with a valid pairingToken")
		}
		t.Facts.PairingTokenHash, t.Facts.PairingExpiresAt, t.HasCompletedPairing = nil, nil, true
	}

	t.recordCheckIn()
	switch message.Type {
	case api.DeviceMessageTypeAlarm:
		t.applyAlarm(message)
	case api.DeviceMessageTypeClear:
		t.applyClear(message)
	case api.DeviceMessageTypeReading:
		t.applyReading(message)
	case api.DeviceMessageTypeHeartbeat:
		t.applyHealth(message.Heartbeat)
		t.applyActiveHazards(message.Heartbeat, message.TS)
		t.applyCommandResult(message.Heartbeat.CommandResult)
	}
	return nil
}
