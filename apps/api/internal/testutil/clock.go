package testutil

import (
	"sync"
	"time"
)

// StartTime is the initial time of every test server: Monday 1 March 2027, 09:00 in CenterTimezone.
var StartTime = time.Date(2027, time.March, 1, 15, 0, 0, 0, time.UTC)

// FakeClock is a clock that moves only when a test moves it.
type FakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now implements clock.Clock.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *FakeClock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward by duration.
func (c *FakeClock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}

// ParseTime parses an RFC 3339 literal and panics on an invalid one.
func ParseTime(literal string) time.Time {
	parsed, err := time.Parse(time.RFC3339, literal)
	if err != nil {
		panic(err)
	}
	return parsed.UTC()
}
