package server_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/testutil"
)

// caller is a user's relation to the records of a scenario.
type caller string

const (
	callerAdmin         caller = "administrator"
	callerAssignee      caller = "employee who is assignee and inspector"
	callerInboxEmployee caller = "other employee, who may answer messages"
	callerPartner       caller = "partner who owns the records"
	callerOtherPartner  caller = "other partner"
	callerOtherAdmin    caller = "administrator of another center"
	callerDeactivated   caller = "deactivated administrator"
	callerAnonymous     caller = "no user"
)

// callers orders the columns of expectedStatuses.
var callers = [...]caller{
	callerAdmin, callerAssignee, callerInboxEmployee, callerPartner, callerOtherPartner, callerOtherAdmin, callerDeactivated, callerAnonymous,
}

// expectedStatuses states the access rules independently of x-roles, so that a mistake there fails a test.
var expectedStatuses = map[string][len(callers)]int{
	"getLiveness":          {200, 200, 200, 200, 200, 200, 200, 200},
	"getReadiness":         {200, 200, 200, 200, 200, 200, 200, 200},
	"login":                {200, 200, 200, 200, 200, 200, 403, 200},
	"refreshTokens":        {200, 200, 200, 200, 200, 200, 403, 200},
	"logout":               {204, 204, 204, 204, 204, 204, 204, 204},
	"requestPasswordReset": {204, 204, 204, 204, 204, 204, 204, 204},
	"inspectAccountCode":   {200, 200, 200, 200, 200, 200, 200, 200},
	"redeemAccountCode":    {200, 200, 200, 200, 200, 200, 200, 200},
	"getAccountLinkPage":   {200, 200, 200, 200, 200, 200, 200, 200},
	"getRecordPage":        {200, 200, 200, 200, 200, 200, 200, 200},

	"getCurrentUser":          {200, 200, 200, 200, 200, 200, 403, 401},
	"updateProfile":           {200, 200, 200, 200, 200, 200, 403, 401},
	"changePassword":          {200, 200, 200, 200, 200, 200, 403, 401},
	"requestAccountDeletion":  {200, 200, 200, 200, 200, 200, 403, 401},
	"withdrawAccountDeletion": {200, 200, 200, 200, 200, 200, 403, 401},
	"listDeletionRequests":    {200, 403, 403, 403, 403, 404, 403, 401},
	"approveDeletionRequest":  {204, 403, 403, 403, 403, 404, 403, 401},
	"declineDeletionRequest":  {204, 403, 403, 403, 403, 404, 403, 401},
	"resendInvite":            {204, 403, 403, 403, 403, 404, 403, 401},
	"revokeInvite":            {204, 403, 403, 403, 403, 404, 403, 401},
	"deactivateUser":          {204, 403, 403, 403, 403, 404, 403, 401},
	"reactivateUser":          {204, 403, 403, 403, 403, 404, 403, 401},

	"createCenter":        {201, 403, 403, 403, 403, 201, 403, 401},
	"updateCenter":        {200, 403, 403, 403, 403, 404, 403, 401},
	"listAdministrators":  {200, 403, 403, 403, 403, 404, 403, 401},
	"addAdministrator":    {204, 403, 403, 403, 403, 404, 403, 401},
	"removeAdministrator": {204, 403, 403, 403, 403, 404, 403, 401},
	"getHome":             {200, 200, 200, 200, 200, 404, 403, 401},

	"listPremises":      {200, 200, 200, 200, 200, 404, 403, 401},
	"countPremises":     {200, 403, 403, 403, 403, 404, 403, 401},
	"createPremises":    {201, 403, 403, 403, 403, 404, 403, 401},
	"getPremises":       {200, 200, 200, 200, 404, 404, 403, 401},
	"updatePremises":    {200, 403, 403, 403, 403, 404, 403, 401},
	"listPartners":      {200, 200, 200, 200, 200, 404, 403, 401},
	"countPartners":     {200, 403, 403, 403, 403, 404, 403, 401},
	"createPartner":     {201, 403, 403, 403, 403, 404, 403, 401},
	"getPartner":        {200, 200, 200, 200, 404, 404, 403, 401},
	"updatePartner":     {200, 403, 403, 403, 403, 404, 403, 401},
	"invitePartnerUser": {201, 403, 403, 403, 403, 404, 403, 401},
	"listEmployees":     {200, 200, 200, 403, 403, 404, 403, 401},
	"countEmployees":    {200, 403, 403, 403, 403, 404, 403, 401},
	"createEmployee":    {201, 403, 403, 403, 403, 404, 403, 401},
	"getEmployee":       {200, 200, 200, 403, 403, 404, 403, 401},
	"updateEmployee":    {200, 403, 403, 403, 403, 404, 403, 401},

	"listEvents":         {200, 200, 200, 200, 200, 404, 403, 401},
	"countEvents":        {200, 200, 200, 200, 200, 404, 403, 401},
	"createEvent":        {201, 403, 403, 403, 403, 404, 403, 401},
	"getEvent":           {200, 200, 200, 200, 200, 404, 403, 401},
	"updateEvent":        {200, 403, 403, 403, 403, 404, 403, 401},
	"cancelEvent":        {200, 403, 403, 403, 403, 404, 403, 401},
	"listAttendees":      {200, 403, 403, 403, 403, 404, 403, 401},
	"createRegistration": {403, 403, 403, 201, 201, 403, 403, 401},
	"cancelRegistration": {403, 403, 403, 204, 204, 403, 403, 401},

	"listTickets":         {200, 200, 200, 200, 200, 404, 403, 401},
	"countTickets":        {200, 200, 200, 200, 200, 404, 403, 401},
	"createTicket":        {201, 201, 201, 201, 404, 404, 403, 401},
	"getTicket":           {200, 200, 200, 200, 404, 404, 403, 401},
	"updateTicket":        {200, 403, 403, 403, 403, 404, 403, 401},
	"createTicketComment": {201, 201, 201, 201, 404, 404, 403, 401},
	"rejectTicket":        {200, 403, 403, 403, 403, 404, 403, 401},
	"closeTicket":         {200, 403, 403, 200, 404, 404, 403, 401},
	"reopenTicket":        {200, 403, 403, 200, 404, 404, 403, 401},
	"listTasks":           {200, 200, 200, 403, 403, 404, 403, 401},
	"countTasks":          {200, 200, 200, 403, 403, 404, 403, 401},
	"createTask":          {201, 403, 403, 403, 403, 404, 403, 401},
	"getTask":             {200, 200, 200, 403, 403, 404, 403, 401},
	"updateTask":          {200, 403, 403, 403, 403, 404, 403, 401},
	"createTaskUpdate":    {200, 200, 403, 403, 403, 404, 403, 401},
	"cancelTask":          {200, 403, 403, 403, 403, 404, 403, 401},

	"listChecklistTemplates":  {200, 403, 403, 403, 403, 404, 403, 401},
	"createChecklistTemplate": {201, 403, 403, 403, 403, 404, 403, 401},
	"getChecklistTemplate":    {200, 403, 403, 403, 403, 404, 403, 401},
	"updateChecklistTemplate": {200, 403, 403, 403, 403, 404, 403, 401},
	"deleteChecklistTemplate": {204, 403, 403, 403, 403, 404, 403, 401},
	"listChecklists":          {200, 200, 200, 200, 200, 404, 403, 401},
	"countChecklists":         {200, 200, 200, 403, 403, 404, 403, 401},
	"createChecklist":         {201, 403, 403, 403, 403, 404, 403, 401},
	"getChecklist":            {200, 200, 200, 200, 404, 404, 403, 401},
	"updateChecklist":         {200, 403, 403, 403, 403, 404, 403, 401},
	"deleteChecklist":         {204, 403, 403, 403, 403, 404, 403, 401},
	"setPointResult":          {200, 200, 200, 403, 403, 404, 403, 401},
	"finishChecklist":         {200, 200, 403, 403, 403, 404, 403, 401},

	"listContracts":     {200, 403, 403, 200, 200, 404, 403, 401},
	"countContracts":    {200, 403, 403, 403, 403, 404, 403, 401},
	"createContract":    {201, 403, 403, 403, 403, 404, 403, 401},
	"getContract":       {200, 403, 403, 200, 404, 404, 403, 401},
	"updateContract":    {200, 403, 403, 403, 403, 404, 403, 401},
	"terminateContract": {200, 403, 403, 403, 403, 404, 403, 401},
	"listRetrofits":     {200, 403, 403, 403, 403, 404, 403, 401},
	"createRetrofit":    {201, 403, 403, 403, 403, 404, 403, 401},
	"getRetrofit":       {200, 403, 403, 403, 403, 404, 403, 401},
	"updateRetrofit":    {200, 403, 403, 403, 403, 404, 403, 401},

	"listInventoryItems":  {200, 200, 200, 403, 403, 404, 403, 401},
	"countInventoryItems": {200, 200, 200, 403, 403, 404, 403, 401},
	"createInventoryItem": {201, 403, 403, 403, 403, 404, 403, 401},
	"getInventoryItem":    {200, 200, 200, 403, 403, 404, 403, 401},
	"updateInventoryItem": {200, 403, 403, 403, 403, 404, 403, 401},
	"listStockMovements":  {200, 200, 200, 403, 403, 404, 403, 401},
	"createStockMovement": {201, 201, 201, 403, 403, 404, 403, 401},

	"listConversations":     {200, 403, 200, 200, 200, 404, 403, 401},
	"openConversation":      {201, 403, 201, 403, 403, 404, 403, 401},
	"getConversation":       {200, 403, 200, 200, 404, 404, 403, 401},
	"listMessages":          {200, 403, 200, 200, 404, 404, 403, 401},
	"createMessage":         {201, 403, 201, 201, 404, 404, 403, 401},
	"markConversationRead":  {200, 403, 200, 200, 404, 404, 403, 401},
	"listNotifications":     {200, 200, 200, 200, 200, 404, 403, 401},
	"markNotificationsRead": {204, 204, 204, 204, 204, 404, 403, 401},

	"uploadMedia":   {201, 201, 201, 201, 201, 201, 403, 401},
	"downloadMedia": {200, 200, 200, 200, 404, 404, 403, 401},
	"openWebSocket": {101, 101, 101, 101, 101, 101, 403, 401},
}

