package server_test

import (
	"crypto/rand"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/accounts"
	"loggia/api/internal/auth"
	"loggia/api/internal/media"
	"loggia/api/internal/testutil"
)

// creatingOperationIDs names the operation by which an administrator creates the record of a placeholder.
var creatingOperationIDs = map[string]string{
	"{checklistId}": "createChecklist",
	"{contractId}":  "createContract",
	"{employeeId}":  "createEmployee",
	"{eventId}":     "createEvent",
	"{itemId}":      "createInventoryItem",
	"{retrofitId}":  "createRetrofit",
	"{taskId}":      "createTask",
	"{templateId}":  "createChecklistTemplate",
}

// resolvePlaceholder returns a new value that belongs to actor, or the id of one of the scenario's records.
func (s *scenario) resolvePlaceholder(placeholder string, actor testutil.Actor) string {
	switch placeholder {
	case "{unique}":
		return rand.Text()[:12]
	case "{newId}":
		return uuid.NewString()
	case "{recordType}":
		return "ticket"
	case "{recordId}":
		return s.getRecordID("{ticketId}")
	case "{email}":
		return actor.User.Email
	case "{password}":
		return testutil.Password
	case "{token}":
		return actor.SignAccessToken()
	case "{refreshToken}":
		tokens, err := auth.NewService(s.server.DB, s.server.Clock, s.server.Config.JWTSecret).StartSession(s.server.DB, actor.User.ID)
		require.NoError(s.t, err)
		return tokens.RefreshToken
	case "{code}":
		code, err := accounts.IssueInviteCode(s.server.DB, uuid.MustParse(s.getRecordID("{userId}")), s.server.Clock.Now())
		require.NoError(s.t, err)
		return code
	case "{uploadKey}":
		file, err := media.StoreFile(s.t.Context(), s.server.DB, s.server.Bucket, actor.User.ID, media.NewPhotoContent([]byte("photo"), nil))
		require.NoError(s.t, err)
		return file.Key.String()
	case "{notificationId}":
		return s.queryID(`INSERT INTO notifications (center_id, user_id, record_type, record_id, title, body, created_at)
			VALUES (?, ?, 'ticket', gen_random_uuid(), 'New ticket', 'Leak', now()) RETURNING id`, s.center.ID, actor.User.ID)
	default:
		return s.getRecordID(placeholder)
	}
}

func (s *scenario) getRecordID(placeholder string) string {
	if _, found := s.recordIDs[placeholder]; !found {
		s.recordIDs[placeholder] = s.createRecord(placeholder)
	}
	return s.recordIDs[placeholder]
}

func (s *scenario) createRecord(placeholder string) string {
	switch placeholder {
	case "{centerId}":
		return s.center.ID.String()
	case "{partnerId}":
		return s.getActor(callerPartner).Partner.ID.String()
	case "{premisesId}":
		return s.center.CreatePremises(new(s.getActor(callerPartner).Partner.ID)).ID.String()
	case "{assigneeId}":
		return s.getActor(callerAssignee).Employee.ID.String()
	case "{ticketId}":
		return s.runOperation(callerPartner, "createTicket")
	case "{mediaKey}":
		return s.queryID("SELECT photo_keys ->> 0 FROM tickets WHERE id = ?", s.getRecordID("{ticketId}"))
	case "{conversationId}":
		return s.queryID("SELECT id FROM conversations WHERE partner_id = ?", s.getRecordID("{partnerId}"))
	case "{userId}":
		return s.queryID("SELECT user_id FROM employees WHERE id = ?", s.getRecordID("{employeeId}"))
	case "{pointId}":
		response := s.getActor(callerAdmin).Get(s.center.BuildPath("/checklists/%s", s.getRecordID("{checklistId}")))
		return getField(testutil.Decode[any](response, http.StatusOK), "points.0.id").(string)
	case "{secondCenterAdminId}":
		secondCenter := s.server.CreateCenter()
		secondCenter.AddStaffMember(s.getActor(callerAdmin))
		return secondCenter.CreateAdmin().User.ID.String()
	default:
		require.Contains(s.t, creatingOperationIDs, placeholder)
		return s.runOperation(callerAdmin, creatingOperationIDs[placeholder])
	}
}

func (s *scenario) queryID(statement string, arguments ...any) string {
	var id string
	require.NoError(s.t, s.server.DB.Raw(statement, arguments...).Row().Scan(&id), statement)
	return id
}
