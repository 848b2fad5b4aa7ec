package cell

import (
	"regexp"
	"strconv"
	"strings"
)

var (
	numberPattern     = regexp.MustCompile(`^[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d+)?$`)
	numberReplacer    = strings.NewReplacer(",", ".", "−", "-", "–", "-")
	coordinatePattern = regexp.MustCompile(`^(.*?)\s*°?\s*([NEWnew])?$`)
	roundedIDPattern  = regexp.MustCompile(`^\d([.,]\d+)?E\+\d+$`)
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
