package sample

import (
	"crypto/sha256"
	"fmt"
	"math"
	"time"

	"larum.app/server/api"
)

const (
	hoursPerDay = 24

	nightPeakHour     = 4
	nightWidthHours   = 3
	cookingPeakHour   = 19.25
	cookingWidthHours = 0.6

	weatherPeriod     = 31 * time.Hour
	ventilationPeriod = 110 * time.Minute
	// ventilationWeight is the amplitude of the short-term variation relative to that of the weather.
	ventilationWeight = 0.4
)

// Measurements has one value per measure. A missing measure is not reported.
type Measurements map[api.Measure]float64

var weatherAmplitudes = Measurements{
	api.MeasureTempC: 0.7, api.MeasureHumidityPct: 3, api.MeasureTvocPpb: 22, api.MeasureCo2EqPpm: 45,
}

// environment models the air of a room as a baseline plus the offsets at two daily peaks.
type environment struct {
	Baseline Measurements `json:"baseline"`
	Night    Measurements `json:"night"`
	Cooking  Measurements `json:"cooking"`
}

// computeMeasurements is deterministic, so readings that are generated separately join without a step.
func (e environment) computeMeasurements(localTime time.Time) Measurements {
	hour := float64(localTime.Hour()) + float64(localTime.Minute())/60
	nightWeight := computePeakWeight(hour, nightPeakHour, nightWidthHours)
	cookingIntensity := (1 + computeNoise(localTime, hoursPerDay*time.Hour, "cooking")) / 2
	cookingWeight := computePeakWeight(hour, cookingPeakHour, cookingWidthHours) * cookingIntensity

	measurements := Measurements{}
	for measure, baseline := range e.Baseline {
		variation := computeNoise(localTime, weatherPeriod, string(measure)) +
			computeNoise(localTime, ventilationPeriod, string(measure))*ventilationWeight
		measurements[measure] = baseline + e.Night[measure]*nightWeight + e.Cooking[measure]*cookingWeight +
			weatherAmplitudes[measure]*variation
	}
	return measurements
}

// computePeakWeight is a Gaussian over the hours of a day, which is 1 at peakHour.
func computePeakWeight(hour, peakHour, widthHours float64) float64 {
	distance := math.Remainder(hour-peakHour, hoursPerDay) / widthHours
	return math.Exp(-distance * distance / 2)
}

// computeNoise interpolates between one pseudorandom value from -1 to 1 per period.
func computeNoise(at time.Time, period time.Duration, seed string) float64 {
	index, fraction := math.Modf(float64(at.Unix()) / period.Seconds())
	start, end := hashToUnitRange(seed, index), hashToUnitRange(seed, index+1)
	return start + (end-start)*computeSmoothStep(fraction)
}

func hashToUnitRange(seed string, index float64) float64 {
	digest := sha256.Sum256(fmt.Append(nil, seed, index))
	return float64(digest[0])/math.MaxUint8*2 - 1
}

// computeSmoothStep eases from 0 to 1 as fraction does, and is constant outside that range.
func computeSmoothStep(fraction float64) float64 {
	fraction = min(max(fraction, 0), 1)
	return fraction * fraction * (3 - 2*fraction)
}
