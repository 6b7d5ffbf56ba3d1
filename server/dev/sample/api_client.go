package sample

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
)

// apiClient calls the public API in process, with a session token or a device key.
type apiClient struct {
	handler     http.Handler
	bearerToken string
}

// sendRequest decodes the response into result. Both body and result can be nil.
func (c apiClient) sendRequest(ctx context.Context, method, path string, body, result any) error {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return fmt.Errorf("encode body of %s %s: %w", method, path, err)
		}
	}
	request := httptest.NewRequestWithContext(ctx, method, path, &content)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.bearerToken)
	response := httptest.NewRecorder()
	c.handler.ServeHTTP(response, request)

	if response.Code >= http.StatusBadRequest {
		return fmt.Errorf("%s %s: status %d: %s", method, path, response.Code, response.Body)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(response.Body.Bytes(), result)
}
