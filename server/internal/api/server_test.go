package api_test

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/smtpfake"
)

func publishNews(editor *apitest.Client, body string) {
	editor.Post("/editor/news", apitest.Object{
		"title": "Open House", "body": body, "activeFrom": "2027-01-01T00:00", "activeTo": "2028-01-01T00:00",
	}).RequireStatus(http.StatusCreated)
}

func TestAnUnknownPathAnswers404(t *testing.T) {
	t.Parallel()
	guest := apitest.New(t).Guest()

	for _, path := range []string{"/", "/metrics", "/healthz/"} {
		assert.Equal(t, model.CodeNotFound, guest.Get(path).RequireProblem(http.StatusNotFound).Code, path)
	}
}

func TestAWrongMethodAnswers405WithTheAllowedOnes(t *testing.T) {
	t.Parallel()
	response := apitest.New(t).Guest().Put("/me", nil)

	response.RequireProblem(http.StatusMethodNotAllowed)
	assert.ElementsMatch(t, []string{"GET", "PATCH", "DELETE"}, strings.Split(response.Header.Get("Allow"), ", "))
}

func TestABodyDeclaredTooLargeIsRefusedUnread(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	for path, maxBodyBytes := range map[string]int64{"/feedback": 128 << 10, "/editor/photos": 20 << 20} {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, path, iotest.ErrReader(errors.New("body was read")))
		request.ContentLength = maxBodyBytes + 1
		assert.Equal(t, model.CodeTooLarge, editor.SendRequest(request).RequireProblem(http.StatusRequestEntityTooLarge).Code)
	}
}

func TestABodyOfUndeclaredLengthIsLimited(t *testing.T) {
	t.Parallel()
	body := io.MultiReader(strings.NewReader(strings.Repeat(" ", 128<<10+1)))

	apitest.New(t).Guest().Post("/feedback", body).RequireProblem(http.StatusRequestEntityTooLarge)
}

func TestAnUploadMayOutlastTheServersDefaultDeadlines(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	const serverTimeout = 500 * time.Millisecond
	server := httptest.NewUnstartedServer(h.App.Handler)
	server.Config.ReadTimeout, server.Config.WriteTimeout = serverTimeout, serverTimeout
	server.Config.ReadHeaderTimeout = time.Minute // Otherwise serverTimeout would limit the headers too.
	server.Start()
	defer server.Close()
	body, bodyWriter := io.Pipe()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+"/editor/photos", body)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+h.Editor().Token)

	go func() {
		fmt.Fprint(bodyWriter, "not an ")
		time.Sleep(3 * serverTimeout)
		fmt.Fprint(bodyWriter, "image")
		bodyWriter.Close()
	}()
	response, err := server.Client().Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusBadRequest, response.StatusCode, "the handler should read the whole body and refuse its format")
}

func TestALargeResponseIsCompressedOnlyOnRequest(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	publishNews(h.Editor(), strings.Repeat("Free entry. ", 300))

	plain := h.Guest().Get("/news/active")
	compressed := h.Guest().WithHeader("Accept-Encoding", "gzip").Get("/news/active")

	assert.Empty(t, plain.Header.Get("Content-Encoding"))
	assert.Equal(t, "gzip", compressed.Header.Get("Content-Encoding"))
	assert.Equal(t, "Accept-Encoding", compressed.Header.Get("Vary"))
	assert.Equal(t, plain.Body, compressed.Body)
}

func TestAPublicReadAnswers304OnEveryReplicaUntilItChanges(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	publishNews(h.Editor(), "On Saturday")
	revalidating := h.NewReplica().Guest().WithHeader("If-None-Match", h.Guest().Get("/news/active").Header.Get("ETag"))

	assert.Empty(t, revalidating.Get("/news/active").RequireStatus(http.StatusNotModified).Body)
	publishNews(h.Editor(), "On Sunday too")

	assert.Len(t, apitest.Decode[api.NewsPage](revalidating.Get("/news/active"), http.StatusOK).Items, 2)
}

func TestAMembersDataIsNotCacheable(t *testing.T) {
	t.Parallel()
	response := apitest.New(t).Member("ada@example.com").Get("/me")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestTheLogNamesARequestByIDAndRouteTemplate(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	requestID := h.Guest().Get("/events/not-an-id").Header.Get("X-Request-Id")

	assert.Contains(t, h.Logs.String(), `"request_id":"`+requestID+`","route":"GET /events/:id","status":400`)
}

func TestLogsHoldNoPersonalData(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	challenge := requestChallenge(h, signInEmail)
	h.Guest().Get("/pages/sign-in/" + challenge.linkToken)
	h.Guest().Get("/unknown/" + challenge.linkToken)
	member := h.Guest().WithToken(apitest.Decode[api.Session](challenge.submitCode(h), http.StatusOK).Token)
	member.Get("/venues?lat=51.49661&lon=-0.17642")
	member.Get("/postcodes/SW72DD")
	member.Patch("/me", apitest.Object{"displayName": "Lovelace"})
	h.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageRecipient, ReplyCode: 550, Status: [3]int{5, 7, 1}})
	postCodeRequest(member, "grace@example.com").RequireProblem(http.StatusServiceUnavailable)
	h.Exec(t, "ALTER TABLE feedback ADD CHECK (false)")
	postSuggestion(member).RequireProblem(http.StatusInternalServerError)

	logs := h.Logs.String()

	require.Equal(t, 2, strings.Count(logs, `"level":"ERROR"`), logs)
	for _, secret := range []string{
		"example.com", challenge.linkToken, member.Token, "51.49661", "0.17642", "SW72DD", "Lovelace", "More jazz", "192.0.2.1",
	} {
		assert.NotContains(t, logs, secret)
	}
	assert.NotRegexp(t, `[^:.\d]`+challenge.code+`\b`, logs) // Durations and timestamps are digits too.
}
