package clip_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/app"
	"larum.app/server/internal/apptest"
	"larum.app/server/internal/config"
)

const clipContent = "video bytes"

// fixture is a home with one stored clip, which is served at path.
type fixture struct {
	*apptest.Household

	storage *s3mem.Backend
	path    string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	storage, useStorage := apptest.StartClipStorage(t)
	f := fixture{Household: apptest.StartHousehold(t, api.DeviceModelSmokeCo, useStorage), storage: storage}
	f.path = f.storeClip(t, f.Household, "first.mp4")
	return f
}

func (f fixture) storeClip(t *testing.T, home *apptest.Household, key string) (path string) {
	t.Helper()
	_, err := f.storage.PutObject(
		apptest.ClipBucket, key, map[string]string{}, strings.NewReader(clipContent), int64(len(clipContent)), nil)
	require.NoError(t, err)
	return apptest.BuildEventPath(home.InsertClipEvent(t, key), "/clip")
}

func (f fixture) listStoredKeys(t *testing.T) []string {
	t.Helper()
	objects, err := f.storage.ListBucket(apptest.ClipBucket, nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys
}

func TestClipURLServesFile(t *testing.T) {
	f := newFixture(t)
	clip := apptest.Decode[api.Clip](t, f.Owner.Get(t, f.path))

	actual, err := f.DownloadText(t, clip.ClipURL)

	require.NoError(t, err)
	assert.Equal(t, clipContent, actual)
}

func TestClipURLExpiresAfterTenMinutes(t *testing.T) {
	f := newFixture(t)

	clip := apptest.Decode[api.Clip](t, f.Owner.Get(t, f.path))

	assert.Contains(t, clip.ClipURL, "X-Amz-Expires=600&")
	assert.Equal(t, apptest.StartTime.Add(10*time.Minute), clip.ExpiresAt)
}

func TestEventWithoutClipIsNotFound(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(time.Minute)
	event := f.RaiseAlarm(t, api.HazardSmoke)

	f.Owner.Get(t, apptest.BuildEventPath(event.ID, "/clip")).RequireRefusal(t, api.ErrorCodeNotFound)
}

func TestClipIsUnavailableWithoutStorage(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	eventID := home.InsertClipEvent(t, "first.mp4")

	home.Owner.Get(t, apptest.BuildEventPath(eventID, "/clip")).RequireRefusal(t, api.ErrorCodeUnavailable)
}

func TestDeletingAccountDeletesOnlyItsFiles(t *testing.T) {
	f := newFixture(t)
	f.storeClip(t, f.CreateHousehold(t, api.DeviceModelSmokeCo), "other.mp4")

	f.Owner.SendRequest(t, http.MethodDelete, "/v1/me", api.PasswordRequest{Password: apptest.Password}).RequireSuccess(t)
	f.RunJob(t, "clip-deletion")

	assert.Equal(t, []string{"other.mp4"}, f.listStoredKeys(t))
	assert.Zero(t, f.CountRows(t, "clip_deletions"))
}

func TestFileOfDeletedHomeIsDeletedAfterStorageFailure(t *testing.T) {
	f := newFixture(t)
	failing := f.StartInstance(t, func(settings *config.Config, _ *app.Dependencies) { settings.S3.Bucket = "missing" })
	f.Owner.Delete(t, apptest.BuildHomePath(f.HomeID, "")).RequireSuccess(t)
	require.Error(t, failing.App.Jobs.RunByName(t.Context(), "clip-deletion"))

	f.RunJob(t, "clip-deletion")

	assert.Empty(t, f.listStoredKeys(t))
}
