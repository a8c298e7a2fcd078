package server_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// The fields that a record's create and update operations share.
const (
	centerFields   = `"name": "Plaza Norte", "timezone": "Europe/Madrid"`
	premisesFields = `"unitCode": "{unique}", "floor": "1", "areaM2": 80, "partnerId": "{partnerId}"`
	partnerFields  = `"companyName": "Lumen", "taxId": "{unique}", "contactName": "Ana", "contactPhone": "555 0100", "contactEmail": "ana@example.test"`
	employeeFields = `"fullName": "Luis", "email": "{unique}@example.test", "role": "employee", "position": "Plumber",
		"department": "Maintenance", "phone": "555 0101", "canAnswerMessages": false, "active": true`
	eventFields = `"title": "Sale", "description": "All day", "place": "Atrium", "startAt": "2030-03-10T18:00:00Z",
		"endAt": "2030-03-10T19:00:00Z", "capacity": 10, "published": true`
	taskFields = `"type": "operational", "title": "Fix leak", "description": "Ceiling", "assigneeEmployeeId": "{assigneeId}",
		"dueDate": "2030-03-10", "priority": "high"`
	contractFields = `"startDate": "2027-01-01", "endDate": "2030-12-31", "parties": "Lumen", "clauses": "None",
		"documentKeys": ["{uploadKey}"], "baseRent": "1200", "currency": "MXN", "maintenanceFee": "100", "deposit": "2400",
		"paymentDay": 5, "tradeCategory": "Books", "brand": "Lumen", "openingHours": "10 to 20"`
	retrofitFields = `"description": "New front", "contractor": "Obra", "startDate": "2027-04-01", "endDate": "2027-05-01",
		"status": "planned", "fileKeys": ["{uploadKey}"]`
	itemFields = `"name": "Bulb", "sku": "{unique}", "unit": "pcs", "location": "Basement", "minQuantity": "2"`
)

// sampleBodies holds a valid body for each operation that takes JSON.
var sampleBodies = map[string]string{
	"login":                `{"email": "{email}", "password": "{password}"}`,
	"refreshTokens":        `{"refreshToken": "{refreshToken}"}`,
	"logout":               `{"refreshToken": "{refreshToken}"}`,
	"updateProfile":        `{"displayName": "Ana", "pushEnabled": true, "emailEnabled": true}`,
	"requestPasswordReset": `{"email": "{email}"}`,
	"inspectAccountCode":   `{"code": "{code}"}`,
	"redeemAccountCode":    `{"code": "{code}", "password": "new-{password}"}`,
	"changePassword":       `{"currentPassword": "{password}", "newPassword": "new-{password}"}`,

	"createCenter":      `{` + centerFields + `}`,
	"updateCenter":      `{"version": 1, ` + centerFields + `}`,
	"addAdministrator":  `{"userId": "{secondCenterAdminId}"}`,
	"createPremises":    `{` + premisesFields + `}`,
	"updatePremises":    `{"version": 1, "archived": false, ` + premisesFields + `}`,
	"createPartner":     `{` + partnerFields + `}`,
	"updatePartner":     `{"version": 1, "archived": false, ` + partnerFields + `}`,
	"invitePartnerUser": `{"email": "{unique}@example.test", "displayName": "Ana"}`,
	"createEmployee":    `{` + employeeFields + `}`,
	"updateEmployee":    `{"version": 1, ` + employeeFields + `}`,
	"createEvent":       `{` + eventFields + `}`,
	"updateEvent":       `{"version": 1, ` + eventFields + `}`,

	"createTicket": `{"id": "{newId}", "category": "maintenance", "premisesId": "{premisesId}", "title": "Leak",
		"description": "Ceiling", "priority": "high", "photoKeys": ["{uploadKey}"]}`,
	"updateTicket":        `{"version": 1, "category": "cleaning", "priority": "low"}`,
	"createTicketComment": `{"id": "{newId}", "text": "Still leaking"}`,
	"rejectTicket":        `{"reason": "Duplicate"}`,
	"reopenTicket":        `{"reason": "Still leaking"}`,
	"createTask":          `{"ticketId": "{ticketId}", ` + taskFields + `}`,
	"updateTask":          `{"version": 1, ` + taskFields + `}`,
	"createTaskUpdate":    `{"status": "done", "notes": "Sealed", "photoKeys": ["{uploadKey}"]}`,

	"createChecklistTemplate": `{"name": "{unique}", "points": ["Lights"]}`,
	"updateChecklistTemplate": `{"version": 1, "name": "{unique}", "points": ["Doors"]}`,
	"createChecklist":         `{"premisesId": "{premisesId}", "partnerId": "{partnerId}", "scheduledDate": "2030-03-10", "points": ["Lights"]}`,
	"updateChecklist":         `{"version": 1, "partnerId": "{partnerId}", "scheduledDate": "2030-03-11", "points": [{"id": "{pointId}", "label": "Doors"}]}`,
	"setPointResult":          `{"result": "passed", "observation": "All working", "photoKeys": ["{uploadKey}"]}`,

	"createContract":      `{"partnerId": "{partnerId}", "premisesId": "{premisesId}", ` + contractFields + `}`,
	"updateContract":      `{"version": 1, ` + contractFields + `}`,
	"terminateContract":   `{"reason": "Moved out"}`,
	"createRetrofit":      `{` + retrofitFields + `}`,
	"updateRetrofit":      `{"version": 1, ` + retrofitFields + `}`,
	"createInventoryItem": `{"quantity": "10", ` + itemFields + `}`,
	"updateInventoryItem": `{"version": 1, "archived": false, ` + itemFields + `}`,
	"createStockMovement": `{"type": "receipt", "quantity": "1", "reason": "Delivery"}`,

	"openConversation":      `{"partnerId": "{partnerId}"}`,
	"createMessage":         `{"text": "Hello", "imageKey": "{uploadKey}"}`,
	"markConversationRead":  `{"sequence": 1}`,
	"markNotificationsRead": `{"ids": ["{notificationId}"]}`,
}

