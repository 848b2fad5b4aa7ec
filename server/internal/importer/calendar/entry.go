package calendar

import (
	"slices"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"hereabouts/server/internal/model"
)

// entryReader holds what the entries of one calendar share.
type entryReader struct {
	today          model.Date
	isCancellation bool
	zones          *zoneResolver
	overridesByUID map[string][]*ics.IANAProperty // The RECURRENCE-ID properties.
}

func newEntryReader(parsed *ics.Calendar, today model.Date) *entryReader {
	reader := &entryReader{today: today, zones: newZoneResolver(parsed), overridesByUID: map[string][]*ics.IANAProperty{}}
	reader.isCancellation = slices.ContainsFunc(parsed.CalendarProperties, func(property ics.CalendarProperty) bool {
		return property.IANAToken == string(ics.PropertyMethod) && strings.EqualFold(property.Value, string(ics.MethodCancel))
	})
	for _, event := range parsed.Events() {
		if recurrenceID := event.GetProperty(ics.ComponentPropertyRecurrenceId); recurrenceID != nil && event.Id() != "" {
			reader.overridesByUID[event.Id()] = append(reader.overridesByUID[event.Id()], recurrenceID)
		}
	}
	return reader
}

func (reader *entryReader) readEntry(event *ics.VEvent, line int) Entry {
	get := func(name ics.ComponentProperty) string { return getValue(&event.ComponentBase, name) }
	entry := Entry{
		Line:        line,
		UID:         get(ics.ComponentPropertyUniqueId),
		Title:       get(ics.ComponentPropertySummary),
		Location:    get(ics.ComponentPropertyLocation),
		Coordinates: get(ics.ComponentPropertyGeo),
		Description: toPlainText(get(ics.ComponentPropertyDescription)),
		URL:         get(ics.ComponentPropertyUrl),
		IsCancelled: reader.isCancellation || strings.EqualFold(get(ics.ComponentPropertyStatus), "CANCELLED"),
		IsOverride:  get(ics.ComponentPropertyRecurrenceId) != "",
	}
	entry.IsRepeating = !entry.IsOverride && (get(ics.ComponentPropertyRrule) != "" || get(ics.ComponentPropertyRdate) != "")

	var err error
	if class := strings.ToUpper(get(ics.ComponentPropertyClass)); class == "PRIVATE" || class == "CONFIDENTIAL" {
		err = newEntryError("This entry is marked private. Make it public in the calendar to import it.")
	} else {
		entry.Occurrences, err = reader.listOccurrences(event, entry)
	}
	if err != nil {
		entry.Refusal = err.Error()
	}
	return entry
}

func (reader *entryReader) listOccurrences(event *ics.VEvent, entry Entry) ([]Occurrence, error) {
	if slices.ContainsFunc(reader.overridesByUID[event.Id()], isRangeOverride) {
		return nil, newEntryError("This series changes from one date onwards, which cannot be read. Export it as two series.")
	}
	startProperty := event.GetProperty(ics.ComponentPropertyDtStart)
	recurrenceID := event.GetProperty(ics.ComponentPropertyRecurrenceId)
	if startProperty == nil {
		startProperty = recurrenceID
	}
	if startProperty == nil {
		if entry.IsCancelled {
			return nil, nil
		}
		return nil, newEntryError("This entry has no start date. Give it one in the calendar.")
	}
	start, err := reader.zones.parseMoment(startProperty, startProperty.Value)
	if err != nil {
		return nil, err
	}
	length, err := reader.readLength(event, start)
	if err != nil {
		return nil, err
	}
	if entry.IsRepeating {
		return reader.expandSeries(event, start, length)
	}

	occurrence := newOccurrence(start, length)
	if entry.IsOverride {
		originalStart, err := reader.zones.parseMoment(recurrenceID, recurrenceID.Value)
		if err != nil {
			return nil, err
		}
		occurrence.Key = originalStart.getLondonDate().String()
	}
	return []Occurrence{occurrence}, nil
}

func isRangeOverride(recurrenceID *ics.IANAProperty) bool {
	return getParameter(recurrenceID, "RANGE") != ""
}

func (reader *entryReader) readLength(event *ics.VEvent, start moment) (duration, error) {
	if text := getValue(&event.ComponentBase, ics.ComponentPropertyDuration); text != "" {
		return parseDuration(text)
	}
	endProperty := event.GetProperty(ics.ComponentPropertyDtEnd)
	if endProperty == nil {
		return duration{}, nil
	}
	end, err := reader.zones.parseMoment(endProperty, endProperty.Value)
	if err != nil {
		return duration{}, err
	}
	return start.getDurationUntil(end)
}

func newOccurrence(start moment, length duration) Occurrence {
	startDate := start.getLondonDate()
	occurrence := Occurrence{StartDate: startDate, EndDate: startDate}
	if start.isDate {
		dayCount := length.dayCount + int(length.elapsed/(24*time.Hour))
		occurrence.EndDate = startDate.AddDays(max(0, dayCount-1)) // The end is exclusive.
		return occurrence
	}

	startTime := model.ToLondonTimeOfDay(start.instant)
	occurrence.StartTime = &startTime
	if length == (duration{}) {
		return occurrence
	}
	end := start.instant.AddDate(0, 0, length.dayCount).Add(length.elapsed)
	endDate, endTime := model.ToLondonDate(end), model.ToLondonTimeOfDay(end)
	occurrence.EndDate, occurrence.EndTime = endDate, &endTime

	midnight := model.NewTimeOfDay(0, 0)
	endsNextMorning := startDate.DaysUntil(endDate) == 1 && endTime.Before(startTime)
	if endDate.After(startDate) && (endsNextMorning || endTime == midnight) {
		occurrence.EndDate = endDate.AddDays(-1)
		if startTime == midnight { // Outlook writes an all-day entry from midnight to midnight.
			occurrence.StartTime, occurrence.EndTime = nil, nil
		}
	}
	return occurrence
}
