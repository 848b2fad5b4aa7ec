package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/model"
)

const (
	everyMinute = "* * * * *"
	everyHour   = "30 * * * *" // Away from 08:00, when reminders fall due.
)

// job is periodic work. Every replica runs it, so it must be safe to run on several at once.
type job struct {
	name     string
	schedule string
	run      func(context.Context) error
}

func (app *App) listJobs() []job {
	return []job{
		{"deliver reminders", everyMinute, app.deliverReminders},
		{"compact the catalogue index", everyHour, func(ctx context.Context) error {
			return app.catalog.Compact(ctx, model.ToLondonDate(app.now()))
		}},
		{"purge expired sign-in data", everyHour, app.Auth.PurgeExpired},
		{"purge expired import files", everyHour, app.imports.PurgeExpired},
		{"purge unused photos", everyHour, func(ctx context.Context) error {
			return editing.PurgeUnusedPhotos(ctx, app.Store, app.now())
		}},
		{"release unused memory", everyMinute, releaseUnusedMemory},
	}
}

func (app *App) deliverReminders(ctx context.Context) error {
	_, err := app.Dispatcher.DeliverDue(ctx, app.now)
	return err
}

// releaseUnusedMemory returns what a burst of requests, a photo or an import left behind. A replica
// that then idles allocates too little to start a collection, and would hold it for several minutes.
func releaseUnusedMemory(context.Context) error {
	debug.FreeOSMemory()
	return nil
}

// RunJobsOnce runs every periodic job now, one after another.
func (app *App) RunJobsOnce(ctx context.Context) error {
	var jobErrors []error
	for _, job := range app.listJobs() {
		if err := job.run(ctx); err != nil {
			jobErrors = append(jobErrors, fmt.Errorf("%s: %w", job.name, err))
		}
	}
	return errors.Join(jobErrors...)
}

// runScheduler runs each job at once, since cron does not catch up after downtime, and then on its
// schedule. It returns when ctx is cancelled and the running jobs have returned.
func runScheduler(ctx context.Context, jobs []job, logger *slog.Logger) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	// Recover is innermost, because a panic through SkipIfStillRunning would skip every later run.
	wrappers := cron.NewChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithLogger(cronLogger))

	var firstRuns sync.WaitGroup
	defer firstRuns.Wait()
	for _, job := range jobs {
		wrappedJob := wrappers.Then(cron.FuncJob(func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.name, "error", err)
			}
		}))
		if _, err := scheduler.AddJob(job.schedule, wrappedJob); err != nil {
			return err
		}
		firstRuns.Go(wrappedJob.Run)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
