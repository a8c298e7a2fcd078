// Package clock provides the current time and IANA timezones.
package clock

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Makes the binary independent of the host's timezone database.
)

// Clock is the source of the current time for every service.
type Clock interface {
	Now() time.Time
}

// System is the Clock of the operating system.
type System struct{}

// Now returns the current time in UTC at PostgreSQL's microsecond precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

var locationsByName sync.Map

// LoadLocation returns the IANA timezone called name, parsing each timezone only once.
func LoadLocation(name string) (*time.Location, error) {
	if cached, found := locationsByName.Load(name); found {
		return cached.(*time.Location), nil
	}
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("timezone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load timezone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}
