package checklists

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/media"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/idempotency"
)

// errPointRemoved names the cause, because a queued result can arrive after an edit of the draft.
var errPointRemoved = apierror.New(http.StatusNotFound, "not_found", "This point is no longer on the checklist")

// ResultInput replaces the result, observation and photos of one point.
type ResultInput struct {
	CenterID    uuid.UUID
	ChecklistID uuid.UUID
	PointID     uuid.UUID
	Result      Result
	Observation string
	PhotoKeys   []uuid.UUID
}

// SetPointResult applies input and starts a draft. A replay returns the point as it is now.
func (s *Service) SetPointResult(ctx context.Context, principal access.Principal, input ResultInput, idempotencyKey *uuid.UUID) (Point, error) {
	var point Point
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, isReplay, err := idempotency.ClaimKey(tx, idempotency.Request{
			UserID: principal.UserID, Key: idempotencyKey, Operation: "setPointResult", Fields: input, RecordID: input.PointID,
		})
		if err != nil {
			return err
		}
		if isReplay {
			point, err = findPoint(tx, input.ChecklistID, input.PointID)
			return err
		}
		point, err = writePointResult(tx, principal, input)
		return err
	})
	return point, err
}

func writePointResult(tx *gorm.DB, principal access.Principal, input ResultInput) (Point, error) {
	checklist, err := lockForInspector(tx, principal, input.CenterID, input.ChecklistID)
	if err != nil {
		return Point{}, err
	}
	point, err := findPoint(tx, input.ChecklistID, input.PointID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Point{}, errPointRemoved
	}
	if err != nil {
		return Point{}, err
	}
	photos := media.RecordFiles{RecordType: PointRecordType, RecordID: point.ID, Keys: input.PhotoKeys, PreviousKeys: point.PhotoKeys}
	if err := media.SetRecordFiles(tx, principal.UserID, photos); err != nil {
		return Point{}, err
	}

	counts := map[Result]int{ResultPassed: checklist.PassedCount, ResultNotPassed: checklist.FailedCount}
	counts[point.Result]--
	counts[input.Result]++
	checklist.Status, checklist.PassedCount, checklist.FailedCount = StatusInProgress, counts[ResultPassed], counts[ResultNotPassed]

	point.Result, point.Observation, point.PhotoKeys = input.Result, input.Observation, input.PhotoKeys
	if err := tx.Select("result", "observation", "photo_keys").Updates(&point).Error; err != nil {
		return Point{}, fmt.Errorf("update point %s: %w", point.ID, err)
	}
	return point, writeChecklist(tx, checklist, "status", "inspector_id", "passed_count", "failed_count")
}
