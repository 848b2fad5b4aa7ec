package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

// postDelivery posts deliveryTime to a server with one reminder, due at 08:00 in London on 4 June 2027.
func postDelivery(t *testing.T, deliveryTime string) *httptest.ResponseRecorder {
	t.Helper()
	h := apitest.New(t)
	date := h.Clock.Today().AddDays(3)
	event := fixtures.CreateEvent(t, h.Store, fixtures.CreateVenue(t, h.Store, "V&A"), "Silk Road", date, date)
	h.Member(testMemberEmail).Put("/saved/"+event.ID.String(), nil).RequireStatus(http.StatusOK)

	response := httptest.NewRecorder()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/deliver?at="+deliveryTime, nil)
	addDeliveryRoute(http.NotFoundHandler(), h.App.Dispatcher).ServeHTTP(response, request)
	return response
}

func TestDeliveryRouteSendsWhatIsDueAtTheChosenTime(t *testing.T) {
	t.Parallel()
	for deliveryTime, expected := range map[string]string{
		"2027-06-04T07:59":     `"sentCount":0`,
		"2027-06-04T08:00":     `"sentCount":1`,
		"2027-06-04T07:00:00Z": `"sentCount":1`,
	} {
		assert.Contains(t, postDelivery(t, deliveryTime).Body.String(), expected, deliveryTime)
	}
}

func TestDeliveryRouteRefusesAMalformedTime(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusBadRequest, postDelivery(t, "tomorrow").Code)
}
