package httpapi

import (
	"context"

	"larum.app/server/internal/httpapi/routes"
	"larum.app/server/internal/report"
)

type reportHandlers struct {
	reports *report.Service
}

func (h reportHandlers) ListWeeklyReports(
	ctx context.Context, request routes.ListWeeklyReportsRequestObject,
) (routes.ListWeeklyReportsResponseObject, error) {
	page, err := h.reports.ListReports(ctx, getUserID(ctx), request.HomeID, request.Params.Cursor)
	return routes.ListWeeklyReports200JSONResponse(page), err
}

func (h reportHandlers) GetWeeklyReport(
	ctx context.Context, request routes.GetWeeklyReportRequestObject,
) (routes.GetWeeklyReportResponseObject, error) {
	weeklyReport, err := h.reports.GetReport(ctx, getUserID(ctx), request.HomeID, request.WeekStart.Time)
	return routes.GetWeeklyReport200JSONResponse(weeklyReport), err
}
