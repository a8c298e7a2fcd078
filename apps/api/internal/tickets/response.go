package tickets

import (
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
)

// ToAPITicketSummary converts ticket to its generated list item type.
func ToAPITicketSummary(ticket Ticket) openapi.TicketSummary {
	return openapi.TicketSummary{
		ID:          ticket.ID,
		CenterID:    ticket.CenterID,
		Number:      ticket.Number,
		PremisesID:  ticket.PremisesID,
		UnitCode:    ticket.UnitCode,
		PartnerID:   ticket.PartnerID,
		PartnerName: ticket.PartnerName,
		Kind:        toAPIKind(ticket),
		Category:    openapi.TicketCategory(ticket.Category),
		Title:       ticket.Title,
		Description: ticket.Description,
		Priority:    openapi.Priority(ticket.Priority),
		Status:      openapi.TicketStatus(ticket.Status),
		PhotoKeys:   ticket.PhotoKeys,
		TaskID:      ticket.TaskID,
		CreatedBy:   ticket.CreatedBy,
		CreatedAt:   ticket.CreatedAt,
		UpdatedAt:   ticket.UpdatedAt,
		ResolvedAt:  ticket.ResolvedAt,
	}
}

func toAPITicket(detail TicketDetail) openapi.Ticket {
	return openapi.Ticket{
		ID:          detail.ID,
		CenterID:    detail.CenterID,
		Number:      detail.Number,
		PremisesID:  detail.PremisesID,
		UnitCode:    detail.UnitCode,
		PartnerID:   detail.PartnerID,
		PartnerName: detail.PartnerName,
		Kind:        toAPIKind(detail.Ticket),
		Category:    openapi.TicketCategory(detail.Category),
		Title:       detail.Title,
		Description: detail.Description,
		Priority:    openapi.Priority(detail.Priority),
		Status:      openapi.TicketStatus(detail.Status),
		PhotoKeys:   detail.PhotoKeys,
		TaskID:      detail.TaskID,
		CreatedBy:   detail.CreatedBy,
		CreatedAt:   detail.CreatedAt,
		UpdatedAt:   detail.UpdatedAt,
		ResolvedAt:  detail.ResolvedAt,
		Version:     detail.Version,
		Timeline:    convert.MapSlice(detail.Timeline, toAPITimelineEntry),
		Comments:    convert.MapSlice(detail.Comments, toAPIComment),
	}
}

func toAPIKind(ticket Ticket) openapi.TicketKind {
	if ticket.PartnerID == nil {
		return openapi.TicketKindInternal
	}
	return openapi.TicketKindExternal
}

func toAPITimelineEntry(entry TimelineEntry) openapi.TimelineEntry {
	return openapi.TimelineEntry{
		ID:        entry.ID,
		Action:    openapi.TimelineAction(entry.Action),
		ActorName: entry.ActorName,
		Detail:    convert.GetOrDefault(entry.AssigneeName, entry.Reason),
		CreatedAt: entry.CreatedAt,
	}
}

func toAPIComment(comment Comment) openapi.TicketComment {
	return openapi.TicketComment{
		ID:         comment.ID,
		TicketID:   comment.TicketID,
		AuthorID:   comment.AuthorID,
		AuthorName: comment.AuthorName,
		Text:       comment.Text,
		CreatedAt:  comment.CreatedAt,
	}
}

// ToAPITask converts view to its generated type.
func ToAPITask(view TaskView) openapi.Task {
	return openapi.Task{
		ID:                 view.ID,
		CenterID:           view.CenterID,
		TicketID:           view.TicketID,
		Ticket:             convert.MapPointer(view.Ticket, toAPITaskTicket),
		Type:               openapi.TaskType(view.Type),
		Title:              view.Title,
		Description:        view.Description,
		AssigneeEmployeeID: view.AssigneeEmployeeID,
		AssigneeName:       view.AssigneeName,
		DueDate:            view.DueDate.ToAPIDate(),
		Overdue:            view.IsOverdue,
		Priority:           openapi.Priority(view.Priority),
		Status:             openapi.TaskStatus(view.Status),
		Notes:              view.Notes,
		PhotoKeys:          view.PhotoKeys,
		CreatedBy:          view.CreatedBy,
		CreatedAt:          view.CreatedAt,
		CompletedAt:        view.CompletedAt,
		Version:            view.Version,
	}
}

func toAPITaskTicket(ticket Ticket) openapi.TaskTicket {
	return openapi.TaskTicket{
		ID:          ticket.ID,
		Number:      ticket.Number,
		Title:       ticket.Title,
		Description: ticket.Description,
		Category:    openapi.TicketCategory(ticket.Category),
		UnitCode:    ticket.UnitCode,
		Floor:       ticket.Floor,
		PartnerName: ticket.PartnerName,
		PhotoKeys:   ticket.PhotoKeys,
	}
}
