package notification

import (
	"context"
	"errors"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/webhook"
)

// PushWebhook is a PushGateway that posts each push to a signed webhook.
type PushWebhook struct {
	client *webhook.Client
}

// NewPushWebhook returns a PushWebhook.
func NewPushWebhook(client *webhook.Client) *PushWebhook {
	return &PushWebhook{client: client}
}

// RegisterToken makes no request: every push carries its token, so the receiver keeps no state.
func (w *PushWebhook) RegisterToken(context.Context, uuid.UUID, api.PushTokenRequest) error {
	return nil
}

// Send posts push. Status 410 rejects its token.
func (w *PushWebhook) Send(ctx context.Context, _ uuid.UUID, push Push) error {
	_, err := w.client.Post(ctx, push.IdempotencyKey, push.PushWebhookRequest)
	if hasStatus(err, http.StatusGone) {
		return ErrTokenRejected
	}
	return err
}

// SmsWebhook is an SmsGateway that posts each text message to a signed webhook.
type SmsWebhook struct {
	client *webhook.Client
}

// NewSmsWebhook returns an SmsWebhook.
func NewSmsWebhook(client *webhook.Client) *SmsWebhook {
	return &SmsWebhook{client: client}
}

// Send posts sms. Statuses 400, 410 and 422 are permanent failures.
func (w *SmsWebhook) Send(ctx context.Context, sms Sms) error {
	_, err := w.client.Post(ctx, sms.IdempotencyKey, sms)
	if hasStatus(err, http.StatusBadRequest, http.StatusGone, http.StatusUnprocessableEntity) {
		return errors.Join(ErrUndeliverable, err)
	}
	return err
}

func hasStatus(err error, statusCodes ...int) bool {
	statusError, ok := errors.AsType[*webhook.StatusError](err)
	return ok && slices.Contains(statusCodes, statusError.StatusCode)
}
