package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
)

const clockMuseum = "name,lat,lon\nThe Clock Museum,51.5000,-0.1700\n"

func TestPositionComesFromCoordinatesThenPostcodeThenAddress(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("name;address;postcode;lat;lon\nA;;SW7 2DD;51,5;-0,17\nB;1 Road, N8 9BT;sw72dd;NA;NA\nC;\"1 Road\nSW7 2DD\";;;\n")

	postcodePoint, _ := geo.LocateBundledPostcode("SW7 2DD")
	venues := c.listVenues()
	for index, expected := range []geo.Point{{Lat: 51.5, Lon: -0.17}, postcodePoint, postcodePoint} {
		assert.Equal(t, expected, geo.Point{Lat: venues[index].Lat, Lon: venues[index].Lon})
	}
}

func TestAPostcodeAtTheEndOfAnAddressMovesToItsOwnField(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("name,address\nA,\"1 Road\nSW7 2DD\"\n")
	venue := c.listVenues()[0]
	assert.Equal(t, []string{"1 Road", "SW7 2DD"}, []string{venue.Address, venue.Postcode})
}

func TestAddressColumnsAreJoinedInTheirOwnOrder(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("town,address2,name,address1,postcode\nLondon,NA,A,1 Road,SW7 2DD\n")
	assert.Equal(t, "1 Road, London", c.listVenues()[0].Address)
}

func TestAVenueWithoutAUsablePositionIsRefusedWithTheCause(t *testing.T) {
	report := newCatalog(t).importVenues(
		"name,postcode,lat,lon\nA,,,\nB,M1 1AE,,\nC,,-0.17,51.5\nD,,51.6565,-0.3903\nE,,51.5,\n")

	for index, expectedText := range []string{
		"has no position", "“M1 1AE” is not a London postcode", "wrong way round", "outside Greater London", "both latitude and longitude",
	} {
		requireProblem(t, report, importer.SeverityError, index+2, expectedText)
	}
	assert.Equal(t, importer.Counts{Refused: 5}, report.Counts)
}

func TestHalfAPositionFallsBackToThePostcodeWithAWarning(t *testing.T) {
	report := newCatalog(t).importVenues("name,postcode,lat,lon\nA,SW7 2DD,51.5,NA\n")
	requireProblem(t, report, importer.SeverityWarning, 2, "half of a position")
	assert.Equal(t, 1, report.Counts.Created)
}

func TestALinkThatIsNotHTTPSIsLeftOutAndTheRowIsKept(t *testing.T) {
	c := newCatalog(t)
	report := c.importVenues("name,postcode,Website\nA,SW7 2DD,http://example.com\n")

	problem := requireProblem(t, report, importer.SeverityWarning, 2, "“http://example.com” is not a full link")
	assert.Equal(t, "Website", problem.Column)
	assert.Empty(t, c.listVenues()[0].WebsiteURL)
}

func TestOtherNamesAreImported(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("name,postcode,Also known as\nClock Museum,SW7 2DD,Clocks; TCM\n")
	assert.Equal(t, []string{"Clocks", "TCM"}, c.listVenues()[0].OtherNames)
}

func TestAccessFacilitiesAreImported(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("name,postcode,Step-free,Accessible toilet,Hearing loop\nClock Museum,SW7 2DD,Yes,N,\n")

	venue := c.listVenues()[0]
	assert.Equal(t, []model.Availability{"yes", "no", "unknown"},
		[]model.Availability{venue.StepFreeEntry, venue.AccessibleToilet, venue.HearingLoop})
}

func TestWeeklyHoursAndTheirExceptionsAreImported(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("name,postcode,Opening hours,Exceptions\nClock Museum,SW7 2DD,Tue-Sun 10am-5pm,31/05/2027 10am-4pm\n")

	hours := c.listVenues()[0].OpeningHours
	assert.Equal(t, "Mon closed; Tue-Sun 10:00-17:00", cell.FormatWeeklyHours(hours.Weekly))
	assert.Equal(t, "2027-05-31 10:00-16:00", cell.FormatHoursExceptions(hours.Exceptions))
}

