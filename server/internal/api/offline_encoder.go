package api

import (
	"bufio"
	"cmp"
	"encoding/json"
	"io"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
)

// offlineDescriptionBudget is the characters of description that the copy's records share equally.
// It keeps the compressed copy under 1 MB for 3,000 venues and 60,000 events.
const offlineDescriptionBudget = 700_000

// minDescriptionLength is the shortest excerpt worth sending.
const minDescriptionLength = 40

// offlineEncoder writes the records of the offline copy and indexes them by day. flush returns the
// first error of any write.
type offlineEncoder struct {
	writer               *bufio.Writer
	err                  error
	today                model.Date
	maxDescriptionLength int

	venueIDs   map[uuid.UUID]bool
	eventCount int
	days       []offlineDayIndex
}

type offlineDayIndex struct {
	OfflineDay
	groupIndexByHours map[string]int
}

func newOfflineEncoder(writer io.Writer, dates model.DateRange, recordCount int) *offlineEncoder {
	encoder := &offlineEncoder{
		writer:               bufio.NewWriter(writer),
		today:                dates.First,
		maxDescriptionLength: offlineDescriptionBudget / max(recordCount, 1),
		venueIDs:             map[uuid.UUID]bool{},
	}
	for date := dates.First; !date.After(dates.Last); date = date.AddDays(1) {
		day := OfflineDay{Date: date, EventIndexes: []int{}, HoursGroups: []HoursGroup{}}
		encoder.days = append(encoder.days, offlineDayIndex{OfflineDay: day, groupIndexByHours: map[string]int{}})
	}
	return encoder
}

func (e *offlineEncoder) writeVenue(record *model.Venue) {
	venueIndex := len(e.venueIDs)
	e.venueIDs[record.ID] = true
	for index := range e.days {
		if hours := record.OpeningHours.ResolveDay(e.days[index].Date); hours != nil {
			e.days[index].addVenue(venueIndex, hours, string(e.marshal(hours)))
		}
	}

	venue := toVenue(record, e.today)
	venue.Hours = nil // The days hold them.
	venue.Description = shortenText(venue.Description, e.maxDescriptionLength)
	venue.UpdatedAt = venue.UpdatedAt.Truncate(time.Minute) // The digits below that do not compress.
	e.writeElement(venueIndex, venue)
}

func (day *offlineDayIndex) addVenue(venueIndex int, hours *model.DayHours, hoursKey string) {
	groupIndex, hasGroup := day.groupIndexByHours[hoursKey]
	if !hasGroup {
		groupIndex = len(day.HoursGroups)
		day.groupIndexByHours[hoursKey] = groupIndex
		day.HoursGroups = append(day.HoursGroups, HoursGroup{Hours: *hours})
	}
	group := &day.HoursGroups[groupIndex]
	group.VenueIndexes = append(group.VenueIndexes, venueIndex)
}

func (e *offlineEncoder) writeEvent(event *model.Event) {
	if !e.venueIDs[event.VenueID] {
		return // It moved, or its venue was archived, while the copy was being written.
	}
	for index := range e.days {
		if day := &e.days[index]; event.IsOn(day.Date) {
			day.EventIndexes = append(day.EventIndexes, e.eventCount)
		}
	}
	fields := toEventFields(event, e.today)
	fields.Description = shortenText(fields.Description, e.maxDescriptionLength)
	fields.UpdatedAt = fields.UpdatedAt.Truncate(time.Minute)
	e.writeElement(e.eventCount, fields)
	e.eventCount++
}

func (e *offlineEncoder) listDays() []OfflineDay {
	days := make([]OfflineDay, len(e.days))
	for index, day := range e.days {
		days[index] = day.OfflineDay
	}
	return days
}

func (e *offlineEncoder) writeElement(index int, value any) {
	if index > 0 {
		e.writeText(",")
	}
	e.writeValue(value)
}

func (e *offlineEncoder) writeValue(value any) {
	_, err := e.writer.Write(e.marshal(value))
	e.err = cmp.Or(e.err, err)
}

func (e *offlineEncoder) writeText(text string) {
	_, err := e.writer.WriteString(text)
	e.err = cmp.Or(e.err, err)
}

func (e *offlineEncoder) marshal(value any) []byte {
	encoded, err := json.Marshal(value)
	e.err = cmp.Or(e.err, err)
	return encoded
}

func (e *offlineEncoder) flush() error { return cmp.Or(e.err, e.writer.Flush()) }

func listCoverageBoxes() []Box {
	var boxes []Box
	for _, box := range geo.ListCoverageBoxes() {
		boxes = append(boxes, Box{South: box.South, North: box.North, West: box.West, East: box.East})
	}
	return boxes
}

// shortenText cuts text that is longer than maxLength characters at a word, and adds an ellipsis.
func shortenText(text string, maxLength int) string {
	characters := []rune(text)
	switch {
	case len(characters) <= maxLength:
		return text
	case maxLength < minDescriptionLength:
		return ""
	}
	excerpt := string(characters[:maxLength])
	if spaceIndex := strings.LastIndexFunc(excerpt, unicode.IsSpace); spaceIndex > 0 {
		excerpt = excerpt[:spaceIndex]
	}
	return strings.TrimRight(excerpt, " \n,.;:") + "…"
}
