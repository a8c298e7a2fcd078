package realtime

import (
	"context"
	"net/http"
	"runtime/debug"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
)

var (
	errStopped      = apierror.New(http.StatusServiceUnavailable, "unavailable", "The service is restarting")
	errBadHandshake = apierror.BadRequest("The request is not a WebSocket handshake")
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   1024,
	WriteBufferPool:  &sync.Pool{},
	// The caller of ServeSocket checks the origin and renders errors.
	CheckOrigin: func(*http.Request) bool { return true },
	Error:       func(http.ResponseWriter, *http.Request, int, error) {},
}

// FrameHandler returns the reply to one client frame. An oversized frame is cut to MaxFrameBytes + 1.
type FrameHandler func(ctx context.Context, frame []byte) any

// ServeSocket upgrades request and serves the socket in the background until the token of principal expires.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, principal access.Principal, handleFrame FrameHandler) error {
	<-h.relay.ready
	// Adding the socket before the handshake leaves no gap between a client's catch-up and its live frames.
	socket := newSocket(principal.UserID)
	if !h.addSocket(socket) {
		return errStopped
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		h.removeSocket(socket)
		return errBadHandshake
	}

	expiryTimer := time.AfterFunc(principal.TokenExpiresAt.Sub(h.clock.Now()), func() { socket.requestClose(CloseTokenExpired) })
	go socket.writeFrames(connection)
	go func() {
		defer h.removeSocket(socket)
		defer expiryTimer.Stop()
		defer socket.requestClose(websocket.CloseGoingAway)
		defer h.recoverPanic()
		socket.readFrames(connection, handleFrame)
	}()
	return nil
}

func (h *Hub) recoverPanic() {
	if value := recover(); value != nil {
		h.logger.Error("frame handler panicked", "panic", value, "stack", string(debug.Stack()))
	}
}
