package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
)

// maxFinishedCount bounds the cost of counting done and cancelled tasks, which accumulate without limit.
const maxFinishedCount = 1000

// CountTasks counts the tasks that match filter, for each status filter of ListTasks.
func (s *Service) CountTasks(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter TaskFilter) (openapi.TaskCounts, error) {
	db, center := s.db.WithContext(ctx), principal.GetCenter(centerID)
	scope, err := filterTasks(db, center, filter)
	if err != nil {
		return openapi.TaskCounts{}, err
	}
	scope = scope.Session(&gorm.Session{})
	selectFinishedCount := func(status TaskStatus) *gorm.DB {
		return db.Table("(?) AS finished", scope.Select("1").Where("status = ?", status).Limit(maxFinishedCount)).Select("count(*)")
	}
	var counts openapi.TaskCounts
	err = db.Table("(?) AS open_counts", s.selectOpenCounts(scope, center)).
		Select("*, (?) AS done, (?) AS cancelled", selectFinishedCount(TaskDone), selectFinishedCount(TaskCancelled)).Find(&counts).Error
	if err != nil {
		return openapi.TaskCounts{}, fmt.Errorf("count tasks of center %s: %w", centerID, err)
	}
	return counts, nil
}

// countOpenTaskGroups is CountTasks without a search, and leaves Done and Cancelled at 0.
func (s *Service) countOpenTaskGroups(ctx context.Context, center access.Center, isMine bool) (openapi.TaskCounts, error) {
	scope := buildTaskScope(s.db.WithContext(ctx), center, isMine)
	var counts openapi.TaskCounts
	if err := s.selectOpenCounts(scope, center).Find(&counts).Error; err != nil {
		return openapi.TaskCounts{}, fmt.Errorf("count open tasks of center %s: %w", center.ID, err)
	}
	return counts, nil
}

func (s *Service) selectOpenCounts(scope *gorm.DB, center access.Center) *gorm.DB {
	today := center.GetToday(s.clock.Now())
	return scope.Where("status IN ?", openTaskStatuses).Select(`count(*) AS open,
		count(*) FILTER (WHERE due_date < ?) AS overdue,
		count(*) FILTER (WHERE assignee_employee_id IS NULL) AS unassigned,
		count(*) FILTER (WHERE status = 'pending') AS pending,
		count(*) FILTER (WHERE status = 'in_progress') AS in_progress,
		count(*) FILTER (WHERE `+todayCondition+`) AS today`, today, today)
}
