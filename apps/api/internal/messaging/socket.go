package messaging

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/realtime"
	"loggia/api/internal/platform/validation"
)

var (
	errFrameTooLarge  = apierror.New(http.StatusRequestEntityTooLarge, "payload_too_large", "The message is larger than 16 KB")
	errMalformedFrame = apierror.BadRequest("The message could not be read")
)

var loadSendSchema = sync.OnceValues(func() (*openapi3.Schema, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded OpenAPI document: %w", err)
	}
	return spec.Components.Schemas["MessageSend"].Value, nil
})

// SocketHandler implements /ws, which is outside the generated interface.
type SocketHandler struct {
	Service *Service
	Logger  *slog.Logger
	// BuildProblem describes an error as the HTTP routes do.
	BuildProblem func(error) openapi.Problem
	// IsOriginAllowed admits cross-origin browser connections; nil admits none.
	IsOriginAllowed func(origin string) bool
}

// OpenSocket handles GET /ws.
func (h SocketHandler) OpenSocket(c *gin.Context) {
	// Only the request log reads this status; the upgrade writes the response.
	c.Status(http.StatusSwitchingProtocols)
	if err := h.serveSocket(c.Writer, c.Request); err != nil {
		_ = c.Error(err)
	}
}

func (h SocketHandler) serveSocket(writer http.ResponseWriter, request *http.Request) error {
	if !h.hasAllowedOrigin(request) {
		return apierror.Forbidden()
	}
	schema, err := loadSendSchema()
	if err != nil {
		return err
	}
	principal := access.GetPrincipal(request.Context())
	return h.Service.hub.ServeSocket(writer, request, principal, func(ctx context.Context, frame []byte) any {
		ack, err := h.sendMessage(ctx, principal.UserID, schema, frame)
		if err != nil {
			return h.buildErrorFrame(frame, err)
		}
		return openapi.MessageAckFrame{Type: openapi.MessageAckFrameTypeMessageAck, Data: ack}
	})
}

// hasAllowedOrigin admits React Native, which sends the socket's own host as its origin.
func (h SocketHandler) hasAllowedOrigin(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || h.IsOriginAllowed != nil && h.IsOriginAllowed(origin) {
		return true
	}
	parsed, err := url.Parse(origin)
	return err == nil && strings.EqualFold(parsed.Host, request.Host)
}

// sendMessage reloads the principal, whose permissions can change while the socket is open.
func (h SocketHandler) sendMessage(ctx context.Context, userID uuid.UUID, schema *openapi3.Schema, frame []byte) (openapi.MessageAck, error) {
	send, err := decodeSendFrame(schema, frame)
	if err != nil {
		return openapi.MessageAck{}, err
	}
	principal, err := access.LoadPrincipal(ctx, h.Service.db, userID)
	if err != nil {
		return openapi.MessageAck{}, err
	}
	message, err := h.Service.CreateMessage(ctx, principal, MessageInput{
		ConversationID: send.ConversationID,
		ClientID:       &send.ClientID,
		Text:           convert.GetOrDefault(send.Text, ""),
		ImageKey:       send.ImageKey,
	})
	return openapi.MessageAck{ClientID: send.ClientID, Message: toAPIMessage(message)}, err
}

func decodeSendFrame(schema *openapi3.Schema, frame []byte) (openapi.MessageSend, error) {
	var send openapi.MessageSend
	if len(frame) > realtime.MaxFrameBytes {
		return send, errFrameTooLarge
	}
	var envelope struct {
		Type openapi.MessageSendFrameType
		Data json.RawMessage
	}
	if json.Unmarshal(frame, &envelope) != nil || !envelope.Type.Valid() {
		return send, errMalformedFrame
	}
	value, err := validation.DecodeJSON(schema, envelope.Data)
	if err != nil {
		return send, err
	}
	if normalized, err := json.Marshal(value); err != nil || json.Unmarshal(normalized, &send) != nil {
		return send, errMalformedFrame
	}
	return send, nil
}

func (h SocketHandler) buildErrorFrame(frame []byte, err error) openapi.ErrorFrame {
	data := openapi.FrameError{Problem: h.BuildProblem(err)}
	if data.Problem.Status >= http.StatusInternalServerError {
		h.Logger.Error("message.send failed", "error", err)
	}
	var envelope struct{ Data struct{ ClientID *uuid.UUID } }
	if json.Unmarshal(frame, &envelope) == nil {
		data.ClientID = envelope.Data.ClientID
	}
	return openapi.ErrorFrame{Type: openapi.ErrorFrameTypeError, Data: data}
}
