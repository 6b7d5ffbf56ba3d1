package httpapi

import (
	"context"

	"larum.app/server/internal/alarm"
	"larum.app/server/internal/device"
	"larum.app/server/internal/httpapi/routes"
)

type deviceHandlers struct {
	devices *device.Service
	alarms  *alarm.Service
}

func (h deviceHandlers) GetHomeStatus(
	ctx context.Context, request routes.GetHomeStatusRequestObject,
) (routes.GetHomeStatusResponseObject, error) {
	status, err := h.devices.GetHomeStatus(ctx, getUserID(ctx), request.HomeID)
	return routes.GetHomeStatus200JSONResponse(status), err
}

func (h deviceHandlers) CheckSerial(
	ctx context.Context, request routes.CheckSerialRequestObject,
) (routes.CheckSerialResponseObject, error) {
	identity, err := h.devices.CheckSerial(ctx, getUserID(ctx), request.HomeID, *request.Body)
	return routes.CheckSerial200JSONResponse(identity), err
}

func (h deviceHandlers) ListDevices(
	ctx context.Context, request routes.ListDevicesRequestObject,
) (routes.ListDevicesResponseObject, error) {
	devices, err := h.devices.ListDevices(ctx, getUserID(ctx), request.HomeID)
	return routes.ListDevices200JSONResponse{Items: devices}, err
}

func (h deviceHandlers) RegisterDevice(
	ctx context.Context, request routes.RegisterDeviceRequestObject,
) (routes.RegisterDeviceResponseObject, error) {
	registration, err := h.devices.RegisterDevice(ctx, getUserID(ctx), request.HomeID, *request.Body)
	return routes.RegisterDevice201JSONResponse(registration), err
}

func (h deviceHandlers) GetDevice(
	ctx context.Context, request routes.GetDeviceRequestObject,
) (routes.GetDeviceResponseObject, error) {
	found, err := h.devices.GetDevice(ctx, getUserID(ctx), request.DeviceID)
	return routes.GetDevice200JSONResponse(found), err
}

func (h deviceHandlers) UpdateDevice(
	ctx context.Context, request routes.UpdateDeviceRequestObject,
) (routes.UpdateDeviceResponseObject, error) {
	renamed, err := h.alarms.RenameDevice(ctx, getUserID(ctx), request.DeviceID, *request.Body)
	return routes.UpdateDevice200JSONResponse(renamed), err
}

func (h deviceHandlers) RemoveDevice(
	ctx context.Context, request routes.RemoveDeviceRequestObject,
) (routes.RemoveDeviceResponseObject, error) {
	return routes.RemoveDevice204Response{}, h.alarms.RemoveDevice(ctx, getUserID(ctx), request.DeviceID)
}
