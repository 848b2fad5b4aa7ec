package deflate_test

import (
	"bytes"
	"compress/gzip"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/deflate"
	"hereabouts/server/test/property"
)

func TestJoinedFragmentsAreOneGzipMemberOfTheirText(t *testing.T) {
	t.Parallel()
	property.Check(t, func(t *rapid.T) {
		var expectedText string
		var fragments []deflate.Fragment
		for _, word := range rapid.SliceOfN(rapid.String(), 0, 5).Draw(t, "words") {
			text := strings.Repeat(word, rapid.SampledFrom([]int{1, 10, 5000}).Draw(t, "repeatCount"))
			compressor := rapid.SampledFrom([]*deflate.Compressor{deflate.Fast, deflate.Default}).Draw(t, "compressor")
			expectedText, fragments = expectedText+text, append(fragments, compressor.CompressText(text))
		}

		joined := bytes.NewReader(deflate.JoinAsGzip(fragments))

		reader, err := gzip.NewReader(joined)
		require.NoError(t, err)
		reader.Multistream(false)
		text, err := io.ReadAll(reader) // It also verifies the checksum and the size.
		require.NoError(t, err)
		assert.Equal(t, expectedText, string(text))
		assert.Zero(t, joined.Len())
	})
}

func TestCompressReturnsErrorOfWrite(t *testing.T) {
	t.Parallel()
	errWrite := errors.New("write failed")

	_, err := deflate.Fast.Compress(func(io.Writer) error { return errWrite })

	assert.ErrorIs(t, err, errWrite)
}
