package media

import (
	"net/http"

	"loggia/api/internal/platform/apierror"
)

var (
	errMissingFile      = apierror.InvalidField("file", "Choose a file.")
	errIncompleteUpload = apierror.BadRequest("The upload did not arrive complete. Try again.")
	errEmptyFile        = apierror.New(http.StatusBadRequest, "file_empty", "This file is empty")
	errDamagedFile      = apierror.New(http.StatusBadRequest, "file_damaged", "This file is incomplete or damaged")

	errPhotoType    = apierror.New(http.StatusUnsupportedMediaType, "unsupported_media_type", "A photo must be a JPEG image")
	errDocumentType = apierror.New(http.StatusUnsupportedMediaType, "unsupported_media_type", "A document must be a PDF, JPEG, PNG, DOCX or XLSX file")

	errPhotoSize       = apierror.New(http.StatusRequestEntityTooLarge, "payload_too_large", "A photo can be at most 10 MB")
	errPhotoDimensions = apierror.New(http.StatusRequestEntityTooLarge, "payload_too_large", "A photo can have at most 40 megapixels")
	errDocumentSize    = apierror.New(http.StatusRequestEntityTooLarge, "payload_too_large", "A document can be at most 20 MB")
)
