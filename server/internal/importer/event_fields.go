package importer

import (
	"cmp"

	"github.com/google/uuid"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

// assignEventFields sets each field for which the row has a value, except the ids. venue may be nil.
func (r *row) assignEventFields(event *model.Event, venue *model.Venue, rowSchedule schedule) {
	if venue != nil {
		event.VenueID = venue.ID
	}
	assignText(&event.Title, r.getLine(column.Title))
	assignParsed(r, column.Kind, cell.Kinds.Parse, &event.Kind)
	rowSchedule.assignTo(event)
	assignText(&event.Description, r.getText(column.Description))
	r.assignPrice(event)
	r.assignLink(column.BookingURL, &event.BookingURL)
	assignParsed(r, column.AccessFeatures, cell.ParseAccessFeatures, &event.AccessFeatures)
	assignParsed(r, column.Status, cell.Statuses.Parse, &event.Status)
	if text := r.getText(column.SeriesID); text != "" {
		event.SeriesID = new(cmp.Or(parseUUID(text), uuid.NewSHA1(event.VenueID, []byte(text))))
	}
}

// assignPrice infers the price type from a changed note, unless a column states it.
func (r *row) assignPrice(event *model.Event) {
	text := r.getText(column.PriceNote)
	note, priceType := cell.ParsePriceNote(text)
	if text != "" && text != cell.Clean(event.PriceNote) {
		// A note that leaves doubt, such as "Free for members", does not keep an event under the Free filter.
		if note != event.PriceNote && (priceType != model.PriceUnknown || event.PriceNote != "") {
			event.PriceType = priceType
		}
		event.PriceNote = note
	}
	if isFree, ok := parseOrWarn(r, column.IsFree, cell.Booleans.Parse); ok {
		event.PriceType = model.PricePaid
		if isFree {
			event.PriceType = model.PriceFree
		}
	}
	assignParsed(r, column.PriceType, cell.PriceTypes.Parse, &event.PriceType)
	if priceType == model.PricePaid && event.PriceType == model.PriceFree {
		r.addWarning(column.PriceNote, "The price is %s, but the row also marks the event as free. Check both.", cell.Quote(note))
	}
}

// mergeEvent returns stored with the row's values. candidate is the row on its own.
func (r *row) mergeEvent(stored, candidate *model.Event, venue *model.Venue, rowSchedule schedule) model.Event {
	event, warnings := *stored, r.warnings
	r.assignEventFields(&event, venue, rowSchedule)
	r.warnings = warnings // Building candidate has already reported them.
	if parseUUID(candidate.ExternalID) != event.ID {
		event.ExternalID = cmp.Or(event.ExternalID, candidate.ExternalID)
	}

	if stored.Title != event.Title && stored.StartDate != event.StartDate {
		r.addWarning(column.Title, "This replaces %s on %s, which has the same ID. If it is another event, ignore the ID column.",
			cell.Quote(stored.Title), formatDate(stored.StartDate))
	}
	if r.source.Format == table.FormatICS && event.Status == model.StatusCancelled && candidate.Status != model.StatusCancelled {
		r.addWarning(column.Status, "This event is cancelled in Hereabouts and stays so. Reinstate it under Events if it is on.")
	}
	return event
}

// checkNewEvent refuses a row that lacks what a new event needs.
func (r *row) checkNewEvent(event *model.Event, rowSchedule schedule) {
	if event.Title == "" {
		r.addError(column.Title, "This row has no title. Add one, or delete the row.")
	}
	if event.VenueID == uuid.Nil {
		r.addError(column.Venue, "This row has no venue. Add one, or choose a venue for the file.")
	}
	if rowSchedule.startDate == nil && event.Kind != model.KindSite {
		r.addError(column.StartDate, "This row has no start date. Add one, like 23/04/2027.")
	}
}
