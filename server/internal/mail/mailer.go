// Package mail composes emails and sends them by SMTP.
package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gopkg.in/gomail.v2"

	"hereabouts/server/internal/view"
)

// DefaultTimeout limits the sending of one message, including any connection that it needs.
const DefaultTimeout = 30 * time.Second

// Config holds the mail settings.
type Config struct {
	SMTPURL   string        // SMTP_URL.
	From      string        // MAIL_FROM.
	PublicURL string        // PUBLIC_URL.
	Timeout   time.Duration // DefaultTimeout when 0.
}

// Message is one email to one recipient.
type Message struct {
	To             string
	ID             string // The local part of the Message-ID. It is random when empty.
	Content        view.Content
	UnsubscribeURL string // Adds the RFC 8058 one-click headers.
}

// Mailer sends email through one SMTP server. It is safe for concurrent use.
type Mailer struct {
	Links view.Links

	endpoint         endpoint
	requiresStartTLS bool
	tlsConfig        *tls.Config
	from             *netmail.Address
	domain           string
	timeout          time.Duration
}

// NewMailer validates config without connecting. Its errors name the environment variable at fault.
func NewMailer(config Config) (*Mailer, error) {
	server, err := parseEndpoint(config.SMTPURL)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL %w", err)
	}
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM must have the form hello@example.com or Name <hello@example.com>: %w", err)
	}
	from.Name = cmp.Or(from.Name, "Hereabouts")
	return &Mailer{
		Links:            view.NewLinks(config.PublicURL),
		endpoint:         server,
		requiresStartTLS: server.requiresStartTLS(),
		tlsConfig:        &tls.Config{ServerName: server.host, MinVersion: tls.VersionTLS12},
		from:             from,
		domain:           from.Address[strings.LastIndex(from.Address, "@")+1:],
		timeout:          cmp.Or(config.Timeout, DefaultTimeout),
	}, nil
}

// Send sends message on a connection of its own, so it never waits behind a Session.
func (mailer *Mailer) Send(ctx context.Context, message Message) error {
	session := mailer.NewSession()
	defer session.Close()
	return session.Send(ctx, message)
}

// SendSignIn sends a six-digit code and its one-time link.
func (mailer *Mailer) SendSignIn(ctx context.Context, recipient, code, linkToken string) error {
	return mailer.Send(ctx, Message{To: recipient, Content: view.NewSignInEmail(mailer.Links, code, linkToken)})
}

// SendTest sends a message that shows that the settings work.
func (mailer *Mailer) SendTest(ctx context.Context, recipient string) error {
	return mailer.Send(ctx, Message{To: recipient, Content: view.NewTestEmail()})
}

func (mailer *Mailer) composeMessage(message Message) (*gomail.Message, error) {
	recipient, err := netmail.ParseAddress(message.To)
	if err != nil {
		return nil, fmt.Errorf("recipient is not an email address: %w", err)
	}
	text, textErr := message.Content.RenderText()
	html, htmlErr := message.Content.RenderHTML()
	if err := errors.Join(textErr, htmlErr); err != nil {
		return nil, err
	}

	composed := gomail.NewMessage()
	composed.SetHeader("From", mailer.from.String())
	composed.SetAddressHeader("To", recipient.String(), "")
	composed.SetHeader("Subject", formatSubject(message.Content.Title))
	composed.SetHeader("Message-ID", "<"+cmp.Or(message.ID, uuid.NewString())+"@"+mailer.domain+">")
	composed.SetHeader("Auto-Submitted", "auto-generated")
	if message.UnsubscribeURL != "" {
		composed.SetHeader("List-Unsubscribe", "<"+message.UnsubscribeURL+">")
		composed.SetHeader("List-Unsubscribe-Post", "List-Unsubscribe=One-Click")
	}
	composed.SetBody("text/plain", text)
	composed.AddAlternative("text/html", html)
	return composed, nil
}

// formatSubject returns title on one line. A word joiner inside each "=?" stops mail clients from
// decoding the title's own text as an RFC 2047 encoded word.
func formatSubject(title string) string {
	return strings.ReplaceAll(view.CollapseWhitespace(title), "=?", "=\u2060?")
}
