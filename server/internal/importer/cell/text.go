// Package cell parses and formats the values of spreadsheet cells. Its error messages are
// written for editors: each names the value and the correction.
package cell

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"hereabouts/server/internal/model"
)

const (
	maxQuotedLength = 60
	formulaPrefixes = "=+-@\t\r\n＝＋－＠"
)

var (
	missingValueMarkers = []string{
		"na", "n/a", "null", "nan", `\n`, "-", "--", "–", "—", "#n/a", "#ref!", "#value!", "#div/0!", "#name?",
	}
	textReplacer = strings.NewReplacer(
		"\r\n", "\n", "\r", "\n", "\u00a0", " ", "\u2009", " ", "\u202f", " ", "\u200b", "", "\ufeff", "")
)

// Clean normalises line endings, spaces and Unicode composition, and trims text.
func Clean(text string) string {
	if !strings.ContainsFunc(text, func(r rune) bool { return r > unicode.MaxASCII || r == '\r' }) {
		return strings.TrimSpace(text) // Most cells need nothing else, and the replacer allocates.
	}
	return norm.NFC.String(strings.TrimSpace(textReplacer.Replace(text)))
}

// Read returns the cleaned value of a cell, or "" for a missing-value marker such as NA or #REF!.
// It is the inverse of Escape.
func Read(rawText string) string {
	text := Clean(rawText)
	if isMissingValue(text) {
		return ""
	}
	if strings.HasPrefix(text, "'") && needsEscape(text) {
		return Clean(text[1:])
	}
	return text
}

// Escape prefixes an apostrophe to text that a spreadsheet would evaluate as a formula or that
// Read would take for a missing value.
func Escape(text string) string {
	if text = Clean(text); needsEscape(text) {
		return "'" + text
	}
	return text
}

func needsEscape(text string) bool {
	text = strings.TrimLeft(text, "'")
	firstRune, _ := utf8.DecodeRuneInString(text)
	return isMissingValue(text) || strings.ContainsRune(formulaPrefixes, firstRune)
}

func isMissingValue(text string) bool {
	return slices.ContainsFunc(missingValueMarkers, func(marker string) bool { return strings.EqualFold(marker, text) })
}

// ParseList splits a list at semicolons, vertical bars and line breaks. An item may contain a comma.
func ParseList(text string) []string {
	items := []string{}
	for item := range strings.FieldsFuncSeq(text, func(r rune) bool { return strings.ContainsRune(";|\n", r) }) {
		if item = strings.TrimSpace(item); item != "" {
			items = append(items, item)
		}
	}
	return items
}

// FormatList is the inverse of ParseList.
func FormatList(items []string) string { return strings.Join(items, "; ") }

// ParseLink refuses a link that is not https.
func ParseLink(text string) (string, error) {
	if !model.IsHTTPSURL(text) {
		return "", newValueError(text, "is not a full link that starts with https://.")
	}
	return text, nil
}

// Abbreviate returns the start of text as one line without control characters, for a report.
func Abbreviate(text string, maxLength int) string {
	words := strings.FieldsFunc(text, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	runes := []rune(strings.Join(words, " "))
	if len(runes) > maxLength {
		return string(runes[:maxLength-1]) + "…"
	}
	return string(runes)
}

// Quote abbreviates text and encloses it in quotation marks, for a message.
func Quote(text string) string { return "“" + Abbreviate(text, maxQuotedLength) + "”" }

// ToKeyword returns the lower-case letters and digits of text.
func ToKeyword(text string) string {
	return strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return unicode.ToLower(r)
		}
		return -1
	}, text)
}

// newValueError returns an error whose message is the quoted text followed by the explanation.
func newValueError(text, format string, args ...any) error {
	return model.NewError(model.CodeInvalidRequest, "%s "+format, append([]any{Quote(text)}, args...)...)
}
