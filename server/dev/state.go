package main

import (
	"context"
	"fmt"
	"time"

	"larum.app/server/dev/sample"
	"larum.app/server/internal/postgres"
)

// The table has one row, and a schema of its own, which the migrations of the server never touch.
const createStateTable = `
	CREATE SCHEMA IF NOT EXISTS dev;
	CREATE TABLE IF NOT EXISTS dev.state AS SELECT NULL::timestamptz AS seeded_at, interval '0' AS clock_offset`

// state is what the dev server keeps across restarts.
type state struct {
	// seededAt is nil until the sample data is complete.
	seededAt *time.Time
	// clockOffset is kept because stored data must never be ahead of the clock.
	clockOffset time.Duration
}

func loadState(ctx context.Context, db postgres.DB) (state, error) {
	if _, err := db.Exec(ctx, createStateTable); err != nil {
		return state{}, fmt.Errorf("create dev.state: %w", err)
	}
	var loaded state
	if err := db.QueryRow(ctx, "SELECT seeded_at, clock_offset FROM dev.state").Scan(&loaded.seededAt, &loaded.clockOffset); err != nil {
		return state{}, fmt.Errorf("read dev.state: %w", err)
	}
	return loaded, nil
}

func saveState(ctx context.Context, store *sample.Store) error {
	_, err := store.Pool.Exec(ctx, "UPDATE dev.state SET seeded_at = $1, clock_offset = $2", store.SeededAt, store.Clock.Offset())
	if err != nil {
		return fmt.Errorf("update dev.state: %w", err)
	}
	return nil
}
