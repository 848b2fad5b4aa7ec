package cell_test

import (
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/property"
)

func TestReadTreatsMissingValueMarkersAsEmpty(t *testing.T) {
	for _, text := range []string{"NA", " n/a ", "#N/A", "#REF!", "NULL", "-", "\u00a0\u200b"} {
		assert.Empty(t, cell.Read(text), text)
	}
}

func TestReadKeepsAnApostropheThatIsPartOfTheText(t *testing.T) {
	assert.Equal(t, "'Tis Pity", cell.Read("'Tis Pity"))
}

func TestReadReplacesTypographicSpaces(t *testing.T) {
	assert.Equal(t, "10:00 AM – 5:00 PM", cell.Read("10:00\u202fAM\u2009–\u20095:00\u00a0PM"))
}

func TestReadComposesAccents(t *testing.T) {
	assert.Equal(t, "Caf\u00e9", cell.Read("Cafe\u0301"))
}

func TestEscapedTextReadsBackAndStartsNoFormula(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		text := rapid.StringMatching(`['=+@ \t-]{0,3}(NA|SUM\(A1\)|é|)`).Draw(t, "text")
		escaped := cell.Escape(text)
		assert.Equal(t, cell.Clean(text), cell.Read(escaped))
		assert.NotZero(t, strings.IndexAny(escaped, "=+-@\t"))
	})
}

func TestParseCoordinateReadsEachSpelling(t *testing.T) {
	for _, text := range []string{"-0.127", "-0,127", "−0.127", "0.127 W", "-0.127°", "-1.27E-1", "-.127"} {
		degrees, err := cell.ParseCoordinate(text)
		require.NoError(t, err, text)
		assert.InDelta(t, -0.127, degrees, 1e-12, text)
	}
}

func TestParseCoordinateRefusesOtherText(t *testing.T) {
	for _, text := range []string{"51.519.400", "Inf", "0x1p-2", "51°31'10\"N"} {
		_, err := cell.ParseCoordinate(text)
		assert.ErrorContains(t, err, "is not a coordinate", text)
	}
}

func TestParseIDRefusesScientificNotation(t *testing.T) {
	_, err := cell.ParseID("1.00023E+11")
	assert.ErrorContains(t, err, "a spreadsheet has rounded")
}

func TestParsePriceNoteInfersThePriceTypeOnlyWithoutDoubt(t *testing.T) {
	for text, expected := range map[string]model.PriceType{
		"Free": model.PriceFree, "free entry": model.PriceFree, "0": model.PriceFree,
		"£12": model.PricePaid, "From £8": model.PricePaid, "12,50": model.PricePaid,
		"Free for members": model.PriceUnknown, "Suggested donation £5": model.PriceUnknown,
	} {
		_, priceType := cell.ParsePriceNote(text)
		assert.Equal(t, expected, priceType, text)
	}
}

func TestParsePriceNoteFormatsABareAmountInPounds(t *testing.T) {
	for text, expected := range map[string]string{"12": "£12", "12.5": "£12.50", "12,50": "£12.50", "1,250.75": "£1250.75", "0": "Free"} {
		note, _ := cell.ParsePriceNote(text)
		assert.Equal(t, expected, note)
	}
}

func TestParseAccessFeaturesReadsAList(t *testing.T) {
	features, err := cell.ParseAccessFeatures("Relaxed, audio-described and BSL")
	require.NoError(t, err)
	assert.Equal(t, []model.AccessFeature{model.AccessSigned, model.AccessAudioDescribed, model.AccessRelaxed}, features)
}

func FuzzParseCell(f *testing.F) {
	for _, seed := range []string{
		"Sat 3rd April 2027 at 7.30pm", "46480.8125", "2027-04-03T18:30:00Z", "7-9pm", "0.127 W", "'=1", "signed, relaxed",
		"Mon-Fri 10am-1pm, 2pm-5pm; closed on Sundays", "25/12/2027 closed; 31 May 2027 noon to midnight",
	} {
		f.Add(seed, false)
	}
	f.Fuzz(func(t *testing.T, rawText string, isWorkbook bool) {
		text, dialect := cell.Read(rawText), cell.Dialect{IsWorkbook: isWorkbook}
		require.True(t, model.IsStorableText(cell.Quote(text)))
		if times, err := cell.ParseTimes(text, dialect); err == nil {
			require.Equal(t, times.Start.String(), parseTimes(t, times.Start.String(), cell.Dialect{}))
		}
		if dateTime, err := cell.ParseDateTime(text, dialect); err == nil && dateTime.Time != nil {
			require.Equal(t, dateTime.Time.String(), parseTimes(t, dateTime.Time.String(), cell.Dialect{}))
		}
		if weekly, err := cell.ParseWeeklyHours(text); err == nil {
			reparsed, err := cell.ParseWeeklyHours(cell.FormatWeeklyHours(weekly))
			require.NoError(t, err)
			require.Equal(t, weekly, reparsed)
		}
		if exceptions, err := cell.ParseHoursExceptions(text); err == nil {
			reparsed, err := cell.ParseHoursExceptions(cell.FormatHoursExceptions(exceptions))
			require.NoError(t, err)
			require.Equal(t, exceptions, reparsed)
		}
		if degrees, err := cell.ParseCoordinate(text); err == nil {
			require.False(t, math.IsNaN(degrees) || math.IsInf(degrees, 0))
		}
	})
}
