package media_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/testutil"
)

func buildDocumentsByContentType(t *testing.T) map[string][]byte {
	const officePrefix = "application/vnd.openxmlformats-officedocument."
	return map[string][]byte{
		"application/pdf": []byte(testutil.SamplePDF),
		"image/jpeg":      encodeJPEG(t, 2000, 100),
		"image/png":       encodePNG(t),
		officePrefix + "wordprocessingml.document": encodeZIP(t, "word/document.xml"),
		officePrefix + "spreadsheetml.sheet":       encodeZIP(t, "xl/workbook.xml"),
	}
}

func TestUploadMedia_StoresEachDocumentTypeUnchanged(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	for expectedType, content := range buildDocumentsByContentType(t) {
		file := uploadFile(uploader, "/media?kind=document", "lease", content)

		assert.Equal(t, expectedType, file.ContentType)
		assert.Equal(t, content, uploader.DownloadFile(file.Key).Body)
	}
}

func TestUploadMedia_RefusesTruncatedDocument(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	for _, content := range buildDocumentsByContentType(t) {
		uploader.UploadFile("/media?kind=document", "lease", content[:len(content)/2]).RequireProblem(http.StatusBadRequest, "file_damaged")
	}
}

func TestUploadMedia_RefusesUnsupportedDocument(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	for _, content := range [][]byte{[]byte("<html><body>Lease</body></html>"), encodeZIP(t, "notes.txt")} {
		problem := uploader.UploadFile("/media", "lease.pdf", content).RequireProblem(http.StatusUnsupportedMediaType, "unsupported_media_type")
		assert.Contains(t, problem.Title, "PDF, JPEG, PNG, DOCX or XLSX")
	}
}

func TestUploadMedia_LimitsDocumentToTwentyMegabytes(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	uploader.UploadFile("/media", "lease.pdf", padPDF(20*megabyte)).RequireStatus(http.StatusCreated)
	for _, size := range []int{20*megabyte + 1, 21 * megabyte} {
		problem := uploader.UploadFile("/media", "lease.pdf", padPDF(size)).RequireProblem(http.StatusRequestEntityTooLarge, "payload_too_large")
		assert.Contains(t, problem.Title, "20 MB")
	}
}

func TestUploadMedia_RefusesEmptyFile(t *testing.T) {
	t.Parallel()
	createUploader(t).UploadFile("/media", "lease.pdf", nil).RequireProblem(http.StatusBadRequest, "file_empty")
}

func TestUploadMedia_RequiresFilePart(t *testing.T) {
	t.Parallel()
	createUploader(t).Post("/media", testutil.JSON{}).RequireFieldError("file")
}

func TestUploadMedia_RefusesUnknownKind(t *testing.T) {
	t.Parallel()
	createUploader(t).UploadFile("/media?kind=video", "lease.pdf", []byte(testutil.SamplePDF)).RequireFieldError("kind")
}

func TestUploadMedia_SanitizesFileName(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)
	expectedNames := map[string]string{
		"Póliza 2027.PDF":                 "Póliza 2027.PDF",
		"../../lease.pdf":                 "lease.pdf",
		`C:\Scans\lease.pdf`:              "lease.pdf",
		"lease.html":                      "lease.html.pdf",
		"\"lease\u202e?\".pdf":            "lease.pdf",
		"..":                              "document.pdf",
		strings.Repeat("a", 300) + ".pdf": strings.Repeat("a", 100) + ".pdf",
	}

	for fileName, expectedName := range expectedNames {
		assert.Equal(t, expectedName, uploadFile(uploader, "/media", fileName, []byte(testutil.SamplePDF)).Name)
	}
}

func TestDownloadMedia_SendsDocumentAsAttachment(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	header := uploader.DownloadFile(uploader.UploadDocument("Lease 2027.pdf")).Header

	assert.Equal(t, `attachment; filename="Lease 2027.pdf"`, header.Get("Content-Disposition"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
}

func TestDownloadMedia_HasNoThumbnailOfDocument(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	uploader.Get("/media/" + uploader.UploadDocument("lease.pdf").String() + "?size=thumbnail").RequireStatus(http.StatusNotFound)
}

func TestUploadMedia_DecodesPercentEncodedFileName(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	for sentName, expectedName := range map[string]string{"P%C3%B3liza%202.pdf": "Póliza 2.pdf", "Rent +5%.pdf": "Rent +5%.pdf"} {
		assert.Equal(t, expectedName, uploadFile(uploader, "/media?kind=document", sentName, []byte(testutil.SamplePDF)).Name)
	}
}
