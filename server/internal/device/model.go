// Package device registers devices and derives their state and problems from stored facts.
package device

import (
	"time"

	"larum.app/server/api"
)

const (
	serviceLifeYears = 10
	// replacementLeadDays is how long before replaceBy the owner is told.
	replacementLeadDays = 30

	strongSignalDBM = -60
	fairSignalDBM   = -75
)

// cameraRetiredAt is the end of 7 January 2024.
var cameraRetiredAt = time.Date(2024, time.January, 8, 0, 0, 0, 0, time.UTC)

var airMeasures = []api.Measure{
	api.MeasureCoPpm, api.MeasureTvocPpb, api.MeasureCo2EqPpm, api.MeasureTempC, api.MeasureHumidityPct,
}

// modelCapabilities tells the app what to show. It never filters what a device reports.
var modelCapabilities = map[api.DeviceModel]api.Capabilities{
	api.DeviceModelSmokeCo: {
		Hazards:  []api.Hazard{api.HazardSmoke, api.HazardCo},
		Measures: []api.Measure{api.MeasureCoPpm},
		Testable: true,
	},
	api.DeviceModelSmokeCoIaq: {
		Hazards:     []api.Hazard{api.HazardSmoke, api.HazardCo},
		Measures:    airMeasures,
		MonitorsAir: true,
		Testable:    true,
	},
	api.DeviceModelCoIaq: {
		Hazards:      []api.Hazard{api.HazardCo},
		Measures:     airMeasures,
		MonitorsAir:  true,
		MainsPowered: true,
		Testable:     true,
	},
	api.DeviceModelLeakFreeze: {
		Hazards:  []api.Hazard{api.HazardLeak, api.HazardFreeze},
		Measures: []api.Measure{api.MeasureTempC, api.MeasureHumidityPct},
		Testable: true,
	},
	api.DeviceModelCamera: {Hazards: []api.Hazard{}, Measures: []api.Measure{}},
}

// GetCapabilities returns what a model detects and measures.
func GetCapabilities(model api.DeviceModel) api.Capabilities {
	return modelCapabilities[model]
}

// ListAirMonitorModels returns the models that monitor air quality, in no particular order.
func ListAirMonitorModels() []api.DeviceModel {
	var models []api.DeviceModel
	for model, capabilities := range modelCapabilities {
		if capabilities.MonitorsAir {
			models = append(models, model)
		}
	}
	return models
}

// IsRetired reports whether the service for a model has ended.
func IsRetired(model api.DeviceModel, now time.Time) bool {
	return model == api.DeviceModelCamera && !now.Before(cameraRetiredAt)
}

func getSignalStrength(rssi int) api.SignalStrength {
	switch {
	case rssi >= strongSignalDBM:
		return api.SignalStrengthStrong
	case rssi >= fairSignalDBM:
		return api.SignalStrengthFair
	default:
		return api.SignalStrengthWeak
	}
}
