package cell

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"hereabouts/server/internal/model"
)

const (
	minutesPerDay     = 24 * 60
	minutesPerHalfDay = 12 * 60

	// A start from 1:00 to this hour, without am, pm or a leading zero, may mean the afternoon.
	lastAmbiguousStartHour = 7
	// From this hour, the 24-hour clock has no leading zero to omit.
	firstTwoDigitHour = 10
)

// Times is a start time with an optional end time.
type Times struct {
	Start            model.TimeOfDay
	End              *model.TimeOfDay
	IsMorningAssumed bool // Start is written like 8.30, which may also mean the evening.
}

// clockTime is a time as it was written.
type clockTime struct {
	minuteCount int
	hasMeridiem bool
	mayBePM     bool // The hour is 1 to 11 and has neither am, pm nor a leading zero.
	mayBeAM     bool // The hour is 12 and has neither am nor pm.
}

var (
	clockPattern    = regexp.MustCompile(`^(\d{1,2})(?:[:.,h]?(\d\d)(?::\d\d(?:\.\d+)?)?)?\s*(?:([ap])\.?m\.?|h|hrs)?$`)
	rangePattern    = regexp.MustCompile(`\s*(?:[-–—]|\bto\b|\buntil\b)\s*`)
	openEndPattern  = regexp.MustCompile(`^from\s+|\s*(?:[-–—]|\b(?:to|till?|until))\s*late$|\s+onwards$`)
	fractionPattern = regexp.MustCompile(`^0[.,](\d|[6-9]\d|\d{3,})$`)
	namedTimes      = map[string]string{
		"noon": "12pm", "midday": "12pm", "12noon": "12pm", "midnight": "12am", "12midnight": "12am",
	}
)

// IsUntimed reports whether text says that there is no time, as "All day" and "TBC" do.
func IsUntimed(text string) bool {
	keyword := ToKeyword(text)
	return keyword == "allday" || keyword == "tbc" || keyword == "tba"
}

// ParseTimes parses a start time such as 19:30 or "7.30pm till late", or a range such as 7-9pm.
func ParseTimes(text string, dialect Dialect) (Times, error) {
	normalized := openEndPattern.ReplaceAllString(strings.ToLower(text), "")
	start, ok := parseClockTime(normalized, dialect)
	var end *clockTime
	if parts := rangePattern.Split(normalized, 2); !ok && len(parts) == 2 {
		parsedEnd, isEndValid := parseClockTime(parts[1], Dialect{})
		start, ok = parseClockTime(parts[0], Dialect{})
		ok, end = ok && isEndValid, &parsedEnd
	}
	if !ok {
		return Times{}, newTimeError(text)
	}

	if start.mayBePM && end != nil && end.hasMeridiem {
		if start.minuteCount+minutesPerHalfDay < end.minuteCount {
			start.minuteCount += minutesPerHalfDay
		}
		start.mayBePM = end.minuteCount < start.minuteCount
		if start.mayBePM {
			return Times{}, newMeridiemError(text)
		}
	}
	if start.mayBePM && start.minuteCount/60 <= lastAmbiguousStartHour {
		return Times{}, newMeridiemError(text)
	}
	times := Times{Start: toTimeOfDay(start.minuteCount), IsMorningAssumed: start.mayBePM && start.minuteCount/60 < firstTwoDigitHour}
	if end != nil {
		if end.isAmbiguousAfter(times.Start) {
			return Times{}, newMeridiemError(text)
		}
		times.End = new(toTimeOfDay(end.minuteCount))
	}
	return times, nil
}

// ParseEndTime parses the end of a period that begins at start, which may be nil.
func ParseEndTime(text string, start *model.TimeOfDay, dialect Dialect) (model.TimeOfDay, error) {
	end, ok := parseClockTime(text, dialect)
	if !ok {
		return model.TimeOfDay{}, newTimeError(text)
	}
	if start != nil && end.isAmbiguousAfter(*start) {
		return model.TimeOfDay{}, newMeridiemError(text)
	}
	return toTimeOfDay(end.minuteCount), nil
}

// FormatEndTime is the inverse of ParseEndTime. It adds am or pm to a time on the next day that would be ambiguous.
func FormatEndTime(start *model.TimeOfDay, end model.TimeOfDay) string {
	switch {
	case start == nil || start.Before(end) || end.Hour() < firstTwoDigitHour || end.Hour() > 12:
		return end.String()
	case end.Hour() == 12:
		return end.String() + "pm"
	default:
		return end.String() + "am"
	}
}

// isAmbiguousAfter reports whether the time, which reads as the next day, could also be 12 hours earlier.
func (end clockTime) isAmbiguousAfter(start model.TimeOfDay) bool {
	return !start.Before(toTimeOfDay(end.minuteCount)) &&
		(end.mayBeAM || (end.mayBePM && start.Before(toTimeOfDay(end.minuteCount+minutesPerHalfDay))))
}

func parseClockTime(text string, dialect Dialect) (clockTime, bool) {
	if number, ok := parseNumber(text); ok && number >= 0 {
		isSerialDate := number >= minSerialDate && number <= maxSerialDate && dialect.IsWorkbook
		if isSerialDate || fractionPattern.MatchString(text) || (dialect.IsWorkbook && number < 1) {
			return clockTime{minuteCount: int(math.Round(number*minutesPerDay)) % minutesPerDay}, true
		}
		if dialect.IsWorkbook && number < 24 {
			text = strconv.FormatFloat(number, 'f', 2, 64) // A typed 19.30 is stored as 19.3.
			// A typed 24:00 is stored as 1 and 25:00 as 1.0417, which are not 1.00 and 1.04.
			if rounded, _ := parseNumber(text); number == 1 || math.Abs(rounded-number) > 1e-9 {
				return clockTime{}, false
			}
		}
	}
	if namedTime, ok := namedTimes[ToKeyword(text)]; ok {
		text = namedTime
	}
	match := clockPattern.FindStringSubmatch(strings.ToLower(text))
	if match == nil {
		return clockTime{}, false
	}

	hour, minute, meridiem := toInteger(match[1]), toInteger(match[2]), match[3]
	if minute > 59 || hour*60+minute > minutesPerDay || (meridiem == "a" && hour > 12) {
		return clockTime{}, false
	}
	if meridiem != "" {
		hour %= 12
	}
	if meridiem == "p" {
		hour += 12
	}
	return clockTime{
		minuteCount: (hour*60 + minute) % minutesPerDay,
		hasMeridiem: meridiem != "",
		mayBePM:     meridiem == "" && hour < 12 && match[1][0] != '0',
		mayBeAM:     meridiem == "" && hour == 12,
	}, true
}

func toTimeOfDay(minuteCount int) model.TimeOfDay {
	return model.NewTimeOfDay(minuteCount/60%24, minuteCount%60)
}

func newTimeError(text string) error {
	return newValueError(text, "is not a time. Write it like 19:30 or 7.30pm.")
}

func newMeridiemError(text string) error {
	return newValueError(text, "could be morning or evening. Add am or pm, or use the 24-hour clock, like 07:30 or 19:30.")
}
