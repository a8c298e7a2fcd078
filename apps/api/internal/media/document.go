package media

import (
	"archive/zip"
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"path"
	"slices"
	"strings"
	"unicode"
)

const (
	maxDocumentBytes  = 20 << 20
	maxBaseNameLength = 100
	// trailerBytes is the distance from the end of a file within which its end marker must lie.
	trailerBytes = 4096

	contentTypeJPEG = "image/jpeg"
	contentTypePNG  = "image/png"
	contentTypePDF  = "application/pdf"
	contentTypeZIP  = "application/zip"
	contentTypeDOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
	contentTypeXLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
)

// extensionsByContentType lists the default extension first.
var extensionsByContentType = map[string][]string{
	contentTypeJPEG: {".jpg", ".jpeg"},
	contentTypePNG:  {".png"},
	contentTypePDF:  {".pdf"},
	contentTypeDOCX: {".docx"},
	contentTypeXLSX: {".xlsx"},
}

// prepareDocument accepts a complete file of a supported type, given the type that its first bytes show.
func (s *Service) prepareDocument(ctx context.Context, upload Upload, contentType string) (Content, error) {
	if upload.Size > maxDocumentBytes {
		return Content{}, errDocumentSize
	}
	var err error
	switch contentType {
	case contentTypePDF:
		err = checkEndMarker(upload, "%%EOF")
	case contentTypePNG:
		err = checkEndMarker(upload, "IEND")
	case contentTypeJPEG:
		err = s.checkJPEGDocument(ctx, upload)
	case contentTypeZIP:
		contentType, err = detectOfficeType(upload)
	default:
		err = errDocumentType
	}
	if err != nil {
		return Content{}, err
	}
	return Content{Kind: KindDocument, Name: sanitizeFileName(upload.Name, contentType), ContentType: contentType, Data: upload.newReader()}, nil
}

// checkJPEGDocument decodes where the size allows it, because cameras append data after the end marker.
func (s *Service) checkJPEGDocument(ctx context.Context, upload Upload) error {
	_, err := s.decodePhoto(ctx, upload)
	if errors.Is(err, errPhotoDimensions) {
		return checkEndMarker(upload, "\xff\xd9")
	}
	return err
}

func checkEndMarker(upload Upload, marker string) error {
	trailer, err := io.ReadAll(io.NewSectionReader(upload.Data, max(upload.Size-trailerBytes, 0), trailerBytes))
	if err != nil {
		return fmt.Errorf("read end of upload: %w", err)
	}
	if !bytes.Contains(trailer, []byte(marker)) {
		return errDamagedFile
	}
	return nil
}

// detectOfficeType reads the directory at the end of a ZIP archive, without extracting any entry.
func detectOfficeType(upload Upload) (string, error) {
	archive, err := zip.NewReader(upload.Data, upload.Size)
	if err != nil {
		return "", errDamagedFile
	}
	for _, entry := range archive.File {
		if strings.HasPrefix(entry.Name, "word/document") {
			return contentTypeDOCX, nil
		}
		if entry.Name == "xl/workbook.xml" {
			return contentTypeXLSX, nil
		}
	}
	return "", errDocumentType
}

// sanitizeFileName returns name without directories or reserved characters, ending in an extension of contentType.
func sanitizeFileName(name, contentType string) string {
	name = strings.Map(func(character rune) rune {
		if !unicode.IsGraphic(character) || strings.ContainsRune(`<>:"|?*`, character) {
			return -1
		}
		return character
	}, name[strings.LastIndexAny(name, `/\`)+1:])

	extensions := extensionsByContentType[contentType]
	extension := path.Ext(name)
	if !slices.Contains(extensions, strings.ToLower(extension)) {
		extension = extensions[0]
	}
	baseName := []rune(cmp.Or(strings.Trim(strings.TrimSuffix(name, extension), ". "), "document"))
	return string(baseName[:min(len(baseName), maxBaseNameLength)]) + extension
}
