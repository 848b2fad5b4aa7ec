package main

import (
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/apitest"
	"hereabouts/server/test/smtpfake"
	"hereabouts/server/test/testdb"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// serverProcess is "hereabouts serve", running in an empty directory.
type serverProcess struct {
	*exec.Cmd
	logs *apitest.LogBuffer
}

func startServerProcess(t *testing.T, environment []string) serverProcess {
	t.Helper()
	executable, err := os.Executable()
	require.NoError(t, err)
	process := serverProcess{exec.CommandContext(t.Context(), executable, "serve"), &apitest.LogBuffer{}}
	process.Env = append(os.Environ(), append(environment, runMainVariable+"=1")...)
	process.Dir, process.Stdout, process.Stderr = t.TempDir(), process.logs, process.logs
	require.NoError(t, process.Start())
	t.Cleanup(func() { _ = process.Wait() }) // The test's context has killed the process by then.
	return process
}

// waitForAddress returns the address in the log line with the given message.
func (p serverProcess) waitForAddress(t *testing.T, message string) string {
	t.Helper()
	pattern := regexp.MustCompile(`"msg":"` + message + `","address":"([^"]+)"`)
	require.Eventually(t, func() bool { return pattern.MatchString(p.logs.String()) }, waitTimeout, pollInterval, "%s", p.logs)
	return pattern.FindStringSubmatch(p.logs.String())[1]
}

func sendRequest(t *testing.T, method, url, body string) (status int, responseBody string) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, strings.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0, err.Error()
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	assert.NoError(t, err)
	return response.StatusCode, string(content)
}

func TestServeNamesAnInvalidSetting(t *testing.T) {
	t.Parallel()
	validEnvironment := apitest.BuildEnvironment(testdb.New(t).URL, apitest.StartMailServer(t))

	for _, setting := range []string{"JWT_SECRET=", "DATABASE_URL=postgres://user:hunter2@localhost:port", "HTTP_ADDR=127.0.0.1:99999"} {
		result := runCommand(t, append(validEnvironment, setting), "serve")

		name, _, _ := strings.Cut(setting, "=")
		assert.Equal(t, exitFailure, result.exitCode, setting)
		assert.Contains(t, result.stderr, name)
		assert.NotContains(t, result.stderr, "hunter2")
	}
}

func TestTwoReplicasStartAtOnceOnAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	environment := apitest.BuildEnvironment(testdb.NewUnmigratedURL(t), apitest.StartMailServer(t))

	for _, replica := range []serverProcess{startServerProcess(t, environment), startServerProcess(t, environment)} {
		status, body := sendRequest(t, http.MethodGet, "http://"+replica.waitForAddress(t, "listening")+"/postcodes/SW72DD", "")
		assert.Equal(t, http.StatusOK, status, body)
	}
}

func TestSIGTERMFinishesARequestInFlight(t *testing.T) {
	t.Parallel()
	mailServer := apitest.StartMailServer(t)
	mailServer.SetFault(smtpfake.Fault{Stage: smtpfake.StageGreeting, Hangs: true})
	process := startServerProcess(t, apitest.BuildEnvironment(testdb.New(t).URL, mailServer))
	address := process.waitForAddress(t, "listening")
	finalStatus := make(chan int)
	go func() {
		status, _ := sendRequest(t, http.MethodPost, "http://"+address+"/auth/request", `{"email":"ada@example.com"}`)
		finalStatus <- status
	}()
	require.Eventually(t, func() bool { return mailServer.CountConnections() == 1 }, waitTimeout, pollInterval)

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	require.Eventually(t, func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address)
		return err != nil || connection.Close() != nil
	}, waitTimeout, pollInterval, "the listener should close")
	mailServer.ClearFault()

	assert.Equal(t, http.StatusOK, <-finalStatus)
	assert.NoError(t, process.Wait(), process.logs)
}

// startServerWithMetrics returns the base URLs of a new server's API and of its metrics.
func startServerWithMetrics(t *testing.T) (apiURL, metricsURL string) {
	t.Helper()
	environment := apitest.BuildEnvironment(testdb.New(t).URL, apitest.StartMailServer(t))
	process := startServerProcess(t, append(environment, "METRICS_ADDR=127.0.0.1:0"))
	return "http://" + process.waitForAddress(t, "listening"), "http://" + process.waitForAddress(t, "serving metrics")
}

func TestMetricsAreNotServedOnTheAPIAddress(t *testing.T) {
	t.Parallel()
	apiURL, _ := startServerWithMetrics(t)

	status, _ := sendRequest(t, http.MethodGet, apiURL+"/metrics", "")

	assert.Equal(t, http.StatusNotFound, status)
}

func TestMetricsReportRequestsAndReminders(t *testing.T) {
	t.Parallel()
	apiURL, metricsURL := startServerWithMetrics(t)
	sendRequest(t, http.MethodGet, apiURL+"/healthz", "")

	_, metrics := sendRequest(t, http.MethodGet, metricsURL+"/metrics", "")

	assert.Contains(t, metrics, `hereabouts_http_request_duration_seconds_count{route="GET /healthz",status="200"} 1`)
	assert.Contains(t, metrics, "hereabouts_reminders_overdue 0")
	assert.Contains(t, metrics, "hereabouts_reminders_failed 0")
}
