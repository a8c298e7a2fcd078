package checklists

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// TemplatePatch holds the changes to the template at Version; nil fields stay unchanged.
type TemplatePatch struct {
	Version int
	Name    *string
	Points  *[]string
}

// ListTemplates returns a page of the templates of centerID, by name.
func (s *Service) ListTemplates(ctx context.Context, centerID uuid.UUID, request pagination.Request) (pagination.Page[Template], error) {
	keyset := pagination.NewKeyset("name", "id", pagination.Ascending, func(template Template) (string, uuid.UUID) {
		return template.Name, template.ID
	})
	return pagination.FindPage(s.db.WithContext(ctx).Where("center_id = ?", centerID), keyset, request)
}

// GetTemplate returns a template of centerID.
func (s *Service) GetTemplate(ctx context.Context, centerID, templateID uuid.UUID) (Template, error) {
	return findTemplate(s.db.WithContext(ctx), centerID, templateID)
}

// CreateTemplate stores template.
func (s *Service) CreateTemplate(ctx context.Context, template Template) (Template, error) {
	if err := s.db.WithContext(ctx).Create(&template).Error; err != nil {
		return Template{}, fmt.Errorf("create template: %w", err)
	}
	return template, nil
}

// UpdateTemplate applies patch; checklists keep the points that they copied.
func (s *Service) UpdateTemplate(ctx context.Context, centerID, templateID uuid.UUID, patch TemplatePatch) (Template, error) {
	var template Template
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if template, err = findTemplate(database.LockForUpdate(tx), centerID, templateID); err != nil {
			return err
		}
		if err := apierror.CheckVersion(template.Version, patch.Version); err != nil {
			return err
		}
		template.Name = convert.GetOrDefault(patch.Name, template.Name)
		template.Points = convert.GetOrDefault(patch.Points, template.Points)
		template.Version++
		if err := tx.Select("name", "points", "version").Updates(&template).Error; err != nil {
			return fmt.Errorf("update template %s: %w", templateID, err)
		}
		return nil
	})
	return template, err
}

// DeleteTemplate deletes a template of centerID.
func (s *Service) DeleteTemplate(ctx context.Context, centerID, templateID uuid.UUID) error {
	result := s.db.WithContext(ctx).Where("id = ? AND center_id = ?", templateID, centerID).Delete(&Template{})
	if result.Error != nil {
		return fmt.Errorf("delete template %s: %w", templateID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.NotFound()
	}
	return nil
}

func findTemplate(db *gorm.DB, centerID, templateID uuid.UUID) (Template, error) {
	var template Template
	if err := db.Where("id = ? AND center_id = ?", templateID, centerID).Take(&template).Error; err != nil {
		return Template{}, fmt.Errorf("get template %s: %w", templateID, err)
	}
	return template, nil
}
