package sample

import (
	"cmp"
	_ "embed" // For the CSV files.
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/model"
)

const (
	occurrenceCount = 8
	daysPerWeek     = 7
)

var (
	//go:embed venues.csv
	venuesFile string

	// first_day and last_day count from today. A row with a weekday is a weekly series.
	//
	//go:embed events.csv
	eventsFile string

	// seededAt is the UpdatedAt of every record that no editor has changed.
	seededAt = time.Date(2025, time.January, 1, 0, 0, 0, 0, time.UTC)
)

// row maps a CSV file's headers to one record's values.
type row map[string]string

func readRows(file string) ([]row, error) {
	records, err := csv.NewReader(strings.NewReader(file)).ReadAll()
	if err != nil {
		return nil, err
	}
	rows := make([]row, len(records)-1)
	for rowIndex, record := range records[1:] {
		rows[rowIndex] = row{}
		for columnIndex, header := range records[0] {
			rows[rowIndex][header] = record[columnIndex]
		}
	}
	return rows, nil
}

// deriveID returns the same ID for the same key on every run.
func deriveID(keyParts ...string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(strings.Join(keyParts, "/")))
}

func splitList(text string) []string {
	return strings.FieldsFunc(text, func(character rune) bool { return character == '|' })
}

// BuildVenues returns the sample venues.
func BuildVenues(today model.Date) ([]model.Venue, error) {
	rows, err := readRows(venuesFile)
	if err != nil {
		return nil, err
	}
	venues := make([]model.Venue, len(rows))
	for index, row := range rows {
		if venues[index], err = buildVenue(row, today); err != nil {
			return nil, fmt.Errorf("sample venue %q: %w", row["name"], err)
		}
	}
	return venues, nil
}

func buildVenue(row row, today model.Date) (model.Venue, error) {
	lat, latErr := strconv.ParseFloat(row["lat"], 64)
	lon, lonErr := strconv.ParseFloat(row["lon"], 64)
	venue := model.Venue{
		ID:               deriveID(row["name"]),
		Name:             row["name"],
		OtherNames:       splitList(row["other_names"]),
		Category:         model.VenueCategory(row["category"]),
		Address:          row["address"],
		Postcode:         row["postcode"],
		Lat:              lat,
		Lon:              lon,
		Description:      row["description"],
		WebsiteURL:       row["website"],
		StepFreeEntry:    model.Availability(row["step_free"]),
		AccessibleToilet: model.Availability(row["toilet"]),
		HearingLoop:      model.Availability(row["loop"]),
		UpdatedAt:        seededAt,
	}
	if row["hours"] != "" {
		weekly, err := cell.ParseWeeklyHours(row["hours"])
		if err != nil {
			return venue, err
		}
		venue.OpeningHours = &model.OpeningHours{Weekly: weekly, Exceptions: []model.HoursException{}}
	}

	switch venue.Category {
	case model.CategoryMuseum, model.CategoryGallery:
		venue.OpeningNotes = "Last entry is 30 minutes before closing. Closed on Christmas Day."
		christmasDay := model.NewDate(today.UTCMidnight().Year(), time.December, 25)
		venue.OpeningHours.Exceptions = []model.HoursException{{Date: christmasDay}}
	case model.CategoryTheatre, model.CategoryMusic:
		venue.OpeningNotes = "Doors open about an hour before each performance."
	default:
	}
	return venue, errors.Join(latErr, lonErr, venue.Validate())
}

// BuildEvents returns the sample events, dated relative to today.
func BuildEvents(today model.Date) ([]model.Event, error) {
	rows, err := readRows(eventsFile)
	if err != nil {
		return nil, err
	}
	var events []model.Event
	for _, row := range rows {
		event, err := buildEvent(row, today)
		if err != nil {
			return nil, fmt.Errorf("sample event %q: %w", row["title"], err)
		}
		if row["weekday"] == "" {
			events = append(events, event)
		} else {
			events = append(events, repeatWeekly(event, row["weekday"])...)
		}
	}
	return events, nil
}

func buildEvent(row row, today model.Date) (model.Event, error) {
	firstDay, firstDayErr := strconv.Atoi(cmp.Or(row["first_day"], "0"))
	lastDay, lastDayErr := strconv.Atoi(cmp.Or(row["last_day"], "0"))
	startTime, startTimeErr := parseOptionalTime(row["start_time"])
	endTime, endTimeErr := parseOptionalTime(row["end_time"])
	event := model.Event{
		ID:             deriveID(row["venue"], row["title"]),
		VenueID:        deriveID(row["venue"]),
		Title:          row["title"],
		Kind:           model.EventKind(row["kind"]),
		StartDate:      today.AddDays(firstDay),
		EndDate:        today.AddDays(lastDay),
		StartTime:      startTime,
		EndTime:        endTime,
		AccessFeatures: []model.AccessFeature{},
		Description:    row["description"],
		Status:         model.EventStatus(cmp.Or(row["status"], string(model.StatusPublished))),
		UpdatedAt:      seededAt,
	}
	for _, feature := range splitList(row["access"]) {
		event.AccessFeatures = append(event.AccessFeatures, model.AccessFeature(feature))
	}

	switch row["price"] {
	case "":
		event.PriceType = model.PriceUnknown
	case "Free":
		event.PriceType = model.PriceFree
	default:
		event.PriceType, event.PriceNote = model.PricePaid, row["price"]
		event.BookingURL = "https://example.com/tickets/" + strings.Join(model.SplitName(event.Title), "-")
	}
	return event, errors.Join(firstDayErr, lastDayErr, startTimeErr, endTimeErr, event.Validate())
}

func parseOptionalTime(text string) (*model.TimeOfDay, error) {
	if text == "" {
		return nil, nil
	}
	timeOfDay, err := model.ParseTimeOfDay(text)
	return &timeOfDay, err
}

// repeatWeekly returns occurrenceCount occurrences on weekdayName, such as "Fri", from the template's date.
func repeatWeekly(template model.Event, weekdayName string) []model.Event {
	var occurrences []model.Event
	for dayOffset := range occurrenceCount * daysPerWeek {
		if date := template.StartDate.AddDays(dayOffset); strings.HasPrefix(date.Weekday().String(), weekdayName) {
			occurrence := template
			occurrence.ID = deriveID(template.ID.String(), strconv.Itoa(len(occurrences)))
			occurrence.SeriesID, occurrence.StartDate, occurrence.EndDate = &template.ID, date, date
			occurrences = append(occurrences, occurrence)
		}
	}
	return occurrences
}
