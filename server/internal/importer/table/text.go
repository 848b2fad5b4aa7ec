package table

import (
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"hereabouts/server/internal/model"
)

// Encoding names the character set of a file that is not Unicode. The empty value names none.
type Encoding string

// The encodings in which Excel saves CSV.
const (
	EncodingWindows   Encoding = "windows-1252"
	EncodingMacintosh Encoding = "macintosh"
)

var (
	charmaps           = map[Encoding]*charmap.Charmap{EncodingWindows: charmap.Windows1252, EncodingMacintosh: charmap.Macintosh}
	lineEndingReplacer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")
)

// DecodeText converts data to UTF-8 with LF line endings. It applies legacyEncoding only to data
// that is not valid UTF-8 and has no byte order mark. Without one, such data is an
// encoding_required error.
func DecodeText(data []byte, legacyEncoding Encoding) (string, error) {
	decoder := encoding.UTF8Validator
	if characterMap := charmaps[legacyEncoding]; characterMap != nil && !utf8.Valid(data) {
		decoder = characterMap.NewDecoder()
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(decoder), data)
	text := lineEndingReplacer.Replace(string(decoded))

	line := 0
	for lineText := range strings.SplitSeq(text, "\n") {
		line++
		if !model.IsStorableText(lineText) {
			return "", NewUnreadableError(
				"Line %d has characters that are not text. Save the file as “CSV UTF-8” or as an Excel workbook (.xlsx).", line)
		}
	}
	if err != nil {
		return "", model.NewError(model.CodeEncodingRequired,
			"Line %d has a letter or symbol, such as é or £, that is not saved as UTF-8. Say where the file was saved, "+
				"or save it again as “CSV UTF-8”.", line)
	}
	return text, nil
}
