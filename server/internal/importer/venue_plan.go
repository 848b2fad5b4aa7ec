package importer

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// venuePlanner plans the rows of a venues file.
type venuePlanner struct {
	*plan
	source             *source
	venues             *venueIndex
	lineByVenueID      map[uuid.UUID]int // The row that claimed each venue.
	claimedVenues      []*model.Venue
	uncategorizedCount int
}

func planVenues(ctx context.Context, db *store.Store, result *plan, source *source, venues *venueIndex) error {
	planner := &venuePlanner{plan: result, source: source, venues: venues, lineByVenueID: map[uuid.UUID]int{}}
	for r := range source.iterateRows() {
		if err := ctx.Err(); err != nil {
			return err
		}
		if planner.planRow(r); r.isRefused() {
			result.report.addRefusedRow(r, r.getLine(column.Name))
		}
	}
	if planner.uncategorizedCount > 0 {
		result.report.addFileWarning(source.getHeader(column.Category), fmt.Sprintf(
			"No category was given for %d of the new venues, so their category is Other.", planner.uncategorizedCount))
	}
	return planner.planSiteListings(ctx, db)
}

// planRow plans and counts the row, unless it refuses it.
func (p *venuePlanner) planRow(r *row) {
	if r.isRefused() {
		return
	}
	name, rowLocation := r.getLine(column.Name), r.readLocation()
	externalID, _ := parseOrWarn(r, column.ExternalID, cell.ParseID)
	stored := p.findVenue(r, name, externalID, rowLocation)
	if r.isRefused() {
		return
	}

	venue := model.NewVenue()
	switch {
	case stored != nil && p.lineByVenueID[stored.ID] != 0:
		p.planRepeatedRow(r, stored, name)
		return
	case stored != nil:
		venue = *stored
	case name == "":
		r.addError(column.Name, "This row has no name. Add one, or delete the row.")
		return
	case rowLocation.point == nil:
		r.refuseMissingPosition(name, rowLocation)
		return
	default:
		venue.ID = cmp.Or(parseUUID(r.getText(column.CatalogID)), venue.ID)
	}

	if parseUUID(externalID) != venue.ID {
		venue.ExternalID = cmp.Or(venue.ExternalID, externalID)
	}
	r.assignLocation(&venue, rowLocation)
	r.assignVenueFields(&venue)
	isUncategorized := venue.Category == "" && p.source.options.Category == ""
	venue.Category = cmp.Or(venue.Category, p.source.options.Category, model.CategoryOther)
	if r.addValidationErrors(editing.PrepareVenue(&venue)); r.isRefused() {
		return
	}
	if isUncategorized {
		p.uncategorizedCount++
	}
	p.recordVenue(r, stored, venue)
}

// findVenue returns the venue that the row describes, or nil. It refuses an ambiguous row.
func (p *venuePlanner) findVenue(r *row, name, externalID string, rowLocation location) *model.Venue {
	if venue := cmp.Or(p.venues.findByID(r.getText(column.CatalogID)), p.venues.findByID(externalID)); venue != nil {
		return venue
	}
	idMatches := p.venues.byExternalID[externalID]
	isNamed := func(venue *model.Venue) bool { return hasName(venue, name) }
	// Another source can reuse an id, so the name or the position has to agree, when the file gives both.
	hasPositions := p.source.hasAnyField(column.Address, column.Postcode, column.Lat, column.Coordinates)
	matches := filterRecords(idMatches, func(venue *model.Venue) bool {
		return name == "" || !hasPositions || isNamed(venue) || rowLocation.isNear(venue)
	})
	if matches = preferRecords(matches, isNamed); len(matches) == 0 {
		matches = p.venues.findByName(name, rowLocation)
	}
	matches = excludeClaimedForExport(r, matches, func(venue *model.Venue) bool { return p.lineByVenueID[venue.ID] != 0 })

	switch {
	case len(matches) == 1:
		return matches[0]
	case len(matches) > 1:
		r.addError(column.Name, "%s Give its exact coordinates, or the Hereabouts ID from an export.",
			describeAmbiguity(cmp.Or(name, externalID), matches))
	case len(idMatches) > 0:
		r.addWarning(column.ExternalID, "%s is also the ID of %s, which is somewhere else, so this row is added as a new venue.",
			cell.Quote(externalID), cell.Quote(idMatches[0].Name))
	}
	return nil
}

// planRepeatedRow handles a row that matches the venue of an earlier row.
func (p *venuePlanner) planRepeatedRow(r *row, venue *model.Venue, name string) {
	if name != "" && !hasName(venue, name) {
		r.addError(column.Name, "Line %d has the same ID but another name. Clear the ID of a row that is a new venue.",
			p.lineByVenueID[venue.ID])
		return
	}
	r.warnings = nil
	r.addWarning(column.Name, "This is the same venue as line %d, %s, so this row was skipped.",
		p.lineByVenueID[venue.ID], cell.Quote(venue.Name))
	p.report.addRow(r, OutcomeDuplicate, name, func() []string { return describeVenue(venue) })
}

func (p *venuePlanner) recordVenue(r *row, stored *model.Venue, venue model.Venue) {
	outcome := OutcomeUnchanged
	if stored == nil {
		if warning := p.venues.describeNamesake(&venue); warning != "" {
			r.addWarning(column.Name, "%s", warning)
		}
		outcome, stored = OutcomeCreated, &venue
		p.createdVenues = append(p.createdVenues, stored)
		p.venues.addVenue(stored)
	} else if !reflect.DeepEqual(*stored, venue) {
		if toNameKey(stored.Name) != toNameKey(venue.Name) {
			r.addWarning(column.Name, "This renames %s.", cell.Quote(stored.Name))
		}
		outcome = OutcomeUpdated
		p.venueChanges = append(p.venueChanges, model.VenueChange{Before: *stored, After: venue})
		p.venues.replaceVenue(stored, venue)
	}
	p.lineByVenueID[venue.ID] = r.Line
	p.claimedVenues = append(p.claimedVenues, stored)
	p.report.addRow(r, outcome, venue.Name, func() []string { return describeVenue(&venue) })
}

// planSiteListings counts the file's venues that have nothing listed, or lists each as a site.
// A site listing that an editor has unpublished or cancelled is not replaced.
func (p *venuePlanner) planSiteListings(ctx context.Context, db *store.Store) error {
	hasSiteByUnlistedID, err := db.ListUnlistedVenues(ctx, slices.Collect(maps.Keys(p.lineByVenueID)), p.source.today)
	if err != nil {
		return err
	}
	for _, venue := range p.createdVenues {
		hasSiteByUnlistedID[venue.ID] = false
	}
	for _, venue := range p.claimedVenues {
		hasSite, isUnlisted := hasSiteByUnlistedID[venue.ID]
		switch {
		case !isUnlisted || venue.Archived:
		case p.source.options.SiteListings && !hasSite:
			p.createdEvents = append(p.createdEvents, new(editing.NewSiteListing(venue, p.source.today)))
			p.report.counts.SiteListings++
		default:
			p.report.counts.UnlistedVenues++
		}
	}
	return nil
}

func describeVenue(venue *model.Venue) []string {
	return []string{string(venue.Category), venue.Address, cmp.Or(venue.Postcode, fmt.Sprintf("%.5f, %.5f", venue.Lat, venue.Lon))}
}
