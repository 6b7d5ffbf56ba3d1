package airquality

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
)

func rateMeasurements(measurements Measurements) api.Reading {
	return NewReading(uuid.Nil, time.Time{}, measurements)
}

func newRawMeasurements(tempC, humidityPct, tvocPPB, co2eqPPM, coPPM float64) RawMeasurements {
	return RawMeasurements{TempC: &tempC, HumidityPct: &humidityPct, TvocPpb: &tvocPPB, Co2EqPpm: &co2eqPPM, CoPpm: &coPPM}
}

func TestSanitizeKeepsValuesAtRangeLimits(t *testing.T) {
	assert.Equal(t, Measurements{new(-40.0), new(0.0), new(0), new(300), new(0)},
		Sanitize(newRawMeasurements(-40, 0, 0, 300, 0)))
	assert.Equal(t, Measurements{new(85.0), new(100.0), new(60_000), new(60_000), new(10_000)},
		Sanitize(newRawMeasurements(85, 100, 60_000, 60_000, 10_000)))
}

func TestSanitizeDropsValuesOutsideRange(t *testing.T) {
	assert.Zero(t, Sanitize(newRawMeasurements(-40.1, -0.1, -1, 299, -1)))
	assert.Zero(t, Sanitize(newRawMeasurements(85.1, 100.1, 60_001, 60_001, 10_001)))
}

func TestSanitizeKeepsRestOfReadingWithSensorErrorValues(t *testing.T) {
	actual := Sanitize(newRawMeasurements(0, 127.5, 65535, 612.5, 3.2))

	assert.Equal(t, Measurements{TempC: new(0.0), Co2EqPpm: new(613), CoPpm: new(3)}, actual)
}

func TestFractionOfCOIsNotRoundedToNone(t *testing.T) {
	assert.Equal(t, new(1), Sanitize(RawMeasurements{CoPpm: new(0.3)}).CoPpm)
}

func TestTVOCBandEdges(t *testing.T) {
	for tvocPPB, expected := range map[int]api.AirBand{220: "good", 221: "moderate", 660: "moderate", 661: "poor"} {
		assert.Equal(t, &expected, rateMeasurements(Measurements{TvocPpb: &tvocPPB}).TvocBand, "%d ppb", tvocPPB)
	}
}

func TestCO2eqBandEdges(t *testing.T) {
	for co2eqPPM, expected := range map[int]api.AirBand{1000: "good", 1001: "moderate", 2000: "moderate", 2001: "poor"} {
		assert.Equal(t, &expected, rateMeasurements(Measurements{Co2EqPpm: &co2eqPPM}).Co2EqBand, "%d ppm", co2eqPPM)
	}
}

func TestCOBandEdges(t *testing.T) {
	for coPPM, expected := range map[int]api.CoBand{0: "none", 1: "low", 29: "low", 30: "elevated", 69: "elevated", 70: "high"} {
		assert.Equal(t, &expected, rateMeasurements(Measurements{CoPpm: &coPPM}).CoBand, "%d ppm", coPPM)
	}
}

func TestAirBandIsWorstBandOfGases(t *testing.T) {
	testCases := map[string]struct {
		measurements    Measurements
		expectedBand    *api.AirBand
		expectedMeasure *api.Measure
	}{
		"no gas":         {Measurements{TempC: new(40.0)}, nil, nil},
		"all good":       {Measurements{CoPpm: new(0), TvocPpb: new(100)}, new(api.AirBandGood), nil},
		"any CO":         {Measurements{CoPpm: new(1), TvocPpb: new(100)}, new(api.AirBandModerate), new(api.MeasureCoPpm)},
		"CO leads a tie": {Measurements{CoPpm: new(30), TvocPpb: new(900)}, new(api.AirBandPoor), new(api.MeasureCoPpm)},
		"worse than CO":  {Measurements{CoPpm: new(1), Co2EqPpm: new(2500)}, new(api.AirBandPoor), new(api.MeasureCo2EqPpm)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := rateMeasurements(testCase.measurements)

			assert.Equal(t, testCase.expectedBand, actual.AirBand)
			assert.Equal(t, testCase.expectedMeasure, actual.WorstMeasure)
		})
	}
}
