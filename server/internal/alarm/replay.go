package alarm

import (
	"context"
	"errors"
	"fmt"
	"time"

	"larum.app/server/internal/airquality"
	"larum.app/server/internal/alarm/alarmdb"
	"larum.app/server/internal/alarm/rules"
	"larum.app/server/internal/device"
	"larum.app/server/internal/episode"
)

// ReplayEpisodes evaluates the air warnings of devices whose readings arrived out of order. As a
// job, it reads a back-fill once instead of once per reading, and outside any batch.
func (s *Service) ReplayEpisodes(ctx context.Context) error {
	devices, err := s.queries.ListDevicesToReplay(ctx)
	errs := []error{err}
	for _, row := range devices {
		errs = append(errs, s.replayDevice(ctx, row))
	}
	return errors.Join(errs...)
}

func (s *Service) replayDevice(ctx context.Context, row alarmdb.ListDevicesToReplayRow) error {
	since, err := s.queries.GetReplayStart(ctx,
		alarmdb.GetReplayStartParams{DeviceID: row.ID, Since: row.ReplayFrom.Add(-episode.LookBack)})
	if err != nil {
		return fmt.Errorf("get replay start of device %s: %w", row.ID, err)
	}
	eventRows, eventsErr := s.queries.ListEventsSince(ctx, alarmdb.ListEventsSinceParams{DeviceID: row.ID, Since: since})
	readingRows, readingsErr := s.queries.ListReadingsSince(ctx, alarmdb.ListReadingsSinceParams{DeviceID: row.ID, Since: since})
	if err := errors.Join(eventsErr, readingsErr); err != nil {
		return fmt.Errorf("read history of device %s since %s: %w", row.ID, since.Format(time.RFC3339), err)
	}

	events := make([]*device.Event, len(eventRows))
	for index := range eventRows {
		events[index] = (*device.Event)(&eventRows[index])
	}
	readings := make([]device.Reading, len(readingRows))
	for index, reading := range readingRows {
		readings[index] = device.Reading{At: reading.At, Measurements: airquality.Measurements{TvocPpb: reading.TvocPpb, CoPpm: reading.CoPpm}}
	}
	return s.sweepDevices(ctx, [][]string{{row.Serial}}, func(transition *rules.Transition) {
		// The history was read without the lock. After another message it is stale, and the next run retries.
		if transition.Facts.ID == row.ID && transition.Facts.LastSeenAt.Equal(*row.LastSeenAt) {
			transition.ReplayEpisodes(readings, events)
		}
	})
}
