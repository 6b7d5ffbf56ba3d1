package alarm_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func TestResolvedHazardKeepsHomeFromGoodUntilCleared(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	path := apptest.BuildEventPath(home.RaiseAlarm(t, api.HazardSmoke).ID, "/resolution")

	resolved := apptest.Decode[api.Event](t, home.Owner.Post(t, path, nil))

	assert.Equal(t, &home.Owner.ID, resolved.ResolvedBy)
	assert.Equal(t, api.StatusLevelWarning, home.GetStatus(t).Level)
	home.Device.SendClear(t, api.HazardSmoke)
	assert.Equal(t, api.StatusLevelGood, home.GetStatus(t).Level)
}

func TestResolvingClearedEventChangesNothing(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	path := apptest.BuildEventPath(home.RaiseAlarm(t, api.HazardSmoke).ID, "/resolution")
	home.Device.SendClear(t, api.HazardSmoke)
	home.RaiseAlarm(t, api.HazardSmoke)

	assert.Nil(t, apptest.Decode[api.Event](t, home.Owner.Post(t, path, nil)).ResolvedBy)
	assert.Equal(t, api.DeviceStateAlarming, home.GetDevice(t).State)
}

func TestRenameNormalizesGivenFieldAndKeepsOther(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)

	home.Owner.Patch(t, home.Device.BuildPath(""), api.DeviceUpdate{Room: new(" Спальня  2 ")}).RequireSuccess(t)

	assert.Equal(t, "Спальня 2", home.GetDevice(t).Room)
	assert.Equal(t, "Kitchen alarm", home.GetDevice(t).Name)
}

func TestRenameRefusesEmptyName(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)

	home.Owner.Patch(t, home.Device.BuildPath(""), api.DeviceUpdate{Name: new(" ")}).RequireFieldRefusal(t, api.ErrorCodeRequired, "name")
}

func TestRemovedDeviceKeepsHistoryAndIsRefused(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.RaiseAlarm(t, api.HazardSmoke)

	home.Owner.Delete(t, home.Device.BuildPath("")).RequireSuccess(t)

	assert.Equal(t, new(api.AlarmPhaseDeviceRemoved), home.ListEvents(t)[0].Phase)
	home.Device.PostMessage(t, api.DeviceMessageTypeHeartbeat, `{}`).RequireRefusal(t, api.ErrorCodeNotFound)
}
