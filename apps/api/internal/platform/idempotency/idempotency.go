// Package idempotency makes a write with an Idempotency-Key header apply at most once.
package idempotency

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/apierror"
)

var errConflict = apierror.Conflict("idempotency_conflict", "This change was already sent with different details")

// Request describes one write.
type Request struct {
	UserID uuid.UUID
	// Key is the Idempotency-Key header; a request with a nil Key is never a replay.
	Key *uuid.UUID
	// Operation is the operationId.
	Operation string
	// Fields holds the path parameters and the body, and is hashed as JSON.
	Fields any
	// RecordID is the record that the write changes, or a new id for the record that it creates.
	RecordID uuid.UUID
}

// ClaimKey stores the key of request in tx, the write's own transaction, before tx takes any lock.
// A concurrent request with the same key waits until tx ends, and a rollback frees the key.
//
// When isReplay is true, the caller writes nothing and reads recordID, which the first request
// stored, within the user's current scope. Otherwise recordID is request.RecordID.
func ClaimKey(tx *gorm.DB, request Request) (recordID uuid.UUID, isReplay bool, err error) {
	if request.Key == nil {
		return request.RecordID, false, nil
	}
	encodedFields, err := json.Marshal([]any{request.Operation, request.Fields})
	if err != nil {
		return uuid.Nil, false, fmt.Errorf("encode fields of %s: %w", request.Operation, err)
	}
	fieldsHash := sha256.Sum256(encodedFields)

	result := tx.Exec(`
		INSERT INTO idempotency_keys (user_id, key, fields_hash, record_id) VALUES (?, ?, ?, ?)
		ON CONFLICT (user_id, key) DO NOTHING`,
		request.UserID, *request.Key, fieldsHash[:], request.RecordID)
	if result.Error != nil {
		return uuid.Nil, false, fmt.Errorf("insert idempotency key %s: %w", request.Key, result.Error)
	}
	if result.RowsAffected == 1 {
		return request.RecordID, false, nil
	}

	var stored struct {
		FieldsHash []byte
		RecordID   uuid.UUID
	}
	err = tx.Table("idempotency_keys").Select("fields_hash, record_id").
		Where("user_id = ? AND key = ?", request.UserID, *request.Key).Take(&stored).Error
	if err != nil {
		return uuid.Nil, false, fmt.Errorf("get idempotency key %s: %w", request.Key, err)
	}
	if !bytes.Equal(stored.FieldsHash, fieldsHash[:]) {
		return uuid.Nil, false, errConflict
	}
	return stored.RecordID, true, nil
}
