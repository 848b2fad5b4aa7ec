package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

func TestCreateVenueTakesThePositionOfItsPostcode(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	venue := createEditorVenue(editor, apitest.Object{"postcode": "sw72dd"})

	assert.Equal(t, "SW7 2DD", venue.Postcode)
	assert.InDelta(t, 51.4973, venue.Lat, 0.002)
	assert.InDelta(t, -0.1766, venue.Lon, 0.003)
}

func TestCreateVenuePrefersThePinToThePostcode(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	venue := createEditorVenue(editor, apitest.Object{"lat": 51.481, "lon": -0.0053})

	assert.Equal(t, []float64{51.481, -0.0053}, []float64{venue.Lat, venue.Lon})
}

func TestCreateVenueStoresHoursAccessAndOtherNames(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	fields := apitest.Object{
		"otherNames": []any{"V&A"}, "websiteUrl": "https://example.com/visit",
		"stepFreeEntry": "yes", "accessibleToilet": "no", "hearingLoop": "unknown",
		"openingHours": apitest.Object{
			"weekly":     []any{apitest.Object{"weekday": 2.0, "opens": "10:00", "closes": "17:45"}},
			"exceptions": []any{apitest.Object{"date": "2027-12-25"}},
		},
	}

	venue := createEditorVenue(editor, fields)

	assert.Subset(t, apitest.Decode[apitest.Object](editor.Get("/editor/venues/"+venue.ID.String()), http.StatusOK), fields)
}

func TestCreateVenueNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()

	for _, testCase := range []struct {
		expectedField string
		fields        apitest.Object
	}{
		{"name", apitest.Object{"name": "   "}},
		{"websiteUrl", apitest.Object{"websiteUrl": "http://example.com"}},
		{"postcode", apitest.Object{"postcode": ""}},
		{"postcode", apitest.Object{"postcode": "SW7"}},
		{"postcode", apitest.Object{"postcode": "M1 1AE"}},
		{"postcode", apitest.Object{"postcode": "nowhere", "lat": 51.5, "lon": -0.1}},
		{"lat", apitest.Object{"lat": 53.48, "lon": -2.24}},
		{"lat", apitest.Object{"lat": fixtures.Watford.Lat, "lon": fixtures.Watford.Lon}},
		{"lon", apitest.Object{"lat": 51.5}},
		{"photo", apitest.Object{"photo": apitest.Object{"id": uuid.New(), "credit": "", "altText": ""}}},
	} {
		postEditorVenue(editor, testCase.fields).RequireFieldError(testCase.expectedField)
	}
	assert.Zero(t, h.CountRows(t, "venues"))
}

func TestCreateVenuePublishesItsSiteListingOnRequest(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	createEditorVenue(editor, apitest.Object{"name": "Tower Bridge", "category": "site", "publishSiteListing": true})

	events := listEditorItems[apitest.Object](editor, "/editor/events?")
	require.Len(t, events, 1)
	assert.Subset(t, events[0], apitest.Object{"title": "Tower Bridge", "kind": "site", "status": "published"})
}

func TestUpdateVenueKeepsAbsentFieldsAndClearsNullOnes(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	venue := createEditorVenue(editor, apitest.Object{
		"description": "Engines", "websiteUrl": "https://example.com", "address": "Exhibition Road",
		"openingHours": apitest.Object{"weekly": []any{}, "exceptions": []any{}},
	})

	patchEditorVenue(editor, venue, apitest.Object{"websiteUrl": nil, "openingHours": nil, "address": ""}).RequireStatus(http.StatusOK)

	stored := apitest.Decode[api.Venue](editor.Get("/editor/venues/"+venue.ID.String()), http.StatusOK)
	assert.Equal(t, []string{"Engines", "", ""}, []string{stored.Description, stored.WebsiteURL, stored.Address})
	assert.Nil(t, stored.OpeningHours)
}

func TestUpdateVenueMovesItToAChangedPostcode(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	response := patchEditorVenue(editor, createEditorVenue(editor, nil), apitest.Object{"postcode": "SE10 9NF"})

	assert.InDelta(t, fixtures.Greenwich.Lon, apitest.Decode[api.Venue](response, http.StatusOK).Lon, 0.005)
}

