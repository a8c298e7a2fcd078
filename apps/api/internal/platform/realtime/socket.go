package realtime

import (
	"context"
	"encoding/json"
	"io"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// MaxFrameBytes is the size limit of a client frame.
const MaxFrameBytes = 16 << 10

// The close codes that the server sends.
const (
	// CloseReconnect means that the socket may have missed frames, or that the instance is stopping.
	CloseReconnect     = websocket.CloseGoingAway
	CloseTokenExpired  = 4401
	CloseAccessRevoked = 4403
)

const (
	// maxDiscardedBytes is the frame size beyond which the socket is closed instead of answered.
	maxDiscardedBytes = 1 << 20
	sendQueueSize     = 256
	writeTimeout      = 10 * time.Second
	handlerTimeout    = 15 * time.Second
	pingInterval      = 25 * time.Second
	readTimeout       = 60 * time.Second
)

// socket is the state that the reader and the writer goroutine of one connection share with the hub.
type socket struct {
	userID    uuid.UUID
	sendQueue chan []byte

	closeOnce sync.Once
	// closeCode is valid once closing is closed.
	closeCode int
	closing   chan struct{}

	snapshotMutex    sync.Mutex
	snapshotVersions map[uuid.UUID]int64
}

func newSocket(userID uuid.UUID) *socket {
	return &socket{
		userID:           userID,
		sendQueue:        make(chan []byte, sendQueueSize),
		closing:          make(chan struct{}),
		snapshotVersions: map[uuid.UUID]int64{},
	}
}

func (s *socket) deliver(delivery delivery) {
	if delivery.CloseCode != 0 {
		s.requestClose(delivery.CloseCode)
		return
	}
	s.snapshotMutex.Lock()
	defer s.snapshotMutex.Unlock()
	if snapshot := delivery.Snapshot; snapshot != nil {
		if snapshot.Version < s.snapshotVersions[snapshot.Key] {
			return
		}
		s.snapshotVersions[snapshot.Key] = snapshot.Version
	}
	s.enqueueFrame(delivery.Frame)
}

// enqueueFrame never blocks: it closes a socket whose queue is full.
func (s *socket) enqueueFrame(frame []byte) {
	select {
	case s.sendQueue <- frame:
	default:
		s.requestClose(CloseReconnect)
	}
}

func (s *socket) requestClose(closeCode int) {
	s.closeOnce.Do(func() {
		s.closeCode = closeCode
		close(s.closing)
	})
}

func (s *socket) isClosing() bool {
	select {
	case <-s.closing:
		return true
	default:
		return false
	}
}

// writeFrames is the only writer of connection, and closes it on return.
func (s *socket) writeFrames(connection *websocket.Conn) {
	defer connection.Close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for !s.isClosing() {
		var err error
		select {
		case frame := <-s.sendQueue:
			err = writeFrame(connection, websocket.TextMessage, frame)
		case <-pingTicker.C:
			err = writeFrame(connection, websocket.PingMessage, nil)
		case <-s.closing:
		}
		if err != nil {
			return
		}
	}
	_ = writeFrame(connection, websocket.CloseMessage, websocket.FormatCloseMessage(s.closeCode, ""))
}

func writeFrame(connection *websocket.Conn, messageType int, data []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, data)
}

// readFrames is the only reader of connection and answers its frames in order.
func (s *socket) readFrames(connection *websocket.Conn, handleFrame FrameHandler) {
	connection.SetReadLimit(maxDiscardedBytes)
	connection.SetPongHandler(func(string) error { return extendReadDeadline(connection) })
	for {
		frame, err := readFrame(connection)
		if err != nil || s.isClosing() {
			return
		}
		ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
		reply, err := json.Marshal(handleFrame(ctx, frame))
		cancel()
		if err != nil {
			return
		}
		s.enqueueFrame(reply)
	}
}

func readFrame(connection *websocket.Conn) ([]byte, error) {
	if err := extendReadDeadline(connection); err != nil {
		return nil, err
	}
	_, reader, err := connection.NextReader()
	if err != nil {
		return nil, err
	}
	return io.ReadAll(io.LimitReader(reader, MaxFrameBytes+1))
}

func extendReadDeadline(connection *websocket.Conn) error {
	return connection.SetReadDeadline(time.Now().Add(readTimeout))
}
