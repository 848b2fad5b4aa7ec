package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/smtpfake"
)

// newCertificate returns a server configuration for 127.0.0.1 and the pool that trusts it.
func newCertificate(t *testing.T) (*tls.Config, *x509.CertPool) {
	t.Helper()
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	pool := x509.NewCertPool()
	pool.AddCert(source.Certificate())
	return &tls.Config{Certificates: source.TLS.Certificates, MinVersion: tls.VersionTLS12}, pool
}

// newTLSMailer starts a server with TLS, and returns its mailer and the pool that trusts it.
func newTLSMailer(t *testing.T, isImplicitTLS bool) (*Mailer, *x509.CertPool) {
	t.Helper()
	tlsConfig, pool := newCertificate(t)
	mailer := newMailer(t, startServer(t, smtpfake.Options{TLSConfig: tlsConfig, IsImplicitTLS: isImplicitTLS}).URL())
	mailer.requiresStartTLS = !isImplicitTLS
	return mailer, pool
}

// sendWithLogin logs in with encodedPassword to a server that accepts only the password "p/w".
func sendWithLogin(t *testing.T, mechanism, encodedPassword string) error {
	t.Helper()
	server := startServer(t, smtpfake.Options{AuthMechanism: mechanism, Username: "a@example.org", Password: "p/w"})
	smtpURL := strings.Replace(server.URL(), "//", "//a%40example.org:"+encodedPassword+"@", 1)
	return newMailer(t, smtpURL).SendTest(t.Context(), recipient)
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

func TestServerWithoutStartTLSReceivesNothing(t *testing.T) {
	server := startServer(t, smtpfake.Options{})
	mailer := newMailer(t, server.URL())
	mailer.requiresStartTLS = true

	require.ErrorContains(t, mailer.SendTest(t.Context(), recipient), "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

func TestTLSAcceptsTrustedCertificate(t *testing.T) {
	for _, isImplicitTLS := range []bool{false, true} {
		mailer, pool := newTLSMailer(t, isImplicitTLS)
		mailer.tlsConfig.RootCAs = pool

		assert.NoError(t, mailer.SendTest(t.Context(), recipient))
	}
}

func TestTLSRefusesUntrustedCertificate(t *testing.T) {
	for _, isImplicitTLS := range []bool{false, true} {
		mailer, _ := newTLSMailer(t, isImplicitTLS)

		assert.ErrorContains(t, mailer.SendTest(t.Context(), recipient), "certificate")
	}
}

func TestLoginUsesDecodedCredentials(t *testing.T) {
	for _, mechanism := range []string{"PLAIN", "LOGIN"} {
		assert.NoError(t, sendWithLogin(t, mechanism, "p%2Fw"), mechanism)
	}
}

func TestFailedLoginIsNotRefusal(t *testing.T) {
	for _, mechanism := range []string{"PLAIN", "LOGIN"} {
		err := sendWithLogin(t, mechanism, "wrong")

		require.ErrorContains(t, err, "535")
		assert.False(t, IsRefusal(err))
	}
}