func TestUpdateVenueKeepsThePinWhenThePostcodeIsRespelled(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	venue := createEditorVenue(editor, apitest.Object{"lat": 51.5, "lon": -0.18})

	response := patchEditorVenue(editor, venue, apitest.Object{"postcode": "sw72dd"})

	assert.InDelta(t, -0.18, apitest.Decode[api.Venue](response, http.StatusOK).Lon, 0)
}

func TestUpdateVenueRefusesAStaleCopyEvenWithinOneClockTick(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	venue := createEditorVenue(editor, nil)
	patchEditorVenue(editor, venue, apitest.Object{"name": "First"}).RequireStatus(http.StatusOK)

	patchEditorVenue(editor, venue, apitest.Object{"name": "Second"}).RequireProblem(http.StatusConflict)

	assert.Equal(t, []any{"First"}, listEditorField(editor, "/editor/venues?", "name"))
}

func TestUpdateVenueAcceptsTheUpdatedAtOfThePreviousResponse(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	venue := createEditorVenue(editor, nil)

	for _, clockChange := range []time.Duration{1_234_567 * time.Nanosecond, 0, -time.Second} {
		h.Clock.Advance(clockChange)
		updated := apitest.Decode[api.Venue](patchEditorVenue(editor, venue, apitest.Object{"address": "Here"}), http.StatusOK)

		assert.True(t, updated.UpdatedAt.After(venue.UpdatedAt))
		venue = updated
	}
}

func TestUpdateVenueAcceptsOneOfSeveralConcurrentEdits(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	venue := createEditorVenue(editor, nil)

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response {
		return patchEditorVenue(editor, venue, apitest.Object{"address": "Here"})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, apitest.CountStatuses(responses))
}

func TestArchivingAVenueSkipsRemindersUntilItIsRestored(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	venue := createEditorVenue(editor, nil)
	userID := saveEventsForMember(t, h, "sam@example.com", createEditorEvent(editor, apitest.Object{"venueId": venue.ID}))

	venue = apitest.Decode[api.Venue](patchEditorVenue(editor, venue, apitest.Object{"archived": true}), http.StatusOK)
	assert.Equal(t, model.ReminderSkipped, getOnlyStartReminderState(t, h, userID))

	patchEditorVenue(editor, venue, apitest.Object{"archived": false}).RequireStatus(http.StatusOK)
	assert.Equal(t, model.ReminderPending, getOnlyStartReminderState(t, h, userID))
}

func TestVenueImpactCountsEachMemberOnceAndNoEndedEvent(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	venue := createEditorVenue(editor, nil)
	createTalk := func(date string) api.Event {
		return createEditorEvent(editor, apitest.Object{"venueId": venue.ID, "startDate": date})
	}
	saveEventsForMember(t, h, "sam@example.com", createTalk("2027-06-01"), createTalk("2027-06-11"))
	saveEventsForMember(t, h, "alex@example.com", createTalk("2027-05-31"))

	impact := apitest.Decode[api.Impact](editor.Get("/editor/venues/"+venue.ID.String()+"/impact"), http.StatusOK)

	assert.Equal(t, api.Impact{EventCount: 2, MemberCount: 1}, impact)
}

func TestEditorOperationsAnswerNotFoundForAnUnknownID(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	id := uuid.NewString()

	for _, resource := range []string{"venues", "events", "news"} {
		editor.Get("/editor/" + resource + "/" + id).RequireProblem(http.StatusNotFound)
		editor.Patch("/editor/"+resource+"/"+id, apitest.Object{"updatedAt": apitest.StartTime}).RequireProblem(http.StatusNotFound)
	}
	editor.Get("/editor/venues/" + id + "/impact").RequireProblem(http.StatusNotFound)
	editor.Get("/editor/events/" + id + "/impact").RequireProblem(http.StatusNotFound)
	editor.Delete("/editor/events/" + id).RequireProblem(http.StatusNotFound)
	editor.Patch("/editor/feedback/"+id, apitest.Object{"handled": true}).RequireProblem(http.StatusNotFound)
}
