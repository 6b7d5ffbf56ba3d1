package apptest

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/subscription"
)

// SubscriptionPeriod is how long a subscription from Subscribe lasts.
const SubscriptionPeriod = 30 * 24 * time.Hour

// ReceiptVerifier knows only the receipts that the test sets.
type ReceiptVerifier struct {
	IsUnreachable atomic.Bool
	statuses      sync.Map
}

// SetStatus sets the answer for receipt.
func (v *ReceiptVerifier) SetStatus(receipt string, status subscription.ReceiptStatus) {
	v.statuses.Store(receipt, status)
}

// VerifyReceipt implements subscription.ReceiptVerifier.
func (v *ReceiptVerifier) VerifyReceipt(_ context.Context, _ uuid.UUID, receipt string) (subscription.ReceiptStatus, error) {
	if v.IsUnreachable.Load() {
		return subscription.ReceiptStatus{}, errors.New("store is unreachable")
	}
	stored, _ := v.statuses.Load(receipt)
	status, _ := stored.(subscription.ReceiptStatus)
	return status, nil
}

// IssueReceipt returns a new receipt that the store reports as active.
func (s *Server) IssueReceipt() string {
	receipt := uuid.NewString()
	s.Receipts.SetStatus(receipt, subscription.ReceiptStatus{Active: true, ExpiresAt: s.Clock.Now().Add(SubscriptionPeriod)})
	return receipt
}

// Subscribe gives user a subscription, and returns its receipt.
func (s *Server) Subscribe(tb testing.TB, user *User) string {
	tb.Helper()
	receipt := s.IssueReceipt()
	user.Put(tb, "/v1/me/subscription", api.ReceiptRequest{Receipt: receipt}).RequireSuccess(tb)
	return receipt
}
