// Package media stores photos and documents and decides who may download them.
//
// A feature keeps the ordered keys on its own record, calls SetRecordFiles whenever it writes
// them, and supplies a ReadCheck for its RecordType to NewService.
package media

import (
	"time"

	"github.com/google/uuid"
)

// Kind tells re-encoded photos from documents, which are stored unchanged.
type Kind string

// The kinds, as the kind parameter in openapi.yaml spells them.
const (
	KindPhoto    Kind = "photo"
	KindDocument Kind = "document"
)

// RecordType names a type of record that has files, such as "ticket". Each feature declares its own.
type RecordType string

// File describes one stored upload.
type File struct {
	Key         uuid.UUID `gorm:"primaryKey"`
	UploaderID  uuid.UUID
	Kind        Kind
	Name        string
	ContentType string
	Size        int64
	CreatedAt   time.Time
}

// TableName names the table for GORM.
func (File) TableName() string { return "media_files" }

// attachment lets the readers of a record download a file.
type attachment struct {
	MediaKey   uuid.UUID
	RecordType RecordType
	RecordID   uuid.UUID
}

func (attachment) TableName() string { return "media_attachments" }
