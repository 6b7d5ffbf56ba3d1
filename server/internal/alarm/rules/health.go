package rules

import (
	"cmp"
	"time"

	"larum.app/server/api"
	"larum.app/server/internal/device"
)

const (
	// OfflineTimeout is how long a device may be silent before it is offline.
	OfflineTimeout = 30 * time.Minute

	lowBatteryPct       = 15
	recoveredBatteryPct = 25
)

// The values of Record.ReplacementNoticeStage after each notice.
const (
	advanceNoticeStage   = 1
	endOfLifeNoticeStage = 2
)

// DetectOffline opens the offline Event of a device that has been silent for OfflineTimeout.
func (t *Transition) DetectOffline() {
	lastSeenAt := t.Facts.LastSeenAt
	if lastSeenAt != nil && t.Now.Sub(*lastSeenAt) >= OfflineTimeout && !device.IsRetired(t.Facts.Model, t.Now) {
		t.setWarning(api.EventTypeOffline, true)
	}
}

// NotifyReplacement sends the replacement notice that is due, unless it has been sent.
func (t *Transition) NotifyReplacement() {
	dueStage := 0
	if t.Facts.IsEndOfLife(t.Now) {
		dueStage = endOfLifeNoticeStage
	} else if t.Facts.IsEndOfLife(device.GetReplacementHorizon(t.Now)) {
		dueStage = advanceNoticeStage
	}
	if dueStage <= t.Facts.ReplacementNoticeStage {
		return
	}
	t.Facts.ReplacementNoticeStage, t.HasDetailChange = dueStage, true
	event := t.openEvent(api.EventTypeReplace, t.Now)
	event.EndedAt, event.ClosedAt = &t.Now, &t.Now
	t.addNotice(event, api.NotificationReasonDetected)
}

func (t *Transition) recordCheckIn() {
	t.Facts.LastSeenAt, t.HasCheckIn = &t.Now, true
	t.setWarning(api.EventTypeOffline, false)
}

func (t *Transition) applyHealth(heartbeat *Heartbeat) {
	facts := t.Facts
	t.HasDetailChange = true
	facts.Firmware = cmp.Or(heartbeat.Firmware, facts.Firmware)
	facts.Rssi = cmp.Or(heartbeat.Rssi, facts.Rssi)

	if level := heartbeat.BatteryPct; level != nil {
		facts.BatteryPct = level
		if *level <= lowBatteryPct || *level > recoveredBatteryPct {
			t.setWarning(api.EventTypeLowBattery, *level <= lowBatteryPct)
		}
	}
	if heartbeat.OnMainsPower != nil && device.GetCapabilities(facts.Model).MainsPowered {
		facts.OnMainsPower = heartbeat.OnMainsPower
		t.setWarning(api.EventTypePowerLost, !*heartbeat.OnMainsPower)
	}
	if heartbeat.Faults != nil {
		facts.Faults = heartbeat.Faults
		t.setWarning(api.EventTypeFault, len(heartbeat.Faults) > 0)
	}
}

// setWarning opens an Event and notifies once when a condition begins, and closes it when it ends.
func (t *Transition) setWarning(eventType api.EventType, isActive bool) {
	event := t.Facts.FindEvent(eventType)
	if isActive && event == nil {
		t.addNotice(t.openEvent(eventType, t.Now), api.NotificationReasonDetected)
	} else if !isActive && event != nil {
		t.closeEvent(event, t.Now)
	}
}
