package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
)

var getDocumentRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Client calls the API, and fails the test if a response does not match the OpenAPI document.
type Client struct {
	URL string
	// Token is the session token or the device key, or is empty.
	Token      string
	httpClient *http.Client
}

// Response is a response that has been read to its end.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// NewClient returns a signed-out client of the server at baseURL.
func NewClient(baseURL string) *Client {
	return &Client{URL: baseURL, httpClient: &http.Client{Transport: &http.Transport{}}}
}

// WithToken returns a client that sends token as its bearer token.
func (c *Client) WithToken(token string) *Client {
	return &Client{URL: c.URL, Token: token, httpClient: c.httpClient}
}

// Get sends a GET request.
func (c *Client) Get(tb testing.TB, path string) Response {
	tb.Helper()
	return c.SendRequest(tb, http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(tb testing.TB, path string, body any) Response {
	tb.Helper()
	return c.SendRequest(tb, http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(tb testing.TB, path string, body any) Response {
	tb.Helper()
	return c.SendRequest(tb, http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(tb testing.TB, path string, body any) Response {
	tb.Helper()
	return c.SendRequest(tb, http.MethodPatch, path, body)
}

// Delete sends a DELETE request without a body.
func (c *Client) Delete(tb testing.TB, path string) Response {
	tb.Helper()
	return c.SendRequest(tb, http.MethodDelete, path, nil)
}

// SendRequest sends body as JSON. It sends a []byte as it is, and no body for nil.
func (c *Client) SendRequest(tb testing.TB, method, path string, body any) Response {
	tb.Helper()
	content, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(tb, err)
	}
	request, err := http.NewRequestWithContext(tb.Context(), method, c.URL+path, bytes.NewReader(content))
	require.NoError(tb, err)
	request.Header.Set("Content-Type", "application/json")
	response, err := c.readResponse(request)
	require.NoError(tb, err)
	validateResponse(tb, request, response)
	return response
}

// DownloadText returns the body at any absolute URL, without validating the response.
func (c *Client) DownloadText(tb testing.TB, url string) (string, error) {
	tb.Helper()
	request, err := http.NewRequestWithContext(tb.Context(), http.MethodGet, url, http.NoBody)
	require.NoError(tb, err)
	response, err := c.readResponse(request)
	return string(response.Body), err
}

func (c *Client) readResponse(request *http.Request) (Response, error) {
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: body}, err
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess(tb testing.TB) {
	tb.Helper()
	require.Less(tb, r.StatusCode, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireRefusal fails the test unless the response is an error with the expected code.
func (r Response) RequireRefusal(tb testing.TB, expected api.ErrorCode) api.Error {
	tb.Helper()
	require.GreaterOrEqual(tb, r.StatusCode, http.StatusBadRequest, "response body: %s", r.Body)
	var actual api.Error
	require.NoError(tb, json.Unmarshal(r.Body, &actual))
	require.Equal(tb, expected, actual.Code, actual.Message)
	return actual
}

// RequireFieldRefusal is RequireRefusal for an error that names expectedField.
func (r Response) RequireFieldRefusal(tb testing.TB, expected api.ErrorCode, expectedField string) {
	tb.Helper()
	require.Equal(tb, &expectedField, r.RequireRefusal(tb, expected).Field)
}

// Decode returns the JSON body of a successful response.
func Decode[T any](tb testing.TB, response Response) T {
	tb.Helper()
	response.RequireSuccess(tb)
	var value T
	require.NoError(tb, json.Unmarshal(response.Body, &value))
	return value
}

func validateResponse(tb testing.TB, request *http.Request, response Response) {
	tb.Helper()
	router, err := getDocumentRouter()
	require.NoError(tb, err)
	route, _, err := router.FindRoute(request)
	require.NoError(tb, err, "%s %s", request.Method, request.URL.Path)
	require.NoError(tb, openapi3filter.ValidateResponse(tb.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	}))
}