// prepareRecords puts the scenario's records in the state that an operation needs.
func (s *scenario) prepareRecords(operationID string) {
	switch operationID {
	case "approveDeletionRequest", "declineDeletionRequest":
		requestDeletion(s)
	case "cancelRegistration":
		s.runOperation(callerPartner, "createRegistration")
	case "closeTicket", "reopenTicket":
		resolveTicket(s)
	case "getChecklist":
		completeChecklist(s)
	case "finishChecklist":
		s.runOperation(callerAssignee, "setPointResult")
	case "markConversationRead":
		s.runOperation(callerPartner, "createMessage")
	case "removeAdministrator":
		shareAdministrator(s)
	}
}

func requestDeletion(s *scenario) {
	require.NoError(s.t, s.server.DB.Exec("UPDATE users SET deletion_requested_at = now() WHERE id = ?", s.getRecordID("{userId}")).Error)
}

func shareAdministrator(s *scenario) {
	if _, isShared := s.recordIDs["{secondCenterAdminId}"]; !isShared {
		s.buildRequest("addAdministrator").send().RequireStatus(http.StatusNoContent)
	}
	s.recordIDs["{userId}"] = s.getRecordID("{secondCenterAdminId}")
}

func resolveTicket(s *scenario) {
	if _, isResolved := s.recordIDs["{taskId}"]; !isResolved {
		s.runOperation(callerAssignee, "createTaskUpdate")
	}
}

func completeChecklist(s *scenario) {
	if _, isCompleted := s.recordIDs["{pointId}"]; !isCompleted {
		s.runOperation(callerAssignee, "finishChecklist")
	}
}

// getSampleField returns a field of an operation's sample body with its placeholder unresolved.
func getSampleField(t *testing.T, operation apiOperation, field bodyField) any {
	var body any
	require.NoError(t, json.Unmarshal([]byte(sampleBodies[operation.id]), &body), "sample body of %s", operation.id)
	return getField(body, field.path)
}

func TestSampleBodies_SetEveryField(t *testing.T) {
	t.Parallel()

	for _, operation := range listOperations() {
		for _, field := range operation.bodyFields {
			assert.NotNil(t, getSampleField(t, operation, field), "%s of %s", field.path, operation.id)
		}
	}
}
