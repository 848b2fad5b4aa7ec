package api_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
)

func (h *catalogHarness) listSectionTitles(query string) []string {
	h.t.Helper()
	return pluckTitles(getPublic[api.EventPage](h, "/events?%s", query).Items)
}

func TestListingsSortEventsIntoSections(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Gallery")
	h.createEvent(venue, "Ends in 8 days", -9, 8)
	h.createEvent(venue, "Ends in 7 days", -9, 7)
	h.createEvent(venue, "Ends today", -9, 0)
	h.createEvent(venue, "Opens in 7 days", 7, 50)
	h.createEvent(venue, "Opens in 8 days", 8, 50)
	h.createEvent(venue, "Evening", 0, 0, fixtures.WithStartTime(17, 0))
	h.createEvent(venue, "Afternoon", 0, 0, fixtures.WithStartTime(16, 59))
	h.createEvent(venue, "Tomorrow evening", 1, 1, fixtures.WithStartTime(19, 0))
	h.createEvent(venue, "Site", 0, 3, fixtures.WithKind(model.KindSite), fixtures.WithStartTime(18, 0))

	listings := getPublic[api.Listings](h, "/listings")

	assert.Equal(t, []string{"Ends today", "Ends in 7 days"}, pluckTitles(listings.EndingSoonEvents.Items))
	assert.Equal(t, []string{"Evening"}, pluckTitles(listings.TonightEvents.Items))
	assert.Equal(t, []string{"Opens in 7 days"}, pluckTitles(listings.OpeningEvents.Items))
	assert.Equal(t, []string{"Site"}, pluckTitles(listings.SiteEvents.Items))
	assert.Equal(t, []string{"Afternoon", "Evening", "Ends today", "Ends in 7 days", "Ends in 8 days", "Site"},
		pluckTitles(listings.AllEvents.Items))
}

func TestTonightDropsEventsThatHaveFinished(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Hall")
	h.createEvent(venue, "Ended at eight", 0, 0, fixtures.WithStartTime(19, 0), fixtures.WithEndTime(20, 0))
	h.createEvent(venue, "Two hours from six", 0, 0, fixtures.WithStartTime(18, 0))
	h.createEvent(venue, "Until three", 0, 0, fixtures.WithStartTime(19, 0), fixtures.WithEndTime(3, 0))

	h.Clock.Set(h.getDate(0).At(model.NewTimeOfDay(20, 0)))

	assert.Equal(t, []string{"Until three"}, h.listSectionTitles("section=tonight"))
}

func TestListingsApplyEachFilter(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createEvent(h.createVenue("A"), "Free", 0, 0, withFreePrice)
	h.createEvent(h.createVenue("B", withStepFreeEntry), "Step-free", 0, 0)
	h.createEvent(h.createVenue("C", withOpeningHours(time.Tuesday)), "Open", 0, 0)
	h.createEvent(h.createVenue("D"), "Exhibition", 0, 0, fixtures.WithKind(model.KindExhibition))
	h.createEvent(h.createVenue("E", fixtures.WithPosition(fixtures.Greenwich)), "Greenwich", 0, 0)

	for query, expectedTitle := range map[string]string{
		"free=true": "Free", "stepFree=true": "Step-free", "open=true": "Open", "kind=exhibition": "Exhibition",
		"lat=51.48&lon=0": "Greenwich",
	} {
		assert.Equal(t, []string{expectedTitle}, h.listSectionTitles(query), query)
	}
}

func TestOpenFilterListsEventOnFirstOpenDateOfRange(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Gallery", withOpeningHours(time.Sunday))
	h.createEvent(venue, "All weekend", 0, 30)
	h.createEvent(venue, "Saturday only", 4, 4)

	events := getPublic[api.EventPage](h, "/events?from=2027-06-05&to=2027-06-06&open=true").Items

	require.Equal(t, []string{"All weekend"}, pluckTitles(events))
	assert.Equal(t, model.NewDate(2027, time.June, 6), events[0].Venue.Hours.Date)
}

func TestSeriesIsListedOnceWithItsNextDate(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	series := h.createSeries(h.createVenue("Hall"), "Late", -1, 2, 4, 6)

	events := getPublic[api.EventPage](h, "/events?to=%s", h.getDate(7)).Items

	require.Len(t, events, 1)
	assert.Equal(t, series[1].ID, events[0].ID)
}

func TestPagesJoinIntoWholeSection(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	for index := range 5 {
		venue := h.createVenue(fmt.Sprint("Hall ", index%2))
		h.createEvent(venue, fmt.Sprint("Talk ", index), index%3, index%3)
		h.createSeries(venue, fmt.Sprint("Series ", index), index, index+2)
	}
	expectedTitles := h.listSectionTitles("to=2027-06-08")
	require.Len(t, expectedTitles, 10)

	page := getPublic[api.EventPage](h, "/events?to=2027-06-08&limit=3")
	titles := pluckTitles(page.Items)
	for page.NextCursor != "" {
		page = getPublic[api.EventPage](h, "/events?to=2027-06-08&limit=3&cursor=%s", page.NextCursor)
		titles = append(titles, pluckTitles(page.Items)...)
	}

	assert.Equal(t, expectedTitles, titles)
}

func TestListingsCursorContinuesInEvents(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Hall")
	for hour := range 11 {
		h.createEvent(venue, fmt.Sprint("Talk at ", hour), 0, 0, fixtures.WithStartTime(hour, 0))
	}

	cursor := getPublic[api.Listings](h, "/listings").AllEvents.NextCursor

	assert.Equal(t, []string{"Talk at 10"}, h.listSectionTitles("cursor="+cursor))
}
