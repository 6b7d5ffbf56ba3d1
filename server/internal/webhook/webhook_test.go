package webhook_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/webhook"
)

func postTo(t *testing.T, handler http.HandlerFunc) ([]byte, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	return webhook.NewClient(server.URL, "secret").Post(t.Context(), "key-1", map[string]string{"to": "+14155550100"})
}

func TestSignatureCoversIdempotencyKeyAndBody(t *testing.T) {
	// printf 'key-1.{"to":"+14155550100"}' | openssl dgst -sha256 -hmac secret
	const expectedSignature = "859b7b8c582ed5503f5c29d66318bd8a61322574280638f99a98b037ef19180a"

	responseBody, err := postTo(t, func(w http.ResponseWriter, r *http.Request) {
		assert.Equal(t, "key-1", r.Header.Get("Idempotency-Key"))
		assert.Equal(t, expectedSignature, r.Header.Get("Larum-Signature"))
		_, _ = io.Copy(w, r.Body)
	})

	require.NoError(t, err)
	assert.JSONEq(t, `{"to":"+14155550100"}`, string(responseBody))
}

func TestStatusOutside2xxIsStatusError(t *testing.T) {
	for _, statusCode := range []int{http.StatusFound, http.StatusGone, http.StatusBadGateway} {
		_, err := postTo(t, func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Location", "/sign-in")
			w.WriteHeader(statusCode)
		})

		assert.Equal(t, &webhook.StatusError{StatusCode: statusCode}, err)
	}
}

func TestConnectionErrorOmitsURL(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	defer server.Close()

	_, err := webhook.NewClient(server.URL+"/?apiKey=credential", "secret").Post(t.Context(), "key-1", nil)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "credential")
}
