package main

import (
	"encoding/json"
	"io"
	"strings"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/apptest"
	"larum.app/server/internal/apptest/fake"
	"larum.app/server/internal/postgres/postgrestest"
)

func buildUnmigratedEnvironment(t *testing.T) map[string]string {
	t.Helper()
	mailCatcher, err := fake.StartMailCatcher(t.Context(), clockwork.NewRealClock())
	require.NoError(t, err)
	return apptest.BuildEnvironment(postgrestest.CreateEmptyDatabase(t), mailCatcher.URL)
}

// startServeCommand runs `serve` until the test ends, and returns the URL of each listener by name.
func startServeCommand(t *testing.T) map[string]string {
	t.Helper()
	environment := buildUnmigratedEnvironment(t)
	environment["METRICS_LISTEN_ADDRESS"] = "127.0.0.1:0"
	logReader, logWriter := io.Pipe()
	result := make(chan error, 1)
	go func() {
		defer logWriter.Close()
		result <- runCommand(t.Context(), []string{"serve"}, environment, logWriter)
	}()
	t.Cleanup(func() { assert.NoError(t, <-result) })

	defer logReader.Close()
	urlsByListener := map[string]string{}
	for decoder := json.NewDecoder(logReader); len(urlsByListener) < 2; {
		var record struct{ Listener, Address string }
		require.NoError(t, decoder.Decode(&record))
		if record.Listener != "" {
			urlsByListener[record.Listener] = "http://" + record.Address
		}
	}
	return urlsByListener
}

func getBody(t *testing.T, url string) string {
	t.Helper()
	body, err := apptest.NewClient(url).DownloadText(t, url)
	require.NoError(t, err)
	return body
}

func TestServeMigratesEmptyDatabase(t *testing.T) {
	client := apptest.NewClient(startServeCommand(t)["api"])

	assert.Equal(t, "Maple House", client.SignUp(t).CreateHome(t).Name)
}

func TestMetricsAreOnlyOnTheirOwnListener(t *testing.T) {
	urlsByListener := startServeCommand(t)

	getBody(t, urlsByListener["api"]+"/healthz")

	const expected = `larum_http_request_duration_seconds_count{method="GET",route="/healthz",status="200"} 1`
	assert.Contains(t, getBody(t, urlsByListener["metrics"]+"/metrics"), expected)
	assert.Contains(t, getBody(t, urlsByListener["api"]+"/metrics"), "notFound")
}

func TestServeFailsOnUnusableListenAddress(t *testing.T) {
	environment := buildUnmigratedEnvironment(t)
	environment["LISTEN_ADDRESS"] = strings.TrimPrefix(environment["SMTP_URL"], "smtp://")

	err := runCommand(t.Context(), []string{"serve"}, environment, io.Discard)

	assert.ErrorContains(t, err, "open api listener")
}

func TestJobRunsAfterMigrate(t *testing.T) {
	environment := buildUnmigratedEnvironment(t)
	runJobArguments := []string{"run-job", "replacement"}
	require.Error(t, runCommand(t.Context(), runJobArguments, environment, io.Discard))

	databaseOnly := map[string]string{"DATABASE_URL": environment["DATABASE_URL"]}
	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, databaseOnly, io.Discard))

	assert.NoError(t, runCommand(t.Context(), runJobArguments, environment, io.Discard))
}

func TestDeviceKeyIsHMACOfNormalizedSerial(t *testing.T) {
	environment := map[string]string{"DEVICE_MASTER_KEY": "0123456789abcdef0123456789abcdef"}
	var output strings.Builder

	require.NoError(t, runCommand(t.Context(), []string{"derive-device-key", "ab12-cd34-ef56"}, environment, &output))

	// printf AB12CD34EF56 | openssl dgst -sha256 -hmac 0123456789abcdef0123456789abcdef
	assert.Equal(t, "fecb9ff505aaa87296b505d4b6fd3b071e122a868557b9543cc233ac11fdd4c5\n", output.String())
}

func TestUnknownCommandPrintsUsage(t *testing.T) {
	for _, arguments := range [][]string{nil, {"start"}, {"run-job"}} {
		assert.ErrorIs(t, runCommand(t.Context(), arguments, nil, io.Discard), errUsage)
	}
}
