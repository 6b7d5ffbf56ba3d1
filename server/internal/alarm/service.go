package alarm

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/alarm/alarmdb"
	"larum.app/server/internal/alarm/rules"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/change"
	"larum.app/server/internal/device"
	"larum.app/server/internal/input"
)

var errEventClosed = apperror.New(api.ErrorCodeNotAlarming, "the event has ended")

// Service runs the actions of users on devices and Events, and the scheduled sweeps.
type Service struct {
	pool     *pgxpool.Pool
	queries  *alarmdb.Queries
	store    *Store
	devices  *device.Service
	listener *change.Listener
	clock    clockwork.Clock

	pollingStopped chan struct{}
}

// NewService returns a Service that reads from pool and writes through store.
func NewService(pool *pgxpool.Pool, store *Store, devices *device.Service, listener *change.Listener, clock clockwork.Clock) *Service {
	return &Service{
		pool: pool, queries: alarmdb.New(pool), store: store, devices: devices, listener: listener, clock: clock,
		pollingStopped: make(chan struct{}),
	}
}

// RenameDevice changes the name or the room of a device of the owner.
func (s *Service) RenameDevice(ctx context.Context, userID, deviceID uuid.UUID, update api.DeviceUpdate) (api.Device, error) {
	var renamed api.Device
	err := s.updateOwnedDevice(ctx, userID, deviceID, func(transition *rules.Transition) error {
		name, nameErr := input.NormalizeName("name", *cmp.Or(update.Name, &transition.Facts.Name))
		room, roomErr := input.NormalizeName("room", *cmp.Or(update.Room, &transition.Facts.Room))
		if err := errors.Join(nameErr, roomErr); err != nil {
			return err
		}
		transition.RenameDevice(name, room)
		renamed = transition.Facts.ToAPI(transition.Now)
		return nil
	})
	return renamed, err
}

// RemoveDevice takes a device of the owner out of its home, or cancels its pairing.
func (s *Service) RemoveDevice(ctx context.Context, userID, deviceID uuid.UUID) error {
	return s.updateOwnedDevice(ctx, userID, deviceID, func(transition *rules.Transition) error {
		transition.RemoveDevice()
		return nil
	})
}

// ResolveEvent ends a hazard on behalf of a member. An Event that has ended is returned unchanged.
func (s *Service) ResolveEvent(ctx context.Context, userID, eventID uuid.UUID) (api.Event, error) {
	row, err := s.getMemberEvent(ctx, userID, eventID)
	if err != nil {
		return api.Event{}, err
	}
	if !api.Hazard(row.Event.Type).Valid() {
		return api.Event{}, apperror.New(api.ErrorCodeNotAlarming, "only a hazard can be resolved")
	}
	err = s.updateEvent(ctx, &row, func(transition *rules.Transition, event *device.Event) error {
		transition.ResolveHazard(event, userID)
		return nil
	})
	if err != nil && !errors.Is(err, errEventClosed) {
		return api.Event{}, err
	}
	return s.GetEvent(ctx, userID, eventID)
}

// AcknowledgeEvent records that a member touched the Alarm Screen. It ignores a closed Event.
func (s *Service) AcknowledgeEvent(ctx context.Context, userID, eventID uuid.UUID) error {
	row, err := s.getMemberEvent(ctx, userID, eventID)
	if err != nil {
		return err
	}
	presence, err := access.GetPresence(ctx, s.pool, userID, row.Event.HomeID, s.clock.Now())
	if err != nil {
		return err
	}
	err = s.updateEvent(ctx, &row, func(transition *rules.Transition, event *device.Event) error {
		transition.AcknowledgeEvent(event, userID, presence.AtHome != nil && *presence.AtHome)
		return nil
	})
	if errors.Is(err, errEventClosed) {
		return nil
	}
	return err
}

func (s *Service) updateOwnedDevice(ctx context.Context, userID, deviceID uuid.UUID, applyRule func(*rules.Transition) error) error {
	record, err := s.devices.GetRecord(ctx, userID, deviceID)
	if err != nil {
		return err
	}
	if err := access.RequireOwner(ctx, s.pool, userID, record.HomeID); err != nil {
		return err
	}
	return s.updateDevice(ctx, record.Serial, deviceID, applyRule)
}

// updateDevice returns the error of the transaction or else the refusal of applyRule. It compares
// deviceID under the lock, because the serial may have moved to another home since it was read.
func (s *Service) updateDevice(ctx context.Context, serial string, deviceID uuid.UUID, applyRule func(*rules.Transition) error) error {
	refusal := errDeviceNotFound
	err := s.store.UpdateDevices(ctx, []string{serial}, func(transitions Transitions) {
		if transition, ok := transitions[serial]; ok && transition.Facts.ID == deviceID {
			refusal = applyRule(transition)
		}
	})
	return cmp.Or(err, refusal)
}

// updateEvent passes the locked version of the Event in row to applyRule, or returns errEventClosed.
func (s *Service) updateEvent(
	ctx context.Context, row *alarmdb.GetMemberEventRow, applyRule func(*rules.Transition, *device.Event) error,
) error {
	err := s.updateDevice(ctx, row.EventSource.Serial, row.Event.DeviceID, func(transition *rules.Transition) error {
		event := transition.Facts.FindEvent(row.Event.Type)
		if event == nil || event.ID != row.Event.ID {
			return errEventClosed
		}
		return applyRule(transition, event)
	})
	if errors.Is(err, errDeviceNotFound) {
		return errEventClosed
	}
	return err
}
