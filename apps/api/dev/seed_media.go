package main

import (
	"bytes"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"gorm.io/gorm"

	"loggia/api/dev/scenes"
	"loggia/api/internal/media"
)

// attachSamplePhotos stores one photo per scene as uploads of uploaderID, attaches them to a record and returns their keys.
func (d *sampleData) attachSamplePhotos(ctx context.Context, tx *gorm.DB, uploaderID uuid.UUID, recordType media.RecordType, recordID uuid.UUID, photoScenes ...scenes.Scene) ([]uuid.UUID, error) {
	contents := make([]media.Content, len(photoScenes))
	for index, encodeScene := range photoScenes {
		photo, err := encodeScene()
		if err != nil {
			return nil, err
		}
		contents[index] = media.NewPhotoContent(photo, photo)
	}
	return d.attachSampleFiles(ctx, tx, uploaderID, recordType, recordID, contents)
}

// attachSampleDocuments does the same with one PDF per file name, such as "Lease agreement.pdf".
func (d *sampleData) attachSampleDocuments(ctx context.Context, tx *gorm.DB, uploaderID uuid.UUID, recordType media.RecordType, recordID uuid.UUID, fileNames ...string) ([]uuid.UUID, error) {
	contents := make([]media.Content, len(fileNames))
	for index, fileName := range fileNames {
		document, err := buildSamplePDF(strings.TrimSuffix(fileName, ".pdf"))
		if err != nil {
			return nil, err
		}
		contents[index] = media.Content{Kind: media.KindDocument, Name: fileName, ContentType: "application/pdf", Data: bytes.NewReader(document)}
	}
	return d.attachSampleFiles(ctx, tx, uploaderID, recordType, recordID, contents)
}

func (d *sampleData) attachSampleFiles(ctx context.Context, tx *gorm.DB, uploaderID uuid.UUID, recordType media.RecordType, recordID uuid.UUID, contents []media.Content) ([]uuid.UUID, error) {
	keys := make([]uuid.UUID, len(contents))
	for index, content := range contents {
		file, err := media.StoreFile(ctx, tx, d.deps.Bucket, uploaderID, content)
		if err != nil {
			return nil, err
		}
		keys[index] = file.Key
	}
	return keys, media.SetRecordFiles(tx, uploaderID, media.RecordFiles{RecordType: recordType, RecordID: recordID, Keys: keys, AllowDocuments: true})
}

// buildSamplePDF returns a PDF of one page that shows title.
func buildSamplePDF(title string) ([]byte, error) {
	encodedTitle, err := encoding.ReplaceUnsupported(charmap.Windows1252.NewEncoder()).String(title)
	if err != nil {
		return nil, fmt.Errorf("encode title %q: %w", title, err)
	}
	pageContent := fmt.Sprintf("BT /F1 22 Tf 72 700 Td <%x> Tj /F1 12 Tf 0 -32 Td (Sample document with invented content.) Tj ET", encodedTitle)
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(pageContent), pageContent),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
	}

	document := []byte("%PDF-1.4\n")
	crossReferences := fmt.Appendf(nil, "xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		crossReferences = fmt.Appendf(crossReferences, "%010d 00000 n \n", len(document))
		document = fmt.Appendf(document, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf(document, "%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n", crossReferences, len(objects)+1, len(document)), nil
}
