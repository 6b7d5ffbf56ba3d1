package rules

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/device"
	"larum.app/server/internal/notification"
)

func newHousehold() *Household {
	return &Household{
		Name: "Maple House", Address: new("14 Maple Street"), Timezone: "America/New_York", OwnerName: "Alex", EscalationEnabled: true,
		Members: []Member{{UserID: memberID, AirQualityEnabled: true, DeviceHealthEnabled: true}},
		Contacts: []Contact{{
			Name: "Rosa", Phone: new("+12025550142"), Hazards: []api.Hazard{api.HazardSmoke, api.HazardLeak},
		}},
	}
}

func (f *fixture) newNotice(eventType api.EventType, reason api.NotificationReason) Notice {
	return Notice{Device: &f.Facts, Reason: reason, Event: device.Event{Type: eventType, StartedAt: f.now, PeakValue: new(45)}}
}

func listMessages(household *Household, channel api.DeliveryChannel, notices ...Notice) []notification.Message {
	return slices.DeleteFunc(household.AddressNotices(notices, startTime), func(message notification.Message) bool {
		return message.Channel != channel
	})
}

func TestPushNamesCauseRoomAndHomeWithItsUrgency(t *testing.T) {
	for eventType, expected := range map[api.EventType]struct {
		title   string
		urgency api.Urgency
	}{
		api.EventTypeSmoke:      {"Smoke alarm: Kitchen", api.UrgencyCritical},
		api.EventTypeCo:         {"Carbon monoxide alarm: Kitchen", api.UrgencyCritical},
		api.EventTypeLeak:       {"Water leak alarm: Kitchen", api.UrgencyHigh},
		api.EventTypeFreeze:     {"Freeze alarm: Kitchen", api.UrgencyHigh},
		api.EventTypeCoElevated: {"Carbon monoxide warning: Kitchen", api.UrgencyHigh},
		api.EventTypeIaqPoor:    {"Poor air quality: Kitchen", api.UrgencyNormal},
		api.EventTypeOffline:    {"Device offline: Kitchen", api.UrgencyNormal},
		api.EventTypeLowBattery: {"Low battery: Kitchen", api.UrgencyNormal},
		api.EventTypeFault:      {"Device fault: Kitchen", api.UrgencyNormal},
		api.EventTypePowerLost:  {"Power lost: Kitchen", api.UrgencyNormal},
		api.EventTypeReplace:    {"Plan to replace your alarm: Kitchen", api.UrgencyNormal},
	} {
		pushes := listMessages(newHousehold(), api.DeliveryChannelPush, newFixture(t).newNotice(eventType, detected))

		require.Len(t, pushes, 1, eventType)
		assert.Equal(t, expected.title, pushes[0].Title)
		assert.Contains(t, pushes[0].Body, "Maple House")
		assert.Equal(t, expected.urgency, pushes[0].Urgency, eventType)
	}
}

func TestPreferencesNeverTurnOffAlarmsOrCoWarning(t *testing.T) {
	household := newHousehold()
	household.Members = []Member{{}, {AirQualityEnabled: true}, {DeviceHealthEnabled: true}, {DeviceHealthEnabled: true}}

	for eventType, expectedCount := range map[api.EventType]int{
		api.EventTypeSmoke: 4, api.EventTypeFreeze: 4, api.EventTypeCoElevated: 4,
		api.EventTypeIaqPoor: 1, api.EventTypeLowBattery: 2, api.EventTypeOffline: 2,
	} {
		pushes := listMessages(household, api.DeliveryChannelPush, newFixture(t).newNotice(eventType, detected))
		assert.Len(t, pushes, expectedCount, eventType)
	}
}

func TestCoFollowUpIsOrdinaryAndSaysToStayOut(t *testing.T) {
	pushes := listMessages(newHousehold(), api.DeliveryChannelPush, newFixture(t).newNotice(api.EventTypeCo, ended))

	assert.Equal(t, api.UrgencyNormal, pushes[0].Urgency)
	assert.Contains(t, pushes[0].Body, "Stay out until")
}

func TestCoWarningSaysToGetOutFromSeventyPPM(t *testing.T) {
	for peakPpm, expected := range map[int]string{69: "Open the windows", 70: "Get everyone into fresh air"} {
		notice := newFixture(t).newNotice(api.EventTypeCoElevated, detected)
		notice.Event.PeakValue = &peakPpm

		assert.Contains(t, listMessages(newHousehold(), api.DeliveryChannelPush, notice)[0].Body, expected)
	}
}

func TestWhenContactIsMessaged(t *testing.T) {
	for name, testCase := range map[string]struct {
		eventType      api.EventType
		reason         api.NotificationReason
		isMemberAtHome bool
		expectedCount  int
	}{
		"no member is known to be at home": {api.EventTypeSmoke, detected, false, 1},
		"a member is at home":              {api.EventTypeSmoke, detected, true, 0},
		"escalation with a member at home": {api.EventTypeSmoke, escalation, true, 1},
		"another hazard":                   {api.EventTypeCo, detected, false, 0},
		"a warning":                        {api.EventTypeCoElevated, detected, false, 0},
		"the end of an alarm":              {api.EventTypeSmoke, ended, false, 0},
	} {
		household := newHousehold()
		household.Members = append(household.Members, Member{IsAtHome: testCase.isMemberAtHome})

		texts := listMessages(household, api.DeliveryChannelSms, newFixture(t).newNotice(testCase.eventType, testCase.reason))

		assert.Len(t, texts, testCase.expectedCount, name)
	}
}

func TestDisabledEscalationSendsNothing(t *testing.T) {
	household := newHousehold()
	household.EscalationEnabled = false

	assert.Empty(t, household.AddressNotices([]Notice{newFixture(t).newNotice(api.EventTypeSmoke, escalation)}, startTime))
}

func TestContactWithoutPhoneGetsEmail(t *testing.T) {
	household := newHousehold()
	household.Contacts[0].Phone, household.Contacts[0].Email = nil, new("rosa@larum.test")

	assert.Len(t, listMessages(household, api.DeliveryChannelEmail, newFixture(t).newNotice(api.EventTypeSmoke, detected)), 1)
}

func TestContactMessageGivesAddressLocalTimeAndAdvice(t *testing.T) {
	texts := listMessages(newHousehold(), api.DeliveryChannelSms, newFixture(t).newNotice(api.EventTypeSmoke, detected))

	assert.Equal(t, "Larum: Smoke alarm in the Kitchen at Alex's home, 14 Maple Street, 7:00 AM. "+
		"Someone may be inside. Do not go in. Try Alex, or call emergency services.", texts[0].Body)
}

func TestFormatVerbsInNamesStayText(t *testing.T) {
	household := newHousehold()
	household.OwnerName = "100%s"

	_, body := household.ComposeContactMessage(api.HazardCo, "%d", startTime)

	assert.Contains(t, body, "in the %d at 100%s's home")
	assert.Contains(t, body, "Try 100%s,")
}
