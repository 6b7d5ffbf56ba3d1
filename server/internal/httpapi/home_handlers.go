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

func (h homeHandlers) ListContacts(
	ctx context.Context, request routes.ListContactsRequestObject,
) (routes.ListContactsResponseObject, error) {
	contacts, err := h.homes.ListContacts(ctx, getUserID(ctx), request.HomeID)
	return routes.ListContacts200JSONResponse(contacts), err
}

func (h homeHandlers) CreateContact(
	ctx context.Context, request routes.CreateContactRequestObject,
) (routes.CreateContactResponseObject, error) {
	contact, err := h.homes.CreateContact(ctx, getUserID(ctx), request.HomeID, *request.Body)
	return routes.CreateContact201JSONResponse(contact), err
}

func (h homeHandlers) UpdateContact(
	ctx context.Context, request routes.UpdateContactRequestObject,
) (routes.UpdateContactResponseObject, error) {
	contact, err := h.homes.UpdateContact(ctx, getUserID(ctx), request.HomeID, request.ContactID, *request.Body)
	return routes.UpdateContact200JSONResponse(contact), err
}

func (h homeHandlers) DeleteContact(
	ctx context.Context, request routes.DeleteContactRequestObject,
) (routes.DeleteContactResponseObject, error) {
	err := h.homes.DeleteContact(ctx, getUserID(ctx), request.HomeID, request.ContactID)
	return routes.DeleteContact204Response{}, err
}
