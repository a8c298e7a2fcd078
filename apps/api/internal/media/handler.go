package media

import (
	"errors"
	"fmt"
	"io/fs"
	"mime"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
)

const (
	// MaxRequestBytes is the body limit of POST /media: the largest file and its multipart framing.
	MaxRequestBytes = maxDocumentBytes + 1<<20
	// maxBufferedBytes is the size above which an upload waits in a temporary file instead of memory.
	maxBufferedBytes = 1 << 20
)

// Handler implements the media routes, which are outside the generated interface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// UploadMedia handles POST /media.
func (h *Handler) UploadMedia(c *gin.Context) {
	file, err := h.receiveFile(c.Request, Kind(c.Query("kind")))
	if err != nil {
		_ = c.Error(err)
		return
	}
	c.JSON(http.StatusCreated, toAPIFile(file))
}

// DownloadMedia handles GET /media/{mediaKey}.
func (h *Handler) DownloadMedia(c *gin.Context) {
	if err := h.sendFile(c); err != nil {
		_ = c.Error(err)
	}
}

func (h *Handler) receiveFile(request *http.Request, kind Kind) (File, error) {
	if kind != "" && kind != KindPhoto && kind != KindDocument {
		return File{}, apierror.InvalidField("kind", "Choose photo or document.")
	}
	if err := request.ParseMultipartForm(maxBufferedBytes); err != nil {
		return File{}, translateFormError(err, kind)
	}
	defer func() { _ = request.MultipartForm.RemoveAll() }()
	data, header, err := request.FormFile("file")
	if err != nil {
		return File{}, translateFormError(err, kind)
	}
	defer data.Close()

	ctx := request.Context()
	return h.service.CreateFile(ctx, access.GetPrincipal(ctx).UserID, Upload{Kind: kind, Name: decodeFileName(header.Filename), Data: data, Size: header.Size})
}

// decodeFileName reverses the percent-encoding that RFC 7578 allows and Expo's fetch applies.
func decodeFileName(name string) string {
	if decoded, err := url.PathUnescape(name); err == nil {
		return decoded
	}
	return name
}

func translateFormError(err error, kind Kind) error {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	_, isDiskError := errors.AsType[*fs.PathError](err)
	switch {
	case isTooLarge && kind == KindPhoto:
		return errPhotoSize
	case isTooLarge:
		return errDocumentSize
	case isDiskError:
		return fmt.Errorf("buffer upload: %w", err)
	case errors.Is(err, http.ErrNotMultipart), errors.Is(err, http.ErrMissingFile):
		return errMissingFile
	default:
		return errIncompleteUpload
	}
}

func (h *Handler) sendFile(c *gin.Context) error {
	key, err := uuid.Parse(c.Param("mediaKey"))
	if err != nil {
		return apierror.NotFound()
	}
	variant := Variant(c.DefaultQuery("size", string(VariantOriginal)))
	if variant != VariantOriginal && variant != VariantThumbnail {
		return apierror.InvalidField("size", "The only other size is thumbnail.")
	}
	ctx := c.Request.Context()
	file, reader, err := h.service.OpenFile(ctx, access.GetPrincipal(ctx), key, variant)
	if err != nil {
		return err
	}
	defer reader.Close()

	if file.Kind == KindDocument {
		c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}))
	}
	c.DataFromReader(http.StatusOK, reader.Size(), file.ContentType, reader, nil)
	return nil
}

func toAPIFile(file File) openapi.MediaFile {
	return openapi.MediaFile{Key: file.Key, Name: file.Name, ContentType: file.ContentType, Size: file.Size}
}
