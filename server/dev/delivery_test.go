package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

func TestDeliveryRouteSendsWhatIsDueAtChosenTime(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	date := h.Clock.Today().AddDays(3)
	event := fixtures.CreateEvent(t, h.Store, fixtures.CreateVenue(t, h.Store, "V&A"), "Silk Road", date, date)
	h.Member(testMemberEmail).Put("/saved/"+event.ID.String(), nil).RequireStatus(http.StatusOK)
	handler := addDeliveryRoute(http.NotFoundHandler(), h.App.Dispatcher)
	deliverAt := func(deliveryTime string) *httptest.ResponseRecorder {
		recorder := httptest.NewRecorder()
		handler.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/deliver?at="+deliveryTime, nil))
		return recorder
	}

	assert.Equal(t, http.StatusBadRequest, deliverAt("tomorrow").Code)
	assert.Contains(t, deliverAt("2027-06-04T07:59").Body.String(), `"sentCount":0`)
	assert.Contains(t, deliverAt("2027-06-04T07:00:00Z").Body.String(), `"sentCount":1`)
}
