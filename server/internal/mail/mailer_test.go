package mail

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/view"
	"hereabouts/server/test/smtpfake"
)

const recipient = "member@example.com"

func startServer(t *testing.T, options smtpfake.Options) *smtpfake.Server {
	t.Helper()
	server, err := smtpfake.Start(options)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

func newMailer(t *testing.T, smtpURL string) *Mailer {
	t.Helper()
	mailer, err := NewMailer(Config{SMTPURL: smtpURL, From: "hello@example.org", PublicURL: "https://example.org/"})
	require.NoError(t, err)
	return mailer
}

func getOnlyMessage(t *testing.T, server *smtpfake.Server) smtpfake.Message {
	t.Helper()
	messages := server.ListMessages()
	require.Len(t, messages, 1)
	return messages[0]
}

func TestSignInEmailCarriesCodeAndLinkInBothParts(t *testing.T) {
	server := startServer(t, smtpfake.Options{})

	require.NoError(t, newMailer(t, server.URL()).SendSignIn(t.Context(), recipient, "048213", "link-token"))

	message := getOnlyMessage(t, server)
	assert.Equal(t, recipient, message.To)
	assert.Contains(t, message.Text, "\n048213\n")
	assert.Contains(t, message.Text, "\nhttps://example.org/pages/sign-in/link-token\n")
	assert.Contains(t, message.HTML, ">048213<")
	assert.Contains(t, message.HTML, `href="https://example.org/pages/sign-in/link-token"`)
}

func TestSignInEmailOffersNoUnsubscribing(t *testing.T) {
	server := startServer(t, smtpfake.Options{})

	require.NoError(t, newMailer(t, server.URL()).SendSignIn(t.Context(), recipient, "048213", "link-token"))

	message := getOnlyMessage(t, server)
	assert.Empty(t, message.Header.Get("List-Unsubscribe"))
}

func TestMessageHasSenderNameAndMessageID(t *testing.T) {
	server := startServer(t, smtpfake.Options{})

	require.NoError(t, newMailer(t, server.URL()).SendTest(t.Context(), recipient))

	message := getOnlyMessage(t, server)
	assert.Equal(t, `"Hereabouts" <hello@example.org>`, message.Header.Get("From"))
	assert.Regexp(t, `^<[0-9a-f-]{36}@example\.org>$`, message.Header.Get("Message-ID"))
}

func TestSubjectStaysText(t *testing.T) {
	for title, expected := range map[string]string{
		"Fauré at Café Oto, £12":         "Fauré at Café Oto, £12",
		"Talk\r\nBcc: other@example.com": "Talk Bcc: other@example.com",
		"=?utf-8?q?Talk?=":               "=\u2060?utf-8?q?Talk?=",
		strings.Repeat("é", 150):         strings.Repeat("é", 150),
	} {
		server := startServer(t, smtpfake.Options{})

		err := newMailer(t, server.URL()).Send(t.Context(), Message{To: recipient, Content: view.Content{Title: title}})

		require.NoError(t, err)
		assert.Equal(t, expected, getOnlyMessage(t, server).Subject)
	}
}

func TestInvalidSenderIsNamed(t *testing.T) {
	_, err := NewMailer(Config{SMTPURL: "smtp://localhost", From: "Hereabouts"})

	assert.ErrorContains(t, err, "MAIL_FROM")
}
