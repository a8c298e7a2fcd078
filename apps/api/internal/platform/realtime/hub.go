// Package realtime delivers frames to users' WebSockets on every instance.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/database/aftercommit"
)

// Event addresses one frame to the sockets of some users.
type Event struct {
	UserIDs []uuid.UUID
	// Frame is encoded as JSON.
	Frame any
	// Snapshot is set on a frame that replaces earlier ones, such as a counter.
	Snapshot *Snapshot
}

// Snapshot orders the frames of one Key: a socket skips a frame once it has received a greater Version.
type Snapshot struct {
	Key     uuid.UUID
	Version int64
}

// delivery is an encoded Event, or an instruction to close the sockets when CloseCode is set.
type delivery struct {
	UserIDs   []uuid.UUID
	Frame     json.RawMessage `json:",omitempty"`
	Snapshot  *Snapshot       `json:",omitempty"`
	CloseCode int             `json:",omitempty"`
}

// Hub holds the sockets of one instance and exchanges events with the other instances through Redis.
type Hub struct {
	clock  clock.Clock
	logger *slog.Logger
	relay  *relay

	mutex           sync.RWMutex
	socketsByUserID map[uuid.UUID][]*socket
	isStopped       bool
	openSockets     sync.WaitGroup
}

// NewHub returns a Hub that shares events with the instances that use the same redisNamespace.
func NewHub(redisClient *redis.Client, redisNamespace string, clock clock.Clock, logger *slog.Logger) *Hub {
	return &Hub{
		clock:           clock,
		logger:          logger,
		relay:           newRelay(redisClient, redisNamespace+":realtime", logger),
		socketsByUserID: map[uuid.UUID][]*socket{},
	}
}

// Run exchanges events with the other instances until ctx is done, then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	var group sync.WaitGroup
	group.Go(func() { h.relay.publishQueued(ctx) })
	// Events from before a subscription are lost, so clients must reconnect and catch up.
	h.relay.subscribe(ctx, h.deliverLocally, h.closeAllSockets)
	group.Wait()

	h.mutex.Lock()
	h.isStopped = true
	h.mutex.Unlock()
	h.closeAllSockets()
	h.openSockets.Wait()
	return nil
}

// Publish sends events once tx commits. The caller reads their recipients from the database in tx.
func (h *Hub) Publish(tx *gorm.DB, events ...Event) error {
	deliveries := make([]delivery, len(events))
	for index, event := range events {
		frame, err := json.Marshal(event.Frame)
		if err != nil {
			return fmt.Errorf("encode frame %T: %w", event.Frame, err)
		}
		deliveries[index] = delivery{UserIDs: event.UserIDs, Frame: frame, Snapshot: event.Snapshot}
	}
	h.deliverAfterCommit(tx, deliveries)
	return nil
}

// CloseUserSockets closes the sockets of userID on every instance once tx commits.
func (h *Hub) CloseUserSockets(_ context.Context, tx *gorm.DB, userID uuid.UUID) error {
	h.deliverAfterCommit(tx, []delivery{{UserIDs: []uuid.UUID{userID}, CloseCode: CloseAccessRevoked}})
	return nil
}

func (h *Hub) deliverAfterCommit(tx *gorm.DB, deliveries []delivery) {
	if len(deliveries) == 0 {
		return
	}
	aftercommit.Register(tx, func() {
		h.deliverLocally(deliveries)
		h.relay.enqueue(deliveries)
	})
}

func (h *Hub) deliverLocally(deliveries []delivery) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, delivery := range deliveries {
		for _, userID := range delivery.UserIDs {
			for _, socket := range h.socketsByUserID[userID] {
				socket.deliver(delivery)
			}
		}
	}
}

func (h *Hub) closeAllSockets() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sockets := range h.socketsByUserID {
		for _, socket := range sockets {
			socket.requestClose(CloseReconnect)
		}
	}
}

// addSocket reports false once the hub has stopped.
func (h *Hub) addSocket(added *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		return false
	}
	h.socketsByUserID[added.userID] = append(h.socketsByUserID[added.userID], added)
	h.openSockets.Add(1)
	return true
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.socketsByUserID[removed.userID], func(other *socket) bool { return other == removed })
	if len(remaining) == 0 {
		delete(h.socketsByUserID, removed.userID)
	} else {
		h.socketsByUserID[removed.userID] = remaining
	}
	h.openSockets.Done()
}
