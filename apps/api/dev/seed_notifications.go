package main

import (
	"context"

	"gorm.io/gorm"
)

// sampleNotificationsStatement derives the last week's notifications from the seeded records; the recent ones are unread.
const sampleNotificationsStatement = `
	WITH samples (user_id, record_type, record_id, title, body, created_at) AS (
		SELECT users.id, 'ticket', tickets.id, 'New ticket from ' || partners.company_name, tickets.title, tickets.created_at
		FROM tickets JOIN partners ON partners.id = tickets.partner_id JOIN users ON users.role = 'admin'
		UNION ALL
		SELECT users.id, 'ticket', tickets.id, format('Ticket #%s %s', tickets.number, phrases.phrase), tickets.title, entries.created_at
		FROM ticket_timeline_entries AS entries
		JOIN (VALUES ('assigned', 'was assigned'), ('started', 'is in progress'), ('resolved', 'was resolved'))
			AS phrases (action, phrase) USING (action)
		JOIN tickets ON tickets.id = entries.ticket_id JOIN users USING (partner_id)
		UNION ALL
		SELECT employees.user_id, 'task', tasks.id, 'New task for you', tasks.title, tasks.created_at
		FROM tasks JOIN employees ON employees.id = tasks.assignee_employee_id
		UNION ALL
		SELECT users.id, 'event', events.id, 'New event: ' || events.title,
			to_char(events.start_at AT TIME ZONE @timezone, 'Dy FMDD Mon, FMHH12:MI am') || ' · ' || events.place, events.created_at
		FROM events JOIN users ON users.role = 'partner' JOIN center_memberships AS memberships
			ON memberships.user_id = users.id AND memberships.center_id = events.center_id
		WHERE events.published AND events.cancelled_at IS NULL
	)
	INSERT INTO notifications (user_id, record_type, record_id, title, body, created_at, center_id, read)
	SELECT samples.*, @centerID, created_at < @unreadSince FROM samples WHERE created_at > @weekAgo ORDER BY created_at`

func seedNotifications(_ context.Context, tx *gorm.DB, data *sampleData) error {
	return tx.Exec(sampleNotificationsStatement, map[string]any{
		"centerID": data.center.ID, "timezone": sampleTimezone, "unreadSince": data.now.AddDate(0, 0, -3), "weekAgo": data.now.AddDate(0, 0, -7),
	}).Error
}
