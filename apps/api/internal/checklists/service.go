package checklists

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"loggia/api/internal/notifications"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
)

var (
	errCompleted = apierror.Conflict("invalid_transition", "This checklist is finished and can no longer be changed")
	errStarted   = apierror.Conflict("invalid_transition", "The inspection has started, so the points can no longer be changed")
	errNotDraft  = apierror.Conflict("invalid_transition", "The inspection has started, so the checklist can no longer be deleted")
	// errDeleted names the cause, because a queued result can arrive after the deletion of the draft.
	errDeleted = apierror.New(http.StatusNotFound, "not_found", "This checklist no longer exists")
)

// Service implements the checklist rules.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	notifier *notifications.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, notifier *notifications.Service) *Service {
	return &Service{db: db, clock: clock, notifier: notifier}
}

// Input describes a new checklist.
type Input struct {
	PremisesID uuid.UUID
	// PartnerID is nil for the current occupant of the premises.
	PartnerID     *uuid.UUID
	ScheduledDate database.Date
	Labels        []string
}

// Patch holds the changes to the checklist at Version; nil and unspecified fields stay unchanged.
type Patch struct {
	Version       int
	PartnerID     nullable.Nullable[uuid.UUID]
	ScheduledDate *database.Date
	Points        *[]PointInput
}

// PointInput is one point of an edited list; ID is nil for a new point.
type PointInput struct {
	ID    *uuid.UUID
	Label string
}

// CreateChecklist stores a draft.
func (s *Service) CreateChecklist(ctx context.Context, principal access.Principal, centerID uuid.UUID, input Input) (Detail, error) {
	checklist := Checklist{CenterID: centerID, PremisesID: input.PremisesID, ScheduledDate: input.ScheduledDate, Status: StatusDraft, PointCount: len(input.Labels)}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		premises, err := partners.FindCurrentPremises(tx, centerID, input.PremisesID)
		if err != nil {
			return err
		}
		if err := checkPartner(tx, centerID, input.PartnerID); err != nil {
			return err
		}
		checklist.PartnerID = cmp.Or(input.PartnerID, premises.PartnerID)
		if err := tx.Create(&checklist).Error; err != nil {
			return fmt.Errorf("create checklist: %w", err)
		}
		return insertPoints(tx, BuildPoints(checklist.ID, input.Labels))
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetChecklist(ctx, principal, centerID, checklist.ID)
}

// UpdateChecklist applies patch to an unfinished checklist; only a draft accepts other points.
func (s *Service) UpdateChecklist(ctx context.Context, principal access.Principal, centerID, checklistID uuid.UUID, patch Patch) (Detail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		checklist, err := lockUnfinishedChecklist(tx, centerID, checklistID)
		if err != nil {
			return err
		}
		if err := apierror.CheckVersion(checklist.Version, patch.Version); err != nil {
			return err
		}
		partnerID := convert.GetNullableOrDefault(patch.PartnerID, checklist.PartnerID)
		if convert.GetOrDefault(partnerID, uuid.Nil) != convert.GetOrDefault(checklist.PartnerID, uuid.Nil) {
			if err := checkPartner(tx, centerID, partnerID); err != nil {
				return err
			}
		}
		if patch.Points != nil {
			if err := replacePoints(tx, checklist, *patch.Points); err != nil {
				return err
			}
			checklist.PointCount = len(*patch.Points)
		}
		checklist.PartnerID = partnerID
		checklist.ScheduledDate = convert.GetOrDefault(patch.ScheduledDate, checklist.ScheduledDate)
		checklist.Version++
		return writeChecklist(tx, checklist, "partner_id", "scheduled_date", "point_count", "version")
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetChecklist(ctx, principal, centerID, checklistID)
}

// DeleteChecklist deletes a draft, which holds no result yet.
func (s *Service) DeleteChecklist(ctx context.Context, centerID, checklistID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		checklist, err := lockUnfinishedChecklist(tx, centerID, checklistID)
		if err != nil {
			return err
		}
		if checklist.Status != StatusDraft {
			return errNotDraft
		}
		if err := tx.Where("checklist_id = ?", checklistID).Delete(&Point{}).Error; err != nil {
			return fmt.Errorf("delete points of checklist %s: %w", checklistID, err)
		}
		return tx.Delete(&checklist).Error
	})
}

// replacePoints rewrites the points of a draft, which have no results yet, under the ids that inputs keep.
func replacePoints(tx *gorm.DB, checklist Checklist, inputs []PointInput) error {
	if checklist.Status != StatusDraft {
		return errStarted
	}
	var availableIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM checklist_points WHERE checklist_id = ? RETURNING id", checklist.ID).Find(&availableIDs).Error; err != nil {
		return fmt.Errorf("delete points of checklist %s: %w", checklist.ID, err)
	}
	points := BuildPoints(checklist.ID, convert.MapSlice(inputs, func(input PointInput) string { return input.Label }))
	for index, input := range inputs {
		if input.ID == nil {
			continue
		}
		idIndex := slices.Index(availableIDs, *input.ID)
		if idIndex < 0 {
			return apierror.NotFound()
		}
		availableIDs = slices.Delete(availableIDs, idIndex, idIndex+1)
		points[index].ID = *input.ID
	}
	return insertPoints(tx, points)
}

func insertPoints(tx *gorm.DB, points []Point) error {
	if err := tx.Create(&points).Error; err != nil {
		return fmt.Errorf("insert %d points: %w", len(points), err)
	}
	return nil
}

// checkPartner accepts nil or a partner of centerID that is not archived.
func checkPartner(tx *gorm.DB, centerID uuid.UUID, partnerID *uuid.UUID) error {
	if partnerID == nil {
		return nil
	}
	_, err := partners.FindCurrentPartner(tx, centerID, *partnerID)
	return err
}

func lockUnfinishedChecklist(tx *gorm.DB, centerID, checklistID uuid.UUID) (Checklist, error) {
	checklist, err := findChecklist(database.LockForUpdate(tx).Where("center_id = ?", centerID), checklistID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Checklist{}, errDeleted
	}
	if err != nil {
		return Checklist{}, err
	}
	if checklist.Status == StatusCompleted {
		return Checklist{}, errCompleted
	}
	return checklist, nil
}

func writeChecklist(tx *gorm.DB, checklist Checklist, columns ...string) error {
	if err := tx.Select(columns).Updates(&checklist).Error; err != nil {
		return fmt.Errorf("update checklist %s: %w", checklist.ID, err)
	}
	return nil
}
