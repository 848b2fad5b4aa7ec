package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
)

func TestAGuestsFeedbackIsStoredAsText(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	message := "It's <b>missing</b>'); DROP TABLE feedback; --"

	feedback := apitest.Decode[api.Feedback](h.Guest().Post("/feedback", apitest.Object{
		"type": "missing_venue", "message": message, "venueName": " Café Oto ", "replyEmail": " Ada@Example.com",
	}), http.StatusCreated)

	assert.Equal(t, api.Feedback{
		ID: feedback.ID, Type: model.FeedbackMissingVenue, Message: message, VenueName: "Café Oto",
		ReplyEmail: "ada@example.com", CreatedAt: apitest.StartTime,
	}, feedback)
	assert.Equal(t, 1, h.CountRows(t, "feedback WHERE message = $1 AND NOT handled", message))
}

func TestAMembersFeedbackCarriesTheirOwnAddress(t *testing.T) {
	t.Parallel()
	member := apitest.New(t).Member("ada@example.com")

	feedback := apitest.Decode[api.Feedback](member.Post("/feedback", apitest.Object{
		"type": "improvement", "message": "More jazz", "replyEmail": "grace@example.com",
	}), http.StatusCreated)

	assert.Equal(t, &member.User.ID, feedback.UserID)
	assert.Equal(t, "ada@example.com", feedback.ReplyEmail)
}

func TestFeedbackAcceptsBlankOptionalFields(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t).Guest()

	for _, blank := range []any{nil, "", " "} {
		feedback := apitest.Decode[api.Feedback](guest.Post("/feedback", apitest.Object{
			"type": "improvement", "message": "More jazz", "venueName": blank, "replyEmail": blank,
		}), http.StatusCreated)
		assert.Empty(t, feedback.VenueName+feedback.ReplyEmail)
	}
}

func TestInvalidFeedbackNamesTheField(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	for _, invalid := range []struct{ field, value string }{
		{"message", " \n "}, {"message", strings.Repeat("a", 2001)}, {"replyEmail", "ada@example"},
	} {
		body := apitest.Object{"type": "improvement", "message": "More jazz"}
		body[invalid.field] = invalid.value
		h.Guest().Post("/feedback", body).RequireFieldError(invalid.field)
	}

	assert.Zero(t, h.CountRows(t, "feedback"))
}

func TestFeedbackRefusesAnInvalidToken(t *testing.T) {
	t.Parallel()
	postSuggestion(apitest.New(t).Guest().WithToken("invalid")).RequireProblem(http.StatusUnauthorized)
}

func TestRetriedFeedbackIsStoredOnce(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	body := apitest.Object{"idempotencyKey": uuid.New(), "type": "improvement", "message": "More jazz"}

	h.Guest().Post("/feedback", body).RequireStatus(http.StatusCreated)
	h.Guest().Post("/feedback", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, h.CountRows(t, "feedback"))
}

func TestFeedbackChangedBetweenAttemptsIsStored(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	body := apitest.Object{"idempotencyKey": uuid.New(), "type": "improvement", "message": "More jazz"}

	h.Guest().Post("/feedback", body).RequireStatus(http.StatusCreated)
	h.Guest().Post("/feedback", mergeObjects(body, apitest.Object{"message": "More folk"})).RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, h.CountRows(t, "feedback WHERE message = 'More folk'"))
}
