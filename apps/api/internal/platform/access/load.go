package access

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/clock"
)

const principalQuery = `
	SELECT users.display_name, users.role, users.partner_id, users.active, memberships.center_id,
		(SELECT timezone FROM centers WHERE id = memberships.center_id) AS timezone,
		employees.id AS employee_id, employees.can_answer_messages
	FROM users
	LEFT JOIN center_memberships AS memberships ON memberships.user_id = users.id
	LEFT JOIN employees ON employees.user_id = users.id AND employees.center_id = memberships.center_id
	WHERE users.id = ?
	ORDER BY memberships.sequence`

type principalRow struct {
	DisplayName       string
	Role              Role
	PartnerID         *uuid.UUID
	Active            bool
	CenterID          *uuid.UUID
	Timezone          string
	EmployeeID        *uuid.UUID
	CanAnswerMessages bool
}

// LoadPrincipal reads the role and centers of userID in one statement and refuses an inactive user.
func LoadPrincipal(ctx context.Context, db *gorm.DB, userID uuid.UUID) (Principal, error) {
	var rows []principalRow
	if err := db.WithContext(ctx).Raw(principalQuery, userID).Find(&rows).Error; err != nil {
		return Principal{}, fmt.Errorf("load principal of user %s: %w", userID, err)
	}
	if len(rows) == 0 {
		return Principal{}, apierror.Unauthorized()
	}
	user := rows[0]
	if !user.Active {
		return Principal{}, apierror.AccountDeactivated()
	}

	principal := Principal{UserID: userID, DisplayName: user.DisplayName, Role: user.Role, PartnerID: user.PartnerID}
	for _, row := range rows {
		if row.CenterID == nil {
			continue
		}
		location, err := clock.LoadLocation(row.Timezone)
		if err != nil {
			return Principal{}, err
		}
		principal.Centers = append(principal.Centers, Center{
			ID:                *row.CenterID,
			Location:          location,
			EmployeeID:        row.EmployeeID,
			CanAnswerMessages: principal.IsAdmin() || row.CanAnswerMessages,
		})
	}
	return principal, nil
}
