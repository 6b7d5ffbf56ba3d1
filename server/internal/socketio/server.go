package socketio

import (
	"context"
	"encoding/json"
	"errors"
	"maps"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
)

const (
	pingInterval = 25 * time.Second
	pingTimeout  = 20 * time.Second
	writeTimeout = 10 * time.Second

	maxFrameBytes = 4096
	// maxQueuedBytes bounds the memory of a client that stops reading.
	maxQueuedBytes = 512 << 10
	// maxConcurrentEvents bounds the handlers that one client can keep running.
	maxConcurrentEvents = 32
	// readBufferBytes is small because every idle socket keeps its buffer, and clients rarely send.
	readBufferBytes = 256
)

// ErrUnauthenticated makes the server send a connect-error packet, after which the client does not
// reconnect. Any other error of an AcceptFunc closes the transport, and the client retries.
var ErrUnauthenticated = errors.New("unauthenticated")

// AcceptFunc authenticates a socket from the auth object of its connect packet.
type AcceptFunc func(ctx context.Context, socket *Socket, auth json.RawMessage) (EventHandler, error)

// EventHandler handles a client event and returns its acknowledgement. Calls run concurrently, and
// ctx is cancelled when the socket closes.
type EventHandler func(ctx context.Context, name string, payload json.RawMessage) (json.RawMessage, error)

// Server upgrades HTTP requests to sockets.
type Server struct {
	accept   AcceptFunc
	clock    clockwork.Clock
	upgrader websocket.Upgrader

	mutex    sync.Mutex
	sockets  map[*Socket]struct{}
	isClosed bool
}

// NewServer returns a server that schedules pings on clock.
func NewServer(clock clockwork.Clock, accept AcceptFunc) *Server {
	return &Server{
		accept:  accept,
		clock:   clock,
		sockets: map[*Socket]struct{}{},
		upgrader: websocket.Upgrader{
			HandshakeTimeout: writeTimeout,
			ReadBufferSize:   readBufferBytes,
			WriteBufferPool:  &sync.Pool{},
			// Credentials are in the connect packet, never in cookies, so every origin is safe.
			CheckOrigin: func(*http.Request) bool { return true },
		},
	}
}

// ServeHTTP returns right after the upgrade, which frees the buffers and the stack of the request.
func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	if query.Get("EIO") != "4" || query.Get("transport") != "websocket" {
		http.Error(writer, "expected EIO=4 and transport=websocket", http.StatusBadRequest)
		return
	}
	connection, err := s.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	go s.serveConnection(connection)
}

// Close closes every socket and refuses new ones. Clients reconnect, possibly to another instance.
func (s *Server) Close() {
	s.mutex.Lock()
	s.isClosed = true
	sockets := slices.Collect(maps.Keys(s.sockets))
	s.mutex.Unlock()

	for _, socket := range sockets {
		socket.abort()
	}
}

func (s *Server) serveConnection(connection *websocket.Conn) {
	socket := &Socket{connection: connection}
	defer socket.abort()
	if !s.addSocket(socket) {
		return
	}
	defer s.removeSocket(socket)

	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	socket.open(s.clock)
	socket.readPackets(ctx, s.accept)
}

func (s *Server) addSocket(socket *Socket) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !s.isClosed {
		s.sockets[socket] = struct{}{}
	}
	return !s.isClosed
}

func (s *Server) removeSocket(socket *Socket) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.sockets, socket)
}
