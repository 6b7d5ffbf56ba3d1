package subscription_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/subscription"
	"larum.app/server/internal/webhook"
)

func verifyWithAnswer(t *testing.T, answer string) (subscription.ReceiptStatus, error) {
	t.Helper()
	userID := uuid.New()
	gateway := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var actual map[string]string
		assert.NoError(t, json.NewDecoder(r.Body).Decode(&actual))
		assert.Equal(t, map[string]string{"userId": userID.String(), "receipt": "receipt-1"}, actual)
		_, _ = io.WriteString(w, answer)
	}))
	defer gateway.Close()
	verifier := subscription.NewWebhookVerifier(webhook.NewClient(gateway.URL, "secret"))
	return verifier.VerifyReceipt(t.Context(), userID, "receipt-1")
}

func TestWebhookVerifierReturnsAnswerOfStore(t *testing.T) {
	for answer, expected := range map[string]subscription.ReceiptStatus{
		`{"active":true,"expiresAt":"2030-01-02T00:00:00Z"}`: {Active: true, ExpiresAt: time.Date(2030, 1, 2, 0, 0, 0, 0, time.UTC)},
		`{"active":false,"expiresAt":null}`:                  {},
	} {
		actual, err := verifyWithAnswer(t, answer)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestWebhookVerifierFailsOnIncompleteAnswer(t *testing.T) {
	for _, answer := range []string{`{}`, `{"active":true}`, `<html>`} {
		_, err := verifyWithAnswer(t, answer)

		assert.Error(t, err, answer)
	}
}
