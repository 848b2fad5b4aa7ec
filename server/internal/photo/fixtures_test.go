package photo_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	markerExif = 0xE1
	markerICC  = 0xE2

	pngHeaderEnd = 33 // The signature and the IHDR chunk.
)

func newFilledImage(width, height int, fill color.Color) *image.NRGBA {
	picture := image.NewNRGBA(image.Rect(0, 0, width, height))
	draw.Draw(picture, picture.Bounds(), image.NewUniform(fill), image.Point{}, draw.Src)
	return picture
}

func encodeJPEG(t testing.TB, picture image.Image) []byte {
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, picture, &jpeg.Options{Quality: 100}))
	return buffer.Bytes()
}

func encodePNG(t testing.TB, picture image.Image) []byte {
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, picture))
	return buffer.Bytes()
}

func decodeJPEG(t testing.TB, data []byte) image.Image {
	picture, err := jpeg.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return picture
}

func insertJPEGSegment(data []byte, marker byte, payload []byte) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2))
	return slices.Concat(data[:2], header, payload, data[2:])
}

func encodePNGChunk(chunkType string, payload []byte) []byte {
	body := append([]byte(chunkType), payload...)
	return slices.Concat(encodeUint32s(uint32(len(payload))), body, encodeUint32s(crc32.ChecksumIEEE(body)))
}

// encodePNGHeader returns the start of an 8-bit RGB file, without any pixels.
func encodePNGHeader(width, height uint32) []byte {
	return append([]byte("\x89PNG\r\n\x1a\n"), encodePNGChunk("IHDR", append(encodeUint32s(width, height), 8, 2, 0, 0, 0))...)
}

func encodeUint32s(values ...uint32) (data []byte) {
	for _, value := range values {
		data = binary.BigEndian.AppendUint32(data, value)
	}
	return data
}

// newExifPayload returns big-endian EXIF data with the orientation, then the 12-byte extraEntries.
func newExifPayload(orientation byte, extraEntries ...[]byte) []byte {
	return slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"),
		[]byte{0, byte(1 + len(extraEntries))},
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0},
		slices.Concat(extraEntries...),
		encodeUint32s(0),
	)
}

// newDisplayP3Payload returns a minimal ICC profile with the Display P3 primaries and gamma 2.2.
func newDisplayP3Payload() []byte {
	encodeXYZ := func(values ...float64) (data []byte) {
		for _, value := range values {
			data = append(data, encodeUint32s(uint32(int32(math.Round(value*65536))))...)
		}
		return data
	}
	newXYZTag := func(values ...float64) []byte { return append([]byte("XYZ \x00\x00\x00\x00"), encodeXYZ(values...)...) }
	gammaTag := slices.Concat([]byte("curv"), encodeUint32s(0, 1), []byte{2, 51, 0, 0})
	tagNames := []string{"wtpt", "rXYZ", "gXYZ", "bXYZ", "rTRC", "gTRC", "bTRC"}
	tags := [][]byte{
		newXYZTag(0.9642, 1, 0.8249),
		newXYZTag(0.5151, 0.2412, -0.0011), newXYZTag(0.2920, 0.6922, 0.0419), newXYZTag(0.1571, 0.0666, 0.7841),
		gammaTag, gammaTag, gammaTag,
	}

	profile := make([]byte, 128)
	copy(profile[8:], "\x02\x10\x00\x00mntrRGB XYZ ")
	copy(profile[36:], "acsp")
	copy(profile[68:], encodeXYZ(0.9642, 1, 0.8249))
	profile = append(profile, encodeUint32s(uint32(len(tags)))...)
	offset := len(profile) + 12*len(tags)
	for index, tag := range tags {
		profile = slices.Concat(profile, []byte(tagNames[index]), encodeUint32s(uint32(offset), uint32(len(tag))))
		offset += len(tag)
	}
	profile = append(profile, slices.Concat(tags...)...)
	binary.BigEndian.PutUint32(profile, uint32(len(profile)))
	return append([]byte("ICC_PROFILE\x00\x01\x01"), profile...)
}
