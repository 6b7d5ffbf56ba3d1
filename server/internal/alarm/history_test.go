package alarm_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func listEvents(t *testing.T, home *apptest.Household, query string) api.EventList {
	t.Helper()
	return apptest.Decode[api.EventList](t, home.Owner.Get(t, apptest.BuildHomePath(home.HomeID, "/events?"+query)))
}

func listTypes(events []api.Event) []api.EventType {
	var types []api.EventType
	for _, event := range events {
		types = append(types, event.Type)
	}
	return types
}

func TestEventsWithSameStartTimeArePagedNewestFirst(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	for _, hazard := range []api.Hazard{"smoke", "co", "leak", "freeze"} {
		home.Device.SendAlarm(t, hazard)
	}

	first := listEvents(t, home, "limit=2")
	second := listEvents(t, home, "limit=2&cursor="+*first.NextCursor)

	assert.Equal(t, []api.EventType{"freeze", "leak", "co", "smoke"}, listTypes(slices.Concat(first.Items, second.Items)))
	assert.Nil(t, second.NextCursor)
}

func TestEventsAreFilteredByDeviceAndType(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.Device.SendAlarm(t, api.HazardSmoke)
	home.PairDevice(t, home.Owner, home.HomeID, api.DeviceModelCoIaq).SendAlarm(t, api.HazardCo)

	assert.Equal(t, []api.EventType{"co"}, listTypes(listEvents(t, home, "type=co").Items))
	assert.Equal(t, []api.EventType{"smoke"}, listTypes(listEvents(t, home, "deviceId="+home.Device.ID.String()).Items))
}

func TestMalformedCursorIsRefused(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)

	home.Owner.Get(t, apptest.BuildHomePath(home.HomeID, "/events?cursor=x")).RequireFieldRefusal(t, api.ErrorCodeInvalidRequest, "cursor")
}

func TestOpenAlarmsCoverOnlyHomesOfUserMostUrgentFirst(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelLeakFreeze)
	home.Device.SendAlarm(t, api.HazardLeak)
	home.Device.SendAlarm(t, api.HazardFreeze)
	home.Device.SendClear(t, api.HazardFreeze)
	home.PairDevice(t, home.Owner, home.Owner.CreateHome(t).ID, api.DeviceModelSmokeCo).SendAlarm(t, api.HazardSmoke)
	home.CreateHousehold(t, api.DeviceModelCoIaq).RaiseAlarm(t, api.HazardCo)

	alarms := apptest.Decode[api.EventList](t, home.Owner.Get(t, "/v1/me/alarms"))

	assert.Equal(t, []api.EventType{"smoke", "leak"}, listTypes(alarms.Items))
}

func TestTimelineTellsWhoWasToldAndWhoActed(t *testing.T) {
	home := startWithContact(t)
	event := home.RaiseAlarm(t, api.HazardSmoke)
	for _, action := range []string{"/acknowledgement", "/acknowledgement", "/silence"} {
		home.Clock.Advance(time.Second)
		home.Owner.Post(t, apptest.BuildEventPath(event.ID, action), nil).RequireSuccess(t)
	}
	home.Device.AnswerCommand(t, true)
	home.Owner.Post(t, apptest.BuildEventPath(event.ID, "/resolution"), nil).RequireSuccess(t)
	home.Clock.Advance(time.Second)
	home.Device.SendClear(t, api.HazardSmoke)
	home.WaitForDeliveries(t)

	var actual []string
	for _, entry := range apptest.Decode[api.Timeline](t, home.Owner.Get(t, apptest.BuildEventPath(event.ID, "/timeline"))).Items {
		line := string(entry.Kind)
		if entry.Name != nil {
			line += " " + strings.Replace(*entry.Name, home.Owner.DisplayName, "owner", 1)
		}
		if entry.Channel != nil {
			line += fmt.Sprintf(" (%s, %s, %s)", *entry.Reason, *entry.Channel, *entry.Status)
		}
		actual = append(actual, line)
	}

	assert.Equal(t, []string{
		"detected", "notified owner (detected, push, sent)", "notified Rosa (detected, sms, sent)",
		"opened owner", "silenced owner", "resolved owner", "notified owner (ended, push, sent)", "ended",
	}, actual)
}
