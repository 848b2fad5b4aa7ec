package importer

import (
	"cmp"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

// findDefaultVenue resolves Options.Venue. It returns nil when nameOrID is empty.
func findDefaultVenue(venues *venueIndex, nameOrID string) (*model.Venue, error) {
	matches := venues.findByName(nameOrID, location{})
	if len(matches) == 0 {
		matches = venues.findByAnyID(nameOrID)
	}
	var venue *model.Venue
	switch {
	case len(matches) == 1:
		venue = matches[0]
	case len(matches) > 1:
		return nil, model.NewError(model.CodeInvalidRequest, "%s Give the venue's ID.", describeAmbiguity(nameOrID, matches))
	case nameOrID != "":
		return nil, model.NewError(model.CodeInvalidRequest,
			"No venue is called %s. Check the spelling, or add the venue first.", cell.Quote(nameOrID))
	}
	return venue, nil
}

// findVenue returns the row's venue, which is not indexed when it is new. It returns nil when the
// row names none, and refuses a row whose venue is ambiguous or unknown.
func (p *eventPlanner) findVenue(r *row) *model.Venue {
	id, name := r.getText(column.VenueID), r.getText(column.Venue)
	if id == "" && name == "" {
		return p.defaultVenue
	}
	matches := p.venues.findByAnyID(id)
	if name != "" {
		// An external id may belong to another source, and an export may have been edited, so the name has to agree.
		matches = filterRecords(matches, func(venue *model.Venue) bool { return hasName(venue, name) })
		if venue := p.venues.findByID(id); venue != nil && len(matches) == 0 {
			r.addError(column.Venue, "%s is not %s, the venue with this row's venue ID. Clear the one that is wrong.",
				cell.Quote(name), cell.Quote(venue.Name))
			return nil
		}
	}
	var rowLocation location
	if len(matches) == 0 && name != "" {
		if rowLocation = r.readLocation(); r.isRefused() {
			return nil
		}
		if matches = p.venues.findByName(name, rowLocation); len(matches) == 0 {
			matches = p.venues.findByAnyID(name)
		}
		if len(matches) == 0 && r.getText(column.Address) == "" {
			name, _ = splitVenueText(name)
			matches = p.venues.findByName(name, rowLocation)
		}
	}

	switch {
	case len(matches) == 1:
		return matches[0]
	case len(matches) > 1:
		r.addError(column.Venue, "%s Add its postcode or its ID.", describeAmbiguity(cmp.Or(name, id), matches))
	case name == "":
		r.addError(column.VenueID, "No venue has the ID %s. Correct it, or give the venue's name.", cell.Quote(id))
	case p.source.Format == table.FormatICS && p.defaultVenue != nil && (rowLocation.isEmpty() || rowLocation.isNear(p.defaultVenue)):
		// A venue's own calendar names its rooms as locations.
		r.addWarning(column.Venue, "No venue is called %s, so the event is at %s.", cell.Quote(name), cell.Quote(p.defaultVenue.Name))
		return p.defaultVenue
	case rowLocation.point != nil:
		return p.newVenue(r, name, rowLocation)
	case rowLocation.postcode != "":
		r.refuseMissingPosition(name, rowLocation)
	default:
		r.addError(column.Venue, "No venue is called %s. Check the spelling, or add a postcode to create it.", cell.Quote(name))
	}
	return nil
}

func (p *eventPlanner) newVenue(r *row, name string, rowLocation location) *model.Venue {
	venue := model.NewVenue()
	venue.Name, venue.Category = joinLines(name), cmp.Or(p.source.options.Category, model.CategoryOther)
	venue.ExternalID = r.getText(column.VenueID)
	r.assignLocation(&venue, rowLocation)
	assignParsed(r, column.VenueCategory, cell.Categories.Parse, &venue.Category)
	r.addValidationErrors(editing.PrepareVenue(&venue))
	return &venue
}

// recordVenue plans the venue of an accepted row, when it is new.
func (p *eventPlanner) recordVenue(r *row, venue *model.Venue) {
	switch {
	case venue == nil:
	case p.venues.byID[venue.ID] == nil:
		r.addWarning(column.Venue, "%s",
			cmp.Or(p.venues.describeNamesake(venue), cell.Quote(venue.Name)+" is added as a new venue."))
		p.venues.addVenue(venue)
		p.createdVenues = append(p.createdVenues, venue)
		p.report.counts.CreatedVenues++
	case venue.Archived:
		r.addWarning(column.Venue, "%s is archived, so visitors will not see this event.", cell.Quote(venue.Name))
	}
}
