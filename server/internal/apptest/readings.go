package apptest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/airquality"
	"larum.app/server/internal/device"
)

// InsertHourlyReadings stores one reading per hour from start. Unlike a device, it can write any age.
func (s *Server) InsertHourlyReadings(
	tb testing.TB, deviceID uuid.UUID, start time.Time, hourCount int, measurements airquality.Measurements,
) {
	tb.Helper()
	readings := make([]device.Reading, hourCount)
	for index := range readings {
		at := start.Add(time.Duration(index) * time.Hour)
		readings[index] = device.Reading{DeviceID: deviceID, At: at, Measurements: measurements}
	}
	require.NoError(tb, device.InsertReadings(tb.Context(), s.Pool, readings))
}
