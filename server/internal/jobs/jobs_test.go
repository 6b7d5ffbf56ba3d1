package jobs

import (
	"context"
	"errors"
	"log/slog"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/testutil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/internal/postgres/postgrestest"
)

func openLockPool(t *testing.T) *pgxpool.Pool {
	t.Helper()
	return postgrestest.OpenPool(t, postgrestest.CreateEmptyDatabase(t))
}

func newSweepRunner(pool *pgxpool.Pool, run func(ctx context.Context) error) *Runner {
	return NewRunner(pool, slog.New(slog.DiscardHandler), prometheus.NewRegistry(),
		[]Job{{Name: "sweep", Schedule: "@every 1s", Run: run}})
}

func TestUnknownJobErrorListsNames(t *testing.T) {
	err := newSweepRunner(nil, nil).RunByName(t.Context(), "swep")

	assert.EqualError(t, err, `unknown job "swep", expected one of: sweep`)
}

func TestScheduledRunIsSkippedWhileAnotherInstanceRunsJob(t *testing.T) {
	pool := openLockPool(t)
	runCount := 0
	second := newSweepRunner(pool, func(context.Context) error {
		runCount++
		return nil
	})
	first := newSweepRunner(pool, func(ctx context.Context) error {
		second.runScheduled(ctx, second.jobs[0])
		return nil
	})

	require.NoError(t, first.RunByName(t.Context(), "sweep"))
	assert.Equal(t, 0, runCount)

	second.runScheduled(t.Context(), second.jobs[0])
	assert.Equal(t, 1, runCount)
}

func TestFailureCounterStartsAtZero(t *testing.T) {
	assert.Zero(t, testutil.ToFloat64(newSweepRunner(nil, nil).failureCount))
}

func TestSchedulerCountsFailureAndRunsJobAgain(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	runCount := 0
	runner := newSweepRunner(openLockPool(t), func(context.Context) error {
		if runCount++; runCount == 1 {
			return errors.New("first run fails")
		}
		cancel()
		return nil
	})

	require.NoError(t, runner.RunScheduler(ctx))

	assert.InDelta(t, 1, testutil.ToFloat64(runner.failureCount), 0)
}
