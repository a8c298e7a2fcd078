openapi: 3.0.3
info: {title: Loggia API, version: 1.0.0, description: '`x-roles` lists the roles that may call an operation; any other role gets 403. A record outside the caller''s scope is 404. Strings other than passwords are trimmed,
    and their lengths count Unicode code points.'}
tags:
  - {name: unbound, description: 'Routes without a JSON body, mounted as plain Gin handlers outside the generated interface.'}
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [health]
      summary: Report that the process runs
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Problem'}

  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Report that PostgreSQL is reachable
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Problem'}

  /auth/login:
    post:
      operationId: login
      tags: [auth]
      summary: Sign in
      description: 401 `invalid_credentials`, 403 `account_deactivated`, 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TokenPair'}
        default: {$ref: '#/components/responses/Problem'}

  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Rotate the refresh token
      description: The previous token stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshTokenInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TokenPair'}
        default: {$ref: '#/components/responses/Problem'}

  /auth/logout:
    post:
      operationId: logout
      tags: [auth]
      summary: Revoke a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RefreshTokenInput'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /me:
    get:
      operationId: getCurrentUser
      tags: [auth]
      summary: Get the signed-in user
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateProfile
      tags: [accounts]
      summary: Edit the profile
      x-roles: [admin, employee, partner]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfilePatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}

  /auth/password-resets:
    post:
      operationId: requestPasswordReset
      tags: [accounts]
      summary: Mail a password reset link
      description: The response is the same whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetInput'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /auth/codes/inspect:
    post:
      operationId: inspectAccountCode
      tags: [accounts]
      summary: Describe an invite or reset code without consuming it
      description: 404 `code_invalid`, 409 `code_expired`, 409 `code_used`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountCodeInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccountCode'}
        default: {$ref: '#/components/responses/Problem'}

  /auth/codes/redeem:
    post:
      operationId: redeemAccountCode
      tags: [accounts]
      summary: Set a password with an invite or reset code, and sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountCodeRedemptionInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TokenPair'}
        default: {$ref: '#/components/responses/Problem'}

  /me/password:
    post:
      operationId: changePassword
      tags: [accounts]
      summary: Change the password
      description: Revokes every refresh token of the user except the one returned.
      x-roles: [admin, employee, partner]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordChangeInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TokenPair'}
        default: {$ref: '#/components/responses/Problem'}

  /me/deletion-request:
    put:
      operationId: requestAccountDeletion
      tags: [accounts]
      summary: Ask for the account to be deleted
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: withdrawAccountDeletion
      tags: [accounts]
      summary: Withdraw the deletion request
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/deletion-requests:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listDeletionRequests
      tags: [accounts]
      summary: List deletion requests
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeletionRequestPage'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/deletion-requests/{userId}/approve:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/UserId'}
    post:
      operationId: approveDeletionRequest
      tags: [accounts]
      summary: Anonymize and deactivate the user
      x-roles: [admin]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/deletion-requests/{userId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/UserId'}
    delete:
      operationId: declineDeletionRequest
      tags: [accounts]
      summary: Decline a deletion request
      x-roles: [admin]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/users/{userId}/invite:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/UserId'}
    post:
      operationId: resendInvite
      tags: [accounts]
      summary: Send a new invite and void the earlier one
      x-roles: [admin]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: revokeInvite
      tags: [accounts]
      summary: Revoke an invite
      x-roles: [admin]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/users/{userId}/deactivate:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/UserId'}
    post:
      operationId: deactivateUser
      tags: [accounts]
      summary: Deactivate a user
      x-roles: [admin]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/users/{userId}/reactivate:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/UserId'}
    post:
      operationId: reactivateUser
      tags: [accounts]
      summary: Reactivate a user
      x-roles: [admin]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers:
    post:
      operationId: createCenter
      tags: [centers]
      summary: Create a center and join it
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CenterInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Center'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    patch:
      operationId: updateCenter
      tags: [centers]
      summary: Edit a center
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CenterPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Center'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/administrators:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listAdministrators
      tags: [centers]
      summary: List the administrators of the caller's centers, with their access to this one
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AdministratorPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: addAdministrator
      tags: [centers]
      summary: Give an administrator access to this center
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AdministratorInput'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/administrators/{userId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/UserId'}
    delete:
      operationId: removeAdministrator
      tags: [accounts]
      summary: Take away an administrator's access to this center
      description: Unassigns their open work here. The caller must administer all of their centers.
      x-roles: [admin]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/home:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: getHome
      tags: [home]
      summary: Get the counts and lists of the caller's Home
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Home'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/premises:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listPremises
      tags: [partners]
      summary: List premises
      description: In natural order of unitCode. A partner gets the units that it occupies.
      x-roles: [admin, employee, partner]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - name: occupied
          in: query
          schema: {type: boolean}
        - name: partnerId
          in: query
          schema: {type: string, format: uuid}
        - {$ref: '#/components/parameters/Archived'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PremisesPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createPremises
      tags: [partners]
      summary: Create premises
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PremisesInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Premises'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/premises-counts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: countPremises
      tags: [partners]
      summary: Count premises by occupancy
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/Search'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PremisesCounts'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/premises/{premisesId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/PremisesId'}
    get:
      operationId: getPremises
      tags: [partners]
      summary: Get premises
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Premises'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updatePremises
      tags: [partners]
      summary: Edit premises
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PremisesPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Premises'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/partners:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listPartners
      tags: [partners]
      summary: List partners
      description: By companyName.
      x-roles: [admin, employee, partner]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - {$ref: '#/components/parameters/Archived'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PartnerPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createPartner
      tags: [partners]
      summary: Create a partner
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PartnerInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Partner'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/partner-counts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: countPartners
      tags: [partners]
      summary: Count current and archived partners
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/Search'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PartnerCounts'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/partners/{partnerId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/PartnerId'}
    get:
      operationId: getPartner
      tags: [partners]
      summary: Get a partner
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Partner'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updatePartner
      tags: [partners]
      summary: Edit a partner
      description: Archiving deactivates the partner's users and cancels its future event registrations.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PartnerPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Partner'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/partners/{partnerId}/users:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/PartnerId'}
    post:
      operationId: invitePartnerUser
      tags: [partners]
      summary: Invite a user of the partner
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AccountInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/employees:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listEmployees
      tags: [employees]
      summary: List employees
      description: By fullName.
      x-roles: [admin, employee]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - name: active
          in: query
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmployeePage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createEmployee
      tags: [employees]
      summary: Create an employee
      description: Sends the invite.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmployeeInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/employee-counts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: countEmployees
      tags: [employees]
      summary: Count active and deactivated employees
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/Search'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EmployeeCounts'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/employees/{employeeId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/EmployeeId'}
    get:
      operationId: getEmployee
      tags: [employees]
      summary: Get an employee
      x-roles: [admin, employee]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateEmployee
      tags: [employees]
      summary: Edit an employee
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmployeePatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/events:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listEvents
      tags: [events]
      summary: List events
      description: By startAt. Only administrators get drafts.
      x-roles: [admin, employee, partner]
      parameters:
        - name: from
          in: query
          description: Keeps events that end after the start of this center date.
          schema: {type: string, format: date}
        - name: to
          in: query
          description: Keeps events that start on or before this center date.
          schema: {type: string, format: date}
        - name: ended
          in: query
          description: true keeps ended events, latest first; false keeps the others.
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Search'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createEvent
      tags: [events]
      summary: Create an event
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/event-counts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: countEvents
      tags: [events]
      summary: Count the events that have ended and the others
      x-roles: [admin, employee, partner]
      parameters:
        - {$ref: '#/components/parameters/Search'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventCounts'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/events/{eventId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/EventId'}
    get:
      operationId: getEvent
      tags: [events]
      summary: Get an event
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateEvent
      tags: [events]
      summary: Edit an event
      description: 409 `version_conflict`, `capacity_below_count`, `event_has_registrations` or `event_cancelled`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/events/{eventId}/cancel:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/EventId'}
    post:
      operationId: cancelEvent
      tags: [events]
      summary: Cancel an event
      x-roles: [admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Problem'}

  /events/{eventId}/registrations:
    parameters:
      - {$ref: '#/components/parameters/EventId'}
    get:
      operationId: listAttendees
      tags: [events]
      summary: List active registrations, oldest first
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AttendeePage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createRegistration
      tags: [events]
      summary: Register the caller's partner
      description: 409 `registration_closed` ("Closed") or `event_full` ("Event full").
      x-roles: [partner]
      responses:
        '200':
          description: Already registered
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventRegistration'}
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventRegistration'}
        default: {$ref: '#/components/responses/Problem'}

  /events/{eventId}/registrations/current:
    parameters:
      - {$ref: '#/components/parameters/EventId'}
    delete:
      operationId: cancelRegistration
      tags: [events]
      summary: Cancel the registration of the caller's partner
      description: 409 `registration_closed` from startAt on.
      x-roles: [partner]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tickets:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listTickets
      tags: [tickets]
      summary: List tickets
      description: Newest first. `q` matches number, title and unit.
      x-roles: [admin, employee, partner]
      parameters:
        - name: status
          in: query
          schema: {$ref: '#/components/schemas/TicketStatusFilter'}
        - {$ref: '#/components/parameters/Search'}
        - name: category
          in: query
          schema: {$ref: '#/components/schemas/TicketCategory'}
        - name: premisesId
          in: query
          schema: {type: string, format: uuid}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createTicket
      tags: [tickets]
      summary: Create a ticket
      x-roles: [admin, employee, partner]
      parameters:
        - {$ref: '#/components/parameters/IdempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tickets/{ticketId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/TicketId'}
    get:
      operationId: getTicket
      tags: [tickets]
      summary: Get a ticket
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateTicket
      tags: [tickets]
      summary: Edit a ticket
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/ticket-counts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: countTickets
      tags: [tickets]
      summary: Count tickets by status
      x-roles: [admin, employee, partner]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - name: category
          in: query
          schema: {$ref: '#/components/schemas/TicketCategory'}
        - name: premisesId
          in: query
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketCounts'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tickets/{ticketId}/comments:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/TicketId'}
    post:
      operationId: createTicketComment
      tags: [tickets]
      summary: Comment on a ticket
      x-roles: [admin, employee, partner]
      parameters:
        - {$ref: '#/components/parameters/IdempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TicketCommentInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TicketComment'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tickets/{ticketId}/reject:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/TicketId'}
    post:
      operationId: rejectTicket
      tags: [tickets]
      summary: Reject an open ticket
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReasonInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tickets/{ticketId}/close:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/TicketId'}
    post:
      operationId: closeTicket
      tags: [tickets]
      summary: Close a resolved ticket
      x-roles: [admin, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tickets/{ticketId}/reopen:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/TicketId'}
    post:
      operationId: reopenTicket
      tags: [tickets]
      summary: Reopen a resolved ticket
      x-roles: [admin, partner]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReasonInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ticket'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tasks:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listTasks
      tags: [tasks]
      summary: List tasks
      description: By dueDate; latest first for `done` and `cancelled`.
      x-roles: [admin, employee]
      parameters:
        - name: status
          in: query
          schema: {$ref: '#/components/schemas/TaskStatusFilter'}
        - name: mine
          in: query
          description: Keeps tasks assigned to the caller.
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Search'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TaskPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createTask
      tags: [tasks]
      summary: Create a task
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/IdempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tasks/{taskId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/TaskId'}
    get:
      operationId: getTask
      tags: [tasks]
      summary: Get a task
      x-roles: [admin, employee]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateTask
      tags: [tasks]
      summary: Edit a task
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/task-counts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: countTasks
      tags: [tasks]
      summary: Count tasks by filter
      x-roles: [admin, employee]
      parameters:
        - name: mine
          in: query
          description: Keeps tasks assigned to the caller.
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Search'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TaskCounts'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tasks/{taskId}/updates:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/TaskId'}
    post:
      operationId: createTaskUpdate
      tags: [tasks]
      summary: Move a task forward, or add a note and photos
      x-roles: [admin, employee]
      parameters:
        - {$ref: '#/components/parameters/IdempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskUpdateInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/tasks/{taskId}/cancel:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/TaskId'}
    post:
      operationId: cancelTask
      tags: [tasks]
      summary: Cancel an open task
      x-roles: [admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/checklist-templates:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listChecklistTemplates
      tags: [checklists]
      summary: List checklist templates
      description: By name.
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChecklistTemplatePage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createChecklistTemplate
      tags: [checklists]
      summary: Create a checklist template
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChecklistTemplateInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChecklistTemplate'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/checklist-templates/{templateId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/TemplateId'}
    get:
      operationId: getChecklistTemplate
      tags: [checklists]
      summary: Get a checklist template
      x-roles: [admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChecklistTemplate'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateChecklistTemplate
      tags: [checklists]
      summary: Edit a checklist template
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChecklistTemplatePatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChecklistTemplate'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteChecklistTemplate
      tags: [checklists]
      summary: Delete a checklist template
      x-roles: [admin]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/checklists:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listChecklists
      tags: [checklists]
      summary: List checklists
      description: Latest scheduledDate first; earliest first for `open`. Partners get their own completed checklists.
      x-roles: [admin, employee, partner]
      parameters:
        - name: status
          in: query
          schema: {$ref: '#/components/schemas/ChecklistStatusFilter'}
        - name: premisesId
          in: query
          schema: {type: string, format: uuid}
        - {$ref: '#/components/parameters/Search'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChecklistPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createChecklist
      tags: [checklists]
      summary: Create a checklist
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChecklistInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checklist'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/checklist-counts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: countChecklists
      tags: [checklists]
      summary: Count open and completed checklists
      x-roles: [admin, employee]
      parameters:
        - name: premisesId
          in: query
          schema: {type: string, format: uuid}
        - {$ref: '#/components/parameters/Search'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChecklistCounts'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/checklists/{checklistId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ChecklistId'}
    get:
      operationId: getChecklist
      tags: [checklists]
      summary: Get a checklist
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checklist'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateChecklist
      tags: [checklists]
      summary: Edit a checklist
      description: Points can change only in `draft`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChecklistPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checklist'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteChecklist
      tags: [checklists]
      summary: Delete a draft
      description: A checklist with a result answers 409 `invalid_transition`.
      x-roles: [admin]
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/checklists/{checklistId}/points/{pointId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ChecklistId'}
      - {$ref: '#/components/parameters/PointId'}
    put:
      operationId: setPointResult
      tags: [checklists]
      summary: Record a point's result
      x-roles: [admin, employee]
      parameters:
        - {$ref: '#/components/parameters/IdempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PointResultInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChecklistPoint'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/checklists/{checklistId}/finish:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ChecklistId'}
    post:
      operationId: finishChecklist
      tags: [checklists]
      summary: Finish and lock a checklist
      x-roles: [admin, employee]
      parameters:
        - {$ref: '#/components/parameters/IdempotencyKey'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Checklist'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/contracts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listContracts
      tags: [contracts]
      summary: List contracts
      x-roles: [admin, partner]
      parameters:
        - name: status
          in: query
          schema: {$ref: '#/components/schemas/ContractStatus'}
        - name: premisesId
          in: query
          schema: {type: string, format: uuid}
        - {$ref: '#/components/parameters/Search'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContractPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createContract
      tags: [contracts]
      summary: Create a contract
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ContractInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contract'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/contract-counts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: countContracts
      tags: [contracts]
      summary: Count contracts by status
      x-roles: [admin]
      parameters:
        - name: premisesId
          in: query
          schema: {type: string, format: uuid}
        - {$ref: '#/components/parameters/Search'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContractCounts'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/contracts/{contractId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ContractId'}
    get:
      operationId: getContract
      tags: [contracts]
      summary: Get a contract
      x-roles: [admin, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contract'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateContract
      tags: [contracts]
      summary: Edit a contract
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ContractPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contract'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/contracts/{contractId}/terminate:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ContractId'}
    post:
      operationId: terminateContract
      tags: [contracts]
      summary: Terminate a contract
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReasonInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contract'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/contracts/{contractId}/retrofits:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ContractId'}
    get:
      operationId: listRetrofits
      tags: [contracts]
      summary: List a contract's retrofits
      x-roles: [admin]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RetrofitPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createRetrofit
      tags: [contracts]
      summary: Record a retrofit
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RetrofitInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Retrofit'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/contracts/{contractId}/retrofits/{retrofitId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ContractId'}
      - {$ref: '#/components/parameters/RetrofitId'}
    get:
      operationId: getRetrofit
      tags: [contracts]
      summary: Get a retrofit
      x-roles: [admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Retrofit'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateRetrofit
      tags: [contracts]
      summary: Edit a retrofit
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RetrofitPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Retrofit'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/inventory-items:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listInventoryItems
      tags: [inventory]
      summary: List inventory items
      description: By name.
      x-roles: [admin, employee]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - name: lowStock
          in: query
          schema: {type: boolean}
        - {$ref: '#/components/parameters/Archived'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InventoryItemPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createInventoryItem
      tags: [inventory]
      summary: Create an inventory item
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InventoryItemInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InventoryItem'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/inventory-item-counts:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: countInventoryItems
      tags: [inventory]
      summary: Count current, low and archived items
      x-roles: [admin, employee]
      parameters:
        - {$ref: '#/components/parameters/Search'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InventoryItemCounts'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/inventory-items/{itemId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ItemId'}
    get:
      operationId: getInventoryItem
      tags: [inventory]
      summary: Get an inventory item
      x-roles: [admin, employee]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InventoryItem'}
        default: {$ref: '#/components/responses/Problem'}
    patch:
      operationId: updateInventoryItem
      tags: [inventory]
      summary: Edit an inventory item
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InventoryItemPatch'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InventoryItem'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/inventory-items/{itemId}/movements:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ItemId'}
    get:
      operationId: listStockMovements
      tags: [inventory]
      summary: List an item's movements, newest first
      x-roles: [admin, employee]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StockMovementPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createStockMovement
      tags: [inventory]
      summary: Record a stock movement
      description: 409 `insufficient_stock`.
      x-roles: [admin, employee]
      parameters:
        - {$ref: '#/components/parameters/IdempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StockMovementInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StockMovement'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/conversations:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listConversations
      tags: [messaging]
      summary: List conversations, latest message first
      description: Employees need `canAnswerMessages`. A partner gets its own conversation.
      x-roles: [admin, employee, partner]
      parameters:
        - {$ref: '#/components/parameters/Search'}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConversationPage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: openConversation
      tags: [messaging]
      summary: Get the conversation with a partner
      x-roles: [admin, employee]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ConversationInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/conversations/{conversationId}:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
      - {$ref: '#/components/parameters/ConversationId'}
    get:
      operationId: getConversation
      tags: [messaging]
      summary: Get a conversation
      x-roles: [admin, employee, partner]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Problem'}

  /conversations/{conversationId}/messages:
    parameters:
      - {$ref: '#/components/parameters/ConversationId'}
    get:
      operationId: listMessages
      tags: [messaging]
      summary: List messages
      description: Newest first; oldest first with `after`.
      x-roles: [admin, employee, partner]
      parameters:
        - name: after
          in: query
          description: Keeps messages with a greater sequence.
          schema: {type: integer, format: int64, minimum: 0}
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessagePage'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createMessage
      tags: [messaging]
      summary: Send a message
      x-roles: [admin, employee, partner]
      parameters:
        - {$ref: '#/components/parameters/IdempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MessageInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Problem'}

  /conversations/{conversationId}/read:
    parameters:
      - {$ref: '#/components/parameters/ConversationId'}
    post:
      operationId: markConversationRead
      tags: [messaging]
      summary: Mark messages as read for the caller's side
      x-roles: [admin, employee, partner]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ConversationReadInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/notifications:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the caller's notifications, newest first
      x-roles: [admin, employee, partner]
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
        - {$ref: '#/components/parameters/Limit'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPage'}
        default: {$ref: '#/components/responses/Problem'}

  /centers/{centerId}/notifications/read:
    parameters:
      - {$ref: '#/components/parameters/CenterId'}
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark notifications as read
      x-roles: [admin, employee, partner]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NotificationReadInput'}
      responses:
        '204': {description: Done}
        default: {$ref: '#/components/responses/Problem'}

  /media:
    post:
      operationId: uploadMedia
      tags: [unbound]
      summary: Upload a photo or document
      description: A photo is a JPEG of at most 10 MB and 40 megapixels. A document is a PDF, JPEG, PNG, DOCX or XLSX of at most 20 MB.
      x-roles: [admin, employee, partner]
      parameters:
        - name: kind
          in: query
          description: When absent, a JPEG is a photo and any other file is a document.
          schema:
            type: string
            enum: [photo, document]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MediaFile'}
        default: {$ref: '#/components/responses/Problem'}

  /media/{mediaKey}:
    parameters:
      - {$ref: '#/components/parameters/MediaKey'}
    get:
      operationId: downloadMedia
      tags: [unbound]
      summary: Download an own upload, or a file of a readable record
      x-roles: [admin, employee, partner]
      parameters:
        - name: size
          in: query
          schema:
            type: string
            enum: [thumbnail]
      responses:
        '200':
          description: OK
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Problem'}

  /account-link:
    get:
      operationId: getAccountLinkPage
      tags: [unbound]
      summary: Show the page that an invite or reset mail links to
      description: Opens the app by deep link and shows the code. It never consumes the code.
      security: []
      parameters:
        - name: code
          in: query
          schema: {type: string, maxLength: 300}
          required: true
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Problem'}

  /open/centers/{centerId}/{recordType}/{recordId}:
    get:
      operationId: getRecordPage
      tags: [unbound]
      summary: Show the page that a notification mail links to
      description: Opens the record in the app by deep link. It reads no data, so it answers 200 for any well-formed ids.
      security: []
      parameters:
        - $ref: '#/components/parameters/CenterId'
        - name: recordType
          in: path
          required: true
          schema: {$ref: '#/components/schemas/RecordType'}
        - name: recordId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: {type: string}
        default: {$ref: '#/components/responses/Problem'}

  /ws:
    get:
      operationId: openWebSocket
      tags: [unbound]
      summary: Open the WebSocket
      description: The client sends `MessageSendFrame` and receives `ServerFrame`. A frame is at most 16 KB.
      security: []
      parameters:
        - name: token
          in: query
          description: Access token.
          schema: {type: string}
          required: true
      responses:
        '101': {description: Switching protocols}
        default: {$ref: '#/components/responses/Problem'}

components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    Cursor:
      name: cursor
      in: query
      description: '`nextCursor` of the previous page.'
      schema: {type: string, maxLength: 1000}
    Limit:
      name: limit
      in: query
      description: Page size; 30 when absent.
      schema: {type: integer, minimum: 1, maximum: 100}
    Search:
      name: q
      in: query
      description: Search text; case and accents are ignored.
      schema: {type: string, maxLength: 120}
    Archived:
      name: archived
      in: query
      description: Lists archived records instead of current ones.
      schema: {type: boolean}
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A replay returns the record without applying the write again. The same key with other fields is 409.
      schema: {type: string, format: uuid}
    CenterId:
      name: centerId
      in: path
      required: true
      schema: {type: string, format: uuid}
    UserId:
      name: userId
      in: path
      required: true
      schema: {type: string, format: uuid}
    PremisesId:
      name: premisesId
      in: path
      required: true
      schema: {type: string, format: uuid}
    PartnerId:
      name: partnerId
      in: path
      required: true
      schema: {type: string, format: uuid}
    EmployeeId:
      name: employeeId
      in: path
      required: true
      schema: {type: string, format: uuid}
    EventId:
      name: eventId
      in: path
      required: true
      schema: {type: string, format: uuid}
    TicketId:
      name: ticketId
      in: path
      required: true
      schema: {type: string, format: uuid}
    TaskId:
      name: taskId
      in: path
      required: true
      schema: {type: string, format: uuid}
    TemplateId:
      name: templateId
      in: path
      required: true
      schema: {type: string, format: uuid}
    ChecklistId:
      name: checklistId
      in: path
      required: true
      schema: {type: string, format: uuid}
    PointId:
      name: pointId
      in: path
      required: true
      schema: {type: string, format: uuid}
    ContractId:
      name: contractId
      in: path
      required: true
      schema: {type: string, format: uuid}
    RetrofitId:
      name: retrofitId
      in: path
      required: true
      schema: {type: string, format: uuid}
    ItemId:
      name: itemId
      in: path
      required: true
      schema: {type: string, format: uuid}
    ConversationId:
      name: conversationId
      in: path
      required: true
      schema: {type: string, format: uuid}
    MediaKey:
      name: mediaKey
      in: path
      required: true
      schema: {type: string, format: uuid}
  responses:
    Problem:
      description: Error
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}

  schemas:
    Decimal: {type: string, description: A non-negative decimal number with a point as separator., pattern: '^\d{1,12}(\.\d{1,6})?$', example: '1234.56'}

    FieldError:
      type: object
      required: [field, message]
      properties:
        field: {type: string, description: Parameter name or dotted path in the body.}
        message: {type: string}

    Problem:
      type: object
      description: RFC 9457 problem document. `title` and `errors[].message` are written for users.
      required: [status, code, title]
      properties:
        status: {type: integer}
        code: {type: string}
        title: {type: string}
        errors:
          type: array
          items: {$ref: '#/components/schemas/FieldError'}

    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}

    Role:
      type: string
      enum: [admin, employee, partner]

    StaffRole:
      type: string
      enum: [admin, employee]

    Priority:
      type: string
      enum: [low, normal, high, urgent]

    ReasonInput:
      type: object
      required: [reason]
      properties:
        reason: {type: string, minLength: 1, maxLength: 2000}

    LoginInput:
      type: object
      required: [email, password]
      properties:
        email: {type: string, format: email, maxLength: 254}
        password: {type: string, format: password, minLength: 1, maxLength: 1000}

    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: {type: string, minLength: 1, maxLength: 200}

    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}

    Center:
      type: object
      required: [id, name, timezone, employeeId, canAnswerMessages, createdAt, version]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        timezone: {type: string}
        employeeId: {type: string, format: uuid, description: The caller's Employee row in this center., nullable: true}
        canAnswerMessages: {type: boolean, description: Whether the caller may use this center's inbox.}
        createdAt: {type: string, format: date-time}
        version: {type: integer}

    User:
      type: object
      required: [id, email, displayName, role, centerIds, centers, partnerId, partnerName, employeeId, active, pushEnabled, emailEnabled, deletionRequestedAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        centerIds:
          type: array
          items: {type: string, format: uuid}
        centers:
          type: array
          items: {$ref: '#/components/schemas/Center'}
        partnerId: {type: string, format: uuid, nullable: true}
        partnerName: {type: string, nullable: true}
        employeeId: {type: string, format: uuid, description: The Employee row in the first center., nullable: true}
        active: {type: boolean}
        pushEnabled: {type: boolean}
        emailEnabled: {type: boolean}
        deletionRequestedAt: {type: string, format: date-time, nullable: true}

    ProfilePatch:
      type: object
      properties:
        displayName: {type: string, minLength: 1, maxLength: 120}
        pushEnabled: {type: boolean}
        emailEnabled: {type: boolean}

    PasswordChangeInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: {type: string, format: password, minLength: 1, maxLength: 1000}
        newPassword: {type: string, format: password, minLength: 10, maxLength: 72, description: At most 72 bytes of UTF-8.}

    PasswordResetInput:
      type: object
      required: [email]
      properties:
        email: {type: string, format: email, maxLength: 254}

    AccountCodePurpose:
      type: string
      enum: [invite, reset]

    AccountCodeInput:
      type: object
      required: [code]
      properties:
        code: {type: string, minLength: 1, maxLength: 300, description: 'Case, spaces and hyphens are ignored.'}

    AccountCode:
      type: object
      required: [purpose, email, displayName, centerName]
      properties:
        purpose: {$ref: '#/components/schemas/AccountCodePurpose'}
        email: {type: string}
        displayName: {type: string}
        centerName: {type: string}

    AccountCodeRedemptionInput:
      type: object
      required: [code, password]
      properties:
        code: {type: string, minLength: 1, maxLength: 300}
        password: {type: string, format: password, minLength: 10, maxLength: 72, description: At most 72 bytes of UTF-8.}

    AccountStatus:
      type: string
      enum: [invited, invite_expired, invite_revoked, active, deactivated]

    Account:
      type: object
      required: [id, email, displayName, status]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        displayName: {type: string}
        status: {$ref: '#/components/schemas/AccountStatus'}

    AccountInput:
      type: object
      required: [email, displayName]
      properties:
        email: {type: string, format: email, maxLength: 254}
        displayName: {type: string, minLength: 1, maxLength: 120}

    DeletionRequest:
      type: object
      required: [userId, displayName, email, role, partnerName, requestedAt]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        partnerName: {type: string, nullable: true}
        requestedAt: {type: string, format: date-time}

    DeletionRequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/DeletionRequest'}
        nextCursor: {type: string, nullable: true}

    CenterInput:
      type: object
      required: [name, timezone]
      properties:
        name: {type: string, minLength: 1, maxLength: 120}
        timezone: {type: string, minLength: 1, maxLength: 64, description: IANA time zone name.}

    CenterPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        name: {type: string, minLength: 1, maxLength: 120}
        timezone: {type: string, minLength: 1, maxLength: 64, description: IANA time zone name.}

    Administrator:
      type: object
      required: [userId, displayName, email, hasAccess, removable]
      properties:
        userId: {type: string, format: uuid}
        displayName: {type: string}
        email: {type: string}
        hasAccess: {type: boolean}
        removable: {type: boolean, description: "Has access here and to another center, and only to the caller's centers."}

    AdministratorPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Administrator'}
        nextCursor: {type: string, nullable: true}

    AdministratorInput:
      type: object
      required: [userId]
      properties:
        userId: {type: string, format: uuid}

    Premises:
      type: object
      required: [id, centerId, unitCode, floor, areaM2, partnerId, partnerName, archived, version]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        unitCode: {type: string}
        floor: {type: string}
        areaM2: {type: number, format: double}
        partnerId: {type: string, format: uuid, nullable: true}
        partnerName: {type: string, nullable: true}
        archived: {type: boolean}
        version: {type: integer}

    PremisesCounts:
      type: object
      required: [occupied, vacant, archived]
      properties:
        occupied: {type: integer}
        vacant: {type: integer}
        archived: {type: integer}

    PremisesPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Premises'}
        nextCursor: {type: string, nullable: true}

    PremisesInput:
      type: object
      required: [unitCode, floor, areaM2]
      properties:
        unitCode: {type: string, minLength: 1, maxLength: 20}
        floor: {type: string, minLength: 1, maxLength: 40}
        areaM2: {type: number, format: double, minimum: 0.01, maximum: 1000000}
        partnerId: {type: string, format: uuid, nullable: true}

    PremisesPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        unitCode: {type: string, minLength: 1, maxLength: 20}
        floor: {type: string, minLength: 1, maxLength: 40}
        areaM2: {type: number, format: double, minimum: 0.01, maximum: 1000000}
        partnerId: {type: string, format: uuid, nullable: true, x-go-type: 'nullable.Nullable[openapi_types.UUID]', x-go-type-skip-optional-pointer: true, x-omitempty: true, description: An id moves a partner in; null moves
            the partner out.}
        archived: {type: boolean}

    Partner:
      type: object
      required: [id, centerId, companyName, contactName, contactPhone, contactEmail, unitCodes, archived, version]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        companyName: {type: string}
        taxId: {type: string, description: Absent for employees.}
        contactName: {type: string}
        contactPhone: {type: string}
        contactEmail: {type: string}
        unitCodes:
          type: array
          items: {type: string}
        users:
          type: array
          items: {$ref: '#/components/schemas/Account'}
          description: Present for administrators, outside lists.
        archived: {type: boolean}
        version: {type: integer}

    PartnerCounts:
      type: object
      required: [current, archived]
      properties:
        current: {type: integer}
        archived: {type: integer}

    PartnerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Partner'}
        nextCursor: {type: string, nullable: true}

    PartnerInput:
      type: object
      required: [companyName, taxId]
      properties:
        companyName: {type: string, minLength: 1, maxLength: 120}
        taxId: {type: string, minLength: 1, maxLength: 40}
        contactName: {type: string, maxLength: 120}
        contactPhone: {type: string, maxLength: 40}
        contactEmail: {type: string, maxLength: 254, description: 'An e-mail address, or empty.'}

    PartnerPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        companyName: {type: string, minLength: 1, maxLength: 120}
        taxId: {type: string, minLength: 1, maxLength: 40}
        contactName: {type: string, maxLength: 120}
        contactPhone: {type: string, maxLength: 40}
        contactEmail: {type: string, maxLength: 254, description: 'An e-mail address, or empty.'}
        archived: {type: boolean}

    Employee:
      type: object
      description: Employees receive only the required properties.
      required: [id, centerId, fullName, active]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        fullName: {type: string}
        active: {type: boolean}
        position: {type: string}
        department: {type: string}
        phone: {type: string}
        email: {type: string}
        userId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/StaffRole'}
        canAnswerMessages: {type: boolean}
        accountStatus: {$ref: '#/components/schemas/AccountStatus'}
        openTaskCount: {type: integer}
        version: {type: integer}

    EmployeeCounts:
      type: object
      required: [active, deactivated]
      properties:
        active: {type: integer}
        deactivated: {type: integer}

    EmployeePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Employee'}
        nextCursor: {type: string, nullable: true}

    EmployeeInput:
      type: object
      required: [fullName, email, role]
      properties:
        fullName: {type: string, minLength: 1, maxLength: 120}
        email: {type: string, format: email, maxLength: 254}
        role: {$ref: '#/components/schemas/StaffRole'}
        position: {type: string, maxLength: 80}
        department: {type: string, maxLength: 80}
        phone: {type: string, maxLength: 40}
        canAnswerMessages: {type: boolean}
        active: {type: boolean}

    EmployeePatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        fullName: {type: string, minLength: 1, maxLength: 120}
        email: {type: string, format: email, maxLength: 254}
        role: {$ref: '#/components/schemas/StaffRole'}
        position: {type: string, maxLength: 80}
        department: {type: string, maxLength: 80}
        phone: {type: string, maxLength: 40}
        canAnswerMessages: {type: boolean}
        active: {type: boolean}

    EventStatus:
      type: string
      enum: [draft, open, full, closed, ended, cancelled]

    RegistrationStatus:
      type: string
      enum: [registered, cancelled]

    EventRegistration:
      type: object
      required: [id, eventId, partnerId, userId, userName, status, createdAt]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        partnerId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        userName: {type: string}
        status: {$ref: '#/components/schemas/RegistrationStatus'}
        createdAt: {type: string, format: date-time}

    Attendee:
      type: object
      required: [id, eventId, partnerId, partnerName, unitCodes, userId, userName, status, createdAt]
      properties:
        id: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        partnerId: {type: string, format: uuid}
        partnerName: {type: string}
        unitCodes:
          type: array
          items: {type: string}
        userId: {type: string, format: uuid}
        userName: {type: string}
        status: {$ref: '#/components/schemas/RegistrationStatus'}
        createdAt: {type: string, format: date-time}

    AttendeePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Attendee'}
        nextCursor: {type: string, nullable: true}

    Event:
      type: object
      description: '`status` is derived from the server''s clock. `registration` is the caller''s partner''s active registration.'
      required: [id, centerId, title, description, place, startAt, endAt, capacity, registeredCount, published, status, version]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        title: {type: string}
        description: {type: string}
        place: {type: string}
        startAt: {type: string, format: date-time}
        endAt: {type: string, format: date-time}
        capacity: {type: integer, nullable: true}
        registeredCount: {type: integer}
        published: {type: boolean}
        status: {$ref: '#/components/schemas/EventStatus'}
        registration: {$ref: '#/components/schemas/EventRegistration'}
        version: {type: integer}

    EventCounts:
      type: object
      required: [ended, upcoming]
      properties:
        ended: {type: integer}
        upcoming: {type: integer}

    EventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Event'}
        nextCursor: {type: string, nullable: true}

    EventInput:
      type: object
      required: [title, place, startAt, endAt]
      properties:
        title: {type: string, minLength: 1, maxLength: 120}
        description: {type: string, maxLength: 2000}
        place: {type: string, minLength: 1, maxLength: 120}
        startAt: {type: string, format: date-time}
        endAt: {type: string, format: date-time}
        capacity: {type: integer, minimum: 1, maximum: 100000, nullable: true}
        published: {type: boolean}

    EventPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        title: {type: string, minLength: 1, maxLength: 120}
        description: {type: string, maxLength: 2000}
        place: {type: string, minLength: 1, maxLength: 120}
        startAt: {type: string, format: date-time}
        endAt: {type: string, format: date-time}
        published: {type: boolean}
        capacity: {type: integer, minimum: 1, maximum: 100000, nullable: true, x-go-type: 'nullable.Nullable[int]', x-go-type-skip-optional-pointer: true, x-omitempty: true}

    TicketKind:
      type: string
      enum: [external, internal]

    TicketCategory:
      type: string
      enum: [maintenance, cleaning, security, administrative, other]

    TicketStatus:
      type: string
      enum: [new, assigned, in_progress, resolved, closed, rejected]

    TicketStatusFilter:
      type: string
      enum: [open, new, assigned, in_progress, resolved, closed, rejected]

    TimelineAction:
      type: string
      enum: [created, assigned, reassigned, unassigned, started, resolved, task_cancelled, rejected, reopened, closed]

    TicketSummary:
      type: object
      required: [id, centerId, number, premisesId, unitCode, partnerId, partnerName, kind, category, title, description, priority, status, photoKeys, taskId, createdBy, createdAt, updatedAt, resolvedAt]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        number: {type: integer}
        premisesId: {type: string, format: uuid, nullable: true}
        unitCode: {type: string, nullable: true}
        partnerId: {type: string, format: uuid, nullable: true}
        partnerName: {type: string, nullable: true}
        kind: {$ref: '#/components/schemas/TicketKind'}
        category: {$ref: '#/components/schemas/TicketCategory'}
        title: {type: string}
        description: {type: string}
        priority: {$ref: '#/components/schemas/Priority'}
        status: {$ref: '#/components/schemas/TicketStatus'}
        photoKeys:
          type: array
          items: {type: string, format: uuid}
        taskId: {type: string, format: uuid, nullable: true}
        createdBy: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
        resolvedAt: {type: string, format: date-time, nullable: true}

    TicketPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/TicketSummary'}
        nextCursor: {type: string, nullable: true}

    TimelineEntry:
      type: object
      required: [id, action, actorName, detail, createdAt]
      properties:
        id: {type: string, format: uuid}
        action: {$ref: '#/components/schemas/TimelineAction'}
        actorName: {type: string, description: Null for an automatic transition., nullable: true}
        detail: {type: string, description: 'The reason of a rejection or reopening, or the assignee''s name.'}
        createdAt: {type: string, format: date-time}

    TicketComment:
      type: object
      required: [id, ticketId, authorId, authorName, text, createdAt]
      properties:
        id: {type: string, format: uuid}
        ticketId: {type: string, format: uuid}
        authorId: {type: string, format: uuid}
        authorName: {type: string}
        text: {type: string}
        createdAt: {type: string, format: date-time}

    Ticket:
      allOf:
        - {$ref: '#/components/schemas/TicketSummary'}
        - type: object
          required: [timeline, comments, version]
          properties:
            timeline:
              type: array
              items: {$ref: '#/components/schemas/TimelineEntry'}
            comments:
              type: array
              items: {$ref: '#/components/schemas/TicketComment'}
            version: {type: integer}

    TicketInput:
      type: object
      required: [category, title]
      properties:
        id: {type: string, format: uuid, description: 'Client-generated id, so that queued writes can address the ticket.'}
        category: {$ref: '#/components/schemas/TicketCategory'}
        premisesId: {type: string, format: uuid, description: Required for partners., nullable: true}
        title: {type: string, minLength: 1, maxLength: 120}
        description: {type: string, maxLength: 2000}
        priority: {$ref: '#/components/schemas/Priority'}
        photoKeys:
          type: array
          maxItems: 5
          uniqueItems: true
          items: {type: string, format: uuid}

    TicketPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        category: {$ref: '#/components/schemas/TicketCategory'}
        priority: {$ref: '#/components/schemas/Priority'}

    TicketCommentInput:
      type: object
      required: [text]
      properties:
        id: {type: string, format: uuid, description: Client-generated id.}
        text: {type: string, minLength: 1, maxLength: 2000}

    TicketCounts:
      type: object
      required: [open, new, assigned, inProgress, resolved, closed, rejected]
      properties:
        open: {type: integer}
        new: {type: integer}
        assigned: {type: integer}
        inProgress: {type: integer}
        resolved: {type: integer}
        closed: {type: integer}
        rejected: {type: integer}

    TaskType:
      type: string
      enum: [administrative, operational]

    TaskStatus:
      type: string
      enum: [pending, in_progress, done, cancelled]

    TaskStatusFilter:
      type: string
      description: "`today` keeps open tasks that are due today, overdue or in progress."
      enum: [open, today, overdue, unassigned, pending, in_progress, done, cancelled]

    TaskProgress:
      type: string
      enum: [in_progress, done]

    TaskTicket:
      type: object
      required: [id, number, title, description, category, unitCode, floor, partnerName, photoKeys]
      properties:
        id: {type: string, format: uuid}
        number: {type: integer}
        title: {type: string}
        description: {type: string}
        category: {$ref: '#/components/schemas/TicketCategory'}
        unitCode: {type: string, nullable: true}
        floor: {type: string, nullable: true}
        partnerName: {type: string, nullable: true}
        photoKeys:
          type: array
          items: {type: string, format: uuid}

    Task:
      type: object
      required: [id, centerId, ticketId, type, title, description, assigneeEmployeeId, assigneeName, dueDate, overdue, priority, status, notes, photoKeys, createdBy, createdAt, completedAt, version]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        ticketId: {type: string, format: uuid, nullable: true}
        ticket: {$ref: '#/components/schemas/TaskTicket'}
        type: {$ref: '#/components/schemas/TaskType'}
        title: {type: string}
        description: {type: string}
        assigneeEmployeeId: {type: string, format: uuid, nullable: true}
        assigneeName: {type: string, nullable: true}
        dueDate: {type: string, format: date}
        overdue: {type: boolean}
        priority: {$ref: '#/components/schemas/Priority'}
        status: {$ref: '#/components/schemas/TaskStatus'}
        notes: {type: string}
        photoKeys:
          type: array
          items: {type: string, format: uuid}
        createdBy: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        completedAt: {type: string, format: date-time, nullable: true}
        version: {type: integer}

    TaskPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Task'}
        nextCursor: {type: string, nullable: true}

    TaskInput:
      type: object
      required: [type, title, dueDate]
      properties:
        ticketId: {type: string, format: uuid, description: Converts this ticket., nullable: true}
        type: {$ref: '#/components/schemas/TaskType'}
        title: {type: string, minLength: 1, maxLength: 120}
        description: {type: string, maxLength: 2000}
        assigneeEmployeeId: {type: string, format: uuid, nullable: true}
        dueDate: {type: string, format: date}
        priority: {$ref: '#/components/schemas/Priority'}

    TaskPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        type: {$ref: '#/components/schemas/TaskType'}
        title: {type: string, minLength: 1, maxLength: 120}
        description: {type: string, maxLength: 2000}
        dueDate: {type: string, format: date}
        priority: {$ref: '#/components/schemas/Priority'}
        assigneeEmployeeId: {type: string, format: uuid, nullable: true, x-go-type: 'nullable.Nullable[openapi_types.UUID]', x-go-type-skip-optional-pointer: true, x-omitempty: true}

    TaskUpdateInput:
      type: object
      description: '`notes` is appended to the task''s notes as a paragraph, and `photoKeys` to its photos.'
      properties:
        status: {$ref: '#/components/schemas/TaskProgress'}
        notes: {type: string, maxLength: 2000}
        photoKeys:
          type: array
          maxItems: 5
          uniqueItems: true
          items: {type: string, format: uuid}

    TaskCounts:
      type: object
      required: [open, today, overdue, unassigned, pending, inProgress, done, cancelled]
      properties:
        open: {type: integer}
        today: {type: integer}
        overdue: {type: integer}
        unassigned: {type: integer}
        pending: {type: integer}
        inProgress: {type: integer}
        done: {type: integer, maximum: 1000, description: 1000 stands for that many or more.}
        cancelled: {type: integer, maximum: 1000, description: 1000 stands for that many or more.}

    HomeCounts:
      type: object
      description: A count that does not apply to the caller's role is 0.
      required: [openTickets, newTickets, resolvedTickets, tasksToday, overdueTasks, unassignedTasks, expiringContracts, lowStockItems, deletionRequests, unreadMessages, unreadNotifications]
      properties:
        openTickets: {type: integer}
        newTickets: {type: integer}
        resolvedTickets: {type: integer}
        tasksToday: {type: integer, description: 'The caller''s tasks that are due today, overdue or in progress.'}
        overdueTasks: {type: integer, description: 'The center''s for an administrator, the caller''s for an employee.'}
        unassignedTasks: {type: integer}
        expiringContracts: {type: integer}
        lowStockItems: {type: integer}
        deletionRequests: {type: integer}
        unreadMessages: {type: integer}
        unreadNotifications: {type: integer}

    SetupProgress:
      type: object
      required: [hasPremises, hasPartner, hasTeam]
      properties:
        hasPremises: {type: boolean}
        hasPartner: {type: boolean}
        hasTeam: {type: boolean}

    Home:
      type: object
      description: '`tickets` holds new tickets for an administrator and unfinished ones for a partner. `setup` is present for an administrator until every step is done.'
      required: [counts, tickets, tasks, events]
      properties:
        counts: {$ref: '#/components/schemas/HomeCounts'}
        tickets:
          type: array
          items: {$ref: '#/components/schemas/TicketSummary'}
        tasks:
          type: array
          items: {$ref: '#/components/schemas/Task'}
        events:
          type: array
          items: {$ref: '#/components/schemas/Event'}
        setup: {$ref: '#/components/schemas/SetupProgress'}

    MediaFile:
      type: object
      required: [key, name, contentType, size]
      properties:
        key: {type: string, format: uuid}
        name: {type: string}
        contentType: {type: string}
        size: {type: integer, format: int64, description: Stored size in bytes.}

    ChecklistStatus:
      type: string
      enum: [draft, in_progress, completed]

    ChecklistStatusFilter:
      type: string
      enum: [open, completed]

    PointResult:
      type: string
      enum: [pending, passed, not_passed]

    ChecklistTemplate:
      type: object
      required: [id, centerId, name, points, version]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        name: {type: string}
        points:
          type: array
          items: {type: string}
        version: {type: integer}

    ChecklistTemplatePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ChecklistTemplate'}
        nextCursor: {type: string, nullable: true}

    ChecklistTemplateInput:
      type: object
      required: [name, points]
      properties:
        name: {type: string, minLength: 1, maxLength: 120}
        points:
          type: array
          minItems: 1
          maxItems: 200
          items: {type: string, minLength: 1, maxLength: 200}

    ChecklistTemplatePatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        name: {type: string, minLength: 1, maxLength: 120}
        points:
          type: array
          minItems: 1
          maxItems: 200
          items: {type: string, minLength: 1, maxLength: 200}

    ChecklistSummary:
      type: object
      required: [id, centerId, premisesId, unitCode, partnerId, partnerName, scheduledDate, status, pointCount, passedCount, failedCount, inspectorId, inspectorName, completedAt, version]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        premisesId: {type: string, format: uuid}
        unitCode: {type: string}
        partnerId: {type: string, format: uuid, nullable: true}
        partnerName: {type: string, nullable: true}
        scheduledDate: {type: string, format: date}
        status: {$ref: '#/components/schemas/ChecklistStatus'}
        pointCount: {type: integer}
        passedCount: {type: integer}
        failedCount: {type: integer}
        inspectorId: {type: string, format: uuid, description: The inspector's user id., nullable: true}
        inspectorName: {type: string, nullable: true}
        completedAt: {type: string, format: date-time, nullable: true}
        version: {type: integer}

    ChecklistCounts:
      type: object
      required: [completed, open]
      properties:
        completed: {type: integer}
        open: {type: integer}

    ChecklistPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/ChecklistSummary'}
        nextCursor: {type: string, nullable: true}

    ChecklistPoint:
      type: object
      required: [id, checklistId, order, label, result, observation, photoKeys]
      properties:
        id: {type: string, format: uuid}
        checklistId: {type: string, format: uuid}
        order: {type: integer}
        label: {type: string}
        result: {$ref: '#/components/schemas/PointResult'}
        observation: {type: string}
        photoKeys:
          type: array
          items: {type: string, format: uuid}

    Checklist:
      allOf:
        - {$ref: '#/components/schemas/ChecklistSummary'}
        - type: object
          required: [points]
          properties:
            points:
              type: array
              items: {$ref: '#/components/schemas/ChecklistPoint'}

    ChecklistInput:
      type: object
      required: [premisesId, scheduledDate, points]
      properties:
        premisesId: {type: string, format: uuid}
        partnerId: {type: string, format: uuid, description: An incoming partner; defaults to the premises' occupant., nullable: true}
        scheduledDate: {type: string, format: date}
        points:
          type: array
          minItems: 1
          maxItems: 200
          items: {type: string, minLength: 1, maxLength: 200}

    ChecklistPointInput:
      type: object
      required: [label]
      properties:
        id: {type: string, format: uuid, description: Keeps an existing point.}
        label: {type: string, minLength: 1, maxLength: 200}

    ChecklistPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        partnerId: {type: string, format: uuid, nullable: true, x-go-type: 'nullable.Nullable[openapi_types.UUID]', x-go-type-skip-optional-pointer: true, x-omitempty: true}
        scheduledDate: {type: string, format: date}
        points:
          type: array
          minItems: 1
          maxItems: 200
          items: {$ref: '#/components/schemas/ChecklistPointInput'}

    PointResultInput:
      type: object
      required: [result]
      properties:
        result: {$ref: '#/components/schemas/PointResult'}
        observation: {type: string, maxLength: 2000}
        photoKeys:
          type: array
          maxItems: 5
          uniqueItems: true
          items: {type: string, format: uuid}

    ContractStatus:
      type: string
      enum: [draft, active, expiring, expired, terminated]

    RetrofitStatus:
      type: string
      enum: [planned, in_progress, completed]

    Contract:
      type: object
      description: Partners receive only the required properties, and so do lists.
      required: [id, centerId, partnerId, partnerName, premisesId, unitCode, areaM2, status, daysLeft, startDate, endDate, baseRent, currency, maintenanceFee, monthlyTotal, deposit, paymentDay, tradeCategory, brand, openingHours]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        partnerId: {type: string, format: uuid}
        partnerName: {type: string}
        premisesId: {type: string, format: uuid}
        unitCode: {type: string}
        areaM2: {type: number, format: double}
        status: {$ref: '#/components/schemas/ContractStatus'}
        daysLeft: {type: integer, description: Days from the center's today to endDate.}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        baseRent: {$ref: '#/components/schemas/Decimal'}
        currency: {type: string}
        maintenanceFee: {$ref: '#/components/schemas/Decimal'}
        monthlyTotal: {type: string, description: baseRent plus maintenanceFee.}
        deposit: {$ref: '#/components/schemas/Decimal'}
        paymentDay: {type: integer}
        tradeCategory: {type: string}
        brand: {type: string}
        openingHours: {type: string}
        parties: {type: string}
        clauses: {type: string}
        documentKeys:
          type: array
          items: {type: string, format: uuid}
        documents:
          type: array
          items: {$ref: '#/components/schemas/MediaFile'}
        terminatedAt: {type: string, format: date-time}
        terminationReason: {type: string}
        version: {type: integer}

    ContractCounts:
      type: object
      required: [draft, active, expiring, expired, terminated]
      properties:
        draft: {type: integer}
        active: {type: integer}
        expiring: {type: integer}
        expired: {type: integer}
        terminated: {type: integer}

    ContractPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Contract'}
        nextCursor: {type: string, nullable: true}

    ContractInput:
      type: object
      required: [partnerId, premisesId, startDate, endDate, baseRent, currency, paymentDay]
      properties:
        partnerId: {type: string, format: uuid}
        premisesId: {type: string, format: uuid}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        parties: {type: string, maxLength: 2000}
        clauses: {type: string, maxLength: 20000}
        documentKeys:
          type: array
          maxItems: 20
          uniqueItems: true
          items: {type: string, format: uuid}
        baseRent: {$ref: '#/components/schemas/Decimal'}
        currency: {type: string, minLength: 3, maxLength: 3, description: ISO 4217 code.}
        maintenanceFee: {$ref: '#/components/schemas/Decimal'}
        deposit: {$ref: '#/components/schemas/Decimal'}
        paymentDay: {type: integer, minimum: 1, maximum: 28}
        tradeCategory: {type: string, maxLength: 120}
        brand: {type: string, maxLength: 120}
        openingHours: {type: string, maxLength: 500}

    ContractPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        parties: {type: string, maxLength: 2000}
        clauses: {type: string, maxLength: 20000}
        documentKeys:
          type: array
          maxItems: 20
          uniqueItems: true
          items: {type: string, format: uuid}
        baseRent: {$ref: '#/components/schemas/Decimal'}
        currency: {type: string, minLength: 3, maxLength: 3, description: ISO 4217 code.}
        maintenanceFee: {$ref: '#/components/schemas/Decimal'}
        deposit: {$ref: '#/components/schemas/Decimal'}
        paymentDay: {type: integer, minimum: 1, maximum: 28}
        tradeCategory: {type: string, maxLength: 120}
        brand: {type: string, maxLength: 120}
        openingHours: {type: string, maxLength: 500}

    Retrofit:
      type: object
      required: [id, contractId, premisesId, description, contractor, startDate, endDate, status, fileKeys, files, version]
      properties:
        id: {type: string, format: uuid}
        contractId: {type: string, format: uuid}
        premisesId: {type: string, format: uuid}
        description: {type: string}
        contractor: {type: string}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date, nullable: true}
        status: {$ref: '#/components/schemas/RetrofitStatus'}
        fileKeys:
          type: array
          items: {type: string, format: uuid}
        files:
          type: array
          items: {$ref: '#/components/schemas/MediaFile'}
        version: {type: integer}

    RetrofitPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Retrofit'}
        nextCursor: {type: string, nullable: true}

    RetrofitInput:
      type: object
      required: [description, startDate, status]
      properties:
        description: {type: string, minLength: 1, maxLength: 2000}
        contractor: {type: string, maxLength: 120}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date, nullable: true}
        status: {$ref: '#/components/schemas/RetrofitStatus'}
        fileKeys:
          type: array
          maxItems: 20
          uniqueItems: true
          items: {type: string, format: uuid}

    RetrofitPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        description: {type: string, minLength: 1, maxLength: 2000}
        contractor: {type: string, maxLength: 120}
        startDate: {type: string, format: date}
        status: {$ref: '#/components/schemas/RetrofitStatus'}
        fileKeys:
          type: array
          maxItems: 20
          uniqueItems: true
          items: {type: string, format: uuid}
        endDate: {type: string, format: date, nullable: true, x-go-type: 'nullable.Nullable[openapi_types.Date]', x-go-type-skip-optional-pointer: true, x-omitempty: true}

    MovementType:
      type: string
      enum: [receipt, issue, adjustment]

    InventoryItem:
      type: object
      required: [id, centerId, name, sku, unit, location, quantity, minQuantity, lowStock, archived, version]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        name: {type: string}
        sku: {type: string}
        unit: {type: string}
        location: {type: string}
        quantity: {$ref: '#/components/schemas/Decimal'}
        minQuantity: {$ref: '#/components/schemas/Decimal'}
        lowStock: {type: boolean}
        archived: {type: boolean}
        version: {type: integer}

    InventoryItemCounts:
      type: object
      required: [current, lowStock, archived]
      properties:
        current: {type: integer}
        lowStock: {type: integer}
        archived: {type: integer}

    InventoryItemPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/InventoryItem'}
        nextCursor: {type: string, nullable: true}

    InventoryItemInput:
      type: object
      description: '`quantity` is the opening stock, recorded as a receipt.'
      required: [name, sku, unit]
      properties:
        name: {type: string, minLength: 1, maxLength: 120}
        sku: {type: string, minLength: 1, maxLength: 40}
        unit: {type: string, minLength: 1, maxLength: 20}
        location: {type: string, maxLength: 120}
        minQuantity: {$ref: '#/components/schemas/Decimal'}
        quantity: {$ref: '#/components/schemas/Decimal'}

    InventoryItemPatch:
      type: object
      required: [version]
      properties:
        version: {type: integer, minimum: 1, maximum: 2147483647}
        name: {type: string, minLength: 1, maxLength: 120}
        sku: {type: string, minLength: 1, maxLength: 40}
        unit: {type: string, minLength: 1, maxLength: 20}
        location: {type: string, maxLength: 120}
        minQuantity: {$ref: '#/components/schemas/Decimal'}
        archived: {type: boolean}
      additionalProperties: false

    StockMovement:
      type: object
      required: [id, itemId, type, quantity, change, balance, reason, userId, userName, createdAt]
      properties:
        id: {type: string, format: uuid}
        itemId: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/MovementType'}
        quantity: {$ref: '#/components/schemas/Decimal'}
        change: {type: string, description: Signed decimal.}
        balance: {$ref: '#/components/schemas/Decimal'}
        reason: {type: string}
        userId: {type: string, format: uuid}
        userName: {type: string}
        createdAt: {type: string, format: date-time}

    StockMovementPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/StockMovement'}
        nextCursor: {type: string, nullable: true}

    StockMovementInput:
      type: object
      description: For an adjustment, `quantity` is the counted quantity.
      required: [type, quantity, reason]
      properties:
        type: {$ref: '#/components/schemas/MovementType'}
        quantity: {$ref: '#/components/schemas/Decimal'}
        reason: {type: string, minLength: 1, maxLength: 500}

    Message:
      type: object
      required: [id, conversationId, sequence, clientId, senderId, senderName, fromStaff, text, imageKey, sentAt]
      properties:
        id: {type: string, format: uuid}
        conversationId: {type: string, format: uuid}
        sequence: {type: integer, format: int64}
        clientId: {type: string, format: uuid, description: The sender's idempotency key., nullable: true}
        senderId: {type: string, format: uuid}
        senderName: {type: string}
        fromStaff: {type: boolean}
        text: {type: string}
        imageKey: {type: string, format: uuid, nullable: true}
        sentAt: {type: string, format: date-time}

    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Message'}
        nextCursor: {type: string, nullable: true}

    Conversation:
      type: object
      required: [id, centerId, partnerId, partnerName, lastMessageAt, unreadForStaff, unreadForPartner, staffReadSequence, partnerReadSequence]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        partnerId: {type: string, format: uuid}
        partnerName: {type: string}
        lastMessageAt: {type: string, format: date-time, nullable: true}
        lastMessage: {$ref: '#/components/schemas/Message'}
        unreadForStaff: {type: integer}
        unreadForPartner: {type: integer}
        staffReadSequence: {type: integer, format: int64}
        partnerReadSequence: {type: integer, format: int64}

    ConversationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Conversation'}
        nextCursor: {type: string, nullable: true}

    ConversationInput:
      type: object
      required: [partnerId]
      properties:
        partnerId: {type: string, format: uuid}

    MessageInput:
      type: object
      description: Needs `text` or `imageKey`.
      properties:
        text: {type: string, maxLength: 2000}
        imageKey: {type: string, format: uuid, nullable: true}

    ConversationReadInput:
      type: object
      required: [sequence]
      properties:
        sequence: {type: integer, format: int64, minimum: 0, description: The last sequence shown.}

    RecordType:
      type: string
      enum: [ticket, task, event, checklist, contract, inventory_item, conversation]

    Notification:
      type: object
      required: [id, centerId, recordType, recordId, title, body, read, createdAt]
      properties:
        id: {type: string, format: uuid}
        centerId: {type: string, format: uuid}
        recordType: {$ref: '#/components/schemas/RecordType'}
        recordId: {type: string, format: uuid}
        title: {type: string}
        body: {type: string}
        read: {type: boolean}
        createdAt: {type: string, format: date-time}

    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Notification'}
        nextCursor: {type: string, nullable: true}

    NotificationReadInput:
      type: object
      properties:
        ids:
          type: array
          maxItems: 100
          items: {type: string, format: uuid}
          description: Absent marks every notification of the center.

    MessageSend:
      type: object
      required: [clientId, conversationId]
      properties:
        clientId: {type: string, format: uuid, description: Also the idempotency key.}
        conversationId: {type: string, format: uuid}
        text: {type: string, maxLength: 2000}
        imageKey: {type: string, format: uuid, nullable: true}

    MessageAck:
      type: object
      required: [clientId, message]
      properties:
        clientId: {type: string, format: uuid}
        message: {$ref: '#/components/schemas/Message'}

    ConversationRead:
      type: object
      required: [conversationId, byStaff, sequence]
      properties:
        conversationId: {type: string, format: uuid}
        byStaff: {type: boolean}
        sequence: {type: integer, format: int64}

    UnreadCount:
      type: object
      required: [centerId, conversationId, count]
      properties:
        centerId: {type: string, format: uuid}
        conversationId: {type: string, format: uuid}
        count: {type: integer, description: 'Unread messages of the conversation, for the receiver''s side.'}

    FrameError:
      type: object
      required: [problem]
      properties:
        clientId: {type: string, format: uuid}
        problem: {$ref: '#/components/schemas/Problem'}

    MessageSendFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [message.send]
        data: {$ref: '#/components/schemas/MessageSend'}

    MessageAckFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [message.ack]
        data: {$ref: '#/components/schemas/MessageAck'}

    MessageNewFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [message.new]
        data: {$ref: '#/components/schemas/Message'}

    ConversationReadFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [conversation.read]
        data: {$ref: '#/components/schemas/ConversationRead'}

    UnreadCountFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [unread.count]
        data: {$ref: '#/components/schemas/UnreadCount'}

    NotificationNewFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [notification.new]
        data: {$ref: '#/components/schemas/Notification'}

    ErrorFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [error]
        data: {$ref: '#/components/schemas/FrameError'}

    ServerFrame:
      oneOf:
        - {$ref: '#/components/schemas/MessageAckFrame'}
        - {$ref: '#/components/schemas/MessageNewFrame'}
        - {$ref: '#/components/schemas/ConversationReadFrame'}
        - {$ref: '#/components/schemas/UnreadCountFrame'}
        - {$ref: '#/components/schemas/NotificationNewFrame'}
        - {$ref: '#/components/schemas/ErrorFrame'}
