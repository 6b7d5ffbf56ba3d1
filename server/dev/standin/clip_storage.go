package standin

import (
	"bytes"
	"fmt"
	"net/http"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
)

// ClipBucket is also the first path segment of every request to the storage.
const ClipBucket = "larum-clips"

// ClipStorage is an S3 service in memory.
type ClipStorage struct {
	http.Handler

	backend *s3mem.Backend
}

// NewClipStorage returns a storage with an empty ClipBucket.
func NewClipStorage() (*ClipStorage, error) {
	backend := s3mem.New()
	if err := backend.CreateBucket(ClipBucket); err != nil {
		return nil, fmt.Errorf("create bucket %s: %w", ClipBucket, err)
	}
	return &ClipStorage{Handler: gofakes3.New(backend).Server(), backend: backend}, nil
}

// PutClip stores an MP4 file under key.
func (s *ClipStorage) PutClip(key string, content []byte) error {
	metadata := map[string]string{"Content-Type": "video/mp4"}
	if _, err := s.backend.PutObject(ClipBucket, key, metadata, bytes.NewReader(content), int64(len(content)), nil); err != nil {
		return fmt.Errorf("store clip %s: %w", key, err)
	}
	return nil
}
