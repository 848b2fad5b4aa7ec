package app

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildValidEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://localhost/hereabouts",
		"HTTP_ADDR=:8080",
		"PUBLIC_URL=https://hereabouts.example",
		"JWT_SECRET=" + strings.Repeat("s", 32),
		"SMTP_URL=smtp://127.0.0.1:2525",
		"MAIL_FROM=hello@hereabouts.example",
	}, overrides...)
}

func TestLoadConfigNamesEveryMissingVariable(t *testing.T) {
	_, err := LoadConfig([]string{"HOME=/"})

	for _, name := range []string{"DATABASE_URL", "HTTP_ADDR", "PUBLIC_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadConfigNamesAnInvalidVariable(t *testing.T) {
	for _, setting := range []string{
		"HTTP_ADDR=8080",
		"METRICS_ADDR=localhost",
		"PUBLIC_URL=hereabouts.example",
		"PUBLIC_URL=http://hereabouts.example",
		"PUBLIC_URL=https://hereabouts.example?a=1",
		"JWT_SECRET=" + strings.Repeat("s", 31),
		"SMTP_URL=https://mail.example",
		"MAIL_FROM=hello",
		"TRUSTED_PROXIES=10.0.0.0/8,proxy",
	} {
		name, _, _ := strings.Cut(setting, "=")
		_, err := LoadConfig(buildValidEnvironment(setting))
		assert.ErrorContains(t, err, name, setting)
	}
}

func TestLoadConfigKeepsSecretsOutOfItsErrors(t *testing.T) {
	_, err := LoadConfig(buildValidEnvironment("JWT_SECRET=hunter2", "SMTP_URL=smtp://user:hunter2@mail.example:port"))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestLoadConfigAcceptsHTTPOnLoopback(t *testing.T) {
	for _, publicURL := range []string{"http://localhost:8080", "http://127.0.0.1:8080/", "http://[::1]"} {
		_, err := LoadConfig(buildValidEnvironment("PUBLIC_URL=" + publicURL))
		assert.NoError(t, err, publicURL)
	}
}

func TestLoadConfigReadsAListOfProxies(t *testing.T) {
	config, err := LoadConfig(buildValidEnvironment("TRUSTED_PROXIES=10.0.0.0/8, ::1"))

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, config.TrustedProxies)
}
