package cell

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"time"

	"hereabouts/server/internal/model"
)

const (
	daysPerWeek  = 7
	closedText   = "closed"
	weekdayNames = `(?:mon|tues?|wed(?:s|nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?`
	timeText     = `(?:\d{1,2}(?:[:.]\d\d)?\s*(?:am|pm|noon)?|noon|midday|midnight)`
	periodText   = timeText + `\s*(?:[-–—]|to|until)\s*` + timeText
	periodsText  = `closed|` + periodText + `(?:\s*(?:,|&|and)\s*` + periodText + `)*`
	dayRangeText = `(` + weekdayNames + `)\b(?:\s*(?:[-–—]|to)\s*(` + weekdayNames + `)\b)?`
)

var (
	periodPattern     = regexp.MustCompile(periodText)
	dayRangePattern   = regexp.MustCompile(dayRangeText)
	closedDaysPattern = regexp.MustCompile(`closed (?:on )?(` + dayRangeText + `)\s*([;.]|$)`)
	weeklyRulePattern = regexp.MustCompile(
		`^(?P<days>(?:` + dayRangeText + `(?:[\s,&/:]|and)*)+)(?P<periods>` + periodsText + `)[\s,;.]*`)
	exceptionPattern = regexp.MustCompile(`^(.+?):?\s+(` + periodsText + `)$`)
	hoursReplacer    = strings.NewReplacer(
		"open ", "", "daily", "mon-sun", "every day", "mon-sun", "weekdays", "mon-fri", "weekends", "sat-sun",
		"24/7", "mon-sun 00:00-00:00", "24 hours", "00:00-00:00", "\n", "; ")
)

// ParseWeeklyHours parses rules such as "Mon-Fri 10am-5.30pm; Sat, Sun 11:00-16:00; Wed closed".
// A later rule replaces an earlier one on the days that they share, unless it repeats the days of the
// rule just before it, when it adds its periods.
func ParseWeeklyHours(text string) ([]model.WeeklyPeriod, error) {
	var periodsByWeekday [daysPerWeek][]model.OpeningPeriod
	remainder := closedDaysPattern.ReplaceAllString(hoursReplacer.Replace(strings.ToLower(text)), "$1 closed;")
	var previousWeekdays []time.Weekday
	for remainder != "" {
		match := weeklyRulePattern.FindStringSubmatch(remainder)
		if match == nil {
			return nil, newWeeklyHoursError(text)
		}
		periods, err := parsePeriods(match[weeklyRulePattern.SubexpIndex("periods")])
		if err != nil {
			return nil, err
		}
		weekdays := listWeekdays(match[weeklyRulePattern.SubexpIndex("days")])
		if len(periods) > 0 && slices.Equal(weekdays, previousWeekdays) {
			periods = slices.Concat(periodsByWeekday[weekdays[0]], periods)
		}
		for _, weekday := range weekdays {
			periodsByWeekday[weekday] = periods
		}
		previousWeekdays, remainder = weekdays, remainder[len(match[0]):]
	}

	weekly := []model.WeeklyPeriod{}
	for weekday, periods := range periodsByWeekday {
		for _, period := range periods {
			weekly = append(weekly, model.WeeklyPeriod{Weekday: time.Weekday(weekday), Opens: period.Opens, Closes: period.Closes})
		}
	}
	// "Closed Mondays" says nothing about the other days, and must not close them.
	if len(weekly) == 0 && !strings.EqualFold(text, FormatWeeklyHours(nil)) {
		return nil, newWeeklyHoursError(text)
	}
	return weekly, nil
}

func newWeeklyHoursError(text string) error {
	return newValueError(text, "is not in the form “Mon-Fri 10am-5pm; Sat 11:00-16:00”.")
}

