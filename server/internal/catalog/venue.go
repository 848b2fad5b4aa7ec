package catalog

import (
	"iter"

	"github.com/google/uuid"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
)

// Venue is an indexed venue. Its description, opening notes and website are not loaded.
type Venue struct {
	events     []Event // Sorted by first date, and then by start time.
	encoded    encodedVenue
	hours      model.OpeningHours // What OpeningHours points to, stored here to save a cache miss.
	titleWords []wordID           // The words of every event's title.
	names      []indexedName
	loadSerial int64 // Of the load that read the venue.
	model.Venue
}

// Event is the part of an event that queries filter and sort by. It is small, and has no pointer
// for the garbage collector to follow.
type Event struct {
	ID    uuid.UUID
	Dates model.DateRange

	seriesID    uuid.UUID // uuid.Nil outside a series.
	titleOffset int32     // Into the venue's titleWords.
	titleLength int16
	startMinute optionalMinute
	endMinute   optionalMinute
	kindIndex   int8 // Into model.EventKinds.
	isFree      bool
}

// optionalMinute is a time as minutes since midnight, or noMinute, which sorts before every time.
type optionalMinute int16

const noMinute optionalMinute = -1

func toOptionalMinute(timeOfDay *model.TimeOfDay) optionalMinute {
	if timeOfDay == nil {
		return noMinute
	}
	return optionalMinute(timeOfDay.Hour()*60 + timeOfDay.Minute())
}

func (minute optionalMinute) toTimeOfDay() *model.TimeOfDay {
	if minute == noMinute {
		return nil
	}
	return new(model.NewTimeOfDay(int(minute)/60, int(minute)%60))
}

// GetStartTime returns nil for an event without a start time.
func (event *Event) GetStartTime() *model.TimeOfDay { return event.startMinute.toTimeOfDay() }

func (event *Event) getKind() model.EventKind { return model.EventKinds[event.kindIndex] }

func (venue *Venue) getPoint() geo.Point { return geo.Point{Lat: venue.Lat, Lon: venue.Lon} }

func (venue *Venue) getTitleWords(event *Event) []wordID {
	return venue.titleWords[event.titleOffset:][:event.titleLength]
}

// iterateEvents yields the venue's events that are on during any of dates.
func (venue *Venue) iterateEvents(dates model.DateRange) iter.Seq[*Event] {
	return func(yield func(*Event) bool) {
		for index := range venue.events {
			event := &venue.events[index]
			if event.Dates.First.After(dates.Last) {
				return
			}
			if !event.Dates.Last.Before(dates.First) && !yield(event) {
				return
			}
		}
	}
}
