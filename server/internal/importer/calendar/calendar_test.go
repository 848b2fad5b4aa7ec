package calendar_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/importer/calendar"
	"hereabouts/server/internal/model"
)

var today = model.NewDate(2027, time.March, 1)

// buildCalendar wraps the space-separated properties of each entry. An underscore is a space.
func buildCalendar(entries ...string) string {
	text := "BEGIN:VCALENDAR\n"
	for _, properties := range entries {
		text += "BEGIN:VEVENT\nUID:talk\n" + strings.NewReplacer(" ", "\n", "_", " ").Replace(properties) + "\nEND:VEVENT\n"
	}
	return text + "END:VCALENDAR\n"
}

func readEntries(t *testing.T, text string) []calendar.Entry {
	t.Helper()
	entries, err := calendar.Read(text, today)
	require.NoError(t, err)
	return entries
}

func formatOccurrences(t *testing.T, entry calendar.Entry) string {
	t.Helper()
	require.Empty(t, entry.Refusal)
	var parts []string
	for _, occurrence := range entry.Occurrences {
		text := occurrence.StartDate.String()[5:]
		if occurrence.EndDate != occurrence.StartDate {
			text += ".." + occurrence.EndDate.String()[5:]
		}
		if occurrence.StartTime != nil {
			text += " " + occurrence.StartTime.String()
		}
		if occurrence.EndTime != nil {
			text += "-" + occurrence.EndTime.String()
		}
		parts = append(parts, text)
	}
	return strings.Join(parts, ", ")
}

type occurrenceCase struct{ name, properties, expected string }

func checkOccurrences(t *testing.T, testCases []occurrenceCase) {
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, formatOccurrences(t, readEntries(t, buildCalendar(testCase.properties))[0]))
		})
	}
}

func TestReadConvertsStartsToLondonTime(t *testing.T) {
	checkOccurrences(t, []occurrenceCase{
		{"floating", "DTSTART:20270710T110000", "07-10 11:00"},
		{"UTC", "DTSTART:20270710T100000Z", "07-10 11:00"},
		{"UTC on the previous day", "DTSTART:20270709T233000Z", "07-10 00:30"},
		{"IANA zone", "DTSTART;TZID=America/Chicago:20270710T050000", "07-10 11:00"},
		{"prefixed IANA zone", "DTSTART;TZID=/mozilla.org/2005/Europe/Paris:20270710T120000", "07-10 11:00"},
		{"Windows zone", "DTSTART;TZID=Romance_Standard_Time:20270710T120000", "07-10 11:00"},
		{"Outlook display name", `DTSTART;TZID="(UTC+00:00)_Dublin,_Edinburgh,_Lisbon,_London":20270710T110000`, "07-10 11:00"},
		{"lower-case names", "dtstart;tzid=Europe/Paris:20270710T120000", "07-10 11:00"},
	})
}

func TestReadRecognisesACustomZoneWithLondonsOffsets(t *testing.T) {
	zone := "BEGIN:VTIMEZONE\nTZID:Custom\nBEGIN:STANDARD\nTZOFFSETTO:-0000\nEND:STANDARD\n" +
		"BEGIN:DAYLIGHT\nTZOFFSETTO:+0100\nEND:DAYLIGHT\nEND:VTIMEZONE\nEND:VCALENDAR"
	text := strings.Replace(buildCalendar("DTSTART;TZID=Custom:20270710T110000"), "END:VCALENDAR", zone, 1)
	assert.Equal(t, "07-10 11:00", formatOccurrences(t, readEntries(t, text)[0]))
}

func TestReadDerivesTheEnd(t *testing.T) {
	checkOccurrences(t, []occurrenceCase{
		{"exclusive end date", "DTSTART;VALUE=DATE:20270514 DTEND;VALUE=DATE:20270517", "05-14..05-16"},
		{"one day", "DTSTART;VALUE=DATE:20270514", "05-14"},
		{"dates across a clock change", "DTSTART;VALUE=DATE:20270327 DTEND;VALUE=DATE:20270330", "03-27..03-29"},
		{"duration in weeks", "DTSTART;VALUE=DATE:20270514 DURATION:P1W", "05-14..05-20"},
		{"duration in hours", "DTSTART:20270514T193000 DURATION:PT1H45M", "05-14 19:30-21:15"},
		{"next morning", "DTSTART:20270612T220000 DTEND:20270613T030000", "06-12 22:00-03:00"},
		{"several days", "DTSTART:20270611T180000 DTEND:20270613T160000", "06-11..06-13 18:00-16:00"},
		{"midnight to midnight", "DTSTART:20270612T000000 DTEND:20270614T000000", "06-12..06-13"},
	})
}

