package geo

import (
	"regexp"
	"strings"
)

const (
	outwardCodePattern = `[A-Z]{1,2}[0-9][A-Z0-9]?`
	inwardCodePattern  = `[0-9][A-Z]{2}`
	inwardCodeLength   = 3
)

var (
	compactPostcodeRegexp  = regexp.MustCompile(`^` + outwardCodePattern + inwardCodePattern + `$`)
	districtRegexp         = regexp.MustCompile(`^` + outwardCodePattern + `$`)
	embeddedPostcodeRegexp = regexp.MustCompile(`\b` + outwardCodePattern + `[\s\p{Zs}]*` + inwardCodePattern + `\b`)
)

// Postcode is a postcode or a postcode district with its position.
type Postcode struct {
	Code string
	Point
}

// NormalizePostcode returns a full UK postcode in the form "SW7 2DD", or false for any other text.
func NormalizePostcode(text string) (string, bool) {
	compact := strings.ToUpper(strings.Join(strings.Fields(text), ""))
	if !compactPostcodeRegexp.MatchString(compact) {
		return "", false
	}
	inwardIndex := len(compact) - inwardCodeLength
	return compact[:inwardIndex] + " " + compact[inwardIndex:], true
}

// NormalizeDistrict returns a postcode district in the form "SW7", or false for any other text.
// Inner spaces count: "E1 6" is an incomplete postcode in E1, not the district E16.
func NormalizeDistrict(text string) (string, bool) {
	district := strings.ToUpper(strings.TrimSpace(text))
	if !districtRegexp.MatchString(district) {
		return "", false
	}
	return district, true
}

// ExtractPostcode returns the last full postcode in text, such as an address, normalised.
func ExtractPostcode(text string) (string, bool) {
	matches := embeddedPostcodeRegexp.FindAllString(strings.ToUpper(text), -1)
	if len(matches) == 0 {
		return "", false
	}
	return NormalizePostcode(matches[len(matches)-1])
}
