package importer

import (
	"strings"

	"github.com/google/uuid"

	"hereabouts/server/internal/importer/calendar"
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

const (
	// The external id of an occurrence is its entry's UID, this separator, and its Key.
	occurrenceSeparator = "#"

	cancelledEntryMessage = "This entry is cancelled and matches no event that is still on, so it was skipped."
	expiredSeriesMessage  = "This repeating entry has no further dates in the next year, so it was skipped."
)

var calendarHeaders = []string{
	"Title", "Location", "Start date", "End date", "Start time", "End time",
	"Description", "URL", "Status", "Coordinates", "UID", "Series ID",
}

// toCalendarTable returns one row for each occurrence, so a calendar is planned as a spreadsheet is.
func toCalendarTable(entries []calendar.Entry) *table.Table {
	result := &table.Table{Format: table.FormatICS, Header: table.Row{Line: 1, Cells: calendarHeaders}}
	for _, entry := range entries {
		if entry.Refusal != "" {
			result.Rows = append(result.Rows, table.Row{Line: entry.Line, Cells: []string{entry.Title}, Refusal: entry.Refusal})
		} else if hasRows(entry) {
			for _, occurrence := range entry.Occurrences {
				result.Rows = append(result.Rows, table.Row{Line: entry.Line, Cells: toCalendarCells(entry, occurrence)})
			}
		}
	}
	return result
}

// hasRows is false for a cancellation that can be matched only by its UID.
func hasRows(entry calendar.Entry) bool {
	return len(entry.Occurrences) > 0 && (!entry.IsCancelled || (entry.Title != "" && !entry.IsRepeating))
}

func toCalendarCells(entry calendar.Entry, occurrence calendar.Occurrence) []string {
	var status, seriesID, endTime string
	if entry.IsCancelled {
		status = string(model.StatusCancelled)
	}
	if occurrence.Key != "" {
		seriesID = entry.UID
	}
	if occurrence.EndTime != nil {
		endTime = cell.FormatEndTime(occurrence.StartTime, *occurrence.EndTime)
	}
	return []string{
		cell.Escape(entry.Title), entry.Location, occurrence.StartDate.String(), occurrence.EndDate.String(),
		formatOptionalTime(occurrence.StartTime), endTime, entry.Description, entry.URL, status,
		entry.Coordinates, toExternalID(entry, occurrence), seriesID,
	}
}

func toExternalID(entry calendar.Entry, occurrence calendar.Occurrence) string {
	if entry.UID == "" || occurrence.Key == "" {
		return entry.UID
	}
	return entry.UID + occurrenceSeparator + occurrence.Key
}

// planCalendarCancellations cancels the stored events that a calendar's entries no longer produce,
// and counts each entry that has no rows. Call it after the rows are planned.
func (p *eventPlanner) planCalendarCancellations(storedEvents []*model.Event) {
	if len(p.source.calendarEntries) == 0 {
		return
	}
	occurrencesByUID := map[string][]*model.Event{}
	for _, event := range storedEvents {
		if separatorIndex := strings.LastIndex(event.ExternalID, occurrenceSeparator); separatorIndex > 0 {
			uid := event.ExternalID[:separatorIndex]
			occurrencesByUID[uid] = append(occurrencesByUID[uid], event)
		}
	}
	isUIDRefused := map[string]bool{}
	for _, entry := range p.source.calendarEntries {
		isUIDRefused[entry.UID] = isUIDRefused[entry.UID] || p.isLineRefused[entry.Line]
	}

	for _, entry := range p.source.calendarEntries {
		var withdrawn []*model.Event
		if !isUIDRefused[entry.UID] {
			withdrawn = p.listWithdrawnEvents(entry, occurrencesByUID[entry.UID])
		}
		for _, stored := range withdrawn {
			r, event := p.source.newRow(table.Row{Line: entry.Line}), *stored
			event.Status = model.StatusCancelled
			r.addWarning(column.Status, "%s on %s is no longer on in the calendar, so it is cancelled.",
				cell.Quote(event.Title), formatDate(event.StartDate))
			p.recordEvent(r, stored, event)
		}
		if len(withdrawn) == 0 && entry.Refusal == "" && !hasRows(entry) {
			message := expiredSeriesMessage
			if entry.IsCancelled {
				message = cancelledEntryMessage
			}
			p.skipCalendarEntry(p.source.newRow(table.Row{Line: entry.Line}), entry.Title, message)
		}
	}
}

// listWithdrawnEvents returns the entry's unclaimed events that are still to come. seriesEvents
// holds the stored occurrences of its UID.
func (p *eventPlanner) listWithdrawnEvents(entry calendar.Entry, seriesEvents []*model.Event) []*model.Event {
	var candidates []*model.Event
	if !entry.IsOverride {
		candidates = append(candidates, seriesEvents...)
	}
	if entry.IsCancelled && !hasRows(entry) {
		externalID := entry.UID
		if entry.IsOverride && len(entry.Occurrences) > 0 {
			externalID = toExternalID(entry, entry.Occurrences[0])
		}
		candidates = append(candidates, p.events.byExternalID[externalID]...)
	}

	isClaimedVenue := map[uuid.UUID]bool{}
	for _, event := range candidates {
		isClaimedVenue[event.VenueID] = isClaimedVenue[event.VenueID] || p.isClaimed(event)
	}
	return filterRecords(candidates, func(event *model.Event) bool {
		// Another calendar can reuse a UID, so the title or the venue has to agree.
		isSameEntry := entry.Title == "" || toNameKey(event.Title) == toNameKey(entry.Title) || isClaimedVenue[event.VenueID]
		return isSameEntry && !p.isClaimed(event) && event.Status != model.StatusCancelled && !event.HasEnded(p.source.today)
	})
}

func (p *eventPlanner) skipCalendarEntry(r *row, title, message string) {
	r.warnings = nil
	r.addWarning(column.Ignored, "%s", message)
	p.report.addRow(r, OutcomeUnchanged, title, func() []string { return []string{message} })
}
