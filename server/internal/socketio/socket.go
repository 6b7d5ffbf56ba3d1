package socketio

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
)

// Socket is one client connection. While idle it has a single goroutine, which only reads frames.
// Decoding, handling and writing run in short-lived goroutines, so that its stack stays small.
type Socket struct {
	connection *websocket.Conn

	handler            atomic.Pointer[EventHandler]
	hasConnectPacket   atomic.Bool
	isAwaitingPong     atomic.Bool
	activeHandlerCount atomic.Int32

	mutex       sync.Mutex
	pingTimer   clockwork.Timer
	queue       [][]byte
	queuedBytes int
	isWriting   bool
	isClosing   bool
}

// Emit queues an event whose argument is the JSON text payload. It never blocks: a socket whose
// queue is full is closed.
func (s *Socket) Emit(name, payload string) {
	s.queueFrame(encodeEvent(name, payload))
}

// Close closes the transport after the queued frames are written. The client then reconnects.
func (s *Socket) Close() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isClosing = true
	s.startWriter()
}

// abort closes the transport at once, which ends readPackets.
func (s *Socket) abort() {
	s.mutex.Lock()
	s.isClosing = true
	if s.pingTimer != nil {
		s.pingTimer.Stop()
	}
	s.mutex.Unlock()
	_ = s.connection.Close()
}

func (s *Socket) open(clock clockwork.Clock) {
	s.connection.SetReadLimit(maxFrameBytes)
	s.mutex.Lock()
	s.pingTimer = clock.AfterFunc(pingInterval, s.sendPing)
	s.mutex.Unlock()
	s.queueFrame(fmt.Appendf(nil, `%s{"sid":%q,"upgrades":[],"pingInterval":%d,"pingTimeout":%d,"maxPayload":%d}`,
		prefixOpen, rand.Text(), pingInterval.Milliseconds(), pingTimeout.Milliseconds(), maxFrameBytes))
}

// sendPing closes a socket that has not authenticated or has not answered the previous ping.
func (s *Socket) sendPing() {
	if s.handler.Load() == nil || s.isAwaitingPong.Swap(true) {
		s.abort()
		return
	}
	s.mutex.Lock()
	s.pingTimer.Reset(pingInterval)
	s.mutex.Unlock()
	s.queueFrame([]byte(prefixPing))
}

func (s *Socket) readPackets(ctx context.Context, accept AcceptFunc) {
	for {
		_, frame, err := s.connection.ReadMessage()
		if err != nil || s.activeHandlerCount.Add(1) > maxConcurrentEvents {
			return
		}
		go func() {
			defer s.finishHandler()
			if err := s.handleFrame(ctx, frame, accept); err != nil {
				s.Close()
			}
		}()
	}
}

// finishHandler confines a panic to its socket, as net/http does for a request.
func (s *Socket) finishHandler() {
	s.activeHandlerCount.Add(-1)
	if value := recover(); value != nil {
		slog.Error("socket handler panicked", "panic", value, "stack", string(debug.Stack()))
		s.abort()
	}
}

func (s *Socket) handleFrame(ctx context.Context, frame []byte, accept AcceptFunc) error {
	received, err := decodePacket(frame)
	if err != nil {
		return err
	}
	switch received.packetType {
	case packetPong:
		s.isAwaitingPong.Store(false)
	case packetClose:
		s.Close()
	case packetConnect:
		return s.handleConnect(ctx, received, accept)
	case packetEvent:
		return s.handleEvent(ctx, received)
	}
	return nil
}

func (s *Socket) handleConnect(ctx context.Context, connect packet, accept AcceptFunc) error {
	if s.hasConnectPacket.Swap(true) {
		return errors.New("duplicate connect packet")
	}
	handler, err := accept(ctx, s, connect.payload)
	if errors.Is(err, ErrUnauthenticated) {
		s.queueFrame(fmt.Appendf(nil, `%s{"message":%q}`, prefixConnectError, ErrUnauthenticated))
	}
	if err != nil {
		return err
	}
	s.handler.Store(&handler)
	s.queueFrame(fmt.Appendf(nil, `%s{"sid":%q}`, prefixConnect, rand.Text()))
	return nil
}

func (s *Socket) handleEvent(ctx context.Context, event packet) error {
	handler := s.handler.Load()
	if handler == nil {
		return errors.New("event before authentication")
	}
	acknowledgement, err := (*handler)(ctx, event.eventName, event.payload)
	if err == nil && event.ackID != "" {
		s.queueFrame(encodeAck(event.ackID, acknowledgement))
	}
	return err
}

func (s *Socket) queueFrame(frame []byte) {
	s.mutex.Lock()
	if !s.isClosing {
		s.queue = append(s.queue, frame)
		s.queuedBytes += len(frame)
		s.startWriter()
	}
	isFull := s.queuedBytes > maxQueuedBytes
	s.mutex.Unlock()
	if isFull {
		s.abort()
	}
}

// startWriter requires s.mutex.
func (s *Socket) startWriter() {
	if !s.isWriting {
		s.isWriting = true
		go s.drainQueue()
	}
}

func (s *Socket) drainQueue() {
	for {
		s.mutex.Lock()
		frames, isClosing := s.queue, s.isClosing
		s.queue, s.queuedBytes, s.isWriting = nil, 0, len(frames) > 0
		s.mutex.Unlock()

		if err := s.writeFrames(frames); err != nil || isClosing {
			s.abort()
			return
		}
		if len(frames) == 0 {
			return
		}
	}
}

func (s *Socket) writeFrames(frames [][]byte) error {
	for _, frame := range frames {
		if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
			return fmt.Errorf("set write deadline: %w", err)
		}
		if err := s.connection.WriteMessage(websocket.TextMessage, frame); err != nil {
			return fmt.Errorf("write frame: %w", err)
		}
	}
	return nil
}