func TestEveryOperation_HasExpectedStatuses(t *testing.T) {
	t.Parallel()

	assert.Equal(t, slices.Sorted(maps.Keys(loadOperationsByID())), slices.Sorted(maps.Keys(expectedStatuses)))
}

func TestEveryOperation_ReturnsExpectedStatusToEachCaller(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, operation := range listOperations() {
		scenario := newScenario(t, server)
		for index, caller := range callers {
			response := scenario.sendAndReset(scenario.buildRequestAs(caller, operation.id))
			assert.Equal(t, expectedStatuses[operation.id][index], response.Status, "%s as %s: %s", operation.id, caller, response.Body)
		}
	}
}

func TestEveryOperation_HidesRecordOfOtherCenterInPath(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, operation := range listOperations() {
		// This page only repeats its path as a deep link and reads no record.
		if operation.id == "getRecordPage" {
			continue
		}
		scenario := newScenario(t, server)
		for placeholder, foreignID := range newScenario(t, server).buildRequest(operation.id).pathValues {
			request := scenario.buildRequest(operation.id)
			request.pathValues[placeholder] = foreignID
			assert.Equal(t, http.StatusNotFound, scenario.sendAndReset(request).Status, "%s of %s", placeholder, operation.id)
		}
	}
}

func TestEveryOperation_HidesRecordOfOtherCenterInBody(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	foreign := newScenario(t, server)

	for _, operation := range listOperations() {
		for _, field := range operation.bodyFields {
			// A top-level id is generated by the client and refers to no record.
			if field.schema.Format != "uuid" || field.path == "id" {
				continue
			}
			foreignID := foreign.resolvePlaceholder(getSampleField(t, operation, field).(string), foreign.getActor(callerAdmin))
			response := newScenario(t, server).buildRequest(operation.id).withField(field.path, foreignID).send()
			assert.Equal(t, http.StatusNotFound, response.Status, "%s of %s: %s", field.path, operation.id, response.Body)
		}
	}
}
