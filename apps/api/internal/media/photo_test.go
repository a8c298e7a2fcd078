package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUploadMedia_StoresRotatedPhotoUpright(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	file := uploadFile(uploader, "/media", "photo.jpg", addOrientation(encodeJPEG(t, 4000, 3000), 6))

	stored := downloadImage(t, uploader, file, "")
	assert.Equal(t, image.Pt(1200, 1600), stored.Bounds().Size())
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(stored.At(900, 400)), "top right pixel")
}

func TestUploadMedia_RemovesEXIF(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	file := uploadFile(uploader, "/media", "photo.jpg", addOrientation(encodeJPEG(t, 40, 30), 1))

	response := uploader.DownloadFile(file.Key)
	response.RequireStatus(http.StatusOK)
	assert.NotContains(t, string(response.Body), "Exif")
}

func TestUploadMedia_NeverUpscales(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	file := uploadFile(uploader, "/media", "photo.jpg", encodeJPEG(t, 320, 200))

	assert.Equal(t, image.Pt(320, 200), downloadImage(t, uploader, file, "").Bounds().Size())
}

func TestUploadMedia_KeepsOnePixelOfExtremeAspectRatio(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	file := uploadFile(uploader, "/media", "photo.jpg", encodeJPEG(t, 8000, 2))

	assert.Equal(t, image.Pt(1600, 1), downloadImage(t, uploader, file, "").Bounds().Size())
}

func TestDownloadMedia_ReturnsThumbnail(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	file := uploadFile(uploader, "/media", "photo.jpg", encodeJPEG(t, 800, 600))

	assert.Equal(t, image.Pt(480, 360), downloadImage(t, uploader, file, "?size=thumbnail").Bounds().Size())
}

func TestUploadMedia_LimitsPhotoToTenMegabytes(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	uploader.UploadFile("/media?kind=photo", "photo.jpg", padJPEG(t, 10*megabyte)).RequireStatus(http.StatusCreated)
	response := uploader.UploadFile("/media?kind=photo", "photo.jpg", padJPEG(t, 10*megabyte+1))

	assert.Contains(t, response.RequireProblem(http.StatusRequestEntityTooLarge, "payload_too_large").Title, "10 MB")
}

func TestUploadMedia_RefusesMoreThanFortyMegapixelsFromHeader(t *testing.T) {
	t.Parallel()
	photo := encodeJPEG(t, 16, 16)
	dimensionsOffset := bytes.Index(photo, []byte("\xff\xc0")) + 5
	binary.BigEndian.PutUint16(photo[dimensionsOffset:], 5001)
	binary.BigEndian.PutUint16(photo[dimensionsOffset+2:], 8000)

	response := createUploader(t).UploadFile("/media", "photo.jpg", photo)

	assert.Contains(t, response.RequireProblem(http.StatusRequestEntityTooLarge, "payload_too_large").Title, "40 megapixels")
}

func TestUploadMedia_RefusesPhotoThatIsJPEGByNameOnly(t *testing.T) {
	t.Parallel()

	response := createUploader(t).UploadFile("/media?kind=photo", "photo.jpg", encodePNG(t))

	assert.Contains(t, response.RequireProblem(http.StatusUnsupportedMediaType, "unsupported_media_type").Title, "JPEG")
}

func TestUploadMedia_RefusesTruncatedPhoto(t *testing.T) {
	t.Parallel()
	photo := encodeJPEG(t, 800, 600)

	createUploader(t).UploadFile("/media", "photo.jpg", photo[:len(photo)/2]).RequireProblem(http.StatusBadRequest, "file_damaged")
}
