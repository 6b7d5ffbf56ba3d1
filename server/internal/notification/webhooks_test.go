package notification_test

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/notification"
	"larum.app/server/internal/webhook"
)

// startWebhook returns a client of a webhook that answers statusCode, and the bodies that it receives.
func startWebhook(t *testing.T, statusCode int) (*webhook.Client, <-chan string) {
	t.Helper()
	bodies := make(chan string, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		bodies <- string(body)
		writer.WriteHeader(statusCode)
	}))
	t.Cleanup(server.Close)
	return webhook.NewClient(server.URL, "secret"), bodies
}

func TestPushWebhookPostsDocumentedBody(t *testing.T) {
	client, bodies := startWebhook(t, http.StatusOK)

	err := notification.NewPushWebhook(client).Send(t.Context(), uuid.New(), notification.Push{PushWebhookRequest: api.PushWebhookRequest{
		Token: "t", Platform: api.PlatformIos, Title: "a", Body: "b", Urgency: api.UrgencyHigh, Data: api.PushData{Kind: api.PushKindAlarm},
	}})

	require.NoError(t, err)
	assert.JSONEq(t, `{"token":"t","platform":"ios","title":"a","body":"b","urgency":"high","data":{"kind":"alarm"}}`, <-bodies)
}

func TestOnlyStatusGoneRejectsToken(t *testing.T) {
	for statusCode, expected := range map[int]bool{http.StatusGone: true, http.StatusNotFound: false, http.StatusBadGateway: false} {
		client, _ := startWebhook(t, statusCode)

		err := notification.NewPushWebhook(client).Send(t.Context(), uuid.New(), notification.Push{})

		require.Error(t, err)
		assert.Equal(t, expected, errors.Is(err, notification.ErrTokenRejected), statusCode)
	}
}

func TestSmsWebhookClassifiesFailures(t *testing.T) {
	for statusCode, expected := range map[int]bool{
		http.StatusBadRequest: true, http.StatusTooManyRequests: false, http.StatusBadGateway: false,
	} {
		client, bodies := startWebhook(t, statusCode)

		err := notification.NewSmsWebhook(client).Send(t.Context(), notification.Sms{To: "+12025550142", Body: "b", IdempotencyKey: "k"})

		require.Error(t, err)
		assert.Equal(t, expected, errors.Is(err, notification.ErrUndeliverable), statusCode)
		assert.JSONEq(t, `{"to":"+12025550142","body":"b"}`, <-bodies)
	}
}
