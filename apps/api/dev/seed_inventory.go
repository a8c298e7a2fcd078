package main

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"loggia/api/internal/inventory"
	"loggia/api/internal/openapi"
)

const (
	stockReceipt    = openapi.MovementTypeReceipt
	stockIssue      = openapi.MovementTypeIssue
	stockAdjustment = openapi.MovementTypeAdjustment
)

type movementSample struct {
	movementType     openapi.MovementType
	quantity, reason string
}

type itemSample struct {
	name, sku, unit, location, minQuantity, openingQuantity string
	// movements follow the opening stock, oldest first.
	movements []movementSample
}

// itemSamples starts with the two items that end up low.
var itemSamples = []itemSample{
	{"LED tube 120 cm", "ELE-120", "pcs", "Electrical room", "10", "40", []movementSample{
		{stockIssue, "18", "Parking level 1"}, {stockReceipt, "12", "Order 4471"}, {stockIssue, "16", "Food court ceiling"},
		{stockAdjustment, "17", "Monthly count"}, {stockIssue, "11", "North corridor"},
	}},
	{"Air filter 60 × 60", "HVA-060", "pcs", "Roof plant room", "6", "24", []movementSample{
		{stockIssue, "12", "Quarterly change, wing A"}, {stockIssue, "9", "Quarterly change, wing B"},
	}},
	{"Floor cleaner", "CLE-010", "L", "Cleaning store", "20", "80", []movementSample{
		{stockIssue, "22.5", "Atrium deep clean"}, {stockReceipt, "20", "Order 4480"}, {stockIssue, "15", "Night shift"},
	}},
	{"Hand soap", "CLE-022", "L", "Cleaning store", "15", "60", []movementSample{{stockIssue, "18", "Restroom refill"}}},
	{"Paper towels", "CLE-031", "rolls", "Cleaning store", "48", "240", []movementSample{
		{stockIssue, "96", "Restroom refill"}, {stockReceipt, "120", "Order 4480"}, {stockIssue, "72", "Restroom refill"},
	}},
	{"Trash bags 120 L", "CLE-045", "pcs", "Loading bay", "300", "1500", []movementSample{{stockIssue, "250", "Food court"}}},
	{"Ceiling tile", "BLD-600", "pcs", "Basement store", "20", "64", []movementSample{{stockIssue, "4", "Leak repair in A-12"}}},
	{"White wall paint", "BLD-210", "L", "Basement store", "10", "57", []movementSample{{stockIssue, "19", "Repainting B-7"}}},
	{"Silicone sealant", "BLD-305", "tubes", "Workshop", "5", "18", []movementSample{{stockAdjustment, "16", "Two tubes dried out"}}},
	{"Copper cable 2.5 mm²", "ELE-025", "m", "Electrical room", "50", "300", []movementSample{{stockIssue, "42.5", "Atrium kiosk supply"}}},
	{"Circuit breaker 20 A", "ELE-220", "pcs", "Electrical room", "4", "12", []movementSample{{stockIssue, "1", "Panel in B-4"}}},
	{"Faucet cartridge", "PLU-014", "pcs", "Workshop", "3", "10", []movementSample{{stockIssue, "2", "Level 1 restrooms"}}},
	{"Fire extinguisher 6 kg", "SAF-006", "pcs", "Security office", "4", "6", []movementSample{{stockReceipt, "3", "Back from recharge"}}},
	{"Wet floor sign", "SAF-011", "pcs", "Cleaning store", "6", "14", []movementSample{{stockAdjustment, "15", "One found in loading bay"}}},
}

// seedInventory adds items whose quantities result from their movement histories.
func seedInventory(_ context.Context, tx *gorm.DB, data *sampleData) error {
	var items []inventory.Item
	var movements []inventory.StockMovement
	for _, sample := range itemSamples {
		itemID := uuid.New()
		history := buildSampleMovements(data, itemID, sample)
		movements = append(movements, history...)
		items = append(items, inventory.Item{
			ID: itemID, CenterID: data.center.ID, Name: sample.name, SKU: sample.sku, Unit: sample.unit, Location: sample.location,
			Quantity: history[len(history)-1].Balance, MinQuantity: decimal.RequireFromString(sample.minQuantity),
		})
	}
	return createRecords(tx, &items, &movements)
}

// buildSampleMovements returns the movements of item, six days apart and ending yesterday.
func buildSampleMovements(data *sampleData, itemID uuid.UUID, item itemSample) []inventory.StockMovement {
	samples := append([]movementSample{{stockReceipt, item.openingQuantity, inventory.OpeningStockReason}}, item.movements...)
	actorsByType := map[openapi.MovementType]staffMember{stockReceipt: data.admins[0], stockIssue: data.employees[0], stockAdjustment: data.employees[1]}
	movements := make([]inventory.StockMovement, len(samples))
	balance := decimal.Zero
	for index, sample := range samples {
		movements[index] = inventory.StockMovement{
			ID: uuid.New(), ItemID: itemID, Type: sample.movementType, Quantity: decimal.RequireFromString(sample.quantity),
			Reason: sample.reason, UserID: actorsByType[sample.movementType].user.ID,
			CreatedAt: data.getLocalTime(-1-6*(len(samples)-1-index), 9+index, 5+7*index),
		}
		movements[index].CalculateBalance(balance)
		balance = movements[index].Balance
	}
	return movements
}
