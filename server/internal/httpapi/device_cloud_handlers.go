package httpapi

import (
	"context"
	"time"

	"larum.app/server/internal/alarm"
	"larum.app/server/internal/devicekey"
	"larum.app/server/internal/httpapi/routes"
	"larum.app/server/internal/ingest"
)

type deviceCloudHandlers struct {
	ingest    *ingest.Service
	alarms    *alarm.Service
	masterKey string
}

func (h deviceCloudHandlers) PostDeviceMessage(
	ctx context.Context, request routes.PostDeviceMessageRequestObject,
) (routes.PostDeviceMessageResponseObject, error) {
	if err := devicekey.Verify(h.masterKey, request.Body.Serial, getDeviceKey(ctx)); err != nil {
		return nil, err
	}
	return routes.PostDeviceMessage204Response{}, h.ingest.StoreMessage(ctx, request.Body)
}

func (h deviceCloudHandlers) PollDeviceCommands(
	ctx context.Context, request routes.PollDeviceCommandsRequestObject,
) (routes.PollDeviceCommandsResponseObject, error) {
	if err := devicekey.Verify(h.masterKey, request.Params.Serial, getDeviceKey(ctx)); err != nil {
		return nil, err
	}
	// Request validation has set the default of timeoutSeconds.
	timeout := time.Duration(*request.Params.TimeoutSeconds) * time.Second
	commands, err := h.alarms.PollCommands(ctx, request.Params.Serial, timeout)
	return routes.PollDeviceCommands200JSONResponse{Items: commands}, err
}
