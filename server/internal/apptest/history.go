package apptest

import (
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/airquality"
	"larum.app/server/internal/app"
	"larum.app/server/internal/config"
	"larum.app/server/internal/device"
)

// ClipBucket is the bucket that StartClipStorage creates.
const ClipBucket = "clips"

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

// InsertClipEvent stores a motion Event with a clip, which no route accepts any more, and returns its id.
func (h *Household) InsertClipEvent(tb testing.TB, clipKey string) uuid.UUID {
	tb.Helper()
	eventID := uuid.New()
	_, err := h.Pool.Exec(tb.Context(), `
		INSERT INTO events (id, device_id, home_id, type, started_at, ended_at, closed_at, clip_key, clip_duration_seconds)
		VALUES ($1, $2, $3, 'camMotion', $4, $4, $4, $5, 10)`, eventID, h.Device.ID, h.HomeID, StartTime, clipKey)
	require.NoError(tb, err)
	return eventID
}

// StartClipStorage starts an in-memory S3 server, and returns it with the option that selects it.
func StartClipStorage(tb testing.TB) (*s3mem.Backend, Option) {
	tb.Helper()
	backend := s3mem.New()
	require.NoError(tb, backend.CreateBucket(ClipBucket))
	storage := httptest.NewServer(gofakes3.New(backend).Server())
	tb.Cleanup(storage.Close)
	return backend, func(settings *config.Config, _ *app.Dependencies) {
		settings.S3.Endpoint, settings.S3.Bucket = storage.URL, ClipBucket
		settings.S3.AccessKeyID, settings.S3.SecretAccessKey = "access-key", "secret-key"
	}
}
