package socketio_test

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"larum.app/server/internal/apptest"
	"larum.app/server/internal/socketio"
)

const pingInterval = 25 * time.Second

// echoServer acknowledges each event with its payload.
type echoServer struct {
	url      string
	clock    *clockwork.FakeClock
	accepted chan *socketio.Socket
	closed   chan struct{}
}

func startEchoServer(t *testing.T) *echoServer {
	t.Helper()
	echo := &echoServer{clock: clockwork.NewFakeClock(), accepted: make(chan *socketio.Socket, 2), closed: make(chan struct{}, 2)}
	server := socketio.NewServer(echo.clock,
		func(ctx context.Context, socket *socketio.Socket, auth json.RawMessage) (socketio.EventHandler, error) {
			if len(auth) > 0 {
				return nil, errors.New("database is unavailable")
			}
			echo.accepted <- socket
			context.AfterFunc(ctx, func() { echo.closed <- struct{}{} })
			return handleEchoEvent, nil
		})
	httpServer := httptest.NewServer(server)
	t.Cleanup(httpServer.Close)
	t.Cleanup(server.Close)
	echo.url = httpServer.URL
	return echo
}

func handleEchoEvent(ctx context.Context, name string, payload json.RawMessage) (json.RawMessage, error) {
	if name == "block" {
		<-ctx.Done()
	}
	return payload, nil
}

func (s *echoServer) connectClient(t *testing.T) (*apptest.Socket, *socketio.Socket) {
	t.Helper()
	client := apptest.DialSocket(t, s.url)
	client.WriteFrame(t, "40")
	client.ReadFrame(t, `40{"sid":`)
	return client, <-s.accepted
}

func TestEventIsAcknowledgedWhileAnotherIsRunning(t *testing.T) {
	client, _ := startEchoServer(t).connectClient(t)

	client.WriteFrame(t, `426["block",1]`)
	client.WriteFrame(t, `427["echo",2]`)

	assert.Equal(t, "7[2]", client.ReadFrame(t, "43"))
}

func TestServerFailureSendsNoConnectError(t *testing.T) {
	client := apptest.DialSocket(t, startEchoServer(t).url)

	client.WriteFrame(t, "40{}")

	assert.Empty(t, client.WaitForClose(t))
}

func TestEventBeforeConnectClosesSocket(t *testing.T) {
	client := apptest.DialSocket(t, startEchoServer(t).url)

	client.WriteFrame(t, `421["echo",1]`)

	assert.Empty(t, client.WaitForClose(t))
}

func TestSocketThatNeverAuthenticatesIsClosed(t *testing.T) {
	server := startEchoServer(t)
	client := apptest.DialSocket(t, server.url)

	server.clock.Advance(pingInterval)

	assert.Empty(t, client.WaitForClose(t))
}

func TestUnansweredPingClosesSocket(t *testing.T) {
	server := startEchoServer(t)
	client, _ := server.connectClient(t)

	server.clock.Advance(pingInterval)
	client.ReadFrame(t, "2")
	server.clock.Advance(pingInterval)

	assert.Empty(t, client.WaitForClose(t))
}

func TestOversizedFrameClosesSocket(t *testing.T) {
	client, _ := startEchoServer(t).connectClient(t)

	client.WriteFrame(t, fmt.Sprintf(`421["echo",%q]`, strings.Repeat("a", 4096)))

	assert.Empty(t, client.WaitForClose(t))
}

func TestTooManyConcurrentEventsCloseSocket(t *testing.T) {
	client, _ := startEchoServer(t).connectClient(t)

	for range 33 {
		client.WriteFrame(t, `42["block"]`)
	}

	assert.Empty(t, client.WaitForClose(t))
}

func TestCloseWritesQueuedEventsInOrder(t *testing.T) {
	client, socket := startEchoServer(t).connectClient(t)

	socket.Emit("a", "1")
	socket.Emit("b", "2")
	socket.Close()

	assert.Equal(t, []string{`42["a",1]`, `42["b",2]`}, client.WaitForClose(t))
}

func TestClientThatStopsReadingIsClosedWithoutBlockingOthers(t *testing.T) {
	server := startEchoServer(t)
	_, stalledSocket := server.connectClient(t)
	client, socket := server.connectClient(t)
	payload := strings.Repeat("1", 64<<10)

	apptest.WaitUntil(t, "the stalled socket is closed", func() bool {
		stalledSocket.Emit("reading", payload)
		socket.Emit("reading", "1")
		client.ReadFrame(t, `42["reading"`)
		return len(server.closed) > 0
	})

	assert.Len(t, server.closed, 1)
}
