package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
)

func TestNearbyListsVenueWithDistanceAndCount(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	position := fixtures.MoveNorth(fixtures.SouthKensington, 400)
	venue := h.createListedVenue("Science Museum", fixtures.WithPosition(position))

	result := h.getNearby(fixtures.SouthKensington, "")

	assert.Equal(t, api.NearbyVenueList{InsideCoverage: true, Venues: []api.NearbyVenue{{
		ID: venue.ID, Name: "Science Museum", Category: model.CategoryMuseum,
		Lat: position.Lat, Lon: position.Lon, DistanceMeters: 400, EventCount: 1,
	}}}, result)
}

func TestNearbyEncodesNameAndEveryPartOfHours(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	newTime := func(hour, minute int) *model.TimeOfDay { return new(model.NewTimeOfDay(hour, minute)) }
	venue := h.createListedVenue(`{"Café" \ <Oto>}`, func(venue *model.Venue) {
		venue.OpeningHours = &model.OpeningHours{Exceptions: []model.HoursException{
			{Date: h.getDate(-1), Opens: newTime(20, 0), Closes: newTime(2, 30)},
			{Date: h.getDate(0), Opens: newTime(9, 5), Closes: newTime(12, 0)},
			{Date: h.getDate(0), Opens: newTime(18, 0), Closes: newTime(23, 45)},
		}}
	})

	listed := h.getNearby(fixtures.SouthKensington, "").Venues[0]

	assert.Equal(t, venue.Name, listed.Name)
	assert.Equal(t, venue.OpeningHours.ResolveDay(h.getDate(0)), listed.Hours)
}

func TestNearbyHoursFollowEachWeekdayAndException(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createListedVenue("Club", func(venue *model.Venue) {
		venue.OpeningHours = &model.OpeningHours{
			Weekly: []model.WeeklyPeriod{
				{Weekday: time.Tuesday, Opens: model.NewTimeOfDay(10, 0), Closes: model.NewTimeOfDay(18, 0)},
				{Weekday: time.Saturday, Opens: model.NewTimeOfDay(22, 0), Closes: model.NewTimeOfDay(3, 0)},
			},
			Exceptions: []model.HoursException{{Date: model.NewDate(2027, time.June, 12)}},
		}
	})

	for dayIndex := range 14 {
		date := h.getDate(dayIndex)
		listed := h.getNearby(fixtures.SouthKensington, "&date="+date.String()).Venues[0]
		assert.Equal(t, venue.OpeningHours.ResolveDay(date), listed.Hours, date)
	}
}

func TestNearbyEncodesLongList(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venues, events := make([]model.Venue, 300), make([]model.Event, 300)
	for index := range venues {
		venues[index] = fixtures.NewVenue("Gallery")
		events[index] = fixtures.NewEvent(venues[index], "Talk", h.getDate(0), h.getDate(0))
	}
	fixtures.CreateCatalog(t, h.Store, venues, events)

	assert.Len(t, h.listNearbyNames(""), len(venues))
}

func TestNearbyRadiusIsOneKilometerUnlessWidened(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createListedVenue("Outside", fixtures.WithPosition(fixtures.MoveNorth(fixtures.SouthKensington, 1001)))
	h.createListedVenue("Within", fixtures.WithPosition(fixtures.MoveNorth(fixtures.SouthKensington, -999)))

	assert.Equal(t, []string{"Within"}, h.listNearbyNames(""))
	assert.Equal(t, []string{"Within", "Outside"}, h.listNearbyNames("&radius=3"))
}

func TestVenuesAtSharedPositionAreAllListedByName(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	for _, name := range []string{"Courtauld", "atrium", "Bookshop"} {
		h.createListedVenue(name)
	}

	assert.Equal(t, []string{"atrium", "Bookshop", "Courtauld"}, h.listNearbyNames(""))
	assert.Len(t, getPublic[api.PinList](h, "/pins").Pins, 3)
}

func TestExhibitionIsListedUntilLondonMidnightOnLastDay(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	fixtures.CreateEvent(t, h.Store, h.createVenue("Gallery"), "Posters", h.getDate(0), model.NewDate(2027, time.June, 20))

	for _, step := range []struct{ day, hour, minute, expectedCount int }{{19, 23, 30, 1}, {20, 22, 59, 1}, {20, 23, 0, 0}} {
		h.Clock.Set(time.Date(2027, time.June, step.day, step.hour, step.minute, 0, 0, time.UTC))
		assert.Len(t, h.listNearbyNames(""), step.expectedCount, h.Clock.Now())
	}
}

