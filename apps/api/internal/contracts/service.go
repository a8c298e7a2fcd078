package contracts

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"loggia/api/internal/media"
	"loggia/api/internal/notifications"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/jobs"
)

var errContractTerminated = apierror.Conflict("contract_terminated", "This contract has been terminated and can't be changed")

// Service implements the contract and retrofit rules. The lock order is partner, premises, contract.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	notifier *notifications.Service
}

// NewService returns a Service and registers its periodic job with runner.
func NewService(db *gorm.DB, clock clock.Clock, runner *jobs.Runner, notifier *notifications.Service) *Service {
	service := &Service{db: db, clock: clock, notifier: notifier}
	runner.RegisterPeriodic(ExpiryJob, expiryInterval, service.notifyExpiringContracts)
	return service
}

// ContractPatch holds the changes to the contract at Version; nil fields stay unchanged.
type ContractPatch struct {
	Version        int
	StartDate      *database.Date
	EndDate        *database.Date
	Parties        *string
	Clauses        *string
	DocumentKeys   *[]uuid.UUID
	BaseRent       *decimal.Decimal
	Currency       *string
	MaintenanceFee *decimal.Decimal
	Deposit        *decimal.Decimal
	PaymentDay     *int
	TradeCategory  *string
	Brand          *string
	OpeningHours   *string
}

// CreateContract stores a new contract. It does not change who occupies the premises.
func (s *Service) CreateContract(ctx context.Context, principal access.Principal, contract Contract) (ContractView, error) {
	contract.ID, contract.Currency = uuid.New(), strings.ToUpper(contract.Currency)
	if err := validateContract(contract); err != nil {
		return ContractView{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockPartnerAndPremises(tx, contract); err != nil {
			return err
		}
		if err := checkOverlap(tx, contract); err != nil {
			return err
		}
		if err := tx.Create(&contract).Error; err != nil {
			return fmt.Errorf("create contract: %w", err)
		}
		return setDocuments(tx, principal, contract, nil)
	})
	if err != nil {
		return ContractView{}, err
	}
	return s.GetContract(ctx, principal, contract.CenterID, contract.ID)
}

// UpdateContract applies patch to a contract that is not terminated.
func (s *Service) UpdateContract(ctx context.Context, principal access.Principal, centerID, contractID uuid.UUID, patch ContractPatch) (ContractView, error) {
	return s.changeContract(ctx, principal, centerID, contractID, func(tx *gorm.DB, stored Contract) error {
		if err := apierror.CheckVersion(stored.Version, patch.Version); err != nil {
			return err
		}
		updated := applyContractPatch(stored, patch)
		if err := validateContract(updated); err != nil {
			return err
		}
		if err := checkOverlap(tx, updated); err != nil {
			return err
		}
		if err := setDocuments(tx, principal, updated, stored.DocumentKeys); err != nil {
			return err
		}
		return writeContract(tx, updated, "start_date", "end_date", "parties", "clauses", "document_keys", "base_rent", "currency",
			"maintenance_fee", "deposit", "payment_day", "trade_category", "brand", "opening_hours")
	})
}

// TerminateContract ends a contract permanently, which frees its dates for another one.
func (s *Service) TerminateContract(ctx context.Context, principal access.Principal, centerID, contractID uuid.UUID, reason string) (ContractView, error) {
	return s.changeContract(ctx, principal, centerID, contractID, func(tx *gorm.DB, contract Contract) error {
		contract.TerminatedAt, contract.TerminationReason = new(s.clock.Now()), &reason
		return writeContract(tx, contract, "terminated_at", "termination_reason")
	})
}

// changeContract calls change with a locked contract that is not terminated, and returns the result.
func (s *Service) changeContract(ctx context.Context, principal access.Principal, centerID, contractID uuid.UUID, change func(tx *gorm.DB, contract Contract) error) (ContractView, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		contract, err := lockContract(tx, centerID, contractID)
		if err != nil {
			return err
		}
		if contract.TerminatedAt != nil {
			return errContractTerminated
		}
		return change(tx, contract)
	})
	if err != nil {
		return ContractView{}, err
	}
	return s.GetContract(ctx, principal, centerID, contractID)
}

