package notification

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"larum.app/server/api"
	"larum.app/server/internal/notification/notificationdb"
)

const backlogQueryTimeout = 2 * time.Second

type dispatcherMetrics struct {
	latency  *prometheus.HistogramVec
	failures *prometheus.CounterVec
}

func registerMetrics(registerer prometheus.Registerer, queries *notificationdb.Queries, clock clockwork.Clock) dispatcherMetrics {
	metrics := dispatcherMetrics{
		latency: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "larum_delivery_latency_seconds",
			Help:    "Time from queueing a delivery until its gateway accepted it.",
			Buckets: prometheus.ExponentialBuckets(0.002, 3, 11),
		}, []string{"channel", "urgency"}),
		failures: prometheus.NewCounterVec(prometheus.CounterOpts{
			Name: "larum_delivery_failures_total",
			Help: "Failed delivery attempts.",
		}, []string{"channel"}),
	}
	// A series that first appears with the value 1 shows no increase.
	for channel := range channelPolicies {
		metrics.failures.WithLabelValues(string(channel))
	}
	registerer.MustRegister(metrics.latency, metrics.failures, newBacklogCollector(queries, clock))
	return metrics
}

func (m dispatcherMetrics) recordSend(delivery *notificationdb.Delivery, latency time.Duration) {
	m.latency.WithLabelValues(string(delivery.Channel), string(delivery.Urgency)).Observe(latency.Seconds())
}

func (m dispatcherMetrics) recordFailure(delivery *notificationdb.Delivery) {
	m.failures.WithLabelValues(string(delivery.Channel)).Inc()
}

// newBacklogCollector queries the database on each scrape. If that fails, the gauge is absent and
// the other metrics are still served.
func newBacklogCollector(queries *notificationdb.Queries, clock clockwork.Clock) prometheus.CollectorFunc {
	description := prometheus.NewDesc("larum_oldest_pending_delivery_seconds",
		"Age of the oldest pending delivery, or 0.", []string{"channel"}, nil)
	return func(samples chan<- prometheus.Metric) {
		ctx, cancel := context.WithTimeout(context.Background(), backlogQueryTimeout)
		defer cancel()
		rows, err := queries.ListOldestPendingDeliveries(ctx)
		if err != nil {
			return
		}
		ages := map[api.DeliveryChannel]time.Duration{}
		for _, row := range rows {
			ages[row.Channel] = clock.Since(row.CreatedAt)
		}
		for channel := range channelPolicies {
			samples <- prometheus.MustNewConstMetric(description, prometheus.GaugeValue, ages[channel].Seconds(), string(channel))
		}
	}
}