func TestHoursInFreeTextBecomeAnOpeningNote(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("name,postcode,hours\nA,SW7 2DD,By appointment\n")
	assert.Nil(t, c.listVenues()[0].OpeningHours)
	assert.Equal(t, "By appointment", c.listVenues()[0].OpeningNotes)
}

func TestExceptionsAloneDoNotCloseAVenueWithUnknownHours(t *testing.T) {
	c := newCatalog(t)
	report := c.importVenues("name,postcode,exceptions\nA,SW7 2DD,25/12/2027 closed\n")
	requireProblem(t, report, importer.SeverityWarning, 2, "need weekly opening hours")
	assert.Nil(t, c.listVenues()[0].OpeningHours)
}

func TestTheCategoryOptionAppliesOnlyToNewVenuesWithoutOne(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("name,postcode\nA,SW7 2DD\n")
	c.options.Category = model.CategoryMusic
	c.importVenues("name,postcode,type\nA,SW7 2DD,\nB,SW7 2DD,\nC,SW7 2DD,Theater\n")

	venues := c.listVenues()
	assert.Equal(t, []model.VenueCategory{"other", "music", "theatre"},
		[]model.VenueCategory{venues[0].Category, venues[1].Category, venues[2].Category})
}

func TestTheFilesVenuesWithNothingListedAreCounted(t *testing.T) {
	c := newCatalog(t)
	fixtures.CreateEvent(t, c.Store, fixtures.CreateVenue(t, c.Store, "Assembly Hall"), "Talk", today, today)
	fixtures.CreateVenue(t, c.Store, "Jazz Cellar")
	assert.Equal(t, 1, c.importVenues(clockMuseum+"Assembly Hall,,\n").Counts.UnlistedVenues)
}

func TestSiteListingsArePublishedOnceForVenuesWithNothingListed(t *testing.T) {
	c := newCatalog(t)
	listedVenue := fixtures.CreateVenue(t, c.Store, "Assembly Hall")
	fixtures.CreateEvent(t, c.Store, listedVenue, "Talk", today, today)
	const content = clockMuseum + "Assembly Hall,,\n"
	c.options.SiteListings = true
	assert.Equal(t, importer.Counts{Created: 1, Unchanged: 1, SiteListings: 1}, c.importVenues(content).Counts)
	assert.Equal(t, importer.Counts{Unchanged: 2}, c.importVenues(content).Counts)
	assert.Equal(t, 1, c.CountRows(t, "events WHERE kind = 'site' AND status = 'published' AND title = 'The Clock Museum'"))
}

func TestASiteListingThatAnEditorUnpublishedIsNotReplaced(t *testing.T) {
	c := newCatalog(t)
	c.options.SiteListings = true
	c.importVenues(clockMuseum)
	c.Exec(t, "UPDATE events SET status = 'draft'")
	assert.Equal(t, importer.Counts{Unchanged: 1, UnlistedVenues: 1}, c.importVenues(clockMuseum).Counts)
}

func TestUnknownHeadersRefuseEveryRowUntilTheEditorMatchesThem(t *testing.T) {
	c := newCatalog(t)
	const content = "Building,PC\nClock Museum,SW7 2DD\n"
	report := c.importVenues(content)
	requireProblem(t, report, importer.SeverityError, 1, "No column gives the name")
	assert.Equal(t, importer.Counts{Refused: 1}, report.Counts)

	c.options.Columns = map[int]column.Field{0: column.Name, 1: column.Postcode}
	assert.Equal(t, 1, c.importVenues(content).Counts.Created)
}

func TestAColumnThatLosesItsFieldToAnotherIsReported(t *testing.T) {
	report := newCatalog(t).importVenues("Title,Name,postcode\nMr,Clock Museum,SW7 2DD\n")
	assert.Equal(t, "Title", requireProblem(t, report, importer.SeverityWarning, 1, "“Name” already gives the name").Column)
}
