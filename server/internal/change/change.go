// Package change carries committed changes to every server instance through PostgreSQL NOTIFY.
package change

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/postgres"
)

const (
	channelName = "changes"
	// maxPayloadBytes is the longest NOTIFY payload. A longer one would fail its transaction.
	maxPayloadBytes = 7999
	// payloadSeparator is a control character, which JSON never contains unescaped.
	payloadSeparator = "\f"
)

// Kind names a change.
type Kind string

// These kinds have a home id as their key, and are emitted to its sockets under the same name.
const (
	KindDeviceState  Kind = "device:state"
	KindReading      Kind = "reading"
	KindEventNew     Kind = "event:new"
	KindEventUpdated Kind = "event:updated"
	KindEventEnded   Kind = "event:ended"
	KindHomeChanged  Kind = "home:changed"
)

// These kinds stay inside the server.
const (
	// KindAccessRevoked has a home id as its key and a user id as its data.
	KindAccessRevoked Kind = "access:revoked"
	// KindSessionRevoked has a session id as its key.
	KindSessionRevoked Kind = "session:revoked"
	// KindCommandQueued has the serial of the device as its key.
	KindCommandQueued Kind = "command:queued"
	// KindCommandFinished has a command id as its key.
	KindCommandFinished Kind = "command:finished"
	// KindDeliveryQueued has a delivery channel as its key.
	KindDeliveryQueued Kind = "delivery:queued"
	// KindInterrupted tells every subscriber that it may have missed changes.
	KindInterrupted Kind = "interrupted"
)

// Change is a message to the subscribers of Key. Data is encoded as JSON.
type Change struct {
	Kind Kind
	Key  string
	Data json.RawMessage
}

// Payload lists the API models that sockets receive.
type Payload interface {
	api.Device | api.Reading | api.Event
}

// NewHomeEvent returns a socket event for the members of a home. If payload cannot be sent, the
// result is `home:changed`, which makes clients refetch instead.
func NewHomeEvent[T Payload](kind Kind, homeID uuid.UUID, payload T) Change {
	data, err := json.Marshal(payload)
	event := Change{Kind: kind, Key: homeID.String(), Data: data}
	if err != nil || event.getLineLength() > maxPayloadBytes {
		return NewHomeChanged(homeID)
	}
	return event
}

// NewHomeChanged makes the clients of a home refetch it. It also announces a deleted home.
func NewHomeChanged(homeID uuid.UUID) Change {
	return Change{Kind: KindHomeChanged, Key: homeID.String(), Data: fmt.Appendf(nil, `{"homeId":%q}`, homeID)}
}

// NewAccessRevoked closes the sockets with which a user has joined a home.
func NewAccessRevoked(homeID, userID uuid.UUID) Change {
	return Change{Kind: KindAccessRevoked, Key: homeID.String(), Data: fmt.Appendf(nil, "%q", userID)}
}

// NewSessionRevoked closes the sockets of a session.
func NewSessionRevoked(sessionID uuid.UUID) Change {
	return Change{Kind: KindSessionRevoked, Key: sessionID.String()}
}

// Publish sends changes, in order, when the transaction of db commits.
func Publish(ctx context.Context, db postgres.DB, changes ...Change) error {
	if len(changes) == 0 {
		return nil
	}
	const query = "SELECT count(pg_notify($1, payload)) FROM string_to_table($2, $3) AS payload"
	if _, err := db.Exec(ctx, query, channelName, encodePayloads(changes), payloadSeparator); err != nil {
		return fmt.Errorf("publish %d changes: %w", len(changes), err)
	}
	return nil
}

// encodePayloads packs one "key kind data" line per change into as few payloads as possible, and
// joins them with payloadSeparator.
func encodePayloads(changes []Change) []byte {
	totalLength := len(changes)
	for _, change := range changes {
		totalLength += change.getLineLength()
	}
	buffer, payloadStart := make([]byte, 0, totalLength), 0
	for _, change := range changes {
		if len(buffer)-payloadStart+change.getLineLength() > maxPayloadBytes {
			buffer = append(buffer, payloadSeparator...)
			payloadStart = len(buffer)
		}
		buffer = append(append(buffer, change.Key...), ' ')
		buffer = append(append(buffer, change.Kind...), ' ')
		buffer = append(append(buffer, change.Data...), '\n')
	}
	return buffer
}

func (c Change) getLineLength() int {
	return len(c.Key) + len(c.Kind) + len(c.Data) + len("  \n")
}
