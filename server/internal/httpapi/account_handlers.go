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

func (h accountHandlers) SignOut(
	ctx context.Context, _ routes.SignOutRequestObject,
) (routes.SignOutResponseObject, error) {
	err := h.accounts.SignOut(ctx, getCaller(ctx))
	return routes.SignOut204Response{}, err
}

func (h accountHandlers) RenewSession(
	ctx context.Context, _ routes.RenewSessionRequestObject,
) (routes.RenewSessionResponseObject, error) {
	session, err := h.accounts.RenewSession(ctx, getCaller(ctx))
	return routes.RenewSession200JSONResponse(session), err
}

func (h accountHandlers) RequestPasswordReset(
	ctx context.Context, request routes.RequestPasswordResetRequestObject,
) (routes.RequestPasswordResetResponseObject, error) {
	err := h.accounts.RequestPasswordReset(ctx, request.Body.Email)
	return routes.RequestPasswordReset202Response{}, err
}

func (h accountHandlers) ConfirmPasswordReset(
	ctx context.Context, request routes.ConfirmPasswordResetRequestObject,
) (routes.ConfirmPasswordResetResponseObject, error) {
	session, err := h.accounts.ConfirmPasswordReset(ctx, *request.Body)
	return routes.ConfirmPasswordReset200JSONResponse(session), err
}

func (h accountHandlers) GetUser(
	ctx context.Context, _ routes.GetUserRequestObject,
) (routes.GetUserResponseObject, error) {
	user, err := h.accounts.GetUser(ctx, getUserID(ctx))
	return routes.GetUser200JSONResponse(user), err
}

func (h accountHandlers) UpdateUser(
	ctx context.Context, request routes.UpdateUserRequestObject,
) (routes.UpdateUserResponseObject, error) {
	user, err := h.accounts.UpdateUser(ctx, getUserID(ctx), *request.Body)
	return routes.UpdateUser200JSONResponse(user), err
}

func (h accountHandlers) DeleteUser(
	ctx context.Context, request routes.DeleteUserRequestObject,
) (routes.DeleteUserResponseObject, error) {
	err := h.accounts.DeleteUser(ctx, getUserID(ctx), request.Body.Password)
	return routes.DeleteUser204Response{}, err
}

func (h accountHandlers) ChangePassword(
	ctx context.Context, request routes.ChangePasswordRequestObject,
) (routes.ChangePasswordResponseObject, error) {
	err := h.accounts.ChangePassword(ctx, getCaller(ctx), *request.Body)
	return routes.ChangePassword204Response{}, err
}
