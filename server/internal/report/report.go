// Package report generates and serves the weekly air report of each home.
package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/oapi-codegen/runtime/types"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/report/reportdb"
	"larum.app/server/internal/subscription"
)

const reportPageSize = 10

// Service implements the report operations and the job that generates reports.
type Service struct {
	pool          *pgxpool.Pool
	clock         clockwork.Clock
	air           *airquality.Service
	subscriptions *subscription.Service
}

// NewService returns a service.
func NewService(
	pool *pgxpool.Pool, clock clockwork.Clock, air *airquality.Service, subscriptions *subscription.Service,
) *Service {
	return &Service{pool: pool, clock: clock, air: air, subscriptions: subscriptions}
}

// ListReports returns one page of reports, newest first. The cursor is the week that starts the page.
func (s *Service) ListReports(ctx context.Context, userID, homeID uuid.UUID, cursor *string) (api.WeeklyReportList, error) {
	var maxWeekStart *time.Time
	if cursor != nil {
		weekStart, err := time.Parse(time.DateOnly, *cursor)
		if err != nil {
			return api.WeeklyReportList{}, apperror.NewForField(api.ErrorCodeInvalidRequest, "cursor", "is malformed")
		}
		maxWeekStart = &weekStart
	}
	reports, err := s.loadReports(ctx, userID,
		reportdb.ListReportsParams{HomeID: homeID, MaxWeekStart: maxWeekStart, RowCount: reportPageSize + 1})
	if len(reports) <= reportPageSize {
		return api.WeeklyReportList{Items: reports}, err
	}
	nextCursor := reports[reportPageSize].WeekStart.String()
	return api.WeeklyReportList{Items: reports[:reportPageSize], NextCursor: &nextCursor}, nil
}

// GetReport returns the report of the week that starts on weekStart.
func (s *Service) GetReport(ctx context.Context, userID, homeID uuid.UUID, weekStart time.Time) (api.WeeklyReport, error) {
	reports, err := s.loadReports(ctx, userID,
		reportdb.ListReportsParams{HomeID: homeID, MaxWeekStart: &weekStart, RowCount: 2})
	if err != nil {
		return api.WeeklyReport{}, err
	}
	if len(reports) == 0 || !reports[0].WeekStart.Equal(weekStart) {
		return api.WeeklyReport{}, apperror.NewNotFound("report")
	}
	return reports[0], nil
}

// loadReports compares each report with the next row, so a caller asks for one row more than it returns.
func (s *Service) loadReports(
	ctx context.Context, userID uuid.UUID, params reportdb.ListReportsParams,
) ([]api.WeeklyReport, error) {
	if err := access.RequireMember(ctx, s.pool, userID, params.HomeID); err != nil {
		return nil, err
	}
	if err := s.subscriptions.RequireActive(ctx, userID); err != nil {
		return nil, err
	}
	rows, err := reportdb.New(s.pool).ListReports(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list reports of home %s: %w", params.HomeID, err)
	}
	reports := make([]api.WeeklyReport, len(rows))
	for index, row := range rows {
		if index+1 < len(rows) && rows[index+1].WeekStart.Equal(addWeeks(row.WeekStart, -1)) {
			setChanges(row.Metrics, rows[index+1].Metrics)
		}
		reports[index] = api.WeeklyReport{
			HomeID: row.HomeID, WeekStart: types.Date{Time: row.WeekStart}, Band: row.Band, Metrics: row.Metrics,
			Days: row.Days, Observations: row.Observations, GeneratedAt: row.GeneratedAt,
		}
	}
	return reports, nil
}

func setChanges(current, previous api.ReportMetrics) {
	setChange(current.TempC, previous.TempC)
	setChange(current.HumidityPct, previous.HumidityPct)
	setChange(current.TvocPpb, previous.TvocPpb)
	setChange(current.MoldRisk, previous.MoldRisk)
	setChange(current.ThermalComfort, previous.ThermalComfort)
}

func setChange(current, previous *api.Statistics) {
	if current != nil && previous != nil {
		current.Change = new(airquality.RoundToHundredths(current.Avg - previous.Avg))
	}
}
