// Package tickets manages tickets and tasks, which share one state machine and one lock order.
// docs/tickets.md describes both.
package tickets

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"loggia/api/internal/platform/database"
)

// Status is the stored state of a ticket.
type Status string

// The statuses of a ticket; StatusClosed and StatusRejected are final.
const (
	StatusNew        Status = "new"
	StatusAssigned   Status = "assigned"
	StatusInProgress Status = "in_progress"
	StatusResolved   Status = "resolved"
	StatusClosed     Status = "closed"
	StatusRejected   Status = "rejected"
)

var (
	openStatuses       = []Status{StatusNew, StatusAssigned, StatusInProgress}
	unfinishedStatuses = []Status{StatusNew, StatusAssigned, StatusInProgress, StatusResolved}
)

// Ticket is a request to the administration of a center.
type Ticket struct {
	ID         uuid.UUID
	CenterID   uuid.UUID
	Number     int
	PremisesID *uuid.UUID
	// PartnerID is nil for an internal ticket.
	PartnerID   *uuid.UUID
	Category    string
	Title       string
	Description string
	Priority    string
	Status      Status
	PhotoKeys   []uuid.UUID `gorm:"serializer:json"`
	// TaskID is the open task, or the task that resolved the ticket.
	TaskID     *uuid.UUID
	CreatedBy  uuid.UUID
	Version    int `gorm:"default:1"`
	CreatedAt  time.Time
	UpdatedAt  time.Time
	ResolvedAt *time.Time

	UnitCode    *string `gorm:"->"`
	Floor       *string `gorm:"->"`
	PartnerName *string `gorm:"->"`
}

// TicketDetail is a ticket with its timeline and comments, both oldest first.
type TicketDetail struct {
	Ticket
	Timeline []TimelineEntry
	Comments []Comment
}

// Action is the kind of a timeline entry.
type Action string

// The actions that a timeline records.
const (
	ActionCreated       Action = "created"
	ActionAssigned      Action = "assigned"
	ActionReassigned    Action = "reassigned"
	ActionUnassigned    Action = "unassigned"
	ActionStarted       Action = "started"
	ActionResolved      Action = "resolved"
	ActionTaskCancelled Action = "task_cancelled"
	ActionRejected      Action = "rejected"
	ActionReopened      Action = "reopened"
	ActionClosed        Action = "closed"
)

// TimelineEntry records one action on a ticket. Entries are never updated or deleted.
type TimelineEntry struct {
	ID       uuid.UUID `gorm:"default:gen_random_uuid()"`
	TicketID uuid.UUID
	Action   Action
	// ActorID is nil for an automatic transition.
	ActorID            *uuid.UUID
	AssigneeEmployeeID *uuid.UUID
	Reason             string
	CreatedAt          time.Time

	ActorName    *string `gorm:"->"`
	AssigneeName *string `gorm:"->"`
}

// TableName names the table for GORM.
func (TimelineEntry) TableName() string { return "ticket_timeline_entries" }

// Comment is a message on a ticket, visible to everyone who may read the ticket.
type Comment struct {
	ID         uuid.UUID
	TicketID   uuid.UUID
	AuthorID   uuid.UUID
	AuthorName string `gorm:"->"`
	Text       string
	CreatedAt  time.Time
}

// TableName names the table for GORM.
func (Comment) TableName() string { return "ticket_comments" }

// TaskStatus is the stored state of a task.
type TaskStatus string

// The statuses of a task; TaskDone and TaskCancelled are final.
const (
	TaskPending    TaskStatus = "pending"
	TaskInProgress TaskStatus = "in_progress"
	TaskDone       TaskStatus = "done"
	TaskCancelled  TaskStatus = "cancelled"
)

var openTaskStatuses = []TaskStatus{TaskPending, TaskInProgress}

// Task is a unit of work for an employee, with or without a ticket.
type Task struct {
	ID                 uuid.UUID
	CenterID           uuid.UUID
	TicketID           *uuid.UUID
	Type               string
	Title              string
	Description        string
	AssigneeEmployeeID *uuid.UUID
	DueDate            database.Date
	Priority           string
	Status             TaskStatus
	Notes              string
	PhotoKeys          []uuid.UUID `gorm:"serializer:json"`
	CreatedBy          uuid.UUID
	Version            int `gorm:"default:1"`
	CreatedAt          time.Time
	CompletedAt        *time.Time

	AssigneeName *string `gorm:"->"`
}

func (t Task) isOpen() bool { return slices.Contains(openTaskStatuses, t.Status) }

// TaskView is a task with its ticket, if any, on the center's current date.
type TaskView struct {
	Task
	Ticket    *Ticket
	IsOverdue bool
}
