package notifications

import (
	"context"
	"fmt"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/mail"
)

const mailKind = "notification"

// RecordPagePath is the route of ServeRecordPage.
const RecordPagePath = "/open/centers/:centerId/:recordType/:recordId"

// composeMail finds no row, and so sends nothing, once the recipient has lost access or turned e-mail off.
func (s *Service) composeMail(_ context.Context, db *gorm.DB, notificationID uuid.UUID) (mail.Message, error) {
	var row struct {
		Notification
		Email      string
		CenterName string
	}
	err := db.Table("notifications").Select("notifications.*, users.email, centers.name AS center_name").
		Joins("JOIN center_memberships USING (user_id, center_id)").
		Joins("JOIN users ON users.id = user_id AND users.active AND users.email_enabled").
		Joins("JOIN centers ON centers.id = center_id").
		Where("notifications.id = ?", notificationID).Take(&row).Error
	if err != nil {
		return mail.Message{}, fmt.Errorf("get notification %s: %w", notificationID, err)
	}
	return mail.Message{
		To:         row.Email,
		Subject:    row.Title + " · " + row.CenterName,
		Heading:    row.Title,
		Paragraphs: []string{row.Body},
		ButtonText: "Open in Loggia",
		ButtonURL:  s.publicURL + "/open/" + buildRecordPath(row.CenterID, row.RecordType, row.RecordID),
		Footer:     "Sent for " + row.CenterName + ". You can turn these e-mails off in your Loggia profile.",
	}, nil
}

// ServeRecordPage links to a record in the app, because mail clients remove links with a custom scheme.
// It is public and reads nothing from the database.
func ServeRecordPage(c *gin.Context) {
	centerID, centerErr := uuid.Parse(c.Param("centerId"))
	recordID, recordErr := uuid.Parse(c.Param("recordId"))
	recordType := openapi.RecordType(c.Param("recordType"))
	if centerErr != nil || recordErr != nil || !recordType.Valid() {
		_ = c.Error(apierror.NotFound())
		return
	}
	page := mail.Message{
		Heading:    "Continue in the app",
		Paragraphs: []string{"The details are waiting for you in Loggia."},
		ButtonText: "Open Loggia",
		ButtonURL:  "loggia://" + buildRecordPath(centerID, recordType, recordID),
		Footer:     "Nothing happens? Open this link on the phone where Loggia is installed.",
	}
	if err := page.WritePage(c.Writer); err != nil {
		_ = c.Error(err)
	}
}

func buildRecordPath(centerID uuid.UUID, recordType openapi.RecordType, recordID uuid.UUID) string {
	return fmt.Sprintf("centers/%s/%s/%s", centerID, recordType, recordID)
}
