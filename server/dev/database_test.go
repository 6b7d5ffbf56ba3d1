package main

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUnreachableDatabaseIsReportedInOneLine(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	closedAddress := listener.Addr().String()
	require.NoError(t, listener.Close())
	database, err := parseDatabaseURL("postgres://" + closedAddress + "/larum_dev")
	require.NoError(t, err)

	err = database.createIfMissing(t.Context())

	assert.EqualError(t, err, "PostgreSQL is unreachable at "+closedAddress+"; start it or set DATABASE_URL")
}
