package main

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/dev/scenes"
	"loggia/api/internal/checklists"
	"loggia/api/internal/partners"
)

var handoverLabels = []string{
	"Shutter opens, closes and locks",
	"Storefront glass is free of cracks",
	"Lights and sockets work",
	"Sprinkler heads are clear and undamaged",
	"Ceiling and walls are dry and clean",
	"Floor is level, with no broken tiles",
	"Air conditioning cools and drains",
	"Meters are read and keys are counted",
}

var foodUnitLabels = []string{
	"Gas valve closes and has no leak",
	"Extraction hood and ducts are clean",
	"Grease trap is empty",
	"Hot water reaches the sink",
	"Floor drains run freely",
	"Fire extinguisher is in date",
}

type findingSample struct {
	observation string
	photos      []scenes.Scene
}

type checklistSample struct {
	premises  partners.Premises
	partnerID *uuid.UUID
	dayOffset int
	labels    []string
	inspector staffMember
	// checkedCount is the number of leading points with a result; the checklist is completed when it covers them all.
	checkedCount int
	// findings holds the not-passed points by index.
	findings map[int]findingSample
}

func seedChecklists(ctx context.Context, tx *gorm.DB, data *sampleData) error {
	stores, vacant := data.stores, data.vacantPremises
	samples := []checklistSample{
		{premises: vacant[2], partnerID: &stores[8].partner.ID, labels: handoverLabels, inspector: data.employees[0], checkedCount: 3},
		{premises: vacant[0], partnerID: &stores[13].partner.ID, dayOffset: 3, labels: handoverLabels},
		{premises: vacant[3], dayOffset: 9, labels: foodUnitLabels},
		{
			premises: stores[0].premises, partnerID: &stores[0].partner.ID, dayOffset: -12, labels: handoverLabels, inspector: data.employees[1], checkedCount: 8,
			findings: map[int]findingSample{
				4: {"Dry water stain on two ceiling panels above the till.", []scenes.Scene{scenes.CeilingStain, scenes.Lamp}},
				5: {"One cracked tile just inside the stockroom door.", []scenes.Scene{scenes.FloorTiles}},
			},
		},
		{premises: stores[20].premises, partnerID: &stores[20].partner.ID, dayOffset: -34, labels: foodUnitLabels, inspector: data.employees[1], checkedCount: 6},
	}
	for _, sample := range samples {
		if err := createSampleChecklist(ctx, tx, data, sample); err != nil {
			return err
		}
	}
	return tx.Create(&[]checklists.Template{
		{CenterID: data.center.ID, Name: "Standard handover", Points: handoverLabels},
		{CenterID: data.center.ID, Name: "Food unit", Points: foodUnitLabels},
	}).Error
}

func createSampleChecklist(ctx context.Context, tx *gorm.DB, data *sampleData, sample checklistSample) error {
	checklist := checklists.Checklist{
		ID: uuid.New(), CenterID: data.center.ID, PremisesID: sample.premises.ID, PartnerID: sample.partnerID,
		ScheduledDate: data.today.AddDays(sample.dayOffset), Status: checklists.StatusDraft,
		PointCount: len(sample.labels), PassedCount: sample.checkedCount - len(sample.findings), FailedCount: len(sample.findings),
	}
	if sample.checkedCount > 0 {
		checklist.Status, checklist.InspectorID = checklists.StatusInProgress, &sample.inspector.user.ID
	}
	points := checklists.BuildPoints(checklist.ID, sample.labels)
	for index := range sample.checkedCount {
		points[index].Result = checklists.ResultPassed
	}
	for index, finding := range sample.findings {
		point := &points[index]
		photoKeys, err := data.attachSamplePhotos(ctx, tx, sample.inspector.user.ID, checklists.PointRecordType, point.ID, finding.photos...)
		if err != nil {
			return err
		}
		point.Result, point.Observation, point.PhotoKeys = checklists.ResultNotPassed, finding.observation, photoKeys
	}
	if err := createRecords(tx, &checklist, &points); err != nil || sample.checkedCount < len(points) {
		return err
	}
	// The status changes last, because a completed checklist accepts no points.
	return tx.Model(&checklist).Updates(map[string]any{"status": checklists.StatusCompleted, "completed_at": data.getLocalTime(sample.dayOffset, 11, 40)}).Error
}
