package testutil

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
)

// SamplePDF is the content that UploadDocument sends.
const SamplePDF = "%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n"

// UploadFile posts content to path as the multipart part called file.
func (c Client) UploadFile(path, fileName string, content []byte) Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(c.server.t, err)
	_, err = part.Write(content)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, writer.Close())
	return c.SendBytes(http.MethodPost, path, writer.FormDataContentType(), body.Bytes())
}

// UploadPhoto uploads a small JPEG and returns its key.
func (c Client) UploadPhoto() uuid.UUID {
	var photo bytes.Buffer
	require.NoError(c.server.t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 16, 12)), nil))
	return Decode[openapi.MediaFile](c.UploadFile("/media", "photo.jpg", photo.Bytes()), http.StatusCreated).Key
}

// UploadPhotos uploads photoCount small JPEGs and returns their keys.
func (c Client) UploadPhotos(photoCount int) []uuid.UUID {
	keys := make([]uuid.UUID, photoCount)
	for index := range keys {
		keys[index] = c.UploadPhoto()
	}
	return keys
}

// UploadDocument uploads SamplePDF as fileName and returns its key.
func (c Client) UploadDocument(fileName string) uuid.UUID {
	return Decode[openapi.MediaFile](c.UploadFile("/media", fileName, []byte(SamplePDF)), http.StatusCreated).Key
}

// DownloadFile requests the file of key.
func (c Client) DownloadFile(key uuid.UUID) Response {
	return c.Get("/media/" + key.String())
}
