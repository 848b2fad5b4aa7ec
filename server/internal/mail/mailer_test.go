package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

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

// newCertificate returns a server configuration for 127.0.0.1 and the pool that trusts it.
func newCertificate(t *testing.T) (*tls.Config, *x509.CertPool) {
	t.Helper()
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	pool := x509.NewCertPool()
	pool.AddCert(source.Certificate())
	return &tls.Config{Certificates: source.TLS.Certificates, MinVersion: tls.VersionTLS12}, pool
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

func TestRecipientWithLineBreakIsRefusedWithoutConnecting(t *testing.T) {
	server := startServer(t, smtpfake.Options{})

	err := newMailer(t, server.URL()).SendTest(t.Context(), recipient+"\r\nBcc: other@example.com")

	assert.True(t, IsRefusal(err))
	assert.Zero(t, server.CountConnections())
}

func TestRefusalKeepsReplyCode(t *testing.T) {
	for _, fault := range []smtpfake.Fault{
		{Stage: smtpfake.StageRecipient, ReplyCode: 450},
		{Stage: smtpfake.StageRecipient, ReplyCode: 550},
		{Stage: smtpfake.StageData, ReplyCode: 451},
		{Stage: smtpfake.StageData, ReplyCode: 554},
	} {
		server := startServer(t, smtpfake.Options{})
		server.SetFault(fault)

		err := newMailer(t, server.URL()).SendTest(t.Context(), recipient)

		var refusal *RefusalError
		require.ErrorAs(t, err, &refusal)
		assert.Equal(t, fault.ReplyCode, refusal.ReplyCode)
	}
}

func TestProviderFaultIsNotRefusal(t *testing.T) {
	for _, fault := range []smtpfake.Fault{
		{Stage: smtpfake.StageGreeting, ReplyCode: 554},
		{Stage: smtpfake.StageGreeting, Hangs: true},
		{Stage: smtpfake.StageGreeting},
		{Stage: smtpfake.StageSender, ReplyCode: 550},
		{Stage: smtpfake.StageRecipient, ReplyCode: 421},
		{Stage: smtpfake.StageRecipient, ReplyCode: 530},
		{Stage: smtpfake.StageData, Hangs: true},
		{Stage: smtpfake.StageData},
	} {
		t.Run(fmt.Sprintf("%+v", fault), func(t *testing.T) {
			server := startServer(t, smtpfake.Options{})
			server.SetFault(fault)
			mailer := newMailer(t, server.URL())
			if fault.Hangs {
				mailer.timeout = 200 * time.Millisecond
			}

			err := mailer.SendTest(t.Context(), recipient)

			require.Error(t, err)
			assert.False(t, IsRefusal(err))
		})
	}
}

func TestCancellationInterruptsHungServer(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	server := startServer(t, smtpfake.Options{OnMessage: func(smtpfake.Message) { cancel() }})
	server.SetFault(smtpfake.Fault{Stage: smtpfake.StageAccepted, Hangs: true})
	mailer := newMailer(t, server.URL())
	mailer.timeout = time.Hour

	assert.Error(t, mailer.SendTest(ctx, recipient))
}

func TestErrorOnQuitIsSuccess(t *testing.T) {
	server := startServer(t, smtpfake.Options{})
	server.SetFault(smtpfake.Fault{Stage: smtpfake.StageQuit})

	require.NoError(t, newMailer(t, server.URL()).SendTest(t.Context(), recipient))
	assert.Len(t, server.ListMessages(), 1)
}

func TestSessionReusesConnectionUntilServerClosesIt(t *testing.T) {
	server := startServer(t, smtpfake.Options{})
	session := newMailer(t, server.URL()).NewSession()
	defer session.Close()
	message := Message{To: recipient, Content: view.NewTestEmail()}

	require.NoError(t, session.Send(t.Context(), message))
	require.NoError(t, session.Send(t.Context(), message))
	assert.Equal(t, 1, server.CountConnections())

	server.SetFault(smtpfake.Fault{Stage: smtpfake.StageSender, ReplyCode: 421, Count: 1})
	require.NoError(t, session.Send(t.Context(), message))
	assert.Equal(t, 2, server.CountConnections())
	assert.Len(t, server.ListMessages(), 3)
}

func TestServerWithoutStartTLSReceivesNothing(t *testing.T) {
	server := startServer(t, smtpfake.Options{})
	mailer := newMailer(t, server.URL())
	mailer.requiresStartTLS = true

	require.ErrorContains(t, mailer.SendTest(t.Context(), recipient), "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

func TestTLSRequiresTrustedCertificate(t *testing.T) {
	for _, isImplicitTLS := range []bool{false, true} {
		tlsConfig, pool := newCertificate(t)
		server := startServer(t, smtpfake.Options{TLSConfig: tlsConfig, IsImplicitTLS: isImplicitTLS})
		mailer := newMailer(t, server.URL())
		mailer.requiresStartTLS = !isImplicitTLS

		require.ErrorContains(t, mailer.SendTest(t.Context(), recipient), "certificate")
		mailer.tlsConfig.RootCAs = pool
		require.NoError(t, mailer.SendTest(t.Context(), recipient))
	}
}

func TestLoginUsesDecodedCredentials(t *testing.T) {
	for _, mechanism := range []string{"PLAIN", "LOGIN"} {
		server := startServer(t, smtpfake.Options{AuthMechanism: mechanism, Username: "a@example.org", Password: "p/w"})
		buildURL := func(password string) string {
			return strings.Replace(server.URL(), "//", "//a%40example.org:"+password+"@", 1)
		}

		require.NoError(t, newMailer(t, buildURL("p%2Fw")).SendTest(t.Context(), recipient))

		err := newMailer(t, buildURL("wrong")).SendTest(t.Context(), recipient)
		require.ErrorContains(t, err, "535")
		assert.False(t, IsRefusal(err))
	}
}
