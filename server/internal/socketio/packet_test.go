package socketio

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDecodePacket(t *testing.T) {
	for frame, expected := range map[string]packet{
		`3`:                  {packetType: packetPong},
		`1`:                  {packetType: packetClose},
		`41`:                 {packetType: packetClose},
		`40{"token":"t"}`:    {packetType: packetConnect, payload: []byte(`{"token":"t"}`)},
		`42["a"]`:            {packetType: packetEvent, eventName: "a"},
		`420["a",{"b":1},2]`: {packetType: packetEvent, ackID: "0", eventName: "a", payload: []byte(`{"b":1}`)},
	} {
		actual, err := decodePacket([]byte(frame))

		require.NoError(t, err, frame)
		assert.Equal(t, expected, actual, frame)
	}
}

func TestDecodePacketRefusesUnsupportedFrames(t *testing.T) {
	for _, frame := range []string{
		``, `4`, `42`, `42[]`, `42null`, `42[1]`, `42{}`, `42["a"`, `40/admin,`, `42/admin,["a"]`, `451-["a"]`, `421234567890123456["a"]`,
	} {
		_, err := decodePacket([]byte(frame))

		assert.Error(t, err, frame)
	}
}

// Whatever the decoder accepts as an event must survive encoding and decoding unchanged.
func FuzzDecodePacket(f *testing.F) {
	for _, frame := range []string{`3`, `40`, `40{"token":"t"}`, `4217["home:join",{"homeId":"x"}]`, `42["\u0000", null]`, `42[[`} {
		f.Add([]byte(frame))
	}
	f.Fuzz(func(t *testing.T, frame []byte) {
		expected, err := decodePacket(frame)
		if err != nil || expected.packetType != packetEvent || expected.payload == nil {
			return
		}
		name, err := json.Marshal(expected.eventName)
		require.NoError(t, err)

		actual, err := decodePacket(fmt.Appendf(nil, "42%s[%s,%s]", expected.ackID, name, expected.payload))

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}
