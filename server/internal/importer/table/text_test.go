package table_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

func encodeText(t *testing.T, target encoding.Encoding, text string) []byte {
	t.Helper()
	encoded, err := target.NewEncoder().Bytes([]byte(text))
	require.NoError(t, err)
	return encoded
}

func TestDecodeTextReadsUnicodeWithoutBeingTold(t *testing.T) {
	const text = "Fauré at Café Oto,£12\n"
	for _, source := range []encoding.Encoding{
		unicode.UTF8, unicode.UTF8BOM,
		unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
	} {
		decoded, err := table.DecodeText(encodeText(t, source, text), "")
		require.NoError(t, err)
		assert.Equal(t, text, decoded)
	}
}

func TestDecodeTextAsksForTheEncodingAndNamesTheLine(t *testing.T) {
	_, err := table.DecodeText(encodeText(t, charmap.Windows1252, "title\r\nJazz\r\nFauré\r\nFolk\r\n"), "")
	assert.True(t, model.HasErrorCode(err, model.CodeEncodingRequired))
	assert.ErrorContains(t, err, "Line 3 ")
}

func TestDecodeTextAppliesTheNamedEncoding(t *testing.T) {
	for name, source := range map[table.Encoding]encoding.Encoding{
		table.EncodingWindows: charmap.Windows1252, table.EncodingMacintosh: charmap.Macintosh,
	} {
		decoded, err := table.DecodeText(encodeText(t, source, "Fauré’s £12"), name)
		require.NoError(t, err)
		assert.Equal(t, "Fauré’s £12", decoded)
	}
}

func TestDecodeTextDoesNotGarbleUTF8WhenAnEncodingIsNamed(t *testing.T) {
	decoded, err := table.DecodeText([]byte("Fauré"), table.EncodingWindows)
	require.NoError(t, err)
	assert.Equal(t, "Fauré", decoded)
}

func TestDecodeTextRefusesBytesThatAreNotText(t *testing.T) {
	for name, content := range map[string][]byte{
		"invalid bytes after a UTF-8 BOM": []byte("\ufefftitle\nFaur\xe9"),
		"UTF-16 without a BOM":            encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM), "title"),
	} {
		_, err := table.DecodeText(content, "")
		assert.True(t, model.HasErrorCode(err, model.CodeUnreadableFile), name)
	}
}
