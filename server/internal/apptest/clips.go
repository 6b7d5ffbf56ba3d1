package apptest

import (
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/app"
	"larum.app/server/internal/config"
)

// ClipBucket is the bucket that StartClipStorage creates.
const ClipBucket = "clips"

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
