package airquality

import "larum.app/server/api"

var (
	comfortTempC       = api.Range{Min: 20, Max: 26}
	comfortHumidityPct = api.Range{Min: 30, Max: 60}
)

// AssessComfort returns every cause of discomfort that applies, temperature first.
func AssessComfort(tempC, humidityPct float64) api.ThermalComfort {
	causes := []api.DiscomfortCause{}
	switch {
	case tempC < comfortTempC.Min:
		causes = append(causes, api.DiscomfortCauseTooCold)
	case tempC > comfortTempC.Max:
		causes = append(causes, api.DiscomfortCauseTooWarm)
	}
	switch {
	case humidityPct < comfortHumidityPct.Min:
		causes = append(causes, api.DiscomfortCauseTooDry)
	case humidityPct > comfortHumidityPct.Max:
		causes = append(causes, api.DiscomfortCauseTooHumid)
	}
	return api.ThermalComfort{Comfortable: len(causes) == 0, Causes: causes, TempC: tempC, HumidityPct: humidityPct}
}
