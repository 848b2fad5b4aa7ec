package reminder_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/test/apitest"
)

// receiveUnsubscribePath delivers the start reminder and returns the path in its List-Unsubscribe header.
func (s *scenario) receiveUnsubscribePath() string {
	s.t.Helper()
	s.deliverAt(getJuneTime(4, 8, 0))
	message := s.getLastMessage()
	return strings.TrimPrefix(strings.Trim(message.Header.Get("List-Unsubscribe"), "<>"), apitest.PublicURL)
}

func TestReminderOffersOneClickUnsubscribe(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	unsubscribeURL := apitest.PublicURL + s.receiveUnsubscribePath()

	message := s.getLastMessage()
	assert.Equal(t, "<"+unsubscribeURL+">", message.Header.Get("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", message.Header.Get("List-Unsubscribe-Post"))
	assert.Contains(t, message.Text, unsubscribeURL)
}

func TestOpeningUnsubscribeLinkChangesNothing(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.Guest().Get(s.receiveUnsubscribePath()).RequireStatus(http.StatusOK)

	assert.Equal(t, "sent pending", s.getStates())
}

func TestPostToUnsubscribeLinkStopsOnlyThatMembersEmails(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	otherMember := s.Member("other@example.com")
	mailClient := s.Guest().WithHeader("Content-Type", "application/x-www-form-urlencoded")

	mailClient.Post(s.receiveUnsubscribePath(), []byte("List-Unsubscribe=One-Click")).RequireStatus(http.StatusOK)

	assert.Equal(t, "sent skipped", s.getStates())
	assert.False(t, apitest.Decode[api.User](s.member.Get("/me"), http.StatusOK).EmailRemindersOn)
	assert.True(t, apitest.Decode[api.User](otherMember.Get("/me"), http.StatusOK).EmailRemindersOn)
}
