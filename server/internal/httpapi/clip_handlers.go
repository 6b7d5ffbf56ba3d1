package httpapi

import (
	"context"

	"larum.app/server/internal/clip"
	"larum.app/server/internal/httpapi/routes"
)

type clipHandlers struct {
	clips *clip.Service
}

func (h clipHandlers) GetClip(
	ctx context.Context, request routes.GetClipRequestObject,
) (routes.GetClipResponseObject, error) {
	link, err := h.clips.GetClip(ctx, getUserID(ctx), request.EventID)
	return routes.GetClip200JSONResponse(link), err
}
