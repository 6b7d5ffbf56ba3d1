package home_test

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func (f fixture) getAtHome(t *testing.T, user *apptest.User) *bool {
	t.Helper()
	return apptest.Decode[api.Presence](t, user.Get(t, f.path+"/presence")).AtHome
}

func TestPresenceIsUnknownBeforeFirstReport(t *testing.T) {
	f := newFixture(t)

	assert.Nil(t, f.getAtHome(t, f.owner))
}

func TestPresenceFollowsLatestReport(t *testing.T) {
	f := newFixture(t)

	for _, expected := range []*bool{new(true), new(false), new(true), nil} {
		f.owner.Put(t, f.path+"/presence", api.PresenceReport{AtHome: expected}).RequireSuccess(t)

		assert.Equal(t, expected, f.getAtHome(t, f.owner))
	}
}

func TestPresenceExpires(t *testing.T) {
	f := newFixture(t)

	for hasGeofence, lifetime := range map[bool]time.Duration{true: 24 * time.Hour, false: time.Hour} {
		f.owner.Put(t, f.path+"/presence", api.PresenceReport{AtHome: new(true), HasGeofence: &hasGeofence}).RequireSuccess(t)

		f.server.Clock.Advance(lifetime - time.Second)
		assert.Equal(t, new(true), f.getAtHome(t, f.owner), "before %s", lifetime)
		f.server.Clock.Advance(time.Second)
		assert.Nil(t, f.getAtHome(t, f.owner), "after %s", lifetime)
	}
}

func TestMovingHomeMakesPresenceUnknown(t *testing.T) {
	f := newFixture(t)
	f.owner.ReportPresence(t, f.home.ID, true)

	f.owner.Patch(t, f.path, api.HomeUpdate{Lat: new(48.85)}).RequireSuccess(t)

	assert.Nil(t, f.getAtHome(t, f.owner))
}

func TestSavingSameLocationKeepsPresence(t *testing.T) {
	f := newFixture(t)
	f.owner.ReportPresence(t, f.home.ID, true)

	f.owner.Patch(t, f.path, api.HomeUpdate{Name: new("Cabin"), Lat: &f.home.Lat, Lon: &f.home.Lon}).RequireSuccess(t)

	assert.Equal(t, new(true), f.getAtHome(t, f.owner))
}

func TestSignOutMakesPresenceUnknown(t *testing.T) {
	f := newFixture(t)
	f.owner.ReportPresence(t, f.home.ID, true)

	f.owner.Post(t, "/v1/auth/sign-out", nil).RequireSuccess(t)

	assert.Nil(t, f.getAtHome(t, f.owner.SignIn(t)))
}

func TestPresenceIsPerMember(t *testing.T) {
	f := newFixture(t)
	member := f.server.AddMember(t, f.owner, f.home.ID)

	f.owner.ReportPresence(t, f.home.ID, true)

	assert.Nil(t, f.getAtHome(t, member))
}

func TestReportDuringRemovalOfMemberIsNotStored(t *testing.T) {
	f := newFixture(t)
	member := f.server.AddMember(t, f.owner, f.home.ID)
	var report <-chan apptest.Response

	require.NoError(t, pgx.BeginFunc(t.Context(), f.server.Pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), "DELETE FROM memberships WHERE user_id = $1", member.ID)
		report = apptest.StartRequest(func() apptest.Response {
			return member.Put(t, f.path+"/presence", api.PresenceReport{AtHome: new(true)})
		})
		f.server.WaitForBlockedStatement(t)
		return err
	}))

	assert.Nil(t, apptest.Decode[api.Presence](t, <-report).AtHome)
}
