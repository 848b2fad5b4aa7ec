package cell

import (
	"regexp"
	"strconv"
	"strings"

	"hereabouts/server/internal/model"
)

var (
	numberPattern        = regexp.MustCompile(`^[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d+)?$`)
	numberReplacer       = strings.NewReplacer(",", ".", "−", "-", "–", "-")
	coordinatePattern    = regexp.MustCompile(`^(.*?)\s*°?\s*([NEWnew])?$`)
	roundedIDPattern     = regexp.MustCompile(`^\d([.,]\d+)?E\+\d+$`)
	amountPattern        = regexp.MustCompile(`^\d+([.,](\d{1,2}|\d{4,}))?$`)
	groupedAmountPattern = regexp.MustCompile(`^[1-9]\d{0,2}(,\d{3})+(\.\d\d)?$`)
	freePricePattern     = regexp.MustCompile(`(?i)^(£0(\.00)?|(entry |admission )?free( entry| admission| of charge)?[.!]?)$`)
	paidPricePattern     = regexp.MustCompile(`(?i)^(from |tickets |adults? )*£\s?[1-9]`)
)

// parseNumber parses a decimal number with a decimal point or a decimal comma.
func parseNumber(text string) (float64, bool) {
	normalized := numberReplacer.Replace(text)
	if !numberPattern.MatchString(normalized) {
		return 0, false
	}
	number, err := strconv.ParseFloat(normalized, 64)
	return number, err == nil
}

// ParseCoordinate parses decimal degrees, with an optional degree sign and hemisphere letter.
func ParseCoordinate(text string) (float64, error) {
	if match := coordinatePattern.FindStringSubmatch(text); match != nil {
		if degrees, ok := parseNumber(match[1]); ok {
			if strings.EqualFold(match[2], "w") && degrees > 0 {
				return -degrees, nil
			}
			return degrees, nil
		}
	}
	return 0, newValueError(text, "is not a coordinate. Write decimal degrees, like 51.5194 or -0.1270.")
}

// ParseID refuses an identifier that a spreadsheet has rounded to scientific notation.
func ParseID(text string) (string, error) {
	if roundedIDPattern.MatchString(text) {
		return "", newValueError(text, "is an ID that a spreadsheet has rounded. Format the column as text and enter it again.")
	}
	return text, nil
}

// ParseLink refuses a link that is not https.
func ParseLink(text string) (string, error) {
	if !model.IsHTTPSURL(text) {
		return "", newValueError(text, "is not a full link that starts with https://.")
	}
	return text, nil
}

// ParsePriceNote formats a bare amount in pounds, and returns the price type when the note leaves no doubt.
func ParsePriceNote(text string) (note string, priceType model.PriceType) {
	note = text
	digits := text
	if groupedAmountPattern.MatchString(text) {
		digits = strings.ReplaceAll(text, ",", "")
	}
	if amount, ok := parseNumber(digits); ok && amountPattern.MatchString(digits) {
		note = "£" + strings.TrimSuffix(strconv.FormatFloat(amount, 'f', 2, 64), ".00")
	}
	switch {
	case note == "£0":
		return "Free", model.PriceFree
	case freePricePattern.MatchString(note):
		return note, model.PriceFree
	case paidPricePattern.MatchString(note):
		return note, model.PricePaid
	default:
		return note, model.PriceUnknown
	}
}
