package export_test

import (
	"bytes"
	"encoding/csv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apptest"
)

func getRecords(t *testing.T, user *apptest.User, path string) [][]string {
	t.Helper()
	response := user.Get(t, path)
	response.RequireSuccess(t)
	records, err := csv.NewReader(bytes.NewReader(response.Body)).ReadAll()
	require.NoError(t, err)
	return records
}

func exportReadings(t *testing.T, home *apptest.Household) [][]string {
	t.Helper()
	return getRecords(t, home.Owner, home.Device.BuildPath("/readings/export"))
}

func exportEvents(t *testing.T, home *apptest.Household) [][]string {
	t.Helper()
	return getRecords(t, home.Owner, apptest.BuildHomePath(home.HomeID, "/events/export"))
}

func TestReadingsHaveUnitsUTCTimesAndEmptyCellsForMissingValues(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)

	home.Device.PostMessage(t, api.DeviceMessageTypeReading, `{"tempC":-3.5,"tvocPpb":120,"coPpm":0}`).RequireSuccess(t)

	assert.Equal(t, [][]string{
		{"Time (UTC)", "Carbon monoxide (ppm)", "TVOC (ppb)", "CO2 estimate (ppm)", "Temperature (Celsius)", "Humidity (%)"},
		{"2026-01-14T12:00:00Z", "0", "120", "", "-3.5", ""},
	}, exportReadings(t, home))
}

func TestReadingsExportSpansPages(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	const readingCount = 4001

	start := apptest.StartTime.Add(-readingCount * time.Hour)
	home.InsertHourlyReadings(t, home.Device.ID, start, readingCount, airquality.Measurements{CoPpm: new(2)})

	records := exportReadings(t, home)
	require.Len(t, records, 1+readingCount)
	assert.Equal(t, []string{"2026-01-14T11:00:00Z", "2"}, records[readingCount])
}

func TestEventHasLabelTimesAndPeak(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.Device.PostMessage(t, api.DeviceMessageTypeAlarm, `{"hazard":"co","coPpm":150}`).RequireSuccess(t)
	home.Clock.Advance(time.Minute)
	home.Device.SendClear(t, api.HazardCo)

	assert.Equal(t, [][]string{{
		"2026-01-14T12:00:00Z", "2026-01-14T12:01:00Z", "Carbon monoxide", "Kitchen alarm", "Kitchen", home.Device.Serial,
		"150", "", "", "",
	}}, exportEvents(t, home)[1:])
}

func TestEventsOfAnotherHomeAreLeftOut(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)

	home.CreateHousehold(t, api.DeviceModelSmokeCo).RaiseAlarm(t, api.HazardSmoke)

	assert.Empty(t, exportEvents(t, home)[1:])
}

func TestTypedTextIsNeverFormula(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	home.RaiseAlarm(t, api.HazardSmoke)

	for typed, expected := range map[string]string{
		"=1+1": "'=1+1", "+1": "'+1", "-1 floor": "'-1 floor", "@home": "'@home", `Кухня, "new"`: `Кухня, "new"`,
	} {
		home.Owner.Patch(t, home.Device.BuildPath(""), api.DeviceUpdate{Name: &typed, Room: &typed}).RequireSuccess(t)

		assert.Equal(t, []string{expected, expected}, exportEvents(t, home)[1][3:5])
	}
}

func TestDatabaseFailureAbortsDownload(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	_, err := home.Pool.Exec(t.Context(), "DROP TABLE readings")
	require.NoError(t, err)

	_, err = home.Owner.DownloadText(t, home.URL+home.Device.BuildPath("/readings/export"))

	assert.Error(t, err)
}
