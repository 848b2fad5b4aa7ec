// Package photo turns an uploaded image into the JPEG sizes that the app shows.
package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"runtime/debug"
	"slices"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"

	"hereabouts/server/internal/model"
)

const (
	maxMegapixels      = 50
	maxEdgePixels      = 65_535 // JPEG's own limit. Resizing takes about 100 bytes for each pixel of the longer edge.
	coverMaxPixels     = 1280   // The longer edge.
	thumbnailMaxPixels = 400
	jpegQuality        = 82
)

var acceptedFormats = []string{"jpeg", "png", "webp"}

// decodeSemaphore admits one image at a time, because one of 50 megapixels takes 100 MB or more.
var decodeSemaphore = make(chan struct{}, 1)

// Render returns the image upright, in sRGB, on white and without metadata. It never enlarges.
// The format and the dimensions are checked before any pixel is decoded.
func Render(ctx context.Context, data []byte) (model.PhotoSizes, error) {
	if err := checkHeader(data); err != nil {
		return model.PhotoSizes{}, err
	}
	select {
	case decodeSemaphore <- struct{}{}:
		defer func() { <-decodeSemaphore }()
	case <-ctx.Done():
		return model.PhotoSizes{}, ctx.Err()
	}

	debug.FreeOSMemory() // The pixels need large blocks, so they cannot reuse the gaps that requests leave.
	cover, err := decodeCover(data)
	if err != nil {
		return model.PhotoSizes{}, err
	}
	var sizes model.PhotoSizes
	if sizes.Cover, err = encodeJPEG(cover); err != nil {
		return model.PhotoSizes{}, err
	}
	sizes.Thumbnail, err = encodeJPEG(imaging.Fit(cover, thumbnailMaxPixels, thumbnailMaxPixels, imaging.Lanczos))
	return sizes, err
}

func checkHeader(data []byte) error {
	config, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || !slices.Contains(acceptedFormats, format) || config.Width == 0 || config.Height == 0 {
		return model.NewError(model.CodeUnreadableFile, "The file is not a JPEG, PNG or WebP photo.")
	}
	if int64(config.Width)*int64(config.Height) > maxMegapixels*1_000_000 {
		return model.NewError(model.CodeTooLarge,
			"The photo is %d by %d pixels, and the limit is %d megapixels.", config.Width, config.Height, maxMegapixels)
	}
	if max(config.Width, config.Height) > maxEdgePixels {
		return model.NewError(model.CodeTooLarge,
			"The photo is %d by %d pixels, and the limit is %d pixels on each side.", config.Width, config.Height, maxEdgePixels)
	}
	return nil
}

// decodeCover resizes first, because every later step costs time in proportion to the pixel count.
func decodeCover(data []byte) (image.Image, error) {
	errDamaged := model.NewError(model.CodeUnreadableFile, "The photo is damaged or incomplete.")

	metadata, _, err := autometa.Load(bytes.NewReader(data))
	if err != nil || metadata == nil {
		return nil, errDamaged
	}
	if metadata.HasFrames { // The megapixel limit does not bound the memory of many frames.
		return nil, model.NewError(model.CodeUnreadableFile, "The file is an animation, not a photo.")
	}
	original, err := imaging.Decode(bytes.NewReader(data),
		imaging.Backends(imaging.GO_IMAGE), // The default falls back to running ImageMagick.
		imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE),
		imaging.AutoOrientation(false), // It fails on damaged EXIF data.
	)
	if err != nil {
		return nil, errDamaged
	}
	cover := imaging.Fit(original, coverMaxPixels, coverMaxPixels, imaging.Lanczos)
	cover = applyOrientation(convertToSRGB(cover, metadata), metadata)
	return imaging.PasteOntoBackground(cover, color.White), nil
}

func encodeJPEG(picture image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	if err := imaging.Encode(&buffer, picture, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
