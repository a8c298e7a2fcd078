package checklists

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/notifications"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/idempotency"
)

const minObservationLength = 5

// FinishChecklist completes a checklist and notifies its partner.
func (s *Service) FinishChecklist(ctx context.Context, principal access.Principal, centerID, checklistID uuid.UUID, idempotencyKey *uuid.UUID) (Detail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, isReplay, err := idempotency.ClaimKey(tx, idempotency.Request{
			UserID: principal.UserID, Key: idempotencyKey, Operation: "finishChecklist", Fields: []uuid.UUID{centerID, checklistID}, RecordID: checklistID,
		})
		if err != nil || isReplay {
			return err
		}
		checklist, err := lockForInspector(tx, principal, centerID, checklistID)
		if err != nil {
			return err
		}
		points, err := listPoints(tx, checklistID)
		if err != nil {
			return err
		}
		if err := checkPointsComplete(points); err != nil {
			return err
		}
		checklist.Status, checklist.CompletedAt = StatusCompleted, new(s.clock.Now())
		if err := writeChecklist(tx, checklist, "status", "inspector_id", "completed_at"); err != nil {
			return err
		}
		return s.notifyPartner(ctx, tx, principal, checklist)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetChecklist(ctx, principal, centerID, checklistID)
}

// checkPointsComplete reports the first missing observation, or else the first pending point.
func checkPointsComplete(points []Point) error {
	for _, point := range points {
		if point.Result == ResultNotPassed && utf8.RuneCountInString(point.Observation) < minObservationLength {
			return apierror.Conflict("observation_required",
				fmt.Sprintf("Point %d needs an observation of at least %d characters", point.Position, minObservationLength))
		}
	}
	for _, point := range points {
		if point.Result == ResultPending {
			return apierror.Conflict("points_pending", fmt.Sprintf("Point %d has not been checked yet", point.Position))
		}
	}
	return nil
}

func (s *Service) notifyPartner(ctx context.Context, tx *gorm.DB, principal access.Principal, checklist Checklist) error {
	if checklist.PartnerID == nil {
		return nil
	}
	return s.notifier.Notify(ctx, tx, notifications.Input{
		CenterID:   checklist.CenterID,
		ActorID:    principal.UserID,
		RecordType: openapi.RecordTypeChecklist,
		RecordID:   checklist.ID,
		Title:      "Handover results for " + checklist.UnitCode,
		Body:       fmt.Sprintf("%d passed, %d not passed", checklist.PassedCount, checklist.FailedCount),
		Audience:   notifications.Audience{PartnerIDs: []uuid.UUID{*checklist.PartnerID}},
	})
}
