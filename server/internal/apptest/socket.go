package apptest

import (
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/change"
)

// Socket is a minimal Socket.IO client.
type Socket struct {
	connection *websocket.Conn
	lastAckID  int
	// skippedFrames holds the frames that were read while waiting for another one.
	skippedFrames []string
}

// DialSocket opens the transport to the server at baseURL, without authenticating.
func DialSocket(tb testing.TB, baseURL string) *Socket {
	tb.Helper()
	socketURL := "ws" + strings.TrimPrefix(baseURL, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(tb.Context(), socketURL, nil)
	require.NoError(tb, err)
	require.NoError(tb, response.Body.Close())
	tb.Cleanup(func() { _ = connection.Close() })
	socket := &Socket{connection: connection}
	socket.ReadFrame(tb, `0{"sid":`)
	return socket
}

// ConnectSocket returns an authenticated socket of user on this instance.
func (s *Server) ConnectSocket(tb testing.TB, user *User) *Socket {
	tb.Helper()
	socket := DialSocket(tb, s.URL)
	socket.WriteFrame(tb, fmt.Sprintf(`40{"token":%q}`, user.Token))
	socket.ReadFrame(tb, "40")
	return socket
}

// JoinHome returns a socket of user that has joined a home on this instance, and gets only later changes.
func (s *Server) JoinHome(tb testing.TB, user *User, homeID uuid.UUID) *Socket {
	tb.Helper()
	socket := s.ConnectSocket(tb, user)
	socket.EmitRequest(tb, "home:join", "homeId", homeID)
	require.True(tb, socket.ReadAcknowledgement(tb).Ok)

	// Changes from before the join can still be in transit. They arrive in commit order, so before this one.
	barrier := change.Change{Kind: "barrier", Key: homeID.String(), Data: json.RawMessage("{}")}
	require.NoError(tb, change.Publish(tb.Context(), s.Pool, barrier))
	ReadEvent[struct{}](tb, socket, string(barrier.Kind))
	socket.skippedFrames = nil
	return socket
}

// WriteFrame sends one text frame.
func (s *Socket) WriteFrame(tb testing.TB, frame string) {
	tb.Helper()
	require.NoError(tb, s.connection.WriteMessage(websocket.TextMessage, []byte(frame)))
}

// ReadFrame returns the rest of the oldest unread frame that starts with prefix.
func (s *Socket) ReadFrame(tb testing.TB, prefix string) string {
	tb.Helper()
	for index := 0; ; index++ {
		if index == len(s.skippedFrames) {
			require.NoError(tb, s.receiveFrame(), "waiting for a frame with prefix %s", prefix)
		}
		if rest, ok := strings.CutPrefix(s.skippedFrames[index], prefix); ok {
			s.skippedFrames = slices.Delete(s.skippedFrames, index, index+1)
			return rest
		}
	}
}

// EmitRequest emits an event whose payload has one id, and asks for an acknowledgement.
func (s *Socket) EmitRequest(tb testing.TB, name, field string, id uuid.UUID) {
	tb.Helper()
	s.lastAckID++
	s.WriteFrame(tb, fmt.Sprintf(`42%d[%q,{%q:%q}]`, s.lastAckID, name, field, id))
}

// ReadAcknowledgement waits for the answer to the latest request.
func (s *Socket) ReadAcknowledgement(tb testing.TB) api.Acknowledgement {
	tb.Helper()
	return readArgument[api.Acknowledgement](tb, s, fmt.Sprintf("43%d[", s.lastAckID))
}

// ReadEvent returns the payload of the oldest unread event with the given name.
func ReadEvent[T any](tb testing.TB, socket *Socket, name string) T {
	tb.Helper()
	return readArgument[T](tb, socket, fmt.Sprintf("42[%q,", name))
}

// WaitForClose waits until the server closes the transport, and returns the unread frames.
func (s *Socket) WaitForClose(tb testing.TB) []string {
	tb.Helper()
	var err error
	for err == nil {
		err = s.receiveFrame()
	}
	networkError, ok := errors.AsType[net.Error](err)
	require.False(tb, ok && networkError.Timeout(), "the socket is still open")
	return s.skippedFrames
}

func (s *Socket) receiveFrame() error {
	if err := s.connection.SetReadDeadline(time.Now().Add(waitTimeout)); err != nil {
		return err
	}
	_, frame, err := s.connection.ReadMessage()
	if err == nil {
		s.skippedFrames = append(s.skippedFrames, string(frame))
	}
	return err
}

func readArgument[T any](tb testing.TB, socket *Socket, prefix string) T {
	tb.Helper()
	var value T
	require.NoError(tb, json.Unmarshal([]byte(strings.TrimSuffix(socket.ReadFrame(tb, prefix), "]")), &value))
	return value
}