func TestReadExpandsRepeatRules(t *testing.T) {
	const friday = "DTSTART:20270326T183000 "
	checkOccurrences(t, []occurrenceCase{
		{"across a clock change", friday + "RRULE:FREQ=WEEKLY;COUNT=2", "03-26 18:30, 04-02 18:30"},
		{"in UTC", "DTSTART:20270326T183000Z RRULE:FREQ=WEEKLY;COUNT=2", "03-26 18:30, 04-02 19:30"},
		{"date-only UNTIL", friday + "RRULE:FREQ=WEEKLY;UNTIL=20270402", "03-26 18:30, 04-02 18:30"},
		{"trailing semicolon", friday + "RRULE:FREQ=DAILY;COUNT=2;", "03-26 18:30, 03-27 18:30"},
		{"start outside the rule", friday + "RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=2", "03-26 18:30, 03-29 18:30"},
		{"floating EXDATE", friday + "RRULE:FREQ=WEEKLY;COUNT=3 EXDATE:20270402T183000", "03-26 18:30, 04-09 18:30"},
		{"UTC EXDATE", friday + "RRULE:FREQ=WEEKLY;COUNT=3 EXDATE:20270402T173000Z", "03-26 18:30, 04-09 18:30"},
		{"date-only EXDATE list", friday + "RRULE:FREQ=WEEKLY;COUNT=3 EXDATE;VALUE=DATE:20270326,20270402", "04-09 18:30"},
		{"RDATE period", friday + "RDATE;VALUE=PERIOD:20270501T140000/PT1H", "03-26 18:30, 05-01 14:00-15:00"},
		{"past dates", "DTSTART:20270219T183000 RRULE:FREQ=WEEKLY;COUNT=3", "03-05 18:30"},
		{"rule that never matches", friday + "RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30", "03-26 18:30"},
	})
}

func TestReadExpandsAnEndlessRuleOneYearAhead(t *testing.T) {
	occurrences := readEntries(t, buildCalendar("DTSTART:20200101T100000 RRULE:FREQ=DAILY"))[0].Occurrences
	assert.Equal(t, today, occurrences[0].StartDate)
	assert.Equal(t, today.AddDays(365), occurrences[len(occurrences)-1].StartDate)
}

func TestReadReplacesAnOverriddenOccurrenceAndKeepsItsKey(t *testing.T) {
	entries := readEntries(t, buildCalendar(
		"DTSTART:20270326T183000 RRULE:FREQ=WEEKLY;COUNT=2", "RECURRENCE-ID:20270402T183000 DTSTART:20270403T140000"))
	assert.Equal(t, "03-26 18:30", formatOccurrences(t, entries[0]))
	assert.Equal(t, "04-03 14:00", formatOccurrences(t, entries[1]))
	assert.Equal(t, "2027-04-02", entries[1].Occurrences[0].Key)
}

func TestReadRefusesAnEntryAndNamesTheCause(t *testing.T) {
	const start = "DTSTART:20270326T183000 "
	for properties, expectedCause := range map[string]string{
		"SUMMARY:Talk":                               "no start date",
		"DTSTART:20270431":                           "“20270431” is not a date",
		"DTSTART;TZID=Local:20270326T183000":         "time zone “Local” is not known",
		start + "DTEND:20270325T183000":              "ends before it starts",
		start + "CLASS:PRIVATE":                      "marked private",
		start + "RRULE:FREQ=SECONDLY":                "more than once a day",
		start + "RRULE:FREQ=DAILY;BYHOUR=9,18":       "more than once a day",
		start + "RRULE:FREQ=DAILY;COUNT=0":           "cannot be read",
		start + "RRULE:FREQ=MONTHLY;BYDAY=20FR":      "cannot be read",
		"RECURRENCE-ID;RANGE=THISANDFUTURE:20270326": "from one date onwards",
	} {
		assert.Contains(t, readEntries(t, buildCalendar(properties))[0].Refusal, expectedCause, properties)
	}
}

func TestReadMarksCancellations(t *testing.T) {
	assert.True(t, readEntries(t, buildCalendar("STATUS:CANCELLED"))[0].IsCancelled)
	text := strings.Replace(buildCalendar("SUMMARY:Talk"), "\n", "\nMETHOD:CANCEL\n", 1)
	assert.True(t, readEntries(t, text)[0].IsCancelled)
}

