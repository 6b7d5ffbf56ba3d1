package airquality

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
)

func TestComfortRangeIncludesItsLimits(t *testing.T) {
	assert.True(t, AssessComfort(20, 30).Comfortable)
	assert.True(t, AssessComfort(26, 60).Comfortable)
}

func TestDiscomfortListsEveryCauseTemperatureFirst(t *testing.T) {
	for _, expected := range []api.ThermalComfort{
		{TempC: 19.9, HumidityPct: 45, Causes: []api.DiscomfortCause{"tooCold"}},
		{TempC: 26.1, HumidityPct: 45, Causes: []api.DiscomfortCause{"tooWarm"}},
		{TempC: 22, HumidityPct: 29.9, Causes: []api.DiscomfortCause{"tooDry"}},
		{TempC: 22, HumidityPct: 60.1, Causes: []api.DiscomfortCause{"tooHumid"}},
		{TempC: 30, HumidityPct: 20, Causes: []api.DiscomfortCause{"tooWarm", "tooDry"}},
	} {
		assert.Equal(t, expected, AssessComfort(expected.TempC, expected.HumidityPct))
	}
}
