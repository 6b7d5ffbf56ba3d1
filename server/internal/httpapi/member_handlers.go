package httpapi

import (
	"context"

	"larum.app/server/internal/home"
	"larum.app/server/internal/httpapi/routes"
)

type memberHandlers struct {
	homes *home.Service
}

func (h memberHandlers) ListMembers(
	ctx context.Context, request routes.ListMembersRequestObject,
) (routes.ListMembersResponseObject, error) {
	members, err := h.homes.ListMembers(ctx, getUserID(ctx), request.HomeID)
	return routes.ListMembers200JSONResponse{Items: members}, err
}

func (h memberHandlers) InviteMember(
	ctx context.Context, request routes.InviteMemberRequestObject,
) (routes.InviteMemberResponseObject, error) {
	invitation, err := h.homes.InviteMember(ctx, getUserID(ctx), request.HomeID, request.Body.Email)
	return routes.InviteMember201JSONResponse(invitation), err
}

func (h memberHandlers) ResendInvitation(
	ctx context.Context, request routes.ResendInvitationRequestObject,
) (routes.ResendInvitationResponseObject, error) {
	invitation, err := h.homes.ResendInvitation(ctx, getUserID(ctx), request.HomeID, request.MembershipID)
	return routes.ResendInvitation200JSONResponse(invitation), err
}

func (h memberHandlers) AcceptInvitation(
	ctx context.Context, request routes.AcceptInvitationRequestObject,
) (routes.AcceptInvitationResponseObject, error) {
	joined, err := h.homes.AcceptInvitation(ctx, getUserID(ctx), request.Body.Code)
	return routes.AcceptInvitation200JSONResponse(joined), err
}

func (h memberHandlers) RemoveMember(
	ctx context.Context, request routes.RemoveMemberRequestObject,
) (routes.RemoveMemberResponseObject, error) {
	err := h.homes.RemoveMember(ctx, getUserID(ctx), request.HomeID, request.MembershipID)
	return routes.RemoveMember204Response{}, err
}
