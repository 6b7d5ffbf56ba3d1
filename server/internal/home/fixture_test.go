package home_test

import (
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
