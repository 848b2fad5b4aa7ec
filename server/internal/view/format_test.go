package view

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
)

func TestDatesAndTimesAreFormatted(t *testing.T) {
	evening := new(model.NewTimeOfDay(19, 30))
	for expected, snapshot := range map[string]model.EventSnapshot{
		"Always on":                       {IsSite: true},
		"Fri 4 Jun 2027, 19:30":           {StartDate: today, EndDate: today, StartTime: evening},
		"Fri 4 Jun 2027, Until 19:30":     {StartDate: today, EndDate: today, EndTime: evening},
		"Fri 4 Jun – Sat 5 Jun 2027":      {StartDate: today, EndDate: today.AddDays(1)},
		"Fri 4 Jun 2027 – Sat 3 Jun 2028": {StartDate: today, EndDate: today.AddDays(365)},
	} {
		assert.Equal(t, expected, formatWhen(snapshot))
	}
}

func TestAddressShowsPostcodeOnce(t *testing.T) {
	for _, address := range []string{"Cromwell Road", "Cromwell Road, SW7 2RL"} {
		assert.Equal(t, "Cromwell Road, SW7 2RL", formatAddress(&model.Venue{Address: address, Postcode: "SW7 2RL"}))
	}
}

func TestFreeEventSaysFreeOnce(t *testing.T) {
	for note, expected := range map[string]Fact{
		"":                 {Label: "Price", Value: "Free"},
		"Book ahead":       {Label: "Price", Value: "Free", Detail: "Book ahead"},
		"Free, book ahead": {Label: "Price", Value: "Free, book ahead"},
	} {
		assert.Equal(t, expected, formatPrice(&model.Event{PriceType: model.PriceFree, PriceNote: note}))
	}
}
