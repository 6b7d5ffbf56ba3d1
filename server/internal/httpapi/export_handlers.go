package httpapi

import (
	"context"
	"net/http"

	"larum.app/server/internal/device"
	"larum.app/server/internal/export"
	"larum.app/server/internal/httpapi/routes"
)

type exportHandlers struct {
	exports *export.Service
	devices *device.Service
}

func (h exportHandlers) ExportEvents(
	ctx context.Context, request routes.ExportEventsRequestObject,
) (routes.ExportEventsResponseObject, error) {
	stream, err := h.exports.ExportEvents(ctx, getUserID(ctx), request.HomeID)
	return csvResponse{writeBody: stream}, err
}

func (h exportHandlers) ExportReadings(
	ctx context.Context, request routes.ExportReadingsRequestObject,
) (routes.ExportReadingsResponseObject, error) {
	source, err := h.devices.GetDevice(ctx, getUserID(ctx), request.DeviceID)
	if err != nil {
		return nil, err
	}
	return csvResponse{writeBody: h.exports.ExportReadings(ctx, source)}, nil
}

// csvResponse replaces the generated responses, which declare no charset and need an io.Reader.
type csvResponse struct {
	writeBody export.Stream
}

func (r csvResponse) VisitExportEventsResponse(w http.ResponseWriter) error {
	return r.writeResponse(w)
}

func (r csvResponse) VisitExportReadingsResponse(w http.ResponseWriter) error {
	return r.writeResponse(w)
}

func (r csvResponse) writeResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	return r.writeBody(w)
}
