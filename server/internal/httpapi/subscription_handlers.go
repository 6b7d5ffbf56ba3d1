package httpapi

import (
	"context"

	"larum.app/server/internal/httpapi/routes"
	"larum.app/server/internal/subscription"
)

type subscriptionHandlers struct {
	subscriptions *subscription.Service
}

func (h subscriptionHandlers) GetSubscription(
	ctx context.Context, _ routes.GetSubscriptionRequestObject,
) (routes.GetSubscriptionResponseObject, error) {
	current, err := h.subscriptions.GetSubscription(ctx, getUserID(ctx))
	return routes.GetSubscription200JSONResponse(current), err
}

func (h subscriptionHandlers) SubmitReceipt(
	ctx context.Context, request routes.SubmitReceiptRequestObject,
) (routes.SubmitReceiptResponseObject, error) {
	updated, err := h.subscriptions.SubmitReceipt(ctx, getUserID(ctx), request.Body.Receipt)
	return routes.SubmitReceipt200JSONResponse(updated), err
}
