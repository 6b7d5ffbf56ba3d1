package sample

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"larum.app/server/api"
)

const (
	// tickInterval is the time between the sweeps of an incident. It equals the shortest escalation delay.
	tickInterval         = 2 * time.Minute
	deliveryPollInterval = 5 * time.Millisecond
)

var sweepJobNames = []string{"deadlines", "offline"}

// replayHistory runs the incidents, oldest first. The clock skips the time between them.
func (s *seeder) replayHistory(ctx context.Context, home seededHome) error {
	for _, incident := range s.Data.History.Incidents {
		if err := s.replayIncident(ctx, home, incident); err != nil {
			return fmt.Errorf("replay incident %q: %w", incident.Description, err)
		}
	}
	return nil
}

func (s *seeder) replayIncident(ctx context.Context, home seededHome, incident incident) error {
	location, err := time.LoadLocation(s.Data.Homes[s.Data.History.Home].Details.Timezone)
	if err != nil {
		return fmt.Errorf("load time zone: %w", err)
	}
	if err := s.runTick(ctx, home, s.Clock.Until(incident.resolveTime(s.SeededAt.In(location)))); err != nil {
		return err
	}
	for _, step := range incident.Steps {
		for remaining := step.After.Duration; remaining > 0; remaining -= tickInterval {
			if err := s.runTick(ctx, home, min(remaining, tickInterval)); err != nil {
				return err
			}
		}
		if err := s.runStep(ctx, home, step); err != nil {
			return err
		}
	}
	return s.waitForDeliveries(ctx)
}

// runTick advances the clock by elapsed, then does what the devices and the scheduler would do.
func (s *seeder) runTick(ctx context.Context, home seededHome, elapsed time.Duration) error {
	// Advancing the clock would expire the lease of a delivery in progress.
	if err := s.waitForDeliveries(ctx); err != nil {
		return err
	}
	s.Clock.Advance(elapsed)
	for _, device := range home.devices {
		if err := device.sendReading(ctx); err != nil {
			return err
		}
	}
	for _, name := range sweepJobNames {
		if err := s.server.Jobs.RunByName(ctx, name); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) runStep(ctx context.Context, home seededHome, step step) error {
	user, device := s.users[step.User], home.devices[step.Device]
	switch step.Action {
	case "wait":
		return nil
	case "alarm", "clear", "heartbeat":
		return device.sendMessage(ctx, api.DeviceMessageType(step.Action), step.Payload)
	case "arrive", "leave":
		report := api.PresenceReport{AtHome: new(step.Action == "arrive")}
		return user.sendRequest(ctx, http.MethodPut, home.path+"/presence", report, nil)
	case "test":
		return device.executeCommand(ctx, user, "/v1/devices/"+device.id.String()+"/test")
	case "completeCheckup":
		return user.sendRequest(ctx, http.MethodPost, home.path+"/checkups", nil, nil)
	default:
		return respondToAlarm(ctx, user, device, step.Action)
	}
}

func respondToAlarm(ctx context.Context, user apiClient, device *seededDevice, action string) error {
	var alarms api.EventList
	if err := user.sendRequest(ctx, http.MethodGet, "/v1/me/alarms", nil, &alarms); err != nil {
		return err
	}
	if len(alarms.Items) == 0 {
		return fmt.Errorf("action %q requires an open alarm", action)
	}
	eventPath := "/v1/events/" + alarms.Items[0].ID.String()
	switch action {
	case "acknowledge":
		return user.sendRequest(ctx, http.MethodPost, eventPath+"/acknowledgement", nil, nil)
	case "silence":
		return device.executeCommand(ctx, user, eventPath+"/silence")
	case "resolve":
		return user.sendRequest(ctx, http.MethodPost, eventPath+"/resolution", nil, nil)
	default:
		return fmt.Errorf("unknown action %q", action)
	}
}

func (s *seeder) waitForDeliveries(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	for {
		var hasPending bool
		err := s.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM deliveries WHERE status = 'pending')").Scan(&hasPending)
		if err != nil {
			return fmt.Errorf("wait for pending deliveries: %w", err)
		}
		if !hasPending {
			return nil
		}
		time.Sleep(deliveryPollInterval)
	}
}
