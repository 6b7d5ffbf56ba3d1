// Package clip gives read access to the clips of retired cameras, and deletes them with their Events.
package clip

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/clip/clipdb"
	"larum.app/server/internal/config"
	"larum.app/server/internal/postgres"
)

const (
	urlLifetime    = 10 * time.Minute
	storageTimeout = 10 * time.Second
)

var errStorageNotConfigured = apperror.New(api.ErrorCodeUnavailable, "clip storage is not configured (S3_BUCKET)")

// Service implements the clip operation and the job that deletes stored files.
type Service struct {
	pool    *pgxpool.Pool
	clock   clockwork.Clock
	storage *s3.Client
	bucket  string
}

// NewService returns a service for the storage that settings describe.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock, settings config.S3) *Service {
	options := s3.Options{
		Region:     settings.Region,
		HTTPClient: awshttp.NewBuildableClient().WithTimeout(storageTimeout),
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: settings.AccessKeyID, SecretAccessKey: settings.SecretAccessKey}, nil
		}),
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint, options.UsePathStyle = &settings.Endpoint, true
	}
	return &Service{pool: pool, clock: clock, storage: s3.New(options), bucket: settings.Bucket}
}

// GetClip returns a short-lived URL for the clip of an Event.
func (s *Service) GetClip(ctx context.Context, userID, eventID uuid.UUID) (api.Clip, error) {
	row, err := clipdb.New(s.pool).GetClip(ctx, eventID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Clip{}, apperror.NewNotFound("clip")
	}
	if err != nil {
		return api.Clip{}, fmt.Errorf("get clip of event %s: %w", eventID, err)
	}
	if err := access.RequireMember(ctx, s.pool, userID, row.HomeID); err != nil {
		return api.Clip{}, err
	}
	if s.bucket == "" {
		return api.Clip{}, errStorageNotConfigured
	}
	request, err := s3.NewPresignClient(s.storage).PresignGetObject(ctx,
		&s3.GetObjectInput{Bucket: &s.bucket, Key: &row.ClipKey}, s3.WithPresignExpires(urlLifetime))
	if err != nil {
		return api.Clip{}, fmt.Errorf("presign clip of event %s: %w", eventID, err)
	}
	return api.Clip{ClipURL: request.URL, ExpiresAt: s.clock.Now().Add(urlLifetime).UTC()}, nil
}

// DeleteOrphanedFiles deletes each stored file whose Event was deleted. The next run retries a failure.
func (s *Service) DeleteOrphanedFiles(ctx context.Context) error {
	listKeys := func(lastKey string) ([]string, error) { return clipdb.New(s.pool).ListDeletionsAfter(ctx, lastKey) }
	return postgres.VisitPages(listKeys, func(keys []string) error {
		var failures []error
		for _, key := range keys {
			failures = append(failures, s.deleteFile(ctx, key))
		}
		return errors.Join(failures...)
	})
}

func (s *Service) deleteFile(ctx context.Context, key string) error {
	if s.bucket == "" {
		return errStorageNotConfigured
	}
	if _, err := s.storage.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete clip file: %w", err)
	}
	return clipdb.New(s.pool).CompleteDeletion(ctx, key)
}