func TestEventPastMidnightIsListedOnItsOwnDateOnly(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createEvent(h.createVenue("Club"), "Late set", 11, 11, fixtures.WithStartTime(22, 0), fixtures.WithEndTime(3, 0))

	assert.Len(t, h.listNearbyNames("&date=2027-06-12"), 1)
	assert.Empty(t, h.listNearbyNames("&date=2027-06-13"))
}

func TestSiteIsListedWhateverItsDates(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createEvent(h.createVenue("Memorial"), "Visit", -400, -400, fixtures.WithKind(model.KindSite))

	assert.Equal(t, []string{"Memorial"}, h.listNearbyNames("&date=2028-05-31"))
}

func TestClosedDayIsCountedButRemovedByOpenFilter(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.Clock.Set(time.Date(2027, time.May, 1, 9, 0, 0, 0, time.UTC))
	hours := withOpeningHours(time.Tuesday, time.Wednesday, time.Thursday, time.Friday, time.Saturday, time.Sunday)
	h.createListedVenue("Gallery", hours, func(venue *model.Venue) {
		venue.OpeningHours.Exceptions = []model.HoursException{{
			Date: model.NewDate(2027, time.May, 31), Opens: new(model.NewTimeOfDay(10, 0)), Closes: new(model.NewTimeOfDay(16, 0)),
		}}
	})

	venues := h.getNearby(fixtures.SouthKensington, "&date=2027-05-24").Venues

	require.Len(t, venues, 1)
	assert.Equal(t, 1, venues[0].EventCount)
	assert.Empty(t, venues[0].Hours.Periods)
	assert.Empty(t, h.listNearbyNames("&date=2027-05-24&open=true"))
	assert.Len(t, h.listNearbyNames("&date=2027-05-31&open=true"), 1)
}

func TestOpenFilterRemovesVenueAtClosingTimeToday(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createListedVenue("Gallery", withOpeningHours(time.Tuesday))
	h.createListedVenue("Unknown hours")

	h.Clock.Set(h.getDate(0).At(model.NewTimeOfDay(17, 59)))
	assert.Equal(t, []string{"Gallery"}, h.listNearbyNames("&open=true"))
	assert.Len(t, getPublic[api.PinList](h, "/pins?open=true").Pins, 1)

	h.Clock.Advance(time.Minute)
	assert.Empty(t, h.listNearbyNames("&open=true"))
	assert.Empty(t, getPublic[api.PinList](h, "/pins?open=true").Pins)
}

func TestFirstStartTimeNeedsEveryCountedEventToHaveOne(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Hall")
	h.createEvent(venue, "Play", -1, 0, fixtures.WithStartTime(19, 30))
	h.createEvent(venue, "Recital", 0, 0, fixtures.WithStartTime(13, 0))
	h.createEvent(venue, "Portraits", 0, 9, fixtures.WithKind(model.KindExhibition))

	assert.Equal(t, new(model.NewTimeOfDay(13, 0)), h.getNearby(fixtures.SouthKensington, "&kind=event").Venues[0].FirstStartTime)
	assert.Nil(t, h.getNearby(fixtures.SouthKensington, "&kind=all").Venues[0].FirstStartTime)
}

func TestNearbyReportsPointOutsideCoverage(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)

	assert.Equal(t, api.NearbyVenueList{Venues: []api.NearbyVenue{}}, h.getNearby(fixtures.Watford, ""))
}

func TestPinsCoverAllOfLondon(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createListedVenue("Science Museum")
	h.createListedVenue("Cutty Sark", fixtures.WithPosition(fixtures.Greenwich))
	h.createVenue("Nothing on")

	pins := getPublic[api.PinList](h, "/pins").Pins

	assert.ElementsMatch(t, []string{"Science Museum", "Cutty Sark"}, pluckField(pins, func(pin api.Pin) string { return pin.Name }))
}

func TestPublicReadsNameInvalidParameter(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	for path, field := range map[string]string{
		"/venues?lon=0":                           "lat",
		"/venues?lat=NaN&lon=0":                   "lat",
		"/venues?lat=51&lon=0&radius=0":           "radius",
		"/venues?lat=51&lon=0&kind=opera":         "kind",
		"/venues?lat=51&lon=0&date=2027-05-31":    "date",
		"/pins?date=2028-06-01":                   "date",
		"/pins?date=2027-06-31":                   "date",
		"/listings?from=2027-05-31":               "from",
		"/listings?from=2027-06-02&to=2027-06-01": "to",
		"/listings?to=2027-06-09":                 "to",
		"/listings?lat=51.5":                      "lon",
		"/events?lon=0":                           "lat",
		"/events?cursor=x":                        "cursor",
	} {
		h.Guest().Get(path).RequireFieldError(field)
	}
}
