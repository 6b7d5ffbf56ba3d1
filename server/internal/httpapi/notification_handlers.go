package httpapi

import (
	"context"

	"larum.app/server/internal/alarm"
	"larum.app/server/internal/httpapi/routes"
	"larum.app/server/internal/notification"
)

type notificationHandlers struct {
	notifications *notification.Service
	alarms        *alarm.Service
}

func (h notificationHandlers) RegisterPushToken(
	ctx context.Context, request routes.RegisterPushTokenRequestObject,
) (routes.RegisterPushTokenResponseObject, error) {
	err := h.notifications.RegisterPushToken(ctx, getUserID(ctx), getCaller(ctx).SessionID, *request.Body)
	return routes.RegisterPushToken204Response{}, err
}

func (h notificationHandlers) GetNotificationPreferences(
	ctx context.Context, _ routes.GetNotificationPreferencesRequestObject,
) (routes.GetNotificationPreferencesResponseObject, error) {
	preferences, err := h.notifications.GetPreferences(ctx, getUserID(ctx))
	return routes.GetNotificationPreferences200JSONResponse(preferences), err
}

func (h notificationHandlers) UpdateNotificationPreferences(
	ctx context.Context, request routes.UpdateNotificationPreferencesRequestObject,
) (routes.UpdateNotificationPreferencesResponseObject, error) {
	err := h.notifications.UpdatePreferences(ctx, getUserID(ctx), *request.Body)
	return routes.UpdateNotificationPreferences200JSONResponse(*request.Body), err
}

func (h notificationHandlers) GetDeliveryChannels(
	ctx context.Context, _ routes.GetDeliveryChannelsRequestObject,
) (routes.GetDeliveryChannelsResponseObject, error) {
	channels, err := h.notifications.GetDeliveryChannels(ctx, getCaller(ctx).SessionID)
	return routes.GetDeliveryChannels200JSONResponse(channels), err
}

func (h notificationHandlers) SendTestAlert(
	ctx context.Context, _ routes.SendTestAlertRequestObject,
) (routes.SendTestAlertResponseObject, error) {
	alert, err := h.notifications.SendTestAlert(ctx, getUserID(ctx))
	return routes.SendTestAlert202JSONResponse(alert), err
}

func (h notificationHandlers) GetTestAlert(
	ctx context.Context, request routes.GetTestAlertRequestObject,
) (routes.GetTestAlertResponseObject, error) {
	alert, err := h.notifications.GetTestAlert(ctx, getUserID(ctx), request.TestAlertID)
	return routes.GetTestAlert200JSONResponse(alert), err
}

func (h notificationHandlers) PreviewContactMessage(
	ctx context.Context, request routes.PreviewContactMessageRequestObject,
) (routes.PreviewContactMessageResponseObject, error) {
	message, err := h.alarms.PreviewContactMessage(ctx, getUserID(ctx), request.HomeID, request.Params.Hazard)
	return routes.PreviewContactMessage200JSONResponse(message), err
}
