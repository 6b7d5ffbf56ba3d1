package alarm_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func TestDevicesThatGoOfflineTogetherShareOneNoticePerHome(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.PairDevice(t, home.Owner, home.HomeID, api.DeviceModelCoIaq)
	home.CreateHousehold(t, api.DeviceModelSmokeCo)

	home.RunJobAfter(t, 30*time.Minute, "offline")
	home.RunJobAfter(t, time.Minute, "offline")

	assert.Len(t, home.ListEvents(t), 2)
	assert.ElementsMatch(t, []string{"2 devices offline at Maple House", "Device offline: Kitchen"}, home.WaitForPushTitles(t))
}

func TestDevicesGetTenMinutesToCheckInAfterServerOutage(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.Stop()
	home.Clock.Advance(time.Hour)
	restarted := home.StartInstance(t)

	restarted.RunJobAfter(t, 9*time.Minute, "offline")
	require.Zero(t, home.CountRows(t, "events"))
	restarted.RunJobAfter(t, time.Minute, "offline")

	assert.Equal(t, 1, home.CountRows(t, "events WHERE type = 'offline'"))
}

func TestOfflineSweepMarksOpenAlarmAsConnectionLost(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	path := apptest.BuildEventPath(home.RaiseAlarm(t, api.HazardSmoke).ID, "")
	home.RunJobAfter(t, 30*time.Minute, "deadlines")
	before := apptest.Decode[api.Event](t, home.Owner.Get(t, path))

	home.RunJob(t, "offline")

	after := apptest.Decode[api.Event](t, home.Owner.Get(t, path))
	assert.True(t, after.ConnectionLost)
	assert.Greater(t, after.Revision, before.Revision)
}

func TestDailyJobSendsEachReplacementNoticeOnce(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	const day = 24 * time.Hour

	home.RunJobAfter(t, home.Clock.Until(apptest.StartTime.AddDate(10, 0, -31)), "replacement")
	require.Empty(t, home.WaitForPushes(t))
	home.RunJobAfter(t, day, "replacement")
	require.Len(t, home.WaitForPushes(t), 1)
	for _, delay := range []time.Duration{day, 29 * day, day} {
		home.RunJobAfter(t, delay, "replacement")
	}

	assert.Equal(t, []string{"Plan to replace your alarm: Kitchen", "Replace your alarm: Kitchen"}, home.WaitForPushTitles(t))
}
