package processtest

import (
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"twofold/server/internal/app/apptest"
)

const (
	// waitTimeout only ends a failing test.
	waitTimeout  = time.Minute
	pollInterval = 25 * time.Millisecond

	maxPrintedLogLineCount = 20
)

// Instance is a `twofold serve` process. Its embedded Server creates API clients.
type Instance struct {
	*apptest.Server
	Process *os.Process

	waitForCommand func() error
	logPath        string
}

// StartInstance returns once the process listens. It is killed when the test ends.
func (d *Deployment) StartInstance(t testing.TB) *Instance {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	command := createCommand(t, "serve", d.Environment)
	command.Stderr = logFile
	require.NoError(t, command.Start())

	instance := &Instance{Process: command.Process, waitForCommand: sync.OnceValue(command.Wait), logPath: logFile.Name()}
	t.Cleanup(func() {
		instance.Kill()
		if t.Failed() {
			instance.printLoggedProblems(t)
		}
	})
	address := instance.WaitForLog(t, `"msg":"listening","address":"([^"]+)"`)[1]
	instance.Server = &apptest.Server{URL: "http://" + address, DB: d.DB, Provider: d.Provider}
	return instance
}

// WaitForExit returns nil if the process exits with status 0. It kills the process after waitTimeout.
func (i *Instance) WaitForExit() error {
	killTimer := time.AfterFunc(waitTimeout, func() { i.Process.Kill() })
	defer killTimer.Stop()
	return i.waitForCommand()
}

// Kill sends SIGKILL and waits for the exit. It does nothing to a process that has exited.
func (i *Instance) Kill() {
	i.Process.Kill()
	i.WaitForExit()
}

// WaitForLog returns the submatches of the first match of pattern in the process's log.
func (i *Instance) WaitForLog(t testing.TB, pattern string) (submatches []string) {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	WaitUntil(t, "the log matches "+pattern, func() bool {
		submatches = expression.FindStringSubmatch(i.readLog(t))
		return submatches != nil
	})
	return submatches
}

func (i *Instance) printLoggedProblems(t testing.TB) {
	lines := slices.DeleteFunc(slices.Collect(strings.Lines(i.readLog(t))), func(line string) bool {
		return strings.Contains(line, `"level":"INFO"`)
	})
	for _, line := range lines[max(0, len(lines)-maxPrintedLogLineCount):] {
		t.Log("server:", strings.TrimSpace(line))
	}
}

func (i *Instance) readLog(t testing.TB) string {
	log, err := os.ReadFile(i.logPath)
	require.NoError(t, err)
	return string(log)
}

// WaitUntil polls isSatisfied. Unlike require.Eventually it stays on the test's goroutine, so
// isSatisfied may use require.
func WaitUntil(t testing.TB, description string, isSatisfied func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out after %s waiting until %s", waitTimeout, description)
	}
}
