package contracts

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"loggia/api/internal/centers"
	"loggia/api/internal/notifications"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/database"
)

// ExpiryJob names the periodic job that tells administrators about contracts that have become expiring.
const ExpiryJob = "contracts:notify_expiring"

const expiryInterval = 5 * time.Minute

// notifyExpiringContracts processes every center, even when one of them fails.
func (s *Service) notifyExpiringContracts(ctx context.Context) error {
	var allCenters []centers.Center
	if err := s.db.WithContext(ctx).Find(&allCenters).Error; err != nil {
		return fmt.Errorf("list centers: %w", err)
	}
	var failures error
	for _, center := range allCenters {
		failures = errors.Join(failures, s.notifyCenter(ctx, center))
	}
	return failures
}

func (s *Service) notifyCenter(ctx context.Context, center centers.Center) error {
	location, err := clock.LoadLocation(center.Timezone)
	if err != nil {
		return err
	}
	var views []ContractView
	err = selectViews(s.db.WithContext(ctx), center.ID, database.NewDate(s.clock.Now().In(location))).
		Where("expiry_notified <> (status = ?)", openapi.ContractStatusExpiring).Order("end_date DESC").Find(&views).Error
	if err != nil {
		return fmt.Errorf("list expiry changes of center %s: %w", center.ID, err)
	}
	for _, view := range views {
		if err := s.recordExpiryChange(ctx, view); err != nil {
			return err
		}
	}
	return nil
}

// recordExpiryChange stores that view entered or left the expiring status, and notifies on entry.
// Of concurrent runs, only the one whose update changes the row notifies.
func (s *Service) recordExpiryChange(ctx context.Context, view ContractView) error {
	isExpiring := view.Status == openapi.ContractStatusExpiring
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&Contract{}).Where("id = ? AND version = ? AND expiry_notified <> ?", view.ID, view.Version, isExpiring).
			Update("expiry_notified", isExpiring)
		if result.Error != nil {
			return fmt.Errorf("update expiry_notified of contract %s: %w", view.ID, result.Error)
		}
		if result.RowsAffected == 0 || !isExpiring {
			return nil
		}
		return s.notifier.Notify(ctx, tx, notifications.Input{
			CenterID:   view.CenterID,
			RecordType: openapi.RecordTypeContract,
			RecordID:   view.ID,
			Title:      "Contract expiring: " + view.PartnerName,
			Body:       view.UnitCode + " · ends " + formatDate(view.EndDate),
			Audience:   notifications.Audience{Admins: true},
		})
	})
}
