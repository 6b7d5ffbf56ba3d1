package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
)

// insertPeaks adds one high TVOC reading on each day from monday, during the given hour.
func (f fixture) insertPeaks(t *testing.T, monday time.Time, hoursOfDay ...int) {
	t.Helper()
	for dayIndex, hourOfDay := range hoursOfDay {
		f.insertHours(t, monday.AddDate(0, 0, dayIndex).Add(time.Duration(hourOfDay)*time.Hour+time.Minute), 1, newAir(22, 45, 700))
	}
}

func TestRecurringTVOCPeakNamesRoomAndLocalHour(t *testing.T) {
	f := newFixture(t)
	monday := time.Date(2026, time.January, 5, 0, 0, 0, 0, f.setTimezone(t, "America/New_York"))
	f.insertHours(t, monday, hoursPerWeek, comfortableAir)

	f.insertPeaks(t, monday, 19, 18, 19, 7, 19)

	expected := api.Observation{Kind: api.ObservationKindRecurringTvocPeak, Room: "Kitchen", HourOfDay: new(19), DayCount: new(4)}
	assert.Equal(t, []api.Observation{expected}, f.generateOnlyReport(t).Observations)
}

func TestScatteredTVOCPeaksAreNoObservation(t *testing.T) {
	f := newFixture(t)
	f.insertHours(t, lastMonday, hoursPerWeek, comfortableAir)

	f.insertPeaks(t, lastMonday, 19, 19, 7, 12)

	assert.Empty(t, f.generateOnlyReport(t).Observations)
}

func TestConstantTVOCIsNoPeak(t *testing.T) {
	f := newFixture(t)

	f.insertHours(t, lastMonday, hoursPerWeek, newAir(22, 45, 700))

	assert.Empty(t, f.generateOnlyReport(t).Observations)
}

func TestDampObservationReplacesTooHumid(t *testing.T) {
	f := newFixture(t)

	f.insertHours(t, lastMonday, 24, newAir(18, 75, 100))

	assert.Equal(t, []api.Observation{
		{Kind: api.ObservationKindDamp, Room: "Kitchen", HourCount: new(24)},
		{Kind: api.ObservationKindTooCold, Room: "Kitchen", HourCount: new(24)},
	}, f.generateOnlyReport(t).Observations)
}

func TestBriefConditionIsNoObservation(t *testing.T) {
	f := newFixture(t)

	f.insertHours(t, lastMonday, 11, newAir(18, 75, 100))

	assert.Empty(t, f.generateOnlyReport(t).Observations)
}

func TestTwoMonitorsInOneRoomGiveOneObservation(t *testing.T) {
	f := newFixture(t)
	second := f.PairDevice(t, f.Owner, f.HomeID, api.DeviceModelCoIaq)

	f.insertHours(t, lastMonday, 30, newAir(22, 20, 100))
	f.InsertHourlyReadings(t, second.ID, lastMonday, 40, newAir(22, 20, 100))

	expected := api.Observation{Kind: api.ObservationKindTooDry, Room: "Kitchen", HourCount: new(40)}
	assert.Equal(t, []api.Observation{expected}, f.generateOnlyReport(t).Observations)
}
