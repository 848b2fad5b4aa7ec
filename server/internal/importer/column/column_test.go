package column_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/importer/column"
)

func TestMatchHeadersIgnoresCasePunctuationAndAnnotations(t *testing.T) {
	fields := column.Events.MatchHeaders([]string{" EVENT_TITLE* ", "Start-Date (dd/mm/yyyy)", "Price (£)", "Organiser"})
	assert.Equal(t, []column.Field{column.Title, column.StartDate, column.PriceNote, column.Ignored}, fields)
}

func TestMatchHeadersIgnoresTheRecordsNameAsAPrefix(t *testing.T) {
	fields := column.Events.MatchHeaders([]string{"Event End Date", "Event Venue Name", "Exhibition description", "Event"})
	assert.Equal(t, []column.Field{column.EndDate, column.Venue, column.Description, column.Title}, fields)
}

func TestMatchHeadersReadsTextInBracketsThatNamesTheField(t *testing.T) {
	assert.Equal(t, []column.Field{column.EndDate, column.StartDate}, column.Events.MatchHeaders([]string{"Date (end)", "Date (start)"}))
}

func TestMatchHeadersPrefersTheBestSpellingInAnyOrder(t *testing.T) {
	assert.Equal(t, []column.Field{column.Ignored, column.Title}, column.Events.MatchHeaders([]string{"Summary", "Title"}))
	assert.Equal(t, []column.Field{column.Title, column.Ignored}, column.Events.MatchHeaders([]string{"Title", "Summary"}))
}

func TestMatchHeadersGivesTheAddressSeveralColumns(t *testing.T) {
	fields := column.Venues.MatchHeaders([]string{"Address line 1", "address2", "Town"})
	assert.Equal(t, []column.Field{column.Address, column.Address, column.Address}, fields)
}

func TestEachFieldMatchesItsOwnLabel(t *testing.T) {
	for _, schema := range []column.Schema{column.Venues, column.Events} {
		for _, field := range schema.ListFields() {
			assert.Equal(t, field, schema.FindField(field.ToLabel()))
		}
	}
}
