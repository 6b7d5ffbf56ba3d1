package alarm_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func startWithSilenceCommand(t *testing.T) (*apptest.Household, api.Command) {
	t.Helper()
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	path := apptest.BuildEventPath(home.RaiseAlarm(t, api.HazardSmoke).ID, "/silence")
	return home, apptest.Decode[api.Command](t, home.Owner.Post(t, path, nil))
}

func getCommandResult(t *testing.T, home *apptest.Household, command api.Command) *api.Acknowledgement {
	t.Helper()
	return apptest.Decode[api.Command](t, home.Owner.Get(t, "/v1/commands/"+command.ID.String())).Result
}

func TestDeviceReceivesHazardAndDurationOfSilence(t *testing.T) {
	home, command := startWithSilenceCommand(t)

	actual := apptest.Decode[api.DeviceCommandList](t, home.Device.Get(t, "/v1/device-cloud/commands?serial="+home.Device.Serial))

	assert.Equal(t, []api.DeviceCommand{{
		ID: command.ID, Type: api.CommandTypeSilence, Hazard: new(api.HazardSmoke), DurationSeconds: new(600),
		ExpiresAt: apptest.StartTime.Add(30 * time.Second),
	}}, actual.Items)
}

func TestCommandHasResultOnceDeviceAnswers(t *testing.T) {
	home, command := startWithSilenceCommand(t)
	require.Nil(t, getCommandResult(t, home, command))

	home.Device.AnswerCommand(t, true)

	assert.Equal(t, &api.Acknowledgement{Ok: true}, getCommandResult(t, home, command))
	assert.Empty(t, home.Device.PollCommands(t, 0))
}

func TestExpiredCommandIsNeverDelivered(t *testing.T) {
	home, command := startWithSilenceCommand(t)

	home.Clock.Advance(30 * time.Second)

	assert.Empty(t, home.Device.PollCommands(t, 0))
	assert.Equal(t, new(api.ErrorCodeNotConfirmed), getCommandResult(t, home, command).Reason)
}

func TestDeadlineSweepEndsSilenceWithNewPush(t *testing.T) {
	home, _ := startWithSilenceCommand(t)
	home.Device.AnswerCommand(t, true)

	home.RunJobAfter(t, 10*time.Minute, "deadlines")

	assert.Equal(t, api.DeviceStateAlarming, home.GetDevice(t).State)
	assert.Equal(t, []string{"Smoke alarm: Kitchen", "Smoke alarm sounding again: Kitchen"}, home.WaitForPushTitles(t))
}

func TestSilenceOfEndedEventDoesNotReachLaterAlarm(t *testing.T) {
	home, command := startWithSilenceCommand(t)
	home.Device.SendClear(t, api.HazardSmoke)
	home.RaiseAlarm(t, api.HazardSmoke)

	home.Owner.Post(t, apptest.BuildEventPath(command.EventID, "/silence"), nil).RequireRefusal(t, api.ErrorCodeNotAlarming)

	assert.Empty(t, home.Device.PollCommands(t, 0))
}

func TestCommandIsDeletedAfterOneDay(t *testing.T) {
	home, _ := startWithSilenceCommand(t)

	home.RunJobAfter(t, time.Hour, "command-retention")
	require.Equal(t, 1, home.CountRows(t, "commands"))
	home.RunJobAfter(t, 24*time.Hour, "command-retention")

	assert.Zero(t, home.CountRows(t, "commands"))
}

func TestSelfTestNeedsPresenceOfCaller(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	member := home.AddMember(t, home.Owner, home.HomeID)
	member.ReportPresence(t, home.HomeID, true)
	home.Owner.ReportPresence(t, home.HomeID, false)

	eligibility := apptest.Decode[api.TestEligibilityList](t, home.Owner.Get(t, apptest.BuildHomePath(home.HomeID, "/test-eligibility")))

	assert.Equal(t, []api.TestEligibility{{DeviceID: home.Device.ID, Refusal: new(api.TestRefusalAway)}}, eligibility.Items)
	home.Owner.Post(t, home.Device.BuildPath("/test"), nil).RequireRefusal(t, api.ErrorCodeAway)
	member.Post(t, home.Device.BuildPath("/test"), nil).RequireSuccess(t)
}

func TestCheckupIsRecordedOnlyAfterTest(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	path := apptest.BuildHomePath(home.HomeID, "/checkups")
	home.Owner.ReportPresence(t, home.HomeID, true)
	home.Owner.Post(t, home.Device.BuildPath("/test"), nil).RequireSuccess(t)

	home.Owner.Post(t, path, nil).RequireRefusal(t, api.ErrorCodeCheckupIncomplete)
	home.Device.AnswerCommand(t, true)
	home.Owner.Post(t, path, nil).RequireSuccess(t)

	assert.Equal(t, &apptest.StartTime, home.GetStatus(t).LastCheckupAt)
}
