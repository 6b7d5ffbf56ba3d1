package sample

import (
	"context"
	"fmt"
	"io/fs"
	"os"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
)

// CreateRetiredCamera adds a camera with the sample clips to a home, and returns its ID.
func (s *Store) CreateRetiredCamera(ctx context.Context, homeID uuid.UUID, request api.DeviceRequest) (uuid.UUID, error) {
	deviceID := uuid.New()
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO devices (id, home_id, serial, model, name, room, created_at, installed_at, last_seen_at)
		VALUES ($1, $2, $3, 'camera', $4, $5, $6, $7, $8)`,
		deviceID, homeID, request.Serial, request.Name, request.Room,
		s.Clock.Now(), s.Data.Camera.InstalledAt, s.Data.Camera.LastSeenAt)
	for _, clip := range s.Data.Camera.Clips {
		endedAt := clip.At.Add(time.Duration(clip.DurationSeconds) * time.Second)
		batch.Queue(`
			INSERT INTO events (id, device_id, home_id, type, started_at, ended_at, closed_at, clip_key, clip_duration_seconds)
			VALUES (gen_random_uuid(), $1, $2, 'camMotion', $3, $4, $4, $5, $6)`,
			deviceID, homeID, clip.At, endedAt, deviceID.String()+"/"+clip.File, clip.DurationSeconds)
	}
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return uuid.Nil, fmt.Errorf("insert camera %s: %w", request.Serial, err)
	}
	return deviceID, s.UploadClips(ctx)
}

// UploadClips stores the file of every Event that has a clip. A key is <device ID>/<sample file>.
func (s *Store) UploadClips(ctx context.Context) error {
	rows, err := s.Pool.Query(ctx, "SELECT clip_key FROM events WHERE clip_key IS NOT NULL")
	if err != nil {
		return fmt.Errorf("list clip keys: %w", err)
	}
	var key string
	_, err = pgx.ForEachRow(rows, []any{&key}, func() error {
		_, file, _ := strings.Cut(key, "/")
		content, err := fs.ReadFile(os.DirFS(s.Data.directory), file)
		if err != nil {
			return fmt.Errorf("read sample clip: %w", err)
		}
		return s.Clips.PutClip(key, content)
	})
	return err
}
