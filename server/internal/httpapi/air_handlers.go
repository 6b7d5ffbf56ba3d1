package httpapi

import (
	"context"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/device"
	"larum.app/server/internal/httpapi/routes"
	"larum.app/server/internal/subscription"
)

type airHandlers struct {
	air           *airquality.Service
	devices       *device.Service
	subscriptions *subscription.Service
}

func (airHandlers) GetAirScales(context.Context, routes.GetAirScalesRequestObject) (routes.GetAirScalesResponseObject, error) {
	return routes.GetAirScales200JSONResponse(airquality.GetScales()), nil
}

func (h airHandlers) GetAirSummary(
	ctx context.Context, request routes.GetAirSummaryRequestObject,
) (routes.GetAirSummaryResponseObject, error) {
	monitor, err := h.devices.GetDevice(ctx, getUserID(ctx), request.DeviceID)
	if err != nil {
		return nil, err
	}
	summary, err := h.air.GetSummary(ctx, monitor)
	return routes.GetAirSummary200JSONResponse(summary), err
}

func (h airHandlers) GetDayChart(
	ctx context.Context, request routes.GetDayChartRequestObject,
) (routes.GetDayChartResponseObject, error) {
	monitor, err := h.devices.GetDevice(ctx, getUserID(ctx), request.DeviceID)
	if err != nil {
		return nil, err
	}
	chart, err := h.air.GetDayChart(ctx, monitor)
	return routes.GetDayChart200JSONResponse(chart), err
}

func (h airHandlers) GetWeekChart(
	ctx context.Context, request routes.GetWeekChartRequestObject,
) (routes.GetWeekChartResponseObject, error) {
	monitor, err := h.getDeviceAsSubscriber(ctx, request.DeviceID)
	if err != nil {
		return nil, err
	}
	chart, err := h.air.GetWeekChart(ctx, monitor)
	return routes.GetWeekChart200JSONResponse(chart), err
}

func (h airHandlers) GetAirAnalysis(
	ctx context.Context, request routes.GetAirAnalysisRequestObject,
) (routes.GetAirAnalysisResponseObject, error) {
	monitor, err := h.getDeviceAsSubscriber(ctx, request.DeviceID)
	if err != nil {
		return nil, err
	}
	analysis, err := h.air.GetAnalysis(ctx, monitor)
	return routes.GetAirAnalysis200JSONResponse(analysis), err
}

// getDeviceAsSubscriber checks membership first, so a device of another home is `notFound` for everyone.
func (h airHandlers) getDeviceAsSubscriber(ctx context.Context, deviceID uuid.UUID) (api.Device, error) {
	monitor, err := h.devices.GetDevice(ctx, getUserID(ctx), deviceID)
	if err != nil {
		return api.Device{}, err
	}
	return monitor, h.subscriptions.RequireActive(ctx, getUserID(ctx))
}
