package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/view"
	"hereabouts/server/test/smtpfake"
)

var testMessage = Message{To: recipient, Content: view.NewTestEmail()}

// openSession returns a session that has sent one message to server.
func openSession(t *testing.T, server *smtpfake.Server) *Session {
	t.Helper()
	session := newMailer(t, server.URL()).NewSession()
	t.Cleanup(session.Close)
	require.NoError(t, session.Send(t.Context(), testMessage))
	return session
}

func TestSessionReusesItsConnection(t *testing.T) {
	server := startServer(t, smtpfake.Options{})
	session := openSession(t, server)

	require.NoError(t, session.Send(t.Context(), testMessage))

	assert.Equal(t, 1, server.CountConnections())
}

func TestSessionReconnectsWhenServerEndsItsConnection(t *testing.T) {
	server := startServer(t, smtpfake.Options{})
	session := openSession(t, server)
	server.SetFault(smtpfake.Fault{Stage: smtpfake.StageSender, ReplyCode: 421, Count: 1})

	require.NoError(t, session.Send(t.Context(), testMessage))

	assert.Len(t, server.ListMessages(), 2)
}
