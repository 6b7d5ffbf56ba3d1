package main

import (
	"context"
	"net"
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/dev/sample"
	"larum.app/server/internal/apptest"
	"larum.app/server/internal/postgres/postgrestest"
)

const sampleDataDirectory = "../../dev/sample-data/"

// sampleOwner is a client of a running dev server, signed in as the owner of the sample home.
type sampleOwner struct {
	*apptest.Client

	homePath   string
	stopServer func()
}

func startDevServer(t *testing.T, databaseURL string) sampleOwner {
	t.Helper()
	data, err := sample.LoadData(sampleDataDirectory + "sample-data.json")
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := devServer{databaseURL: databaseURL, publicURL: "http://" + listener.Addr().String()}

	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	running.Go(func() {
		defer listener.Close()
		assert.NoError(t, server.prepareAndServe(ctx, data, listener))
	})
	stopServer := func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(stopServer)

	client := apptest.NewClient(server.publicURL)
	credentials := api.SignInRequest{Email: data.Accounts["owner"].Email, Password: data.Password}
	client = client.WithToken(apptest.Decode[api.Session](t, client.Post(t, "/v1/auth/sign-in", credentials)).Token)
	homes := apptest.Decode[api.HomeList](t, client.Get(t, "/v1/homes")).Items
	require.Len(t, homes, 1)
	return sampleOwner{Client: client, homePath: apptest.BuildHomePath(homes[0].ID, ""), stopServer: stopServer}
}

func (o sampleOwner) listEvents(t *testing.T, query string) []api.Event {
	t.Helper()
	return apptest.Decode[api.EventList](t, o.Get(t, o.homePath+"/events"+query)).Items
}

func executeStatement(t *testing.T, databaseURL, statement string) {
	t.Helper()
	database, err := parseDatabaseURL(databaseURL)
	require.NoError(t, err)
	require.NoError(t, database.executeStatement(t.Context(), statement))
}

func TestSampleHome(t *testing.T) {
	owner := startDevServer(t, postgrestest.CreateEmptyDatabase(t))

	t.Run("has no problem", func(t *testing.T) {
		actual := apptest.Decode[api.HomeStatus](t, owner.Get(t, owner.homePath+"/status"))

		assert.Equal(t, api.StatusLevelGood, actual.Level)
	})

	t.Run("has an Event for each kind of incident", func(t *testing.T) {
		for _, eventType := range []string{
			"smoke", "leak", "freeze", "coElevated", "iaqPoor", "test", "offline", "lowBattery", "powerLost",
		} {
			assert.NotEmpty(t, owner.listEvents(t, "?type="+eventType), eventType)
		}
	})

	t.Run("has at least four weekly reports", func(t *testing.T) {
		actual := apptest.Decode[api.WeeklyReportList](t, owner.Get(t, owner.homePath+"/reports"))

		assert.GreaterOrEqual(t, len(actual.Items), 4)
	})
}

func TestRestartAfterSixHours(t *testing.T) {
	databaseURL := postgrestest.CreateEmptyDatabase(t)
	owner := startDevServer(t, databaseURL)
	expectedEvents := owner.listEvents(t, "")
	owner.stopServer()
	executeStatement(t, databaseURL, "UPDATE dev.state SET clock_offset = '6 hours'")

	owner = startDevServer(t, databaseURL)

	t.Run("keeps the history", func(t *testing.T) {
		assert.Equal(t, expectedEvents, owner.listEvents(t, ""))
	})

	t.Run("leaves no gap in the readings", func(t *testing.T) {
		deviceID := owner.listEvents(t, "?type=iaqPoor")[0].DeviceID

		actual := apptest.Decode[api.AirAnalysis](t, owner.Get(t, "/v1/devices/"+deviceID.String()+"/air-analysis"))

		assert.NotContains(t, actual.MoldRisk.Hours, api.HourDampnessMissing)
	})

	t.Run("serves the clips", func(t *testing.T) {
		expected, err := os.ReadFile(sampleDataDirectory + "clips/parcel-delivery.mp4")
		require.NoError(t, err)
		eventID := owner.listEvents(t, "?type=camMotion")[0].ID
		clip := apptest.Decode[api.Clip](t, owner.Get(t, "/v1/events/"+eventID.String()+"/clip"))

		actual, err := owner.DownloadText(t, clip.ClipURL)

		require.NoError(t, err)
		assert.Equal(t, string(expected), actual)
	})
}

func TestInterruptedSeedingIsRepeatedWithoutDuplicates(t *testing.T) {
	databaseURL := postgrestest.CreateEmptyDatabase(t)
	owner := startDevServer(t, databaseURL)
	expectedCount := len(owner.listEvents(t, ""))
	owner.stopServer()
	executeStatement(t, databaseURL, "UPDATE dev.state SET seeded_at = NULL")

	owner = startDevServer(t, databaseURL)

	assert.Len(t, owner.listEvents(t, ""), expectedCount)
}
