package httpapi

import (
	"context"

	"larum.app/server/internal/account"
	"larum.app/server/internal/httpapi/routes"
)

type accountHandlers struct {
	accounts *account.Service
}

func (h accountHandlers) SignUp(
	ctx context.Context, request routes.SignUpRequestObject,
) (routes.SignUpResponseObject, error) {
	session, err := h.accounts.SignUp(ctx, *request.Body)
	return routes.SignUp201JSONResponse(session), err
}

func (h accountHandlers) SignIn(
	ctx context.Context, request routes.SignInRequestObject,
) (routes.SignInResponseObject, error) {
	session, err := h.accounts.SignIn(ctx, *request.Body)
	return routes.SignIn200JSONResponse(session), err
}

func (h accountHandlers) RenewSession(
	ctx context.Context, _ routes.RenewSessionRequestObject,
) (routes.RenewSessionResponseObject, error) {
	session, err := h.accounts.RenewSession(ctx, getCaller(ctx))
	return routes.RenewSession200JSONResponse(session), err
}

func (h accountHandlers) GetUser(
	ctx context.Context, _ routes.GetUserRequestObject,
) (routes.GetUserResponseObject, error) {
	user, err := h.accounts.GetUser(ctx, getUserID(ctx))
	return routes.GetUser200JSONResponse(user), err
}
