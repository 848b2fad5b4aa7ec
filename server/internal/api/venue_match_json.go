package api

import (
	"io"
	"math"
	"net/http"
	"strconv"
	"sync"

	"github.com/gin-gonic/gin"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/model"
)

// The two lists of venue matches are the busiest and the longest responses, and reflection would
// take most of their time, so this file encodes them directly.

const jsonChunkBytes = 16 << 10

var jsonChunkPool = sync.Pool{New: func() any { return new([2 * jsonChunkBytes]byte) }}

// nearbyResponse encodes as a NearbyVenueList.
type nearbyResponse struct {
	matches          []catalog.VenueMatch
	date             model.Date
	isInsideCoverage bool
}

func (response *nearbyResponse) VisitListNearbyVenuesResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", gin.MIMEJSON)
	prefix := `{"insideCoverage":` + strconv.FormatBool(response.isInsideCoverage) + `,"venues":[`
	hoursPrefix := `,"hours":{"date":"` + response.date.String() + `",`

	return writeMatches(writer, prefix, response.matches, func(chunk []byte, match catalog.VenueMatch) []byte {
		if startTime := match.GetFirstStartTime(); startTime != nil {
			chunk = appendTimeOfDay(append(chunk, `,"firstStartTime":`...), *startTime)
		}
		if match.Venue.OpeningHours != nil {
			chunk = append(append(chunk, hoursPrefix...), match.Venue.GetHoursJSON(response.date)...)
			chunk = append(chunk, '}')
		}
		return appendHundredths(append(chunk, `,"distanceMeters":`...), match.DistanceMeters)
	})
}

// writePinList writes a PinList.
func writePinList(writer io.Writer, matches []catalog.VenueMatch) error {
	return writeMatches(writer, `{"pins":[`, matches, func(chunk []byte, _ catalog.VenueMatch) []byte { return chunk })
}

// writeMatches writes prefix, then for each match a Pin with the members that appendMembers adds, then "]}".
func writeMatches(
	writer io.Writer, prefix string, matches []catalog.VenueMatch, appendMembers func([]byte, catalog.VenueMatch) []byte,
) error {
	buffer := jsonChunkPool.Get().(*[2 * jsonChunkBytes]byte)
	defer jsonChunkPool.Put(buffer)

	chunk := buffer[:copy(buffer[:], prefix)]
	for index, match := range matches {
		if index > 0 {
			chunk = append(chunk, ',')
		}
		chunk = append(append(chunk, '{'), match.Venue.GetPinJSON()...)
		chunk = strconv.AppendInt(append(chunk, `,"eventCount":`...), int64(match.EventCount), 10)
		chunk = append(appendMembers(chunk, match), '}')
		if len(chunk) >= jsonChunkBytes {
			if _, err := writer.Write(chunk); err != nil {
				return err
			}
			chunk = chunk[:0]
		}
	}
	_, err := writer.Write(append(chunk, "]}"...))
	return err
}

func appendTimeOfDay(chunk []byte, timeOfDay model.TimeOfDay) []byte {
	chunk = appendTwoDigits(append(chunk, '"'), timeOfDay.Hour())
	return append(appendTwoDigits(append(chunk, ':'), timeOfDay.Minute()), '"')
}

// appendHundredths appends a number that is not negative, with two decimals.
func appendHundredths(chunk []byte, number float64) []byte {
	hundredths := int(math.Round(number * 100))
	chunk = strconv.AppendInt(chunk, int64(hundredths/100), 10)
	return appendTwoDigits(append(chunk, '.'), hundredths%100)
}

func appendTwoDigits(chunk []byte, number int) []byte {
	return append(chunk, byte('0'+number/10), byte('0'+number%10))
}
