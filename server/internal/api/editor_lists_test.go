package api_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

func TestEditorVenuesAreSortedIgnoringCaseAccentsAndThe(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	for _, name := range []string{"Zoo", "The Barbican", "Électric Hall", "almeida", "Zoo"} {
		createEditorVenue(editor, apitest.Object{"name": name})
	}

	assert.Equal(t, []any{"almeida", "The Barbican", "Électric Hall", "Zoo", "Zoo"}, listEditorField(editor, "/editor/venues?", "name"))
}

func TestEditorVenuesMatchTextAsItIsTypedOnAPhone(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	const soane, victoria = "Sir John Soane's Museum", "Victoria and Albert Café"
	createEditorVenue(editor, apitest.Object{"name": soane, "postcode": "WC2A 3BP"})
	createEditorVenue(editor, apitest.Object{"name": victoria, "otherNames": []string{"V&A"}})

	for text, expectedNames := range map[string][]any{
		"soane’s": {soane}, "SOANES": {soane}, "mus joh": {soane}, "wc2a": {soane}, "The Soane": {soane},
		"soane - museum": {soane},
		"v&a":            {victoria}, "cafe": {victoria}, " ": {soane, victoria}, "%": {}, "_": {}, `\`: {},
	} {
		assert.Equal(t, expectedNames, listEditorField(editor, "/editor/venues?q="+url.QueryEscape(text), "name"), text)
	}
}

func TestEditorVenuesAreFilteredByState(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	createEditorVenue(editor, apitest.Object{"name": "Archived", "archived": true})
	createEditorVenue(editor, apitest.Object{"name": "Empty"})
	for name, fields := range map[string]apitest.Object{
		"Draft": {"status": "draft"},
		"Ended": {"startDate": "2027-05-31"},
		"Site":  {"startDate": "2020-01-01", "kind": "site"},
		"Today": {"startDate": "2027-06-01"},
	} {
		createEditorEvent(editor, mergeObjects(fields, apitest.Object{"venueId": createEditorVenue(editor, apitest.Object{"name": name}).ID}))
	}

	assert.Equal(t, []any{"Archived"}, listEditorField(editor, "/editor/venues?state=archived", "name"))
	assert.Equal(t, []any{"Draft", "Empty", "Ended", "Site", "Today"}, listEditorField(editor, "/editor/venues?state=active", "name"))
	assert.Equal(t, []any{"Draft", "Empty", "Ended"}, listEditorField(editor, "/editor/venues?state=unlisted", "name"))
}

func TestUnlistedVenuesFollowEachEditOfAnEvent(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	first, second := createEditorVenue(editor, apitest.Object{"name": "A"}), createEditorVenue(editor, apitest.Object{"name": "B"})
	createEditorEvent(editor, apitest.Object{"venueId": second.ID, "startDate": "2027-01-01"})
	event := createEditorEvent(editor, apitest.Object{"venueId": first.ID})

	for _, step := range []struct {
		fields        apitest.Object
		expectedNames []any
	}{
		{apitest.Object{"title": "Renamed"}, []any{"B"}},
		{apitest.Object{"venueId": second.ID}, []any{"A"}},
		{apitest.Object{"status": "cancelled"}, []any{"A", "B"}},
		{apitest.Object{"status": "published"}, []any{"A"}},
		{apitest.Object{"startDate": "2027-06-02", "endDate": "2027-06-02"}, []any{"A"}},
		{apitest.Object{"startDate": "2027-05-02", "endDate": "2027-05-02"}, []any{"A", "B"}},
	} {
		event = apitest.Decode[api.Event](patchEditorEvent(editor, event, step.fields), http.StatusOK)

		assert.Equal(t, step.expectedNames, listEditorField(editor, "/editor/venues?state=unlisted", "name"), step.fields)
	}
}

func TestSimilarVenuesAreNearAndAlike(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	createEditorVenue(editor, apitest.Object{"name": "The Science Museum"})
	createEditorVenue(editor, apitest.Object{"name": "Victoria and Albert Museum", "otherNames": []string{"V&A"}})
	createEditorVenue(editor, apitest.Object{"name": "Science Museum", "postcode": "SE10 9NF"})

	for name, expectedNames := range map[string][]string{
		"science museum": {"The Science Museum"}, "Sciense Museum": {"The Science Museum"},
		"V & A": {"Victoria and Albert Museum"}, "Design Museum": {}, "?": {},
	} {
		response := editor.Get("/editor/similar-venues?lat=51.4966&lon=-0.1764&name=" + url.QueryEscape(name))

		names := []string{}
		for _, venue := range apitest.Decode[api.SimilarVenueList](response, http.StatusOK).Items {
			names = append(names, venue.Name)
		}
		assert.Equal(t, expectedNames, names, name)
	}
}

func TestEditorEventsAreFilteredAndOrderedByLastDay(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	venue := createEditorVenue(editor, nil)
	for title, fields := range map[string]apitest.Object{
		"January":    {"startDate": "2027-01-05"},
		"April":      {"startDate": "2027-04-05"},
		"May":        {"startDate": "2027-05-31", "startTime": "23:00"},
		"Lunch talk": {"startDate": "2027-06-01", "startTime": "13:00", "venueId": venue.ID},
		"Late Fauré": {"startDate": "2027-06-01", "startTime": "21:00", "status": "draft"},
		"Long run":   {"startDate": "2027-02-01", "endDate": "2027-07-01", "status": "cancelled"},
		"Site":       {"startDate": "2020-01-01", "kind": "site"},
	} {
		createEditorEvent(editor, mergeObjects(fields, apitest.Object{"title": title}))
	}

	for query, expectedTitles := range map[string][]any{
		"period=current":               {"Lunch talk", "Late Fauré", "Long run", "Site"},
		"period=past":                  {"May", "April", "January"},
		"status=draft":                 {"Late Fauré"},
		"q=a&period=past":              {"April"},
		"q=faure":                      {"Late Fauré"},
		"q=l&status=published":         {"Lunch talk"},
		"venueId=" + venue.ID.String(): {"Lunch talk"},
	} {
		assert.Equal(t, expectedTitles, listEditorField(editor, "/editor/events?"+query, "title"), query)
	}
}

func TestEditorEventSearchPagesThroughMatchesThatAreFarApart(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Gallery")
	events := make([]model.Event, 2500)
	for index := range events {
		events[index] = fixtures.NewEvent(venue, "Talk", h.getDate(index), h.getDate(index))
	}
	var expectedTitles []any
	for _, index := range []int{0, 1, 2, 3, 2400, 2499} {
		events[index].Title = fmt.Sprint("Opera ", index)
		expectedTitles = append(expectedTitles, events[index].Title)
	}
	fixtures.CreateCatalog(t, h.Store, nil, events)

	assert.Equal(t, expectedTitles, listEditorField(h.Editor(), "/editor/events?q=opera", "title"))
}

func TestEditorEventListHasTheWholeEvent(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	hours := apitest.Object{"weekly": []any{apitest.Object{"weekday": 2, "opens": "10:00", "closes": "18:00"}}, "exceptions": []any{}}
	venue := createEditorVenue(editor, apitest.Object{"address": "Exhibition Road", "stepFreeEntry": "yes", "openingHours": hours, "archived": true})

	event := createEditorEvent(editor, apitest.Object{"venueId": venue.ID})

	assert.Equal(t, []api.Event{event}, listEditorItems[api.Event](editor, "/editor/events?"))
}

func TestEditorListsRefuseAMalformedCursor(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	for _, resource := range []string{"venues", "events", "news", "feedback"} {
		editor.Get("/editor/" + resource + "?cursor=not-a-cursor").RequireFieldError("cursor")
	}
}
