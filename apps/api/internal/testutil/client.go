package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/auth"
)

// JSON is a request body written as a literal.
type JSON = map[string]any

// Client sends requests to one instance and validates every response against openapi.yaml.
type Client struct {
	server *Server
	// userID is uuid.Nil for an anonymous client.
	userID uuid.UUID
	header http.Header
}

// NewClient returns a client without a token.
func (s *Server) NewClient() Client {
	return s.NewUserClient(uuid.Nil)
}

// NewUserClient returns a client that signs a new token for each request, so moving the clock never expires it.
func (s *Server) NewUserClient(userID uuid.UUID) Client {
	return Client{server: s, userID: userID, header: http.Header{}}
}

// WithHeader returns a copy of c that sends a header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithToken returns a copy of c that sends accessToken.
func (c Client) WithToken(accessToken string) Client {
	return c.WithHeader("Authorization", "Bearer "+accessToken)
}

// WithIdempotencyKey returns a copy of c that sends key.
func (c Client) WithIdempotencyKey(key uuid.UUID) Client {
	return c.WithHeader("Idempotency-Key", key.String())
}

// WithServer returns a copy of c that sends its requests to another instance.
func (c Client) WithServer(server *Server) Client {
	c.server = server
	return c
}

// SignAccessToken returns a token of the client's user, issued at the server's current time.
func (c Client) SignAccessToken() string {
	accessToken, err := auth.SignAccessToken([]byte(c.server.Config.JWTSecret), c.userID, c.server.Clock.Now())
	require.NoError(c.server.t, err)
	return accessToken
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request; a nil body is omitted.
func (c Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends a PUT request; a nil body is omitted.
func (c Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body encoded as JSON; a nil body is omitted.
func (c Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	data, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendBytes(method, path, "application/json", data)
}

// SendBytes sends body unchanged.
func (c Client) SendBytes(method, path, contentType string, body []byte) Response {
	t := c.server.t
	request, err := http.NewRequest(method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.userID != uuid.Nil {
		request.Header.Set("Authorization", "Bearer "+c.SignAccessToken())
	}
	maps.Copy(request.Header, c.header)

	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	require.NoError(t, validateResponse(request, response), "response to %s %s violates openapi.yaml", method, path)
	return response
}
