package model

import (
	"time"

	"github.com/google/uuid"
)

// VenueCategory is what sort of place a venue is.
type VenueCategory string

// The venue categories.
const (
	CategoryMuseum  VenueCategory = "museum"
	CategoryGallery VenueCategory = "gallery"
	CategoryTheatre VenueCategory = "theatre"
	CategoryMusic   VenueCategory = "music"
	CategorySite    VenueCategory = "site"
	CategoryOther   VenueCategory = "other"
)

// VenueCategories lists every VenueCategory.
var VenueCategories = []VenueCategory{
	CategoryMuseum, CategoryGallery, CategoryTheatre, CategoryMusic, CategorySite, CategoryOther,
}

// Availability says whether a venue has an access facility.
type Availability string

// The availabilities.
const (
	AvailabilityYes     Availability = "yes"
	AvailabilityNo      Availability = "no"
	AvailabilityUnknown Availability = "unknown"
)

// Availabilities lists every Availability.
var Availabilities = []Availability{AvailabilityYes, AvailabilityNo, AvailabilityUnknown}

const (
	maxVenueNameLength   = 120
	maxOtherNameCount    = 10
	maxDescriptionLength = 5000
	maxExternalIDLength  = 300
)

// Venue is a place where events happen. An optional text field is empty when it has no value.
type Venue struct {
	ID               uuid.UUID
	ExternalID       string // The venue's id in an imported file.
	Name             string
	OtherNames       []string `gorm:"serializer:json"`
	Category         VenueCategory
	Address          string
	Postcode         string
	Lat              float64
	Lon              float64
	Description      string
	OpeningNotes     string
	OpeningHours     *OpeningHours `gorm:"serializer:json"`
	WebsiteURL       string
	StepFreeEntry    Availability
	AccessibleToilet Availability
	HearingLoop      Availability
	Photo            *Photo `gorm:"serializer:json"`
	Archived         bool
	UpdatedAt        time.Time `gorm:"autoUpdateTime:false"`
}

// VenueChange is a venue before and after an edit.
type VenueChange struct {
	Before Venue
	After  Venue
}

// NewVenue returns a venue with a new ID and default values.
func NewVenue() Venue {
	return Venue{
		ID:               uuid.New(),
		OtherNames:       []string{},
		StepFreeEntry:    AvailabilityUnknown,
		AccessibleToilet: AvailabilityUnknown,
		HearingLoop:      AvailabilityUnknown,
	}
}

// Validate checks every field except the position and postcode, which need the postcode table.
func (venue *Venue) Validate() error {
	var v validator
	v.checkID(venue.ID)
	v.checkText("externalId", venue.ExternalID, maxExternalIDLength)
	v.checkRequiredText("name", venue.Name, maxVenueNameLength)
	v.check(len(venue.OtherNames) <= maxOtherNameCount, "otherNames", "must be at most %d names", maxOtherNameCount)
	for _, otherName := range venue.OtherNames {
		v.checkRequiredText("otherNames", otherName, maxVenueNameLength)
	}
	checkOneOf(&v, "category", venue.Category, VenueCategories)
	v.checkText("address", venue.Address, 300)
	v.checkText("description", venue.Description, maxDescriptionLength)
	v.checkText("openingNotes", venue.OpeningNotes, 1000)
	v.checkOpeningHours(venue.OpeningHours)
	v.checkOptionalURL("websiteUrl", venue.WebsiteURL)
	checkOneOf(&v, "stepFreeEntry", venue.StepFreeEntry, Availabilities)
	checkOneOf(&v, "accessibleToilet", venue.AccessibleToilet, Availabilities)
	checkOneOf(&v, "hearingLoop", venue.HearingLoop, Availabilities)
	v.checkPhoto(venue.Photo)
	return v.toError()
}
