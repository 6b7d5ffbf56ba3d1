// Package notification stores outgoing pushes, text messages and e-mails, and delivers them.
package notification

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"larum.app/server/api"
)

var (
	// ErrUndeliverable marks a failure that a retry cannot fix. Any other error is retried.
	ErrUndeliverable = errors.New("message is undeliverable")
	// ErrTokenRejected marks a push token that is no longer valid. The token is deleted.
	ErrTokenRejected = errors.New("push token is rejected")
)

// Push is a notification for one phone.
type Push struct {
	api.PushWebhookRequest

	// IdempotencyKey is the same for every attempt to send this push to this phone.
	IdempotencyKey string
}

// PushGateway is a push vendor.
type PushGateway interface {
	RegisterToken(ctx context.Context, userID uuid.UUID, token api.PushTokenRequest) error
	// Send is called once for each token of the user.
	Send(ctx context.Context, userID uuid.UUID, push Push) error
}

// Sms is a text message.
type Sms struct {
	To   string `json:"to"`
	Body string `json:"body"`
	// IdempotencyKey is the same for every attempt to send this message.
	IdempotencyKey string `json:"-"`
}

// SmsGateway is a text message vendor.
type SmsGateway interface {
	Send(ctx context.Context, sms Sms) error
}

// Gateways holds the senders. If Push or Sms is nil, alarms of that channel go by e-mail.
type Gateways struct {
	Push   PushGateway
	Sms    SmsGateway
	Mailer *Mailer
}