func applyContractPatch(contract Contract, patch ContractPatch) Contract {
	contract.StartDate = convert.GetOrDefault(patch.StartDate, contract.StartDate)
	contract.EndDate = convert.GetOrDefault(patch.EndDate, contract.EndDate)
	contract.Parties = convert.GetOrDefault(patch.Parties, contract.Parties)
	contract.Clauses = convert.GetOrDefault(patch.Clauses, contract.Clauses)
	contract.DocumentKeys = convert.GetOrDefault(patch.DocumentKeys, contract.DocumentKeys)
	contract.BaseRent = convert.GetOrDefault(patch.BaseRent, contract.BaseRent)
	contract.Currency = strings.ToUpper(convert.GetOrDefault(patch.Currency, contract.Currency))
	contract.MaintenanceFee = convert.GetOrDefault(patch.MaintenanceFee, contract.MaintenanceFee)
	contract.Deposit = convert.GetOrDefault(patch.Deposit, contract.Deposit)
	contract.PaymentDay = convert.GetOrDefault(patch.PaymentDay, contract.PaymentDay)
	contract.TradeCategory = convert.GetOrDefault(patch.TradeCategory, contract.TradeCategory)
	contract.Brand = convert.GetOrDefault(patch.Brand, contract.Brand)
	contract.OpeningHours = convert.GetOrDefault(patch.OpeningHours, contract.OpeningHours)
	return contract
}

// validateContract checks the rules that span several fields; openapi.yaml declares the others.
func validateContract(contract Contract) error {
	fieldErrors := listMoneyErrors(contract)
	if !contract.EndDate.After(contract.StartDate) {
		fieldErrors = append(fieldErrors, apierror.FieldError{Field: "endDate", Message: "The end date must be after the start date."})
	}
	if len(fieldErrors) > 0 {
		return apierror.InvalidFields(fieldErrors...)
	}
	return nil
}

// checkOverlap names another contract that shares a day with contract. The caller holds the premises lock.
func checkOverlap(tx *gorm.DB, contract Contract) error {
	var others []Contract
	err := tx.Where("premises_id = ? AND id <> ? AND terminated_at IS NULL", contract.PremisesID, contract.ID).
		Where("start_date <= ? AND end_date >= ?", contract.EndDate, contract.StartDate).
		Order("end_date DESC").Limit(1).Find(&others).Error
	if err != nil {
		return fmt.Errorf("find overlapping contract of premises %s: %w", contract.PremisesID, err)
	}
	if len(others) == 0 {
		return nil
	}
	return apierror.Conflict("contract_overlap",
		fmt.Sprintf("This unit already has a contract from %s to %s.", formatDate(others[0].StartDate), formatDate(others[0].EndDate)))
}

// lockPartnerAndPremises locks the records that a new contract refers to and refuses archived ones.
func lockPartnerAndPremises(tx *gorm.DB, contract Contract) error {
	if _, err := partners.FindCurrentPartner(database.LockForShare(tx), contract.CenterID, contract.PartnerID); err != nil {
		return err
	}
	_, err := partners.FindCurrentPremises(database.LockForUpdate(tx), contract.CenterID, contract.PremisesID)
	return err
}

// lockContract locks the premises of a contract, which never change, and then the contract.
func lockContract(tx *gorm.DB, centerID, contractID uuid.UUID) (Contract, error) {
	contract, err := findContract(tx.Select("premises_id"), centerID, contractID)
	if err != nil {
		return Contract{}, err
	}
	if _, err := partners.FindPremises(database.LockForUpdate(tx), centerID, contract.PremisesID); err != nil {
		return Contract{}, err
	}
	return findContract(database.LockForUpdate(tx), centerID, contractID)
}

// writeContract stores columns as the next version of a locked contract.
func writeContract(tx *gorm.DB, contract Contract, columns ...string) error {
	contract.Version++
	if err := tx.Select(append(columns, "version")).Updates(&contract).Error; err != nil {
		return fmt.Errorf("update contract %s: %w", contract.ID, err)
	}
	return nil
}

func setDocuments(tx *gorm.DB, principal access.Principal, contract Contract, previousKeys []uuid.UUID) error {
	return media.SetRecordFiles(tx, principal.UserID, media.RecordFiles{
		RecordType: ContractRecordType, RecordID: contract.ID, Keys: contract.DocumentKeys, PreviousKeys: previousKeys, AllowDocuments: true,
	})
}

func formatDate(date database.Date) string {
	return date.GetStartTime(time.UTC).Format("2 Jan 2006")
}
