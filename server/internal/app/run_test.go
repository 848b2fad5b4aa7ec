package app_test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/app"
	"hereabouts/server/test/apitest"
)

// pipeListener accepts in-memory connections, whose deadlines follow synctest's clock.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (pipeListener) Addr() net.Addr { return &net.TCPAddr{} }

// sendAndStall sends text, idles for stallDuration, and returns what the server sends before it
// closes the connection. synctest fails the test if the server never closes it.
func sendAndStall(t *testing.T, handler http.Handler, text string, stallDuration time.Duration) (received string) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		listener := make(pipeListener)
		ctx, stop := context.WithCancel(t.Context())
		var serving sync.WaitGroup
		defer serving.Wait() // The shutdown may poll, and the clock stops when this function returns.
		defer stop()
		serving.Go(func() { assert.NoError(t, app.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler))) })
		client, server := net.Pipe()
		defer client.Close()
		listener <- server

		_, err := io.WriteString(client, text)
		require.NoError(t, err)
		time.Sleep(stallDuration)
		output, err := io.ReadAll(client)
		require.NoError(t, err)
		received = string(output)
	})
	return received
}

func TestAClientThatStallsInItsHeadersIsDisconnected(t *testing.T) {
	t.Parallel()
	assert.Empty(t, sendAndStall(t, apitest.New(t).App.Handler, "GET /healthz HTTP/1.1\r\nHost: test\r\n", 0))
}

func TestAClientThatStallsInItsBodyGets503(t *testing.T) {
	t.Parallel()
	request := "POST /feedback HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\nContent-Length: 50\r\n\r\n{"

	assert.Contains(t, sendAndStall(t, apitest.New(t).App.Handler, request, 0), "503 Service Unavailable")
}

func TestAClientThatDoesNotReadIsDisconnected(t *testing.T) {
	t.Parallel()
	assert.Empty(t, sendAndStall(t, apitest.New(t).App.Handler, "GET /healthz HTTP/1.1\r\nHost: test\r\n\r\n", time.Minute))
}

func TestAnIdleConnectionIsClosed(t *testing.T) {
	t.Parallel()
	assert.Contains(t, sendAndStall(t, apitest.New(t).App.Handler, "GET /healthz HTTP/1.1\r\nHost: test\r\n\r\n", 0), "200 OK")
}
