package cell

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"hereabouts/server/internal/model"
)

// The serial numbers of 1927 and 2200. A smaller number is more likely a year or a count.
const (
	minSerialDate = 10_000
	maxSerialDate = 110_000
)

// Dialect holds the properties of a file that decide how its numbers are interpreted.
type Dialect struct {
	IsWorkbook bool // Numbers are stored values, without the trailing zeros that were typed.
	Date1904   bool // Serial dates count from 1904.
}

// DateTime is a date in London, with a time when the cell has one.
type DateTime struct {
	Date model.Date
	Time *model.TimeOfDay
	// MayBeDateOnly is true for midnight as written, which is also how software writes a date without a time.
	MayBeDateOnly bool
}

var (
	serialPattern          = regexp.MustCompile(`^\d{5,6}([.,]\d+)?$`)
	numericDatePattern     = regexp.MustCompile(`^(\d{1,2})[/. -](\d{1,2})[/. -](\d{4}|\d{2})(?:\D|$)`)
	weekdayPattern         = regexp.MustCompile(`^(` + weekdayNames + `)\b[.,]*\s*`)
	ordinalPattern         = regexp.MustCompile(`(\d)(st|nd|rd|th)\b( of\b)?`)
	datePunctuationPattern = regexp.MustCompile(`[\s,./–-]+`)
	trailingTimePattern    = regexp.MustCompile(
		`^(.*\d)(?:t|,?\s+(?:at\s+)?)(\d{1,2}:\d\d(?::\d\d)?(?:\s*[ap]\.?m\.?)?|\d{1,2}(?:\.\d\d)?\s*[ap]\.?m\.?|\d\d\.\d\d)(?:\.\d+)?$`)

	// Each layout applies after punctuation is replaced by spaces. None is numeric and month-first.
	dateLayouts = []string{
		"2006 1 2", "2 1 2006", "2 1 06", "20060102", "2 Jan 2006", "2 January 2006", "2 Jan 06",
		"2 January 06", "Jan 2 2006", "January 2 2006", "2006 Jan 2", "2Jan2006",
	}
	instantLayouts = []string{
		"2006-01-02T15:04:05Z07:00", "2006-01-02T15:04Z07:00", "2006-01-02T15:04:05Z0700", "2006-01-02T15:04:05Z07",
	}
)

// ParseDateTime parses a day-first, ISO, written or serial date with an optional time.
// A value with a UTC offset is converted to London time.
func ParseDateTime(text string, dialect Dialect) (DateTime, error) {
	if serialPattern.MatchString(text) {
		return parseSerialDate(text, dialect)
	}
	if dateTime, ok := parseInstant(text); ok {
		return dateTime, nil
	}

	var dateTime DateTime
	dateText := strings.ToLower(text)
	if match := trailingTimePattern.FindStringSubmatch(dateText); match != nil {
		times, err := ParseTimes(match[2], Dialect{})
		if err != nil {
			return DateTime{}, err
		}
		dateText, dateTime.Time, dateTime.MayBeDateOnly = match[1], &times.Start, times.Start == model.TimeOfDay{}
	}
	var err error
	dateTime.Date, err = parseDate(dateText, text)
	return dateTime, err
}

func parseSerialDate(text string, dialect Dialect) (DateTime, error) {
	serial, ok := parseNumber(text)
	if !ok || serial < minSerialDate || serial > maxSerialDate {
		return DateTime{}, newDateError(text)
	}
	minuteCount := int(math.Round(serial * minutesPerDay))
	midnight, err := excelize.ExcelDateToTime(float64(minuteCount/minutesPerDay), dialect.Date1904)
	if err != nil {
		return DateTime{}, newDateError(text)
	}
	return DateTime{model.NewDate(midnight.Date()), new(toTimeOfDay(minuteCount)), minuteCount%minutesPerDay == 0}, nil
}

func parseInstant(text string) (DateTime, bool) {
	if len(text) <= len(time.DateOnly) {
		return DateTime{}, false
	}
	text = strings.Replace(strings.Replace(text, " UTC", "Z", 1), " ", "T", 1)
	for _, layout := range instantLayouts {
		instant, err := time.Parse(layout, strings.ReplaceAll(text, " ", ""))
		if err != nil {
			continue
		}
		date, timeOfDay := model.ToLondonDate(instant), model.ToLondonTimeOfDay(instant)
		isUTCMidnight := instant.Format("15:04Z07") == "00:00Z"
		return DateTime{date, &timeOfDay, isUTCMidnight || timeOfDay == model.TimeOfDay{}}, true
	}
	return DateTime{}, false
}

// parseDate parses lower-case dateText. Errors quote cellText.
func parseDate(dateText, cellText string) (model.Date, error) {
	weekdayPrefix := weekdayPattern.FindString(dateText)
	normalized := ordinalPattern.ReplaceAllString(dateText[len(weekdayPrefix):], "$1")
	normalized = strings.TrimSpace(datePunctuationPattern.ReplaceAllString(normalized, " "))
	normalized = strings.Replace(normalized, "sept ", "sep ", 1)

	for _, layout := range dateLayouts {
		parsed, err := time.Parse(layout, normalized)
		if err != nil {
			continue
		}
		if weekdayPrefix != "" && toWeekday(weekdayPrefix) != parsed.Weekday() {
			return model.Date{}, newValueError(cellText, "names the wrong day: %s is a %s. Correct the day or the date.",
				parsed.Format("2 January 2006"), parsed.Weekday())
		}
		return model.NewDate(parsed.Date()), nil
	}
	if IsMonthFirst(dateText) {
		return model.Date{}, newValueError(cellText, "has the month first. Write the day first, like 23/04/2027.")
	}
	if numericDatePattern.MatchString(dateText) && len(dateText) <= len(time.DateOnly) {
		return model.Date{}, newValueError(cellText, "is not a day in the calendar. Check the day and the month.")
	}
	return model.Date{}, newDateError(cellText)
}

func newDateError(text string) error {
	return newValueError(text, "is not a date. Write one date with its year, like 23/04/2027 or 23 April 2027. "+
		"An end date needs a column of its own.")
}

// IsMonthFirst reports whether text is a numeric date that is valid only with the month first.
func IsMonthFirst(text string) bool {
	first, second := getLeadingNumbers(text)
	return first >= 1 && first <= 12 && second > 12 && second <= 31
}

// DependsOnDateOrder reports whether text is a numeric date whose day and month could be swapped.
func DependsOnDateOrder(text string) bool {
	first, second := getLeadingNumbers(text)
	return first != second && first <= 12 && second <= 12
}

func getLeadingNumbers(text string) (first, second int) {
	match := numericDatePattern.FindStringSubmatch(text)
	if match == nil {
		return 0, 0
	}
	return toInteger(match[1]), toInteger(match[2])
}

// toInteger converts digits that a pattern has matched. An empty group is 0.
func toInteger(digits string) int {
	number, _ := strconv.Atoi(digits)
	return number
}
