package testutil

import (
	"strings"
	"sync"
	"testing"
)

// LogBuffer collects the JSON log lines of a test server.
type LogBuffer struct {
	mutex   sync.Mutex
	builder strings.Builder
}

// newLogBuffer returns a LogBuffer whose error entries are printed when the test fails.
func newLogBuffer(t testing.TB) *LogBuffer {
	logs := &LogBuffer{}
	t.Cleanup(func() {
		for line := range strings.Lines(logs.String()) {
			if t.Failed() && strings.Contains(line, `"level":"ERROR"`) {
				t.Log(line)
			}
		}
	})
	return logs
}

// Write implements io.Writer.
func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.Write(data)
}

// String returns everything logged so far.
func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.String()
}
