package contracts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/media"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// RetrofitPath holds the path parameters that address a retrofit.
type RetrofitPath struct {
	CenterID, ContractID, RetrofitID uuid.UUID
}

var retrofitKeyset = pagination.NewKeyset("start_date", "id", pagination.Descending,
	func(retrofit Retrofit) (database.Date, uuid.UUID) { return retrofit.StartDate, retrofit.ID })

// ListRetrofits returns a page of the retrofits of a contract, latest start first.
func (s *Service) ListRetrofits(ctx context.Context, centerID, contractID uuid.UUID, request pagination.Request) (pagination.Page[Retrofit], error) {
	db := s.db.WithContext(ctx)
	if _, err := findContract(db.Select("id"), centerID, contractID); err != nil {
		return pagination.Page[Retrofit]{}, err
	}
	page, err := pagination.FindPage(db.Where("contract_id = ?", contractID), retrofitKeyset, request)
	if err != nil {
		return pagination.Page[Retrofit]{}, err
	}
	return page, loadFiles(db, page.Items)
}

// GetRetrofit returns a retrofit with its files.
func (s *Service) GetRetrofit(ctx context.Context, path RetrofitPath) (Retrofit, error) {
	retrofit, err := findRetrofit(s.db.WithContext(ctx), path)
	if err != nil {
		return Retrofit{}, err
	}
	retrofit.Files, err = media.ListFiles(s.db.WithContext(ctx), retrofit.FileKeys)
	return retrofit, err
}

// CreateRetrofit stores a retrofit under a contract in any status, because reinstatement work follows its end.
func (s *Service) CreateRetrofit(ctx context.Context, principal access.Principal, centerID uuid.UUID, retrofit Retrofit) (Retrofit, error) {
	if err := validateRetrofit(retrofit); err != nil {
		return Retrofit{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		contract, err := findContract(tx.Select("premises_id"), centerID, retrofit.ContractID)
		if err != nil {
			return err
		}
		retrofit.ID, retrofit.PremisesID = uuid.New(), contract.PremisesID
		if err := tx.Create(&retrofit).Error; err != nil {
			return fmt.Errorf("create retrofit of contract %s: %w", retrofit.ContractID, err)
		}
		return setRetrofitFiles(tx, principal, retrofit, nil)
	})
	if err != nil {
		return Retrofit{}, err
	}
	return s.GetRetrofit(ctx, RetrofitPath{CenterID: centerID, ContractID: retrofit.ContractID, RetrofitID: retrofit.ID})
}

// UpdateRetrofit applies patch.
func (s *Service) UpdateRetrofit(ctx context.Context, principal access.Principal, path RetrofitPath, patch openapi.RetrofitPatch) (Retrofit, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		stored, err := findRetrofit(database.LockForUpdate(tx), path)
		if err != nil {
			return err
		}
		if err := apierror.CheckVersion(stored.Version, patch.Version); err != nil {
			return err
		}
		updated := applyRetrofitPatch(stored, patch)
		if err := validateRetrofit(updated); err != nil {
			return err
		}
		err = tx.Select("description", "contractor", "start_date", "end_date", "status", "file_keys", "version").Updates(&updated).Error
		if err != nil {
			return fmt.Errorf("update retrofit %s: %w", updated.ID, err)
		}
		return setRetrofitFiles(tx, principal, updated, stored.FileKeys)
	})
	if err != nil {
		return Retrofit{}, err
	}
	return s.GetRetrofit(ctx, path)
}

func applyRetrofitPatch(retrofit Retrofit, patch openapi.RetrofitPatch) Retrofit {
	retrofit.Description = convert.GetOrDefault(patch.Description, retrofit.Description)
	retrofit.Contractor = convert.GetOrDefault(patch.Contractor, retrofit.Contractor)
	retrofit.StartDate = convert.GetOrDefault(convert.MapPointer(patch.StartDate, database.FromAPIDate), retrofit.StartDate)
	if patch.EndDate.IsSpecified() {
		retrofit.EndDate = convert.MapPointer(convert.GetNullableOrDefault(patch.EndDate, nil), database.FromAPIDate)
	}
	retrofit.Status = convert.GetOrDefault(patch.Status, retrofit.Status)
	retrofit.FileKeys = convert.GetOrDefault(patch.FileKeys, retrofit.FileKeys)
	retrofit.Version++
	return retrofit
}

func validateRetrofit(retrofit Retrofit) error {
	if retrofit.EndDate != nil && retrofit.EndDate.Before(retrofit.StartDate) {
		return apierror.InvalidField("endDate", "The end date can't be before the start date.")
	}
	return nil
}

func findRetrofit(db *gorm.DB, path RetrofitPath) (Retrofit, error) {
	var retrofit Retrofit
	err := db.Joins("JOIN contracts ON contracts.id = contract_id").
		Where("retrofits.id = ? AND contract_id = ? AND center_id = ?", path.RetrofitID, path.ContractID, path.CenterID).Take(&retrofit).Error
	if err != nil {
		return Retrofit{}, fmt.Errorf("find retrofit %s: %w", path.RetrofitID, err)
	}
	return retrofit, nil
}

// loadFiles sets the Files of every retrofit with one query.
func loadFiles(db *gorm.DB, retrofits []Retrofit) error {
	var keys []uuid.UUID
	for _, retrofit := range retrofits {
		keys = append(keys, retrofit.FileKeys...)
	}
	files, err := media.ListFiles(db, keys)
	if err != nil {
		return err
	}
	filesByKey := map[uuid.UUID]openapi.MediaFile{}
	for _, file := range files {
		filesByKey[file.Key] = file
	}
	for index, retrofit := range retrofits {
		retrofits[index].Files = convert.MapSlice(retrofit.FileKeys, func(key uuid.UUID) openapi.MediaFile { return filesByKey[key] })
	}
	return nil
}

func setRetrofitFiles(tx *gorm.DB, principal access.Principal, retrofit Retrofit, previousKeys []uuid.UUID) error {
	return media.SetRecordFiles(tx, principal.UserID, media.RecordFiles{
		RecordType: RetrofitRecordType, RecordID: retrofit.ID, Keys: retrofit.FileKeys, PreviousKeys: previousKeys, AllowDocuments: true,
	})
}
