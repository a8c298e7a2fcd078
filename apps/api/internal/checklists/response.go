package checklists

import (
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
)

func toAPITemplate(template Template) openapi.ChecklistTemplate {
	return openapi.ChecklistTemplate{ID: template.ID, CenterID: template.CenterID, Name: template.Name, Points: template.Points, Version: template.Version}
}

func toAPISummary(checklist Checklist) openapi.ChecklistSummary {
	return openapi.ChecklistSummary{
		ID:            checklist.ID,
		CenterID:      checklist.CenterID,
		PremisesID:    checklist.PremisesID,
		UnitCode:      checklist.UnitCode,
		PartnerID:     checklist.PartnerID,
		PartnerName:   checklist.PartnerName,
		ScheduledDate: checklist.ScheduledDate.ToAPIDate(),
		Status:        openapi.ChecklistStatus(checklist.Status),
		PointCount:    checklist.PointCount,
		PassedCount:   checklist.PassedCount,
		FailedCount:   checklist.FailedCount,
		InspectorID:   checklist.InspectorID,
		InspectorName: checklist.InspectorName,
		CompletedAt:   checklist.CompletedAt,
		Version:       checklist.Version,
	}
}

func toAPIChecklist(detail Detail) openapi.Checklist {
	return openapi.Checklist{
		ID:            detail.ID,
		CenterID:      detail.CenterID,
		PremisesID:    detail.PremisesID,
		UnitCode:      detail.UnitCode,
		PartnerID:     detail.PartnerID,
		PartnerName:   detail.PartnerName,
		ScheduledDate: detail.ScheduledDate.ToAPIDate(),
		Status:        openapi.ChecklistStatus(detail.Status),
		PointCount:    detail.PointCount,
		PassedCount:   detail.PassedCount,
		FailedCount:   detail.FailedCount,
		InspectorID:   detail.InspectorID,
		InspectorName: detail.InspectorName,
		CompletedAt:   detail.CompletedAt,
		Version:       detail.Version,
		Points:        convert.MapSlice(detail.Points, toAPIPoint),
	}
}

func toAPIPoint(point Point) openapi.ChecklistPoint {
	return openapi.ChecklistPoint{
		ID:          point.ID,
		ChecklistID: point.ChecklistID,
		Order:       point.Position,
		Label:       point.Label,
		Result:      openapi.PointResult(point.Result),
		Observation: point.Observation,
		PhotoKeys:   point.PhotoKeys,
	}
}
