package auth

import (
	"context"
	"fmt"

	"loggia/api/internal/centers"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
)

// userProfile is a user with the names of the user's partner and centers.
type userProfile struct {
	User
	PartnerName *string
	Centers     []centers.Center `gorm:"-"`
}

// GetAPIUser returns the response of GET /me, which the operations that change the profile also return.
func (s *Service) GetAPIUser(ctx context.Context, principal access.Principal) (openapi.User, error) {
	profile, err := s.loadProfile(ctx, principal)
	if err != nil {
		return openapi.User{}, err
	}
	return toAPIUser(principal, profile), nil
}

func (s *Service) loadProfile(ctx context.Context, principal access.Principal) (userProfile, error) {
	db := s.db.WithContext(ctx)
	var profile userProfile
	err := db.Table("users").Select("users.*, partners.company_name AS partner_name").
		Joins("LEFT JOIN partners ON partners.id = users.partner_id").
		Where("users.id = ?", principal.UserID).Take(&profile).Error
	if err != nil {
		return userProfile{}, fmt.Errorf("get user %s: %w", principal.UserID, err)
	}
	err = db.Joins("JOIN center_memberships ON center_id = centers.id AND user_id = ?", principal.UserID).
		Where("centers.id IN ?", principal.GetCenterIDs()).Order("sequence").Find(&profile.Centers).Error
	if err != nil {
		return userProfile{}, fmt.Errorf("list centers of user %s: %w", principal.UserID, err)
	}
	return profile, nil
}

func toAPIUser(principal access.Principal, profile userProfile) openapi.User {
	user := openapi.User{
		ID:                  profile.ID,
		Email:               profile.Email,
		DisplayName:         profile.DisplayName,
		Role:                openapi.Role(profile.Role),
		CenterIds:           principal.GetCenterIDs(),
		PartnerID:           profile.PartnerID,
		PartnerName:         profile.PartnerName,
		Active:              profile.Active,
		PushEnabled:         profile.PushEnabled,
		EmailEnabled:        profile.EmailEnabled,
		DeletionRequestedAt: profile.DeletionRequestedAt,
	}
	user.Centers = convert.MapSlice(profile.Centers, func(center centers.Center) openapi.Center {
		membership := principal.GetCenter(center.ID)
		return openapi.Center{
			ID:                center.ID,
			Name:              center.Name,
			Timezone:          center.Timezone,
			EmployeeID:        membership.EmployeeID,
			CanAnswerMessages: membership.CanAnswerMessages,
			CreatedAt:         center.CreatedAt,
			Version:           center.Version,
		}
	})
	if len(user.Centers) > 0 {
		user.EmployeeID = user.Centers[0].EmployeeID
	}
	return user
}
