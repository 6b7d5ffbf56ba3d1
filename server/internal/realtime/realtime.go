// Package realtime connects the sockets of phones to the changes of their homes and to commands.
package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/account"
	"larum.app/server/internal/alarm"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/change"
	"larum.app/server/internal/postgres"
	"larum.app/server/internal/socketio"
)

// Hub holds what the sockets of one instance share.
type Hub struct {
	DB       postgres.DB
	Accounts *account.Service
	Alarms   *alarm.Service
	Listener *change.Listener
	Logger   *slog.Logger
}

// client is the state of one authenticated socket.
type client struct {
	hub    *Hub
	socket *socketio.Socket
	token  string
	userID uuid.UUID

	mutex   sync.Mutex
	homeIDs []uuid.UUID
}

// request has the payload fields of all client events.
type request struct {
	api.JoinHomeRequest
	api.SilenceRequest
	api.TestRequest
}

// AcceptSocket is the socketio.AcceptFunc of the hub.
func (h *Hub) AcceptSocket(ctx context.Context, socket *socketio.Socket, auth json.RawMessage) (socketio.EventHandler, error) {
	var credentials struct {
		Token string `json:"token"`
	}
	if err := json.Unmarshal(auth, &credentials); err != nil {
		return nil, socketio.ErrUnauthenticated
	}
	caller, err := h.Accounts.Authenticate(ctx, credentials.Token)
	if apperror.GetCode(err) == api.ErrorCodeUnauthenticated {
		return nil, socketio.ErrUnauthenticated
	}
	if err != nil {
		return nil, err
	}

	// The session was revoked or the listener was interrupted. A client that reconnects refetches.
	context.AfterFunc(ctx, h.Listener.Subscribe(caller.SessionID.String(), func(change.Kind, string) { socket.Close() }))
	if !h.Listener.IsConnected() {
		return nil, errors.New("change listener is disconnected")
	}
	accepted := &client{hub: h, socket: socket, token: credentials.Token, userID: caller.UserID}
	return accepted.handleEvent, nil
}

// handleEvent acknowledges a result or a refusal. Any other error closes the socket, so a client
// whose join has failed never believes that it is live.
func (c *client) handleEvent(ctx context.Context, name string, payload json.RawMessage) (json.RawMessage, error) {
	// The token may have expired, or have been revoked before AcceptSocket subscribed.
	if _, err := c.hub.Accounts.Authenticate(ctx, c.token); err != nil {
		return nil, err
	}
	acknowledgement, err := c.runRequest(ctx, name, payload)
	if err == nil {
		return json.Marshal(acknowledgement)
	}
	if code := apperror.GetCode(err); code != api.ErrorCodeInternal {
		return json.Marshal(api.Acknowledgement{Reason: &code})
	}
	if ctx.Err() == nil {
		c.hub.Logger.ErrorContext(ctx, "socket request failed", "event", name, "error", err)
	}
	return nil, err
}

func (c *client) runRequest(ctx context.Context, name string, payload json.RawMessage) (api.Acknowledgement, error) {
	var fields request
	if err := json.Unmarshal(payload, &fields); err != nil {
		return api.Acknowledgement{}, apperror.New(api.ErrorCodeInvalidRequest, "the payload is malformed")
	}
	var command api.Command
	var err error
	switch name {
	case "home:join":
		return api.Acknowledgement{Ok: true}, c.joinHome(ctx, fields.HomeID)
	case "silence":
		command, err = c.hub.Alarms.SilenceEvent(ctx, c.userID, fields.EventID)
	case "test":
		command, err = c.hub.Alarms.TestDevice(ctx, c.userID, fields.DeviceID)
	default:
		err = apperror.New(api.ErrorCodeInvalidRequest, "the event name is unknown")
	}
	if err != nil {
		return api.Acknowledgement{}, err
	}
	return c.hub.Alarms.AwaitCommand(ctx, c.userID, command)
}

// joinHome subscribes before it checks the membership, so that it cannot miss a concurrent removal.
func (c *client) joinHome(ctx context.Context, homeID uuid.UUID) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if slices.Contains(c.homeIDs, homeID) {
		return access.RequireMember(ctx, c.hub.DB, c.userID, homeID)
	}

	var isMember atomic.Bool
	unsubscribe := c.hub.Listener.Subscribe(homeID.String(), func(kind change.Kind, data string) {
		switch {
		case kind == change.KindAccessRevoked && data == strconv.Quote(c.userID.String()):
			c.socket.Close()
		case kind != change.KindAccessRevoked && kind != change.KindInterrupted && isMember.Load():
			c.socket.Emit(string(kind), data)
		}
	})
	if err := access.RequireMember(ctx, c.hub.DB, c.userID, homeID); err != nil {
		unsubscribe()
		return fmt.Errorf("join home %s: %w", homeID, err)
	}
	isMember.Store(true)
	c.homeIDs = append(c.homeIDs, homeID)
	context.AfterFunc(ctx, unsubscribe)
	return nil
}
