package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	relayQueueSize = 4096
	maxBatchSize   = 32
	// subscribeTimeout bounds how long the first sockets of an instance wait for Redis.
	subscribeTimeout = 2 * time.Second
)

// relay carries deliveries between instances over one Redis channel, at most once.
type relay struct {
	redis       *redis.Client
	channelName string
	instanceID  uuid.UUID
	logger      *slog.Logger
	queue       chan []delivery
	// ready is closed after the first subscription or subscribeTimeout.
	ready chan struct{}
}

type relayBatch struct {
	InstanceID uuid.UUID
	Deliveries []delivery
}

func newRelay(redisClient *redis.Client, channelName string, logger *slog.Logger) *relay {
	return &relay{
		redis:       redisClient,
		channelName: channelName,
		instanceID:  uuid.New(),
		logger:      logger,
		queue:       make(chan []delivery, relayQueueSize),
		ready:       make(chan struct{}),
	}
}

// enqueue never blocks, so an unreachable Redis delays no request.
func (r *relay) enqueue(deliveries []delivery) {
	select {
	case r.queue <- deliveries:
	default:
		r.logger.Warn("realtime relay queue is full", "droppedCount", len(deliveries))
	}
}

func (r *relay) publishQueued(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case deliveries := <-r.queue:
			for len(r.queue) > 0 && len(deliveries) < maxBatchSize {
				deliveries = append(deliveries, <-r.queue...)
			}
			if err := r.publishBatch(ctx, deliveries); err != nil && ctx.Err() == nil {
				r.logger.Warn("realtime publish failed", "droppedCount", len(deliveries), "error", err)
			}
		}
	}
}

func (r *relay) publishBatch(ctx context.Context, deliveries []delivery) error {
	payload, err := json.Marshal(relayBatch{InstanceID: r.instanceID, Deliveries: deliveries})
	if err != nil {
		return err
	}
	return r.redis.Publish(ctx, r.channelName, payload).Err()
}

// subscribe receives the deliveries of other instances until ctx is done; go-redis resubscribes after a failure.
func (r *relay) subscribe(ctx context.Context, onDeliveries func([]delivery), onSubscribed func()) {
	markReady := sync.OnceFunc(func() { close(r.ready) })
	time.AfterFunc(subscribeTimeout, markReady)
	subscription := r.redis.Subscribe(ctx, r.channelName)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			onSubscribed()
			markReady()
		case *redis.Message:
			var batch relayBatch
			if err := json.Unmarshal([]byte(received.Payload), &batch); err != nil {
				r.logger.Error("realtime batch is not valid JSON", "error", err)
			} else if batch.InstanceID != r.instanceID {
				onDeliveries(batch.Deliveries)
			}
		}
	}
}
