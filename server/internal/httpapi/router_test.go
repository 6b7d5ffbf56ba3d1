package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/app"
	"larum.app/server/internal/apptest"
	"larum.app/server/internal/config"
)

const browserOrigin = "https://app.larum.test"

func getAllowedOrigin(t *testing.T, server *apptest.Server, origin string) string {
	t.Helper()
	preflight := serveRequest(t, server, http.MethodOptions, "/v1/me", http.Header{
		"Origin":                         {origin},
		"Access-Control-Request-Method":  {http.MethodPatch},
		"Access-Control-Request-Headers": {"authorization,content-type"},
	})
	return preflight.Header().Get("Access-Control-Allow-Origin")
}

func TestUnknownRouteAnswersJSONError(t *testing.T) {
	response := serveRequest(t, apptest.StartServer(t), http.MethodGet, "/v1/unknown", http.Header{})

	assert.Equal(t, http.StatusNotFound, response.Code)
	assert.JSONEq(t, `{"code":"notFound","message":"route not found"}`, response.Body.String())
}

func TestCORSIsOffByDefault(t *testing.T) {
	assert.Empty(t, getAllowedOrigin(t, apptest.StartServer(t), browserOrigin))
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	server := apptest.StartServer(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.CORSAllowedOrigins = []string{browserOrigin}
	})

	assert.Equal(t, browserOrigin, getAllowedOrigin(t, server, browserOrigin))
	assert.Empty(t, getAllowedOrigin(t, server, "https://other.larum.test"))
}

func TestResponsesToAppAreNotCacheable(t *testing.T) {
	user := apptest.StartServer(t).SignUp(t)
	credentials := api.SignInRequest{Email: user.Email, Password: apptest.Password}

	assert.Equal(t, "no-store", user.Post(t, "/v1/auth/sign-in", credentials).Header.Get("Cache-Control"))
	assert.Equal(t, "no-store", user.Get(t, "/v1/homes").Header.Get("Cache-Control"))
}
