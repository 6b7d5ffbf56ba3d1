package airquality_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apptest"
)

const day = 24 * time.Hour

var dampAir = airquality.Measurements{TempC: new(22.0), HumidityPct: new(75.0)}

// insertReading stores a reading that is age old at the start time.
func insertReading(t *testing.T, home *apptest.Household, age time.Duration, measurements airquality.Measurements) {
	t.Helper()
	home.InsertHourlyReadings(t, home.Device.ID, apptest.StartTime.Add(-age), 1, measurements)
}

func getSummary(t *testing.T, home *apptest.Household) api.AirSummary {
	t.Helper()
	return apptest.Decode[api.AirSummary](t, home.Owner.Get(t, home.Device.BuildPath("/air-summary")))
}

func getAnalysis(t *testing.T, home *apptest.Household) api.AirAnalysis {
	t.Helper()
	return apptest.Decode[api.AirAnalysis](t, home.Owner.Get(t, home.Device.BuildPath("/air-analysis")))
}

func startSubscribedHousehold(t *testing.T) *apptest.Household {
	t.Helper()
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	home.Subscribe(t, home.Owner)
	return home
}

func TestSummaryIsEmptyWithoutReadings(t *testing.T) {
	assert.Zero(t, getSummary(t, apptest.StartHousehold(t, api.DeviceModelCoIaq)))
}

func TestSummaryRangeStartsAtLocalMidnight(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	home.Owner.Patch(t, apptest.BuildHomePath(home.HomeID, ""), api.HomeUpdate{Timezone: new("Asia/Kolkata")}).RequireSuccess(t)
	sinceLocalMidnight := 17*time.Hour + 30*time.Minute

	insertReading(t, home, sinceLocalMidnight+time.Minute, airquality.Measurements{TempC: new(-5.0)})
	insertReading(t, home, sinceLocalMidnight, airquality.Measurements{TempC: new(0.0)})
	insertReading(t, home, 0, airquality.Measurements{TempC: new(21.5)})

	assert.Equal(t, api.AirSummary{TempC: &api.Range{Min: 0, Max: 21.5}}, getSummary(t, home))
}

func TestCOPeakCoversTwentyFourHours(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)

	insertReading(t, home, day+time.Minute, airquality.Measurements{CoPpm: new(90)})
	insertReading(t, home, day, airquality.Measurements{CoPpm: new(35)})
	insertReading(t, home, 0, airquality.Measurements{CoPpm: new(0)})

	expected := &api.CoPeak{CoPpm: 35, Band: api.CoBandElevated, At: apptest.StartTime.Add(-day)}
	assert.Equal(t, expected, getSummary(t, home).CoPeak)
}

func TestCOPeakIncludesLevelOfAlarm(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	insertReading(t, home, time.Minute, airquality.Measurements{CoPpm: new(0)})

	home.Device.PostMessage(t, api.DeviceMessageTypeAlarm, `{"hazard":"co","coPpm":450}`).RequireSuccess(t)

	assert.Equal(t, &api.CoPeak{CoPpm: 450, Band: api.CoBandHigh, At: apptest.StartTime}, getSummary(t, home).CoPeak)
}

func TestThreeDampDaysFromDeviceGiveHighestMoldRisk(t *testing.T) {
	home := startSubscribedHousehold(t)
	for age := time.Duration(0); age < 3*day; age += time.Hour {
		payload := api.ReadingPayload{TempC: new(float32(22)), HumidityPct: new(float32(75))}
		home.Device.SendReading(t, apptest.StartTime.Add(-age), payload)
	}

	actual := getAnalysis(t, home)

	require.Equal(t, 72, actual.MeasuredHourCount)
	assert.Equal(t, 100, actual.MoldRisk.Score)
	assert.Equal(t, api.MoldBandHigh, actual.MoldRisk.Band)
}

func TestThermalComfortNeedsCurrentReading(t *testing.T) {
	home := startSubscribedHousehold(t)
	home.Device.PostMessage(t, api.DeviceMessageTypeReading, `{"tempC":22,"humidityPct":45}`).RequireSuccess(t)

	home.Clock.Advance(30 * time.Minute)
	assert.Equal(t, new(airquality.AssessComfort(22, 45)), getAnalysis(t, home).ThermalComfort)
	home.Clock.Advance(time.Second)
	assert.Nil(t, getAnalysis(t, home).ThermalComfort)
}

func requirePremiumLocked(t *testing.T, home *apptest.Household, user *apptest.User) {
	t.Helper()
	user.Get(t, home.Device.BuildPath("/air-analysis")).RequireRefusal(t, api.ErrorCodeSubscriptionRequired)
	user.Get(t, home.Device.BuildPath("/week-chart")).RequireRefusal(t, api.ErrorCodeSubscriptionRequired)
}

func TestSubscriptionOfOwnerDoesNotCoverMember(t *testing.T) {
	home := startSubscribedHousehold(t)

	requirePremiumLocked(t, home, home.AddMember(t, home.Owner, home.HomeID))
}

func TestPremiumRoutesLockAtExpiry(t *testing.T) {
	home := startSubscribedHousehold(t)

	home.Clock.Advance(apptest.SubscriptionPeriod)

	requirePremiumLocked(t, home, home.Owner)
}

func TestRetentionKeepsReadingsNinetyDaysAndRollupsTwoYears(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	for _, age := range []time.Duration{90 * day, 91 * day, 730 * day, 731 * day} {
		insertReading(t, home, age, dampAir)
	}

	home.RunJob(t, "retention")

	assert.Equal(t, 1, home.CountRows(t, "readings"))
	assert.Equal(t, 3, home.CountRows(t, "hourly_rollups"))
}
