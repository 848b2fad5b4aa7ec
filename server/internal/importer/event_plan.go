package importer

import (
	"cmp"
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// eventPlanner plans the rows of an events file.
type eventPlanner struct {
	*plan
	source        *source
	venues        *venueIndex
	events        *eventIndex
	defaultVenue  *model.Venue
	lineByEventID map[uuid.UUID]int // The row that claimed each event.
	isLineRefused map[int]bool
}

func planEvents(ctx context.Context, db *store.Store, result *plan, source *source, venues *venueIndex) error {
	defaultVenue, err := findDefaultVenue(venues, source.options.Venue)
	if err != nil {
		return err
	}
	planner := &eventPlanner{
		plan: result, source: source, venues: venues, defaultVenue: defaultVenue,
		lineByEventID: map[uuid.UUID]int{}, isLineRefused: map[int]bool{},
	}
	storedEvents, err := planner.loadEvents(ctx, db)
	if err != nil {
		return err
	}
	planner.events = newEventIndex(storedEvents)
	for r := range source.iterateRows() {
		if err := ctx.Err(); err != nil {
			return err
		}
		if planner.planRow(r); r.isRefused() {
			planner.isLineRefused[r.Line] = true
			result.report.addRefusedRow(r, r.getLine(column.Title))
		}
	}
	planner.planCalendarCancellations(storedEvents)
	planner.warnOfEndedEvents()
	return nil
}

// warnOfEndedEvents exposes a mistyped year, and year-first dates such as 27/04/03.
func (p *eventPlanner) warnOfEndedEvents() {
	ended := filterRecords(p.createdEvents, func(event *model.Event) bool { return event.HasEnded(p.source.today) })
	if len(ended) > 0 {
		p.report.addFileWarning(p.source.getHeader(column.StartDate), fmt.Sprintf(
			"Visitors will not see %d of the new events, because they have ended. The first is on line %d and ended on %s.",
			len(ended), p.lineByEventID[ended[0].ID], formatDate(ended[0].EndDate)))
	}
}

// planRow plans and counts the row, unless it refuses it.
func (p *eventPlanner) planRow(r *row) {
	if r.isRefused() {
		return
	}
	venue, rowSchedule := p.findVenue(r), r.readSchedule()
	if r.isRefused() {
		return
	}

	// The row on its own is both what is matched and, without a match, what is created.
	event := p.newEvent(r)
	r.assignEventFields(&event, venue, rowSchedule)
	stored := p.findEvent(r, &event, rowSchedule)
	switch {
	case r.isRefused():
		return
	case stored != nil && p.isClaimed(stored):
		p.planRepeatedRow(r, stored, &event)
		return
	case stored != nil:
		event = r.mergeEvent(stored, &event, venue, rowSchedule)
	case p.source.Format == table.FormatICS && event.Status == model.StatusCancelled:
		p.skipCalendarEntry(r, event.Title, cancelledEntryMessage)
		return
	default:
		r.checkNewEvent(&event, rowSchedule)
	}
	if !r.isRefused() {
		r.addValidationErrors(editing.PrepareEvent(&event))
	}
	if !r.isRefused() {
		p.recordVenue(r, venue)
		p.recordEvent(r, stored, event)
	}
}

func (p *eventPlanner) newEvent(r *row) model.Event {
	event := model.NewEvent()
	event.ID = cmp.Or(parseUUID(r.getText(column.CatalogID)), event.ID)
	event.ExternalID, _ = parseOrWarn(r, column.ExternalID, cell.ParseID)
	event.StartDate, event.EndDate = p.source.today, p.source.today // A site needs no dates.
	if p.source.options.Publish {
		event.Status = model.StatusPublished
	}
	return event
}

// findEvent returns the event that candidate describes, or nil. It refuses an ambiguous row.
func (p *eventPlanner) findEvent(r *row, candidate *model.Event, rowSchedule schedule) *model.Event {
	if event := cmp.Or(p.events.byID[candidate.ID], p.events.byID[parseUUID(candidate.ExternalID)]); event != nil {
		return event
	}
	key := getEventKey(candidate)
	idMatches := p.events.byExternalID[candidate.ExternalID]
	isAtVenue := func(event *model.Event) bool { return event.VenueID == candidate.VenueID }
	// Two venues can each number a "Guided tour" 1, so an event moves only when its title and date agree.
	matches := filterRecords(idMatches, func(event *model.Event) bool {
		isSameDate := rowSchedule.startDate == nil || *rowSchedule.startDate == event.StartDate || p.source.Format == table.FormatICS
		isSameTitle := candidate.Title == "" || toNameKey(event.Title) == key.title
		return isAtVenue(event) || candidate.VenueID == uuid.Nil || (isSameTitle && isSameDate)
	})
	matches = preferRecords(matches, isAtVenue)
	if len(matches) == 0 && (rowSchedule.startDate != nil || candidate.Kind == model.KindSite) {
		matches = p.findByStart(candidate, p.events.byKey[key])
	}
	matches = excludeClaimedForExport(r, matches, p.isClaimed)

	switch {
	case len(matches) == 1:
		return matches[0]
	case len(matches) > 1:
		r.addError(column.Title, "%s matches %d events. Give its start time, or the Hereabouts ID from an export.",
			cell.Quote(cmp.Or(candidate.Title, candidate.ExternalID)), len(matches))
	case len(idMatches) > 0:
		r.addWarning(column.ExternalID, "%s is also the ID of %s at another venue, so this row is added as a new event.",
			cell.Quote(candidate.ExternalID), cell.Quote(idMatches[0].Title))
	}
	return nil
}

// findByStart selects the events with candidate's start time or, failing that, the unclaimed ones
// for which either side has no time.
func (p *eventPlanner) findByStart(candidate *model.Event, sameDayEvents []*model.Event) []*model.Event {
	matches := filterRecords(sameDayEvents, func(event *model.Event) bool { return hasEqualStartTime(event, candidate) })
	if len(matches) > 0 {
		return matches
	}
	return filterRecords(sameDayEvents, func(event *model.Event) bool {
		return !p.isClaimed(event) && (event.StartTime == nil || candidate.StartTime == nil)
	})
}

// isClaimed reports whether an earlier row describes event.
func (p *eventPlanner) isClaimed(event *model.Event) bool { return p.lineByEventID[event.ID] != 0 }

// planRepeatedRow handles a row that matches the event of an earlier row.
func (p *eventPlanner) planRepeatedRow(r *row, event, candidate *model.Event) {
	firstLine := p.lineByEventID[event.ID]
	if getEventKey(event) != getEventKey(candidate) || (candidate.StartTime != nil && !hasEqualStartTime(event, candidate)) {
		r.addError(column.ExternalID, "Line %d has the same ID but another title, venue or start. "+
			"Give each row its own ID, or ignore the ID column.", firstLine)
		return
	}
	r.warnings = nil
	r.addWarning(column.Title, "This is the same event as line %d, so this row was skipped.", firstLine)
	p.report.addRow(r, OutcomeDuplicate, candidate.Title, func() []string { return p.describeEvent(event) })
}

func (p *eventPlanner) recordEvent(r *row, stored *model.Event, event model.Event) {
	outcome := OutcomeUnchanged
	if stored == nil {
		isOmitted := func(other *model.Event) bool { return !other.UpdatedAt.IsZero() && !p.isClaimed(other) }
		if others := filterRecords(p.events.byKey[getEventKey(&event)], isOmitted); len(others) > 0 {
			r.addWarning(column.StartTime,
				"This is added beside the same event at %s that day. If its time has changed, edit that one instead.",
				formatOptionalTime(others[0].StartTime))
		}
		outcome = OutcomeCreated
		p.createdEvents = append(p.createdEvents, &event)
		p.events.addEvent(&event)
	} else if !reflect.DeepEqual(*stored, event) {
		if stored.VenueID != event.VenueID {
			r.addWarning(column.Venue, "This moves the event from %s.", cell.Quote(p.venues.byID[stored.VenueID].Name))
		}
		outcome = OutcomeUpdated
		p.eventChanges = append(p.eventChanges, model.EventChange{Before: *stored, After: event})
		p.events.replaceEvent(stored, event)
	}
	p.lineByEventID[event.ID] = r.Line
	p.report.addRow(r, outcome, event.Title, func() []string { return p.describeEvent(&event) })
}

func (p *eventPlanner) describeEvent(event *model.Event) []string {
	dates := formatDate(event.StartDate)
	if event.Kind == model.KindSite {
		dates = "Always on"
	} else if event.EndDate != event.StartDate {
		dates += " to " + formatDate(event.EndDate)
	}
	times := formatOptionalTime(event.StartTime)
	if event.EndTime != nil {
		times += "–" + event.EndTime.String()
	}
	return []string{dates, times, p.venues.byID[event.VenueID].Name, event.PriceNote, string(event.Status)}
}
