package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/apptest"
)

var nextMondayMorning = time.Date(2026, time.January, 19, 8, 0, 0, 0, time.UTC)

func TestJobBackFillsEveryCompleteWeekWithData(t *testing.T) {
	f := newFixture(t)
	for _, dayOffset := range []int{-21, -7, 0, 7} {
		f.insertHours(t, lastMonday.AddDate(0, 0, dayOffset), 24, comfortableAir)
	}

	assert.Equal(t, []string{"2026-01-05", "2025-12-29", "2025-12-15"}, listWeekStarts(f.generateReports(t)))
}

func TestSecondRunChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday.AddDate(0, 0, -7), hoursPerWeek, comfortableAir)
	expected := f.generateOnlyReport(t)

	f.Clock.Advance(time.Hour)

	assert.Equal(t, expected, f.generateOnlyReport(t))
}

func TestReportIsDueOnMondayMorningInTimezoneOfHome(t *testing.T) {
	f := newFixture(t)
	location := f.setTimezone(t, "America/Los_Angeles")
	f.insertHours(t, apptest.StartTime, 24, comfortableAir)

	f.Clock.Advance(f.Clock.Until(time.Date(2026, time.January, 19, 7, 59, 0, 0, location)))
	assert.Empty(t, f.generateReports(t))
	f.Clock.Advance(time.Minute)
	assert.Equal(t, []string{"2026-01-12"}, listWeekStarts(f.generateReports(t)))
}

func TestWeekWithClockChangeRunsMondayToSunday(t *testing.T) {
	testCases := map[string]struct {
		weekStart string
		hourCount int
	}{
		"clocks go forward": {"2025-03-24", 167},
		"clocks go back":    {"2025-10-20", 169},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			start, err := time.ParseInLocation(time.DateOnly, testCase.weekStart, f.setTimezone(t, "Europe/Berlin"))
			require.NoError(t, err)
			// TVOC numbers the hours, from 0 for the last hour of the week before.
			for hourNumber := range testCase.hourCount + 2 {
				f.insertHours(t, start.Add(time.Duration(hourNumber-1)*time.Hour), 1, newAir(22, 45, hourNumber))
			}

			reports := f.generateReports(t)

			require.Len(t, reports, 3)
			assert.Equal(t, testCase.weekStart, reports[1].WeekStart.String())
			assert.InDelta(t, 1, reports[1].Metrics.TvocPpb.Min, 0)
			assert.InDelta(t, testCase.hourCount, reports[1].Metrics.TvocPpb.Max, 0)
		})
	}
}

func TestNextReportAddsBackFilledReadingsToPreviousWeek(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday, 1, comfortableAir)
	f.generateOnlyReport(t)
	f.insertHours(t, lastMonday.AddDate(0, 0, 6), 48, newAir(30, 45, 100))

	f.Clock.Advance(f.Clock.Until(nextMondayMorning))

	assert.InDelta(t, 30, f.generateReports(t)[1].Metrics.TempC.Max, 0)
}

func TestLatestReportIsPushedOnceAndOnlyToSubscribers(t *testing.T) {
	f := newFixture(t)
	f.AddMember(t, f.Owner, f.HomeID).RegisterPushToken(t)
	f.insertHours(t, lastMonday, 2*hoursPerWeek, comfortableAir)
	f.Clock.Advance(f.Clock.Until(nextMondayMorning))

	f.RunJob(t, "weekly-reports")
	f.RunJob(t, "weekly-reports")

	pushes := f.WaitForPushes(t)
	require.Len(t, pushes, 1)
	assert.Equal(t, f.Owner.ID, pushes[0].UserID)
	assert.Equal(t, "2026-01-12", pushes[0].Data.WeekStart.String())
}

func TestReportGeneratedDaysLateIsNotPushed(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday, hoursPerWeek, comfortableAir)
	f.Clock.Advance(48 * time.Hour)

	f.generateOnlyReport(t)

	assert.Empty(t, f.WaitForPushes(t))
}
