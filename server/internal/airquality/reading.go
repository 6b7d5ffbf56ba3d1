package airquality

import (
	"math"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
)

// readingLifetime is the age after which a reading is no longer current.
const readingLifetime = 30 * time.Minute

var plausibleRanges = map[api.Measure]api.Range{
	api.MeasureTempC:       {Min: -40, Max: 85},
	api.MeasureHumidityPct: {Min: 0, Max: 100},
	api.MeasureTvocPpb:     {Min: 0, Max: 60_000},
	api.MeasureCo2EqPpm:    {Min: 300, Max: 60_000},
	api.MeasureCoPpm:       {Min: 0, Max: 10_000},
}

// RawMeasurements holds the values of a reading as the device sent them. Nil means missing.
type RawMeasurements struct {
	TempC, HumidityPct, TvocPpb, Co2EqPpm, CoPpm *float64
}

// Measurements holds the plausible values of a reading. Nil means missing.
type Measurements struct {
	TempC, HumidityPct       *float64
	TvocPpb, Co2EqPpm, CoPpm *int
}

// Sanitize drops each value outside the range of its sensor and rounds the gases to integers.
func Sanitize(raw RawMeasurements) Measurements {
	return Measurements{
		TempC:       keepPlausible(api.MeasureTempC, raw.TempC),
		HumidityPct: keepPlausible(api.MeasureHumidityPct, raw.HumidityPct),
		TvocPpb:     roundToInteger(keepPlausible(api.MeasureTvocPpb, raw.TvocPpb)),
		Co2EqPpm:    roundToInteger(keepPlausible(api.MeasureCo2EqPpm, raw.Co2EqPpm)),
		CoPpm:       roundCO(keepPlausible(api.MeasureCoPpm, raw.CoPpm)),
	}
}

// NewReading returns measurements with their bands.
func NewReading(deviceID uuid.UUID, at time.Time, measurements Measurements) api.Reading {
	reading := api.Reading{
		DeviceID: deviceID, At: at, StaleAt: at.Add(readingLifetime),
		TempC: measurements.TempC, HumidityPct: measurements.HumidityPct,
		TvocPpb: measurements.TvocPpb, Co2EqPpm: measurements.Co2EqPpm, CoPpm: measurements.CoPpm,
	}
	// CO is merged first, so that it is the worst measure in a tie.
	if reading.CoPpm != nil {
		reading.CoBand = new(GetCOBand(*reading.CoPpm))
		mergeAirBand(&reading, api.MeasureCoPpm, getCOAirBand(*reading.CoPpm))
	}
	if reading.TvocPpb != nil {
		reading.TvocBand = new(GetTVOCBand(*reading.TvocPpb))
		mergeAirBand(&reading, api.MeasureTvocPpb, *reading.TvocBand)
	}
	if reading.Co2EqPpm != nil {
		reading.Co2EqBand = new(getCO2eqBand(*reading.Co2EqPpm))
		mergeAirBand(&reading, api.MeasureCo2EqPpm, *reading.Co2EqBand)
	}
	return reading
}

func mergeAirBand(reading *api.Reading, measure api.Measure, band api.AirBand) {
	if reading.AirBand != nil && CompareBands(band, *reading.AirBand) <= 0 {
		return
	}
	reading.AirBand = &band
	if band != api.AirBandGood {
		reading.WorstMeasure = &measure
	}
}

func keepPlausible(measure api.Measure, value *float64) *float64 {
	if value == nil || !isInRange(*value, plausibleRanges[measure]) {
		return nil
	}
	return value
}

func isInRange(value float64, limits api.Range) bool {
	return value >= limits.Min && value <= limits.Max
}

func roundToInteger(value *float64) *int {
	if value == nil {
		return nil
	}
	return new(int(math.Round(*value)))
}

// roundCO never rounds a level above 0 down to 0, which would read as no CO.
func roundCO(coPPM *float64) *int {
	if coPPM != nil && *coPPM > 0 {
		return roundToInteger(new(max(*coPPM, 1)))
	}
	return roundToInteger(coPPM)
}
