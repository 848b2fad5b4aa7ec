package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

func TestEventPageHasPreviewTagsAndAppLinks(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	event, _ := createEventToSave(t, h)
	path := "/pages/events/" + event.ID.String()

	page := string(h.Guest().Get(path).RequireStatus(http.StatusOK).Body)

	assert.Contains(t, page, `<meta property="og:title" content="Silk Road">`)
	assert.Contains(t, page, `<meta property="og:description" content="Event · V&amp;A · Fri 4 Jun – Sun 20 Jun 2027">`)
	assert.Contains(t, page, `<meta property="og:url" content="`+apitest.PublicURL+path+`">`)
	assert.Contains(t, page, `href="hereabouts://events/`+event.ID.String()+`"`)
	assert.Contains(t, page, `href="hereabouts://venues/`+event.VenueID.String()+`/directions"`)
}

func TestEventPageHidesDraft(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	draft, _ := createEventToSave(t, h, fixtures.WithStatus(model.StatusDraft))

	draftPage := h.Guest().Get("/pages/events/" + draft.ID.String()).RequireStatus(http.StatusNotFound)
	missingPage := h.Guest().Get("/pages/events/" + uuid.NewString()).RequireStatus(http.StatusNotFound)

	assert.Equal(t, missingPage.Body, draftPage.Body)
	assert.Equal(t, "text/html; charset=utf-8", draftPage.Header.Get("Content-Type"))
}

func TestSignInPageLinksToApp(t *testing.T) {
	t.Parallel()

	page := apitest.New(t).Guest().Get("/pages/sign-in/link-token").RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), `href="hereabouts://sign-in/link-token"`)
}

func TestPageTokenIsNotCachedLoggedOrSentAsReferrer(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	token := uuid.NewString()

	for _, path := range []string{"/pages/sign-in/", "/pages/unsubscribe/"} {
		header := h.Guest().Get(path + token).Header

		assert.Equal(t, "no-store", header.Get("Cache-Control"))
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
		assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
	}
	assert.NotContains(t, h.Logs.String(), token)
}

func TestUnknownUnsubscribeTokenChangesNothing(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")

	for _, token := range []string{"truncated", uuid.NewString(), member.User.ID.String()} {
		h.Guest().Get("/pages/unsubscribe/" + token).RequireStatus(http.StatusNotFound)
		h.Guest().Post("/pages/unsubscribe/"+token, nil).RequireStatus(http.StatusNotFound)
	}

	assert.Equal(t, 1, h.CountRows(t, "users WHERE email_reminders_on"))
}
