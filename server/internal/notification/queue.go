package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"larum.app/server/api"
	"larum.app/server/internal/change"
	"larum.app/server/internal/notification/notificationdb"
	"larum.app/server/internal/postgres"
)

// Message is one outgoing message for one recipient.
type Message = notificationdb.InsertDeliveryParams

// Email is a plain-text e-mail. It is deleted with the user or the home that it names.
type Email struct {
	To      string
	Subject string
	Body    string
	UserID  *uuid.UUID
	HomeID  *uuid.UUID
}

// QueueMessages stores messages in the transaction of db, and wakes the workers when it commits.
func QueueMessages(ctx context.Context, db postgres.DB, messages ...Message) error {
	wakeUps, err := InsertMessages(ctx, db, messages)
	if err != nil {
		return err
	}
	return change.Publish(ctx, db, wakeUps...)
}

// InsertMessages is QueueMessages for a caller that publishes wakeUps with changes of its own. A
// message that a recipient already has for the same Event is skipped.
func InsertMessages(ctx context.Context, db postgres.DB, messages []Message) (wakeUps []change.Change, err error) {
	for _, message := range messages {
		if err := notificationdb.New(db).InsertDelivery(ctx, message); err != nil {
			return nil, fmt.Errorf("insert %s delivery: %w", message.Channel, err)
		}
		key := string(message.Channel)
		if !slices.ContainsFunc(wakeUps, func(wakeUp change.Change) bool { return wakeUp.Key == key }) {
			wakeUps = append(wakeUps, change.Change{Kind: change.KindDeliveryQueued, Key: key})
		}
	}
	return wakeUps, nil
}

// QueueEmail stores email in the transaction of db.
func QueueEmail(ctx context.Context, db postgres.DB, email Email, now time.Time) error {
	return QueueMessages(ctx, db, Message{
		ID:        uuid.New(),
		Channel:   api.DeliveryChannelEmail,
		Urgency:   api.UrgencyNormal,
		UserID:    email.UserID,
		HomeID:    email.HomeID,
		Email:     &email.To,
		Title:     email.Subject,
		Body:      email.Body,
		CreatedAt: now,
	})
}

// QueueReportPush stores a push about a weekly report for each of userIDs who has reports enabled.
func QueueReportPush(
	ctx context.Context, db postgres.DB, homeID uuid.UUID, weekStart time.Time, userIDs []uuid.UUID, now time.Time,
) error {
	recipients, err := notificationdb.New(db).ListReportRecipients(ctx,
		notificationdb.ListReportRecipientsParams{HomeID: homeID, UserIds: userIDs})
	if err != nil {
		return fmt.Errorf("list report recipients of home %s: %w", homeID, err)
	}
	messages := make([]Message, len(recipients))
	for index, recipient := range recipients {
		messages[index] = Message{
			ID:        uuid.New(),
			Channel:   api.DeliveryChannelPush,
			Urgency:   api.UrgencyNormal,
			UserID:    recipient.UserID,
			HomeID:    &homeID,
			Title:     "Your weekly air report is ready",
			Body:      fmt.Sprintf("See how the air at %s was last week.", recipient.HomeName),
			PushData:  &api.PushData{Kind: api.PushKindReport, HomeID: &homeID, WeekStart: &types.Date{Time: weekStart}},
			CreatedAt: now,
		}
	}
	return QueueMessages(ctx, db, messages...)
}
