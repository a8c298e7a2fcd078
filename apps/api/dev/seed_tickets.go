package main

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/tickets"
)

const lastTicketNumber = 214

// seedTickets adds tickets and tasks in every status.
func seedTickets(ctx context.Context, tx *gorm.DB, data *sampleData) error {
	for index, sample := range ticketSamples {
		if err := createSampleTicket(ctx, tx, data, lastTicketNumber-index, sample); err != nil {
			return err
		}
	}
	for _, sample := range standaloneTaskSamples {
		task := buildSampleTask(data, sample, data.getLocalTime(min(sample.dueInDays, 0)-3, 9, 15))
		if sample.status == tickets.TaskDone {
			task.CompletedAt = new(data.getLocalTime(sample.dueInDays, 13, 40))
		}
		if err := tx.Create(&task).Error; err != nil {
			return err
		}
	}
	return tx.Exec("INSERT INTO ticket_sequences (center_id, last_number) VALUES (?, ?)", data.center.ID, lastTicketNumber).Error
}

func createSampleTicket(ctx context.Context, tx *gorm.DB, data *sampleData, number int, sample ticketSample) (err error) {
	ticket := buildSampleTicket(data, number, sample)
	timeline := buildSampleTimeline(data, ticket, sample)
	ticket.UpdatedAt = timeline[len(timeline)-1].CreatedAt
	for _, entry := range timeline {
		if entry.Action == tickets.ActionResolved {
			ticket.ResolvedAt = &entry.CreatedAt
		}
	}
	ticket.PhotoKeys, err = data.attachSamplePhotos(ctx, tx, ticket.CreatedBy, tickets.TicketRecordType, ticket.ID, sample.photos...)
	if err != nil {
		return err
	}
	if err := createRecords(tx, &ticket, &timeline); err != nil {
		return err
	}

	authorIDs := []uuid.UUID{ticket.CreatedBy, data.admins[0].user.ID}
	for index, text := range sample.comments {
		createdAt := ticket.CreatedAt.Add(time.Duration(6+index*11) * time.Minute)
		comment := tickets.Comment{ID: uuid.New(), TicketID: ticket.ID, AuthorID: authorIDs[index%2], Text: text, CreatedAt: createdAt}
		if err := tx.Create(&comment).Error; err != nil {
			return err
		}
	}
	if sample.task == nil {
		return nil
	}

	task := buildSampleTask(data, *sample.task, timeline[1].CreatedAt)
	task.TicketID, task.Priority, task.CompletedAt = &ticket.ID, ticket.Priority, ticket.ResolvedAt
	if err := tx.Create(&task).Error; err != nil || task.Status == tickets.TaskCancelled {
		return err
	}
	return tx.Model(&ticket).UpdateColumn("task_id", task.ID).Error
}

func buildSampleTicket(data *sampleData, number int, sample ticketSample) tickets.Ticket {
	ticket := tickets.Ticket{
		ID:          uuid.New(),
		CenterID:    data.center.ID,
		Number:      number,
		Category:    sample.category,
		Title:       sample.title,
		Description: sample.description,
		Priority:    cmp.Or(sample.priority, "normal"),
		Status:      sample.status,
		CreatedAt:   data.getLocalTime(-sample.daysAgo, 11, -4*(lastTicketNumber-number)),
	}
	if sample.daysAgo == 0 {
		ticket.CreatedAt = data.now.Add(-time.Duration(sample.minutesAgo) * time.Minute)
	}
	if sample.partnerNumber == 0 {
		ticket.CreatedBy = data.employees[sample.employeeNumber-1].user.ID
		return ticket
	}
	requester := data.stores[sample.partnerNumber-1]
	ticket.CreatedBy, ticket.PartnerID, ticket.PremisesID = requester.user.ID, &requester.partner.ID, &requester.premises.ID
	return ticket
}

func buildSampleTask(data *sampleData, sample taskSample, createdAt time.Time) tickets.Task {
	task := tickets.Task{
		ID:          uuid.New(),
		CenterID:    data.center.ID,
		Type:        cmp.Or(sample.taskType, "operational"),
		Title:       sample.title,
		Description: sample.description,
		DueDate:     data.today.AddDays(sample.dueInDays),
		Priority:    cmp.Or(sample.priority, "normal"),
		Status:      sample.status,
		Notes:       sample.notes,
		PhotoKeys:   []uuid.UUID{},
		CreatedBy:   data.admins[0].user.ID,
		CreatedAt:   createdAt,
	}
	if sample.employeeNumber > 0 {
		task.AssigneeEmployeeID = &data.employees[sample.employeeNumber-1].employee.ID
	}
	return task
}

// buildSampleTimeline returns the entries that lead a new ticket to the statuses of sample and its task.
func buildSampleTimeline(data *sampleData, ticket tickets.Ticket, sample ticketSample) []tickets.TimelineEntry {
	timeline := []tickets.TimelineEntry{{Action: tickets.ActionCreated, ActorID: &ticket.CreatedBy}}
	if sample.task != nil {
		timeline = append(timeline, buildTaskEntries(data, *sample.task)...)
	}
	switch sample.status {
	case tickets.StatusRejected:
		timeline = append(timeline, tickets.TimelineEntry{Action: tickets.ActionRejected, ActorID: &data.admins[0].user.ID, Reason: sample.reason})
	case tickets.StatusClosed:
		timeline = append(timeline, tickets.TimelineEntry{Action: tickets.ActionClosed, ActorID: &ticket.CreatedBy})
	}
	for index := range timeline {
		timeline[index].TicketID = ticket.ID
		timeline[index].CreatedAt = ticket.CreatedAt.Add(time.Duration(index*index) * 34 * time.Minute)
	}
	return timeline
}

func buildTaskEntries(data *sampleData, sample taskSample) []tickets.TimelineEntry {
	adminID := &data.admins[0].user.ID
	if sample.employeeNumber == 0 {
		return []tickets.TimelineEntry{{Action: tickets.ActionAssigned, ActorID: adminID}}
	}
	assignee := data.employees[sample.employeeNumber-1]
	assigned := tickets.TimelineEntry{Action: tickets.ActionAssigned, ActorID: adminID, AssigneeEmployeeID: &assignee.employee.ID}
	started := tickets.TimelineEntry{Action: tickets.ActionStarted, ActorID: &assignee.user.ID}
	switch sample.status {
	case tickets.TaskInProgress:
		return []tickets.TimelineEntry{assigned, started}
	case tickets.TaskDone:
		return []tickets.TimelineEntry{assigned, started, {Action: tickets.ActionResolved, ActorID: &assignee.user.ID}}
	case tickets.TaskCancelled:
		return []tickets.TimelineEntry{assigned, {Action: tickets.ActionTaskCancelled, ActorID: adminID}}
	default:
		return []tickets.TimelineEntry{assigned}
	}
}
