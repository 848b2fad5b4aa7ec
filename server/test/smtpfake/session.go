package smtpfake

import (
	"io"
	"net"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// session implements smtp.AuthSession for one connection. A message has one recipient.
type session struct {
	server          *Server
	conn            net.Conn
	isAuthenticated bool
	sender          string
	recipient       string
}

func (s *session) AuthMechanisms() []string {
	if s.server.options.AuthMechanism == "" {
		return nil
	}
	return []string{s.server.options.AuthMechanism}
}

func (s *session) Auth(mechanism string) (sasl.Server, error) {
	switch {
	case mechanism != s.server.options.AuthMechanism:
		return nil, smtp.ErrAuthUnknownMechanism
	case mechanism == sasl.Login:
		return &loginServer{session: s}, nil
	default:
		return sasl.NewPlainServer(func(_, username, password string) error {
			return s.checkCredentials(username, password)
		}), nil
	}
}

func (s *session) checkCredentials(username, password string) error {
	if username != s.server.options.Username || password != s.server.options.Password {
		return smtp.ErrAuthFailed
	}
	s.isAuthenticated = true
	return nil
}

func (s *session) Mail(sender string, _ *smtp.MailOptions) error {
	if s.server.options.AuthMechanism != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	s.sender = sender
	return s.server.injectFault(StageSender, "", s.conn)
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return s.server.injectFault(StageRecipient, recipient, s.conn)
}

func (s *session) Data(content io.Reader) error {
	message, err := parseMessage(content)
	if err != nil {
		return err
	}
	message.From, message.To = s.sender, s.recipient
	if err := s.server.injectFault(StageData, message.To, s.conn); err != nil {
		return err
	}
	s.server.recordMessage(message)
	return s.server.injectFault(StageAccepted, message.To, s.conn)
}

func (s *session) Reset() {}

func (s *session) Logout() error { return nil }

// loginServer implements the server side of AUTH LOGIN, which go-sasl lacks.
type loginServer struct {
	session  *session
	username []byte
}

func (login *loginServer) Next(response []byte) (challenge []byte, isDone bool, err error) {
	switch {
	case response == nil:
		return []byte("Username:"), false, nil
	case login.username == nil:
		login.username = response
		return []byte("Password:"), false, nil
	default:
		return nil, true, login.session.checkCredentials(string(login.username), string(response))
	}
}
