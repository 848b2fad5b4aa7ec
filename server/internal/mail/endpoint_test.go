package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEndpointRequiresTLSExceptOnLoopback(t *testing.T) {
	for _, testCase := range []struct {
		url              string
		address          string
		requiresStartTLS bool
	}{
		{"smtp://mail.example.org", "mail.example.org:587", true},
		{"smtp://localhost.example.org:25/", "localhost.example.org:25", true},
		{"smtp://192.0.2.1:25", "192.0.2.1:25", true},
		{"smtps://user:secret@mail.example.org", "mail.example.org:465", false},
		{"smtp://localhost:1025", "localhost:1025", false},
		{"smtp://[::1]:1025", "[::1]:1025", false},
	} {
		server, err := parseEndpoint(testCase.url)

		require.NoError(t, err)
		assert.Equal(t, testCase.address, server.getAddress())
		assert.Equal(t, testCase.requiresStartTLS, server.requiresStartTLS(), testCase.url)
	}
}

func TestInvalidSMTPURLIsNamedWithoutItsPassword(t *testing.T) {
	for _, smtpURL := range []string{
		"", "mail.example.org:25", "https://user:secret@mail.example.org", "smtp://user:secret@",
		"smtp://user:secret/1@mail.example.org", "smtp://user:secret@mail.example.org:70000",
		"smtp://user:secret@mail.example.org?tls=false",
	} {
		_, err := NewMailer(Config{SMTPURL: smtpURL, From: "hello@example.org"})

		require.ErrorContains(t, err, "SMTP_URL", smtpURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}
