package mail

import (
	"cmp"
	"errors"
	"net"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
)

// endpoint is a parsed SMTP_URL.
type endpoint struct {
	host          string
	port          string
	isImplicitTLS bool
	credentials   *url.Userinfo // nil when the server needs no login.
}

// parseEndpoint parses smtp://[user:password@]host[:port] or its smtps form.
// Its errors never quote rawURL, which may hold a password.
func parseEndpoint(rawURL string) (endpoint, error) {
	parsed, err := url.Parse(rawURL)
	if err != nil || strings.Trim(parsed.Path, "/") != "" || parsed.RawQuery != "" || parsed.Fragment != "" {
		return endpoint{}, errors.New("must have the form smtp://user:password@host:port, with the user and password percent-encoded")
	}
	defaultPort, isKnownScheme := map[string]string{"smtp": "587", "smtps": "465"}[parsed.Scheme]
	if !isKnownScheme || parsed.Hostname() == "" {
		return endpoint{}, errors.New("must start with smtp:// or smtps:// and name a host")
	}
	port := cmp.Or(parsed.Port(), defaultPort)
	if number, err := strconv.ParseUint(port, 10, 16); err != nil || number == 0 {
		return endpoint{}, errors.New("must have a port from 1 to 65535")
	}
	return endpoint{host: parsed.Hostname(), port: port, isImplicitTLS: parsed.Scheme == "smtps", credentials: parsed.User}, nil
}

func (e endpoint) getAddress() string { return net.JoinHostPort(e.host, e.port) }

// requiresStartTLS reports whether the connection must be upgraded before it carries anything.
func (e endpoint) requiresStartTLS() bool {
	address, err := netip.ParseAddr(e.host)
	isLoopback := strings.EqualFold(e.host, "localhost") || (err == nil && address.IsLoopback())
	return !e.isImplicitTLS && !isLoopback
}
