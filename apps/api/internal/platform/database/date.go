package database

import (
	"database/sql/driver"
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// Date is a calendar date without a timezone, stored in a date column and comparable with ==.
type Date struct {
	midnightUTC time.Time
}

// NewDate returns the calendar date of instant in the location of instant.
func NewDate(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// FromAPIDate converts the generated date type.
func FromAPIDate(date types.Date) Date { return NewDate(date.Time) }

// ToAPIDate converts d to the generated date type.
func (d Date) ToAPIDate() types.Date { return types.Date{Time: d.midnightUTC} }

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date { return NewDate(d.midnightUTC.AddDate(0, 0, dayCount)) }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.midnightUTC.Before(other.midnightUTC) }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.midnightUTC.After(other.midnightUTC) }

// ToTime returns the instant at which clocks in location show hour and minute on d.
func (d Date) ToTime(hour, minute int, location *time.Location) time.Time {
	year, month, day := d.midnightUTC.Date()
	return time.Date(year, month, day, hour, minute, 0, 0, location)
}

// GetStartTime returns the first instant of d in location.
func (d Date) GetStartTime(location *time.Location) time.Time {
	startTime := d.ToTime(0, 0, location)
	if NewDate(startTime).Before(d) {
		// Daylight saving time skips this midnight, so the date starts at the transition.
		_, startTime = startTime.ZoneBounds()
	}
	return startTime
}

// String formats d as YYYY-MM-DD.
func (d Date) String() string { return d.midnightUTC.Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(time.DateOnly, string(text))
	*d = NewDate(parsed)
	return err
}

// GormDataType names the column type for GORM.
func (Date) GormDataType() string { return "date" }

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	instant, isTime := source.(time.Time)
	if !isTime {
		return fmt.Errorf("scan Date: source has type %T, expected time.Time", source)
	}
	*d = NewDate(instant)
	return nil
}
