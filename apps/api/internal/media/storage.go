package media

import (
	"bytes"
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"
)

// SizedReader is a reader that knows its total length, such as a bytes.Reader.
type SizedReader interface {
	io.Reader
	Size() int64
}

// Content is a validated file that is ready to store.
type Content struct {
	Kind        Kind
	Name        string
	ContentType string
	Data        SizedReader
	// Thumbnail is nil for a document.
	Thumbnail []byte
}

// NewPhotoContent returns the Content of an encoded JPEG and its thumbnail.
func NewPhotoContent(photo, thumbnail []byte) Content {
	return Content{Kind: KindPhoto, Name: "photo.jpg", ContentType: contentTypeJPEG, Data: bytes.NewReader(photo), Thumbnail: thumbnail}
}

// StoreFile writes content to bucket before it inserts the row, so that every key has its data.
func StoreFile(ctx context.Context, db *gorm.DB, bucket *blob.Bucket, uploaderID uuid.UUID, content Content) (File, error) {
	file := File{
		Key:         uuid.New(),
		UploaderID:  uploaderID,
		Kind:        content.Kind,
		Name:        content.Name,
		ContentType: content.ContentType,
		Size:        content.Data.Size(),
	}
	options := &blob.WriterOptions{ContentType: content.ContentType}
	if err := bucket.Upload(ctx, buildBlobKey(file.Key, VariantOriginal), content.Data, options); err != nil {
		return File{}, fmt.Errorf("write file %s: %w", file.Key, err)
	}
	if content.Thumbnail != nil {
		if err := bucket.WriteAll(ctx, buildBlobKey(file.Key, VariantThumbnail), content.Thumbnail, options); err != nil {
			return File{}, fmt.Errorf("write thumbnail %s: %w", file.Key, err)
		}
	}
	if err := db.WithContext(ctx).Create(&file).Error; err != nil {
		return File{}, fmt.Errorf("create file %s: %w", file.Key, err)
	}
	return file, nil
}

// Variant is one stored size of a file.
type Variant string

// The variants; only photos have a thumbnail.
const (
	VariantOriginal  Variant = "original"
	VariantThumbnail Variant = "thumbnail"
)

func buildBlobKey(key uuid.UUID, variant Variant) string {
	return string(variant) + "/" + key.String()
}
