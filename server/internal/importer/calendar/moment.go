package calendar

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/model"
)

const (
	dateLayout     = "20060102"
	dateTimeLayout = "20060102T150405"
	minYear        = 1900
)

// moment is a DATE or DATE-TIME value. The library's getters read a floating value in the host's
// zone, so this package parses the values itself.
type moment struct {
	instant time.Time // In the value's own zone, in which a series repeats.
	isDate  bool
}

// duration is a DURATION value. Days are nominal and the rest is exact (RFC 5545 section 3.3.6).
type duration struct {
	dayCount int
	elapsed  time.Duration
}

var (
	durationPattern = regexp.MustCompile(`^\+?P(?:(\d{1,4})W)?(?:(\d{1,5})D)?(?:T((?:\d+H)?(?:\d+M)?(?:\d+S)?))?$`)
	ianaZoneSuffix  = regexp.MustCompile(`[A-Z][a-z]+/[A-Za-z_-]+$`)
)

func (m moment) getLondonDate() model.Date { return model.ToLondonDate(m.instant) }

func (m moment) getDurationUntil(end moment) (duration, error) {
	if end.instant.Before(m.instant) {
		return duration{}, newEntryError("This entry ends before it starts. Correct it in the calendar.")
	}
	if m.isDate {
		return duration{dayCount: m.getLondonDate().DaysUntil(end.getLondonDate())}, nil
	}
	return duration{elapsed: end.instant.Sub(m.instant)}, nil
}

func parseDuration(text string) (duration, error) {
	if match := durationPattern.FindStringSubmatch(strings.ToUpper(text)); match != nil {
		weekCount, _ := strconv.Atoi(match[1]) // An absent group is 0.
		dayCount, _ := strconv.Atoi(match[2])
		if elapsed, err := time.ParseDuration("0s" + strings.ToLower(match[3])); err == nil {
			return duration{dayCount: weekCount*7 + dayCount, elapsed: elapsed}, nil
		}
	}
	return duration{}, newEntryError("%s is not a length of time. Give the entry an end in the calendar.", cell.Quote(text))
}

// parseMomentIn parses text in zone. A date is London's, and a value that ends in Z is UTC.
func parseMomentIn(text string, zone *time.Location) (moment, error) {
	value, layout := strings.ToUpper(strings.TrimSpace(text)), dateTimeLayout
	if len(value) == len(dateLayout) {
		layout, zone = dateLayout, model.London
	} else if localValue, isUTC := strings.CutSuffix(value, "Z"); isUTC {
		value, zone = localValue, time.UTC
	}
	instant, err := time.ParseInLocation(layout, value, zone)
	if err != nil || instant.Year() < minYear {
		return moment{}, newEntryError("%s is not a date. Correct it in the calendar.", cell.Quote(text))
	}
	return moment{instant: instant, isDate: layout == dateLayout}, nil
}

// zoneResolver maps TZID parameters to time zones.
type zoneResolver struct {
	definitionsByID map[string]*ics.VTimezone
	zonesByID       map[string]*time.Location // A cache, with nil for an unknown zone.
}

func newZoneResolver(parsed *ics.Calendar) *zoneResolver {
	resolver := &zoneResolver{map[string]*ics.VTimezone{}, map[string]*time.Location{"": model.London}}
	for _, definition := range parsed.Timezones() {
		resolver.definitionsByID[getValue(&definition.ComponentBase, ics.ComponentPropertyTzid)] = definition
	}
	return resolver
}

// parseMoment parses text, one value of property, in the property's zone.
func (resolver *zoneResolver) parseMoment(property *ics.IANAProperty, text string) (moment, error) {
	zoneID := getParameter(property, "TZID")
	zone, isCached := resolver.zonesByID[zoneID]
	if !isCached {
		zone = resolver.findZone(zoneID)
		resolver.zonesByID[zoneID] = zone
	}
	if zone == nil {
		return moment{}, newEntryError("The time zone %s is not known. Set the entry to London time.", cell.Quote(zoneID))
	}
	return parseMomentIn(text, zone)
}

func (resolver *zoneResolver) findZone(zoneID string) *time.Location {
	if zone := ics.WindowsTimezoneToIANA(zoneID); zone != nil {
		return zone
	}
	// Some producers prefix the IANA name, as in /mozilla.org/20050126_1/Europe/London.
	for _, name := range []string{zoneID, ianaZoneSuffix.FindString(zoneID)} {
		if zone, err := time.LoadLocation(name); err == nil && name != "" && name != "Local" {
			return zone
		}
	}
	// Outlook uses display names, such as "(UTC+00:00) Dublin, Edinburgh, Lisbon, London".
	if strings.Contains(zoneID, "London") || hasLondonOffsets(resolver.definitionsByID[zoneID]) {
		return model.London
	}
	return nil
}

func hasLondonOffsets(definition *ics.VTimezone) bool {
	if definition == nil {
		return false
	}
	var standardOffset, daylightOffset string
	for _, component := range definition.Components {
		switch observance := component.(type) {
		case *ics.Standard:
			standardOffset = getValue(&observance.ComponentBase, ics.ComponentProperty(ics.PropertyTzoffsetto))
		case *ics.Daylight:
			daylightOffset = getValue(&observance.ComponentBase, ics.ComponentProperty(ics.PropertyTzoffsetto))
		}
	}
	return strings.TrimLeft(standardOffset, "+-") == "0000" && daylightOffset == "+0100"
}
