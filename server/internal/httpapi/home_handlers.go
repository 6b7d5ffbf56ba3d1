package httpapi

import (
	"context"

	"larum.app/server/internal/home"
	"larum.app/server/internal/httpapi/routes"
)

type homeHandlers struct {
	homes *home.Service
}

func (h homeHandlers) ListHomes(
	ctx context.Context, _ routes.ListHomesRequestObject,
) (routes.ListHomesResponseObject, error) {
	homes, err := h.homes.ListHomes(ctx, getUserID(ctx))
	return routes.ListHomes200JSONResponse{Items: homes}, err
}

func (h homeHandlers) CreateHome(
	ctx context.Context, request routes.CreateHomeRequestObject,
) (routes.CreateHomeResponseObject, error) {
	created, err := h.homes.CreateHome(ctx, getUserID(ctx), *request.Body)
	return routes.CreateHome201JSONResponse(created), err
}

func (h homeHandlers) GetHome(
	ctx context.Context, request routes.GetHomeRequestObject,
) (routes.GetHomeResponseObject, error) {
	found, err := h.homes.GetHome(ctx, getUserID(ctx), request.HomeID)
	return routes.GetHome200JSONResponse(found), err
}

func (h homeHandlers) UpdateHome(
	ctx context.Context, request routes.UpdateHomeRequestObject,
) (routes.UpdateHomeResponseObject, error) {
	updated, err := h.homes.UpdateHome(ctx, getUserID(ctx), request.HomeID, *request.Body)
	return routes.UpdateHome200JSONResponse(updated), err
}

func (h homeHandlers) DeleteHome(
	ctx context.Context, request routes.DeleteHomeRequestObject,
) (routes.DeleteHomeResponseObject, error) {
	err := h.homes.DeleteHome(ctx, getUserID(ctx), request.HomeID)
	return routes.DeleteHome204Response{}, err
}

func (h homeHandlers) GetPresence(
	ctx context.Context, request routes.GetPresenceRequestObject,
) (routes.GetPresenceResponseObject, error) {
	presence, err := h.homes.GetPresence(ctx, getUserID(ctx), request.HomeID)
	return routes.GetPresence200JSONResponse(presence), err
}

func (h homeHandlers) ReportPresence(
	ctx context.Context, request routes.ReportPresenceRequestObject,
) (routes.ReportPresenceResponseObject, error) {
	presence, err := h.homes.ReportPresence(ctx, getCaller(ctx), request.HomeID, *request.Body)
	return routes.ReportPresence200JSONResponse(presence), err
}
