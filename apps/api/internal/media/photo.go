package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"

	"github.com/disintegration/imaging"
)

const (
	maxPhotoBytes  = 10 << 20
	maxPhotoPixels = 40_000_000
	photoSide      = 1600
	thumbnailSide  = 480
	jpegQuality    = 85
	// maxDecodedPixels bounds the pixels in memory at once, each of which takes about 8 bytes.
	// It admits eight photos that a phone has resized, or one at a camera's full resolution.
	maxDecodedPixels = 16_000_000
)

// preparePhoto re-encodes upload upright and within photoSide, which also drops its metadata.
func (s *Service) preparePhoto(ctx context.Context, upload Upload) (Content, error) {
	if upload.Size > maxPhotoBytes {
		return Content{}, errPhotoSize
	}
	decoded, err := s.decodePhoto(ctx, upload)
	if err != nil {
		return Content{}, err
	}

	var photo, thumbnail bytes.Buffer
	options := &jpeg.Options{Quality: jpegQuality}
	err = errors.Join(
		jpeg.Encode(&photo, decoded, options),
		jpeg.Encode(&thumbnail, fitImage(decoded, thumbnailSide), options),
	)
	if err != nil {
		return Content{}, fmt.Errorf("encode photo: %w", err)
	}
	return NewPhotoContent(photo.Bytes(), thumbnail.Bytes()), nil
}

// decodePhoto returns the JPEG in upload, upright and scaled down to photoSide.
func (s *Service) decodePhoto(ctx context.Context, upload Upload) (image.Image, error) {
	header, err := jpeg.DecodeConfig(upload.newReader())
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return nil, errDamagedFile
	}
	if pixelCount > maxPhotoPixels {
		return nil, errPhotoDimensions
	}

	weight := min(pixelCount, maxDecodedPixels)
	if err := s.decodeSemaphore.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer s.decodeSemaphore.Release(weight)
	decoded, err := imaging.Decode(upload.newReader(), imaging.AutoOrientation(true))
	if err != nil {
		return nil, errDamagedFile
	}
	return fitImage(decoded, photoSide), nil
}

// fitImage scales an opaque source down, never up, until its long side is at most maxSide.
func fitImage(source image.Image, maxSide int) image.Image {
	// Opaque NRGBA and RGBA pixels are identical, and the JPEG encoder has a fast path for RGBA only.
	return (*image.RGBA)(imaging.Fit(source, maxSide, maxSide, imaging.CatmullRom))
}
