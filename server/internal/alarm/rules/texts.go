package rules

import (
	"cmp"
	"fmt"
	"time"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
)

type pushContent struct {
	kind        api.PushKind
	title, body string
}

type hazardText struct {
	name, memberAdvice, contactAdvice, followUpAdvice string
}

var hazardTexts = map[api.Hazard]hazardText{
	api.HazardSmoke: {
		name:           "Smoke alarm",
		memberAdvice:   "Get everyone outside, then call emergency services.",
		contactAdvice:  "Someone may be inside. Do not go in. Try %s, or call emergency services.",
		followUpAdvice: "If there was a fire, stay out until the fire service has checked.",
	},
	api.HazardCo: {
		name:           "Carbon monoxide alarm",
		memberAdvice:   "Get everyone into fresh air, then call emergency services.",
		contactAdvice:  "Someone may be inside. Do not go in. Try %s, or call emergency services.",
		followUpAdvice: "The source may still be there. Stay out until emergency services or a professional have checked.",
	},
	api.HazardLeak: {
		name:           "Water leak alarm",
		memberAdvice:   "Turn off the water, and keep away from wet electrics.",
		contactAdvice:  "Try %s. If you have a key, turn off the water and keep away from wet electrics.",
		followUpAdvice: "Check where the water came from.",
	},
	api.HazardFreeze: {
		name:           "Freeze alarm",
		memberAdvice:   "Pipes could burst. Turn up the heating.",
		contactAdvice:  "Pipes could burst. Try %s. If you have a key, turn up the heating.",
		followUpAdvice: "Check the pipes for leaks as they warm up.",
	},
}

// ComposeContactMessage returns the e-mail subject and the text for an emergency contact. It never
// says that nobody is home, because someone without the app may be inside.
func (h *Household) ComposeContactMessage(hazard api.Hazard, room string, startedAt time.Time) (subject, body string) {
	localTime := startedAt.UTC().Format("3:04 PM MST")
	if location, err := time.LoadLocation(h.Timezone); err == nil {
		localTime = startedAt.In(location).Format("3:04 PM")
	}
	text := hazardTexts[hazard]
	subject = fmt.Sprintf("%s at %s's home", text.name, h.OwnerName)
	body = fmt.Sprintf("Larum: %s in the %s at %s's home, %s, %s. %s",
		text.name, room, h.OwnerName, *cmp.Or(h.Address, &h.Name), localTime, fmt.Sprintf(text.contactAdvice, h.OwnerName))
	return subject, body
}

func (h *Household) composePush(notice *Notice, now time.Time) pushContent {
	switch event := &notice.Event; {
	case notice.Reason == api.NotificationReasonEnded:
		return h.composeFollowUp(notice)
	case event.IsHazard():
		return h.composeAlarm(notice)
	case event.Type == api.EventTypeCoElevated:
		return h.composeCoWarning(notice)
	case event.Type == api.EventTypeIaqPoor:
		return h.formatPush(api.PushKindAlarm, notice, "Poor air quality", "Open a window to let in fresh air.")
	case event.Type == api.EventTypeLowBattery:
		return h.formatPush(api.PushKindDevice, notice, "Low battery", "Replace it soon to stay protected.")
	case event.Type == api.EventTypePowerLost:
		return h.formatPush(api.PushKindDevice, notice, "Power lost", "The alarm is on its backup battery. Check the outlet.")
	case event.Type == api.EventTypeFault:
		return h.formatPush(api.PushKindDevice, notice, "Device fault", "It may not detect a hazard. Check it now.")
	case notice.Device.IsEndOfLife(now):
		return h.formatPush(api.PushKindDevice, notice, "Replace your alarm", "It has reached the end of its life.")
	default:
		return h.formatPush(api.PushKindDevice, notice, "Plan to replace your alarm",
			"It reaches the end of its life on "+notice.Device.ReplaceBy.Format("January 2, 2006")+".")
	}
}

func (h *Household) composeAlarm(notice *Notice) pushContent {
	text := hazardTexts[api.Hazard(notice.Event.Type)]
	suffixes := map[api.NotificationReason]string{
		api.NotificationReasonEscalation: " still sounding",
		api.NotificationReasonRealarm:    " sounding again",
	}
	return h.formatPush(api.PushKindAlarm, notice, text.name+suffixes[notice.Reason], text.memberAdvice)
}

func (h *Household) composeCoWarning(notice *Notice) pushContent {
	peakPpm := *notice.Event.PeakValue
	advice := "Open the windows and turn off fuel-burning appliances. Leave if anyone feels unwell."
	if airquality.GetCOBand(peakPpm) == api.CoBandHigh {
		advice = hazardTexts[api.HazardCo].memberAdvice
	}
	return h.formatPush(api.PushKindAlarm, notice, "Carbon monoxide warning", fmt.Sprintf("It reached %d ppm. %s", peakPpm, advice))
}

func (h *Household) composeFollowUp(notice *Notice) pushContent {
	text := hazardTexts[api.Hazard(notice.Event.Type)]
	switch {
	case notice.Event.EndedByRemoval:
		return h.formatPush(api.PushKindEvent, notice, text.name+" removed", "It had not cleared. "+text.followUpAdvice)
	case notice.Event.ResolvedBy != nil:
		return h.formatPush(api.PushKindEvent, notice, text.name+" marked resolved",
			"The device has not cleared it yet. "+text.followUpAdvice)
	default:
		return h.formatPush(api.PushKindEvent, notice, text.name+" stopped", text.followUpAdvice)
	}
}

// composeOfflinePush returns one push for all devices of the home that went offline together.
func (h *Household) composeOfflinePush(notices []Notice) pushContent {
	if len(notices) == 1 {
		return h.formatPush(api.PushKindDevice, &notices[0], "Device offline", "It cannot alert your phone. Check its power and Wi-Fi.")
	}
	return pushContent{
		kind:  api.PushKindHome,
		title: fmt.Sprintf("%d devices offline at %s", len(notices), h.Name),
		body:  "The power or the internet may be out. They cannot alert your phone until they reconnect.",
	}
}

func (h *Household) formatPush(kind api.PushKind, notice *Notice, headline, advice string) pushContent {
	return pushContent{
		kind:  kind,
		title: fmt.Sprintf("%s: %s", headline, notice.Device.Room),
		body:  fmt.Sprintf("%s at %s. %s", notice.Device.Room, h.Name, advice),
	}
}
