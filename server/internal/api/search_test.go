package api_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
)

func (h *catalogHarness) search(text string) api.SearchResults {
	h.t.Helper()
	return getPublic[api.SearchResults](h, "/search?q=%s", url.QueryEscape(text))
}

func (h *catalogHarness) searchVenueNames(text string) []string {
	h.t.Helper()
	return pluckField(h.search(text).Venues, func(venue api.VenueSummary) string { return venue.Name })
}

func TestSearchForgivesPhoneKeyboard(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("Sir John Soane's Museum")
	h.createVenue("Café Oto")
	h.createVenue("Elephant & Castle Theatre")

	for text, expectedName := range map[string]string{
		"soane’s": "Sir John Soane's Museum", "SOANES": "Sir John Soane's Museum", "the soane mus": "Sir John Soane's Museum",
		"cafe": "Café Oto", "elephant and castle": "Elephant & Castle Theatre",
	} {
		assert.Equal(t, []string{expectedName}, h.searchVenueNames(text), text)
	}
}

func TestSearchTreatsWildcardsAsPunctuation(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createListedVenue("Sir John Soane's Museum")

	for _, text := range []string{"%", "_", ".*", " "} {
		assert.Equal(t, api.SearchResults{Venues: []api.VenueSummary{}, Events: []api.Event{}}, h.search(text), text)
	}
}

func TestSearchForgivesOneTypo(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("The Old Vic")
	h.createVenue("Science Museum")

	for _, text := range []string{"sceince", "scence museum", "sciennce", "xcience mus", "sciencemuseum", "scien ce museum"} {
		assert.Equal(t, []string{"Science Museum"}, h.searchVenueNames(text), text)
	}
	for _, text := range []string{"old vix", "teh old vic", "theold vic"} {
		assert.Equal(t, []string{"The Old Vic"}, h.searchVenueNames(text), text)
	}
}

func TestSearchOmitsTypoMatchesBesideExactOnes(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("Tate Modern")
	h.createEvent(h.createVenue("Gate Theatre"), "Friday Late", 1, 1)

	assert.Equal(t, []string{"Tate Modern"}, h.searchVenueNames("tate"))
	assert.Empty(t, h.search("tate").Events)
}

func TestSearchRanksBestMatchFirst(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	expectedNames := []string{"The Globe", "Globe Road Studios", "Shakespeare's Globe", "Globetrotter Hall"}
	for _, name := range expectedNames {
		h.createVenue(name)
	}

	assert.Equal(t, expectedNames, h.searchVenueNames("globe"))
}

func TestSearchFindsVenueByOtherName(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("Young V&A")
	h.createVenue("Victoria and Albert Museum", func(venue *model.Venue) { venue.OtherNames = []string{"V&A"} })

	assert.Equal(t, []string{"Victoria and Albert Museum", "Young V&A"}, h.searchVenueNames("v&a"))
}

func TestSearchFindsOnlyListedVenuesAndEvents(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Hall")
	h.createEvent(venue, "Jazz later", 9, 9)
	h.createEvent(venue, "Jazz today", 0, 0)
	h.createEvent(venue, "Jazz yesterday", -1, -1)
	h.createEvent(venue, "Jazz draft", 1, 1, fixtures.WithStatus(model.StatusDraft))
	h.createEvent(venue, "Jazz cancelled", 1, 1, fixtures.WithStatus(model.StatusCancelled))
	h.createEvent(h.createVenue("Jazz Cellar", withArchived), "Jazz archived", 1, 1)

	results := h.search("jazz")

	assert.Empty(t, results.Venues)
	assert.Equal(t, []string{"Jazz today", "Jazz later"}, pluckTitles(results.Events))
}

func TestSearchShowsSeriesOnceWithLaterDates(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	series := h.createSeries(h.createVenue("Hall"), "Friday Late", -1, 6, 13, 20)

	events := h.search("friday").Events

	require.Len(t, events, 1)
	assert.Equal(t, series[1].ID, events[0].ID)
	assert.Equal(t, []api.Occurrence{
		{ID: series[2].ID, StartDate: h.getDate(13), StartTime: series[2].StartTime},
		{ID: series[3].ID, StartDate: h.getDate(20), StartTime: series[3].StartTime},
	}, events[0].LaterOccurrences)
}
