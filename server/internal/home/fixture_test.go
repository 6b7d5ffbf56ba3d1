package home_test

import (
	"net/http"
	"sync"
	"testing"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

// fixture is a server with one home, whose routes start with path.
type fixture struct {
	server *apptest.Server
	owner  *apptest.User
	home   api.Home
	path   string
}

func newFixture(t *testing.T, options ...apptest.Option) fixture {
	t.Helper()
	server := apptest.StartServer(t, options...)
	owner := server.SignUp(t)
	home := owner.CreateHome(t)
	return fixture{server: server, owner: owner, home: home, path: apptest.BuildHomePath(home.ID, "")}
}

// countConcurrentSuccesses sends requestCount requests at once. Each must succeed or get expectedRefusal.
func countConcurrentSuccesses(
	t *testing.T, requestCount int, expectedRefusal api.ErrorCode, sendRequest func(index int) apptest.Response,
) int {
	t.Helper()
	responses := make([]apptest.Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = sendRequest(index) })
	}
	group.Wait()

	successCount := 0
	for _, response := range responses {
		if response.StatusCode < http.StatusBadRequest {
			successCount++
		} else {
			response.RequireRefusal(t, expectedRefusal)
		}
	}
	return successCount
}
