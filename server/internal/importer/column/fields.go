package column

// The fields. Those that a record stores have the name that the API gives them.
const (
	CatalogID   Field = "hereaboutsId"
	ExternalID  Field = "externalId"
	Description Field = "description"
	Address     Field = "address"
	Postcode    Field = "postcode"
	Lat         Field = "lat"
	Lon         Field = "lon"
	Coordinates Field = "coordinates"

	Name             Field = "name"
	Category         Field = "category"
	OtherNames       Field = "otherNames"
	WebsiteURL       Field = "websiteUrl"
	OpeningHours     Field = "openingHours"
	HoursExceptions  Field = "hoursExceptions"
	OpeningNotes     Field = "openingNotes"
	StepFreeEntry    Field = "stepFreeEntry"
	AccessibleToilet Field = "accessibleToilet"
	HearingLoop      Field = "hearingLoop"
	Archived         Field = "archived"

	Title          Field = "title"
	Venue          Field = "venue"
	VenueID        Field = "venueId"
	VenueCategory  Field = "venueCategory"
	Kind           Field = "kind"
	StartDate      Field = "startDate"
	EndDate        Field = "endDate"
	StartTime      Field = "startTime"
	EndTime        Field = "endTime"
	PriceType      Field = "priceType"
	PriceNote      Field = "priceNote"
	IsFree         Field = "isFree"
	BookingURL     Field = "bookingUrl"
	AccessFeatures Field = "accessFeatures"
	Status         Field = "status"
	SeriesID       Field = "seriesId"
)

var (
	addressDefinition = definition{Address, "venueaddress fulladdress streetaddress address1 addressline1 street " +
		"address2 addressline2 address3 addressline3 address4 addressline4 town city townorcity towncity"}
	postcodeDefinition    = definition{Postcode, "venuepostcode postalcode zip zipcode"}
	latDefinition         = definition{Lat, "latitude venuelat venuelatitude"}
	lonDefinition         = definition{Lon, "longitude long lng venuelon venuelongitude"}
	coordinatesDefinition = definition{Coordinates, "latlon latlong latlng geo"}
	descriptionDefinition = definition{Description, "details about desc"}
)

// Venues is the schema of a venues file.
var Venues = newSchema([]string{"venue", "museum"},
	definition{Name, "venuename venue nameofvenue nameofmuseum museumname sitename placename title"},
	definition{Category, "venuecategory venuetype type kind"},
	addressDefinition, postcodeDefinition, latDefinition, lonDefinition, coordinatesDefinition, descriptionDefinition,
	definition{WebsiteURL, "website webaddress homepage web url link"},
	definition{OtherNames, "othername alternativenames alternativename alsoknownas aka aliases"},
	definition{OpeningHours, "openingtimes weeklyhours hours"},
	definition{HoursExceptions, "openingexceptions openinghoursexceptions exceptions specialhours"},
	definition{OpeningNotes, "openingnote"},
	definition{StepFreeEntry, "stepfree stepfreeaccess"},
	definition{AccessibleToilet, "accessibletoilets accessiblewc"},
	definition{HearingLoop, "inductionloop"},
	definition{Archived, ""},
	definition{ExternalID, "id uid reference ref"},
	definition{CatalogID, ""},
)

// Events is the schema of an events file.
var Events = newSchema([]string{"event", "exhibition"},
	definition{Title, "eventtitle eventname event exhibitiontitle exhibition name subject summary what"},
	definition{Venue, "venuename location place where"},
	definition{StartDate, "date dates startdatetime start starts startsat startat startlocal datestart datefrom fromdate " +
		"from firstday openingdate opens datetime dateandtime when"},
	definition{EndDate, "enddatetime end ends endsat endat endlocal dateend dateto todate to until lastday " +
		"closingdate closes finishdate finish"},
	definition{StartTime, "time times timestart timefrom"},
	definition{EndTime, "finishtime timeend timeto"},
	definition{Kind, "type category"},
	descriptionDefinition,
	definition{PriceNote, "price prices ticketprice cost admission"},
	definition{PriceType, "freeorpaid"},
	definition{IsFree, "free freeentry"},
	definition{BookingURL, "bookinglink ticketurl ticketlink eventurl booking tickets url link website"},
	definition{AccessFeatures, "access accessibility"},
	definition{Status, ""},
	addressDefinition, postcodeDefinition, latDefinition, lonDefinition, coordinatesDefinition,
	definition{VenueCategory, "venuetype"},
	definition{VenueID, ""},
	definition{SeriesID, ""},
	definition{ExternalID, "id uid reference ref"},
	definition{CatalogID, ""},
)
