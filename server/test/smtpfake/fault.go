package smtpfake

import (
	"bytes"
	"errors"
	"fmt"
	"net"

	"github.com/emersion/go-smtp"
)

// Stage is a step of an SMTP conversation.
type Stage int

// The stages, in order. StageGreeting and StageQuit apply only to connections without TLS.
const (
	StageGreeting  Stage = iota
	StageSender          // MAIL FROM.
	StageRecipient       // RCPT TO.
	StageData            // After the content is read, before it is recorded.
	StageAccepted        // After the message is recorded, before the 250 reply.
	StageQuit
)

// Fault is a failure at one Stage. With neither ReplyCode nor Hangs it drops the connection.
type Fault struct {
	Stage     Stage
	ReplyCode int               // The 4xx or 5xx code to reply with.
	Status    smtp.EnhancedCode // The reply's RFC 3463 status, such as {5, 1, 1}. 4.0.0 or 5.0.0 when zero.
	Hangs     bool              // Sends no reply until the fault is cleared, then continues normally.
	Recipient string            // Limits the fault to one recipient, from StageRecipient to StageAccepted.
	Count     int               // The number of times that the fault occurs. 0 is unlimited.
}

// SetFault replaces the current fault.
func (server *Server) SetFault(fault Fault) {
	server.ClearFault()
	server.mutex.Lock()
	defer server.mutex.Unlock()
	server.fault, server.faultCleared = &fault, make(chan struct{})
}

// ClearFault restores normal service and resumes hung connections.
func (server *Server) ClearFault() {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	if server.faultCleared != nil {
		close(server.faultCleared)
	}
	server.fault, server.faultCleared = nil, nil
}

// CountHungConnections returns the number of connections that are waiting for ClearFault.
func (server *Server) CountHungConnections() int { return int(server.hungConnectionCount.Load()) }

// takeFault returns the fault that applies, or nil, and counts the occurrence.
func (server *Server) takeFault(stage Stage, recipient string) (*Fault, <-chan struct{}) {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	fault := server.fault
	if fault == nil || fault.Stage != stage || (fault.Recipient != "" && fault.Recipient != recipient) {
		return nil, nil
	}
	if fault.Count == 1 {
		server.fault = nil
	} else if fault.Count > 1 {
		fault.Count--
	}
	return fault, server.faultCleared
}

// injectFault returns nil when the conversation on conn continues normally.
func (server *Server) injectFault(stage Stage, recipient string, conn net.Conn) error {
	fault, faultCleared := server.takeFault(stage, recipient)
	switch {
	case fault == nil:
		return nil
	case fault.Hangs:
		server.hungConnectionCount.Add(1)
		defer server.hungConnectionCount.Add(-1)
		<-faultCleared
		return nil
	case fault.ReplyCode != 0:
		return &smtp.SMTPError{Code: fault.ReplyCode, EnhancedCode: fault.Status, Message: "Injected fault"}
	default:
		return errors.Join(net.ErrClosed, conn.Close())
	}
}

// faultListener injects the faults of the stages for which go-smtp has no callback.
type faultListener struct {
	net.Listener
	server *Server
}

func (listener *faultListener) Accept() (net.Conn, error) {
	conn, err := listener.Listener.Accept()
	if err != nil {
		return nil, err
	}
	listener.server.connectionCount.Add(1)
	return &faultConn{Conn: conn, server: listener.server}, nil
}

type faultConn struct {
	net.Conn
	server *Server
}

func (conn *faultConn) Write(reply []byte) (int, error) {
	var err error
	switch {
	case bytes.HasPrefix(reply, []byte("220 localhost")):
		err = conn.server.injectFault(StageGreeting, "", conn.Conn)
	case bytes.HasPrefix(reply, []byte("221 ")):
		err = conn.server.injectFault(StageQuit, "", conn.Conn)
	}
	if err == nil {
		return conn.Conn.Write(reply)
	}
	if smtpError, ok := errors.AsType[*smtp.SMTPError](err); ok {
		_, _ = fmt.Fprintf(conn.Conn, "%d %s\r\n", smtpError.Code, smtpError.Message)
	}
	return 0, errors.Join(err, conn.Close())
}
