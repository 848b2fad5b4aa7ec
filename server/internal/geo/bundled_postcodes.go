package geo

import (
	"bytes"
	"compress/gzip"
	_ "embed" // For the postcode table.
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"sort"
	"sync"
)

const maxPostcodeLength = 8

//go:embed data/london_postcodes.csv.gz
var bundledPostcodeFile []byte

// postcodeRow is a Postcode in 16 bytes without pointers. A float32 resolves 0.4 m at London's latitude.
type postcodeRow struct {
	code     [maxPostcodeLength]byte // Padded with NUL bytes.
	position compactPoint
}

type compactPoint struct{ lat, lon float32 }

func (point compactPoint) expand() Point {
	return Point{Lat: roundCoordinate(float64(point.lat)), Lon: roundCoordinate(float64(point.lon))}
}

// getBundledPostcodes returns the embedded table, sorted by code. It decodes the file on first use.
var getBundledPostcodes = sync.OnceValue(func() []postcodeRow {
	rows, err := decodePostcodeRows(bundledPostcodeFile)
	if err != nil {
		panic(fmt.Errorf("decode the embedded postcode table: %w", err))
	}
	return rows
})

func decodePostcodeRows(file []byte) ([]postcodeRow, error) {
	decompressor, err := gzip.NewReader(bytes.NewReader(file))
	if err != nil {
		return nil, err
	}
	reader := csv.NewReader(decompressor)
	reader.ReuseRecord = true
	if _, err := reader.Read(); err != nil {
		return nil, err
	}
	var rows []postcodeRow
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return slices.Clone(rows), nil // Drops the spare capacity.
		}
		if err != nil {
			return nil, err
		}
		point, err := parsePoint(record[1], record[2])
		if err != nil {
			return nil, err
		}
		row := postcodeRow{position: compactPoint{float32(point.Lat), float32(point.Lon)}}
		copy(row.code[:], record[0])
		rows = append(rows, row)
	}
}

// listBundledRows returns the rows whose code is at least lowerBound and less than upperBound.
func listBundledRows(lowerBound, upperBound string) []postcodeRow {
	rows := getBundledPostcodes()
	findIndex := func(bound string) int {
		return sort.Search(len(rows), func(index int) bool { return string(rows[index].code[:]) >= bound })
	}
	return rows[findIndex(lowerBound):findIndex(upperBound)]
}

// LocateBundledPostcode returns the position of a normalised full postcode in the embedded table.
func LocateBundledPostcode(code string) (Point, bool) {
	rows := listBundledRows(code, code+"\x01")
	if len(rows) == 0 {
		return Point{}, false
	}
	return rows[0].position.expand(), true
}

// LocateBundledDistrict returns the median position of a normalised district's postcodes. A district
// that is divided by letter, such as SW1 into SW1A to SW1Y, stands for all of its parts.
func LocateBundledDistrict(district string) (Point, bool) {
	rows := listBundledRows(district+" ", district+"!")
	if len(rows) == 0 {
		rows = listBundledRows(district+"A", district+"[")
	}
	if len(rows) == 0 {
		return Point{}, false
	}
	lats, lons := make([]float32, len(rows)), make([]float32, len(rows))
	for index, row := range rows {
		lats[index], lons[index] = row.position.lat, row.position.lon
	}
	slices.Sort(lats)
	slices.Sort(lons)
	return compactPoint{lats[len(rows)/2], lons[len(rows)/2]}.expand(), true
}
