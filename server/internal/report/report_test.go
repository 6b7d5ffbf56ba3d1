package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func TestReportsRequireOwnSubscription(t *testing.T) {
	f := newFixture(t)
	member := f.AddMember(t, f.Owner, f.HomeID)

	member.Get(t, f.path).RequireRefusal(t, api.ErrorCodeSubscriptionRequired)
	member.Get(t, f.path+"/2026-01-05").RequireRefusal(t, api.ErrorCodeSubscriptionRequired)
}

func TestNewSubscriberSeesEarlierWeeksAtOnce(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	home.InsertHourlyReadings(t, home.Device.ID, lastMonday, 24, comfortableAir)
	home.RunJob(t, "weekly-reports")

	home.Subscribe(t, home.Owner)

	home.Owner.Get(t, apptest.BuildHomePath(home.HomeID, "/reports/2026-01-05")).RequireSuccess(t)
}

func TestChangeComparesOnlyWithAdjacentWeek(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday.AddDate(0, 0, -21), 1, newAir(25, 45, 100))
	f.insertHours(t, lastMonday.AddDate(0, 0, -7), 1, newAir(22, 45, 100))
	f.insertHours(t, lastMonday, 1, newAir(20.7, 45, 100))

	reports := f.generateReports(t)

	assert.Equal(t, new(-1.3), reports[0].Metrics.TempC.Change)
	assert.Nil(t, reports[1].Metrics.TempC.Change)
}

func TestSingleReportEqualsListItem(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday.AddDate(0, 0, -14), 3*hoursPerWeek, comfortableAir)

	expected := f.generateReports(t)[1]

	assert.Equal(t, expected, apptest.Decode[api.WeeklyReport](t, f.Owner.Get(t, f.path+"/2025-12-29")))
}

func TestDateThatStartsNoReportIsNotFound(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday, 1, comfortableAir)
	f.generateOnlyReport(t)

	f.Owner.Get(t, f.path+"/2026-01-06").RequireRefusal(t, api.ErrorCodeNotFound)
}

func TestCursorContinuesAfterFullPage(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday.AddDate(0, 0, -10*7), 11*hoursPerWeek, comfortableAir)
	f.RunJob(t, "weekly-reports")

	firstPage := apptest.Decode[api.WeeklyReportList](t, f.Owner.Get(t, f.path))
	require.Len(t, firstPage.Items, 10)
	secondPage := apptest.Decode[api.WeeklyReportList](t, f.Owner.Get(t, f.path+"?cursor="+*firstPage.NextCursor))

	assert.Equal(t, []string{"2025-10-27"}, listWeekStarts(secondPage.Items))
	assert.Nil(t, secondPage.NextCursor)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	f := newFixture(t)

	f.Owner.Get(t, f.path+"?cursor=next").RequireFieldRefusal(t, api.ErrorCodeInvalidRequest, "cursor")
}
