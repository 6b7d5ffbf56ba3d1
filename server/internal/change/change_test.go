package change

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
)

func TestManyChangesAreSplitIntoBoundedPayloadsInOrder(t *testing.T) {
	homeID := uuid.New()
	var changes []Change
	var expected, actual []string
	for index := range 200 {
		changes = append(changes, NewHomeEvent(KindReading, homeID, api.Reading{CoPpm: &index}), NewHomeChanged(uuid.New()))
		expected = append(expected, string(changes[2*index].Data))
	}
	listener := NewListener(nil, nil, nil)
	listener.Subscribe(homeID.String(), func(_ Kind, data string) { actual = append(actual, data) })

	for payload := range strings.SplitSeq(string(encodePayloads(changes)), payloadSeparator) {
		assert.Less(t, len(payload), 8000)
		listener.dispatchPayload(payload)
	}

	assert.Equal(t, expected, actual)
}

func TestOversizedEventBecomesHomeChanged(t *testing.T) {
	homeID := uuid.New()

	actual := NewHomeEvent(KindDeviceState, homeID, api.Device{Name: strings.Repeat("a", 8000)})

	assert.Equal(t, NewHomeChanged(homeID), actual)
}

func TestUnsubscribeRemovesOnlyItsHandler(t *testing.T) {
	listener := NewListener(nil, nil, nil)
	first, unsubscribe := listener.Watch("key")
	second, _ := listener.Watch("key")

	unsubscribe()
	listener.dispatchPayload(string(encodePayloads([]Change{{Kind: KindCommandQueued, Key: "key"}})))

	assert.Empty(t, first)
	assert.Len(t, second, 1)
}
