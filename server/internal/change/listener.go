package change

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jonboulle/clockwork"
)

// These durations are network timeouts, so they run on the system clock.
const (
	reconnectDelay = 250 * time.Millisecond
	// idleTimeout is how long the connection may be silent before a ping checks it, and how long
	// that ping may take.
	idleTimeout = 5 * time.Second
)

// ListenerApplicationName identifies the connection of the listener in pg_stat_activity.
const ListenerApplicationName = "larum-listener"

// Handler receives the kind and the JSON data of a change. It must not block.
type Handler func(kind Kind, data string)

// Listener receives the changes of all instances and passes them, undecoded, to local subscribers.
type Listener struct {
	config *pgx.ConnConfig
	clock  clockwork.Clock
	logger *slog.Logger

	isConnected  atomic.Bool
	lastOutageAt atomic.Pointer[time.Time]

	mutex sync.Mutex
	// handlers holds copy-on-write slices, so that handlers run without the mutex.
	handlers map[string][]*Handler
}

// NewListener returns a listener that connects when Run is called.
func NewListener(config *pgx.ConnConfig, clock clockwork.Clock, logger *slog.Logger) *Listener {
	listener := &Listener{config: config, clock: clock, logger: logger, handlers: map[string][]*Handler{}}
	listener.lastOutageAt.Store(&time.Time{})
	return listener
}

// IsConnected reports whether changes are being received.
func (l *Listener) IsConnected() bool {
	return l.isConnected.Load()
}

// GetLastOutageTime returns when the listener last connected or failed to, which follows the start
// of the process or a database outage. It is zero if Run was never called.
func (l *Listener) GetLastOutageTime() time.Time {
	return *l.lastOutageAt.Load()
}

// Subscribe calls handler for each change with the given key, and for each interruption.
func (l *Listener) Subscribe(key string, handler Handler) (unsubscribe func()) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.handlers[key] = append(slices.Clip(l.handlers[key]), &handler)

	return func() {
		l.mutex.Lock()
		defer l.mutex.Unlock()
		l.handlers[key] = slices.DeleteFunc(slices.Clone(l.handlers[key]), func(h *Handler) bool { return h == &handler })
		if len(l.handlers[key]) == 0 {
			delete(l.handlers, key)
		}
	}
}

// Watch returns a channel that signals after a change with the given key or an interruption.
// Signals that are not yet received merge into one.
func (l *Listener) Watch(key string) (signals <-chan struct{}, unsubscribe func()) {
	channel := make(chan struct{}, 1)
	return channel, l.Subscribe(key, func(Kind, string) {
		select {
		case channel <- struct{}{}:
		default:
		}
	})
}

// Run listens, and reconnects after a failure, until ctx is cancelled.
func (l *Listener) Run(ctx context.Context) {
	for ctx.Err() == nil {
		err := l.listen(ctx)
		l.lastOutageAt.Store(new(l.clock.Now()))
		if l.isConnected.Swap(false) && ctx.Err() == nil {
			l.logger.Error("change listener disconnected", "error", err)
			l.interruptSubscribers()
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
}

func (l *Listener) listen(ctx context.Context) error {
	connectCtx, cancel := context.WithTimeout(ctx, idleTimeout)
	defer cancel()
	config := l.config.Copy()
	config.RuntimeParams["application_name"] = ListenerApplicationName
	connection, err := pgx.ConnectConfig(connectCtx, config)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(connectCtx, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen: %w", err)
	}

	l.lastOutageAt.Store(new(l.clock.Now()))
	l.interruptSubscribers()
	l.isConnected.Store(true)
	for {
		if err := l.receiveNotification(ctx, connection); err != nil {
			return fmt.Errorf("receive notification: %w", err)
		}
	}
}

func (l *Listener) receiveNotification(ctx context.Context, connection *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, idleTimeout)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if notification != nil {
		l.dispatchPayload(notification.Payload)
	}
	if !pgconn.Timeout(err) {
		return err
	}
	pingCtx, cancelPing := context.WithTimeout(ctx, idleTimeout)
	defer cancelPing()
	return connection.Ping(pingCtx)
}

func (l *Listener) dispatchPayload(payload string) {
	for line := range strings.Lines(payload) {
		key, rest, _ := strings.Cut(strings.TrimSuffix(line, "\n"), " ")
		kind, data, _ := strings.Cut(rest, " ")
		l.mutex.Lock()
		handlers := l.handlers[key]
		l.mutex.Unlock()
		for _, handler := range handlers {
			(*handler)(Kind(kind), data)
		}
	}
}

func (l *Listener) interruptSubscribers() {
	l.mutex.Lock()
	handlers := slices.Concat(slices.Collect(maps.Values(l.handlers))...)
	l.mutex.Unlock()
	for _, handler := range handlers {
		(*handler)(KindInterrupted, "")
	}
}
