package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
)

var httpClient = &http.Client{Timeout: 10 * time.Second}

type jsonObject = map[string]any

// responseBody holds the fields that the script reads from any response.
type responseBody struct {
	ID          string
	AccessToken string
	CenterIDs   []string
	// Code is set in a problem document.
	Code string
}

// client sends each attempt to a random instance, as a load balancer would.
type client struct {
	servers     []*process
	accessToken string
	retryCount  *atomic.Int64
}

func (c client) post(ctx context.Context, path string, body jsonObject) (responseBody, error) {
	return c.sendRequest(ctx, http.MethodPost, path, body)
}

// sendRequest retries network errors and 503 responses under one Idempotency-Key, and returns an error for any other problem document.
func (c client) sendRequest(ctx context.Context, method, path string, body jsonObject) (responseBody, error) {
	data, err := json.Marshal(body)
	if err != nil {
		return responseBody{}, err
	}
	idempotencyKey := uuid.NewString()
	var response responseBody
	err = retryUntilSuccess(ctx, recoveryTimeout, func() (err error) {
		if response, err = c.sendAttempt(ctx, method, path, idempotencyKey, data); err != nil {
			c.retryCount.Add(1)
		}
		return err
	})
	if err == nil && response.Code != "" {
		err = fmt.Errorf("%s %s was refused with code %s", method, path, response.Code)
	}
	return response, err
}

func (c client) sendAttempt(ctx context.Context, method, path, idempotencyKey string, data []byte) (body responseBody, err error) {
	server := c.servers[rand.IntN(len(c.servers))]
	request, err := http.NewRequestWithContext(ctx, method, "http://"+server.address+path, bytes.NewReader(data))
	if err != nil {
		return body, err
	}
	request.Header.Set("Authorization", "Bearer "+c.accessToken)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", idempotencyKey)
	response, err := httpClient.Do(request)
	if err != nil {
		return body, err
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusServiceUnavailable {
		return body, fmt.Errorf("%s %s returned status %d", method, path, response.StatusCode)
	}
	err = json.NewDecoder(response.Body).Decode(&body)
	return body, err
}
