package testutil

import (
	"encoding/json"
	"errors"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// Socket is a WebSocket client that validates every frame it reads against openapi.yaml.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// Frame is one server frame.
type Frame struct {
	Type string
	Data json.RawMessage
}

// OpenSocket connects to /ws as the client's user.
func (c Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket, response := c.DialSocket(c.SignAccessToken())
	require.NotNil(c.server.t, socket, "handshake status %d: %s", response.Status, response.Body)
	return socket
}

// DialSocket connects to /ws with accessToken; the socket is nil when the server refuses.
func (c Client) DialSocket(accessToken string) (*Socket, Response) {
	t := c.server.t
	t.Helper()
	address := "ws" + strings.TrimPrefix(c.server.URL, "http") + "/ws?token=" + accessToken
	connection, httpResponse, err := (&websocket.Dialer{HandshakeTimeout: waitTimeout}).Dial(address, c.header)
	require.NotNil(t, httpResponse, "dial /ws: %v", err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: t}
	if connection == nil {
		return nil, response
	}
	socket := &Socket{t: t, connection: connection}
	t.Cleanup(socket.Close)
	return socket, response
}

// Close drops the connection without a closing handshake.
func (s *Socket) Close() {
	_ = s.connection.Close()
}

// SendFrame sends {type, data}.
func (s *Socket) SendFrame(frameType string, data any) {
	s.t.Helper()
	require.NoError(s.t, s.connection.WriteJSON(JSON{"type": frameType, "data": data}))
}

// SendText sends text unchanged as one frame.
func (s *Socket) SendText(text string) {
	s.t.Helper()
	require.NoError(s.t, s.connection.WriteMessage(websocket.TextMessage, []byte(text)))
}

// ReadFrame returns the next frame.
func (s *Socket) ReadFrame() Frame {
	s.t.Helper()
	frame, err := s.readNextFrame()
	require.NoError(s.t, err)
	return frame
}

// WaitForFrame skips frames of other types and returns the data of the next one of frameType.
func WaitForFrame[Data any](socket *Socket, frameType string) Data {
	socket.t.Helper()
	for {
		if frame := socket.ReadFrame(); frame.Type == frameType {
			var data Data
			require.NoError(socket.t, json.Unmarshal(frame.Data, &data))
			return data
		}
	}
}

// WaitForClose requires the server to close the socket with expectedCode, and returns the frames before that.
func (s *Socket) WaitForClose(expectedCode int) []Frame {
	s.t.Helper()
	var frames []Frame
	for {
		frame, err := s.readNextFrame()
		if closeError, found := errors.AsType[*websocket.CloseError](err); found {
			require.Equal(s.t, expectedCode, closeError.Code)
			return frames
		}
		require.NoError(s.t, err)
		frames = append(frames, frame)
	}
}

func (s *Socket) readNextFrame() (Frame, error) {
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	_, data, err := s.connection.ReadMessage()
	if err != nil {
		return Frame{}, err
	}
	loaded, err := loadContract()
	require.NoError(s.t, err)
	var value any
	require.NoError(s.t, json.Unmarshal(data, &value))
	schema := loaded.routesByPattern["GET /ws"].Spec.Components.Schemas["ServerFrame"].Value
	require.NoError(s.t, schema.VisitJSON(value), "frame violates openapi.yaml")

	var frame Frame
	err = json.Unmarshal(data, &frame)
	return frame, err
}
