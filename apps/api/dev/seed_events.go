package main

import (
	"context"
	"time"

	"gorm.io/gorm"

	"loggia/api/internal/events"
)

// eventSample registers RegisteredCount consecutive stores for event, from index firstStore on.
type eventSample struct {
	event      events.Event
	firstStore int
}

// seedEvents adds events in every status. The first store is registered for those with firstStore 0.
func seedEvents(_ context.Context, tx *gorm.DB, data *sampleData) error {
	for _, sample := range buildEventSamples(data) {
		event := sample.event
		event.CenterID = data.center.ID
		event.CreatedAt = data.getLocalTime(-6, 10, 0)
		if event.StartAt.Before(data.now) {
			event.CreatedAt = event.StartAt.AddDate(0, 0, -10)
		}
		if err := tx.Create(&event).Error; err != nil {
			return err
		}
		for index, attendee := range data.stores[sample.firstStore:][:event.RegisteredCount] {
			registration := events.Registration{
				EventID:   event.ID,
				PartnerID: attendee.partner.ID,
				UserID:    attendee.user.ID,
				Status:    events.RegistrationActive,
				CreatedAt: event.CreatedAt.AddDate(0, 0, index/4).Add(time.Duration(index+1) * 23 * time.Minute),
			}
			if err := tx.Create(&registration).Error; err != nil {
				return err
			}
		}
	}
	return nil
}

func buildEventSamples(data *sampleData) []eventSample {
	return []eventSample{
		{event: events.Event{
			Title: "Fire and evacuation drill", Place: "North parking lot",
			Description: "The yearly drill with Civil Protection. One person from each store checks the stockroom and reports at the assembly point.",
			StartAt:     data.getLocalTime(-16, 8, 30), EndAt: data.getLocalTime(-16, 9, 30),
			RegisteredCount: 21, Published: true,
		}},
		{firstStore: 2, event: events.Event{
			Title: "Product photography class", Place: "Community room, level 2",
			Description: "Light, frame and edit product photos with only a phone.",
			StartAt:     data.getLocalTime(-5, 9, 0), EndAt: data.getLocalTime(-5, 11, 0),
			Capacity: new(12), RegisteredCount: 9, Published: true,
		}},
		{firstStore: 2, event: events.Event{
			Title: "Sidewalk sale", Place: "Ground floor corridors",
			Description: "Three days of clearance tables outside each participating store. Keep two meters of the corridor clear.",
			StartAt:     data.getLocalTime(-1, 10, 0), EndAt: data.getLocalTime(1, 21, 0),
			Capacity: new(18), RegisteredCount: 14, Published: true,
		}},
		{event: events.Event{
			Title: "Tenant breakfast", Place: "Terrace, level 2",
			Description: "Visitor figures for the last quarter, the marketing calendar and time for your questions to the administration.",
			StartAt:     data.getLocalTime(2, 8, 30), EndAt: data.getLocalTime(2, 10, 0),
			Capacity: new(20), RegisteredCount: 11, Published: true,
		}},
		{firstStore: 12, event: events.Event{
			Title: "Night market", Place: "Central atrium",
			Description: "Late opening with live music and food stalls. Each store gets a table, two chairs and a power outlet. Set-up starts at 5 pm.",
			StartAt:     data.getLocalTime(5, 19, 0), EndAt: data.getLocalTime(6, 1, 0),
			Capacity: new(12), RegisteredCount: 10, Published: true,
		}},
		{firstStore: 4, event: events.Event{
			Title: "Window display workshop", Place: "Community room, level 2",
			Description: "A hands-on session with a visual merchandiser. Bring a photo of your storefront.",
			StartAt:     data.getLocalTime(8, 9, 0), EndAt: data.getLocalTime(8, 11, 30),
			Capacity: new(6), RegisteredCount: 6, Published: true,
		}},
		{event: events.Event{
			Title: "Open-air cinema", Place: "Riverside deck",
			Description: "A family film by the river, with stands for snacks and gifts.",
			StartAt:     data.getLocalTime(10, 19, 30), EndAt: data.getLocalTime(10, 22, 0),
			Capacity: new(8), RegisteredCount: 4, Published: true, CancelledAt: new(data.getLocalTime(-1, 12, 15)),
		}},
		{firstStore: 6, event: events.Event{
			Title: "Family weekend", Place: "Whole center",
			Description: "Children collect a stamp in every participating store. We supply the stamps, maps and prizes.",
			StartAt:     data.getLocalTime(14, 11, 0), EndAt: data.getLocalTime(15, 19, 0),
			RegisteredCount: 13, Published: true,
		}},
		{firstStore: 15, event: events.Event{
			Title: "First aid training", Place: "Community room, level 2",
			Description: "CPR and the use of the center's defibrillators, for up to two people from each store.",
			StartAt:     data.getLocalTime(21, 8, 0), EndAt: data.getLocalTime(21, 11, 0),
			Capacity: new(15), RegisteredCount: 3, Published: true,
		}},
		{event: events.Event{
			Title: "Anniversary fashion show", Place: "Central atrium",
			Description: "A runway show of the new season, with up to six looks from each store.",
			StartAt:     data.getLocalTime(34, 18, 0), EndAt: data.getLocalTime(34, 20, 0),
			Capacity: new(10),
		}},
	}
}
