// Package apitest runs the production wiring against a test database and the SMTP fake, and checks
// every response against openapi.yaml.
package apitest

import (
	"bytes"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/app"
	"hereabouts/server/internal/auth"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/smtpfake"
	"hereabouts/server/test/testdb"
)

// The settings of every harness.
const (
	PublicURL   = "https://hereabouts.example"
	JWTSecret   = "test-secret-of-at-least-thirty-two-bytes"
	EditorEmail = "editor@example.com"
)

// StartTime is the clock's initial value: 10:00 in London on Tuesday 1 June 2027.
var StartTime = time.Date(2027, time.June, 1, 9, 0, 0, 0, time.UTC)

// Harness is one replica of the server.
type Harness struct {
	*testdb.Database
	App   *app.App
	Clock *Clock
	Mail  *smtpfake.Server
	Logs  *LogBuffer

	t      testing.TB
	config app.Config
}

// New starts a replica on a new database. Each entry of environment, NAME=value, overrides a setting.
func New(t testing.TB, environment ...string) *Harness {
	t.Helper()
	harness := &Harness{
		Database: testdb.New(t), Clock: &Clock{now: StartTime}, Mail: StartMailServer(t), Logs: &LogBuffer{}, t: t,
	}
	var err error
	harness.config, err = app.LoadConfig(append(BuildEnvironment(harness.URL, harness.Mail), environment...))
	require.NoError(t, err)
	harness.wireApp()
	return harness
}

// NewReplica starts a replica with its own connection pool and caches, which shares the database,
// the clock, the SMTP fake and the logs.
func (h *Harness) NewReplica() *Harness {
	h.t.Helper()
	replica := *h
	replica.Database = &testdb.Database{URL: h.URL, Store: testdb.OpenStore(h.t, h.URL), SQL: h.SQL}
	replica.wireApp()
	return &replica
}

func (h *Harness) wireApp() {
	h.t.Helper()
	var err error
	h.App, err = app.New(h.config, h.Store, h.Clock.Now, app.NewLogger(h.Logs, slog.LevelInfo))
	require.NoError(h.t, err)
}

// StartMailServer starts an SMTP fake that stops when the test ends.
func StartMailServer(t testing.TB) *smtpfake.Server {
	t.Helper()
	server, err := smtpfake.Start(smtpfake.Options{})
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

// BuildEnvironment returns valid settings for a server on a free loopback port.
func BuildEnvironment(databaseURL string, mailServer *smtpfake.Server) []string {
	return []string{
		"DATABASE_URL=" + databaseURL,
		"HTTP_ADDR=127.0.0.1:0",
		"PUBLIC_URL=" + PublicURL,
		"JWT_SECRET=" + JWTSecret,
		"SMTP_URL=" + mailServer.URL(),
		"MAIL_FROM=Hereabouts <hello@hereabouts.example>",
	}
}

// Guest returns a client without a session.
func (h *Harness) Guest() *Client { return &Client{harness: h} }

// Member returns a client with a new session, which lasts 30 days from the clock's current time.
func (h *Harness) Member(email string) *Client {
	h.t.Helper()
	session, err := h.App.Auth.StartSession(h.t.Context(), h.Store, email)
	require.NoError(h.t, err)
	client := h.Guest().WithToken(session.Token)
	client.User = session.User
	return client
}

// Editor returns a client with a new session for EditorEmail.
func (h *Harness) Editor() *Client {
	h.t.Helper()
	require.NoError(h.t, auth.GrantEditor(h.t.Context(), h.Store, EditorEmail, h.Clock.Now()))
	return h.Member(EditorEmail)
}

// RunJobs runs every periodic job once, at the clock's current time.
func (h *Harness) RunJobs() {
	h.t.Helper()
	require.NoError(h.t, h.App.RunJobsOnce(h.t.Context()))
}

// Clock is a clock that moves only when a test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Today returns the current date in London.
func (c *Clock) Today() model.Date { return model.ToLondonDate(c.Now()) }

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.Set(c.Now().Add(duration)) }

// LogBuffer collects log output. It is safe for concurrent use.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
