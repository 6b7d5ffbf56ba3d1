package report

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/device"
	"larum.app/server/internal/notification"
	"larum.app/server/internal/postgres"
	"larum.app/server/internal/report/reportdb"
)

const (
	homePageSize = 500
	// maxPushDelay is how long after its week a report is still announced.
	maxPushDelay = 3 * day
)

// GenerateDueReports stores every missing report of every home, with or without a subscriber, so a new
// subscriber sees earlier weeks at once. It tries every home, and returns the first failure.
func (s *Service) GenerateDueReports(ctx context.Context) error {
	listHomes := func(lastHome reportdb.ListHomesAfterRow) ([]reportdb.ListHomesAfterRow, error) {
		return reportdb.New(s.pool).ListHomesAfter(ctx,
			reportdb.ListHomesAfterParams{AfterID: lastHome.ID, Models: listMonitorModels(), PageSize: homePageSize})
	}
	var firstHomeErr error
	err := postgres.VisitPages(listHomes, func(homes []reportdb.ListHomesAfterRow) error {
		for _, home := range homes {
			if err := s.generateHomeReports(ctx, home); err != nil && firstHomeErr == nil {
				firstHomeErr = fmt.Errorf("generate reports of home %s: %w", home.ID, err)
			}
		}
		return nil
	})
	return cmp.Or(err, firstHomeErr)
}

func (s *Service) generateHomeReports(ctx context.Context, home reportdb.ListHomesAfterRow) error {
	location, err := time.LoadLocation(home.Timezone)
	if err != nil {
		return fmt.Errorf("load time zone: %w", err)
	}
	dueWeek := week{startDate: getDueWeekStart(s.clock.Now().In(location)), location: location}
	if !dueWeek.startDate.After(home.LatestWeekStart) {
		return nil
	}
	monitors, err := reportdb.New(s.pool).ListMonitors(ctx,
		reportdb.ListMonitorsParams{HomeID: home.ID, Models: listMonitorModels(), ToTime: dueWeek.getEnd()})
	if err != nil {
		return fmt.Errorf("list air monitors: %w", err)
	}
	for _, reportWeek := range listPendingWeeks(monitors, home.LatestWeekStart, location) {
		report, err := s.buildReport(ctx, home.ID, reportWeek, monitors)
		if err != nil {
			return err
		}
		if report.Metrics == (api.ReportMetrics{}) {
			continue
		}
		shouldPush := reportWeek == dueWeek && s.clock.Now().Sub(dueWeek.getEnd()) <= maxPushDelay
		if err := s.storeReport(ctx, report, shouldPush); err != nil {
			return err
		}
	}
	return nil
}

// listPendingWeeks returns the weeks up to the newest data, if that is after latestWeekStart. They
// begin with the latest reported week again, which may since have received back-filled readings.
func listPendingWeeks(monitors []reportdb.ListMonitorsRow, latestWeekStart time.Time, location *time.Location) []week {
	var weekStarts []time.Time
	for _, monitor := range monitors {
		weekStarts = append(weekStarts,
			getWeekStart(monitor.FirstHour.In(location)), getWeekStart(monitor.LastHour.In(location)))
	}
	if !slices.ContainsFunc(weekStarts, latestWeekStart.Before) {
		return nil
	}
	first, last := slices.MinFunc(weekStarts, time.Time.Compare), slices.MaxFunc(weekStarts, time.Time.Compare)
	var weeks []week
	for startDate := first; !startDate.After(last); startDate = addWeeks(startDate, 1) {
		if !startDate.Before(latestWeekStart) {
			weeks = append(weeks, week{startDate: startDate, location: location})
		}
	}
	return weeks
}

func (s *Service) buildReport(
	ctx context.Context, homeID uuid.UUID, reportWeek week, monitors []reportdb.ListMonitorsRow,
) (reportdb.StoreReportParams, error) {
	// One more day covers any offset of the time zone from UTC.
	from := reportWeek.startDate.Add(-airquality.MoldWindowDuration - day)
	var hours []roomHour
	var observations []api.Observation
	for _, monitor := range monitors {
		rollups, err := s.air.ListHourlyRollups(ctx, monitor.ID, from, reportWeek.getEnd())
		if err != nil {
			return reportdb.StoreReportParams{}, err
		}
		roomHours := selectHours(reportWeek, rollups)
		hours = append(hours, roomHours...)
		observations = append(observations, observeRoom(monitor.Room, roomHours)...)
	}
	days := buildDays(reportWeek, hours)
	metrics := buildMetrics(hours, days)
	return reportdb.StoreReportParams{
		HomeID: homeID, WeekStart: reportWeek.startDate, Band: getWeekBand(metrics), Metrics: metrics, Days: days,
		Observations: selectObservations(observations), GeneratedAt: s.clock.Now(),
	}, nil
}

func (s *Service) storeReport(ctx context.Context, report reportdb.StoreReportParams, shouldPush bool) error {
	if !shouldPush {
		return reportdb.New(s.pool).StoreReport(ctx, report)
	}
	subscriberIDs, err := s.subscriptions.ListSubscribedMembers(ctx, report.HomeID)
	if err != nil {
		return fmt.Errorf("list subscribers: %w", err)
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := reportdb.New(tx).StoreReport(ctx, report); err != nil {
			return err
		}
		return notification.QueueReportPush(ctx, tx, report.HomeID, report.WeekStart, subscriberIDs, report.GeneratedAt)
	})
}

func listMonitorModels() []string {
	var models []string
	for _, model := range device.ListAirMonitorModels() {
		models = append(models, string(model))
	}
	return models
}
