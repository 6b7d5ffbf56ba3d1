package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apptest"
)

const hoursPerWeek = 168

var (
	// lastMonday starts the latest complete week at apptest.StartTime.
	lastMonday = time.Date(2026, time.January, 5, 0, 0, 0, 0, time.UTC)

	comfortableAir = newAir(22, 45, 100)
)

func newAir(tempC, humidityPct float64, tvocPPB int) airquality.Measurements {
	return airquality.Measurements{TempC: &tempC, HumidityPct: &humidityPct, TvocPpb: &tvocPPB}
}

// fixture is the home of a subscriber, with one air monitor in the kitchen.
type fixture struct {
	*apptest.Household

	path string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	home.Subscribe(t, home.Owner)
	return fixture{Household: home, path: apptest.BuildHomePath(home.HomeID, "/reports")}
}

func (f fixture) setTimezone(t *testing.T, timezone string) *time.Location {
	t.Helper()
	f.Owner.Patch(t, apptest.BuildHomePath(f.HomeID, ""), api.HomeUpdate{Timezone: &timezone}).RequireSuccess(t)
	location, err := time.LoadLocation(timezone)
	require.NoError(t, err)
	return location
}

func (f fixture) insertHours(t *testing.T, start time.Time, hourCount int, air airquality.Measurements) {
	t.Helper()
	f.InsertHourlyReadings(t, f.Device.ID, start, hourCount, air)
}

// generateReports runs the job and returns the first page.
func (f fixture) generateReports(t *testing.T) []api.WeeklyReport {
	t.Helper()
	f.RunJob(t, "weekly-reports")
	return apptest.Decode[api.WeeklyReportList](t, f.Owner.Get(t, f.path)).Items
}

func (f fixture) generateOnlyReport(t *testing.T) api.WeeklyReport {
	t.Helper()
	reports := f.generateReports(t)
	require.Len(t, reports, 1)
	return reports[0]
}

func listWeekStarts(reports []api.WeeklyReport) []string {
	weekStarts := make([]string, len(reports))
	for index, report := range reports {
		weekStarts[index] = report.WeekStart.String()
	}
	return weekStarts
}
