package tickets

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/media"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/idempotency"
)

// errDuplicateID is the same for every owner of the existing record, so it reveals nothing about it.
var errDuplicateID = apierror.Conflict("duplicate_id", "This has already been sent")

// TicketInput holds the fields of a new ticket.
type TicketInput struct {
	// ID is the optional client-generated id.
	ID          *uuid.UUID
	CenterID    uuid.UUID
	PremisesID  *uuid.UUID
	Category    string
	Title       string
	Description string
	Priority    string
	PhotoKeys   []uuid.UUID
}

// CreateTicket stores an external ticket for a partner and an internal one for staff.
func (s *Service) CreateTicket(ctx context.Context, principal access.Principal, input TicketInput, idempotencyKey *uuid.UUID) (TicketDetail, error) {
	if principal.IsPartner() && input.PremisesID == nil {
		return TicketDetail{}, apierror.InvalidField("premisesId", "Choose your premises.")
	}
	var detail TicketDetail
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.EnablePlanCache(tx); err != nil {
			return err
		}
		ticketID, isReplay, err := idempotency.ClaimKey(tx, idempotency.Request{
			UserID: principal.UserID, Key: idempotencyKey, Operation: "createTicket", Fields: input,
			RecordID: convert.GetOrDefault(input.ID, uuid.New()),
		})
		if err != nil {
			return err
		}
		if isReplay {
			detail, err = loadTicketDetail(tx, principal, input.CenterID, ticketID)
			return err
		}

		detail = s.buildNewTicket(principal, ticketID, input)
		if err := loadPremises(tx, &detail.Ticket); err != nil {
			return err
		}
		photos := media.RecordFiles{RecordType: TicketRecordType, RecordID: ticketID, Keys: input.PhotoKeys}
		if err := media.SetRecordFiles(tx, principal.UserID, photos); err != nil {
			return err
		}
		if err := s.notifyNewTicket(ctx, tx, detail.Ticket); err != nil {
			return err
		}
		detail.Number, err = insertTicket(tx, detail.Ticket, detail.Timeline[0].ID)
		return err
	})
	return detail, err
}

func (s *Service) buildNewTicket(principal access.Principal, ticketID uuid.UUID, input TicketInput) TicketDetail {
	now := s.clock.Now()
	return TicketDetail{
		Ticket: Ticket{
			ID:          ticketID,
			CenterID:    input.CenterID,
			PremisesID:  input.PremisesID,
			PartnerID:   principal.PartnerID,
			Category:    input.Category,
			Title:       input.Title,
			Description: input.Description,
			Priority:    input.Priority,
			Status:      StatusNew,
			PhotoKeys:   input.PhotoKeys,
			CreatedBy:   principal.UserID,
			Version:     1,
			CreatedAt:   now,
			UpdatedAt:   now,
		},
		Timeline: []TimelineEntry{{ID: uuid.New(), Action: ActionCreated, ActorName: &principal.DisplayName, CreatedAt: now}},
	}
}

// errPremisesUnavailable names the cause, because a queued ticket can arrive after a change of occupant.
var errPremisesUnavailable = apierror.New(http.StatusNotFound, "not_found", "You can no longer open tickets for this unit")

// loadPremises fills in the names of a new ticket. An external ticket's partner must occupy the premises.
func loadPremises(tx *gorm.DB, ticket *Ticket) error {
	if ticket.PremisesID == nil {
		return nil
	}
	query := tx.Table("premises").
		Select("unit_code, floor, (SELECT company_name FROM partners WHERE id = ?) AS partner_name", ticket.PartnerID).
		Where("id = ? AND center_id = ? AND NOT archived", ticket.PremisesID, ticket.CenterID)
	if ticket.PartnerID != nil {
		query = query.Where("partner_id = ?", ticket.PartnerID)
	}
	var names struct{ UnitCode, Floor, PartnerName *string }
	err := query.Take(&names).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errPremisesUnavailable
	}
	if err != nil {
		return fmt.Errorf("get premises %s: %w", ticket.PremisesID, err)
	}
	ticket.UnitCode, ticket.Floor, ticket.PartnerName = names.UnitCode, names.Floor, names.PartnerName
	return nil
}

const insertTicketStatement = `
	WITH numbered AS (
		INSERT INTO ticket_sequences (center_id, last_number) VALUES (@CenterID, 1)
		ON CONFLICT (center_id) DO UPDATE SET last_number = ticket_sequences.last_number + 1
		RETURNING last_number
	), entry AS (
		INSERT INTO ticket_timeline_entries (id, ticket_id, action, actor_id, created_at)
		VALUES (@entryID, @ID, 'created', @CreatedBy, @CreatedAt)
	)
	INSERT INTO tickets (id, center_id, number, premises_id, partner_id, category, title, description,
		priority, status, photo_keys, created_by, created_at, updated_at)
	SELECT @ID, @CenterID, last_number, @PremisesID, @PartnerID, @Category, @Title, @Description,
		@Priority, @Status, @photoKeysJSON, @CreatedBy, @CreatedAt, @UpdatedAt
	FROM numbered
	RETURNING number`

// insertTicket numbers and stores ticket with its first timeline entry. It locks the center's
// sequence row, which every new ticket needs, so it is the last step of tx.
func insertTicket(tx *gorm.DB, ticket Ticket, entryID uuid.UUID) (number int, err error) {
	photoKeysJSON, err := json.Marshal(ticket.PhotoKeys)
	if err != nil {
		return 0, fmt.Errorf("encode photoKeys: %w", err)
	}
	err = tx.Raw(insertTicketStatement, ticket, map[string]any{"entryID": entryID, "photoKeysJSON": string(photoKeysJSON)}).Find(&number).Error
	if database.IsConstraintViolation(err, "tickets_pkey") {
		return 0, errDuplicateID
	}
	if err != nil {
		return 0, fmt.Errorf("insert ticket %s: %w", ticket.ID, err)
	}
	return number, nil
}
