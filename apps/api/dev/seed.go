package main

import (
	"context"
	"time"

	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/centers"
	"loggia/api/internal/employees"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/server"
)

const sampleTimezone = "America/Mexico_City"

// seedFunctions run in this order, in one transaction.
var seedFunctions = []func(ctx context.Context, tx *gorm.DB, data *sampleData) error{
	seedMainCenter,
	seedSecondCenter,
	seedPasswords,
	seedAccounts,
	seedEvents,
	seedTickets,
	seedMessages,
	seedChecklists,
	seedContracts,
	seedInventory,
	seedNotifications,
}

// sampleData holds the records of the main center that seed functions share.
type sampleData struct {
	deps     server.Dependencies
	now      time.Time
	today    database.Date
	location *time.Location

	center centers.Center
	// admins holds admin@ and admin2@; employees holds employee1@ to employee3@.
	admins    []staffMember
	employees []staffMember
	// stores[n] belongs to partner<n+1>@; only the users in accounts.json have a password.
	stores         []store
	vacantPremises []partners.Premises
}

type staffMember struct {
	user     auth.User
	employee employees.Employee
}

type store struct {
	partner  partners.Partner
	premises partners.Premises
	user     auth.User
}

// getLocalTime returns hour:minute in the center's timezone, dayOffset days from today.
func (d *sampleData) getLocalTime(dayOffset, hour, minute int) time.Time {
	return d.today.AddDays(dayOffset).ToTime(hour, minute, d.location)
}

// seedIfEmpty inserts the sample data into a database that has no center.
func seedIfEmpty(ctx context.Context, deps server.Dependencies) error {
	location, err := clock.LoadLocation(sampleTimezone)
	if err != nil {
		return err
	}
	now := deps.Clock.Now()
	data := &sampleData{deps: deps, now: now, today: database.NewDate(now.In(location)), location: location}

	return deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var centerCount int64
		if err := tx.Model(&centers.Center{}).Count(&centerCount).Error; err != nil || centerCount > 0 {
			return err
		}
		for _, seedFeature := range seedFunctions {
			if err := seedFeature(ctx, tx, data); err != nil {
				return err
			}
		}
		return nil
	})
}

// createRecords inserts each pointer to a model or slice of models, in order.
func createRecords(tx *gorm.DB, records ...any) error {
	for _, record := range records {
		if err := tx.Create(record).Error; err != nil {
			return err
		}
	}
	return nil
}
