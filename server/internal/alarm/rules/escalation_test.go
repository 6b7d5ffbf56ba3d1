package rules

import (
	"testing"
	"time"

	"larum.app/server/api"
)

func TestAlarmEscalatesOnceAfterItsDelay(t *testing.T) {
	for hazard, delay := range map[api.Hazard]time.Duration{
		api.HazardSmoke: 2 * time.Minute, api.HazardCo: 2 * time.Minute,
		api.HazardLeak: 10 * time.Minute, api.HazardFreeze: 10 * time.Minute,
	} {
		t.Run(string(hazard), func(t *testing.T) {
			f := newFixture(t)
			event := f.sendAlarm(hazard)

			f.advanceTime(delay - time.Second)
			f.sendAlarm(hazard)
			f.requireReasons(event.Type, detected)
			f.advanceTime(time.Second)
			f.requireReasons(event.Type, detected, escalation)
			f.advanceTime(delay)
			f.requireReasons(event.Type, detected, escalation)
		})
	}
}

func TestOnlyAcknowledgementAtHomeStopsEscalation(t *testing.T) {
	for isAtHome, expected := range map[bool][]api.NotificationReason{true: {detected}, false: {detected, escalation}} {
		f := newFixture(t)
		event := f.sendAlarm(api.HazardSmoke)

		f.applyRule(func(transition *Transition) { transition.AcknowledgeEvent(event, memberID, isAtHome) })
		f.advanceTime(2 * time.Minute)

		f.requireReasons(event.Type, expected...)
	}
}

func TestEscalationRestartsWhenSilenceExpires(t *testing.T) {
	f := newFixture(t)
	event := f.sendAlarm(api.HazardSmoke)
	f.applyRule(func(transition *Transition) { transition.AcknowledgeEvent(event, memberID, true) })
	f.silenceEvent(event)

	f.advanceTime(12*time.Minute - time.Second)
	f.requireReasons(event.Type, detected, realarm)
	f.advanceTime(time.Second)
	f.requireReasons(event.Type, detected, realarm, escalation)
}

func TestClearedAlarmDoesNotEscalate(t *testing.T) {
	f := newFixture(t)
	f.sendAlarm(api.HazardSmoke)
	f.sendClear(api.HazardSmoke)

	f.advanceTime(2 * time.Minute)

	f.requireReasons(api.EventTypeSmoke, detected, ended)
}

func TestEscalationCountsFromStartOfAlarmButNeverFromFuture(t *testing.T) {
	for tsOffset, expectedDelay := range map[time.Duration]time.Duration{-90 * time.Second: 30 * time.Second, time.Minute: 2 * time.Minute} {
		f := newFixture(t)

		f.sendMessage(api.DeviceMessageTypeAlarm, Message{Hazard: api.HazardSmoke, TS: f.now.Add(tsOffset)})

		f.advanceTime(expectedDelay - time.Second)
		f.requireReasons(api.EventTypeSmoke, detected)
		f.advanceTime(time.Second)
		f.requireReasons(api.EventTypeSmoke, detected, escalation)
	}
}
