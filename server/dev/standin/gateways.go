package standin

import (
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"

	"larum.app/server/api"
	"larum.app/server/internal/apptest/fake"
	"larum.app/server/internal/postgres"
)

// Gateways holds the push, SMS and SMTP stand-ins, which record in one log.
type Gateways struct {
	Push    *fake.PushGateway
	Sms     *fake.SmsGateway
	SMTPURL string
	Log     *MessageLog
}

// StartGateways serves SMTP until ctx ends. A push is logged under the address that db has for its user.
func StartGateways(ctx context.Context, clock clockwork.Clock, db postgres.DB) (Gateways, error) {
	log := NewMessageLog(clock)

	mailCatcher, err := fake.StartMailCatcher(ctx, clock)
	if err != nil {
		return Gateways{}, err
	}
	mailCatcher.SetInterceptor(func(_ context.Context, email fake.Email) error {
		log.Append(Message{Channel: api.DeliveryChannelEmail, Recipient: email.To, Title: email.Subject, Body: email.Body})
		return nil
	})

	smsGateway := &fake.SmsGateway{Clock: clock}
	smsGateway.SetInterceptor(func(_ context.Context, sms fake.Sms) error {
		log.Append(Message{Channel: api.DeliveryChannelSms, Recipient: sms.To, Body: sms.Body})
		return nil
	})

	pushGateway := &fake.PushGateway{Clock: clock}
	pushGateway.SetInterceptor(func(ctx context.Context, push fake.Push) error {
		message := Message{Channel: api.DeliveryChannelPush, Title: push.Title, Body: push.Body, Push: &push.PushWebhookRequest}
		if err := db.QueryRow(ctx, "SELECT email FROM users WHERE id = $1", push.UserID).Scan(&message.Recipient); err != nil {
			return fmt.Errorf("get e-mail address of user %s: %w", push.UserID, err)
		}
		log.Append(message)
		return nil
	})

	return Gateways{Push: pushGateway, Sms: smsGateway, SMTPURL: mailCatcher.URL, Log: log}, nil
}
