package alarm

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"larum.app/server/internal/alarm/rules"
	"larum.app/server/internal/device"
)

const (
	// outageGracePeriod is how long devices have to check in after the server was unavailable.
	outageGracePeriod = 10 * time.Minute
	commandRetention  = 24 * time.Hour
	// sweepChunkHomeCount keeps a sweep transaction short, since an alarm may wait for its locks.
	sweepChunkHomeCount = 25
)

// SweepDeadlines expires commands and silences, and escalates alarms.
func (s *Service) SweepDeadlines(ctx context.Context) error {
	serialsByHome, err := s.queries.ListSerialsWithDeadline(ctx, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list devices with a passed deadline: %w", err)
	}
	// Starting a transition applies its deadlines.
	return s.sweepDevices(ctx, serialsByHome, func(*rules.Transition) {})
}

// SweepOfflineDevices marks devices that have stopped reporting.
func (s *Service) SweepOfflineDevices(ctx context.Context) error {
	if s.clock.Since(s.listener.GetLastOutageTime()) < outageGracePeriod {
		return nil
	}
	serialsByHome, err := s.queries.ListSilentSerials(ctx, s.clock.Now().Add(-rules.OfflineTimeout))
	if err != nil {
		return fmt.Errorf("list devices without a recent check-in: %w", err)
	}
	return s.sweepDevices(ctx, serialsByHome, (*rules.Transition).DetectOffline)
}

// SweepReplacements sends the replacement notices that are due.
func (s *Service) SweepReplacements(ctx context.Context) error {
	serialsByHome, err := s.queries.ListSerialsToReplace(ctx, device.GetReplacementHorizon(s.clock.Now().UTC()))
	if err != nil {
		return fmt.Errorf("list devices to replace: %w", err)
	}
	return s.sweepDevices(ctx, serialsByHome, (*rules.Transition).NotifyReplacement)
}

// DeleteOldCommands deletes commands that expired commandRetention ago.
func (s *Service) DeleteOldCommands(ctx context.Context) error {
	return s.queries.DeleteOldCommands(ctx, s.clock.Now().Add(-commandRetention))
}

// sweepDevices keeps the devices of a home in one transaction, so that they can share a notice.
func (s *Service) sweepDevices(ctx context.Context, serialsByHome [][]string, applyRule func(*rules.Transition)) error {
	var errs []error
	for homes := range slices.Chunk(serialsByHome, sweepChunkHomeCount) {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		errs = append(errs, s.store.UpdateDevices(ctx, slices.Concat(homes...), func(transitions Transitions) {
			for _, transition := range transitions {
				applyRule(transition)
			}
		}))
	}
	return errors.Join(errs...)
}
