package home_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func listHomes(t *testing.T, user *apptest.User) []api.Home {
	t.Helper()
	return apptest.Decode[api.HomeList](t, user.Get(t, "/v1/homes")).Items
}

func TestNewHomeHasRadiusAndEscalation(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, api.Home{
		ID: f.home.ID, OwnerID: f.owner.ID, Name: "Maple House", Lat: 51.5007, Lon: -0.1246, Timezone: "UTC",
		Address: new("12 Maple Street"), RadiusM: 150, EscalationEnabled: true, Role: api.RoleOwner,
	}, f.home)
}

func TestListHasOnlyOwnHomesOldestFirst(t *testing.T) {
	f := newFixture(t)
	f.server.SignUp(t).CreateHome(t)
	second := f.owner.CreateHome(t)

	assert.Equal(t, []api.Home{f.home, second}, listHomes(t, f.owner))
}

func TestHomeRefusalNamesField(t *testing.T) {
	f := newFixture(t)
	testCases := []struct {
		field    string
		expected api.ErrorCode
		request  api.HomeRequest
	}{
		{"name", api.ErrorCodeRequired, api.HomeRequest{Name: " ", Timezone: "UTC"}},
		{"name", api.ErrorCodeTooLong, api.HomeRequest{Name: strings.Repeat("a", 41), Timezone: "UTC"}},
		{"timezone", api.ErrorCodeInvalidTimezone, api.HomeRequest{Name: "Cabin", Timezone: "Mars/Olympus"}},
		{"timezone", api.ErrorCodeInvalidTimezone, api.HomeRequest{Name: "Cabin", Timezone: "Local"}},
		{"timezone", api.ErrorCodeInvalidTimezone, api.HomeRequest{Name: "Cabin"}},
		{"lat", api.ErrorCodeInvalidRequest, api.HomeRequest{Name: "Cabin", Timezone: "UTC", Lat: 90.1}},
		{"address", api.ErrorCodeTooLong, api.HomeRequest{Name: "Cabin", Timezone: "UTC", Address: new(strings.Repeat("a", 121))}},
	}

	for _, testCase := range testCases {
		f.owner.Post(t, "/v1/homes", testCase.request).RequireFieldRefusal(t, testCase.expected, testCase.field)
		f.owner.Patch(t, f.path, testCase.request).RequireFieldRefusal(t, testCase.expected, testCase.field)
	}
}

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	f := newFixture(t)

	f.owner.Patch(t, f.path, api.HomeUpdate{EscalationEnabled: new(false), Lon: new(0.0)}).RequireSuccess(t)

	expected := f.home
	expected.EscalationEnabled, expected.Lon = false, 0
	assert.Equal(t, expected, apptest.Decode[api.Home](t, f.owner.Get(t, f.path)))
}

func TestEmptyAddressRemovesAddress(t *testing.T) {
	f := newFixture(t)

	actual := apptest.Decode[api.Home](t, f.owner.Patch(t, f.path, api.HomeUpdate{Address: new("")}))

	assert.Nil(t, actual.Address)
}

func TestDeletedHomeIsGoneForMembers(t *testing.T) {
	f := newFixture(t)
	member := f.server.AddMember(t, f.owner, f.home.ID)

	f.owner.Delete(t, f.path).RequireSuccess(t)

	assert.Empty(t, listHomes(t, member))
}

func TestHomeLimitHoldsUnderConcurrentRequests(t *testing.T) {
	user := apptest.StartServer(t).SignUp(t)

	successCount := countConcurrentSuccesses(t, 30, api.ErrorCodeHomeLimitReached, func(int) apptest.Response {
		return user.Post(t, "/v1/homes", apptest.NewHomeRequest())
	})

	assert.Equal(t, 20, successCount)
}

func TestDeletingReadingsOfHomeHoldsNoDeviceLock(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCoIaq)
	unlockReadings := home.LockTable(t, "readings")
	deletion := apptest.StartRequest(func() apptest.Response { return home.Owner.Delete(t, apptest.BuildHomePath(home.HomeID, "")) })
	home.WaitForBlockedStatement(t)

	home.Device.SendAlarm(t, api.HazardSmoke)

	unlockReadings()
	(<-deletion).RequireSuccess(t)
}

func TestRefusedDeletionKeepsReadings(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCoIaq)
	home.Device.SendReading(t, apptest.StartTime.Add(-2*time.Hour), api.ReadingPayload{TempC: new(float32(21))})
	member := home.AddMember(t, home.Owner, home.HomeID)

	member.Delete(t, apptest.BuildHomePath(home.HomeID, "")).RequireRefusal(t, api.ErrorCodeOwnerOnly)

	assert.Equal(t, 1, home.CountRows(t, "readings"))
}
