package subscription

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"larum.app/server/internal/subscription/subscriptiondb"
)

const (
	// billingRetryPeriod is how long after expiry a store can still collect a failed payment.
	billingRetryPeriod = 60 * 24 * time.Hour
	renewalLeadTime    = 48 * time.Hour
	expiryMargin       = 2 * time.Hour

	maxConcurrentVerifications = 4
)

// VerifyRenewals asks the store again about each receipt that is about to expire or lapsed recently.
func (s *Service) VerifyRenewals(ctx context.Context) error {
	now := s.clock.Now()
	return s.verifyReceiptsExpiringBetween(ctx, now.Add(-billingRetryPeriod), now.Add(renewalLeadTime))
}

// VerifyLateRenewals covers only the hours around expiry. A store can renew that late, and the
// subscriber would otherwise be locked out until the next VerifyRenewals.
func (s *Service) VerifyLateRenewals(ctx context.Context) error {
	now := s.clock.Now()
	return s.verifyReceiptsExpiringBetween(ctx, now.Add(-expiryMargin), now.Add(expiryMargin))
}

// verifyReceiptsExpiringBetween tries every receipt, and returns the first failure.
func (s *Service) verifyReceiptsExpiringBetween(ctx context.Context, from, to time.Time) error {
	rows, err := s.queries.ListReceiptsExpiringBetween(ctx,
		subscriptiondb.ListReceiptsExpiringBetweenParams{FromTime: from, ToTime: to})
	if err != nil {
		return fmt.Errorf("list expiring receipts: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(maxConcurrentVerifications)
	for _, row := range rows {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			return s.applyReceipt(ctx, row.UserID, string(row.Receipt))
		})
	}
	return group.Wait()
}
