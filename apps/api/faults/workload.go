package main

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
)

// progressWriteCount is the number of further writes of each kind that shows the service to be working.
const progressWriteCount = 20

// write identifies a write by a value that the client chose and the id that the server returned.
type write struct {
	Marker, ID string
}

// writeLog holds the acknowledged writes of one kind.
type writeLog struct {
	name string
	// storedQuery selects the marker and id of every stored write.
	storedQuery string
	mutex       sync.Mutex
	writes      []write
}

func (l *writeLog) addWrite(marker, id string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.writes = append(l.writes, write{marker, id})
}

func (l *writeLog) countWrites() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.writes)
}

// postMarked sends body with a new marker in markerField and records the acknowledgement.
func (l *writeLog) postMarked(ctx context.Context, sender client, path, markerField string, body jsonObject) error {
	marker := uuid.NewString()
	body[markerField] = marker
	response, err := sender.post(ctx, path, body)
	if err == nil {
		l.addWrite(marker, response.ID)
	}
	return err
}

// workload writes from concurrent clients without pausing, so that every fault interrupts requests.
type workload struct {
	center                                      *center
	tickets, registrations, movements, messages *writeLog
	isStopped                                   atomic.Bool
}

func newWorkload(center *center) *workload {
	return &workload{
		center:        center,
		tickets:       &writeLog{name: "tickets", storedQuery: "SELECT title, id FROM tickets"},
		registrations: &writeLog{name: "registrations", storedQuery: "SELECT concat(event_id, partner_id), id FROM event_registrations"},
		movements:     &writeLog{name: "stock movements", storedQuery: "SELECT reason, id FROM stock_movements WHERE type = 'issue'"},
		messages:      &writeLog{name: "messages", storedQuery: "SELECT text, id FROM messages WHERE NOT from_staff"},
	}
}

func (w *workload) listLogs() []*writeLog {
	return []*writeLog{w.tickets, w.registrations, w.movements, w.messages}
}

// run writes until stop is called and every write in progress has its answer.
func (w *workload) run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, sender := range w.center.partners {
		for _, sendWrite := range []func(context.Context, partner) error{w.createTicket, w.issueStock, w.sendMessage} {
			group.Go(func() error { return w.repeatUntilStopped(func() error { return sendWrite(ctx, sender) }) })
		}
	}
	group.Go(func() error { return w.repeatUntilStopped(func() error { return w.fillEvent(ctx) }) })
	return group.Wait()
}

func (w *workload) stop() {
	w.isStopped.Store(true)
}

func (w *workload) repeatUntilStopped(sendWrite func() error) error {
	for !w.isStopped.Load() {
		if err := sendWrite(); err != nil {
			return err
		}
	}
	return nil
}

func (w *workload) createTicket(ctx context.Context, sender partner) error {
	body := jsonObject{"category": "maintenance", "premisesId": sender.premisesID}
	return w.tickets.postMarked(ctx, sender.client, w.center.path+"/tickets", "title", body)
}

func (w *workload) issueStock(ctx context.Context, _ partner) error {
	path := w.center.path + "/inventory-items/" + w.center.itemID + "/movements"
	return w.movements.postMarked(ctx, w.center.admin, path, "reason", jsonObject{"type": "issue", "quantity": "1.5"})
}

func (w *workload) sendMessage(ctx context.Context, sender partner) error {
	return w.messages.postMarked(ctx, sender.client, "/conversations/"+sender.conversationID+"/messages", "text", jsonObject{})
}

// fillEvent registers every partner at once for a new event whose capacity is one less than their number.
func (w *workload) fillEvent(ctx context.Context) error {
	startAt := time.Now().Add(24 * time.Hour)
	event, err := w.center.admin.post(ctx, w.center.path+"/events", jsonObject{
		"title": "Sale", "place": "Atrium", "startAt": startAt, "endAt": startAt.Add(time.Hour), "capacity": partnerCount - 1, "published": true,
	})
	if err != nil {
		return err
	}
	var group errgroup.Group
	for _, attendee := range w.center.partners {
		group.Go(func() error {
			response, err := attendee.post(ctx, "/events/"+event.ID+"/registrations", nil)
			if response.Code == "event_full" {
				return nil
			}
			if err == nil {
				w.registrations.addWrite(event.ID+attendee.id, response.ID)
			}
			return err
		})
	}
	return group.Wait()
}

func (w *workload) waitForProgress(ctx context.Context) error {
	var group errgroup.Group
	for _, log := range w.listLogs() {
		expectedCount := log.countWrites() + progressWriteCount
		group.Go(func() error {
			return retryUntilSuccess(ctx, recoveryTimeout, func() error {
				if actualCount := log.countWrites(); actualCount < expectedCount {
					return fmt.Errorf("%d %s are acknowledged, expected %d", actualCount, log.name, expectedCount)
				}
				return nil
			})
		})
	}
	return group.Wait()
}
