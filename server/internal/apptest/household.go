package apptest

import (
	"crypto/rand"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
)

// The addresses of the contact that AddContact creates.
const (
	ContactPhone = "+12025550142"
	ContactEmail = "rosa@larum.test"
)

// Household is a server with one home, whose owner has a push token, and one paired device.
type Household struct {
	*Server

	Owner  *User
	HomeID uuid.UUID
	Device *Device
}

// StartHousehold starts a server and pairs a device of the given model.
func StartHousehold(tb testing.TB, model api.DeviceModel, options ...Option) *Household {
	tb.Helper()
	return StartServer(tb, options...).CreateHousehold(tb, model)
}

// CreateHousehold signs up an owner, creates a home and pairs a device of the given model.
func (s *Server) CreateHousehold(tb testing.TB, model api.DeviceModel) *Household {
	tb.Helper()
	owner := s.SignUp(tb)
	owner.RegisterPushToken(tb)
	homeID := owner.CreateHome(tb).ID
	return &Household{Server: s, Owner: owner, HomeID: homeID, Device: s.PairDevice(tb, owner, homeID, model)}
}

// RegisterPushToken binds a new token to the session and returns it.
func (u *User) RegisterPushToken(tb testing.TB) string {
	tb.Helper()
	token := rand.Text()
	u.Put(tb, "/v1/me/push-token", api.PushTokenRequest{Token: token, Platform: api.PlatformIos}).RequireSuccess(tb)
	return token
}

// AddContact adds a contact with ContactPhone and ContactEmail.
func (h *Household) AddContact(tb testing.TB, hazards ...api.Hazard) {
	tb.Helper()
	request := api.ContactRequest{Name: "Rosa", Phone: new(ContactPhone), Email: new(ContactEmail), Hazards: hazards}
	h.Owner.Post(tb, BuildHomePath(h.HomeID, "/contacts"), request).RequireSuccess(tb)
}

// RaiseAlarm sends an alarm and returns the newest Event.
func (h *Household) RaiseAlarm(tb testing.TB, hazard api.Hazard) api.Event {
	tb.Helper()
	h.Device.SendAlarm(tb, hazard)
	events := h.ListEvents(tb)
	require.NotEmpty(tb, events)
	return events[0]
}

// GetDevice returns the device as its owner sees it.
func (h *Household) GetDevice(tb testing.TB) api.Device {
	tb.Helper()
	return Decode[api.Device](tb, h.Owner.Get(tb, h.Device.BuildPath("")))
}

// GetStatus returns the status of the home.
func (h *Household) GetStatus(tb testing.TB) api.HomeStatus {
	tb.Helper()
	return Decode[api.HomeStatus](tb, h.Owner.Get(tb, BuildHomePath(h.HomeID, "/status")))
}

// ListEvents returns the first page of Events, newest first.
func (h *Household) ListEvents(tb testing.TB) []api.Event {
	tb.Helper()
	return Decode[api.EventList](tb, h.Owner.Get(tb, BuildHomePath(h.HomeID, "/events"))).Items
}

// BuildEventPath returns the path of an Event, followed by suffix.
func BuildEventPath(eventID uuid.UUID, suffix string) string {
	return "/v1/events/" + eventID.String() + suffix
}
