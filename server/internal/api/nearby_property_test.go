package api_test

import (
	"cmp"
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
)

type nearbyTrial struct {
	center             geo.Point
	radiusKilometers   float64
	date               model.Date
	kind               string
	isFree, isStepFree bool
}

type nearbyRow struct {
	name       string
	eventCount int
}

func TestNearbyEqualsBruteForceHaversine(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	random := rand.New(rand.NewPCG(2027, 6))
	var venues []model.Venue
	var events []model.Event

	for range 4 { // Each round after the first is served by an incremental reload.
		newVenues, newEvents := generateCatalog(random, h.getDate(0), len(venues))
		fixtures.CreateCatalog(t, h.Store, newVenues, newEvents)
		venues, events = append(venues, newVenues...), append(events, newEvents...)

		for range 40 {
			trial := nearbyTrial{
				center: generatePoint(random), radiusKilometers: 0.1 + 3*random.Float64(), date: h.getDate(random.IntN(20)),
				kind:   pickElement(random, []string{"all", "event", "exhibition", "site"}),
				isFree: random.IntN(4) == 0, isStepFree: random.IntN(4) == 0,
			}
			result := h.getNearby(trial.center, fmt.Sprintf("&radius=%v&date=%s&kind=%s&free=%t&stepFree=%t",
				trial.radiusKilometers, trial.date, trial.kind, trial.isFree, trial.isStepFree))

			rows := pluckField(result.Venues, func(venue api.NearbyVenue) nearbyRow { return nearbyRow{venue.Name, venue.EventCount} })
			assert.Equal(t, searchByBruteForce(venues, events, trial), rows, "%+v", trial)
		}
	}
}

func pickElement[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}

func generatePoint(random *rand.Rand) geo.Point {
	return geo.Point{Lat: 51.48 + 0.05*random.Float64(), Lon: -0.05 + 0.08*random.Float64()}
}

func generateCatalog(random *rand.Rand, today model.Date, firstIndex int) (venues []model.Venue, events []model.Event) {
	for index := range 50 {
		venue := fixtures.NewVenue(fmt.Sprintf("Venue %03d", firstIndex+index), fixtures.WithPosition(generatePoint(random)))
		venue.Archived, venue.StepFreeEntry = random.IntN(10) == 0, pickElement(random, model.Availabilities)
		venues = append(venues, venue)
		for range random.IntN(12) {
			startDate := today.AddDays(random.IntN(30) - 10)
			event := fixtures.NewEvent(venue, "Event", startDate, startDate.AddDays(random.IntN(12)))
			event.Kind, event.Status = pickElement(random, model.EventKinds), pickElement(random, model.EventStatuses)
			event.PriceType = pickElement(random, model.PriceTypes)
			events = append(events, event)
		}
	}
	return venues, events
}

// searchByBruteForce restates the rules without any of the server's code.
func searchByBruteForce(venues []model.Venue, events []model.Event, trial nearbyTrial) []nearbyRow {
	measureKilometers := func(venue model.Venue) float64 {
		lat1, lat2 := trial.center.Lat*math.Pi/180, venue.Lat*math.Pi/180
		lonDelta := (venue.Lon - trial.center.Lon) * math.Pi / 180
		haversine := (1-math.Cos(lat2-lat1))/2 + math.Cos(lat1)*math.Cos(lat2)*(1-math.Cos(lonDelta))/2
		return 2 * 6371 * math.Atan2(math.Sqrt(haversine), math.Sqrt(1-haversine))
	}
	byDistance := func(a, b model.Venue) int { return cmp.Compare(measureKilometers(a), measureKilometers(b)) }

	rows := []nearbyRow{}
	for _, venue := range slices.SortedFunc(slices.Values(venues), byDistance) {
		if venue.Archived || measureKilometers(venue) > trial.radiusKilometers || (trial.isStepFree && venue.StepFreeEntry != "yes") {
			continue
		}
		eventCount := 0
		for _, event := range events {
			isOn := event.Kind == "site" || (!event.StartDate.After(trial.date) && !event.EndDate.Before(trial.date))
			isSelected := (trial.kind == "all" || trial.kind == string(event.Kind)) && (!trial.isFree || event.PriceType == "free")
			if event.VenueID == venue.ID && event.Status == "published" && isOn && isSelected {
				eventCount++
			}
		}
		if eventCount > 0 {
			rows = append(rows, nearbyRow{venue.Name, eventCount})
		}
	}
	return rows
}
