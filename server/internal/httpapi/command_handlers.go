package httpapi

import (
	"context"

	"larum.app/server/internal/alarm"
	"larum.app/server/internal/httpapi/routes"
)

type commandHandlers struct {
	alarms *alarm.Service
}

func (h commandHandlers) SilenceEvent(
	ctx context.Context, request routes.SilenceEventRequestObject,
) (routes.SilenceEventResponseObject, error) {
	command, err := h.alarms.SilenceEvent(ctx, getUserID(ctx), request.EventID)
	return routes.SilenceEvent202JSONResponse(command), err
}

func (h commandHandlers) TestDevice(
	ctx context.Context, request routes.TestDeviceRequestObject,
) (routes.TestDeviceResponseObject, error) {
	command, err := h.alarms.TestDevice(ctx, getUserID(ctx), request.DeviceID)
	return routes.TestDevice202JSONResponse(command), err
}

func (h commandHandlers) GetCommand(
	ctx context.Context, request routes.GetCommandRequestObject,
) (routes.GetCommandResponseObject, error) {
	command, err := h.alarms.GetCommand(ctx, getUserID(ctx), request.CommandID)
	return routes.GetCommand200JSONResponse(command), err
}

func (h commandHandlers) ListTestEligibility(
	ctx context.Context, request routes.ListTestEligibilityRequestObject,
) (routes.ListTestEligibilityResponseObject, error) {
	items, err := h.alarms.ListTestEligibility(ctx, getUserID(ctx), request.HomeID)
	return routes.ListTestEligibility200JSONResponse{Items: items}, err
}

func (h commandHandlers) CompleteCheckup(
	ctx context.Context, request routes.CompleteCheckupRequestObject,
) (routes.CompleteCheckupResponseObject, error) {
	return routes.CompleteCheckup204Response{}, h.alarms.CompleteCheckup(ctx, getUserID(ctx), request.HomeID)
}
