package app

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const metricsQueryTimeout = 3 * time.Second

var (
	overdueRemindersMetric = prometheus.NewDesc("hereabouts_reminders_overdue",
		"Saved events with an email neither sent nor refused more than 10 minutes after it was due.", nil, nil)
	failedRemindersMetric = prometheus.NewDesc("hereabouts_reminders_failed",
		"Saved events with an email that failed in the last 24 hours.", nil, nil)
)

func (app *App) serveMetrics(ctx context.Context, address string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("cannot listen on METRICS_ADDR: %w", err)
	}
	app.metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		reminderCollector{app},
	)
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(app.metrics, promhttp.HandlerOpts{}))
	app.logger.Info("serving metrics", "address", listener.Addr().String())
	return Serve(ctx, listener, router, app.logger)
}

// reminderCollector reads the reminder counts from the database on each scrape.
type reminderCollector struct{ app *App }

func (reminderCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- overdueRemindersMetric
	descriptions <- failedRemindersMetric
}

// Collect omits the counts during a database outage, since a zero would clear an alert.
func (c reminderCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), metricsQueryTimeout)
	defer cancel()
	counts, err := c.app.Store.CountReminderProblems(ctx, c.app.now())
	if err != nil {
		c.app.logger.Error("cannot count reminders for metrics", "error", err)
		return
	}
	metrics <- prometheus.MustNewConstMetric(overdueRemindersMetric, prometheus.GaugeValue, float64(counts.OverdueCount))
	metrics <- prometheus.MustNewConstMetric(failedRemindersMetric, prometheus.GaugeValue, float64(counts.FailedCount))
}
