// Package smtpfake is an in-memory SMTP server that records messages and injects faults.
package smtpfake

import (
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"log"
	"net"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
)

// Options configure a Server. The zero value is a plain-text server on a free loopback port.
type Options struct {
	Address       string
	TLSConfig     *tls.Config // Offers STARTTLS, unless IsImplicitTLS is set.
	IsImplicitTLS bool
	AuthMechanism string // PLAIN or LOGIN. When set, the client must send Username and Password.
	Username      string
	Password      string
	OnMessage     func(Message) // Replaces recording. It is called concurrently, before the 250 reply.
}

// Server is a running SMTP fake. Its methods are safe for concurrent use.
type Server struct {
	options             Options
	listener            net.Listener
	smtpServer          *smtp.Server
	connectionCount     atomic.Int64
	hungConnectionCount atomic.Int64

	mutex        sync.Mutex
	messages     []Message
	fault        *Fault
	faultCleared chan struct{}
}

// Start listens on options.Address and serves until Close.
func Start(options Options) (*Server, error) {
	if options.Address == "" {
		options.Address = "127.0.0.1:0"
	}
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", options.Address)
	if err != nil {
		return nil, fmt.Errorf("start SMTP fake: %w", err)
	}
	server := &Server{options: options}
	server.listener = &faultListener{Listener: listener, server: server}
	if options.IsImplicitTLS {
		server.listener = tls.NewListener(server.listener, options.TLSConfig)
	}
	server.smtpServer = smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		return &session{server: server, conn: conn.Conn()}, nil
	}))
	server.smtpServer.Domain = "localhost"
	server.smtpServer.TLSConfig = options.TLSConfig
	server.smtpServer.AllowInsecureAuth = true
	server.smtpServer.EnableSMTPUTF8 = true
	server.smtpServer.ErrorLog = log.New(io.Discard, "", 0) // Injected faults are logged as errors.
	go func() { _ = server.smtpServer.Serve(server.listener) }()
	return server, nil
}

// URL returns the server's address as an SMTP_URL value, without credentials.
func (server *Server) URL() string {
	if server.options.IsImplicitTLS {
		return "smtps://" + server.listener.Addr().String()
	}
	return "smtp://" + server.listener.Addr().String()
}

// Close stops the server and closes its connections.
func (server *Server) Close() {
	server.ClearFault()
	_ = server.smtpServer.Close()
	_ = server.listener.Close() // Serve may not have registered the listener yet.
}

// CountConnections returns the number of connections accepted since Start.
func (server *Server) CountConnections() int { return int(server.connectionCount.Load()) }

// ListMessages returns the accepted messages, oldest first.
func (server *Server) ListMessages() []Message {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	return slices.Clone(server.messages)
}

// ListMessagesTo returns the accepted messages for one recipient, oldest first.
func (server *Server) ListMessagesTo(recipient string) []Message {
	return slices.DeleteFunc(server.ListMessages(), func(message Message) bool { return message.To != recipient })
}

func (server *Server) recordMessage(message Message) {
	if server.options.OnMessage != nil {
		server.options.OnMessage(message)
		return
	}
	server.mutex.Lock()
	defer server.mutex.Unlock()
	server.messages = append(server.messages, message)
}
