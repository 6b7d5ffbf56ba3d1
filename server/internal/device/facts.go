package device

import (
	"crypto/hmac"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/device/devicedb"
)

// Record is the stored row of a device.
type Record = devicedb.Device

// Facts is everything stored about a device from which its state follows.
type Facts struct {
	Record

	// Events holds every Event that is not closed, and possibly some that closed recently.
	Events []*Event
}

// FindEvent returns the Event of the given type that is not closed, or nil.
func (f *Facts) FindEvent(eventType api.EventType) *Event {
	for _, event := range f.Events {
		if event.Type == eventType && event.ClosedAt == nil {
			return event
		}
	}
	return nil
}

// IsPairing reports whether the device has yet to return its pairing token.
func (f *Facts) IsPairing() bool {
	return f.PairingExpiresAt != nil
}

// IsPairingTokenValid reports whether token completes the pairing.
func (f *Facts) IsPairingTokenValid(token string, now time.Time) bool {
	return f.IsPairing() && now.Before(*f.PairingExpiresAt) && hmac.Equal(f.PairingTokenHash, hashText(token))
}

// IsOffline reports whether the device has stopped reporting, whatever its state.
func (f *Facts) IsOffline() bool {
	return f.FindEvent(api.EventTypeOffline) != nil
}

// IsCoElevated reports whether the last known CO level is at or above the warning threshold.
func (f *Facts) IsCoElevated() bool {
	return f.CoStreak != nil && f.CoStreak.IsHigh
}

// IsEndOfLife reports whether the replaceBy date has come.
func (f *Facts) IsEndOfLife(now time.Time) bool {
	return f.ReplaceBy != nil && !now.Before(*f.ReplaceBy)
}

// GetReplacementHorizon returns the latest replaceBy date for which a notice is due.
func GetReplacementHorizon(now time.Time) time.Time {
	return now.AddDate(0, 0, replacementLeadDays)
}

// GetState derives the state of the device.
func (f *Facts) GetState(now time.Time) api.DeviceState {
	switch {
	case IsRetired(f.Model, now):
		return api.DeviceStateRetired
	case f.IsPairing():
		return api.DeviceStatePairing
	case f.findLeadingHazard(api.AlarmPhaseSounding, api.AlarmPhaseSilencing) != nil:
		return api.DeviceStateAlarming
	case f.findLeadingHazard(api.AlarmPhaseSilenced) != nil:
		return api.DeviceStateSilenced
	case f.FindEvent(api.EventTypeTest) != nil:
		return api.DeviceStateTesting
	case f.IsEndOfLife(now):
		return api.DeviceStateEndOfLife
	case f.IsOffline():
		return api.DeviceStateOffline
	default:
		return api.DeviceStateOnline
	}
}

// GetEventSource returns what the Events of the device show of it.
func (f *Facts) GetEventSource() EventSource {
	return EventSource{Name: f.Name, Room: f.Room, Model: f.Model, IsOffline: f.IsOffline()}
}

// GetLatestReading returns the newest reading, or nil.
func (f *Facts) GetLatestReading() *api.Reading {
	if f.ReadingAt == nil {
		return nil
	}
	return new(airquality.NewReading(f.ID, *f.ReadingAt, f.getMeasurements()))
}

// SetLatestReading replaces the newest reading.
func (f *Facts) SetLatestReading(reading Reading) {
	f.ReadingAt = new(reading.At)
	f.TempC, f.HumidityPct = reading.TempC, reading.HumidityPct
	f.TvocPpb, f.Co2eqPpm, f.CoPpm = reading.TvocPpb, reading.Co2EqPpm, reading.CoPpm
}

// ToAPI returns the device as clients see it.
func (f *Facts) ToAPI(now time.Time) api.Device {
	sounding := f.findLeadingHazard(api.AlarmPhaseSounding, api.AlarmPhaseSilencing)
	device := api.Device{
		ID:             f.ID,
		HomeID:         f.HomeID,
		Serial:         f.Serial,
		Model:          f.Model,
		Name:           f.Name,
		Room:           f.Room,
		Firmware:       f.Firmware,
		State:          f.GetState(now),
		Level:          api.StatusLevelInactive,
		Problems:       []api.Problem{},
		Capabilities:   GetCapabilities(f.Model),
		ConnectionLost: f.IsOffline(),
		CanSilence:     sounding != nil && sounding.GetSilenceRefusal() == nil,
		Faults:         append([]string{}, f.Faults...),
		BatteryPct:     f.BatteryPct,
		OnMainsPower:   f.OnMainsPower,
		Rssi:           f.Rssi,
		InstalledAt:    types.Date{Time: f.InstalledAt},
		LastSeenAt:     f.LastSeenAt,
		LatestReading:  f.GetLatestReading(),
	}
	if device.State != api.DeviceStateRetired && device.State != api.DeviceStatePairing {
		device.Problems = f.listProblems(now)
		device.Level = getLevel(device.Problems)
	}
	if f.Rssi != nil {
		device.Signal = new(getSignalStrength(*f.Rssi))
	}
	if f.ReplaceBy != nil {
		device.ReplaceBy = &types.Date{Time: *f.ReplaceBy}
	}
	if f.LastTestResult != nil {
		device.LastTest = &api.LastTest{Result: *f.LastTestResult, At: *f.LastTestAt}
	}
	return device
}

func (f *Facts) getMeasurements() airquality.Measurements {
	return airquality.Measurements{
		TempC: f.TempC, HumidityPct: f.HumidityPct, TvocPpb: f.TvocPpb, Co2EqPpm: f.Co2eqPpm, CoPpm: f.CoPpm,
	}
}

// findLeadingHazard returns the most urgent hazard that is in one of phases, or nil.
func (f *Facts) findLeadingHazard(phases ...api.AlarmPhase) *Event {
	for _, hazard := range Hazards {
		if event := f.FindEvent(api.EventType(hazard)); event != nil && slices.Contains(phases, event.GetPhase()) {
			return event
		}
	}
	return nil
}
