package export

import (
	"context"

	"larum.app/server/api"
	"larum.app/server/internal/export/exportdb"
)

type readingRow = exportdb.Reading

var measureColumns = map[api.Measure]column[readingRow]{
	api.MeasureCoPpm:       {"Carbon monoxide (ppm)", func(row readingRow) string { return formatNumber(row.CoPpm) }},
	api.MeasureTvocPpb:     {"TVOC (ppb)", func(row readingRow) string { return formatNumber(row.TvocPpb) }},
	api.MeasureCo2EqPpm:    {"CO2 estimate (ppm)", func(row readingRow) string { return formatNumber(row.Co2eqPpm) }},
	api.MeasureTempC:       {"Temperature (Celsius)", func(row readingRow) string { return formatNumber(row.TempC) }},
	api.MeasureHumidityPct: {"Humidity (%)", func(row readingRow) string { return formatNumber(row.HumidityPct) }},
}

// ExportReadings returns the raw readings of a device, oldest first, with a column per measure of its
// model. The caller has already checked access to the device.
func (s *Service) ExportReadings(ctx context.Context, device api.Device) Stream {
	columns := []column[readingRow]{{"Time (UTC)", func(row readingRow) string { return formatTime(&row.At) }}}
	for _, measure := range device.Capabilities.Measures {
		columns = append(columns, measureColumns[measure])
	}
	return newStream(columns, func(lastRow readingRow) ([]readingRow, error) {
		return exportdb.New(s.pool).ListReadingsAfter(ctx,
			exportdb.ListReadingsAfterParams{DeviceID: device.ID, AfterTime: lastRow.At, PageSize: pageSize})
	})
}
