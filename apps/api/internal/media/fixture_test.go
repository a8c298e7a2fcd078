package media_test

import (
	"archive/zip"
	"bytes"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

const megabyte = 1 << 20

func createUploader(t *testing.T) testutil.Actor {
	return testutil.NewServer(t).CreateCenter().CreatePartner()
}

func uploadFile(uploader testutil.Actor, path, fileName string, content []byte) openapi.MediaFile {
	return testutil.Decode[openapi.MediaFile](uploader.UploadFile(path, fileName, content), http.StatusCreated)
}

func downloadImage(t *testing.T, uploader testutil.Actor, file openapi.MediaFile, query string) image.Image {
	response := uploader.Get("/media/" + file.Key.String() + query)
	response.RequireStatus(http.StatusOK)
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return decoded
}

// encodeJPEG returns a black image whose top left quadrant is white.
func encodeJPEG(t *testing.T, width, height int) []byte {
	picture := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(picture, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, picture, nil))
	return encoded.Bytes()
}

// addOrientation inserts an EXIF segment whose only tag is the orientation.
func addOrientation(photo []byte, orientation byte) []byte {
	segmentStart := "\xff\xe1\x00\x22Exif\x00\x00" + "MM\x00\x2a\x00\x00\x00\x08" + "\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00"
	return slices.Concat(photo[:2], []byte(segmentStart), []byte{orientation}, make([]byte, 6), photo[2:])
}

func encodePNG(t *testing.T) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 64, 64))))
	return encoded.Bytes()
}

func encodeZIP(t *testing.T, entryName string) []byte {
	var encoded bytes.Buffer
	writer := zip.NewWriter(&encoded)
	_, err := writer.Create(entryName)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return encoded.Bytes()
}

func padJPEG(t *testing.T, size int) []byte {
	photo := encodeJPEG(t, 16, 16)
	return append(photo, make([]byte, size-len(photo))...)
}

func padPDF(size int) []byte {
	header, trailer := []byte("%PDF-1.4\n"), []byte("\n%%EOF\n")
	return slices.Concat(header, make([]byte, size-len(header)-len(trailer)), trailer)
}
