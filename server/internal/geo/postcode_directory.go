package geo

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const londonAuthorityPrefix = "E09"

// The local authority column is oslaua until 2025, and since then lad25cd, with the year of its boundaries.
var authorityHeaderRegexp = regexp.MustCompile(`^(oslaua|lad[0-9]{2}cd)$`)

// ReadPostcodeDirectory returns the London rows of an ONS Postcode Directory CSV that have a position.
func ReadPostcodeDirectory(file io.Reader) ([]Postcode, error) {
	reader := csv.NewReader(transform.NewReader(file, unicode.BOMOverride(transform.Nop)))
	reader.ReuseRecord = true
	header, err := reader.Read()
	if err != nil {
		return nil, fmt.Errorf("read the header row: %w", err)
	}
	for index, name := range header {
		header[index] = strings.ToLower(name)
	}
	codeIndex, authorityIndex := slices.Index(header, "pcds"), slices.IndexFunc(header, authorityHeaderRegexp.MatchString)
	latIndex, lonIndex := slices.Index(header, "lat"), slices.Index(header, "long")
	if min(codeIndex, authorityIndex, latIndex, lonIndex) < 0 {
		return nil, errors.New("not an ONS Postcode Directory CSV: expected the columns pcds, lat, long and oslaua or lad25cd")
	}

	var postcodes []Postcode
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return postcodes, nil
		}
		if err != nil {
			return nil, err
		}
		if !strings.HasPrefix(record[authorityIndex], londonAuthorityPrefix) {
			continue
		}
		lineNumber, _ := reader.FieldPos(codeIndex)
		code, isValid := NormalizePostcode(record[codeIndex])
		if !isValid {
			return nil, fmt.Errorf("line %d: %q is not a postcode", lineNumber, record[codeIndex])
		}
		point, err := parsePoint(record[latIndex], record[lonIndex])
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		if LondonBox.Contains(point) { // The directory writes a missing position as latitude 99.999999.
			postcodes = append(postcodes, Postcode{Code: code, Point: point})
		}
	}
}
