package apptest

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"
)

// LockTable blocks every write to table until unlock is called or the test ends.
func (s *Server) LockTable(tb testing.TB, table string) (unlock func()) {
	tb.Helper()
	tx, err := s.Pool.Begin(tb.Context())
	require.NoError(tb, err)
	unlock = func() { _ = tx.Rollback(context.WithoutCancel(tb.Context())) }
	tb.Cleanup(unlock)
	_, err = tx.Exec(tb.Context(), "LOCK TABLE "+table+" IN SHARE MODE")
	require.NoError(tb, err)
	return unlock
}

// WaitForBlockedStatement waits until a statement of the server waits for a lock.
func (s *Server) WaitForBlockedStatement(tb testing.TB) {
	tb.Helper()
	WaitUntil(tb, "a statement is blocked", func() bool {
		return s.CountRows(tb, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	})
}

// StartRequest runs sendRequest, which is expected to block, in a goroutine. If sendRequest fails the
// test, the channel closes without a value.
func StartRequest(sendRequest func() Response) <-chan Response {
	result := make(chan Response, 1)
	go func() {
		defer close(result)
		result <- sendRequest()
	}()
	return result
}
