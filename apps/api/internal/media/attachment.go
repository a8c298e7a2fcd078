package media

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
)

// RecordFiles is a change of the files of one record.
type RecordFiles struct {
	RecordType RecordType
	RecordID   uuid.UUID
	Keys       []uuid.UUID
	// PreviousKeys holds the keys stored on the record before this change; it is nil for a new record.
	PreviousKeys []uuid.UUID
	// AllowDocuments accepts documents as well as photos.
	AllowDocuments bool
}

// SetRecordFiles attaches the added keys and detaches the removed ones, and runs no statement when there are none.
// An added key that is not an upload of userID, or not of an allowed kind, gives a 404 error.
func SetRecordFiles(tx *gorm.DB, userID uuid.UUID, files RecordFiles) error {
	if removedKeys := subtractKeys(files.PreviousKeys, files.Keys); len(removedKeys) > 0 {
		err := tx.Where("media_key IN ? AND record_type = ? AND record_id = ?", removedKeys, files.RecordType, files.RecordID).
			Delete(&attachment{}).Error
		if err != nil {
			return fmt.Errorf("detach files from %s %s: %w", files.RecordType, files.RecordID, err)
		}
	}

	addedKeys := subtractKeys(files.Keys, files.PreviousKeys)
	if len(addedKeys) == 0 {
		return nil
	}
	if err := checkUploads(tx, userID, addedKeys, files.AllowDocuments); err != nil {
		return err
	}
	attachments := convert.MapSlice(addedKeys, func(key uuid.UUID) attachment {
		return attachment{MediaKey: key, RecordType: files.RecordType, RecordID: files.RecordID}
	})
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&attachments).Error; err != nil {
		return fmt.Errorf("attach files to %s %s: %w", files.RecordType, files.RecordID, err)
	}
	return nil
}

// ListFiles describes the files of keys, in that order. The keys must come from a record that the caller may read.
func ListFiles(db *gorm.DB, keys []uuid.UUID) ([]openapi.MediaFile, error) {
	if len(keys) == 0 {
		return []openapi.MediaFile{}, nil
	}
	var files []File
	if err := db.Where("key IN ?", keys).Find(&files).Error; err != nil {
		return nil, fmt.Errorf("list files: %w", err)
	}
	slices.SortFunc(files, func(first, second File) int {
		return slices.Index(keys, first.Key) - slices.Index(keys, second.Key)
	})
	return convert.MapSlice(files, toAPIFile), nil
}

func checkUploads(tx *gorm.DB, userID uuid.UUID, keys []uuid.UUID, allowDocuments bool) error {
	query := tx.Model(&File{}).Where("key IN ? AND uploader_id = ?", keys, userID)
	if !allowDocuments {
		query = query.Where("kind = ?", KindPhoto)
	}
	var fileCount int64
	if err := query.Count(&fileCount).Error; err != nil {
		return fmt.Errorf("count uploads of user %s: %w", userID, err)
	}
	if int(fileCount) != len(keys) {
		return apierror.NotFound()
	}
	return nil
}

// subtractKeys returns the distinct elements of keys that excludedKeys lacks.
func subtractKeys(keys, excludedKeys []uuid.UUID) []uuid.UUID {
	var difference []uuid.UUID
	for _, key := range keys {
		if !slices.Contains(excludedKeys, key) && !slices.Contains(difference, key) {
			difference = append(difference, key)
		}
	}
	return difference
}
