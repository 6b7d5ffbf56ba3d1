package alarm

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/alarm/alarmdb"
	"larum.app/server/internal/alarm/rules"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/change"
	"larum.app/server/internal/device"
)

// checkupWindow is how recently a test must have ended for a checkup to count.
const checkupWindow = 30 * time.Minute

// SilenceEvent asks the device to silence an Event.
func (s *Service) SilenceEvent(ctx context.Context, userID, eventID uuid.UUID) (command api.Command, err error) {
	row, err := s.getMemberEvent(ctx, userID, eventID)
	if err != nil {
		return api.Command{}, err
	}
	err = s.updateEvent(ctx, &row, func(transition *rules.Transition, event *device.Event) (refusal error) {
		command, refusal = transition.RequestSilence(event, userID)
		return refusal
	})
	return command, err
}

// TestDevice asks a device to run its self-test.
func (s *Service) TestDevice(ctx context.Context, userID, deviceID uuid.UUID) (command api.Command, err error) {
	record, err := s.devices.GetRecord(ctx, userID, deviceID)
	if err != nil {
		return api.Command{}, err
	}
	presence, err := access.GetPresence(ctx, s.pool, userID, record.HomeID, s.clock.Now())
	if err != nil {
		return api.Command{}, err
	}
	err = s.updateDevice(ctx, record.Serial, deviceID, func(transition *rules.Transition) (refusal error) {
		command, refusal = transition.RequestTest(userID, presence.AtHome)
		return refusal
	})
	return command, err
}

// ListTestEligibility reports whether the user can test each testable device of a home.
func (s *Service) ListTestEligibility(ctx context.Context, userID, homeID uuid.UUID) ([]api.TestEligibility, error) {
	devices, err := s.devices.ListFacts(ctx, userID, homeID)
	if err != nil {
		return nil, err
	}
	presence, err := access.GetPresence(ctx, s.pool, userID, homeID, s.clock.Now())
	if err != nil {
		return nil, err
	}
	items := []api.TestEligibility{}
	for _, facts := range devices {
		if device.GetCapabilities(facts.Model).Testable {
			refusal := rules.GetTestRefusal(facts, presence.AtHome)
			items = append(items, api.TestEligibility{DeviceID: facts.ID, CanTest: refusal == nil, Refusal: refusal})
		}
	}
	return items, nil
}

// CompleteCheckup records the time of a finished checkup.
func (s *Service) CompleteCheckup(ctx context.Context, userID, homeID uuid.UUID) error {
	if err := access.RequireMember(ctx, s.pool, userID, homeID); err != nil {
		return err
	}
	now := s.clock.Now()
	rowCount, err := s.queries.CompleteCheckup(ctx,
		alarmdb.CompleteCheckupParams{HomeID: homeID, Now: now, EndedSince: now.Add(-checkupWindow)})
	if err != nil {
		return fmt.Errorf("record checkup of home %s: %w", homeID, err)
	}
	if rowCount == 0 {
		return apperror.New(api.ErrorCodeCheckupIncomplete, fmt.Sprintf("no test ended in the last %s", checkupWindow))
	}
	return change.Publish(ctx, s.pool, change.NewHomeChanged(homeID))
}

// GetCommand returns a command of one of the user's homes. An expired command is not confirmed,
// also before the deadline sweep has stored that.
func (s *Service) GetCommand(ctx context.Context, userID, commandID uuid.UUID) (api.Command, error) {
	row, err := s.queries.GetMemberCommand(ctx, alarmdb.GetMemberCommandParams{ID: commandID, UserID: userID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Command{}, apperror.NewNotFound("command")
	}
	command := api.Command{ID: row.ID, Type: row.Type, EventID: row.EventID, ExpiresAt: row.ExpiresAt}
	if row.Ok != nil {
		command.Result = &api.Acknowledgement{Ok: *row.Ok, Reason: row.Reason}
	} else if !s.clock.Now().Before(row.ExpiresAt) {
		command.Result = &api.Acknowledgement{Reason: new(api.ErrorCodeNotConfirmed)}
	}
	return command, err
}

// AwaitCommand blocks until the device has answered a command or the command has expired.
func (s *Service) AwaitCommand(ctx context.Context, userID uuid.UUID, command api.Command) (api.Acknowledgement, error) {
	signals, unsubscribe := s.listener.Watch(command.ID.String())
	defer unsubscribe()
	expiry := s.clock.NewTimer(s.clock.Until(command.ExpiresAt))
	defer expiry.Stop()
	for {
		current, err := s.GetCommand(ctx, userID, command.ID)
		if err != nil {
			return api.Acknowledgement{}, err
		}
		if current.Result != nil {
			return *current.Result, nil
		}
		select {
		case <-signals:
		case <-expiry.Chan():
		case <-ctx.Done():
			return api.Acknowledgement{}, ctx.Err()
		}
	}
}

// PollCommands returns the unanswered, unexpired commands of a device. If there are none, it waits
// up to timeout, without a database connection.
func (s *Service) PollCommands(ctx context.Context, serial string, timeout time.Duration) ([]api.DeviceCommand, error) {
	signals, unsubscribe := s.listener.Watch(serial)
	defer unsubscribe()
	deadline := time.After(timeout)
	for {
		commands, err := s.listPendingCommands(ctx, serial)
		if err != nil || len(commands) > 0 {
			return commands, err
		}
		select {
		case <-signals:
			continue
		case <-deadline:
		case <-s.pollingStopped:
		case <-ctx.Done():
		}
		return commands, nil
	}
}

// StopPolling makes every PollCommands return without waiting, so that the server can shut down.
func (s *Service) StopPolling() {
	close(s.pollingStopped)
}

func (s *Service) listPendingCommands(ctx context.Context, serial string) ([]api.DeviceCommand, error) {
	rows, err := s.queries.ListPendingCommands(ctx, alarmdb.ListPendingCommandsParams{Serial: serial, Now: s.clock.Now()})
	commands := make([]api.DeviceCommand, len(rows))
	for index, row := range rows {
		command := api.DeviceCommand{ID: *row.CommandID, Type: api.CommandTypeTest, ExpiresAt: *row.CommandExpiresAt}
		if row.Type != api.EventTypeTest {
			command.Type, command.Hazard = api.CommandTypeSilence, new(api.Hazard(row.Type))
			command.DurationSeconds = new(int(rules.GetSilenceDuration(row.Type).Seconds()))
		}
		commands[index] = command
	}
	return commands, err
}
