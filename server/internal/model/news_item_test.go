package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/model"
)

func TestParseNewsTimeReadsWallClockTimesInLondon(t *testing.T) {
	for text, expected := range map[string]string{
		"2027-03-27T09:00":          "2027-03-27T09:00:00Z",
		"2027-03-28T09:00":          "2027-03-28T08:00:00Z",
		"2027-03-28T01:30":          "2027-03-28T01:30:00Z", // The clocks skip this time.
		"2027-10-31T09:00":          "2027-10-31T09:00:00Z",
		"2027-06-01T09:00:00Z":      "2027-06-01T09:00:00Z",
		"2027-06-01T09:00:00-04:00": "2027-06-01T13:00:00Z",
	} {
		instant, err := model.ParseNewsTime("activeFrom", text)

		require.NoError(t, err)
		assert.Equal(t, expected, instant.Format(time.RFC3339), text)
	}
}

func TestParseNewsTimeNamesTheFieldOfAnInvalidTime(t *testing.T) {
	for _, text := range []string{"", "tomorrow", "2027-04-31T09:00", "2027-06-01"} {
		_, err := model.ParseNewsTime("activeTo", text)

		assert.ErrorContains(t, err, "activeTo must be", text)
	}
}

func TestNewsShowsFromItsStartUntilJustBeforeItsEnd(t *testing.T) {
	start := time.Date(2027, time.June, 1, 9, 0, 0, 0, time.UTC)
	item := model.NewsItem{ActiveFrom: start, ActiveTo: start.Add(time.Hour)}

	assert.Equal(t, model.NewsScheduled, item.GetState(start.Add(-time.Millisecond)))
	assert.Equal(t, model.NewsShowing, item.GetState(start))
	assert.Equal(t, model.NewsEnded, item.GetState(item.ActiveTo))
}
