package main

import (
	"context"

	"hereabouts/server/internal/app"
	"hereabouts/server/internal/model"
)

func runSendTestEmail(ctx context.Context, call invocation) error {
	if len(call.args) != 1 {
		return errUsage
	}
	recipient, err := model.NormalizeEmail("ADDRESS", call.args[0])
	if err != nil {
		return err
	}
	config, err := parseEnvironment[app.MailConfig](call)
	if err != nil {
		return err
	}
	mailer, err := config.NewMailer()
	if err != nil {
		return err
	}
	if err := mailer.SendTest(ctx, recipient); err != nil {
		return err
	}
	return call.printResult("The mail provider accepted a message for %s.", recipient)
}
