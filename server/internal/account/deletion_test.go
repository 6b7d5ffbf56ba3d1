package account_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apptest"
)

func deleteUser(t *testing.T, user *apptest.User, password string) apptest.Response {
	t.Helper()
	return user.SendRequest(t, http.MethodDelete, "/v1/me", api.PasswordRequest{Password: password})
}

// listTablesContaining returns the tables with a row whose text form contains text.
func listTablesContaining(t *testing.T, server *apptest.Server, text string) []string {
	t.Helper()
	rows, err := server.Pool.Query(t.Context(),
		"SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'")
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	var matches []string
	for _, table := range tables {
		if server.CountRows(t, table+" AS stored WHERE strpos(stored::text, $1) > 0", text) > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

// useEveryFeature stores as many kinds of row as user can cause in home.
func useEveryFeature(t *testing.T, home *apptest.Household, user *apptest.User) {
	t.Helper()
	home.Subscribe(t, user)
	user.RegisterPushToken(t)
	user.ReportPresence(t, home.HomeID, false)
	user.Put(t, "/v1/me/notification-preferences", api.NotificationPreferences{Reports: true}).RequireSuccess(t)
	requestReset(t, home.Server, user.Email)
	home.AddContact(t, api.HazardSmoke)
	home.InsertHourlyReadings(t, home.Device.ID, apptest.StartTime.Add(-7*day), 24, airquality.Measurements{TempC: new(21.0)})
	home.RunJob(t, "weekly-reports")

	event := home.RaiseAlarm(t, api.HazardSmoke)
	user.Post(t, apptest.BuildEventPath(event.ID, "/acknowledgement"), nil).RequireSuccess(t)
	user.Post(t, apptest.BuildEventPath(event.ID, "/silence"), nil).RequireSuccess(t)
	home.Device.AnswerCommand(t, true)
	user.Post(t, apptest.BuildEventPath(event.ID, "/resolution"), nil).RequireSuccess(t)
	home.WaitForDeliveries(t)
}

func TestDeletionRequiresPassword(t *testing.T) {
	user := apptest.StartServer(t).SignUp(t)

	deleteUser(t, user, "wrong password").RequireFieldRefusal(t, api.ErrorCodeWrongPassword, "password")

	requireSignedIn(t, user.Client)
}

func TestDeletingOnlyUserLeavesOnlyReplacementDateOfHardware(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCoIaq)
	useEveryFeature(t, home, home.Owner)

	deleteUser(t, home.Owner, apptest.Password).RequireSuccess(t)

	assert.Equal(t, []string{"device_lifetimes"}, listTablesContaining(t, home.Server, ""))
}

func TestDeletingMemberLeavesNoTraceInOtherHomes(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCoIaq)
	member := home.AddMember(t, home.Owner, home.HomeID)
	otherMembersPath := apptest.BuildHomePath(home.Owner.CreateHome(t).ID, "/members")
	home.Owner.Post(t, otherMembersPath, api.EmailRequest{Email: member.Email}).RequireSuccess(t)
	useEveryFeature(t, home, member)

	deleteUser(t, member, apptest.Password).RequireSuccess(t)

	for _, personalData := range []string{member.ID.String(), member.Email, member.DisplayName} {
		assert.Empty(t, listTablesContaining(t, home.Server, personalData), personalData)
	}
	assert.Len(t, home.ListEvents(t), 1)
}

func TestDeletionClosesSocketsOfUser(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	member := home.AddMember(t, home.Owner, home.HomeID)
	socket := home.JoinHome(t, member, home.HomeID)

	deleteUser(t, member, apptest.Password).RequireSuccess(t)

	socket.WaitForClose(t)
}

func TestDeletingOwnerTellsMembersThatHomeChanged(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	socket := home.JoinHome(t, home.AddMember(t, home.Owner, home.HomeID), home.HomeID)

	deleteUser(t, home.Owner, apptest.Password).RequireSuccess(t)

	assert.Equal(t, home.HomeID, apptest.ReadEvent[api.HomeChange](t, socket, "home:changed").HomeID)
}

func TestDeletingMembersNeverFailsConcurrentAlarm(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	for range 10 {
		member := home.AddMember(t, home.Owner, home.HomeID)
		member.RegisterPushToken(t)
		var alarm, deletion apptest.Response
		var group sync.WaitGroup

		group.Go(func() { deletion = deleteUser(t, member, apptest.Password) })
		group.Go(func() { alarm = home.Device.PostMessage(t, api.DeviceMessageTypeAlarm, `{"hazard":"smoke"}`) })
		group.Wait()

		alarm.RequireSuccess(t)
		deletion.RequireSuccess(t)
		home.Device.SendClear(t, api.HazardSmoke)
		home.Clock.Advance(time.Minute)
	}
}

func TestDeletingReadingsOfMemberDoesNotBlockAlarmInAnotherHome(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	member := home.AddMember(t, home.Owner, home.HomeID)
	home.PairDevice(t, member, member.CreateHome(t).ID, api.DeviceModelCoIaq)
	unlockReadings := home.LockTable(t, "readings")
	deletion := apptest.StartRequest(func() apptest.Response { return deleteUser(t, member, apptest.Password) })
	home.WaitForBlockedStatement(t)

	home.Device.SendAlarm(t, api.HazardSmoke)

	unlockReadings()
	(<-deletion).RequireSuccess(t)
}
