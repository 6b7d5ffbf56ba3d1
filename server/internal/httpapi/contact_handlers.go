package httpapi

import (
	"context"

	"larum.app/server/internal/home"
	"larum.app/server/internal/httpapi/routes"
)

type contactHandlers struct {
	homes *home.Service
}

func (h contactHandlers) ListContacts(
	ctx context.Context, request routes.ListContactsRequestObject,
) (routes.ListContactsResponseObject, error) {
	contacts, err := h.homes.ListContacts(ctx, getUserID(ctx), request.HomeID)
	return routes.ListContacts200JSONResponse(contacts), err
}

func (h contactHandlers) CreateContact(
	ctx context.Context, request routes.CreateContactRequestObject,
) (routes.CreateContactResponseObject, error) {
	contact, err := h.homes.CreateContact(ctx, getUserID(ctx), request.HomeID, *request.Body)
	return routes.CreateContact201JSONResponse(contact), err
}

func (h contactHandlers) UpdateContact(
	ctx context.Context, request routes.UpdateContactRequestObject,
) (routes.UpdateContactResponseObject, error) {
	contact, err := h.homes.UpdateContact(ctx, getUserID(ctx), request.HomeID, request.ContactID, *request.Body)
	return routes.UpdateContact200JSONResponse(contact), err
}

func (h contactHandlers) DeleteContact(
	ctx context.Context, request routes.DeleteContactRequestObject,
) (routes.DeleteContactResponseObject, error) {
	err := h.homes.DeleteContact(ctx, getUserID(ctx), request.HomeID, request.ContactID)
	return routes.DeleteContact204Response{}, err
}
