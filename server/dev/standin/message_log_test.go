package standin_test

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/dev/standin"
)

func isPush(message standin.Message) bool { return message.Channel == api.DeliveryChannelPush }

func TestWaitForMessagesBlocksUntilAMatchIsAppended(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		log := standin.NewMessageLog(clockwork.NewFakeClock())
		selections := make(chan standin.Selection, 1)
		go func() { selections <- log.WaitForMessages(t.Context(), isPush) }()
		log.Append(standin.Message{Channel: api.DeliveryChannelSms})
		synctest.Wait()

		log.Append(standin.Message{Channel: api.DeliveryChannelPush, Title: "Smoke"})

		actual := (<-selections).Messages
		require.Len(t, actual, 1)
		assert.Equal(t, "Smoke", actual[0].Title)
	})
}

func TestWaitForMessagesReturnsTheLastSequenceOnCancellation(t *testing.T) {
	log := standin.NewMessageLog(clockwork.NewFakeClock())
	expected := log.SelectMessages(isPush).LastSequence + 1
	log.Append(standin.Message{Channel: api.DeliveryChannelSms})
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	actual := log.WaitForMessages(ctx, isPush)

	assert.Empty(t, actual.Messages)
	assert.Equal(t, expected, actual.LastSequence)
}
