package cell_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/property"
)

func TestParseWeeklyHoursReadsEachSpelling(t *testing.T) {
	for text, expected := range map[string]string{
		"Tue-Sun 10:00-17:30": "Mon closed; Tue-Sun 10:00-17:30",
		"Monday to Friday: 10am – 5.30pm, Sat & Sun 11-4pm": "Mon-Fri 10:00-17:30; Sat-Sun 11:00-16:00",
		"Open daily 10am-6pm; Fri 10am-10pm":                "Mon-Thu 10:00-18:00; Fri 10:00-22:00; Sat-Sun 10:00-18:00",
		"Daily 10am-6pm. Closed on Mondays":                 "Mon closed; Tue-Sun 10:00-18:00",
		"Weekdays 10am-1pm, 2pm-5pm\nWeekends closed":       "Mon-Fri 10:00-13:00, 14:00-17:00; Sat-Sun closed",
		"Sat-Mon 8pm-3am":                                   "Mon 20:00-03:00; Tue-Fri closed; Sat-Sun 20:00-03:00",
		"Daily 10.30am-10am":                                "Mon-Sun 10:30am-10:00am",
		"Sun 10am-1pm; Sun 2pm-5pm":                         "Mon-Sat closed; Sun 10:00-13:00, 14:00-17:00",
		"24/7":                                              "Mon-Sun 00:00-00:00",
	} {
		weekly, err := cell.ParseWeeklyHours(text)
		require.NoError(t, err, text)
		assert.Equal(t, expected, cell.FormatWeeklyHours(weekly), text)
	}
}

func TestParseWeeklyHoursRefusesTextThatItCannotReadInFull(t *testing.T) {
	for _, text := range []string{
		"By appointment", "Mon-Fri 10am-5pm in summer", "10am-5pm", "Mon-Fri 10-5", "Mon-Fri 5pm-12", "Closed Mondays",
	} {
		_, err := cell.ParseWeeklyHours(text)
		assert.Error(t, err, text)
	}
}

func TestWeeklyHoursSurviveFormattingAndParsing(t *testing.T) {
	timeOfDay := rapid.Map(rapid.IntRange(0, 24*60-1), func(minute int) model.TimeOfDay { return model.NewTimeOfDay(minute/60, minute%60) })
	property.Check(t, func(t *rapid.T) {
		weekly := []model.WeeklyPeriod{{Opens: timeOfDay.Draw(t, "opens"), Closes: timeOfDay.Draw(t, "closes")}}
		for weekday := range time.Weekday(7) {
			for range rapid.IntRange(0, 2).Draw(t, "periodCount") {
				weekly = append(weekly, model.WeeklyPeriod{Weekday: weekday, Opens: timeOfDay.Draw(t, "opens"), Closes: timeOfDay.Draw(t, "closes")})
			}
		}
		parsed, err := cell.ParseWeeklyHours(cell.FormatWeeklyHours(weekly))
		require.NoError(t, err)
		assert.Equal(t, weekly, parsed)
	})
}

func TestParseHoursExceptionsReadsClosuresAndSpecialHours(t *testing.T) {
	exceptions, err := cell.ParseHoursExceptions("25/12/2027 Closed; Mon 31 May 2027: 10am-1pm, 2pm-4pm")
	require.NoError(t, err)
	assert.Equal(t, "2027-12-25 closed; 2027-05-31 10:00-13:00; 2027-05-31 14:00-16:00", cell.FormatHoursExceptions(exceptions))
}
