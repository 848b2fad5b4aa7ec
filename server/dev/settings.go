package main

import (
	"cmp"
	"fmt"
	"net"
	"os"

	"github.com/caarlos0/env/v11"

	"hereabouts/server/internal/app"
)

// settings holds the environment variables that development gives a default.
type settings struct {
	DatabaseURL    string `env:"DATABASE_URL" envDefault:"postgres://postgres:postgres@localhost:5432/hereabouts_dev?sslmode=disable"`
	HTTPAddress    string `env:"HTTP_ADDR"    envDefault:":8080"` // Every interface, so that a phone can connect.
	MailboxAddress string `env:"MAILBOX_ADDR" envDefault:"127.0.0.1:8025"`
	SMTPAddress    string `env:"SMTP_ADDR"    envDefault:"127.0.0.1:0"`
}

func loadSettings() (settings, error) {
	loaded, err := env.ParseAs[settings]()
	if err != nil {
		return loaded, err
	}
	// The mailbox shows every sign-in code, so it must not be reachable from the network.
	for name, address := range map[string]string{"MAILBOX_ADDR": loaded.MailboxAddress, "SMTP_ADDR": loaded.SMTPAddress} {
		if host, _, _ := net.SplitHostPort(address); !isLoopbackHost(host) {
			return loaded, fmt.Errorf("%s must be a loopback address such as 127.0.0.1:8025, not %q", name, address)
		}
	}
	return loaded, nil
}

// buildServerConfig returns the server's configuration. Email always goes to smtpURL.
func (s settings) buildServerConfig(smtpURL string) (app.Config, error) {
	_, port, _ := net.SplitHostPort(s.HTTPAddress) // LoadConfig reports a malformed address.
	return app.LoadConfig(append(os.Environ(),
		"DATABASE_URL="+s.DatabaseURL,
		"HTTP_ADDR="+s.HTTPAddress,
		"SMTP_URL="+smtpURL,
		"MAIL_FROM=Hereabouts <hello@hereabouts.example>",
		"PUBLIC_URL="+cmp.Or(os.Getenv("PUBLIC_URL"), "http://localhost:"+port),
		"JWT_SECRET="+cmp.Or(os.Getenv("JWT_SECRET"), "development-secret-never-used-in-production"),
	))
}

func isLoopbackHost(host string) bool { return host == "localhost" || net.ParseIP(host).IsLoopback() }
