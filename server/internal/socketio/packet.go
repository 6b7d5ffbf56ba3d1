// Package socketio implements the WebSocket-only part of Engine.IO 4 and Socket.IO 5: the default
// namespace, text events and acknowledgements.
package socketio

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
)

// A frame starts with its Engine.IO packet type. Type 4 is followed by a Socket.IO packet type.
const (
	prefixOpen         = "0"
	prefixClose        = "1"
	prefixPing         = "2"
	prefixPong         = "3"
	prefixConnect      = "40"
	prefixDisconnect   = "41"
	prefixEvent        = "42"
	prefixAck          = "43"
	prefixConnectError = "44"
)

// maxAckIDLength is the number of decimal digits that a JavaScript number always holds exactly.
const maxAckIDLength = 15

type packetType int

const (
	packetPong packetType = iota + 1
	packetClose
	packetConnect
	packetEvent
)

// packet is a decoded client frame.
type packet struct {
	packetType packetType
	// ackID is empty if the client expects no acknowledgement.
	ackID     string
	eventName string
	// payload is the auth object of a connect packet or the first argument of an event.
	payload json.RawMessage
}

func decodePacket(frame []byte) (packet, error) {
	switch string(frame) {
	case prefixPong:
		return packet{packetType: packetPong}, nil
	case prefixClose, prefixDisconnect:
		return packet{packetType: packetClose}, nil
	}
	if body, ok := bytes.CutPrefix(frame, []byte(prefixConnect)); ok {
		return decodeConnect(body)
	}
	if body, ok := bytes.CutPrefix(frame, []byte(prefixEvent)); ok {
		return decodeEvent(body)
	}
	return packet{}, errors.New("unsupported packet type")
}

func decodeConnect(body []byte) (packet, error) {
	if len(body) > 0 && !json.Valid(body) {
		return packet{}, errors.New("connect payload is not JSON")
	}
	return packet{packetType: packetConnect, payload: body}, nil
}

func decodeEvent(body []byte) (packet, error) {
	array := bytes.TrimLeft(body, "0123456789")
	event := packet{packetType: packetEvent, ackID: string(body[:len(body)-len(array)])}
	if len(event.ackID) > maxAckIDLength {
		return packet{}, fmt.Errorf("acknowledgement id exceeds %d digits", maxAckIDLength)
	}
	var elements []json.RawMessage
	if err := json.Unmarshal(array, &elements); err != nil {
		return packet{}, fmt.Errorf("decode event array: %w", err)
	}
	if len(elements) == 0 {
		return packet{}, errors.New("event array is empty")
	}
	if err := json.Unmarshal(elements[0], &event.eventName); err != nil {
		return packet{}, fmt.Errorf("decode event name: %w", err)
	}
	if len(elements) > 1 {
		event.payload = elements[1]
	}
	return event, nil
}

func encodeEvent(name, payload string) []byte {
	return fmt.Appendf(nil, "%s[%q,%s]", prefixEvent, name, payload)
}

func encodeAck(ackID string, payload json.RawMessage) []byte {
	return slices.Concat([]byte(prefixAck+ackID+"["), payload, []byte("]"))
}
