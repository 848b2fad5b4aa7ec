package view

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
)

func TestReminderNamesTheYearOfARunThatEndsInAnother(t *testing.T) {
	event := newTestEvent()
	event.EndDate = model.NewDate(2028, time.June, 20)

	content := NewReminderEmail(testLinks, event, today, false)

	assert.Equal(t, "This starts today and runs until Tue 20 Jun 2028.", content.Introduction)
}
