package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func listPushedTokens(t *testing.T, home *apptest.Household) []string {
	t.Helper()
	var tokens []string
	for _, push := range home.WaitForPushes(t) {
		tokens = append(tokens, push.Token)
	}
	return tokens
}

func TestAlarmReachesEveryPhoneOfEveryMember(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	expected := []string{
		home.Owner.RegisterPushToken(t),
		home.Owner.SignIn(t).RegisterPushToken(t),
		home.AddMember(t, home.Owner, home.HomeID).RegisterPushToken(t),
	}

	home.RaiseAlarm(t, api.HazardSmoke)

	assert.ElementsMatch(t, expected, listPushedTokens(t, home))
}

func TestPushCarriesWhatAlarmScreenShows(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)

	home.Device.PostMessage(t, api.DeviceMessageTypeAlarm, `{"hazard":"co","coPpm":450}`).RequireSuccess(t)

	assert.Equal(t, api.PushData{
		Kind: api.PushKindAlarm, HomeID: &home.HomeID, HomeName: new("Maple House"), HomeAddress: new("12 Maple Street"),
		DeviceID: &home.Device.ID, DeviceName: new("Kitchen alarm"), Room: new("Kitchen"), CoPpm: new("450"),
		EventID: &home.ListEvents(t)[0].ID, EventType: new(api.EventTypeCo), StartedAt: &apptest.StartTime, NotificationSequence: new("1"),
	}, home.WaitForPushes(t)[0].Data)
}

func TestTokenMovesToSessionThatRegistersIt(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	request := api.PushTokenRequest{Token: home.Owner.RegisterPushToken(t), Platform: api.PlatformIos}

	home.SignUp(t).Put(t, "/v1/me/push-token", request).RequireSuccess(t)

	assert.Equal(t, api.DeliveryChannels{PushConfigured: true, SmsConfigured: true},
		apptest.Decode[api.DeliveryChannels](t, home.Owner.Get(t, "/v1/me/delivery-channels")))
}

func TestSignedOutMemberGetsEmailInsteadOfPush(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.Owner.Post(t, "/v1/auth/sign-out", nil).RequireSuccess(t)

	home.Device.SendAlarm(t, api.HazardSmoke)

	assert.Empty(t, home.WaitForPushes(t))
	assert.Len(t, home.ListEmailsTo(home.Owner.Email), 1)
}

func TestExpiredSessionStillGetsAlarmPush(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.Clock.Advance(365 * 24 * time.Hour)
	home.Owner.Get(t, "/v1/me").RequireRefusal(t, api.ErrorCodeUnauthenticated)

	home.Device.SendAlarm(t, api.HazardSmoke)

	assert.Len(t, home.WaitForPushes(t), 1)
}

func TestPreferencesAreEnabledUntilChanged(t *testing.T) {
	const path = "/v1/me/notification-preferences"
	user := apptest.StartServer(t).SignUp(t)
	expected := api.NotificationPreferences{AirQuality: true, DeviceHealth: true, Reports: true}
	require.Equal(t, expected, apptest.Decode[api.NotificationPreferences](t, user.Get(t, path)))

	expected.Reports = false
	user.Put(t, path, expected).RequireSuccess(t)

	assert.Equal(t, expected, apptest.Decode[api.NotificationPreferences](t, user.Get(t, path)))
}

func TestTestAlertReportsChannelThatDeliveredIt(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)

	for channel, user := range map[api.DeliveryChannel]*apptest.User{"push": home.Owner, "email": home.SignUp(t)} {
		alertID := apptest.Decode[api.TestAlert](t, user.Post(t, "/v1/me/test-alerts", nil)).ID
		home.WaitForDeliveries(t)

		assert.Equal(t, api.TestAlert{ID: alertID, Channel: channel, Status: api.DeliveryStatusSent},
			apptest.Decode[api.TestAlert](t, user.Get(t, "/v1/me/test-alerts/"+alertID.String())))
	}
}

func TestRetentionKeepsOnlyDeliveriesOfEvents(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.RaiseAlarm(t, api.HazardSmoke)
	home.Owner.Post(t, "/v1/me/test-alerts", nil).RequireSuccess(t)

	home.RunJobAfter(t, 8*24*time.Hour, "delivery-retention")

	assert.Equal(t, 1, home.CountRows(t, "deliveries"))
	assert.Zero(t, home.CountRows(t, "deliveries WHERE event_id IS NULL"))
}

func TestMemberWithBlockedNotificationsGetsPushAndEmail(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	request := api.PushTokenRequest{Token: home.Owner.RegisterPushToken(t), Platform: api.PlatformIos, NotificationsBlocked: new(true)}
	home.Owner.Put(t, "/v1/me/push-token", request).RequireSuccess(t)

	home.RaiseAlarm(t, api.HazardSmoke)

	assert.Equal(t, []string{request.Token}, listPushedTokens(t, home))
	assert.Len(t, home.ListEmailsTo(home.Owner.Email), 1)
}
