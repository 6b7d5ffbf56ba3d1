package standin

import (
	"context"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"larum.app/server/api"
)

// Message is a push, text message or e-mail that the server sent.
type Message struct {
	Sequence int64               `json:"sequence"`
	Channel  api.DeliveryChannel `json:"channel"`
	SentAt   time.Time           `json:"sentAt"`
	// Recipient is a phone number for a text message, and an e-mail address otherwise.
	Recipient string                  `json:"recipient"`
	Title     string                  `json:"title,omitempty"`
	Body      string                  `json:"body"`
	Push      *api.PushWebhookRequest `json:"push,omitempty"`
}

// MessageLog keeps the sent messages in memory.
type MessageLog struct {
	clock clockwork.Clock

	mutex        sync.Mutex
	messages     []Message
	lastSequence int64
	// appended is closed and replaced by every Append.
	appended chan struct{}
}

// NewMessageLog returns an empty log.
func NewMessageLog(clock clockwork.Clock) *MessageLog {
	// Sequences start at the current time, so the cursor of a client stays valid across a restart.
	return &MessageLog{clock: clock, lastSequence: time.Now().UnixMilli(), appended: make(chan struct{})}
}

// Append stores message with the next sequence and the current time.
func (l *MessageLog) Append(message Message) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.lastSequence++
	message.Sequence = l.lastSequence
	message.SentAt = l.clock.Now()
	l.messages = append(l.messages, message)
	close(l.appended)
	l.appended = make(chan struct{})
}

// Selection is the result of a query of the log.
type Selection struct {
	// Messages are the matches, oldest first.
	Messages []Message
	// LastSequence is the sequence of the newest message that was examined.
	LastSequence int64

	appended <-chan struct{}
}

// SelectMessages returns the messages for which isMatch is true.
func (l *MessageLog) SelectMessages(isMatch func(Message) bool) Selection {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	selection := Selection{Messages: []Message{}, LastSequence: l.lastSequence, appended: l.appended}
	for _, message := range l.messages {
		if isMatch(message) {
			selection.Messages = append(selection.Messages, message)
		}
	}
	return selection
}

// WaitForMessages is SelectMessages, but blocks until there is a match or ctx is done.
func (l *MessageLog) WaitForMessages(ctx context.Context, isMatch func(Message) bool) Selection {
	for {
		selection := l.SelectMessages(isMatch)
		if len(selection.Messages) > 0 {
			return selection
		}
		select {
		case <-ctx.Done():
			return selection
		case <-selection.appended:
		}
	}
}
