package media

import (
	"context"
	"fmt"
	"io"
	"net/http"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
)

// signatureBytes is the length of the prefix that http.DetectContentType reads.
const signatureBytes = 512

// ReadCheck reports whether principal may read a record; it is false for a missing record.
type ReadCheck func(ctx context.Context, principal access.Principal, recordID uuid.UUID) (bool, error)

// ReadChecks holds the ReadCheck of every record type that has files.
type ReadChecks map[RecordType]ReadCheck

// Service validates uploads and authorizes downloads.
type Service struct {
	db              *gorm.DB
	bucket          *blob.Bucket
	readChecks      ReadChecks
	decodeSemaphore *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *gorm.DB, bucket *blob.Bucket, readChecks ReadChecks) *Service {
	return &Service{db: db, bucket: bucket, readChecks: readChecks, decodeSemaphore: semaphore.NewWeighted(maxDecodedPixels)}
}

// Upload is a file as a client sent it.
type Upload struct {
	// Kind is empty when the content decides: a JPEG is a photo and any other file a document.
	Kind Kind
	Name string
	Data io.ReaderAt
	Size int64
}

func (u Upload) newReader() *io.SectionReader {
	return io.NewSectionReader(u.Data, 0, u.Size)
}

// CreateFile validates upload by its content and stores it.
func (s *Service) CreateFile(ctx context.Context, uploaderID uuid.UUID, upload Upload) (File, error) {
	content, err := s.prepareContent(ctx, upload)
	if err != nil {
		return File{}, err
	}
	return StoreFile(ctx, s.db, s.bucket, uploaderID, content)
}

func (s *Service) prepareContent(ctx context.Context, upload Upload) (Content, error) {
	if upload.Size == 0 {
		return Content{}, errEmptyFile
	}
	signature, err := io.ReadAll(io.LimitReader(upload.newReader(), signatureBytes))
	if err != nil {
		return Content{}, fmt.Errorf("read start of upload: %w", err)
	}
	contentType := http.DetectContentType(signature)
	if contentType == contentTypeJPEG && upload.Kind != KindDocument {
		return s.preparePhoto(ctx, upload)
	}
	if upload.Kind == KindPhoto {
		return Content{}, errPhotoType
	}
	return s.prepareDocument(ctx, upload, contentType)
}

// OpenFile returns a file that principal uploaded or may read through a record. The caller closes the reader.
func (s *Service) OpenFile(ctx context.Context, principal access.Principal, key uuid.UUID, variant Variant) (File, *blob.Reader, error) {
	var file File
	if err := s.db.WithContext(ctx).Where("key = ?", key).Take(&file).Error; err != nil {
		return File{}, nil, fmt.Errorf("get file %s: %w", key, err)
	}
	if variant == VariantThumbnail && file.Kind != KindPhoto {
		return File{}, nil, apierror.NotFound()
	}
	if err := s.authorizeDownload(ctx, principal, file); err != nil {
		return File{}, nil, err
	}
	reader, err := s.bucket.NewReader(ctx, buildBlobKey(key, variant), nil)
	if err != nil {
		return File{}, nil, fmt.Errorf("open %s of file %s: %w", variant, key, err)
	}
	return file, reader, nil
}

func (s *Service) authorizeDownload(ctx context.Context, principal access.Principal, file File) error {
	if file.UploaderID == principal.UserID {
		return nil
	}
	var attachments []attachment
	if err := s.db.WithContext(ctx).Where("media_key = ?", file.Key).Find(&attachments).Error; err != nil {
		return fmt.Errorf("list attachments of file %s: %w", file.Key, err)
	}
	for _, attached := range attachments {
		canRead, found := s.readChecks[attached.RecordType]
		if !found {
			return fmt.Errorf("record type %q has no ReadCheck", attached.RecordType)
		}
		if isReadable, err := canRead(ctx, principal, attached.RecordID); err != nil || isReadable {
			return err
		}
	}
	return apierror.NotFound()
}
