package httpapi

import (
	"context"

	"larum.app/server/internal/alarm"
	"larum.app/server/internal/httpapi/routes"
)

type eventHandlers struct {
	alarms *alarm.Service
}

func (h eventHandlers) ListOpenAlarms(
	ctx context.Context, _ routes.ListOpenAlarmsRequestObject,
) (routes.ListOpenAlarmsResponseObject, error) {
	events, err := h.alarms.ListOpenAlarms(ctx, getUserID(ctx))
	return routes.ListOpenAlarms200JSONResponse(events), err
}

func (h eventHandlers) ListEvents(
	ctx context.Context, request routes.ListEventsRequestObject,
) (routes.ListEventsResponseObject, error) {
	events, err := h.alarms.ListEvents(ctx, getUserID(ctx), request.HomeID, request.Params)
	return routes.ListEvents200JSONResponse(events), err
}

func (h eventHandlers) GetEvent(
	ctx context.Context, request routes.GetEventRequestObject,
) (routes.GetEventResponseObject, error) {
	event, err := h.alarms.GetEvent(ctx, getUserID(ctx), request.EventID)
	return routes.GetEvent200JSONResponse(event), err
}

func (h eventHandlers) GetEventTimeline(
	ctx context.Context, request routes.GetEventTimelineRequestObject,
) (routes.GetEventTimelineResponseObject, error) {
	timeline, err := h.alarms.GetTimeline(ctx, getUserID(ctx), request.EventID)
	return routes.GetEventTimeline200JSONResponse(timeline), err
}

func (h eventHandlers) AcknowledgeEvent(
	ctx context.Context, request routes.AcknowledgeEventRequestObject,
) (routes.AcknowledgeEventResponseObject, error) {
	return routes.AcknowledgeEvent204Response{}, h.alarms.AcknowledgeEvent(ctx, getUserID(ctx), request.EventID)
}

func (h eventHandlers) ResolveEvent(
	ctx context.Context, request routes.ResolveEventRequestObject,
) (routes.ResolveEventResponseObject, error) {
	event, err := h.alarms.ResolveEvent(ctx, getUserID(ctx), request.EventID)
	return routes.ResolveEvent200JSONResponse(event), err
}
