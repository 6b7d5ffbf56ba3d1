// Package webhook posts signed JSON requests to the push, SMS and receipt gateways.
package webhook

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"
)

// SignatureHeader holds the result of Sign.
const SignatureHeader = "Larum-Signature"

const (
	requestTimeout        = 8 * time.Second
	idleConnectionTimeout = 90 * time.Second
	maxIdleConnections    = 64
	maxResponseBytes      = 64 << 10
)

// StatusError reports a response status outside 2xx.
type StatusError struct {
	StatusCode int
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("webhook answered status %d", e.StatusCode)
}

// Client posts to one webhook URL.
type Client struct {
	url        string
	secret     string
	httpClient *http.Client
}

// NewClient returns a client that signs its requests with secret.
func NewClient(url, secret string) *Client {
	return &Client{url: url, secret: secret, httpClient: &http.Client{
		Timeout: requestTimeout,
		// A followed redirect turns the POST into a GET, whose 200 would count as delivered.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		Transport: &http.Transport{
			Proxy:               http.ProxyFromEnvironment,
			MaxIdleConnsPerHost: maxIdleConnections,
			IdleConnTimeout:     idleConnectionTimeout,
		},
	}}
}

// Post sends payload as JSON and returns the response body. A status outside 2xx is a *StatusError.
func (c *Client) Post(ctx context.Context, idempotencyKey string, payload any) ([]byte, error) {
	body, err := json.Marshal(payload)
	if err != nil {
		return nil, fmt.Errorf("encode webhook payload: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.url, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("create webhook request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", idempotencyKey)
	request.Header.Set(SignatureHeader, Sign(c.secret, idempotencyKey, body))

	response, err := c.httpClient.Do(request)
	if err != nil {
		// The outer *url.Error prints the URL, which can hold a credential.
		return nil, fmt.Errorf("post webhook: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()

	responseBody, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, &StatusError{StatusCode: response.StatusCode}
	}
	if err != nil {
		return nil, fmt.Errorf("read webhook response: %w", err)
	}
	return responseBody, nil
}

// Sign returns the hex HMAC-SHA256 of idempotencyKey, a period and body. Covering the key keeps a
// captured request from being replayed under a new one.
func Sign(secret, idempotencyKey string, body []byte) string {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(idempotencyKey + "."))
	mac.Write(body)
	return hex.EncodeToString(mac.Sum(nil))
}
