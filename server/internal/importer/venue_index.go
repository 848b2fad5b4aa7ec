package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/model"
)

const maxListedVenueCount = 3

// venueIndex finds stored and planned venues by id and by name.
type venueIndex struct {
	byID         map[uuid.UUID]*model.Venue
	byExternalID map[string][]*model.Venue // Files from different sources can reuse an id.
	byName       map[string][]*model.Venue
	byOtherName  map[string][]*model.Venue
}

func newVenueIndex() *venueIndex {
	return &venueIndex{
		byID: map[uuid.UUID]*model.Venue{}, byExternalID: map[string][]*model.Venue{},
		byName: map[string][]*model.Venue{}, byOtherName: map[string][]*model.Venue{},
	}
}

func (index *venueIndex) addVenue(venue *model.Venue) {
	index.byID[venue.ID] = venue
	index.visitKeys(venue, func(venuesByKey map[string][]*model.Venue, key string) {
		if key != "" && !slices.Contains(venuesByKey[key], venue) {
			venuesByKey[key] = append(venuesByKey[key], venue)
		}
	})
}

// replaceVenue overwrites an indexed venue and moves it to its new keys.
func (index *venueIndex) replaceVenue(venue *model.Venue, replacement model.Venue) {
	index.visitKeys(venue, func(venuesByKey map[string][]*model.Venue, key string) {
		venuesByKey[key] = excludeRecord(venuesByKey[key], venue)
	})
	*venue = replacement
	index.addVenue(venue)
}

// visitKeys calls visit with each key of venue and the map that it belongs in.
func (index *venueIndex) visitKeys(venue *model.Venue, visit func(venuesByKey map[string][]*model.Venue, key string)) {
	visit(index.byExternalID, venue.ExternalID)
	visit(index.byName, toNameKey(venue.Name))
	for _, otherName := range venue.OtherNames {
		visit(index.byOtherName, toNameKey(otherName))
	}
}

// hasName reports whether name is the venue's main name or one of its other names.
func hasName(venue *model.Venue, name string) bool {
	return toNameKey(venue.Name) == toNameKey(name) || hasOtherName(venue, name)
}

func hasOtherName(venue *model.Venue, name string) bool {
	return slices.ContainsFunc(venue.OtherNames, func(otherName string) bool { return toNameKey(otherName) == toNameKey(name) })
}

// findByID returns the venue whose catalogue id is text, or nil.
func (index *venueIndex) findByID(text string) *model.Venue { return index.byID[parseUUID(text)] }

// findByAnyID returns the venue whose catalogue id is text, or else those whose external id is text.
func (index *venueIndex) findByAnyID(text string) []*model.Venue {
	if venue := index.findByID(text); venue != nil {
		return []*model.Venue{venue}
	}
	return index.byExternalID[text]
}

// findByName returns the venues called name at rowLocation, or anywhere when it is empty.
// Main names take precedence over other names.
func (index *venueIndex) findByName(name string, rowLocation location) []*model.Venue {
	key := toNameKey(name)
	for _, namesakes := range [][]*model.Venue{index.byName[key], index.byOtherName[key]} {
		matches := filterRecords(namesakes, func(venue *model.Venue) bool { return rowLocation.isEmpty() || rowLocation.isNear(venue) })
		if len(matches) > 1 {
			matches = preferRecords(matches, func(venue *model.Venue) bool {
				return rowLocation.point != nil && geo.MeasureDistance(*rowLocation.point, getPoint(venue)) < minMoveMeters
			})
			matches = preferRecords(matches, func(venue *model.Venue) bool { return !venue.Archived })
		}
		if len(matches) > 0 {
			return matches
		}
	}
	return nil
}

// describeNamesake returns a warning when a stored or planned venue has the name of the new venue, or "".
func (index *venueIndex) describeNamesake(venue *model.Venue) string {
	namesakes := index.byName[toNameKey(venue.Name)]
	if len(namesakes) == 0 {
		return ""
	}
	distance := geo.MeasureDistance(getPoint(venue), getPoint(namesakes[0]))
	for _, namesake := range namesakes[1:] {
		distance = min(distance, geo.MeasureDistance(getPoint(venue), getPoint(namesake)))
	}
	return fmt.Sprintf("Another venue called %s is %.1f km away, so this one is added as a new venue.",
		cell.Quote(venue.Name), distance/1000)
}

// describeAmbiguity returns the start of a message about text that matches several venues.
func describeAmbiguity(text string, venues []*model.Venue) string {
	var labels []string
	for _, venue := range venues[:min(len(venues), maxListedVenueCount)] {
		labels = append(labels, cmp.Or(venue.Postcode, cell.Abbreviate(venue.Address, maxExampleLength), venue.Name))
	}
	return fmt.Sprintf("%s matches %d venues (%s).", cell.Quote(text), len(venues), strings.Join(labels, "; "))
}
