package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/model"
)

const (
	maxMatchDistanceMeters = 300
	// A larger distance between a row's coordinates and its postcode suggests a typing error.
	maxPostcodeOffsetMeters = 2000
	// A smaller move is a spreadsheet rounding the coordinates.
	minMoveMeters = 0.5
)

var (
	trailingPostcodePattern = regexp.MustCompile(`(?i)[\s,]*\b[A-Z]{1,2}\d[A-Z\d]?\s*\d[A-Z]{2}$`)
	coordinatePairPattern   = regexp.MustCompile(`^([^;\s]+?)(?:\s*;\s*|,?\s+|,)([^;\s]+)$`)
)

// location is what a row says about where a venue is.
type location struct {
	address        string
	postcode       string     // Normalised, or "".
	point          *geo.Point // From the coordinates, else from the postcode. Nil without either.
	hasCoordinates bool
}

// isNear reports whether the location is at venue. The centre of a large site's postcode can be far from its pin.
func (l location) isNear(venue *model.Venue) bool {
	hasSamePostcode := !l.hasCoordinates && l.postcode != "" && l.postcode == venue.Postcode
	return hasSamePostcode || (l.point != nil && geo.MeasureDistance(*l.point, getPoint(venue)) <= maxMatchDistanceMeters)
}

func (l location) isEmpty() bool {
	return l.point == nil && l.postcode == ""
}

// splitVenueText splits text such as "Barbican Centre, Silk Street, EC2Y 8DS" after the name.
func splitVenueText(text string) (name, address string) {
	if index := strings.IndexAny(text, ",\n"); index >= 0 {
		return strings.TrimSpace(text[:index]), text[index+1:]
	}
	name = trailingPostcodePattern.ReplaceAllString(text, "")
	return name, text[len(name):]
}

// getAddress joins the address columns. Without any, it takes what follows the name of an event's venue.
func (r *row) getAddress() string {
	var parts []string
	appendLines := func(text string) {
		for line := range strings.Lines(text) {
			if part := strings.Trim(line, ", \t\n"); part != "" && !slices.Contains(parts, part) {
				parts = append(parts, part)
			}
		}
	}
	for _, index := range r.source.indexesByField[column.Address] {
		appendLines(cell.Read(r.GetCell(index)))
	}
	if len(parts) == 0 {
		_, address := splitVenueText(r.getText(column.Venue))
		appendLines(address)
	}
	return strings.Join(parts, ", ")
}

// splitAddress returns the address and the postcode, from its own column or else from the address.
func (r *row) splitAddress() (address, postcode string) {
	address = r.getAddress()
	if postcode, isValid := geo.NormalizePostcode(r.getText(column.Postcode)); isValid {
		return address, postcode
	}
	postcode, _ = geo.ExtractPostcode(address)
	return trailingPostcodePattern.ReplaceAllString(address, ""), postcode
}

func (r *row) readLocation() location {
	var result location
	result.address, result.postcode = r.splitAddress()
	if text := r.getText(column.Postcode); text != "" {
		if _, isValid := geo.NormalizePostcode(text); !isValid {
			r.addWarning(column.Postcode, "%s is not a full postcode, like SW7 2DD. It was left out.", cell.Quote(text))
		}
	}

	postcodePoint, isPostcodeKnown := r.source.postcodePoints[result.postcode]
	if result.point = r.readCoordinates(); result.point != nil {
		result.hasCoordinates = true
		if distance := geo.MeasureDistance(*result.point, postcodePoint); isPostcodeKnown && distance > maxPostcodeOffsetMeters {
			r.addWarning(column.Postcode,
				"%s is %.1f km from the coordinates, which were used. Check both.", result.postcode, distance/1000)
		}
	} else if isPostcodeKnown {
		result.point = &postcodePoint
	}
	return result
}

// readCoordinates returns nil when the row has no pair of them, and refuses the row when they are invalid.
func (r *row) readCoordinates() *geo.Point {
	field, latText, lonText := column.Lat, r.getText(column.Lat), r.getText(column.Lon)
	if pair := r.getText(column.Coordinates); pair != "" && latText == "" && lonText == "" {
		field, latText = column.Coordinates, pair
		if match := coordinatePairPattern.FindStringSubmatch(pair); match != nil {
			latText, lonText = match[1], match[2]
		}
	}
	if latText == "" && lonText == "" {
		return nil
	}
	if latText == "" || lonText == "" {
		r.addWarning(field, "%s is only half of a position, so it was left out. Give both latitude and longitude.",
			cell.Quote(latText+lonText))
		return nil
	}

	lat, err := cell.ParseCoordinate(latText)
	if err != nil {
		r.addError(field, "%s", err)
		return nil
	}
	lon, err := cell.ParseCoordinate(lonText)
	switch point := (geo.Point{Lat: lat, Lon: lon}); {
	case err != nil:
		r.addError(column.Lon, "%s", err)
	case geo.IsInsideCoverage(point):
		return &point
	case geo.IsInsideCoverage(geo.Point{Lat: lon, Lon: lat}):
		r.addError(field, "%s has latitude and longitude the wrong way round. Swap them.", cell.Quote(latText+", "+lonText))
	default:
		r.addError(field, "%s is outside Greater London. Correct the coordinates, or clear them to use the postcode.",
			cell.Quote(latText+", "+lonText))
	}
	return nil
}

// refuseMissingPosition refuses a row that would create the named venue without a position.
func (r *row) refuseMissingPosition(name string, rowLocation location) {
	if text := cmp.Or(rowLocation.postcode, r.getText(column.Postcode)); text != "" {
		r.addError(column.Postcode, "%s is not a London postcode. Correct it, or add latitude and longitude.", cell.Quote(text))
		return
	}
	r.addError(column.Postcode, "%s has no position. Add a postcode, or both latitude and longitude.", cell.Quote(name))
}

// assignLocation moves venue for coordinates or a changed postcode, so a pin placed by hand survives.
func (r *row) assignLocation(venue *model.Venue, rowLocation location) {
	lacksPosition := getPoint(venue) == geo.Point{}
	isNewPostcode := venue.Postcode != "" && venue.Postcode != rowLocation.postcode
	if rowLocation.point != nil && (rowLocation.hasCoordinates || isNewPostcode || lacksPosition) &&
		geo.MeasureDistance(*rowLocation.point, getPoint(venue)) >= minMoveMeters {
		venue.Lat, venue.Lon = rowLocation.point.Lat, rowLocation.point.Lon
	}
	// An exported address is not split into lines and postcode again.
	isStoredAddress := venue.Address != "" && r.getText(column.Address) == cell.Clean(venue.Address) &&
		len(r.source.indexesByField[column.Address]) == 1
	if !isStoredAddress {
		assignText(&venue.Address, rowLocation.address)
	}
	if !isStoredAddress || r.getText(column.Postcode) != "" {
		assignText(&venue.Postcode, rowLocation.postcode)
	}
}

func getPoint(venue *model.Venue) geo.Point { return geo.Point{Lat: venue.Lat, Lon: venue.Lon} }
