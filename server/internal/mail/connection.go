package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/smtp"
	"slices"
	"strings"
	"time"
)

const quitTimeout = time.Second

// connection is a gomail.Sender on net/smtp. gomail's own dialer has no I/O deadline, treats
// STARTTLS as optional and discards reply codes.
type connection struct {
	socket net.Conn
	client *smtp.Client
}

// dial connects, negotiates TLS and logs in before ctx ends.
func (mailer *Mailer) dial(ctx context.Context) (*connection, error) {
	socket, err := new(net.Dialer).DialContext(ctx, "tcp", mailer.endpoint.getAddress())
	if err != nil {
		return nil, fmt.Errorf("connect to SMTP server: %w", err)
	}
	conn := &connection{socket: socket}
	defer conn.bindDeadline(ctx)()
	if err := conn.negotiate(mailer); err != nil {
		_ = socket.Close()
		return nil, err
	}
	return conn, nil
}

// bindDeadline makes I/O fail when ctx ends, until the returned function is called.
func (conn *connection) bindDeadline(ctx context.Context) func() bool {
	deadline, _ := ctx.Deadline()
	_ = conn.socket.SetDeadline(deadline) // This fails only on a closed socket, as the next I/O will.
	return context.AfterFunc(ctx, func() { _ = conn.socket.SetDeadline(time.Now()) })
}

func (conn *connection) negotiate(mailer *Mailer) (err error) {
	server, stream := mailer.endpoint, conn.socket
	if server.isImplicitTLS {
		stream = tls.Client(stream, mailer.tlsConfig)
	}
	if conn.client, err = smtp.NewClient(stream, server.host); err != nil {
		return fmt.Errorf("read SMTP greeting: %w", err)
	}
	if err := conn.client.Hello(mailer.domain); err != nil {
		return fmt.Errorf("SMTP EHLO: %w", err)
	}
	if mailer.requiresStartTLS {
		if isOffered, _ := conn.client.Extension("STARTTLS"); !isOffered {
			return errors.New("SMTP server does not offer STARTTLS, which is required except on loopback")
		}
		if err := conn.client.StartTLS(mailer.tlsConfig); err != nil {
			return fmt.Errorf("SMTP STARTTLS: %w", err)
		}
	}
	if server.credentials == nil {
		return nil
	}
	password, _ := server.credentials.Password()
	if err := conn.client.Auth(&passwordAuth{username: server.credentials.Username(), password: password}); err != nil {
		return fmt.Errorf("SMTP AUTH: %w", err)
	}
	return nil
}

// Send implements gomail.Sender.
func (conn *connection) Send(sender string, recipients []string, message io.WriterTo) error {
	// A refused sender is a fault of the account or of MAIL_FROM, so it is not a RefusalError.
	if err := conn.client.Mail(sender); err != nil {
		return fmt.Errorf("SMTP MAIL FROM: %w", err)
	}
	for _, recipient := range recipients {
		if err := conn.client.Rcpt(recipient); err != nil {
			return classifyReply(fmt.Errorf("SMTP RCPT TO: %w", err), true)
		}
	}
	if err := conn.writeData(message); err != nil {
		return classifyReply(fmt.Errorf("SMTP DATA: %w", err), false)
	}
	return nil
}

func (conn *connection) writeData(message io.WriterTo) error {
	writer, err := conn.client.Data()
	if err != nil {
		return err
	}
	if _, err := message.WriteTo(writer); err != nil {
		return err
	}
	return writer.Close()
}

// quit ends the conversation. An error on QUIT does not affect messages already accepted.
func (conn *connection) quit() {
	_ = conn.socket.SetDeadline(time.Now().Add(quitTimeout))
	_ = conn.client.Quit()
	conn.close()
}

func (conn *connection) close() { _ = conn.socket.Close() }

// passwordAuth implements AUTH PLAIN, and AUTH LOGIN for servers that offer only that.
type passwordAuth struct {
	username       string
	password       string
	challengeCount int
}

func (auth *passwordAuth) Start(server *smtp.ServerInfo) (mechanism string, response []byte, err error) {
	if slices.Contains(server.Auth, "LOGIN") && !slices.Contains(server.Auth, "PLAIN") {
		return "LOGIN", nil, nil
	}
	return "PLAIN", []byte(strings.Join([]string{"", auth.username, auth.password}, "\x00")), nil
}

func (auth *passwordAuth) Next(_ []byte, isChallenge bool) ([]byte, error) {
	if !isChallenge {
		return nil, nil
	}
	responses := []string{auth.username, auth.password}
	if auth.challengeCount == len(responses) {
		return nil, errors.New("unexpected third AUTH challenge")
	}
	auth.challengeCount++
	return []byte(responses[auth.challengeCount-1]), nil
}
