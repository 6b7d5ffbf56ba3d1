package alarm_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func TestAlarmNotifiesNobodyOfAnotherHome(t *testing.T) {
	other := startWithContact(t)
	home := other.CreateHousehold(t, api.DeviceModelSmokeCo)

	home.RaiseAlarm(t, api.HazardSmoke)

	pushes := home.WaitForPushes(t)
	require.Len(t, pushes, 1)
	assert.Equal(t, home.Owner.ID, pushes[0].UserID)
	assert.Zero(t, countTexts(t, home))
}

func TestAlarmQueuesNothingForPendingInvitation(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	invitee := home.SignUp(t)
	home.Owner.Post(t, apptest.BuildHomePath(home.HomeID, "/members"), api.EmailRequest{Email: invitee.Email}).RequireSuccess(t)

	event := home.RaiseAlarm(t, api.HazardSmoke)

	assert.Equal(t, 1, home.CountRows(t, "deliveries WHERE event_id = $1", event.ID))
}

func TestPresenceInAnotherHomeDoesNotDeferContact(t *testing.T) {
	home := startWithContact(t)
	home.Owner.ReportPresence(t, home.Owner.CreateHome(t).ID, true)

	home.RaiseAlarm(t, api.HazardSmoke)

	assert.Equal(t, 1, countTexts(t, home))
}

func TestEscalationSettingAppliesOnlyToItsHome(t *testing.T) {
	disabled := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	enabled := disabled.CreateHousehold(t, api.DeviceModelSmokeCo)
	disabled.Owner.Patch(t, apptest.BuildHomePath(disabled.HomeID, ""), api.HomeUpdate{EscalationEnabled: new(false)}).RequireSuccess(t)
	disabled.RaiseAlarm(t, api.HazardSmoke)
	enabled.RaiseAlarm(t, api.HazardSmoke)

	enabled.RunJobAfter(t, 2*time.Minute, "deadlines")

	pushes := enabled.WaitForPushes(t)
	require.Len(t, pushes, 3)
	assert.Equal(t, enabled.Owner.ID, pushes[2].UserID)
}

func TestCommandReachesOnlyItsDevice(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	otherDevice := home.PairDevice(t, home.Owner, home.HomeID, api.DeviceModelSmokeCo)

	home.Owner.Post(t, apptest.BuildEventPath(home.RaiseAlarm(t, api.HazardSmoke).ID, "/silence"), nil).RequireSuccess(t)

	assert.Empty(t, otherDevice.PollCommands(t, 0))
}
