package app

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"

	"hereabouts/server/internal/mail"
)

const minJWTSecretBytes = 32

// DatabaseConfig holds the environment variable that every subcommand with a database needs.
type DatabaseConfig struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// MailConfig holds the environment variables for sending email.
type MailConfig struct {
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	SMTPURL   string `env:"SMTP_URL,notEmpty"`
	MailFrom  string `env:"MAIL_FROM,notEmpty"`
}

// Config holds the environment variables of the server.
type Config struct {
	DatabaseConfig
	MailConfig
	HTTPAddress    string   `env:"HTTP_ADDR,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	MetricsAddress string   `env:"METRICS_ADDR"`
}

// LoadConfig reads environment, a list of NAME=value. Its error names every variable at fault.
func LoadConfig(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return config, err
	}
	_, mailError := config.NewMailer()
	validationErrors := []error{mailError, validateListenAddress("HTTP_ADDR", config.HTTPAddress)}
	if config.MetricsAddress != "" {
		validationErrors = append(validationErrors, validateListenAddress("METRICS_ADDR", config.MetricsAddress))
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		validationErrors = append(validationErrors, fmt.Errorf("JWT_SECRET must be at least %d bytes", minJWTSecretBytes))
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
		validationErrors = append(validationErrors, validateProxy(config.TrustedProxies[index]))
	}
	return config, errors.Join(validationErrors...)
}

// NewMailer validates the settings and returns their mailer.
func (config MailConfig) NewMailer() (*mail.Mailer, error) {
	mailer, err := mail.NewMailer(mail.Config{SMTPURL: config.SMTPURL, From: config.MailFrom, PublicURL: config.PublicURL})
	return mailer, errors.Join(validatePublicURL(config.PublicURL), err)
}

func validatePublicURL(publicURL string) error {
	parsed, err := url.Parse(publicURL)
	if err != nil || parsed.Hostname() == "" || parsed.User != nil || strings.ContainsAny(publicURL, "?#") {
		return errors.New("PUBLIC_URL must be an absolute URL without credentials, a query or a fragment")
	}
	isLoopback := parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback()
	if parsed.Scheme == "https" || (parsed.Scheme == "http" && isLoopback) {
		return nil
	}
	return errors.New("PUBLIC_URL must start with https://, or with http:// for a loopback host")
}

func validateListenAddress(name, address string) error {
	if _, _, err := net.SplitHostPort(address); err != nil {
		return fmt.Errorf("%s must be host:port or :port, not %q", name, address)
	}
	return nil
}

func validateProxy(proxy string) error {
	_, addressError := netip.ParseAddr(proxy)
	_, prefixError := netip.ParsePrefix(proxy)
	if addressError != nil && prefixError != nil {
		return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, not %q", proxy)
	}
	return nil
}
