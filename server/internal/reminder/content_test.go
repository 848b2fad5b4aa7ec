package reminder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

func TestReminderSaysWhatWhereWhenAndPrice(t *testing.T) {
	t.Parallel()
	s := newScenario(t, withDays(4, 4), fixtures.WithStartTime(22, 0), fixtures.WithEndTime(3, 0), func(event *model.Event) {
		event.PriceNote, event.BookingURL = "£12", "https://tickets.example/silk-road"
	})

	s.deliverAt(getJuneTime(4, 8, 0))

	message := s.getLastMessage()
	for _, expected := range []string{
		"Silk Road", "Fri 4 Jun 2027", "22:00 – 03:00 the next morning", "Exhibition Road, SW7 2DD", "£12",
		"https://tickets.example/silk-road", apitest.PublicURL + "/pages/events/" + s.event.ID.String(),
		"destination=51.496600%2C-0.176400",
	} {
		assert.Contains(t, message.Text, expected)
		assert.Contains(t, message.HTML, expected)
	}
}

func TestTitleWithAccentsMarkupAndLineBreaksStaysText(t *testing.T) {
	t.Parallel()
	s := newScenario(t, func(event *model.Event) { event.Title = "Fauré <b>live</b> &\r\nBcc: other@example.com\r\n.\r\n" })

	s.deliverAt(getJuneTime(4, 8, 0))

	message := s.getLastMessage()
	assert.Equal(t, "Starts today: Fauré <b>live</b> & Bcc: other@example.com .", message.Subject)
	assert.False(t, message.Header.Has("Bcc"))
	assert.Contains(t, message.Text, "Fauré <b>live</b> &")
	assert.Contains(t, message.HTML, "Fauré &lt;b&gt;live&lt;/b&gt; &amp;")
	assert.NotContains(t, message.HTML, "<b>")
}

func TestLateReminderIsWordedWithRealDates(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	assert.Equal(t, []string{"On now: Silk Road"}, s.deliverAt(getJuneTime(6, 10, 0)))
	assert.Contains(t, s.getLastMessage().Text, "This started on Fri 4 Jun and runs until Sun 20 Jun.")
}
