package sample

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/dev/standin"
)

const commandResponseDelay = 2 * time.Second

// seededDevice sends the messages of a sample device while the history is replayed.
type seededDevice struct {
	id     uuid.UUID
	serial string
	sensor sensor
	clock  *standin.Clock
	client apiClient
}

func (d *seededDevice) sendMessage(ctx context.Context, messageType api.DeviceMessageType, payload any) error {
	message := map[string]any{"serial": d.serial, "ts": d.clock.Now(), "type": messageType, "payload": payload}
	return d.client.sendRequest(ctx, http.MethodPost, "/v1/device-cloud/messages", message, nil)
}

func (d *seededDevice) sendReading(ctx context.Context) error {
	measurements := d.sensor.readMeasurements(d.clock.Now())
	if measurements == nil {
		return nil
	}
	return d.sendMessage(ctx, api.DeviceMessageTypeReading, measurements)
}

// executeCommand posts to the command route at path as user, and confirms the command as the device.
func (d *seededDevice) executeCommand(ctx context.Context, user apiClient, path string) error {
	var command api.Command
	if err := user.sendRequest(ctx, http.MethodPost, path, nil, &command); err != nil {
		return err
	}
	d.clock.Advance(commandResponseDelay)
	result := api.CommandResult{CommandID: command.ID.String(), Ok: true}
	return d.sendMessage(ctx, api.DeviceMessageTypeHeartbeat, api.HeartbeatPayload{CommandResult: &result})
}
