package importer

import (
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/model"
)

// assignVenueFields sets each field for which the row has a value, except the ids and the location.
func (r *row) assignVenueFields(venue *model.Venue) {
	// A row that matched on one of the venue's other names does not rename it.
	name := r.getLine(column.Name)
	if !hasOtherName(venue, name) || r.getText(column.OtherNames) != "" {
		assignText(&venue.Name, name)
	}
	if text := r.getText(column.OtherNames); text != "" && text != cell.Clean(cell.FormatList(venue.OtherNames)) {
		venue.OtherNames = cell.ParseList(text)
	}
	assignParsed(r, column.Category, cell.Categories.Parse, &venue.Category)
	assignText(&venue.Description, r.getText(column.Description))
	assignText(&venue.OpeningNotes, r.getText(column.OpeningNotes))
	r.assignLink(column.WebsiteURL, &venue.WebsiteURL)
	r.assignWeeklyHours(venue)
	r.assignHoursExceptions(venue)
	assignParsed(r, column.StepFreeEntry, cell.Availabilities.Parse, &venue.StepFreeEntry)
	assignParsed(r, column.AccessibleToilet, cell.Availabilities.Parse, &venue.AccessibleToilet)
	assignParsed(r, column.HearingLoop, cell.Availabilities.Parse, &venue.HearingLoop)
	assignParsed(r, column.Archived, cell.Booleans.Parse, &venue.Archived)
}

// assignWeeklyHours keeps hours that it cannot parse as the opening notes of a venue without any.
func (r *row) assignWeeklyHours(venue *model.Venue) {
	text := r.getText(column.OpeningHours)
	if text == "" {
		return
	}
	weekly, err := cell.ParseWeeklyHours(text)
	switch {
	case err != nil && (venue.OpeningNotes == "" || venue.OpeningNotes == text):
		venue.OpeningNotes = text
		r.addWarning(column.OpeningHours, "%s It was kept as an opening note.", err)
	case err != nil:
		r.addWarning(column.OpeningHours, "%s It was left out.", err)
	case venue.OpeningHours == nil:
		venue.OpeningHours = &model.OpeningHours{Weekly: weekly, Exceptions: []model.HoursException{}}
	case cell.FormatWeeklyHours(weekly) != cell.FormatWeeklyHours(venue.OpeningHours.Weekly):
		venue.OpeningHours = &model.OpeningHours{Weekly: weekly, Exceptions: venue.OpeningHours.Exceptions}
	}
}

func (r *row) assignHoursExceptions(venue *model.Venue) {
	exceptions, ok := parseOrWarn(r, column.HoursExceptions, cell.ParseHoursExceptions)
	switch {
	case !ok:
	case venue.OpeningHours == nil: // Exceptions alone would close the venue on every other day.
		r.addWarning(column.HoursExceptions, "Exceptions need weekly opening hours too. They were left out.")
	default:
		venue.OpeningHours = &model.OpeningHours{Weekly: venue.OpeningHours.Weekly, Exceptions: exceptions}
	}
}
