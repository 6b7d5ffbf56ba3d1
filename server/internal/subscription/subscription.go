// Package subscription turns verified store receipts into access to the premium features.
package subscription

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"larum.app/server/api"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/postgres"
	"larum.app/server/internal/secretcode"
	"larum.app/server/internal/subscription/subscriptiondb"
)

const shopDiscountPct = 10

var errStoreUnavailable = apperror.New(api.ErrorCodeStoreUnavailable, "the receipt could not be verified")

// Service implements the subscription operations.
type Service struct {
	queries  *subscriptiondb.Queries
	verifier ReceiptVerifier
	clock    clockwork.Clock
	logger   *slog.Logger
}

// NewService returns a service. With a nil verifier it refuses every receipt.
func NewService(pool *pgxpool.Pool, verifier ReceiptVerifier, clock clockwork.Clock, logger *slog.Logger) *Service {
	return &Service{queries: subscriptiondb.New(pool), verifier: verifier, clock: clock, logger: logger}
}

// GetSubscription returns the subscription of a user, which is inactive if the user never subscribed.
func (s *Service) GetSubscription(ctx context.Context, userID uuid.UUID) (api.Subscription, error) {
	subscription := api.Subscription{UserID: userID, DiscountPct: shopDiscountPct}
	row, err := s.queries.GetSubscription(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return subscription, nil
	}
	if err != nil {
		return api.Subscription{}, fmt.Errorf("get subscription of user %s: %w", userID, err)
	}
	subscription.ExpiresAt = &row.ExpiresAt
	subscription.Active = row.ExpiresAt.After(s.clock.Now())
	if subscription.Active {
		subscription.DiscountCode = &row.DiscountCode
	}
	return subscription, nil
}

// RequireActive refuses a user without an active subscription with `subscriptionRequired`.
func (s *Service) RequireActive(ctx context.Context, userID uuid.UUID) error {
	subscription, err := s.GetSubscription(ctx, userID)
	if err != nil {
		return err
	}
	if !subscription.Active {
		return apperror.New(api.ErrorCodeSubscriptionRequired, "the operation requires an active subscription")
	}
	return nil
}

// ListSubscribedMembers returns the members of a home who have an active subscription.
func (s *Service) ListSubscribedMembers(ctx context.Context, homeID uuid.UUID) ([]uuid.UUID, error) {
	return s.queries.ListSubscribedMembers(ctx,
		subscriptiondb.ListSubscribedMembersParams{HomeID: homeID, Now: s.clock.Now()})
}

// SubmitReceipt verifies receipt with the store and binds it to the user.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, receipt string) (api.Subscription, error) {
	if err := s.applyReceipt(ctx, userID, strings.TrimSpace(receipt)); err != nil {
		return api.Subscription{}, err
	}
	return s.GetSubscription(ctx, userID)
}

func (s *Service) applyReceipt(ctx context.Context, userID uuid.UUID, receipt string) error {
	if s.verifier == nil {
		return errStoreUnavailable
	}
	status, err := s.verifier.VerifyReceipt(ctx, userID, receipt)
	if err != nil {
		s.logger.WarnContext(ctx, "receipt verification failed", "user_id", userID, "error", err)
		return errStoreUnavailable
	}
	if !status.Active || !status.ExpiresAt.After(s.clock.Now()) {
		return s.endSubscription(ctx, userID, receipt)
	}
	err = s.queries.StoreReceipt(ctx, subscriptiondb.StoreReceiptParams{
		UserID: userID, Receipt: []byte(receipt), ExpiresAt: status.ExpiresAt, DiscountCode: secretcode.Generate(),
	})
	if postgres.IsUniqueViolation(err) {
		return apperror.NewForField(api.ErrorCodeReceiptInUse, "receipt", "belongs to another account")
	}
	return err
}

// endSubscription ends the subscription that rests on an inactive receipt. Any other subscription of
// the user is kept, and the receipt is refused.
func (s *Service) endSubscription(ctx context.Context, userID uuid.UUID, receipt string) error {
	rowCount, err := s.queries.EndSubscription(ctx,
		subscriptiondb.EndSubscriptionParams{UserID: userID, Receipt: []byte(receipt), Now: s.clock.Now()})
	if err != nil {
		return fmt.Errorf("end subscription of user %s: %w", userID, err)
	}
	if rowCount == 0 {
		return apperror.NewForField(api.ErrorCodeReceiptInvalid, "receipt", "is not active")
	}
	return nil
}
