package realtime_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func startWithSocket(t *testing.T) (*apptest.Household, *apptest.Socket) {
	t.Helper()
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCoIaq)
	return home, home.JoinHome(t, home.Owner, home.HomeID)
}

func TestSocketFollowsAlarmFromStartToEnd(t *testing.T) {
	home, socket := startWithSocket(t)

	expected := home.RaiseAlarm(t, api.HazardSmoke)
	home.Device.SendClear(t, api.HazardSmoke)

	expected.NotifiedContactCount = nil
	assert.Equal(t, expected, apptest.ReadEvent[api.Event](t, socket, "event:new"))
	assert.Equal(t, api.DeviceStateAlarming, apptest.ReadEvent[api.Device](t, socket, "device:state").State)
	assert.Equal(t, expected.Revision+1, apptest.ReadEvent[api.Event](t, socket, "event:ended").Revision)
	assert.Equal(t, home.GetDevice(t), apptest.ReadEvent[api.Device](t, socket, "device:state"))
}

func TestReadingEmitsDeviceStateOnlyWhenProblemsChange(t *testing.T) {
	home, socket := startWithSocket(t)

	home.Device.SendReading(t, home.Clock.Now(), api.ReadingPayload{CoPpm: new(float32(5))})
	home.Device.SendReading(t, home.Clock.Now().Add(time.Minute), api.ReadingPayload{CoPpm: new(float32(30))})

	assert.Equal(t, new(5), apptest.ReadEvent[api.Reading](t, socket, "reading").CoPpm)
	assert.Equal(t, api.StatusLevelWarning, apptest.ReadEvent[api.Device](t, socket, "device:state").Level)
}

func TestHeartbeatEmitsDeviceState(t *testing.T) {
	home, socket := startWithSocket(t)

	home.Device.SendHeartbeat(t, api.HeartbeatPayload{BatteryPct: new(float32(80))})

	assert.Equal(t, new(80), apptest.ReadEvent[api.Device](t, socket, "device:state").BatteryPct)
}

func TestSilenceIsAcknowledgedAfterDeviceConfirms(t *testing.T) {
	home, socket := startWithSocket(t)
	event := home.RaiseAlarm(t, api.HazardSmoke)

	socket.EmitRequest(t, "silence", "eventId", event.ID)
	home.Device.AnswerCommand(t, true)

	assert.Equal(t, api.Acknowledgement{Ok: true}, socket.ReadAcknowledgement(t))
	assert.Equal(t, new(api.AlarmPhaseSilencing), apptest.ReadEvent[api.Event](t, socket, "event:updated").Phase)
	assert.Equal(t, new(api.AlarmPhaseSilenced), apptest.ReadEvent[api.Event](t, socket, "event:updated").Phase)
}

func TestUnansweredTestIsAcknowledgedAsNotConfirmed(t *testing.T) {
	home, socket := startWithSocket(t)
	home.Owner.ReportPresence(t, home.HomeID, true)
	socket.EmitRequest(t, "test", "deviceId", home.Device.ID)
	require.Len(t, home.Device.PollCommands(t, 20), 1)

	home.Clock.Advance(30 * time.Second)
	home.RunJob(t, "deadlines")

	assert.Equal(t, api.Acknowledgement{Reason: new(api.ErrorCodeNotConfirmed)}, socket.ReadAcknowledgement(t))
}

func TestAnotherAccountIsRefusedEveryRequest(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	event := home.RaiseAlarm(t, api.HazardSmoke)
	socket := home.ConnectSocket(t, home.SignUp(t))
	expected := api.Acknowledgement{Reason: new(api.ErrorCodeNotFound)}

	socket.EmitRequest(t, "home:join", "homeId", home.HomeID)
	assert.Equal(t, expected, socket.ReadAcknowledgement(t))
	socket.EmitRequest(t, "silence", "eventId", event.ID)
	assert.Equal(t, expected, socket.ReadAcknowledgement(t))
	socket.EmitRequest(t, "test", "deviceId", home.Device.ID)
	assert.Equal(t, expected, socket.ReadAcknowledgement(t))
}

func TestSocketReceivesNothingFromAnotherHome(t *testing.T) {
	home, socket := startWithSocket(t)

	home.CreateHousehold(t, api.DeviceModelLeakFreeze).RaiseAlarm(t, api.HazardLeak)
	expected := home.RaiseAlarm(t, api.HazardSmoke)

	assert.Equal(t, expected.ID, apptest.ReadEvent[api.Event](t, socket, "event:new").ID)
}

func TestInvalidTokenGetsConnectError(t *testing.T) {
	socket := apptest.DialSocket(t, apptest.StartServer(t).URL)

	socket.WriteFrame(t, `40{"token":"invalid"}`)

	assert.JSONEq(t, `{"message":"unauthenticated"}`, socket.ReadFrame(t, "44"))
}

func TestSignOutClosesTransportWithoutDisconnectPacket(t *testing.T) {
	home, socket := startWithSocket(t)

	home.Owner.Post(t, "/v1/auth/sign-out", nil).RequireSuccess(t)

	assert.NotContains(t, socket.WaitForClose(t), "41")
}

func TestRemovingMemberClosesOnlyTheirSocket(t *testing.T) {
	home, ownerSocket := startWithSocket(t)
	memberSocket := home.JoinHome(t, home.AddMember(t, home.Owner, home.HomeID), home.HomeID)

	home.RemoveLastMember(t)
	expected := home.RaiseAlarm(t, api.HazardSmoke)

	assert.NotContains(t, strings.Join(memberSocket.WaitForClose(t), ""), "event:new")
	assert.Equal(t, expected.ID, apptest.ReadEvent[api.Event](t, ownerSocket, "event:new").ID)
}
