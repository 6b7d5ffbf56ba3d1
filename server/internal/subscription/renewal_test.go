package subscription_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/apptest"
	"larum.app/server/internal/subscription"
)

const day = 24 * time.Hour

func TestJobsVerifyOnlyReceiptsNearExpiry(t *testing.T) {
	renewedExpiry := firstExpiry.Add(apptest.SubscriptionPeriod)
	testCases := map[string]struct {
		job         string
		sinceExpiry time.Duration
		expected    time.Time
	}{
		"daily, long before expiry":  {"receipts", -3 * day, firstExpiry},
		"daily, a day before expiry": {"receipts", -day, renewedExpiry},
		"daily, after a late charge": {"receipts", 10 * day, renewedExpiry},
		"hourly, a day before":       {"late-renewals", -day, firstExpiry},
		"hourly, just after expiry":  {"late-renewals", time.Minute, renewedExpiry},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server, user, receipt := startSubscriber(t)
			server.Receipts.SetStatus(receipt, subscription.ReceiptStatus{Active: true, ExpiresAt: renewedExpiry})
			server.Clock.Advance(apptest.SubscriptionPeriod + testCase.sinceExpiry)

			server.RunJob(t, testCase.job)

			assert.Equal(t, &testCase.expected, getSubscription(t, user).ExpiresAt)
		})
	}
}

func TestJobEndsRefundedSubscription(t *testing.T) {
	server, user, receipt := startSubscriber(t)
	server.Receipts.SetStatus(receipt, subscription.ReceiptStatus{Active: false})
	server.Clock.Advance(apptest.SubscriptionPeriod - day)

	server.RunJob(t, "receipts")

	assert.False(t, getSubscription(t, user).Active)
}

func TestJobFailsAndKeepsSubscriptionWhenStoreIsUnreachable(t *testing.T) {
	server, user, _ := startSubscriber(t)
	server.Receipts.IsUnreachable.Store(true)
	server.Clock.Advance(apptest.SubscriptionPeriod - day)

	require.Error(t, server.App.Jobs.RunByName(t.Context(), "receipts"))

	assert.True(t, getSubscription(t, user).Active)
}
