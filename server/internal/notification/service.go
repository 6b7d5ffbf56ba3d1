package notification

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/notification/notificationdb"
)

// deliveryRetention is how long a delivery without an Event is kept.
const deliveryRetention = 7 * 24 * time.Hour

// Service manages the push tokens, preferences and test alerts of users.
type Service struct {
	pool     *pgxpool.Pool
	queries  *notificationdb.Queries
	gateways Gateways
	clock    clockwork.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, gateways Gateways, clock clockwork.Clock) *Service {
	return &Service{pool: pool, queries: notificationdb.New(pool), gateways: gateways, clock: clock}
}

// RegisterPushToken makes token the only token of the session, and takes it from any other session.
func (s *Service) RegisterPushToken(ctx context.Context, userID, sessionID uuid.UUID, token api.PushTokenRequest) error {
	if strings.ContainsFunc(token.Token, unicode.IsControl) {
		return apperror.NewForField(api.ErrorCodeInvalidCharacters, "token", "contains a control character")
	}
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		queries := s.queries.WithTx(tx)
		lockErr := queries.LockSession(ctx, sessionID)
		deleteErr := queries.DeleteConflictingPushTokens(ctx,
			notificationdb.DeleteConflictingPushTokensParams{SessionID: sessionID, Token: token.Token})
		upsertErr := queries.UpsertPushToken(ctx, notificationdb.UpsertPushTokenParams{
			SessionID: sessionID, Token: token.Token, Platform: token.Platform,
			IsBlocked: token.NotificationsBlocked != nil && *token.NotificationsBlocked,
		})
		return cmp.Or(lockErr, deleteErr, upsertErr)
	})
	if err != nil {
		return fmt.Errorf("store push token of session %s: %w", sessionID, err)
	}
	if s.gateways.Push == nil {
		return nil
	}
	return s.gateways.Push.RegisterToken(ctx, userID, token)
}

// GetPreferences returns the optional categories of a user. All are enabled by default.
func (s *Service) GetPreferences(ctx context.Context, userID uuid.UUID) (api.NotificationPreferences, error) {
	row, err := s.queries.GetPreferences(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.NotificationPreferences{AirQuality: true, DeviceHealth: true, Reports: true}, nil
	}
	return api.NotificationPreferences(row), err
}

// UpdatePreferences replaces the optional categories of a user.
func (s *Service) UpdatePreferences(ctx context.Context, userID uuid.UUID, preferences api.NotificationPreferences) error {
	return s.queries.UpsertPreferences(ctx, notificationdb.UpsertPreferencesParams{
		UserID:       userID,
		AirQuality:   preferences.AirQuality,
		DeviceHealth: preferences.DeviceHealth,
		Reports:      preferences.Reports,
	})
}

// GetDeliveryChannels reports which channels can carry an alarm to the session.
func (s *Service) GetDeliveryChannels(ctx context.Context, sessionID uuid.UUID) (api.DeliveryChannels, error) {
	hasPushToken, err := s.queries.HasPushToken(ctx, sessionID)
	return api.DeliveryChannels{
		PushConfigured: s.gateways.Push != nil,
		SmsConfigured:  s.gateways.Sms != nil,
		HasPushToken:   hasPushToken,
	}, err
}

// SendTestAlert queues a push with the urgency and the e-mail fallback of a smoke alarm.
func (s *Service) SendTestAlert(ctx context.Context, userID uuid.UUID) (api.TestAlert, error) {
	message := Message{
		ID:               uuid.New(),
		Channel:          api.DeliveryChannelPush,
		Urgency:          api.UrgencyCritical,
		UserID:           &userID,
		Title:            "Larum test alert",
		Body:             "This is only a test. A real alarm reaches you the same way.",
		PushData:         &api.PushData{Kind: api.PushKindTestAlert},
		HasEmailFallback: true,
		CreatedAt:        s.clock.Now(),
	}
	alert := api.TestAlert{ID: message.ID, Channel: message.Channel, Status: api.DeliveryStatusPending}
	return alert, QueueMessages(ctx, s.pool, message)
}

// GetTestAlert returns the status of a test alert, or of the e-mail that replaced it.
func (s *Service) GetTestAlert(ctx context.Context, userID, alertID uuid.UUID) (api.TestAlert, error) {
	row, err := s.queries.GetTestAlert(ctx, notificationdb.GetTestAlertParams{UserID: &userID, ID: alertID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.TestAlert{}, apperror.NewNotFound("test alert")
	}
	return api.TestAlert{ID: alertID, Channel: row.Channel, Status: row.Status}, err
}

// DeleteOldDeliveries deletes deliveries older than deliveryRetention that no timeline shows.
func (s *Service) DeleteOldDeliveries(ctx context.Context) error {
	return s.queries.DeleteOldDeliveries(ctx, s.clock.Now().Add(-deliveryRetention))
}
