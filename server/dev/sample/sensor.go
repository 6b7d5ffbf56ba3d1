package sample

import (
	"fmt"
	"math"
	"time"

	"larum.app/server/api"
)

// anomalyRampFraction is the part of an anomaly, at each end, over which its offsets fade.
const anomalyRampFraction = 0.2

// sensor generates the readings of one device.
type sensor struct {
	environment environment
	anomalies   []anomaly
	// seededAt is in the time zone of the home.
	seededAt time.Time
}

// newSensor gives a device the environment of its model. Only a sample device has anomalies.
func (d *Data) newSensor(identity api.DeviceIdentity, timezone string, seededAt time.Time) (sensor, error) {
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return sensor{}, fmt.Errorf("load time zone of device %s: %w", identity.Serial, err)
	}
	result := sensor{environment: d.Environments[identity.Model], seededAt: seededAt.In(location)}
	for _, anomaly := range d.History.Anomalies {
		if d.Homes[d.History.Home].Devices[anomaly.Device].Serial == identity.Serial {
			result.anomalies = append(result.anomalies, anomaly)
		}
	}
	return result, nil
}

// readMeasurements returns nil during an outage.
func (s sensor) readMeasurements(at time.Time) Measurements {
	measurements := s.environment.computeMeasurements(at.In(s.seededAt.Location()))
	for _, anomaly := range s.anomalies {
		progress := at.Sub(anomaly.resolveTime(s.seededAt)).Seconds() / anomaly.Duration.Seconds()
		weight := computeSmoothStep(min(progress, 1-progress) / anomalyRampFraction)
		if anomaly.IsOutage && weight > 0 {
			return nil
		}
		for measure, offset := range anomaly.Offsets {
			measurements[measure] += offset * weight
		}
	}
	for measure, value := range measurements {
		measurements[measure] = math.Round(value*10) / 10
	}
	return measurements
}
