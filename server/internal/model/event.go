package model

import (
	"time"

	"github.com/google/uuid"
)

// EventKind is what sort of listing an event is.
type EventKind string

// The event kinds.
const (
	KindEvent      EventKind = "event"
	KindExhibition EventKind = "exhibition"
	KindSite       EventKind = "site"
)

// EventKinds lists every EventKind.
var EventKinds = []EventKind{KindEvent, KindExhibition, KindSite}

// EventStatus is an event's stage of publication.
type EventStatus string

// The event statuses.
const (
	StatusDraft     EventStatus = "draft"
	StatusPublished EventStatus = "published"
	StatusCancelled EventStatus = "cancelled"
)

// EventStatuses lists every EventStatus.
var EventStatuses = []EventStatus{StatusDraft, StatusPublished, StatusCancelled}

// PriceType says whether an event costs money.
type PriceType string

// The price types.
const (
	PriceFree    PriceType = "free"
	PricePaid    PriceType = "paid"
	PriceUnknown PriceType = "unknown"
)

// PriceTypes lists every PriceType.
var PriceTypes = []PriceType{PriceFree, PricePaid, PriceUnknown}

// AccessFeature is a way in which a performance is made accessible.
type AccessFeature string

// The access features.
const (
	AccessSigned         AccessFeature = "signed"
	AccessCaptioned      AccessFeature = "captioned"
	AccessAudioDescribed AccessFeature = "audio_described"
	AccessRelaxed        AccessFeature = "relaxed"
)

// AccessFeatures lists every AccessFeature.
var AccessFeatures = []AccessFeature{AccessSigned, AccessCaptioned, AccessAudioDescribed, AccessRelaxed}

// Event is one listing at a venue. An optional text field is empty when it has no value.
type Event struct {
	ID             uuid.UUID
	ExternalID     string // The event's id in an imported file.
	VenueID        uuid.UUID
	Venue          *Venue     `gorm:"<-:false"` // Set only by queries that say so.
	SeriesID       *uuid.UUID // Shared by the occurrences of a repeating event.
	Title          string
	Kind           EventKind
	StartDate      Date
	EndDate        Date
	StartTime      *TimeOfDay
	EndTime        *TimeOfDay // The next morning when it is before StartTime.
	PriceType      PriceType
	PriceNote      string
	BookingURL     string
	AccessFeatures []AccessFeature `gorm:"serializer:json"`
	Description    string
	Photo          *Photo `gorm:"serializer:json"`
	Status         EventStatus
	UpdatedAt      time.Time `gorm:"autoUpdateTime:false"`
}

// EventChange is an event before and after an edit.
type EventChange struct {
	Before Event
	After  Event
}

// NewEvent returns a draft with a new ID and default values.
func NewEvent() Event {
	return Event{
		ID:             uuid.New(),
		Kind:           KindEvent,
		PriceType:      PriceUnknown,
		AccessFeatures: []AccessFeature{},
		Status:         StatusDraft,
	}
}

// GetRunDates returns the dates on which the event is on while published: every date for a site.
func (event *Event) GetRunDates() DateRange {
	if event.Kind == KindSite {
		return DateRange{First: minStoredDate, Last: MaxStoredDate}
	}
	return DateRange{First: event.StartDate, Last: event.EndDate}
}

// IsOn reports whether the event is published and runs on date. A published site is always on.
func (event *Event) IsOn(date Date) bool {
	return event.Status == StatusPublished && event.GetRunDates().Contains(date)
}

// HasEnded reports whether the event's last day is before today. A site never ends.
func (event *Event) HasEnded(today Date) bool {
	return event.GetRunDates().Last.Before(today)
}

// CountDays returns the length of the run, including its first and last days.
func (event *Event) CountDays() int { return event.StartDate.DaysUntil(event.EndDate) + 1 }

// Validate checks every field that needs no other record.
func (event *Event) Validate() error {
	var v validator
	v.checkID(event.ID)
	v.checkText("externalId", event.ExternalID, maxExternalIDLength)
	v.checkRequiredText("title", event.Title, 150)
	checkOneOf(&v, "kind", event.Kind, EventKinds)
	v.checkDateRange("startDate", event.StartDate)
	v.checkDateRange("endDate", event.EndDate)
	v.check(!event.EndDate.Before(event.StartDate), "endDate", "must not be before the start date")
	checkOneOf(&v, "priceType", event.PriceType, PriceTypes)
	v.checkText("priceNote", event.PriceNote, 200)
	v.checkOptionalURL("bookingUrl", event.BookingURL)
	for _, feature := range event.AccessFeatures {
		checkOneOf(&v, "accessFeatures", feature, AccessFeatures)
	}
	v.checkText("description", event.Description, maxDescriptionLength)
	v.checkPhoto(event.Photo)
	checkOneOf(&v, "status", event.Status, EventStatuses)
	return v.toError()
}
