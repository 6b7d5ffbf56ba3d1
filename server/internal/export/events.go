package export

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/export/exportdb"
)

type eventRow = exportdb.ListEventsAfterRow

var eventTypeLabels = map[api.EventType]string{
	api.EventTypeSmoke:      "Smoke",
	api.EventTypeCo:         "Carbon monoxide",
	api.EventTypeLeak:       "Water leak",
	api.EventTypeFreeze:     "Freezing temperature",
	api.EventTypeCoElevated: "Carbon monoxide elevated",
	api.EventTypeIaqPoor:    "Poor air quality",
	api.EventTypeTest:       "Test",
	api.EventTypeReplace:    "Replacement due",
	api.EventTypeOffline:    "Offline",
	api.EventTypeLowBattery: "Low battery",
	api.EventTypeFault:      "Fault",
	api.EventTypePowerLost:  "Power lost",
	api.EventTypeCamMotion:  "Motion",
}

var testResultLabels = map[api.TestResult]string{
	api.TestResultPending:      "In progress",
	api.TestResultPassed:       "Passed",
	api.TestResultFailed:       "Failed",
	api.TestResultNotConfirmed: "Not confirmed",
	api.TestResultInterrupted:  "Interrupted",
}

var eventColumns = []column[eventRow]{
	{"Started (UTC)", func(row eventRow) string { return formatTime(&row.StartedAt) }},
	{"Ended (UTC)", func(row eventRow) string { return formatTime(row.EndedAt) }},
	{"Alert", func(row eventRow) string { return cmp.Or(eventTypeLabels[row.Type], string(row.Type)) }},
	{"Device", func(row eventRow) string { return formatText(row.DeviceName) }},
	{"Room", func(row eventRow) string { return formatText(row.Room) }},
	{"Serial", func(row eventRow) string { return row.Serial }},
	{"Peak carbon monoxide (ppm)", newPeakFormatter(api.EventTypeCo, api.EventTypeCoElevated)},
	{"Peak TVOC (ppb)", newPeakFormatter(api.EventTypeIaqPoor)},
	{"Silenced (UTC)", func(row eventRow) string { return formatTime(row.SilencedAt) }},
	{"Test result", formatTestResult},
}

// ExportEvents returns every Event of a home, oldest first.
func (s *Service) ExportEvents(ctx context.Context, userID, homeID uuid.UUID) (Stream, error) {
	if err := access.RequireMember(ctx, s.pool, userID, homeID); err != nil {
		return nil, err
	}
	return newStream(eventColumns, func(lastRow eventRow) ([]eventRow, error) {
		return exportdb.New(s.pool).ListEventsAfter(ctx, exportdb.ListEventsAfterParams{
			HomeID: homeID, AfterTime: lastRow.StartedAt, AfterID: lastRow.ID, PageSize: pageSize,
		})
	}), nil
}

// newPeakFormatter fills the cell only for eventTypes, since the unit of a peak depends on the type.
func newPeakFormatter(eventTypes ...api.EventType) func(row eventRow) string {
	return func(row eventRow) string {
		if !slices.Contains(eventTypes, row.Type) {
			return ""
		}
		return formatNumber(row.PeakValue)
	}
}

func formatTestResult(row eventRow) string {
	if row.TestResult == nil {
		return ""
	}
	return testResultLabels[*row.TestResult]
}
