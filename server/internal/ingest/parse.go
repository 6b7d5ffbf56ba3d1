package ingest

import (
	"cmp"
	"encoding/json"
	"strings"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/alarm/rules"
	"larum.app/server/internal/apperror"
)

const (
	// maxClockLead is how far ahead the clock of a device may be and still be believed.
	maxClockLead  = 5 * time.Minute
	maxFaultCount = 8
)

var errUnknownHazard = apperror.NewForField(api.ErrorCodeInvalidRequest, "payload", "names no known hazard")

type measurementPayload struct {
	TempC       number `json:"tempC"`
	HumidityPct number `json:"humidityPct"`
	TvocPpb     number `json:"tvocPpb"`
	Co2EqPpm    number `json:"co2eqPpm"`
	CoPpm       number `json:"coPpm"`
}

type commandResultPayload struct {
	CommandID uuid.UUID `json:"commandId"`
	OK        *bool     `json:"ok"`
}

// payload has the fields of all message types. None of them can fail to decode.
type payload struct {
	measurementPayload

	Hazard          json.RawMessage                `json:"hazard"`
	SilencedLocally optional[bool]                 `json:"silencedLocally"`
	Firmware        optional[string]               `json:"firmware"`
	Rssi            number                         `json:"rssi"`
	BatteryPct      number                         `json:"batteryPct"`
	OnMainsPower    optional[bool]                 `json:"onMainsPower"`
	Faults          optional[[]json.RawMessage]    `json:"faults"`
	ActiveHazards   optional[[]json.RawMessage]    `json:"activeHazards"`
	PairingToken    json.RawMessage                `json:"pairingToken"`
	CommandResult   optional[commandResultPayload] `json:"commandResult"`
}

// parseMessage drops every unusable value and keeps the rest. It refuses only an alarm without a
// known hazard, and a clear with an unreadable one, which must not be taken as a clear of all.
func parseMessage(raw *api.DeviceMessage, now time.Time) (*rules.Message, error) {
	var fields payload
	isObject := len(raw.Payload) == 0 || json.Unmarshal(raw.Payload, &fields) == nil
	message := &rules.Message{Serial: raw.Serial, Type: raw.Type, TS: parseTimestamp(raw, now)}

	switch raw.Type {
	case api.DeviceMessageTypeReading:
		message.Measurements, message.IsCoOverRange = fields.getMeasurements()
	case api.DeviceMessageTypeHeartbeat:
		message.Heartbeat = fields.getHeartbeat()
	case api.DeviceMessageTypeAlarm:
		message.Hazard, message.SilencedLocally = parseHazard(fields.Hazard), fields.SilencedLocally.value
		message.Measurements, message.IsCoOverRange = fields.getMeasurements()
		if !message.Hazard.Valid() {
			return nil, errUnknownHazard
		}
	case api.DeviceMessageTypeClear:
		message.Hazard = parseHazard(fields.Hazard)
		namesNoHazard := isObject && (fields.Hazard == nil || string(fields.Hazard) == "null")
		if !namesNoHazard && !message.Hazard.Valid() {
			return nil, errUnknownHazard
		}
	}
	return message, nil
}

// parseTimestamp returns now for an implausible ts. An old reading keeps its ts, which discards it.
func parseTimestamp(raw *api.DeviceMessage, now time.Time) time.Time {
	ts, err := decodeTime(raw.TS)
	isTooOld := now.Sub(ts) > rules.MaxMessageAge && raw.Type != api.DeviceMessageTypeReading
	if err != nil || isTooOld || ts.Sub(now) > maxClockLead {
		ts = now
	}
	// PostgreSQL stores microseconds, and a repeated ts must equal the stored one.
	return ts.UTC().Truncate(time.Microsecond)
}

func parseHazard(data json.RawMessage) api.Hazard {
	return api.Hazard(strings.ToLower(strings.TrimSpace(decodeString(data))))
}

func (p *measurementPayload) getMeasurements() (measurements airquality.Measurements, isCoOverRange bool) {
	measurements = airquality.Sanitize(airquality.RawMeasurements{
		TempC: p.TempC.value, HumidityPct: p.HumidityPct.value,
		TvocPpb: p.TvocPpb.value, Co2EqPpm: p.Co2EqPpm.value, CoPpm: p.CoPpm.value,
	})
	return measurements, measurements.CoPpm == nil && p.CoPpm.value != nil && *p.CoPpm.value > 0
}

func (p *payload) getHeartbeat() *rules.Heartbeat {
	heartbeat := &rules.Heartbeat{
		Rssi:         p.Rssi.roundInRange(-127, 0),
		BatteryPct:   p.BatteryPct.roundInRange(0, 100),
		OnMainsPower: p.OnMainsPower.value,
		PairingToken: decodeString(p.PairingToken),
	}
	if p.Firmware.value != nil {
		heartbeat.Firmware = new(sanitizeText(*p.Firmware.value))
	}
	if result := p.CommandResult.value; result != nil && result.OK != nil {
		heartbeat.CommandResult = &rules.CommandResult{CommandID: result.CommandID, IsOK: *result.OK}
	}
	if p.Faults.value != nil {
		heartbeat.Faults = parseFaults(*p.Faults.value)
	}
	if p.ActiveHazards.value != nil {
		for _, element := range *p.ActiveHazards.value {
			if hazard := parseHazard(element); hazard.Valid() {
				heartbeat.ActiveHazards = append(heartbeat.ActiveHazards, hazard)
			}
		}
		heartbeat.ListsAllHazards = len(heartbeat.ActiveHazards) == len(*p.ActiveHazards.value)
	}
	return heartbeat
}

// parseFaults keeps a fault that is not a string as its JSON text, since it is a fault all the same.
func parseFaults(elements []json.RawMessage) []string {
	faults := make([]string, min(len(elements), maxFaultCount))
	for index := range faults {
		faults[index] = sanitizeText(cmp.Or(decodeString(elements[index]), string(elements[index])))
	}
	return faults
}
