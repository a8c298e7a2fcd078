package accounts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/centers"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/pagination"
)

const anonymousName = "Deleted user"

var errNoDeletionRequest = apierror.Conflict("deletion_not_requested", "This request was withdrawn or has already been answered")

var deletionRequestKeyset = pagination.NewKeyset("deletion_requested_at", "users.id", pagination.Ascending,
	func(request DeletionRequest) (time.Time, uuid.UUID) { return request.RequestedAt, request.UserID })

// RequestDeletion lists userID for the administrators. Repeating it keeps the first time.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	requestedAt := gorm.Expr("coalesce(deletion_requested_at, ?)", s.clock.Now())
	return updateUserColumns(s.db.WithContext(ctx), userID, map[string]any{"deletion_requested_at": requestedAt})
}

// WithdrawDeletion removes the deletion request of userID, if there is one.
func (s *Service) WithdrawDeletion(ctx context.Context, userID uuid.UUID) error {
	return clearDeletionRequest(s.db.WithContext(ctx), userID)
}

// ListDeletionRequests returns a page of the requests of the users of centerID, oldest first.
func (s *Service) ListDeletionRequests(ctx context.Context, centerID uuid.UUID, request pagination.Request) (pagination.Page[DeletionRequest], error) {
	query := s.selectDeletionRequests(ctx, centerID).
		Select("users.id AS user_id, display_name, email, role, company_name AS partner_name, deletion_requested_at AS requested_at").
		Joins("LEFT JOIN partners ON partners.id = users.partner_id")
	return pagination.FindPage(query, deletionRequestKeyset, request)
}

// AddHomeCounts sets counts.DeletionRequests for an administrator.
func (s *Service) AddHomeCounts(ctx context.Context, principal access.Principal, centerID uuid.UUID, counts *openapi.HomeCounts) error {
	if !principal.IsAdmin() {
		return nil
	}
	var requestCount int64
	if err := s.selectDeletionRequests(ctx, centerID).Count(&requestCount).Error; err != nil {
		return fmt.Errorf("count deletion requests of center %s: %w", centerID, err)
	}
	counts.DeletionRequests = int(requestCount)
	return nil
}

// DeclineDeletion removes a deletion request and keeps the account.
func (s *Service) DeclineDeletion(ctx context.Context, principal access.Principal, centerID, userID uuid.UUID) error {
	return s.changeManagedUser(ctx, principal, centerID, userID, func(_ context.Context, tx *gorm.DB, user auth.User) error {
		return clearDeletionRequest(tx, user.ID)
	})
}

// ApproveDeletion deactivates and anonymizes a user who asked for it. Business records keep referring to the user.
func (s *Service) ApproveDeletion(ctx context.Context, principal access.Principal, centerID, userID uuid.UUID) error {
	return s.changeManagedUser(ctx, principal, centerID, userID, func(ctx context.Context, tx *gorm.DB, user auth.User) error {
		if user.DeletionRequestedAt == nil {
			return errNoDeletionRequest
		}
		if err := s.deactivateLockedUser(ctx, tx, user); err != nil {
			return err
		}
		return s.anonymizeUser(tx, user.ID)
	})
}

// anonymizeUser also removes the memberships, so that no administrator can list or reactivate the user.
func (s *Service) anonymizeUser(tx *gorm.DB, userID uuid.UUID) error {
	err := updateUserColumns(tx, userID, map[string]any{
		"email":                 userID.String() + "@deleted.invalid",
		"display_name":          anonymousName,
		"password_hash":         nil,
		"push_enabled":          false,
		"email_enabled":         false,
		"deletion_requested_at": nil,
	})
	if err != nil {
		return err
	}
	if err := tx.Where("user_id = ?", userID).Delete(&centers.Membership{}).Error; err != nil {
		return fmt.Errorf("delete memberships of user %s: %w", userID, err)
	}
	return s.staffRecords.AnonymizeRecords(tx, userID, anonymousName)
}

func (s *Service) selectDeletionRequests(ctx context.Context, centerID uuid.UUID) *gorm.DB {
	return selectMembers(s.db.WithContext(ctx), centerID).Where("deletion_requested_at IS NOT NULL")
}

func clearDeletionRequest(db *gorm.DB, userID uuid.UUID) error {
	return updateUserColumns(db, userID, map[string]any{"deletion_requested_at": nil})
}
