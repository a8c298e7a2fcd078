package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
)

const (
	frameTimeout = 2 * time.Second
	// mailTimeout exceeds the 2-minute lease that a killed server leaves on the mail that it was sending.
	mailTimeout = 4 * time.Minute
)

// invariants each select the rows that violate them.
var invariants = []struct{ name, violationQuery string }{
	{"registered counts match registrations", `SELECT FROM events WHERE registered_count > capacity OR registered_count <>
		(SELECT count(*) FROM event_registrations WHERE event_id = events.id AND status = 'registered')`},
	{"stock quantities match movements", `SELECT FROM inventory_items WHERE quantity <>
		(SELECT sum(change) FROM stock_movements WHERE item_id = inventory_items.id)`},
	{"stock balances are running totals", `SELECT FROM
		(SELECT balance, sum(change) OVER (PARTITION BY item_id ORDER BY sequence) AS total FROM stock_movements) AS movements
		WHERE balance <> total`},
	{"ticket numbers have no gaps", `SELECT FROM ticket_sequences WHERE (last_number, last_number) <>
		(SELECT count(*), max(number) FROM tickets WHERE center_id = ticket_sequences.center_id)`},
	{"ticket counts match tickets", `SELECT FROM partners WHERE (SELECT count(*) FROM tickets WHERE partner_id = partners.id)
		IS DISTINCT FROM (SELECT sum(new) FROM ticket_counts WHERE partner_id = partners.id)`},
	{"each ticket has one timeline entry", `SELECT FROM tickets LEFT JOIN ticket_timeline_entries ON ticket_id = tickets.id
		GROUP BY tickets.id HAVING count(ticket_id) <> 1`},
	{"each ticket has one notification", `SELECT FROM tickets LEFT JOIN notifications ON record_id = tickets.id
		GROUP BY tickets.id HAVING count(record_id) <> 1`},
	{"sequences and unread counts match messages", `SELECT FROM conversations WHERE (last_sequence, staff_unread_count) <>
		(SELECT count(*), count(*) FILTER (WHERE NOT from_staff AND sequence > staff_read_sequence)
		FROM messages WHERE conversation_id = conversations.id)`},
}

func verifyDatabase(ctx context.Context, system *deployment, load *workload) error {
	connection, err := pgx.Connect(ctx, system.postgres.getURL())
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	var failures []error
	for _, log := range load.listLogs() {
		name := fmt.Sprintf("%d acknowledged %s are stored exactly once", log.countWrites(), log.name)
		failures = append(failures, reportCheck(name, verifyWrites(ctx, connection, log)))
	}
	for _, invariant := range invariants {
		result, err := connection.Exec(ctx, invariant.violationQuery)
		if result.RowsAffected() > 0 {
			err = fmt.Errorf("%d rows violate the invariant", result.RowsAffected())
		}
		failures = append(failures, reportCheck(invariant.name, err))
	}
	return errors.Join(failures...)
}

// verifyWrites requires equal sets: every write was retried until its answer, so any other row is a duplicate.
func verifyWrites(ctx context.Context, connection *pgx.Conn, log *writeLog) error {
	rows, _ := connection.Query(ctx, log.storedQuery)
	storedWrites, err := pgx.CollectRows(rows, pgx.RowToStructByPos[write])
	if err != nil {
		return err
	}
	isStored := map[write]bool{}
	for _, stored := range storedWrites {
		isStored[stored] = true
	}
	for _, acknowledged := range log.writes {
		if !isStored[acknowledged] {
			return fmt.Errorf("write %+v is missing", acknowledged)
		}
	}
	if len(storedWrites) != len(log.writes) {
		return fmt.Errorf("%d rows are stored, expected %d", len(storedWrites), len(log.writes))
	}
	return nil
}

func verifyTicketMail(ctx context.Context, system *deployment, load *workload) error {
	fmt.Println("waiting for mail; an interrupted delivery is repeated after 2 minutes")
	return reportCheck("the mail about every ticket arrived", retryUntilSuccess(ctx, mailTimeout, func() error {
		for _, ticket := range load.tickets.writes {
			if _, found := system.mailbox.ticketIDs.Load(ticket.ID); !found {
				return fmt.Errorf("no mail links to ticket %s", ticket.ID)
			}
		}
		return nil
	}))
}

// verifyLiveDelivery requires a message sent through either instance to reach a socket on the other one.
func verifyLiveDelivery(ctx context.Context, center *center) error {
	servers := center.system.servers
	return retryUntilSuccess(ctx, recoveryTimeout, func() error {
		return errors.Join(relayMessage(ctx, center, servers[0], servers[1]), relayMessage(ctx, center, servers[1], servers[0]))
	})
}

func relayMessage(ctx context.Context, center *center, source, destination *process) error {
	sender, recipient := center.admin, center.partners[0]
	sender.servers = []*process{source}
	socket, handshake, err := (&websocket.Dialer{}).DialContext(ctx, "ws://"+destination.address+"/ws?token="+recipient.accessToken, nil)
	if err != nil {
		return fmt.Errorf("open socket on %s: %w", destination.address, err)
	}
	defer handshake.Body.Close()
	defer socket.Close()

	message, err := sender.post(ctx, "/conversations/"+recipient.conversationID+"/messages", jsonObject{"text": "Hello"})
	if err != nil {
		return err
	}
	if err := socket.SetReadDeadline(time.Now().Add(frameTimeout)); err != nil {
		return err
	}
	for {
		var frame struct{ Data responseBody }
		if err := socket.ReadJSON(&frame); err != nil {
			return fmt.Errorf("wait for message %s on %s: %w", message.ID, destination.address, err)
		}
		if frame.Data.ID == message.ID {
			return nil
		}
	}
}

func reportCheck(name string, err error) error {
	if err != nil {
		return fmt.Errorf("check %q failed: %w", name, err)
	}
	fmt.Println("ok:", name)
	return nil
}
