// Command dev runs the server for development, with a sample catalogue, test accounts and a mailbox.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/sync/errgroup"

	"hereabouts/server/dev/sample"
	"hereabouts/server/internal/app"
	"hereabouts/server/internal/auth"
	"hereabouts/server/test/smtpfake"
)

const (
	testMemberEmail = "member@example.com"
	testEditorEmail = "editor@example.com"
)

func main() {
	isEmpty := flag.Bool("empty", false, "start without the sample catalogue")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := run(ctx, *isEmpty); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, isEmpty bool) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if err := createDatabaseIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	mailServer, err := smtpfake.Start(smtpfake.Options{Address: settings.SMTPAddress})
	if err != nil {
		return fmt.Errorf("cannot listen on SMTP_ADDR: %w", err)
	}
	defer mailServer.Close()
	config, err := settings.buildServerConfig(mailServer.URL())
	if err != nil {
		return err
	}
	mailboxListener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.MailboxAddress)
	if err != nil {
		return fmt.Errorf("cannot listen on MAILBOX_ADDR: %w", err)
	}

	logger := app.NewLogger(os.Stderr, slog.LevelWarn)
	tasks, ctx := errgroup.WithContext(ctx)
	tasks.Go(func() error {
		return app.Run(ctx, config, logger, app.Hooks{
			BeforeListen: func(ctx context.Context, server *app.App) error {
				mailbox := addDeliveryRoute(newMailboxHandler(mailServer), server.Dispatcher)
				tasks.Go(func() error { return app.Serve(ctx, mailboxListener, mailbox, logger) })
				server.Handler = allowPreviewOrigins(server.Handler)
				return seedDatabase(ctx, server, isEmpty)
			},
			AfterListen: func(net.Addr) { printAddresses(config.PublicURL, mailboxListener.Addr()) },
		})
	})
	return tasks.Wait()
}

func seedDatabase(ctx context.Context, server *app.App, isEmpty bool) error {
	now := app.GetCurrentTime()
	if err := auth.GrantEditor(ctx, server.Store, testEditorEmail, now); err != nil || isEmpty {
		return err
	}
	return sample.Seed(ctx, server.Store, now)
}

func printAddresses(apiURL string, mailboxAddress net.Addr) {
	fmt.Printf(`
Hereabouts server is ready.
  API          %s
  Mailbox      http://%s  (sign-in codes and reminders arrive here)
  Test member  %s
  Test editor  %s

`, apiURL, mailboxAddress, testMemberEmail, testEditorEmail)
}
