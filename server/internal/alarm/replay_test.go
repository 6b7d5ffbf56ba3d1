package alarm_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func TestRepeatedBackFillLogsOldEpisodeOnceWithoutPush(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)
	home.Device.SendReading(t, apptest.StartTime, api.ReadingPayload{TvocPpb: new(float32(100))})
	startedAt := apptest.StartTime.Add(-3 * time.Hour)

	for range 2 {
		for index, ppb := range slices.Backward([]float32{900, 900, 900, 100, 100}) {
			home.Device.SendReading(t, startedAt.Add(time.Duration(index)*10*time.Minute), api.ReadingPayload{TvocPpb: &ppb})
			home.RunJobAfter(t, time.Minute, "episode-replay")
		}
	}

	events := home.ListEvents(t)
	require.Len(t, events, 1)
	assert.Equal(t, startedAt, events[0].StartedAt)
	assert.Equal(t, new(startedAt.Add(40*time.Minute)), events[0].EndedAt)
	assert.Empty(t, home.WaitForPushes(t))
}

func TestReadingsInOrderOpenEpisodeWithoutJob(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelCoIaq)

	for _, age := range []time.Duration{10 * time.Minute, 5 * time.Minute, 0} {
		home.Device.SendReading(t, apptest.StartTime.Add(-age), api.ReadingPayload{TvocPpb: new(float32(900)), CoPpm: new(float32(45))})
	}

	assert.ElementsMatch(t, []string{"Poor air quality: Kitchen", "Carbon monoxide warning: Kitchen"}, home.WaitForPushTitles(t))
}
