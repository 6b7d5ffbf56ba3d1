// Package airquality judges air measurements and serves their summaries, charts and analysis.
package airquality

import (
	"slices"

	"larum.app/server/api"
)

const (
	// TVOCPoorLimitPPB is the highest TVOC level that is not poor.
	TVOCPoorLimitPPB = 660
	// COElevatedLimitPPM is the lowest CO level that is elevated.
	COElevatedLimitPPM = 30
	// coHighLimitPPM is the lowest CO level at which UL 2034 requires an alarm to sound.
	coHighLimitPPM = 70
)

var (
	tvocLimits  = api.BandLimits{Lower: 220, Upper: TVOCPoorLimitPPB}
	co2eqLimits = api.BandLimits{Lower: 1000, Upper: 2000}
	coLimits    = api.BandLimits{Lower: COElevatedLimitPPM, Upper: coHighLimitPPM}

	bandsFromBest = []api.AirBand{api.AirBandGood, api.AirBandModerate, api.AirBandPoor}
)

// GetTVOCBand returns the band of a TVOC level.
func GetTVOCBand(tvocPPB int) api.AirBand {
	return getAirBand(tvocPPB, tvocLimits)
}

// GetCOBand returns the band of a CO level. No level above 0 is `none`.
func GetCOBand(coPPM int) api.CoBand {
	switch {
	case coPPM >= coLimits.Upper:
		return api.CoBandHigh
	case coPPM >= coLimits.Lower:
		return api.CoBandElevated
	case coPPM > 0:
		return api.CoBandLow
	default:
		return api.CoBandNone
	}
}

// CompareBands returns a positive number if left is worse than right, and 0 if they are equal.
func CompareBands(left, right api.AirBand) int {
	return slices.Index(bandsFromBest, left) - slices.Index(bandsFromBest, right)
}

func getCO2eqBand(co2eqPPM int) api.AirBand {
	return getAirBand(co2eqPPM, co2eqLimits)
}

// getCOAirBand rates CO on the scale of the other gases: moderate above 0, poor once elevated.
func getCOAirBand(coPPM int) api.AirBand {
	return getAirBand(coPPM, api.BandLimits{Lower: 0, Upper: COElevatedLimitPPM - 1})
}

func getAirBand(value int, limits api.BandLimits) api.AirBand {
	switch {
	case value > limits.Upper:
		return api.AirBandPoor
	case value > limits.Lower:
		return api.AirBandModerate
	default:
		return api.AirBandGood
	}
}
