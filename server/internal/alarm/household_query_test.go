package alarm_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func startWithContact(t *testing.T) *apptest.Household {
	t.Helper()
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.AddContact(t, api.HazardSmoke, api.HazardLeak)
	return home
}

func countTexts(t *testing.T, home *apptest.Household) int {
	t.Helper()
	home.WaitForDeliveries(t)
	return len(home.Sms.ListMessages())
}

func TestContactGetsOneMessagePerEventThroughEscalation(t *testing.T) {
	home := startWithContact(t)
	home.Owner.ReportPresence(t, home.HomeID, false)

	home.RaiseAlarm(t, api.HazardSmoke)
	require.Equal(t, 1, countTexts(t, home))
	home.RunJobAfter(t, 2*time.Minute, "deadlines")

	assert.Equal(t, 1, countTexts(t, home))
	assert.Equal(t, new(1), home.ListEvents(t)[0].NotifiedContactCount)
}

func TestMemberAtHomeDefersContactUntilEscalation(t *testing.T) {
	home := startWithContact(t)
	home.Owner.ReportPresence(t, home.HomeID, true)

	home.RaiseAlarm(t, api.HazardSmoke)
	require.Zero(t, countTexts(t, home))
	home.RunJobAfter(t, 2*time.Minute, "deadlines")

	assert.Equal(t, 1, countTexts(t, home))
	assert.Equal(t, []string{"Smoke alarm: Kitchen", "Smoke alarm still sounding: Kitchen"}, home.WaitForPushTitles(t))
}

func TestAcknowledgementAtHomePreventsEscalation(t *testing.T) {
	home := startWithContact(t)
	home.Owner.ReportPresence(t, home.HomeID, true)

	home.Owner.Post(t, apptest.BuildEventPath(home.RaiseAlarm(t, api.HazardSmoke).ID, "/acknowledgement"), nil).RequireSuccess(t)
	home.RunJobAfter(t, 2*time.Minute, "deadlines")

	assert.Zero(t, countTexts(t, home))
}

func TestExpiredPresenceDoesNotCountAsHome(t *testing.T) {
	home := startWithContact(t)
	home.Owner.ReportPresence(t, home.HomeID, true)
	home.Clock.Advance(24 * time.Hour)

	home.RaiseAlarm(t, api.HazardSmoke)

	assert.Equal(t, 1, countTexts(t, home))
}

func TestFlappingLeakSensorMessagesContactThreeTimesAnHour(t *testing.T) {
	home := startWithContact(t)

	for range 5 {
		home.Device.SendAlarm(t, api.HazardLeak)
		home.Device.SendClear(t, api.HazardLeak)
	}
	require.Equal(t, 3, countTexts(t, home))
	home.Device.SendAlarm(t, api.HazardSmoke)
	require.Equal(t, 4, countTexts(t, home), "smoke has no limit")
	home.Clock.Advance(time.Hour)
	home.Device.SendAlarm(t, api.HazardLeak)

	assert.Equal(t, 5, countTexts(t, home))
}

func TestPreviewEqualsContactMessage(t *testing.T) {
	home := startWithContact(t)
	preview := apptest.Decode[api.ContactMessage](t, home.Owner.Get(t, apptest.BuildHomePath(home.HomeID, "/contact-message?hazard=smoke")))

	home.RaiseAlarm(t, api.HazardSmoke)

	require.Equal(t, 1, countTexts(t, home))
	assert.Equal(t, preview.Body, home.Sms.ListMessages()[0].Body)
}

func TestStoredPreferencesFilterPushes(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.Owner.Put(t, "/v1/me/notification-preferences", api.NotificationPreferences{}).RequireSuccess(t)

	home.Device.SendHeartbeat(t, api.HeartbeatPayload{BatteryPct: new(float32(5))})
	home.RaiseAlarm(t, api.HazardSmoke)

	assert.Equal(t, []string{"Smoke alarm: Kitchen"}, home.WaitForPushTitles(t))
}

func TestContactWhoseChannelChangesGetsNoSecondMessage(t *testing.T) {
	home := startWithContact(t)
	home.RaiseAlarm(t, api.HazardSmoke)
	path := apptest.BuildHomePath(home.HomeID, "/contacts")
	contact := apptest.Decode[api.ContactList](t, home.Owner.Get(t, path)).Items[0]
	contact.Phone = nil
	home.Owner.Put(t, path+"/"+contact.ID.String(), contact).RequireSuccess(t)

	home.RunJobAfter(t, 2*time.Minute, "deadlines")

	assert.Equal(t, 1, countTexts(t, home))
	assert.Empty(t, home.Mail.ListMessages())
}