// ParseHoursExceptions parses rules such as "25/12/2027 closed; 31 May 2027 10am-4pm".
func ParseHoursExceptions(text string) ([]model.HoursException, error) {
	exceptions := []model.HoursException{}
	for _, rule := range ParseList(text) {
		match := exceptionPattern.FindStringSubmatch(strings.ToLower(rule))
		if match == nil {
			return nil, newValueError(rule, "is not in the form “25/12/2027 closed; 31/05/2027 10am-4pm”.")
		}
		date, err := parseDate(match[1], match[1])
		if err != nil {
			return nil, err
		}
		periods, err := parsePeriods(match[2])
		if err != nil {
			return nil, err
		}
		if len(periods) == 0 {
			exceptions = append(exceptions, model.HoursException{Date: date})
		}
		for _, period := range periods {
			exceptions = append(exceptions, model.HoursException{Date: date, Opens: &period.Opens, Closes: &period.Closes})
		}
	}
	return exceptions, nil
}

func parsePeriods(text string) ([]model.OpeningPeriod, error) {
	var periods []model.OpeningPeriod
	for _, rangeText := range periodPattern.FindAllString(text, -1) {
		times, err := ParseTimes(rangeText, Dialect{})
		if err != nil {
			return nil, err
		}
		periods = append(periods, model.OpeningPeriod{Opens: times.Start, Closes: *times.End})
	}
	return periods, nil
}

func listWeekdays(text string) []time.Weekday {
	var weekdays []time.Weekday
	for _, match := range dayRangePattern.FindAllStringSubmatch(text, -1) {
		weekday, lastWeekday := toWeekday(match[1]), toWeekday(cmp.Or(match[2], match[1]))
		for ; weekday != lastWeekday; weekday = (weekday + 1) % daysPerWeek {
			weekdays = append(weekdays, weekday)
		}
		weekdays = append(weekdays, lastWeekday)
	}
	return weekdays
}

// toWeekday converts a name that weekdayNames has matched.
func toWeekday(name string) time.Weekday {
	return time.Weekday(slices.Index([]string{"sun", "mon", "tue", "wed", "thu", "fri", "sat"}, name[:3]))
}

// FormatWeeklyHours is the inverse of ParseWeeklyHours. It joins consecutive days with equal hours.
func FormatWeeklyHours(weekly []model.WeeklyPeriod) string {
	var periodsByDay [daysPerWeek][]string // From Monday.
	for _, period := range weekly {
		dayIndex := (period.Weekday + daysPerWeek - 1) % daysPerWeek
		periodsByDay[dayIndex] = append(periodsByDay[dayIndex], formatPeriod(period.Opens, period.Closes))
	}
	getDayName := func(dayIndex int) string { return time.Weekday((dayIndex + 1) % daysPerWeek).String()[:3] }

	var rules []string
	for first, last := 0, 0; first < daysPerWeek; first = last + 1 {
		last = first
		for last+1 < daysPerWeek && slices.Equal(periodsByDay[last+1], periodsByDay[first]) {
			last++
		}
		days := getDayName(first)
		if last > first {
			days += "-" + getDayName(last)
		}
		rules = append(rules, days+" "+cmp.Or(strings.Join(periodsByDay[first], ", "), closedText))
	}
	return FormatList(rules)
}

// FormatHoursExceptions is the inverse of ParseHoursExceptions.
func FormatHoursExceptions(exceptions []model.HoursException) string {
	rules := make([]string, len(exceptions))
	for index, exception := range exceptions {
		period := closedText
		if exception.Opens != nil {
			period = formatPeriod(*exception.Opens, *exception.Closes)
		}
		rules[index] = exception.Date.String() + " " + period
	}
	return FormatList(rules)
}

func formatPeriod(opens, closes model.TimeOfDay) string {
	closesText := FormatEndTime(&opens, closes)
	if strings.HasSuffix(closesText, "am") && opens.Hour() < 12 {
		return opens.String() + "am-" + closesText
	}
	return opens.String() + "-" + closesText
}
