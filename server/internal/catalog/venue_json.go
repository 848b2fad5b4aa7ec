package catalog

import (
	"encoding/json"
	"unique"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// Encoding the parts of a venue's JSON that no request changes once, when it loads, saves most of
// the work of answering a nearby search.

const daysPerWeek = 7

// encodedVenue holds JSON object members, without braces.
type encodedVenue struct {
	pin          string
	regularHours unique.Handle[[daysPerWeek]string] // By weekday. Venues with equal hours share one value.
}

// GetPinJSON returns the members id, name, category, lat and lon.
func (venue *Venue) GetPinJSON() string { return venue.encoded.pin }

// GetHoursJSON returns the members of the DayHours for date, except date itself. The venue's
// OpeningHours must not be nil.
func (venue *Venue) GetHoursJSON(date model.Date) string {
	if venue.hours.IsRegularOn(date) {
		return venue.encoded.regularHours.Value()[date.Weekday()]
	}
	return encodeDayHours(venue.hours.ResolveDay(date))
}

func encodeVenue(venue *model.Venue) encodedVenue {
	encoded := encodedVenue{pin: encodeMembers(struct {
		ID       uuid.UUID           `json:"id"`
		Name     string              `json:"name"`
		Category model.VenueCategory `json:"category"`
		Lat      float64             `json:"lat"`
		Lon      float64             `json:"lon"`
	}{venue.ID, venue.Name, venue.Category, venue.Lat, venue.Lon})}

	if venue.OpeningHours != nil {
		var hoursByWeekday [daysPerWeek]string
		regularHours := model.OpeningHours{Weekly: venue.OpeningHours.Weekly}
		for dayIndex := range daysPerWeek {
			date := model.Date{}.AddDays(dayIndex)
			hoursByWeekday[date.Weekday()] = encodeDayHours(regularHours.ResolveDay(date))
		}
		encoded.regularHours = unique.Make(hoursByWeekday)
	}
	return encoded
}

func encodeDayHours(day *model.DayHours) string {
	return encodeMembers(struct {
		*model.DayHours
		Date *model.Date `json:"date,omitempty"` // Hides DayHours.Date.
	}{DayHours: day})
}

func encodeMembers(object any) string {
	encoded, _ := json.Marshal(object) // Only a NaN or infinite coordinate would fail, and the table refuses those.
	return string(encoded[1 : len(encoded)-1])
}
