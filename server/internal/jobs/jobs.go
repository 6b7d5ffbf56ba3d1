// Package jobs runs idempotent jobs on a schedule, each on one instance at a time.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"
)

const (
	tryLockQuery  = "SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0))"
	waitLockQuery = "SELECT true FROM pg_advisory_xact_lock(hashtextextended($1, 0))"
)

// Job is a unit of scheduled work. Run must be idempotent: every instance schedules it.
type Job struct {
	Name string
	// Schedule is a five-field cron expression in UTC, or a descriptor such as "@every 5s".
	Schedule string
	Run      func(ctx context.Context) error
}

// Runner runs each job under a PostgreSQL advisory lock.
type Runner struct {
	lockPool     *pgxpool.Pool
	logger       *slog.Logger
	jobs         []Job
	failureCount *prometheus.CounterVec
}

// NewRunner returns a runner for jobs. A running job holds a connection of lockPool, so the jobs
// must run their own queries on another pool.
func NewRunner(lockPool *pgxpool.Pool, logger *slog.Logger, registerer prometheus.Registerer, jobs []Job) *Runner {
	failureCount := promauto.With(registerer).NewCounterVec(prometheus.CounterOpts{
		Name: "larum_job_failures_total",
		Help: "Scheduled job runs that returned an error.",
	}, []string{"name"})
	for _, job := range jobs {
		// A counter that first appears at 1 shows no increase.
		failureCount.WithLabelValues(job.Name)
	}
	return &Runner{lockPool: lockPool, logger: logger, jobs: jobs, failureCount: failureCount}
}

// ListNames returns the names that RunByName accepts.
func (r *Runner) ListNames() []string {
	names := make([]string, len(r.jobs))
	for index, job := range r.jobs {
		names[index] = job.Name
	}
	return names
}

// RunByName runs one job now, after any run of it that is in progress.
func (r *Runner) RunByName(ctx context.Context, name string) error {
	names := r.ListNames()
	index := slices.Index(names, name)
	if index < 0 {
		return fmt.Errorf("unknown job %q, expected one of: %s", name, strings.Join(names, ", "))
	}
	return r.runLocked(ctx, r.jobs[index], waitLockQuery)
}

// RunScheduler runs the jobs on their schedules until ctx ends. It skips a job that is still running.
func (r *Runner) RunScheduler(ctx context.Context) error {
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(r.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC),
		cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(panicLogger)))
	for _, job := range r.jobs {
		if _, err := scheduler.AddFunc(job.Schedule, func() { r.runScheduled(ctx, job) }); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func (r *Runner) runScheduled(ctx context.Context, job Job) {
	if err := r.runLocked(ctx, job, tryLockQuery); err != nil && ctx.Err() == nil {
		r.failureCount.WithLabelValues(job.Name).Inc()
		r.logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
	}
}

func (r *Runner) runLocked(ctx context.Context, job Job, lockQuery string) error {
	return pgx.BeginFunc(ctx, r.lockPool, func(tx pgx.Tx) error {
		var isLocked bool
		if err := tx.QueryRow(ctx, lockQuery, "job:"+job.Name).Scan(&isLocked); err != nil {
			return fmt.Errorf("lock job %s: %w", job.Name, err)
		}
		if !isLocked {
			return nil
		}
		return job.Run(ctx)
	})
}
