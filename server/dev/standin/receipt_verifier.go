package standin

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"larum.app/server/internal/subscription"
)

var receiptPattern = regexp.MustCompile(`^sandbox\..+\.(\d{1,11})$`)

// FormatReceipt returns a receipt in the format of the sandbox store of the app.
func FormatReceipt(purchaseID string, expiresAt time.Time) string {
	return fmt.Sprintf("sandbox.%s.%d", purchaseID, expiresAt.Unix())
}

// ReceiptVerifier accepts a sandbox receipt until the expiry that the receipt states.
type ReceiptVerifier struct {
	Clock clockwork.Clock
}

// VerifyReceipt implements subscription.ReceiptVerifier.
func (v ReceiptVerifier) VerifyReceipt(_ context.Context, _ uuid.UUID, receipt string) (subscription.ReceiptStatus, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return subscription.ReceiptStatus{}, nil
	}
	seconds, err := strconv.ParseInt(match[1], 10, 64)
	expiresAt := time.Unix(seconds, 0).UTC()
	return subscription.ReceiptStatus{Active: expiresAt.After(v.Clock.Now()), ExpiresAt: expiresAt}, err
}
