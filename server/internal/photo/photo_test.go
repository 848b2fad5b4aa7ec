package photo_test

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/photo"
)

var (
	red  = color.NRGBA{R: 255, A: 255}
	blue = color.NRGBA{B: 255, A: 255}
)

func renderCover(t *testing.T, data []byte) image.Image {
	t.Helper()
	sizes, err := photo.Render(t.Context(), data)
	require.NoError(t, err)
	return decodeJPEG(t, sizes.Cover)
}

func assertColor(t *testing.T, expected color.NRGBA, actualColor color.Color) {
	t.Helper()
	red, green, blue, _ := actualColor.RGBA()
	assert.InDeltaSlice(t, []uint8{expected.R, expected.G, expected.B}, []uint32{red >> 8, green >> 8, blue >> 8}, 6)
}

func assertRefused(t *testing.T, data []byte, expectedCode model.ErrorCode, expectedDetail string) {
	t.Helper()
	_, err := photo.Render(t.Context(), data)
	require.ErrorContains(t, err, expectedDetail)
	assert.True(t, model.HasErrorCode(err, expectedCode))
}

func TestRenderScalesToCoverAndThumbnail(t *testing.T) {
	sizes, err := photo.Render(t.Context(), encodeJPEG(t, newFilledImage(1600, 800, red)))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(1280, 640), decodeJPEG(t, sizes.Cover).Bounds().Size())
	assert.Equal(t, image.Pt(400, 200), decodeJPEG(t, sizes.Thumbnail).Bounds().Size())
}

func TestRenderNeverEnlarges(t *testing.T) {
	assert.Equal(t, image.Pt(60, 40), renderCover(t, encodePNG(t, newFilledImage(60, 40, red))).Bounds().Size())
}

func TestRenderKeepsOnePixelOfAVeryNarrowImage(t *testing.T) {
	assert.Equal(t, image.Pt(1280, 1), renderCover(t, encodePNG(t, newFilledImage(9000, 1, red))).Bounds().Size())
}

func TestRenderAcceptsWebP(t *testing.T) {
	onePixel, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	assert.Equal(t, image.Pt(1, 1), renderCover(t, onePixel).Bounds().Size())
}

func TestRenderAppliesEachOrientation(t *testing.T) {
	stored := newFilledImage(96, 64, blue)
	draw.Draw(stored, image.Rect(0, 0, 32, 32), image.NewUniform(red), image.Point{}, draw.Src)
	redCornersByOrientation := map[byte]image.Point{
		1: {8, 8}, 2: {88, 8}, 3: {88, 56}, 4: {8, 56}, 5: {8, 8}, 6: {56, 8}, 7: {56, 88}, 8: {8, 88},
	}

	for orientation, corner := range redCornersByOrientation {
		cover := renderCover(t, insertJPEGSegment(encodeJPEG(t, stored), markerExif, newExifPayload(orientation)))

		assertColor(t, red, cover.At(corner.X, corner.Y))
		assert.Equal(t, orientation >= 5, cover.Bounds().Dx() == 64, "orientation %d", orientation)
	}
}

func TestRenderAppliesOrientationBesideADamagedGPSDirectory(t *testing.T) {
	gpsPointerPastEnd := []byte{0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0xFF, 0xFF}
	data := insertJPEGSegment(encodeJPEG(t, newFilledImage(60, 40, red)), markerExif, newExifPayload(6, gpsPointerPastEnd))

	assert.Equal(t, image.Pt(40, 60), renderCover(t, data).Bounds().Size())
}

func TestRenderIgnoresUnreadableExif(t *testing.T) {
	data := insertJPEGSegment(encodeJPEG(t, newFilledImage(60, 40, red)), markerExif, []byte("Exif\x00\x00damaged"))

	assert.Equal(t, image.Pt(60, 40), renderCover(t, data).Bounds().Size())
}

func TestRenderStripsMetadata(t *testing.T) {
	data := insertJPEGSegment(encodeJPEG(t, newFilledImage(60, 40, red)), markerExif, newExifPayload(1))

	sizes, err := photo.Render(t.Context(), insertJPEGSegment(data, markerICC, newDisplayP3Payload()))

	require.NoError(t, err)
	output := string(slices.Concat(sizes.Cover, sizes.Thumbnail))
	assert.NotContains(t, output, "Exif")
	assert.NotContains(t, output, "ICC_PROFILE")
}

func TestRenderConvertsDisplayP3ToSRGB(t *testing.T) {
	data := encodeJPEG(t, newFilledImage(32, 32, color.NRGBA{R: 200, G: 100, B: 60, A: 255}))

	cover := renderCover(t, insertJPEGSegment(data, markerICC, newDisplayP3Payload()))

	assertColor(t, color.NRGBA{R: 216, G: 93, B: 42}, cover.At(16, 16))
}

func TestRenderPutsTransparencyOnWhite(t *testing.T) {
	cover := renderCover(t, encodePNG(t, newFilledImage(32, 32, color.Transparent)))

	assertColor(t, color.NRGBA{R: 255, G: 255, B: 255}, cover.At(16, 16))
}

func TestRenderRefusesOver50MegapixelsFromTheHeaderAlone(t *testing.T) {
	assertRefused(t, encodePNGHeader(10_000, 5_001), model.CodeTooLarge, "10000 by 5001 pixels, and the limit is 50 megapixels")
}

func TestRenderRefusesAnEdgeOver65535PixelsFromTheHeaderAlone(t *testing.T) {
	assertRefused(t, encodePNGHeader(1, 65_536), model.CodeTooLarge, "the limit is 65535 pixels on each side")
}

func TestRenderRefusesOtherFormats(t *testing.T) {
	var gifData bytes.Buffer
	require.NoError(t, gif.Encode(&gifData, newFilledImage(8, 8, red), nil))

	for _, data := range [][]byte{gifData.Bytes(), []byte("%PDF-1.7"), nil} {
		assertRefused(t, data, model.CodeUnreadableFile, "not a JPEG, PNG or WebP")
	}
}

func TestRenderRefusesAnAnimation(t *testing.T) {
	data := encodePNG(t, newFilledImage(8, 8, red))
	animationControl := encodePNGChunk("acTL", encodeUint32s(2, 0))

	assertRefused(t, slices.Insert(data, pngHeaderEnd, animationControl...), model.CodeUnreadableFile, "animation")
}

func TestRenderRefusesATruncatedPhotoWithoutRunningImageMagick(t *testing.T) {
	directory := t.TempDir()
	markerPath := filepath.Join(directory, "executed")
	script := []byte("#!/bin/sh\n: > " + markerPath)
	require.NoError(t, os.WriteFile(filepath.Join(directory, "magick"), script, 0o700))
	t.Setenv("PATH", directory)
	data := encodePNG(t, newFilledImage(200, 200, red))

	assertRefused(t, data[:len(data)/2], model.CodeUnreadableFile, "damaged")
	assert.NoFileExists(t, markerPath)
}