func TestReadUnfoldsAndUnescapesText(t *testing.T) {
	assert.Equal(t, "Jazz, late", readEntries(t, buildCalendar(`SUMMARY:Jazz\,_la _te`))[0].Title)
}

func TestReadNumbersEntriesByPhysicalLine(t *testing.T) {
	entries := readEntries(t, buildCalendar("SUMMARY:Fol _ded DTSTART:20270326", "DTSTART:20270327"))
	assert.Equal(t, []int{2, 8}, []int{entries[0].Line, entries[1].Line})
}

func TestReadAcceptsAPropertyBetweenEntries(t *testing.T) {
	text := strings.Replace(buildCalendar("DTSTART:20270326"), "END:VEVENT\n", "END:VEVENT\nX-WR-CALNAME:Talks\n", 1)
	assert.Len(t, readEntries(t, text), 1)
}

func TestReadSkipsAMalformedExtensionProperty(t *testing.T) {
	text := buildCalendar(`DTSTART:20270326 X-APPLE-STRUCTURED-LOCATION;X-TITLE=The_"Hall":geo:51.5,-0.11`)
	assert.Equal(t, "03-26", formatOccurrences(t, readEntries(t, text)[0]))
}

func TestReadQuotesAMalformedLine(t *testing.T) {
	_, err := calendar.Read(buildCalendar("DTSTART:20270326 DESCRIPTION:First second_line"), today)
	assert.ErrorContains(t, err, "damaged at the line “second line”")
}

func TestReadConvertsAnHTMLDescriptionToText(t *testing.T) {
	const description = `<p><b>Jazz</b>_&amp\;_blues</p><ul><li>Bar</li></ul><a_href="https://example.com">Tickets</a>`
	assert.Equal(t, "Jazz & blues\n\n• Bar\nTickets (https://example.com)",
		readEntries(t, buildCalendar("DESCRIPTION:"+description))[0].Description)
}

func TestReadKeepsAngleBracketsInAPlainDescription(t *testing.T) {
	assert.Equal(t, "Ages <12 <a@example.com>", readEntries(t, buildCalendar("DESCRIPTION:Ages_<12_<a@example.com>"))[0].Description)
}

func TestReadRefusesAnEmptyOrTruncatedFile(t *testing.T) {
	complete := buildCalendar("DTSTART:20270326")
	for _, text := range []string{"", buildCalendar(), strings.TrimSuffix(complete, "END:VCALENDAR\n"), complete[:40]} {
		_, err := calendar.Read(text, today)
		assert.True(t, model.HasErrorCode(err, model.CodeUnreadableFile), text)
	}
}

func TestReadLimitsTheOccurrenceCount(t *testing.T) {
	entries := slices.Repeat([]string{"DTSTART:20270301 RRULE:FREQ=DAILY"}, 300)
	_, err := calendar.Read(buildCalendar(entries...), today)
	assert.True(t, model.HasErrorCode(err, model.CodeTooLarge))
}

func TestRepairFoldsRejoinsASplitCharacter(t *testing.T) {
	repaired := calendar.RepairFolds([]byte("BEGIN:VCALENDAR\r\nX:\xe2\r\n \x80\x99s\r\n"))
	assert.Equal(t, "BEGIN:VCALENDAR\r\nX:’\r\n s\r\n", string(repaired))
}

func FuzzReadCalendar(f *testing.F) {
	f.Add(buildCalendar("DTSTART;TZID=Europe/Paris:20270326T183000 DURATION:P1DT2H RRULE:FREQ=MONTHLY;BYDAY=-1FR;COUNT=3",
		"RECURRENCE-ID:20270430T173000 STATUS:CANCELLED"))
	f.Add(buildCalendar("DTSTART:20270326 DTEND:20270328 RRULE:FREQ=WEEKLY;UNTIL=20270420 EXDATE:20270402 RDATE:20270501/P2D"))
	f.Fuzz(func(t *testing.T, text string) {
		entries, err := calendar.Read(text, today)
		if err != nil {
			require.ErrorAs(t, err, new(*model.Error))
		}
		for _, entry := range entries {
			for _, occurrence := range entry.Occurrences {
				require.False(t, occurrence.EndDate.Before(occurrence.StartDate))
			}
		}
	})
}
