// Package checklists implements handover checklists and their templates.
//
// Every write locks the checklist row first, so a result and Finish never interleave.
// Triggers make a completed checklist and its points read-only in the database too.
package checklists

import (
	"time"

	"github.com/google/uuid"

	"loggia/api/internal/platform/database"
)

// Template is a reusable list of point labels, which a checklist copies.
type Template struct {
	ID       uuid.UUID `gorm:"default:gen_random_uuid()"`
	CenterID uuid.UUID
	Name     string
	Points   []string `gorm:"serializer:json"`
	Version  int      `gorm:"default:1"`
}

// TableName names the table for GORM.
func (Template) TableName() string { return "checklist_templates" }

// Status is the stored state of a checklist.
type Status string

// The statuses of a checklist; StatusCompleted is final.
const (
	StatusDraft      Status = "draft"
	StatusInProgress Status = "in_progress"
	StatusCompleted  Status = "completed"
)

// Checklist is one inspection of a unit.
type Checklist struct {
	ID         uuid.UUID `gorm:"default:gen_random_uuid()"`
	CenterID   uuid.UUID
	PremisesID uuid.UUID
	// PartnerID decides which partner may read the result, whoever occupies the unit later.
	PartnerID     *uuid.UUID
	ScheduledDate database.Date
	Status        Status
	PointCount    int
	PassedCount   int
	FailedCount   int
	// InspectorID is a user id.
	InspectorID *uuid.UUID
	CompletedAt *time.Time
	Version     int `gorm:"default:1"`

	UnitCode      string  `gorm:"->"`
	PartnerName   *string `gorm:"->"`
	InspectorName *string `gorm:"->"`
}

// Result is the outcome of a point.
type Result string

// The results of a point.
const (
	ResultPending   Result = "pending"
	ResultPassed    Result = "passed"
	ResultNotPassed Result = "not_passed"
)

// Point is one item of a checklist.
type Point struct {
	ID          uuid.UUID
	ChecklistID uuid.UUID
	// Position starts at 1.
	Position    int
	Label       string
	Result      Result
	Observation string
	PhotoKeys   []uuid.UUID `gorm:"serializer:json"`
}

// TableName names the table for GORM.
func (Point) TableName() string { return "checklist_points" }

// Detail is a checklist with its points in order.
type Detail struct {
	Checklist
	Points []Point
}

// BuildPoints returns one pending point per label, with new ids.
func BuildPoints(checklistID uuid.UUID, labels []string) []Point {
	points := make([]Point, len(labels))
	for index, label := range labels {
		points[index] = Point{ID: uuid.New(), ChecklistID: checklistID, Position: index + 1, Label: label, Result: ResultPending, PhotoKeys: []uuid.UUID{}}
	}
	return points
}
