package notification

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"

	"larum.app/server/api"
	"larum.app/server/internal/notification/notificationdb"
)

// errNoRecipient is not a gateway failure: the channel is not configured, the user has no phone
// that shows pushes, or the user has left the home.
var errNoRecipient = fmt.Errorf("%w: no recipient on this channel", ErrUndeliverable)

// errPartlySent marks the failure of a push that has reached another phone of the user.
var errPartlySent = errors.New("push reached only some phones")

type userAddress = notificationdb.ListUserAddressesRow

func (d *Dispatcher) sendDelivery(ctx context.Context, delivery *notificationdb.Delivery) error {
	ctx, cancel := context.WithTimeout(ctx, channelPolicies[delivery.Channel].sendTimeout)
	defer cancel()
	switch {
	case delivery.Channel == api.DeliveryChannelPush && d.gateways.Push != nil:
		return d.sendPushes(ctx, delivery)
	case delivery.Channel == api.DeliveryChannelSms && d.gateways.Sms != nil:
		return d.gateways.Sms.Send(ctx, Sms{To: *delivery.Phone, Body: delivery.Body, IdempotencyKey: delivery.ID.String()})
	case delivery.Channel == api.DeliveryChannelEmail:
		return d.sendEmail(ctx, delivery)
	default:
		return errNoRecipient
	}
}

func (d *Dispatcher) sendEmail(ctx context.Context, delivery *notificationdb.Delivery) error {
	recipient := delivery.Email
	if recipient == nil {
		addresses, err := d.listUserAddresses(ctx, delivery)
		if err != nil {
			return err
		}
		recipient = &addresses[0].Email
	}
	return d.gateways.Mailer.send(ctx, delivery.ID, Email{To: *recipient, Subject: delivery.Title, Body: delivery.Body})
}

// sendPushes sends to all tokens that the delivery has not reached, in parallel, and appends those
// that accept it to delivery.ReachedTokenIds.
func (d *Dispatcher) sendPushes(ctx context.Context, delivery *notificationdb.Delivery) error {
	allAddresses, err := d.listUserAddresses(ctx, delivery)
	if err != nil {
		return err
	}
	addresses := slices.DeleteFunc(slices.Clone(allAddresses), func(address userAddress) bool {
		return address.TokenID == nil || slices.Contains(delivery.ReachedTokenIds, *address.TokenID)
	})

	sendErrors := make([]error, len(addresses))
	var sends sync.WaitGroup
	for index, address := range addresses {
		sends.Go(func() { sendErrors[index] = d.gateways.Push.Send(ctx, *delivery.UserID, newPush(delivery, address)) })
	}
	sends.Wait()

	for index, address := range addresses {
		if sendErrors[index] == nil {
			delivery.ReachedTokenIds = append(delivery.ReachedTokenIds, *address.TokenID)
		} else if errors.Is(sendErrors[index], ErrTokenRejected) {
			sendErrors[index] = d.queries.DeletePushToken(ctx, *address.TokenID)
		}
	}
	isUserReached := slices.ContainsFunc(allAddresses, func(address userAddress) bool {
		return address.TokenID != nil && !address.IsBlocked && slices.Contains(delivery.ReachedTokenIds, *address.TokenID)
	})
	switch err := errors.Join(sendErrors...); {
	case err != nil && isUserReached:
		return errors.Join(errPartlySent, err)
	case err == nil && !isUserReached:
		return errNoRecipient
	default:
		return err
	}
}

func (d *Dispatcher) listUserAddresses(ctx context.Context, delivery *notificationdb.Delivery) ([]userAddress, error) {
	addresses, err := d.queries.ListUserAddresses(ctx,
		notificationdb.ListUserAddressesParams{UserID: *delivery.UserID, EventID: delivery.EventID})
	if err != nil {
		return nil, fmt.Errorf("list addresses of user %s: %w", delivery.UserID, err)
	}
	if len(addresses) == 0 {
		return nil, errNoRecipient
	}
	return addresses, nil
}

func newPush(delivery *notificationdb.Delivery, address userAddress) Push {
	return Push{
		// With the delivery id alone, a gateway would drop the push to a second phone as a duplicate.
		IdempotencyKey: fmt.Sprintf("%s:%s", delivery.ID, address.TokenID),
		PushWebhookRequest: api.PushWebhookRequest{
			Token:    address.Token,
			Platform: api.Platform(address.Platform),
			Title:    delivery.Title,
			Body:     delivery.Body,
			EventID:  delivery.EventID,
			Urgency:  delivery.Urgency,
			Data:     *delivery.PushData,
		},
	}
}
