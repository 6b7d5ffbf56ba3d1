package httpapi

import (
	"context"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/httpapi/routes"
)

type healthHandlers struct {
	checkReadiness func(ctx context.Context) error
}

func (healthHandlers) GetHealth(context.Context, routes.GetHealthRequestObject) (routes.GetHealthResponseObject, error) {
	return routes.GetHealth200JSONResponse{Ok: true}, nil
}

func (h healthHandlers) GetReadiness(
	ctx context.Context, _ routes.GetReadinessRequestObject,
) (routes.GetReadinessResponseObject, error) {
	if err := h.checkReadiness(ctx); err != nil {
		return nil, apperror.New(api.ErrorCodeUnavailable, "the database or the change listener is not connected")
	}
	return routes.GetReadiness200JSONResponse{Ok: true}, nil
}
