package apptest

import (
	"testing"
	"time"

	"larum.app/server/internal/apptest/fake"
)

// WaitForDeliveries waits until every delivery is sent or has failed.
func (s *Server) WaitForDeliveries(tb testing.TB) {
	tb.Helper()
	WaitUntil(tb, "no delivery is pending", func() bool { return s.CountRows(tb, "deliveries WHERE status = 'pending'") == 0 })
}

// WaitForPushes waits for the deliveries and returns every push that was sent.
func (s *Server) WaitForPushes(tb testing.TB) []fake.Push {
	tb.Helper()
	s.WaitForDeliveries(tb)
	return s.Push.ListMessages()
}

// WaitForPushTitles is WaitForPushes for the titles only.
func (s *Server) WaitForPushTitles(tb testing.TB) []string {
	tb.Helper()
	var titles []string
	for _, push := range s.WaitForPushes(tb) {
		titles = append(titles, push.Title)
	}
	return titles
}

// RunJobAfter advances the clock and runs a job. It first waits for the deliveries, because a lease
// that the advance expires would be sent twice.
func (s *Server) RunJobAfter(tb testing.TB, delay time.Duration, name string) {
	tb.Helper()
	s.WaitForDeliveries(tb)
	s.Clock.Advance(delay)
	s.RunJob(tb, name)
}
