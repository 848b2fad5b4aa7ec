package mail

import (
	"context"
	"io"

	"gopkg.in/gomail.v2"
)

// Session sends messages over one reused connection. It is not safe for concurrent use.
type Session struct {
	mailer *Mailer
	conn   *connection // nil until the first message, and after an error.
}

// NewSession returns a Session that connects on its first message. The caller must Close it.
func (mailer *Mailer) NewSession() *Session { return &Session{mailer: mailer} }

// Send returns nil once the server has accepted message. IsRefusal classifies its errors.
func (session *Session) Send(ctx context.Context, message Message) error {
	composed, err := session.mailer.composeMessage(message)
	if err != nil {
		return &RefusalError{cause: err}
	}
	ctx, cancel := context.WithTimeout(ctx, session.mailer.timeout)
	defer cancel()

	// gomail.Send flattens the sender's error to text, so sendErr keeps the original.
	var sendErr error
	err = gomail.Send(gomail.SendFunc(func(sender string, recipients []string, content io.WriterTo) error {
		sendErr = session.transmit(ctx, sender, recipients, content)
		return nil
	}), composed)
	if err != nil {
		return &RefusalError{cause: err}
	}
	return sendErr
}

func (session *Session) transmit(ctx context.Context, sender string, recipients []string, content io.WriterTo) error {
	isReused := session.conn != nil
	if !isReused {
		conn, err := session.mailer.dial(ctx)
		if err != nil {
			return err
		}
		session.conn = conn
	}
	unbindDeadline := session.conn.bindDeadline(ctx)
	err := session.conn.Send(sender, recipients, content)
	unbindDeadline()
	if err == nil {
		return nil
	}
	session.conn.close()
	session.conn = nil
	// Providers close a connection that is idle or has carried a number of messages.
	if isReused && !IsRefusal(err) && ctx.Err() == nil {
		return session.transmit(ctx, sender, recipients, content)
	}
	return err
}

// Close ends the session's connection, if it has one.
func (session *Session) Close() {
	if session.conn != nil {
		session.conn.quit()
		session.conn = nil
	}
}
