package reminder

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"hereabouts/server/internal/mail"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
	"hereabouts/server/internal/view"
)

const (
	// WorkerCount is the most emails that one process has in flight. It leaves most of the database
	// pool to requests.
	WorkerCount = 8
	// LeaseDuration is how long the emails of a worker that died stay claimed. It exceeds mail.DefaultTimeout.
	LeaseDuration = 2 * time.Minute

	completionRetryDelay = time.Second
)

// Report counts the emails of one DeliverDue call.
type Report struct {
	SentCount    int `json:"sentCount"`
	RefusedCount int `json:"refusedCount"`
	ExpiredCount int `json:"expiredCount"` // Reminders of events that ended before they could be sent.
}

// Dispatcher delivers due emails. Any number may run at once, in any number of processes.
type Dispatcher struct {
	store  *store.Store
	mailer *mail.Mailer
	logger *slog.Logger
}

// NewDispatcher returns a Dispatcher.
func NewDispatcher(db *store.Store, mailer *mail.Mailer, logger *slog.Logger) *Dispatcher {
	return &Dispatcher{store: db, mailer: mailer, logger: logger}
}

// DeliverDue sends emails until none is due at getTime() or ctx ends, and finishes those in flight.
// A worker stops when the provider or the database is unavailable, and the first such error is
// returned. What was not sent stays pending for a later call.
func (d *Dispatcher) DeliverDue(ctx context.Context, getTime func() time.Time) (Report, error) {
	var mutex sync.Mutex
	outcomeCounts := map[outcome]int{}
	var workers errgroup.Group
	for range WorkerCount {
		workers.Go(func() error {
			return d.runWorker(ctx, getTime, func(result outcome) {
				mutex.Lock()
				defer mutex.Unlock()
				outcomeCounts[result]++
			})
		})
	}
	err := workers.Wait()

	report := Report{
		SentCount: outcomeCounts[outcomeSent], RefusedCount: outcomeCounts[outcomeRefused], ExpiredCount: outcomeCounts[outcomeExpired],
	}
	if report != (Report{}) {
		d.logger.InfoContext(ctx, "delivered due emails",
			"sent_count", report.SentCount, "refused_count", report.RefusedCount, "expired_count", report.ExpiredCount)
	}
	return report, err
}

func (d *Dispatcher) runWorker(ctx context.Context, getTime func() time.Time, countOutcome func(outcome)) (err error) {
	defer func() { // The scheduler recovers panics only on its own goroutine.
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("reminder worker panicked: %v\n%s", recovered, debug.Stack())
		}
	}()
	session := d.mailer.NewSession()
	defer session.Close()
	for ctx.Err() == nil {
		if isQueueEmpty, err := d.deliverNext(ctx, session, getTime(), countOutcome); isQueueEmpty || err != nil {
			return err
		}
	}
	return nil
}

// deliverNext claims, sends and completes one email. It ignores the end of runCtx, because
// abandoning an email that the provider may have accepted would duplicate it.
func (d *Dispatcher) deliverNext(
	runCtx context.Context, session *mail.Session, now time.Time, countOutcome func(outcome),
) (isQueueEmpty bool, err error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(runCtx), LeaseDuration)
	defer cancel()

	claim, err := d.store.ClaimDueEmail(ctx, now, LeaseDuration)
	if err != nil {
		return true, ignoreNotFound(err)
	}
	saved, err := d.store.GetSavedEvent(ctx, claim.SavedEventID)
	if err != nil {
		return false, ignoreNotFound(err)
	}

	emailAttempt := planAttempt(saved, now)
	isEligible, result := emailAttempt.checkEligibility()
	var sendErr error
	if isEligible {
		result, sendErr = d.sendEmail(ctx, session, emailAttempt, claim)
	}
	countOutcome(result)
	return false, errors.Join(sendErr, d.completeClaim(ctx, runCtx, claim, emailAttempt, result))
}

// completeClaim records result. Until ctx or runCtx ends it retries through a database restart, which
// avoids sending the email again when the lease expires.
func (d *Dispatcher) completeClaim(ctx, runCtx context.Context, claim store.EmailClaim, emailAttempt attempt, result outcome) error {
	for {
		err := d.store.CompleteClaim(ctx, claim, func(schedule *model.EmailSchedule) { emailAttempt.recordOutcome(schedule, result) })
		if !model.HasErrorCode(err, model.CodeUnavailable) || ctx.Err() != nil || runCtx.Err() != nil {
			return ignoreNotFound(err)
		}
		time.Sleep(completionRetryDelay)
	}
}

// sendEmail returns an error only with outcomeUnavailable.
func (d *Dispatcher) sendEmail(ctx context.Context, session *mail.Session, emailAttempt attempt, claim store.EmailClaim) (outcome, error) {
	content, err := d.buildContent(ctx, emailAttempt)
	if err != nil {
		return outcomeUnavailable, err
	}
	unsubscribeURL := d.mailer.Links.BuildUnsubscribeURL(claim.UnsubscribeToken)
	err = session.Send(ctx, mail.Message{
		To:             emailAttempt.saved.User.Email,
		ID:             emailAttempt.buildMessageID(),
		Content:        view.AddUnsubscribeFooter(content, unsubscribeURL),
		UnsubscribeURL: unsubscribeURL,
	})
	if refusal, isRefusal := errors.AsType[*mail.RefusalError](err); isRefusal {
		// The reply's text is left out because it usually quotes the member's address.
		d.logger.WarnContext(ctx, "email refused", "message_id", emailAttempt.buildMessageID(), "reply_code", refusal.ReplyCode)
		return outcomeRefused, nil
	}
	if err != nil {
		return outcomeUnavailable, err
	}
	return outcomeSent, nil
}

func (d *Dispatcher) buildContent(ctx context.Context, emailAttempt attempt) (view.Content, error) {
	event, baseline := emailAttempt.saved.Event, emailAttempt.saved.Schedule.Baseline
	today := model.ToLondonDate(emailAttempt.startedAt)
	if !emailAttempt.includesKind(model.EmailChangeNotice) {
		return view.NewReminderEmail(d.mailer.Links, event, today, emailAttempt.includesKind(model.EmailEndingSoon)), nil
	}
	previousVenue := event.Venue
	if baseline.VenueID != event.VenueID {
		var err error
		if previousVenue, err = d.store.GetVenue(ctx, baseline.VenueID); err != nil {
			return view.Content{}, err
		}
	}
	return view.NewChangeNotice(d.mailer.Links, event, today, *baseline, previousVenue), nil
}

func ignoreNotFound(err error) error {
	if model.HasErrorCode(err, model.CodeNotFound) {
		return nil
	}
	return err
}
