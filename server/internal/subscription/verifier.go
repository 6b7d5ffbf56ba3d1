package subscription

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"larum.app/server/internal/webhook"
)

// ReceiptStatus is the answer of the store. A forged, refunded or lapsed receipt is not Active.
type ReceiptStatus struct {
	Active    bool
	ExpiresAt time.Time
}

// ReceiptVerifier asks the store about a receipt. An error means that the store gave no answer.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (ReceiptStatus, error)
}

// WebhookVerifier verifies receipts through RECEIPT_WEBHOOK_URL.
type WebhookVerifier struct {
	client *webhook.Client
}

// NewWebhookVerifier returns a verifier that posts with client.
func NewWebhookVerifier(client *webhook.Client) WebhookVerifier {
	return WebhookVerifier{client: client}
}

// VerifyReceipt implements ReceiptVerifier. An incomplete answer is an error, so it ends no subscription.
func (v WebhookVerifier) VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (ReceiptStatus, error) {
	body, err := v.client.Post(ctx, uuid.NewString(), map[string]string{"userId": userID.String(), "receipt": receipt})
	if err != nil {
		return ReceiptStatus{}, err
	}
	var answer struct {
		Active    *bool     `json:"active"`
		ExpiresAt time.Time `json:"expiresAt"`
	}
	if err := json.Unmarshal(body, &answer); err != nil {
		return ReceiptStatus{}, fmt.Errorf("decode receipt status: %w", err)
	}
	if answer.Active == nil || (*answer.Active && answer.ExpiresAt.IsZero()) {
		return ReceiptStatus{}, errors.New("receipt status lacks active or expiresAt")
	}
	return ReceiptStatus{Active: *answer.Active, ExpiresAt: answer.ExpiresAt}, nil
}
