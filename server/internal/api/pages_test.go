package api_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

const signInLinkToken = "0123456789abcdefghij-_"

func TestSignInPageLinksToApp(t *testing.T) {
	t.Parallel()

	page := apitest.New(t).Guest().Get("/pages/sign-in/" + signInLinkToken).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), `href="hereabouts://sign-in/`+signInLinkToken+`"`)
}

func TestBrokenLinkShowsAPage(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t).Guest()

	for _, path := range []string{
		"/pages/events/" + uuid.NewString()[:20], "/pages/events/" + uuid.NewString() + "/", "/pages/events/", "/pages/eve",
		"/pages/sign-in/" + signInLinkToken[:21], "/pages/unsubscribe/" + uuid.NewString() + ")",
	} {
		page := guest.Get(path).RequireStatus(http.StatusNotFound)

		assert.Equal(t, "text/html; charset=utf-8", page.Header.Get("Content-Type"), path)
		assert.Contains(t, string(page.Body), "This link doesn’t work", path)
	}
}

func TestHeadOfAPageAnswersAsGet(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	event, _ := createEventToSave(t, h)
	server := httptest.NewServer(h.App.Handler)
	defer server.Close()

	for _, path := range []string{"/healthz", "/pages/events/" + event.ID.String(), "/pages/events/truncated"} {
		expected := h.Guest().Get(path)
		request, err := http.NewRequestWithContext(t.Context(), http.MethodHead, server.URL+path, nil)
		require.NoError(t, err)

		response, err := server.Client().Do(request)

		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, expected.Status, response.StatusCode, path)
		assert.Equal(t, expected.Header.Get("Content-Type"), response.Header.Get("Content-Type"), path)
		assert.EqualValues(t, len(expected.Body), response.ContentLength, path)
	}
}

func TestHeadOfAnUnsubscribeLinkChangesNothing(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	h.Member("member@example.com")
	var token string
	require.NoError(t, h.SQL.QueryRowContext(t.Context(), "SELECT unsubscribe_token FROM users").Scan(&token))
	recorder := httptest.NewRecorder()

	h.App.Handler.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodHead, "/pages/unsubscribe/"+token, nil))

	assert.Equal(t, http.StatusOK, recorder.Code)
	assert.Equal(t, 1, h.CountRows(t, "users WHERE email_reminders_on"))
}

var tokenPagePaths = []string{"/pages/sign-in/" + signInLinkToken, "/pages/unsubscribe/" + signInLinkToken}

func TestPageWithATokenIsNotCachedOrSentAsReferrer(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t).Guest()

	for _, path := range tokenPagePaths {
		header := guest.Get(path).Header

		assert.Equal(t, "no-store", header.Get("Cache-Control"), path)
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"), path)
	}
}

func TestPageTokenIsNotLogged(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	for _, path := range tokenPagePaths {
		h.Guest().Get(path)
	}

	assert.NotContains(t, h.Logs.String(), signInLinkToken)
}

func TestPageForbidsScripts(t *testing.T) {
	t.Parallel()

	header := apitest.New(t).Guest().Get("/pages/sign-in/" + signInLinkToken).Header

	assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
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
