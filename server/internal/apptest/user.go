package apptest

import (
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"larum.app/server/api"
)

// Password is the password of every user that SignUp creates.
const Password = "correct horse battery"

var userCount atomic.Int64

// User is a user with one session.
type User struct {
	*Client
	api.User
}

// SignUp creates a user with a unique name and address.
func (c *Client) SignUp(tb testing.TB) *User {
	tb.Helper()
	number := userCount.Add(1)
	session := Decode[api.Session](tb, c.Post(tb, "/v1/auth/sign-up", api.SignUpRequest{
		Email: fmt.Sprintf("user%d@larum.test", number), DisplayName: fmt.Sprintf("User %d", number), Password: Password,
	}))
	return &User{Client: c.WithToken(session.Token), User: session.User}
}

// SignIn returns the same user with another session.
func (u *User) SignIn(tb testing.TB) *User {
	tb.Helper()
	session := Decode[api.Session](tb, u.Post(tb, "/v1/auth/sign-in", api.SignInRequest{Email: u.Email, Password: Password}))
	return &User{Client: u.WithToken(session.Token), User: session.User}
}

// NewHomeRequest returns a valid request for a home in UTC.
func NewHomeRequest() api.HomeRequest {
	return api.HomeRequest{Name: "Maple House", Lat: 51.5007, Lon: -0.1246, Timezone: "UTC", Address: new("12 Maple Street")}
}

// CreateHome creates a home from NewHomeRequest.
func (u *User) CreateHome(tb testing.TB) api.Home {
	tb.Helper()
	return Decode[api.Home](tb, u.Post(tb, "/v1/homes", NewHomeRequest()))
}

// ReportPresence reports presence with a geofence, which is valid for 24 hours.
func (u *User) ReportPresence(tb testing.TB, homeID uuid.UUID, atHome bool) {
	tb.Helper()
	u.Put(tb, BuildHomePath(homeID, "/presence"), api.PresenceReport{AtHome: &atHome, HasGeofence: new(true)}).RequireSuccess(tb)
}

// BuildHomePath returns the path of a home, followed by suffix.
func BuildHomePath(homeID uuid.UUID, suffix string) string {
	return "/v1/homes/" + homeID.String() + suffix
}
